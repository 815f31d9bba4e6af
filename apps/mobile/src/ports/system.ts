export type System = {
  /** Opens this app's page in the Settings app. */
  openSettings(): Promise<void>;
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
};
