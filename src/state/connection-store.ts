import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  isOffline: false,
  /** Counts the completed resynchronizations, one for each connection. */
  synchronizationCount: 0,
}));

export const useIsOffline = () => useConnectionStore((state) => state.isOffline);
