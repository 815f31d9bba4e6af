import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateScene } from '../../api/scenes';
import type { Scene } from '../../api/types';
import { useProfileScope } from '../../stores/activeProfile';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { TextField } from '../inputs/TextField';

const MAX_TITLE_LENGTH = 60;

export function RenameSceneForm({ scene, onClose }: { scene: Scene; onClose: () => void }) {
  const { t } = useTranslation(['scenes', 'common']);
  const scope = useProfileScope();
  const [draft, setDraft] = useState(scene.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (title: string) => updateScene(scope, scene.id, { title }),
  });
  const title = draft.trim();

  function submitTitle(): void {
    setHasSubmitted(true);
    if (title === scene.title) onClose();
    else if (title && !isPending) mutate(title, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        label={t('rename.label')}
        value={draft}
        onChangeText={setDraft}
        error={hasSubmitted && !title ? t('rename.required') : undefined}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitTitle}
      />
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button label={t('common:actions.cancel')} variant="tonal" onPress={onClose} />
        <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitTitle} />
      </ButtonRow>
    </>
  );
}
