// Checks the native projects that `expo prebuild` generates. Neither platform's SDK is needed.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP_DIRECTORY, EXPO_ENVIRONMENT } from '../../dev/scripts/expo';
import { ROOT_DIRECTORY } from '../../dev/scripts/settings';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wordglass-prebuild-'));

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  const modules = 'node_modules';
  symlinkSync(path.join(ROOT_DIRECTORY, modules), path.join(projectDirectory, modules), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/Wordglass/Info.plist');
  const readPrivacyManifest = () => readProjectFile('ios/Wordglass/PrivacyInfo.xcprivacy');

  test('registers the sign-in URL scheme', () => {
    assert.match(readInfoPlist(), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>wordglass</);
  });

  test('describes the camera and the photo library, and no other permission', () => {
    // expo-dev-client adds the local network entry, and removes it from a release build.
    assert.deepEqual(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription/g), [
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
  });

  for (const [language, expectedText] of Object.entries({
    en: /Camera.*uses the camera.*\n.*PhotoLibrary.*opens the photos/,
    tr: /Camera.*kamerayı kullanır.*\n.*PhotoLibrary.*fotoğrafları açar/,
    sv: /Camera.*använder kameran.*\n.*PhotoLibrary.*öppnar de bilder/,
    de: /Camera.*nutzt die Kamera.*\n.*PhotoLibrary.*öffnet die Fotos/,
    fr: /Camera.*utilise l’appareil photo.*\n.*PhotoLibrary.*ouvre les photos/,
    es: /Camera.*usa la cámara.*\n.*PhotoLibrary.*abre las fotos/,
  })) {
    test(`has permission texts in ${language}`, () => {
      const filePath = `ios/Wordglass/Supporting/${language}.lproj/InfoPlist.strings`;
      assert.match(readProjectFile(filePath), expectedText);
    });
  }

  test('keeps scene photos out of backups', () => {
    assert.match(
      readProjectFile('ios/Wordglass/AppDelegate.swift'),
      /URL\.documentsDirectory[^}]*isExcludedFromBackup = true[^}]*didFinishLaunchingWithOptions/,
    );
  });

  test('declares no tracking', () => {
    assert.match(readPrivacyManifest(), /NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('declares the required-reason APIs', () => {
    assert.deepEqual(listMatches(readPrivacyManifest(), /NSPrivacyAccessedAPICategory(\w+)/g), [
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
  });
});

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('registers the sign-in URL scheme', () => {
    assert.match(readManifest(), /<data android:scheme="wordglass"\/>/);
  });

  test('requests the camera, the network and vibration only', () => {
    assert.deepEqual(listMatches(readManifest(), /<uses-permission android:name="([\w.]+)"\/>/g), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  for (const name of ['RECORD_AUDIO', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'AD_ID']) {
    test(`removes ${name} from the manifests of libraries`, () => {
      assert.match(readManifest(), new RegExp(`permission\\.${name}" tools:node="remove"`));
    });
  }

  test('keeps scene photos out of backups', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
  });

  test('raises the size of AsyncStorage to 512 MB', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });
});
