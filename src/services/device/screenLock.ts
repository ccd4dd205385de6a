/** The device's own biometrics and passcode. */
export interface ScreenLock {
  /** Resolves to false if the device has neither biometrics nor a passcode. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false if it fails or is cancelled. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
