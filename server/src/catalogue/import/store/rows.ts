import type { ListingStatus } from '@student-career/contract/catalogue/listings';

import type { Provenance } from '../../listings/interpret';
import { contentValues, STORED_FIELDS } from '../../listings/row';
import { contentOf } from '../matching/candidates';
import type { Candidate } from '../matching/candidates';

/** A listing that is to be created or rewritten. */
export interface Entry extends Provenance {
  id: string;
  status: ListingStatus;
  candidate: Candidate;
  /** A source offers it. */
  isConfirmed: boolean;
}

/** Its row of each table as JSON, which costs the driver and the database far less than a parameter for each cell. */
export interface Rows {
  listing: string;
  imported: string;
}

const columnOf = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

const NAMES = [...STORED_FIELDS, 'id', 'orgId', 'status', 'closedBy', 'createdAt', 'confirmedAt'].map(
  (name) => [name, columnOf(name)] as const,
);

export const CONTENT_COLUMNS = STORED_FIELDS.map(columnOf);
export const INSERTED_COLUMNS = NAMES.map(([, column]) => column);

const listingRow = ({ id, status, candidate, owned, now, isConfirmed }: Entry): object => {
  const values: Record<string, unknown> = {
    ...contentValues(contentOf(candidate), { owned, now }),
    id,
    orgId: candidate.orgId,
    status,
    closedBy: status === 'closed' ? 'source' : null,
    createdAt: now,
    confirmedAt: isConfirmed ? now : null,
  };
  return Object.fromEntries(NAMES.map(([name, column]) => [column, values[name]]));
};

/** The database refuses JSON with half a character in it, which is what cutting a text short can leave. */
const ESCAPE_OR_HALF = /(\\\\)|\\ud[89a-f]\w\w/g;

const encoded = (row: object): string => JSON.stringify(row).replace(ESCAPE_OR_HALF, '$1');

/** Slow, since it reads the facts out of each text, so it runs in a thread. */
export const rowsOf = (entries: Entry[]): Rows[] =>
  entries.map((entry) => {
    const { identity, digest, fingerprint, active } = entry.candidate;
    return {
      listing: encoded(listingRow(entry)),
      imported: encoded({ opportunity_id: entry.id, identity, digest, fingerprint, is_active: active }),
    };
  });
