import { COUNTRY_NAMES } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { optionsFrom } from '@/common/controls/options';
import SelectField from '@/common/form/SelectField';
import type { SelectFieldProps } from '@/common/form/SelectField';

export const COUNTRY_OPTIONS = optionsFrom(COUNTRY_NAMES).sort((a, b) =>
  a.label.localeCompare(b.label, 'en'),
);

/** Holds a two-letter code, or a list of them with `multiple`. */
const CountryField = <Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values>, 'options'>,
): ReactElement => <SelectField options={COUNTRY_OPTIONS} placeholder="Choose a country" {...props} />;

export default CountryField;
