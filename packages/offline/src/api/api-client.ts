import {
  type Credentials,
  type Session,
  type SyncPage,
  type SyncQuery,
  healthSchema,
  sessionSchema,
  receivedPageSchema,
} from "@sales-crm/domain";
import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from "axios";
import axiosRetry from "axios-retry";
import { z } from "zod";

import { type Reply, readReply } from "./reply";

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  /** Replaces the network, in tests. */
  adapter?: AxiosAdapter;
  timeoutMs?: number;
  retryDelayMs?: number;
}

const timedOut = ({ code }: AxiosError): boolean => code === "ECONNABORTED" || code === "ETIMEDOUT";

/** Never throws for what the network does: every call ends in a `Reply`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly timeoutMs: number;
  private readonly aborter = new AbortController();

  constructor({ serverUrl, token, adapter, timeoutMs = 15_000, retryDelayMs = 250 }: ApiOptions) {
    this.timeoutMs = timeoutMs;
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: timeoutMs,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: this.aborter.signal,
      adapter,
    });
    // Every write is idempotent, so a POST may be retried too. A timeout is left to the next round.
    axiosRetry(this.http, {
      retries: 2,
      shouldResetTimeout: true,
      retryDelay: (retry) => retry * retryDelayMs,
      retryCondition: (error) =>
        error.response ? error.response.status >= 500 : !timedOut(error) && !axios.isCancel(error),
    });
  }

  health(): Promise<Reply<z.output<typeof healthSchema>>> {
    const once = { timeout: this.timeoutMs / 3, "axios-retry": { retries: 0 } };
    return this.request({ url: "/health", ...once }, healthSchema);
  }

  signIn(credentials: Credentials): Promise<Reply<Session>> {
    return this.post("/auth/login", credentials, sessionSchema);
  }

  signOut(): Promise<Reply<unknown>> {
    return this.post("/auth/logout", {}, z.unknown());
  }

  pull(params: SyncQuery): Promise<Reply<SyncPage>> {
    // A page is far larger than anything else that crosses a weak signal.
    return this.request({ url: "/sync", params, timeout: this.timeoutMs * 4 }, receivedPageSchema);
  }

  post<Schema extends z.ZodType>(
    url: string,
    data: unknown,
    reply: Schema,
  ): Promise<Reply<z.output<Schema>>> {
    return this.request({ method: "POST", url, data }, reply);
  }

  /** A file's bytes, or null if the server has none there. Unlike the rest, it throws on failure. */
  async download(url: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const { status, data, headers } = await this.http.get<ArrayBuffer>(url, {
      responseType: "arraybuffer",
      timeout: this.timeoutMs * 4,
      validateStatus: (status) => status === 200 || status === 404,
    });
    const isOur404 = status === 404 && String(headers["content-type"]).includes("json");
    return isOur404 ? null : new Uint8Array(data);
  }

  /** Ends the requests under way, and any later one at once. */
  abort(): void {
    this.aborter.abort();
  }

  private async request<Schema extends z.ZodType>(
    config: AxiosRequestConfig,
    schema: Schema,
  ): Promise<Reply<z.output<Schema>>> {
    try {
      const { status, data } = await this.http.request(config);
      return readReply(status, data, schema);
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (error.response) return readReply(error.response.status, error.response.data, schema);
      const message = timedOut(error)
        ? "Head office did not answer in time."
        : "No connection to head office.";
      return { outcome: "unreachable", message };
    }
  }
}
