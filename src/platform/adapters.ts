import type { ComponentType, RefObject } from 'react';
import type { HostInstance } from 'react-native';

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SharingAdapter {
  shareText(text: string): Promise<void>;
  /** html is one A4 page. */
  printPage(html: string): Promise<void>;
  sharePageAsPdf(html: string): Promise<void>;
  /** Rejects with a DownloadError if the server answers with an error status. */
  downloadAndShare(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  /** Deletes the app's copies of the files that it has shared. */
  deleteSharedFiles(): void;
}

export type PhotoSource = 'gallery' | 'camera';

/**
 * Holds picked photos until they are uploaded. A photo is identified by its file name, because
 * the path of the app's directory changes with each update on iOS.
 */
export interface PhotoAdapter {
  /** Resolves to the file names of the resized copies, which is empty if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'>;
  getUri(fileName: string): string;
  /** Rejects if the file no longer exists. */
  createUploadPart(fileName: string): Promise<Blob>;
  deleteAllExcept(fileNames: string[]): void;
  deletePhoto(fileName: string): void;
  /** Erases the downloaded photos. */
  clearImageCache(): Promise<void>;
}

export type NotificationChannel = 'messages' | 'posts' | 'building';

/** blocked means that only the system's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  title: string;
  body: string;
  channel: NotificationChannel;
  /** The route that a tap opens. A notification replaces an earlier one with the same href. */
  href: string;
}

export interface NotificationAdapter {
  createChannels(names: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(href: string): Promise<void>;
  dismissAll(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(onTap: (href: string) => void): () => void;
}

export interface DateTimePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog, once it has closed. */
  onClose: () => void;
}

export type FocusTargetRef = RefObject<HostInstance | null>;

export interface AccessibilityAdapter {
  /** Moves the screen reader's focus. Does nothing if the target is no longer mounted. */
  moveFocus(targetRef: FocusTargetRef): void;
}

/** The capabilities that only a phone has. An entry point passes them to createApp. */
export interface PlatformAdapters {
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
  photos: PhotoAdapter;
  /** Shows the system's date and time picker while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: NotificationAdapter;
  accessibility: AccessibilityAdapter;
}
