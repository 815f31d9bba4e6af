import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { DevControls } from '../../dev/mobile/src/controls/devControls';
import type { LaunchState } from '../../dev/mobile/src/testData/applyLaunchState';
import { createAccount, type AccountOptions, type TestAccount } from './accounts';

export const PARENT_PIN = '1234';

type LaunchOptions = {
  /** An index into the account's profiles. Null opens the profile picker. */
  activeProfileIndex?: number | null;
  /** Defaults to PARENT_PIN if the account has a non-adult profile, and otherwise to none. */
  parentPin?: string | null;
  controls?: Partial<DevControls>;
};

/** Does what a user does outside the app's screens: launching it, and using the phone. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Launches the app, signed in to a new account. */
  async open(options: AccountOptions & LaunchOptions = {}) {
    const account = await createAccount(options);
    await this.openAccount(account, options);
    return account;
  }

  async openAccount(account: TestAccount, options: LaunchOptions = {}) {
    const { activeProfileIndex = 0, controls = {} } = options;
    const hasChild = account.profiles.some(({ ageBand }) => ageBand !== 'adult');
    const { parentPin = hasChild ? PARENT_PIN : null } = options;
    const launchState: LaunchState = {
      tokens: account.api.tokens,
      activeProfileId: account.profiles[activeProfileIndex ?? -1]?.id ?? null,
      parentPin,
      controls,
      scenePhotos: account.scenes.map(({ id, profileId, sampleId }) => ({
        accountId: account.id,
        profileId,
        sceneId: id,
        sampleId,
      })),
    };
    await this.launch(`/?${new URLSearchParams({ launchState: JSON.stringify(launchState) })}`);
  }

  async openSignedOut() {
    await this.launch('/');
  }

  /** Closes the app and launches it again with what it has stored. */
  async restart() {
    await this.launch('/');
  }

  /** Changes the camera's sample or permission, or the result of the next purchase. */
  async setControls(controls: Partial<DevControls>) {
    await this.page.evaluate((values) => window.setDevControls(values), controls);
  }

  /** Presses `button`, and picks `file` in the photo library that it opens. */
  async importPhoto(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  private async launch(url: string) {
    await this.page.goto(url);
    await expect(this.page.locator('#root').getByText(/\S/).first()).toBeAttached();
  }
}
