import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message, Scene } from '../../../api/types';
import {
  Button,
  Icon,
  IconButton,
  SpeakButton,
  TappableText,
  Text,
  type IconName,
} from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { tokenizeText } from '../../../text/tokenizeText';
import { radius, spacing, useAppTheme } from '../../../theme';
import { useOpenWord } from '../hooks/useOpenWord';
import { Bubble } from './Bubble';

function Note({ icon, text }: { icon: IconName; text: string }) {
  const { colors } = useAppTheme();
  const { explainLang } = useActiveProfile();
  return (
    <View aria-live="polite" style={[styles.note, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="secondary" language={explainLang} style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

export function TutorMessage({ scene, message }: { scene: Scene; message: Message }) {
  const { t } = useTranslation('tutor');
  const navigation = useNavigation();
  const { openToken } = useOpenWord(scene);
  const { id, text, translation, hint } = message;
  const [isTranslated, setIsTranslated] = useRecyclingState(false, [id]);
  const [isHintShown, setIsHintShown] = useRecyclingState(false, [id]);
  const tokens = tokenizeText(text, scene.lang);

  return (
    <Bubble style={styles.bubble}>
      <TappableText
        text={text}
        tokens={tokens}
        language={scene.lang}
        getTokenProps={(token) => ({ onPress: () => openToken(text, tokens, token) })}
      />
      {isTranslated && translation && <Note icon="language" text={translation} />}
      {isHintShown && hint && <Note icon="bulb-outline" text={hint} />}
      <View style={styles.actions}>
        {/* The key stops the speech when the list recycles this row. */}
        <SpeakButton key={id} text={text} language={scene.lang} size={40} />
        <View style={styles.toggles}>
          {translation && (
            <Button
              isCompact
              variant="text"
              label={t('message.translate')}
              aria-expanded={isTranslated}
              onPress={() => setIsTranslated(!isTranslated)}
            />
          )}
          {hint && (
            <Button
              isCompact
              variant="text"
              label={t('message.hint')}
              aria-expanded={isHintShown}
              onPress={() => setIsHintShown(!isHintShown)}
            />
          )}
        </View>
        <IconButton
          icon="flag-outline"
          label={t('message.report')}
          color="textSecondary"
          size={36}
          onPress={() =>
            navigation.navigate('Report', { contentType: 'tutorMessage', messageId: id })
          }
        />
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingBottom: 0 },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.thumbnail,
  },
  noteText: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md },
  toggles: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
