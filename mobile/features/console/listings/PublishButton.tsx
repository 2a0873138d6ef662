import type { ManagedListing } from '@student-career/contract/console/listings';
import type { ReactElement } from 'react';

import { publish } from '@/api/consoleListings';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';

const publishKnowingly = async ({ id, warning }: ManagedListing): Promise<void> => {
  const question = { title: 'Publish it as entry level?', confirmLabel: 'Publish anyway' };
  if (warning && !(await confirm({ ...question, message: warning }))) return;
  await publish(id);
  showToast('Open for applications');
};

interface PublishButtonProps {
  listing: ManagedListing;
}

const PublishButton = ({ listing }: PublishButtonProps): ReactElement => {
  const { run, busy, error } = useAction(publishKnowingly, { inline: true });
  return (
    <>
      <FormError message={error ? messageOf(error) : undefined} />
      <Button
        label={listing.status === 'draft' ? 'Publish' : 'Reopen'}
        busy={busy}
        onPress={() => run(listing)}
      />
    </>
  );
};

export default PublishButton;
