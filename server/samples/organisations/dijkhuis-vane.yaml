name: Dijkhuis & Vane
type: company
city: Rotterdam
country: NL
timeZone: Europe/Amsterdam
currency: EUR
about: Dijkhuis & Vane is a practice of engineers and landscape architects who design streets, parks and riverbanks that can flood safely. It has studios in Rotterdam, Lyon and São Paulo.
listings:
  - title: Graduate Civil Engineer, Water
    kind: job
    workMode: hybrid
    pay: { min: 3500, max: 3900, period: month }
    days: { posted: -8, deadline: 79, start: 140 }
    description: |
      Your first project is a school playground that holds 900 cubic metres of storm water and is dry again by morning. Your second is four kilometres of river dike.

      ## What you will do
      - Model where the water goes in a once-a-century cloudburst
      - Size the drains, weirs and basins, and draw them
      - Stand in the rain on site, to see whether you were right

      ## Terms
      A full week is 36 hours, and holiday allowance of eight per cent comes on top of the salary. Dutch lessons are in working time. We are a recognised sponsor and can sponsor your visa as a highly skilled migrant.
    requirements: |
      - A master's degree in civil or hydraulic engineering
      - Python and AutoCAD
  - title: Landscape Architecture Intern
    kind: internship
    subject: design
    workMode: onsite
    pay: { amount: 850, period: month }
    durationMonths: 5
    days: { posted: -14, deadline: 59, start: 80 }
    description: |
      Join the team of four that is entering a competition to turn a disused dock into a tidal park. The deadline falls in your fourth month, so you will see an entry through from first walk to final boards.

      ## Your share
      - Draw sections at high tide, low tide and storm surge
      - Build the site model in our workshop
      - Choose plants that tolerate brackish water, with our ecologist

      ## Studio life
      We stop at six, even in competition weeks, and eat lunch together at the studio's expense. Interns are named on the entry. We hold two rooms nearby at €420 a month, and lend you a bicycle.
    requirements: |
      - Enrolled in landscape architecture or urban design
      - Illustrator and InDesign, and a portfolio of up to ten pages
  - title: Stage ingénieur hydraulique
    kind: internship
    workMode: onsite
    locations: [{ city: Lyon, country: FR }]
    pay: { amount: 1300, period: month }
    durationMonths: 6
    days: { posted: -6, deadline: 31, start: 50 }
    description: |
      Un ruisseau coule depuis soixante ans dans une buse, sous un parking de la banlieue lyonnaise. La commune veut le remettre à ciel ouvert, et vous étudierez comment le faire sans inonder les voisins.

      ## Vos missions
      - Relever le terrain et mesurer les débits avec un technicien
      - Modéliser trois tracés, pour une crue décennale et une crue centennale
      - Présenter les résultats aux habitants lors d'une réunion publique

      ## Conditions
      Ce stage de fin d'études est encadré par une ingénieure de l'agence. Nous prenons en charge les titres-restaurant et l'abonnement de transport. Deux de nos trois derniers stagiaires ont ensuite été embauchés.
    requirements: |
      - Dernière année d'école d'ingénieurs ou de master
      - Bonne pratique de QGIS
  - title: Junior Urban Planner
    kind: job
    subject: society
    workMode: hybrid
    locations: [{ city: São Paulo, country: BR }]
    pay: { min: 7200, max: 8400, currency: BRL, period: month }
    days: { posted: -21, deadline: 65 }
    description: |
      The official flood map of the city's east side misses streets that go under every January. Residents know which ones. You will draw the map again with them, and plan what to build first.

      ## The work
      - Lead walks on which neighbours mark how high the water came
      - Combine their accounts with survey and census data
      - Propose rain gardens and stairways that need no family to move
      - Prepare the funding request with the city

      ## Contract
      This is a CLT contract with meal and health plans. About one Saturday a month is spent at community meetings, and you take the Monday off in return.
    requirements: |
      - A bachelor's degree in architecture, urbanism or geography
      - 1 to 3 years of experience, counting internships
      - Fluent Portuguese, and QGIS
  - title: Studio Assistant, Model Workshop
    kind: job
    subject: design
    employmentType: parttime
    workMode: onsite
    pay: { amount: 16.5, period: hour }
    days: { posted: -28 }
    description: |
      We still test designs by pouring water over a model, because a councillor who has watched a tiny street flood needs no further slides. The workshop needs another pair of hands for twelve hours a week.

      ## You will
      - Cut terrain from cork and foam on the milling machine
      - Cast, seal and paint models so that they survive a soaking
      - Photograph them for reports
      - Keep the tools sharp and the shelves stocked

      ## Who it suits
      It suits a student of architecture, product design or sculpture who likes making things neatly. Our model maker will train you on each machine, and you may use them for coursework after hours.
    requirements: |
      - Photographs of three things that you have made
      - Free on two weekday afternoons
