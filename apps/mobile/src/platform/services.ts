import type { ClientEvents, ServerEvents } from '@steadykin/domain/protocol';
import type { AxiosAdapter } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';
import type { Socket } from 'socket.io-client';
import type { DocumentPrinter } from './document-printer';
import type { Documents } from './documents';
import type { LayoutDirection } from './layout-direction';
import type { LocationProvider } from './location';
import type { MapServices } from './maps';
import type { NotificationServices } from './notifications';
import type { PaymentServices } from './payments';
import type { PhotoPicker } from './photo-picker';
import type { PlaybackServices } from './playback';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { TextToSpeech } from './text-to-speech';
import type { VoiceServices } from './voice';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Everything that an entry point injects into the app. */
export interface AppServices
  extends MapServices, NotificationServices, PaymentServices, PlaybackServices, VoiceServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  layoutDirection: LayoutDirection;
  location: LocationProvider;
  sharing: Sharing;
  printer: DocumentPrinter;
  photoPicker: PhotoPicker;
  documents: Documents;
  textToSpeech: TextToSpeech;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the Socket.IO connection to `apiUrl`. */
  socket?: AppSocket;
  /** Rendered below the sign-in form. */
  WelcomeFooter?: ComponentType;
}

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}
