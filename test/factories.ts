import { randomUUID } from 'node:crypto';
import type { Page } from '@/api/pagination';
import type {
  Building,
  Conversation,
  InfoEntry,
  JoinRequest,
  Me,
  Membership,
  Message,
  Person,
  Photo,
  Post,
  PrivacyNotice,
  PushPayload,
  Report,
  Resident,
  Session,
  User,
} from '@/api/schema';
import type { QueuedMessage } from '@/state/message-queue-store';

/** The time at which each test starts: noon in the local time zone. */
export const NOW = new Date(2026, 2, 10, 12).toISOString();
export const YESTERDAY = new Date(2026, 2, 9, 18).toISOString();
export const TOMORROW = new Date(2026, 2, 11, 18).toISOString();
export const USER_ID = 'user-id';
export const NEIGHBOR_ID = 'neighbor-id';
export const CONVERSATION_ID = 'conversation-id';
export const POST_ID = 'post-id';
const BUILDING_ID = 'building-id';

const OWN_PROFILE = {
  userId: USER_ID,
  displayName: 'Marie Durand',
  apartmentLabel: '2C',
  avatarPath: null,
};

const NEIGHBOR_PROFILE = {
  userId: NEIGHBOR_ID,
  displayName: 'Hugo Petit',
  apartmentLabel: '5A',
  avatarPath: null,
};

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return { sessionToken: 'session-token', userId: USER_ID, ...overrides };
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'marie@example.org',
    displayName: 'Marie Durand',
    apartmentLabel: '2C',
    bio: null,
    avatarPath: null,
    showEmail: false,
    ...overrides,
  };
}

export function createBuilding(overrides: Partial<Building> = {}): Building {
  return {
    id: BUILDING_ID,
    name: 'Rue Test 12',
    addressLine: '12 rue Test, Lyon',
    inviteCode: 'K7MP4XRD',
    ...overrides,
  };
}

export function createMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-id',
    buildingId: BUILDING_ID,
    userId: USER_ID,
    apartmentLabel: '2C',
    role: 'resident',
    status: 'approved',
    requestedAt: NOW,
    decidedAt: NOW,
    ...overrides,
  };
}

/** Defaults to an approved resident. */
export function createMe(overrides: Partial<Me> = {}): Me {
  return {
    user: createUser(),
    membership: createMembership(),
    building: createBuilding(),
    endedMembership: null,
    notificationPrefs: { messages: true, posts: true, mail: true },
    ...overrides,
  };
}

export function createAdminMe(): Me {
  return createMe({ membership: createMembership({ role: 'admin' }) });
}

export function createPendingMe(): Me {
  return createMe({
    membership: createMembership({ status: 'pending', decidedAt: null }),
    building: createBuilding({ addressLine: null, inviteCode: null }),
  });
}

export function createMeWithoutBuilding(overrides: Partial<Me> = {}): Me {
  return createMe({ membership: null, building: null, ...overrides });
}

export function createMeWithoutProfile(): Me {
  return createMeWithoutBuilding({ user: createUser({ displayName: null, apartmentLabel: null }) });
}

export function createNeighbor(): Person {
  return { status: 'resident', ...NEIGHBOR_PROFILE };
}

export function createOwnPerson(): Person {
  return { status: 'resident', ...OWN_PROFILE };
}

export function createOwnResident(overrides: Partial<Resident> = {}): Resident {
  return createResident({ ...OWN_PROFILE, membershipId: createMembership().id, ...overrides });
}

export function createResident(overrides: Partial<Resident> = {}): Resident {
  return {
    ...NEIGHBOR_PROFILE,
    membershipId: randomUUID(),
    role: 'resident',
    bio: null,
    email: null,
    ...overrides,
  };
}

export function createJoinRequest(overrides: Partial<JoinRequest> = {}): JoinRequest {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    displayName: 'Nora Blanc',
    apartmentLabel: '1D',
    avatarPath: null,
    email: 'nora@example.org',
    requestedAt: NOW,
    previousStatus: null,
    ...overrides,
  };
}

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    kind: 'post',
    author: createNeighbor(),
    text: 'The lift is repaired',
    photos: [],
    event: null,
    poll: null,
    commentCount: 0,
    reactionCount: 0,
    hasReacted: false,
    createdAt: NOW,
    editedAt: null,
    pinnedAt: null,
    resolvedAt: null,
    commentsClosedAt: null,
    ...overrides,
  };
}

export function createInfoEntry(overrides: Partial<InfoEntry> = {}): InfoEntry {
  return { id: randomUUID(), title: 'Bin days', text: 'Monday and Friday', ...overrides };
}

/** Defaults to a message from the neighbor. */
export function createMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION_ID,
    sequence: 1,
    senderId: NEIGHBOR_ID,
    text: 'Hello',
    photo: null,
    replyToMessageId: null,
    createdAt: NOW,
    deletedAt: null,
    ...overrides,
  };
}

/** Returns the messages with sequences 1 to count, oldest first. */
export function createMessages(count: number, overrides: Partial<Message> = {}): Message[] {
  return Array.from({ length: count }, (_, index) =>
    createMessage({ sequence: index + 1, text: `Message ${index + 1}`, ...overrides }),
  );
}

export function createPush(overrides: Partial<PushPayload> = {}): PushPayload {
  return {
    type: 'message',
    subject: 'Hugo Petit',
    preview: 'Coffee?',
    targetId: CONVERSATION_ID,
    ...overrides,
  };
}

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    neighbor: createNeighbor(),
    lastMessage: createMessage(),
    unreadCount: 0,
    readSequence: 0,
    neighborReadSequence: 0,
    ...overrides,
  };
}

export function createQueuedMessage(overrides: Partial<QueuedMessage> = {}): QueuedMessage {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION_ID,
    text: 'Hi',
    createdAt: NOW,
    ...overrides,
  };
}

export function createPhoto(overrides: Partial<Photo> = {}): Photo {
  return { path: `${randomUUID()}.jpg`, width: 1200, height: 900, color: '#808080', ...overrides };
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    targetType: 'post',
    targetId: POST_ID,
    reporter: createOwnPerson(),
    reportedPerson: createNeighbor(),
    reason: 'This is an ad',
    snapshotText: 'Mattresses for sale',
    createdAt: NOW,
    ...overrides,
  };
}

export function createPrivacyNotice(): PrivacyNotice {
  return {
    sections: [{ title: 'Who is responsible', paragraphs: ['Test Operator runs this server.'] }],
  };
}
