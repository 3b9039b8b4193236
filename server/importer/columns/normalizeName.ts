/** Makes "Case No.", "case_num", "CASE #" and "caseNumber" equal. */
export function normalizeName(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|(?<=[\s_-])(?:no|num|nbr)\.?$/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
