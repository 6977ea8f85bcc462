import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CallableInput } from '@/domain/api/contract';
import type { Coordinates } from '@/domain/geo';
import type {
  NOTIFICATION_CHANNELS,
  NotificationData,
  PushMessage,
} from '@/domain/orders/notification';

type Unsubscribe = () => void;

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CrashReporter {
  record(error: Error): void;
}

/** An in-app route for push messages. Without one, the operating system delivers them. */
export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface SystemNotifications {
  configure(channelNames: Record<keyof typeof NOTIFICATION_CHANNELS, string>): Promise<void>;
  isEnabled(): Promise<boolean>;
  /** Shows the permission prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  getDeviceToken(): Promise<CallableInput<'registerDeviceToken'>>;
  show(message: PushMessage): Promise<void>;
  /** Reports taps, including the one that launched the app. */
  onOpen(handler: (data: NotificationData) => void): Unsubscribe;
  /** Removes the displayed notifications and invalidates the device token. */
  reset(): Promise<void>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareViewImage(view: View): Promise<void>;
  shareCsvFile(fileName: string, csv: string): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PinMapProps {
  pin: Coordinates | null;
  spokenLabel: string;
  /** Without this, the map is a static preview. */
  onPinChange?: (pin: Coordinates) => void;
}

/** The platform dependencies that an entry point passes to `startApp`. */
export interface AppAdapters {
  /** The origin of store links. */
  linkOrigin: string;
  /** The URL of the `web` function, which serves photos. */
  webFunctionUrl: string;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  pushGateway?: PushGateway;
  notifications: SystemNotifications;
  sharing: Sharing;
  pickFile(): Promise<PickedFile | null>;
  PinMap: ComponentType<PinMapProps>;
}
