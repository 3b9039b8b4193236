import { expect, test } from 'vitest';
import { createServerFormSchema, normalizeServerAddress } from '@/models/server';

test.for([
  ['  mobile.agency.example ', 'https://mobile.agency.example'],
  ['HTTPS://Mobile.Agency.example/', 'https://mobile.agency.example'],
  ['agency.example:8443', 'https://agency.example:8443'],
  ['agency.example:443/', 'https://agency.example'],
  ['agency.example/Mobile/api//', 'https://agency.example/Mobile/api'],
  ['https://agency.example/mobile?from=mail#top', 'https://agency.example/mobile'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
])('"%s" is saved as %s', ([address, expected]) => {
  expect(normalizeServerAddress(address)).toBe(expected);
});

test.for([
  'two words',
  'ftp://agency.example',
  'https://',
  'user:secret@agency.example',
  'agency.example:99999',
])('"%s" is not an address', (address) => {
  expect(normalizeServerAddress(address)).toBeNull();
});

test('the shipped app refuses plain http and says why', () => {
  const { error } = createServerFormSchema(false).safeParse({
    name: '',
    address: 'http://agency.example',
  });

  expect(error?.issues).toMatchObject([
    { path: ['address'], message: expect.stringContaining('https') },
  ]);
});
