import { expect, test } from 'vitest';

import { read, valuesOf } from '../testing';

const SCHOLARSHIP = { kind: 'scholarship', title: 'Pinecone Award' } as const;

const conditionsIn = (text: string) =>
  read(text, SCHOLARSHIP).facts.map(({ topic, value }) => `${topic} ${value}`.trim());

test.each([
  ['You must hold an offer, and must also be a Nepalese citizen.', ['nationality NP']],
  ['Open to nationals of Ghana, Kenya and Sierra Leone.', ['nationality GH,KE,SL']],
  ['Only U.S. citizens or permanent residents may apply.', ['nationality US']],
  ['For students from developing countries.', ['nationality']],
  ['Applicants must be residents of Canada.', ['residence CA']],
  ['For people who are not Swiss citizens.', ['excludedNationality CH']],
  ['Applications from Danish citizens will not be accepted.', ['excludedNationality DK']],
  ['Open to all, regardless of citizenship. Preference is given to citizens of Peru.', []],
  ['You must be a Canadian citizen or an international student.', []],
  ['For Irish citizens with preference given to islanders.', ['nationality IE']],
  ['Open to Chilean candidates.', ['nationality CL']],
  ['Send an identity card (Chilean candidates) or a passport.', []],
  ['For non-EU citizens.', ['nationality']],
  ['You must hold an EU passport.', ['nationality']],
  ['Open to students worldwide who are not citizens of Sweden.', ['excludedNationality SE']],
  ['Open to US and non-US citizens.', []],
  ['For participants from Nepal.', ['nationality NP']],
  ['Applicants need not be citizens of France.', []],
])('who may apply in %j', (text, conditions) => {
  expect(conditionsIn(text)).toEqual(conditions);
});

test.each([
  ["You must hold a bachelor's degree and be admitted to a master's programme.", ['master']],
  ['For undergraduate and graduate students.', ['bachelor', 'master', 'doctorate']],
  ['Supports postdoctoral research. You must have a PhD.', ['postdoc']],
  ['For high school seniors who will graduate in June.', ['bachelor']],
  ['For graduate study leading to a PhD.', ['doctorate']],
  ['You will teach undergraduate students.', []],
  ['For college students.', []],
  ['For any student. PhD students can also apply.', []],
  ['A student (undergraduate or postgraduate) enrolled in a degree.', ['bachelor', 'master', 'doctorate']],
  ['For undergraduate students. PhD students with a stipend are ineligible.', ['bachelor']],
  ['For all levels of study, including postgraduate research.', []],
  ['You must be a current high school student.', ['school']],
])('the levels funded in %j', (text, levels) => {
  expect(valuesOf('studyLevel', text, SCHOLARSHIP)).toEqual(levels);
});

test.each([
  ['For students majoring in nursing or chemistry.', ['field health', 'field science']],
  ['Supports engineering students at a university in Norway.', ['field engineering', 'studyCountry NO']],
  ['For study in any field. Our firm is a leader in the field of law.', []],
  ['To fund research that focuses on wetland ecology.', ['field environment']],
  ['For a career in computer science or the social sciences.', ['field software', 'field society']],
  ['You must hold a degree in physics. Write an essay on careers in medicine.', []],
  ['Students of law are not eligible.', []],
  ['The summer school takes place in Porto, Portugal.', ['studyCountry PT']],
  ['For study in Canada or abroad.', []],
  ['You must be enrolled at an accredited Irish college.', ['studyCountry IE']],
])('field and country of study in %j', (text, conditions) => {
  expect(conditionsIn(text)).toEqual(conditions);
});

test('a nationality in the text does not change which countries match', () => {
  expect(read('Only citizens of Chile may apply.', SCHOLARSHIP)).not.toHaveProperty('countries');
});

test('a bare award takes its currency from the same figure in the text', () => {
  const awardOf = (text: string) => read(text, { ...SCHOLARSHIP, moneyNote: '1500' }).award;
  expect(awardOf('The winner gets €1,500.')).toEqual({ min: 1500, max: 1500, currency: 'EUR', period: null });
  expect(awardOf('Write 1500 words. Entry costs €100.')).toBeNull();
});

test.each([
  ['For a degree in geology in Chile.', ['CL']],
  ['For study at Fjord University, Bergen, Norway.', ['NO']],
  ['For study at the University of Lakeside (Kenya).', ['KE']],
  ['For study at Peach College, Macon, Georgia.', []],
  ['You must be admitted at a Danish University.', ['DK']],
  ['You must be admitted at the American University.', []],
  ['For students from India studying in the UK.', ['GB']],
  ['Pays for a term abroad in Peru.', ['PE']],
  ['The college that you choose must be located in Ireland.', ['IE']],
  ['Supports research on glaciers in Iceland.', []],
  ['For students who live in Ghana.', []],
])('the countries of study in %j', (text, codes) => {
  expect(valuesOf('studyCountry', text, SCHOLARSHIP)).toEqual(codes);
});

test.each([
  ['Pinecone Award', 'Funds research into heart disease.', ['health']],
  ['Pinecone Award', 'For a parent enrolled in an accredited law school.', ['law']],
  ['Pinecone Award', 'For a degree in construction management.', ['engineering']],
  ['Pinecone Award', 'To help students majoring in physics.', ['science']],
  ['Pinecone Award', 'Engineering students only.', ['engineering']],
  ['Pinecone Award', 'You must have a declared major in chemistry.', ['science']],
  ['Pinecone Award', 'For young composers.', ['arts']],
  ['Pinecone Award', 'For teachers and students.', []],
  ['Pinecone Award', 'For students in need with a history of service.', []],
  ['Pinecone Award', 'A scholarship in memory of a professor of history.', []],
  ['Pinecone Music Scholarship', '', ['arts']],
  ['Pinecone College of Music Scholarship', '', []],
  ['Pinecone Law Firm Scholarship for Students', '', []],
])('the fields of %j with the text %j', (title, text, fields) => {
  expect(valuesOf('field', text, { ...SCHOLARSHIP, title })).toEqual(fields);
});
