import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe, usePreferences } from '@/api/account';
import { signOut } from '@/api/auth';
import { downloadMyData } from '@/api/privacy';
import Card from '@/common/Card';
import ReadView from '@/common/ReadView';
import Row from '@/common/Row';
import Screen from '@/common/Screen';
import Skeleton from '@/common/Skeleton';
import ThemePicker from '@/common/ThemePicker';
import TitleBar from '@/common/TitleBar';
import OperatorCard from '@/features/settings/OperatorCard';
import PreferenceCards from '@/features/settings/PreferenceCards';
import { useAction } from '@/utils/useAction';

const SettingsScreen = (): ReactElement => {
  const { email } = useMe();
  const download = useAction(downloadMyData);

  return (
    <Screen scroll ground="canvas" className="gap-2.5" header={<TitleBar title="Settings" backTo="/more" />}>
      <ReadView read={usePreferences()} skeleton={<Skeleton bare shape="cards" count={2} />}>
        {(preferences) => <PreferenceCards preferences={preferences} />}
      </ReadView>
      <Card className="py-2">
        <ThemePicker />
      </Card>
      <OperatorCard />
      <Card title="Account" className="pb-2">
        <Row
          bare
          icon="download-outline"
          title="Download my data"
          detail={download.busy && 'Gathering it…'}
          onPress={download.run}
        />
        <Row bare icon="log-out-outline" title="Sign out" detail={email} onPress={() => void signOut()} />
        <Row
          bare
          destructive
          chevron
          icon="trash-outline"
          title="Delete account"
          onPress={() => router.push('/settings/delete')}
        />
      </Card>
    </Screen>
  );
};

export default SettingsScreen;
