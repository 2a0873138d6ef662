import type { PersonProfile } from '@student-career/contract/people/relations';
import { countryName } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import PersonName from '@/common/text/PersonName';
import { interestLabel, ROLE_LABELS } from '@/constants/labels';
import ProfileButtons from '@/features/people/ProfileButtons';
import { openOrganisation } from '@/utils/navigation/routes';
import { dotted, numeral, plural } from '@/utils/wording/words';

const drawOrganisation = ({ orgId, orgName }: PersonProfile): ReactElement | null =>
  orgId ? (
    <Row bare chevron icon="business-outline" title={orgName} onPress={() => openOrganisation(orgId)} />
  ) : null;

const drawStudies = ({ university, fieldOfStudy }: PersonProfile): ReactElement | null => {
  const [title, detail] = [university, fieldOfStudy].filter(Boolean);
  return title ? <Row bare icon="school-outline" title={title} detail={detail} /> : null;
};

interface ProfileHeaderProps {
  person: PersonProfile;
}

const ProfileHeader = ({ person }: ProfileHeaderProps): ReactElement => (
  <View className="gap-4 border-b border-line px-5 pb-5">
    <View className="flex-row items-center gap-4">
      <Avatar name={person.name} url={person.avatarUrl} size={72} />
      <View className="flex-1 gap-0.5">
        <PersonName whole person={person} variant="title" />
        <AppText variant="detail" color="muted">
          {dotted(ROLE_LABELS[person.role], person.country && countryName(person.country))}
        </AppText>
        <AppText variant="detail" color="muted">
          {dotted(plural(person.followerCount, 'follower'), `${numeral(person.followingCount)} following`)}
        </AppText>
      </View>
    </View>
    {person.headline ? <AppText>{person.headline}</AppText> : null}
    {drawOrganisation(person)}
    {drawStudies(person)}
    <View className="flex-row flex-wrap gap-1.5">
      <Tag tone="good" label={`Level ${person.level}`} />
      {person.followsYou && <Tag tone="info" label="Follows you" />}
      {person.isSample && <Tag tone="warn" label="Sample account" />}
      {person.interests.map((interest) => (
        <Tag key={interest} label={interestLabel(interest)} />
      ))}
    </View>
    <View className="flex-row gap-2.5">
      <ProfileButtons person={person} />
    </View>
  </View>
);

export default ProfileHeader;
