import { FREE_DAILY_APPLICATIONS, PREMIUM_GRANT } from '@student-career/contract/applying/economy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';

type Benefit = [name: string, free: string | boolean, premium: string | boolean];

const BENEFITS: Benefit[] = [
  ['Search, community, goals and challenges', true, true],
  ['Basic learning, and the coins it earns', true, true],
  ['Applications a day', String(FREE_DAILY_APPLICATIONS), 'No limit'],
  ['Coins granted each month', false, String(PREMIUM_GRANT)],
  ['Advanced modules and quizzes', false, true],
  ['Premium badge on your profile', false, true],
];

const drawValue = (value: string | boolean): ReactElement => (
  <View role="cell" className="w-[24%] items-center">
    {typeof value === 'string' ? (
      <AppText variant="small" weight="semibold" className="text-center">
        {value}
      </AppText>
    ) : (
      <Icon
        name={value ? 'checkmark-circle' : 'remove'}
        color={value ? 'good' : 'muted'}
        label={value ? 'Included' : 'Not included'}
      />
    )}
  </View>
);

const PlanComparison = (): ReactElement => (
  <Card className="pb-1">
    <View role="table" aria-label="Free and Premium compared">
      <View role="row" className="flex-row items-center pb-3">
        <AppText role="columnheader" variant="detail" color="muted" className="flex-1">
          What you get
        </AppText>
        <AppText
          role="columnheader"
          variant="small"
          weight="bold"
          maxFontSizeMultiplier={1.1}
          className="w-[24%] text-center"
        >
          Free
        </AppText>
        <AppText
          role="columnheader"
          variant="small"
          weight="bold"
          color="info"
          maxFontSizeMultiplier={1.1}
          className="w-[24%] text-center"
        >
          Premium
        </AppText>
      </View>
      {BENEFITS.map(([name, free, premium]) => (
        <View key={name} role="row" className="flex-row items-center border-t border-line py-3">
          <AppText role="rowheader" variant="small" className="flex-1">
            {name}
          </AppText>
          {drawValue(free)}
          {drawValue(premium)}
        </View>
      ))}
    </View>
  </Card>
);

export default PlanComparison;
