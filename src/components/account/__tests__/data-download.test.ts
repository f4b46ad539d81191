import { screen, within } from '@testing-library/react-native';
import { DownloadError } from '@/platform/download-error';
import { pressButton } from '../../../../test/actions';
import { createPendingMe } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { renderApp } from '../../../../test/render-app';

const ROW_LABEL = 'Download my data';

const querySpinner = () =>
  within(screen.getByRole('button', { name: ROW_LABEL })).queryByLabelText('Loading');

describe('Download my data in the account menu', () => {
  beforeEach(async () => {
    await renderApp({ me: createPendingMe() });
    await pressButton('Account');
  });

  it('shows a spinner during the download', async () => {
    fakeAdapters.sharing.downloadAndShare.mockReturnValue(new Promise(() => {}));

    await pressButton(ROW_LABEL);

    expect(querySpinner()).toBeVisible();
  });

  it('shows no spinner after the download', async () => {
    await pressButton(ROW_LABEL);

    expect(querySpinner()).toBeNull();
  });

  it('ignores a second press during the download', async () => {
    fakeAdapters.sharing.downloadAndShare.mockReturnValue(new Promise(() => {}));
    await pressButton(ROW_LABEL);

    await pressButton(ROW_LABEL);

    expect(fakeAdapters.sharing.downloadAndShare).toHaveBeenCalledTimes(1);
  });

  it.each([
    [429, /That’s a lot in a short time/],
    [500, /Your data couldn’t be downloaded/],
  ])('explains status %i', async (status, expectedText) => {
    fakeAdapters.sharing.downloadAndShare.mockRejectedValue(new DownloadError(status));

    await pressButton(ROW_LABEL);

    // The open sheet is modal, which excludes the toast from the accessibility tree.
    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
