import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Score } from '../../../api/types';
import { Card, IconButton, ProgressBar, Text } from '../../../components';
import type { Language } from '../../../text/types';
import { spacing } from '../../../theme';
import { getScoreBand, getScoreColor, MAX_SCORE } from '../scoreBands';
import { CorrectionList } from './CorrectionList';
import { ScoreRing } from './ScoreRing';

const CRITERIA = ['grammar', 'vocabulary', 'naturalness', 'task'] as const;
const MIN_COLUMN_WIDTH = 110;

function SubScore({ label, value }: { label: string; value: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.subScore, { minWidth: MIN_COLUMN_WIDTH * fontScale }]}>
      <View aria-hidden style={styles.subScoreLabels}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="secondary" weight="bold">
          {value}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={value}
        max={MAX_SCORE}
        color={getScoreColor(value)}
        height={6}
      />
    </View>
  );
}

type Props = { id: string; score: Score; isLatest: boolean; language: Language };

/** An older card shows only the overall score and corrections until it is expanded. */
export function ScoreCard({ id, score, isLatest, language }: Props) {
  const { t } = useTranslation('tutor');
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const count = score.corrections.length;
  return (
    <Card role="group" aria-label={t('score.label')} style={styles.card}>
      <View style={styles.summary}>
        <ScoreRing overall={score.overall} />
        <View style={styles.verdict}>
          <Text variant="section">{t(`score.bands.${getScoreBand(score.overall, count)}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {count > 0 ? t('score.corrections', { count }) : t('score.noCorrections')}
          </Text>
        </View>
        {!isLatest && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('score.details')}
            color="textSecondary"
            size={36}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isLatest || isExpanded) && (
        <View style={styles.subScores}>
          {CRITERIA.map((name) => (
            <SubScore key={name} label={t(`score.criteria.${name}`)} value={score[name]} />
          ))}
        </View>
      )}
      <CorrectionList corrections={score.corrections} language={language} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  verdict: { flex: 1 },
  subScores: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  subScore: { flexBasis: '40%', flexGrow: 1, gap: 2 },
  subScoreLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
