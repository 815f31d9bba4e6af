import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WordEntry } from '../../../api/types';
import { Banner, Icon, SwitchRow, Text } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { spacing } from '../../../theme';

type Props = { entry: WordEntry; isOn: boolean; onChange: (isOn: boolean) => void };

export function TranslationRow({ entry, isOn, onChange }: Props) {
  const { t } = useTranslation('wordDetail');
  const navigation = useNavigation();
  const { id: profileId, explainLang } = useActiveProfile();
  const isLanguageCurrent = entry.explainLang === explainLang;
  const openProfile = () => navigation.navigate('ProfileForm', { profileId });
  return (
    <>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.translation}>
          {isOn && entry.translation ? (
            <>
              <Icon name="language" size={20} color="primary" />
              <Text
                weight="semibold"
                color="primary"
                language={entry.explainLang}
                style={styles.text}
              >
                {entry.translation}
              </Text>
            </>
          ) : (
            <Text role="heading" variant="section" style={styles.text}>
              {t('meaning')}
            </Text>
          )}
        </View>
        <SwitchRow label={t('translate')} value={isOn} onChange={onChange} />
      </View>
      {isOn && entry.lang === entry.explainLang && (
        <Banner
          isAlert
          tone="primary"
          icon="language"
          title={t('sameLanguage.title')}
          message={t(isLanguageCurrent ? 'sameLanguage.message' : 'sameLanguage.changed')}
          actions={
            isLanguageCurrent ? [{ label: t('sameLanguage.action'), onPress: openProfile }] : []
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  translation: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
