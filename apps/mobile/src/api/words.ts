import { apiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export async function syncWords(
  profileId: string,
  request: Schemas['WordSyncRequest'],
): Promise<Schemas['WordSyncResponse']> {
  const response = await apiClient.post<Schemas['WordSyncResponse']>(
    `/profiles/${profileId}/words/sync`,
    request,
  );
  return response.data;
}
