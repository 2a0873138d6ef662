import type { SearchCriteria } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { choicesOf } from '@/features/search/filters';
import { rememberQuery } from '@/features/search/recentSearches';
import { choiceLabels, withCriteria } from '@/features/search/search';
import { suitsTab, TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { dotted } from '@/utils/wording/words';

interface ImpliedOfferProps {
  control: SearchControl;
  implied: SearchCriteria;
}

/** Turns the words of "remote data internship in germany" into a tab and chips, at one press. */
const ImpliedOffer = ({ control: { search, change }, implied }: ImpliedOfferProps): ReactElement | null => {
  const offer = withCriteria(implied, { ...search, chosen: {} });
  // Accepting would drop a word and apply nothing in its place.
  if (choicesOf(offer.chosen).some(([filter]) => !suitsTab(offer.tab, filter))) return null;

  const accept = (): void => {
    rememberQuery(search.q);
    change(withCriteria(implied, search));
  };

  return (
    <Touchable
      onPress={accept}
      className="mx-5 my-1.5 min-h-11 flex-row items-center gap-2 rounded-xl bg-info-ground px-3.5 py-2"
    >
      <AppText variant="small" color="info" className="flex-1">
        {offer.q ? `Search “${offer.q}” in ` : 'Show '}
        <AppText weight="bold">{dotted(TABS[offer.tab].label, ...choiceLabels(offer))}</AppText>
      </AppText>
      <Icon name="arrow-forward" size={16} color="info" />
    </Touchable>
  );
};

export default ImpliedOffer;
