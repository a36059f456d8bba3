import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Round } from "@/lib/rules/challenge/round";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { buzz } from "@/lib/services/feedback";
import { recordAnswer } from "@/lib/state/challenge";

const ADVANCE_AFTER_MS = 800;

export type RoundPlay = {
  position: number;
  answers: Answer[];
  /** Milliseconds spent on this question, not counting pauses. */
  elapsed: () => number;
  choose: (choice?: number) => void;
  next: () => void;
};

export function useRound(round: Round, paused: boolean): RoundPlay {
  const [position, setPosition] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const answered = useRef(0);
  const stopwatch = useRef<{ spent: number; since?: number }>({ spent: 0 });

  const question = round.questions[position];
  const answer = answers[position];
  const limitMs = round.mode === "timed" ? question?.limitMs : undefined;
  const running = question !== undefined && !answer && !paused;

  function elapsed(): number {
    const { spent, since } = stopwatch.current;
    return spent + (since === undefined ? 0 : performance.now() - since);
  }

  function choose(choice?: number): void {
    // The ref, unlike state, already knows of an answer given earlier in this frame.
    if (!running || answered.current !== position) return;
    answered.current += 1;
    const right = choice !== undefined && question.options[choice]?.right === true;
    const soFar = [...answers, { choice, right, ms: Math.min(limitMs ?? Infinity, elapsed()), limitMs }];
    setAnswers(soFar);
    buzz(right);
    recordAnswer(round, soFar);
  }

  function next(): void {
    if (!answer) return;
    stopwatch.current = { spent: 0 };
    setPosition(position + 1);
  }

  const runOutOfTime = useEffectEvent(() => choose());
  useEffect(() => {
    if (!running) return;
    const watch = stopwatch.current;
    const since = performance.now();
    watch.since = since;
    const timer = limitMs === undefined ? undefined : setTimeout(runOutOfTime, limitMs - watch.spent);
    return () => {
      clearTimeout(timer);
      watch.spent += performance.now() - since;
      watch.since = undefined;
    };
  }, [running, position, limitMs]);

  const advance = useEffectEvent(next);
  useEffect(() => {
    if (!answer?.right || paused) return;
    const timer = setTimeout(advance, ADVANCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [answer, paused]);

  return { position, answers, elapsed, choose, next };
}
