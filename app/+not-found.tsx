import type { ReactElement } from "react";
import { MissingPage } from "@/lib/components/common/article-gate";
import { useWording } from "@/lib/i18n";

export default function NotFoundRoute(): ReactElement {
  const { t } = useWording();
  return <MissingPage text={t("problems.noPage")} />;
}
