import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { LOOPBACK_HOST } from './ports';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Serves `handleRequest` over HTTP, with CORS for pages from loopback origins. */
export async function serveOnLoopback(
  handleRequest: (request: Request) => Promise<Response> | Response,
  port: number,
): Promise<void> {
  const app = new Hono()
    .use(cors({ origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null) }))
    .all('*', (context) => handleRequest(context.req.raw));
  await once(serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port }), 'listening');
}
