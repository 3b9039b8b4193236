import type { SearchQuery } from '@watchlamp/contract/search';
import { parse as parseAamva } from 'aamva-parser';
import { toCalendarDate } from './calendarDate';

/** The file type, the issuer and version digits, the subfile directory and the first subfile's type. */
const AAMVA_HEADER = /(?:ANSI ?|AAMVA)\d+(?:[A-Z]{2}\d{8})+(?:DL|ID|EN)?/;
/** A label may put I, for "import", before the VIN. A registration puts its element id, VAD. */
const VIN_FIELD = /^(?:I|VAD)?([A-HJ-NPR-Z\d]{17})$/;
/** A character's value in the VIN check digit is its index here, modulo 10 (49 CFR 565.15). */
const VIN_CHARACTER_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const VIN_POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const VIN_CHECK_DIGIT_INDEX = 8;

function hasValidCheckDigit(vin: string): boolean {
  const weightedSum = VIN_POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (VIN_CHARACTER_VALUES.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[VIN_CHECK_DIGIT_INDEX] === '0123456789X'[weightedSum % 11];
}

/** The check digit rejects a misread, which would otherwise report "No matching records." */
function parseVinBarcode(text: string): SearchQuery | null {
  const vin = text
    .toUpperCase()
    .split(/[^A-Z\d]+/)
    .map((field) => VIN_FIELD.exec(field)?.[1])
    .find((candidate) => candidate !== undefined && hasValidCheckDigit(candidate));
  return vin ? { type: 'vehicle', vin } : null;
}

function parseLicenseBarcode(text: string): SearchQuery | null {
  const header = AAMVA_HEADER.exec(text)?.[0];
  if (!header) return null;
  const elements = text
    .replace(header, '\n')
    // The parser drops an accented last letter. Search ignores accents, so they are removed.
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    // The parser reads only MMDDYYYY. Canadian and older licenses put the year first.
    .replace(/^DBB((?:19|20)\d\d)(\d{4})/m, 'DBB$2$1')
    .split(/[\r\n]+/);
  // The parser finds an element id anywhere in its input, such as DAC in the name DACOSTA, so
  // each call receives only the elements that can hold the field being read.
  const selectElements = (idPattern: RegExp): string =>
    elements.filter((element) => idPattern.test(element)).join('\n');

  const { lastName } = parseAamva(`${header}\n${selectElements(/^(DCS|DAB|DAA)/)}`);
  const { firstName } = parseAamva(`${header}\n${selectElements(/^(DAC|DCT|DAA)/)}`);
  const { driversLicenseId } = parseAamva(selectElements(/^DAQ/));
  const { dateOfBirth, state } = parseAamva(selectElements(/^(DBB|DAJ)/));
  if (!lastName && !driversLicenseId) return null;
  return {
    type: 'person',
    lastName: lastName ?? undefined,
    // Older licenses list the middle name in the same element, after a comma.
    firstName: firstName?.split(',')[0],
    dob: dateOfBirth ? toCalendarDate(dateOfBirth) : undefined,
    licenseNumber: driversLicenseId ?? undefined,
    licenseState: state ?? undefined,
  };
}

/** Returns the search for a driver's license or VIN barcode, or null for any other barcode. */
export function parseBarcode(text: string): SearchQuery | null {
  return parseLicenseBarcode(text) ?? parseVinBarcode(text);
}
