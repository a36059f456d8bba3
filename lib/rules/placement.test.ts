import { estimatedLevel, nextPlacementQuestion, PLACEMENT_LENGTH, type PlacementAnswer } from "./placement";
import { seededRandom } from "./random";
import { levelRank, LEVELS } from "./taxonomy";

const POOL = LEVELS.flatMap((level) =>
  Array.from({ length: 12 }, (_, at) => ({
    id: `${level}-${at}`,
    level,
    prompt: "",
    options: [],
    correctIndex: 0,
  })),
);

function sit(answer: (rank: number) => PlacementAnswer["outcome"], pool = POOL) {
  const answers: PlacementAnswer[] = [];
  for (let question; (question = nextPlacementQuestion(pool, answers));)
    answers.push({ question, outcome: answer(levelRank(question.level)) });
  return answers;
}

test.each(LEVELS)(
  "a learner who knows everything up to %s is placed there, with no question twice",
  (level) => {
    const answers = sit((rank) => (rank <= levelRank(level) ? "right" : "unknown"));
    expect(estimatedLevel(answers)).toBe(level);
    expect(new Set(answers.map(({ question }) => question.id)).size).toBe(PLACEMENT_LENGTH);
  },
);

test("learners who slip and guess are nearly always placed within a level", () => {
  const random = seededRandom(1);
  const misses = Array.from({ length: 300 }, (_, at) => {
    const own = at % LEVELS.length;
    const answers = sit((rank) => (random() < (rank <= own ? 0.85 : 0.3) ? "right" : "wrong"));
    return Math.abs(levelRank(estimatedLevel(answers)) - own);
  });
  expect(misses.filter((miss) => miss <= 1).length / misses.length).toBeGreaterThan(0.85);
});

test("a small pool ends the questions early", () => {
  expect(sit(() => "right", POOL.slice(0, 3))).toHaveLength(3);
});
