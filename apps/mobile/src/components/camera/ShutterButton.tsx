import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Spinner } from '../feedback/Spinner';

type Props = { isDisabled: boolean; isLoading: boolean; onPress: () => void };

export function ShutterButton({ isDisabled, isLoading, onPress }: Props) {
  const { t } = useTranslation('camera');
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={t('capture')}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.ring, { borderColor: colors.onOverlay, backgroundColor: colors.overlay }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onOverlay }]}>
        {isLoading && <Spinner color="photoAccent" isDecorative />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: 4, borderWidth: 4, borderRadius: radius.pill },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radius.pill },
});
