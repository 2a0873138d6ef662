import type { Preferences } from '@student-career/contract/people/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { savePreferences, useMe } from '@/api/account';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import { optionsFrom } from '@/common/controls/options';
import SwitchRow from '@/common/controls/SwitchRow';
import DeviceAlertsRow from '@/features/settings/DeviceAlertsRow';
import { attempt } from '@/utils/input/useAction';
import { useMenu } from '@/utils/overlays/useMenu';

const GROUP_INVITES: Record<Preferences['groupInvites'], string> = {
  anyone: 'Anyone',
  following: 'People I follow',
  nobody: 'Nobody',
};

const save = (change: Partial<Preferences>): void => attempt(() => savePreferences(change));

interface PreferenceCardsProps {
  preferences: Preferences;
}

const PreferenceCards = ({ preferences }: PreferenceCardsProps): ReactElement => {
  const isStudent = useMe().role === 'student';
  const showMenu = useMenu();

  const drawSwitch = (
    name: Exclude<keyof Preferences, 'groupInvites'>,
    label: string,
    hint: string,
  ): ReactElement => (
    <SwitchRow
      label={label}
      hint={hint}
      value={preferences[name]}
      onChange={(value) => save({ [name]: value })}
    />
  );
  const chooseGroupInvites = (): void =>
    showMenu(
      optionsFrom(GROUP_INVITES).map(({ value, label }) => ({
        label,
        onPress: () => save({ groupInvites: value }),
      })),
      'Who can add me to groups',
    );

  return (
    <>
      <Card title="Notifications" className="gap-2">
        <DeviceAlertsRow />
        {drawSwitch(
          'communityNotifications',
          'Community activity',
          'When somebody follows you, or likes, comments on or reposts your post.',
        )}
        {drawSwitch('emailEnabled', 'Email', 'Off, you get only the emails that sign you in.')}
        {preferences.emailEnabled &&
          drawSwitch(
            'emailApplicationUpdates',
            'Email about applications',
            'When a status changes, or somebody applies.',
          )}
        {preferences.emailEnabled &&
          drawSwitch(
            'emailUnreadMessages',
            'Email about unread messages',
            'One email, when messages are left unread.',
          )}
      </Card>
      <Card title="Privacy" className="gap-2">
        {drawSwitch('readReceipts', 'Read receipts', 'Lets others see when you have read their messages.')}
        {isStudent &&
          drawSwitch(
            'openToUniversities',
            'Let universities contact me',
            'Verified educators can find and message you.',
          )}
        <Row
          bare
          chevron
          title="Who can add me to groups"
          detail={GROUP_INVITES[preferences.groupInvites]}
          onPress={chooseGroupInvites}
        />
        <Row bare chevron title="Blocked people" onPress={() => router.push('/settings/blocked')} />
      </Card>
    </>
  );
};

export default PreferenceCards;
