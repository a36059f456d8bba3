/** Gives a number in [0, 1). */
export type Random = () => number;

/** A Weyl sequence through an integer mixer: quick, and the same on every engine. */
export function seededRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Highest score first. Each item is scored once, so the score may be random. */
export function rankBy<Item>(items: readonly Item[], score: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** As `rankBy`, but finds each item only when it is asked for: quicker when few of many are wanted. */
export function* bestFirst<Item>(items: readonly Item[], scores: readonly number[]): Generator<Item> {
  const left = [...scores];
  for (;;) {
    let best = -1;
    let top = -Infinity;
    for (let at = 0; at < left.length; at += 1) {
      const score = left[at] ?? top;
      if (score > top) {
        best = at;
        top = score;
      }
    }
    const item = items[best];
    if (item === undefined) return;
    left[best] = -Infinity;
    yield item;
  }
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return rankBy(items, random);
}
