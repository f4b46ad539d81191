import { sendRequest } from './http-client';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'delete';

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

/** The path, query and body that openapi.json declares for Operation. */
type Input<Operation> = (Operation extends { parameters: infer Parameters } ? Parameters : never) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown);

type Result<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

/** Calls one operation of the API, with its input and result typed from the OpenAPI document. */
export function callApi<M extends Method, Path extends PathWith<M>>(
  method: M,
  pathTemplate: Path,
  input: Input<paths[Path][M]>,
): Promise<Result<paths[Path][M]>> {
  const {
    path = {},
    query,
    body,
  } = input as { path?: Record<string, string>; query?: object; body?: object };
  const url = pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return sendRequest({ method, url, params: query, data: body });
}
