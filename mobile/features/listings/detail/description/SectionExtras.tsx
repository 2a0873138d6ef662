import type { Listing } from '@student-career/contract/catalogue/listings';
import type { SectionName } from '@student-career/contract/catalogue/sections';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import Section from '@/common/content/Section';
import { benefitTags, skillTags } from '@/features/listings/detail/detailTags';
import PayScale from '@/features/listings/detail/PayScale';
import SourcedTags from '@/features/listings/detail/SourcedTags';

const TITLES = {
  required: 'Skills it asks for',
  preferred: 'Skills it would like',
  benefits: 'Benefits it names',
};

export const SECTIONS_WITH_EXTRAS = Object.keys(TITLES) as SectionName[];

interface SectionExtrasProps {
  listing: Listing;
  section: SectionName;
  /** They stand alone, since the description has no such section. */
  titled?: boolean;
}

/** What was read that belongs to a section, at a glance. */
const SectionExtras = ({ listing, section, titled }: SectionExtrasProps): ReactElement | null => {
  const me = useMe();
  if (section !== 'required' && section !== 'preferred' && section !== 'benefits') return null;
  const tags =
    section === 'benefits'
      ? benefitTags(listing)
      : skillTags(listing, section === 'required' ? 'skill' : 'preferredSkill', me);
  const shown = <SourcedTags tags={tags} />;
  return (
    <>
      {titled && tags.length > 0 ? <Section title={TITLES[section]}>{shown}</Section> : shown}
      {section === 'benefits' && listing.pay && <PayScale listing={listing} pay={listing.pay} />}
    </>
  );
};

export default SectionExtras;
