import timeout from "p-timeout";
import type { Deck, ExamDeck } from "@/lib/rules/challenge/decks";
import { buildExamRound } from "@/lib/rules/challenge/exam-round";
import { hardestWords } from "@/lib/rules/challenge/hardest-words";
import { wordQuestion, type DraftedWord } from "@/lib/rules/challenge/kinds/word";
import type { QuizQuestion } from "@/lib/rules/challenge/question";
import { answerChanges, askAgain, type Round, type RoundMode } from "@/lib/rules/challenge/round";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { poolOf } from "@/lib/rules/challenge/word-pool";
import { draftWordRound } from "@/lib/rules/challenge/word-round";
import type { Article, ArticleBody, Drill } from "@/lib/rules/content";
import { dictionaryOf } from "@/lib/rules/dictionary";
import { hasPremium, unlockedIn } from "@/lib/rules/premium-access";
import { profileOf, SINGLE_ROW, type Change } from "@/lib/rules/records";
import { meetWord } from "@/lib/rules/saved-words";
import { newId } from "@/lib/services/ids";
import { isCurrent, openBody, storedBody } from "./article-texts";
import { useCatalogue } from "./catalogue";
import { useNetwork } from "./network";
import { loadDictionary } from "./dictionary";
import { commit, useRecords } from "./records";

/** A slower server counts as none, and the round is made of what is on the phone. */
const FETCH_MS = 3000;

/** A new round of the deck, unless it names the mistakes to go over or asks for the hardest words. */
export type RoundRequest = {
  deck: Deck;
  article?: Article;
  hardest?: boolean;
  mistakes?: readonly QuizQuestion[];
};

function library(): { articles: Article[]; premium: boolean; isUnlocked: (articleId: string) => boolean } {
  const { articles } = useCatalogue.getState().catalogue;
  const premium = hasPremium(useRecords.getState().entitlement.get(SINGLE_ROW), Date.now());
  return { articles, premium, isUnlocked: unlockedIn(articles, premium) };
}

/** Gives each unsaved key word its sentence, if its article is unlocked and on the phone. */
async function inTheirSentences(drafts: readonly DraftedWord[]): Promise<DraftedWord[]> {
  const { isUnlocked } = library();
  const bodies: Record<string, Promise<ArticleBody | undefined>> = {};
  return Promise.all(
    drafts.map(async (draft) => {
      const { articleId, sense } = draft.word;
      if (!articleId || !isUnlocked(articleId)) return draft;
      const body = await (bodies[articleId] ??= storedBody(articleId));
      const keyWord = body?.keyWords.find(({ lemma }) => lemma === sense.lemma);
      const source = body && keyWord && meetWord(keyWord, body.sentences).source;
      return { ...draft, word: { ...draft.word, source } };
    }),
  );
}

async function wordQuestions(about?: Article | "hardest"): Promise<QuizQuestion[]> {
  // Saved words carry their own wording, so they can be asked even if the dictionary can't be read.
  const dictionary = (await loadDictionary()) ?? dictionaryOf([]);
  const { articles, isUnlocked } = library();
  const records = useRecords.getState();
  const context = { dictionary, records, now: Date.now(), random: Math.random };
  const hardest = about === "hardest" ? hardestWords(records, dictionary, isUnlocked) : undefined;
  const pool = poolOf(articles, records, dictionary, about === "hardest" ? undefined : about);
  const drafts = await inTheirSentences(draftWordRound(pool, context, hardest, hardest?.length));
  return drafts.map((draft) => wordQuestion(draft, dictionary, Math.random));
}

/** A miss on a drill that the publisher has since removed would wait for ever. */
function forgetRemovedDrills({ id, drills }: ArticleBody): void {
  const changes: Change[] = [];
  useRecords.getState().drills.forEach(({ articleId }, key) => {
    if (articleId === id && !drills.some((drill) => drill.id === key)) changes.push({ table: "drills", key });
  });
  if (changes.length > 0) commit(() => changes);
}

function examQuestions(deck: ExamDeck): Promise<QuizQuestion[]> {
  const { stored } = useCatalogue.getState();
  let canFetch = useNetwork.getState().online;

  async function readDrills(article: Article): Promise<Drill[]> {
    const fetching = canFetch && !isCurrent(article, stored);
    const fetched = fetching
      ? await timeout(openBody(article), { milliseconds: FETCH_MS, message: false })
      : undefined;
    if (fetching && fetched?.version !== article.version) canFetch = false;
    const body = fetched ?? (await storedBody(article.id, article));
    if (body?.version === article.version) forgetRemovedDrills(body);
    return body?.drills ?? [];
  }

  return buildExamRound(deck, {
    ...library(),
    records: useRecords.getState(),
    now: Date.now(),
    random: Math.random,
    isStored: ({ id }) => stored.has(id),
    canFetch: () => canFetch,
    readDrills,
  });
}

async function contentOf({
  deck,
  article,
  hardest,
  mistakes,
}: RoundRequest): Promise<[RoundMode, QuizQuestion[]]> {
  if (hardest) return ["hardest", await wordQuestions("hardest")];
  if (mistakes) {
    const { isUnlocked } = library();
    const open = mistakes.filter(({ lockedWith }) => !lockedWith || isUnlocked(lockedWith));
    return ["mistakes", askAgain(open, Math.random)];
  }
  const mode = profileOf(useRecords.getState()).untimed ? "untimed" : "timed";
  return [mode, await (deck === "words" ? wordQuestions(article) : examQuestions(deck))];
}

/** Gives nothing if there is no question to ask. */
export async function newRound(request: RoundRequest): Promise<Round | undefined> {
  const [mode, questions] = await contentOf(request);
  if (questions.length === 0) return undefined;
  return { id: newId(), deck: request.deck, mode, questions, startedAt: Date.now() };
}

/** Stores the last of these answers, so that quitting or a crash keeps it. */
export function recordAnswer(round: Round, answers: readonly Answer[]): void {
  commit((records, now) => answerChanges(records, round, answers, now));
}
