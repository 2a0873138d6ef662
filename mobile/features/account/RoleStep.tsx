import { CHOOSABLE_ROLES } from '@student-career/contract/people/accounts';
import type { Profile } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { signOut } from '@/api/auth';
import Card from '@/common/content/Card';
import Icon from '@/common/content/Icon';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import AppText from '@/common/text/AppText';
import { ROLE_LABELS } from '@/constants/labels';
import Masthead from '@/features/auth/Masthead';

const ROLE_CARDS = {
  student: { icon: 'school', color: 'info', about: 'Find jobs, internships, programs and scholarships' },
  professional: {
    icon: 'briefcase',
    color: 'good',
    about: 'Find work, network, or post your organisation’s jobs',
  },
  educator: { icon: 'library', color: 'warn', about: 'Run a university’s page and reach future students' },
} as const;

interface RoleStepProps {
  onChoose: (role: Profile['role']) => void;
}

const RoleStep = ({ onChoose }: RoleStepProps): ReactElement => (
  <Screen scroll ground="canvas" className="gap-2.5">
    <Masthead title="What brings you here?" message="You can change this later in your profile." />
    {CHOOSABLE_ROLES.map((role) => (
      <Card key={role} onPress={() => onChoose(role)} className="flex-row items-center gap-4">
        <Icon name={ROLE_CARDS[role].icon} size={28} color={ROLE_CARDS[role].color} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" maxFontSizeMultiplier={1.7}>
            {ROLE_LABELS[role]}
          </AppText>
          <AppText variant="detail" color="muted">
            {ROLE_CARDS[role].about}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="faint" />
      </Card>
    ))}
    <Button small variant="plain" label="Use another account" onPress={() => void signOut()} />
  </Screen>
);

export default RoleStep;
