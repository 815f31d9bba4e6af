import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LANGUAGES } from '../../i18n';
import type { Language } from '../../text/types';
import { Chip } from '../buttons/Chip';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';
import { PickerDialog } from '../overlays/PickerDialog';

type Props = {
  value: Language;
  /** A rejection, such as a failed write, is shown in a snackbar. */
  onChange: (language: Language) => Promise<void> | void;
  variant?: 'tonal' | 'overlay';
};

export function LanguageChip({ value, onChange, variant }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = t(`languages.${value}`);
  return (
    <>
      <Chip
        label={languageName}
        aria-label={t('languageChip.label', { language: languageName })}
        trailingIcon="chevron-down"
        variant={variant}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <PickerDialog
        label={t('languageChip.title')}
        options={LANGUAGES.map((code) => ({ value: code, label: t(`languages.${code}`) }))}
        value={value}
        onChange={(language) => Promise.resolve(onChange(language)).catch(showErrorSnackbar)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
