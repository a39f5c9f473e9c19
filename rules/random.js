/** Numbers in [0, 1) that depend only on the seed text. */
export const seededRandom = seed => {
  const modulus = 2_147_483_647;
  const next = value => (value * 48_271) % modulus;
  let state = 1;
  for (const character of seed) {
    state = next(state + character.codePointAt(0)) || 1;
  }
  return () => {
    state = next(state);
    return state / modulus;
  };
};

/** A copy of the items, in an order that depends only on the seed text. */
export const shuffled = (items, seed) => {
  const random = seededRandom(seed);
  return items
    .map(item => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
};
