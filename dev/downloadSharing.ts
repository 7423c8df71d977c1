import type { ImageSharing } from '../src/services/services';

/** Downloads the image where a phone would open its share sheet. It keeps no file to clear. */
export const downloadSharing: ImageSharing = {
  async share(pngBase64, fileName) {
    const link = document.createElement('a');
    link.href = `data:image/png;base64,${pngBase64}`;
    link.download = fileName;
    link.click();
  },
  async clear() {},
};
