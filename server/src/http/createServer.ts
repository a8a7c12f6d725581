import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';

import type { FindPlace, PlaceQuery } from '../places/findPlace.ts';
import type { ServerSettings } from '../settings.ts';

import { guardAvailability } from './guardAvailability.ts';
import { parsePlaceQuery, type QueryParameters } from './parsePlaceQuery.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_TRACKED_ADDRESS_COUNT = 50_000;
const HEALTH_QUERY: PlaceQuery = { latitude: 0, longitude: 0, language: 'auto' };

const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  // The API is public and takes no credentials, so any origin may read it.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Retry-After',
};

export interface ServerOptions extends Pick<ServerSettings, 'rateLimitPerMinute' | 'trustedProxies'> {
  findPlace: FindPlace;
  writeLog: (line: string) => void;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const findPlace = guardAvailability(options.findPlace, options.writeLog);
  const server = fastify({
    // Fastify's logger records URLs, and these hold coordinates.
    logger: false,
    trustProxy: options.trustedProxies.length > 0 ? options.trustedProxies : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A malformed URL is rejected before any hook runs.
    frameworkErrors(error, _request, reply: FastifyReply) {
      reply.headers(RESPONSE_HEADERS).send(error);
    },
  });

  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(RESPONSE_HEADERS);
    done();
  });
  await server.register(rateLimit, {
    max: options.rateLimitPerMinute,
    timeWindow: 60_000,
    cache: MAX_TRACKED_ADDRESS_COUNT,
  });

  server.get<{ Querystring: QueryParameters }>('/place', (request) => findPlace(parsePlaceQuery(request.query)));

  server.get('/health', { config: { rateLimit: false } }, async () => {
    await findPlace(HEALTH_QUERY);
    return { status: 'ok' };
  });

  return server;
}
