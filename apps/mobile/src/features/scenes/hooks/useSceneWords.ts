import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Scene, SceneObject } from '../../../api/types';
import { showErrorSnackbar, showSnackbar } from '../../../components';
import { useDeleteWord } from '../../../components/words';
import type { SceneWord } from '../../../routes';
import { useSavedWordsStore, useWordIndex, type NewWord } from '../../../stores/savedWords';

export type SceneWords = {
  isSaved: (object: SceneObject) => boolean;
  hasSavedWords: boolean;
  areAllSaved: boolean;
  openWord: (object: SceneObject) => void;
  toggleWord: (object: SceneObject) => void;
  saveAllWords: () => void;
  openFlashcards: () => void;
};

/** Connects a scene's objects to the profile's saved words. */
export function useSceneWords(scene: Scene): SceneWords {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const store = useSavedWordsStore();
  const index = useWordIndex();
  const deleteWord = useDeleteWord();

  function findSavedWord({ entry }: SceneObject) {
    const savedWords = index.findByEntry(entry);
    return savedWords.find(({ sceneId }) => sceneId === scene.id) ?? savedWords[0];
  }

  function isSaved(object: SceneObject): boolean {
    return findSavedWord(object) !== undefined;
  }

  function toSceneWord({ entry, box }: SceneObject): SceneWord {
    return { entry, sceneId: scene.id, sceneBox: box };
  }

  function toNewWord(object: SceneObject): NewWord {
    return { ...toSceneWord(object), sourceType: 'scene' };
  }

  async function saveAllWords(): Promise<void> {
    const { length: count } = await store.saveNewTerms(scene.objects.map(toNewWord));
    showSnackbar({ message: count > 0 ? t('scene.added', { count }) : t('scene.nothingAdded') });
  }

  return {
    isSaved,
    hasSavedWords: scene.objects.some(isSaved),
    areAllSaved: scene.objects.every(isSaved),
    openWord: (object) => navigation.navigate('WordDetail', { sceneWord: toSceneWord(object) }),
    toggleWord(object) {
      const savedWord = findSavedWord(object);
      if (savedWord) deleteWord(savedWord);
      else store.saveWord(toNewWord(object)).catch(showErrorSnackbar);
    },
    saveAllWords: () => void saveAllWords().catch(showErrorSnackbar),
    openFlashcards: () => navigation.navigate('Practice', { sceneId: scene.id }),
  };
}
