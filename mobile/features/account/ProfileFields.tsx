import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import CountryField from '@/common/form/CountryField';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import { EDUCATION_LEVEL_LABELS } from '@/constants/labels';
import GradeField from '@/features/account/GradeField';
import type { ProfileControl } from '@/features/account/profileForm';

const LEVELS = optionsFrom(EDUCATION_LEVEL_LABELS);
const SUBJECTS = optionsFrom(SUBJECT_LABELS);

/** The fields that Profile setup and Edit profile share. */
const ProfileFields = ({ control }: ProfileControl): ReactElement => {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <TextField control={control} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <CountryField control={control} name="country" label="Country where you live" />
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
          <GradeField control={control} />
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
