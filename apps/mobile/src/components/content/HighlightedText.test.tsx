import { render, screen } from '@testing-library/react-native';

import { HighlightedText } from './HighlightedText';

function getTextBeforeHighlight(text) {
  return screen.getByText(text).children[0];
}

test.each([
  ['a capitalized word', 'Raie au beurre', 'raie', 'Raie'],
  ['a word with another apostrophe', 'Un hors-d’œuvre', "hors-d'œuvre", 'hors-d’œuvre'],
  ['a term with pattern characters', 'Ich lerne C++ gern', 'C++', 'C++'],
])('sets %s in bold', (_description, text, highlight, expectedText) => {
  render(<HighlightedText text={text} highlight={highlight} />);

  expect(screen.getByText(expectedText)).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

test('skips a match inside a longer word', () => {
  render(<HighlightedText text="Hon går över en å" highlight="å" />);

  expect(getTextBeforeHighlight('Hon går över en å')).toBe('Hon går över en ');
});

test('highlights the occurrence at startIndex', () => {
  render(<HighlightedText text="Die Frau, die liest" highlight="die" startIndex={10} />);

  expect(getTextBeforeHighlight('Die Frau, die liest')).toBe('Die Frau, ');
});

test('leaves the text plain when it lacks the word', () => {
  render(<HighlightedText text="Sie macht das Fenster zu" highlight="zumachen" />);

  expect(screen.getByText('Sie macht das Fenster zu').children).toHaveLength(1);
});
