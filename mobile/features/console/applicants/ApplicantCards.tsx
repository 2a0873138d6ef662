import AnswerList from '@/features/applications/AnswerList';
import NoteCard from '@/features/console/applicants/NoteCard';
import type { Applicant, Candidate } from '@student-career/contract/console/applicants';
import { gradeLabel } from '@student-career/contract/people/grades';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import PrivateFileRow from '@/common/content/PrivateFileRow';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import ApplicantRow from '@/features/console/applicants/ApplicantRow';
import { backgroundOf, interestsOf } from '@/features/console/wording';
import { openPerson } from '@/utils/navigation/routes';

const factsOf = (
  { email, gpa, grade, needFlag, headline, fieldOfStudy }: Applicant,
  person: Candidate,
): [string, string | null][] => [
  ['Headline', headline],
  ['Field of study', fieldOfStudy],
  ['Background', backgroundOf(person)],
  ['Email', email],
  [grade ? 'Grade' : 'GPA', gradeLabel({ gpa, grade })],
  ['Financial need', needFlag === null ? null : needFlag ? 'Yes' : 'No'],
  ['Interests', interestsOf(person)],
  ['Skills', person.skills.join(', ')],
];

const drawFact = ([label, value]: [string, string | null]): ReactElement | null =>
  value ? (
    <View key={label}>
      <AppText variant="detail" color="muted">
        {label}
      </AppText>
      <AppText selectable variant="label">
        {value}
      </AppText>
    </View>
  ) : null;

interface ApplicantCardsProps {
  applicant: Applicant;
}

const ApplicantCards = ({ applicant }: ApplicantCardsProps): ReactElement => {
  const { person, listingId, status, coverNote, answers, cvUrl } = applicant;

  return (
    <>
      <Card className="py-2">
        <ApplicantRow bare applicant={applicant} onPress={person ? () => openPerson(person.id) : undefined} />
        {person && (
          <Row
            bare
            chevron
            icon="chatbubble-outline"
            title="Message"
            onPress={() => router.push(`/messages/new?to=${person.id}&listing=${listingId}`)}
          />
        )}
        {cvUrl ? <PrivateFileRow title="Open CV" url={cvUrl} /> : null}
      </Card>
      {person && <NoteCard applicant={applicant} />}
      {person && status !== 'withdrawn' ? (
        <Card title={answers.length > 0 ? 'Cover note and answers' : 'Cover note'}>
          <AppText selectable color={coverNote ? 'ink' : 'muted'}>
            {coverNote || 'No cover note'}
          </AppText>
          <AnswerList answers={answers} />
        </Card>
      ) : (
        <Notice tone="info">{`They ${person ? 'withdrew' : 'deleted their account'}, so their note, CV and contact details are gone.`}</Notice>
      )}
      {person && (
        <Card title="Profile" className="gap-2.5">
          {factsOf(applicant, person).map(drawFact)}
        </Card>
      )}
    </>
  );
};

export default ApplicantCards;
