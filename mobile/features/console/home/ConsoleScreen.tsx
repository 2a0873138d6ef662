import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useClaims, useWorkspace } from '@/api/console';
import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import ClaimsCard, { standingClaims } from '@/features/console/home/ClaimsCard';
import WorkspaceCards from '@/features/console/home/WorkspaceCards';

const CLAIM = { label: 'Claim an organisation', onPress: () => router.push('/console/claim') };
const CHANGE_ROLE = { label: 'Change your role', onPress: () => router.push('/profile/edit') };
const SKELETON = <Skeleton bare shape="cards" count={2} />;

const ConsoleScreen = (): ReactElement => {
  const { role, orgId } = useMe();
  const workspace = useWorkspace();
  const claims = useClaims();
  const standing = standingClaims(claims.items);
  const mayClaim = role === 'educator' || role === 'professional';

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title={role === 'educator' ? 'Educator console' : 'Hiring console'} backTo="/more" />}
      onRefresh={() => Promise.all([claims.refresh(), workspace.refresh()])}
    >
      {orgId ? (
        <ReadView read={workspace} skeleton={SKELETON}>
          {(data) => <WorkspaceCards workspace={data} />}
        </ReadView>
      ) : null}
      {!orgId && standing.some(({ status }) => status === 'pending') && (
        <Notice tone="warn">
          A moderator is checking your claim, and you will get a notification. Its page, listings and
          applicants open here once it is approved.
        </Notice>
      )}
      {standing.length > 0 && <ClaimsCard claims={standing} />}
      {orgId || standing.length > 0 ? (
        <Card className="py-2">
          <Row
            bare
            chevron
            icon="add-circle-outline"
            title="Claim another organisation"
            onPress={CLAIM.onPress}
          />
        </Card>
      ) : (
        <ReadView read={claims} skeleton={SKELETON}>
          {() => (
            <EmptyState
              icon="business-outline"
              title="No organisation yet"
              message="Educators and professionals can claim theirs, to publish listings and read applicants."
              action={mayClaim ? CLAIM : CHANGE_ROLE}
            />
          )}
        </ReadView>
      )}
    </Screen>
  );
};

export default ConsoleScreen;
