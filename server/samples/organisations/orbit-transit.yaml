name: Orbit Transit
type: company
city: Hamburg
country: DE
timeZone: Europe/Berlin
currency: EUR
about: Orbit Transit runs 420 buses and nine harbour ferries in northern Germany, and is replacing its diesel fleet with electric vehicles depot by depot.
listings:
  - title: Junior Data Analyst Trainee
    kind: internship
    workMode: onsite
    pay: { amount: 2100, period: month }
    durationMonths: 12
    days: { posted: -10, deadline: 50, start: 80 }
    description: |
      The punctuality office reports to the city on every late departure, and our contract payments depend on its figures. The trainee takes over the monthly report from a colleague who is retiring.

      ## Duties
      - Combine vehicle logs, driver notes and roadworks data
      - Sort delays into those we caused and those we did not
      - Move fourteen old spreadsheets into one dashboard
      - Answer the city auditor's questions each quarter

      ## Conditions
      The week is 38 hours at our Harburg depot, with free travel on the whole network. After twelve months the post becomes permanent on the collective pay scale, subject to a review.
    requirements: |
      - At least 3 years of experience in reporting or data analysis
      - SQL and Power BI
      - Good German
  - title: Entry-Level Operations Planner
    kind: job
    workMode: onsite
    pay: { min: 41000, max: 45000, period: year }
    days: { posted: -30, deadline: 25 }
    description: |
      Every timetable has to become shifts that real people can drive, with legal breaks, a toilet at the terminus and a bus that has enough charge. Planners solve that puzzle for 1,100 drivers.

      ## Duties
      - Build the duty rosters for two depots
      - Plan replacement services for bridge works and the harbour festival
      - Agree changes with the works council
      - Ride each new duty once before it goes live

      ## Conditions
      This is a permanent post with 30 days of leave and a company pension. One weekend in eight is on call, paid extra. Visa sponsorship is not available.
    requirements: |
      - 3+ years of experience in scheduling or logistics
      - Excel and fluent German
  - title: Praktikum Elektrotechnik, Ladeinfrastruktur
    kind: internship
    workMode: onsite
    pay: { amount: 1900, period: month }
    durationMonths: 5
    days: { posted: -3, deadline: 66, start: 80 }
    description: |
      Nachts laden auf unserem Betriebshof 120 Busse gleichzeitig, doch der Netzanschluss reicht nur für 70. Du hilfst uns, die Reihenfolge so zu planen, dass morgens trotzdem jeder Bus voll ist.

      ## Deine Aufgaben
      - Du misst Ladekurven bei Kälte und vergleichst sie mit den Herstellerangaben
      - Du simulierst, was ein Speicher aus gebrauchten Busbatterien bringen würde
      - Du begleitest die Abnahme von zwölf neuen Ladepunkten

      ## Was wir bieten
      Eine erfahrene Ingenieurin betreut dich, und die Sicherheitsschulung für Hochvoltanlagen bezahlen wir. Das Praktikum wird als Pflichtpraktikum anerkannt und kann in eine Abschlussarbeit übergehen. Busse und Fähren nutzt du kostenlos.
    requirements: |
      - Laufendes Bachelorstudium der Elektrotechnik oder Energietechnik
      - Grundkenntnisse in MATLAB oder Python
  - title: Sachbearbeiter Personal (m/w/d)
    kind: job
    workMode: hybrid
    pay: { min: 3300, max: 3650, period: month }
    days: { posted: -8, deadline: 42 }
    description: |
      Wir stellen jedes Jahr 150 Busfahrerinnen und Busfahrer ein, viele davon im zweiten Beruf. Du begleitest sie von der Zusage bis zur ersten eigenen Schicht.

      ## Deine Aufgaben
      - Du erstellst Verträge und beantwortest Fragen zu Tarif, Urlaub und Elternzeit
      - Du organisierst Fahrschule, Betriebsarzt und Sprachkurse
      - Du fragst nach drei Monaten nach, was am Einstieg schwer war, und änderst es

      ## Was wir bieten
      Die Stelle ist unbefristet, mit 38 Stunden, 30 Urlaubstagen und zwei Tagen pro Woche zu Hause. Im ersten Monat fährst du eine Frühschicht mit, damit du weißt, wie sich halb fünf am Morgen anfühlt.
    requirements: |
      - Kaufmännische Ausbildung oder ein Studium
      - Mindestens ein Jahr Berufserfahrung im Personalwesen
      - Sicherer Umgang mit SAP
  - title: Ferry Deck Assistant
    kind: job
    subject: operations
    employmentType: parttime
    workMode: onsite
    pay: { amount: 16.2, period: hour }
    days: { posted: 0 }
    description: |
      Our ferries cross the Elbe every fifteen minutes, carrying dock workers at dawn and visitors all afternoon. Deck assistants get them on and off safely, in all weathers.

      ## On board
      - Handle the lines and the ramp at each pier
      - Help with wheelchairs, prams and a great many bicycles
      - Count passengers and tell the skipper when we are full

      ## Hours
      Choose two or three shifts a week, early or late, and change them each semester. We provide waterproofs, boots and a paid five-day safety course. No experience is necessary. Several of our skippers started in this job as students.
    requirements: |
      - At least 18 years of age and able to swim
      - Everyday German or English
