import type { RoleFamilies } from './entry';

export const science: RoleFamilies = {
  Research: {
    'Research scientist': {
      titles: `research fellow/engineer/manager/director, postdoc, postdoctoral, post doctoral,
        principal investigator, Wissenschaftler, Forscher, chercheur, investigador`,
      fields: 'R&D, research and development, Forschung',
      vague: 'scientist, researcher, research, science, scientific, recherche, científico',
      near: 'Research assistant, Biologist, Chemist, Professor',
    },
    'Research assistant': {
      titles: `research associate/technician/intern/aide/officer/specialist/student,
        student/graduate/undergraduate/doctoral researcher, PhD candidate,
        wissenschaftlicher/wissenschaftliche Mitarbeiter/Hilfskraft, Doktorand, doctorant,
        assistant de recherche, asistente de investigación, research coordinator, survey assistant`,
      near: 'Laboratory technician, Clinical research coordinator, Social researcher, Teaching assistant',
    },
    'Laboratory technician': {
      titles: `lab/laboratory technician/tech/assistant/analyst/manager, Laborant, laborantin,
        lab/laboratory technologist/coordinator/aide/attendant,
        assay/biochemical/biological/science technician`,
      fields: 'lab, laboratory, laboratoire, laboratorio, sample preparation',
      near: 'Medical laboratory scientist, Chemist',
    },
  },
  'Life sciences': {
    Biologist: {
      titles: 'molecular/cell biologist, geneticist, immunologist, neuroscientist, Biologe, biólogo',
      fields: 'biology, biological, life sciences, genetics, immunology, neuroscience, Biologie',
      near: 'Microbiologist, Biochemist, Ecologist, Laboratory technician, Bioinformatician',
    },
    Microbiologist: {
      titles: 'virologist, Mikrobiologe',
      fields: 'microbiology, virology',
      near: 'Laboratory technician',
    },
    Biochemist: {
      titles: 'biotechnologist, protein/bioprocess scientist/engineer, Biochemiker',
      fields: 'biochemistry, biotechnology, biotech, cell culture, Biotechnologie',
      near: 'Chemist',
    },
    Bioinformatician: {
      titles: 'computational biologist, bioinformatics scientist/engineer',
      fields: 'bioinformatics, computational biology, genomics',
      near: 'Data scientist',
    },
    Pharmacologist: {
      titles: 'toxicologist, pharmaceutical/formulation scientist',
      fields: 'pharmacology, toxicology, drug discovery',
      near: 'Chemist, Pharmacist',
    },
    'Food scientist': {
      titles: 'food technologist, sensory scientist, Lebensmitteltechnologe',
      fields: 'food science/safety/technology',
      near: 'Quality specialist',
    },
  },
  'Physical sciences': {
    Chemist: {
      titles: `analytical scientist, chemical analyst/technician, Chemiker, Chemielaborant, chimiste,
        químico`,
      fields: 'chemistry, Chemie, chimie',
    },
    Physicist: {
      titles: 'astronomer, astrophysicist, Physiker, physicien, físico',
      fields: 'physics, astronomy, quantum, photonics, Physik',
      near: 'Research scientist, Mathematician',
    },
    Mathematician: {
      titles: 'operations research analyst/scientist, Mathematiker, mathématicien, matemático',
      fields: 'operations research, applied mathematics',
    },
    'Forensic scientist': {
      titles: 'forensic technician, crime scene investigator, criminalist',
      fields: 'forensic science',
    },
  },
};
