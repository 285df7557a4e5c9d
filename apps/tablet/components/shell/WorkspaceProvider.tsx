import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { WorkspaceContext } from "@/lib/engine";
import { useSession } from "@/stores/session";

/** Draws nothing once the user has gone, so no screen ever meets a closed engine. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const workspace = useSession((state) => ("workspace" in state ? state.workspace : null));
  if (!workspace) return null;
  return (
    <WorkspaceContext key={workspace.session.token} value={workspace}>
      <QueryClientProvider client={workspace.queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
