import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** What a handler returns to answer with a file in place of JSON. */
export class Download {
  constructor(
    readonly name: string,
    readonly mediaType: string,
    readonly content: Uint8Array | Readable | { path: string },
  ) {}
}

export async function sendDownload(
  response: Response,
  { name, mediaType, content }: Download,
): Promise<void> {
  // Always an attachment, in a sandbox: an uploaded page must never run at our address.
  response
    .attachment(name)
    .type(mediaType)
    .set('X-Content-Type-Options', 'nosniff')
    .set('Content-Security-Policy', "sandbox; default-src 'none'");
  if (content instanceof Readable) return pipeline(content, response);
  if (content instanceof Uint8Array) return void response.send(content);
  return new Promise((resolve, reject) => {
    response.sendFile(content.path, { dotfiles: 'allow', cacheControl: false }, (error?: Error) =>
      error ? reject(error) : resolve(),
    );
  });
}
