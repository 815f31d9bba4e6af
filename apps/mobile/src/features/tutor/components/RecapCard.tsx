import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../../api/types';
import { Button, Card, Illustration, Text } from '../../../components';
import type { Language } from '../../../text/types';
import { spacing } from '../../../theme';
import { CorrectionList } from './CorrectionList';

type Props = {
  messages: Message[];
  language: Language;
  onCreateConversation: () => void;
  onDismiss: () => void;
};

export function RecapCard({ messages, language, onCreateConversation, onDismiss }: Props) {
  const { t } = useTranslation('tutor');
  const corrections = messages.flatMap(({ score }) => score?.corrections ?? []);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Illustration name="party" size={52} />
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {t('recap.title')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(corrections.length > 0 ? 'recap.corrections' : 'recap.noCorrections')}
          </Text>
        </View>
      </View>
      <CorrectionList corrections={corrections} language={language} />
      <View>
        <Button label={t('newSituation')} icon="sparkles" onPress={onCreateConversation} />
        <Button label={t('recap.keepTalking')} variant="text" onPress={onDismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
