import dayjs from 'dayjs';

import { usePorts } from '../../ports';
import { formatAnkiExport } from './ankiExport';
import { useSavedWordsState, useSavedWordsStore } from './hooks';

type AnkiExport = {
  wordCount: number;
  /** Open the share sheet with the active profile's words. Rejects if that fails. */
  exportWords: () => Promise<void>;
};

export function useAnkiExport(): AnkiExport {
  const { sharing } = usePorts();
  const store = useSavedWordsStore();
  const wordCount = useSavedWordsState(({ words }) => words.length);

  async function exportWords(): Promise<void> {
    await store.getLoadedIndex();
    await sharing.shareTextFile({
      name: `wordglass-${dayjs().format('YYYY-MM-DD')}.txt`,
      content: formatAnkiExport(store.state.getState().words),
    });
  }

  return { wordCount, exportWords };
}
