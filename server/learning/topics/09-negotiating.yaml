title: Negotiating your first offer
tier: advanced
reading: |
  The time to negotiate is after you have an offer and before you accept it. The employer has chosen you and wants a yes, and a polite, reasoned request is an ordinary part of hiring.

  ## Know three things first

  - **The market range** for this role, level and city. Use advertised ranges, official statistics and your university's graduate survey.
  - **Your best alternative** if this falls through, which negotiators call a BATNA. It might be another offer, your present job or three more months of searching. The better it is, the more firmly you can ask.
  - **Your walk-away point**, the least that you would accept. Keep it to yourself.

  ## When they ask first

  The first figure named tends to pull the result towards it. This is **anchoring**. If you are asked for your expectations early, ask what range is budgeted. If you must answer, give a researched range whose bottom you would be content with, because that is the end that they will hear.

  ## Make the request

  Say that you want the job, give a figure and a reason, and stop talking:

  "I would love to join. Similar roles here are advertised at 44 to 48, and I have already used your main tools in my internship. Could you do 46?"

  Argue from the market and from what you bring, not from your rent. Raise all your points together, most important first. Never invent another offer.

  ## Look past the salary

  Graduate schemes and public employers often pay on a fixed scale. A start date, help with moving, training or an early pay review may still be open. A rise in base pay repeats every year and later rises build on it, while a signing bonus is paid once.

  Treat shares with care. They **vest**, or become yours, over time, and with a one-year **cliff** you get none if you leave sooner. An option is only the right to buy a share at a set price, and may end up worth nothing.

  Get the final terms in writing. If they meet your request, accept.
module:
  - ask: When is your position strongest for negotiating?
    right: 'After the offer, before you accept'
    wrong:
      - At the start of the first interview
      - Just after you have signed the contract
      - In your cover note
    why: 'They have chosen you by then, and you have not yet agreed to the terms.'
  - ask: What is your BATNA?
    right: Your best option if there is no deal
    wrong:
      - The highest pay that the employer can afford
      - The first figure that you name
      - The midpoint of both figures
    why: 'It stands for best alternative to a negotiated agreement, and tells you when to walk away.'
  - ask: Which is the strongest reason to give for higher pay?
    right: Similar roles in the city pay more
    wrong:
      - Your rent has gone up a lot this year
      - A friend in another field earns more
      - You studied hard for your degree
    why: Market evidence is something that the manager can use to get the figure approved.
  - ask: What is anchoring?
    right: The pull of the first figure named
    wrong:
      - Refusing to move from your last figure
      - Tying your pay to the rate of inflation
      - Agreeing to stay for a set time
    why: 'Later figures tend to be judged against the first, so name one only after research.'
  - ask: Your shares have a one-year cliff and you leave after ten months. How many have vested?
    right: None
    wrong:
      - Ten months' worth
      - Half of them
      - All of them
    why: Nothing vests until the cliff is reached.
quizTitle: Negotiation check-up
quiz:
  - ask: 'Over three years, which is worth more: 2,000 more base pay a year, or a 5,000 signing bonus?'
    right: 'The base pay, by 1,000'
    wrong:
      - 'The bonus, by 3,000'
      - 'The bonus, by 1,000'
      - They are worth the same
    why: 'Three years of 2,000 make 6,000, before counting any rises built on it.'
  - ask: The salary is on a fixed scale for all graduates. What is the best move?
    right: 'Ask about other terms, such as moving costs'
    wrong:
      - Repeat your figure until they give way
      - Hint at a higher offer that you lack
      - 'Accept, then ask again on day one'
    why: 'Where pay is fixed, one-off costs and dates are often still open.'
  - ask: You have three things to ask for. How should you raise them?
    right: 'Together, in order of importance'
    wrong:
      - 'One at a time, as each is agreed'
      - 'The smallest now, the rest after signing'
      - Through three different people
    why: 'The employer can then weigh the whole package, and is not surprised by new demands.'
  - ask: 'You are asked for a range, and would be content with 42,000 or more. Which range serves you best?'
    right: '42,000 to 47,000'
    wrong:
      - '36,000 to 42,000'
      - '38,000 to 46,000'
      - '30,000 to 60,000'
    why: 'Employers may offer the bottom of your range, so it must be a figure that you would take.'
  - ask: 'You hold options to buy shares at 5 each, and the shares are worth 3. What would using them now gain you?'
    right: Nothing
    wrong:
      - 2 a share
      - 3 a share
      - 8 a share
    why: 'You would pay 5 for something worth 3, so the options gain only above 5.'
