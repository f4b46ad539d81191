import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { nativeAdapters } from '../native-adapters';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(),
  printAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { sharing } = nativeAdapters;
const html = '<h1>Poster</h1>';
const sharedFile = new File(Paths.cache, 'shared', 'Palier.pdf');

beforeEach(() => {
  jest.mocked(Print.printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'rendered.pdf');
    file.create();
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

describe('nativeAdapters.sharing', () => {
  it('opens the share sheet with the text', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await sharing.shareText('Invitation');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Invitation' });
  });

  it('renders the page in A4', async () => {
    await sharing.sharePageAsPdf(html);

    expect(Print.printToFileAsync).toHaveBeenCalledWith({ html, width: 595, height: 842 });
  });

  it('shares the page as a PDF file', async () => {
    await sharing.sharePageAsPdf(html);

    expect(Sharing.shareAsync).toHaveBeenCalledWith(sharedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('replaces the previously shared file', async () => {
    await sharing.sharePageAsPdf('<h1>Earlier poster</h1>');

    await sharing.sharePageAsPdf(html);

    expect(await sharedFile.text()).toBe(html);
  });

  it('deletes the shared file', async () => {
    await sharing.sharePageAsPdf(html);

    sharing.deleteSharedFiles();

    expect(sharedFile.exists).toBe(false);
  });

  it('shares the file that it downloaded with the given headers', async () => {
    const url = 'https://palier.test/me/export';
    const headers = { Authorization: 'Bearer session-token' };
    const expectedFile = new File(Paths.cache, 'shared', 'data.zip');
    jest.spyOn(File, 'downloadFileAsync');

    await sharing.downloadAndShare(url, headers, 'data.zip');

    expect(File.downloadFileAsync).toHaveBeenCalledWith(url, expect.any(File), { headers });
    expect(Sharing.shareAsync).toHaveBeenCalledWith(expectedFile.uri, expect.anything());
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 429'],
    ['Android', 'Unable to download a file: response has status: 429'],
  ])('reads the status from the download error of %s', async (_, message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error(message));

    const download = sharing.downloadAndShare('https://palier.test/me/export', {}, 'data.zip');

    await expect(download).rejects.toMatchObject({ status: 429 });
  });

  it('prints the rendered file', async () => {
    await sharing.printPage(html);

    expect(Print.printAsync).toHaveBeenCalledWith({ uri: sharedFile.uri });
  });

  it('resolves when the user closes the print dialog', async () => {
    jest.mocked(Print.printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(sharing.printPage(html)).resolves.toBeUndefined();
  });

  it('rejects for any other print error', async () => {
    jest.mocked(Print.printAsync).mockRejectedValueOnce(new Error('Print job failed'));

    await expect(sharing.printPage(html)).rejects.toThrow('Print job failed');
  });
});
