import { X509Certificate } from 'node:crypto';

import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import type { Schema } from 'yup';

/**
 * Apple's marker extensions, as DER: 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1.
 * Without them, any developer's certificate under the same root would pass.
 */
const RECEIPT_SIGNER = Buffer.from('060a2a864886f76364060b01', 'hex');
const DEVELOPER_RELATIONS = Buffer.from('060a2a864886f76364060201', 'hex');

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

/** The payload of a JWS that the App Store signed. The root that comes with it is ignored in favour of ours. */
export const readSignedData = async <T>(
  jws: string,
  root: X509Certificate,
  schema: Schema<T>,
): Promise<T> => {
  const chain = decodeProtectedHeader(jws).x5c ?? [];
  const [leaf, intermediate] = chain
    .slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  const payload = decodeJwt<{ signedDate: number }>(jws);
  const wasValid = ({ validFrom, validTo }: X509Certificate): boolean =>
    Date.parse(validFrom) <= payload.signedDate && payload.signedDate <= Date.parse(validTo);

  const trusted =
    leaf?.raw.includes(RECEIPT_SIGNER) &&
    intermediate?.raw.includes(DEVELOPER_RELATIONS) &&
    isIssuedBy(leaf, intermediate) &&
    isIssuedBy(intermediate, root) &&
    [leaf, intermediate, root].every(wasValid);
  if (!leaf || !trusted) throw new Error('The data is not signed under APP_STORE_ROOT_FILE');
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return schema.validateSync(payload);
};
