import fastifySwagger from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import { errorReplySchema } from '@watchlamp/contract/errors';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Access, Route } from './route';

const TAG_BY_ACCESS: Record<Access, string> = {
  link: 'Link',
  open: 'Open',
  officer: 'App',
  user: 'Account',
  administrator: 'Back office',
};

const API_DESCRIPTION =
  'The agency’s system calls the Link routes with a link key. The app and the back office call the ' +
  'others with a session token. Send either as `Authorization: Bearer <credential>`. Instants are ' +
  'ISO 8601 with an offset, and dates are `YYYY-MM-DD`.';

export function describeResponses({ reply }: Route): FastifySchema {
  const fileResponse = { description: 'The file', content: { '*/*': { schema: z.file() } } };
  return {
    response: {
      200: reply?.describe('Success') ?? fileResponse,
      '4xx': errorReplySchema.describe('A refusal, with a message that names its cause'),
    },
  };
}

export function describeAccess({ access, permission }: Route): FastifySchema {
  const securityScheme = access === 'link' ? 'linkKey' : 'sessionToken';
  return {
    tags: [TAG_BY_ACCESS[access]],
    security: access === 'open' ? [] : [{ [securityScheme]: [] }],
    ...(permission && { description: `Requires the \`${permission}\` permission.` }),
  };
}

/** The reference page would generate unreadable examples from these redundant constraints. */
function removeRedundantConstraints({
  jsonSchema,
}: {
  jsonSchema: z.core.JSONSchema.BaseSchema;
}): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

const transformRoute = createJsonSchemaTransform({
  zodToJsonConfig: { override: removeRedundantConstraints },
});

/** Documents a body that the handler streams, which Fastify therefore must not validate. */
export function describeMultipartBody(fields: z.ZodRawShape = {}): Route['fastifyOptions'] {
  const multipartSchema = {
    consumes: ['multipart/form-data'],
    body: z.object({ ...fields, file: z.file().describe('Must be the last part') }),
  };
  return {
    config: {
      swaggerTransform: (route) =>
        transformRoute({ ...route, schema: { ...route.schema, ...multipartSchema } }),
    },
  };
}

/** Serves the reference page at /docs and the OpenAPI document at /docs/json. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Watchlamp API', version: '1', description: API_DESCRIPTION },
      tags: Object.values(TAG_BY_ACCESS).map((name) => ({ name })),
      components: {
        securitySchemes: {
          linkKey: { type: 'http', scheme: 'bearer' },
          sessionToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        },
      },
    },
    transform: transformRoute,
  });
  await server.register(fastifySwaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Watchlamp API' },
    // "Try it out" on a write would send the generated example to a live agency's phones.
    uiConfig: { layout: 'BaseLayout', supportedSubmitMethods: ['get'] },
  });
}
