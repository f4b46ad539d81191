import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { errorResponseSchema } from '../src/errors.js';
import type { Route } from '../src/http/route.js';
import { clientEvents, routes } from '../src/modules/index.js';
import { serverEventsSchema } from '../src/realtime/server-events.js';

const toJsonContent = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeBody({ body, isForm, multipartBody }: Route): ZodRequestBody | undefined {
  const mediaType = isForm ? 'application/x-www-form-urlencoded' : 'application/json';
  if (body) return { required: true, content: { [mediaType]: { schema: body } } };
  return (
    multipartBody && {
      required: true,
      content: { 'multipart/form-data': { schema: multipartBody } },
    }
  );
}

function describeSuccess({ result, contentType }: Route): RouteConfig['responses'] {
  if (result) return { 200: { description: 'Success', content: toJsonContent(result) } };
  if (!contentType) return { 204: { description: 'Success' } };
  return { 200: { description: 'Success', content: { [contentType]: { schema: z.string() } } } };
}

function describeRoute(operationId: string, route: Route): RouteConfig {
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/[:*](\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: toJsonContent(errorResponseSchema) },
    },
  };
}

/** Returns the content of openapi.json. */
export function renderOpenApiDocument(): string {
  const clientEventsSchema = z
    .object(mapValues(clientEvents, ({ payload, result }) => z.object({ payload, result })))
    .meta({ id: 'ClientEvents' });

  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    clientEventsSchema,
    serverEventsSchema,
    ...Object.entries(routes).map(([operationId, route]) => ({
      type: 'route' as const,
      route: describeRoute(operationId, route),
    })),
  ]);
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Palier API', version: '0.1.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
