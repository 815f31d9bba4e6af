import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Correction } from '../../../api/types';
import { Text } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { Language } from '../../../text/types';
import { radius, spacing, useAppTheme } from '../../../theme';

type Props = { corrections: Correction[]; language: Language };

export function CorrectionList({ corrections, language }: Props) {
  const { t } = useTranslation('tutor');
  const { colors } = useAppTheme();
  const { explainLang } = useActiveProfile();
  if (corrections.length === 0) return null;

  return (
    <View role="list" style={[styles.list, { backgroundColor: colors.successContainer }]}>
      {corrections.map(({ original, suggested, note }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={t(suggested ? 'correction.replace' : 'correction.remove', {
            original,
            suggested,
            note,
          })}
        >
          <Text color="textSecondary" language={language}>
            <Text style={styles.original}>{original}</Text>
            {suggested !== '' && ' → '}
            <Text weight="bold" color="success">
              {suggested}
            </Text>
          </Text>
          <Text variant="secondary" color="textSecondary" language={explainLang}>
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.thumbnail },
  original: { textDecorationLine: 'line-through' },
});
