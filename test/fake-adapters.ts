import type {
  DateTimePickerProps,
  FocusTargetRef,
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
  PhotoAdapter,
  PlatformAdapters,
} from '@/platform/adapters';

/** The names of the picked photo files that exist on the fake phone. */
export const localPhotoFiles = new Set<string>();

function createFakePhotoAdapter() {
  return {
    pickPhotos: jest.fn<
      ReturnType<PhotoAdapter['pickPhotos']>,
      Parameters<PhotoAdapter['pickPhotos']>
    >(async () => []),
    getUri: (fileName: string) => `file:///photos/${fileName}`,
    createUploadPart: jest.fn(async (fileName: string) => {
      if (!localPhotoFiles.has(fileName)) throw new Error(`Photo file ${fileName} does not exist`);
      return new File([], fileName);
    }),
    deleteAllExcept(keptFileNames: string[]) {
      for (const fileName of localPhotoFiles) {
        if (!keptFileNames.includes(fileName)) localPhotoFiles.delete(fileName);
      }
    },
    deletePhoto: (fileName: string) => void localPhotoFiles.delete(fileName),
    clearImageCache: jest.fn(async () => {}),
  } satisfies PhotoAdapter;
}

function createFakeNotificationAdapter() {
  return {
    createChannels: jest.fn(async () => {}),
    getPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    requestPermission: jest.fn(async () => {}),
    show: jest.fn(async (_notification: LocalNotification) => {}),
    dismiss: jest.fn(async (_href: string) => {}),
    dismissAll: jest.fn(async () => {}),
    setBadgeCount: jest.fn(async (_count: number) => {}),
    subscribeToTaps: jest.fn((_onTap: (href: string) => void) => () => {}),
  } satisfies NotificationAdapter;
}

function createFakeAdapters() {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key: string) => void secureItems.delete(key)),
    },
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      printPage: jest.fn(async (_html: string) => {}),
      sharePageAsPdf: jest.fn(async (_html: string) => {}),
      downloadAndShare: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
    photos: createFakePhotoAdapter(),
    notifications: createFakeNotificationAdapter(),
    accessibility: { moveFocus: jest.fn((_targetRef: FocusTargetRef) => {}) },
  } satisfies PlatformAdapters;
}

export const fakeAdapters = createFakeAdapters();

export function resetFakeAdapters(): void {
  localPhotoFiles.clear();
  Object.assign(fakeAdapters, createFakeAdapters());
}
