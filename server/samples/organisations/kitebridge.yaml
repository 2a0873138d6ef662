name: Kitebridge
type: company
city: London
country: GB
timeZone: Europe/London
currency: GBP
about: Kitebridge gives 140,000 freelancers one account for invoices, tax and getting paid from abroad. It has offices in London and Manchester and a small remote team.
listings:
  - title: Marketing Analyst Intern
    kind: internship
    workMode: remote
    locations: [{ city: null, country: DE }]
    pay: { amount: 1500, currency: EUR, period: month }
    durationMonths: 4
    days: { posted: -6, deadline: 35, start: 50 }
    description: |
      We opened in Germany last year and tried everything at once: podcasts, search adverts, posters in co-working spaces. Help us learn which of them worked.

      ## What you will do
      - Join campaign data to sign-ups, and work out the cost of each new customer
      - Run a survey that simply asks people how they heard of us
      - Recommend where next quarter's €60,000 should go

      ## How it works
      You work from anywhere in Germany, 30 hours a week, with a short call each morning. We send a laptop and bring you to London for your first and last weeks. A data analyst reviews your work every Friday.
    requirements: |
      - Studying marketing, economics or similar
      - Excel and Google Analytics
      - Able to read German
  - title: Graduate Software Engineer
    kind: job
    workMode: hybrid
    pay: { amount: 46000, period: year }
    days: { posted: -3, deadline: 60, start: 230 }
    description: |
      Six graduates join us each year. You spend four months in each of three teams, then choose where to stay.

      ## The rotations
      - **Payments:** move money between currencies without ever losing a penny
      - **Tax:** turn 200 pages of guidance into code with tests
      - **Platform:** keep deployments boring

      ## Selection
      We read every application and hide names and universities while doing so. After a one-hour exercise comes a half day in the office, with travel paid. You hear within a week of each step.

      We can sponsor a Skilled Worker visa for this role, and we pay the health surcharge too.
    requirements: |
      - A bachelor's degree in any subject, graduating in {year} or {year+1}
      - Able to write and test a small program in Java, Python or TypeScript
  - title: Financial Crime Analyst
    kind: job
    subject: finance
    workMode: hybrid
    locations: [{ city: Manchester, country: GB }]
    pay: { min: 29000, max: 32000, period: year }
    days: { posted: -14, deadline: 21 }
    description: |
      A wedding photographer suddenly receives £40,000 from three countries. It may be a very good summer, or it may be laundering. You will decide, and write down why.

      ## The work
      - Review about twenty alerts a day
      - Ask customers for evidence without treating them as suspects
      - Draft reports for our compliance officer
      - Tell the engineers which rules raise false alarms

      ## Training
      The first eight weeks are taught, and we pay for a professional certificate in your second year. Our best analysts studied history, law and criminology. No experience is required. Unfortunately, this role is not eligible for visa sponsorship.
    requirements: |
      - Careful, plain writing
      - Willing to undergo a background check
  - title: Finance Summer Intern
    kind: internship
    workMode: onsite
    pay: { amount: 620, period: week }
    durationMonths: 2.5
    days: { posted: -18, deadline: 3, start: 150 }
    description: |
      Spend ten weeks in a finance team small enough that you see all of it, from the daily check of customers' money to the pack that goes to the board.

      ## Week by week
      1. Weeks 1 to 3: reconcile bank accounts and help to close a month
      2. Weeks 4 to 8: build a model of what each pricing plan really earns
      3. Weeks 9 and 10: defend your model to the finance director

      ## Living in London
      If your family home is outside the city, we pay for a room in student halls. Interns who do well are offered a graduate place before they leave.
    requirements: |
      - Graduating in {year+1}
      - Excel; we teach the accounting
  - title: Technical Writer, Developer Docs
    kind: job
    subject: software
    workMode: remote
    remoteAnywhere: true
    locations: []
    pay: { min: 42000, max: 52000, currency: USD, period: year }
    days: { posted: -1, deadline: 80 }
    description: |
      Work from any country. Accounting apps connect to us through an API, and its guide was written by engineers in a hurry. You will be its first full-time writer.

      ## What needs doing
      - Rewrite the quick start so that a stranger makes a test payment in ten minutes
      - Run every code sample automatically, so that none goes stale
      - Give each error message a page that says what to try

      ## Across time zones
      We work in writing and hold one meeting a week, at an hour that rotates. The pay band is the same wherever you live, and you are employed locally with paid leave.
    requirements: |
      - At least one year of experience writing for developers; open source counts
      - Git, and enough JavaScript to call an API
  - title: Legal and Policy Intern
    kind: internship
    employmentType: parttime
    workMode: hybrid
    pay: { amount: 15.5, period: hour }
    durationMonths: 6
    days: { posted: -27, deadline: 28, start: 50 }
    description: |
      Freelancers wait 23 days past the due date, on average, to be paid. Our two lawyers want to change that, and need a researcher for two days a week.

      ## You will
      - Compare late-payment law in five countries
      - Draft our reply to a government consultation
      - Rewrite our contract templates so that a florist can read them
      - Sit in on calls with the regulator

      ## Supervision
      A solicitor reviews each draft with you line by line, and will confirm the time as qualifying work. Your name goes on the published report. We do not offer visa sponsorship for part-time roles.
    requirements: |
      - In the second year or later of a law or politics degree
      - A writing sample of up to 1,000 words
