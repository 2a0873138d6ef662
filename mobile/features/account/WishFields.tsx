import { isWork } from '@student-career/contract/catalogue/listings';
import { ROLE_NAMES, roleNamed, rolesInSubjects } from '@student-career/contract/catalogue/roles';
import { termLabel, termsFrom } from '@student-career/contract/catalogue/terms';
import { placeName } from '@student-career/contract/people/looking-for';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { optionsFrom } from '@/common/controls/options';
import type { Option } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import { COUNTRY_OPTIONS } from '@/common/form/CountryField';
import FormSection from '@/common/form/FormSection';
import SelectField from '@/common/form/SelectField';
import type { ProfileControl } from '@/features/account/profileForm';
import { KIND_LABELS } from '@/features/listings/labels';

const KINDS = optionsFrom(KIND_LABELS);
/** The others, such as EMEA, are employers' names. */
const REGIONS = [
  'europe',
  'eu',
  'north-america',
  'latin-america',
  'africa',
  'middle-east',
  'asia',
  'oceania',
] as const;
const PLACES = [...REGIONS.map((value) => ({ value, label: placeName(value) })), ...COUNTRY_OPTIONS];
const TERMS = termsFrom(new Date().getFullYear(), 3).map((value) => ({ value, label: termLabel(value) }));

const roleOption = (name: string): Option => {
  const { titles = [], fields = [], vague = [] } = roleNamed(name) ?? {};
  return { value: name, label: name, aliases: [...titles, ...fields, ...vague] };
};

const WishFields = ({ control }: ProfileControl): ReactElement => {
  const [interests, kinds, chosenRoles] = useWatch({
    control,
    name: ['interests', 'lookingFor.kinds', 'lookingFor.roles'],
  });
  const roles = useMemo(
    () => [...new Set([...rolesInSubjects(interests), ...ROLE_NAMES])].map(roleOption),
    [interests],
  );
  const wantsWork = kinds.length === 0 || kinds.some(isWork) || chosenRoles.length > 0;

  return (
    <FormSection
      title="What you are looking for"
      detail="These come first in your results. Only you see them."
    >
      <ChoiceField multiple control={control} name="lookingFor.kinds" label="Kinds" options={KINDS} />
      {wantsWork && (
        <SelectField
          multiple
          control={control}
          name="lookingFor.roles"
          label="Roles"
          placeholder="Any role"
          options={roles}
        />
      )}
      <SelectField
        multiple
        control={control}
        name="lookingFor.places"
        label="Places"
        placeholder="Anywhere"
        options={PLACES}
      />
      <SelectField
        multiple
        control={control}
        name="lookingFor.terms"
        label="When"
        placeholder="Any time"
        options={TERMS}
      />
    </FormSection>
  );
};

export default WishFields;
