import type { Suspension } from '@student-career/contract/console/moderation';
import type { ReactElement } from 'react';

import { unsuspend, useSuspensions } from '@/api/moderation';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import { timeAgo } from '@/utils/wording/dates';

const drawRow = ({ id, name, avatarUrl, suspendedAt }: Suspension): ReactElement => (
  <Row
    leading={<Avatar name={name} url={avatarUrl} />}
    title={name}
    detail={`Suspended ${timeAgo(suspendedAt)}`}
    action={
      <Button
        small
        variant="secondary"
        className="ml-2 mr-2.5"
        label="Unsuspend"
        accessibilityLabel={`Unsuspend ${name}`}
        onPress={() => attempt(() => unsuspend(id).then(() => showToast(`${name} can sign in again`)))}
      />
    }
  />
);

const SuspendedList = (): ReactElement => (
  <PagedList
    list={useSuspensions()}
    renderItem={drawRow}
    empty={
      <EmptyState
        icon="ban-outline"
        title="Nobody is suspended"
        message="Accounts are suspended under Reports."
      />
    }
  />
);

export default SuspendedList;
