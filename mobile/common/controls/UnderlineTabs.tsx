import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Option } from '@/common/controls/options';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

/** How much of the tabs before the chosen one stays in view. */
const LEAD_IN = 120;

interface UnderlineTabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const UnderlineTabs = <Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement => {
  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[value] ?? 0;
  const animated = !useReducedMotion();

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, offset - LEAD_IN), animated });
  }, [offset, animated]);

  return (
    <View className="border-b border-line">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row px-2.5">
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <View
                key={option.value}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets((all) => ({ ...all, [option.value]: layout.x }))
                }
              >
                <Touchable
                  role="tab"
                  aria-selected={chosen}
                  onPress={() => onChange(option.value)}
                  className="grow min-h-11 min-w-11 items-center justify-center px-2.5"
                >
                  <AppText
                    variant="control"
                    weight={chosen ? 'bold' : 'medium'}
                    color={chosen ? 'ink' : 'muted'}
                  >
                    {option.label}
                  </AppText>
                  {chosen && <View className="absolute bottom-0 left-2.5 right-2.5 h-0.5 bg-ink" />}
                </Touchable>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

export default UnderlineTabs;
