import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import { toggled } from '@/common/controls/options';
import FieldFrame from '@/common/form/FieldFrame';
import type { SectionProps } from '@/features/console/listings/sectionProps';
import { monthName } from '@/utils/wording/dates';

const LABEL = 'Starts in';
const MONTHS = Array.from({ length: 12 }, (_unused, index) => monthName(index + 1, 'MMM'));

const IntakesField = ({ control }: Pick<SectionProps, 'control'>): ReactElement => {
  const { value, onChange } = useController({ control, name: 'intakes' }).field;
  return (
    <FieldFrame label={LABEL}>
      <View role="group" aria-label={LABEL} className="flex-row flex-wrap gap-x-2">
        {MONTHS.map((name, index) => (
          <Chip
            key={name}
            label={name}
            selected={value.includes(index + 1)}
            onPress={() => onChange(toggled(value, index + 1))}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default IntakesField;
