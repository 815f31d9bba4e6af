export type Sharing = {
  /** Opens the share sheet with a UTF-8 text file. Resolves when the sheet closes. */
  shareTextFile(file: { name: string; content: string }): Promise<void>;
};
