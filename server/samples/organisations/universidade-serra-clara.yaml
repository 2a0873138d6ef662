name: Universidade Serra Clara
type: university
city: Belo Horizonte
country: BR
timeZone: America/Sao_Paulo
currency: BRL
ranking: 310
tuitionPerYear: 28800
livingCostPerYear: 36000
about: Serra Clara is a non-profit university of 19,000 students in the hills of Minas Gerais. It is known for architecture, tropical agriculture and evening degrees for people who work, and gives newcomers a free semester of Portuguese.
requirements: The ENEM exam, the IB or our own entrance test. A bachelor's degree and an interview for master's study. Intermediate Portuguese, except for courses taught in English.
listings:
  - title: MSc Tropical Agriculture and Forests
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 26400, period: year }
    languages: [English, Portuguese]
    intakes: [3, 8]
    studyModes: [fulltime, campus]
    modules:
      [Tropical Soils, Agroforestry, Restoration Ecology, Farm Economics, Satellite Monitoring, Dissertation]
    days: { posted: -21, deadline: 108 }
    description: |
      Can worn-out pasture grow both a forest and an income? Our 600-hectare farm has been testing answers for thirty years, and you will add one experiment to the record.

      ## What you will study
      - Coffee and cacao grown under native trees
      - How carbon in soil is measured, and how it is overstated
      - Why farmers turn down methods that work on paper

      ## Where you will live
      The first year is in the city, with courses in English and daily Portuguese. For the second you move to the farm or to a partner cooperative, where lodging is free. About a third of the class comes from Africa and the rest of Latin America.
    requirements: |
      - A bachelor's degree in agronomy, forestry, biology or economics
      - English at B2
  - title: Bachelor of Architecture and Urbanism
    kind: program
    degreeLevel: undergrad
    durationMonths: 60
    tuition: { amount: 2900, period: month }
    languages: [Portuguese]
    intakes: [2, 8]
    studyModes: [fulltime, campus]
    modules:
      [
        Design Studio,
        Structures,
        History of the Brazilian City,
        Building for Heat,
        Heritage Survey,
        Housing Office,
      ]
    days: { posted: -34, deadline: 150 }
    description: |
      Most Brazilian homes are built without an architect. We train you for the museum commission, and also for the family that wants to add a safe second floor.

      ## Five years of studio
      - Measure and draw a baroque church in Ouro Preto
      - Lay bricks and pour concrete in our building yard
      - Design a school that stays cool without air conditioning
      - Spend the fourth year in our free housing office, with clients of your own

      ## Practical matters
      Graduates may register as architects in Brazil. Printing and model materials are included in the fee. The studios close at ten, because we do not believe in working all night.
    requirements: |
      - The ENEM exam, the IB or our entrance test
      - Intermediate Portuguese; there is no drawing test
  - title: MBA in Social Enterprise
    kind: program
    degreeLevel: postgrad
    durationMonths: 18
    tuition: { amount: 42000, period: total }
    intakes: [3]
    studyModes: [parttime, online]
    modules:
      [
        Accounting for Decisions,
        Pricing for Low Incomes,
        Cooperative Governance,
        Measuring Impact,
        Raising Money,
        Venture Plan,
      ]
    days: { posted: -7, deadline: 33 }
    description: |
      For people who run, or mean to run, an organisation that must both do good and make payroll. Our cases come from waste pickers' cooperatives, community banks and rural clinics, and include several that went bankrupt.

      ## The format
      - A live class in English each Saturday morning, Brasília time
      - A group of five who meet weekly and open their books to each other
      - An optional week of visits in Minas Gerais

      ## The final plan
      In place of a thesis you write a three-year plan for your own venture and defend it before two lenders and one of the people whom it is meant to serve. Fees can be paid in eighteen instalments without interest.
    requirements: |
      - A bachelor's degree and at least three years of work experience
  - title: Serra Clara Opportunity Scholarship
    kind: scholarship
    degreeLevel: undergrad
    basis: need
    countries: [BR, AO, MZ, CV, GW, TL]
    award: { min: 14400, max: 34800, period: year }
    days: { posted: -15, deadline: 58 }
    description: |
      One undergraduate in five at Serra Clara holds this scholarship. It is open to students from state schools in Brazil and five other Portuguese-speaking countries.

      ## Two levels
      - **Full tuition** where household income is up to one and a half minimum wages a person
      - **Half tuition** where it is up to three

      ## Staying the course
      Both levels include lunch, dinner and a bus pass, since those are what most often force students to leave. You keep the scholarship by passing three quarters of your subjects. If you fall short, a tutor and a social worker meet you first, and you have a semester to recover.
    requirements: |
      - Secondary education at a state school
      - Proof of household income, and no earlier degree
