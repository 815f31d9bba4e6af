import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceGroup, SectionLabel, type Option } from '../../../components';
import { LANGUAGES } from '../../../i18n';
import { isAdult, useActiveProfile } from '../../../stores/activeProfile';
import { REVIEW_STATES, SOURCE_TYPES, useSavedWords } from '../../../stores/savedWords';
import { spacing } from '../../../theme';
import type { WordFilters } from '../filterWords';

const ALL = 'all';

type GroupProps<Value extends string> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function FilterGroup<Value extends string>({ label, options, value, onChange }: GroupProps<Value>) {
  const { t } = useTranslation('library');
  return (
    <View style={styles.group}>
      <SectionLabel>{label}</SectionLabel>
      <ChoiceGroup<Value | typeof ALL>
        label={label}
        options={[{ value: ALL, label: t('filters.all') }, ...options]}
        value={value ?? ALL}
        onChange={(choice) => onChange(choice === ALL ? undefined : choice)}
      />
    </View>
  );
}

type Props = { filters: WordFilters; onChange: (filters: WordFilters) => void };

export function FilterPanel({ filters, onChange }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const hasScenes = isAdult(useActiveProfile());
  const words = useSavedWords();
  const savedLanguages = useMemo(() => new Set(words.map(({ lang }) => lang)), [words]);
  const languages = LANGUAGES.filter((lang) => savedLanguages.has(lang) || lang === filters.lang);
  const sourceTypes = SOURCE_TYPES.filter((sourceType) => hasScenes || sourceType !== 'scene');

  return (
    <View style={styles.panel}>
      <FilterGroup
        label={t('filters.reviewState')}
        options={REVIEW_STATES.map((value) => ({ value, label: t(`states.${value}`) }))}
        value={filters.reviewState}
        onChange={(reviewState) => onChange({ ...filters, reviewState })}
      />
      <FilterGroup
        label={t('filters.sourceType')}
        options={sourceTypes.map((value) => ({ value, label: t(`common:tabs.${value}`) }))}
        value={filters.sourceType}
        onChange={(sourceType) => onChange({ ...filters, sourceType })}
      />
      {languages.length > 1 && (
        <FilterGroup
          label={t('filters.lang')}
          options={languages.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
          value={filters.lang}
          onChange={(lang) => onChange({ ...filters, lang })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  group: { gap: 6 },
});
