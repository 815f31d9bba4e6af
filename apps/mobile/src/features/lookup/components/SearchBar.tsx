import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, TextField } from '../../../components';
import { MAX_TERM_LENGTH } from '../../../stores/lookups';
import { shadows, spacing, useAppTheme } from '../../../theme';
import type { LookupForm } from '../hooks/useLookupForm';

export function SearchBar({ form, leading }: { form: LookupForm; leading: ReactNode }) {
  const { t } = useTranslation('lookup');
  const { colors } = useAppTheme();
  return (
    <TextField
      label={t('field')}
      isLabelHidden
      placeholder={t('placeholder')}
      value={form.text}
      onChangeText={form.setText}
      onSubmitEditing={form.submitTerm}
      error={form.errorKey && t(`termErrors.${form.errorKey}`, { max: MAX_TERM_LENGTH })}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="search"
      submitBehavior="submit"
      leading={leading}
      trailing={
        <IconButton
          icon="arrow-forward"
          label={t('submit')}
          variant="filled"
          onPress={form.submitTerm}
        />
      }
      boxStyle={[
        styles.box,
        Boolean(leading) && styles.boxWithLeading,
        { borderColor: colors.surface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    ...shadows.card,
  },
  boxWithLeading: { paddingLeft: spacing.sm },
});
