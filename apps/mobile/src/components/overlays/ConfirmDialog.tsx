import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Text } from '../content/Text';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { Dialog, type DialogProps } from './Dialog';

type Props = Omit<DialogProps, 'children'> & {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays open until the caller hides it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  /** What `onConfirm` starts. The dialog shows its progress or error, and resets it on closing. */
  mutation?: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  children?: ReactNode;
};

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  mutation,
  children,
  ...props
}: Props) {
  const { t } = useTranslation();
  const isLoading = mutation?.isPending;

  function closeUnlessLoading(): void {
    if (isLoading) return;
    mutation?.reset();
    props.onClose();
  }

  return (
    <Dialog {...props} onClose={closeUnlessLoading}>
      {message && <Text color="textSecondary">{message}</Text>}
      {children}
      <ErrorBanner error={mutation?.error} />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="tonal"
            isDisabled={isLoading}
            onPress={closeUnlessLoading}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
        </ButtonRow>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
