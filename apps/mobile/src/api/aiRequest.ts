import { openPrompt } from '../stores/prompts';
import { getSession } from '../stores/session';
import { getCachedAccount, invalidateAccount } from './account';
import { ApiError, hasErrorCode } from './ApiError';
import { requireConnection } from './connection';
import { invalidateProfiles } from './profiles';

async function requireAiConsent(): Promise<void> {
  requireConnection();
  if (!(await openPrompt('AiConsent', {}))) throw new ApiError('consent_required');
}

async function sendWithConsent<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  if (getCachedAccount()?.hasAiConsent === false) await requireAiConsent();
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'consent_required')) throw error;
    // The provider changed, or consent was withdrawn on another phone.
    await invalidateAccount(getSession().accountId);
    await requireAiConsent();
    return sendRequest();
  }
}

/** Run a metered request: ask for AI consent if it is missing, then refresh the usage counts. */
export async function sendAiRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  const { accountId } = getSession();
  try {
    return await sendWithConsent(sendRequest);
  } catch (error) {
    if (hasErrorCode(error, 'profile_read_only', 'profile_deleted', 'adult_only')) {
      void invalidateProfiles(accountId);
    }
    throw error;
  } finally {
    void invalidateAccount(accountId);
  }
}
