import { COUNTRY_CODES, countryName } from '@student-career/contract/platform/countries';
import { COUNTRY_ALIASES } from '@student-career/contract/platform/country-aliases';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '@/common/controls/options';
import SelectField from '@/common/form/SelectField';
import type { SelectFieldProps } from '@/common/form/SelectField';

export const countryOption = (code: string): Option => ({
  value: code,
  label: countryName(code),
  aliases: COUNTRY_ALIASES[code],
});

export const COUNTRY_OPTIONS = [...COUNTRY_CODES]
  .map(countryOption)
  .sort((a, b) => a.label.localeCompare(b.label, 'en'));

/** Holds a two-letter code, or a list of them with `multiple`. */
const CountryField = <Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values>, 'options'>,
): ReactElement => <SelectField options={COUNTRY_OPTIONS} placeholder="Choose a country" {...props} />;

export default CountryField;
