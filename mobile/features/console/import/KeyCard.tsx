import { pushFeed } from '@student-career/contract/catalogue/sources';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { hasKey, makeKey, revokeKey } from '@/api/sources';
import type { FeedKey } from '@/api/sources';
import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { copyText } from '@/utils/device/links';
import { useAction } from '@/utils/input/useAction';
import { SERVER_URL } from '@/utils/network/serverUrl';
import { confirm } from '@/utils/overlays/confirm';
import { timeAgo } from '@/utils/wording/dates';

const commandWith = (key: string): string =>
  `curl --fail-with-body -H "Authorization: Bearer ${key}" -F file=@jobs.csv ${SERVER_URL}${pushFeed.path}`;

const confirmEnding = (confirmLabel: string): Promise<boolean> =>
  confirm({
    title: `${confirmLabel} the key?`,
    message: 'The present key stops working at once. Your listings stay as they are.',
    confirmLabel,
    destructive: true,
  });

interface KeyCardProps {
  orgId: string;
  /** When the present key was made, if there is one. */
  createdAt: string | null;
}

const KeyCard = ({ orgId, createdAt }: KeyCardProps): ReactElement => {
  const [made, setMade] = useState<FeedKey>();
  // A colleague may have replaced or revoked it since.
  const key = made?.createdAt === createdAt ? made.key : undefined;
  const make = useAction(async () => {
    if (!(await hasKey(orgId)) || (await confirmEnding('Replace'))) setMade(await makeKey(orgId));
  });
  const revoke = useAction(async () => {
    if (await confirmEnding('Revoke')) await revokeKey(orgId);
  });

  return (
    <Card title="Key" className="gap-2.5">
      <AppText variant="small" color="muted">
        {createdAt
          ? `Made ${timeAgo(createdAt)}. Your system sends its file like this:`
          : 'A key can send your listings, and do nothing else.'}
      </AppText>
      {createdAt ? (
        <Card ground="fill">
          <AppText selectable variant="small">
            {commandWith(key ?? 'YOUR_KEY')}
          </AppText>
        </Card>
      ) : null}
      {key ? (
        <Notice tone="warn" action={{ label: 'Copy key', onPress: () => void copyText(key) }}>
          Copy it now. It is not shown again.
        </Notice>
      ) : null}
      <Button
        small
        variant={createdAt ? 'secondary' : 'primary'}
        label={createdAt ? 'Replace key' : 'Make a key'}
        busy={make.busy}
        onPress={make.run}
      />
      {createdAt ? (
        <Button small variant="plain" label="Revoke key" busy={revoke.busy} onPress={revoke.run} />
      ) : null}
    </Card>
  );
};

export default KeyCard;
