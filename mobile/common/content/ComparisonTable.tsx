import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { NOT_STATED } from '@/constants/labels';
import { useLargeText } from '@/utils/device/largeText';

interface ComparedColumn {
  id: string;
  title: string;
  /** Whose logo heads the column. */
  orgName: string;
  logoUrl?: string | null;
  onOpen: () => void;
  onRemove: () => void;
}

export interface ComparedRow {
  label: string;
  /** Text for each column. Null is "Not stated". */
  cells: ReactNode[];
  /** In smaller print, for sentences. */
  long?: boolean;
}

interface ComparisonTableProps {
  columns: ComparedColumn[];
  rows: ComparedRow[];
}

/** An amount is tied to its currency's code, so a narrow column would break it between two digits. */
const loosened = (cell: ReactNode): ReactNode =>
  typeof cell === 'string' ? cell.replaceAll('\u00a0', ' ') : cell;

/** Each label sits above its row and not beside it, so that three columns fit on a phone. */
const Table = ({ columns, rows }: ComparisonTableProps): ReactElement => {
  // Wide enough for an amount of money in large text.
  const column = useLargeText() ? 'w-44' : 'flex-1';
  return (
    <View role="table">
      <View role="row" className="flex-row gap-3 pb-3">
        {columns.map(({ id, title, orgName, logoUrl, onOpen, onRemove }) => (
          <View key={id} role="columnheader" className={column}>
            <Touchable onPress={onOpen} className="gap-2">
              <Avatar square name={orgName} url={logoUrl} />
              <AppText variant="small" weight="semibold" numberOfLines={6}>
                {title}
              </AppText>
            </Touchable>
            <View className="absolute left-12 top-0">
              <IconButton icon="close" label={`Remove ${title}`} color="muted" size={18} onPress={onRemove} />
            </View>
          </View>
        ))}
      </View>
      {rows.map(({ label, cells, long }) => (
        <View key={label} role="rowgroup" className="gap-1 border-t border-line py-3">
          <AppText variant="detail" color="muted">
            {label}
          </AppText>
          <View role="row" aria-label={label} className="flex-row gap-3">
            {cells.map((cell, index) => (
              <View key={columns[index]?.id} role="cell" className={column}>
                <AppText
                  variant={long ? 'detail' : 'small'}
                  color={cell === null ? 'muted' : 'ink'}
                  selectable
                >
                  {loosened(cell) ?? NOT_STATED}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

const ComparisonTable = (props: ComparisonTableProps): ReactElement =>
  useLargeText() ? (
    <ScrollView horizontal>
      <Table {...props} />
    </ScrollView>
  ) : (
    <Table {...props} />
  );

export default ComparisonTable;
