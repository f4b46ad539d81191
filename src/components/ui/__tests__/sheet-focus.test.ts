import { screen, within } from '@testing-library/react-native';
import { longPressButton, pressButton } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createMessage, createPendingMe } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { renderApp } from '../../../../test/render-app';

const MESSAGE_LABEL = 'Hugo Petit, Hello, 12:00';

/** Returns queries over the element that received the focus last. */
function getFocusedQueries() {
  const [targetRef] = fakeAdapters.accessibility.moveFocus.mock.lastCall ?? [];
  return within(screen.UNSAFE_root.find((node) => node.instance === targetRef?.current));
}

describe('focus around the account menu', () => {
  beforeEach(async () => {
    await renderApp({ me: createPendingMe() });
    await pressButton('Account');
  });

  it('moves to the title when the sheet opens', () => {
    expect(getFocusedQueries().getByRole('header', { name: 'Account' })).toBeVisible();
  });

  it('returns to the opening control when the sheet closes', async () => {
    await pressButton('Cancel');

    expect(getFocusedQueries().getByRole('button', { name: 'Account' })).toBeVisible();
  });

  it('moves to the title of a sheet that replaces the menu', async () => {
    await pressButton(/^Sign out/);

    expect(getFocusedQueries().getByRole('header', { name: /^Sign out/ })).toBeVisible();
  });

  it('returns to the first control after two consecutive sheets', async () => {
    await pressButton(/^Sign out/);

    await pressButton('Cancel');

    expect(getFocusedQueries().getByRole('button', { name: 'Account' })).toBeVisible();
  });
});

describe('focus around the menu of a message', () => {
  beforeEach(async () => {
    serveConversation([createMessage()]);
    await renderApp({ url: CHAT_URL });
  });

  it('returns to the message after a long press', async () => {
    await longPressButton(MESSAGE_LABEL);

    await pressButton('Cancel');

    expect(getFocusedQueries().getByLabelText(MESSAGE_LABEL)).toBeOnTheScreen();
  });
});
