import type { Post } from '../../src/modules/posts/schemas.js';
import type { DemoTime } from './clock.js';
import type { ResidentUsername } from './content/people.js';
import type { PictureFileName } from './store-picture.js';

export interface DemoEvent {
  title: string;
  startTime: DemoTime;
  endTime?: DemoTime;
  location?: string;
  goingCount: number;
  declinedCount: number;
}

export interface DemoPoll {
  options: { label: string; voteCount: number }[];
  closingTime: DemoTime;
}

export interface DemoPost {
  author: ResidentUsername;
  time: DemoTime;
  text: string;
  kind?: Post['kind'];
  pictures?: PictureFileName[];
  event?: DemoEvent;
  poll?: DemoPoll;
  isPinned?: boolean;
  isResolved?: boolean;
  reactionCount?: number;
  comments?: { author: ResidentUsername; time: DemoTime; text: string }[];
  report?: { reporter: ResidentUsername; time: DemoTime; reason: string };
}
