import { parseAddress } from '@watchlamp/server/board/address';
import { canBeSameBuilding, getStemKey } from '@watchlamp/server/board/addressStem';
import { expect, test } from 'vitest';

const getBuildingKey = (address: string) => String(parseAddress(address).buildingKey);

test.for([
  ['100 Main', '100 N Main St'],
  ['100 Main St', '100 North Main Street'],
  ['100 N Main', '100 Main St'],
  ['100 Main St', '100 Main St NW'],
  ['100 Main St N', '100 N Main St'],
  ['100 Main, Marlow Bay', '100 N Main St Apt 4'],
  ['100 block of Main', '100 Blk N Main St'],
  ['12 1/2 Main', '12 1/2 N Main St'],
  ['100 Fifth', '100 W 5th Ave'],
  ['100 St Marys', '100 N St Marys Ave'],
  ['100 Court', '100 E Court St'],
  ['108 W Court', '108 W Court St'],
  ['100 N St', '100 N St NW'],
  ['100 Highway 9', '100 S Hwy 9'],
  ['Main & Oak', 'W Main St / N Oak Ave'],
  ['5th and G', 'G St & 5th Ave'],
])('"%s" can be "%s"', (addresses) => {
  const [leftKey, rightKey] = addresses.map(getBuildingKey);

  expect(getStemKey(leftKey)).toBe(getStemKey(rightKey));
  expect(canBeSameBuilding(leftKey, rightKey)).toBe(true);
});

test.for([
  ['100 N Main St', '100 S Main St'],
  ['100 N Main', '100 Main St S'],
  ['100 Main St NE', '100 Main St NW'],
  ['100 Main St', '100 N Main Ave'],
  ['100 Main', '102 Main St'],
  ['100 Oak', '100 Oak Hill Rd'],
  ['100 N St', '100 Court St'],
  ['N Main & Oak', 'S Main St & Oak Ave'],
  ['Main St', 'Main St & Oak Ave'],
])('"%s" cannot be "%s"', (addresses) => {
  const [leftKey, rightKey] = addresses.map(getBuildingKey);

  expect(canBeSameBuilding(leftKey, rightKey)).toBe(false);
});
