import { searchListings } from '../../contract/src/discovery/search';
import type { Account } from '../support/accounts';
import type { TestServer } from '../support/server';
import type { UserFile } from './device/Device';
import type { Phone } from './device/Phone';

export const aPdf = (name = 'CV.pdf'): UserFile => ({
  name,
  mimeType: 'application/pdf',
  content: Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`),
});

export const download = async (server: TestServer, { token }: Account, url: string) => {
  const response = await fetch(server.url + url, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await response.arrayBuffer());
};

/** Starts the app on a sample listing, and opens its Apply sheet. */
export const startApplying = async (phone: Phone, { api }: Account) => {
  const title = 'Data Analyst Intern';
  const listing = (await api(searchListings, { query: { q: title } })).items.find(
    (found) => found.title === title,
  );
  await phone.start(`/opportunities/${listing.id}`);
  await phone.tap('Apply · 5 coins');
};

export const attach = async (phone: Phone, file: UserFile) => {
  phone.toPick.push(file);
  await phone.tap('Attach a file');
};
