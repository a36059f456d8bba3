import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useDeferredValue, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../base/button";
import { Prompt } from "../base/dialog";
import { goBack } from "../base/screen";

/** A browser's Back button goes round the navigator's guard, so it is turned into the app's own Back. */
function catchBrowserBack(): () => void {
  const guardedEntry = window.navigation?.currentEntry?.key;
  function listener(event: NavigateEvent): void {
    // Coming back from a screen above this one, such as a lesson's article, leaves nothing.
    if (window.navigation?.currentEntry?.key !== guardedEntry) return;
    if (event.navigationType !== "traverse" || !event.cancelable) return;
    event.preventDefault();
    goBack();
  }
  window.navigation?.addEventListener("navigate", listener);
  return () => window.navigation?.removeEventListener("navigate", listener);
}

/** Holds back a move away from this screen until the learner has answered. */
export function useLeaveGuard(guarded: boolean, about: "challenge" | "plan"): ReactElement | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  // Arming it renders the whole navigator, which must not hold up the tap that did it.
  const armed = useDeferredValue(guarded);
  usePreventRemove(armed, ({ data }) => setHeldBack(data.action));
  useEffect(() => (armed && Platform.OS === "web" ? catchBrowserBack() : undefined), [armed]);
  if (!heldBack) return undefined;

  const stay = (): void => setHeldBack(undefined);
  return (
    <Prompt title={t(`leave.${about}.title`)} text={t(`leave.${about}.text`)} onDismiss={stay}>
      <Button label={t("leave.stay")} onPress={stay} />
      <Button
        kind="danger"
        label={t("leave.go")}
        onPress={() => {
          stay();
          navigation.dispatch(heldBack);
        }}
        testID="leave"
      />
    </Prompt>
  );
}
