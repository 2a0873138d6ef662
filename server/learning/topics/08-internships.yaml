title: 'Finding an internship, and using it'
tier: basic
reading: |
  Large employers often recruit for the summer during the autumn before. Small ones tend to hire a few weeks ahead, and some never advertise. So start early, and keep looking after the big deadlines have passed.

  ## Ask people for advice

  An **informational interview** is a short talk with somebody about their work. It is not a request for a job. Former students of your program are good people to start with. Write three sentences: who you are, why you chose them, and one small request, such as 15 minutes next week. If there is no reply, follow up once after a week, then let it go.

  Come with questions, end on time, and ask whom else you should talk to. Later, tell them what you did with their advice. That is how a contact comes to know you well enough to **refer** you, which means recommending you inside their organisation.

  Where nothing is advertised, send a **speculative application** to the person who leads the team. Say what you could help with and when you are free.

  ## Judge the internship

  A good one has a named supervisor, real tasks and regular feedback, with the dates, hours and pay in writing. Rules on unpaid work differ by country, so check yours. On a student visa, confirm that you may do the work before you accept, even if it is unpaid.

  ## Once you are there

  In the first week, agree with your supervisor on what a good result looks like. When you are stuck, try for a while, then ask, saying what you tried. Report a mistake or a slipping deadline as soon as you see it. Ask for feedback halfway, while there is time to use it.

  Keep a weekly note of what you did and what came of it: these are your next CV bullets. Ask before you put any of the work in a portfolio. Before you leave, hand over your tasks, ask for a reference, and say so if you would like to come back.
module:
  - ask: What is an informational interview for?
    right: Learning about somebody's work
    wrong:
      - Asking somebody directly for a job
      - Agreeing on the pay for a role
      - Screening you before a real interview
    why: 'You ask for advice and insight, which is easy for a stranger to say yes to.'
  - ask: Which first message is most likely to get a reply?
    right: 'Could I ask about your move into data, for 15 minutes?'
    wrong:
      - Could you look at my CV and find jobs that fit it?
      - Would you be my mentor for the next few years?
      - 'Hi, can we connect?'
    why: 'A small, specific request shows why you chose them and is easy to grant.'
  - ask: When do many large employers recruit their summer interns?
    right: In the autumn before
    wrong:
      - In the month before the start
      - During the summer itself
      - Just after the summer exams
    why: 'Big schemes often open nine months or more ahead, and fill as they go.'
  - ask: Which is the best sign of a worthwhile internship?
    right: A named supervisor and real tasks
    wrong:
      - A famous name and a striking office
      - A promise of exposure and contacts
      - A senior-sounding title
    why: You learn from real work and from somebody whose job is to give you feedback.
  - ask: When is it most useful to ask for feedback on an internship?
    right: Halfway through
    wrong:
      - On the last afternoon
      - A month after leaving
      - Only after a mistake
    why: 'By then there is work to judge, and still time to improve.'
quizTitle: Internship check-up
quiz:
  - ask: What is a speculative application?
    right: One sent where no role is advertised
    wrong:
      - One sent without meeting the requirements
      - One sent after the deadline has passed
      - One sent by an agency
    why: 'It offers your help to an organisation that has not asked, and suits small employers.'
  - ask: You notice an error in figures that you sent to your supervisor. What do you do?
    right: 'Tell them now, with a correction'
    wrong:
      - Fix your own copy and say nothing
      - Wait to see whether anybody notices
      - Mention it at your final review
    why: 'They may be acting on those figures, and an early warning keeps the harm small.'
  - ask: You want to show internship work in your portfolio. What comes first?
    right: Getting the employer's permission
    wrong:
      - Removing the employer's logo from it
      - Waiting until the internship ends
      - Making it free to view
    why: 'The work may be confidential or belong to the employer, even after you leave.'
  - ask: You are on a student visa and are offered an unpaid internship. What do you check first?
    right: That your visa allows it
    wrong:
      - That it will impress employers
      - That your travel is paid for
      - That a job could follow
    why: Unpaid work can still count as work under immigration rules.
  - ask: You have been stuck on a task for an hour. What is the best way to ask for help?
    right: 'Give your goal, what you tried and what happened'
    wrong:
      - Say that it is broken and ask them to take over
      - Save it for next week's team meeting
      - Send "Hi" and wait for a reply
    why: 'Those three things let a colleague help quickly, and show that you tried.'
spare:
  - ask: What is a referral?
    right: A recommendation from somebody inside
    wrong:
      - A rejection that suggests another employer
      - A check on your previous jobs and grades
      - A guaranteed offer
    why: 'It helps your application to be read, and you still go through selection.'
  - ask: Why keep a weekly note of your work as an intern?
    right: To have real results for your next CV
    wrong:
      - To keep copies of the employer's customer data
      - To replace meetings with your supervisor
      - To rate the other interns
    why: 'Details and numbers fade quickly, and you lose access to them when you leave.'
  - ask: "A task will miss Friday's deadline, and you know it on Tuesday. When do you say so?"
    right: On Tuesday
    wrong:
      - On Friday morning
      - When it is finished
      - When you are asked
    why: 'Early notice leaves your supervisor time to cut the task, get help or move the date.'
