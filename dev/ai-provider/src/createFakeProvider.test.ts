import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { createFakeProvider } from './createFakeProvider';

async function startProvider(context, options = {}) {
  const server = createFakeProvider({
    firstTokenDelayMs: 0,
    tokensPerSecond: Infinity,
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  const sendRequest = (method, path, body, headers = {}) =>
    fetch(`http://127.0.0.1:${server.address().port}${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });

  return {
    setMode: (rule, headers) => sendRequest('PUT', '/control/mode', rule, headers),
    requestImage: (word) =>
      sendRequest('POST', '/v1/images/generations', {
        prompt: `Draw it.\n${JSON.stringify({ word, language: 'French', meaning: '' })}`,
      }),
    requestExplanation: (term) => {
      const input = { term, context: null, lang: 'fr', explain_lang: 'en', age_band: 'adult' };
      return sendRequest('POST', '/v1/chat/completions', {
        stream: true,
        response_format: { json_schema: { name: 'explain_word' } },
        messages: [{ role: 'user', content: JSON.stringify(input) }],
      });
    },
  };
}

async function readDeltas(response, field = 'content') {
  const events = [...(await response.text()).matchAll(/^data: (\{.*)$/gm)];
  return events.map(([, data]) => JSON.parse(data).choices[0].delta[field] ?? '').join('');
}

test('streams the flags and the explanation before the other keys', async (context) => {
  const provider = await startProvider(context);

  const reply = JSON.parse(await readDeltas(await provider.requestExplanation('écluse')));

  assert.deepEqual(Object.keys(reply).slice(0, 3), [
    'is_age_appropriate',
    'is_word',
    'explanation',
  ]);
});

test('ends a stream with a finish reason and the done marker', async (context) => {
  const provider = await startProvider(context);

  const response = await provider.requestExplanation('écluse');

  assert.match(await response.text(), /"finish_reason":"stop".*\n\ndata: \[DONE\]\n\n$/);
});

test('reports every token that it sends', async (context) => {
  const tokens = [];
  const provider = await startProvider(context, { onToken: ({ text }) => tokens.push(text) });

  const content = await readDeltas(await provider.requestExplanation('écluse'));

  assert.equal(tokens.join(''), content);
});

test('the malformed mode streams invalid JSON', async (context) => {
  const provider = await startProvider(context);
  await provider.setMode({ mode: 'malformed' });

  const content = await readDeltas(await provider.requestExplanation('écluse'));

  assert.throws(() => JSON.parse(content), SyntaxError);
});

test('the refusing mode streams a refusal', async (context) => {
  const provider = await startProvider(context);
  await provider.setMode({ mode: 'refusing' });

  assert.match(
    await readDeltas(await provider.requestExplanation('écluse'), 'refusal'),
    /can’t help/,
  );
});

test('a rule with a match leaves other requests alone', async (context) => {
  const provider = await startProvider(context);
  await provider.setMode({ mode: 'unavailable', match: 'écluse' });

  const responses = await Promise.all(['écluse', 'flâner'].map(provider.requestExplanation));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [503, 200],
  );
});

test('the normal mode removes the rule with the same match', async (context) => {
  const provider = await startProvider(context);
  await provider.setMode({ mode: 'unavailable', match: 'écluse' });

  await provider.setMode({ mode: 'normal', match: 'écluse' });

  assert.equal((await provider.requestExplanation('écluse')).status, 200);
});

test('rejects an unknown mode', async (context) => {
  const provider = await startProvider(context);

  assert.equal((await provider.setMode({ mode: 'fast' })).status, 400);
});

test('lets the preview call the control route', async (context) => {
  const provider = await startProvider(context);

  const { headers } = await provider.setMode({ mode: 'slow' }, { origin: 'http://localhost:8081' });

  assert.equal(headers.get('access-control-allow-origin'), 'http://localhost:8081');
});

test('generates a PNG image', async (context) => {
  const provider = await startProvider(context);

  const { data } = await (await provider.requestImage('myrtille')).json();

  assert.equal(Buffer.from(data[0].b64_json, 'base64').toString('ascii', 1, 4), 'PNG');
});

test('refuses the image of an unsuitable word', async (context) => {
  const provider = await startProvider(context);

  const { error } = await (await provider.requestImage('merde')).json();

  assert.equal(error.code, 'moderation_blocked');
});
