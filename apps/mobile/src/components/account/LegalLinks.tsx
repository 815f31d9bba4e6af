import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../content/Text';
import { useOpenHostedPage } from './useOpenHostedPage';

/** Links to the terms and the privacy page, after an optional `note` on the same line. */
export function LegalLinks({ note }: { note?: string }) {
  const { t } = useTranslation('auth');
  const openHostedPage = useOpenHostedPage();
  const renderLink = (page: 'terms' | 'privacy') => (
    <Touchable role="link" onPress={() => openHostedPage(page)} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.underlined}>
        {t(`legal.${page}`)}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.row}>
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {renderLink('terms')}
      <Text aria-hidden variant="caption" color="textSecondary">
        ·
      </Text>
      {renderLink('privacy')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  underlined: { textDecorationLine: 'underline' },
});
