import { linkChangesSchema } from '@watchlamp/contract/link/changes';
import { createRoutes } from '@watchlamp/server/routes';
import { expect } from 'vitest';
import { test } from '../../support/serverTest';

async function getPaths(server) {
  return (await server.createClient().get('/docs/json')).body.paths;
}

test('the OpenAPI document has every route of the route table', async ({ server }) => {
  const paths = await getPaths(server);

  for (const { method, path, summary } of createRoutes(server.context)) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation?.summary, `${method} ${path}`).toBe(summary);
  }
});

test('the OpenAPI document describes the link’s lists from the contract', async ({ server }) => {
  const { requestBody } = (await getPaths(server))['/link/changes'].post;

  const { properties } = requestBody.content['application/json'].schema;

  expect(Object.keys(properties)).toEqual(Object.keys(linkChangesSchema.shape));
  expect(properties.calls.items.properties.priority).toMatchObject({ minimum: 1, maximum: 5 });
});

test.for([
  ['/attachments', ['targetType', 'targetId', 'id', 'description', 'fileName', 'file']],
  ['/admin/api/imports', ['file']],
] as const)('the OpenAPI document has the parts of POST %s', async ([path, parts], { server }) => {
  const { requestBody } = (await getPaths(server))[path].post;

  const { properties } = requestBody.content['multipart/form-data'].schema;

  expect(Object.keys(properties)).toEqual(parts);
  expect(properties.file).toMatchObject({ type: 'string', format: 'binary' });
});
