name: Open Horizons Foundation
type: company
city: Amsterdam
country: NL
timeZone: Europe/Amsterdam
currency: EUR
about: Open Horizons is a charitable foundation, endowed by a family of map publishers, that helps about 400 students a year to study or work in another country.
listings:
  - title: Open Horizons Award
    kind: scholarship
    basis: merit
    minGpa: 3.0
    locations: []
    award: { amount: 8000, period: total }
    days: { posted: -14, deadline: 25 }
    description: |
      Sixty students receive this award each year, to spend on a semester or more of study outside their own country. Any subject, nationality and destination qualifies.

      ## What to send
      - Your transcript
      - 500 words on a question that you cannot stop thinking about, and why that place is where to pursue it
      - A rough budget

      ## How it is judged
      Two readers score each essay without seeing your name or university. We ask for a reference only if you reach the last hundred. Results come within six weeks, and the money is paid to you directly, before you travel. All that we want afterwards is one honest letter to next year's winners.
    requirements: |
      - Enrolled in a degree at any level
      - A minimum GPA of 3.0
  - title: Internship Travel Grant
    kind: scholarship
    basis: need
    locations: []
    award: { min: 500, max: 2500, period: total }
    days: { posted: -3 }
    description: |
      You have been offered an internship in another city, but the first pay arrives five weeks after the rent is due. This grant closes that gap, and is not repaid.

      ## It can pay for
      - Travel, a visa and insurance
      - A deposit and the first month's rent
      - Work clothes or safety boots
      - Care for someone who depends on you

      ## A quick answer
      Send the offer letter and a list of costs, at any time of year. We decide every second Friday and pay within a week. We do not fund unpaid placements at profit-making companies, because we think that they should pay you.
    requirements: |
      - A written offer of an internship of eight weeks or more
      - A short statement of your finances
  - title: Open Source Student Fellowship
    kind: scholarship
    basis: other
    subject: software
    locations: []
    award: { amount: 5000, period: total }
    days: { posted: 0, deadline: 71 }
    description: |
      Spend twelve weeks improving free software that serves maps, translation or accessibility. We pay you, and we also pay the maintainer who reviews your work.

      ## Past fellows have
      - Added wheelchair routes to a journey planner
      - Built a keyboard and a spelling checker for Tigrinya
      - Rewritten a screen reader's installation guide, halving its support questions

      ## Proposing a project
      Agree a plan with the project first, then send us two pages and a link to one small contribution that you have already made. Grades are not considered. Choose any twelve weeks that fit your academic year; payment comes in three equal parts, the first at the start.
    requirements: |
      - Enrolled at any college or university
      - Able to use Git
