import { object } from 'yup';
import type { InferType } from 'yup';

import { SUBJECTS } from '../catalogue/subjects';
import { previousValues } from '../platform/changes';
import { endpoint } from '../platform/endpoint';
import {
  amount,
  choice,
  countryCode,
  flag,
  id,
  instant,
  integer,
  listOf,
  text,
  timeZone,
  typed,
} from '../platform/fields';
import { gradeSchema, MAX_GPA } from './grades';
import { lookingForSchema } from './looking-for';
import { isReservedName, RESERVED_NAME_MESSAGE } from './reserved-names';

/** The moderator role is missing on purpose: only the operator grants it. */
export const CHOOSABLE_ROLES = ['student', 'professional', 'educator'] as const;
export const ROLES = [...CHOOSABLE_ROLES, 'moderator'] as const;
export const EDUCATION_LEVELS = ['school', 'undergrad', 'postgrad', 'doctorate', 'graduated'] as const;
export const MAX_SKILLS = 50;
export const MAX_SKILL_LENGTH = 40;

export type Role = (typeof ROLES)[number];
export type EducationLevel = (typeof EDUCATION_LEVELS)[number];

/** What any signed-in account may know about another. */
export const personSchema = object({
  id,
  name: text,
  role: choice(ROLES),
  avatarUrl: text.nullable(),
  verified: flag,
  plan: choice(['free', 'premium']),
  level: integer,
  isSample: flag,
});

export const userSchema = personSchema.shape({
  email: text.nullable(),
  country: text.nullable(),
  city: text.nullable(),
  cityCoordinates: object({ latitude: amount, longitude: amount }).nullable(),
  nationalities: listOf(text),
  workRights: listOf(text),
  university: text,
  fieldOfStudy: text,
  /** The subject that `fieldOfStudy` belongs to. */
  fieldSubject: choice(SUBJECTS).nullable(),
  headline: text,
  showStudies: flag,
  lookingFor: lookingForSchema,
  educationLevel: choice(EDUCATION_LEVELS).nullable(),
  interests: listOf(text),
  skills: listOf(text),
  graduationYear: integer.nullable(),
  gpa: amount.nullable(),
  grade: gradeSchema.nullable().defined(),
  needFlag: flag,
  timeZone: text,
  premiumUntil: instant.nullable(),
  coins: integer,
  xp: integer,
  orgId: id.nullable(),
  /** False until Profile setup has stored a name and a country. */
  profileComplete: flag,
  createdAt: instant,
});

export const profileSchema = object({
  role: choice(CHOOSABLE_ROLES),
  name: typed('Name', 80)
    .required('Enter your name')
    .test('not-reserved', RESERVED_NAME_MESSAGE, (name) => !isReservedName(name ?? '')),
  /** Where they live. */
  country: countryCode.required('Choose your country'),
  /** A town in `country`. */
  city: typed('Town or city', 80).nullable(),
  nationalities: listOf(countryCode).max(5, 'Choose at most 5 nationalities'),
  /** Countries where they may work with no sponsor, beyond those that their nationalities give. */
  workRights: listOf(countryCode).max(50, 'Choose at most 50 countries'),
  university: typed('University', 120),
  fieldOfStudy: typed('Field of study', 80),
  headline: typed('Headline', 120),
  /** Lets others see, and search by, the university, field and headline. */
  showStudies: flag,
  lookingFor: lookingForSchema,
  educationLevel: choice(EDUCATION_LEVELS).required('Choose your education level'),
  /** Subject keys, or free text. */
  interests: listOf(typed('An interest', 60).required()).max(20),
  skills: listOf(typed('A skill', MAX_SKILL_LENGTH).required()).max(
    MAX_SKILLS,
    `List at most ${MAX_SKILLS} skills`,
  ),
  graduationYear: integer.label('Graduation year').min(1950).max(2100).nullable(),
  gpa: amount
    .label('GPA')
    .min(0)
    .max(MAX_GPA, `Give a GPA out of ${MAX_GPA}, or choose another scale`)
    .nullable(),
  /** A grade on another scale. Giving this clears `gpa`, and the reverse. */
  grade: gradeSchema.nullable().defined(),
  needFlag: flag,
  timeZone,
  avatarUrl: text.max(200).nullable(),
});

export const preferencesSchema = object({
  /** Off, only sign-in mail is sent. */
  emailEnabled: flag,
  emailApplicationUpdates: flag,
  emailUnreadMessages: flag,
  /** Of follows, likes, comments and reposts. */
  communityNotifications: flag,
  readReceipts: flag,
  groupInvites: choice(['anyone', 'following', 'nobody']),
  /** "Let universities contact me". */
  openToUniversities: flag,
});

export type Person = InferType<typeof personSchema>;
export type User = InferType<typeof userSchema>;
export type Profile = InferType<typeof profileSchema>;
export type Preferences = InferType<typeof preferencesSchema>;

/** What a profile holds until these are given. A device may still have a copy from before they existed. */
export const BLANK_DETAILS = {
  city: null,
  cityCoordinates: null,
  nationalities: [],
  workRights: [],
  university: '',
  fieldOfStudy: '',
  fieldSubject: null,
  headline: '',
  showStudies: false,
  lookingFor: { kinds: [], roles: [], places: [], terms: [] },
  grade: null,
} satisfies Partial<User>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in account',
  response: userSchema,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change any part of the profile. With `previous`, a field that has changed meanwhile is refused',
  body: profileSchema.partial().shape({ previous: previousValues }),
  response: userSchema,
});

export const getPreferences = endpoint({
  method: 'GET',
  path: '/me/preferences',
  summary: 'Notification and privacy settings',
  response: preferencesSchema,
});

export const updatePreferences = endpoint({
  method: 'PATCH',
  path: '/me/preferences',
  summary: 'Change notification and privacy settings',
  body: preferencesSchema.partial(),
  response: preferencesSchema,
});
