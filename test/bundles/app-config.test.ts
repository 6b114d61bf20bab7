import { access } from 'node:fs/promises';

import { beforeAll, describe, expect, it } from 'vitest';

import { runExpo } from '../support/expo-cli';

type ManifestElements = { $: Record<string, string> }[];

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { application: ManifestElements; 'uses-permission': ManifestElements } };
    gradleProperties: { key?: string; value?: string }[];
  };
}

describe('the native configuration', () => {
  let config: { extra: object; _internal: { modResults: NativeConfig } };
  let nativeConfig: NativeConfig;

  const getGradleProperty = (name: string) =>
    nativeConfig.android.gradleProperties.find(({ key }) => key === name)?.value;

  beforeAll(async () => {
    const environment = { API_BASE_URL: 'https://api.example.com/' };
    config = JSON.parse(await runExpo('app', ['config', '--type', 'introspect', '--json'], environment));
    nativeConfig = config._internal.modResults;
  });

  it('names the app and its API', () => {
    expect(nativeConfig.ios.infoPlist.CFBundleDisplayName).toBe('Ironweek');
    expect(config.extra).toMatchObject({ apiBaseUrl: 'https://api.example.com' });
  });

  it.each(['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'FaceID'])('explains the iOS %s permission', (permission) => {
    expect(nativeConfig.ios.infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Ironweek /);
  });

  it('allows neither the microphone nor cleartext hosts on iOS', () => {
    expect(nativeConfig.ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('keeps the layout left-to-right', () => {
    expect(nativeConfig.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('requests only the expected Android permissions', () => {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
    expect(permissions.toSorted()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns Android backup off and raises the storage limit', () => {
    expect(nativeConfig.android.manifest.manifest.application[0]!.$['android:allowBackup']).toBe('false');
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('256');
  });

  it("lists the Maven repository that holds notifee's core library", async () => {
    const [repository] = JSON.parse(getGradleProperty('android.extraMavenRepos')!);
    await expect(access(`${repository.url}/app/notifee/core`)).resolves.toBeUndefined();
  });
});

describe('a production build', () => {
  it.each([undefined, 'http://api.example.com', 'https://', 'https://api.example.com?key=1'])(
    'refuses the API address %s',
    async (address) => {
      const exportResult = runExpo('app', ['export', '-p', 'ios'], { API_BASE_URL: address, NODE_ENV: undefined });
      await expect(exportResult).rejects.toThrow('API_BASE_URL must be an https:// URL');
    },
  );
});
