import type { TFunction } from 'i18next';

import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { formatResetTime } from '../../i18n';
import { StorageError } from '../../storage/StorageError';
import type { IconName } from '../content/Icon';
import type { IllustrationName } from '../content/illustrations';

type Presentation = {
  illustration: IllustrationName;
  icon: IconName;
  tone: 'warning' | 'error' | 'success';
  nextStep: 'retry' | 'plans' | null;
};

export type ErrorDescription = Presentation & { title: string; message: string };

const FAILURE: Presentation = {
  illustration: 'error',
  icon: 'alert-circle-outline',
  tone: 'error',
  nextStep: 'retry',
};
const WAIT: Presentation = {
  illustration: 'hourglass',
  icon: 'time-outline',
  tone: 'warning',
  nextStep: 'retry',
};
const LOCKED: Presentation = {
  illustration: 'lock',
  icon: 'lock-closed-outline',
  tone: 'warning',
  nextStep: 'plans',
};
const NO_RESULT: Presentation = {
  illustration: 'notFound',
  icon: 'search-outline',
  tone: 'warning',
  nextStep: null,
};

/** Keyed like `errors` in the common namespace. Any other code is shown as `unexpected`. */
const PRESENTATIONS = {
  offline: { ...WAIT, illustration: 'offline', icon: 'cloud-offline-outline' },
  timeout: WAIT,
  throttled: WAIT,
  request_in_progress: WAIT,
  profile_read_only: LOCKED,
  profile_limit_reached: LOCKED,
  adult_only: { ...LOCKED, nextStep: null },
  consent_required: { ...LOCKED, illustration: 'sparkles', nextStep: 'retry' },
  word_unsuitable: { ...NO_RESULT, illustration: 'grownUp', icon: 'people-outline' },
  word_not_found: NO_RESULT,
  no_objects_found: NO_RESULT,
  not_found: NO_RESULT,
  profile_deleted: NO_RESULT,
  content_refused: { ...NO_RESULT, illustration: 'chat', icon: 'hand-left-outline' },
  conversation_closed: { ...LOCKED, illustration: 'chat', nextStep: null },
  conversation_changed: { ...WAIT, illustration: 'chat', icon: 'sync-outline' },
  invalid_input: { ...FAILURE, nextStep: null },
  request_too_large: { ...FAILURE, nextStep: null },
  service_unavailable: FAILURE,
  storage: FAILURE,
  unexpected: FAILURE,
} satisfies Partial<Record<ApiErrorCode | 'storage' | 'unexpected', Presentation>>;

type ErrorKey = keyof typeof PRESENTATIONS;

function getErrorKey(error: unknown): ErrorKey {
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof ApiError)) return 'unexpected';
  if (error.code === 'provider_timeout') return 'timeout';
  return error.code in PRESENTATIONS ? (error.code as ErrorKey) : 'unexpected';
}

/** Replaces the description of a refusal whose limit no longer applies. */
export function describeLiftedLimit(t: TFunction): ErrorDescription {
  return {
    illustration: 'sparkles',
    icon: 'checkmark-circle-outline',
    tone: 'success',
    nextStep: 'retry',
    title: t('limitLifted.title'),
    message: t('limitLifted.message'),
  };
}

/** Turn anything that a request or a write throws into what the reader is told. */
export function describeError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof ApiError && error.quota && error.resetsAt) {
    return {
      ...WAIT,
      icon: 'hourglass-outline',
      nextStep: 'plans',
      title: t(`quotaExceeded.${error.quota}`),
      message: t('quotaExceeded.message', { time: formatResetTime(error.resetsAt) }),
    };
  }
  const key = getErrorKey(error);
  return {
    ...PRESENTATIONS[key],
    title: t(`errors.${key}.title`),
    message: t(`errors.${key}.message`),
  };
}
