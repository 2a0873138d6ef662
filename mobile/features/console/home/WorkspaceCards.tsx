import type { Workspace } from '@student-career/contract/console/workspace';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useManagedOrganisations } from '@/api/console';
import { renew } from '@/api/consoleListings';
import Avatar from '@/common/content/Avatar';
import Card from '@/common/content/Card';
import type { IconName } from '@/common/content/Icon';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import Sheet from '@/common/overlays/Sheet';
import OrganisationPicker from '@/features/console/home/OrganisationPicker';
import { standingOf } from '@/features/console/wording';
import { attempt } from '@/utils/input/useAction';
import { numeral, plural } from '@/utils/wording/words';

const link = (
  title: string,
  icon: IconName,
  route: string,
  trailing?: ReactElement | false,
): ReactElement => (
  <Row bare chevron title={title} icon={icon} trailing={trailing} onPress={() => router.push(route)} />
);

interface WorkspaceCardsProps {
  workspace: Workspace;
}

const WorkspaceCards = ({ workspace }: WorkspaceCardsProps): ReactElement => {
  const { id, name, logoUrl, status, unreviewed, endingIds } = workspace;
  const { role, verified } = useMe();
  const hasSeveral = useManagedOrganisations().items.length > 1;
  const [switching, setSwitching] = useState(false);
  const waiting = unreviewed > 0 && <Tag label={`${numeral(unreviewed)} new`} tone="info" />;

  return (
    <>
      <Card className="py-2">
        <Row
          bare
          leading={<Avatar square name={name} url={logoUrl} />}
          title={name}
          detail={standingOf(workspace)}
          action={
            hasSeveral && (
              <Button small variant="secondary" label="Switch" onPress={() => setSwitching(true)} />
            )
          }
        />
        {link('Edit page', 'create-outline', '/console/page')}
        {link('View page', 'eye-outline', `/organisations/${id}`)}
      </Card>
      {status === 'draft' && (
        <Notice tone="warn">
          Only you can see this page and its listings until a moderator verifies your claim.
        </Notice>
      )}
      {endingIds.length > 0 && (
        <Notice tone="warn" action={{ label: 'Renew', onPress: () => attempt(() => renew(endingIds)) }}>
          {`${plural(endingIds.length, 'listing')} with no deadline will close within a week.`}
        </Notice>
      )}
      <Card className="py-2">
        {link('New listing', 'add-outline', '/console/listings/new')}
        {link('Listings', 'list-outline', '/console/listings')}
        {status === 'published' &&
          link('Applicants', 'people-outline', `/console/applicants?org=${id}`, waiting)}
        {role === 'educator' &&
          verified &&
          link('Find prospective students', 'school-outline', '/console/prospects')}
        {link('Import listings', 'cloud-upload-outline', '/console/import')}
        {verified && link('Automatic feed', 'sync-outline', '/console/feed')}
      </Card>
      <Sheet tall open={switching} title="Switch organisation" onClose={() => setSwitching(false)}>
        <OrganisationPicker currentId={id} onDone={() => setSwitching(false)} />
      </Sheet>
    </>
  );
};

export default WorkspaceCards;
