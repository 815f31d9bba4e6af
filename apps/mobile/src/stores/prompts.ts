// A prompt is a screen that other code opens and awaits, such as the consent sheet or the PIN pad.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { navigationRef, type PromptParamList } from '../routes';

const resolversByPromptId = new Map<number, (isConfirmed: boolean) => void>();
let nextPromptId = 0;

/** Open a prompt. Resolves once it has closed: true if it was confirmed. */
export function openPrompt<Name extends keyof PromptParamList>(
  name: Name,
  params: Omit<PromptParamList[Name], 'promptId'>,
): Promise<boolean> {
  if (!navigationRef.isReady()) return Promise.resolve(false);
  const promptId = nextPromptId++;
  return new Promise((resolve) => {
    resolversByPromptId.set(promptId, resolve);
    navigationRef.dispatch(StackActions.push(name, { ...params, promptId }));
  });
}

/** For a restart of navigation, which also drops a prompt whose screen has not mounted yet. */
export function declineOpenPrompts(): void {
  resolversByPromptId.forEach((resolve) => resolve(false));
  resolversByPromptId.clear();
}

/** For a prompt's screen: return the function that confirms it. Any other exit declines it. */
export function useConfirmPrompt(promptId: number): () => void {
  const navigation = useNavigation();
  const isConfirmed = useRef(false);
  useEffect(
    () => () => {
      resolversByPromptId.get(promptId)?.(isConfirmed.current);
      resolversByPromptId.delete(promptId);
    },
    [promptId],
  );
  return () => {
    isConfirmed.current = true;
    navigation.goBack();
  };
}
