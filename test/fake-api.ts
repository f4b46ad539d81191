import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode, ErrorResponse, paths } from '@/api/schema';

type Method = 'get' | 'post' | 'put' | 'delete';

/** An operation of the OpenAPI document, such as "GET /conversations/{id}". */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends undefined ? never : `${Uppercase<M>} ${Path}`;
  }[Method];
}[keyof paths];

type ResponseBody<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method] extends {
      responses: { 200: { content: infer Content } };
    }
    ? Content[keyof Content]
    : void
  : never;

interface RecordedRequest {
  method: string;
  path: string;
  query: Partial<Record<string, string>>;
  body: Record<string, unknown> | undefined;
  formData: FormData | undefined;
  authorization: unknown;
  acceptLanguage: unknown;
  /** Emits an upload progress event. fraction ranges from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

type Handler<Body> = (request: RecordedRequest) => Body | Promise<Body>;
/** null means that no response arrives. */
type FakeResponse = { status: number; data: unknown } | null;

const handlers = new Map<Route, Handler<FakeResponse>>();
const pendingResolvers: ((response: FakeResponse) => void)[] = [];
let requests: RecordedRequest[] = [];
let isReachable = true;

function matchesRoute({ method, path }: RecordedRequest, route: Route): boolean {
  return new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request: RecordedRequest = {
    method: String(config.method).toUpperCase(),
    path: String(config.url),
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    formData: config.data instanceof FormData ? config.data : undefined,
    authorization: config.headers.Authorization,
    acceptLanguage: config.headers['Accept-Language'],
    reportProgress: (progress) =>
      config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
  };
  requests.push(request);
  if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const handler = [...handlers].find(([route]) => matchesRoute(request, route))?.[1];
  if (!handler) console.error(`fakeApi has no handler for ${request.method} ${request.path}`);
  const result = await handler?.(request);
  if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const response = { ...result, statusText: '', headers: {}, config };
  if (response.status < 400) return response;
  throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
}

/** Replaces the transport of axios. The last handler set for a route applies. */
export const fakeApi = {
  setReachable(value: boolean): void {
    isReachable = value;
  },

  setResponse<R extends Route>(route: R, body: ResponseBody<R>): void {
    fakeApi.setHandler(route, () => body);
  },

  setDelayedResponse<R extends Route>(route: R, body: ResponseBody<R>, delayMs: number): void {
    fakeApi.setHandler(
      route,
      () => new Promise((resolve) => setTimeout(() => resolve(body), delayMs)),
    );
  },

  setHandler<R extends Route>(route: R, getBody: Handler<ResponseBody<R>>): void {
    handlers.set(route, async (request) => ({ status: 200, data: await getBody(request) }));
  },

  setError(
    route: Route,
    status: number,
    code: ErrorCode,
    details: Partial<ErrorResponse['error']> = {},
  ): void {
    handlers.set(route, () => ({ status, data: { error: { code, message: code, ...details } } }));
  },

  setNetworkError(route: Route): void {
    handlers.set(route, () => null);
  },

  /** Requests to route stay pending until abortPendingRequests is called. */
  setPending(route: Route): void {
    handlers.set(route, () => new Promise((resolve) => pendingResolvers.push(resolve)));
  },

  getRequests(route: Route): RecordedRequest[] {
    return requests.filter((request) => matchesRoute(request, route));
  },

  countRequests(): number {
    return requests.length;
  },

  getPaths(route: Route): string[] {
    return fakeApi.getRequests(route).map((request) => request.path);
  },

  getBodies(route: Route): RecordedRequest['body'][] {
    return fakeApi.getRequests(route).map((request) => request.body);
  },
};

export function abortPendingRequests(): void {
  for (const resolve of pendingResolvers.splice(0)) resolve(null);
}

export function resetFakeApi(): void {
  handlers.clear();
  requests = [];
  isReachable = true;
  axios.defaults.adapter = handleRequest;
}
