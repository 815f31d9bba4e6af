// The implementations in ./device load native modules, so only an entry point imports them.
export type * from './billing';
export type * from './browserSignIn';
export type * from './camera';
export type * from './files';
export * from './photos';
export * from './PortsProvider';
export type * from './secureStorage';
export type * from './sharing';
export type * from './speech';
export type * from './system';
export type * from './textRecognition';
export * from './useFileUri';
