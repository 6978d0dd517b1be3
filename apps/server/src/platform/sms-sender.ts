export interface SmsSender {
  /** `to` is in E.164 format. Rejects when the message was not accepted for delivery. */
  sendSms(to: string, text: string): Promise<void>;
}
