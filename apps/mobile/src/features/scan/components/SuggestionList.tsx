import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip, ErrorBanner, Skeleton, Spinner } from '../../../components';
import type { Language, PageToken } from '../../../text/types';
import { radius, sizes, spacing } from '../../../theme';
import type { Suggestions } from '../hooks/useSuggestions';

type Props = {
  suggestions: Suggestions;
  language: Language;
  onTokenPress: (token: PageToken) => void;
};

const SKELETON_WIDTHS = ['52%', '36%'] as const;

export function SuggestionList({ suggestions, language, onTokenPress }: Props) {
  const { t } = useTranslation('scan');
  const { words, hasResults, isLoading, error, requestSuggestions } = suggestions;

  if (isLoading) {
    return (
      <>
        <View style={styles.chips}>
          {SKELETON_WIDTHS.map((width) => (
            <Skeleton
              key={width}
              width={width}
              height={sizes.touchTarget}
              style={styles.skeleton}
            />
          ))}
        </View>
        <Spinner label={t('suggestions.loading')} />
      </>
    );
  }
  if (!words) return <ErrorBanner error={error} onRetry={requestSuggestions} />;
  if (words.length === 0) {
    return hasResults ? (
      <Banner isAlert icon="checkmark-circle" tone="success" title={t('suggestions.allSaved')} />
    ) : (
      <Banner
        isAlert
        icon="sparkles-outline"
        tone="primary"
        title={t('suggestions.empty.title')}
        message={t('suggestions.empty.message')}
      />
    );
  }
  return (
    <View style={styles.chips}>
      {words.map(({ token, gloss }) => (
        <Chip
          key={token.text}
          label={token.text}
          language={language}
          detail={gloss}
          onPress={() => onTokenPress(token)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skeleton: { borderRadius: radius.pill },
});
