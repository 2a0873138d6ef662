import type { Invite } from '@student-career/contract/chat/groups';
import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { revokeInvite } from '@/api/groups';
import MediaImage from '@/common/content/MediaImage';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { shareRoute } from '@/utils/device/links';
import { attempt } from '@/utils/input/useAction';
import { publicLink } from '@/utils/network/serverUrl';
import { confirm } from '@/utils/overlays/confirm';
import { clockTime, shortDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

const MODULE_PX = 8;
const REVOKING = {
  title: 'Revoke this link?',
  message: 'It stops working. People who have joined stay.',
  confirmLabel: 'Revoke',
  destructive: true,
};

const qrImageOf = (link: string): string => {
  const code = qrcode(0, 'M');
  code.addData(link);
  code.make();
  return code.createDataURL(MODULE_PX);
};

interface InviteCardProps {
  invite: Invite;
  groupName: string;
}

const InviteCard = ({
  invite: { code, needsApproval, expiresAt },
  groupName,
}: InviteCardProps): ReactElement => {
  const route = `/join/${code}`;
  const link = publicLink(route);
  const image = useMemo(() => qrImageOf(link), [link]);

  const revoke = async (): Promise<void> => {
    if (await confirm(REVOKING)) attempt(() => revokeInvite(code));
  };

  return (
    <View className="items-center gap-3 rounded-2xl border border-line p-4">
      <MediaImage
        url={image}
        alt="QR code of the link"
        style={{ width: 200, height: 200, borderRadius: 12 }}
      />
      <AppText selectable variant="detail" className="w-full text-center">
        {link}
      </AppText>
      <AppText variant="detail" color="muted" className="text-center">
        {dotted(
          needsApproval ? 'An admin approves each person' : 'Anyone with it can join',
          expiresAt ? `Until ${shortDate(expiresAt)}, ${clockTime(expiresAt)}` : 'No expiry',
        )}
      </AppText>
      <View className="w-full flex-row flex-wrap gap-2">
        <Button small className="grow" variant="secondary" label="Revoke" onPress={() => void revoke()} />
        <Button
          small
          className="grow"
          variant="tinted"
          label={Platform.OS === 'web' ? 'Copy link' : 'Share link'}
          onPress={() => void shareRoute(route, `Join ${groupName} on Student Career`)}
        />
      </View>
    </View>
  );
};

export default InviteCard;
