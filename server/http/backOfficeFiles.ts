import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the built back office at /admin. Every page path gets index.html, for client routing. */
export async function registerBackOfficeFiles(
  server: FastifyInstance,
  directory: string,
): Promise<void> {
  await server.register(fastifyStatic, {
    root: join(directory, 'assets'),
    prefix: '/admin/assets/',
    // Asset file names contain a content hash.
    immutable: true,
    maxAge: '1y',
  });
  // A relative location keeps the sub-path of a server that is published under one.
  server.get('/admin', { schema: { hide: true } }, (_request, reply) => reply.redirect('admin/'));
  server.get('/admin/*', { schema: { hide: true } }, (request, reply) => {
    if (request.url.startsWith('/admin/api/')) return reply.callNotFound();
    return reply.sendFile('index.html', directory, { immutable: false, maxAge: 0 });
  });
}
