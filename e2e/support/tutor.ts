import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Scene } from '../../apps/mobile/src/api/types';
import { getButton } from './controls';
import { openScene } from './scenes';

export const MESSAGES_PATH = '/conversations/*/messages';

export function getReplyField(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('tutor:reply.label.fr') });
}

export function getScoreCards(page: Page, t: TFunction) {
  return page.getByRole('group', { name: t('tutor:score.label'), exact: true });
}

export async function openChat(page: Page, t: TFunction, scene: Scene) {
  await openScene(page, t, scene);
  await getButton(page, t('scenes:scene.practise')).click();
}

export async function sendReply(page: Page, t: TFunction, text: string) {
  await getReplyField(page, t).fill(text);
  await getButton(page, t('tutor:reply.send')).click();
}

export function buildReplyWithAllWords({ objects }: Scene) {
  return `Je vois ${objects.map(({ label }) => label).join(', ')}.`;
}
