import type { PageToken, ParsedPage } from '../../../text/types';

/** What the photo view and the text view of a page have in common. */
export type PageViewProps = {
  page: ParsedPage;
  savedTokens: ReadonlySet<PageToken>;
  /** The word that was opened last, which stays marked as the reading position. */
  selectedToken: PageToken | undefined;
  onTokenPress: (token: PageToken) => void;
  onTokenLongPress: (token: PageToken) => void;
};
