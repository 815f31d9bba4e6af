import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../components';
import { radius, useAppTheme } from '../../../theme';

type Props = {
  keySize: number;
  isDisabled?: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ keySize, isDisabled, onDigit, onDelete }: Props) {
  const { t } = useTranslation('parentPin');
  const { colors } = useAppTheme();
  const size = { width: keySize, height: keySize };
  const renderKey = (digit: string) => (
    <Touchable
      key={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, size, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="title" weight="medium" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={{ gap: keySize / 6 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={size} />
        {renderKey('0')}
        <IconButton
          icon="backspace-outline"
          label={t('deleteDigit')}
          size={keySize}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 26 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
