import { hasRead } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { tallyByLevel } from "./article-status";
import { applyChanges, NO_RECORDS } from "./records";

test("a completed article still counts after it is withdrawn, and one only begun does not", () => {
  const [done, begun, unread] = [articleAt("B1", 1), articleAt("B1", 2), articleAt("B1", 3)];
  const { progress } = applyChanges(NO_RECORDS, [
    ...hasRead(done, { status: "completed" }),
    ...hasRead(begun),
  ]);
  expect(tallyByLevel([done.article, begun.article, unread.article], progress).B1).toEqual({
    done: 1,
    total: 3,
  });
  expect(tallyByLevel([unread.article], progress)).toMatchObject({
    B1: { done: 1, total: 2 },
    B2: { done: 0, total: 0 },
  });
});
