/** The phone's own fingerprint, face or passcode. */
export interface ScreenLock {
  isSet(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether it was passed. */
  confirm(message: string): Promise<boolean>;
  hideFromSwitcher(hidden: boolean): Promise<void>;
}
