title: How ready are you to apply?
questions:
  - ask: What state is your CV in?
    options:
      - text: I have none yet
        advice: List every job, project and volunteer role with its dates. That list is most of a first draft.
      - text: I have one version for everything
        advice: Take one listing and move your three most relevant bullets to where they are seen first.
      - text: I adjust it for each role
        advice: Ask somebody to skim it for half a minute and tell you what they remember.
  - ask: How clear are you about the role that you want?
    options:
      - text: I have no idea yet
        advice: Read ten different listings and mark the tasks, not the titles, that you would enjoy.
      - text: I know the field
        advice: Ask two people in it what a junior does all day, and which role they would start in.
      - text: I know the role and some employers
        advice: Save a search for it, and note when each employer opened applications last year.
  - ask: Who would give you a reference?
    options:
      - text: Nobody comes to mind
        advice: Pick one teacher or manager this term, and talk to them about your work before you need a favour.
      - text: I have people in mind but have not asked
        advice: Ask this week, and send your CV with a reminder of what you did with them.
      - text: Two people have agreed
        advice: Tell them about each role before the employer gets in touch.
  - ask: How much have you practised for interviews?
    options:
      - text: Not at all
        advice: Write down one success and one mistake, and tell each aloud in two minutes.
      - text: In my head or on paper
        advice: Have a friend ask you three questions and interrupt with follow-ups.
      - text: Aloud, with somebody else
        advice: Match your stories to a real listing, and find the requirement that has none.
  - ask: How much time can you give to the search each week?
    options:
      - text: Under an hour
        advice: Let a saved search do the looking, and spend the hour on one careful application.
      - text: A few hours
        advice: Book two fixed slots, one for finding listings and one for writing.
      - text: A day or more
        advice: Give a third of it to talking with people and building something that you can show.
