import type { Language } from '@steadykin/domain';
import type { RecognizerAvailability, VoiceServices } from '../../platform/voice';
import type { ServerConnection } from './server-connection';
import { createDeviceSpeechInput, createServerSpeechInput, type SpeechInput } from './speech-input';

export type SpeechProblem = 'permission_denied' | 'missing_language' | 'unavailable';

/** Chooses how to hear the caller: the server, else the phone's recognizer, else neither. */
export class SpeechInputSelector {
  isRequestingPermission = false;
  private hasPermission: boolean | undefined;
  private availability: RecognizerAvailability | undefined;
  private readonly failedLocations = new Set<SpeechInput['location']>();

  constructor(
    private readonly services: VoiceServices,
    private readonly connection: ServerConnection,
    private readonly language: Language
  ) {}

  /** Checks the recognizer again and forgets earlier failures. */
  async refreshAvailability(): Promise<void> {
    const availability = await this.services.speechRecognizer?.getAvailability(this.language);
    this.availability = availability ?? 'unsupported';
    this.failedLocations.clear();
    if (this.hasPermission === false) this.hasPermission = undefined;
  }

  /** Prompts only once, and only when some input could use the microphone. */
  async ensurePermission(): Promise<void> {
    if (this.hasPermission !== undefined || this.isRequestingPermission || !this.findInput())
      return;
    this.isRequestingPermission = true;
    this.hasPermission = await this.services.microphone.requestPermission().catch(() => false);
    this.isRequestingPermission = false;
  }

  disableInput(input: SpeechInput): void {
    this.failedLocations.add(input.location);
  }

  getInput(): SpeechInput | undefined {
    return this.hasPermission ? this.findInput() : undefined;
  }

  getProblem(): SpeechProblem | undefined {
    if (this.findInput()) return this.hasPermission === false ? 'permission_denied' : undefined;
    if (this.availability === undefined || this.connection.isJoining) return undefined;
    return this.availability === 'missing_language' ? 'missing_language' : 'unavailable';
  }

  private findInput(): SpeechInput | undefined {
    const { microphone, speechRecognizer } = this.services;
    if (this.connection.capabilities?.canTranscribe && !this.failedLocations.has('server'))
      return createServerSpeechInput(microphone, this.connection);
    if (
      speechRecognizer &&
      this.availability === 'available' &&
      !this.failedLocations.has('device')
    )
      return createDeviceSpeechInput(speechRecognizer, this.language);
    return undefined;
  }
}
