import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../../api/types';
import { Avatar, Card, Icon, Skeleton, Tag, Text, Touchable } from '../../../components';
import { radius, spacing, useAppTheme } from '../../../theme';

const AVATAR_SIZE = 76;

/** Two columns, in rows of equal height. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

type ProfileTileProps = {
  profile: Profile;
  isActive: boolean;
  isEditing: boolean;
  onPress: () => void;
};

export function ProfileTile({ profile, isActive, isEditing, onPress }: ProfileTileProps) {
  const { t } = useTranslation(['profiles', 'common']);
  const { colors } = useAppTheme();
  const { id, name, level, isReadOnly } = profile;
  const ageBand = t(`common:ageBands.${profile.ageBand}`);
  const language = t(`common:languages.${profile.readingLang}`);
  const description = [
    name,
    ageBand,
    language,
    level,
    isReadOnly && t('readOnly.tag'),
    isActive && t('picker.active'),
  ];

  return (
    <Card
      aria-label={
        isEditing ? t('picker.editProfile', { name }) : description.filter(Boolean).join(', ')
      }
      onPress={onPress}
      style={[styles.tile, isActive && { boxShadow: `inset 0 0 0 2px ${colors.primary}` }]}
    >
      <View style={styles.avatar}>
        <Avatar name={name} profileId={id} size={AVATAR_SIZE} />
        {(isEditing || isActive) && (
          <View
            style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}
          >
            <Icon name={isEditing ? 'create-outline' : 'checkmark'} size={16} color="onPrimary" />
          </View>
        )}
      </View>
      <Text variant="section" align="center" numberOfLines={3} style={styles.label}>
        {name}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {ageBand}
      </Text>
      <Tag label={`${language} · ${level}`} style={styles.tag} />
      {isReadOnly && <Tag label={t('readOnly.tag')} tone="warning" style={styles.tag} />}
    </Card>
  );
}

/**
 * At the cap the tile still opens Plans, so its text says that it is unavailable: a screen reader
 * could not activate it in the disabled state.
 */
export function AddProfileTile({ isAtCap, onPress }: { isAtCap: boolean; onPress: () => void }) {
  const { t } = useTranslation(['profiles', 'common']);
  const { colors } = useAppTheme();
  const color = isAtCap ? 'textSecondary' : 'primary';
  const capLabel = [t('picker.add'), t('picker.atCap'), t('common:actions.seePlans')].join(', ');
  return (
    <Touchable
      aria-label={isAtCap ? capLabel : undefined}
      onPress={onPress}
      style={[styles.tile, styles.addTile, { borderColor: colors.outline }]}
    >
      <View
        style={[
          styles.addIcon,
          { backgroundColor: isAtCap ? colors.surfaceVariant : colors.primaryContainer },
        ]}
      >
        <Icon name={isAtCap ? 'lock-closed-outline' : 'add'} size={26} color={color} />
      </View>
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {t('picker.add')}
      </Text>
      {isAtCap && (
        <>
          <Text variant="caption" color="textSecondary" align="center">
            {t('picker.atCap')}
          </Text>
          <Text
            variant="secondary"
            weight="semibold"
            color="primary"
            align="center"
            style={styles.tag}
          >
            {t('common:actions.seePlans')}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function SkeletonTile() {
  return (
    <Card style={[styles.tile, styles.skeletonTile]}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} style={styles.circle} />
      <Skeleton width="50%" height={18} />
      <Skeleton width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 208,
    paddingHorizontal: spacing.sm,
    paddingVertical: 22,
  },
  avatar: { marginBottom: spacing.sm },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  label: { alignSelf: 'stretch' },
  tag: { marginTop: spacing.xs },
  addTile: {
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  addIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  skeletonTile: { gap: spacing.lg },
  circle: { borderRadius: radius.pill },
});
