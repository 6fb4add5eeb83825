import type { NetworkStatus } from "../../src/app/services/device";

export interface HttpRequest {
  readonly method: string;
  readonly path: string;
  readonly headers: Headers;
  readonly body: unknown;
  /** `Date.now()` when the app sent the request. */
  readonly sentAt: number;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal | null | undefined) {
  return new Promise<void>((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener("abort", () => reject(signal.reason));
    if (delayMs === 0) resolve();
    else if (delayMs < Infinity) setTimeout(resolve, delayMs);
  });
}

/** The connection between the app and one in-process server. It opens no socket. */
export class FakeNetwork implements NetworkStatus {
  /** Every attempted request, including those made offline. */
  readonly requests: HttpRequest[] = [];
  /** Time until the server receives a request. A request aborted earlier never arrives. */
  requestDelayMs = 0;
  /** Time until the app receives a response. `Infinity` loses the response. */
  responseDelayMs = 0;
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly handleRequest;

  constructor(handleRequest: (request: HttpRequest) => Promise<Response>) {
    this.handleRequest = handleRequest;
  }

  addListener(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  fetch = async (url: unknown, { method = "GET", headers, body, signal }: RequestInit = {}) => {
    const request = {
      method,
      path: new URL(String(url)).pathname,
      headers: new Headers(headers),
      body: typeof body === "string" ? JSON.parse(body) : undefined,
      sentAt: Date.now(),
    };
    this.requests.push(request);

    await waitUnlessAborted(this.requestDelayMs, signal);
    this.assertOnline();
    const response = await this.handleRequest(request);
    await waitUnlessAborted(this.responseDelayMs, signal);
    this.assertOnline();
    return response;
  };

  listRequests(method: "GET" | "POST" | "DELETE") {
    return this.requests.filter((request) => request.method === method);
  }

  private assertOnline() {
    if (!this.isOnline) throw new TypeError("Network request failed");
  }
}
