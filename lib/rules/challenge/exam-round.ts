import type { Article, Drill } from "../content";
import { groupedBy } from "../grouping";
import { isLocked } from "../premium-access";
import { rankBy, type Random } from "../random";
import { profileOf, type DrillRecord, type Records } from "../records";
import { levelRank, type DrillKind } from "../taxonomy";
import { DECK_SHARES, deckOf, roundsOf, type ExamDeck } from "./decks";
import { drillQuestion, type QuizQuestion } from "./question";
import { byUrgency, isDue, isOpenMiss } from "./schedule";
import { ROUND_LENGTH } from "./scoring";

/** Levels this many steps from the learner's are near. Further ones only fill a round that would be short. */
const NEAR = 1;
const DUE_TIER = -1;

export type ExamContext = {
  articles: readonly Article[];
  premium: boolean;
  records: Pick<Records, "profile" | "drills" | "decks">;
  now: number;
  random: Random;
  isStored: (article: Article) => boolean;
  /** Asked afresh after each read, since a fetch may have failed. */
  canFetch: () => boolean;
  /** Gives none if the article can't be read. */
  readDrills: (article: Article) => Promise<readonly Drill[]>;
};

/** An unlocked article. `cost` favours the learner's own level, and then what needs no fetching. */
type Source = {
  article: Article;
  distance: number;
  cost: number;
  histories: readonly DrillRecord[];
  /** Each kind's own luck, so that Mixed draws on many articles. */
  luck?: Partial<Record<DrillKind, number>>;
  /** Missing until the article is read. */
  drills?: readonly Drill[];
};

/** A drill that a round could ask. Until its article is read, only the catalogue and the records tell of it. */
type Candidate = { source: Source; kind: DrillKind; history?: DrillRecord; drill?: Drill };

/** Cheapest first, and otherwise in no order. */
function sourcesOf({ articles, premium, records, random, isStored }: ExamContext): Source[] {
  const ownRank = levelRank(profileOf(records).level);
  const histories = groupedBy(records.drills.values(), ({ articleId }) => articleId);
  const sources = articles
    .filter((article) => !isLocked(article, premium))
    .map((article) => {
      const distance = Math.abs(levelRank(article.level) - ownRank);
      const cost = 2 * distance + Number(!isStored(article));
      return { article, distance, cost, histories: histories.get(article.id) ?? [] };
    });
  return rankBy(sources, ({ cost }) => random() - cost);
}

function candidatesIn(source: Source, deck: ExamDeck, { records }: ExamContext): Candidate[] {
  const inDeck = (kind: DrillKind): boolean => kind in DECK_SHARES[deck];
  if (source.drills)
    return source.drills
      .filter(({ kind }) => inDeck(kind))
      .map((drill) => ({ source, kind: drill.kind, history: records.drills.get(drill.id), drill }));
  const seen = [...source.histories];
  return source.article.drillKinds.filter(inDeck).map((kind) => {
    const at = seen.findIndex((history) => history.kind === kind);
    return { source, kind, history: at < 0 ? undefined : seen.splice(at, 1)[0] };
  });
}

/** Once every kind has a round's worth of unseen drills, dearer articles matter only for their misses. */
function candidatesOf(sources: readonly Source[], deck: ExamDeck, context: ExamContext): Candidate[] {
  const wanted = new Map(Object.keys(DECK_SHARES[deck]).map((kind) => [kind, ROUND_LENGTH]));
  const candidates: Candidate[] = [];
  for (const source of sources) {
    if (wanted.size === 0 && !source.histories.some(isOpenMiss)) continue;
    if (!source.drills && !context.canFetch() && !context.isStored(source.article)) continue;
    for (const candidate of candidatesIn(source, deck, context)) {
      candidates.push(candidate);
      const left = (wanted.get(candidate.kind) ?? 0) - Number(!candidate.history);
      if (left > 0) wanted.set(candidate.kind, left);
      else wanted.delete(candidate.kind);
    }
  }
  return candidates;
}

/** Best first: due misses, unseen drills, those seen longest ago, and then the same for each further level. */
function* tiersOf(
  candidates: readonly Candidate[],
  { records, now, random }: ExamContext,
): Generator<Candidate[]> {
  const tiers = groupedBy(candidates, ({ source, kind, history }) => {
    if (history && isDue(history, { now, round: roundsOf(deckOf(kind), records.decks) + 1 })) return DUE_TIER;
    return 2 * Math.max(0, source.distance - NEAR) + (history ? 1 : 0);
  });
  const costOf = ({ source, kind, history }: Candidate): number =>
    history?.lastAt ?? source.cost + ((source.luck ??= {})[kind] ??= random());
  for (const [tier, inside] of [...tiers].sort(([a], [b]) => a - b)) {
    yield tier === DUE_TIER
      ? inside.sort((a, b) => (a.history && b.history ? byUrgency(a.history, b.history) : 0))
      : rankBy(inside, (candidate) => -costOf(candidate));
  }
}

/** Within a tier each kind first gets its share. A kind that has run out leaves its places to the others. */
function chooseFrom(tiers: Iterable<Candidate[]>, deck: ExamDeck): Candidate[] {
  const places: Partial<Record<DrillKind, number>> = { ...DECK_SHARES[deck] };
  const chosen = new Set<Candidate>();
  for (const tier of tiers) {
    for (const withinShare of [true, false]) {
      for (const candidate of tier) {
        const left = places[candidate.kind] ?? 0;
        if (chosen.has(candidate) || (withinShare && left <= 0)) continue;
        places[candidate.kind] = left - 1;
        if (chosen.add(candidate).size === ROUND_LENGTH) return [...chosen];
      }
    }
  }
  return [...chosen];
}

/**
 * Chooses from the catalogue, so that only the chosen drills' articles are read. If one can't be, or lacks
 * what was listed, the choice is made again with the same luck.
 */
export async function buildExamRound(deck: ExamDeck, context: ExamContext): Promise<QuizQuestion[]> {
  const sources = sourcesOf(context);
  for (;;) {
    const chosen = chooseFrom(tiersOf(candidatesOf(sources, deck, context), context), deck);
    const unread = [...new Set(chosen.map(({ source }) => source))].filter(({ drills }) => !drills);
    if (unread.length === 0)
      return chosen.flatMap(({ source, drill }) =>
        drill ? drillQuestion({ articleId: source.article.id, drill }, context.random) : [],
      );
    await Promise.all(
      unread.map(async (source) => (source.drills = await context.readDrills(source.article))),
    );
  }
}
