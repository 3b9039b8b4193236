export interface Clock {
  getNow(): Date;
}

export function createSystemClock(): Clock {
  return { getNow: () => new Date() };
}
