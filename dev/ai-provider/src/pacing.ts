export type Pacing = { firstTokenAt: number; tokensPerSecond: number };

const TOKEN_PATTERN = /.{1,4}/gsu;

/** Split `text` into tokens of four characters, the average of real tokenizers. */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/**
 * Call `sendToken` for each token at its due time on the `performance.now()` clock, and return a
 * callback that cancels the rest. Due times are absolute, so a late timer delays no later token.
 */
export function scheduleTokens(
  tokens: string[],
  { firstTokenAt, tokensPerSecond }: Pacing,
  sendToken: (token: string, tokenIndex: number) => void,
): () => void {
  const getDelayMs = (tokenIndex: number): number =>
    firstTokenAt + (tokenIndex * 1000) / tokensPerSecond - performance.now();
  let nextIndex = 0;
  let timer = setTimeout(sendDueTokens, Math.ceil(getDelayMs(0)));

  function sendDueTokens(): void {
    for (; nextIndex < tokens.length && getDelayMs(nextIndex) <= 0; nextIndex++) {
      sendToken(tokens[nextIndex] ?? '', nextIndex);
    }
    if (nextIndex < tokens.length)
      timer = setTimeout(sendDueTokens, Math.ceil(getDelayMs(nextIndex)));
  }

  return () => clearTimeout(timer);
}
