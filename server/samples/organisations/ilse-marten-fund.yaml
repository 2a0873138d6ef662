name: Ilse Marten Fund
type: company
city: Basel
country: CH
timeZone: Europe/Zurich
currency: CHF
about: The Ilse Marten Fund is a small foundation set up by a chemist who also illustrated children's books. It gives to students in the sciences and the arts, in equal shares.
listings:
  - title: Marten Summer Research Stipend
    kind: scholarship
    degreeLevel: undergrad
    basis: merit
    subject: science
    minGpa: 3.4
    award: { amount: 6500, period: total }
    days: { posted: -8, deadline: 38 }
    description: |
      Spend ten weeks in a Swiss chemistry, biology or physics laboratory. The stipend is meant for students whose own university has little equipment, so having done no research yet counts in your favour.

      ## We arrange
      - A host laboratory, matched to three interests that you name
      - A room in a shared house in Basel with the other nineteen students
      - Travel, insurance and the entry papers

      ## You provide
      Send your transcript and describe an experiment that went wrong, in class or in a kitchen, and what you think happened. The summer ends with a day of ten-minute talks, and your host writes you a reference for graduate school.
    requirements: |
      - Two completed years of a science degree
      - A minimum GPA of 3.4
  - title: Marten Prize for Illustration and Design
    kind: scholarship
    basis: other
    locations: []
    award: { amount: 10000, period: total }
    days: { posted: -29, deadline: 160 }
    description: |
      Ilse Marten believed that anything could be explained to a nine-year-old with the right picture. Three prizes a year go to students who prove her right.

      ## What to enter
      - Four to eight pages that explain one scientific idea to children
      - Any medium and any language, with a plain English translation
      - A few sketches that show how you got there

      ## The jury
      An illustrator and a scientist choose ten finalists, and a primary school class in Basel picks the winners. Entry is free and you keep all rights in your work. Each winner also gets a day with a picture-book editor, and four past entries have become books.
    requirements: |
      - Enrolled at any college, art school or university
      - Your own work, alone or in a pair
