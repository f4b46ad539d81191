import { createPersistedStore } from '@/storage/persisted-store';

/** The read sequences that the server has not acknowledged, by conversation id. */
export const useReadMarkStore = createPersistedStore<Record<string, number>>('read-marks', {});
