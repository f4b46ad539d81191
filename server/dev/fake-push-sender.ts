import type { PushPayload, PushSender } from '../src/push/push-sender.js';

export interface RecordedPush {
  userId: string;
  payload: PushPayload;
}

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentPushes: RecordedPush[];
}

/** Appends each send to sentPushes, and forwards every call to sender. */
export function createFakePushSender(
  sender: PushSender,
  sentPushes: RecordedPush[] = [],
): FakePushSender {
  return {
    sentPushes,
    register: (token) => sender.register(token),
    send(userId, payload) {
      sentPushes.push({ userId, payload });
      return sender.send(userId, payload);
    },
  };
}
