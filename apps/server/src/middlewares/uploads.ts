import { unescape } from 'node:querystring';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { limits } from '@pontiva/contract/limits';
import { encodedNamesHeader, type UploadRule } from '@pontiva/contract/operation';
import type { Request, Response } from 'express';
import multer from 'multer';
import { fileTooLarge, tidyFileName, type ReceivedFile } from '../core/received-files';
import { refuse, type Refusal } from '../core/refusal';
import type { FileStore } from '../ports/file-store';

function refusalFor(error: unknown, rule: UploadRule): Refusal {
  if (!(error instanceof multer.MulterError))
    return refuse.field(rule.field, 'The upload did not arrive whole. Send it again.');
  if (error.code === 'LIMIT_FILE_SIZE') return fileTooLarge(rule.maxBytes);
  return refuse.field(
    rule.field,
    `${error.message}. Send at most ${rule.maxFiles} in the field "${rule.field}".`,
  );
}

/** Streams a multipart request's files into the store, and leaves its other fields in the body. */
export async function receiveFiles(
  store: FileStore,
  rule: UploadRule,
  request: Request,
  response: Response,
): Promise<ReceivedFile[]> {
  if (Number(request.get('content-length')) > rule.maxBytes * rule.maxFiles + limits.jsonBytes)
    throw fileTooLarge(rule.maxBytes);
  const writes: Promise<ReceivedFile>[] = [];
  const streams: Readable[] = [];
  response.once('close', () => streams.forEach((stream) => stream.destroy()));
  const storage: multer.StorageEngine = {
    _handleFile: (_request, { stream, originalname, mimetype }, done) => {
      streams.push(stream);
      const name = request.get(encodedNamesHeader) ? unescape(originalname) : originalname;
      const written = store
        .write(stream)
        .then((kept) => ({ ...kept, name: tidyFileName(name), mime: mimetype }));
      writes.push(written);
      written.then(() => done(null, {}), done);
    },
    _removeFile: (_request, _file, done) => done(null),
  };
  const parse = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: rule.maxBytes, fields: 50, fieldNestingDepth: 0 },
  }).array(rule.field, rule.maxFiles);
  try {
    await promisify(parse)(request, response);
  } catch (error) {
    for (const written of writes)
      written.then((file) => store.remove(file.key)).catch(() => undefined);
    // A failing disk is the server's fault, and everything else here the sender's.
    throw error instanceof Error && 'syscall' in error ? error : refusalFor(error, rule);
  }
  if (writes.length < rule.minFiles) throw refuse.field(rule.field, 'Choose a file.');
  return Promise.all(writes);
}
