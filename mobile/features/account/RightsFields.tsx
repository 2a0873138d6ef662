import { countriesOpenTo } from '@student-career/contract/catalogue/fit/work-rights';
import { countryName } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import Notice from '@/common/content/Notice';
import CountryField from '@/common/form/CountryField';
import FormSection from '@/common/form/FormSection';
import TextField from '@/common/form/TextField';
import type { ProfileControl } from '@/features/account/profileForm';

const RightsFields = ({ control }: ProfileControl): ReactElement => {
  const [country, nationalities] = useWatch({ control, name: ['country', 'nationalities'] });
  const { value: workRights, onChange: setWorkRights } = useController({ control, name: 'workRights' }).field;
  const open = countriesOpenTo({ nationalities, workRights });

  return (
    <FormSection
      title="Where you can work and study"
      detail="This decides which listings are open to you. Only you see it."
    >
      <CountryField
        multiple
        control={control}
        name="nationalities"
        label="Nationality"
        placeholder="Choose one or more"
      />
      <CountryField
        multiple
        control={control}
        name="workRights"
        label="Other countries where you need no sponsor"
        placeholder="None"
        hint="Through a residence permit, for example. Your nationality and free movement, as in the EU, already count."
      />
      {open.length > 0 && !open.includes(country) && (
        <Notice
          tone="info"
          action={{ label: 'I need none', onPress: () => setWorkRights([...workRights, country]) }}
        >
          {`${countryName(country)}: listings will assume that you need a sponsor to work there.`}
        </Notice>
      )}
      <TextField
        control={control}
        name="city"
        label="Town or city"
        autoCapitalize="words"
        hint="For distances. Add the state if several share the name."
      />
    </FormSection>
  );
};

export default RightsFields;
