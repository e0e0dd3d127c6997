export const knownServer: string | null = window.location.origin;
export const choosesServer: boolean = false;
export const deviceHeaders: Record<string, string> = {};

// The browser holds the refresh token in an HttpOnly cookie, out of any script's reach.
export const refreshCookie: boolean = true;
export const heldRefreshToken = (): Promise<string | undefined> => Promise.resolve(undefined);
export const holdRefreshToken = (): Promise<void> => Promise.resolve();
