import {File, Paths} from 'expo-file-system';
import {nativeShareSheet} from './nativeShareSheet';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

test('keeps a shared file for the receiving app', async () => {
  await nativeShareSheet.shareJsonFile('export.json', '{}');

  expect(new File(Paths.cache, 'export.json').exists).toBe(true);
});

test('eraseSharedFiles deletes the shared files and no other', async () => {
  new File(Paths.cache, 'font.ttf').create();
  await nativeShareSheet.shareJsonFile('export.json', '{}');

  await nativeShareSheet.eraseSharedFiles();

  expect(Paths.cache.list().map(({name}) => name)).toEqual(['font.ttf']);
});
