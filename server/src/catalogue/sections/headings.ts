import type { SectionName } from '@student-career/contract/catalogue/sections';

import { anyOf } from '../facts/patterns';

const DETAILS = anyOf(
  /\byou (?:\w+ )?(?:not be|struggle|shouldn't|should not|won't)\b|not for you|^we look forward|^ready to (?:apply|join)/,
  /^technology$|^responsible to\W*$|^(?:logistics|where|process|(?:the|additional|engagement|contract|other|further|important) (?:details|notes|information)):?$/,
  /^interview \w+:?$|^(?:the|our) process\b|^what happens next|^what this (?:role|job) is not|after you apply|^your application|^who you(?:'ll| will) work with/,
);
const ABOUT = anyOf(
  /^(?:\w+ )?core values|^our (?:customers|investors|founders)|^what sets us apart|^awards:?$/,
  /^(?:our (?:current )?tech|founders):?$|(?:in the|recent) news|^background (?:to|of|on) (?:our|the)|^what sets .* apart(?<!you apart)/,
);
const DUTIES = anyOf(
  /^(?:job |role )?scope:?$|^(?:in )?(?:your )?first[ -](?:\S+ )?(?:days|weeks?|months?|year)\b|typical week/,
  /success (?:metrics|okrs|measures|indicators)|(?:metrics|measures) (?:for|of) success|^(?:key )?(?:outcomes|results):?$|deliverables:?$/,
  /objectives? of the|^areas of (?:\w+ )?focus|^(?:how|where) you(?:'ll| will| can) (?:contribute|make an impact)/,
  /^you (?:as an? .* will|(?:can|should) expect to):?$|^(?:specific )?assignments|^was du .*(?:machst|tust)|^one.year outlook|^job contributions/,
  /^(?:upcoming|potential) projects|project scope|\b(?:who|intern|candidate|student) will:$/,
);
const PREFERRED = anyOf(
  /^additional assets|\bpreferable\b|^not (?:mandatory|essential)|^extra signal|with an edge|^we(?:'d| would) love you to have/,
);
const REQUIRED = anyOf(
  /\ba fit (?:for you )?if\b|^you (?:could|might|may|would) be an? .* if\b|hear from you if|right (?:role|job) for you/,
  /^(?:ideal |your )?(?:background|qualities|mindset)\b(?! check)|^cultur(?:e|al) fit|makes you successful|what it takes|want in you/,
  /^what you(?:'ve| have) done|^we require|^muss:?$|^wir schätzen|\blook for \w+ who|^(?:qualities|traits) we|should apply if|requires? you to have/,
  /\byou must\W*$|^(?:you|must|the essentials):?$|(?:candidate|applicant)s? (?:should|must)\b|du passt zu uns|für wen das passt/,
);
const BENEFITS = anyOf(
  /^\w+ (?:and|&) (?:pay|salary):?$|^reasons to (?:join|work)|^\W*why apply|(?:support|take care of|look after) you\W*$|we value you/,
  /^why (?:build|start|grow) your career|got you covered|^what (?:does )?(?!you )\S+ offers?(?: you)?\W*$|^flexibility (?:and|&) |^because you matter|^work.life balance|^(?:health (?:and|&) )?well(?:-?being|ness):?$/,
  /^(?:growth opportunities|career (?:growth|development)|relocation assistance):?$/,
);

/** Headings that matter to sorting, and not to reading facts. The first that fits wins. */
export const OTHER_HEADINGS: [SectionName, RegExp][] = [
  ['overview', /^(?:summary|overview|description|introduction):?$/i],
  ['details', DETAILS],
  ['about', ABOUT],
  ['duties', DUTIES],
  ['preferred', PREFERRED],
  ['required', REQUIRED],
  ['benefits', BENEFITS],
];
