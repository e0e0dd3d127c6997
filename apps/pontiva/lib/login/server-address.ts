import { z } from 'zod';

const unreadable = 'Enter an address such as lab.example.com.';

/** A typed address or a pasted link, as its origin. Plain HTTP has to be spelled out. */
export const serverAddress = z
  .string()
  .trim()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: unreadable }))
  .transform((address) => new URL(address).origin);
