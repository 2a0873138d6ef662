import type { CoinTransaction } from '@student-career/contract/applying/wallet';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useWallet } from '@/api/wallet';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import BoostSheet from '@/features/wallet/BoostSheet';
import LedgerRow from '@/features/wallet/LedgerRow';
import WalletHeader from '@/features/wallet/WalletHeader';

const drawRow = (entry: CoinTransaction): ReactElement => <LedgerRow entry={entry} />;

const WalletScreen = (): ReactElement => {
  const list = useWallet();
  const [boosting, setBoosting] = useState(false);

  return (
    <Screen header={<TitleBar title="Wallet" backTo="/more" />}>
      <PagedList
        list={list}
        header={list.data && <WalletHeader coins={list.data.coins} onBoost={() => setBoosting(true)} />}
        renderItem={drawRow}
        empty={<EmptyState icon="wallet-outline" title="No coins yet" message="Earn them in Learn." />}
      />
      {boosting && <BoostSheet onClose={() => setBoosting(false)} />}
    </Screen>
  );
};

export default WalletScreen;
