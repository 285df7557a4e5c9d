import { type ErrorDetails, errorReplySchema } from "@sales-crm/domain";
import { QueryClient } from "@tanstack/react-query";
import axios, { type AxiosError } from "axios";
import type { z } from "zod";

export type Params = Record<string, string | number | undefined>;

/** The server's own answer that it will not do something, in words for the administrator. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly code: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** No answer, or one that did not come from our server, such as a proxy's error page. */
export class Unreachable extends Error {
  constructor() {
    super("The server cannot be reached. Check your connection, then try again.");
  }
}

export const SESSION_KEY = ["session"];

export const queryClient = new QueryClient({
  defaultOptions: {
    // The browser's idea of being offline is wrong for a server on the same computer.
    queries: {
      networkMode: "always",
      retry: (failures, error) => error instanceof Unreachable && failures < 1,
    },
    mutations: { networkMode: "always" },
  },
});

/** Reads again whatever is on screen. One record shows in many places, so all writes end here. */
export const refresh = (): Promise<void> => queryClient.invalidateQueries();

export const http = axios.create({ headers: { "X-Requested-With": "sales-crm" }, timeout: 30_000 });

http.interceptors.response.use(undefined, ({ response }: AxiosError) => {
  const refusal = errorReplySchema.safeParse(response?.data).data?.error;
  if (!refusal) throw new Unreachable();
  if (refusal.code === "unauthenticated") queryClient.setQueryData(SESSION_KEY, null);
  throw new Refusal(refusal.message, refusal.code, refusal.details);
});

export async function get<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  params?: Params,
): Promise<Reply> {
  return schema.parse((await http.get(path, { params })).data);
}

export const MEGABYTE = 1024 * 1024;

export async function upload(
  path: string,
  file: File,
  maxBytes: number,
  fields: Params = {},
): Promise<unknown> {
  // The server would refuse it too, but only after a long wait on a slow line.
  if (file.size > maxBytes)
    throw new Error(`${file.name} is over the limit of ${maxBytes / MEGABYTE} MB.`);
  return (await http.postForm(path, { ...fields, file }, { timeout: 0 })).data;
}

export const downloadUrl = (path: string, params: Params): string =>
  http.getUri({ url: path, params });
