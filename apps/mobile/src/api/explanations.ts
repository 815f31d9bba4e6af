import { sendAiRequest } from './aiRequest';
import { apiClient } from './client';
import type { components } from './schema';
import type { WordEntry } from './types';

type ExplainRequest = components['schemas']['ExplainRequest'];

/** Spends one lookup, unless `requestId` repeats a completed request. */
export async function requestExplanation(request: ExplainRequest): Promise<WordEntry> {
  const response = await sendAiRequest(() => apiClient.post<WordEntry>('/explain', request));
  return response.data;
}
