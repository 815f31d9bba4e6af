import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TappableText } from '../../../components';
import type { Language, PageToken, ParsedPage } from '../../../text/types';
import { radius, spacing, useAppTheme } from '../../../theme';
import type { PageViewProps } from './pageViewProps';

type Props = PageViewProps & { language: Language };
type Sentence = { text: string; tokens: PageToken[] };

function groupTokensBySentence({ sentences, tokens }: ParsedPage): Sentence[] {
  const groups = sentences.map((text): Sentence => ({ text, tokens: [] }));
  tokens.forEach((token) => groups[token.sentenceIndex]?.tokens.push(token));
  return groups;
}

function SentenceText({ sentence: { text, tokens }, ...props }: Props & { sentence: Sentence }) {
  const { colors } = useAppTheme();
  const savedStyle = [styles.saved, { backgroundColor: colors.warningContainer }];
  const selectedStyle = { backgroundColor: colors.primaryContainer, color: colors.primary };
  return (
    <TappableText
      text={text}
      tokens={tokens}
      getTokenProps={(token) => ({
        onPress: () => props.onTokenPress(token),
        onLongPress: () => props.onTokenLongPress(token),
        style: [
          token === props.selectedToken && selectedStyle,
          props.savedTokens.has(token) && savedStyle,
        ],
      })}
      variant="explanation"
      language={props.language}
      style={styles.sentence}
    />
  );
}

/** The page as reflowed text. Only the sentences near the viewport are mounted. */
export function PageText(props: Props) {
  const { colors } = useAppTheme();
  const sentences = useMemo(() => groupTokensBySentence(props.page), [props.page]);
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <FlashList
        data={sentences}
        renderItem={({ item }) => <SentenceText sentence={item} {...props} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The text continues behind the panel's rounded corners.
  page: {
    flex: 1,
    marginBottom: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { padding: spacing.gutter, paddingBottom: spacing.gutter + radius.sheet },
  sentence: { lineHeight: 36, paddingVertical: spacing.xs },
  saved: { textDecorationLine: 'underline' },
});
