import { Fragment } from 'react';

import { getEndIndex } from '../../text/spans';
import type { TextSpan } from '../../text/types';
import { Text, type TextProps } from './Text';

type Props<Token> = Omit<TextProps, 'children'> & {
  text: string;
  /** The words of `text`, in order. */
  tokens: Token[];
  getTokenProps: (token: Token) => TextProps;
};

function getGapStart(previousToken: TextSpan | undefined): number {
  return previousToken ? getEndIndex(previousToken) : 0;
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
          {text.slice(getGapStart(tokens[index - 1]), token.startIndex)}
          <Text role="link" {...getTokenProps(token)}>
            {token.text}
          </Text>
        </Fragment>
      ))}
      {text.slice(getGapStart(tokens.at(-1)))}
    </Text>
  );
}
