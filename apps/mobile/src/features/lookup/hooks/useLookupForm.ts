import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import type { WordSelection } from '../../../routes';
import {
  findFallbackRecord,
  findLocalMatch,
  typedTermSchema,
  useLocalSources,
  type TermError,
} from '../../../stores/lookups';
import { useIsOnline } from '../../../stores/network';
import type { Language } from '../../../text/types';

export type LookupForm = {
  text: string;
  setText: (text: string) => void;
  /** The draft as a selection, or undefined while it is invalid. */
  selection: WordSelection | undefined;
  errorKey: TermError | 'needsConnection' | undefined;
  submitTerm: () => void;
  clearTerm: () => void;
};

const resolver = yupResolver(object({ term: typedTermSchema }));

export function useLookupForm(lang: Language): LookupForm {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sources = useLocalSources();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { term: '' } });
  const { field, fieldState } = useController({ control, name: 'term' });
  const [submittedSelection, setSubmittedSelection] = useState<WordSelection>();

  const createSelection = (term: string): WordSelection => ({ term, lang, sourceType: 'lookup' });
  const hasLocalEntry = (selection: WordSelection) =>
    !!sources &&
    !!(
      findLocalMatch(selection, sources) ??
      findFallbackRecord(sources.records, selection, sources.audience)
    );

  // The draft stays until its entry has arrived, so a failed lookup loses nothing.
  const isAnswered =
    !!submittedSelection && !!sources && !!findLocalMatch(submittedSelection, sources);
  useEffect(() => {
    if (isAnswered) reset();
  }, [isAnswered, reset]);

  const submitForm = handleSubmit(({ term }) => {
    const selection = createSelection(term);
    setSubmittedSelection(selection);
    Keyboard.dismiss();
    if (isOnline || hasLocalEntry(selection)) navigation.navigate('WordDetail', { selection });
  });

  const needsConnection = !isOnline && submittedSelection && !hasLocalEntry(submittedSelection);
  return {
    text: field.value,
    setText: (text) => {
      setSubmittedSelection(undefined);
      field.onChange(text);
    },
    selection: typedTermSchema.isValidSync(field.value)
      ? createSelection(typedTermSchema.cast(field.value))
      : undefined,
    errorKey: needsConnection
      ? 'needsConnection'
      : (fieldState.error?.message as TermError | undefined),
    submitTerm: () => void submitForm(),
    clearTerm: () => {
      setSubmittedSelection(undefined);
      reset();
    },
  };
}
