import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, IconButton, Text } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { spacing } from '../../../theme';

export function ProfileCard() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { id, name, ageBand, readingLang, level } = useActiveProfile();
  // No-break spaces keep the level on the line of its language.
  const languageAndLevel = [t(`common:languages.${readingLang}`), level].join('\u00a0·\u00a0');
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} profileId={id} size={56} />
        <View style={styles.labels}>
          <Text variant="section">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`common:ageBands.${ageBand}`)} · {languageAndLevel}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          label={t('editProfile')}
          color="primary"
          onPress={() => navigation.navigate('ProfileForm', { profileId: id })}
        />
        <Button
          isCompact
          label={t('switchProfile')}
          variant="tonal"
          onPress={() => navigation.navigate('ProfilePicker')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The actions wrap below the name on a narrow screen.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.sm,
  },
  identity: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
