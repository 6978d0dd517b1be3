import type { Language } from '@steadykin/domain';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionListener, SpeechRecognizer } from '.';
import { getDeviceCountry } from '../device-locale';

/** Before Android 13 the system only prefers the on-device recognizer and may send audio to Google. */
const MIN_ANDROID_API_LEVEL = 33;
const HARMLESS_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'no-speech',
  'speech-timeout',
];
const DEFAULT_LOCALES: Record<Language, string[]> = {
  en: ['en-US'],
  es: ['es-US', 'es-MX', 'es-ES'],
  pt: ['pt-BR'],
  fr: ['fr-FR'],
  ar: ['ar-SA'],
  zh: ['zh-CN', 'cmn-Hans-CN'],
};

function canRecognizeOnDevice(): boolean {
  // On iOS the library's check covers only the default locale. The patch checks the requested one.
  if (Platform.OS === 'ios') return true;
  return (
    Number(Platform.Version) >= MIN_ANDROID_API_LEVEL &&
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  );
}

function selectLocale(language: Language, locales: string[]): string | undefined {
  const preferredLocales = [`${language}-${getDeviceCountry()}`, ...DEFAULT_LOCALES[language]];
  return (
    preferredLocales.find(locale => locales.includes(locale)) ??
    locales.find(locale => locale.startsWith(`${language}-`))
  );
}

async function findLocales(
  language: Language
): Promise<{ installed?: string; supported?: string }> {
  if (!canRecognizeOnDevice()) return {};
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return {
    installed: selectLocale(language, installedLocales),
    supported: selectLocale(language, locales),
  };
}

function subscribeToRecognition(listener: RecognitionListener): { remove(): void }[] {
  let finalText = '';
  let interimText = '';
  let hasStarted = false;
  return [
    ExpoSpeechRecognitionModule.addListener('start', () => {
      hasStarted = true;
    }),
    ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
      const transcript = results[0]?.transcript.trim() ?? '';
      // Short words can vanish from a final result, so a longer interim result is kept.
      const segment = isFinal && transcript.length < interimText.length ? interimText : transcript;
      const text = `${finalText} ${segment}`.trim();
      if (isFinal) finalText = text;
      interimText = isFinal ? '' : segment;
      listener.onText(text);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (HARMLESS_ERRORS.includes(error)) return;
      listener.onFailure(error === 'interrupted' ? 'interrupted' : 'unavailable');
    }),
    // An `end` that precedes `start` belongs to the previous, aborted session.
    ExpoSpeechRecognitionModule.addListener('end', () => {
      if (hasStarted) listener.onEnd();
    }),
  ];
}

export const deviceSpeechRecognizer: SpeechRecognizer = {
  async getAvailability(language) {
    const locales = await findLocales(language).catch(() => undefined);
    if (locales?.installed) return 'available';
    return locales?.supported ? 'missing_language' : 'unsupported';
  },

  async downloadLanguage(language) {
    const { supported: locale } = await findLocales(language);
    if (!locale) throw new Error(`The recognizer has no language pack for language ${language}`);
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
  },

  async recognizeSpeech(language, listener, signal) {
    const { installed: locale } = await findLocales(language);
    if (signal.aborted) return;
    if (!locale) return listener.onFailure('unavailable');

    const subscriptions = subscribeToRecognition(listener);
    signal.addEventListener('abort', () => {
      subscriptions.forEach(subscription => subscription.remove());
      ExpoSpeechRecognitionModule.abort();
    });
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      // Avoids Android's start and stop beeps. The caller ends the turn with its own timeout.
      continuous: true,
    });
  },
};
