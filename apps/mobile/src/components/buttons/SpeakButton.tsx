import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '../../ports';
import type { Language } from '../../text/types';
import { showSnackbar } from '../overlays/snackbar';
import { IconButton, type IconButtonProps } from './IconButton';

type Props = Pick<IconButtonProps, 'size' | 'style'> & {
  text: string;
  language: Language;
  variant?: 'tonal' | 'plain';
};

/** Speaks `text` with the device's voice. A second press, or leaving the screen, stops it. */
export function SpeakButton({ text, language, variant = 'plain', ...props }: Props) {
  const { t } = useTranslation();
  const { speech } = usePorts();
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    if (!isSpeaking) return;
    let isCurrent = true;
    const finishSpeaking = (message: string | null) => {
      if (!isCurrent) return;
      isCurrent = false;
      setIsSpeaking(false);
      if (message) showSnackbar({ message });
    };
    const noVoiceMessage = t('speech.noVoice', { language: t(`languages.${language}`) });
    speech.speak(text, language).then(
      (result) => finishSpeaking(result === 'noVoice' ? noVoiceMessage : null),
      () => finishSpeaking(t('speech.failed')),
    );
    return () => {
      // An utterance that has ended may have been replaced by another button's, which must go on.
      if (isCurrent) void speech.stop();
      isCurrent = false;
    };
  }, [isSpeaking, language, speech, t, text]);

  const idleIcon = variant === 'tonal' ? 'volume-high' : 'volume-high-outline';
  return (
    <IconButton
      icon={isSpeaking ? 'stop' : idleIcon}
      label={isSpeaking ? t('speech.stop') : t('speech.listen', { text })}
      variant={variant}
      color="primary"
      onPress={() => setIsSpeaking(!isSpeaking)}
      {...props}
    />
  );
}
