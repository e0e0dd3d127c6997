import { expect, test } from 'vitest';
import { serverAddress } from './server-address';

test.each([
  [' Lab.Example.com ', 'https://lab.example.com'],
  ['lab.example.com:8443/', 'https://lab.example.com:8443'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://lab.example.com/join?code=ABCD2345', 'https://lab.example.com'],
  ['https://lab.example.com@other.example', 'https://other.example'],
  ['', undefined],
  ['my lab', undefined],
  ['ftp://lab.example.com', undefined],
])('%j is the server %s', (typed, origin) => {
  expect(serverAddress.safeParse(typed).data).toBe(origin);
});
