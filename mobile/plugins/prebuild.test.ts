import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { XML } from 'expo/config-plugins';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const mobile = join(import.meta.dirname, '..');
const packages = join(mobile, '../node_modules');
const copy = await mkdtemp(join(tmpdir(), 'companion-prebuild-'));

function expo(args, settings = {}) {
  return promisify(execFile)(process.execPath, [join(packages, 'expo/bin/cli'), ...args], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}

beforeAll(async () => {
  const inputs = ['app.config.ts', 'assets', 'package.json', 'plugins'];
  await Promise.all(
    inputs.map((name) => cp(join(mobile, name), join(copy, name), { recursive: true })),
  );
  await symlink(packages, join(copy, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install']);
}, 180_000);

afterAll(() => rm(copy, { recursive: true }));

test('a release that would talk to the server in clear is refused', async () => {
  const release = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'http://example.com' };

  await expect(expo(['config'], release)).rejects.toThrow("needs the server's https:// address");
});

describe('iOS', () => {
  const read = (file) => readFile(join(copy, 'ios/CareCompanion', file), 'utf8');
  const permissionsIn = (text) => text.match(/NS\w+UsageDescription/g).toSorted();
  const PERMISSIONS = [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
  ];

  test('asks for the calendar and the camera, and in development the local network', async () => {
    expect(permissionsIn(await read('Info.plist'))).toEqual([
      ...PERMISSIONS,
      'NSLocalNetworkUsageDescription',
    ]);
    expect(await read('../CareCompanion.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test.each([
    ['en', 'The photo stays on this phone', 'add the appointments you choose'],
    ['es', 'La foto no sale de este teléfono', 'añadir las citas que elijas'],
  ])('explains each permission in %s', async (language, camera, calendar) => {
    const texts = await read(`Supporting/${language}.lproj/InfoPlist.strings`);

    expect(permissionsIn(texts)).toEqual(PERMISSIONS);
    expect(texts).toContain(camera);
    expect(texts).toContain(calendar);
  });

  test('may receive pushes and ring through a Focus', async () => {
    expect(plist.parse(await read('CareCompanion.entitlements'))).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('may be woken by a background task and by a silent push', async () => {
    const { UIBackgroundModes } = plist.parse(await read('Info.plist'));

    expect(UIBackgroundModes.toSorted()).toEqual(['fetch', 'processing', 'remote-notification']);
  });
});

describe('Android', () => {
  const read = (file) => XML.readXMLAsync({ path: join(copy, 'android/app/src/main', file) });
  const nothingIncluded = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    })),
  };

  async function permissions() {
    const { manifest } = await read('AndroidManifest.xml');
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const name = (entry) => entry['android:name'].replace('android.permission.', '');
    return {
      asked: entries
        .filter((entry) => entry['tools:node'] !== 'remove')
        .map(name)
        .toSorted(),
      removed: entries
        .filter((entry) => entry['tools:node'] === 'remove')
        .map(name)
        .toSorted(),
    };
  }

  test('declares only the permissions that it uses', async () => {
    const { asked } = await permissions();

    expect(asked).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('lets no library add location, the microphone, shared storage or overlays', async () => {
    const { removed } = await permissions();

    expect(removed).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns backups off and points at our rules', async () => {
    const { manifest } = await read('AndroidManifest.xml');

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('backs nothing up before Android 12', async () => {
    expect(await read('res/xml/backup_rules.xml')).toEqual({
      'full-backup-content': nothingIncluded,
    });
  });

  test('neither backs up nor transfers anything from Android 12 on', async () => {
    expect(await read('res/xml/data_extraction_rules.xml')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [nothingIncluded],
        'device-transfer': [nothingIncluded],
      },
    });
  });
});
