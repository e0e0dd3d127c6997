import { packed } from './packing';
import { readSurface } from './surfaces';

/** Answers with null for a file that can't be read. */
self.onmessage = ({ data }: MessageEvent<{ name: string; bytes: ArrayBuffer }>): void => {
  try {
    self.postMessage(packed(readSurface(data.name, data.bytes)));
  } catch {
    self.postMessage(null);
  }
};
