import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { useDeleteWord } from '../../../components/words';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { SavedWord } from '../../../stores/savedWords';

export function DeleteWordButton({ savedWord }: { savedWord: SavedWord }) {
  const { t } = useTranslation('wordDetail');
  const navigation = useNavigation();
  const deleteWord = useDeleteWord();
  if (useActiveProfile().isReadOnly) return null;
  return (
    <Button
      label={t('delete')}
      icon="trash-outline"
      variant="dangerText"
      isCompact
      onPress={() => {
        deleteWord(savedWord);
        navigation.goBack();
      }}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: 'auto' } });
