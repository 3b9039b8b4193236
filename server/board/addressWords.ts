/** Maps every word of each group to the group's first word. */
function indexSpellings(groups: string[]): ReadonlyMap<string, string> {
  return new Map(
    groups.flatMap((group) => {
      const [canonical = '', ...variants] = group.split(' ');
      return [canonical, ...variants].map((word) => [word, canonical] as const);
    }),
  );
}

export const DIRECTIONALS = indexSpellings([
  'N NORTH',
  'S SOUTH',
  'E EAST',
  'W WEST',
  'NE NORTHEAST',
  'NW NORTHWEST',
  'SE SOUTHEAST',
  'SW SOUTHWEST',
]);

/** Postal abbreviations, and the two-letter forms of dispatch systems. */
export const STREET_TYPES = indexSpellings([
  'ALY ALLEY',
  'AVE AVENUE AV AVEN',
  'BLVD BOULEVARD BL BLV',
  'CIR CIRCLE CI',
  'CRES CRESCENT',
  'CT COURT',
  'CV COVE',
  'DR DRIVE DRV',
  'EXPY EXPRESSWAY EXPWY',
  'FWY FREEWAY FRWY',
  'HWY HIGHWAY HY',
  'LN LANE',
  'LOOP LP',
  'PKWY PARKWAY PKY',
  'PL PLACE',
  'PLZ PLAZA PZ',
  'RD ROAD',
  'RTE ROUTE RT',
  'SQ SQUARE',
  'ST STREET STR',
  'TER TERRACE TERR',
  'TPKE TURNPIKE',
  'TRL TRAIL',
  'WAY WY',
  'XING CROSSING',
]);

export const NAME_WORDS = indexSpellings([
  'FT FORT',
  'JR JUNIOR',
  'MT MOUNT',
  'ST SAINT',
  '1 FIRST',
  '2 SECOND',
  '3 THIRD',
  '4 FOURTH',
  '5 FIFTH',
  '6 SIXTH',
  '7 SEVENTH',
  '8 EIGHTH',
  '9 NINTH',
  '10 TENTH',
  '11 ELEVENTH',
  '12 TWELFTH',
  '13 THIRTEENTH',
  '14 FOURTEENTH',
  '15 FIFTEENTH',
  '16 SIXTEENTH',
  '17 SEVENTEENTH',
  '18 EIGHTEENTH',
  '19 NINETEENTH',
  '20 TWENTIETH TWENTY',
  '30 THIRTIETH THIRTY',
  '40 FORTIETH FORTY',
  '50 FIFTIETH FIFTY',
  '60 SIXTIETH SIXTY',
  '70 SEVENTIETH SEVENTY',
  '80 EIGHTIETH EIGHTY',
  '90 NINETIETH NINETY',
]);
