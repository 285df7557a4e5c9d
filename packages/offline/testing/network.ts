import { type AxiosAdapter, AxiosError, CanceledError } from "axios";

export interface ApiRequest {
  method: string;
  path: string;
  query?: Record<string, string | undefined>;
  token?: string;
  body?: unknown;
}

export interface ApiAnswer {
  status: number;
  body: unknown;
}

/** Anything that answers the API: the fake, or a real server over HTTP. */
export type Transport = (request: ApiRequest) => Promise<ApiAnswer>;

/** Stands between the tablet and the server. `pass` lets the request through. */
export type Fault = (pass: () => Promise<ApiAnswer>) => Promise<ApiAnswer>;

/** A path, such as "/orders", or any test of the request. */
export type Match = string | ((request: ApiRequest) => boolean);

class Silence extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

const loseRequest: Fault = () => Promise.reject(new Silence(AxiosError.ERR_NETWORK));
const hang: Fault = () => Promise.reject(new Silence(AxiosError.ECONNABORTED));

export const faults = {
  loseRequest,
  /** The server does the work, and the tablet never hears. */
  loseReply: ((pass) => pass().then(() => loseRequest(pass))) as Fault,
  /** Ends as a timeout does, without the wait. */
  hang,
  hangAfterCommit: ((pass) => pass().then(() => hang(pass))) as Fault,
  delay:
    (milliseconds: number): Fault =>
    (pass) =>
      new Promise((resolve) => setTimeout(resolve, milliseconds)).then(pass),
  /** An error in the API's own shape: a 4xx rejects, a 5xx fails. */
  apiError:
    (status: number, code = "internal", message = `Refused with ${status}`): Fault =>
    async () => ({ status, body: { error: { code, message } } }),
  /** A Wi-Fi login page, or a proxy's error page. */
  htmlPage:
    (status: number): Fault =>
    async () => ({ status, body: "<!doctype html><h1>Guest Wi-Fi</h1>" }),
};

interface Rule {
  match: Match;
  fault: Fault;
  timesLeft: number;
}

/** One tablet's way to a server, on which requests can be delayed, lost or rejected. */
export class Network {
  offline = false;
  /** Every request that the tablet made, whether or not it arrived. */
  readonly requests: ApiRequest[] = [];
  private rules: Rule[] = [];

  constructor(private readonly transport: Transport) {}

  /** The API client tries a lost request or a 5xx three times, and each try counts. */
  inject(fault: Fault, match: Match = () => true, times = Infinity): void {
    this.rules.push({ match, fault, timesLeft: times });
  }

  /** Keeps back the answer to the next such request, once the server has done its work. */
  hold(match: Match): { reached: Promise<void>; release: () => void } {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const reached = new Promise<void>((resolve) => {
      const fault: Fault = async (pass) => {
        const answer = await pass();
        resolve();
        await released;
        return answer;
      };
      this.inject(fault, match, 1);
    });
    return { reached, release };
  }

  heal(): void {
    this.offline = false;
    this.rules = [];
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const signal = config.signal as AbortSignal | undefined;
    let onAbort!: () => void;
    const aborted = new Promise<never>((_, reject) => {
      onAbort = () => reject(new CanceledError(undefined, config));
    });
    signal?.addEventListener("abort", onAbort);
    const request: ApiRequest = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params,
      token: config.headers.Authorization?.toString().replace("Bearer ", ""),
      body: config.data === undefined ? undefined : JSON.parse(config.data),
    };
    try {
      const { status, body } = await Promise.race([this.send(request), aborted]);
      const response = { status, statusText: "", headers: {}, config, data: JSON.stringify(body) };
      if (config.validateStatus?.(status) ?? true) return response;
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    } catch (error) {
      throw error instanceof Silence ? new AxiosError(error.message, error.code, config) : error;
    } finally {
      signal?.removeEventListener("abort", onAbort);
    }
  };

  private send(request: ApiRequest): Promise<ApiAnswer> {
    this.requests.push(request);
    const pass = (): Promise<ApiAnswer> => this.transport(request);
    if (this.offline) return loseRequest(pass);
    const rule = this.rules.find(
      ({ match, timesLeft }) =>
        timesLeft > 0 && (typeof match === "string" ? match === request.path : match(request)),
    );
    if (!rule) return pass();
    rule.timesLeft -= 1;
    return rule.fault(pass);
  }
}
