import { DAYS_BEFORE_FOLLOW_UP } from '@student-career/contract/tracker/tracked';
import type { Entry, FullEntry } from '@student-career/contract/tracker/tracked';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useListing } from '@/api/listings';
import { changeEntry } from '@/api/tracker';
import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import { openListing } from '@/features/listings/openListing';
import EntryRow from '@/features/tracker/EntryRow';
import NextCard from '@/features/tracker/NextCard';
import NotesCard from '@/features/tracker/NotesCard';
import PostingCard from '@/features/tracker/PostingCard';
import SentCard from '@/features/tracker/SentCard';
import StageCard from '@/features/tracker/StageCard';
import Timeline from '@/features/tracker/Timeline';
import { openLink } from '@/utils/device/links';
import { useAction } from '@/utils/input/useAction';

interface MessageRowProps {
  listingId: string;
  organisation: string;
}

const MessageRow = ({ listingId, organisation }: MessageRowProps): ReactElement | null => {
  const contactId = useListing(listingId).data?.contactId;
  if (!contactId) return null;
  return (
    <Row
      bare
      chevron
      icon="chatbubble-outline"
      title={`Message ${organisation}`}
      onPress={() => router.push(`/messages/new?to=${contactId}&listing=${listingId}`)}
    />
  );
};

interface EntryCardsProps {
  entry: Entry & Partial<FullEntry>;
}

const EntryCards = ({ entry }: EntryCardsProps): ReactElement => {
  const { id, source, listingId, organisation, url, posting, needsFollowUp } = entry;
  const followUp = useAction(() => changeEntry(id, { followedUp: true }));

  return (
    <>
      <Card className="py-2">
        <EntryRow bare entry={entry} onPress={listingId ? () => openListing(listingId) : undefined} />
        {source === 'here' && listingId ? (
          <MessageRow listingId={listingId} organisation={organisation} />
        ) : null}
        {source !== 'here' && url ? (
          <Row bare chevron icon="open-outline" title="Open their page" onPress={() => openLink(url)} />
        ) : null}
      </Card>
      {needsFollowUp && (
        <Notice tone="warn" action={{ label: 'I followed up', onPress: followUp.run }}>
          {`No news for ${DAYS_BEFORE_FOLLOW_UP} days or more. Send a short, polite note to ask where things stand.`}
        </Notice>
      )}
      <StageCard entry={entry} />
      <NextCard entry={entry} />
      <NotesCard entry={entry} />
      <Card title="Timeline">
        <Timeline entry={entry} />
      </Card>
      {source === 'here' && <SentCard applicationId={id} />}
      {posting ? <PostingCard posting={posting} isMarkdown={source !== 'own'} /> : null}
    </>
  );
};

export default EntryCards;
