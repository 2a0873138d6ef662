import type { Takedown } from '@student-career/contract/moderation';
import type { ReactElement } from 'react';

import { restore, useTakedowns } from '@/api/moderation';
import AppText from '@/common/AppText';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import Row from '@/common/Row';
import { timeAgo } from '@/utils/dates';
import { showToast } from '@/utils/toast';
import { attempt } from '@/utils/useAction';
import { dotted } from '@/utils/words';

const bringBack = async ({ id, targetType }: Takedown): Promise<void> => {
  await restore(id);
  showToast(targetType === 'listing' ? 'Restored as closed, for its owner to reopen' : 'Restored');
};

const drawRow = (takedown: Takedown): ReactElement => (
  <Row
    title={takedown.title}
    detail={dotted(`Hidden ${takedown.targetType}`, timeAgo(takedown.createdAt))}
    action={
      <Button
        small
        variant="secondary"
        className="ml-2 mr-2.5"
        label="Restore"
        accessibilityLabel={`Restore ${takedown.title}`}
        onPress={() => attempt(() => bringBack(takedown))}
      />
    }
  >
    <AppText variant="small" numberOfLines={2}>
      {takedown.text}
    </AppText>
  </Row>
);

const HiddenList = (): ReactElement => (
  <PagedList
    list={useTakedowns()}
    renderItem={drawRow}
    estimatedItemSize={110}
    empty={
      <EmptyState
        icon="eye-off-outline"
        title="Nothing is hidden"
        message="What you hide under Reports can be restored here."
      />
    }
  />
);

export default HiddenList;
