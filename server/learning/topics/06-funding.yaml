title: Paying for your studies
tier: basic
reading: |
  Start with the whole cost, not the tuition. Add rent, food, insurance, travel, books and visa fees for every year of the program. Subtract the money that you will not have to repay. What is left is your gap, and it is the figure to compare between offers.

  ## Kinds of money

  - **Scholarships and grants** are not normally repaid. **Merit** awards go by achievement and **need-based** ones by your finances. Others are for a country, a subject or a group.
  - A **tuition waiver** removes some or all of the fees, and gives you nothing to live on.
  - A **stipend** is a regular payment for living costs.
  - An **assistantship** pays you, or waives fees, in return for teaching or research.
  - A **loan** is repaid, usually with interest, even when an award letter lists it as "aid".

  Use them in that order: gifts first, then earnings, and loans last.

  ## Where and when to look

  Try the university, your own government, the host country's government, then foundations and professional bodies. Begin a year ahead. Funding deadlines often fall before the program's own, and many awards need a separate application. Small local awards can draw few applicants, and they add up.

  Check the eligibility rules before you write anything, since a fine essay cannot make up for the wrong nationality or degree level. Then answer the funder's own question and show how your plans serve its aims. Give referees about a month.

  ## Read the conditions

  "Fully funded" has no fixed meaning, so ask what is covered and for how long. A **renewable** award continues only while you meet its conditions, often a minimum grade. Some require you to return home or work for the sponsor afterwards. Some reduce your other aid.

  Do not fill the gap with a job that you have yet to find: student visas often limit working hours. And never pay to receive an award. A "guaranteed" scholarship with a fee is a scam.
module:
  - ask: Which of these normally has to be repaid?
    right: A student loan
    wrong:
      - A merit scholarship
      - A need-based grant
      - A stipend
    why: 'Loans are borrowed money, even when a letter lists them beside gifts.'
  - ask: What does a full tuition waiver leave you to pay?
    right: Your living costs
    wrong:
      - Half of the tuition
      - 'The tuition, after you graduate'
      - Nothing at all
    why: 'A waiver removes fees, and does not pay for rent, food or travel.'
  - ask: What chiefly decides a need-based award?
    right: Your financial circumstances
    wrong:
      - Your rank in your class
      - Your record in sport or music
      - Your choice of subject
    why: Need-based awards go by what you and your household can afford.
  - ask: When should you start looking for funding?
    right: About a year before the program
    wrong:
      - Once you have accepted a place
      - In the first week of the program
      - When the first bill arrives
    why: Many funding deadlines fall before the deadline for admission.
  - ask: What should you check first about a scholarship?
    right: Whether you are eligible
    wrong:
      - How long the essay must be
      - Who sits on the panel
      - When the money is paid
    why: An application that fails the rules is set aside however good it is.
quizTitle: Funding check-up
quiz:
  - ask: 'Tuition is 9,000 and living costs are 11,000 a year. You win 6,000 a year. What is the gap over two years?'
    right: '28,000'
    wrong:
      - '14,000'
      - '34,000'
      - '6,000'
    why: 'Each year leaves 20,000 − 6,000 = 14,000, and there are two years.'
  - ask: An award is "renewable with a GPA of 3.3". What does that mean?
    right: It continues only while you keep that GPA
    wrong:
      - 'It is paid once, to anybody who has that GPA'
      - It grows each year in which you beat that GPA
      - It must be repaid at that GPA
    why: 'Later years depend on your grades, so plan for what happens if they slip.'
  - ask: 'You "won" a scholarship that you never entered, and must pay a release fee. What is it?'
    right: A scam
    wrong:
      - A tax on the award
      - A normal deposit
      - A matching grant
    why: Real funders do not pick people who never applied and then charge them to be paid.
  - ask: What does an assistantship ask in return for its funding?
    right: Teaching or research work
    wrong:
      - Repayment with interest
      - A share of your future salary
      - A donation after graduation
    why: 'It is a part-time job in the university, so check the weekly hours.'
  - ask: 'A costs 30,000 with a 12,000 scholarship. B costs 20,000 with 4,000. Which costs you less?'
    right: 'B, by 2,000'
    wrong:
      - 'A, by 8,000'
      - 'A, by 2,000'
      - 'B, by 10,000'
    why: 'You would pay 18,000 at A and 16,000 at B, so the larger award is the dearer offer.'
spare:
  - ask: What is a stipend?
    right: A regular payment for living costs
    wrong:
      - A discount for paying fees early
      - A deposit that holds your place
      - A loan with no interest
    why: 'It is paid to you, usually monthly, and is separate from any help with fees.'
  - ask: 'You borrow 10,000 at 5% a year, compounded yearly, and repay nothing for two years. What do you owe?'
    right: '11,025'
    wrong:
      - '10,500'
      - '11,000'
      - '12,100'
    why: "The second year's interest is charged on 10,500, which adds 525."
  - ask: Why is it risky to rely on part-time work when studying abroad?
    right: Your visa may limit your working hours
    wrong:
      - Students are barred from work everywhere
      - Wages always reduce your scholarship
      - Students pay double tax
    why: 'Many student visas cap or forbid work, and a job is never certain.'
