import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  LanguageChip,
  ProfileButton,
  ReadOnlyBanner,
  RemainingQuota,
  Screen,
  ScreenTitle,
} from '../../../components';
import { useDeferredLookups } from '../../../stores/lookups';
import { useIsOnline } from '../../../stores/network';
import { useWordLanguage } from '../../../stores/wordLanguage';
import { spacing } from '../../../theme';
import { DeferredLookupList } from '../components/DeferredLookupList';
import { OfflineBanner } from '../components/OfflineBanner';
import { RecentLookupList } from '../components/RecentLookupList';
import { SearchBar } from '../components/SearchBar';
import { useLookupForm } from '../hooks/useLookupForm';

export function LookupScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [language, setLanguage] = useWordLanguage();
  const deferredLookups = useDeferredLookups() ?? [];
  const form = useLookupForm(language);

  return (
    <Screen
      header={
        <>
          <ScreenTitle title={t('tabs.lookup')} trailing={<ProfileButton />} />
          <SearchBar
            form={form}
            languageChip={<LanguageChip value={language} onChange={setLanguage} />}
          />
        </>
      }
    >
      {isOnline ? (
        <RemainingQuota quota="lookups" isAlwaysVisible style={styles.quota} />
      ) : (
        <OfflineBanner form={form} />
      )}
      <ReadOnlyBanner />
      {deferredLookups.length > 0 && <DeferredLookupList lookups={deferredLookups} />}
      <RecentLookupList currentLanguage={language} />
    </Screen>
  );
}

const styles = StyleSheet.create({ quota: { marginLeft: spacing.xs } });
