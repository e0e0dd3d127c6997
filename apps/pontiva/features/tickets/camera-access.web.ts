import decoderAddress from 'zxing-wasm/reader/zxing_reader.wasm';

export const cameraHint = window.isSecureContext
  ? "Check that a camera is connected, and allow it in the browser's settings for this site."
  : 'Browsers allow the camera only at an HTTPS address.';

/** A page can't open the browser's settings. */
export const openCameraSettings = undefined;

/** Left alone, expo-camera's decoder fetches its WebAssembly from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
}
