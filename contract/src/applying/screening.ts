import { object } from 'yup';
import type { InferType } from 'yup';

import { previousValues } from '../platform/changes';
import { endpoint } from '../platform/endpoint';
import { listOf, typed } from '../platform/fields';

export const MAX_QUESTIONS = 5;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_ANSWER_LENGTH = 500;

export const questionText = typed('A question', MAX_QUESTION_LENGTH);

export const screeningAnswerSchema = object({
  question: questionText.required(),
  answer: typed('An answer', MAX_ANSWER_LENGTH),
});

export type ScreeningAnswer = InferType<typeof screeningAnswerSchema>;

const questionsSchema = object({
  questions: listOf(questionText.required()).max(
    MAX_QUESTIONS,
    `A listing can ask ${MAX_QUESTIONS} questions`,
  ),
});

const PROTECTED_TRAITS: Record<string, RegExp> = {
  nationality:
    /\b(nationalit|citizen|passport|native (speaker|language)|where (are you|were you) (from|born)|country of (birth|origin))/i,
  age: /\b(age[ds]?|how old|years old|date of birth|birth ?(date|day|year)|(when|year) were you born)\b/i,
  'ethnicity or caste': /\b(ethnic|racial|your race|caste\b|skin colou?r)/i,
  religion: /\b(religio|your faith|church|mosque|synagogue)/i,
  'sex or gender': /\b(gender|sex\b|sexual|male\b|female|(man|woman) or)/i,
  family: /\b(married|marital|pregnan|spouse|have (any )?(children|kids))/i,
  health: /\b(disabilit|disabled|(medical|health) (condition|histor|problem|issue)|illness)/i,
};

/** The protected trait that an English question seems to ask about. It only prompts a warning. */
export const protectedTraitIn = (question: string): string | undefined =>
  Object.keys(PROTECTED_TRAITS).find((trait) => PROTECTED_TRAITS[trait]?.test(question));

export const getQuestions = endpoint({
  method: 'GET',
  path: '/opportunities/:id/questions',
  summary: 'The screening questions that a listing asks',
  response: questionsSchema,
});

export const setQuestions = endpoint({
  method: 'PUT',
  path: '/opportunities/:id/questions',
  summary:
    'Replace the screening questions of your listing. Earlier answers keep the questions that they were given',
  body: questionsSchema.shape({ previous: previousValues }),
  response: questionsSchema,
});
