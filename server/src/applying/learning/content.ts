import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ACTIVITY_TIERS } from '@student-career/contract/applying/learning';
import { choice, listOf, text } from '@student-career/contract/platform/fields';
import { load } from 'js-yaml';
import { object } from 'yup';
import type { InferType, Schema } from 'yup';

/** Five answers make every score a whole percentage. */
export const QUESTIONS_PER_SET = 5;

const line = text.trim().required();

const questionSchema = object({ ask: line, right: line, wrong: listOf(line).length(3), why: line }).test(
  'distinct',
  '${path} repeats an option',
  ({ right, wrong = [] }) => new Set([right, ...wrong]).size > wrong.length,
);

const topicSchema = object({
  title: line,
  tier: choice(ACTIVITY_TIERS),
  reading: line,
  module: listOf(questionSchema).length(QUESTIONS_PER_SET),
  quizTitle: line,
  quiz: listOf(questionSchema).length(QUESTIONS_PER_SET),
  /** Asked only in challenges, which draw on the module's and the quiz's questions too. */
  spare: listOf(questionSchema).default([]),
});

const questionnaireSchema = object({
  title: line,
  questions: listOf(object({ ask: line, options: listOf(object({ text: line, advice: line })).min(2) })).min(
    1,
  ),
});

type Named<T> = T & { slug: string };

export type WrittenQuestion = InferType<typeof questionSchema>;
export type Topic = Named<InferType<typeof topicSchema>>;
export type Questionnaire = Named<InferType<typeof questionnaireSchema>>;

export interface Content {
  topics: Topic[];
  questionnaires: Questionnaire[];
}

/** `03-interviews.yaml` is listed third and has the slug `interviews`, so files can be reordered freely. */
const readFolder = <T>(folder: string, schema: Schema<T>): Named<T>[] =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => {
      try {
        const written = schema.validateSync(load(readFileSync(join(folder, name), 'utf8')));
        return { ...written, slug: name.replace(/^\d+-|\.yaml$/g, '') };
      } catch (cause) {
        throw new Error(`${join(folder, name)}: ${(cause as Error).message}`, { cause });
      }
    });

/** Throws, naming the file and the field, if anything is malformed. */
export const readContent = (folder: string): Content => ({
  topics: readFolder(join(folder, 'topics'), topicSchema),
  questionnaires: readFolder(join(folder, 'questionnaires'), questionnaireSchema),
});
