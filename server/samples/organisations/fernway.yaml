name: Fernway
type: company
hasHistory: true
city: Munich
country: DE
timeZone: Europe/Berlin
currency: EUR
about: Fernway sells train journeys that cross borders on a single ticket, and rebooks travellers when a connection is missed. It has 210 people in Munich, Paris and at home.
listings:
  - title: Working Student, Data and Insights
    kind: internship
    employmentType: parttime
    workMode: onsite
    pay: { amount: 17, period: hour }
    durationMonths: 12
    days: { posted: -4, deadline: 40, start: 50 }
    description: |
      Work 16 to 20 hours a week beside our data analysts, on days that fit your lectures. In exam weeks you can drop to zero.

      ## Questions you might answer
      - Which connections do travellers miss most, and by how many minutes?
      - Do people who book a night train once book it again?
      - Why do searches for Ljubljana double every March?

      ## What we teach
      We start with spreadsheets and move on to SQL in your second month, with a weekly lesson in paid time. By summer you will own the Monday dashboard that our founders read first. No experience is needed.
    requirements: |
      - Enrolled at a university in or near Munich
      - At ease with percentages and averages
  - title: Graduate Product Analyst
    kind: job
    workMode: remote
    locations: [{ city: null, country: DE }, { city: null, country: FR }, { city: null, country: NL }]
    pay: { min: 50000, max: 55000, period: year }
    days: { posted: 0, deadline: 56, start: 110 }
    description: |
      One traveller in three leaves our checkout at the seat map. You will join the team that is trying to find out why, working from home in Germany, France or the Netherlands.

      ## What you will do
      - Size each idea before anyone builds it
      - Plan and read A/B tests, and say so when they show nothing
      - Watch five customer sessions a week, to keep the numbers honest

      ## Working remotely
      The team overlaps from 10:00 to 15:00 and meets in Munich every second month, with first-class rail paid. You get €900 to set up a desk. We cannot sponsor visas for remote roles.
    requirements: |
      - A bachelor's degree in any subject that uses numbers
      - Graduating in {year}
      - SQL, and a first course in statistics
  - title: Mobile Engineering Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 2100, period: month }
    durationMonths: 5
    days: { posted: -12, deadline: 75, start: 110 }
    description: |
      A ticket has to open in a tunnel, on four per cent battery, with a conductor waiting. Our app team cares about that moment more than any other.

      ## Your project
      You will build offline station maps that guide a traveller from one platform to the next, starting with the twenty stations where most connections are missed.

      - Agree the design with a designer and a former conductor
      - Write it, test it and release it to one per cent of users
      - Try it yourself on a paid trip to Milan and back

      Five of our last eight interns returned as engineers. We provide visa support for students from abroad.
    requirements: |
      - Pursuing a bachelor's or master's degree in computing
      - An app, however small, in React Native, Swift or Kotlin
  - title: Travel Support Agent, Weekends
    kind: job
    employmentType: parttime
    workMode: remote
    locations: [{ city: null, country: DE }]
    pay: { amount: 18.5, period: hour }
    days: { posted: -20 }
    description: |
      It is Saturday night, the train has stopped outside Bologna, and a family is going to miss the last connection. You are the person who finds them a hotel and a morning seat.

      ## The shifts
      - Two six-hour shifts between Friday evening and Sunday night
      - Chat and telephone, one traveller at a time
      - Rotas fixed six weeks ahead, and easy to swap

      ## What you may decide
      You can spend up to €300 on a stranded traveller without asking anyone. Training takes three paid weekends, and Sundays pay a quarter more. No previous experience is necessary, and most of the team are students.
    requirements: |
      - Clear written English and one other European language
      - A quiet room with a steady connection
  - title: Partnerships Intern, Southern Europe
    kind: internship
    workMode: hybrid
    locations: [{ city: Paris, country: FR }]
    pay: { amount: 1450, period: month }
    durationMonths: 6
    days: { posted: -7, deadline: 30, start: 80 }
    description: |
      Dozens of mountain railways and island ferries still sell tickets only at a window. Our Paris team of five brings them online, one handshake at a time.

      ## Your part
      - Map the operators in Spain, Portugal and southern Italy that we lack
      - Write the first message, and join the calls that follow
      - Prepare the revenue estimate for each contract
      - Keep our notes in HubSpot fit for the next person

      ## Terms
      You need an internship agreement from your school. We add lunch vouchers and half of your metro pass. In the last month you lead one small negotiation yourself, with your manager listening.
    requirements: |
      - Studying business, tourism or languages
      - English, plus Spanish, Portuguese or Italian
  - title: Junior Product Designer
    kind: job
    workMode: hybrid
    pay: { min: 49000, max: 54000, period: year }
    days: { posted: -11, deadline: 48 }
    description: |
      A journey from Hamburg to Rome can involve three companies, two kinds of reservation and a bicycle rule that changes at the border. Your job is to make that fit on a phone.

      ## What you will design
      - The screens that a traveller sees when a train is cancelled
      - Components for our design system, in eleven languages
      - Prototypes to test each month at Munich's main station

      ## Your portfolio
      Send two projects and show the versions that you threw away. Student work is welcome. You will be the fourth designer, with a critique every Wednesday. Visa sponsorship and relocation help are available.
    requirements: |
      - 1–2 years of experience in product design, internships included
      - Figma, and a working knowledge of accessibility
