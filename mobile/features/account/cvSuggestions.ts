import { hasSkill } from '@student-career/contract/catalogue/fit/abilities';
import type { EducationLevel } from '@student-career/contract/people/accounts';
import type { CvReading } from '@student-career/contract/people/cv';
import type { UseFormReturn } from 'react-hook-form';

import { EDUCATION_LEVEL_LABELS } from '@/constants/labels';
import type { ProfileValues } from '@/features/account/profileForm';
import { dotted } from '@/utils/wording/words';

const STUDY_LABELS = {
  educationLevel: 'Education level',
  fieldOfStudy: 'Field of study',
  university: 'University',
  graduationYear: 'Graduation year',
};

type StudyField = keyof typeof STUDY_LABELS;

/** A value for one field, or one more skill. */
export interface Suggestion {
  field: StudyField | 'skills';
  value: string | number;
  label: string;
  detail?: string;
}

const inWords = (field: StudyField, value: string | number): string =>
  field === 'educationLevel' ? EDUCATION_LEVEL_LABELS[value as EducationLevel] : String(value);

/** What the CV says and the form does not. */
export const newSuggestions = (cv: CvReading, profile: ProfileValues): Suggestion[] => {
  const studies = (Object.keys(STUDY_LABELS) as StudyField[]).flatMap((field) => {
    const [value, current] = [cv[field], profile[field]];
    if (!value || value === current) return [];
    const detail = dotted(
      STUDY_LABELS[field],
      field === 'educationLevel' && cv.degree,
      !!current && `replaces ${inWords(field, current)}`,
    );
    return { field, value, label: inWords(field, value), detail };
  });
  const skills = cv.skills.filter((skill) => !hasSkill(profile, skill));
  return [...studies, ...skills.map((value): Suggestion => ({ field: 'skills', value, label: value }))];
};

export const applySuggestions = (form: UseFormReturn<ProfileValues>, chosen: Suggestion[]): void => {
  for (const { field, value } of chosen) {
    form.setValue(field, field === 'skills' ? [...form.getValues(field), String(value)] : value, {
      shouldDirty: true,
    });
  }
};
