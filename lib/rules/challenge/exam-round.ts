import type { Article, Drill } from "../content";
import { groupedBy } from "../grouping";
import { isLocked } from "../premium-access";
import type { Random } from "../random";
import { profileOf, type DrillRecord, type Records } from "../records";
import { levelRank, type DrillKind } from "../taxonomy";
import { DECK_SHARES, deckOf, roundsOf, type ExamDeck } from "./decks";
import { drillQuestion, type QuizQuestion } from "./question";
import { byUrgency, isDue } from "./schedule";
import { ROUND_LENGTH } from "./scoring";

/** Levels this many steps from the learner's are near. Further ones only fill a round that would be short. */
const NEAR = 1;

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

/** A drill that a round could ask. Until its article is read, only the catalogue and the records tell of it. */
type Candidate = { article: Article; kind: DrillKind; history?: DrillRecord; drill?: Drill };

type Read = ReadonlyMap<string, readonly Drill[]>;

function candidatesOf(deck: ExamDeck, read: Read, context: ExamContext): Candidate[] {
  const { articles, premium, records, isStored, canFetch } = context;
  const histories = groupedBy(records.drills.values(), ({ articleId }) => articleId);
  const inDeck = (kind: DrillKind): boolean => kind in DECK_SHARES[deck];
  return articles.flatMap((article): Candidate[] => {
    if (isLocked(article, premium)) return [];
    const drills = read.get(article.id)?.filter(({ kind }) => inDeck(kind));
    if (drills)
      return drills.map((drill) => ({
        article,
        kind: drill.kind,
        history: records.drills.get(drill.id),
        drill,
      }));
    if (!isStored(article) && !canFetch()) return [];
    const seen = [...(histories.get(article.id) ?? [])];
    return article.drillKinds.filter(inDeck).map((kind) => {
      const at = seen.findIndex((history) => history.kind === kind);
      return { article, kind, history: at < 0 ? undefined : seen.splice(at, 1)[0] };
    });
  });
}

/** Best first: due misses, unseen drills, those seen longest ago, and then each further level. */
function* tiersOf(
  candidates: readonly Candidate[],
  luckOf: (candidate: Candidate) => number,
  { records, now, isStored }: ExamContext,
): Generator<Candidate[]> {
  const ownRank = levelRank(profileOf(records).level);
  const distance = ({ article }: Candidate): number => Math.abs(levelRank(article.level) - ownRank);
  const tiers = groupedBy(candidates, (candidate) => {
    const { history, kind } = candidate;
    if (history && isDue(history, { now, round: roundsOf(deckOf(kind), records.decks) + 1 })) return -1;
    return 2 * Math.max(0, distance(candidate) - NEAR) + (history ? 1 : 0);
  });
  for (const [tier, inside] of [...tiers].sort(([a], [b]) => a - b)) {
    const cost = (candidate: Candidate): number =>
      candidate.history?.lastAt ??
      2 * distance(candidate) + Number(!isStored(candidate.article)) + luckOf(candidate);
    yield inside
      .map((candidate) => ({ candidate, cost: cost(candidate), history: tier < 0 && candidate.history }))
      .sort((a, b) => (a.history && b.history ? byUrgency(a.history, b.history) : a.cost - b.cost))
      .map(({ candidate }) => candidate);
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
  const { random, readDrills } = context;
  const luck: Record<string, number> = {};
  const luckOf = ({ article, kind }: Candidate): number => (luck[`${article.id} ${kind}`] ??= random());

  const read = new Map<string, readonly Drill[]>();
  for (;;) {
    const chosen = chooseFrom(tiersOf(candidatesOf(deck, read, context), luckOf, context), deck);
    const unread = [...new Set(chosen.filter(({ drill }) => !drill).map(({ article }) => article))];
    if (unread.length === 0)
      return chosen.flatMap(({ article, drill }) =>
        drill ? drillQuestion({ articleId: article.id, drill }, random) : [],
      );
    await Promise.all(unread.map(async (article) => read.set(article.id, await readDrills(article))));
  }
}
