import { screen } from '@testing-library/react-native';
import { pressButton, receiveEvent } from '../../../../test/actions';
import {
  createAdminMe,
  createJoinRequest,
  createMembership,
  createPage,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

describe('Members', () => {
  async function renderJoinRequest(
    request = createJoinRequest({ id: 'request-id' }),
  ): Promise<void> {
    fakeApi.setResponse('GET /members/requests', createPage([request]));
    fakeApi.setResponse('POST /members/{id}/decision', createMembership());
    await renderApp({ me: createAdminMe(), url: '/building/members' });
  }

  it('approves a request', async () => {
    await renderJoinRequest();

    await pressButton('Approve, Nora Blanc');

    expect(fakeApi.getRequests('POST /members/{id}/decision')).toMatchObject([
      { path: '/members/request-id/decision', body: { decision: 'approve' } },
    ]);
  });

  it('rejects a request after a confirmation', async () => {
    await renderJoinRequest();

    await pressButton('Reject, Nora Blanc');
    await pressButton('Reject');

    expect(fakeApi.getBodies('POST /members/{id}/decision')).toEqual([{ decision: 'reject' }]);
  });

  it('reports that another admin has already decided', async () => {
    await renderJoinRequest();
    fakeApi.setError('POST /members/{id}/decision', 409, 'already_decided');

    await pressButton('Approve, Nora Blanc');

    expect(screen.getByText('Another admin has already answered this request.')).toBeVisible();
  });

  it('shows an earlier removal of the applicant', async () => {
    await renderJoinRequest(createJoinRequest({ previousStatus: 'removed' }));

    expect(screen.getByText('This person was removed from the building before.')).toBeVisible();
  });

  it('counts a new request on the Settings tab', async () => {
    await renderApp({ me: createAdminMe() });
    fakeApi.setResponse('GET /members/requests', createPage([createJoinRequest()]));

    await receiveEvent('members:changed', {});

    expect(screen.getByRole('tab', { name: 'Settings, 1 new' })).toBeVisible();
  });
});
