name: Havelmark Technical University
type: university
city: Potsdam
country: DE
timeZone: Europe/Berlin
currency: EUR
ranking: 112
tuitionPerYear: 0
livingCostPerYear: 11900
about: Havelmark is a public technical university of 14,000 students, half an hour from central Berlin. It charges no tuition, teaches most master's degrees in English and runs its campus on its own experimental power grid.
requirements: A school certificate recognised for German universities, or a related bachelor's degree for master's study. German at C1 for bachelor's degrees; English at B2 for most master's degrees.
listings:
  - title: MSc Renewable Energy Systems
    kind: program
    degreeLevel: postgrad
    subject: engineering
    durationMonths: 24
    tuition: { amount: 0, period: year }
    moneyNote: A fee of €320 a semester includes regional public transport.
    intakes: [4, 10]
    studyModes: [fulltime, campus]
    modules:
      [
        Power Electronics,
        Wind and Solar Plant,
        Storage,
        Grid Stability,
        Energy Economics,
        Campus Grid Laboratory,
        Thesis,
      ]
    days: { posted: -25, deadline: 9 }
    description: |
      Generating clean power is now the easy part. This degree is about the rest: storing it, moving it and keeping the frequency steady on a dark, windless week in January.

      ## Structure
      - Two semesters of lectures and laboratories
      - A third for a team project or an exchange
      - A six-month thesis, usually written and paid at a company

      ## The island test
      Each spring, second-year students disconnect three campus buildings from the public grid and run them for 48 hours on their own control software. Teaching is in English. Free German classes are timetabled, because most local employers expect the language.
    requirements: |
      - A bachelor's degree in electrical or mechanical engineering, or physics
      - English at B2
  - title: B.Sc. Maschinenbau
    kind: program
    degreeLevel: undergrad
    durationMonths: 36
    tuition: { amount: 0, period: year }
    moneyNote: Der Semesterbeitrag von 320 € enthält das Ticket für den Nahverkehr.
    languages: [German]
    intakes: [10]
    studyModes: [fulltime, parttime, campus]
    modules:
      [
        Höhere Mathematik,
        Technische Mechanik,
        Thermodynamik,
        Werkstoffkunde,
        Konstruktionslehre,
        Regelungstechnik,
        Bachelorarbeit,
      ]
    days: { posted: -10, deadline: 190 }
    description: |
      In der ersten Woche zerlegst du eine Waschmaschine. In den folgenden sechs Semestern lernst du, jedes ihrer Teile zu berechnen, zu fertigen und besser zu machen.

      ## Aufbau
      - Semester 1 bis 3: Mathematik, Mechanik und Werkstoffe, mit Übungen in kleinen Gruppen
      - Semester 4 und 5: Vertiefung in Fahrzeugtechnik, Medizintechnik oder Produktion
      - Semester 6: zwölf Wochen Industriepraktikum und die Bachelorarbeit

      ## Der Einstieg
      Die größte Hürde ist die Mathematik im ersten Jahr. Deshalb gibt es im September einen kostenlosen Vorkurs, und der erste Versuch jeder Klausur zählt nur, wenn du bestehst. Die offene Werkstatt steht dir nach einer Einweisung jederzeit zur Verfügung.
    requirements: |
      - Abitur oder ein gleichwertiger Abschluss
      - Deutsch auf Niveau C1
  - title: MSc Cybersecurity
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 0, period: year }
    moneyNote: A fee of €320 a semester includes regional public transport.
    intakes: [10]
    studyModes: [fulltime, campus]
    modules:
      [
        Applied Cryptography,
        Secure Systems,
        Network Defence,
        Usable Security,
        Formal Verification,
        Law and Disclosure,
        Thesis,
      ]
    days: { posted: 0, deadline: 145 }
    description: |
      We teach you to build systems that stay safe when people are tired, hurried or mistaken. The class is limited to forty, and half of the credits come from laboratory work.

      ## Three tracks
      - **Cryptography:** from proofs to code that runs in constant time
      - **Infrastructure:** protecting waterworks and substations, on a working scale model
      - **People:** why warnings get ignored, and how to design better ones

      ## The review clinic
      In your third semester, your team reviews an open-source project at its maintainers' invitation and helps to fix what it finds. Paid assistant posts of ten hours a week are available to most students.
    requirements: |
      - A bachelor's degree in computer science or mathematics
      - Programming in C++, Rust or a similar language
  - title: Havelmark Women in Engineering Grant
    kind: scholarship
    basis: other
    subject: engineering
    award: { amount: 450, period: month }
    days: { posted: -9, deadline: 74 }
    description: |
      Our first woman graduate left her patent income to the university, asking that it buy other women time to study. It now pays for thirty grants, each about equal to a weekend job.

      ## The grant brings
      - A monthly payment for up to four semesters, continued during parental leave
      - A mentor who works as an engineer in the region
      - €800 for a conference or summer school of your choice

      ## Selection
      Send one page about something that you have built, repaired or taken apart. The committee removes applications that do not meet the rules, ranks the rest, and draws lots among the best sixty. Any nationality may apply.
    requirements: |
      - A woman enrolled in, or applying to, an engineering degree at Havelmark
