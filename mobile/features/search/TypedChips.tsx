import type { Understood } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import Chip from '@/common/controls/Chip';
import { typedLabel } from '@/features/search/typedLabel';
import type { SearchControl } from '@/features/search/useSearch';
import { showToast } from '@/utils/overlays/toast';

interface TypedChipsProps {
  control: SearchControl;
  understood: Understood[];
  /** They are still those of the last query, so their places in the text may be wrong. */
  outdated: boolean;
}

/** The filters that were read from the query. One tap takes a filter's words out of it. */
const TypedChips = ({ control: { search, change }, understood, outdated }: TypedChipsProps): ReactElement => {
  const remove = ({ start, end }: Understood): void => {
    const { q } = search;
    const words = q.slice(start, end);
    const replacedBy = (text: string): string =>
      `${q.slice(0, start)}${text}${q.slice(end)}`.replace(/ +/g, ' ').trim();
    change({ q: replacedBy('') });
    showToast(`Removed “${words}”`, {
      label: 'Search as words',
      onPress: () => change({ q: replacedBy(`"${words}"`) }),
    });
  };

  return (
    <>
      {understood.filter(typedLabel).map((phrase) => (
        <Chip
          key={phrase.start}
          selected
          label={typedLabel(phrase)}
          trailingIcon="close"
          onPress={() => outdated || remove(phrase)}
        />
      ))}
    </>
  );
};

export default TypedChips;
