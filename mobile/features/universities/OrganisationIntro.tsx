import type { Organisation } from '@student-career/contract/discovery/organisations';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import MediaImage from '@/common/content/MediaImage';
import Notice from '@/common/content/Notice';
import Section from '@/common/content/Section';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';
import TextLink from '@/common/text/TextLink';
import { NOT_STATED } from '@/constants/labels';
import { answersText } from '@/features/listings/wording';
import GroupsSection from '@/features/groups/GroupsSection';
import OwnerCard from '@/features/universities/OwnerCard';
import { addressText, UNIVERSITY_FACTS } from '@/features/universities/wording';
import { useLargeText } from '@/utils/device/largeText';
import { dotted } from '@/utils/wording/words';

const OWNERS_SHOWN = 3;

const drawSection = (title: string, source: string): ReactElement | false =>
  source !== '' && (
    <Section title={title}>
      <Markdown source={source} />
    </Section>
  );

interface OrganisationIntroProps {
  organisation: Organisation;
}

/** Everything on the page above its listings. */
const OrganisationIntro = ({ organisation }: OrganisationIntroProps): ReactElement => {
  const largeText = useLargeText();
  const { name, logoUrl, coverUrl, website, answers, ownerIds, isSample } = organisation;
  const address = dotted(addressText(organisation), organisation.size && `${organisation.size} employees`);

  return (
    <View className="gap-4 px-5">
      {organisation.status === 'draft' && (
        <Notice tone="warn">Only you can see this draft until a moderator approves your claim.</Notice>
      )}
      {coverUrl ? <MediaImage url={coverUrl} style={{ aspectRatio: 2.6, borderRadius: 16 }} /> : null}
      <View className="flex-row items-center gap-3.5">
        <Avatar square name={name} url={logoUrl} size={60} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="title" selectable>
            {name}
          </AppText>
          {address ? (
            <AppText variant="detail" color="muted">
              {address}
            </AppText>
          ) : null}
        </View>
      </View>
      {(ownerIds.length > 0 || answers || isSample) && (
        <View className="flex-row flex-wrap gap-1.5">
          {ownerIds.length > 0 && <Tag tone="info" icon="checkmark-circle" label="Verified" />}
          {answers && <Tag label={answersText(answers)} />}
          {isSample && <Tag label="Sample" />}
        </View>
      )}
      {organisation.type === 'university' && (
        <View className="flex-row flex-wrap gap-y-3">
          {UNIVERSITY_FACTS.map(({ label, read }) => (
            <View key={label} className={largeText ? 'w-full' : 'w-1/2 pr-3'}>
              <AppText variant="detail" color="muted">
                {label}
              </AppText>
              <AppText variant="label" color={read(organisation) ? 'ink' : 'muted'}>
                {read(organisation) ?? NOT_STATED}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {website ? <TextLink url={website}>{website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}</TextLink> : null}
      {drawSection('About', organisation.about)}
      {drawSection('Requirements', organisation.requirements)}
      {ownerIds.slice(0, OWNERS_SHOWN).map((id) => (
        <OwnerCard key={id} id={id} />
      ))}
      {organisation.status === 'published' && <GroupsSection under={{ orgId: organisation.id }} />}
    </View>
  );
};

export default OrganisationIntro;
