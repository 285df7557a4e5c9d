import { type Credentials, countOf } from "@sales-crm/domain";
import { ApiClient, messageOf } from "@sales-crm/offline";
import { create } from "zustand";

import { becomeOnlyInstance } from "@/lib/device/instance";
import { forgetSession, readSession, storeSession } from "@/lib/session/stored-session";
import { type Workspace, openWorkspace } from "@/lib/session/workspace";

import { loadPreferences, setPreferences } from "./preferences";
import { toast } from "./prompts";

type SessionState =
  | { phase: "starting" | "openElsewhere" }
  | { phase: "cannotStart"; reason: string }
  | { phase: "signedOut"; notice?: string; storeFailed?: boolean }
  | { phase: "firstSync" | "working"; workspace: Workspace };

export const useSession = create<SessionState>(() => ({ phase: "starting" }));

const become = (state: SessionState): void => useSession.setState(state, true);

export function currentWorkspace(): Workspace | null {
  const state = useSession.getState();
  return "workspace" in state ? state.workspace : null;
}

/** The last workspace's closing, which must end before its database is opened again. */
let closing: Promise<void> = Promise.resolve();

/** Opens the stored session, with or without a network. Safe to call again after a failure. */
export async function startSession(): Promise<void> {
  if (currentWorkspace()) return;
  become({ phase: "starting" });
  try {
    await becomeOnlyInstance(() => become({ phase: "openElsewhere" }));
    const [session] = await Promise.all([readSession().catch(() => undefined), loadPreferences()]);
    if (session) enter(await openWorkspace(session));
    else become({ phase: "signedOut", storeFailed: session === undefined });
  } catch (error) {
    become({ phase: "cannotStart", reason: messageOf(error) });
  }
}

/** Throws an error whose message is for the rep. */
export async function signIn(serverUrl: string, credentials: Credentials): Promise<void> {
  const reply = await new ApiClient({ serverUrl }).signIn(credentials);
  if (reply.outcome !== "ok") throw new Error(reply.message);
  const session = { ...reply.value, serverUrl };
  await closing;
  // First, so that a session whose data cannot be opened is never the one that the app starts with.
  const workspace = await openWorkspace(session);
  setPreferences({ serverAddress: serverUrl, lastEmail: credentials.email });
  await storeSession(session).catch(() =>
    toast("This tablet could not keep your sign-in, so it will ask again when the app restarts."),
  );
  enter(workspace);
}

/** Unsent work stays in the user's database, and goes when they are back. */
export async function signOut(): Promise<void> {
  const workspace = currentWorkspace();
  if (!workspace) return;
  await forgetSession();
  const { serverUrl, token } = workspace.session;
  await leave(workspace, "You are signed out.");
  void new ApiClient({ serverUrl, token }).signOut();
}

function enter(workspace: Workspace): void {
  const { sync } = workspace.engine;
  become({ phase: sync.status.ready ? "working" : "firstSync", workspace });

  const stopWatching = sync.statusChanges.subscribe(({ unauthorised, ready }) => {
    if (currentWorkspace() !== workspace) return stopWatching();
    if (unauthorised) {
      stopWatching();
      void expire(workspace);
    } else if (ready && useSession.getState().phase === "firstSync") {
      become({ phase: "working", workspace });
    }
  });
  sync.start();
}

async function expire(workspace: Workspace): Promise<void> {
  // A token that cannot be removed is harmless: the server no longer takes it.
  await forgetSession().catch(() => undefined);
  await leave(workspace, "Your sign-in has ended.");
}

async function leave(workspace: Workspace, reason: string): Promise<void> {
  const { waiting, failed } = await workspace.engine.outbox.counts();
  const unsent = waiting + failed;
  const kept = `This tablet keeps ${countOf(unsent, "unsent item")} until ${workspace.session.user.name} signs in again.`;
  become({ phase: "signedOut", notice: unsent > 0 ? `${reason} ${kept}` : reason });
  // All is committed by now, so a failure to close must not keep the next user out.
  closing = workspace.close().catch(() => undefined);
  await closing;
}
