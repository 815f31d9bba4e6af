import { expect, test } from '../support';
import { pressTopmostButton } from '../support/controls';
import {
  buildReplyWithAllWords,
  getReplyField,
  getScoreCards,
  MESSAGES_PATH,
  openChat,
  sendReply,
} from '../support/tutor';

const REPLY = 'Tu peux allumer le lampe ? Je ne vois pas mon carnet.';

test('a conversation', async ({ app, page, network, t, captureScreen }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await pressTopmostButton(page, t('tutor:message.translate'));
  await pressTopmostButton(page, t('tutor:message.hint'));
  await captureScreen('tutor-opening');
  await pressTopmostButton(page, t('tutor:message.translate'));
  await pressTopmostButton(page, t('tutor:message.hint'));

  const releaseRequests = await network.holdRequests(MESSAGES_PATH);
  await sendReply(page, t, REPLY);
  await captureScreen('tutor-typing');
  releaseRequests();
  await expect(getScoreCards(page, t)).toHaveCount(1);
  await captureScreen('tutor-score');

  await sendReply(page, t, buildReplyWithAllWords(scenes[0]));
  await expect(page.getByText(t('tutor:recap.title'))).toBeVisible();
  await captureScreen('tutor-recap');

  await pressTopmostButton(page, t('tutor:newSituation'));
  await expect(getScoreCards(page, t)).toHaveCount(0);
  await pressTopmostButton(page, t('actions.more'));
  await pressTopmostButton(page, t('tutor:history.title'));
  await captureScreen('tutor-history');
  await page.getByRole('radio').last().click();
  await captureScreen('tutor-closed');
});

test('replies that cannot be sent', async ({ app, page, network, t, captureScreen }) => {
  const { scenes } = await app.open({ scenes: ['desk'], usage: { turns: 37 } });
  await openChat(page, t, scenes[0]);
  await getReplyField(page, t).fill(REPLY.repeat(10));
  await captureScreen('tutor-too-long');

  await network.goOffline();
  await getReplyField(page, t).fill(REPLY);
  await captureScreen('tutor-offline');
  await sendReply(page, t, REPLY);
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await captureScreen('tutor-failed');
});

test('no turns left', async ({ app, page, t, captureScreen }) => {
  const { scenes } = await app.open({ scenes: ['desk'], usage: { turns: 40 } });
  await openChat(page, t, scenes[0]);
  await expect(getReplyField(page, t)).toBeDisabled();
  await captureScreen('tutor-quota');
});

test('loading', async ({ app, page, network, t, captureScreen }) => {
  await network.holdRequests('/conversations/*');
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openChat(page, t, scenes[0]);
  await captureScreen('tutor-loading');
});
