import {
  createNavigationContainerRef,
  useNavigationState,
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

/** What the parent PIN is asked for. */
export type ParentPinReason =
  | 'adultProfile'
  | 'profileChange'
  | 'purchase'
  | 'aiConsent'
  | 'outsideLink'
  | 'export'
  | 'signOut'
  | 'accountDeletion'
  | 'pinChange';

/** Screens that are opened with `openPrompt`. */
export type PromptParamList = {
  /** `isPinVerified` says that the caller is already behind the parent PIN. */
  AiConsent: { promptId: number; isPinVerified?: boolean };
  ParentPin: { promptId: number; reason: ParentPinReason };
  ParentPinSetup: { promptId: number };
};

export type RootStackParamList = PromptParamList & {
  SignIn: undefined;
  RequiredPinSetup: undefined;
  ProfilePicker: undefined;
  ProfileForm: { profileId: string } | undefined;
  Plans: undefined;
  AiPrivacy: undefined;
  About: undefined;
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

/** Return true if the enclosing route is the first of its stack, so it has no way back. */
export function useIsRootRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes[0]?.key === key);
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
