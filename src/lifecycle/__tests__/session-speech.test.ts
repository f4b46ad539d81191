import * as Speech from 'expo-speech';
import { speakText } from '@/state/speech-store';
import { runAction } from '../../../test/actions';
import { fakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { expireSession, signOut } from '../session';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

describe('speech at the end of a session', () => {
  it.each([
    ['a sign-out', signOut],
    ['an expiry', expireSession],
  ])('stops after %s', async (_, endSession) => {
    fakeApi.setResponse('DELETE /auth/session', undefined);
    await renderApp();
    await runAction(() => speakText('A private message'));
    jest.mocked(Speech.stop).mockClear();

    await runAction(endSession);

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });
});
