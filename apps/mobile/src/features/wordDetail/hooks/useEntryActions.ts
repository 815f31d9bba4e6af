import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../../api/ApiError';
import { showErrorSnackbar } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useSavedWordsStore, type SavedWord } from '../../../stores/savedWords';
import { correctSpelling, type DisplayedWord } from '../displayedWord';
import { generateWordImage, useImageRequestStates } from '../images/imageRequests';
import { useSavedCard } from './useSavedCard';
import type { Substitution } from './useWordDetail';

type MainAction = { type: 'save' | 'saveAnotherMeaning' | 'explainInSentence'; run: () => void };

type EntryActions = {
  isSaved: boolean;
  /** Null for a saved word that needs nothing more. */
  mainAction: MainAction | null;
  /** Null while the word has an image or cannot get one. */
  generateImage: (() => void) | null;
  openPractice: () => void;
};

function useCanGenerateImage(card: SavedWord | undefined): boolean {
  const state = useImageRequestStates((states) => card && states[card.id]);
  if (state?.status === 'failed') return !hasErrorCode(state.error, 'content_refused');
  return !card?.imageId;
}

export function useEntryActions(word: DisplayedWord, substitution?: Substitution): EntryActions {
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const store = useSavedWordsStore();
  const { card, isOtherMeaning } = useSavedCard(word);
  const canGenerateImage = useCanGenerateImage(card);

  /** Save the word unless it is saved, then run `action` on its card. */
  function runWithCard(action?: (savedCard: SavedWord) => unknown): void {
    const savedCard = card ? Promise.resolve(card) : store.saveWord(correctSpelling(word));
    savedCard.then(action).catch(showErrorSnackbar);
  }

  function getMainAction(): MainAction | null {
    if (substitution?.source === 'savedWord' && substitution.selection.context) {
      return { type: 'explainInSentence', run: substitution.sendRequest };
    }
    if (isOtherMeaning) {
      const run = () => store.saveAnotherMeaning(correctSpelling(word)).catch(showErrorSnackbar);
      return { type: 'saveAnotherMeaning', run };
    }
    return card ? null : { type: 'save', run: () => runWithCard() };
  }

  const mainAction = getMainAction();
  // While the card's meaning may not be the one in this sentence, its image would mislead.
  const isMeaningSettled = !mainAction || mainAction.type === 'save';
  return {
    isSaved: card !== undefined,
    mainAction,
    generateImage:
      canGenerateImage && isMeaningSettled
        ? () => runWithCard((savedCard) => generateWordImage(store, profileId, savedCard))
        : null,
    openPractice: () => runWithCard(({ id }) => navigation.navigate('Practice', { wordId: id })),
  };
}
