import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Scene } from '../../apps/mobile/src/api/types';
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
  await page.getByRole('button', { name: t('scenes:scene.practise'), exact: true }).click();
}

export async function sendReply(page: Page, t: TFunction, text: string) {
  await getReplyField(page, t).fill(text);
  await page.getByRole('button', { name: t('tutor:reply.send'), exact: true }).click();
}

export function buildReplyWithAllWords({ objects }: Scene) {
  return `Je vois ${objects.map(({ label }) => label).join(', ')}.`;
}
