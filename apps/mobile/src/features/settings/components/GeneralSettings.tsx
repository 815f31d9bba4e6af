import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import {
  ListGroup,
  ListRow,
  PickerDialog,
  showErrorSnackbar,
  showSnackbar,
} from '../../../components';
import { getInterfaceLanguage, LANGUAGE_OPTIONS, NATIVE_LANGUAGE_NAMES } from '../../../i18n';
import { saveInterfaceLanguage } from '../../../stores/interfaceLanguage';
import { runWithParentPin } from '../../../stores/parentPin';
import { useAnkiExport, useSavedWordsStatus } from '../../../stores/savedWords';

export function GeneralSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const { wordCount, exportWords } = useAnkiExport();
  const hasNoWords = useSavedWordsStatus() === 'ready' && wordCount === 0;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const language = getInterfaceLanguage();

  function requestExport(): void {
    if (hasNoWords) showSnackbar({ message: t('export.empty') });
    else runWithParentPin('export', exportWords).catch(showErrorSnackbar);
  }

  return (
    <>
      <ListGroup title={t('groups.general')}>
        <ListRow
          hasChevron
          icon="diamond-outline"
          title={t('plan')}
          value={account && t(`planNames.${account.plan}`)}
          onPress={() => navigation.navigate('Plans')}
        />
        <ListRow
          hasChevron
          icon="language-outline"
          title={t('language')}
          value={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => setIsPickerVisible(true)}
        />
        <ListRow
          hasChevron
          icon="share-outline"
          title={t('export.action')}
          value={t('export.format')}
          onPress={requestExport}
        />
      </ListGroup>
      <PickerDialog
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        isVisible={isPickerVisible}
        onChange={(value) => saveInterfaceLanguage(value).catch(showErrorSnackbar)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
