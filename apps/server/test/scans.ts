import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export const twoJaws = { 'upper.stl': 'upper jaw', 'lower.stl': 'lower jaw' };

/** The request that posts a scan. `files` gives each file's content by its name. */
export function postScan(actor, fields = {}, files = twoJaws) {
  const request = actor.request('post', '/scans').field(fields);
  for (const [name, content] of Object.entries(files))
    request.attach('files', Buffer.from(content), name);
  return request;
}

export function zipOf(files, options = {}) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files))
    zip.addBuffer(Buffer.from(content), name, options);
  zip.end();
  return buffer(zip.outputStream);
}

export async function zipClaimingSize(bytes) {
  const zip = await zipOf({ 'a.stl': 'x'.repeat(5000) });
  zip.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

/** Links the lab to an empty account of the stand-in, and gives that account. */
export async function linkStandIn(server, lab) {
  const account = server.scanner.account(`key-${lab.id}`);
  await lab.admin.put('/scanner', { accountKey: `key-${lab.id}` });
  await server.jobsSettled();
  return account;
}

/** The files on disk that no attachment names. */
export async function strayFiles(server) {
  const named = (await server.sql('select file_key from attachments')).map((row) => row.file_key);
  const onDisk = await readdir(server.filesFolder, { recursive: true, withFileTypes: true });
  return onDisk.filter((entry) => entry.isFile() && !named.includes(entry.name));
}
