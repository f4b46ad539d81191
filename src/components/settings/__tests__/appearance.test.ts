import { renderHook, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Dimensions } from 'react-native';
import { usePreferencesStore } from '@/state/preferences-store';
import palettes from '@/theme/palettes.json';
import { ThemeProvider, useTheme } from '@/theme/theme';
import { openRoute, pressButton, pressElement, runAction } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createMessage, createPage, createPost } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));

const APPEARANCE_URL = '/preferences/appearance';

const renderTheme = () => renderHook(useTheme, { wrapper: ThemeProvider }).result.current;

async function readMessageAloud(): Promise<void> {
  serveConversation([createMessage({ text: 'Are you home?' })]);
  await renderApp({ url: CHAT_URL });
  await pressButton(/Are you home/);
  await pressButton('Read aloud');
}

describe('appearance', () => {
  it.each([
    ['Light', 'light'],
    ['Dark', 'dark'],
  ] as const)('keeps the %s theme after a restart', async (label, palette) => {
    await renderApp({ url: APPEARANCE_URL });
    await pressElement('radio', label);

    await restartApp(APPEARANCE_URL);

    expect(screen.getByText('Standard')).toHaveStyle({ color: palettes[palette].foreground });
  });

  it('applies the high-contrast palette', async () => {
    await renderApp({ url: APPEARANCE_URL });
    await pressElement('radio', 'Light');

    await pressElement('switch', 'High contrast');

    expect(screen.getByText('Standard')).toHaveStyle({
      color: palettes['light-high-contrast'].foreground,
    });
  });

  it("multiplies the system's font scale by the chosen text size", () => {
    usePreferencesStore.setState({ textScale: 1.25 });

    expect(renderTheme().textScale).toBe(Dimensions.get('window').fontScale * 1.25);
  });

  it.each([true, false])('follows the preference isMotionReduced=%s', (isMotionReduced) => {
    usePreferencesStore.setState({ isMotionReduced });

    expect(renderTheme().isMotionReduced).toBe(isMotionReduced);
  });
});

describe('read aloud', () => {
  it('speaks a message', async () => {
    await readMessageAloud();

    expect(Speech.speak).toHaveBeenCalledWith(
      'Are you home?',
      expect.objectContaining({ language: 'en' }),
    );
  });

  it('speaks a post', async () => {
    fakeApi.setResponse('GET /feed', createPage([createPost({ text: 'The lift works again' })]));
    await renderApp();
    await pressButton('Post options');

    await pressButton('Read aloud');

    expect(Speech.speak).toHaveBeenCalledWith('The lift works again', expect.anything());
  });

  it('stops on request', async () => {
    await readMessageAloud();
    jest.mocked(Speech.stop).mockClear();

    await pressButton('Stop reading');

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('hides the stop button once the text ends', async () => {
    await readMessageAloud();

    await runAction(() => jest.mocked(Speech.speak).mock.calls[0]?.[1]?.onDone?.());

    expect(screen.queryByRole('button', { name: 'Stop reading' })).toBeNull();
  });

  it('is absent from the menu when turned off', async () => {
    serveConversation([createMessage({ text: 'Are you home?' })]);
    await renderApp({ url: APPEARANCE_URL });
    await pressElement('switch', 'Read aloud');
    await openRoute(CHAT_URL);

    await pressButton(/Are you home/);

    await screen.findByRole('button', { name: 'Copy' });
    expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
  });
});
