import AxiosMockAdapter from 'axios-mock-adapter';

import { authClient } from '../api/auth';
import { apiClient } from '../api/client';

/** Answers the calls of the signed-in client. Handlers and history are reset before each test. */
export const apiMock = new AxiosMockAdapter(apiClient);

/** Answers the calls of `api/auth.ts`. */
export const authMock = new AxiosMockAdapter(authClient);
