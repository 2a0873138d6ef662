title: Cover notes that say something
tier: basic
reading: |
  Your CV lists what you have done. A cover note makes one argument: why this role, and why you. If the note could be sent to another employer unchanged, it is not making that argument yet.

  ## Three short paragraphs

  1. **The role and your reason.** Name the role and one specific thing about the work that draws you: a product, a team, a problem in the listing.
  2. **Your evidence.** Pick the two requirements that matter most and give a real example for each. Add what the CV has no room for, such as why you made a choice.
  3. **The practical close.** Say when you can start and for how long, then thank the reader.

  That is about 200 to 300 words. Write as you would speak to a lecturer whom you respect, and address a person by name if the listing gives one.

  ## Decide whether to apply

  Listings mix firm conditions with wishes. The right to work, a licence or current enrolment is usually firm. Whatever follows "preferred" or "nice to have" is a wish. If you meet the firm conditions and most of the core skills, apply. Do not apologise for what you lack: show the nearest thing that you have done.

  ## Before you send

  Check the organisation's name, the role's title and the attachments. A note that names the previous employer is a common and costly slip. If a writing tool helped, make sure that every claim is true and that the employer allows it. Some employers read applications on a rolling basis and stop once they have enough, so early beats the last day.

  ## Afterwards

  Save the listing's text, because it may be gone before your interview. Note the date. If the stated time for an answer passes, or about two weeks where none was given, send one short, polite question. Keep applying in the meantime: nothing is settled until you hold an offer.
module:
  - ask: What is a cover note for?
    right: To argue why you suit this particular role
    wrong:
      - To repeat the CV in full sentences
      - To tell your life story so far
      - To set out the pay that you need
    why: 'The CV already lists the facts, and the note connects the best of them to this job.'
  - ask: Which opening is strongest?
    right: I use your bus app daily and want to work on its route data
    wrong:
      - I am writing to express my keen interest in your esteemed company
      - I have been a passionate and motivated person from an early age
      - I need an internship to graduate
    why: It gives a specific reason that could not be sent to anybody else.
  - ask: You meet every requirement but one marked "nice to have". What should you do?
    right: 'Apply, and show your strengths'
    wrong:
      - Wait until you have that skill too
      - 'Apply, and claim the skill for now'
      - 'Apply, opening with an apology'
    why: '"Nice to have" marks a wish, and employers expect to hire people who lack some.'
  - ask: Applications are read "on a rolling basis". What does that mean?
    right: They are judged as they arrive
    wrong:
      - They are all judged after the deadline
      - They carry over to the next year
      - They are picked at random
    why: 'Places can fill before the closing date, so applying early helps.'
  - ask: The date promised for an answer passed a few days ago. What next?
    right: 'Send one short, polite question'
    wrong:
      - Send the application again
      - Phone every day for news
      - Ask on their social media
    why: 'One courteous follow-up is normal, while pressure counts against you.'
quizTitle: Applications check-up
quiz:
  - ask: Which requirement is least likely to be flexible?
    right: A licence that the law demands for the work
    wrong:
      - Experience with the team's design tool
      - Two years in a similar role
      - A degree in a related subject
    why: An employer can waive its own wishes but cannot waive the law.
  - ask: Why save a copy of the listing when you apply?
    right: It may be taken down before your interview
    wrong:
      - It binds the employer to give you an interview
      - It has to be signed and attached to your contract
      - It proves the date on which you applied
    why: 'You will need its requirements to prepare, and closed listings often vanish.'
  - ask: 'A form asks whether you will need visa sponsorship, and you will. What do you answer?'
    right: 'Yes'
    wrong:
      - 'No, and explain after the offer'
      - 'Nothing, leaving it blank'
      - 'No, as the rules may change'
    why: 'Your right to work is checked before you start, and a false answer can cost you the offer.'
  - ask: What should happen before you name somebody as a referee?
    right: They agree to it
    wrong:
      - They sign your cover note
      - The employer approves them
      - They send in their own CV
    why: A referee who has agreed and knows the role answers sooner and says more.
  - ask: Which sentence gives evidence and not just a claim?
    right: I trained four new staff during our busiest month
    wrong:
      - I am a natural leader whom others always look up to
      - I have excellent written and spoken communication skills
      - I work well under pressure
    why: 'It reports something that happened, and lets the reader draw the conclusion.'
spare:
  - ask: A writing tool drafted your note. What must you do before sending it?
    right: Check that every claim in it is true of you
    wrong:
      - Lengthen it until it reaches the character limit
      - Swap its plain words for more formal ones
      - Remove the employer's name
    why: 'Such tools can invent details, and you answer for everything sent in your name.'
  - ask: You have had a promising first interview. What about your other applications?
    right: Keep them going
    wrong:
      - Withdraw them as a courtesy
      - Pause them for a month
      - Tell them that you have an offer
    why: 'Until you have accepted a firm offer, any process can still end without one.'
  - ask: An application sets a limit of 250 words. How long should your answer be?
    right: At most 250 words
    wrong:
      - 'About 300, to show effort'
      - 'Exactly 250, padded if need be'
      - 'Any length, as it is a guide'
    why: 'A limit is an instruction, and forms often cut off whatever runs past it.'
