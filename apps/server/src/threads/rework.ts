import type { DeviceToDraw } from '../features/materials/device-statement';

export const tasks = {
  drawDeviceStatement: async (device: DeviceToDraw): Promise<Uint8Array> =>
    (await import('../features/materials/device-paper')).deviceBooklet(device),
};
