import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/actions';
import { serveConversation } from '../../../../test/chat';
import {
  createMe,
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createPage,
  createResident,
  createUser,
  NEIGHBOR_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

describe('Profile setup', () => {
  async function submitProfile(displayName: string): Promise<void> {
    await renderApp({ me: createMeWithoutProfile() });
    await fillField('Name', displayName);
    await fillField('Apartment', '2C');
    await pressButton('Continue');
  }

  beforeEach(() => fakeApi.setResponse('PUT /me/profile', createMeWithoutBuilding()));

  it('saves the profile with the email hidden by default', async () => {
    await submitProfile('Marie');

    expect(fakeApi.getBodies('PUT /me/profile')).toMatchObject([
      { displayName: 'Marie', apartmentLabel: '2C', showEmail: false },
    ]);
  });

  it('opens Join building after saving', async () => {
    await submitProfile('Marie');

    expect(screen.getByText('Join your building')).toBeVisible();
  });

  it.each([
    ['a blank', ' ', 'Enter the name your neighbors know you by.'],
    ['a 41-character', 'a'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses %s name at the field', async (_, displayName, expectedError) => {
    await submitProfile(displayName);

    expect(screen.getByHintText(expectedError)).toHaveProp('value', displayName);
  });

  it('shows a server error at the field that it names and keeps the text', async () => {
    fakeApi.setError('PUT /me/profile', 400, 'invalid_request', { field: 'apartmentLabel' });

    await submitProfile('Marie');

    expect(screen.getByHintText(/That wasn’t accepted/)).toHaveDisplayValue('2C');
  });
});

describe('Edit profile', () => {
  async function editName(): Promise<void> {
    await renderApp({ url: '/settings' });
    await pressButton(/Edit profile/);
    await fillField('Name', 'Marie Martin');
  }

  it('shows the saved name in Settings', async () => {
    fakeApi.setResponse(
      'PUT /me/profile',
      createMe({ user: createUser({ displayName: 'Marie Martin' }) }),
    );
    await editName();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Marie Martin/ })).toBeVisible();
  });

  it('asks before discarding changes', async () => {
    await editName();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('Profile view', () => {
  const url = `/residents/${NEIGHBOR_ID}`;

  it('shows a shared email address', async () => {
    fakeApi.setResponse(
      'GET /directory',
      createPage([createResident({ email: 'hugo@example.org' })]),
    );

    await renderApp({ url });

    expect(screen.getByRole('button', { name: 'hugo@example.org' })).toBeVisible();
  });

  it('opens a chat with the neighbor', async () => {
    fakeApi.setResponse('GET /directory', createPage([createResident()]));
    serveConversation([]);
    await renderApp({ url });

    await pressButton('Message');

    expect(screen.getByText('Say hello to Hugo Petit')).toBeVisible();
  });
});
