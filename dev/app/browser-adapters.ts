import type { PlatformAdapters } from '@/platform/adapters';
import { browserAccessibility } from './browser-accessibility';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserNotifications } from './browser-notifications';
import { browserPhotos, loadBrowserPhotos } from './browser-photos';
import { browserSharing } from './browser-sharing';

const photosLoaded = loadBrowserPhotos();

export const browserAdapters: PlatformAdapters = {
  secureStorage: {
    // The app renders nothing until it has read the session, so this also waits for the photos.
    getItem: (key) => photosLoaded.then(() => localStorage.getItem(key)),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  photos: browserPhotos,
  notifications: browserNotifications,
  sharing: browserSharing,
  accessibility: browserAccessibility,
  DateTimePicker: BrowserDateTimePicker,
};
