import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import logo from "@/assets/logo.png";
import { WorkspaceProvider } from "@/components/shell/WorkspaceProvider";
import { Card, Screen, Text } from "@/components/ui";
import { space } from "@/lib/design";
import { useSession } from "@/stores/session";

import { FirstSync } from "./FirstSync";
import { SignInForm } from "./SignInForm";

export function SignInScreen(): ReactNode {
  const session = useSession();
  return (
    <Screen>
      <View style={styles.place}>
        <View style={styles.brand}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text role="heading" variant="page">
            Sales CRM
          </Text>
          <Text tone="secondary">Take orders with or without a signal.</Text>
        </View>
        <Card raised style={styles.card}>
          {session.phase === "signedOut" ? (
            <SignInForm notice={session.notice} storeFailed={session.storeFailed} />
          ) : (
            <WorkspaceProvider>
              <FirstSync />
            </WorkspaceProvider>
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxl,
    paddingVertical: space.xxl,
  },
  brand: { alignItems: "center" },
  logo: { width: 64, height: 64, marginBottom: space.md },
  card: { width: "100%", maxWidth: 440, padding: space.xxl, gap: space.lg },
});
