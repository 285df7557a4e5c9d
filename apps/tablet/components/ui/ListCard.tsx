import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/lib/design";

import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

interface ListCardProps<Item> {
  title: string;
  items: readonly Item[];
  /** Said in place of the rows when there are none. */
  empty: string;
  /** How many rows show before "Show more". */
  firstRows?: number;
  /** Lies between the title and the rows. */
  head?: ReactNode;
  children: (item: Item, index: number) => ReactNode;
}

/** A titled section of a page, with the first few of its rows. */
export function ListCard<Item>({
  title,
  items,
  empty,
  firstRows = 5,
  head,
  children,
}: ListCardProps<Item>): ReactNode {
  const [whole, setWhole] = useState(false);
  const toggle = whole ? "Show fewer" : "Show more";
  return (
    <Card flush role="region" aria-label={title} title={title}>
      {items.length > 0 ? (
        head
      ) : (
        <Text tone="secondary" style={styles.empty}>
          {empty}
        </Text>
      )}
      {(whole ? items : items.slice(0, firstRows)).map(children)}
      {items.length > firstRows && (
        <Button variant="plain" label={toggle} onPress={() => setWhole(!whole)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
