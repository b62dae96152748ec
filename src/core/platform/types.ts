/** The services that an entry point hands to the app. */
import type { SkData } from "@shopify/react-native-skia";
import type { ComponentType } from "react";

import type { Surface } from "../../models/Surface";
import type { CalendarEvent } from "../../models/WidgetSnapshot";

export type Unsubscribe = () => void;
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type StoreAnswer =
  | { status: "owned"; transactionId: string }
  /** `isConfirmed` is true when the store vouches for the absence, as after an App Store sync. */
  | { status: "notOwned"; isConfirmed: boolean }
  | { status: "revoked" | "pending" | "unknown" };

export interface Billing {
  /** Rejects with the message "unavailable" when the store is unreachable. */
  getProduct(): Promise<{ localizedPrice: string }>;
  /** Rejects with the message "unavailable" when the store is unreachable. */
  buy(): Promise<StoreAnswer | { status: "cancelled" }>;
  /** May prompt for sign-in. Resolves "unknown" on failure. */
  restore(): Promise<StoreAnswer>;
  /** Never prompts. Resolves "unknown" on failure. */
  currentEntitlement(): Promise<StoreAnswer>;
  /** Reports approved pending purchases and refunds. */
  subscribe(listener: (answer: StoreAnswer) => void): Unsubscribe;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  /** Replaces the notification with the same `id`. Does nothing when permission is denied. */
  schedule(id: string, fireAt: number, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Events {
  /** Returns up to `count` events that have not ended, soonest first. */
  next(count: number): Promise<CalendarEvent[]>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface PhotoLibrary {
  /** `uri` is a base64 data URI of a PNG or JPEG. Prompts for permission if needed. */
  saveImage(uri: string): Promise<"saved" | "denied">;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. Transactions run one at a time. */
  runTransaction(work: (executor: SqlExecutor) => Promise<void>): Promise<void>;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface WidgetCapabilities {
  platform: "ios" | "android";
  canPinWidget: boolean;
  supportsLockWidgets: boolean;
}

export interface WidgetBridge {
  /** Replaces the snapshot atomically, discards cached widget images and reloads the widgets. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  getCapabilities(): WidgetCapabilities;
  /** Resolves false when the launcher refuses. */
  pinWidget(surface: Surface): Promise<boolean>;
}

export interface Clock {
  getNowMs(): number;
  /** Counts through sleep, ignores changes to the system time, and restarts at boot. */
  getMonotonicMs(): number;
  getBootId(): string;
  /** IANA name of the phone's current zone. */
  getTimeZone(): string;
  /** BCP 47 tag. */
  getLocale(): string;
  uses24HourClock(): boolean;
  /** Reports a change of the system time or zone. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Display {
  /** `level` is from 0 to 1. */
  setBrightness(level: number): void;
  restoreBrightness(): void;
  setKeepAwake(isEnabled: boolean): void;
  setSystemBarsHidden(isHidden: boolean): void;
}

export interface SystemSettings {
  /** Opens the system's settings page for this app. */
  open(): Promise<void>;
}

export interface DatePickerProps {
  isVisible: boolean;
  mode: "date" | "time";
  valueMs: number;
  /** The zone in which the picker shows `valueMs`. */
  timeZone: string;
  hour24: boolean;
  isDarkTheme: boolean;
  onConfirm(valueMs: number): void;
  onCancel(): void;
}

export interface FontFile {
  /** A `FontName`, or any other name for a fallback font. */
  family: string;
  data: SkData;
}

export interface Services {
  billing: Billing;
  notifier: Notifier;
  events: Events;
  photoLibrary: PhotoLibrary;
  sql: SqlConnection;
  preferences: Preferences;
  widgetBridge: WidgetBridge;
  clock: Clock;
  display: Display;
  systemSettings: SystemSettings;
  DatePicker: ComponentType<DatePickerProps>;
  loadFonts(): Promise<FontFile[]>;
}
