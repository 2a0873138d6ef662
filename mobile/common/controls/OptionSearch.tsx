import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Row from '@/common/content/Row';
import type { Option } from '@/common/controls/options';
import SearchField from '@/common/controls/SearchField';
import { searchOptions } from '@/common/controls/searchOptions';
import AppText from '@/common/text/AppText';

const MAX_SHOWN = 40;

interface OptionSearchProps {
  options: readonly Option[];
  chosen: string[];
  multiple?: boolean;
  onPick: (value: string) => void;
}

/** A long list of options under a search field, for a tall Sheet. What was chosen at the start comes first. */
const OptionSearch = ({ options, chosen, multiple, onPick }: OptionSearchProps): ReactElement => {
  const [query, setQuery] = useState('');
  const [first] = useState(chosen);
  const matches = searchOptions(options, query, first);

  return (
    <View>
      <SearchField
        label="Search"
        autoFocus={options.length > MAX_SHOWN}
        value={query}
        onChangeText={setQuery}
        className="mb-2"
      />
      {matches.slice(0, MAX_SHOWN).map(({ value, label }) => (
        <Row
          key={value}
          bare
          title={label}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={chosen.includes(value)}
          trailing={chosen.includes(value) && <Icon name="checkmark" color="info" />}
          onPress={() => onPick(value)}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_SHOWN) && (
        <AppText color="muted" className="py-3">
          {matches.length === 0
            ? 'Nothing matches. Check the spelling.'
            : `Search to see ${matches.length - MAX_SHOWN} more.`}
        </AppText>
      )}
    </View>
  );
};

export default OptionSearch;
