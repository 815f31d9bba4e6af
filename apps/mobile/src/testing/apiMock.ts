import AxiosMockAdapter from 'axios-mock-adapter';

import { authClient } from '../api/auth';
import { apiClient } from '../api/client';

/** Answers the calls of the signed-in client. Handlers and history are reset before each test. */
export const apiMock = new AxiosMockAdapter(apiClient);

/** Answers the calls of `api/auth.ts`. */
export const authMock = new AxiosMockAdapter(authClient);

/** Return the JSON bodies that the app has posted to `path`, oldest first. */
export function listPostedBodies(path: string) {
  return apiMock.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}

/** Keep posts to `path` pending. The returned function answers them with `body`. */
export function holdPostResponse(path: string, status = 200) {
  let respond!: (body: object) => void;
  const body = new Promise<object>((resolve) => (respond = resolve));
  apiMock.onPost(path).reply(async () => [status, await body]);
  return respond;
}
