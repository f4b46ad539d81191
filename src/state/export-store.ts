import { create } from 'zustand';

export const useExportStore = create(() => ({ isDownloading: false }));
