import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MissingPage } from "@/lib/components/common/article-gate";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return <MissingPage text={t("problems.noPage")} />;
}
