import type { RoleFamilies } from './entry';

export const education: RoleFamilies = {
  'School teaching': {
    Teacher: {
      titles: 'schoolteacher, Lehrer, Lehrkraft, enseignant, professeur, profesor, docente',
      fields: 'teaching',
      vague: 'educator, education, instructor, school, Bildung',
      near: `Primary teacher, Secondary teacher, Teaching assistant, Tutor, Language teacher,
        Special education teacher`,
    },
    'Primary teacher': {
      titles: `elementary/grade/KS1/KS2 teacher, primary/elementary school teacher, Grundschullehrer,
        professeur des écoles, instituteur, maestro`,
      fields: 'elementary',
      near: 'Early years teacher, Secondary teacher, Teaching assistant',
    },
    'Secondary teacher': {
      titles: `secondary/high/middle school teacher,
        math/maths/mathematics/science/biology/chemistry/physics/history/geography/studies/PE teacher,
        physical education teacher, teacher of maths/mathematics/science/history, Gymnasiallehrer`,
    },
    'Language teacher': {
      titles: `English/ESL/EFL/ESOL/Spanish/French/German/Chinese/language teacher/instructor/trainer/tutor,
        teacher of English, professeur d'anglais, profesor de inglés`,
      fields: 'ESL, TEFL, TESOL',
      near: 'Tutor, Secondary teacher, Translator',
    },
    'Arts teacher': {
      titles: 'music/piano/guitar/dance/drama/art/voice teacher/instructor, Musiklehrer',
      near: 'Musician',
    },
    'Special education teacher': {
      titles: `SEN/SEND/SPED teacher, special needs teacher, intervention specialist, SENCO,
        Sonderpädagoge`,
      fields: 'special education/needs',
      near: 'Teaching assistant',
    },
    'Teaching assistant': {
      titles: `teacher/classroom/instructional/education/educational aide/assistant, assistant teacher,
        paraprofessional, paraeducator, learning support assistant, graduate assistant, Schulbegleiter`,
      near: 'Tutor',
    },
    Tutor: {
      titles: 'academic coach/mentor, Nachhilfelehrer, tuteur, profesor particular',
      fields: 'tutoring, Nachhilfe, soutien scolaire',
    },
    'School principal': {
      titles: `headteacher, head teacher, headmaster, assistant/vice principal, head of school,
        school director/administrator, education director/manager, Schulleiter`,
    },
  },
  'Children and young people': {
    'Childcare worker': {
      titles: `nanny, babysitter, au pair, childminder, nursery assistant/nurse/practitioner,
        child care worker/assistant/provider, Kinderpfleger, nounou, niñera`,
      fields: "childcare, child care, daycare, Kinderbetreuung, garde d'enfants",
      near: 'Early years teacher',
    },
    'Early years teacher': {
      titles: `preschool/kindergarten/nursery/toddler/infant/daycare teacher,
        early childhood educator/teacher, ECE, Erzieher`,
      fields: 'early years/childhood, preschool, Kita, petite enfance, educación infantil',
    },
    'Recreation leader': {
      titles: `camp counselor/counsellor/leader/director, activities coordinator/assistant/director,
        activity leader/coordinator/assistant, animateur`,
      fields: 'recreation, camp, after school',
      near: 'Youth worker',
    },
  },
  'Higher education': {
    Professor: {
      titles: `lecturer, adjunct, faculty, dean, college/university instructor/teacher, teaching fellow,
        Dozent, maître de conférences, catedrático, clinical/nursing instructor, department chair`,
      near: 'Teacher',
    },
    'Academic adviser': {
      titles: `academic/student/career/careers/school/guidance/education advisor/adviser/counselor/counsellor,
        career/job coach`,
      fields: `student services/affairs/success/support/life, career services, residence life,
        financial aid`,
      vague: 'academic',
      near: 'Admissions officer, Counsellor',
    },
    'Admissions officer': {
      titles: 'admissions/enrollment counselor/advisor/representative, student recruiter',
      fields: 'admissions, enrollment',
      vague: 'registrar',
    },
    'Instructional designer': {
      titles: `curriculum/course/learning/elearning/training developer/designer,
        learning/educational technologist, learning experience designer`,
      fields: 'instructional design, curriculum, e learning, elearning',
    },
  },
  'Libraries and collections': {
    Librarian: {
      titles: 'Bibliothekar, bibliothécaire, bibliotecario',
      fields: 'library',
      near: 'Archivist',
    },
    Archivist: { titles: 'Archivar, documentaliste, archivero', fields: 'archives', near: 'Curator' },
    Curator: {
      titles: 'conservator, Kurator, conservateur',
      fields: 'museum, gallery, curatorial, exhibitions',
      near: 'Historian',
    },
  },
};
