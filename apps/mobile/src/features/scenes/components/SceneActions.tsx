import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { SceneWords } from '../hooks/useSceneWords';

type Props = { words: SceneWords; onOpenTutor: () => void };

export function SceneActions({ words, onOpenTutor }: Props) {
  const { t } = useTranslation('scenes');
  const { isReadOnly } = useActiveProfile();
  return (
    <ButtonRow>
      <Button
        label={words.areAllSaved ? t('scene.flashcards') : t('scene.saveAll')}
        variant="tonal"
        isDisabled={isReadOnly}
        onPress={words.areAllSaved ? words.openFlashcards : words.saveAllWords}
      />
      <Button label={t('scene.practise')} icon="chatbubbles" onPress={onOpenTutor} />
    </ButtonRow>
  );
}
