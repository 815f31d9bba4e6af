import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareTextFile({ name, content }) {
    // The file stays in the cache: on Android, the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
};
