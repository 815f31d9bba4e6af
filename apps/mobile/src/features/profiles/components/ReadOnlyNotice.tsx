import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

export function ReadOnlyNotice() {
  const { t } = useTranslation(['profiles', 'common']);
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-closed-outline"
      title={t('readOnly.title')}
      message={t('readOnly.message')}
      actions={[
        { label: t('common:actions.seePlans'), onPress: () => navigation.navigate('Plans') },
      ]}
    />
  );
}
