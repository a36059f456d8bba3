import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import type { QuizQuestion } from "@/lib/rules/challenge/round";
import { QUESTION_MS, tally, type Answer } from "@/lib/rules/challenge/scoring";
import type { Attempt } from "@/lib/rules/records";
import { buzz } from "@/lib/services/feedback";
import { newId } from "@/lib/services/ids";
import { recordQuizAnswer } from "@/lib/state/study-actions";

const ADVANCE_AFTER_MS = 800;
const STORE_AFTER_MS = 40;

type RoundMode = "timed" | "untimed" | "drill";
export type Round = { id: string; questions: QuizQuestion[]; mode: RoundMode; startedAt: number };

export function newRound(questions: QuizQuestion[], mode: RoundMode): Round {
  return { id: newId(), questions, mode, startedAt: Date.now() };
}

export type RoundPlay = {
  position: number;
  answers: Answer[];
  /** Milliseconds spent on this question, not counting pauses. */
  elapsed: () => number;
  choose: (choice?: number) => void;
  next: () => void;
};

/** Runs a round. Each answer is stored as it is given, so quitting or a crash keeps it. */
export function useRound({ id, questions, mode, startedAt }: Round, paused: boolean): RoundPlay {
  const [position, setPosition] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const answered = useRef(0);
  const stopwatch = useRef<{ spent: number; since?: number }>({ spent: 0 });

  const question = questions[position];
  const answer = answers[position];
  const running = question !== undefined && !answer && !paused;

  function elapsed(): number {
    const { spent, since } = stopwatch.current;
    return spent + (since === undefined ? 0 : performance.now() - since);
  }

  function choose(choice?: number): void {
    // The ref, unlike state, already knows of an answer given earlier in this frame.
    if (!running || answered.current !== position) return;
    answered.current += 1;
    const timed = mode === "timed";
    const given: Answer = {
      choice,
      right: choice === question.answerIndex,
      ms: timed ? Math.min(QUESTION_MS, elapsed()) : elapsed(),
    };
    const soFar = [...answers, given];
    setAnswers(soFar);

    const { correct, points } = tally(soFar, timed);
    const attempt: Attempt = {
      id,
      kind: "challenge",
      correct,
      total: soFar.length,
      at: startedAt,
      ...(timed && { points }),
    };
    // The mark is drawn first.
    requestAnimationFrame(() => buzz(given.right));
    setTimeout(
      () => recordQuizAnswer(question, given, mode === "drill" ? undefined : attempt),
      STORE_AFTER_MS,
    );
  }

  function next(): void {
    if (!answer) return;
    stopwatch.current = { spent: 0 };
    setPosition(position + 1);
  }

  const latest = useRef({ choose, next, elapsed });
  useLayoutEffect(() => {
    latest.current = { choose, next, elapsed };
  });
  // These never change, so an answer renders only the tiles that it marks.
  const actions = useMemo(
    () => ({
      choose: (choice?: number) => latest.current.choose(choice),
      next: () => latest.current.next(),
      elapsed: () => latest.current.elapsed(),
    }),
    [],
  );

  useEffect(() => {
    if (!running) return;
    const watch = stopwatch.current;
    const since = performance.now();
    watch.since = since;
    const timer =
      mode === "timed" ? setTimeout(() => latest.current.choose(), QUESTION_MS - watch.spent) : undefined;
    return () => {
      clearTimeout(timer);
      watch.spent += performance.now() - since;
      watch.since = undefined;
    };
  }, [running, position, mode]);

  useEffect(() => {
    if (!answer?.right || paused) return;
    const timer = setTimeout(() => latest.current.next(), ADVANCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [answer, paused]);

  return { position, answers, ...actions };
}
