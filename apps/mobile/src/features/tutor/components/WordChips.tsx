import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Scene } from '../../../api/types';
import { Icon, Text, Touchable } from '../../../components';
import { radius, spacing, useAppTheme } from '../../../theme';
import { useOpenWord } from '../hooks/useOpenWord';

/** The scene's words, with a check mark on those that the reader has used. */
export function WordChips({ scene, usedObjectIds }: { scene: Scene; usedObjectIds: string[] }) {
  const { t } = useTranslation('tutor');
  const { colors } = useAppTheme();
  const { openObject } = useOpenWord(scene);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {scene.objects.map((object) => {
        const isUsed = usedObjectIds.includes(object.id);
        const backgroundColor = isUsed ? colors.successContainer : colors.surfaceVariant;
        return (
          <Touchable
            key={object.id}
            aria-label={t(isUsed ? 'words.used' : 'words.unused', { term: object.term })}
            onPress={() => openObject(object)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              {isUsed && <Icon name="checkmark" size={16} color="success" />}
              <Text
                variant="secondary"
                weight="semibold"
                color={isUsed ? 'success' : 'textSecondary'}
                language={scene.lang}
              >
                {object.term}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls from edge to edge, through the header's gutter.
  scroller: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  row: { gap: 6, paddingHorizontal: spacing.gutter },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tag,
  },
});
