name: Coral Banks University
type: university
owner: nobody
website: https://study.example.org/coral-banks
city: Brisbane
region: QLD
country: AU
timeZone: Australia/Brisbane
currency: AUD
ranking: 71
tuitionPerYear: 44000
livingCostPerYear: 29700
about: Coral Banks has 33,000 students, a riverside campus in Brisbane and a research station on the reef. It is known for marine science and tropical health, and offers many of its master's degrees online.
requirements: An ATAR of 80 or 30 points in the IB. A bachelor's degree with a credit average for master's study. IELTS 6.5, or 7.0 for health degrees.
listings:
  - title: Bachelor of Marine Science
    kind: program
    degreeLevel: undergrad
    durationMonths: 36
    tuition: { amount: 46500, period: year }
    intakes: [2, 7]
    studyModes: [fulltime, campus]
    modules:
      [
        Ocean Systems,
        Invertebrate Biology,
        Chemistry of Seawater,
        Sampling and Statistics,
        Fisheries,
        Sea Country,
        Reef Research Project,
      ]
    days: { posted: -32, deadline: 130 }
    description: |
      Expect more chemistry and statistics than dolphins. Expect also nine weeks at our island station over the three years, with boats, meals and bunks included in your fees.

      ## In the field
      - First year: mangroves and mudflats in Moreton Bay
      - Second year: reef surveys, taught with Traditional Owner rangers
      - Third year: your own experiment, timed for the coral spawning

      ## Do I need to dive?
      No. Every required task can be done by snorkel or from the boat, and a scientific diving course is an elective. Graduates work in fisheries, park management and consulting; a research career usually needs a further honours year.
    requirements: |
      - Senior mathematics and one science
      - Able to swim 200 metres, or an agreed adjustment
  - title: Master of Public Health
    kind: program
    degreeLevel: postgrad
    durationMonths: 18
    tuition: { amount: 39000, period: year }
    intakes: [2, 7]
    studyModes: [fulltime, parttime, campus, online]
    modules:
      [
        Epidemiology,
        Biostatistics,
        Tropical Diseases,
        Health Economics,
        Heat and Health,
        Outbreak Exercise,
        Placement,
      ]
    days: { posted: -14, deadline: 112 }
    description: |
      Learn to protect the health of people who live far from a hospital and close to mosquitoes. Our teachers divide their time between the campus and health services in northern Australia and the Pacific.

      ## Highlights
      - A five-day simulated dengue outbreak, with incomplete data and a press conference
      - A costed heatwave plan for a real town
      - A placement of 200 hours, which can be in your own country

      ## On campus or online
      Both routes have the same teachers and lead to the same certificate, and you may switch each semester. Online materials can be downloaded whole for places with a poor connection. Studying wholly online does not qualify you for a student visa.
    requirements: |
      - A bachelor's degree in any field
      - IELTS 7.0
  - title: Graduate Certificate in Software Development
    kind: program
    degreeLevel: postgrad
    durationMonths: 8
    tuition: { amount: 15600, period: total }
    intakes: [2, 7, 11]
    studyModes: [parttime, online]
    modules: [Programming Fundamentals, Databases, Web Applications, Working in a Codebase]
    days: { posted: -1 }
    description: |
      Four subjects, taken one at a time, for graduates of other fields who want to find out whether programming suits them. Allow fifteen hours a week.

      ## What is different
      - A tutor reads your code every week and comments line by line
      - The last subject drops you into a large existing program, as a first job would
      - Help sessions run in the evenings and on Sundays

      ## Where it leads
      The certificate alone is seldom enough for a developer's job, though many students use it to automate the one they have. All four subjects count towards our master's degree. Leave in the first three weeks and you pay nothing.
    requirements: |
      - A bachelor's degree in any field
      - A laptop, and school algebra
  - title: Reef Futures Scholarship
    kind: scholarship
    degreeLevel: undergrad
    basis: merit
    subject: environment
    minGpa: 3.0
    countries: [AU, NZ, FJ, PG, WS, TO, VU, SB]
    award: { amount: 18000, period: year }
    days: { posted: -27, deadline: 135 }
    description: |
      For students from Australia, New Zealand and the Pacific islands who have already done something for a stretch of coast. Counting turtles, replanting mangroves and helping to manage a village fishery all qualify.

      ## The scholarship
      - Is paid for three years of marine or environmental science
      - Includes a paid summer job at the island station
      - Covers one flight home each year

      ## Your application
      Send 500 words or a three-minute video about the place, what is changing there and what you did. Add a reference from someone who worked beside you, such as a ranger, a teacher or an elder. Five scholarships are awarded, at least two of them to Pacific islanders.
    requirements: |
      - An offer of a place at Coral Banks
      - School results equal to a GPA of 3.0 or better
