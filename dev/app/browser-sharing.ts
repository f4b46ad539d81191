import type { SharingAdapter } from '@/platform/adapters';
import { DownloadError } from '@/platform/download-error';

/** The browser's print dialog can also save the page as a PDF. */
async function openPage(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const browserSharing: SharingAdapter = {
  shareText: async (text) => void prompt('Share', text),
  printPage: openPage,
  sharePageAsPdf: openPage,
  async downloadAndShare(url, headers, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(response.status);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  // The preview keeps no copy of a shared file.
  deleteSharedFiles() {},
};
