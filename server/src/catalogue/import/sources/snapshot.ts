// What follows from a file being all that its source offers.
import { Refusal } from '../../../platform/refusal';
import { titleWordsOf } from '../matching/identity';
import type { Change } from '../matching/plan';
import type { FileReading } from '../read-in-parts';
import { figure } from '../report';
import type { Stored } from '../store/stored';

export interface Snapshot {
  id: string;
  /** Its last file did, so one that does not may be cut. */
  endsWithNewline: boolean;
  /** The sender vouches for this file. */
  isConfirmed: boolean;
  /** How its sender does that. */
  confirmOption: string;
}

/** The listings that the source offered and no longer does. A refused row has not vanished. */
export const droppedBy = (reading: FileReading, changes: Change[], listings: Stored[]): Stored[] => {
  const rows = new Map(changes.map(({ stored, candidate }) => [stored, candidate]));
  const traces = new Set(reading.traces.filter(Boolean));
  const wasRefused = ({ identity }: Stored): boolean =>
    [identity.reference, identity.link, identity.text, titleWordsOf(identity).join(' ')].some((each) =>
      traces.has(each),
    );
  return listings.filter(
    (listing) => listing.isOffered && !(rows.get(listing)?.active ?? wasRefused(listing)),
  );
};

interface Effect {
  listings: Stored[];
  vanished: Stored[];
  now: Date;
}

const signOfLoss = (
  source: Snapshot,
  { notes, rowCount }: FileReading,
  effect: Effect,
): string | undefined => {
  // A listing past its deadline is expected to go.
  const countOpen = (listings: Stored[]): number =>
    listings.filter(
      ({ isOffered, status, expiresAt }) =>
        isOffered && status === 'open' && !(expiresAt && new Date(expiresAt) <= effect.now),
    ).length;
  const [closing, open] = [countOpen(effect.vanished), countOpen(effect.listings)];
  const { ending, statedRows = 0 } = notes;

  if (ending === 'short row' || (ending === 'whole row' && source.endsWithNewline)) {
    return 'The file seems to be cut short in its last row.';
  }
  if (closing > 0 && statedRows > rowCount) {
    return `The file says that there are ${figure(statedRows)} listings, and holds only ${figure(rowCount)}.`;
  }
  return closing > open / 2
    ? `The file would close ${figure(closing)} of the source's ${figure(open)} open listings.`
    : undefined;
};

export const doubtAbout = (source: Snapshot, reading: FileReading, effect: Effect): Refusal | undefined => {
  const sign = !source.isConfirmed && signOfLoss(source, reading, effect);
  return sign
    ? new Refusal(
        'CONFLICT',
        `${sign} Nothing was changed. If the file is right, send it once with ${source.confirmOption}.`,
      )
    : undefined;
};
