import type { RoleFamilies } from './entry';

export const health: RoleFamilies = {
  Nursing: {
    'Registered nurse': {
      titles: `RN, RGN, nurse, staff/charge/travel nurse, Krankenpfleger, Krankenschwester,
        Pflegefachkraft, Pflegefachmann, infirmier, enfermero`,
      fields: 'nursing, Pflege, enfermería',
      near: 'Practical nurse, Nurse practitioner, Nurse manager, Nursing assistant',
    },
    'Practical nurse': {
      titles: 'LPN, LVN, RPN, vocational/enrolled nurse, licensed/registered practical/vocational nurse',
      near: 'Nursing assistant, Medical assistant',
    },
    'Nurse practitioner': {
      titles: 'NP, APRN, FNP, CRNA, PMHNP, nurse anesthetist/specialist, advanced practice nurse/provider',
      near: 'Physician assistant',
    },
    'Nurse manager': {
      titles: `nurse/nursing/RN supervisor/director/manager/educator, director of nursing, head nurse,
        chief nursing officer, ward manager, Pflegedienstleitung, cadre de santé`,
      near: 'Healthcare administrator',
    },
    'Nursing assistant': {
      titles: `CNA, STNA, HCA, nurse/nursing aide/assistant/extern, healthcare assistant,
        health care assistant/aide, patient care technician/assistant/tech/associate, orderly, Pflegehelfer,
        aide soignant, auxiliar de enfermería, medication aide/technician, patient transporter/sitter`,
      near: 'Caregiver, Medical assistant',
    },
    Midwife: {
      titles: 'nurse midwife, doula, Hebamme, sage femme, matrona',
      fields: 'midwifery',
      near: 'Registered nurse',
    },
    Caregiver: {
      titles: `carer, care giver/assistant/worker/aide, support worker, PSW, home health aide,
        personal care attendant, direct support professional, Altenpfleger, Pflegekraft, Betreuungskraft,
        auxiliaire de vie, aide à domicile, cuidador`,
      fields: 'home care',
      near: 'Childcare worker',
    },
  },
  Medicine: {
    Physician: {
      titles: `doctor, GP, general practitioner, medical officer/director, surgeon, hospitalist, internist,
        pediatrician, paediatrician, cardiologist, neurologist, oncologist, radiologist, dermatologist,
        anesthesiologist, anaesthetist, gynecologist, urologist, gastroenterologist, pathologist, Arzt,
        Ärztin, Facharzt, Assistenzarzt, Oberarzt, médecin, médico, obstetrician, nephrologist,
        pulmonologist, endocrinologist, rheumatologist, hematologist, geriatrician, intensivist,
        medical practitioner/resident`,
      fields: 'medicine, Medizin',
      near: 'Physician assistant, Psychiatrist, Nurse practitioner',
    },
    'Physician assistant': { titles: 'physician associate, PA C' },
    Paramedic: {
      titles: `EMT, emergency medical technician, ambulance driver/technician, Rettungssanitäter,
        Notfallsanitäter, ambulancier`,
      fields: 'ambulance, EMS',
      near: 'Medical assistant',
    },
    Optometrist: {
      titles: `optician, ophthalmologist, optical/ophthalmic/optometric assistant/technician, Augenoptiker,
        opticien`,
      fields: 'optometry',
    },
  },
  'Clinical support': {
    'Medical assistant': {
      titles: `CMA, clinical/clinic assistant, medizinische/medizinischer Fachangestellte/Fachangestellter,
        MFA, Arzthelfer, assistant médical, medical/clinical/EKG/monitor/telemetry technician,
        clinical coordinator`,
      vague: 'medical, clinical, healthcare, health care, health, hospital, Gesundheit, santé, salud',
      near: 'Medical receptionist, Phlebotomist',
    },
    Phlebotomist: {
      titles: 'specimen collector/processor',
      fields: 'phlebotomy',
      near: 'Medical laboratory scientist',
    },
    'Medical laboratory scientist': {
      titles: `medical technologist,
        medical/clinical lab/laboratory technician/technologist/scientist/assistant, biomedical scientist,
        histotechnologist, cytotechnologist, MLT, MTLA`,
      fields: 'histology, pathology',
    },
    Radiographer: {
      titles: `sonographer, radiologic/radiology/MRI/CT/ultrasound/imaging technologist/technician/tech,
        radiation therapist, MTRA`,
      fields: 'radiology, radiography, x ray, MRI, ultrasound, mammography, nuclear medicine',
      near: 'Surgical technologist',
    },
    'Surgical technologist': {
      titles: `surgical/anesthesia/dialysis/endoscopy technician/tech/assistant,
        operating department practitioner`,
      fields: 'sterile processing',
      near: 'Medical assistant',
    },
  },
  Pharmacy: {
    Pharmacist: {
      titles: 'pharmacy manager/director/intern/student, Apotheker, pharmacien, farmacéutico',
      fields: 'pharmacy, pharmacie, farmacia',
      near: 'Pharmacy technician',
    },
    'Pharmacy technician': { titles: 'pharmacy tech/assistant/clerk, dispenser, préparateur en pharmacie' },
  },
  Dentistry: {
    Dentist: {
      titles: `orthodontist, periodontist, endodontist, dental/oral surgeon, Zahnarzt, Zahnärztin,
        odontólogo`,
      fields: 'dentistry, dental',
      near: 'Dental hygienist, Dental assistant',
    },
    'Dental hygienist': { titles: 'hygienist, dental therapist, RDH', near: 'Dental assistant' },
    'Dental assistant': {
      titles: `dental nurse/technician, orthodontic assistant, ZFA, Zahntechniker, assistant dentaire,
        dental lab/laboratory technician`,
      near: 'Medical assistant',
    },
  },
  Therapy: {
    Physiotherapist: {
      titles: `physical therapist, physio, chiropractor, osteopath, kinesiologist, athletic trainer,
        Physiotherapeut, kinésithérapeute, fisioterapeuta`,
      fields: 'physiotherapy, physical therapy, rehabilitation, rehab',
      near: 'Occupational therapist',
    },
    'Occupational therapist': {
      titles: 'COTA, recreation/recreational therapist, Ergotherapeut, terapeuta ocupacional',
      fields: 'occupational therapy',
      near: 'Speech therapist',
    },
    'Speech therapist': {
      titles: 'SLP, speech/language pathologist/therapist, audiologist, Logopäde, orthophoniste, logopeda',
      fields: 'speech therapy/language, audiology',
    },
    'Respiratory therapist': { titles: 'RRT', fields: 'respiratory', near: 'Registered nurse' },
    'Massage therapist': { titles: 'masseur, RMT, masajista', fields: 'massage', near: 'Physiotherapist' },
  },
  'Mental health': {
    Counsellor: {
      titles: `mental health counselor/therapist/clinician, psychotherapist,
        family/marriage/licensed/clinical therapist/counselor, LPC, LMFT, Psychotherapeut`,
      fields: 'mental/behavioral health, counseling, counselling, substance abuse, addiction',
      vague: 'counsellor, counselor, therapist, clinician',
      near: 'Psychologist, Social worker, Behaviour therapist',
    },
    Psychologist: {
      titles: 'neuropsychologist, psychometrist, Psychologe, psychologue, psicólogo',
      fields: 'psychology, Psychologie',
      near: 'Psychiatrist',
    },
    Psychiatrist: { titles: 'Psychiater, psychiatre, psiquiatra', fields: 'psychiatry' },
    'Behaviour therapist': {
      titles: `behavior/behaviour/behavioral/ABA technician/analyst/therapist/specialist/interventionist,
        RBT, BCBA`,
      fields: 'ABA, autism',
      near: 'Special education teacher',
    },
  },
  'Health administration': {
    'Healthcare administrator': {
      titles: `practice/clinic/clinical/hospital/healthcare manager/administrator/director,
        nursing/care home administrator/manager, health services manager`,
      fields: 'health/healthcare administration/management',
      near: 'Medical receptionist',
    },
    'Medical receptionist': {
      titles: `medical/unit secretary/scheduler/clerk/scribe, dental receptionist,
        medical office/administrative assistant, patient coordinator/representative/registrar/navigator,
        secrétaire médicale, admitting/registration clerk/representative, surgery scheduler,
        unit coordinator`,
      fields: 'patient access/service/care, intake',
      vague: 'patient',
      near: 'Medical coder',
    },
    'Medical coder': {
      titles: 'medical biller, coding specialist, certified/inpatient/outpatient/clinical coder',
      fields: 'medical coding/billing/records, health information, revenue cycle, prior authorization',
      near: 'Accounts receivable specialist',
    },
  },
  'Clinical research and public health': {
    'Clinical research coordinator': {
      titles: `clinical research associate/assistant/manager/nurse, CRA, clinical project/data manager,
        clinical scientist, medical science liaison, study coordinator`,
      fields: 'clinical research/trial/operations/study, pharmacovigilance, drug safety, medical affairs',
      near: 'Regulatory affairs specialist',
    },
    'Public health specialist': {
      titles: 'epidemiologist, health educator, community health worker',
      fields: `public/global/population health, epidemiology, health promotion, santé publique,
        salud pública, international/community health, health policy/economics, harm reduction`,
      near: 'Statistician, Dietitian',
    },
  },
  'Fitness and nutrition': {
    'Fitness instructor': {
      titles: `personal/fitness trainer, yoga/Pilates/gym/exercise instructor/teacher,
        fitness/strength/conditioning coach, exercise physiologist, Fitnesstrainer, coach sportif,
        entrenador personal`,
      fields: 'fitness, gym',
      near: 'Sports coach',
    },
    'Sports coach': {
      titles: `head/assistant/football/soccer/basketball/tennis/volleyball/swim coach, referee, umpire,
        athletic director, entraîneur, entrenador`,
      fields: 'athletics',
      vague: 'coach, sports',
      near: 'Recreation leader',
    },
    Lifeguard: {
      titles: `swim/swimming instructor/teacher, pool attendant, Rettungsschwimmer, maître nageur,
        sauveteur, socorrista`,
      fields: 'aquatics',
      near: 'Recreation leader',
    },
    Dietitian: {
      titles: `dietician, nutritionist, health/wellness coach, Ernährungsberater, diététicien,
        nutricionista`,
      fields: 'nutrition, dietetics',
    },
  },
  'Animal care': {
    Veterinarian: {
      titles: 'vet, veterinary surgeon, DVM, Tierarzt, Tierärztin, vétérinaire, veterinario',
      fields: 'veterinary',
      near: 'Veterinary nurse',
    },
    'Veterinary nurse': { titles: 'veterinary/vet technician/assistant/tech/nurse', near: 'Animal carer' },
    'Animal carer': {
      titles: `zookeeper, groomer, dog walker/trainer, pet sitter, animal caretaker/keeper/technician,
        Tierpfleger`,
      fields: 'kennel, animal care',
      vague: 'animal',
    },
  },
};
