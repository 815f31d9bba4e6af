import type { Scene } from '../../api/types';

export function hasReplies({ conversations }: Scene): boolean {
  return conversations.some(({ turnCount }) => turnCount > 0);
}
