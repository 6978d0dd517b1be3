import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import appConfig from '../../app.json';
import { MOBILE_DIRECTORY } from '../paths';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

function readMobileFile(relativePath: string): string {
  return readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');
}

function readLocalizedStrings(locale: string): Record<string, string> {
  const text = readMobileFile(`ios/Steadykin/Supporting/${locale}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...text.matchAll(/^(\w+) = "(.+)";$/gm)].map(match => [match[1], match[2]])
  );
}

const infoPlist: Record<string, unknown> = plist.parse(readMobileFile('ios/Steadykin/Info.plist'));

describe('Info.plist', () => {
  it('contains the values in app.json', () => {
    expect(infoPlist).toMatchObject(appConfig.expo.ios.infoPlist);
  });

  it('has the version in app.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(appConfig.expo.version);
  });

  it('requests only the permissions that the app uses', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('disables clear-text traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('handles the steadykin scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: expect.arrayContaining(['steadykin']) },
    ]);
  });

  it('takes the Google Maps key from a build setting', () => {
    expect(infoPlist.GMSApiKey).toBe('$(EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY)');
  });

  it('does not let expo-localization overwrite I18nManager.forceRTL at launch', () => {
    expect(infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });
});

describe.each(Object.entries(appConfig.expo.locales))('locale %s', (locale, sourcePath) => {
  it('translates every permission prompt', () => {
    expect(Object.keys(readLocalizedStrings(locale)).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('matches its source file', () => {
    expect({ ios: readLocalizedStrings(locale) }).toEqual(JSON.parse(readMobileFile(sourcePath)));
  });
});

describe('iOS project', () => {
  it('has the bundle identifier in app.json', () => {
    expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(MOBILE_DIRECTORY)).toBe(
      appConfig.expo.ios.bundleIdentifier
    );
  });

  it('installs the Google provider of react-native-maps', () => {
    expect(readMobileFile('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
  });

  it('has the privacy manifest in app.json', () => {
    const privacyManifest: unknown = plist.parse(
      readMobileFile('ios/Steadykin/PrivacyInfo.xcprivacy')
    );
    expect(privacyManifest).toEqual(appConfig.expo.ios.privacyManifests);
  });

  it('has an opaque 1024 px app icon', async () => {
    const iconPath = 'ios/Steadykin/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
    const metadata = await sharp(path.join(MOBILE_DIRECTORY, iconPath)).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
