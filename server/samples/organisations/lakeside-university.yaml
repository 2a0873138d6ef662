name: Lakeside University
type: university
owner: educator
city: Kingston
region: 'ON'
country: CA
timeZone: America/Toronto
currency: CAD
ranking: 84
tuitionPerYear: 29500
livingCostPerYear: 19000
about: Lakeside is a public university of 17,000 students on the shore of Lake Ontario, known for freshwater science and for paid work terms. A quarter of its students come from abroad, and every first-year student is offered a room.
requirements: A secondary diploma with a B average, or a four-year degree with a GPA of 3.0 for graduate study. IELTS 6.5 or equal, waived after three years of study in English.
listings:
  - title: MSc Data Science
    kind: program
    degreeLevel: postgrad
    durationMonths: 12
    tuition: { amount: 31000, period: year }
    intakes: [1, 9]
    studyModes: [fulltime, campus]
    modules:
      [
        Statistical Inference,
        Machine Learning,
        Data Engineering,
        Causal Methods,
        Visualisation,
        Privacy and Fairness,
        Partner Project,
      ]
    days: { posted: -20, deadline: 68 }
    description: |
      A one-year degree for people who can already program a little and want to draw conclusions that hold up. Every assignment uses data as it arrived from a hospital, a ferry company or our own lake buoys.

      ## How the year runs
      - **First term:** probability, inference and databases, in a class of 48
      - **Second term:** machine learning, causal methods and two electives
      - **Third term:** a paid project with a partner, or a short thesis

      ## If your degree was in something else
      A third of each class comes from biology, economics or the humanities. A free four-week course in linear algebra runs online before term starts.
    requirements: |
      - A bachelor's degree with a minimum GPA of 3.0
      - One course in statistics and one in Python or R
      - IELTS 6.5, waived if you studied in English
  - title: BSc Computer Science with Co-op
    kind: program
    degreeLevel: undergrad
    durationMonths: 56
    tuition: { amount: 34000, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        Program Design,
        Discrete Mathematics,
        Algorithms,
        Operating Systems,
        Databases,
        Networks,
        Team Software Project,
      ]
    days: { posted: -35, deadline: 26 }
    description: |
      From second year you alternate four months of classes with four months of paid work, and graduate with sixteen months on your résumé. The first course assumes that you have never written code.

      ## What you will build
      - A text adventure in first year, and a small compiler in third
      - A file system that survives having its plug pulled
      - Software for a local charity, which next year's class inherits and maintains

      ## Work terms
      An adviser helps with applications and practice interviews. Most students earn enough in a work term to cover the next term's living costs, and no tuition is charged while you are away.
    requirements: |
      - A secondary diploma with senior mathematics at 80% or above
      - A 300-word account of a problem that you enjoyed solving
  - title: MSc Freshwater Ecology
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 14500, period: year }
    moneyNote: Every student receives a stipend of at least CA$24,000 a year.
    intakes: [5, 9]
    studyModes: [fulltime, campus]
    modules: [Limnology, Field Methods, Ecological Statistics, Water Governance, Thesis]
    days: { posted: -12, deadline: 95 }
    description: |
      This is a research degree with four courses and two field seasons. You have the use of a twelve-metre boat, an island station and weekly water samples going back to 1968.

      ## Topics open this year
      - Why algal blooms now appear in lakes with little phosphorus
      - What shorter ice cover does to young whitefish
      - Road salt in urban streams, with the city's works department

      ## Finding a supervisor
      Name two topics in your application and we will arrange the calls; you need not write to professors first. We encourage you to speak privately with their current students before accepting. The thesis usually becomes one or two papers.
    requirements: |
      - A bachelor's degree in biology, chemistry or geography, with a GPA of at least 3.2
      - Two references
  - title: Master of Education, Online
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 18000, period: total }
    intakes: [1, 5, 9]
    studyModes: [parttime, online]
    modules:
      [How People Learn, Assessment, Multilingual Classrooms, Reading Research Critically, Classroom Inquiry]
    days: { posted: -2 }
    description: |
      Made for teachers who are staying in the classroom. You take one course at a time, and each assignment is something to try with your own pupils on Monday.

      ## The weekly rhythm
      - About eight hours of reading and recorded lessons
      - One live seminar of twelve people, offered in three time zones
      - A short video of your teaching, discussed with a partner

      ## The final inquiry
      You choose one stubborn problem, such as homework that never comes back, and study it for two terms. You may pause for up to a year without a fee. The degree does not itself give a licence to teach.
    requirements: |
      - A bachelor's degree and 2 years of teaching experience
      - A class of your own during the final year
  - title: Lakeside Graduate Excellence Scholarship
    kind: scholarship
    degreeLevel: postgrad
    basis: merit
    minGpa: 3.5
    award: { amount: 15000, period: year }
    days: { posted: -20, deadline: 68 }
    description: |
      Twenty awards go each year to students starting a master's degree at Lakeside, from any country and in any subject. The money is taken off your tuition, and anything left over is paid to you.

      ## How we choose
      - Grades in your last two years, read against your own university's scale
      - One piece of work that you are proud of, with a page on what you would now change
      - A reference from someone who taught you

      ## Keeping it
      In a two-year program the award renews if you pass every course. It carries no teaching duties. Decisions are sent with offers of admission, so you know the cost before you accept.
    requirements: |
      - An application to a full-time Lakeside master's program
      - A minimum GPA of 3.5
  - title: First in the Family Bursary
    kind: scholarship
    degreeLevel: undergrad
    basis: need
    award: { amount: 9000, period: year }
    days: { posted: -30, deadline: 110 }
    description: |
      This bursary is for undergraduates whose parents did not go to university. It is paid monthly, for four years, and does not depend on your marks.

      ## What comes with it
      - Your residence deposit, paid before you arrive
      - A laptop and one trip home each year
      - A week on campus in August, to learn what office hours and syllabuses are
      - An older student who once held the bursary, to ask about everything else

      ## Applying
      There is no essay about hardship. Tell us your household's income and size, and we ask for documents only if you are chosen. About 45 bursaries are given each year.
    requirements: |
      - An application to any Lakeside undergraduate degree
      - Financial need
