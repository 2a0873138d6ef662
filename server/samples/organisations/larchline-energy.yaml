name: Larchline Energy
type: company
owner: nobody
website: https://careers.example.org/larchline
city: Calgary
region: AB
country: CA
timeZone: America/Edmonton
currency: CAD
about: Larchline develops and operates wind farms and grid batteries on the Canadian prairies, several of them owned jointly with First Nations.
listings:
  - title: Electrical Engineer-in-Training
    kind: job
    workMode: hybrid
    pay: { min: 74000, max: 80000, period: year }
    days: { posted: -7, deadline: 58, start: 140 }
    description: |
      Follow one 90-megawatt battery from drawings to the day that it first feeds the grid. It will take about eighteen months, and you will be there for each stage.

      ## The stages
      - **Design:** check cable sizes and protection settings
      - **Construction:** spend a summer on site near Medicine Hat, answering the contractor's questions
      - **Commissioning:** witness the tests and sign the records

      ## Toward your licence
      A professional engineer supervises you and reviews your logbook every quarter. We pay the association's dues and exam fees, and lodging on site is provided. We are unable to provide work permit sponsorship for this position.
    requirements: |
      - A bachelor's degree in electrical engineering, graduating in {year}
      - AutoCAD and a driver's licence
  - title: Wildlife Monitoring Summer Student
    kind: internship
    subject: environment
    workMode: onsite
    locations: [{ city: Lethbridge, region: AB, country: CA }]
    pay: { amount: 24, period: hour }
    durationMonths: 4
    days: { posted: -12, deadline: 44, start: 110 }
    description: |
      We slow our turbines on nights when bats migrate. Your fieldwork tells us whether we are choosing the right nights.

      ## In the field
      - Walk survey lines at dawn, about twelve kilometres a day
      - Service 30 acoustic recorders and sort their calls by species
      - Count hawk nests with a biologist and a Blackfoot land guardian

      ## Before you apply
      The work is hot, windy and sometimes sad, since it includes recording carcasses. We supply a truck, a shared house and rabies shots. This position is paid for by a federal youth grant, so it is open only to Canadian citizens and permanent residents.
    requirements: |
      - Studying ecology, biology or environmental science
      - Able to keep neat notes in a gale
  - title: Energy Markets Analyst
    kind: job
    subject: finance
    workMode: onsite
    pay: { min: 70000, max: 78000, period: year }
    days: { posted: -22, deadline: 36 }
    description: |
      Power in Alberta can cost nothing at noon and $999 at six. You will help to decide when our batteries charge and when they sell.

      ## Each day
      - Read the weather models and outage notices before 7 a.m.
      - Update the price forecast and brief the trader
      - Compare yesterday's result with what perfect foresight would have earned

      ## Each quarter
      You take one losing pattern and study it properly. The last such study changed how we bid in cold snaps and paid for itself in a week. The day ends at three, and there is a bonus of up to ten per cent.
    requirements: |
      - A degree in economics, mathematics or engineering
      - Two years of experience with Python or SQL, co-op terms included
  - title: Community Relations Intern
    kind: internship
    subject: society
    workMode: hybrid
    locations: [{ city: Winnipeg, region: MB, country: CA }]
    pay: { amount: 23, period: hour }
    durationMonths: 4
    days: { posted: -5, deadline: 68, start: 110 }
    description: |
      Before we propose a wind farm, we spend a year in curling rinks and band offices, listening. You will join the two people who do that in southern Manitoba.

      ## You will
      - Set up six open houses and record every question asked
      - Get a plain answer to each from our engineers, and mail it back
      - Keep the public list of promises that we have made
      - Write a four-page newsletter for 900 households

      ## Who does well
      People who grew up in a small place tend to, as do those who can hear an angry neighbour out. Evening meetings are repaid with time off, and mileage is covered.
    requirements: |
      - Studying planning, Indigenous studies, sociology or communications
      - French, Cree or Ojibwe is an asset
  - title: Accounting Co-op
    kind: internship
    workMode: hybrid
    locations: [{ city: Toronto, region: ON, country: CA }]
    pay: { amount: 25, period: hour }
    durationMonths: 8
    days: { posted: -26, deadline: 19, start: 110 }
    description: |
      Each of our eleven wind farms is its own company, with its own lenders and partners. You will keep the books for two of them, start to finish.

      ## What that means
      - Match the grid operator's statements to our meter readings
      - Pay 140 landowners their rent, correctly and on time
      - Prepare the monthly close and explain what moved
      - Gather evidence for the year-end audit

      ## Why eight months
      By the third close you will know the routine, and the remaining five are for improving it. The term counts toward the practical requirement for a CPA, and your manager is a registered mentor.
    requirements: |
      - Enrolled in a co-op program, with intermediate accounting completed
      - Excel, including lookups and pivot tables
