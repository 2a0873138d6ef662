import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe, usePreferences } from '@/api/account';
import { signOut } from '@/api/auth';
import { downloadMyData } from '@/api/privacy';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import ThemePicker from '@/common/controls/ThemePicker';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import OperatorCard from '@/features/settings/OperatorCard';
import PreferenceCards from '@/features/settings/PreferenceCards';
import { useAction } from '@/utils/input/useAction';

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
          detail={download.busy ? 'Preparing…' : 'A ZIP of your data and files'}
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
