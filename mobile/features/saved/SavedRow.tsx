import type { SavedListing } from '@student-career/contract/discovery/saved';
import type { ReactElement } from 'react';

import { setSaved, trackListing } from '@/api/saved';
import AppText from '@/common/text/AppText';
import { calendarAction } from '@/features/listings/detail/calendarAction';
import ListingRow from '@/features/listings/ListingRow';
import { appliedAction } from '@/features/saved/appliedAction';
import { canRemind } from '@/features/saved/reminders';
import SavedNote from '@/features/saved/SavedNote';
import { attempt } from '@/utils/input/useAction';
import { useMenu } from '@/utils/overlays/useMenu';
import { relativeDay } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

interface SavedRowProps {
  listing: SavedListing;
  onEditNote: (listing: SavedListing) => void;
}

const SavedRow = ({ listing, onEditNote }: SavedRowProps): ReactElement => {
  const { id, title, note, remind, appliedAt } = listing;
  const showMenu = useMenu();
  const tracking = dotted(
    appliedAt && `Marked as applied ${relativeDay(appliedAt)}`,
    canRemind(listing) && !remind && 'Reminder off',
  );

  const openMenu = (): void =>
    showMenu(
      [
        { label: note ? 'Edit the note' : 'Add a note', onPress: () => onEditNote(listing) },
        canRemind(listing) && {
          label: remind ? 'Turn the reminder off' : 'Remind me before the deadline',
          onPress: () => attempt(() => trackListing(id, { remind: !remind })),
        },
        calendarAction(listing),
        appliedAction(listing),
        { label: 'Remove from Saved', destructive: true, onPress: () => setSaved(listing, false) },
      ],
      title,
    );

  return (
    <ListingRow listing={listing} onMenu={openMenu}>
      {tracking ? (
        <AppText variant="detail" color="muted" className="mt-1">
          {tracking}
        </AppText>
      ) : null}
      <SavedNote note={note} />
    </ListingRow>
  );
};

export default SavedRow;
