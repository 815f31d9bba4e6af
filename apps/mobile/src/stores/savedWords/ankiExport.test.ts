import { buildSavedWord } from '../../testing/words';
import { formatAnkiExport } from './ankiExport';

function exportFields(overrides) {
  const lines = formatAnkiExport([buildSavedWord({ examples: [], ...overrides })]).split('\n');
  return lines[6].split('\t');
}

test('declares the id as GUID and the last column as tags', () => {
  expect(formatAnkiExport([])).toBe(
    '#separator:tab\n#html:true\n#notetype:Basic\n#deck:Wordglass\n#guid column:1\n#tags column:4\n',
  );
});

test('writes the id, front, back and tags', () => {
  const word = { lemma: 'étagère', article: 'l’', context: 'Sur l’étagère.', sourceType: 'scan' };

  expect(exportFields({ ...word, translation: 'shelf', explanation: 'A board.' })).toEqual([
    'word-1',
    '<div><b>l’étagère</b></div><div><i>Sur l’étagère.</i></div>',
    '<div><b>shelf</b></div><div><span>A board.</span></div>',
    'wordglass::fr wordglass::scan',
  ]);
});

test.each([
  ['a\tb', 'a&#9;b'],
  ['"a"', '&quot;a&quot;'],
  ['a\r\nb\nc\rd', 'a<br>b<br>c<br>d'],
  ['<img src=x> &amp;', '&lt;img src=x&gt; &amp;amp;'],
  ['[sound:a.mp3]', '&#91;sound:a.mp3]'],
])('keeps %j as text', (explanation, expectedText) => {
  const back = exportFields({ explanation, translation: null })[2];

  expect(back).toBe(`<div><span>${expectedText}</span></div>`);
});
