import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "@/lib/i18n";
import type { BillingPlan } from "@/lib/rules/billing";
import { SINGLE_ROW } from "@/lib/rules/records";
import { logFailure } from "@/lib/services/log";
import { useCatalogue } from "@/lib/state/catalogue";
import {
  billing,
  buyPremium,
  noteLapseTold,
  restorePremium,
  useLapse,
  usePremium,
  type BillingOutcome,
} from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { Button } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Icon } from "../base/icon";
import { Card, flex, Row } from "../base/layout";
import { EmptyState, Notice } from "../base/notice";
import { Body, Footer, goBack, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

/** Says that Premium has ended, on the first Paywall after it did. */
function LapseNote(): ReactElement | null {
  const { t } = useTranslation();
  const [untold] = useState(useLapse() === "untold");
  useEffect(() => {
    if (untold) noteLapseTold();
  }, [untold]);
  return untold ? <Notice icon="lock" text={t("paywall.lapsed")} testID="paywall-lapsed" /> : null;
}

function Offer(): ReactElement {
  const { t } = useTranslation();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const [plans, setPlans] = useState<BillingPlan[]>([]);
  const [picked, setPicked] = useState<BillingPlan>();
  const [state, setState] = useState<BillingOutcome | "busy">();
  const plan = picked ?? plans.at(-1);
  const counts = {
    all: articles.length,
    exam: articles.filter(({ examLength }) => examLength).length,
    free: articles.filter(({ isPremium }) => !isPremium).length,
  };

  useEffect(() => {
    billing.getPlans().then(setPlans, (error: unknown) => {
      logFailure(error);
      setState("failed");
    });
  }, []);

  async function run(action: () => Promise<BillingOutcome>): Promise<void> {
    setState("busy");
    const outcome = await action();
    setState(outcome);
    if (outcome === "cancelled") goBack();
  }

  const priceOf = ({ period, price }: BillingPlan): string => t(`paywall.${period}.price`, { price });

  return (
    <>
      <Body>
        <LapseNote />
        {billing.isSandbox && <Notice text={t("paywall.sandbox")} />}
        <Card>
          <AppText variant="title">{t("paywall.headline", counts)}</AppText>
          {(["levels", "exam", "offline"] as const).map((benefit) => (
            <Row key={benefit} style={flex.top}>
              <Icon name="check" size={22} tone="accent" />
              <AppText style={flex.fill}>{t(`paywall.benefits.${benefit}`, counts)}</AppText>
            </Row>
          ))}
          <AppText variant="small" tone="muted">
            {t("paywall.free", counts)}
          </AppText>
        </Card>
        <ChoiceList
          label={t("paywall.plans")}
          values={plans}
          chosen={plan}
          onChoose={setPicked}
          nameOf={({ period }) => t(`paywall.${period}.name`)}
          detailOf={priceOf}
        />
      </Body>
      <Footer>
        {(state === "failed" || state === "offline" || state === "nothing") && (
          <Notice problem text={t(`paywall.${state}`)} testID="paywall-problem" />
        )}
        <Button
          // On a small screen the chosen plan can be out of view.
          label={plan ? `${t("paywall.buy")} · ${priceOf(plan)}` : t("paywall.buy")}
          disabled={!plan || state === "busy"}
          onPress={() => plan && void run(() => buyPremium(plan.productId))}
          testID="paywall-buy"
        />
        <Button
          kind="quiet"
          label={t("paywall.restore")}
          disabled={state === "busy"}
          onPress={() => void run(restorePremium)}
          testID="paywall-restore"
        />
      </Footer>
    </>
  );
}

export function Paywall(): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { article } = useLocalSearchParams<{ article?: string }>();
  const premium = usePremium();
  const expiresAt = useRecords(({ entitlement }) => entitlement.get(SINGLE_ROW)?.expiresAt);
  if (premium && article) return <Redirect href={{ pathname: "/article/[id]", params: { id: article } }} />;

  return (
    <Screen>
      <Header title={t("paywall.title")} />
      {premium ? (
        <EmptyState
          icon="premium"
          text={
            expiresAt
              ? t("paywall.activeUntil", { date: formatTime(expiresAt, language, "long") })
              : t("paywall.active")
          }
          testID="premium-active"
        >
          <Button label={t("common.done")} onPress={goBack} />
        </EmptyState>
      ) : (
        <Offer />
      )}
    </Screen>
  );
}
