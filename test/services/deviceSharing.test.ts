import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceSharing } from '../../src/services/deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('an image is in the cache for the share sheet, and gone after the next share or clear', async () => {
  await deviceSharing.share(btoa('first'), 'first.png');
  const first = new File(shareAsync.mock.lastCall[0]);
  expect(first.uri).toMatch(/cache.*first\.png$/);
  expect(await first.text()).toBe('first');

  await deviceSharing.share(btoa('second'), 'second.png');
  const second = new File(shareAsync.mock.lastCall[0]);
  expect([first.exists, second.exists]).toEqual([false, true]);

  await deviceSharing.clear();
  expect(second.exists).toBe(false);
});
