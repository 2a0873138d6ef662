import { IMPORT_FIELD_LABELS } from '@student-career/contract/catalogue/imports';
import type { ImportPreview } from '@student-career/contract/catalogue/imports';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import { optionsFrom } from '@/common/controls/options';
import ReportCards from '@/features/console/import/ReportCards';
import OptionChip from '@/features/console/OptionChip';
import { KIND_NAMES } from '@/features/console/wording';
import { deadlineText, moneyText, placeText } from '@/features/listings/wording';
import { dotted, plural } from '@/utils/wording/words';

const FIELD_OPTIONS = optionsFrom(IMPORT_FIELD_LABELS);

const drawItem = (item: ListingContent, index: number): ReactElement => (
  <Row
    key={index}
    bare
    title={item.title}
    detail={dotted(
      KIND_NAMES[item.kind],
      placeText(item),
      moneyText(item),
      item.deadline && `Deadline ${deadlineText(item)}`,
    )}
  />
);

const NAMED_COLUMNS = 3;

const adviceOn = ({ columns, unusedColumns, guessedColumns }: ImportPreview): string => {
  if (!columns.some(({ field }) => field === 'title'))
    return 'Match the column that holds the title to go on.';
  const others = unusedColumns.length - NAMED_COLUMNS;
  const unused =
    unusedColumns.slice(0, NAMED_COLUMNS).join(', ') + (others > 0 ? ` and ${plural(others, 'other')}` : '');
  return [
    ...guessedColumns.map(
      ({ name, field }) => `"${name}" is read as ${IMPORT_FIELD_LABELS[field]}, going by what it holds.`,
    ),
    ...(unused ? [`Left out unless you match them below: ${unused}.`] : []),
  ].join(' ');
};

interface PreviewCardsProps {
  preview: ImportPreview;
  onMatch: (column: string, field: string | undefined) => void;
}

const PreviewCards = ({ preview, onMatch }: PreviewCardsProps): ReactElement => {
  const advice = adviceOn(preview);
  return (
    <>
      {advice ? <Notice tone="warn">{advice}</Notice> : null}
      <ReportCards title="Preview" report={preview} />
      {preview.items.length > 0 && (
        <Card title="The first listings" className="pb-2">
          {preview.items.map(drawItem)}
        </Card>
      )}
      <Card title="Columns" className="pb-2">
        {preview.columns.map(({ name, field, example }) => (
          <Row
            key={name}
            bare
            title={name}
            detail={example}
            action={
              <View className="max-w-[160px]">
                <OptionChip
                  label={name}
                  placeholder="Not matched"
                  options={FIELD_OPTIONS}
                  value={field ?? undefined}
                  onChange={(chosen) => onMatch(name, chosen)}
                />
              </View>
            }
          />
        ))}
      </Card>
    </>
  );
};

export default PreviewCards;
