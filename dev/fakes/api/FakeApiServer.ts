import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { ErrorCode } from '@/services/api/schema';

import type { ReceivedRequest, Route, RouteHandler } from './routeTypes';

type Reply = { status: number; body: unknown };

const statusByErrorCode: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  not_found: 404,
  internal_error: 500,
};

function createErrorReply(code: ErrorCode): Reply {
  return { status: statusByErrorCode[code] ?? 409, body: { code, message: code } };
}

/** Returns the row with `id`. When there is none, the server responds with not_found. */
export function findRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new RangeError(`No row has id=${id}`);
  return row;
}

/** A loopback HTTP server for screen tests. It applies no business rule: a test sets the error that a route returns. */
export class FakeApiServer {
  readonly httpServer = createServer((request, response) => void this.handleRequest(request, response));
  private readonly handlers = new Map<string, (request: never) => unknown>();
  private readonly errorCodes = new Map<string, ErrorCode | null>();
  private readonly receivedRequests: { route: string; request: unknown }[] = [];

  /** Sets or replaces the handler of `route`, such as "GET /salons/{id}". */
  setHandler<Name extends Route>(route: Name, handler: RouteHandler<Name>): void {
    this.handlers.set(route, handler);
  }

  /** Makes `route` fail with `code`, or succeed again when `code` is null. */
  setError(route: Route, code: ErrorCode | null): void {
    this.errorCodes.set(route, code);
  }

  listRequests<Name extends Route>(route: Name): ReceivedRequest<Name>[] {
    return this.receivedRequests
      .filter((entry) => entry.route === route)
      .map((entry) => entry.request as ReceivedRequest<Name>);
  }

  /** Returns the server's origin. */
  async start(): Promise<string> {
    if (!this.httpServer.listening) await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.httpServer.close().closeAllConnections();
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { status, body } = await this.createReply(message).catch((error: unknown) =>
      createErrorReply(error instanceof RangeError ? 'not_found' : 'internal_error'),
    );
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }

  private async createReply(message: IncomingMessage): Promise<Reply> {
    const { pathname, searchParams } = new URL(message.url ?? '', 'http://localhost');
    const { route, id } = this.matchRoute(`${message.method ?? ''} ${pathname}`);
    const bodyText = await readText(message);
    const body: unknown =
      message.headers['content-type'] === 'application/json' ? JSON.parse(bodyText) : bodyText;
    const request = { id, query: Object.fromEntries(searchParams), headers: message.headers, body };
    this.receivedRequests.push({ route, request });

    const errorCode = this.errorCodes.get(route);
    if (errorCode) return createErrorReply(errorCode);
    const responseBody = await this.handlers.get(route)?.(request as never);
    return { status: responseBody === undefined ? 204 : 200, body: responseBody };
  }

  private matchRoute(requestLine: string): { route: string; id: string } {
    for (const route of this.handlers.keys()) {
      const match = new RegExp(`^${route.replace('{id}', '([^/]+)')}$`).exec(requestLine);
      if (match) return { route, id: match[1] ?? '' };
    }
    throw new RangeError(`No handler matches ${requestLine}`);
  }
}
