import type { PlatformAdapters } from './adapters';
import { accessibility } from './native/accessibility';
import { DateTimePicker } from './native/date-time-picker';
import { notifications } from './native/notifications';
import { photos } from './native/photos';
import { secureStorage } from './native/secure-storage';
import { sharing } from './native/sharing';

export const nativeAdapters: PlatformAdapters = {
  secureStorage,
  sharing,
  photos,
  notifications,
  accessibility,
  DateTimePicker,
};
