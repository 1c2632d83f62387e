const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type RandomSource = ReturnType<typeof createRandomSource>;

/** A Lehmer generator, so that a scenario holds the same data on each load. `seed` must be positive. */
export function createRandomSource(seed: number) {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[getInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }

  return { getFraction, getInteger, pickElement };
}
