import type { Listing } from '@student-career/contract/catalogue/listings';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSimilarListings } from '@/api/listings';
import Notice from '@/common/content/Notice';
import Section from '@/common/content/Section';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';
import { NOT_STATED } from '@/constants/labels';
import { skillTags } from '@/features/listings/detail/detailTags';
import MoreActions from '@/features/listings/detail/MoreActions';
import ProgramCosts from '@/features/listings/detail/ProgramCosts';
import ScholarshipsThere from '@/features/listings/detail/ScholarshipsThere';
import SourcedTags from '@/features/listings/detail/SourcedTags';
import ListingRow from '@/features/listings/ListingRow';

interface AfterDescriptionProps {
  listing: Listing;
}

const AfterDescription = ({ listing }: AfterDescriptionProps): ReactElement => {
  const { id, kind, requirements, modules } = listing;
  const isProgram = kind === 'program';
  const skills = skillTags(listing);
  const similar = useSimilarListings(id);

  return (
    <>
      {modules.length > 0 && (
        <Section title="Modules">
          <View className="flex-row flex-wrap gap-1.5">
            {[...new Set(modules)].map((name) => (
              <Tag key={name} label={name} tone="info" />
            ))}
          </View>
        </Section>
      )}
      {requirements.startsWith('#') ? (
        <Markdown source={requirements} />
      ) : requirements || isProgram ? (
        <Section title={isProgram ? 'Entry requirements' : 'Requirements'}>
          {requirements ? <Markdown source={requirements} /> : <AppText color="muted">{NOT_STATED}</AppText>}
        </Section>
      ) : null}
      {skills.length > 0 && (
        <Section title="Skills it names">
          <SourcedTags tags={skills} />
        </Section>
      )}
      {isProgram && <ProgramCosts listing={listing} />}
      {isProgram && <ScholarshipsThere orgId={listing.orgId} />}
      {listing.isSample && <Notice>This is a sample. The organisation and its offer are invented.</Notice>}
      <MoreActions listing={listing} />
      {similar.length > 0 && (
        <Section title="Similar listings">
          {similar.map((other) => (
            <ListingRow key={other.id} bleed listing={other} />
          ))}
        </Section>
      )}
    </>
  );
};

export default memo(AfterDescription);
