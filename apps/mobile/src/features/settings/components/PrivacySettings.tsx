import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, showSnackbar } from '../../../components';
import { useParentPinStore } from '../../../stores/parentPin';
import { openPrompt } from '../../../stores/prompts';

export function PrivacySettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const hasPin = useParentPinStore((state) => state.pin !== null);

  async function changePin(): Promise<void> {
    if (await openPrompt('ParentPinSetup', {})) showSnackbar({ message: t('parentPin.saved') });
  }

  return (
    <ListGroup title={t('groups.privacy')}>
      <ListRow
        hasChevron
        icon="lock-closed-outline"
        title={t('parentPin.title')}
        value={t(hasPin ? 'parentPin.on' : 'parentPin.off')}
        onPress={changePin}
      />
      <ListRow
        hasChevron
        icon="shield-checkmark-outline"
        title={t('aiPrivacy')}
        onPress={() => navigation.navigate('AiPrivacy')}
      />
      <ListRow
        hasChevron
        icon="document-text-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
