import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import BareInput from '@/common/controls/BareInput';
import type { BareInputProps } from '@/common/controls/BareInput';
import IconButton from '@/common/controls/IconButton';

interface SearchFieldProps extends BareInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

const SearchField = ({ label, className = '', ...input }: SearchFieldProps): ReactElement => (
  <View
    className={`flex-row items-center gap-2 rounded-xl bg-fill pl-3.5 web:-outline-offset-1 web:outline-accent web:has-[input:focus]:outline web:has-[input:focus]:outline-1 ${className}`}
  >
    <Icon name="search" size={18} color="muted" />
    <BareInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={{ flex: 1 }}
      {...input}
    />
    {input.value !== '' && (
      <IconButton
        icon="close-circle"
        label="Clear search"
        size={18}
        color="muted"
        onPress={() => input.onChangeText('')}
      />
    )}
  </View>
);

export default SearchField;
