import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOffline: false }));

export const useIsOffline = () => useConnectionStore((state) => state.isOffline);
