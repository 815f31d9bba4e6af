import type { StyleProp, ViewStyle } from 'react-native';

import { Banner, type Action } from './Banner';
import { useErrorMessage } from './useErrorMessage';

type Props = {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
  /** Replaces the error's standard message. */
  message?: string;
  /** Listed after the error's own next step. */
  extraAction?: Action;
  style?: StyleProp<ViewStyle>;
};

export function ErrorBanner({ error, onRetry, message, extraAction, style }: Props) {
  const errorMessage = useErrorMessage(error, onRetry);
  if (!error) return null;
  return (
    <Banner
      isAlert
      icon={errorMessage.icon}
      tone={errorMessage.tone}
      title={errorMessage.title}
      message={message ?? errorMessage.message}
      actions={[errorMessage.action, extraAction].filter((action) => !!action)}
      style={style}
    />
  );
}
