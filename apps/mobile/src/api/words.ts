import { apiClient } from './client';
import type { SyncRequest, SyncResponse } from './types';

export async function syncWords(profileId: string, request: SyncRequest): Promise<SyncResponse> {
  const response = await apiClient.post<SyncResponse>(`/profiles/${profileId}/words/sync`, request);
  return response.data;
}
