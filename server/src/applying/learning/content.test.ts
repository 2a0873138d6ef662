import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { shippedFile } from '../../platform/files';
import { addToDay } from '../../platform/local-time';
import { buildChallenge, challengeId } from './challenges';
import { readContent } from './content';
import { fromTopic } from './exercises';

const { topics } = readContent(shippedFile('learning'));
const written = topics.flatMap((topic) => [...topic.module, ...topic.quiz, ...topic.spare]);

test('there are 8 free modules with real text, and 120 different questions', () => {
  expect(topics.filter((topic) => topic.tier === 'basic').length).toBeGreaterThanOrEqual(8);
  expect(new Set(topics.map((topic) => topic.slug)).size).toBe(topics.length);
  expect(topics.filter((topic) => topic.reading.split(/\s+/).length < 250)).toEqual([]);
  expect(written.length).toBeGreaterThanOrEqual(120);
  expect(new Set(written.map((question) => question.ask)).size).toBe(written.length);
});

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('always guessing the %s option scores little better than chance', (_name, pick) => {
  const chances = written.map(({ right, wrong }) => {
    const lengths = [right, ...wrong].map((option) => option.length);
    const guessed = lengths.filter((length) => length === pick(...lengths));
    return right.length === guessed[0] ? 1 / guessed.length : 0;
  });
  expect(chances.reduce((sum, chance) => sum + chance) / written.length).toBeLessThan(0.3);
});

test.each([0, 1, 2, 3])('about a quarter of the right answers are at position %i', (position) => {
  const posed = topics.flatMap(fromTopic).flatMap((exercise) => exercise.questions);
  const share = posed.filter((question) => question.correctIndex === position).length / posed.length;
  expect(Math.abs(share - 0.25)).toBeLessThan(0.1);
});

test('challenges rotate for ever: a new topic each day, and whole months', () => {
  const days = Array.from({ length: 60 }, (_, index) => addToDay('2099-12-01', index));
  const dailies = days.map((day) => buildChallenge(challengeId('daily', day), topics));
  dailies.forEach(({ title, questions }, index) => {
    expect(title).not.toBe(dailies[index - 1]?.title);
    expect(new Set(questions.map((question) => question.text)).size).toBe(5);
  });
  expect(new Set(dailies.map(({ questions }) => JSON.stringify(questions))).size).toBe(days.length);
  expect(buildChallenge(challengeId('monthly', '2028-02-10'), topics)).toMatchObject({
    title: 'February all-round challenge',
    startsAt: '2028-02-01',
    endsAt: '2028-02-29',
  });
});

test('a malformed file is refused by name and field', () => {
  const folder = mkdtempSync(join(tmpdir(), 'learning-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(shippedFile('learning'), folder, { recursive: true });
  const file = join(folder, 'topics/01-cv.yaml');
  writeFileSync(file, readFileSync(file, 'utf8').replace('- Oldest first', '- Newest first'));
  expect(() => readContent(folder)).toThrow('01-cv.yaml: module[1] repeats an option');
});
