import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { onTestFinished } from "vitest";

export const APPLICATION_ID = "app.facewise";
export const PRODUCT_ID = "pro.weekly";
export const NOW = new Date("2030-06-15T12:00:00Z");
export const PAST = new Date("2030-06-14T12:00:00Z");
export const FUTURE = new Date("2030-06-20T12:00:00Z");

/** Generates a P-256 or RSA key pair as PEM. */
export function generateKeyPair(type: "ec" | "rsa") {
  return generateKeyPairSync(type, {
    namedCurve: "P-256",
    modulusLength: 2048,
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
}

/**
 * Starts a JSON server on loopback for the current test. `getResponse` returns `{ status, body }`,
 * or "no_response" to leave the request unanswered.
 */
export async function startMockServer(getResponse) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    const mockResponse = getResponse(request);
    if (mockResponse === "no_response") return;
    response.writeHead(mockResponse.status, { "content-type": "application/json" });
    response.end(JSON.stringify(mockResponse.body ?? {}));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
