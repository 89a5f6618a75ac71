import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { SPACING } from "@/theme/metrics";

import { useRevealFocusedField } from "../keyboard/useRevealFocusedField";
import { useScrollProps } from "../useScrollProps";
import type { PageProps } from "./Page";
import { PageFrame } from "./PageFrame";
import { PageHeading } from "./PageHeading";
import { usePageContentStyle } from "./usePageContentStyle";

type ListPageProps<Item> = PageProps & Omit<FlatListProps<Item>, "ListHeaderComponent" | "children">;

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A page whose content is a virtualised list. `children` come between the heading and the first row. */
export function ListPage<Item>({
  kicker,
  title,
  titleTestID,
  actions,
  children,
  ...listProps
}: ListPageProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const revealProps = useRevealFocusedField((offset) => listRef.current?.scrollToOffset({ offset }));
  return (
    <PageFrame actions={actions}>
      <FlatList
        ref={listRef}
        {...useScrollProps()}
        {...revealProps}
        contentContainerStyle={usePageContentStyle()}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeading kicker={kicker} title={title} titleTestID={titleTestID} />
            {children}
          </View>
        }
        {...listProps}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.betweenCards, marginBottom: SPACING.betweenCards },
  separator: { height: 10 },
});
