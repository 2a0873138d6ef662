name: Firnwerk Instruments
type: company
city: Zürich
country: CH
timeZone: Europe/Zurich
currency: CHF
about: Firnwerk makes radar and laser instruments that watch glaciers, rock faces and avalanche slopes, and close the road below when something moves.
listings:
  - title: Optics Laboratory Intern
    kind: internship
    subject: science
    workMode: onsite
    pay: { amount: 3200, period: month }
    durationMonths: 6
    days: { posted: -8, deadline: 54, start: 80 }
    description: |
      Our laser scanner measures a cliff two kilometres away to within a centimetre, until it snows. You will find out how much of the signal can be saved.

      ## In the laboratory
      - Build a bench that fires pulses through artificial snowfall in our cold room
      - Compare two wavelengths and three detectors
      - Automate the runs so that they continue overnight

      ## On the mountain
      In your fifth month the best arrangement goes up to our test station at 2,700 metres, and you go with it. We arrange a room in Zürich for CHF 750 a month, and we sponsor the work permit for enrolled students.
    requirements: |
      - Studying for a master's degree in physics or photonics
      - Python or LabVIEW
  - title: Junior Signal Processing Engineer
    kind: job
    workMode: hybrid
    pay: { min: 92000, max: 100000, period: year }
    days: { posted: -17, deadline: 73 }
    description: |
      From the first movement of an avalanche, we have about eight seconds to turn a traffic light red. A false alarm strands a valley; a missed one is far worse.

      ## Your work
      - Improve the filters that tell sliding snow from helicopters and chamois
      - Test each change against eleven winters of recordings
      - Port the result to a processor that runs on a solar panel

      ## Responsibility
      No change reaches a road until two colleagues and a cantonal engineer have signed it, so you never carry the risk alone. Because of permit quotas, we cannot sponsor applicants from outside the EU and EFTA.
    requirements: |
      - A master's degree in electrical engineering or physics
      - MATLAB or Python, and some C++
  - title: Werkstudent Geoinformatik (m/w/d)
    kind: internship
    subject: environment
    employmentType: parttime
    workMode: hybrid
    pay: { amount: 32, period: hour }
    durationMonths: 12
    days: { posted: -1, deadline: 41, start: 50 }
    description: |
      Unsere Messgeräte liefern jede Nacht neue Punktwolken von vierzig Hängen. Du machst daraus Karten, die eine Gemeindepräsidentin ohne Geologiestudium versteht.

      ## Deine Aufgaben
      - Du prüfst die Messungen und markierst Stellen, die sich schneller bewegen als im Vormonat
      - Du gestaltest den Monatsbericht für zwölf Berggemeinden
      - Du automatisierst Schritte, die wir heute noch von Hand erledigen

      ## Dein Pensum
      Du arbeitest zwei Tage pro Woche, einen davon bei uns in Zürich-Altstetten. Während der Prüfungen pausierst du, im Sommer kannst du aufstocken und bei Installationen im Wallis mithelfen. Das Halbtax-Abo und die Bergschuhe bezahlen wir. Berufserfahrung ist nicht erforderlich.
    requirements: |
      - Studium der Geomatik, Geografie oder Erdwissenschaften
      - QGIS und etwas Python
  - title: Technical Sales Associate
    kind: job
    workMode: hybrid
    pay: { min: 78000, max: 85000, period: year }
    days: { posted: -29, deadline: 95 }
    description: |
      Our customers are road authorities, railways and mines, and a sale begins with a walk up to look at the slope. You will learn to say which instrument fits, or that none does.

      ## The first year
      - Assemble and install systems for three months, so that you know them
      - Write tenders with a senior colleague
      - Take over enquiries from Norway and Austria

      ## Travel and pay
      You will be away about five nights a month, mostly by train. The salary is fixed, because we do not want anyone selling a warning system for the commission. Profits are shared equally each December.
    requirements: |
      - A bachelor's degree in geology or civil engineering
      - English and German, and a head for heights
