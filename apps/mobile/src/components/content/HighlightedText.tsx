import type { ColorName } from '../../theme';
import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'children'> & {
  text: string;
  /** The word or phrase to set in bold. `text` stays plain when it does not contain it. */
  highlight: string | null;
  /** The offset of `highlight` in `text`, for a word that occurs more than once. */
  startIndex?: number;
  highlightColor?: ColorName;
};

function findWholeWord(text: string, word: string): number {
  const escapedWord = word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/['’]/g, "['’]");
  return text.search(new RegExp(`(?<!\\p{L})${escapedWord}(?!\\p{L})`, 'iu'));
}

export function HighlightedText({ text, highlight, startIndex, highlightColor, ...props }: Props) {
  if (!highlight) return <Text {...props}>{text}</Text>;
  const isStartIndexValid = startIndex !== undefined && text.startsWith(highlight, startIndex);
  const start = isStartIndexValid ? startIndex : findWholeWord(text, highlight);
  if (start < 0) return <Text {...props}>{text}</Text>;

  const end = start + highlight.length;
  return (
    <Text {...props}>
      {text.slice(0, start)}
      <Text weight="bold" color={highlightColor}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </Text>
  );
}
