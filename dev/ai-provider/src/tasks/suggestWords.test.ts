import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestWords } from './suggestWords';

test('suggests the most useful words first, in their page form', () => {
  const text = 'Raie au beurre noisette\nJoue de bœuf mijotée';

  const { suggestions } = suggestWords({ text, lang: 'fr', explain_lang: 'en' });

  assert.deepEqual(suggestions.slice(0, 2), [
    { term: 'mijotée', gloss: 'slow-cooked' },
    { term: 'Raie', gloss: 'skate' },
  ]);
});

test('marks the long words of an unknown text as sample text', () => {
  const { suggestions } = suggestWords({ text: 'Une grenouille', lang: 'fr', explain_lang: 'en' });

  assert.deepEqual(suggestions, [{ term: 'grenouille', gloss: 'Sample text' }]);
});
