title: Reading a job offer
tier: basic
reading: |
  An offer is good news, and it is also a document. Thank the employer, ask for it in writing, and ask when they need an answer. A few days to read it is a normal request.

  ## Find these terms

  - The employer's legal name, your title, the place of work and the start date.
  - Whether the job is permanent or **fixed-term**, which ends on a set date.
  - The pay, its currency and its period, and the weekly hours.
  - Paid leave, and any pension or health cover.
  - **Probation**, a trial period in which notice is often shorter.
  - The **notice period**: how much warning either side must give to end the job.

  If something that you were promised is missing, ask for it to be added before you sign.

  ## Know what the number means

  Offers usually state **gross** pay, before tax and social contributions. What reaches your account is **net** pay. Base pay is fixed. A discretionary bonus may be nothing, and "on-target earnings" include commission that you have yet to earn. Budget on the base.

  To compare offers, put them in the same period. At 40 hours a week, a year has 2,080 paid hours, so 20 an hour is 41,600 a year. Then subtract rent and travel: the larger salary can leave you with less.

  ## Read the strings

  A **conditional** offer depends on something, such as references, a degree result or a visa. Do not resign or sign a lease until the conditions are met. A **clawback** makes you repay a bonus or training costs if you leave early. A **non-compete** limits where you can work next. As an independent **contractor**, you usually handle your own tax and get no paid leave.

  What the law allows differs by country. A careers service or a union can read a contract with you.

  ## Answer

  Accept or decline in writing by the date. Once you have accepted a firm offer, withdraw your other applications.
module:
  - ask: What is gross pay?
    right: Pay before tax and other deductions
    wrong:
      - Pay that arrives in your bank account
      - Pay left over after rent and living costs
      - Pay for overtime only
    why: 'Deductions come out of gross pay, and what is left is net pay.'
  - ask: An offer is "conditional on references". What does that mean?
    right: It can be withdrawn if they are unsatisfactory
    wrong:
      - 'It is final, and they are only for the files'
      - Your referees must sign the contract
      - Your referees set your pay
    why: A conditional offer becomes firm only when its conditions are met.
  - ask: 'At 40 hours a week for 52 weeks, what is 25 an hour in a year?'
    right: '52,000'
    wrong:
      - '48,000'
      - '50,000'
      - '60,000'
    why: '40 × 52 is 2,080 hours, and 2,080 × 25 is 52,000.'
  - ask: What does a clawback clause do?
    right: Makes you repay money if you leave early
    wrong:
      - Lets you return to the job after resigning
      - Raises your pay each year in line with prices
      - Refunds your travel costs
    why: 'It usually covers a signing bonus, relocation or training costs for a set time.'
  - ask: 'You were promised two remote days, but the contract is silent. What do you do?'
    right: Ask for it in writing before you sign
    wrong:
      - 'Sign, since a spoken promise is just as safe'
      - 'Sign, and raise it after probation'
      - Just stay home on those days
    why: 'A written term is far easier to rely on, above all if your manager changes.'
quizTitle: Job offer check-up
quiz:
  - ask: 'One job pays 3,000 a month, 12 times a year. Another pays 35,000 a year. Which pays more?'
    right: 'The first, by 1,000'
    wrong:
      - 'The second, by 1,000'
      - 'The second, by 5,000'
      - They pay the same
    why: 'Twelve payments of 3,000 make 36,000.'
  - ask: 'An offer has a base of 30,000 and a discretionary bonus of up to 6,000. What can you count on, before tax?'
    right: '30,000'
    wrong:
      - '33,000'
      - '36,000'
      - '24,000'
    why: 'Discretionary means that the employer decides, and may pay none of it.'
  - ask: What is a notice period?
    right: The warning needed to end the job
    wrong:
      - The time allowed to accept an offer
      - The trial months at the start of a job
      - The wait before your first pay
    why: It runs from resigning or being dismissed to your last day.
  - ask: What makes a contract fixed-term?
    right: It ends on a set date
    wrong:
      - Its pay can never rise
      - Its hours are the same each week
      - Neither side can ever end it
    why: A fixed-term job stops at an agreed date or event unless it is renewed.
  - ask: What usually changes if you are a contractor and not an employee?
    right: You handle your own tax
    wrong:
      - You get more paid holiday
      - You are harder to dismiss
      - The client pays your pension
    why: 'Contractors are in business for themselves, so their rate must cover tax, leave and gaps.'
spare:
  - ask: What does a non-compete clause restrict?
    right: Working for rivals after you leave
    wrong:
      - Applying for promotion against a colleague
      - Discussing your pay with others
      - Taking leave in busy months
    why: 'It limits your next job for a time, and whether it can be enforced depends on local law.'
  - ask: What do "on-target earnings" include?
    right: Base pay and commission for meeting targets
    wrong:
      - 'Base pay only, whatever you sell'
      - The most that anybody earned last year
      - Pay after tax
    why: 'Part of the figure depends on results, so ask what the base is.'
  - ask: 'Job A pays 2,400 a month net, with rent of 1,100. Job B pays 2,100, with rent of 650. Which leaves more?'
    right: 'B, by 150'
    wrong:
      - 'A, by 300'
      - 'A, by 150'
      - 'B, by 450'
    why: 'A leaves 1,300 after rent and B leaves 1,450.'
