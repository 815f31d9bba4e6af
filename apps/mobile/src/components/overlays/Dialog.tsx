import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useAppTheme } from '../../theme';
import { Text } from '../content/Text';

export type DialogProps = {
  isVisible: boolean;
  /** Called for the backdrop and for Android's back button. */
  onClose: () => void;
  title: string;
  /** Rendered through a portal one commit late: keep a text field's state inside this subtree. */
  children: ReactNode;
};

export function Dialog({ isVisible, onClose, title, children }: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const keyboardHeight = useKeyboardState((state) => state.height);
  // PaperProvider follows the reduced motion setting only when it is given no theme.
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  return (
    <Portal>
      <Modal
        visible={isVisible}
        theme={{ animation }}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.close')}
        style={[styles.frame, { paddingBottom: keyboardHeight + spacing.gutter }]}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: spacing.gutter },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '100%', borderRadius: radius.sheet },
  body: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.xl },
});
