import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  pressElement,
  receiveEvent,
} from '../../../../test/actions';
import { createAdminMe, createInfoEntry, createPage } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { disconnectNetwork } from '../../../../test/network';
import { renderApp, restartApp } from '../../../../test/render-app';

const INFO_URL = '/building/info';
const CACHE_WRITE_INTERVAL_MS = 1000;
const entry = createInfoEntry({ title: 'Caretaker', text: 'Call 04 65 71 20 12' });

const serveEntry = () => fakeApi.setResponse('GET /building/info', createPage([entry]));

describe('Building info', () => {
  it('is readable after an offline restart although it was never opened', async () => {
    serveEntry();
    await renderApp();
    await advanceTime(CACHE_WRITE_INTERVAL_MS);
    await disconnectNetwork();

    await restartApp(INFO_URL);

    expect(screen.getByText(entry.text)).toBeVisible();
  });

  it('dials a pressed phone number', async () => {
    serveEntry();
    await renderApp({ url: INFO_URL });

    await pressElement('link', '04 65 71 20 12');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0465712012');
  });

  it('updates on info:changed', async () => {
    await renderApp({ url: INFO_URL });
    serveEntry();

    await receiveEvent('info:changed', {});

    expect(screen.getByText(entry.title)).toBeVisible();
  });

  it('offers a resident no new entry', async () => {
    await renderApp({ url: INFO_URL });

    expect(screen.getByText('Nothing here yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: /entry/ })).toBeNull();
  });

  it('saves the new entry of an admin', async () => {
    fakeApi.setResponse('PUT /building/info/{id}', entry);
    await renderApp({ me: createAdminMe(), url: INFO_URL });
    await pressButton('New entry');
    await fillField('Title', entry.title);
    await fillField('Text', entry.text);

    await pressButton('Save');

    expect(fakeApi.getBodies('PUT /building/info/{id}')).toEqual([
      { title: entry.title, text: entry.text },
    ]);
  });
});
