import type { Application } from '@student-career/contract/applying/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useListing } from '@/api/listings';
import Card from '@/common/content/Card';
import PrivateFileRow from '@/common/content/PrivateFileRow';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import ApplicationRow from '@/features/applications/ApplicationRow';
import Timeline from '@/features/applications/Timeline';
import { openListing } from '@/features/listings/openListing';

interface ApplicationDetailsProps {
  application: Application;
}

const ApplicationDetails = ({ application }: ApplicationDetailsProps): ReactElement => {
  const { listing, coverNote, cvUrl, timeline } = application;
  const contactId = useListing(listing.id).data?.contactId;

  return (
    <>
      <Card className="py-2">
        <ApplicationRow bare application={application} onPress={() => openListing(listing.id)} />
        {contactId ? (
          <Row
            bare
            chevron
            icon="chatbubble-outline"
            title={`Message ${listing.orgName}`}
            onPress={() => router.push(`/messages/new?to=${contactId}&listing=${listing.id}`)}
          />
        ) : null}
      </Card>
      <Card title="Status">
        <Timeline steps={timeline} />
      </Card>
      <Card title="What you sent">
        <AppText selectable color={coverNote ? 'ink' : 'muted'}>
          {coverNote || 'No cover note'}
        </AppText>
        {cvUrl ? <PrivateFileRow title="Open your CV" url={cvUrl} /> : null}
      </Card>
    </>
  );
};

export default ApplicationDetails;
