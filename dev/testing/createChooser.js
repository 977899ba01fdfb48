import fc from 'fast-check';

const SEQUENCE_LENGTH = 5000;

/** Returns `choose(elements)`, which picks random elements in an order that `seed` determines. */
export const createChooser = seed => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: SEQUENCE_LENGTH });
  let callCount = 0;
  return elements => {
    callCount += 1;
    return elements[numbers[callCount % SEQUENCE_LENGTH] % elements.length];
  };
};
