import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Sense } from "@/lib/rules/dictionary";
import { meetSense } from "@/lib/rules/word-entries";
import { SPACE } from "@/lib/theme/metrics";
import { Card } from "../base/layout";
import { SaveAction } from "../common/save-word";
import { FoldingWordEntry } from "../common/word-entry";

export function SenseRow({ sense }: { sense: Sense }): ReactElement {
  const word = meetSense(sense);
  return (
    <Card style={styles.card} testID={`sense-row-${sense.id}`}>
      <FoldingWordEntry word={word}>
        <SaveAction word={word} />
      </FoldingWordEntry>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.s, paddingRight: SPACE.xs },
});
