import { Fragment, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "./button";
import { Icon } from "./icon";
import { Column, flex, Row } from "./layout";
import { AppText } from "./text";

export type ChoiceProps<Value> = {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
  testIdOf?: (value: Value) => string;
  /** A further choice that the chosen value leads to. */
  underChosen?: ReactNode;
};

type GroupProps<Value> = ChoiceProps<Value> & {
  look: (value: Value, isChosen: boolean) => Pick<ComponentProps<typeof Touch>, "style" | "children">;
};

function Radios<Value>({
  values,
  chosen,
  onChoose,
  testIdOf,
  look,
  underChosen,
}: GroupProps<Value>): ReactElement[] {
  return values.map((value, at) => (
    <Fragment key={at}>
      <Touch
        role="radio"
        aria-checked={value === chosen}
        testID={testIdOf?.(value)}
        onPress={() => onChoose(value)}
        {...look(value, value === chosen)}
      />
      {value === chosen && underChosen}
    </Fragment>
  ));
}

/** A short choice: labelled chips that wrap. */
export function ChoiceChips<Value>(props: ChoiceProps<Value>): ReactElement {
  const { accent, well, line } = usePalette();
  return (
    <Column>
      <AppText bold>{props.label}</AppText>
      <Row wrap gap="xs" role="radiogroup" aria-label={props.label}>
        <Radios
          {...props}
          look={(value, isChosen) => ({
            style: [
              styles.chip,
              { backgroundColor: isChosen ? accent : well, borderColor: isChosen ? accent : line },
            ],
            children: <AppText tone={isChosen ? "onAccent" : "text"}>{props.nameOf(value)}</AppText>,
          })}
        />
      </Row>
    </Column>
  );
}

type ListProps<Value> = ChoiceProps<Value> & { detailOf?: (value: Value) => string; lang?: "en" };

/** A longer choice: one row each, with room for a line of explanation. */
export function ChoiceList<Value>({ detailOf, lang, ...props }: ListProps<Value>): ReactElement {
  const { accent, tint, card, line } = usePalette();
  return (
    <Column role="radiogroup" aria-label={props.label}>
      <Radios
        {...props}
        look={(value, isChosen) => ({
          style: [
            styles.row,
            { backgroundColor: isChosen ? tint : card, borderColor: isChosen ? accent : line },
          ],
          children: (
            <>
              <Icon name={isChosen ? "chosen" : "unchosen"} tone={isChosen ? "accent" : "muted"} />
              <View style={flex.fill}>
                <AppText bold={detailOf !== undefined} lang={lang}>
                  {props.nameOf(value)}
                </AppText>
                {detailOf && (
                  <AppText variant="small" tone="muted">
                    {detailOf(value)}
                  </AppText>
                )}
              </View>
            </>
          ),
        })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
