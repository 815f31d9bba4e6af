import { Button } from '../buttons/Button';
import { StateView, type StateViewProps } from './StateView';
import { useErrorMessage } from './useErrorMessage';

type Props = Partial<Pick<StateViewProps, 'title' | 'message' | 'isCompact' | 'children'>> & {
  error: unknown;
  onRetry?: () => void;
};

/** `title` and `message` replace the standard ones; `children` follow the error's own button. */
export function ErrorState({ error, onRetry, title, message, isCompact, children }: Props) {
  const { action, ...errorMessage } = useErrorMessage(error, onRetry);
  return (
    <StateView
      isAlert
      isCompact={isCompact}
      illustration={errorMessage.illustration}
      title={title ?? errorMessage.title}
      message={message ?? errorMessage.message}
    >
      {action && <Button label={action.label} onPress={action.onPress} />}
      {children}
    </StateView>
  );
}
