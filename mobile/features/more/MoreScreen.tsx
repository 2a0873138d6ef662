import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFreshMe } from '@/api/account';
import { signOut } from '@/api/auth';
import Card from '@/common/content/Card';
import type { IconName } from '@/common/content/Icon';
import Row from '@/common/content/Row';
import ThemePicker from '@/common/controls/ThemePicker';
import BellButton from '@/common/frame/BellButton';
import LargeTitleBar from '@/common/frame/LargeTitleBar';
import Screen from '@/common/frame/Screen';
import WorkCard from '@/features/console/WorkCard';
import ProfileCard from '@/features/more/ProfileCard';

interface Destination {
  title: string;
  icon: IconName;
  route: string;
}

const FOR_EVERYONE: Destination[] = [
  { title: 'My applications', icon: 'document-text-outline', route: '/applications' },
  { title: 'Saved', icon: 'bookmark-outline', route: '/saved' },
  { title: 'Learn', icon: 'school-outline', route: '/learn' },
  { title: 'Wallet', icon: 'wallet-outline', route: '/wallet' },
  { title: 'Goals', icon: 'flag-outline', route: '/goals' },
  { title: 'Plan', icon: 'star-outline', route: '/plan' },
];

const drawRow = ({ title, icon, route }: Destination): ReactElement => (
  <Row key={route} bare chevron title={title} icon={icon} onPress={() => router.push(route)} />
);

const MoreScreen = (): ReactElement => {
  const me = useFreshMe();

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<LargeTitleBar title="More" actions={<BellButton />} />}
    >
      <ProfileCard user={me} />
      <WorkCard />
      <Card className="py-2">{FOR_EVERYONE.map(drawRow)}</Card>
      <Card className="py-2">
        <ThemePicker />
        {drawRow({ title: 'Settings', icon: 'settings-outline', route: '/settings' })}
        <Row bare destructive title="Sign out" icon="log-out-outline" onPress={() => void signOut()} />
      </Card>
    </Screen>
  );
};

export default MoreScreen;
