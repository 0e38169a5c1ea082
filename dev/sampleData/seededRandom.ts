const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** The Park–Miller generator. `seed` is an integer from 1 to 2^31 − 2. */
export function createSeededRandom(seed: number) {
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function getHexDigit(): string {
    return Math.floor(getNumber(0, 16)).toString(16);
  }

  return {
    getNumber,
    getBoolean: (probability: number) => getNumber(0, 1) < probability,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getNumber(0, items.length))],
    createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getHexDigit),
  };
}
