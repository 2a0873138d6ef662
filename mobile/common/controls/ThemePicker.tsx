import type { ReactElement } from 'react';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import { optionsFrom } from '@/common/controls/options';
import AppText from '@/common/text/AppText';
import { chooseTheme, useThemeChoice } from '@/stores/theme';

const CHOICES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

const ThemePicker = (): ReactElement => {
  const choice = useThemeChoice((state) => state.choice);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="label">Theme</AppText>
      <View role="radiogroup" aria-label="Theme" className="shrink flex-row flex-wrap gap-x-1.5">
        {CHOICES.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === choice}
            onPress={() => chooseTheme(value)}
          />
        ))}
      </View>
    </View>
  );
};

export default ThemePicker;
