import { verify } from 'node:crypto';

/** Returns the header and claims of an RS256 or ES256 `jwt`, or null when `publicKey` does not verify it. */
export function verifyJwt(jwt, publicKey) {
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  if (!verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))) {
    return null;
  }
  return { header: decodeSegment(header), claims: decodeSegment(claims) };
}

function decodeSegment(segment) {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}
