import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { NOT_STATED } from '@/constants/labels';
import { useLargeText } from '@/utils/device/largeText';
import { dotted } from '@/utils/wording/words';

interface ComparedColumn {
  id: string;
  title: string;
  subtitle?: string;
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

/** Each label sits above its row and not beside it, so that three columns fit on a phone. The heads stay in view. */
const Table = ({ columns, rows }: ComparisonTableProps): ReactElement => {
  const largeText = useLargeText();
  // Wide enough for an amount of money in large text.
  const column = largeText ? 'w-44' : 'flex-1';
  const headLines = largeText ? 2 : 3;
  return (
    <ScrollView role="table" stickyHeaderIndices={[0]} contentContainerClassName="px-5 pb-6">
      <View role="rowgroup">
        <View role="row" className="flex-row gap-3 border-b border-line bg-surface pb-2">
          {columns.map(({ id, title, subtitle, orgName, logoUrl, onOpen, onRemove }) => (
            <View key={id} role="columnheader" className={column}>
              <Touchable onPress={onOpen} className="gap-1 pt-1.5">
                <Avatar square size={32} name={orgName} url={logoUrl} />
                <AppText
                  variant="small"
                  weight="semibold"
                  numberOfLines={subtitle ? headLines : headLines * 2}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="detail" color="muted" numberOfLines={headLines}>
                    {subtitle}
                  </AppText>
                ) : null}
              </Touchable>
              <View className="absolute -right-2 top-0">
                <IconButton
                  icon="close"
                  label={`Remove ${dotted(title, subtitle)}`}
                  color="muted"
                  size={18}
                  onPress={onRemove}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ label, cells, long }) => (
        <View key={label} role="rowgroup" className="gap-1 border-b border-line py-3">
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
    </ScrollView>
  );
};

/** It scrolls by itself, so its Screen must not. */
const ComparisonTable = (props: ComparisonTableProps): ReactElement =>
  useLargeText() ? (
    <ScrollView horizontal>
      <Table {...props} />
    </ScrollView>
  ) : (
    <Table {...props} />
  );

export default ComparisonTable;
