const DEFAULT_ELEMENTS = {
  DAQ: 'D1234567',
  DCS: 'REYES',
  DAC: 'DANIEL',
  DBB: '07041990',
  DAG: '987 SCANNED AVE',
  DAJ: 'CA',
};

/** The text of a driver's license barcode in the AAMVA format. An empty element is left out. */
export function buildLicenseBarcode(elements: Record<string, string> = {}, version = '10'): string {
  const subfile = Object.entries({ ...DEFAULT_ELEMENTS, ...elements })
    .filter(([, value]) => value !== '')
    .map(([id, value]) => id + value)
    .join('\n');
  const counts = version === '01' ? '02' : '0002';
  return `@\n\x1e\rANSI 636014${version}${counts}DL00410278ZC03190008DL${subfile}\rZCZCAY\r`;
}
