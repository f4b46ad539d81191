import type { PlatformAdapters } from '@/platform/adapters';

function createFakeAdapters() {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key: string) => void secureItems.delete(key)),
    },
    sharing: { shareText: jest.fn(async (_text: string) => {}) },
  } satisfies PlatformAdapters;
}

export const fakeAdapters = createFakeAdapters();

export function resetFakeAdapters(): void {
  Object.assign(fakeAdapters, createFakeAdapters());
}
