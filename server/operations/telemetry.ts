import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';
import { getLinkLastHeardAt } from '../link/keys';
import type { LiveBoard } from '../live/liveBoard';

function registerGauges(
  registry: Registry,
  { database }: ServerContext,
  liveBoard: LiveBoard,
): void {
  new Gauge({
    name: 'watchlamp_sockets',
    help: 'Sockets connected to this node',
    registers: [registry],
    collect() {
      this.set(liveBoard.getSocketCount());
    },
  });
  new Gauge({
    name: 'watchlamp_link_last_heard_timestamp_seconds',
    help: 'Time of the latest link request, or zero if there is none or the database is unreachable',
    registers: [registry],
    async collect() {
      const lastHeardAt = await getLinkLastHeardAt(database).catch(() => null);
      this.set(lastHeardAt ? Date.parse(lastHeardAt) / 1000 : 0);
    },
  });
}

/** Metrics have their own port, so that publishing the API does not publish them. */
async function serveMetrics(
  server: FastifyInstance,
  registry: Registry,
  address: { host: string; port: number },
): Promise<void> {
  collectDefaultMetrics({ register: registry });
  const metricsServer = createServer((_request, response) => {
    void registry.metrics().then((text) => {
      response.setHeader('content-type', registry.contentType).end(text);
    });
  });
  await once(metricsServer.listen(address), 'listening').catch((error: Error) => {
    throw new Error(`METRICS_PORT: ${error.message}`, { cause: error });
  });
  server.addHook('onClose', async () => {
    await once(metricsServer.close(), 'close');
  });
}

/** Logs and metrics identify a request by its route pattern: URLs hold names and search terms. */
export async function registerTelemetry(
  server: FastifyInstance,
  context: ServerContext,
  liveBoard: LiveBoard,
): Promise<void> {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'watchlamp_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  registerGauges(registry, context, liveBoard);

  server.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    const labels = { method: request.method, route, status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'Request completed');
    done();
  });

  const { HOST: host, METRICS_PORT: port } = context.config;
  if (port !== undefined) await serveMetrics(server, registry, { host, port });
}
