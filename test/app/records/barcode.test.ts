import { expect, test } from 'vitest';
import { parseBarcode } from '@/models/barcode';
import { buildLicenseBarcode } from '../../support/licenseBarcode';

const VIN = '1M8GDM9AXKP042788';
const REYES_SEARCH = {
  type: 'person',
  lastName: 'REYES',
  firstName: 'DANIEL',
  dob: '1990-07-04',
  licenseNumber: 'D1234567',
  licenseState: 'CA',
};

test.for([
  { format: 'a current license', barcode: buildLicenseBarcode() },
  { format: 'a Canadian license', barcode: buildLicenseBarcode({ DBB: '19900704' }) },
  { format: 'an identification card', barcode: buildLicenseBarcode().replaceAll('DL', 'ID') },
  {
    format: 'a version 3 license',
    barcode: buildLicenseBarcode({ DAC: '', DCT: 'DANIEL,LUIS' }, '03'),
  },
  {
    format: 'a version 1 license',
    barcode: buildLicenseBarcode(
      { DCS: '', DAC: '', DAA: 'REYES,DANIEL,LUIS', DBB: '19900704' },
      '01',
    ),
  },
  { format: 'a license with padded elements', barcode: buildLicenseBarcode({ DCS: 'REYES     ' }) },
])('$format gives the search terms and nothing else', ({ barcode }) => {
  expect(parseBarcode(barcode)).toEqual(REYES_SEARCH);
});

test('a name that contains an element id is read whole', () => {
  expect(parseBarcode(buildLicenseBarcode({ DCS: 'DACOSTA' }))).toMatchObject({
    lastName: 'DACOSTA',
    firstName: 'DANIEL',
  });
});

test('an accented last letter is not dropped', () => {
  expect(parseBarcode(buildLicenseBarcode({ DAC: 'JOSÉ' }))?.firstName).toBe('JOSE');
});

test.for([VIN, `I${VIN}`, `${VIN},2019,BLUE`, `@\nAAMVA6360000101VH00290040VH\nVAD${VIN}\r`])(
  'the VIN is read from %j',
  (barcode) => {
    expect(parseBarcode(barcode)).toEqual({ type: 'vehicle', vin: VIN });
  },
);

test.for([
  { kind: 'a VIN with a misread character', barcode: VIN.replace('4', '5') },
  { kind: 'a product code', barcode: '036000291452' },
  { kind: 'a license header with no elements', barcode: '@\n\x1e\rANSI 636014100001DL00310002DL' },
])('$kind starts no search', ({ barcode }) => {
  expect(parseBarcode(barcode)).toBeNull();
});
