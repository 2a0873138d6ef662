import type { ListingContent, ListingStatus } from '@student-career/contract/catalogue/listings';

import type { Provenance } from '../../listings/interpret';
import { contentValues, STORED_FIELDS } from '../../listings/row';
import type { Identity } from '../matching/identity';

/** A listing that is to be created or rewritten. */
export interface Entry extends Provenance {
  id: string;
  orgId: string;
  status: ListingStatus;
  content: ListingContent;
  identity: Identity;
  digest: string;
}

/** Each table's rows as one JSON parameter, which costs the driver and the database far less than one for each cell. */
export interface Rows {
  listings: Uint8Array;
  sources: Uint8Array;
}

const columnOf = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

const NAMES = [...STORED_FIELDS, 'id', 'orgId', 'status', 'closedBy', 'createdAt'].map(
  (name) => [name, columnOf(name)] as const,
);

export const CONTENT_COLUMNS = STORED_FIELDS.map(columnOf);
export const INSERTED_COLUMNS = NAMES.map(([, column]) => column);

const listingRow = ({ id, orgId, status, content, owned, now }: Entry): object => {
  const values: Record<string, unknown> = {
    ...contentValues(content, { owned, now }),
    id,
    orgId,
    status,
    closedBy: status === 'closed' ? 'source' : null,
    createdAt: now,
  };
  return Object.fromEntries(NAMES.map(([name, column]) => [column, values[name]]));
};

/** The database refuses JSON with half a character in it, which is what cutting a text short can leave. */
const ESCAPE_OR_HALF = /(\\\\)|\\ud[89a-f]\w\w/g;

const encoded = (rows: object[]): Uint8Array =>
  new TextEncoder().encode(JSON.stringify(rows).replace(ESCAPE_OR_HALF, '$1'));

/** Slow, since it reads the facts out of each text, so it runs in a thread. */
export const rowsOf = (entries: Entry[]): Rows => ({
  listings: encoded(entries.map(listingRow)),
  sources: encoded(entries.map(({ id, identity, digest }) => ({ opportunity_id: id, identity, digest }))),
});
