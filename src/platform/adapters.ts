export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SharingAdapter {
  shareText(text: string): Promise<void>;
}

/** The capabilities that only a phone has. An entry point passes them to createApp. */
export interface PlatformAdapters {
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
}
