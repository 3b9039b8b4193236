import type { Route } from '../http/route';

function createRateLimit(maxPerMinute: number): Route['fastifyOptions'] {
  return { config: { rateLimit: { max: maxPerMinute, timeWindow: '1 minute' } } };
}

/** Per address, route and node: six attempts each for 500 officers behind one carrier address. */
export const SIGN_IN_RATE_LIMIT = createRateLimit(3000);
export const PASSWORD_CODE_RATE_LIMIT = createRateLimit(100);
