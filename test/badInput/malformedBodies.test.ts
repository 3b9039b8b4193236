import type { Route } from '@watchlamp/server/http/route';
import { describe, expect, test } from 'vitest';
import { createPdf } from '../support/sampleFiles';
import { buildUploadForm } from '../support/uploads';
import { startExampleServer } from './exampleServer';
import { createRouteClient, formatRoute } from './routeClient';
import { buildExamples } from './schemaExamples';

const DEFAULT_BODY_LIMIT_BYTES = 1024 * 1024;
const NESTING_DEPTH = 100_000;
const NESTED_ARRAYS = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const NESTED_OBJECTS = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
const CUT_STEP_BYTES = 23;

const { server, routes } = await startExampleServer();
const writeRoutes = routes.filter(({ method }) => method !== 'GET');

async function sendBody(route: Route, body: string | Buffer, headers = {}) {
  const sendRequest = await createRouteClient(server, route);
  return sendRequest({ body: Buffer.from(body), headers });
}

function buildRefusal(status: number, cause: string) {
  return { status, message: expect.stringContaining(cause) };
}

for (const route of writeRoutes) {
  describe(formatRoute(route), () => {
    test.for([
      ['cut-off JSON', '{"text": "Subject is', 'JSON'],
      ['a raw NUL byte', '{"text": "a\0b"}', 'JSON'],
      ['a __proto__ key', '{"__proto__": {"isAdministrator": true}}', 'JSON'],
      ['Latin-1 bytes', Buffer.from('{"text": "Muñoz"}', 'latin1'), 'UTF-8'],
    ] as const)('refuses %s', async ([, body, cause]) => {
      expect(await sendBody(route, body)).toEqual(buildRefusal(400, cause));
    });

    test('refuses an unknown content type', async () => {
      const reply = await sendBody(route, '<call/>', { 'content-type': 'application/xml' });

      expect(reply).toEqual(buildRefusal(415, 'Content-Type'));
    });

    test('refuses a huge body without waiting for it', async () => {
      const limitBytes = route.fastifyOptions?.bodyLimit ?? DEFAULT_BODY_LIMIT_BYTES;

      const reply = await sendBody(route, '', { 'content-length': limitBytes + 1 });

      expect(reply).toEqual(buildRefusal(413, `${limitBytes} bytes`));
    });

    if (!route.body) return;

    test.for([
      ['a string', '"text"'],
      ['a number', '7'],
      ['deeply nested arrays', NESTED_ARRAYS],
    ])('refuses %s as the body', async ([, body]) => {
      expect(await sendBody(route, body)).toEqual(buildRefusal(400, 'expected object'));
    });

    test.for([
      ['arrays', NESTED_ARRAYS],
      ['objects', NESTED_OBJECTS],
    ])('refuses deeply nested %s in each field', async ([, nestedJson]) => {
      const [example] = buildExamples(route.body);

      for (const name of Object.keys(example)) {
        const body = JSON.stringify({ ...example, [name]: 'NESTED' }).replace(
          '"NESTED"',
          nestedJson,
        );

        expect.soft(await sendBody(route, body)).toEqual(buildRefusal(400, name));
      }
    });
  });
}

function buildForm({ path }: Route) {
  if (path === '/attachments') return buildUploadForm(createPdf({ sizeBytes: 400 }));
  const form = new FormData();
  form.append('file', new Blob([`id,lastName\n${'p1,Okafor\n'.repeat(20)}`]), 'persons.csv');
  return form;
}

/** The route table does not declare multipart bodies, so they are found by asking each route. */
async function isMultipartRoute(route: Route) {
  return !route.body && (await sendBody(route, '{}')).status === 415;
}

const multipartRoutes: Route[] = [];
for (const route of writeRoutes) {
  if (await isMultipartRoute(route)) multipartRoutes.push(route);
}

test('the attachment route is among the multipart routes', () => {
  expect(multipartRoutes.map(formatRoute)).toContain('POST /attachments');
});

for (const route of multipartRoutes) {
  describe(formatRoute(route), () => {
    test('refuses multipart that is cut off at any point', async () => {
      const sendRequest = await createRouteClient(server, route);
      const encodedForm = new Response(buildForm(route));
      const headers = { 'content-type': encodedForm.headers.get('content-type')! };
      const body = Buffer.from(await encodedForm.arrayBuffer());

      for (let length = body.lastIndexOf('\r\n--'); length > 0; length -= CUT_STEP_BYTES) {
        const reply = await sendRequest({ body: body.subarray(0, length), headers });

        expect
          .soft(reply, `cut after ${length} bytes`)
          .toEqual({ status: 400, message: expect.stringMatching(/incomplete|no file part/) });
      }
    });

    test('refuses multipart without a boundary', async () => {
      const reply = await sendBody(route, 'text', { 'content-type': 'multipart/form-data' });

      expect(reply).toEqual(buildRefusal(400, 'Boundary'));
    });
  });
}
