title: Choosing a program
tier: basic
reading: |
  Decide what the program is for before you look at any. A licence to practise, a move into a new field and a path into research each point to different choices. Write down your three most important needs, and judge every program by the same three.

  ## Read the modules, not the name

  Two degrees with one title can share very little. Read the list of modules. **Core** modules are compulsory; **electives** are chosen, and may not run every year. A **prerequisite** is something that you must have passed first. A taught master's is mostly classes, while a research master's is mostly one supervised project.

  In much of Europe, work is counted in ECTS credits, and 60 make a full-time year.

  ## Check that it counts

  Look up the institution in the register of its country's education ministry or recognised accreditor. Do not rely on a badge on its own site. For a regulated profession, such as medicine, law or teaching, also ask the regulator in the country where you want to work whether it accepts the degree.

  ## Use rankings with care

  The best-known world rankings lean on research and reputation across a whole university. They say little about how your subject is taught, and a gap of a few places means almost nothing. Use them to find names, then look closer.

  ## Ask what happens to graduates

  Ask how many finish, and what jobs they hold a year later. "95% employed" may count any job, and only those who answered the survey. Talk to current students whom the admissions office did not choose.

  ## Count the cost and spread the risk

  Multiply fees and living costs by the program's length, using the fee for your nationality. Check the teaching language and the test scores needed. Apply to a mix: a few ambitious choices, a few good matches, and one that is likely to admit you, that you can afford and that you would gladly attend.
module:
  - ask: What tells you most about what a program teaches?
    right: Its list of modules
    wrong:
      - The title of the degree
      - The university's world rank
      - The size of the department
    why: Programs with the same name can cover very different things.
  - ask: Where should you confirm that a university is recognised?
    right: In its country's official register
    wrong:
      - On the accreditation page of its own site
      - In a brochure from a recruitment agent
      - In online reviews
    why: 'An official register is independent, and fake colleges invent accreditors of their own.'
  - ask: What do the best-known world rankings mostly reflect?
    right: Research and reputation
    wrong:
      - The teaching on each program
      - How satisfied students are
      - Value for money
    why: 'They measure whole institutions, largely by citations and surveys of reputation.'
  - ask: How many ECTS credits make one full-time year?
    right: '60'
    wrong:
      - '30'
      - '90'
      - '120'
    why: "A year is 60 credits, so a 120-credit master's takes two years."
  - ask: What is a prerequisite?
    right: Something that you must have passed first
    wrong:
      - A module that you may choose from a list
      - A fee that is due before the term begins
      - The final project
    why: Without it you may be refused a place on the module or program.
quizTitle: Program check-up
quiz:
  - ask: 'You will study nursing abroad, then work at home. Who can confirm that the degree will be accepted?'
    right: The nursing regulator at home
    wrong:
      - The admissions office abroad
      - The publisher of a ranking
      - The host country's visa office
    why: The regulator where you will practise decides which qualifications count there.
  - ask: A program says that 95% of its graduates are employed. What should you ask?
    right: 'In which jobs, and how many replied?'
    wrong:
      - Which graduate is now paid the most?
      - How many applied for a place last year?
      - Is that on the website?
    why: 'The figure may count any job, and only the graduates who answered.'
  - ask: 'A lasts one year at 26,000 in all. B lasts two years at 15,000 a year in all. Which costs less?'
    right: 'A, by 4,000'
    wrong:
      - 'B, by 11,000'
      - 'B, by 4,000'
      - They cost the same
    why: 'B comes to 30,000, so compare whole programs and not single years.'
  - ask: What sets a research master's apart from a taught one?
    right: It centres on one supervised project
    wrong:
      - It has more lectures and written exams
      - It is open only to holders of a doctorate
      - It never charges fees
    why: "A taught master's is mostly classes, often with a shorter dissertation at the end."
  - ask: What makes a good safe choice on your list?
    right: 'You are likely to get in, can pay and would go'
    wrong:
      - It has the latest deadline of them all
      - It is the best ranked within your reach
      - It charges nothing to apply
    why: A fallback helps only if you could and would take the place.
spare:
  - ask: You want a program for one elective. What should you ask?
    right: Whether it will run in your year
    wrong:
      - Whether it is in the printed brochure
      - Whether other universities teach it
      - Whether it has a textbook
    why: 'Electives depend on staff and demand, and can be dropped or full.'
  - ask: Two universities are ranked 81st and 86th. What can you conclude about their teaching?
    right: Almost nothing
    wrong:
      - The first is clearly better
      - The first has smaller classes
      - The second is getting worse
    why: 'Small gaps come and go with the method, which barely measures teaching.'
  - ask: You hold a conditional offer of admission. What does it mean?
    right: The place is yours if you meet stated terms
    wrong:
      - You are on the waiting list for a place
      - You have a place for the first term only
      - You have won funding
    why: 'Typical conditions are final grades or a language score, due by a set date.'
