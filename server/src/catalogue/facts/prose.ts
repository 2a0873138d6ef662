import type { Fact } from '@student-career/contract/catalogue/facts';

import { lowered } from './patterns';
import { factFrom } from './sentences';
import type { Sentence } from './sentences';

/** A place where the text touches on a topic. Its words are in lower case, with plain apostrophes. */
export interface Mention {
  word: string;
  /** The neighbouring words within the sentence. */
  before: string;
  after: string;
  sentence: Sentence;
  position: number;
}

/** Rules look no further, and at no more mentions, which bounds their work on any text. */
const REACH = 170;
const MAX_MENTIONS = 120;

/** A listing's sentences, which each reader searches for the words of its own topic. */
export class Prose {
  private readonly words: string;
  private readonly starts: number[] = [];

  constructor(readonly sentences: Sentence[]) {
    this.words = lowered(sentences.map(({ text }) => text).join('\n'));
    let start = 0;
    for (const { text } of sentences) {
      this.starts.push(start);
      start += text.length + 1;
    }
  }

  /** `cue` is a global pattern in lower case. One search of the whole text costs far less than one for each sentence. */
  mentions(cue: RegExp): Mention[] {
    const { words, starts, sentences } = this;
    const found: Mention[] = [];
    let index = 0;
    cue.lastIndex = 0;
    for (let match = cue.exec(words); match && found.length < MAX_MENTIONS; match = cue.exec(words)) {
      while ((starts[index + 1] ?? Infinity) <= match.index) index++;
      const [sentence, start = 0] = [sentences[index], starts[index]];
      if (!sentence) break;
      const end = match.index + match[0].length;
      found.push({
        word: match[0],
        before: words.slice(Math.max(start, match.index - REACH), match.index),
        after: words.slice(end, Math.max(end, Math.min(start + sentence.text.length, end + REACH))),
        sentence,
        position: match.index - start,
      });
    }
    return found;
  }

  /** The sentences in which `cue` occurs. */
  sentencesWith(cue: RegExp): Sentence[] {
    return [...new Set(this.mentions(cue).map(({ sentence }) => sentence))];
  }
}

export const wordsAround = ({ before, word, after }: Mention): string => before + word + after;

export const factAt = (topic: Fact['topic'], value: string, { sentence, position }: Mention): Fact =>
  factFrom(topic, value, sentence.text, position);

/** The mention with the line above it, for a value such as "Remote" under "Location". */
export const withLabel = (mention: Mention): Mention => {
  const { label, text, section } = mention.sentence;
  if (!label || mention.before.includes(':')) return mention;
  return {
    ...mention,
    before: lowered(`${label} ${text.slice(0, mention.position)}`.slice(-REACH)),
    sentence: { text: `${label} ${text}`, section },
    position: label.length + 1 + mention.position,
  };
};

/** The mention with the line below it, for a label such as "Closing date" above its value. */
export const withAnswer = (mention: Mention): Mention => {
  const { answer, text, section } = mention.sentence;
  if (!answer) return mention;
  return {
    ...mention,
    after: `${mention.after} ${lowered(answer.slice(0, REACH))}`.slice(0, REACH),
    sentence: { text: `${text} ${answer}`, section },
  };
};

/** The first fact for each value. */
export const distinct = (facts: Fact[]): Fact[] => {
  const seen = new Set<string>();
  return facts.filter(({ topic, value }) => !seen.has(topic + value) && seen.add(topic + value));
};
