import { create, isAxiosError } from 'axios';

import { getAccessToken, refreshAccessToken } from './accessToken';
import { convertAxiosError } from './ApiError';
import { API_URL, REQUEST_TIMEOUT_MS } from './config';

declare module 'axios' {
  interface AxiosRequestConfig {
    isTokenRefreshed?: boolean;
  }
}

/** Sends the session's token, renews it once on a 401, and rejects with ApiError. */
export const apiClient = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use(async (config) => {
  config.headers.setAuthorization(`Bearer ${await getAccessToken()}`);
  return config;
});

apiClient.interceptors.response.use(undefined, async (error: unknown) => {
  const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!config || config.isTokenRefreshed) throw convertAxiosError(error);
  await refreshAccessToken();
  return apiClient.request({ ...config, isTokenRefreshed: true });
});
