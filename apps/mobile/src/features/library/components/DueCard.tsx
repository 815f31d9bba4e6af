import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HeroCard, Text } from '../../../components';
import { formatFutureDay } from '../../../i18n';
import { useReviewCounts } from '../../../stores/savedWords';
import { spacing } from '../../../theme';

export function DueCard() {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { due, learning, known, nextDueTime } = useReviewCounts();

  function getSubtitle(): string {
    if (due === 0) return t('due.next', { day: formatFutureDay(nextDueTime) });
    return learning + known > 0 ? t('due.counts', { learning, known }) : t('due.firstRound');
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.labels}>
        <Text role="heading" variant="heading" color="onGradient">
          {due > 0 ? t('due.title', { count: due }) : t('due.none')}
        </Text>
        <Text variant="secondary" color="onGradient">
          {getSubtitle()}
        </Text>
      </View>
      <Button
        isCompact
        variant="onGradient"
        label={t('common:actions.practise')}
        onPress={() => navigation.navigate('Practice')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
