import type { ReactElement } from 'react';

import { useReportCases } from '@/api/moderation';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import type { AsksReason } from '@/features/moderation/ReasonSheet';
import ReportItem from '@/features/moderation/ReportItem';

const ReportList = ({ askReason }: AsksReason): ReactElement => (
  <PagedList
    list={useReportCases()}
    renderItem={(report) => <ReportItem report={report} askReason={askReason} />}
    estimatedItemSize={340}
    empty={
      <EmptyState icon="flag-outline" title="No open reports" message="What people report appears here." />
    }
  />
);

export default ReportList;
