export interface TextMessages {
  /** Opens the system's message composer. Rejects if the device cannot send a text message. */
  composeMessage(phoneNumber: string, body: string): Promise<void>;
}
