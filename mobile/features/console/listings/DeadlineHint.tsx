import type { ManagedListing } from '@student-career/contract/console/listings';
import type { ReactElement } from 'react';

import { saveListing } from '@/api/consoleListings';
import Notice from '@/common/content/Notice';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { daysUntil, longDate } from '@/utils/wording/dates';

const askToConfirm = async ({ id, form }: ManagedListing, deadline: string): Promise<void> => {
  const title = `Close applications after ${longDate(deadline)}?`;
  const message = 'This counts as an edit, so imports leave the listing alone from then on.';
  if (await confirm({ title, message, confirmLabel: 'Set deadline' })) {
    attempt(() => saveListing(id, { ...form, deadline }));
  }
};

interface DeadlineHintProps {
  listing: ManagedListing;
}

/** Offers a closing date from the text as the deadline. */
const DeadlineHint = ({ listing }: DeadlineHintProps): ReactElement | null => {
  const hint = listing.deadlineHint;
  if (!hint) return null;
  if (daysUntil(hint.value) < 0) {
    return (
      <Notice tone="warn">{`Your text gives a closing date that has passed: “${hint.sentence}”`}</Notice>
    );
  }
  return (
    <Notice tone="info" action={{ label: 'Confirm', onPress: () => void askToConfirm(listing, hint.value) }}>
      {`Your text gives a closing date: “${hint.sentence}” It counts once you confirm it.`}
    </Notice>
  );
};

export default DeadlineHint;
