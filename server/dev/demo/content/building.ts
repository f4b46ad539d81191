import type { BuildingRequest } from '../../../src/modules/buildings/schemas.js';
import type { DemoTime } from '../clock.js';

export const BUILDING: BuildingRequest = {
  name: '12 rue des Lilas',
  addressLine: '12 rue des Lilas, 69003 Lyon',
};

/** The neighbors join after this time, one a day. */
export const BUILDING_CREATION_TIME: DemoTime = { daysAgo: 60, localTime: '18:30' };
