import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LanguageChip } from '../../../components';
import { PhotoScreen } from '../../../components/camera';
import type { Photo } from '../../../ports';
import { useWordLanguage } from '../../../stores/wordLanguage';
import type { PageToken } from '../../../text/types';
import { spacing } from '../../../theme';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useScannedPage } from '../hooks/useScannedPage';
import { PagePhoto } from './PagePhoto';
import { PageText } from './PageText';
import { PhotoBackdrop } from './PhotoBackdrop';
import { RecognitionPanel } from './RecognitionPanel';
import { WordsPanel } from './WordsPanel';

type Props = { photo: Photo; onClose: () => void };

export function ScanResult({ photo, onClose }: Props) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const [language, setLanguage] = useWordLanguage();
  const { status, page, savedTerms, retryRecognition } = useScannedPage(photo, language);
  const savedTokens = useMemo(() => new Set(savedTerms.keys()), [savedTerms]);
  const [isTextView, setIsTextView] = useState(false);
  const [selectedToken, setSelectedToken] = useState<PageToken>();
  useAndroidBackButton(onClose);

  function openToken(routeName: 'WordDetail' | 'TermEditor', token: PageToken): void {
    const context = {
      text: page.sentences[token.sentenceIndex] ?? '',
      startIndex: token.startIndex,
    };
    setSelectedToken(token);
    navigation.navigate(routeName, {
      selection: { term: token.text, lang: language, sourceType: 'scan', context },
    });
  }

  const pageProps = {
    page,
    savedTokens,
    selectedToken,
    onTokenPress: (token: PageToken) => openToken('WordDetail', savedTerms.get(token) ?? token),
    onTokenLongPress: (token: PageToken) => openToken('TermEditor', token),
  };

  const toolbar = (
    <>
      <IconButton icon="close" label={t('close')} variant="overlay" onPress={onClose} />
      <View style={styles.viewControls}>
        <LanguageChip variant="overlay" value={language} onChange={setLanguage} />
        <IconButton
          role="switch"
          aria-checked={isTextView}
          icon="text-outline"
          label={t('textView')}
          variant={isTextView ? 'filled' : 'overlay'}
          isDisabled={status !== 'ready'}
          onPress={() => setIsTextView(!isTextView)}
        />
      </View>
    </>
  );

  return (
    <PhotoScreen toolbar={toolbar} background={<PhotoBackdrop uri={photo.uri} />}>
      {isTextView ? (
        <PageText language={language} {...pageProps} />
      ) : (
        <PagePhoto photo={photo} {...pageProps} />
      )}
      {status === 'ready' ? (
        <WordsPanel
          key={language}
          page={page}
          language={language}
          savedCount={new Set(savedTerms.values()).size}
          onTokenPress={(token) => openToken('WordDetail', token)}
          onNextPage={onClose}
        />
      ) : (
        <RecognitionPanel status={status} onRetry={retryRecognition} onNewPhoto={onClose} />
      )}
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  viewControls: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.md },
});
