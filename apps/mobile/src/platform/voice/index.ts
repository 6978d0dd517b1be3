export interface VoiceServices {}
