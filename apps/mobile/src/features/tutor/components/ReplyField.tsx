import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, IconButton, TextField } from '../../../components';
import type { Language } from '../../../text/types';
import { sizes, spacing } from '../../../theme';

const MAX_REPLY_LENGTH = 500;

type Props = {
  language: Language;
  value: string;
  isDisabled: boolean;
  canSend: boolean;
  onChange: (text: string) => void;
  onSend: (text: string) => void;
};

export function ReplyField({ language, value, isDisabled, canSend, onChange, onSend }: Props) {
  const { t } = useTranslation('tutor');
  const text = value.normalize('NFC').trim();
  // Code points, as the server counts them.
  const length = [...text].length;
  const isTooLong = length > MAX_REPLY_LENGTH;
  const label = t(`reply.label.${language}`);

  return (
    <>
      {isTooLong && (
        <FieldError message={t('reply.tooLong', { length, maxLength: MAX_REPLY_LENGTH })} />
      )}
      <View style={styles.row}>
        <TextField
          isLabelHidden
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          multiline
          autoCorrect={false}
          spellCheck={false}
          style={styles.field}
          boxStyle={styles.box}
        />
        <IconButton
          icon="arrow-up"
          label={t('reply.send')}
          variant="filled"
          size={sizes.button}
          isDisabled={isDisabled || !canSend || length === 0 || isTooLong}
          onPress={() => onSend(text)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  box: { minHeight: sizes.button, borderRadius: sizes.button / 2 },
});
