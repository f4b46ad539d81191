import building from './building.json';
import chat from './chat.json';
import common from './common.json';
import feed from './feed.json';
import onboarding from './onboarding.json';
import settings from './settings.json';

export const fr = { ...common, ...onboarding, ...feed, ...chat, ...building, ...settings };
