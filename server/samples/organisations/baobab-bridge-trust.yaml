name: Baobab Bridge Trust
type: company
city: Nairobi
country: KE
timeZone: Africa/Nairobi
currency: USD
about: Baobab Bridge is a charitable trust, funded largely by its own former scholars, that supports African students in science, technology and health.
listings:
  - title: African Data Science Scholarship
    kind: scholarship
    degreeLevel: postgrad
    basis: merit
    minGpa: 3.2
    countries: [NG, GH, KE, UG, TZ, RW, ET, SN, ZA, EG]
    locations: []
    award: { amount: 18000, period: year }
    days: { posted: -10, deadline: 52 }
    description: |
      Fifteen scholarships fund a master's in statistics, data science or machine learning, at an accredited university on any continent. You may apply before you have a place.

      ## Three rounds
      1. A form and your transcript
      2. A weekend exercise on real clinic or crop data, for which we send mobile data credit
      3. A conversation with two former scholars

      ## More than fees
      Finalists get their application and English test fees paid, whether or not they win. We ask that your thesis use data from an African country and be shared with the people who collected it. There is no bond to return, though most of our scholars have.
    requirements: |
      - A bachelor's degree, finished or in its final year
      - A GPA of 3.2 or higher, or an upper second
  - title: Final Year Completion Grant
    kind: scholarship
    degreeLevel: undergrad
    basis: need
    countries: [NG, GH, KE, UG, TZ, RW, ZM, MW]
    locations: []
    award: { min: 300, max: 1500, period: total }
    days: { posted: -36, deadline: 3 }
    description: |
      Every year, students who have passed three years of exams are barred from the last ones over a small unpaid balance. If that is about to happen to you, apply here.

      ## What we need
      - Your fee statement
      - Your latest results, which only have to be passes
      - The name of a lecturer who knows you

      ## What happens next
      We confirm the balance with your bursar and pay the university directly, usually within ten working days. The grant can also cover printing and fieldwork for a final project. It is a gift, but many who received one have later paid for someone else's, and that is how this fund continues.
    requirements: |
      - In the last year of a first degree at a public university
  - title: Rural Midwifery and Nursing Bursary
    kind: scholarship
    degreeLevel: undergrad
    basis: other
    countries: [KE, UG, TZ]
    locations: []
    award: { amount: 2400, period: year }
    days: { posted: -23, deadline: 93 }
    description: |
      Nurses who grew up in a remote district are the ones most likely to stay and work there. This bursary trains fifty of them a year, each put forward by a local health centre.

      ## It pays for
      - College fees and the licensing exam
      - A hostel place, uniforms and books
      - Childcare, if you have a child under five

      ## Your commitment
      You spend the long holidays at your home health centre, with pay, and work in the district for two years after qualifying. If no post is offered within six months, you are released from that promise. Older applicants and community health volunteers are especially welcome.
    requirements: |
      - Admission to a recognised nursing or midwifery course
      - A letter from your nearest health centre
