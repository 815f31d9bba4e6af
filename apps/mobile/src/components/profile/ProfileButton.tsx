import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveProfile } from '../../stores/activeProfile';
import { Touchable } from '../buttons/Touchable';
import { Avatar } from './Avatar';

/** The active profile's avatar, which opens the profile picker. */
export function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = useActiveProfile();
  return (
    <Touchable
      aria-label={t('profileButton', { name })}
      onPress={() => navigation.navigate('ProfilePicker')}
      style={styles.button}
    >
      <Avatar name={name} profileId={id} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end', justifyContent: 'center' } });
