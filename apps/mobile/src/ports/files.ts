/**
 * Permanent files. Every `path` is relative to the documents directory, because iOS moves that
 * directory when it updates the app. Writing creates parent directories and replaces a file.
 */
export type Files = {
  /** Copies the temporary file at `sourceUri` to `path`, and leaves the source in place. */
  storePhoto(sourceUri: string, path: string): Promise<void>;
  /** Stores the body of `url` at `path`. Rejects, and stores nothing, unless the status is 2xx. */
  download(options: { url: string; accessToken: string; path: string }): Promise<void>;
  /** Returns a URI that an image can display, or null when `path` does not exist. Never store it. */
  resolveUri(path: string): Promise<string | null>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  delete(path: string): Promise<void>;
};
