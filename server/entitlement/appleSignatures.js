import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { invalidReceipt } from './storeCalls.js';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const CLOCK_SLACK_MS = 60_000;

const carries = (certificate, oid) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const issued = (issuer, certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const validAt = (time) => (certificate) =>
  Date.parse(certificate.validFrom) - CLOCK_SLACK_MS <= time &&
  time <= Date.parse(certificate.validTo) + CLOCK_SLACK_MS;

async function verifiedPayload(jws, rootFingerprint) {
  const chain = decodeProtectedHeader(jws).x5c.map(
    (der) => new X509Certificate(Buffer.from(der, 'base64')),
  );
  const [leaf, intermediate, root] = chain;
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = decodeJwt(jws);
  const isTrusted =
    chain.length === 3 &&
    root.fingerprint256.replaceAll(':', '') === rootFingerprint &&
    issued(root, intermediate) &&
    issued(intermediate, leaf) &&
    carries(intermediate, INTERMEDIATE_OID) &&
    carries(leaf, LEAF_OID) &&
    chain.every(validAt(payload.signedDate));
  return isTrusted ? payload : null;
}

/** The payload of a JWS that the App Store signed, under the root with that SHA-256 fingerprint. */
export async function readSigned(jws, rootFingerprint) {
  const payload = await verifiedPayload(jws, rootFingerprint).catch(() => null);
  if (!payload) throw invalidReceipt("wasn't signed by the App Store");
  return payload;
}
