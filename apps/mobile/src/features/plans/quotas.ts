import type { Quota } from '../../api/types';

/** In the order that Plans lists them. */
export const QUOTAS = [
  'lookups',
  'scenes',
  'turns',
  'suggestions',
  'images',
] as const satisfies Quota[];
