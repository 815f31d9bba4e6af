import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { Button, SectionLabel, Sheet, Text, TextField } from '../../../components';
import { useRouteParams } from '../../../routes';
import { MAX_TERM_LENGTH, termSchema, type TermError } from '../../../stores/lookups';
import { TokenPicker } from '../components/TokenPicker';
import {
  applyTermDraft,
  createTermDraft,
  listDraftTokens,
  toggleToken,
  type DraftToken,
} from '../termDraft';

const resolver = yupResolver(object({ term: termSchema }));

export function TermEditorScreen() {
  const { t } = useTranslation(['wordDetail', 'lookup']);
  const navigation = useNavigation();
  const { selection } = useRouteParams<'TermEditor'>();
  const { lang } = selection;
  // The form holds the term, and this state the text around it.
  const [sentence, setSentence] = useState(() => createTermDraft(selection));
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { term: sentence.term } });
  const { field, fieldState } = useController({ control: form.control, name: 'term' });
  const draft = { ...sentence, term: field.value };
  const tokens = listDraftTokens(draft, lang);
  const errorKey = fieldState.error?.message as TermError | undefined;

  function handleToggle(token: DraftToken): void {
    const nextDraft = toggleToken(draft, token, lang);
    setSentence(nextDraft);
    field.onChange(nextDraft.term);
  }

  const submitTerm = form.handleSubmit(({ term }) => {
    Keyboard.dismiss();
    const params = { selection: applyTermDraft(selection, { ...sentence, term }) };
    // Returns to the Word detail that opened the editor or, without one, replaces the editor.
    navigation.dispatch(StackActions.popTo('WordDetail', params));
  });

  return (
    <Sheet
      label={t('editor.title')}
      footer={<Button label={t('editor.submit')} icon="search" onPress={() => submitTerm()} />}
    >
      <Text role="heading" variant="heading">
        {t('editor.title')}
      </Text>
      <Text color="textSecondary">{t('editor.hint')}</Text>
      <TextField
        label={t('editor.field')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitTerm()}
        error={errorKey && t(`lookup:termErrors.${errorKey}`, { max: MAX_TERM_LENGTH })}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="search"
      />
      {tokens.length > 1 && (
        <>
          <SectionLabel>{t('editor.sentence')}</SectionLabel>
          <TokenPicker tokens={tokens} language={lang} onToggle={handleToggle} />
        </>
      )}
    </Sheet>
  );
}
