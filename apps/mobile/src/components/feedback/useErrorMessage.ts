import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../routes';
import type { Action } from './Banner';
import { describeError, describeLiftedLimit, type ErrorDescription } from './describeError';
import { useIsLimitLifted } from './useIsLimitLifted';

type ErrorMessage = ErrorDescription & {
  /** The next step: Retry, See plans, or null when neither would help. */
  action: Action | null;
};

export function useErrorMessage(error: unknown, onRetry?: () => void): ErrorMessage {
  const { t } = useTranslation();
  const description = useIsLimitLifted(error) ? describeLiftedLimit(t) : describeError(error, t);
  const actions = {
    plans: { label: t('actions.seePlans'), onPress: () => navigationRef.navigate('Plans') },
    retry: onRetry ? { label: t('actions.retry'), onPress: () => onRetry() } : null,
  };
  return { ...description, action: description.nextStep && actions[description.nextStep] };
}
