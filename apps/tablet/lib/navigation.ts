import { router } from "expo-router";

/** A screen that was opened by a link or a reload has nothing behind it, and leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
