import { type Customer, type Day, customerAddress } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { describeDay, describeDayOf } from "@/lib/dates";
import { space } from "@/lib/design";

/** Blank fields are left out. */
export function ContactDetails({ customer, today }: { customer: Customer; today: Day }): ReactNode {
  const { phone, email, lastVisitAt, nextCallDate } = customer;
  const facts = {
    Address: customerAddress(customer),
    Phone: phone,
    Email: email,
    "Last visit": lastVisitAt ? describeDayOf(lastVisitAt, today) : "None yet",
    "Next call": nextCallDate && nextCallDate >= today && describeDay(nextCallDate, today),
  };
  return (
    <Card role="region" aria-label="Contact details" style={styles.facts}>
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} style={styles.fact}>
            <Text variant="overline" tone="secondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xxxl },
  fact: { maxWidth: "100%" },
});
