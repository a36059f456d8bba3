import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDueCount } from "@/lib/hooks/use-due-count";
import { Button } from "../base/button";
import { flex, Row } from "../base/layout";

/** Always there, so that nothing moves under the finger when the saved words have loaded. */
export function PracticeRow(): ReactElement {
  const { t } = useTranslation();
  const due = useDueCount();
  return (
    <Row wrap>
      <Button
        kind={due > 0 ? "primary" : "secondary"}
        label={due > 0 ? t(due === 1 ? "home.cardDue" : "home.cardsDue", { due }) : t("flashcards.title")}
        onPress={() => router.push("/flashcards")}
        style={flex.share}
        testID="home-flashcards"
      />
      <Button
        kind="secondary"
        label={t("challenge.title")}
        onPress={() => router.push("/challenge")}
        style={flex.share}
        testID="home-challenge"
      />
    </Row>
  );
}
