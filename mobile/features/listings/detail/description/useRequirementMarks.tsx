import { lineChecker, verdictOn } from '@student-career/contract/catalogue/fit';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { useMemo } from 'react';

import { useMe } from '@/api/account';
import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';
import type { Annotate } from '@/common/text/markdown/Blocks';
import { FIT_MARKS } from '@/features/listings/detail/FitLines';

/** Marks a requirement against the profile, and says which part of it was checked. */
export const useRequirementMarks = (listing: Listing): Annotate => {
  const me = useMe();
  return useMemo(() => {
    const check = lineChecker(listing, me);
    return (text) => {
      const lines = check(text);
      const verdict = verdictOn(lines);
      return (
        verdict && {
          marker: <Icon {...FIT_MARKS[verdict]} size={17} />,
          caption: (
            <AppText variant="detail" color={FIT_MARKS[verdict].color}>
              {[...new Set(lines.map((line) => line.brief ?? line.text))].join(' · ')}
            </AppText>
          ),
        }
      );
    };
  }, [listing, me]);
};
