import { Hono, type HonoRequest } from 'hono';

import type { ErrorCode, ErrorResponse, FieldError } from '../../src/types/api';
import { buildRecords, NotFoundError, type StubRecords } from './records';
import { accountHandlers } from './routes/account';
import { airspaceHandlers } from './routes/airspace';
import { authHandlers } from './routes/auth';
import { clearanceRequestHandlers } from './routes/clearanceRequests';
import { documentHandlers } from './routes/documents';
import { droneHandlers } from './routes/drones';
import { feedHandlers } from './routes/feeds';
import { flightLogHandlers } from './routes/flightLogs';
import { liveFlightHandlers } from './routes/liveFlights';
import { messageHandlers } from './routes/messages';
import { notificationHandlers } from './routes/notifications';
import { operatorHandlers } from './routes/operators';
import { pilotHandlers } from './routes/pilots';
import { planHandlers } from './routes/plans';
import { queueHandlers } from './routes/queue';
import { registrationHandlers } from './routes/registration';
import { siteHandlers } from './routes/sites';
import { temporaryZoneHandlers } from './routes/temporaryZones';
import type { Handlers } from './routeTypes';

const ALL_HANDLERS: Handlers<''> = {
  ...accountHandlers,
  ...airspaceHandlers,
  ...authHandlers,
  ...clearanceRequestHandlers,
  ...documentHandlers,
  ...droneHandlers,
  ...siteHandlers,
  ...feedHandlers,
  ...flightLogHandlers,
  ...liveFlightHandlers,
  ...messageHandlers,
  ...notificationHandlers,
  ...operatorHandlers,
  ...pilotHandlers,
  ...planHandlers,
  ...queueHandlers,
  ...registrationHandlers,
  ...temporaryZoneHandlers,
};

interface StubRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
}

interface ErrorOptions {
  status: number;
  code: ErrorCode;
  fieldErrors?: (Omit<FieldError, 'detail'> & Partial<FieldError>)[];
}

type Failure = ErrorOptions | 'network';

export interface StubApi {
  fetch: (request: Request) => Promise<Response>;
  records: StubRecords;
  /** Oldest first, including the failed ones. */
  requests: StubRequest[];
  /** `path` is a request's path or its template, such as `/drones/{id}`. Failures queue. */
  failNextRequest(method: string, path: string, failure: Failure): void;
}

async function readBody(request: HonoRequest): Promise<unknown> {
  const contentType = request.header('Content-Type') ?? '';
  if (contentType.startsWith('multipart/form-data')) return request.parseBody();
  return contentType.startsWith('application/json') ? request.json() : undefined;
}

function createResponse(body: unknown, status = 200): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return body instanceof Blob ? new Response(body) : Response.json(body, { status });
}

function createErrorResponse(
  { status, code, fieldErrors }: ErrorOptions,
  detail: string,
): Response {
  const body: ErrorResponse = {
    code,
    detail,
    fieldErrors: fieldErrors?.map((fieldError) => ({ detail, ...fieldError })),
  };
  return createResponse(body, status);
}

export function createStubApi(initialRecords: Partial<StubRecords> = {}): StubApi {
  const records = buildRecords(initialRecords);
  const requests: StubRequest[] = [];
  const queuedFailures: { method: string; path: string; failure: Failure }[] = [];

  function dequeueFailure(method: string, paths: string[]): Failure | undefined {
    const index = queuedFailures.findIndex(
      (entry) => entry.method === method && paths.includes(entry.path),
    );
    return index === -1 ? undefined : queuedFailures.splice(index, 1)[0]?.failure;
  }

  const app = new Hono().onError((error) => {
    if (!(error instanceof NotFoundError)) throw error;
    return createErrorResponse({ status: 404, code: 'notFound' }, error.message);
  });

  for (const [routeKey, handleRequest] of Object.entries(ALL_HANDLERS)) {
    const [method, template] = routeKey.split(' ') as [string, string];
    app.on(method, template.replace(/\{(\w+)\}/g, ':$1'), async ({ req }) => {
      const request = { method, path: req.path, query: req.query(), body: await readBody(req) };
      requests.push(request);

      const failure = dequeueFailure(method, [req.path, template]);
      if (failure === 'network') throw new TypeError(`Network request failed: url=${req.url}`);
      if (failure) return createErrorResponse(failure, 'queued by failNextRequest');
      // The router pairs each request with its handler, which the types cannot express.
      return createResponse(handleRequest({ ...request, records, params: req.param() } as never));
    });
  }

  return {
    fetch: async (request) => app.fetch(request),
    records,
    requests,
    failNextRequest(method, path, failure) {
      queuedFailures.push({ method, path, failure });
    },
  };
}
