import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileRequest } from '../../../api/types';
import {
  Avatar,
  ChoiceGroup,
  SectionLabel,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
} from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../i18n';
import { spacing } from '../../../theme';
import { AGE_BANDS, LEVELS, MAX_NAME_LENGTH } from '../profileSchema';

type Props = { control: Control<ProfileRequest>; profileId?: string; isDisabled: boolean };

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: level }));

function Section({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
      {hint && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function ProfileFields({ control, profileId, isDisabled }: Props) {
  const { t } = useTranslation('profiles');
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const { field: ageBand } = useController({ control, name: 'ageBand' });
  const { field: readingLang } = useController({ control, name: 'readingLang' });
  const { field: explainLang } = useController({ control, name: 'explainLang' });
  const { field: level } = useController({ control, name: 'level' });
  const isSameLanguage = readingLang.value === explainLang.value;

  return (
    <>
      <View style={styles.nameRow}>
        <Avatar name={name.value} profileId={profileId} size={60} />
        <TextField
          ref={nameRef}
          label={t('form.name')}
          value={name.value}
          error={nameState.error && t('form.nameRule', { max: MAX_NAME_LENGTH })}
          readOnly={isDisabled}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={name.onChange}
          onBlur={name.onBlur}
          style={styles.nameField}
        />
      </View>
      <Section label={t('form.age')} hint={t('form.ageHint')}>
        <ChoiceGroup
          label={t('form.age')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`form.ageBands.${value}`) }))}
          columnCount={4}
          value={ageBand.value}
          isDisabled={isDisabled}
          onChange={ageBand.onChange}
        />
      </Section>
      <Section label={t('form.readingLang')}>
        <ChoiceGroup
          label={t('form.readingLang')}
          options={LANGUAGE_OPTIONS}
          columnCount={3}
          value={readingLang.value}
          isDisabled={isDisabled}
          onChange={readingLang.onChange}
        />
      </Section>
      <Section
        label={t('form.explainLang')}
        hint={isSameLanguage ? t('form.sameLanguageHint') : undefined}
      >
        <SelectField
          label={t('form.explainLang')}
          options={LANGUAGE_OPTIONS}
          value={explainLang.value}
          isDisabled={isDisabled}
          onChange={explainLang.onChange}
        />
      </Section>
      <Section label={t('form.level')} hint={t(`form.levels.${level.value}`)}>
        <SegmentedControl
          label={t('form.level')}
          options={LEVEL_OPTIONS}
          value={level.value}
          isDisabled={isDisabled}
          onChange={level.onChange}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.md },
  nameField: { flex: 1 },
  section: { gap: 10, marginTop: 10 },
});
