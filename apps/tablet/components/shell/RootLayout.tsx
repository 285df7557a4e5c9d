import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme, Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Button, EmptyState, Screen } from "@/components/ui";
import { PromptHost } from "@/components/ui/PromptHost";
import { ThemeProvider } from "@/components/ui/ThemeProvider";
import { darkPalette, lightPalette } from "@/lib/design";
import { fontFiles } from "@/lib/design/fonts";
import { startAfresh } from "@/lib/device/instance";
import { keepAppForOfflineStart } from "@/lib/device/offline-start";
import { startSession, useSession } from "@/stores/session";

void SplashScreen.preventAutoHideAsync();

const navigationThemes = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightPalette.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkPalette.page } },
};

export function RootLayout(): ReactNode {
  const theme = navigationThemes[useColorScheme() === "dark" ? "dark" : "light"];
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const starting = useSession((state) => state.phase === "starting");
  const canDraw = (fontsLoaded || fontError !== null) && !starting;

  useEffect(() => {
    keepAppForOfflineStart();
    void startSession();
  }, []);

  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <StatusBar style="auto" />
      {/* One for the whole app: every screen and sheet then ends where the keyboard begins. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <NavigationTheme value={theme}>
          <ThemeProvider>
            {canDraw && <Routes />}
            <PromptHost />
          </ThemeProvider>
        </NavigationTheme>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function Routes(): ReactNode {
  const session = useSession();
  if (session.phase === "openElsewhere") {
    return (
      <Screen>
        <EmptyState
          icon="copy-outline"
          title="Sales CRM is open in another tab"
          message="Carry on there, or close that tab and this one takes over."
        />
      </Screen>
    );
  }
  if (session.phase === "cannotStart") {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="Sales CRM could not open its data"
          message={session.reason}
          action={<Button label="Try again" onPress={() => startAfresh(startSession)} />}
        />
      </Screen>
    );
  }
  const working = session.phase === "working";
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={working}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!working}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
