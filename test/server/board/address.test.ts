import { parseAddress } from '@watchlamp/server/board/address';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const OPTIONS = { seed: 412, numRuns: 1000 };

test.for([
  ['12 N Main St Apt 4', '12 North Main Street #4'],
  ['12 N. Main St., Apt. #4', 'Unit 4, 12 n main st'],
  ['12 Main St 4B', '12 Main St Apt 4-B'],
  ['12 Main St 4-B', '12 Main St Apt 4B'],
  ['12 Main St Apt E', '12E Main St'],
  ['12-A Main St', '12 Main St #A'],
  ['12 Main St, 2nd Floor', '12 Main St Fl 2'],
  ['12 Main St Upstairs', '12 Main St Apt Upstairs'],
  ['12 Mill Rd 4', '12 Mill Road Apt 4'],
  ['12 Main St, Miami, FL 33101', '12 Main St'],
  ['12 Main St, Miami, FL 33101, USA', '12 Main St'],
  ['12 Main St Hartford CT 06103-1234', '12 Main St'],
  ['12 Main St St Louis MO', '12 Main St'],
  ['12 Main St North Las Vegas NV', '12 Main St'],
  ['12 Main St N.W. Washington DC', '12 Main Street Northwest'],
  ['12 North East Main St', '12 NE Main St'],
  ['Corner Market, 12 Main St', '12 Main St (Corner Market)'],
  ['7-Eleven, 12 Main St', '12 Main St'],
  ['Corner Market 12 Main St', '12 Main St'],
  ['400 Fifth Avenue', '400 05TH AV'],
  ['400 Twenty-First St', '400 21st Street'],
  ['9 N Saint Mary’s Ave', '9 North St Marys Avenue'],
  ['9 Cañada Rd', '9 CANADA ROAD'],
  ['12 1/2 Main St', '12½ Main Street'],
  ['100 Block of MARKET ST', '100 blk Market Street'],
  ['Main St & 5th Ave', 'FIFTH AVENUE/MAIN STREET'],
  ['5th Ave N and Main St, Springfield', 'Main St at 5 Av North'],
  ['E St/Main St', 'Main St @ E St'],
] as const)('"%s" is "%s"', ([left, right]) => {
  expect(parseAddress(left).buildingKey).not.toBeNull();
  expect(parseAddress(left)).toEqual(parseAddress(right));
});

test.for([
  ['12 N Main St', '12 S Main St'],
  ['12 Main St NW', '12 Main St NE'],
  ['12 Main St', '12 Main Ave'],
  ['12 Main St', '112 Main St'],
  ['12 Main St', '12 1/2 Main St'],
  ['12 Park Place Dr', '12 Park Pl'],
  ['12 N St Marys Ave', '12 N St Johns Ave'],
  ['12 County Road 5', '12 County Road 6'],
  ['12 State Highway 5', '12 State Highway 6'],
  ['12 Avenue A', '12 Avenue B'],
  ['100 Block of Avenue B', '100 Block of Avenue C'],
  ['Call box: Ferry Pier', 'Call box: Art Museum'],
  ['12 Steam St', '12 Steel St'],
  ['12 Unity Ave', '12 Lotus Ave'],
  ['12 Space Dr', '12 Lot Rd'],
  ['100 Main St', '100 Block of Main St'],
  ['Main St & 5th Ave', 'Main St & 6th Ave'],
] as const)('"%s" is not in the building of "%s"', ([left, right]) => {
  expect(parseAddress(left).buildingKey).not.toBe(parseAddress(right).buildingKey);
});

test.for([
  '',
  '  ',
  '?',
  '-',
  '0',
  'Unknown',
  'UNK',
  'unknown location',
  'Address unknown',
  'N/A',
  'TBD',
  'Apt 4',
  'Unknown, Springfield',
])('"%s" has no keys', (address) => {
  expect(parseAddress(address)).toEqual({ buildingKey: null, apartmentKey: null });
});

/** Picks a group, then two spellings from it. */
function pickSpellings(...groups: string[][]) {
  return fc
    .constantFrom(...groups)
    .chain((group) => fc.tuple(fc.constantFrom(...group), fc.constantFrom(...group)));
}

const streetSpellings = fc
  .tuple(
    pickSpellings([''], ['N', 'N.', 'North'], ['sw', 'S.W.', 'Southwest']),
    pickSpellings(
      ['Main', 'MAIN'],
      ['3rd', 'Third', '03RD'],
      ['Court'],
      ['Mt Hope', 'Mount Hope'],
      ["O'Neil", 'ONeil'],
      ['Flag'],
    ),
    pickSpellings(['St', 'St.', 'Street'], ['Ave', 'AV', 'avenue'], ['Blvd', 'Boulevard']),
  )
  .map((parts) => [0, 1].map((index) => parts.map((part) => part[index]).join(' ')));
const houseNumber = fc.integer({ min: 1, max: 99_999 });
const apartment = fc.constantFrom('4', '12B', 'C', '1204');
const designator = fc.constantFrom(' Apt ', ', Apt. ', ' #', ' # ', ' Unit ', ' Suite ', ', ste #');
const city = fc.constantFrom(
  '',
  ', Harbor Point',
  ', Harbor Point, CA 94000',
  ' Harbor Point CA',
  ' 94000-1234',
);

test('spelling, designator and city do not affect the keys', () => {
  const parts = fc.tuple(houseNumber, streetSpellings, apartment, designator, city);
  fc.assert(
    fc.property(parts, ([number, [left, right], id, separator, suffix]) => {
      const keys = parseAddress(`${number} ${left}${separator}${id}${suffix}`);

      expect(keys).toEqual({
        buildingKey: parseAddress(`${number} ${right}${suffix}`).buildingKey,
        apartmentKey: id,
      });
    }),
    OPTIONS,
  );
});

test('an intersection has the same keys in either order', () => {
  fc.assert(
    fc.property(
      streetSpellings,
      streetSpellings,
      fc.constantFrom('/', ' & ', ' and ', ' at '),
      (first, second, separator) => {
        const keys = parseAddress(`${first[0]}${separator}${second[0]}`);

        expect(keys.buildingKey).toContain(' & ');
        expect(keys).toEqual(parseAddress(`${second[1]} / ${first[1]}`));
      },
    ),
    OPTIONS,
  );
});

test('another house number is another building', () => {
  fc.assert(
    fc.property(houseNumber, streetSpellings, (number, [street]) => {
      expect(parseAddress(`${number} ${street}`)).not.toEqual(
        parseAddress(`${number + 1} ${street}`),
      );
    }),
    OPTIONS,
  );
});

test('any text gives keys that fit in an index entry', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(texts, (text) => {
      expect(Buffer.byteLength(JSON.stringify(parseAddress(text)))).toBeLessThan(2000);
    }),
    // Normalization expands this character to 18.
    { ...OPTIONS, examples: [['\uFDFA'.repeat(300)]] },
  );
});
