import { EXAM_DECKS } from "@/lib/rules/challenge/decks";
import type { Round } from "@/lib/rules/challenge/round";
import { SINGLE_ROW, type Change } from "@/lib/rules/records";
import { wipeDevice } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import { asStored, onboarded, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { serveCatalogue } from "@/testing/serve-catalogue";

const server = serveCatalogue();
const free = articleAt("B1", 1);
const premium = articleAt("B1", 4);
const isPremium = (round?: Round) =>
  round!.questions.some(({ lockedWith }) => lockedWith === premium.article.id);

function launchWith(...records: Change[]) {
  wipeDevice(asStored([onboarded({ level: "B1" }), ...records]));
  return launch();
}

test.each(EXAM_DECKS)("a free learner plays %s offline from the first launch", async (deck) => {
  const app = await launchWith();
  app.useNetwork.setState({ online: false });
  const round = await app.newRound({ deck });
  expect(round!.questions.length).toBeGreaterThanOrEqual(3);
  expect(isPremium(round)).toBe(false);
});

test("a Premium round fetches what it lacks, and has it offline afterwards", async () => {
  const app = await launchWith(subscribed());
  app.useNetwork.setState({ online: false });
  expect(isPremium(await app.newRound({ deck: "linker" }))).toBe(false);
  app.useNetwork.setState({ online: true });
  expect(isPremium(await app.newRound({ deck: "linker" }))).toBe(true);

  const again = await launch();
  again.useNetwork.setState({ online: false });
  expect(isPremium(await again.newRound({ deck: "linker" }))).toBe(true);
});

test.each(["500", "timeout", "corrupt"] as const)(
  "on a %s, the round is made of what is on the phone",
  async (fault) => {
    const app = await launchWith(subscribed());
    server.setFault(fault);
    const round = await app.newRound({ deck: "linker" });
    expect([round!.questions.length, isPremium(round)]).toEqual([3, false]);
  },
);

test("after a lapse, a downloaded article is left out of new rounds and of the mistakes", async () => {
  const app = await launchWith(subscribed());
  const { questions } = (await app.newRound({ deck: "linker" }))!;
  app.commit(() => [{ table: "entitlement", key: SINGLE_ROW }]);
  expect(questions).toHaveLength(4);
  for (const mistakes of [undefined, questions]) {
    const round = await app.newRound({ deck: "linker", mistakes });
    expect([round!.questions.length, isPremium(round)]).toEqual([3, false]);
  }
});

test("a miss on a drill that has been removed stops waiting", async () => {
  const row = { articleId: free.article.id, kind: "linker", asked: 1, missed: 1, run: 0 } as const;
  const app = await launchWith({ table: "drills", key: "removed", row });
  expect((await app.newRound({ deck: "linker" }))!.questions).toHaveLength(3);
  expect(app.useRecords.getState().drills.size).toBe(0);
});

test("a miss in an article's round survives a restart, and is practised in its sentence", async () => {
  const app = await launchWith();
  const round = (await app.newRound({ deck: "words", article: app.listedArticle(free.article.id) }))!;
  app.recordAnswer(round, [{ right: false, ms: 15_000 }]);
  await app.writeRecords();

  const keyWord = free.body.keyWords.find(({ lemma }) => lemma === round.questions[0]!.id)!;
  const { en, tr } = free.body.sentences[keyWord.sentenceIndex]!;
  expect(await (await launch()).newRound({ deck: "words", hardest: true })).toMatchObject({
    mode: "hardest",
    questions: [{ id: keyWord.lemma, sentences: [{ text: en }, { text: tr }] }],
  });
});
