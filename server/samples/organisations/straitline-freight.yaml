name: Straitline Freight
type: company
owner: nobody
website: https://careers.example.org/straitline
city: Singapore
country: SG
timeZone: Asia/Singapore
currency: SGD
about: Straitline moves chilled food and medicines between 22 ports in Asia and Australia, in containers that report their temperature every five minutes.
listings:
  - title: Supply Chain Graduate Programme
    kind: job
    workMode: onsite
    pay: { amount: 4900, period: month }
    days: { posted: -5, deadline: 63, start: 200 }
    description: |
      Over two years you do three real jobs, and then run a small team of your own.

      ## The postings
      - **Port desk, Singapore:** find room on another ship when ours is late
      - **Cold store, Ho Chi Minh City:** lead a shift of fifteen people
      - **Pricing, Sydney:** work out what a route should cost

      ## What to expect
      Some months involve night shifts, and the cold store is kept at minus twenty. Housing and flights for the overseas postings are paid. We take eight graduates, and each has a director as mentor. We sponsor the Employment Pass and the visas for both postings abroad.
    requirements: |
      - A bachelor's degree in any discipline, graduating in {year}
      - No more than 2 years of work experience
  - title: Operations Research Intern
    kind: internship
    subject: data
    workMode: hybrid
    pay: { amount: 2000, period: month }
    durationMonths: 5
    days: { posted: -13, deadline: 46, start: 110 }
    description: |
      Mangoes go south and little comes back, so our empty containers pile up in the wrong ports. Moving them costs eleven million dollars a year, and is planned on a whiteboard.

      ## Your project
      - Learn the unwritten rules from the planner who owns the whiteboard
      - State the problem as a network flow with uncertain demand
      - Replay last year and compare your plan with hers
      - Hand over a tool that she wants to use

      ## Supervision
      Our one optimisation specialist works with you daily. The internship can carry university credit, and we will write the reports that your faculty needs.
    requirements: |
      - Pursuing a bachelor's or master's degree in mathematics or industrial engineering
      - Python and a course in linear programming
  - title: Customs Documentation Officer
    kind: job
    subject: operations
    workMode: onsite
    pay: { min: 3300, max: 3800, period: month }
    days: { posted: -31 }
    description: |
      One wrong digit on a permit can leave twenty tonnes of salmon on the quay. You will prepare the papers that get food and vaccines through customs on the first attempt.

      ## Duties
      - Classify goods and file about thirty declarations a day
      - Check health certificates against packing lists
      - Ring the shipper as soon as something does not match
      - Keep our guide to each country's rules current

      ## Training
      We pay for the customs competency test, and a senior officer checks all your filings until you pass. The hours are 8:30 to 17:30 on weekdays. This role is open to Singapore citizens and permanent residents only.
    requirements: |
      - A diploma in logistics or business
      - Accurate typing and basic Excel
  - title: Human Resources Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 1400, period: month }
    durationMonths: 3
    days: { posted: 0, deadline: 39, start: 110 }
    description: |
      A third of our new warehouse staff leave within ninety days. Those who stay past that point stay for years. You will help us to understand the first ninety days.

      ## You will
      - Go through the induction yourself, as any new starter would
      - Interview twenty recent joiners and ten people who left
      - Redesign the first week, with pictures in place of the 60-page handbook
      - Help to run two hiring days

      ## The team
      You work with three HR colleagues at Pasir Panjang, and a shuttle runs from the station. Your proposal goes to the operations director in your final week, with a budget already set aside.
    requirements: |
      - Studying psychology, business or human resources
      - Malay, Mandarin or Tamil is useful
  - title: Sales Development Representative
    kind: job
    workMode: hybrid
    locations: [{ city: Sydney, region: NSW, country: AU }]
    pay: { min: 68000, max: 74000, currency: AUD, period: year }
    days: { posted: -16, deadline: 51 }
    description: |
      Plenty of Australian cherry growers and cheesemakers could sell in Asia but think that exporting is for bigger firms. You will ring them up and show them what a shared container costs.

      ## Your week
      - Research thirty producers and call the promising ones
      - Book five meetings for an account manager, and sit in on them
      - Spend a day at a farm, market or trade show

      ## Pay
      The figure shown is base salary, with superannuation on top. Commission added about $12,000 for the typical new starter last year, and targets begin in your fourth month. You must have full working rights, as we do not offer visa sponsorship.
    requirements: |
      - 1 year of experience in any customer-facing job
      - We will teach you Salesforce
