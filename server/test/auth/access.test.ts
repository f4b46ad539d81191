import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Access } from '../../src/modules/auth/access.js';
import { routes } from '../../src/modules/index.js';
import { matchError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestBuilding,
  startServerWithBuilding,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

function listRoutes(...accessLevels: Access[]) {
  return Object.values(routes).filter((route) => accessLevels.includes(route.access));
}

function fillPathParameters(path: string) {
  return path.replace(/[:*]\w+/g, randomUUID());
}

describe('route access', () => {
  it.each(listRoutes('user', 'resident', 'admin'))(
    '$method $path returns 401 without a token',
    async ({ method, path }) => {
      const server = await startTestServer();

      const response = await server.api[method](fillPathParameters(path));

      expect(response).toMatchObject(matchError(401, 'unauthenticated'));
    },
  );

  it.each(listRoutes('resident', 'admin'))(
    '$method $path returns 403 to an applicant',
    async ({ method, path }) => {
      const server = await startTestServer();
      const applicant = await createTestApplicant(server, await createTestBuilding(server));

      const response = await applicant.api[method](fillPathParameters(path));

      expect(response).toMatchObject(matchError(403, 'membership_required'));
    },
  );

  it.each(listRoutes('admin'))(
    '$method $path returns 403 to a resident',
    async ({ method, path }) => {
      const { resident } = await startServerWithBuilding();

      const response = await resident.api[method](fillPathParameters(path));

      expect(response).toMatchObject(matchError(403, 'admin_required'));
    },
  );
});
