import type { TextRange } from "../../content";
import type { Change, Language, Records } from "../../records";
import type { MetWord } from "../../saved-words";
import type { DrillKind, PartOfSpeech } from "../../taxonomy";
import type { Deck } from "../decks";
import type { Moment } from "../schedule";
import type { Answer } from "../scoring";

export type Direction = "en-tr" | "tr-en";

export type MarkedText = { text: string; lang: Language; marks?: TextRange[] };

export type Option = {
  text: string;
  right: boolean;
  /** What to tell a learner who wrongly chose it. */
  note: string;
  /** The lemma behind a word's option, for remembering what was confused with what. */
  lemma?: string;
};

/** What the board needs of a question of any kind. */
export type Asked = {
  /** The word or drill that is asked. */
  id: string;
  deck: Deck;
  task: Direction | DrillKind;
  pos?: PartOfSpeech;
  prompt: MarkedText;
  /** A sentence that shows which sense of the prompt is meant. */
  context?: MarkedText;
  options: Option[];
  optionLang: Language;
  limitMs: number;
  /** The article whose lock covers this question. */
  lockedWith?: string;
};

export type Lesson = {
  chosen?: MarkedText;
  note?: string;
  word?: MetWord;
  /** The whole right sentence, then the same in the other language. */
  sentences: MarkedText[];
  place?: { articleId: string; sentenceId: string };
};

export type QuestionKind<Question extends Asked> = {
  /** `wrong` is the option chosen, if it was a wrong one. */
  lesson: (question: Question, wrong?: Option) => Lesson;
  remember: (question: Question, answer: Answer, records: Records, moment: Moment) => Change;
};
