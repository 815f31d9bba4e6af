import { useTranslation } from 'react-i18next';

import { ProfileButton, ReadOnlyBanner, Screen, ScreenTitle } from '../../../components';
import { AccountSettings } from '../components/AccountSettings';
import { GeneralSettings } from '../components/GeneralSettings';
import { PrivacySettings } from '../components/PrivacySettings';
import { ProfileCard } from '../components/ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenTitle title={t('tabs.settings')} trailing={<ProfileButton />} />}>
      <ProfileCard />
      <ReadOnlyBanner />
      <GeneralSettings />
      <PrivacySettings />
      <AccountSettings />
    </Screen>
  );
}
