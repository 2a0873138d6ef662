title: Interviews without the panic
tier: basic
reading: |
  An interviewer wants to learn three things: whether you can do the work, whether you want this work, and what you are like to work with. Nearly every question is one of these in disguise, so you can prepare.

  ## Prepare stories, not scripts

  Reread the listing and write down five or six things that you have really done: a success, a mistake, a disagreement, a tight deadline, something that you learned fast. Shape each as **STAR**:

  - **Situation:** one sentence of background.
  - **Task:** what you had to achieve.
  - **Action:** what you did, and why. This is most of the answer, so say "I".
  - **Result:** what happened, and what you learned.

  Practise aloud until each takes about two minutes. Remember the points and not the words, because a recited answer breaks at the first follow-up.

  ## The usual questions

  For "Tell me about yourself", give a minute on what you study, the experience that fits best, and why that leads here. For a weakness, name a real one that is not central to the job, and what you are doing about it. For "Why us?", mention something that you could only know by having looked.

  ## When you are stuck

  A pause is fine. Ask if a question is unclear. If you do not know, say so, then explain how you would find out. Bluffing is worse than not knowing, because it makes the interviewer doubt your other answers.

  ## On the day

  Check the time zone on the invitation. For a video call, test the link, microphone and camera beforehand, and have a number to ring if the connection drops. If you need an adjustment for a disability, ask when you are invited.

  Bring two questions that the website cannot answer, such as what a good first three months look like. Ask about the next step, and send a brief thank-you within a day.
module:
  - ask: What does STAR stand for?
    right: 'Situation, Task, Action, Result'
    wrong:
      - 'Strength, Talent, Ambition, Reward'
      - 'Summary, Timeline, Analysis, Review'
      - 'Skill, Training, Aim, Role'
    why: 'It takes a story from its background, through what you did, to what came of it.'
  - ask: Which part of a STAR answer deserves the most time?
    right: What you did
    wrong:
      - The background
      - The goal that was set
      - Who else was there
    why: Your own actions are what the interviewer is trying to assess.
  - ask: You are asked something that you do not know. What is best?
    right: 'Say so, and explain how you would find out'
    wrong:
      - Present a confident guess as a fact
      - Answer a question that you prepared
      - Stay silent until they move on
    why: 'Honesty and a method both count for you, and a bluff casts doubt on everything else.'
  - ask: What does "Tell me about yourself" call for?
    right: A minute on what led you to this role
    wrong:
      - 'Your history, starting from childhood'
      - 'Your hobbies, family and home town'
      - Every line of your CV
    why: 'It invites a short, relevant summary that sets up the rest of the interview.'
  - ask: Which is the most useful question to ask at the end?
    right: What would a good first three months look like?
    wrong:
      - What products and services does your company sell?
      - Could you tell me how the other candidates did?
      - Which role is this for?
    why: It shows interest in the work and tells you something that the website cannot.
quizTitle: Interview check-up
quiz:
  - ask: Which answer to "What is your weakness?" works best?
    right: 'I rushed talks, so I now rehearse with a timer'
    wrong:
      - I care too much and always work harder than others
      - I have thought about it and cannot name one
      - I often miss deadlines
    why: It admits something real and shows what you are doing to improve.
  - ask: '"Tell me about a time you disagreed with somebody" asks for what?'
    right: One real event and how you handled it
    wrong:
      - Your general views on conflict at work
      - What you would do if it ever happened
      - Proof that you were right
    why: '"Tell me about a time" asks for past behaviour, so only a real example answers it.'
  - ask: You will be ten minutes late. What should you do?
    right: Tell your contact at once
    wrong:
      - 'Hurry, and explain on arrival'
      - Arrive without mentioning it
      - Go home and ask for a new date
    why: 'Early notice lets them adjust, and shows how you handle a problem.'
  - ask: 'An interview is at 14:00 UTC and you live at UTC+2. When is it for you?'
    right: '16:00'
    wrong:
      - '12:00'
      - '14:00'
      - '18:00'
    why: At UTC+2 the clock is two hours ahead of UTC.
  - ask: A question could mean two different things. What is best?
    right: Ask which one they mean
    wrong:
      - Answer the easier meaning
      - Answer both at full length
      - Ask to skip the question
    why: 'Checking takes seconds, and is what a good colleague would do at work.'
spare:
  - ask: Why is it risky to learn answers word for word?
    right: They fall apart when the question changes
    wrong:
      - Interviewers must reject any prepared answer
      - They always come out too short to be marked
      - They count as plagiarism
    why: 'Knowing your points lets you adapt to follow-ups, and a script does not.'
  - ask: 'Asked why you left a job with a difficult manager, what do you stress?'
    right: What you are looking for next
    wrong:
      - The manager's worst mistakes
      - That your colleagues felt the same
      - That you cannot discuss it
    why: 'A brief, forward-looking reason is honest and keeps the attention on you.'
  - ask: You need extra time in a test because of a disability. When is it best to ask?
    right: When you are invited
    wrong:
      - Halfway through the test
      - Once the results are out
      - After you have been hired
    why: Asking ahead gives the employer time to arrange the adjustment.
