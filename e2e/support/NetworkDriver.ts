import type { Page, Route } from '@playwright/test';

import type { ErrorBody } from '../../apps/mobile/src/api/types';
import { API_URL } from './environment';

const OFFLINE_KEY = 'test:isOffline';

/** Changes what one test's page gets from the API. A `path` is a glob, such as `/images/*`. */
export class NetworkDriver {
  private constructor(private readonly page: Page) {}

  // `context.setOffline` would also block the app's own code and images, which a phone has locally.
  static async attach(page: Page) {
    await page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem(key) });
    }, OFFLINE_KEY);
    return new NetworkDriver(page);
  }

  /** Lasts until `goOnline`, also across a restart of the app. */
  async goOffline() {
    await this.page.route(`${API_URL}/**`, abortRequest);
    await this.reportConnectivity('offline');
  }

  async goOnline() {
    await this.page.unroute(`${API_URL}/**`, abortRequest);
    await this.reportConnectivity('online');
  }

  /** Answers requests with an error, until the returned function is called. */
  async failRequests(path: string, status: number, error: Omit<ErrorBody, 'detail'>) {
    const respond = (route: Route) => route.fulfill({ status, json: { detail: '', ...error } });
    await this.page.route(API_URL + path, respond);
    return () => this.page.unroute(API_URL + path, respond);
  }

  /** Keeps requests pending, until the returned function is called. */
  async holdRequests(path: string) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.page.route(API_URL + path, (route) => released.then(() => route.fallback()));
    return release;
  }

  private async reportConnectivity(state: 'online' | 'offline') {
    await this.page.evaluate(
      ([key, eventName]) => {
        sessionStorage.setItem(key, eventName === 'offline' ? 'true' : '');
        // In Chromium, NetInfo listens to the Network Information API.
        const { connection } = navigator as Navigator & { connection: EventTarget };
        connection.dispatchEvent(new Event('change'));
      },
      [OFFLINE_KEY, state],
    );
  }
}

function abortRequest(route: Route) {
  return route.abort('internetdisconnected');
}
