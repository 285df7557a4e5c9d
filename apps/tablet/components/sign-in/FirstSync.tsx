import { countOf } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, Notice, Spinner, Text } from "@/components/ui";
import { space } from "@/lib/design";
import { useEngine, useSyncStatus } from "@/lib/engine";
import { toastError } from "@/stores/prompts";
import { signOut } from "@/stores/session";

/** Shown until the catalogue and the customers are stored. History goes on arriving afterwards. */
export function FirstSync(): ReactNode {
  const { sync } = useEngine();
  const { running, pulled, lastError } = useSyncStatus();
  const stopped = !running && lastError !== null;
  return (
    <>
      <View style={styles.progress}>
        {!stopped && <Spinner />}
        <View style={styles.words}>
          <Text variant="section">Getting your tablet ready</Text>
          <Text role="status" tone="secondary">
            {stopped
              ? "What has arrived is kept, and the rest follows."
              : `${countOf(pulled.products, "product")} and ${countOf(pulled.customers, "customer")} so far`}
          </Text>
        </View>
      </View>
      {stopped && <Notice message={lastError} />}
      <ButtonRow>
        <Button variant="quiet" label="Sign out" onPress={() => signOut().catch(toastError)} />
        {stopped && <Button label="Try again" onPress={() => sync.now()} />}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: space.lg },
  words: { flex: 1 },
});
