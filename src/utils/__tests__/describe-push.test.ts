import { createPush } from '../../../test/factories';
import { describePush } from '../describe-push';

describe('describePush', () => {
  it.each([
    ['message', '/chats/target-id', 'messages'],
    ['post', '/posts/target-id', 'posts'],
    ['comment', '/posts/target-id', 'posts'],
    ['eventReminder', '/posts/target-id', 'posts'],
    ['eventMoved', '/posts/target-id', 'posts'],
    ['eventCancelled', '/posts/target-id', 'posts'],
    ['joinRequest', '/building/members', 'building'],
    ['promoted', '/building/members', 'building'],
    ['report', '/building/reports', 'building'],
    ['approved', '/', 'building'],
    ['rejected', '/join', 'building'],
  ] as const)('links a %s push to %s, on the %s channel', (type, href, channel) => {
    expect(describePush(createPush({ type, targetId: 'target-id' }))).toMatchObject({
      href,
      channel,
    });
  });

  it('describes a message without text as a photo', () => {
    expect(describePush(createPush({ preview: '' })).body).toBe('Photo');
  });
});
