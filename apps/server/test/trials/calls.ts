import { isDeepStrictEqual } from 'node:util';
import { listedOperations } from '@pontiva/contract/catalogue';
import { problemDetails } from '@pontiva/contract/outputs';
import { seededDice } from '../../../../dev/dice';
import { encodeCall, transmit } from '../../../../dev/sample-requests/wire';
import { pagesOf } from '../papers';
import { unzipped } from '../spreadsheets';

export const api = Object.fromEntries(listedOperations.map(({ name, stated }) => [name, stated]));

export const trialDice = () => seededDice(Number(process.env.SEED ?? 20270109));

export async function sendEncoded({ url }, call) {
  const reply = await transmit(url, call);
  return { ...reply, json: reply.mediaType.includes('json') ? JSON.parse(reply.content) : null };
}

/** Makes a call that may be refused. */
export const send = async (server, stated, parts) =>
  sendEncoded(server, await encodeCall(stated, parts));

/** All that a person could read in a reply, whatever its format. */
export async function wordsIn({ mediaType, content }) {
  if (mediaType === 'application/pdf') return (await pagesOf(content)).join(' ');
  if (mediaType === 'application/zip') return Object.entries(await unzipped(content)).join(' ');
  return /json|csv/.test(mediaType) ? content.toString() : '';
}

/** The call as it is, and for a read, also without its optional filters, and as CSV if it has that. */
export function variantsOf({ method, query: schema }, parts) {
  if (method !== 'get' || !schema) return [parts];
  const isNeeded = ([name]) => schema.shape[name]?.safeParse(undefined).success === false;
  const query = Object.fromEntries(Object.entries(parts.query ?? {}).filter(isNeeded));
  return [
    { ...parts, query },
    ...(isDeepStrictEqual(query, parts.query ?? {}) ? [] : [parts]),
    ...(schema.shape.format ? [{ ...parts, query: { ...query, format: 'csv' } }] : []),
  ];
}

/** What is wrong with a reply to bad input, if anything: it must succeed or be a plain refusal. */
export function faultIn({ status, mediaType, json }) {
  if (status < 400) return undefined;
  if (status >= 500) return `It answered ${status}.`;
  const isProblem =
    mediaType.startsWith('application/problem+json') && problemDetails.safeParse(json).success;
  if (!isProblem || json.status !== status) return `Its ${status} is not problem details.`;
  return json.code === 'invalid' && !json.errors ? 'It names no field.' : undefined;
}
