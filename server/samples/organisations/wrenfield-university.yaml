name: Wrenfield University
type: university
city: Leeds
country: GB
timeZone: Europe/London
currency: GBP
ranking: 57
tuitionPerYear: 24500
livingCostPerYear: 13200
about: Founded as a college for the wool trade, Wrenfield now teaches 26,000 students on one city campus. Its strengths are law, health and applied statistics, and its free legal clinic is the busiest in the north of England.
requirements: AAB at A level or 35 points in the IB. An upper second-class degree or equal for master's courses. IELTS 6.5 with no part below 6.0.
listings:
  - title: MSc Health Data Science
    kind: program
    degreeLevel: postgrad
    durationMonths: 12
    tuition: { amount: 27500, period: year }
    intakes: [9]
    studyModes: [fulltime, parttime, campus]
    modules:
      [
        Epidemiology,
        Regression and Survival Models,
        Working with Patient Records,
        Clinical Prediction,
        Dissertation,
      ]
    days: { posted: -15, deadline: 160 }
    description: |
      Patient records are written to treat people, not to answer research questions. This course teaches you to use them anyway, and to recognise when they will mislead you.

      ## How you learn
      - Mornings in lectures, afternoons in a secure lab with de-identified hospital records
      - A journal club in which you try to reproduce a published result
      - Two days on a ward, seeing how the data gets typed in

      ## Assessment
      There is one written exam; the rest is coursework and a summer dissertation with a clinician as second supervisor. About half of the class are doctors, nurses or pharmacists, and you are paired across that line.
    requirements: |
      - A bachelor's degree in a health or numerate subject
      - No programming is assumed
  - title: LLB Law
    kind: program
    degreeLevel: undergrad
    durationMonths: 36
    tuition: { amount: 22000, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules: [Contract, Criminal Law, Public Law, Tort, Land Law, Equity and Trusts, Legal Clinic]
    days: { posted: -40, deadline: 22 }
    description: |
      Each week begins with a client's story and no hint of which area of law it concerns. In a group of ten you work out the questions, and the lectures that follow help you to answer them.

      ## Year by year
      1. The foundations, and your first moot in a real courtroom
      2. Property and trusts, with options from family law to artificial intelligence
      3. A dissertation, or a year advising tenants in our clinic under a solicitor

      ## After the degree
      It covers the subjects needed to train as a barrister in England and Wales. You can add a year abroad in Lyon or Singapore for a fifth of the usual fee.
    requirements: |
      - AAA at A level or 36 points in the IB
      - IELTS 7.0 if English is not your first language
  - title: MA Journalism
    kind: program
    degreeLevel: postgrad
    durationMonths: 12
    tuition: { amount: 23000, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules: [Reporting, Media Law, Audio and Video, Investigations with Data, Placement, Final Project]
    days: { posted: -6, deadline: 140 }
    description: |
      In your first week you are given a neighbourhood of Leeds, and you cover it all year for a news site that local people read. When you get something wrong, you write the correction.

      ## You will learn to
      - Report from a court and a council meeting without breaking the law
      - Get documents through freedom of information requests
      - Verify a video before sharing it
      - Record and cut a radio piece by five o'clock

      ## Placement and costs
      Everyone spends three weeks in a newsroom at Easter. We arrange it and pay your travel and lodging. Cameras and recorders are lent free, so there is no kit to buy.
    requirements: |
      - A bachelor's degree in any subject
      - A 400-word story about your street, with two people quoted
  - title: Wrenfield Commonwealth Scholarship
    kind: scholarship
    degreeLevel: postgrad
    basis: merit
    minGpa: 3.3
    countries: [NG, GH, KE, UG, ZA, IN, PK, BD, LK, JM]
    award: { amount: 20000, period: total }
    days: { posted: -18, deadline: 84 }
    description: |
      Twelve scholarships support a one-year master's at Wrenfield for students from ten Commonwealth countries. The panel includes three former scholars.

      ## What it pays
      - £14,000 towards tuition
      - £6,000 for living costs, with the first instalment in your hand on the day that you arrive
      - Your visa fee and a return flight, in addition

      ## What we ask
      Write 600 words on a problem in your field at home, what has already been tried, and what you need to learn. Specific beats grand. Thirty people are interviewed by video, or by telephone if your connection is poor, and all of them get written feedback.
    requirements: |
      - An application to a full-time master's course
      - A GPA of 3.3 or higher, or an upper second-class degree
  - title: Sanctuary Scholarship
    kind: scholarship
    basis: other
    award: { amount: 13200, period: year }
    moneyNote: Tuition is waived as well.
    days: { posted: -44, deadline: 125 }
    description: |
      This scholarship is for people who have sought asylum in the United Kingdom and cannot get student finance. Six are offered each year, for a degree at any level.

      ## It includes
      - All tuition, and a grant for living costs
      - A summer English course if you need one
      - One named adviser for the whole of your degree

      ## If your papers are missing
      Many applicants had to leave their certificates behind. We can assess you by interview and a piece of written work. You will not be asked why you left your country, and we never name our scholars in publicity. Ask your adviser how a grant affects any support that you receive.
    requirements: |
      - An asylum claim, or limited leave to remain
      - Living within reach of Leeds
