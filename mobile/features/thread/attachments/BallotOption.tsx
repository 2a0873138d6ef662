import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { plural } from '@/utils/wording/words';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface BallotOptionProps {
  role: keyof typeof MARKS;
  label: string;
  checked: boolean;
  disabled: boolean;
  /** How many chose it, out of how many answered. */
  tally?: { count: number; of: number };
  onPress: () => void;
}

const BallotOption = ({
  role,
  label,
  checked,
  disabled,
  tally,
  onPress,
}: BallotOptionProps): ReactElement => (
  <Touchable
    role={role}
    aria-checked={checked}
    aria-label={tally ? `${label}, ${plural(tally.count, 'vote')}` : label}
    disabled={disabled}
    onPress={onPress}
    className="min-h-11 flex-row items-center gap-2 overflow-hidden rounded-[10px] bg-fill px-2.5 py-2"
  >
    {tally && tally.count > 0 && (
      <View className="absolute inset-0">
        <View
          className="flex-1 border-b-2 border-accent bg-info-ground"
          style={{ width: `${(100 * tally.count) / tally.of}%` }}
        />
      </View>
    )}
    {(checked || !disabled) && (
      <View>
        <Icon name={MARKS[role][checked ? 'on' : 'off']} size={18} color={checked ? 'info' : 'muted'} />
      </View>
    )}
    <AppText variant="small" className="relative flex-1">
      {label}
    </AppText>
    {tally && (
      <AppText variant="small" weight="semibold" className="relative">
        {tally.count}
      </AppText>
    )}
  </Touchable>
);

export default BallotOption;
