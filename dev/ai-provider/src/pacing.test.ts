import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scheduleTokens } from './pacing';

/** Schedule four tokens, due at 400, 500, 600 and 700 ms on a fake clock. */
function startSchedule({ mock }) {
  mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  mock.method(performance, 'now', () => Date.now());
  const sentTokens = [];
  const pacing = { firstTokenAt: 400, tokensPerSecond: 10 };
  const cancelTokens = scheduleTokens(['a', 'b', 'c', 'd'], pacing, (token) =>
    sentTokens.push(token),
  );
  return { sentTokens, cancelTokens };
}

test('sends no token before its due time', (context) => {
  const { sentTokens } = startSchedule(context);

  context.mock.timers.tick(499);

  assert.deepEqual(sentTokens, ['a']);
});

test('a late timer does not delay later tokens', (context) => {
  const { sentTokens } = startSchedule(context);

  context.mock.timers.tick(590);
  context.mock.timers.tick(10);

  assert.deepEqual(sentTokens, ['a', 'b', 'c']);
});

test('sends no token after cancellation', (context) => {
  const { sentTokens, cancelTokens } = startSchedule(context);

  cancelTokens();
  context.mock.timers.tick(1000);

  assert.deepEqual(sentTokens, []);
});
