import { lowered, matchesIn } from './patterns';

export interface PhraseMatch<Value> {
  value: Value;
  /** The phrase as it was added, and as the text has it. */
  phrase: string;
  written: string;
  start: number;
  end: number;
}

interface Node<Value> {
  next?: Map<string, Node<Value>>;
  entry?: { phrase: string; value: Value };
}

/** Keeps "C++", "C#", ".NET", "Node.js" and "R&D" whole. */
const WORD = /(?:\.(?=net\b))?[a-z\dß-ÿ]+(?:(?:['&]|\.(?=js\b|net\b))[a-z]+)?[+#]{0,2}/g;
const BETWEEN_WORDS = /^[ /-]$/;

const wordsIn = (text: string): RegExpExecArray[] => matchesIn(lowered(text), WORD);

/** Finds any of many phrases in one pass over a text's words, whatever their case. */
export class PhraseIndex<Value> {
  private readonly root: Node<Value> = {};

  /** Of two equal phrases, the first is kept. */
  constructor(entries: Iterable<readonly [phrase: string, value: Value]>) {
    for (const [phrase, value] of entries) {
      let node = this.root;
      for (const [word] of wordsIn(phrase)) {
        const child = (node.next ??= new Map<string, Node<Value>>()).get(word) ?? {};
        node.next.set(word, child);
        node = child;
      }
      node.entry ??= { phrase, value };
    }
  }

  /** From left to right, the longest phrase at each place: "React Native" is not also "React". */
  find(text: string): PhraseMatch<Value>[] {
    const words = wordsIn(text);
    const found: PhraseMatch<Value>[] = [];
    for (let first = 0; first < words.length; first++) {
      const start = words[first]?.index ?? 0;
      let longest: PhraseMatch<Value> | undefined;
      let node: Node<Value> | undefined = this.root;
      for (let at = first, end = start; node && at < words.length; at++) {
        const word = words[at] as RegExpExecArray;
        if (end > start && !BETWEEN_WORDS.test(text.slice(end, word.index))) break;
        node = node.next?.get(word[0]);
        end = word.index + word[0].length;
        if (!node?.entry) continue;
        longest = { ...node.entry, written: text.slice(start, end), start, end };
        first = at;
      }
      if (longest) found.push(longest);
    }
    return found;
  }
}
