import { screen } from '@testing-library/react-native';
import { fillField, pressAndConfirm, pressButton } from '../../../../test/actions';
import {
  createAdminMe,
  createBuilding,
  createMe,
  createOwnResident,
  createPage,
  createResident,
  NEIGHBOR_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

const PROFILE_URL = `/residents/${NEIGHBOR_ID}`;
const admin = createOwnResident({ role: 'admin' });
const neighbor = createResident();

beforeEach(() => fakeApi.setResponse('GET /directory', createPage([admin, neighbor])));

describe('admin actions on a profile', () => {
  it('are hidden from a resident', async () => {
    await renderApp({ url: PROFILE_URL });

    expect(screen.getByRole('button', { name: 'Block' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Make admin|Remove from building/ })).toBeNull();
  });

  it('make a neighbor admin', async () => {
    fakeApi.setResponse('PUT /members/{id}/role', undefined);
    await renderApp({ me: createAdminMe(), url: PROFILE_URL });

    await pressAndConfirm('Make admin');

    expect(fakeApi.getRequests('PUT /members/{id}/role')).toMatchObject([
      { path: `/members/${neighbor.membershipId}/role`, body: { role: 'admin' } },
    ]);
  });

  it('remove a neighbor from the directory', async () => {
    fakeApi.setHandler('DELETE /members/{id}', () =>
      fakeApi.setResponse('GET /directory', createPage([admin])),
    );
    await renderApp({ me: createAdminMe(), url: '/directory' });
    await pressButton(/Hugo Petit/);

    await pressAndConfirm('Remove from building');

    expect(fakeApi.getPaths('DELETE /members/{id}')).toEqual([`/members/${neighbor.membershipId}`]);
    expect(screen.queryByText('Hugo Petit')).toBeNull();
  });
});

describe('Building settings', () => {
  async function openBuildingSettings(): Promise<void> {
    await renderApp({ me: createAdminMe(), url: '/settings' });
    await pressButton('Building settings');
  }

  it('saves a new name', async () => {
    const building = createBuilding({ name: 'Les Lilas' });
    fakeApi.setResponse('PUT /building', building);
    await openBuildingSettings();
    await fillField('Building name', building.name);

    await pressButton('Save');

    expect(fakeApi.getBodies('PUT /building')).toEqual([
      { name: building.name, addressLine: building.addressLine },
    ]);
  });

  it('shows the regenerated invite code', async () => {
    const building = createBuilding({ inviteCode: 'ABCD2345' });
    await openBuildingSettings();
    fakeApi.setResponse('POST /building/invite-code', building);
    fakeApi.setResponse('GET /me', { ...createAdminMe(), building });
    await pressButton('New code');

    await pressButton('Replace code');

    expect(screen.getByText('ABCD 2345')).toBeVisible();
  });

  it('does not let the only admin step down', async () => {
    await openBuildingSettings();

    expect(screen.getByText(/make a neighbor admin/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Step down as admin' })).toBeNull();
  });

  it('returns to Settings without the admin rows after stepping down', async () => {
    fakeApi.setResponse('GET /directory', createPage([admin, createResident({ role: 'admin' })]));
    await openBuildingSettings();
    fakeApi.setResponse('PUT /members/{id}/role', undefined);
    fakeApi.setResponse('GET /me', createMe());

    await pressAndConfirm('Step down as admin');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Members|Reports|Building settings/ })).toBeNull();
  });
});

describe('admin routes', () => {
  it.each(['/building/reports', '/building/settings'])(
    'opens the feed for a resident at %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText(/No posts yet/)).toBeVisible();
    },
  );
});
