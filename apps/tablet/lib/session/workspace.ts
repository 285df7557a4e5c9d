import { Engine, type PictureCache, keepPictures } from "@sales-crm/offline";
import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { openUserDatabase } from "@/lib/device/database";
import { pictureFolder } from "@/lib/device/picture-folder";
import { onReasonToSync } from "@/lib/device/signals";

import { createLocalQueries } from "./local-queries";
import type { StoredSession } from "./stored-session";

/** All that belongs to the signed-in user, and goes when they do. */
export interface Workspace {
  session: StoredSession;
  engine: Engine;
  pictures: PictureCache;
  queries: QueryClient;
  close(): Promise<void>;
}

/** Needs no network, and makes no request until `engine.sync.start()`. */
export async function openWorkspace(session: StoredSession): Promise<Workspace> {
  const { user, token, serverUrl } = session;
  const connection = await openUserDatabase(user.id);
  const engine = await Engine.open({
    connection,
    userId: user.id,
    api: { serverUrl, token },
    newId: randomUUID,
    deviceTime: Date.now,
  }).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const pictures = keepPictures(engine, pictureFolder);
  const queries = createLocalQueries(engine);
  const stopListening = onReasonToSync(() => engine.sync.request());
  return {
    session,
    engine,
    pictures,
    queries,
    async close() {
      stopListening();
      await engine.close();
      queries.clear();
    },
  };
}
