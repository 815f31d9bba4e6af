import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, Screen, ScreenHeader, Text, useAnnouncement } from '../../../components';
import { useIsRootRoute } from '../../../routes';
import { PIN_LENGTH } from '../../../stores/parentPin';
import { radius, spacing, useAppTheme } from '../../../theme';
import { Keypad } from './Keypad';

type Props = {
  title: string;
  message: string;
  /** Replaces `message`, so that the keys stay where they are. */
  errorMessage?: string;
  /** Replaces the digit indicator, and disables the keys. */
  blockedMessage?: string;
  /** Called with the last digit, after which the input is cleared. */
  onComplete: (pin: string) => void;
  /** Shown under the keypad. */
  children?: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 800;
const INDICATOR_HEIGHT = 24;

/** A whole screen that takes a PIN. */
export function PinForm({
  title,
  message,
  errorMessage,
  blockedMessage,
  onComplete,
  children,
}: Props) {
  const { t } = useTranslation('parentPin');
  const { colors } = useAppTheme();
  const isRootRoute = useIsRootRoute();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const [digits, setDigits] = useState('');
  useAnnouncement(errorMessage ?? title);

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={isShortWindow ? title : undefined}
          backButton={isRootRoute ? 'none' : 'back'}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        {!isShortWindow && (
          <>
            <Illustration name="lock" size={104} />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
          </>
        )}
        <Text
          aria-live="polite"
          color={errorMessage ? 'error' : 'textSecondary'}
          align="center"
          style={styles.message}
        >
          {errorMessage ?? message}
        </Text>
      </View>
      {blockedMessage ? (
        <Text role="timer" weight="semibold" align="center" style={styles.countdown}>
          {blockedMessage}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-live="polite"
          aria-label={t('progress', { entered: digits.length, total: PIN_LENGTH })}
          style={styles.indicator}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: index < digits.length ? colors.primary : colors.outline },
              ]}
            />
          ))}
        </View>
      )}
      <Keypad
        keySize={isShortWindow ? 62 : 76}
        isDisabled={Boolean(blockedMessage)}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  message: { minHeight: 48 },
  countdown: { minHeight: INDICATOR_HEIGHT },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    height: INDICATOR_HEIGHT,
  },
  dot: { width: 16, height: 16, borderRadius: radius.pill },
});
