import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ImageSharing } from './services';

const sharedImages = () => new Directory(Paths.cache, 'shared-images');

async function clear() {
  const folder = sharedImages();
  if (folder.exists) folder.delete();
}

export const deviceSharing: ImageSharing = {
  clear,
  // The receiving app may read the file after the sheet closes, so it stays until the next share
  // or launch.
  async share(pngBase64, fileName) {
    await clear();
    const image = new File(sharedImages(), fileName);
    image.create({ intermediates: true });
    image.write(pngBase64, { encoding: 'base64' });
    await shareAsync(image.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
