import type { ReactElement, ReactNode } from 'react';

import type { ReadState } from '@/api/readState';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import StaleNote from '@/common/states/StaleNote';

interface ReadViewProps<Data> {
  read: ReadState<Data>;
  skeleton?: ReactNode;
  /** The children are a PagedList, which says for itself when it is out of date. */
  aroundList?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a read's loading, failed and saved-copy states, and its children once there is data. */
const ReadView = <Data,>({ read, skeleton, aroundList, children }: ReadViewProps<Data>): ReactElement => {
  if (read.data !== undefined) {
    return (
      <>
        {!aroundList && <StaleNote read={read} />}
        {children(read.data)}
      </>
    );
  }
  if (read.error) return <ErrorState error={read.error} onRetry={read.refresh} />;
  return <>{skeleton ?? <Skeleton shape="text" count={3} bare />}</>;
};

export default ReadView;
