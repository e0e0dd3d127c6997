/** Delivers alerts to closed apps. An operator may hand one to `launchServer`. */
export interface PushSender {
  /** `memberId` says whose device it is, so that `send` can find it. */
  register: (token: string, memberId: string) => Promise<void>;
  send: (memberId: string, title: string, body: string, orderId: string | null) => Promise<void>;
}
