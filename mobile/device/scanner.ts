export type Scanner = object;

export function createExpoScanner(): Scanner {
  return {};
}
