name: Université Valcourt
type: university
city: Lyon
country: FR
timeZone: Europe/Paris
currency: EUR
ranking: 176
tuitionPerYear: 3900
livingCostPerYear: 11400
about: Valcourt is a public university of 21,000 students on the banks of the Rhône, with schools of management, public affairs and food science. Most master's students spend their second year as paid apprentices.
requirements: The baccalauréat or equal for a licence, and three years of university study for a master's. French at B2 or English at B2, according to the course.
listings:
  - title: Master in International Management
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 7800, period: year }
    moneyNote: An apprentice's employer pays the second year's tuition.
    languages: [English, French]
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [Corporate Finance, Strategy, Negotiation, Trade and Customs, Managing Across Cultures, Export Mission]
    days: { posted: -13, deadline: 105 }
    description: |
      The region is full of mid-sized firms that make one thing very well, from ski bindings to surgical thread. You will learn management by helping one of them to enter a new country.

      ## Two different years
      - **First year:** classes in English, and six hours of French a week
      - **Second year:** three weeks in four as a paid apprentice, and one on campus

      ## The export mission
      In May, teams of four travel for two weeks to meet distributors on a firm's behalf, at its expense. You come home with a recommendation, which is sometimes to stay out. No earlier study of business is expected, and accounting starts from zero.
    requirements: |
      - A bachelor's degree in any subject
      - English at B2, and an interview
  - title: Licence Sciences de l'alimentation
    kind: program
    degreeLevel: undergrad
    subject: science
    durationMonths: 36
    tuition: { amount: 2900, period: year }
    languages: [French]
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [Biochimie, Microbiologie, Nutrition, Génie des procédés, Analyse sensorielle, Stage en entreprise]
    days: { posted: -22, deadline: 66 }
    description: |
      Pourquoi le pain rassit-il, et comment un fromage reste-t-il sain pendant deux ans ? Cette licence enseigne la chimie et la biologie à partir de ce que nous mangeons.

      ## Le parcours
      - Première année : les bases scientifiques, avec huit heures de travaux pratiques par semaine
      - Deuxième année : fermentation, conservation et hygiène dans notre atelier pilote
      - Troisième année : création d'un produit en équipe, puis trois mois de stage

      ## Et ensuite
      Deux tiers des diplômés poursuivent en master ou en école d'ingénieurs. Les autres travaillent en contrôle qualité ou en laboratoire. Un tutorat hebdomadaire est proposé aux étudiants dont le français n'est pas la langue maternelle.
    requirements: |
      - Baccalauréat scientifique ou diplôme équivalent
      - Français de niveau B2
  - title: Master of Public Policy
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 3900, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        Economics for Policy,
        Public Budgets,
        Impact Evaluation,
        European Institutions,
        Writing for Ministers,
        Policy Lab,
      ]
    days: { posted: -3, deadline: 118 }
    description: |
      Most policies fail after the vote, somewhere between the ministry and the counter. This degree gives as much time to delivery as to design.

      ## You will practise
      - Reading a city budget and finding what has quietly been cut
      - Judging whether an evaluation shows what it claims
      - Writing a two-page brief overnight, ten times
      - Applying for a housing benefit yourself, and noting each obstacle

      ## The policy lab
      In the second year, your team is lent to a town hall or a health agency for two days a week. The last semester is an internship, often in Brussels or Geneva, for which travel grants are available.
    requirements: |
      - A bachelor's degree, and English at C1
      - A 500-word note on a rule that you would change
  - title: Valcourt Francophone Mobility Grant
    kind: scholarship
    basis: need
    countries: [SN, CI, CM, BJ, MA, TN, LB, VN, HT, MG]
    award: { amount: 700, period: month }
    days: { posted: -16, deadline: 89 }
    description: |
      The hardest part of studying in France is often the first month, with a deposit to pay, no guarantor and no bank account. This grant is built around that month, and then continues for two years.

      ## What is covered
      - A room in a university residence, with no deposit or guarantor
      - A monthly allowance, paid in the summer too
      - Tuition reduced to the rate that French students pay
      - Someone to meet you at the station

      ## How to apply
      Write in French or English. We consider family income first and marks second, and award eighteen grants. Applying is free, and no agent can improve your chances.
    requirements: |
      - Nationality of one of the listed countries
      - An application to any full-time Valcourt degree
