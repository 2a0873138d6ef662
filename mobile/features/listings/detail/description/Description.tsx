import type { Listing } from '@student-career/contract/catalogue/listings';
import { SECTION_TITLES, sortedSections } from '@student-career/contract/catalogue/sections';
import type { SectionName } from '@student-career/contract/catalogue/sections';
import { use, useDeferredValue, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Section from '@/common/content/Section';
import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import { ScrollToView } from '@/common/frame/useScrollToView';
import AsPosted from '@/features/listings/detail/description/AsPosted';
import Fold from '@/features/listings/detail/description/Fold';
import OrderSwitch from '@/features/listings/detail/description/OrderSwitch';
import Overview from '@/features/listings/detail/description/Overview';
import SectionExtras, { SECTIONS_WITH_EXTRAS } from '@/features/listings/detail/description/SectionExtras';
import SortedSection from '@/features/listings/detail/description/SortedSection';

const FOLDED: SectionName[] = ['about', 'legal'];

interface DescriptionProps {
  listing: Listing;
}

/** Sorted into sections where the posting has a structure, and otherwise as it was posted. */
const Description = ({ listing }: DescriptionProps): ReactElement => {
  const [asPosted, setAsPosted] = useState(false);
  const [unfolded, setUnfolded] = useState<SectionName[]>([]);
  const views = useRef<Partial<Record<SectionName, View | null>>>({});
  const scrollTo = use(ScrollToView);
  // The first section fills the screen, so the others wait until it has been painted.
  const isPainted = useDeferredValue(true, false);

  const sections = sortedSections(listing, listing.outline);
  if (sections.length === 0) return <AsPosted listing={listing} />;
  const names = sections.map(({ name }) => name);

  const setOpen = (name: SectionName, open: boolean): void =>
    setUnfolded([...unfolded.filter((other) => other !== name), ...(open ? [name] : [])]);
  const jumpTo = (name: SectionName): void => {
    setOpen(name, true);
    scrollTo(views.current[name]);
  };

  const drawSection = (section: (typeof sections)[number]): ReactElement => {
    const { name, passages } = section;
    const body = <SortedSection listing={listing} section={section} />;
    const open = unfolded.includes(name);
    return (
      <View key={name} collapsable={false} ref={(view) => void (views.current[name] = view)}>
        {name === 'overview' ? (
          <Overview source={passages.join('\n\n')} />
        ) : FOLDED.includes(name) ? (
          <Fold
            title={name === 'about' ? `About ${listing.orgName}` : SECTION_TITLES[name]}
            open={open}
            onToggle={() => setOpen(name, !open)}
          >
            {body}
          </Fold>
        ) : (
          <Section title={SECTION_TITLES[name]}>{body}</Section>
        )}
      </View>
    );
  };

  return (
    <View className="gap-6">
      <View className="-my-3">
        {!asPosted && (
          <View className="-mx-5">
            <ChipStrip>
              {names
                .filter((name) => name !== 'overview' && name !== 'legal')
                .map((name) => (
                  <Chip
                    key={name}
                    label={SECTION_TITLES[name]}
                    accessibilityLabel={`Go to ${SECTION_TITLES[name]}`}
                    onPress={() => jumpTo(name)}
                  />
                ))}
            </ChipStrip>
          </View>
        )}
        <OrderSwitch asPosted={asPosted} onChange={setAsPosted} />
      </View>
      {asPosted ? (
        <AsPosted listing={listing} />
      ) : isPainted ? (
        <>
          {sections.filter(({ name }) => !FOLDED.includes(name)).map(drawSection)}
          {SECTIONS_WITH_EXTRAS.filter((name) => !names.includes(name)).map((name) => (
            <SectionExtras key={name} titled listing={listing} section={name} />
          ))}
          <View className="-mb-5">
            {sections.filter(({ name }) => FOLDED.includes(name)).map(drawSection)}
          </View>
        </>
      ) : (
        <>{sections.slice(0, 1).map(drawSection)}</>
      )}
    </View>
  );
};

export default Description;
