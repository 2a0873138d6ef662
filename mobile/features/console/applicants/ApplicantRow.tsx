import AppText from '@/common/text/AppText';
import ShortlistButton from '@/features/console/applicants/ShortlistButton';
import { DELETED_USER } from '@student-career/contract/chat/rules';
import type { Applicant } from '@student-career/contract/console/applicants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import CheckMark from '@/common/content/CheckMark';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import { STATUS_TAGS } from '@/features/applications/wording';
import { interviewLabel } from '@/features/tracker/wording';
import { relativeDay } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

interface ApplicantRowProps {
  applicant: Applicant;
  bare?: boolean;
  /** The list is of one listing, so the row need not name it. */
  oneListing?: boolean;
  /** Given, the row is a checkbox. */
  checked?: boolean;
  onPress?: () => void;
}

const ApplicantRow = ({ applicant, bare, oneListing, checked, onPress }: ApplicantRowProps): ReactElement => {
  const { person, listingTitle, createdAt, status, boosted, cvUrl, matchedSkills, listingSkillCount, note } =
    applicant;
  const name = person?.name ?? DELETED_USER;
  const asCheckbox = checked !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': checked,
    action: undefined,
    trailing: <CheckMark checked={checked} />,
  };

  return (
    <Row
      bare={bare}
      whole={bare}
      action={<ShortlistButton applicant={applicant} />}
      leading={<Avatar name={name} url={person?.avatarUrl} />}
      title={name}
      detail={dotted(
        applicant.university,
        !!person?.graduationYear && `Class of ${person.graduationYear}`,
        !oneListing && listingTitle,
        `Applied ${relativeDay(createdAt)}`,
      )}
      onPress={onPress}
      {...asCheckbox}
    >
      {matchedSkills.length > 0 && (
        <AppText variant="detail" color="good" numberOfLines={bare ? undefined : 2}>
          {`${matchedSkills.length} of ${plural(listingSkillCount, 'skill')}: ${matchedSkills.join(', ')}`}
        </AppText>
      )}
      {listingSkillCount === 0 && !bare && person && person.skills.length > 0 ? (
        <AppText variant="detail" color="muted" numberOfLines={1}>
          {person.skills.join(', ')}
        </AppText>
      ) : null}
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Tag {...STATUS_TAGS[status]} />
        {applicant.interviewAt ? (
          <Tag label={interviewLabel(applicant.interviewAt)} tone="info" icon="calendar-outline" />
        ) : null}
        {boosted && <Tag label="Boosted" icon="flash" />}
        {cvUrl ? <Tag label="CV" icon="document-text-outline" /> : null}
        {note ? <Tag label="Note" icon="create-outline" /> : null}
      </View>
    </Row>
  );
};

export default ApplicantRow;
