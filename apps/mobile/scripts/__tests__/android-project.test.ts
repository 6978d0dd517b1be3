import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { describe, expect, it } from 'vitest';
import appConfig from '../../app.json';
import { MOBILE_DIRECTORY } from '../paths';

const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

const manifestDocument = await AndroidConfig.Manifest.readAndroidManifestAsync(
  path.join(ANDROID_DIRECTORY, 'app/src/main/AndroidManifest.xml')
);
const { manifest } = manifestDocument;
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestDocument);
const appGradle = readProjectFile('app/build.gradle');

function listPermissions(mergeRule: 'remove' | undefined): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(permission => permission.$['tools:node'] === mergeRule)
    .map(permission => permission.$['android:name'])
    .sort();
}

describe('Android manifest', () => {
  it('requests exactly the permissions in app.json', () => {
    expect(listPermissions(undefined)).toEqual([...appConfig.expo.android.permissions].sort());
  });

  it('removes the permissions that app.json blocks', () => {
    expect(listPermissions('remove')).toEqual(
      [...appConfig.expo.android.blockedPermissions].sort()
    );
  });

  it('does not declare CAMERA, which the image picker would then require at runtime', () => {
    expect(listPermissions(undefined)).not.toContain('android.permission.CAMERA');
  });

  it('declares no background service', () => {
    expect(application.service).toBeUndefined();
  });

  it('disables clear-text traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  it('disables backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('handles the steadykin scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifestDocument)).toEqual(['steadykin']);
  });

  it.each(['tel', 'sms', 'geo', 'https'])('can query handlers of the %s scheme', scheme => {
    const intents = manifest.queries.flatMap(query => query.intent ?? []);
    expect(intents.map(intent => intent.data?.[0]?.$['android:scheme'])).toContain(scheme);
  });

  it('can query speech recognition services', () => {
    const intents = manifest.queries.flatMap(query => query.intent ?? []);
    const actions = intents.map(intent => intent.action?.[0]?.$['android:name']);
    expect(actions).toContain('android.speech.RecognitionService');
  });

  it('supports right-to-left layout', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });

  it('takes the Google Maps key from the environment', () => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifestDocument,
      'com.google.android.geo.API_KEY'
    );
    expect(value).toBe('${googleMapsApiKey}');
    expect(appGradle).toMatch(/googleMapsApiKey.*getenv\('EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY'\)/);
  });
});

describe('Android project', () => {
  it('has the application id and version in app.json', () => {
    expect(appGradle).toContain(`applicationId '${appConfig.expo.android.package}'`);
    expect(appGradle).toContain(`versionName "${appConfig.expo.version}"`);
  });

  it('lists the locales in app.json', () => {
    const localeConfig = readProjectFile('app/src/main/res/xml/locales_config.xml');
    const locales = [...localeConfig.matchAll(/android:name="([^"]+)"/g)].map(match => match[1]);
    expect(locales).toEqual(Object.keys(appConfig.expo.locales));
  });

  it('never signs a release with the debug key', () => {
    expect(appGradle).not.toContain('signingConfigs.debug');
  });

  it('contains no keystore', () => {
    const fileNames = readdirSync(path.join(ANDROID_DIRECTORY, 'app'));
    expect(fileNames.filter(fileName => /\.(keystore|jks)$/.test(fileName))).toEqual([]);
  });

  it("adds Notifee's Maven repository", () => {
    expect(readProjectFile('build.gradle')).toContain("new File(notifeeDirectory, 'android/libs')");
  });
});
