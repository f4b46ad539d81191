import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { type Route } from '../../src/http/route.js';
import { createTestBuilding, type TestUser } from '../support/factories.js';
import { createTestImage } from '../support/photos.js';
import { CALLERS, prepareCaller, startServerWithContent, type Fixture } from './fixture.js';
import { OPERATION_ROWS } from './operations.js';

const operations = Object.entries(OPERATION_ROWS).map(([operation, row]) => ({
  operation,
  ...row,
}));

const acceptedWrites = operations
  .flatMap(({ operation, expected }) =>
    CALLERS.map((caller) => ({ operation, caller, status: expected[caller] })),
  )
  .filter(({ operation, status }) => isAcceptedWrite(operation, status));

function isAcceptedWrite(operation: string, status: number) {
  return !operation.startsWith('get ') && status < 400;
}

async function callOperation({ api }: Pick<TestUser, 'api'>, operation: string, fixture: Fixture) {
  const [method, path] = operation.split(' ') as [Route['method'], string];
  const {
    parameter = '',
    query = {},
    body,
    hasPhoto,
  } = OPERATION_ROWS[operation]?.getRequest?.(fixture) ?? {};
  const request = api[method](path.replace(/\{\w+\}/, parameter)).query(query);
  if (!hasPhoto) return request.send(body);
  return request.attach('file', await createTestImage().jpeg().toBuffer(), 'photo.jpg');
}

describe('HTTP authorization', () => {
  it('has a row for every operation of openapi.json', async () => {
    const document: { paths: Record<string, object> } = JSON.parse(
      await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
    );

    const expectedOperations = Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method} ${path}`),
    );

    expect(Object.keys(OPERATION_ROWS).sort()).toEqual(expectedOperations.sort());
  });

  it.each(CALLERS)('answers every read and refused write of the %s caller', async (caller) => {
    // These calls change nothing, so they share one server.
    const fixture = await startServerWithContent();
    const user = await prepareCaller(fixture, caller);
    const rows = operations.filter(
      ({ operation, expected }) => !isAcceptedWrite(operation, expected[caller]),
    );

    for (const { operation, expected } of rows) {
      const response = await callOperation(user, operation, fixture);
      expect.soft(response.status, operation).toBe(expected[caller]);
    }
  });

  it.each(acceptedWrites)(
    'accepts $operation from the $caller caller',
    async ({ operation, caller, status }) => {
      const fixture = await startServerWithContent();

      const response = await callOperation(
        await prepareCaller(fixture, caller),
        operation,
        fixture,
      );

      expect(response.status).toBe(status);
    },
  );

  it('refuses each admin operation on an id to an admin of another building', async () => {
    const fixture = await startServerWithContent();
    const { admin } = await createTestBuilding(fixture.server);
    const rows = operations.filter(
      ({ operation, expected }) => operation.includes('{id}') && expected.admin < 400,
    );

    for (const { operation } of rows) {
      const response = await callOperation(admin, operation, fixture);
      // This operation creates the entry of an unknown id, so a used id is a conflict.
      const expectedStatus = operation === 'put /building/info/{id}' ? 409 : 404;
      expect.soft(response.status, operation).toBe(expectedStatus);
    }
  });
});
