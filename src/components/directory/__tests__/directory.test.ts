import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/actions';
import { createPage, createResident } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

function serveResidents(apartmentsByName: Record<string, string>): void {
  const residents = Object.entries(apartmentsByName).map(([displayName, apartmentLabel], index) =>
    createResident({ userId: `resident-${index}`, displayName, apartmentLabel }),
  );
  fakeApi.setResponse('GET /directory', createPage(residents));
}

function getRowLabels(): string[] {
  return screen.getAllByLabelText(/, \d[A-Z]$/).map((row) => row.props.accessibilityLabel);
}

describe('Directory', () => {
  beforeEach(() =>
    serveResidents({
      Élodie: '1A',
      Müller: '1C',
      Weiß: '2A',
      Léo: '2C',
      Zoé: '3B',
      Amir: '4A',
      Nora: '4C',
      Hugo: '5A',
      Inès: '6A',
      Omar: '7A',
    }),
  );

  it.each([
    ['elodie', ['Élodie, 1A']],
    ['MULLER', ['Müller, 1C']],
    ['weiss', ['Weiß, 2A']],
    ['Lé', ['Léo, 2C', 'Müller, 1C']],
    ['3 b', ['Zoé, 3B']],
  ])('matches "%s" with %j', async (query, expectedLabels) => {
    await renderApp({ url: '/directory' });

    await fillField('Name or apartment', query);

    expect(getRowLabels().sort()).toEqual(expectedLabels);
  });

  it('acceptance check 11: lists only the residents that match part of an apartment', async () => {
    await renderApp({ url: '/directory' });

    await fillField('Name or apartment', '4');

    expect(getRowLabels().sort()).toEqual(['Amir, 4A', 'Nora, 4C']);
  });

  it.each(['%', '_'])('matches %s literally', async (query) => {
    serveResidents({ Amir: '1A', [`Studio${query}`]: '2A' });
    await renderApp({ url: '/directory' });

    await fillField('Name or apartment', query);

    expect(getRowLabels()).toEqual([`Studio${query}, 2A`]);
  });

  it('sorts names without regard to case or diacritics', async () => {
    serveResidents({ Zoé: '1A', Élodie: '2A', amir: '3A' });

    await renderApp({ url: '/directory' });

    expect(getRowLabels()).toEqual(['amir, 3A', 'Élodie, 2A', 'Zoé, 1A']);
  });

  it('names a query that has no result', async () => {
    await renderApp({ url: '/directory' });

    await fillField('Name or apartment', 'xyz');

    expect(screen.getByText('No neighbor matches “xyz”')).toBeVisible();
  });

  it('opens the profile of a resident', async () => {
    await renderApp({ url: '/directory' });

    await pressButton('Amir, 4A');

    expect(screen.getByRole('header', { name: 'Amir' })).toBeVisible();
  });
});
