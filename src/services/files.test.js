import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a photo moves out of the cache, into a folder of its user’s own', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('jpeg');
  const photos = files.photosOf('owner');
  await photos.keep('one', picked.uri);
  expect(await photos.uriOf('one')).toMatch(Paths.document.uri);
  expect(await files.photosOf('stranger').uriOf('one')).toBeNull();
  await photos.removeAll();
  expect(await photos.uriOf('one')).toBeNull();
});

test('an export is written in parts, and replaces the last', async () => {
  for (const count of ['1', '2'])
    await files.shareJson('furlong.json', (write) => ['[', count, ']'].forEach(write));
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('[2]');
});
