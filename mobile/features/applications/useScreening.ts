import { MAX_ANSWER_LENGTH } from '@student-career/contract/applying/screening';
import type { ScreeningAnswer } from '@student-career/contract/applying/screening';

import { useQuestions } from '@/api/applications';
import { createAccountStore } from '@/stores/createAccountStore';

const useDraftAnswers = createAccountStore<{ byListing: Record<string, ScreeningAnswer[] | undefined> }>(
  'apply-answers',
  { byListing: {} },
);

const keep = (listingId: string, answers: ScreeningAnswer[] | undefined): void =>
  useDraftAnswers.setState(({ byListing }) => ({ byListing: { ...byListing, [listingId]: answers } }));

export interface Screening {
  /** One for each question, blank where it has not been answered. */
  answers: ScreeningAnswer[];
  setAnswer: (question: string, answer: string) => void;
  discardDraft: () => void;
}

export const answerError = (answer: string): string | undefined =>
  answer.trim().length > MAX_ANSWER_LENGTH
    ? `An answer can have at most ${MAX_ANSWER_LENGTH} characters`
    : undefined;

/** A listing's screening questions, with answers that are kept on the device until they are sent. */
export const useScreening = (listingId: string): Screening => {
  const draft = useDraftAnswers((state) => state.byListing[listingId]) ?? [];
  const questions = useQuestions(listingId).data?.questions ?? draft.map(({ question }) => question);

  return {
    answers: questions.map(
      (question) => draft.find((kept) => kept.question === question) ?? { question, answer: '' },
    ),
    setAnswer: (question, answer) =>
      keep(listingId, [...draft.filter((kept) => kept.question !== question), { question, answer }]),
    discardDraft: () => keep(listingId, undefined),
  };
};
