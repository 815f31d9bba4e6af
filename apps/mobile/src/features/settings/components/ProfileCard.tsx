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
        <IconButton
          icon="create-outline"
          label={t('editProfile')}
          color="primary"
          onPress={() => navigation.navigate('ProfileForm', { profileId: id })}
        />
      </View>
      <Button
        isCompact
        label={t('switchProfile')}
        variant="tonal"
        onPress={() => navigation.navigate('ProfilePicker')}
        style={styles.switchButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.md },
  // `identity` takes the free width of a shared row. A wrapped `switchButton` fills its own row.
  identity: { flexGrow: 100, flexBasis: 214, flexDirection: 'row', alignItems: 'center' },
  switchButton: { flexGrow: 1 },
  labels: { flex: 1, marginLeft: spacing.md },
});
