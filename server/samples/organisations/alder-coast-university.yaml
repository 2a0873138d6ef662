name: Alder Coast University
type: university
city: Portland
region: OR
country: US
timeZone: America/Los_Angeles
currency: USD
ranking: 143
tuitionPerYear: 41800
livingCostPerYear: 18500
about: Alder Coast is a private, non-profit university of 6,500 students, where the typical class has nineteen. It is known for design, nursing and economics, and three in four students receive aid.
requirements: A high school transcript, one essay and one teacher's reference; test scores are optional. A GPA of 3.0 for graduate study. TOEFL 90 or IELTS 6.5.
listings:
  - title: MS Human-Computer Interaction
    kind: program
    degreeLevel: postgrad
    durationMonths: 15
    tuition: { amount: 52000, period: total }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        User Research,
        Interaction Design Studio,
        Prototyping in Code,
        Accessibility,
        Experiments and Measurement,
        Client Capstone,
      ]
    days: { posted: -28, deadline: 3 }
    description: |
      Thirty-two students share one studio for five quarters. Designers learn to code, programmers learn to interview, and everybody learns to watch in silence while a stranger fails to use their prototype.

      ## Projects
      - Redesign a government form and measure whether errors fall
      - Make something with, and for, one disabled collaborator, who is paid as a consultant
      - Spend the last two quarters on a brief from a client

      ## What you leave with
      You graduate with four case studies, each reviewed by a working designer. There is no thesis, so students who want a doctorate should add the optional research quarter. Studio materials are included in tuition.
    requirements: |
      - A bachelor's degree with a minimum GPA of 3.0
      - A portfolio or a piece of research; no GRE
  - title: BA Economics
    kind: program
    degreeLevel: undergrad
    durationMonths: 48
    tuition: { amount: 41800, period: year }
    intakes: [1, 9]
    studyModes: [fulltime, campus]
    modules:
      [
        Markets and Their Failures,
        Macroeconomics,
        Econometrics,
        Economic History,
        Housing and Cities,
        Senior Thesis,
      ]
    days: { posted: -38, deadline: 40 }
    description: |
      Why is the rent so high? The first course starts with that question and brings in theory as it becomes necessary. By junior year you are testing answers against the county's own property records.

      ## The shape of the degree
      - A third in economics, including two courses in econometrics
      - A third across the sciences, arts and a language
      - A third free, which is enough for a second major

      ## Beyond class
      Students run a small loan fund for food-cart owners and decide on real applications. Every student can claim one funded summer, for research or for an internship that would otherwise be unpaid.
    requirements: |
      - A high school diploma, with mathematics through precalculus
      - One essay; test scores are optional
  - title: BS Nursing
    kind: program
    degreeLevel: undergrad
    durationMonths: 48
    tuition: { amount: 43500, period: year }
    intakes: [9]
    studyModes: [fulltime, campus]
    modules:
      [
        Anatomy and Physiology,
        Pharmacology,
        Health Assessment,
        Mental Health,
        Care of Children,
        Rural Practice,
        Final Preceptorship,
      ]
    days: { posted: -17, deadline: 54 }
    description: |
      You are admitted to nursing from the first day, with no second competition after sophomore year. We find all of your clinical placements, 900 hours in total.

      ## Where you will train
      - A simulation ward, where mistakes are filmed and talked through kindly
      - Two city hospitals, in groups of six with an instructor
      - A twelve-bed hospital on the coast, for a month, with housing provided

      ## Licensing and extra costs
      The final term prepares you for the national licensing exam, and we pay for your first attempt. Allow about $900 for uniforms, vaccinations and checks. Some placements begin at 6 a.m., and a shuttle runs to all of them.
    requirements: |
      - High school biology and chemistry
      - A GPA of 3.2 or above
  - title: Alder Coast Global Access Grant
    kind: scholarship
    degreeLevel: undergrad
    basis: need
    award: { min: 15000, max: 60000, period: year }
    days: { posted: -38, deadline: 40 }
    description: |
      International students cannot get federal aid, so we set aside our own. The grant fills the gap between our full cost and what your family can reasonably pay, and none of it is a loan.

      ## How the amount is set
      - You complete a free, four-page form in your own currency
      - We allow for the cost of living where your family lives
      - The figure is fixed for four years, and rises if tuition does

      ## Be aware
      We can fund about 25 new students a year, and many more qualify. Apply together with your admission form, because we cannot add you later. The largest grants also cover health insurance and a winter coat.
    requirements: |
      - Applying as a first-year student from outside the United States
      - Evidence of family income
  - title: Pacific Northwest Transfer Scholarship
    kind: scholarship
    degreeLevel: undergrad
    basis: merit
    minGpa: 3.25
    countries: [US]
    award: { amount: 22000, period: year }
    days: { posted: -4, deadline: 98 }
    description: |
      Community college students who transfer to us graduate at a higher rate than those who start here, and we would like more of them. Forty scholarships are offered each year.

      ## What you get
      - The award for up to three years, on top of any need-based aid
      - A written count of which credits transfer, before you commit
      - First choice of classes in your first quarter

      ## What we look at
      Only your college record counts, and we do not ask for high school grades. Tell us about any job or caring duties that you carried alongside your classes, because a B earned on night shifts tells us a good deal.
    requirements: |
      - 45 credits from a community college in Oregon, Washington or Idaho
      - A cumulative GPA of at least 3.25
