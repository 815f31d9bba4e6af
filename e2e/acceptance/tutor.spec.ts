import { API_URL, createAccount, expect, test } from '../support';
import { openScene } from '../support/scenes';
import {
  buildReplyWithAllWords,
  getReplyField,
  getScoreCards,
  MESSAGES_PATH,
  openChat,
  sendReply,
} from '../support/tutor';

const REPLY = 'Tu peux allumer le lampe ?';

test('acceptance check 9: a reply gets four sub-scores and their mean', async ({
  app,
  page,
  t,
}) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);

  await sendReply(page, t, REPLY);

  const bars = getScoreCards(page, t).getByRole('progressbar');
  await expect(bars).toHaveCount(4);
  const scores = await bars.evaluateAll((elements) => elements.map((bar) => +bar.ariaValueNow!));
  const mean = Math.round(scores.reduce((sum, score) => sum + score) * 2.5) / 10;
  expect(scores.every((score) => Number.isInteger(score) && score >= 0 && score <= 10)).toBe(true);
  await expect(page.getByLabel(`Overall ${mean.toFixed(1)} out of 10`)).toBeVisible();
});

test('acceptance check 10: a reopened scene continues its conversation', async ({
  app,
  page,
  t,
}) => {
  const { api, scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await sendReply(page, t, REPLY);
  await expect(getScoreCards(page, t)).toHaveCount(1);

  await app.restart();
  await openScene(page, t, scenes[0]);
  await expect(page.getByText(REPLY)).toBeVisible();
  await sendReply(page, t, 'Mets la plante sur l’étagère.');

  await expect(getScoreCards(page, t)).toHaveCount(2);
  const { data } = await api.client.get(`/scenes/${scenes[0].id}`);
  expect(data.conversations).toMatchObject([{ id: scenes[0].conversations[0].id, turnCount: 2 }]);
});

test('a conversation that was never opened is readable offline', async ({
  app,
  page,
  network,
  t,
}) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => /TurnCounts/.test(key)));

  await network.goOffline();
  await app.restart();
  await openChat(page, t, scenes[0]);

  await expect(page.getByRole('button', { name: 'Hint' })).toBeVisible();
});

test('a draft survives a restart', async ({ app, page, t }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await getReplyField(page, t).fill('Tu peux');

  await app.restart();
  await openChat(page, t, scenes[0]);

  await expect(getReplyField(page, t)).toHaveValue('Tu peux');
});

test('an unsent reply can be retried after a restart', async ({ app, page, network, t }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  const restoreRequests = await network.failRequests(MESSAGES_PATH, 502, {
    code: 'provider_error',
  });
  await sendReply(page, t, REPLY);
  await expect(page.getByText('Something went wrong, try again')).toBeVisible();
  await restoreRequests();

  await app.restart();
  await openChat(page, t, scenes[0]);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getScoreCards(page, t)).toHaveCount(1);
});

test('a new situation closes the conversation for one turn', async ({ app, page, t }) => {
  const { api, scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await sendReply(page, t, buildReplyWithAllWords(scenes[0]));

  await page.getByRole('button', { name: 'New situation' }).click();

  await expect(page.getByText('0 of 6 words used')).toBeVisible();
  expect((await api.getAccount()).usage.turns).toBe(2);
});

test('the last message stays in view when the list gets shorter', async ({ app, page, t }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await sendReply(page, t, REPLY);
  await expect(getScoreCards(page, t)).toHaveCount(1);
  const lastHintButton = page.getByRole('button', { name: 'Hint' }).last();
  await expect(lastHintButton).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 540 });

  await expect(lastHintButton).toBeInViewport({ ratio: 1 });
});

test('a conversation of 500 messages opens at its end', async ({ app, page, t }) => {
  const account = await createAccount({ scenes: ['desk'] });
  const { api, scenes } = account;
  const { userMessage, tutorMessage } = await api.sendReply(scenes[0], REPLY);
  const messages = Array.from({ length: 500 }, (_, index) => ({
    ...(index % 2 === 0 ? userMessage : tutorMessage),
    id: `message-${index}`,
    text: `Message ${index + 1}.`,
  }));
  const json = {
    ...scenes[0].conversations[0],
    sceneId: scenes[0].id,
    usedObjectIds: [],
    messages,
  };
  await page.route(`${API_URL}/conversations/*`, (route) => route.fulfill({ json }));
  await app.openAccount(account);

  await openScene(page, t, scenes[0]);

  await expect(page.getByText('Message 500.')).toBeInViewport();
  expect(await getScoreCards(page, t).count()).toBeLessThan(20);
});
