import { useWindowDimensions } from 'react-native';

import { typography, type TextVariant } from '../../theme';

/** The mean width of a letter of Inter Bold, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.56;
const VARIANTS = ['headword', 'title', 'heading', 'section'] as const;

/** Estimate the width of the longest word in `text`, which a line break would have to split. */
export function estimateWordWidth(text: string, fontSize: number): number {
  return Math.max(...text.split(' ').map((word) => word.length)) * fontSize * LETTER_WIDTH_RATIO;
}

/** Return the largest variant that keeps a long compound whole beside `reservedWidth`. */
export function useHeadwordVariant(text: string, reservedWidth: number): TextVariant {
  const availableWidth = useWindowDimensions().width - reservedWidth;
  const variant = VARIANTS.find(
    (name) => estimateWordWidth(text, typography[name].fontSize) <= availableWidth,
  );
  return variant ?? 'label';
}
