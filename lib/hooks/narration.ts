import type { Sentence } from "@/lib/rules/content";
import { silence } from "@/lib/services/speech";
import type { ReadingSession } from "@/lib/state/reading-session";
import { say } from "./use-voice";

/** Reads on from a sentence, one utterance each. Android can't pause, so a pause is a stop that remembers its place. */
export function playFrom(session: ReadingSession, index: number, onFailure: () => void): void {
  const sentence = session.body.sentences[index];
  if (!sentence) return session.view.setState({ playing: false, spoken: undefined });

  silence();
  session.hear(index);
  say(sentence.en, (outcome) => {
    if (outcome === "done") return playFrom(session, index + 1, onFailure);
    session.view.setState({ playing: false });
    if (outcome === "failed") onFailure();
  });
}

/** Speaks one sentence, which is highlighted for as long as that takes. */
export function playSentence(session: ReadingSession, { en, index }: Sentence, onFailure: () => void): void {
  silence();
  session.view.setState({ spoken: index });
  say(en, (outcome) => {
    session.view.setState({ spoken: undefined });
    if (outcome === "failed") onFailure();
  });
}

export { silence as pauseNarration };
