import type { Files } from '../ports';
import { getAccessToken } from './accessToken';
import { sendAiRequest } from './aiRequest';
import { apiClient } from './client';
import { API_URL } from './config';
import type { components } from './schema';
import type { WordImage } from './types';

type ImageRequest = components['schemas']['ImageRequest'];

/** Start a generation job. The image takes `requestId` as its id. */
export async function requestImage(request: ImageRequest): Promise<void> {
  await sendAiRequest(() => apiClient.post('/image', request));
}

export async function fetchImageStatus(imageId: string): Promise<WordImage['status']> {
  const response = await apiClient.get<WordImage>(`/images/${imageId}`);
  return response.data.status;
}

export async function downloadImage(files: Files, imageId: string, path: string): Promise<void> {
  const url = `${API_URL}/images/${imageId}/content`;
  await files.download({ url, accessToken: await getAccessToken(), path });
}
