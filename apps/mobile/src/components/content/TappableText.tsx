import { Fragment } from 'react';

import type { TextSpan } from '../../text/types';
import { Text, type TextProps } from './Text';

type Props<Token> = Omit<TextProps, 'children'> & {
  text: string;
  /** The words of `text`, in order. */
  tokens: Token[];
  getTokenProps: (token: Token) => TextProps;
};

function getEndIndex(token: TextSpan | undefined): number {
  return token ? token.startIndex + token.text.length : 0;
}

/** One native text view. Its words are link spans, which screen readers list and activate. */
export function TappableText<Token extends TextSpan>({
  text,
  tokens,
  getTokenProps,
  ...props
}: Props<Token>) {
  return (
    <Text {...props}>
      {tokens.map((token, index) => (
        <Fragment key={token.startIndex}>
          {text.slice(getEndIndex(tokens[index - 1]), token.startIndex)}
          <Text role="link" {...getTokenProps(token)}>
            {token.text}
          </Text>
        </Fragment>
      ))}
      {text.slice(getEndIndex(tokens.at(-1)))}
    </Text>
  );
}
