import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import { authorize, type Access, type ActorFor } from '../modules/auth/access.js';
import { parseInput } from '../validation.js';

interface HandlerInput<Level extends Access, Params, Query, Body> {
  context: Context;
  actor: ActorFor<Level>;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDeclaration<Level extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** An Express path, such as /posts/:id. */
  path: string;
  summary: string;
  access: Level;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** True if body comes from an HTML form, and so is URL-encoded. */
  isForm?: boolean;
  /** Documents the parts of a multipart body, which the handler reads from request itself. */
  multipartBody?: z.ZodType;
  /** The schema of the JSON result. Without it or contentType, the route answers 204. */
  result?: z.ZodType<Result>;
  /** The media type of a route whose handler writes to response itself. */
  contentType?: string;
}

export interface Route extends RouteDeclaration<Access, unknown, unknown, unknown, unknown> {
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

function parseOptional<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  return schema ? parseInput(schema, input) : (undefined as Output);
}

/** Declares a route once, for its authorization, validation, handler types and OpenAPI entry. */
export function defineRoute<Level extends Access, Params, Query, Body, Result = void>({
  handle,
  ...declaration
}: RouteDeclaration<Level, Params, Query, Body, Result> & {
  handle: (
    input: HandlerInput<Level, Params, Query, Body>,
  ) => Promise<NoInfer<Result>> | NoInfer<Result>;
}): Route {
  return {
    ...declaration,
    async handleRequest(context, request, response) {
      const result = await handle({
        context,
        actor: await authorize(context, getBearerToken(request), declaration.access),
        params: parseOptional<Params>(declaration.params, request.params),
        query: parseOptional<Query>(declaration.query, request.query),
        body: parseOptional(declaration.body, request.body),
        request,
        response,
      });
      if (declaration.result) response.json(result);
      else if (!declaration.contentType) response.status(204).end();
    },
  };
}

export function getClientIp(request: Request): string {
  return request.ip ?? 'unknown';
}
