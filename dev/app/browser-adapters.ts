import type { PlatformAdapters } from '@/platform/adapters';

export const browserAdapters: PlatformAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  sharing: {
    shareText: async (text) => void prompt('Share', text),
  },
};
