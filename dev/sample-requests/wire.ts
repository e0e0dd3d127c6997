import { randomUUID } from 'node:crypto';
import { Agent, request as httpRequest } from 'node:http';
import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { pathPlaceholder, type Operation } from '@pontiva/contract/operation';

export interface Caller {
  accessToken: string;
}

/** The parts of one call, which a trial may alter before it is encoded. */
export interface CallParts {
  /** Null for a stranger. */
  by: Caller | null;
  params?: Record<string, string>;
  query?: object;
  body?: object;
  files?: File[];
}

export interface EncodedCall {
  method: string;
  path: string;
  headers: Record<string, string>;
  content?: Buffer;
}

export interface RawReply {
  status: number;
  mediaType: string;
  content: Buffer;
}

async function contentOf(
  { upload }: Operation,
  { body, files }: CallParts,
): Promise<[mediaType: string, content: Buffer] | []> {
  if (!upload || !files) return body ? ['application/json', Buffer.from(JSON.stringify(body))] : [];
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  for (const file of files) form.append(upload.field, file);
  const packed = new Response(form);
  return [String(packed.headers.get('content-type')), Buffer.from(await packed.arrayBuffer())];
}

/** The bytes that the app would send, with a new Idempotency-Key on a POST. */
export async function encodeCall(stated: Operation, parts: CallParts): Promise<EncodedCall> {
  const path = stated.path.replace(pathPlaceholder, (_, name: string) =>
    encodeURIComponent(parts.params?.[name] ?? ''),
  );
  const given = Object.entries(parts.query ?? {}).filter(([, value]) => value !== undefined);
  const query = stringify(Object.fromEntries<ParsedUrlQueryInput[string]>(given));
  const [mediaType, content] = await contentOf(stated, parts);
  return {
    method: stated.method.toUpperCase(),
    path: `/api${path}${query && `?${query}`}`,
    headers: {
      ...(parts.by && { Authorization: `Bearer ${parts.by.accessToken}` }),
      ...(stated.method === 'post' && { 'Idempotency-Key': randomUUID() }),
      ...(mediaType && { 'Content-Type': mediaType }),
    },
    content,
  };
}

// Not fetch, whose own work per call would be a good part of what the benchmark times.
// Idle connections close before the server's five seconds are up, so none is reused as it ends.
const agent = new Agent({ keepAlive: true, timeout: 2000 });

export function transmit(url: string, { content, ...call }: EncodedCall): Promise<RawReply> {
  return new Promise((resolve, reject) => {
    httpRequest(url, { ...call, agent }, (response) => {
      const chunks: Buffer[] = [];
      response
        .on('data', (chunk: Buffer) => chunks.push(chunk))
        .on('error', reject)
        .on('end', () =>
          resolve({
            status: response.statusCode ?? 0,
            mediaType: response.headers['content-type'] ?? '',
            content: Buffer.concat(chunks),
          }),
        );
    })
      .on('error', reject)
      .end(content);
  });
}

/** The JSON of a reply that succeeded, or the bytes of its file. */
export function resultIn({ status, mediaType, content }: RawReply, call: EncodedCall): unknown {
  if (status >= 300)
    throw new Error(`${call.method} ${call.path} answered ${status}: ${content.toString()}`);
  return mediaType.startsWith('application/json') ? JSON.parse(content.toString()) : content;
}
