import { create } from 'zustand';

/** The sent fraction of each queued message's photo while it uploads, by message id. */
export const useUploadProgressStore = create<Partial<Record<string, number>>>(() => ({}));
