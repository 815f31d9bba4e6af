import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Language } from '../../text/types';
import {
  fontFamilies,
  typography,
  useAppTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Set on text that is not in the interface language, so that screen readers pronounce it. */
  language?: Language;
};

// Display sizes grow less than body text, as they do in the system's own type scale.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headword: 1.3,
  title: 1.4,
  heading: 1.6,
};

const IsNestedContext = createContext(false);

/** Defaults to body text. Inside another Text, it inherits whatever it does not set. */
export function Text({ variant, color, weight, align, language, style, ...props }: TextProps) {
  const { colors } = useAppTheme();
  const isNested = use(IsNestedContext);

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={variant && MAX_FONT_SCALES[variant]}
        {...(language && { accessibilityLanguage: language, lang: language })}
        {...props}
        style={[
          !isNested && [typography.body, { color: colors.text }],
          variant && typography[variant],
          color && { color: colors[color] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
