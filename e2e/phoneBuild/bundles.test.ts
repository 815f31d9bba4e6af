// Exports the release bundles, and reads their source maps to see which files they contain.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { APP_DIRECTORY, exportProject } from '../../dev/scripts/expo';
import { DEV_SETTINGS } from '../../dev/scripts/settings';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

function readOutputFile(filePath: string) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8');
}

function getBundlePath(platform: string): string {
  return JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
}

/** The paths start at the repository root, with a slash. */
function listSources(platform: string, pattern: RegExp) {
  const { sources } = JSON.parse(readOutputFile(`${getBundlePath(platform)}.map`));
  return sources.filter((source: string) => pattern.test(source));
}

before(() => {
  exportProject({
    projectDirectory: APP_DIRECTORY,
    cacheDirectory: path.join(DEV_SETTINGS.stateDirectory, 'bundle-cache'),
    outputDirectory: OUTPUT_DIRECTORY,
    // Hermes ships no bytecode compiler for Linux on Arm.
    flags: '--platform ios --platform android --source-maps --no-bytecode',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
});

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    test('contains the device ports', () => {
      assert.deepEqual(listSources(platform, /ports\/device\/index/), [
        '/apps/mobile/src/ports/device/index.ts',
      ]);
    });

    test('contains no file from dev/ or from the tests', () => {
      assert.deepEqual(listSources(platform, /^\/(dev|e2e|apps\/mobile\/src\/testing)\//), []);
    });

    test("contains none of the preview's libraries", () => {
      assert.deepEqual(listSources(platform, /\/(react-native-web|react-dom|tesseract\.js)\//), []);
    });

    test('calls no development endpoint', () => {
      assert.equal(
        readOutputFile(getBundlePath(platform)).match(/\/dev\/(sessions|account)/),
        null,
      );
    });
  });
}
