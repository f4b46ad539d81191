import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PERSISTED_STORES } from '../hydrate-stores';

const STATE_DIRECTORY = path.join(__dirname, '../../state');

it('hydrates every persisted store of src/state', () => {
  const stores = readdirSync(STATE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(STATE_DIRECTORY, fileName))))
    .filter((value) => typeof value === 'function' && 'persist' in value);

  expect(new Set(PERSISTED_STORES)).toEqual(new Set(stores));
});
