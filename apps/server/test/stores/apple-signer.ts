import { X509Certificate } from "node:crypto";
import jsonwebtoken from "jsonwebtoken";
import { KJUR } from "jsrsasign";
import { generateKeyPair } from "./mock-server";

const CA_EXTENSION = { extname: "basicConstraints", cA: true };
const DER_NULL = "0500";

/** The markers that Apple's verifier requires on the intermediate and leaf certificates. */
const INTERMEDIATE_EXTENSION = { extname: "1.2.840.113635.100.6.2.1", extn: DER_NULL };
const LEAF_EXTENSION = { extname: "1.2.840.113635.100.6.11.1", extn: DER_NULL };

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPair("ec");
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Generates a certificate chain shaped like Apple's, and signs payloads with its leaf. */
export function createAppleSigner(ocspUrl?) {
  const ocspExtensions = ocspUrl
    ? [{ extname: "authorityInfoAccess", array: [{ ocsp: ocspUrl }] }]
    : [];
  const root = issueCertificate("Root", [CA_EXTENSION]);
  const intermediate = issueCertificate(
    "Issuer",
    [CA_EXTENSION, INTERMEDIATE_EXTENSION, ...ocspExtensions],
    root,
  );
  const leaf = issueCertificate("Leaf", [LEAF_EXTENSION, ...ocspExtensions], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: "ES256", header: { x5c } }),
  };
}
