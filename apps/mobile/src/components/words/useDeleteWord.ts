import { i18n } from '../../i18n';
import { useSavedWordsStore, type SavedWord, type SavedWordsStore } from '../../stores/savedWords';
import { formatHeadword } from '../../text/wordText';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';
import { dismissSnackbar, showSnackbar } from '../overlays/snackbar';

async function deleteWithUndo(store: SavedWordsStore, word: SavedWord): Promise<void> {
  // A double tap must not replace the word's own snackbar, which would end its Undo.
  if (!(await store.beginDeletion(word.id))) return;
  // The store also ends the deletion by itself, for example when the app leaves the foreground.
  const unsubscribe = store.state.subscribe(({ pendingDeletionId }) => {
    if (pendingDeletionId !== word.id) dismissSnackbar();
  });

  function finishDeletion(finish: () => Promise<void>): void {
    unsubscribe();
    finish().catch(showErrorSnackbar);
  }

  showSnackbar({
    message: i18n.t('row.deleted', { ns: 'library', word: formatHeadword(word) }),
    action: { label: i18n.t('actions.undo'), onPress: () => finishDeletion(store.undoDeletion) },
    onDismiss: () => finishDeletion(store.commitDeletion),
  });
}

/** Return a function that hides a word and deletes it when its Undo snackbar is dismissed. */
export function useDeleteWord(): (word: SavedWord) => void {
  const store = useSavedWordsStore();
  return (word) => void deleteWithUndo(store, word).catch(showErrorSnackbar);
}
