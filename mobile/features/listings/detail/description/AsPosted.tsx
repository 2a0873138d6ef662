import type { Listing } from '@student-career/contract/catalogue/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Section from '@/common/content/Section';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';
import SectionExtras, { SECTIONS_WITH_EXTRAS } from '@/features/listings/detail/description/SectionExtras';
import { useRequirementMarks } from '@/features/listings/detail/description/useRequirementMarks';
import { testTags } from '@/features/listings/detail/detailTags';
import SourcedTags from '@/features/listings/detail/SourcedTags';

interface AsPostedProps {
  listing: Listing;
}

const AsPosted = ({ listing }: AsPostedProps): ReactElement => {
  const { kind, description, requirements, modules, applyUrl, orgWebsite } = listing;
  const annotate = useRequirementMarks(listing);
  const tests = testTags(listing);

  return (
    <>
      {description ? (
        <Markdown source={description} annotate={annotate} />
      ) : (
        <AppText color="muted">
          No description came with this listing.
          {applyUrl ? ' The original posting may have one.' : orgWebsite && ' Their website may have one.'}
        </AppText>
      )}
      {modules.length > 0 && (
        <Section title="Modules">
          <View className="flex-row flex-wrap gap-1.5">
            {[...new Set(modules)].map((name) => (
              <Tag key={name} label={name} tone="info" />
            ))}
          </View>
        </Section>
      )}
      {requirements.startsWith('#') && tests.length === 0 ? (
        <Markdown source={requirements} annotate={annotate} />
      ) : requirements || tests.length > 0 ? (
        <Section title={kind === 'program' ? 'Entry requirements' : 'Requirements'}>
          <View className="gap-3">
            <SourcedTags tags={tests} />
            <Markdown nested source={requirements} annotate={annotate} />
          </View>
        </Section>
      ) : null}
      {SECTIONS_WITH_EXTRAS.map((section) => (
        <SectionExtras key={section} titled listing={listing} section={section} />
      ))}
    </>
  );
};

export default AsPosted;
