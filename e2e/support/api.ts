import type { ErrorReply } from "@sales-crm/domain";

/* eslint-disable @typescript-eslint/no-explicit-any -- a reply is whatever JSON the route sends */
export interface Answer<Body = any> {
  status: number;
  headers: Headers;
  body: Body;
}

export class Refusal extends Error {
  readonly status: number;
  readonly code?: string;

  constructor(what: string, { status, body }: Answer<Partial<ErrorReply> | undefined>) {
    super(`${what} answered ${status}: ${body?.error?.message}`);
    this.status = status;
    this.code = body?.error?.code;
  }
}

/** Leaves out what is not given. */
export function withQuery(path: string, query: Record<string, string | undefined> = {}): string {
  const given = Object.entries(query).filter(([, value]) => value) as [string, string][];
  return `${path}?${new URLSearchParams(given)}`;
}

/** The server's routes as one user. Bodies are in their wire form, with money as text. */
export class Api {
  constructor(
    /** Read at each request, since a restarted server may have another address. */
    readonly server: { url: string },
    readonly token?: string,
  ) {}

  /** Gives whatever the server answers. Text and forms are sent as they are, the rest as JSON. */
  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.server.url + path, {
      method,
      redirect: "manual",
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { "content-type": "application/json" }),
        ...headers,
      },
      body: isForm || typeof body === "string" ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const content = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: content };
  }

  get<Body = any>(path: string): Promise<Body> {
    return this.expectSuccess("GET", path);
  }

  post<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.expectSuccess("POST", path, body);
  }

  patch<Body = any>(path: string, body: unknown): Promise<Body> {
    return this.expectSuccess("PATCH", path, body);
  }

  delete(path: string): Promise<unknown> {
    return this.expectSuccess("DELETE", path);
  }

  private async expectSuccess<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300) throw new Refusal(`${method} ${path}`, answer);
    return answer.body;
  }
}

/** A multipart form with one `file`. */
export function fileForm(
  name: string,
  content: string | Uint8Array,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set("file", new Blob([content as BlobPart]), name);
  return form;
}

/** Calls `work` for each index below `count`, with `width` calls under way at a time. */
export async function inParallel(
  count: number,
  width: number,
  work: (index: number) => Promise<unknown>,
): Promise<void> {
  let next = 0;
  const worker = async (): Promise<void> => {
    while (next < count) await work(next++);
  };
  await Promise.all(Array.from({ length: width }, worker));
}
