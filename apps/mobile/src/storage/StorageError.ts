/** Device storage refused a read or a write, usually because it is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Storage access failed for key "${key}"`, { cause });
    this.name = 'StorageError';
  }
}
