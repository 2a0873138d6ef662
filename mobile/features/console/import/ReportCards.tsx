import type { ImportChange, ImportReport } from '@student-career/contract/catalogue/imports';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import CountTags from '@/features/console/import/CountTags';
import Remarks from '@/features/console/import/Remarks';

const changeText = ({ title, action, aspects }: ImportChange): string =>
  `"${title}" is ${action}${aspects.length > 0 ? `: ${aspects.join(', ')}` : ''}.`;

interface ReportCardsProps {
  title: string;
  report: ImportReport;
}

const ReportCards = ({ title, report }: ReportCardsProps): ReactElement => {
  const lists = Object.entries({
    'Refused rows': report.refused,
    'Changes to your listings': report.changes.map((change) => ({
      row: change.row,
      reason: changeText(change),
    })),
    Duplicates: report.duplicateRows,
    'Rows to check': report.warnings,
  }).filter(([, remarks]) => remarks.length > 0);
  return (
    <>
      <Card title={title}>
        <CountTags counts={report} refused={report.refused.length} />
      </Card>
      {lists.map(([heading, remarks]) => (
        <Card key={heading} title={heading} className="gap-1.5">
          <Remarks remarks={remarks} />
        </Card>
      ))}
    </>
  );
};

export default ReportCards;
