import { MAX_MESSAGED_AT_ONCE } from '@student-career/contract/console/applicants';
import type { ApplicantFilter } from '@student-career/contract/console/applicants';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findUndecided } from '@/api/applicants';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';
import AnswerButtons from '@/features/console/applicants/AnswerButtons';
import MessageSheet from '@/features/console/applicants/MessageSheet';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import { numeral } from '@/utils/wording/words';

interface SelectionBarProps {
  filter: ApplicantFilter;
  ids: string[];
  /** Null ends the selecting. */
  onChange: (ids: string[] | null) => void;
}

const SelectionBar = ({ filter, ids, onChange }: SelectionBarProps): ReactElement => {
  const [writing, setWriting] = useState(false);
  const selectAll = useAction(async () => onChange(await findUndecided(filter)));
  const write = (): void =>
    ids.length > MAX_MESSAGED_AT_ONCE
      ? showToast(`You can message ${MAX_MESSAGED_AT_ONCE} applicants at once`)
      : setWriting(true);

  return (
    <>
      <View className="flex-row flex-wrap items-center">
        <AppText
          variant="label"
          aria-live="polite"
          className="grow"
        >{`${numeral(ids.length)} selected`}</AppText>
        <Button
          small
          variant="plain"
          className="shrink"
          label="Select all undecided"
          onPress={selectAll.run}
        />
        <IconButton
          icon="chatbubble-outline"
          color="info"
          size={22}
          label="Message the selected"
          disabled={ids.length === 0}
          onPress={write}
        />
      </View>
      <AnswerButtons ids={ids} onAnswered={() => onChange(null)} />
      {writing && (
        <MessageSheet
          ids={ids}
          onSent={(failed) => onChange(failed.length > 0 ? failed : null)}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
};

export default SelectionBar;
