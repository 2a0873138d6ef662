import type { HiddenItem } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import { unhide, useHidden } from '@/api/search';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { attempt } from '@/utils/input/useAction';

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
