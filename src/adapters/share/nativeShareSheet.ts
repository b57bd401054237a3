import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';
import type {ShareSheet} from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({message: text});
  },
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    file.write(json);
    await shareAsync(file.uri, {mimeType: 'application/json', UTI: 'public.json'});
  },
  async eraseSharedFiles() {
    for (const entry of Paths.cache.list()) {
      if (entry.name.endsWith('.json')) {
        entry.delete();
      }
    }
  },
};
