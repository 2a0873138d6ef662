import type { Workspace } from '@student-career/contract/console/workspace';
import type { ReactElement } from 'react';

import { useFeed } from '@/api/sources';
import Card from '@/common/content/Card';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import AppText from '@/common/text/AppText';
import KeyCard from '@/features/console/import/KeyCard';
import SourceStatus from '@/features/console/import/SourceStatus';
import InWorkspace from '@/features/console/InWorkspace';

const TITLE = 'Automatic feed';

const FeedOf = ({ id, name }: Pick<Workspace, 'id' | 'name'>): ReactElement => (
  <Screen
    scroll
    ground="canvas"
    className="gap-2.5"
    header={<TitleBar title={TITLE} subtitle={name} backTo="/console" />}
  >
    <ReadView read={useFeed(id)} skeleton={<Skeleton bare shape="cards" count={2} />}>
      {({ source, keyCreatedAt }) => (
        <>
          <Card title="Status">
            {source ? (
              <SourceStatus source={source} />
            ) : (
              <AppText variant="small" color="muted">
                Nothing has been sent yet. With a key, your own system can send all of your listings every
                day. Those that it stops sending are closed.
              </AppText>
            )}
          </Card>
          <KeyCard orgId={id} createdAt={keyCreatedAt} />
        </>
      )}
    </ReadView>
  </Screen>
);

const FeedScreen = (): ReactElement => (
  <InWorkspace title={TITLE}>{({ id, name }) => <FeedOf id={id} name={name} />}</InWorkspace>
);

export default FeedScreen;
