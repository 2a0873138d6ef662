/** Lowest first. */
export const DEGREE_RANKS = ['school', 'diploma', 'bachelor', 'master', 'doctorate'] as const;

export interface Degree {
  rank: (typeof DEGREE_RANKS)[number];
  name: string;
  field: string | undefined;
}

const FACULTY = String.raw`(?:'?s)?(?: degree)?(?: of (?:applied |fine )?(?:arts?|sciences?|engineering|technology|philosophy|business administration|commerce|education|laws)(?= in\b| ?(?:[^\w\s&]|\t|\d|$)|(?<=arts|science) ))?`;
const spelledOut = (names: string): RegExp => new RegExp(String.raw`(?<!\p{L})(?:${names})(?!\p{L})`, 'iu');

/** "BSc" is also written "B.Sc." and "B. Sc". After a town and a comma, "MA" and "MS" are states. */
const abbreviated = (list: string): RegExp => {
  const forms = list.split(' ').map((name) => name.replace(/(?<=.)(?=[A-Z])/g, String.raw`(?:\. ?)?`));
  const all = [...forms, ...forms.map((form) => form.toUpperCase())].join('|');
  return new RegExp(
    String.raw`(?<![\p{L}.])(?!(?<=, )M[AS]\b(?! in\b| \p{Lu}\p{Ll}+(?!\p{Ll}|\.? \d)))(?:${all})(?!\p{L}| (?:Office|Word|Excel))\.?`,
    'u',
  );
};

const NAMES: [Degree['rank'], RegExp][] = [
  ['doctorate', spelledOut('doctor of philosophy|doctorate|doctorat|doctorado')],
  ['doctorate', abbreviated('PhD DPhil EdD')],
  [
    'master',
    spelledOut(`(?<!scrum )m[aá]ster${FACULTY}(?!'?s? thesis)|maestría|juris doctor|diplôme d'ingénieur`),
  ],
  ['master', abbreviated('MSc MSci MEng MTech MPhil MRes MCom MEd MBA MCA MFA MPH MSN MSW LLM MS MA')],
  [
    'bachelor',
    spelledOut(`bachelor${FACULTY}(?!'?s? thesis)|licenciatura|licence(?= (?:en|de) )|grado(?= en )`),
  ],
  ['bachelor', abbreviated('BSc BASc BEng BTech BCom BEd BArch BBA BCA BFA BSN BSW LLB MBBS BS BA BE')],
  [
    'school',
    spelledOut(
      '(?:high|secondary) school (?:diploma|certificate)|a.levels?|gcses?|ged|wassce|class x(?:ii)?|international baccalaureate|abitur|baccalauréat|bachillerato',
    ),
  ],
  ['diploma', spelledOut(`associate(?='?s| degree| of| in)${FACULTY}|(?:higher national )?diploma|hnd`)],
];

const BEFORE_FIELD =
  /^(?:[\s,:|(–—-]|\(?(?:hons|honou?rs)\b\.?\)?|\)|[A-Z][A-Za-z.]{1,5}\)|(?:degree|candidate|student|major|with|in|of|en|de)\b)*/i;
const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const AFTER_FIELD = new RegExp(
  String.raw`[,;:|•\t()\d–—]|\s-|\.(?:\s|$)|(?:^|\s)(?:${MONTH}|c?gpa|minor|expected|anticipated|graduat\w+|with|from|at|since|first class|spring|summer|fall)\b`,
  'i',
);

/** The name of a field or an institution with which a text starts. */
export const leadingName = (text: string): string | undefined =>
  text.split(AFTER_FIELD)[0]?.trim() || undefined;

/** The first degree that a line names. */
export const degreeIn = (line: string): Degree | undefined => {
  const [first] = NAMES.flatMap(([rank, pattern]) => {
    const match = pattern.exec(line);
    return match ? { rank, name: match[0], start: match.index } : [];
  }).sort((a, b) => a.start - b.start);
  if (!first) return undefined;
  const { rank, name, start } = first;
  // What stands across a wide gap is a place or a date.
  const [after = ''] = line.slice(start + name.length).split('\t');
  return { rank, name, field: rank === 'school' ? undefined : leadingName(after.replace(BEFORE_FIELD, '')) };
};
