import { test } from "./support/app";
import { SCREENS, visit } from "./support/screens";

const { sentence, word, library, challengeLesson, home, profile } = SCREENS;

for (const locale of ["en-US", "tr-TR"]) {
  test.describe(locale, () => {
    test.use({
      locale,
      viewport: { width: 390, height: 780 },
      deviceScaleFactor: 2,
      reducedMotion: "reduce",
    });
    [sentence, word, library, challengeLesson, home, profile].forEach((screen, at) => {
      test(`screenshot ${at + 1}`, async ({ app, page }) => {
        await app.giveVoice();
        await visit(app, screen);
        await page.waitForLoadState("networkidle");
        await page.screenshot({
          path: `fastlane/metadata/android/${locale}/images/phoneScreenshots/${at + 1}.png`,
        });
      });
    });
  });
}
