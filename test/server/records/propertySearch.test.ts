import { expect } from 'vitest';
import { test } from './recordsTest';

const PROPERTIES = [
  { id: 'bike', serial: 'WTU-123 456', description: 'Red Trek mountain bike' },
  { id: 'glasses', description: 'Men’s Ray-Ban sunglasses, red (100% UV)' },
];

test.for<[Record<string, string>, string[]]>([
  [{ serial: 'wtu123456' }, ['bike exact']],
  [{ serial: 'WTU-1' }, ['bike partial']],
  [{ description: 'BIKE red' }, ['bike exact']],
  [{ description: 'sungl' }, ['glasses partial']],
  [{ description: 'mens rayban' }, ['glasses exact']],
  [{ description: 'ray ban' }, ['glasses exact']],
  [{ description: 'mountain-bike' }, ['bike exact']],
  [{ description: '100%' }, ['glasses exact']],
  [{ description: 'red', serial: 'WTU123456' }, ['bike exact']],
  [{ description: 'red kayak' }, []],
  [{ description: '\\ | <-> * %' }, []],
  [{ description: '!&' }, []],
])('a property search for %o finds %o', async ([terms, expected], { server, officer }) => {
  await server.link.sendChanges({ properties: PROPERTIES });

  expect(await officer.listMatches('property', terms)).toEqual(expected);
});
