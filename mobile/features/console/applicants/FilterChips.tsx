import type { ApplicantFilter, ApplicantSort } from '@student-career/contract/console/applicants';
import type { ReactElement } from 'react';

import { useApplicantOptions } from '@/api/applicants';
import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import { useMenu } from '@/utils/overlays/useMenu';

type Choice = [label: string, change: ApplicantFilter];

const SORT_LABELS: Record<ApplicantSort, string> = {
  newest: 'Boosted, then newest',
  match: 'Most matching skills',
  name: 'Name',
  graduation: 'Graduating soonest',
};

interface FilterChipsProps {
  filter: ApplicantFilter;
  onChange: (change: ApplicantFilter) => void;
}

const FilterChips = ({ filter, onChange }: FilterChipsProps): ReactElement => {
  const options = useApplicantOptions(filter);
  const { skills = [], years = [] } = options ?? {};
  const { listingId, sort, shortlisted, skill, year } = filter;
  const showMenu = useMenu();
  const sorts = (Object.keys(SORT_LABELS) as ApplicantSort[]).filter(
    (each) => each !== 'match' || (listingId && options?.skills.length !== 0),
  );

  const chip = (title: string, chosen: string | false | undefined, choices: Choice[]): ReactElement => (
    <Chip
      label={chosen || title}
      accessibilityLabel={chosen ? `${title}: ${chosen}` : title}
      icon={chosen ? 'checkmark' : undefined}
      trailingIcon="chevron-down"
      onPress={() =>
        showMenu(
          choices.map(([label, change]) => ({ label, onPress: () => onChange(change) })),
          title,
        )
      }
    />
  );

  return (
    <ChipStrip>
      {chip(
        'Sort',
        sort && SORT_LABELS[sort],
        sorts.map((each) => [SORT_LABELS[each], { sort: each }]),
      )}
      {chip('Shortlist', shortlisted !== undefined && (shortlisted ? 'Shortlisted' : 'Not shortlisted'), [
        ['Everybody', { shortlisted: undefined }],
        ['Shortlisted', { shortlisted: true }],
        ['Not shortlisted', { shortlisted: false }],
      ])}
      {skills.length > 0 &&
        chip('Skill', skill, [
          ['Any skill', { skill: undefined }],
          ...skills.map((each): Choice => [each, { skill: each }]),
        ])}
      {years.length > 0 &&
        chip('Year', year !== undefined && `Class of ${year}`, [
          ['Any year', { year: undefined }],
          ...years.map((each): Choice => [`Class of ${each}`, { year: each }]),
        ])}
    </ChipStrip>
  );
};

export default FilterChips;
