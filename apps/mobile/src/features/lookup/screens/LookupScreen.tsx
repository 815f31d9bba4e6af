import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  LanguageChip,
  ProfileButton,
  ReadOnlyBanner,
  RemainingQuota,
  Screen,
  ScreenTitle,
} from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useDeferredLookups } from '../../../stores/lookups';
import { useIsOnline } from '../../../stores/network';
import { useWordLanguage } from '../../../stores/wordLanguage';
import { spacing } from '../../../theme';
import { DeferredLookupList } from '../components/DeferredLookupList';
import { OfflineBanner } from '../components/OfflineBanner';
import { RecentLookupList } from '../components/RecentLookupList';
import { SearchBar } from '../components/SearchBar';
import { useLookupForm } from '../hooks/useLookupForm';

/** In a narrower window, measured in unscaled text, the chip would leave no room to type. */
const MIN_WIDTH_FOR_INLINE_CHIP = 360;

export function LookupScreen() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { isReadOnly } = useActiveProfile();
  const [language, setLanguage] = useWordLanguage();
  const deferredLookups = useDeferredLookups() ?? [];
  const form = useLookupForm(language);

  const hasQuotaLabel = isOnline && !isReadOnly;
  const isChipInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_CHIP;
  const languageChip = <LanguageChip value={language} onChange={setLanguage} />;
  return (
    <Screen header={<ScreenTitle title={t('tabs.lookup')} trailing={<ProfileButton />} />}>
      <SearchBar form={form} leading={isChipInline && languageChip} />
      {(hasQuotaLabel || !isChipInline) && (
        <View style={styles.details}>
          {!isChipInline && languageChip}
          {hasQuotaLabel && <RemainingQuota quota="lookups" isAlwaysVisible style={styles.quota} />}
        </View>
      )}
      {!isOnline && <OfflineBanner form={form} />}
      <ReadOnlyBanner />
      {deferredLookups.length > 0 && <DeferredLookupList lookups={deferredLookups} />}
      <RecentLookupList currentLanguage={language} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  quota: { flex: 1, minWidth: 120, marginLeft: spacing.xs },
});
