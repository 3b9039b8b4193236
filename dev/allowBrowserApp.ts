import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The browser build of the app runs on another origin than the API. A phone needs no CORS. */
export async function allowBrowserApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyCors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
}
