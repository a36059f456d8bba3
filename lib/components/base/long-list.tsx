import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";

const KEEP_OFFSET = { disabled: true };

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list of cards. It returns to the top when `question`, such as a search, changes. */
export function LongList<Item>({
  question,
  ...rest
}: FlashListProps<Item> & { question: string }): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);
  return (
    <FlashList
      ref={list}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  gap: { height: SPACE.s },
});
