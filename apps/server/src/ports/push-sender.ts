/** Delivers alerts to closed apps. An operator may hand one to `launchServer`. */
export interface PushSender {
  register: (token: string, memberId: string) => Promise<void>;
  /** `tokens` are the member's devices that are still signed in. Send to no other. */
  send: (
    memberId: string,
    title: string,
    body: string,
    orderId: string | null,
    tokens: string[],
  ) => Promise<void>;
}
