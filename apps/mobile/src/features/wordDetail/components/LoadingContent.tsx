import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePartialText } from '../../../api/events';
import { Button, Skeleton, Spinner, Text, useAnnouncement } from '../../../components';
import type { WordSelection } from '../../../routes';
import { useActiveProfile } from '../../../stores/activeProfile';
import { spacing, typography } from '../../../theme';
import { useDeferAction } from '../hooks/useDeferAction';
import { SelectionContextCard } from './ContextCard';
import { Headword } from './Headword';
import { SPEAK_COLUMN_WIDTH } from './SpokenRow';

type Props = { selection?: WordSelection; requestId?: string; isSlow: boolean };

/** A component of its own, so that each streamed update renders nothing else. */
function ProvisionalExplanation({ requestId }: { requestId: string | null }) {
  const text = usePartialText(requestId);
  const { explainLang } = useActiveProfile();
  return (
    <View style={styles.explanation}>
      {text ? (
        <Text variant="explanation" language={explainLang}>
          {text}
        </Text>
      ) : (
        <View style={styles.skeletonLines}>
          <Skeleton height={20} />
          <Skeleton height={20} width="70%" />
        </View>
      )}
    </View>
  );
}

/** Laid out like the finished entry, so that the explanation does not move when the rest arrives. */
export function LoadingContent({ selection, requestId, isSlow }: Props) {
  const { t } = useTranslation('wordDetail');
  if (!selection) return <Spinner />;
  return (
    <>
      <Headword text={selection.term} language={selection.lang}>
        <Skeleton width="45%" style={styles.details} />
      </Headword>
      <Skeleton width="30%" style={styles.translation} />
      <ProvisionalExplanation requestId={requestId ?? null} />
      <SelectionContextCard selection={selection} />
      <View style={styles.examples}>
        <Skeleton width="30%" />
        <Skeleton />
        <Skeleton width="80%" />
      </View>
      {!isSlow && <Spinner label={t('loading')} />}
    </>
  );
}

export function SlowActions({ selection }: { selection: WordSelection }) {
  const { t } = useTranslation('wordDetail');
  const deferAction = useDeferAction(selection);
  useAnnouncement(t('slow'));
  return (
    <>
      <View aria-live="polite">
        <Spinner label={t('slow')} />
      </View>
      <Button {...deferAction} icon="time-outline" variant="tonal" />
    </>
  );
}

const styles = StyleSheet.create({
  details: { marginVertical: spacing.xs },
  translation: { marginVertical: 11 },
  explanation: {
    minHeight: typography.explanation.lineHeight * 2,
    paddingRight: SPEAK_COLUMN_WIDTH,
  },
  skeletonLines: { gap: spacing.sm, paddingVertical: spacing.xs },
  examples: { gap: spacing.md, paddingVertical: spacing.sm },
});
