title: What matters in your next step?
questions:
  - ask: What do you most want from the next two years?
    options:
      - text: To learn as much as I can
        advice: Ask every employer who would review your work, and how often.
      - text: A steady income
        advice: Work out your monthly costs first, and compare offers by base pay after tax and rent.
      - text: Work for a cause that I care about
        advice: Read the organisation's annual report to see where its money goes.
  - ask: How do you like work to be organised?
    options:
      - text: With a clear plan and training
        advice: Look at graduate schemes and large employers, and note that they recruit early.
      - text: Loosely, with a bit of everything
        advice: Small teams offer that. Check that somebody there has time to teach you.
      - text: Around one deep problem
        advice: Try a short research project before you commit to a research degree.
  - ask: Where would you go for the right opportunity?
    options:
      - text: I need to stay where I am
        advice: Add remote roles to your search, and check which countries each one can hire in.
      - text: Anywhere in my country
        advice: Compare rents before salaries, and ask about help with moving.
      - text: Abroad
        advice: Read the country's official visa rules first, then look for listings that sponsor.
  - ask: How do you feel about more study?
    options:
      - text: My career requires it
        advice: Ask the profession's regulator which programs it accepts before you make a list.
      - text: I am tempted but unsure
        advice: Find five people in the job that you want, and see how many needed the degree.
      - text: I would rather work
        advice: Ask employers about training budgets, since some pay for qualifications later.
  - ask: How long could you manage without an income?
    options:
      - text: Hardly at all
        advice: Filter for paid roles, and ask when the first pay arrives. It can be a month after you start.
      - text: A few months
        advice: Set a date now on which you will widen your search if nothing has come of it.
      - text: Half a year or more
        advice: Use the room to choose well, and give the time a project that you can talk about.
