import { readFile } from 'node:fs/promises';
import { renderOpenApiDocument } from './openapi-document.js';

const committedDocument = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');
if (committedDocument !== renderOpenApiDocument()) {
  throw new Error('openapi.json differs from the route declarations; run npm run generate:api');
}
