import { DEFAULT_KM } from '@student-career/contract/discovery/search';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { findTown } from '@/api/search';
import Button from '@/common/controls/Button';
import SearchField from '@/common/controls/SearchField';
import AppText from '@/common/text/AppText';
import type { SearchControl } from '@/features/search/useSearch';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';

interface TownFieldProps {
  control: SearchControl;
}

/** The town from which distances are measured. Left empty, it is the one in the profile. */
const TownField = ({ control: { search, change } }: TownFieldProps): ReactElement => {
  const { city } = useMe();
  const { near = '', chosen } = search;
  const [text, setText] = useState(near);

  const apply = useAction(
    async () => {
      const withinKm = chosen.withinKm?.length ? chosen.withinKm : [String(DEFAULT_KM)];
      change({ near: await findTown(text), chosen: { ...chosen, withinKm } });
    },
    { inline: true },
  );
  const type = (typed: string): void => {
    setText(typed);
    if (typed === '' && near) change({ near: undefined, chosen: { ...chosen, withinKm: [] } });
  };
  const isPending = text.trim() !== '' && text !== near;

  return (
    <>
      <View className="my-1.5 flex-row items-center gap-2">
        <SearchField
          label="Town to measure from"
          placeholder={city ? `From ${city}, or type another town` : 'Type a town, such as Leeds'}
          value={text}
          maxLength={200}
          onChangeText={type}
          onSubmitEditing={() => isPending && apply.run()}
          className="flex-1"
        />
        {isPending && (
          <Button small label="Set" accessibilityLabel="Set the town" busy={apply.busy} onPress={apply.run} />
        )}
      </View>
      {isPending && !!apply.error && (
        <AppText role="alert" variant="detail" color="danger">
          {messageOf(apply.error)}
        </AppText>
      )}
    </>
  );
};

export default TownField;
