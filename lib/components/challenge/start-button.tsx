import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RoundRequest } from "@/lib/state/challenge";
import { Button } from "../base/button";

/** A round may have to wait for the dictionary or the server. */
export type Starter = { building: boolean; onStart: (request: RoundRequest) => void };

type Props = Starter & ComponentProps<typeof Button> & { request: RoundRequest };

export function StartButton({ building, onStart, request, label, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={building ? t("challenge.building") : label}
      aria-busy={building}
      onPress={() => onStart(request)}
      {...rest}
    />
  );
}
