import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import AppText from '@/common/text/AppText';
import { usePalette } from '@/stores/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const SwitchRow = ({ label, hint, value, onChange }: SwitchRowProps): ReactElement => {
  const { accent, faint, white } = usePalette();
  return (
    <View className="flex-row items-center gap-4">
      {/* The text widens the switch's target, and is no control of its own. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center gap-0.5"
      >
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Pressable>
      <Switch
        // Unlike a View, a Switch on a phone ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: accent, false: faint }}
        thumbColor={white}
        {...(Platform.OS === 'web' && { activeThumbColor: white, style: { height: 24, width: 44 } })}
      />
    </View>
  );
};

export default SwitchRow;
