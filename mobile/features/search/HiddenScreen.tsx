import type { HiddenItem } from '@student-career/contract/search';
import type { ReactElement } from 'react';

import { unhide, useHidden } from '@/api/search';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import Row from '@/common/Row';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';
import { attempt } from '@/utils/useAction';

const drawRow = ({ id, type, label }: HiddenItem): ReactElement => (
  <Row
    icon={type === 'listing' ? 'document-text-outline' : 'business-outline'}
    title={label}
    detail={type === 'listing' ? 'One listing' : 'Everything from this organisation'}
    action={
      <Button
        small
        variant="plain"
        label="Unhide"
        accessibilityLabel={`Unhide ${label}`}
        onPress={() => attempt(() => unhide(id))}
      />
    }
  />
);

const HiddenScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Hidden" backTo="/search" />}>
    <PagedList
      list={useHidden()}
      renderItem={drawRow}
      empty={
        <EmptyState
          icon="eye-off-outline"
          title="Nothing is hidden"
          message="Press the three dots on a result to hide it, or everything from its organisation."
        />
      }
    />
  </Screen>
);

export default HiddenScreen;
