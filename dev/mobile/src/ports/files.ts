// Files are entries in the browser's Cache Storage, so they survive a reload.
import type { Files } from '../../../../apps/mobile/src/ports';

const CACHE_NAME = 'documents';

/** One object URL per file, so that an image keeps its source across renders. */
const objectUrls = new Map<string, string>();

function getEntryUrl(path: string): string {
  return `${location.origin}/${path}`;
}

async function storeResponse(path: string, response: Response): Promise<void> {
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getEntryUrl(path), new Response(await response.blob()));
  objectUrls.delete(path);
}

export const files: Files = {
  async storePhoto(sourceUri, path) {
    await storeResponse(path, await fetch(sourceUri));
  },

  async download({ url, accessToken, path }) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    await storeResponse(path, await fetch(url, { headers }));
  },

  async resolveUri(path) {
    const response = await caches.match(getEntryUrl(path), { cacheName: CACHE_NAME });
    if (!response) return null;
    const uri = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(path, uri);
    return uri;
  },

  async delete(path) {
    const cache = await caches.open(CACHE_NAME);
    const entryUrl = getEntryUrl(path);
    for (const { url } of await cache.keys()) {
      if (url === entryUrl || url.startsWith(`${entryUrl}/`)) await cache.delete(url);
    }
  },
};
