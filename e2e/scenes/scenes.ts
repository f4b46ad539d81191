import type { ParseKeys } from 'i18next';
import { getButton, getField, getRadio } from '../support/locators';
import { LANDSCAPE_PHOTO, PORTRAIT_PHOTO } from '../support/photos';
import type { Scene, Step } from './open-scene';
import type { SceneData } from './scene-data';

interface ScreenEntry extends Scene {
  /** The other states of the screen. Each overrides properties of the entry. */
  states?: Record<string, Partial<Scene>>;
}

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const pressButton =
  (key: ParseKeys): Step =>
  (page, t) =>
    getButton(page, t(key)).first().click();
const selectRadio =
  (key: ParseKeys): Step =>
  (page, t) =>
    getRadio(page, t(key)).click();
const fillField =
  (key: ParseKeys, text: string): Step =>
  (page, t) =>
    getField(page, t(key)).fill(text);
const pressText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).click();
const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).first().waitFor();
const pressFirstPhoto: Step = (page) => page.locator('img').first().click();
const pickPhotos: Step = async (page, t) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('photos.gallery')).click();
  await (await fileChooser).setFiles([LANDSCAPE_PHOTO, PORTRAIT_PHOTO]);
  await getButton(page, t('photos.add')).waitFor();
};

const signedOut = { getUser: () => null };
const withoutBuilding = { getUser: (data: SceneData) => data.userWithoutBuilding };
const empty = { getUser: (data: SceneData) => data.empty.admin };
const long = { getUser: (data: SceneData) => data.long.admin };
const loading = { network: 'loading' } as const;
const error = { network: 'error' } as const;
const offline = { network: 'offline' } as const;

export const SCREENS: Record<string, ScreenEntry> = {
  'sign-in': {
    ...signedOut,
    path: '/',
    states: { invalid: { steps: [pressButton('signIn.sendLink')] } },
  },
  'check-inbox': {
    ...signedOut,
    path: '/',
    stores: { onboarding: { email: 'camille@example.org', isLinkSent: true } },
    states: { invalid: { steps: [pressButton('signIn.submitCode')] } },
  },
  'expired-link': { ...signedOut, path: '/auth/verify?token=expired', states: { error } },
  invitation: { ...signedOut, path: '/invite/K7MP4XRD' },
  privacy: { ...signedOut, path: '/privacy', states: { loading, error } },
  'profile-setup': {
    getUser: (data) => data.userWithoutProfile,
    path: '/',
    states: { invalid: { steps: [pressButton('common.continue')] } },
  },
  join: {
    ...withoutBuilding,
    path: '/',
    states: {
      error: {
        ...error,
        steps: [fillField('invite.code', 'K7MP4XRD'), pressButton('join.submit')],
      },
      sheet: { steps: [pressButton('account.title')] },
    },
  },
  'new-building': { ...withoutBuilding, path: '/building/new' },
  'building-created': { ...empty, path: '/', stores: { onboarding: { isNewBuilding: true } } },
  pending: {
    getUser: (data) => data.long.applicant,
    path: '/',
    states: { offline, sheet: { steps: [pressButton('pending.cancel')] } },
  },
  feed: {
    path: '/',
    states: {
      loading,
      empty,
      error,
      offline,
      long,
      'no-events': { ...long, steps: [selectRadio('feed.filter.events')] },
      sheet: { steps: [pressButton('post.options')] },
      'report-sheet': { steps: [pressButton('post.options'), pressButton('reports.report')] },
    },
  },
  search: {
    path: '/posts/search',
    states: {
      offline,
      results: { steps: [fillField('search.field', 'basket'), waitForText('vegetable')] },
      'no-results': { steps: [fillField('search.field', 'zebra'), waitForText('zebra')] },
    },
  },
  composer: {
    path: '/posts/new',
    states: {
      offline,
      photos: { steps: [fillField('composer.text', 'Keys found'), pickPhotos] },
      event: { steps: [selectRadio('post.kind.event')] },
      help: { steps: [selectRadio('post.kind.helpRequest')] },
      poll: { steps: [selectRadio('post.kind.poll')] },
      error: {
        ...error,
        steps: [fillField('composer.text', 'Keys found'), pressButton('composer.publish')],
      },
      sheet: { steps: [fillField('composer.text', 'Keys found'), pressButton('common.close')] },
    },
  },
  post: {
    path: (data) => data.demo.photoPostPath,
    states: {
      loading,
      error,
      offline,
      event: { path: (data) => data.demo.eventPath },
      help: { path: (data) => data.demo.helpPath },
      poll: { path: (data) => data.demo.pollPath },
      long: { ...long, path: (data) => data.long.postPath },
      'not-found': { path: `/posts/${UNKNOWN_ID}` },
    },
  },
  'edit-post': { path: (data) => `${data.demo.ownPostPath}/edit` },
  attendees: { path: (data) => `${data.demo.eventPath}/attendees`, states: { loading, error } },
  'photo-viewer': { path: (data) => data.demo.photoPostPath, steps: [pressFirstPhoto] },
  conversations: { path: '/conversations', states: { loading, empty, error, offline, long } },
  'new-chat': { path: '/chats/new', states: { empty } },
  chat: {
    path: (data) => data.demo.chatPath,
    states: {
      loading,
      error,
      offline: {
        ...offline,
        steps: [fillField('chat.message', 'Thank you so much!'), pressButton('common.send')],
      },
      empty: { ...long, path: (data) => data.long.emptyChatPath },
      long: { ...long, path: (data) => data.long.chatPath },
      blocked: { ...long, path: (data) => data.long.blockedChatPath },
      sheet: { steps: [pressText('Your parcel is at my place')] },
    },
  },
  directory: {
    path: '/directory',
    states: {
      loading,
      empty,
      error,
      offline,
      long,
      'no-results': { steps: [fillField('directory.search', 'zebra'), waitForText('zebra')] },
    },
  },
  profile: {
    path: (data) => data.demo.profilePath,
    states: {
      loading,
      error,
      long: { ...long, path: (data) => data.long.profilePath },
      'not-found': { path: `/residents/${UNKNOWN_ID}` },
      sheet: { steps: [pressButton('members.remove')] },
    },
  },
  settings: {
    path: '/settings',
    states: { offline, sheet: { steps: [pressButton('account.leave')] } },
  },
  'edit-profile': { path: '/account/profile' },
  blocked: { ...long, path: '/account/blocked', states: { loading, empty, error } },
  'delete-account': { path: '/account/delete' },
  appearance: { path: '/preferences/appearance' },
  language: { path: '/preferences/language' },
  invite: {
    path: '/building/invite',
    states: { sheet: { steps: [pressButton('invite.poster')] } },
  },
  members: { path: '/building/members', states: { loading, empty, error, offline, long } },
  reports: { path: '/building/reports', states: { loading, empty, error } },
  'building-settings': { path: '/building/settings' },
  'building-info': { path: '/building/info', states: { loading, empty, error } },
  'info-entry': { path: `/building/info/${UNKNOWN_ID}` },
  'unknown-link': { path: '/unknown' },
};

/** Every screen in every state, named "screen" or "screen.state". */
export const SCENES = Object.entries(SCREENS).flatMap(
  ([screenName, { states = {}, ...screen }]) => [
    { ...screen, name: screenName },
    ...Object.entries(states).map(([stateName, state]) => ({
      ...screen,
      ...state,
      name: `${screenName}.${stateName}`,
    })),
  ],
);
