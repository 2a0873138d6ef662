import type { ReactElement } from 'react';

import { useConversationSearch } from '@/api/conversations';
import { usePeopleSearch } from '@/api/people';
import ListHeading from '@/common/content/ListHeading';
import ConversationRow from '@/features/messages/ConversationRow';
import { openConversation } from '@/features/messages/openConversation';
import PersonRow from '@/features/people/PersonRow';
import { openPerson } from '@/utils/navigation/routes';

const SHOWN = 4;

interface NameMatchesProps {
  query: string;
}

/** The conversations and the people with that name, above the messages that hold it. */
const NameMatches = ({ query }: NameMatchesProps): ReactElement => {
  const conversations = useConversationSearch(query).items.slice(0, SHOWN);
  const listed = new Set(conversations.flatMap(({ isGroup, memberIds }) => (isGroup ? [] : memberIds)));
  const people = usePeopleSearch(query)
    .items.filter((person) => !listed.has(person.id))
    .slice(0, SHOWN);

  return (
    <>
      {conversations.length > 0 && <ListHeading title="Conversations" />}
      {conversations.map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} onOpen={openConversation} />
      ))}
      {people.length > 0 && <ListHeading title="People" />}
      {people.map((person) => (
        <PersonRow key={person.id} person={person} onPress={() => openPerson(person.id)} />
      ))}
      <ListHeading title="Messages" />
    </>
  );
};

export default NameMatches;
