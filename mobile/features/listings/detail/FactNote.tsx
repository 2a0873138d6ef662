import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';

/** Longer than this, a note would push the description off the screen. */
const FOLDS_PAST_CHARACTERS = 200;

interface FactNoteProps {
  label: string;
  text: string;
}

const FactNote = ({ label, text }: FactNoteProps): ReactElement => {
  const [folded, setFolded] = useState(text.length > FOLDS_PAST_CHARACTERS);
  return (
    <View className="items-start">
      <AppText
        selectable
        variant="detail"
        color="muted"
        numberOfLines={folded ? 2 : undefined}
        className="w-full"
      >
        <AppText weight="semibold">{label}: </AppText>
        {text}
      </AppText>
      {text.length > FOLDS_PAST_CHARACTERS && (
        <Button
          small
          variant="plain"
          className="-ml-4"
          label={folded ? 'Show all' : 'Show less'}
          onPress={() => setFolded(!folded)}
        />
      )}
    </View>
  );
};

export default FactNote;
