import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

import { NextCallPrompt } from "@/components/calls/NextCallPrompt";
// Routes load when first opened. The pad's code is loaded now, before a buyer is waiting for it.
import "@/components/pad/OrderPadScreen";
import { BehindDialogs } from "@/components/ui/Dialog";
import { useCatalogueAhead } from "@/lib/catalogue";
import { useSettingsQuery } from "@/lib/engine";

import { BannerFrame } from "./BannerFrame";
import { WorkspaceProvider } from "./WorkspaceProvider";

export function SignedInLayout(): ReactNode {
  return (
    <WorkspaceProvider>
      <Screens />
    </WorkspaceProvider>
  );
}

function Screens(): ReactNode {
  useCatalogueAhead();
  if (useSettingsQuery().isPending) return null;
  return (
    // Sheets are drawn here, where they can reach the engine.
    <Portal.Host>
      <BehindDialogs>
        <BannerFrame>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            {/* A swipe there turns the slide. */}
            <Stack.Screen name="customers/[id]/present" options={{ gestureEnabled: false }} />
          </Stack>
        </BannerFrame>
      </BehindDialogs>
      <NextCallPrompt />
    </Portal.Host>
  );
}
