import { apiClient } from './client';
import type { components } from './schema';

export type ReportRequest = components['schemas']['ReportRequest'];

export async function createReport(request: ReportRequest): Promise<void> {
  await apiClient.post('/reports', request);
}
