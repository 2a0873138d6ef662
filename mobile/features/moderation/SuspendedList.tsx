import type { Suspension } from '@student-career/contract/moderation';
import type { ReactElement } from 'react';

import { unsuspend, useSuspensions } from '@/api/moderation';
import Avatar from '@/common/Avatar';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import Row from '@/common/Row';
import { timeAgo } from '@/utils/dates';
import { showToast } from '@/utils/toast';
import { attempt } from '@/utils/useAction';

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
