name: Marrowby Health
type: company
city: Boston
region: MA
country: US
timeZone: America/New_York
currency: USD
about: Marrowby Health runs 18 neighborhood clinics and a research unit that studies diabetes and asthma care among the patients whom trials usually miss.
listings:
  - title: Clinical Research Coordinator
    kind: job
    workMode: onsite
    pay: { min: 52000, max: 58000, period: year }
    days: { posted: -9, deadline: 52, start: 140 }
    description: |
      Coordinate a study of 600 children with asthma, testing whether an air filter in the bedroom keeps them out of the emergency room. You will know most of the families by name.

      ## Responsibilities
      - Explain the study and take consent, with an interpreter when needed
      - Run breathing tests at the clinic and on home visits
      - Keep records that would satisfy an auditor

      ## If you plan on medical school
      Most coordinators stay two years and then apply. We offer shadowing hours, a week of paid study leave and a letter from a physician who knows your work. We do not sponsor employment visas for this role.
    requirements: |
      - A bachelor's degree in biology, public health or psychology
      - Spanish or Haitian Creole is a plus
  - title: Public Health Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 23, period: hour }
    durationMonths: 3
    days: { posted: 0, deadline: 62, start: 140 }
    description: |
      One in five of our diabetes appointments is missed. We have guessed at the reasons for years, and this summer we are going to ask.

      ## The project
      - Call 150 patients who missed a visit, using a script that you help to write
      - Map their trips against bus routes and shift patterns
      - Pilot one remedy, such as evening hours or ride vouchers, at a single clinic

      ## What you take away
      The placement meets the practicum requirement of most schools of public health. You finish with a poster and twenty minutes before our patient advisory board, which asks harder questions than any professor.
    requirements: |
      - Enrolled in a master's program in public health or social work
      - Basic statistics; ArcGIS or QGIS is helpful
  - title: Bioinformatics Intern
    kind: internship
    workMode: remote
    locations: [{ city: null, country: US }]
    pay: { amount: 31, period: hour }
    durationMonths: 3
    days: { posted: -19, deadline: 38, start: 140 }
    description: |
      Genetic risk scores for diabetes were mostly built on people of European descent. You will measure how well five published scores work for the 12,000 volunteers in our biobank, most of whom are not.

      ## Steps
      1. Reproduce one published result, to learn the pipeline
      2. Run quality checks on our genotype data
      3. Compare each score's accuracy across ancestry groups
      4. Write up the findings for doctors who are not geneticists

      ## Support
      You meet a staff scientist daily for the first two weeks and twice weekly after that. The data stays on our secure servers, so you must work from within the United States.
    requirements: |
      - Graduating in {year+1} or {year+2}
      - Python or R, and the Linux command line
  - title: Patient Services Representative, Evenings
    kind: job
    subject: health
    employmentType: parttime
    workMode: onsite
    pay: { amount: 22, period: hour }
    days: { posted: -33 }
    description: |
      Our Dorchester clinic stays open until nine for people who cannot leave work. You are the first face that they see, three evenings a week.

      ## At the desk
      - Check patients in and tell them honestly how long the wait is
      - Book follow-up visits and interpreters
      - Help people without insurance to apply for the sliding fee scale
      - Fetch a nurse at once when someone looks unwell

      ## Benefits
      Part-time staff get paid sick leave, a transit pass and $2,500 a year toward tuition. We pay for a ride home after closing. No prior experience is needed; you train beside a colleague for three weeks.
    requirements: |
      - A high school diploma
      - Patience on the telephone
  - title: Associate Security Analyst
    kind: job
    subject: software
    workMode: hybrid
    locations: [{ city: Austin, region: TX, country: US }]
    pay: { min: 74000, max: 82000, period: year }
    days: { posted: -2, deadline: 77 }
    description: |
      When a clinic's computers go down, prescriptions stop. Our four-person security team in Austin protects 2,000 devices, including a few ultrasound machines older than you are.

      ## You will
      - Work through the morning's alerts and escalate the real ones
      - Script the checks that we still do by hand
      - Review who can open patient records, and remove those who should not
      - Run a yearly drill in which a clinic works on paper for an hour

      ## Growth
      We pay for one certification each year and give you study time for it. Applicants must be authorized to work in the U.S. without sponsorship, now or in the future.
    requirements: |
      - 1+ years of experience in IT support or security
      - PowerShell or Python; some Azure
