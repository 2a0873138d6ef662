import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import type { Contact } from '@student-career/contract/people/relations';
import type { ReactElement } from 'react';

import CheckMark from '@/common/content/CheckMark';
import Tag from '@/common/content/Tag';
import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import PeopleSearch from '@/features/people/PeopleSearch';
import PersonRow from '@/features/people/PersonRow';
import { showToast } from '@/utils/overlays/toast';

interface PeoplePickerProps {
  chosen: Contact[];
  onChange: (chosen: Contact[]) => void;
  /** How many more the group can hold. */
  room: number;
  /** Those who are in it already. */
  memberIds?: string[];
}

const PeoplePicker = ({ chosen, onChange, room, memberIds = [] }: PeoplePickerProps): ReactElement => {
  const isChosen = ({ id }: Contact): boolean => chosen.some((person) => person.id === id);
  const toggle = (person: Contact): void => {
    if (isChosen(person)) onChange(chosen.filter(({ id }) => id !== person.id));
    else if (chosen.length < room) onChange([...chosen, person]);
    else showToast(`A group holds up to ${MAX_GROUP_MEMBERS} members`);
  };

  const drawPerson = (person: Contact): ReactElement =>
    memberIds.includes(person.id) ? (
      <PersonRow person={person} trailing={<Tag label="Member" />} />
    ) : (
      <PersonRow
        person={person}
        role="checkbox"
        aria-checked={isChosen(person)}
        trailing={<CheckMark checked={isChosen(person)} />}
        onPress={() => toggle(person)}
      />
    );

  const chips = chosen.length > 0 && (
    <ChipStrip>
      {chosen.map((person) => (
        <Chip
          key={person.id}
          label={person.name}
          accessibilityLabel={`Remove ${person.name}`}
          trailingIcon="close"
          onPress={() => toggle(person)}
        />
      ))}
    </ChipStrip>
  );

  return <PeopleSearch header={chips} renderPerson={drawPerson} />;
};

export default PeoplePicker;
