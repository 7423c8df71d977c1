import type { View } from 'react-native';

/** The view as a base64 PNG. The library is large, so it loads at the first share. */
export async function captureView(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  // A view that has just been laid out is drawn on the next frame.
  await new Promise(requestAnimationFrame);
  return captureRef(view, { format: 'png', result: 'base64' });
}
