import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import { MAX_GPA } from '@student-career/contract/people/grades';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';

import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import CountryField from '@/common/form/CountryField';
import NumberField from '@/common/form/NumberField';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import { EDUCATION_LEVEL_LABELS } from '@/constants/labels';
import type { ProfileValues } from '@/features/account/profileForm';

const LEVELS = optionsFrom(EDUCATION_LEVEL_LABELS);
const SUBJECTS = optionsFrom(SUBJECT_LABELS);

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
}

/** The fields that Profile setup and Edit profile share. */
const ProfileFields = ({ control }: ProfileFieldsProps): ReactElement => {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <TextField control={control} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <CountryField control={control} name="country" label="Country" />
      <ChoiceField control={control} name="educationLevel" label="Education level" options={LEVELS} />
      <ChoiceField
        multiple
        control={control}
        name="interests"
        label="Fields of interest"
        options={SUBJECTS}
      />
      {role !== 'educator' && (
        <>
          <NumberField
            decimal
            control={control}
            name="gpa"
            label="GPA (optional)"
            hint={`Out of ${MAX_GPA}. Only those you apply to see it.`}
          />
          <SwitchField
            control={control}
            name="needFlag"
            label="I have financial need"
            hint="Matches you with need-based scholarships. It is shared only when you apply to one."
          />
        </>
      )}
    </>
  );
};

export default ProfileFields;
