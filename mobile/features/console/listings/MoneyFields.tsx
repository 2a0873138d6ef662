import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { FEE_PERIODS, PAY_PERIODS } from '@student-career/contract/catalogue/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import ChoiceField from '@/common/form/ChoiceField';
import FormSection from '@/common/form/FormSection';
import NumberField from '@/common/form/NumberField';
import TextField from '@/common/form/TextField';
import AppText from '@/common/text/AppText';
import { CURRENCY_INPUT } from '@/features/console/inputs';
import type { SectionProps } from '@/features/console/listings/sectionProps';

const PAY = { name: 'pay', title: 'Pay', periods: PAY_PERIODS } as const;
const MONEY = {
  job: PAY,
  internship: PAY,
  program: { name: 'tuition', title: 'Tuition', periods: FEE_PERIODS },
  scholarship: { name: 'award', title: 'Award', periods: FEE_PERIODS },
} as const satisfies Record<ListingKind, object>;

const periodOption = (value: string) => ({ value, label: value === 'total' ? 'In total' : `Per ${value}` });

const MoneyFields = ({ control, kind }: SectionProps): ReactElement => {
  const { name, title, periods } = MONEY[kind];
  return (
    <FormSection key={name} title={title}>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <NumberField money control={control} name={`${name}.min`} label="From" />
          </View>
          <View className="flex-1">
            <NumberField money control={control} name={`${name}.max`} label="Up to" />
          </View>
        </View>
        <AppText variant="detail" color="muted">
          For one exact amount, enter it in both.
        </AppText>
      </View>
      <TextField control={control} name={`${name}.currency`} label="Currency" {...CURRENCY_INPUT} />
      <ChoiceField
        clearable={name !== 'pay'}
        control={control}
        name={`${name}.period`}
        label="Period"
        options={periods.map(periodOption)}
      />
      <TextField control={control} name="moneyNote" label={`Note on the ${title.toLowerCase()}`} />
    </FormSection>
  );
};

export default MoneyFields;
