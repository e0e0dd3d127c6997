/** The bytes from `offset` on, or some of them. A string is base64. */
export type PieceReader = (offset: number) => Promise<ArrayBuffer | string>;

export function bytesOfBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

/** Puts a file together again from the pieces in which the app hands it over. */
export async function joinPieces(sizeBytes: number, readPiece: PieceReader): Promise<ArrayBuffer> {
  const whole = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes;) {
    const piece = await readPiece(offset);
    const bytes = typeof piece === 'string' ? bytesOfBase64(piece) : new Uint8Array(piece);
    if (bytes.length === 0) throw new Error('The file ended early.');
    whole.set(bytes, offset);
    offset += bytes.length;
  }
  return whole.buffer;
}
