import { dayOf } from "@/lib/rules/days";
import { seededRandom } from "@/lib/rules/random";
import { totalsOf } from "@/lib/rules/records";
import { meetWord } from "@/lib/rules/saved-words";
import { studyPulse } from "@/lib/rules/statistics";
import { device } from "@/testing/fakes/device";
import { host } from "@/testing/host";
import { launch } from "@/testing/launch";
import { ARTICLES, bodyOf } from "@/testing/library";

test("3,000 random actions, with restarts, midnights and a failing disk, keep the rules true", async () => {
  host.setTimeZone("Europe/Berlin");
  let now = Date.parse("2027-02-20T22:00Z");
  jest.spyOn(Date, "now").mockImplementation(() => now);
  const random = seededRandom(11);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const opened = ARTICLES.filter(({ position }) => position < 3).map((article) => ({
    article,
    body: bodyOf(article.id),
  }));

  // The rules again, in their simplest form.
  const model = {
    boxes: new Map<string, number>(),
    best: new Map<string, number>(),
    seconds: new Map<string, number>(),
    correct: 0,
    answered: 0,
    cards: 0,
    reviewedOn: new Map<string, string>(),
  };
  const badges = new Map<string, unknown>();
  let app = await launch();
  app.finishOnboarding({ exam: "YDS", level: "B1" }, {});

  const actions: (() => unknown)[] = [
    async () => {
      const { body } = pick(opened);
      const word = meetWord(pick(body.keyWords), body.sentences);
      expect((await app.saveWord(word)) === "saved").toBe(!model.boxes.has(word.lemma));
      model.boxes.set(word.lemma, model.boxes.get(word.lemma) ?? 1);
    },
    () => {
      const lemma = pick([...model.boxes.keys(), "absent"]);
      const box = model.boxes.get(lemma);
      if (random() < 0.15)
        return void [app.removeWord(lemma), model.boxes.delete(lemma), model.reviewedOn.delete(lemma)];
      const knew = random() < 0.7;
      app.answerCard(lemma, knew, "sitting");
      if (box) model.boxes.set(lemma, knew ? Math.min(5, box + 1) : 1);
      model.cards += Number(box !== undefined && model.reviewedOn.get(lemma) !== dayOf(now));
      if (box) model.reviewedOn.set(lemma, dayOf(now));
    },
    () => {
      const open = pick(opened);
      const { id, questions } = open.body;
      const answers = questions.map(() => pick([0, 1, 2, 3]));
      const right = questions.filter(({ correctIndex }, at) => correctIndex === answers[at]).length;
      app.submitTest(open, answers);
      model.best.set(id, Math.max(model.best.get(id) ?? 0, Math.round((100 * right) / questions.length)));
      model.correct += right;
      model.answered += questions.length;
    },
    () => app.recordReading(pick(opened), pick([0, 1, 5]), []),
    async () => {
      const round = await app.newRound({ deck: pick(["words", "mixed", "linker"] as const) });
      const answers = Array.from({ length: pick([1, 4, 10]) }, () => ({ right: random() < 0.6, ms: 3000 }));
      round?.questions.slice(0, answers.length).forEach((_, at) => {
        app.recordAnswer(round, answers.slice(0, at + 1));
        model.correct += Number(answers[at]!.right);
        model.answered += 1;
      });
    },
    () => {
      const start = now;
      for (const end = now + pick([20, 90, 900]) * 1000; now < end; now += 1000)
        model.seconds.set(dayOf(now), (model.seconds.get(dayOf(now)) ?? 0) + 1);
      app.recordStudyTime({ start, end: now });
    },
  ];

  for (let step = 0; step < 3000; step += 1) {
    now += pick([1, 60, 600, 7200]) * 1000;
    const failing = random() < 0.1;
    device.beforeWrite = () => {
      if (failing && random() < 0.5) throw new Error("full");
    };
    await pick(actions)();
    await app.writeRecords();
    if (!failing && random() < 0.01) app = await launch();
    if (step % 10 !== 0) continue;

    const records = app.useRecords.getState();
    const { correct, answered, cards } = model;
    expect(totalsOf(records)).toMatchObject({
      correct,
      answered,
      cards,
      seconds: [...model.seconds.values()].reduce((sum, seconds) => sum + seconds, 0),
    });
    expect(new Map([...records.words].map(([key, { box }]) => [key, box]))).toEqual(model.boxes);
    expect(
      new Map(
        [...records.progress]
          .filter(([, { status }]) => status === "completed")
          .map(([id, { bestScore }]) => [id, bestScore]),
      ),
    ).toEqual(model.best);
    for (const { day, minutes } of studyPulse(records.sessions, dayOf(now)).days)
      expect(minutes).toBe(Math.floor((model.seconds.get(day) ?? 0) / 60));
    for (const [id, badge] of badges) expect(records.badges.get(id)).toEqual(badge);
    for (const [id, badge] of records.badges) badges.set(id, badge);
  }
  expect(dayOf(now) > "2027-04-01" && badges.size > 6).toBe(true);
});
