import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SignJWT } from 'jose';

const AUTHORITY = 'basicConstraints=critical,CA:TRUE';

/** Certificates shaped like the App Store's, under a root of the test's own. */
export const createSigners = (folder: string) => {
  writeFileSync(join(folder, 'openssl.cnf'), '[req]\ndistinguished_name=name\n[name]\n');
  const issue = (name: string, issuer: string | null, ...extensions: string[]) => {
    const command = `req -config openssl.cnf -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2
      -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : ''}
      ${extensions.map((extension) => `-addext ${extension}`).join(' ')}`;
    execFileSync('openssl', command.trim().split(/\s+/), { cwd: folder, stdio: 'pipe' });
  };
  const read = (file: string) => readFileSync(join(folder, file));
  const signer =
    (...chain: string[]) =>
    (payload: object) => {
      const x5c = chain.map((name) => new X509Certificate(read(`${name}.pem`)).raw.toString('base64'));
      return new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(read(`${chain[0]}.key`)));
    };

  for (const prefix of ['', 'other-']) {
    issue(`${prefix}root`, null, AUTHORITY);
    issue(`${prefix}middle`, `${prefix}root`, AUTHORITY, '1.2.840.113635.100.6.2.1=ASN1:NULL');
    issue(`${prefix}leaf`, `${prefix}middle`, '1.2.840.113635.100.6.11.1=ASN1:NULL');
  }
  issue('developer', 'middle', 'basicConstraints=CA:FALSE');
  return {
    apple: signer('leaf', 'middle', 'root'),
    impostors: [
      signer('other-leaf', 'other-middle', 'other-root'),
      signer('other-leaf', 'middle', 'root'),
      signer('developer', 'middle', 'root'),
    ],
  };
};
