import { silence } from "@/lib/services/speech";
import type { ReadingSession } from "@/lib/state/reading-session";
import { say } from "./use-voice";

/** Reads on from a sentence, one utterance each. Android can't pause, so a pause is a stop that remembers its place. */
export function playFrom(session: ReadingSession, index: number, onFailure: () => void): void {
  const sentence = session.body.sentences[index];
  if (!sentence) return session.view.setState({ playing: false, spoken: undefined });

  silence();
  session.view.setState({ playing: true, spoken: index });
  session.reach(index);
  say(sentence.en, (outcome) => {
    if (outcome === "done") return playFrom(session, index + 1, onFailure);
    session.view.setState({ playing: false });
    if (outcome === "failed") onFailure();
  });
}

export { silence as pauseNarration };
