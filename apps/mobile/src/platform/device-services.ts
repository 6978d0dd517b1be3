import { devicePrinter } from './document-printer';
import { deviceDocuments } from './documents';
import { deviceLayoutDirection } from './layout-direction';
import { deviceLocation } from './location';
import { deviceMapServices } from './maps/device';
import { createDeviceNotifier } from './notifications/device';
import { devicePhotoPicker } from './photo-picker';
import { devicePlaybackServices } from './playback/device';
import { deviceSecureStorage } from './secure-storage';
import type { AppServices } from './services';
import { deviceSharing } from './sharing';
import { deviceTextToSpeech } from './text-to-speech';
import { deviceVoiceServices } from './voice/device';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    secureStorage: deviceSecureStorage,
    layoutDirection: deviceLayoutDirection,
    location: deviceLocation,
    sharing: deviceSharing,
    printer: devicePrinter,
    photoPicker: devicePhotoPicker,
    documents: deviceDocuments,
    textToSpeech: deviceTextToSpeech,
    notifier: createDeviceNotifier(),
    ...deviceMapServices,
    ...devicePlaybackServices,
    ...deviceVoiceServices,
  };
}
