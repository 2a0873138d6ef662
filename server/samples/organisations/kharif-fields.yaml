name: Kharif Fields
type: company
city: Bengaluru
country: IN
timeZone: Asia/Kolkata
currency: INR
about: Kharif Fields gives two million small farmers in India and Kenya weather advice by voice message, and crop insurance that pays out by itself when the rain fails.
listings:
  - title: Android Developer, Graduate
    kind: job
    workMode: hybrid
    pay: { min: 1100000, max: 1400000, period: year }
    days: { posted: -7, deadline: 69, start: 170 }
    description: |
      Our typical user shares a five-year-old phone with her family, has a signal only near the road and would rather listen than read. The app must stay under eight megabytes.

      ## What you will build
      - Voice notes that send themselves when the network returns
      - A camera guide for photographing a diseased leaf
      - Screens that work in nine scripts, in full sunlight

      ## How we work
      Every engineer spends four days a year in a village, watching people use the app. Your test phone will be the cheapest one on the market. There is no service bond, and health insurance covers your parents as well.
    requirements: |
      - A bachelor's degree in any branch of engineering, graduating in {year}
      - Kotlin or Java, and Git
  - title: Remote Sensing Intern
    kind: internship
    subject: data
    workMode: remote
    locations: [{ city: null, country: IN }]
    pay: { amount: 40000, period: month }
    durationMonths: 6
    days: { posted: -12, deadline: 37, start: 50 }
    description: |
      During the monsoon, clouds hide the fields just when we need to see them. Radar satellites see through cloud, and you will test whether they can tell us the week in which a plot was sown.

      ## The work
      - Match radar images to 8,000 sowing dates reported by farmers
      - Train a simple model first, and a deep one only if it earns its place
      - Find where it fails, such as on plots under half an acre

      ## Why it matters
      Insurance cover starts on the sowing date, so an error of ten days can decide a claim. You will meet your mentor twice a week and visit Bengaluru twice, at our cost.
    requirements: |
      - Enrolled in a master's programme in geoinformatics, agriculture or computing
      - Python and QGIS
  - title: Field Agronomist
    kind: job
    subject: environment
    workMode: onsite
    locations: [{ city: Nakuru, country: KE }]
    pay: { min: 85000, max: 105000, currency: KES, period: month }
    days: { posted: -3, deadline: 32 }
    description: |
      Our messages tell 90,000 maize and potato growers in the Rift Valley when to plant and what to watch for. You will make sure that the advice is right for their soil.

      ## Through the season
      - Run twelve demonstration plots with farmers' groups
      - Scout for armyworm and blight, and raise the alert
      - Record the weekly voice message in Kiswahili
      - Weigh harvests, so that we know whether the advice helped

      ## What we provide
      You get a motorbike with training and fuel, a phone and medical cover for your household. Four days a week are in the field, and Friday is at the Nakuru office.
    requirements: |
      - A bachelor's degree in agriculture or horticulture
      - A minimum of two years' experience with smallholders, attachments included
  - title: Actuarial Intern
    kind: internship
    workMode: hybrid
    locations: [{ city: Nairobi, country: KE }]
    pay: { amount: 45000, currency: KES, period: month }
    durationMonths: 3
    days: { posted: -19, deadline: 53, start: 110 }
    description: |
      Our policies pay when a rain gauge reads too low. Sometimes a crop fails and the gauge says that all was well, and that farmer never trusts insurance again. You will measure how often it happens.

      ## You will
      - Compare six seasons of payouts with measured harvests
      - Try other triggers, such as the longest dry spell
      - Price the best one, and check that a farmer could still afford it

      ## Support
      A qualified actuary supervises you at our Westlands office. We pay for one professional exam and give you five study days. The placement counts as an industrial attachment, and no work experience is required.
    requirements: |
      - In the third or fourth year of actuarial science or statistics
      - Excel, and R or Python
  - title: Content and Translation Intern
    kind: internship
    subject: marketing
    employmentType: parttime
    workMode: hybrid
    pay: { amount: 18000, period: month }
    durationMonths: 4
    days: { posted: -1, deadline: 24, start: 50 }
    description: |
      A farmer gives our call about forty seconds. In that time we have to say that rain is coming, that spraying should wait, and why. You will write those forty seconds.

      ## Three days a week
      - Turn agronomists' notes into scripts in the language that people speak at home
      - Direct the recording in our small studio
      - Test two openings and see which keeps listeners longer
      - Phone ten farmers a week to ask what they understood

      ## To apply
      In your cover note, explain to a grandparent what a sixty per cent chance of rain means. Use any Indian language, and keep it under eighty words.
    requirements: |
      - Fluent Kannada, Telugu or Marathi
      - Studying journalism, literature or agriculture
