import type { ReactNode } from "react";

import { Button } from "@/components/ui";
import { reconnect } from "@/lib/device/calendar";
import { toastError } from "@/stores/prompts";

import { useRereadCalendar } from "./calendar-queries";

export function ReconnectButton(): ReactNode {
  const reread = useRereadCalendar();
  return (
    <Button
      variant="tinted"
      icon="calendar-outline"
      label="Reconnect calendar"
      onPress={() => reconnect().then(reread, toastError)}
    />
  );
}
