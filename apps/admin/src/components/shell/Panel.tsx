"use client";

import { QueryClientProvider } from "@tanstack/react-query";
import { Activity, type ReactNode, useState } from "react";
import { Toaster } from "sonner";

import { AskProvider } from "@/components/ui/Ask";
import { Loaded } from "@/components/ui/Loaded";
import { queryClient } from "@/lib/api";

import { Frame } from "./Frame";
import { SignIn } from "./SignIn";
import { useSession } from "./session";

export function Panel({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <SessionGate>
        <AskProvider>
          <Frame>{children}</Frame>
        </AskProvider>
      </SessionGate>
      <Toaster theme="system" position="bottom-center" className="font-sans! print:hidden" />
    </QueryClientProvider>
  );
}

/**
 * Sign-in takes the page's place at the page's own address. A page whose session has ended is only
 * hidden, so a half-filled form is still there afterwards.
 */
function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [hasEntered, setHasEntered] = useState(false);
  if (session.data && !hasEntered) setHasEntered(true);

  return (
    <Loaded query={session}>
      {(user) => (
        <>
          {!user && <SignIn sessionEnded={hasEntered} />}
          {hasEntered && <Activity mode={user ? "visible" : "hidden"}>{children}</Activity>}
        </>
      )}
    </Loaded>
  );
}
