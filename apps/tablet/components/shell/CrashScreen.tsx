import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { Button, EmptyState, Screen } from "@/components/ui";
import { ThemeProvider } from "@/components/ui/ThemeProvider";
import { currentWorkspace } from "@/stores/session";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);

  function tryAgain(): void {
    // A read that failed is cached, and would fail the screen again at once.
    currentWorkspace()?.queries.clear();
    void retry();
  }

  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          icon="warning-outline"
          tone="red"
          title="Something went wrong"
          message={`Your drafts and waiting orders are still on this tablet.\n\n${error.message}`}
          action={<Button label="Try again" onPress={tryAgain} />}
        />
      </Screen>
    </ThemeProvider>
  );
}
