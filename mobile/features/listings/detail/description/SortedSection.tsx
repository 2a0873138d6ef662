import type { Listing } from '@student-career/contract/catalogue/listings';
import { SECTION_TITLES } from '@student-career/contract/catalogue/sections';
import type { SortedSection as Sorted } from '@student-career/contract/catalogue/sections';
import { fold } from '@student-career/contract/platform/fold';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Markdown from '@/common/text/markdown/Markdown';
import SectionExtras from '@/features/listings/detail/description/SectionExtras';
import { useRequirementMarks } from '@/features/listings/detail/description/useRequirementMarks';

const lettersOf = (text: string): string => fold(text).replace(/\P{L}/gu, '');

/** A heading in the very words of the section's title is not shown twice. */
const withoutTitle = (passage: string, title: string): string =>
  passage.replace(/^.*/, (firstLine) => (lettersOf(firstLine) === lettersOf(title) ? '' : firstLine));

interface SortedSectionProps {
  listing: Listing;
  section: Sorted;
}

/** The body of one section. Its passages are drawn apart, so that one's markup cannot run into the next. */
const SortedSection = ({ listing, section: { name, passages } }: SortedSectionProps): ReactElement => {
  const annotate = useRequirementMarks(listing);
  return (
    <View className="gap-3">
      <SectionExtras listing={listing} section={name} />
      {passages.map((passage, at) => (
        <Markdown
          key={at}
          nested
          source={at === 0 ? withoutTitle(passage, SECTION_TITLES[name]) : passage}
          annotate={name === 'required' || name === 'preferred' ? annotate : undefined}
        />
      ))}
    </View>
  );
};

export default SortedSection;
