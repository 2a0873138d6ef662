import { BOOST_COST } from '@student-career/contract/applying/economy';
import type { ReactElement } from 'react';

import { redeemBoost, useBoostableApplications } from '@/api/applications';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import Sheet from '@/common/overlays/Sheet';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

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
