name: Northwind Labs
type: company
owner: professional
hasHistory: true
city: Berlin
country: DE
timeZone: Europe/Berlin
currency: EUR
about: Northwind Labs counts passengers and forecasts demand for 31 bus and tram operators. Its 85 people work in English from a former tram depot in Wedding, and every trainee has a named mentor.
listings:
  - title: Data Analyst Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 1800, period: month }
    durationMonths: 6
    days: { posted: -2, deadline: 3, start: 50 }
    description: |
      ## What you will do
      - Turn weekly ridership data into **clear charts** for the planning team
      - Check the numbers behind two live trials, a night bus in Leipzig and a free Saturday in Graz
      - Present one finding each month to the people who write the timetables

      ## How we will help
      You sit with four analysts and have an hour a week with your mentor. Your first fortnight is spent riding the routes and counting by hand, so you know where the sensors go wrong. Our last intern found that a "ghost" rush at 5 a.m. was the cleaning crew.

      We sponsor visas and pay the fees for them.
    requirements: |
      - Enrolled in a degree program
      - Comfortable with joins and grouping in SQL
      - Able to be in the office on Tuesdays and Thursdays
  - title: Machine Learning Intern, Forecasting
    kind: internship
    workMode: hybrid
    pay: { amount: 2200, period: month }
    durationMonths: 6
    days: { posted: -9, deadline: 64, start: 110 }
    description: |
      Our model predicts how full each tram will be in twenty minutes. It is good on a wet Tuesday and poor when a football match goes to extra time. Your project is the football match.

      ## The project
      - Build a test set of 400 past events from fixture lists and concert calendars
      - Compare gradient boosting with a small sequence model
      - Run the winner in shadow mode in one city for a month

      ## What you keep
      The work can be your thesis, and you may publish the method. A negative result, carefully shown, counts as success here. Visa sponsorship is available.
    requirements: |
      - Studying for a master's degree in statistics, computer science or a related field
      - Python, with pandas and either PyTorch or scikit-learn
  - title: UX Research Intern
    kind: internship
    workMode: onsite
    pay: { amount: 1800, period: month }
    durationMonths: 4
    days: { posted: 0, deadline: 45, start: 80 }
    description: |
      Dispatchers watch six screens at once, and ours is one of them. We want to know what they look at when a line is blocked, and what they ignore.

      ## Your four months
      1. Shadow dispatchers in three control rooms, including one night shift
      2. Interview twelve of them and sort what you hear into themes
      3. Test two prototypes of the disruption screen with our designer
      4. Write the report that sets next quarter's plan

      ## Good to know
      Train tickets and hotels are booked for you. Most interviews are in German and the write-up is in English. No prior experience is required.
    requirements: |
      - Studying psychology, design, anthropology or similar
      - Conversational German
      - One piece of coursework based on interviews
  - title: Junior Backend Engineer
    kind: job
    workMode: hybrid
    pay: { min: 56000, max: 62000, period: year }
    days: { posted: -5, deadline: 70 }
    description: |
      Door sensors on 9,000 vehicles send us about 40 million counts a day, often late, twice or out of order. The ingestion team makes one true record of them.

      ## In your first year
      - Ship a small fix in week one, paired with a colleague
      - Own the importer for one operator's timetable feed
      - Join the daytime support rota after six months, never alone

      ## How we hire
      There is a half-hour call, then ninety minutes working on a real bug together, then lunch with the team. We set no take-home task. We sponsor work visas, including the EU Blue Card, and cover your first month's rent.
    requirements: |
      - Up to 2 years of experience, counting internships
      - TypeScript or Kotlin, and some PostgreSQL
      - A project that you can talk us through
  - title: Graduate Transport Data Scientist
    kind: job
    workMode: hybrid
    pay: { min: 58000, max: 64000, period: year }
    days: { posted: -16, deadline: 90, start: 170 }
    description: |
      When a city adds a bus lane, does ridership rise because of the lane or because spring came? Councils spend millions on the answer, and you will help to give an honest one.

      ## What you will do
      - Design before-and-after studies with matched control routes
      - Estimate where passengers get off from where they next get on
      - Explain uncertainty to a council committee in five minutes

      ## What we offer
      You get 30 days of leave, a national rail pass and one conference a year. Each analysis is reviewed by a second scientist before a client sees it. We offer visa sponsorship for this role.
    requirements: |
      - A master's degree in statistics, economics or transport planning
      - Graduating in {year} or {year+1}
      - Python and SQL
  - title: Customer Success Associate
    kind: job
    workMode: hybrid
    pay: { min: 44000, max: 48000, period: year }
    days: { posted: -24 }
    description: |
      You will look after eight small operators, the kind where one person plans the routes, answers complaints and sometimes drives. They bought our software and have little time to learn it.

      ## A usual week
      - Two video lessons for new planners
      - One visit to a depot, by train
      - A dozen questions by email, the hard ones solved with an engineer
      - A Friday note telling the product team what confused people

      ## Pay and progress
      There is no sales target and no commission. Pay is reviewed each spring against bands that everyone can read. We are unable to sponsor visas for this position.
    requirements: |
      - Fluent German and English
      - 1 year of experience helping customers; a shop or café counts
      - Confident with Excel
