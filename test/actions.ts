import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';
import type { ServerEvents } from '@/api/schema';
import { fakeSocketServer } from './fake-socket';

const FRAME_DURATION_MS = 16;
/** The longest chain of renders that each start a request: session, GET /me, screen, its list. */
const RENDER_PASS_COUNT = 4;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs action, then the requests and renders that follow from it. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  for (let index = 0; index < RENDER_PASS_COUNT; index++) await advanceTime(FRAME_DURATION_MS);
}

export async function pressElement(
  role: 'button' | 'link' | 'tab' | 'switch' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await runAction(() => fireEvent.press(element));
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);

/** Presses the button named name, then the button of the same name in the confirmation sheet. */
export async function pressAndConfirm(name: string): Promise<void> {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton(name);
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await runAction(() => fireEvent(button, 'longPress'));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

export function openRoute(href: Href): Promise<void> {
  return runAction(() => router.navigate(href));
}

export function receiveEvent<Name extends keyof ServerEvents>(
  name: Name,
  payload: ServerEvents[Name],
  acknowledge?: () => void,
): Promise<void> {
  return runAction(() => fakeSocketServer.emitEvent(name, payload, acknowledge));
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  return runAction(() => {
    for (const [name, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (name === 'change') listener(appState);
    }
  });
}
