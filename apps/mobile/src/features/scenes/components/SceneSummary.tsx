import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '../../../api/types';
import { Icon, ReadOnlyBanner, Text, Touchable, useAnnouncement } from '../../../components';
import { radius, spacing, useAppTheme } from '../../../theme';
import { hasReplies } from '../hasReplies';

type Props = { scene: Scene; isRemoving: boolean; onOpenTutor: () => void };

/** The scene's title and state and, once the reader has replied, the tutor's last message. */
export function SceneSummary({ scene, isRemoving, onOpenTutor }: Props) {
  const { t } = useTranslation('scenes');
  const { colors } = useAppTheme();
  const wordCount = t('wordCount', { count: scene.objects.length });
  useAnnouncement(isRemoving ? t('remove.hint') : null);

  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="heading" language={scene.lang}>
          {scene.title}
        </Text>
        <View aria-live="polite" style={styles.status}>
          {!isRemoving && <Icon name="checkmark-circle" size={16} color="success" />}
          <Text
            variant="secondary"
            color={isRemoving ? 'error' : 'textSecondary'}
            style={styles.fill}
          >
            {isRemoving ? t('remove.hint') : `${t('scene.saved')} · ${wordCount}`}
          </Text>
        </View>
      </View>
      <ReadOnlyBanner />
      {hasReplies(scene) && !isRemoving && (
        <Touchable
          onPress={onOpenTutor}
          style={[styles.resume, { backgroundColor: colors.primaryContainer }]}
        >
          <View style={styles.fill}>
            <Text variant="secondary" weight="semibold" color="primary">
              {t('scene.resume')}
            </Text>
            <Text variant="secondary" language={scene.lang} numberOfLines={2}>
              {scene.lastMessageText}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  resume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
