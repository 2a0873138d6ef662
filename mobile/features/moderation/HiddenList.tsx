import type { Takedown } from '@student-career/contract/console/moderation';
import type { ReactElement } from 'react';

import { restore, useTakedowns } from '@/api/moderation';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import { timeAgo } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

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
