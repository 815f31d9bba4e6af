import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HighlightedText, IconButton, SectionLabel, Text } from '../../../components';
import type { WordSelection } from '../../../routes';
import type { Language } from '../../../text/types';
import { radius, spacing, useAppTheme } from '../../../theme';

type Props = Pick<WordSelection, 'term' | 'lang' | 'sourceType'> & {
  context: { text: string; startIndex?: number };
  translation?: { text: string; language: Language };
  /** What Edit opens. Without it there is no Edit button. */
  editableSelection?: WordSelection;
};

export function ContextCard(props: Props) {
  const { term, lang, sourceType, context, translation, editableSelection } = props;
  const { t } = useTranslation('wordDetail');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.body}>
        <SectionLabel>{t(sourceType === 'scan' ? 'fromScan' : 'fromConversation')}</SectionLabel>
        <HighlightedText
          text={context.text}
          highlight={term}
          startIndex={context.startIndex}
          highlightColor="primary"
          language={lang}
        />
        {translation && (
          <Text variant="secondary" color="textSecondary" language={translation.language}>
            {translation.text}
          </Text>
        )}
      </View>
      {editableSelection && (
        <IconButton
          icon="create-outline"
          label={t('editor.open')}
          color="primary"
          onPress={() => navigation.navigate('TermEditor', { selection: editableSelection })}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

export function SelectionContextCard({ selection }: { selection: WordSelection }) {
  const { context } = selection;
  if (!context) return null;
  return <ContextCard {...selection} context={context} editableSelection={selection} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.thumbnail,
  },
  body: { flex: 1, gap: 2 },
  editButton: { marginRight: -10 },
});
