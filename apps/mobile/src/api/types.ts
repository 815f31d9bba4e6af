import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AgeBand = Schemas['AgeBand'];
export type Conversation = Schemas['Conversation'];
export type Correction = Schemas['Correction'];
export type ErrorBody = Schemas['Error'];
export type Level = Schemas['Level'];
export type Message = Schemas['Message'];
export type PartOfSpeech = Schemas['PartOfSpeech'];
export type Plan = Schemas['Plan'];
export type Profile = Schemas['Profile'];
export type ProfileRequest = Schemas['ProfileRequest'];
export type Quota = Schemas['Quota'];
export type QuotaCounts = Schemas['QuotaCounts'];
export type Scene = Schemas['Scene'];
export type SceneObject = Schemas['SceneObject'];
export type Score = Schemas['Score'];
export type SessionTokens = Schemas['SessionTokens'];
export type Suggestion = Schemas['Suggestion'];
export type SyncedWord = Schemas['SyncedWord'];
export type SyncRequest = Schemas['WordSyncRequest'];
export type SyncResponse = Schemas['WordSyncResponse'];
export type TutorTurn = Schemas['TutorTurn'];
export type WordChange = Schemas['WordChange'];
export type WordEntry = Schemas['WordEntry'];
export type WordImage = Schemas['WordImage'];
