import fastifySwagger from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Access, Route } from './route';

const TAG_BY_ACCESS: Record<Access, string> = {
  link: 'Link',
  open: 'Open',
  officer: 'App',
  user: 'Account',
  administrator: 'Back office',
};

export function describeAccess({ access, permission }: Route): FastifySchema {
  const securityScheme = access === 'link' ? 'linkKey' : 'sessionToken';
  return {
    tags: [TAG_BY_ACCESS[access]],
    security: access === 'open' ? [] : [{ [securityScheme]: [] }],
    ...(permission && { description: `Requires the \`${permission}\` permission.` }),
  };
}

/** Serves the reference page at /docs and the OpenAPI document at /docs/json. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Watchlamp API', version: '1' },
      tags: Object.values(TAG_BY_ACCESS).map((name) => ({ name })),
      components: {
        securitySchemes: {
          linkKey: { type: 'http', scheme: 'bearer' },
          sessionToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  await server.register(fastifySwaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Watchlamp API' },
    uiConfig: { layout: 'BaseLayout' },
  });
}
