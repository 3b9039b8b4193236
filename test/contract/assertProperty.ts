import fc from 'fast-check';

/** The fixed seed makes every run try the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>, runCount = 1000) {
  fc.assert(property, { seed: 20_270_301, numRuns: runCount });
}
