import type { IncomingHttpHeaders } from 'node:http';

import type { paths } from '@/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };

/** An operation of openapi.yaml, written as "GET /salons/{id}". */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> = Name extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody: Json<infer Body> } ? Body : string;

type ResponseBody<Name extends Route> =
  Operation<Name> extends { responses: { 200: Json<infer Body> } | { 201: Json<infer Body> } }
    ? Body
    : undefined;

export interface ReceivedRequest<Name extends Route> {
  /** The {id} of the path, or "". */
  id: string;
  query: Partial<Record<string, string>>;
  headers: IncomingHttpHeaders;
  body: RequestBody<Name>;
}

export type RouteHandler<Name extends Route> = (
  request: ReceivedRequest<Name>,
) => ResponseBody<Name> | Promise<ResponseBody<Name>>;
