import type { ReactElement } from 'react';

import AppText from '@/common/text/AppText';
import CvCard from '@/features/account/CvCard';
import ProfileEditor from '@/features/account/ProfileEditor';
import type { ProfileEditorProps } from '@/features/account/ProfileEditor';
import RightsFields from '@/features/account/RightsFields';
import StudyFields from '@/features/account/StudyFields';
import WishFields from '@/features/account/WishFields';

export const MATCHING_TITLE = 'Get better matches';

/** The optional part of the profile, by which listings are ranked. */
const MatchingForm = (props: Omit<ProfileEditorProps, 'children'>): ReactElement => (
  <ProfileEditor {...props}>
    {(form) => (
      <>
        <AppText color="muted">Answer as much as you like. You can change it later in your profile.</AppText>
        <CvCard form={form} />
        <RightsFields control={form.control} />
        <WishFields control={form.control} />
        <StudyFields control={form.control} />
      </>
    )}
  </ProfileEditor>
);

export default MatchingForm;
