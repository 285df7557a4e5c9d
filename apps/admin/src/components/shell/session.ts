import { type User, userSchema } from "@sales-crm/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { Refusal, SESSION_KEY, get, http, refresh } from "@/lib/api";

async function signedInAdmin(): Promise<User | null> {
  try {
    const user = await get("/auth/me", userSchema);
    return user.role === "admin" ? user : null;
  } catch (error) {
    if (error instanceof Refusal && error.code === "unauthenticated") return null;
    throw error;
  }
}

/** Its data is null when nobody is signed in. */
export const useSession = (): UseQueryResult<User | null> =>
  useQuery({ queryKey: SESSION_KEY, queryFn: signedInAdmin, staleTime: 60_000 });

export async function signIn(credentials: object): Promise<void> {
  await http.post("/auth/session", credentials);
  await refresh();
}

export async function signOut(): Promise<void> {
  await http.post("/auth/logout");
  // A fresh page leaves nothing in memory for the next person at this desk.
  location.assign("/admin/");
}
