import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../../api/ApiError';
import { showErrorSnackbar } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useSavedWordsStore, type SavedWord } from '../../../stores/savedWords';
import { correctSpelling, type DisplayedWord } from '../displayedWord';
import { generateWordImage, useImageRequestStates } from '../images/imageRequests';
import { useSavedMatch } from './useSavedMatch';
import type { Substitution } from './useWordDetail';

type MainAction = {
  type: 'save' | 'saveAnotherMeaning' | 'explainInSentence';
  onPress: () => void;
};

type EntryActions = {
  isSaved: boolean;
  /** Null for a saved word that needs nothing more. */
  mainAction: MainAction | null;
  /** Null while the word has an image or cannot get one. */
  generateImage: (() => void) | null;
  openPractice: () => void;
};

function useCanGenerateImage(savedWord: SavedWord | undefined): boolean {
  const state = useImageRequestStates((states) => savedWord && states[savedWord.id]);
  if (state?.status === 'failed') return !hasErrorCode(state.error, 'content_refused');
  return !savedWord?.imageId;
}

export function useEntryActions(word: DisplayedWord, substitution?: Substitution): EntryActions {
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const store = useSavedWordsStore();
  const { savedWord, isOtherMeaning } = useSavedMatch(word);
  const canGenerateImage = useCanGenerateImage(savedWord);

  /** Save the word unless it is saved, then pass the saved word to `action`. */
  function runAfterSaving(action?: (result: SavedWord) => unknown): void {
    const saving = savedWord ? Promise.resolve(savedWord) : store.saveWord(correctSpelling(word));
    saving.then(action).catch(showErrorSnackbar);
  }

  function getMainAction(): MainAction | null {
    if (substitution?.source === 'savedWord' && substitution.selection.context) {
      return { type: 'explainInSentence', onPress: substitution.sendRequest };
    }
    if (isOtherMeaning) {
      const onPress = () =>
        store.saveAnotherMeaning(correctSpelling(word)).catch(showErrorSnackbar);
      return { type: 'saveAnotherMeaning', onPress };
    }
    return savedWord ? null : { type: 'save', onPress: () => runAfterSaving() };
  }

  const mainAction = getMainAction();
  // While the saved meaning may not be the one in this sentence, its image would mislead.
  const isMeaningConfirmed = !mainAction || mainAction.type === 'save';
  return {
    isSaved: savedWord !== undefined,
    mainAction,
    generateImage:
      canGenerateImage && isMeaningConfirmed
        ? () => runAfterSaving((result) => generateWordImage(store, profileId, result))
        : null,
    openPractice: () => runAfterSaving(({ id }) => navigation.navigate('Practice', { wordId: id })),
  };
}
