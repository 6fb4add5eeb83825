import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import * as z from "zod";
import type { AppStoreCredentials } from "../subscriptions/app-store";
import type { GooglePlayCredentials } from "../subscriptions/google-play";
import { parseEnvironment, type Environment } from "./environment";

const DEFAULT_APPLICATION_ID = "app.facewise";

/** A schema from a path to its parsed content. A parser's message can quote a key, so it is dropped. */
function createFileSchema<Content>(description: string, parseContent: (bytes: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

/** Returns `pem`, or throws unless it is a private key of `keyType`. */
function validatePrivateKey(pem: string, keyType: "ec" | "rsa"): string {
  z.literal(keyType).parse(createPrivateKey(pem).asymmetricKeyType);
  return pem;
}

const certificateFileSchema = createFileSchema(
  "X.509 certificate",
  (bytes) => new X509Certificate(bytes).raw,
);

const appleSchema = z.object({
  APPLE_BUNDLE_ID: z.string().default(DEFAULT_APPLICATION_ID),
  APPLE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_PATH: createFileSchema(".p8 private key", (bytes) =>
    validatePrivateKey(bytes.toString(), "ec"),
  ),
  APPLE_ROOT_CERTIFICATE_PATHS: z
    .string()
    .transform((paths) => paths.split(",").map((path) => path.trim()))
    .pipe(z.array(certificateFileSchema)),
});

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => validatePrivateKey(pem, "rsa")),
});

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string().default(DEFAULT_APPLICATION_ID),
  GOOGLE_SERVICE_ACCOUNT_PATH: createFileSchema("JSON service account key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
});

function hasAnyVariable(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

/** Returns undefined if no App Store variable is set, and throws if only some are. */
export function readAppStoreCredentials(environment: Environment): AppStoreCredentials | undefined {
  if (!hasAnyVariable(appleSchema, environment)) return undefined;
  const variables = parseEnvironment(appleSchema, environment);
  return {
    bundleId: variables.APPLE_BUNDLE_ID,
    appAppleId: variables.APPLE_APP_ID,
    issuerId: variables.APPLE_ISSUER_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY_PATH,
    rootCertificates: variables.APPLE_ROOT_CERTIFICATE_PATHS,
  };
}

/** Returns undefined if no Google Play variable is set, and throws if only some are. */
export function readGooglePlayCredentials(
  environment: Environment,
): GooglePlayCredentials | undefined {
  if (!hasAnyVariable(googleSchema, environment)) return undefined;
  const variables = parseEnvironment(googleSchema, environment);
  const serviceAccount = variables.GOOGLE_SERVICE_ACCOUNT_PATH;
  return {
    packageName: variables.GOOGLE_PACKAGE_NAME,
    clientEmail: serviceAccount.client_email,
    privateKey: serviceAccount.private_key,
  };
}
