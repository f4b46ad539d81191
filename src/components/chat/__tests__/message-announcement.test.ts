import { AccessibilityInfo } from 'react-native';
import { openRoute, receiveEvent, setAppState } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createMessage, createPhoto, USER_ID } from '../../../../test/factories';
import { renderApp } from '../../../../test/render-app';

const getAnnouncements = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

describe('announcements in the open chat', () => {
  beforeEach(async () => {
    serveConversation([createMessage()]);
    await renderApp({ url: CHAT_URL });
  });

  it('omits the history', () => {
    expect(getAnnouncements()).toEqual([]);
  });

  it('names the sender and the text of a new message', async () => {
    await receiveEvent('message:new', createMessage({ sequence: 2, text: 'Coffee?' }));

    expect(getAnnouncements()).toEqual(['Hugo Petit, Coffee?']);
  });

  it('describes a message that has only a photo', async () => {
    const message = createMessage({ sequence: 2, text: null, photo: createPhoto() });

    await receiveEvent('message:new', message);

    expect(getAnnouncements()).toEqual(['Hugo Petit, Photo']);
  });

  it('omits a message of the user', async () => {
    await receiveEvent('message:new', createMessage({ sequence: 2, senderId: USER_ID }));

    expect(getAnnouncements()).toEqual([]);
  });

  it('omits a message that arrives in the background', async () => {
    await setAppState('background');

    await receiveEvent('message:new', createMessage({ sequence: 2 }));

    expect(getAnnouncements()).toEqual([]);
  });

  it('omits a message that arrives while another screen covers the chat', async () => {
    await openRoute('/preferences/language');

    await receiveEvent('message:new', createMessage({ sequence: 2 }));

    expect(getAnnouncements()).toEqual([]);
  });
});
