name: Nitka Software
type: company
city: Łódź
country: PL
timeZone: Europe/Warsaw
currency: PLN
about: Nitka writes the planning software used by 300 clothing factories and repair workshops. Its 120 people work in a converted cotton mill in Łódź.
listings:
  - title: .NET Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 5600, period: month }
    durationMonths: 3
    days: { posted: -3, deadline: 61, start: 170 }
    description: |
      Four interns form one team and build one real feature. This year it is a tablet screen on which a cutter reports a flaw in a roll of cloth.

      ## How the summer runs
      1. Two weeks of lessons on testing, code review and our codebase
      2. A day in a sewing factory in Pabianice
      3. Eight weeks of building, with a senior developer in the room
      4. Release, and a second visit to see it used

      ## Afterwards
      Most interns stay on for two or three days a week while they finish their studies. No commercial experience is required, and the team works in Polish or English.
    requirements: |
      - Basic C# and .NET from a course or a project of your own
      - Git
  - title: Junior C# Developer
    kind: job
    workMode: hybrid
    pay: { min: 8500, max: 11000, period: month }
    days: { posted: -10, deadline: 82 }
    description: |
      Laying pattern pieces on cloth is a packing puzzle, and each per cent saved is a lorry of fabric a year for a large customer. You will join the team that looks after the solver and the service around it.

      ## You will
      - Add rules for stripes and checks that must meet at the seam
      - Profile slow jobs and make them quicker
      - Help to move the last modules off a fifteen-year-old framework

      ## Contract
      This is a permanent employment contract with private medical care and English lessons. We sponsor work permits and residence cards, and a colleague goes with you to the office that issues them.
    requirements: |
      - At least 1 year of experience with C# and .NET
      - SQL, and a liking for geometry
  - title: QA Tester, Part-Time
    kind: job
    employmentType: parttime
    workMode: remote
    locations: [{ city: null, country: PL }]
    pay: { amount: 48, period: hour }
    days: { posted: -15 }
    description: |
      We release every second Tuesday, and a mistake can stop a production line. We are looking for someone who enjoys typing minus one into a quantity field.

      ## Twenty hours a week
      - Explore new features before customers do
      - Write bug reports that a developer can reproduce at the first attempt
      - Check the Polish, Turkish and Portuguese screens for text that does not fit
      - Turn your best finds into automated tests

      ## How to apply
      Skip the cover letter and describe a bug that you found in any app: what you did, what you expected and what happened. Choose your own hours, apart from Monday's planning call.
    requirements: |
      - No experience needed
      - Willing to learn Playwright and a little JavaScript
  - title: Network Intern
    kind: internship
    subject: software
    workMode: onsite
    pay: { amount: 5200, period: month }
    durationMonths: 3
    days: { posted: -23, deadline: 29, start: 80 }
    description: |
      Metre-thick brick walls are lovely to work behind and terrible for Wi-Fi. We are taking over another floor of the mill, and you will help our two administrators to connect it.

      ## Tasks
      - Survey the signal and choose where the access points go
      - Configure switches, and keep guests apart from the test machines
      - Put every setting under version control
      - Set up alerts that tell us of a fault before our colleagues do

      ## Learning
      There is a rack of spare equipment that you are free to break. Friday afternoons are for study, and we pay for one networking exam at the end.
    requirements: |
      - Studying computing or telecommunications, at a university or technical school
      - Basic Linux and TCP/IP
  - title: Junior Frontend Developer
    kind: job
    workMode: hybrid
    locations: [{ city: Łódź, country: PL }, { city: Kraków, country: PL }]
    pay: { min: 8000, max: 10500, period: month }
    days: { posted: 0, deadline: 67 }
    description: |
      Our planning board shows 5,000 orders on one timeline, and planners drag them about all day on elderly computers. Keeping it smooth is the most interesting problem in the company.

      ## What is ahead
      - Undo and redo for every action on the board
      - Full keyboard control, which our fastest users keep asking for
      - A phone view for supervisors on the factory floor

      ## The team
      There are three developers, a designer and a former production planner who settles arguments. You pair for the first month and then take features of your own. We meet in the Łódź or Kraków office on Wednesdays.
    requirements: |
      - React, TypeScript and CSS
      - Two years of commercial experience is preferred, but a good project will do
