import type { ColorScheme } from '@inbox/design-tokens';
import type { Language, TextDirection, ThemePreference } from '@inbox/domain';
import { createContext, type ComponentType, type ReactNode } from 'react';
import { useRequiredContext } from '../use-required-context';
import type { MediaDevice } from './media/media-device';
import type { PushService } from './push-service';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** Synchronous, so that a value is on disk when `setItem` returns. `setItem` throws when the write fails. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getAllKeys: () => string[];
}

interface NetworkStatus {
  /** Calls `listener` with the current status and with every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export type HapticFeedback = 'selection' | 'impact' | 'warning';

export interface Haptics {
  play: (feedback: HapticFeedback) => void;
}

interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface DatePickerOptions {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  language: Language;
  colorScheme: ColorScheme;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}

/** iOS embeds its picker in a view of the app. Android shows a system dialog, which resolves to null on cancel. */
export type DatePicker =
  | { presentation: 'inline'; View: ComponentType<InlineDatePickerProps> }
  | { presentation: 'dialog'; open: (options: DatePickerOptions) => Promise<Date | null> };

export interface SystemAppearance {
  /** Applies `theme` to the views that the system draws, such as dialogs and the navigation bar. */
  setTheme: (theme: ThemePreference) => void;
  /** Sets the color behind all screens, which shows during transitions. */
  setWindowColor: (color: string) => void;
}

export interface DirectionRootProps {
  direction: TextDirection;
  language: Language;
  children: ReactNode;
}

export interface LayoutDirection {
  /** Fills its parent and lays out `children` in `direction`. */
  RootView: ComponentType<DirectionRootProps>;
  /** Returns the `textAlign` value that aligns a `Text` to `edge` of a layout that runs in `direction`. */
  getTextAlign: (edge: 'start' | 'end', direction: TextDirection) => 'left' | 'right';
}

/** Every native service that the app uses. The entry point supplies the implementation. */
export interface Device {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkStatus;
  createUuid: () => string;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
  push: PushService;
  media: MediaDevice;
  datePicker: DatePicker;
  appearance: SystemAppearance;
  layoutDirection: LayoutDirection;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
