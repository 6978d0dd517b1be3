import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

test('the installed iOS recognizer refuses a locale that has no on-device support', () => {
  const path = createRequire(import.meta.url).resolve(
    'expo-speech-recognition/ios/ExpoSpeechRecognizer.swift'
  );
  expect(readFileSync(path, 'utf8')).toMatch(
    /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{\s+throw RecognizerError\.nilRecognizer\s+\}\s+let request = /
  );
});
