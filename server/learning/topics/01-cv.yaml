title: A CV that gets read
tier: basic
reading: |
  A first read of a CV is a skim. The reader has a list of needs and is looking for evidence of them, so your job is to make that evidence easy to find.

  ## Put the best evidence first

  Start with your name, an email address that you check, a phone number and your city. Then lead with whatever fits the role best. For most students that is education, followed by projects and work. Within each section, list the newest first. One page is enough for most students; two can be normal in some countries.

  ## Write what changed because of you

  A duty says what anybody in the job did. A result says what you did. Begin each bullet with a verb, name the thing, and give its size or effect.

  - Weak: Responsible for the society's social media.
  - Strong: Ran the society's newsletter and grew it from 120 to 450 readers in a year.

  Use only numbers that you can explain. If you have none, give the scale: how many people, how often, how long. Shop work, volunteering and course projects all count when they show a skill that the role needs.

  ## Fit it to the listing

  Underline the listing's requirements. For each one that you meet, check that your CV says so in the same words and shows where you used it. Cut what does not help. Keep one long master CV and make each version from it.

  ## Let software read it

  Many employers load CVs into an applicant tracking system, which turns the file into searchable text. Use one column, ordinary headings and real text, never a picture of text. Send the format that the listing asks for, or else a PDF. To test it, copy everything into a plain text editor and see whether it still reads in order.

  ## Leave out

  Passport, tax and bank numbers never belong on a CV. Photos and dates of birth are common in some countries and discouraged in others, including the US and the UK, so check the custom where you are applying.
module:
  - ask: Which bullet gives a reader the best evidence?
    right: Cut stock counts from 3 hours to 2 with a new checklist
    wrong:
      - Responsible for stock counts and other shop duties
      - Gained valuable experience of stock work
      - Hard-working team player who counts stock
    why: 'It names an action and a result that can be checked, where the others name duties or traits.'
  - ask: In what order do jobs usually appear within a section?
    right: Newest first
    wrong:
      - Oldest first
      - Longest held first
      - Best paid first
    why: 'Readers expect reverse date order, which puts your most current experience on top.'
  - ask: Which layout is safest for an applicant tracking system?
    right: One column of text under ordinary headings
    wrong:
      - Two columns with icons for headings
      - A scan of a neatly printed page
      - A table with skills drawn as bars
    why: 'The software extracts text, and columns, pictures and graphics can be scrambled or lost.'
  - ask: Which of these never belongs on a CV?
    right: Your passport number
    wrong:
      - Your phone number
      - The city that you live in
      - Your expected graduation date
    why: 'A CV is passed around, and identity numbers help thieves while telling a recruiter nothing.'
  - ask: What does tailoring a CV to a listing mean?
    right: "Putting your relevant evidence first, in the listing's terms"
    wrong:
      - "Copying the listing's requirements into your skills, met or not"
      - Restyling the page in the employer's colours and typeface
      - Renaming your past jobs to match the title
    why: 'Tailoring changes what you select and stress, and never changes the facts.'
quizTitle: CV check-up
quiz:
  - ask: You have no paid work in the field. What best shows that you can do the job?
    right: A course project that used the same skills
    wrong:
      - A paragraph on how much you want the role
      - A list of the tools that you plan to learn soon
      - A quotation that sums up your values
    why: 'Projects are evidence of ability, while wishes and plans are not.'
  - ask: You graduate next June. How should the degree appear?
    right: With "expected" and the month and year
    wrong:
      - 'As finished, since it nearly is'
      - Not at all until it has been formally awarded
      - With the start date only
    why: 'The expected date is honest, and tells the employer when you can start.'
  - ask: A listing asks for a Word file and yours is a PDF. What do you send?
    right: A Word file
    wrong:
      - 'The PDF, since it keeps its layout'
      - A link to an online copy
      - Photos of each page
    why: "The employer's instruction comes before general advice, as their system may depend on it."
  - ask: Which line best supports the skill "Python"?
    right: 'Wrote a Python script that cleans 40,000 survey rows'
    wrong:
      - 'Python, rated four stars out of five'
      - Passionate about Python and keen to learn more
      - Excellent knowledge of Python
    why: A use that you can describe proves more than any rating that you give yourself.
  - ask: You were one of five on a project. How should you describe it?
    right: Name the team's result and your own part
    wrong:
      - 'Claim the whole result, to keep the bullet short'
      - "Give only the team's result, to seem modest"
      - 'Leave it out, since it was shared work'
    why: 'Readers want to know what you did, and an interviewer will ask.'
spare:
  - ask: How can you check that software can read your CV?
    right: Paste its text into a plain editor and read it
    wrong:
      - Print it and see that nothing is cut off at the edges
      - Make sure that the file is smaller than 1 MB
      - Open it on a phone
    why: 'If the pasted text is missing or out of order, a parser is likely to struggle too.'
  - ask: Your CV runs a few lines over the page. What is the best fix?
    right: Cut the least relevant lines
    wrong:
      - Shrink the type to 8 points
      - Remove the margins and spacing
      - Drop your contact details
    why: 'Cutting weak lines helps the strong ones, while cramming makes all of them harder to skim.'
  - ask: Which file name serves a recruiter best?
    right: Amara-Obi-CV.pdf
    wrong:
      - CV-final-v7.pdf
      - My-Curriculum-Vitae.pdf
      - Application-2.pdf
    why: Your name lets the reader find the file among hundreds of others.
