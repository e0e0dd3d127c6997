import { AxiosError } from 'axios';
import { expect, test } from 'vitest';
import { explain, wasRefused, wentUnanswered } from '../problems';
import { checkReply } from './check';
import './contract-rule';

const page = '<h1>Guest Wi-Fi</h1>';
const facts = { sendsMail: true, takesNewLabs: true };
const asFile = { responseType: 'blob' };

function reply(call, data, { status = 200, headers = {}, responseType } = {}) {
  const [method, url] = call.split(' ');
  return { config: { method, url, responseType }, status, headers, data };
}

test.each([
  ['a field that a newer server adds', reply('get /server', { ...facts, sendsFaxes: false })],
  ['no content', reply('delete /files/1', '', { status: 204 })],
  ['a file', reply('get /files/1', page, { ...asFile, headers: { 'content-disposition': 'a' } })],
])('%s passes', (_, given) => {
  expect(() => checkReply(given)).not.toThrow();
});

test.each([
  ['a page for a write', reply('post /orders/1/comments', page), /other than your lab's server/],
  ['a page for no content', reply('delete /files/1', page), /other than/],
  ['a page for a file', reply('get /files/1', page, asFile), /other than/],
  ['a missing field', reply('get /server', { sendsMail: true }), /update the app/],
  ['a wrong row', reply('get /orders?q=1', { items: [{ createdAt: 'x' }] }), /update the app/],
])('%s is an error that says so', (_, given, message) => {
  expect(() => checkReply(given)).toThrow(message);
});

const refusal = (status, data, headers = {}) =>
  new AxiosError('Refused', '', {}, {}, { status, data, headers });

test("the server's refusal of a file is no outage", () => {
  const headers = { 'content-type': 'application/problem+json; charset=utf-8' };
  expect(wentUnanswered(refusal(409, new Blob(), headers))).toBe(false);
});

test("someone else's refusal is not taken for the server's, apart from a size limit", () => {
  for (const foreign of [refusal(403, page), refusal(404, { code: 404, message: 'No route' })]) {
    expect([wentUnanswered(foreign), wasRefused(foreign)]).toEqual([true, false]);
    expect(explain(foreign)).toContain('could not be reached');
  }
  expect(wasRefused(refusal(413, page))).toBe(true);
  expect(explain(refusal(413, page))).toContain('too large');
});
