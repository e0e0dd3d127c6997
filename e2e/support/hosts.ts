/** Chromium is told that this is the loopback address. Unlike localhost, it is no secure context. */
export const labNetworkHost = 'bench-pc.test';
