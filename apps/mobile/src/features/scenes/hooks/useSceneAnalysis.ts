import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScene } from '../../../api/scenes';
import type { Scene } from '../../../api/types';
import { showSnackbar } from '../../../components';
import { usePorts, type Photo } from '../../../ports';
import { useProfileScope } from '../../../stores/activeProfile';
import type { Language } from '../../../text/types';
import { analyseScene, isAnalysisRunning } from '../analysis/analyseScene';

type SceneAnalysis = {
  /** Start the analysis, or retry it. */
  startAnalysis: (lang: Language) => void;
  isPending: boolean;
  error: unknown;
};

/** Once the scene exists, open it or, if the reader is elsewhere, offer it. Then call `onDone`. */
export function useSceneAnalysis(photo: Photo, onDone: () => void): SceneAnalysis {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const ports = usePorts();
  const scope = useProfileScope();
  const [attempt, setAttempt] = useState<{ sceneId: string; lang?: Language }>(() => ({
    sceneId: randomUUID(),
  }));
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: analyseScene });
  // Read from the list, where the scene also arrives when its response was lost.
  const { data: scene } = useScene(attempt.sceneId);

  const presentScene = useEffectEvent(({ id, title }: Scene) => {
    const openScene = () => navigation.navigate('Scene', { sceneId: id });
    if (navigation.isFocused()) openScene();
    else {
      const action = { label: t('preview.open'), onPress: openScene };
      showSnackbar({ message: t('preview.ready', { title }), action });
    }
    onDone();
  });
  useEffect(() => {
    if (scene) presentScene(scene);
  }, [scene]);

  function startAnalysis(lang: Language): void {
    if (isAnalysisRunning(attempt.sceneId)) return;
    // The server refuses a request id that is reused with another language.
    const sceneId = attempt.lang && attempt.lang !== lang ? randomUUID() : attempt.sceneId;
    setAttempt({ sceneId, lang });
    mutate({ ports, scope, sceneId, lang, photoUri: photo.uri });
  }

  return { startAnalysis, isPending: isPending || isSuccess, error };
}
