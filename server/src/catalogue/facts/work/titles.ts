// What a job's title says of its kind and level. The patterns are for `titleWords`.
import { fold } from '@student-career/contract/platform/fold';

import { anyOf } from '../patterns';

/** Lower-case words without accents. Commas, brackets and dashes become " , ", which ends the job's own name. */
export const titleWords = (title: string): string =>
  fold(title)
    .replace(/['’.]/g, '')
    .replace(/[,(|:[]| [-–—] /g, ' , ')
    .replace(/[^\p{L}\p{N},]+/gu, ' ')
    .trim();

export const INTERNSHIP =
  /\b(?:interns?|internships?|co ?op|apprentice(?:ship)?s?|praktik\w+|werkstudent\w*|working student|ausbildung|stagiaire|alternan(?:ce|t\w*)|apprentie?|stazy\w+|praktyk\w+|practicas|becari[oa]|estagi\w+|(?:summer|industrial|student|year|month) placement|placement (?:year|student)|year in industry|summer (?:analyst|associate|student))\b|^stage\b(?! manager| hand)|インターン|인턴|实习/;

const ORGANISER =
  'manager|coordinator|director|recruiter|lead|advis[eo]r|officer|supervisor|specialist|partner|head';
/** Interns are who these people hire or look after: "Internship Manager", "Senior Recruiter, Interns". */
const RUNS_INTERNSHIPS = anyOf(
  new RegExp(
    String.raw`\b(?:interns?|internships?|apprenticeships?|co ?op)(?: and \w+)?(?: program(?:me)?s?| recruit\w+)? (?:${ORGANISER})\b`,
  ),
  new RegExp(
    String.raw`\b(?:${ORGANISER}) (?:, |of |for )(?:\w+ ){0,3}(?:interns|internships|apprentices|apprenticeships|co ?ops|(?:intern(?:ship)?|co ?op|apprenticeship) (?:program(?:me)?s|recruit\w+|education|and))\b`,
  ),
  /\b(?:recruiter|director|head) (?:, |of |for )(?:\w+ ){0,2}(?:intern|internship|co ?op)\b/,
);

export const namesInternship = (words: string): boolean =>
  INTERNSHIP.test(words) && !RUNS_INTERNSHIPS.test(words);

export const SENIOR = anyOf(
  /\b(?:senior(?! (?:care|living|cent|home|services|high))|sr|snr|(?<!assistant |vice )principal|director|[es]?vp|vice president|chief|ct[oe]|cfo|coo|ceo|distinguished)\b/,
  /\blead\b(?! gen| qualif| dev\w+ rep)|\bleader\b|\bhead\b(?! start| office)|\bstaff (?:\w+ ){0,3}(?:engineer|scientist|developer|designer|researcher|manager)/,
  /\bgeneral (?:manager|counsel)|\b(?:iv|v)(?: ,|$)|\w*leiter(?:in)?\b|\bleitung\b|\bdirect(?:eur|rice)\b|シニア|시니어/,
);
export const MANAGER =
  /\b(?:manager|mgr|supervisor|superintendent|foreman|architect|controller|principal|responsable|gerente)\b/;
export const MID_LEVEL =
  /\b(?:mid(?! market| atlantic| west| shift)|intermediate|experienced|journey(?:man|person)|confirmee?|ii|iii)\b|\b(?:engineer|developer|analyst|level) [23]\b/;
export const JUNIOR = anyOf(
  /\b(?:junior(?! high)|jr|entry ?level|new (?:college )?grad\w*|early career|trainee|berufseinst\w+|absolvent\w*|debutant\w*|mlodszy|fresher|in training|eit)\b|新卒|신입/,
  /\bgrad(?:uate)?\b(?! (?:admissions|school|studies|recruit|student|program(?:me)? (?:manager|coord|dir|assist)))|\w (?:i|(?<!shift |grade |tier |phase )1)(?: ,|$)/,
);
/** "Student Assistant" is a job for a student, and "Student Advisor" is not. */
export const FOR_STUDENTS = anyOf(
  /\bstudent (?:assistant|worker|ambassador|researcher|job|position|employee|trainee|engineer|developer|helper|\w+ assistant)\b|\bstudents?(?: ,|$)(?<!(?:of|for|international) students?(?: ,)?)/,
  /\b(?:studentische\w*|hiwi|work study|etudiante?|(?:undergraduate|graduate|phd) (?:student|research assistant|teaching assistant))\b/,
);
/** Work that people usually start in, unless the posting asks for more. */
export const FIRST_JOB =
  /\b(?:assistant(?! (?:professor|principal|\w* ?manager|director|controller))|clerk|receptionist|cashier|operator|aide|attendant|helper|labou?rer|cook|server|barista|bartender|dishwasher|crew|team member|assembler|packer|picker|handler|housekeeper|cleaner|custodian|teller|technician|tech|secretary|representative|(?:sales|store|retail|warehouse|production) associate|call cent(?:er|re))\b/;
