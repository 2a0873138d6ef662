import { UK_CLASSES, ukClassOf } from '@student-career/contract/people/grades';
import type { GradeScale } from '@student-career/contract/people/grades';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldError } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import { optionsFrom } from '@/common/controls/options';
import FieldFrame from '@/common/form/FieldFrame';
import NumberBox from '@/common/form/NumberBox';
import type { ProfileControl } from '@/features/account/profileForm';

type Scale = GradeScale | 'four';

const LABEL = 'GPA or grade (optional)';
const SCALES = optionsFrom<Scale>({
  four: 'Out of 4',
  five: 'Out of 5',
  ten: 'Out of 10',
  percent: 'Percent',
  uk: 'UK class',
});

/** One grade, which the form holds in `gpa` when it is out of 4 and in `grade` otherwise. */
const GradeField = ({ control }: ProfileControl): ReactElement => {
  const gpa = useController({ control, name: 'gpa' });
  const grade = useController({ control, name: 'grade' });
  const [scaleWhileEmpty, setScaleWhileEmpty] = useState<Scale>('four');
  const value = grade.field.value?.value ?? gpa.field.value;
  const scale = value === null ? scaleWhileEmpty : (grade.field.value?.scale ?? 'four');
  const error = gpa.fieldState.error ?? (grade.fieldState.error as { value?: FieldError } | undefined)?.value;

  const change = (scale: Scale, value: number | null): void => {
    setScaleWhileEmpty(scale);
    gpa.field.onChange(scale === 'four' ? value : null);
    grade.field.onChange(scale === 'four' || value === null ? null : { scale, value });
  };

  // A number that was typed before its scale was chosen is kept. A class is no such number.
  const chooseScale = (next: Scale): void =>
    change(next, (next === 'uk') === (scale === 'uk') ? value : null);

  const drawClass = ({ mark, label }: (typeof UK_CLASSES)[number]): ReactElement => {
    const selected = ukClassOf(value ?? 0) === label;
    return (
      <Chip
        key={mark}
        role="radio"
        label={label}
        selected={selected}
        onPress={() => change('uk', selected ? null : mark)}
      />
    );
  };

  return (
    <FieldFrame label={LABEL} hint="Only those you apply to see it." error={error}>
      <View role="radiogroup" aria-label="Scale" className="flex-row flex-wrap gap-x-2">
        {SCALES.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === scale}
            onPress={() => chooseScale(option.value)}
          />
        ))}
      </View>
      {scale === 'uk' ? (
        <View
          role="radiogroup"
          aria-label="Class"
          className="flex-row flex-wrap gap-x-2 border-t border-line pt-1.5"
        >
          {UK_CLASSES.map(drawClass)}
        </View>
      ) : (
        <NumberBox
          decimal
          ref={gpa.field.ref}
          label={LABEL}
          invalid={!!error}
          value={value}
          onChange={(typed) => change(scale, typed)}
        />
      )}
    </FieldFrame>
  );
};

export default GradeField;
