import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fillField, openRoute, pressButton, runAction } from '../../../../test/actions';
import { renderApp } from '../../../../test/render-app';

const pressBackButton = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe("Android's back button", () => {
  async function editName(): Promise<void> {
    await renderApp();
    await openRoute('/account/profile');
    await fillField('Name', 'Marie Martin');
  }

  it('returns to the previous screen', async () => {
    await renderApp();
    await pressButton('New post');

    await pressBackButton();

    expect(screen.getByRole('header', { name: 'Feed' })).toBeVisible();
  });

  it('asks before discarding the changes of a form', async () => {
    await editName();

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('closes an open sheet without navigating', async () => {
    await editName();
    await pressButton('Back');
    await screen.findByText('Discard your changes?');

    await pressBackButton();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marie Martin');
  });
});
