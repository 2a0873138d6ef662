import { BOOST_COST } from '@student-career/contract/economy';
import type { ReactElement } from 'react';

import { redeemBoost, useBoostableApplications } from '@/api/applications';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import ReadView from '@/common/ReadView';
import Row from '@/common/Row';
import Sheet from '@/common/Sheet';
import { showToast } from '@/utils/toast';
import { useAction } from '@/utils/useAction';

interface BoostSheetProps {
  onClose: () => void;
}

const BoostSheet = ({ onClose }: BoostSheetProps): ReactElement => {
  const list = useBoostableApplications();
  const { run, busy } = useAction(async (id: string) => {
    await redeemBoost(id);
    onClose();
    showToast('Application boosted');
  });

  const rows = list.items.map(({ id, listing }) => (
    <Row
      key={id}
      bare
      title={listing.title}
      detail={listing.orgName}
      action={
        <Button
          small
          variant="tinted"
          label={`${BOOST_COST} coins`}
          accessibilityLabel={`Boost ${listing.title} for ${BOOST_COST} coins`}
          disabled={busy}
          onPress={() => run(id)}
        />
      }
    />
  ));
  const nothing = (
    <EmptyState
      icon="flash-outline"
      title="Nothing to boost"
      message="A boost goes on an application that is waiting for review at an open listing."
    />
  );

  return (
    <Sheet open title="Boost an application" onClose={onClose}>
      <ReadView read={list}>{() => (rows.length > 0 ? rows : nothing)}</ReadView>
      {list.hasMore && <Button variant="plain" label="Show older ones" onPress={list.loadMore} />}
    </Sheet>
  );
};

export default BoostSheet;
