name: Maasveld University
type: university
city: Eindhoven
country: NL
timeZone: Europe/Amsterdam
currency: EUR
ranking: 98
tuitionPerYear: 16400
livingCostPerYear: 14400
about: Maasveld teaches 15,000 students in tutorial groups of twelve, almost wholly in English. It is strong in artificial intelligence, psychology and product design. Rooms in the city are scarce, so start looking in April.
requirements: A diploma equal to the Dutch VWO, or a related bachelor's degree for master's study. IELTS 6.5 or TOEFL 90. Some degrees have a fixed number of places and a selection test.
listings:
  - title: MSc Artificial Intelligence
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 19800, period: year }
    moneyNote: Students from the EU and EEA pay the statutory fee of about €2,700 a year.
    intakes: [2, 9]
    studyModes: [fulltime, campus]
    modules:
      [
        Probabilistic Modelling,
        Deep Learning,
        Reinforcement Learning,
        Language Technology,
        Evaluation and Safety,
        Thesis,
      ]
    days: { posted: -19, deadline: 85 }
    description: |
      This is a mathematical degree. You derive each method and write it from nothing before you are allowed to import it, and you should expect forty hours of work a week.

      ## First year
      - Six core courses, two at a time
      - A month in January spent reproducing a recent paper
      - A group project on the robots in our greenhouse

      ## Second year
      After electives comes an eight-month thesis, in a research group or at one of the chip and medical firms nearby. Each student has a fixed share of the computing cluster, so results do not depend on who can pay for more.
    requirements: |
      - A bachelor's degree with linear algebra, calculus and probability
      - Python
  - title: BSc Psychology
    kind: program
    degreeLevel: undergrad
    durationMonths: 36
    tuition: { amount: 12600, period: year }
    moneyNote: Students from the EU and EEA pay the statutory fee of about €2,700 a year.
    languages: [English, Dutch]
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        Memory and Attention,
        Development,
        Social Behaviour,
        Brain and Body,
        Statistics,
        Mental Disorders,
        Research Practical,
      ]
    days: { posted: -42, deadline: 9 }
    description: |
      Some famous findings in psychology have turned out to be wrong. You will learn which, how we know, and how to do studies that last.

      ## How it is taught
      - Two tutorials a week, each built on a case and chaired by a student
      - Statistics in every term, since it is a quarter of the degree
      - A second-year practical in which the whole class repeats a published experiment

      ## Before you choose it
      There are 300 places, filled through an online test in March. The degree alone does not qualify you as a therapist. That takes a master's and further training, for which you would need fluent Dutch to stay in the Netherlands.
    requirements: |
      - A secondary diploma that includes mathematics
      - IELTS 6.5
  - title: BSc Industrial Design
    kind: program
    degreeLevel: undergrad
    durationMonths: 36
    tuition: { amount: 16400, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        Sketching and Form,
        Materials and Making,
        Electronics,
        Design for Repair,
        User Studies,
        Graduation Project,
      ]
    days: { posted: -8, deadline: 115 }
    description: |
      You make six products in three years, and each must work well enough to be left in somebody's home for a week. There are few exams; twice a year you exhibit, and answer questions at your stand.

      ## Recent graduation projects
      - A kettle that can be poured with one arthritic hand
      - Headphones that come apart with a coin
      - A hospital night light that nurses can chart by without waking anyone

      ## Workshops
      Wood, metal, textile and electronics shops are open until ten at night. Everyone has the same materials budget of €150 a project and may not exceed it. We teach drawing from the beginning.
    requirements: |
      - A secondary diploma with mathematics and physics
      - A weekend design exercise, done at home
  - title: Maasveld Talent Scholarship in AI
    kind: scholarship
    degreeLevel: postgrad
    basis: merit
    minGpa: 3.7
    award: { amount: 24000, period: year }
    days: { posted: -19, deadline: 27 }
    description: |
      Eight students entering the MSc Artificial Intelligence receive this award for both years. Regional employers pay for it through a common fund, and you owe none of them a job or an interview.

      ## Selection
      1. We shortlist forty applicants on their mathematics and programming grades
      2. Each gets a short paper to read, a week ahead
      3. You discuss it for half an hour with two researchers

      ## While you hold it
      Scholars join a research group from the first term, for one day a week, and have a budget for one conference. Publications are not expected of applicants, since few undergraduates have had the chance.
    requirements: |
      - An application to the MSc Artificial Intelligence
      - A minimum GPA of 3.7 on a 4.0 scale
