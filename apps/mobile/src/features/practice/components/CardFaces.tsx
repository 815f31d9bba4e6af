import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider, HighlightedText, SpeakButton, Text, useAnnouncement } from '../../../components';
import {
  formatHeadword,
  formatIpa,
  getHiddenGender,
  getShortMeaning,
  useHeadwordVariant,
  useWordImageSource,
  WordImage,
} from '../../../components/words';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { SavedWord } from '../../../stores/savedWords';
import { radius, shadows, spacing, useAppTheme } from '../../../theme';

const PICTURE_SIZE = 168;
const COMPACT_PICTURE_SIZE = 84;
const COMPACT_WINDOW_HEIGHT = 740;
/** The screen's gutters and the card's padding. */
const RESERVED_WIDTH = spacing.gutter * 4;

type FaceProps = { word: SavedWord };
type FrontProps = FaceProps & { onReveal: () => void };

function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

function Picture({ word }: FaceProps) {
  const { colors } = useAppTheme();
  const size = useIsCompact() ? COMPACT_PICTURE_SIZE : PICTURE_SIZE;
  if (!useWordImageSource(word)) return null;
  return (
    <View style={[styles.picture, { backgroundColor: colors.surface }]}>
      <WordImage word={word} size={size} />
    </View>
  );
}

function Headword({ word }: FaceProps) {
  const { t } = useTranslation();
  const { ageBand } = useActiveProfile();
  const headword = formatHeadword(word);
  const variant = useHeadwordVariant(headword, RESERVED_WIDTH);
  const gender = getHiddenGender(word);
  const details = [
    formatIpa(word, ageBand) ?? t(`partsOfSpeech.${word.partOfSpeech}`),
    gender && t(`genders.${gender}`),
  ];
  return (
    <View style={styles.labels}>
      <Text role="heading" variant={variant} align="center" language={word.lang}>
        {headword}
      </Text>
      <View style={styles.pronunciation}>
        <Text color="textSecondary" align="center" style={styles.shrinkable}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <SpeakButton text={headword} language={word.lang} variant="tonal" size={36} />
      </View>
    </View>
  );
}

function SourceSentence({ word }: FaceProps) {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  if (!word.context) return null;
  return (
    <View style={[styles.sourceSentence, { backgroundColor: colors.surfaceVariant }]}>
      <HighlightedText
        text={word.context}
        highlight={word.term}
        highlightColor="primary"
        variant={isCompact ? 'secondary' : 'body'}
        align="center"
        language={word.lang}
      />
    </View>
  );
}

type RevealAreaProps = { prompt: string; onReveal: () => void; children: ReactNode };

/** Not a control for screen readers, which use the Show answer button and must read its content. */
function RevealArea({ prompt, onReveal, children }: RevealAreaProps) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.face}>
      <Text variant="secondary" weight="medium" color="primary" align="center">
        {prompt}
      </Text>
      {children}
    </Pressable>
  );
}

export function WordFront({ word, onReveal }: FrontProps) {
  const { t } = useTranslation('practice');
  useAnnouncement(formatHeadword(word));
  return (
    <RevealArea prompt={t('meaningPrompt')} onReveal={onReveal}>
      <Headword word={word} />
      <SourceSentence word={word} />
    </RevealArea>
  );
}

export function MeaningFront({ word, onReveal }: FrontProps) {
  const { t } = useTranslation(['practice', 'common']);
  const meaning = getShortMeaning(word);
  const language = t(`common:languages.${word.lang}`);
  useAnnouncement(meaning);
  return (
    <RevealArea prompt={t('wordPrompt', { language })} onReveal={onReveal}>
      <Picture word={word} />
      <Text
        role="heading"
        variant={word.translation ? 'title' : 'explanation'}
        align="center"
        language={word.explainLang}
      >
        {meaning}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`common:partsOfSpeech.${word.partOfSpeech}`)}
      </Text>
    </RevealArea>
  );
}

export function CardBack({ word }: FaceProps) {
  const isCompact = useIsCompact();
  const sentence = word.context ? { text: word.context, wordForm: word.term } : word.examples[0];
  useAnnouncement(`${formatHeadword(word)}: ${getShortMeaning(word)}`);
  return (
    <View aria-live="polite" style={[styles.face, isCompact && styles.compactFace]}>
      <Picture word={word} />
      <Headword word={word} />
      <Divider />
      <View style={styles.labels}>
        {word.translation && (
          <Text variant="section" color="primary" align="center" language={word.explainLang}>
            {word.translation}
          </Text>
        )}
        <Text
          variant={isCompact ? 'body' : 'explanation'}
          align="center"
          language={word.explainLang}
        >
          {word.explanation}
        </Text>
      </View>
      {sentence && (
        <HighlightedText
          text={sentence.text}
          highlight={sentence.wordForm}
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center"
          language={word.lang}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  compactFace: { gap: spacing.xs, paddingBottom: 0 },
  picture: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: 5,
    borderRadius: radius.hero,
    transform: [{ rotate: '-3deg' }],
    ...shadows.raised,
  },
  sourceSentence: {
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.thumbnail,
  },
  labels: { gap: spacing.xs },
  pronunciation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
});
