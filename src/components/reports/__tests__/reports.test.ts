import { screen } from '@testing-library/react-native';
import { pressAndConfirm, pressButton, receiveEvent } from '../../../../test/actions';
import {
  createAdminMe,
  createPage,
  createPost,
  createReport,
  POST_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

describe('Reports', () => {
  beforeEach(async () => {
    fakeApi.setResponse('GET /reports', createPage([createReport({ id: 'report-id' })]));
    fakeApi.setHandler('POST /reports/{id}/resolution', () =>
      fakeApi.setResponse('GET /reports', createPage([])),
    );
    await renderApp({ me: createAdminMe(), url: '/building/reports' });
  });

  it('shows the snapshot, the reporter and the reason', () => {
    expect(screen.getByText('Mattresses for sale')).toBeVisible();
    expect(screen.getByText(/Reported by Marie Durand/)).toBeVisible();
    expect(screen.getByText('This is an ad')).toBeVisible();
  });

  it('dismisses a report', async () => {
    await pressButton('Dismiss');

    expect(fakeApi.getBodies('POST /reports/{id}/resolution')).toEqual([{ resolution: 'dismiss' }]);
    expect(screen.getByText('All quiet in the building.')).toBeVisible();
  });

  it('deletes the reported content after a confirmation', async () => {
    await pressAndConfirm('Delete');

    expect(fakeApi.getRequests('POST /reports/{id}/resolution')).toMatchObject([
      { path: '/reports/report-id/resolution', body: { resolution: 'delete' } },
    ]);
  });

  it('opens the reported post', async () => {
    fakeApi.setResponse('GET /posts/{id}', createPost({ id: POST_ID, text: 'Current text' }));

    await pressButton('Open the post');

    expect(screen.getByText('Current text')).toBeVisible();
  });
});

describe('report badge', () => {
  it('counts a new report on the tab and on the row', async () => {
    await renderApp({ me: createAdminMe(), url: '/settings' });
    fakeApi.setResponse('GET /reports', createPage([createReport()]));

    await receiveEvent('reports:changed', {});

    expect(screen.getByRole('tab', { name: 'Settings, 1 new' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Reports, 1 new' })).toBeVisible();
  });

  it('requests no reports for a resident', async () => {
    await renderApp({ url: '/settings' });

    expect(fakeApi.getRequests('GET /reports')).toEqual([]);
  });
});
