import type { ComponentType } from 'react';

import type { Notifications } from './notifications';
import type { PhoneBookPicker } from './phone-book';
import type { FilePicker } from './picked-file';
import type { Printer } from './printer';
import type { Day, Language } from './records';
import type { ScreenLock } from './screen-lock';

export type SqlValue = string | number | null;

/** One SQLite connection. Callers run one statement at a time. */
export interface SqlConnection {
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
}

/** Small values that stay on this phone and are in no backup. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Whether the phone has a network at all. It says nothing of whether the server answers. */
export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): void;
}

export interface Haptics {
  tap(): void;
  success(): void;
}

export interface DayRequest {
  value: Day;
  max?: Day;
}

export interface InlineCalendarProps extends DayRequest {
  language: Language;
  accent: string;
  onChange(day: Day): void;
}

/** Android shows its own dialog; iOS gives a view for the app to put in a sheet. */
export type Calendar =
  | { kind: 'dialog'; pick(request: DayRequest): Promise<Day | null> }
  | { kind: 'inline'; View: ComponentType<InlineCalendarProps> };

/** A file that is made on the phone, piece by piece, to be handed to another app. */
export interface OutgoingFile {
  append(bytes: Uint8Array): void;
  /** Opens the system's share sheet, which does not tell whether the owner cancelled. */
  share(): Promise<void>;
}

export interface Files {
  create(name: string, mimeType: string): OutgoingFile;
}

/** The phone's abilities. An entry point hands one in. */
export interface Device {
  openDatabase(): Promise<SqlConnection>;
  newId(): string;
  pickFile: FilePicker;
  pickFromPhoneBook: PhoneBookPicker;
  /** Empty if no text was copied, or if the owner did not allow pasting. */
  readClipboard(): Promise<string>;
  secrets: Secrets;
  network: Network;
  haptics: Haptics;
  calendar: Calendar;
  notifications: Notifications;
  screenLock: ScreenLock;
  printer: Printer;
  hasWhatsApp(): Promise<boolean>;
  /** Hands a link to another app, and resolves to whether one opened. */
  openLink(url: string): Promise<boolean>;
  files: Files;
  /** Opens the system's share sheet with plain text. Cancelling it is no failure. */
  shareText(text: string): Promise<void>;
}
