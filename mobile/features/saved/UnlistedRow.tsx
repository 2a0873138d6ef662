import type { SavedListing } from '@student-career/contract/discovery/saved';
import type { ReactElement } from 'react';

import { removeUnlisted } from '@/api/saved';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import SavedNote from '@/features/saved/SavedNote';
import { useAction } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { dotted } from '@/utils/wording/words';

const askThenRemove = async ({ id, note }: SavedListing): Promise<void> => {
  const agreed = await confirm({
    title: 'Remove from Saved?',
    message: `${note ? 'Your note goes with it. ' : ''}This cannot be undone.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (agreed) await removeUnlisted(id);
};

interface UnlistedRowProps {
  listing: SavedListing;
  onEditNote: (listing: SavedListing) => void;
}

/** A saved listing that its owner unpublished. It has no page, so the row opens its note. */
const UnlistedRow = ({ listing, onEditNote }: UnlistedRowProps): ReactElement => {
  const { title, orgName, note } = listing;
  const remove = useAction(askThenRemove);

  return (
    <Row
      leading={<Avatar square name={orgName} />}
      title={title}
      detail={dotted(orgName, 'No longer listed')}
      onPress={() => onEditNote(listing)}
      action={
        <IconButton
          icon="trash-outline"
          size={20}
          color="muted"
          label={`Remove ${title} from Saved`}
          onPress={() => remove.run(listing)}
        />
      }
    >
      <SavedNote note={note} />
    </Row>
  );
};

export default UnlistedRow;
