export * from './cacheRecords';
export * from './deferredLookups';
export * from './localMatch';
export * from './termSchemas';
export * from './useLocalSources';
export * from './wordCache';
