import { hash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '../../core/days.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

async function certify(name, { issuer, isAuthority, oid }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, new Uint8Array([5, 0]))] : []),
    ],
  });
  return { keys, certificate };
}

/** A chain of our own, shaped like the App Store's. */
export async function createAppleSigner({ leafOid = '1.2.840.113635.100.6.11.1' } = {}) {
  const root = await certify('Root', { isAuthority: true });
  const intermediate = await certify('Intermediate', {
    issuer: root,
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
  });
  const leaf = await certify('Leaf', { issuer: intermediate, isAuthority: false, oid: leafOid });
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    chain,
    rootFingerprint: hash('sha256', Buffer.from(root.certificate.rawData)).toUpperCase(),
    sign: (payload, x5c = chain) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
