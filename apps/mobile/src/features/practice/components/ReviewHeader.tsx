import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ProgressBar, ScreenHeader, Text } from '../../../components';
import type { ReviewSession } from '../reviewSession';

export function ReviewHeader({ session, onUndo }: { session: ReviewSession; onUndo: () => void }) {
  const { t } = useTranslation('practice');
  const total = session.words.length;
  const position = Math.min(session.answers.length + 1, total);
  return (
    <ScreenHeader
      backButton="close"
      trailing={
        <IconButton
          icon="arrow-undo-outline"
          label={t('undo')}
          variant="outlined"
          isDisabled={session.answers.length === 0}
          onPress={() => onUndo()}
        />
      }
    >
      <ProgressBar
        label={t('progress', { position, total })}
        value={session.answers.length}
        max={total}
        style={styles.progress}
      />
      <Text aria-hidden variant="secondary" weight="semibold" maxFontSizeMultiplier={1.4}>
        {`${position} / ${total}`}
      </Text>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
