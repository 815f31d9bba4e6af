import {
  createNavigationContainerRef,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';

import type { SyncedWord, WordEntry } from './api/types';
import type { Box, Language } from './text/types';

/** A word or phrase that the reader tapped or typed. */
export type WordSelection = {
  term: string;
  lang: Language;
  sourceType: SyncedWord['sourceType'];
  /** The term's sentence, and the term's offset in it. A typed word has none. */
  context?: { text: string; startIndex: number };
  sceneId?: string;
};

/** An object of a scene. Its entry came with the analysis, so opening it is free. */
export type SceneWord = { entry: WordEntry; sceneId: string; sceneBox: Box };

export type ReportSubject =
  | { contentType: 'explanation'; entry: WordEntry }
  | { contentType: 'image'; imageId: string }
  | { contentType: 'tutorMessage'; messageId: string };

export type TabParamList = {
  Scan: undefined;
  Lookup: undefined;
  SceneCapture: undefined;
  Library: undefined;
  Settings: undefined;
};

/** Screens that are opened with `openPrompt`. */
export type PromptParamList = {
  AiConsent: { promptId: number };
};

export type RootStackParamList = PromptParamList & {
  SignIn: undefined;
  ProfilePicker: undefined;
  ProfileForm: { profileId: string } | undefined;
  Plans: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
  WordDetail: { selection: WordSelection } | { savedWordId: string } | { sceneWord: SceneWord };
  TermEditor: { selection: WordSelection };
  Report: ReportSubject;
  /** Without params, a round of due words. */
  Practice: { wordId: string } | { sceneId: string } | undefined;
  Scene: { sceneId: string };
  Tutor: { sceneId: string };
};

/** Return the params of the enclosing route, which the caller names. */
export function useRouteParams<Name extends keyof RootStackParamList>(): RootStackParamList[Name] {
  return useRoute<RouteProp<RootStackParamList, Name>>().params as RootStackParamList[Name];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
