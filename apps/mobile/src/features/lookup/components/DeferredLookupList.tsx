import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  showErrorSnackbar,
  showSnackbar,
  Text,
  Touchable,
} from '../../../components';
import { useProfileScope } from '../../../stores/activeProfile';
import {
  addDeferredLookup,
  getSelectionKey,
  removeDeferredLookup,
  type DeferredLookup,
} from '../../../stores/lookups';
import { radius, spacing, useAppTheme } from '../../../theme';

const PREVIEW_TERM_COUNT = 4;

export function DeferredLookupList({ lookups }: { lookups: DeferredLookup[] }) {
  const { t } = useTranslation(['lookup', 'common']);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const scope = useProfileScope();
  const [isExpanded, setIsExpanded] = useState(false);
  const previewTerms = lookups.slice(0, PREVIEW_TERM_COUNT).map(({ term }) => term);

  async function removeLookup(lookup: DeferredLookup): Promise<void> {
    await removeDeferredLookup(scope, lookup);
    showSnackbar({
      message: t('deferred.removed', { term: lookup.term }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void addDeferredLookup(scope, lookup).catch(showErrorSnackbar),
      },
    });
  }

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.summary, { backgroundColor: colors.warningContainer }]}
      >
        <Icon name="time-outline" color="warning" />
        <View style={styles.labels}>
          <Text weight="semibold" color="warning">
            {t('deferred.count', { count: lookups.length })}
          </Text>
          <Text variant="secondary" color="warning" numberOfLines={1}>
            {previewTerms.join(', ')}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="warning" />
      </Touchable>
      {isExpanded && (
        <ListGroup>
          {lookups.map((lookup) => (
            <ListRow
              key={getSelectionKey(lookup)}
              title={lookup.term}
              language={lookup.lang}
              subtitle={lookup.context?.text ?? t(`common:languages.${lookup.lang}`)}
              onPress={() => navigation.navigate('WordDetail', { selection: lookup })}
              trailing={
                <IconButton
                  icon="close"
                  label={t('deferred.remove', { term: lookup.term })}
                  color="textSecondary"
                  onPress={() => removeLookup(lookup).catch(showErrorSnackbar)}
                  style={styles.removeButton}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  labels: { flex: 1 },
  removeButton: { marginRight: -spacing.md },
});
