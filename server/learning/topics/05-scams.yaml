title: Spotting a job scam
tier: basic
reading: |
  Job scams are after your money, your identity or the use of your bank account. They borrow real companies' names and logos, and they appear on real job sites, so a polished advert proves nothing. Watch what you are asked to do.

  ## The common kinds

  - **The advance fee.** You must pay for training, equipment or "processing" before you start. In a real job, money flows to you.
  - **The fake cheque.** You are sent too much and told to pass some on. The money shows in your account, the cheque bounces later, and you owe the bank all of it.
  - **The task scam.** You rate products or like videos and get a small payout. Then you must deposit money to unlock more. The balance on the screen is not real.
  - **The mule.** You receive money or parcels and forward them. They are stolen, and you can lose your account or be prosecuted.
  - **The data grab.** A form wants your passport and bank details before any interview.
  - **The job abroad.** Travel is free, the employer is vague, and somebody wants to hold your passport. This can be trafficking. Do not go.

  ## Signs that they share

  You did not apply. The pay is high for easy work. The whole interview is by text. The address is a free mailbox, or nearly the company's domain. Above all you are hurried, because time to think is what defeats them.

  ## Check it yourself

  Find the company's site on your own, without using any link or number in the message. Look for the role on its careers page, and ask through the contact details there. A real employer needs your bank details for payroll after hiring you. It never needs your password or a code sent to your phone.

  ## If it has happened

  Stop paying and replying. Call your bank at once, change any password that you shared, and keep the messages. Report it to the site and to the police or your country's fraud service. Ignore anybody who offers to get your money back for a fee: that is the second scam.
module:
  - ask: A new employer sends a cheque and asks you to pass part of it to a supplier. What is this?
    right: A fake cheque scam
    wrong:
      - A normal advance for expenses
      - A standard test of honesty
      - A payroll mistake
    why: 'The cheque bounces after you have sent real money, and the bank takes the loss from you.'
  - ask: What is the safest way to check that a recruiter works for a company?
    right: Ask through contact details that you found yourself
    wrong:
      - Ring the office number in their email
      - Ask for a photo of their staff badge
      - Look for the logo in their message
    why: 'Anything that the sender supplies can be faked, so use a route that they do not control.'
  - ask: When does a real employer need your bank details?
    right: 'After hiring you, for payroll'
    wrong:
      - Before it will read your CV
      - To book the first interview
      - To confirm that you are a student
    why: 'Bank details are for paying you, which comes only after an accepted offer.'
  - ask: An app says that you must deposit 200 to release your earnings. What do you do?
    right: Pay nothing and report it
    wrong:
      - 'Pay once, then withdraw it all'
      - 'Offer half, to limit the risk'
      - Do more tasks to cover it
    why: 'Paying to be paid marks a task scam, and each deposit leads to a larger demand.'
  - ask: You have just sent money to a scammer. Whom do you contact first?
    right: Your bank
    wrong:
      - The scammer
      - A recovery agent
      - Your careers service
    why: 'The sooner your bank knows, the better its chance of stopping or recalling the payment.'
quizTitle: Scam check-up
quiz:
  - ask: 'A job is to receive money in your own account and send it on, keeping 5%. What is it?'
    right: Money laundering
    wrong:
      - Freelance bookkeeping
      - Currency trading
      - Commission-based sales
    why: 'You would be a money mule, which can bring a closed account and a criminal record.'
  - ask: A company's site is northwind.example. Which sender uses its domain?
    right: jobs@northwind.example
    wrong:
      - jobs@northwind-careers.example
      - northwind@mail.example
      - jobs@northwind.hr.example
    why: 'Read the end of the address after the @, and remember that even a matching sender can be forged.'
  - ask: A recruiter asks for the code that your bank just texted you. What do you do?
    right: 'Refuse, and tell your bank'
    wrong:
      - 'Share it, as it expires in minutes'
      - 'Share it, but only on a video call'
      - 'Ask for the contract, then share it'
    why: 'That code approves a sign-in or a payment, and no employer has any use for it.'
  - ask: 'After a scam, a stranger offers to recover your money for a fee. What is this most likely to be?'
    right: A second scam
    wrong:
      - A police service
      - Your bank's insurer
      - A legal aid scheme
    why: "Victims' details are reused and sold, and the police do not charge to investigate."
  - ask: Which is the strongest sign of a scam?
    right: You must buy gift cards before starting
    wrong:
      - You must take a short skills test online
      - You are asked for the names of two referees
      - The interview is by video
    why: 'Gift cards are untraceable cash to a scammer, while the others are ordinary hiring steps.'
spare:
  - ask: An advert is on a well-known job site. What does that prove?
    right: 'Little, since scams appear there too'
    wrong:
      - That the site has met the employer
      - That any loss will be repaid
      - That the pay is accurate
    why: 'Large sites cannot catch every false advert, so check the employer yourself.'
  - ask: A recruiter for a job abroad says that the employer will keep your passport. What is that?
    right: A warning sign of forced labour
    wrong:
      - A routine part of any work visa
      - A sensible guard against theft
      - A sign of a permanent contract
    why: 'An employer may check and copy a passport, but keeping it stops you from leaving.'
  - ask: Why do scammers insist on an answer within the hour?
    right: To stop you from checking
    wrong:
      - To meet a legal deadline
      - To test your time management
      - To be fair to other applicants
    why: 'Urgency keeps you from thinking or asking anybody, and a real offer can wait a day.'
