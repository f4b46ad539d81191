import { screen } from '@testing-library/react-native';
import { fillField, pressButton, receiveEvent } from '../../../../test/actions';
import {
  createAdminMe,
  createBuilding,
  createMe,
  createMembership,
  createMeWithoutBuilding,
  createPendingMe,
} from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

async function submitInviteCode(inviteCode: string): Promise<void> {
  await fillField('Invite code', inviteCode);
  await pressButton('Ask to join');
}

describe('Join building', () => {
  it.each(['k7mp-4xrd', ' K7MP 4XRD '])('opens Pending for the code "%s"', async (inviteCode) => {
    await renderApp({ me: createMeWithoutBuilding() });
    fakeApi.setResponse('POST /join', createMembership({ status: 'pending' }));
    fakeApi.setResponse('GET /me', createPendingMe());

    await submitInviteCode(inviteCode);

    expect(screen.getByText('Waiting for approval')).toBeVisible();
  });

  it.each([
    ['K7MP', /An invite code has 8/],
    ['AAAABBBB', /No building has this code/],
  ])(
    'keeps the refused code %s and shows the error at the field',
    async (inviteCode, expectedError) => {
      fakeApi.setError('POST /join', 404, 'invite_code_not_found', { field: 'inviteCode' });
      await renderApp({ me: createMeWithoutBuilding() });

      await submitInviteCode(inviteCode);

      expect(screen.getByHintText(expectedError)).toHaveDisplayValue(inviteCode);
    },
  );
});

describe('Create a building', () => {
  async function submitBuilding(name: string): Promise<void> {
    await renderApp({ me: createMeWithoutBuilding() });
    await pressButton(/^Create a building/);
    await fillField('Building name', name);
    fakeApi.setResponse('POST /buildings', createBuilding());
    fakeApi.setResponse('GET /me', createAdminMe());
    await pressButton('Create building');
  }

  it('requires a name', async () => {
    await submitBuilding('  ');

    expect(screen.getByText('Give your building a name.')).toBeVisible();
  });

  it('acceptance check 2: shows the invite code, then the empty Feed', async () => {
    await submitBuilding('Rue Test 12');
    await screen.findByText('K7MP 4XRD');

    await pressButton('Go to the feed');

    expect(screen.getByText(/No posts yet/)).toBeVisible();
  });
});

describe('Pending', () => {
  it('acceptance check 3: opens Feed on approval', async () => {
    await renderApp({ me: createPendingMe() });
    fakeApi.setResponse('GET /me', createMe());

    await receiveEvent('me:changed', {});

    expect(screen.getByRole('header', { name: 'Feed' })).toBeVisible();
  });

  it('explains a rejection on Join building', async () => {
    await renderApp({ me: createPendingMe() });
    fakeApi.setResponse(
      'GET /me',
      createMeWithoutBuilding({
        endedMembership: { reason: 'rejected', buildingName: 'Rue Test 12' },
      }),
    );

    await receiveEvent('me:changed', {});

    expect(screen.getByText('Your request to join Rue Test 12 was declined.')).toBeVisible();
  });

  it('returns to Join building after a cancellation', async () => {
    await renderApp({ me: createPendingMe() });
    fakeApi.setResponse('DELETE /me/membership', undefined);
    fakeApi.setResponse('GET /me', createMeWithoutBuilding());

    await pressButton('Cancel request');
    await pressButton('Withdraw request');

    expect(screen.getByText('Join your building')).toBeVisible();
  });

  it('shows markup in the building name as text', async () => {
    await renderApp({
      me: { ...createPendingMe(), building: createBuilding({ name: '<b>x</b>' }) },
    });

    expect(screen.getByText(/An admin of <b>x<\/b> will/)).toBeVisible();
  });
});

describe('Invite neighbors', () => {
  it('shares the building name and the invite code', async () => {
    await renderApp({ url: '/building/invite' });

    await pressButton('Share');

    expect(fakeAdapters.sharing.shareText).toHaveBeenCalledWith(
      'Join Rue Test 12 on Palier, our building’s private app. The invite code is K7MP 4XRD: https://palier.test/invite/K7MP4XRD',
    );
  });
});
