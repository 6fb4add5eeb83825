import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { createAppleSigner } from "./apple-signer";
import { generateKeyPair } from "./mock-server";

/** Writes generated store credentials for the current suite, and returns their variables. */
export function createCredentialFiles() {
  const directory = mkdtempSync(join(tmpdir(), "facewise-credentials-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeFile(name, content) {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  }

  const serviceAccount = {
    client_email: "server@facewise.test",
    private_key: generateKeyPair("rsa").privateKey,
  };
  return {
    appleVariables: {
      APPLE_APP_ID: "1234567890",
      APPLE_ISSUER_ID: "issuer-id",
      APPLE_KEY_ID: "key-id",
      APPLE_PRIVATE_KEY_PATH: writeFile("key.p8", generateKeyPair("ec").privateKey),
      APPLE_ROOT_CERTIFICATE_PATHS: writeFile("root.cer", createAppleSigner().rootCertificate),
    },
    googleVariables: {
      GOOGLE_SERVICE_ACCOUNT_PATH: writeFile("account.json", JSON.stringify(serviceAccount)),
    },
  };
}
