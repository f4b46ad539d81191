import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingAdapter } from '../adapters';
import { DownloadError } from '../download-error';

const A4_POINTS = { width: 595, height: 842 };

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

/**
 * Returns a location for a file to share. The previous file is deleted only now, because on Android
 * the receiving app can still be reading it after the share sheet closes.
 */
function prepareSharedFile(fileName: string): File {
  sharing.deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  return new File(directory, fileName);
}

async function renderPdf(html: string): Promise<File> {
  const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS });
  const file = prepareSharedFile('Palier.pdf');
  await new File(uri).move(file);
  return file;
}

/** expo-file-system reports the status only in error.message, after a colon on Android. */
function throwDownloadError(error: Error): never {
  const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
  throw status ? new DownloadError(Number(status)) : error;
}

export const sharing: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async printPage(html) {
    const { uri } = await renderPdf(html);
    await Print.printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },

  async sharePageAsPdf(html) {
    const { uri } = await renderPdf(html);
    await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async downloadAndShare(url, headers, fileName) {
    const file = prepareSharedFile(fileName);
    await File.downloadFileAsync(url, file, { headers }).catch(throwDownloadError);
    await Sharing.shareAsync(file.uri, { mimeType: file.type });
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
