title: Case and technical interviews
tier: advanced
reading: |
  In a case or technical interview you solve an unfamiliar problem while somebody watches. They mark your reasoning as well as your answer, and they can mark only what you say aloud.

  ## One method for both

  1. **Clarify.** Restate the problem. Ask about the goal, the inputs and the limits.
  2. **Plan.** Take a moment, then outline your approach before you begin.
  3. **Work aloud.** State each assumption. Treat a hint as help, and use it.
  4. **Check.** Test the result against common sense or an example.
  5. **Conclude.** Give the answer first, then the reasons and the main risk.

  ## Business cases

  Split the problem into parts that do not overlap and that leave nothing out. Consultants call this **MECE**: mutually exclusive, collectively exhaustive. Profit is revenue minus costs. Revenue is price times quantity. Costs are fixed or variable. Find the part that changed before you suggest a cure.

  To **break even**, sales must cover the fixed costs. Divide those by what each sale leaves after its variable cost. With fixed costs of 6,000, a price of 10 and a variable cost of 4, you need 1,000 sales.

  For an estimate, chain round numbers. A city of a million people, of whom one in five buys a coffee each day, buys 200,000 cups a day. The steps matter more than the figure.

  ## Coding problems

  Work through a small example by hand. Describe a simple, correct solution, say how its time grows with the input, and then improve it. Test the **edge cases**: nothing, one item, duplicates, the largest value allowed.

  ## Data questions

  Be careful with percentages. From 10% to 12% is two percentage points, and a rise of 20%. A few extreme values drag the mean, so use the median for a typical salary. Two things that move together may share a cause; a randomised experiment is the surest way to learn whether one causes the other.
module:
  - ask: What should you do first when given a case?
    right: Restate it and confirm the goal
    wrong:
      - Start calculating with the numbers given
      - Recite a framework that you have learned
      - Offer a recommendation
    why: A fine answer to the wrong question scores nothing.
  - ask: Which split of customers is MECE?
    right: 'Under 30, 30 to 59, 60 and over'
    wrong:
      - 'Students, workers, people in cities'
      - 'Under 30, 25 to 50, over 50'
      - 'New, loyal, online'
    why: Every customer falls into exactly one of those groups.
  - ask: 'Fixed costs are 12,000. Each unit sells for 20 and costs 8 to make. How many units break even?'
    right: '1,000'
    wrong:
      - '600'
      - '1,500'
      - '429'
    why: 'Each unit leaves 12, and 12,000 ÷ 12 is 1,000.'
  - ask: You see only a slow solution to a coding problem. What is best?
    right: 'Describe it, then try to improve it'
    wrong:
      - Think in silence until you find the fastest
      - 'Write it, and say that it is the best possible'
      - Ask for another problem
    why: A correct starting point earns credit and often shows where the waste is.
  - ask: A rate goes from 20% to 25%. How large is the rise?
    right: 5 percentage points
    wrong:
      - 25 percentage points
      - 20 percentage points
      - 1.25 percentage points
    why: 'The difference is 5 points, which is a relative rise of 25%.'
quizTitle: Case interview check-up
quiz:
  - ask: Revenue is unchanged but profit has fallen. What must have happened?
    right: Costs rose
    wrong:
      - Prices fell
      - Fewer units were sold
      - A rival entered
    why: 'Profit is revenue minus costs, so with revenue flat only costs can explain it.'
  - ask: 'Five salaries are 30, 32, 34, 36 and 400. Which figure best shows a typical one?'
    right: 'The median, 34'
    wrong:
      - 'The mean, 106.4'
      - 'The range, 370'
      - 'The midrange, 215'
    why: One extreme value drags the mean far above what four of the five earn.
  - ask: 'A price rises by 20%, then falls by 20%. Where does it end?'
    right: 4% below the start
    wrong:
      - Exactly at the start
      - 4% above the start
      - 2% below the start
    why: '1.2 × 0.8 is 0.96, because the fall is taken from a larger figure.'
  - ask: Your function averages a list of numbers. Which input is an edge case?
    right: An empty list
    wrong:
      - A list of five numbers
      - A list in no particular order
      - A list whose average is 10
    why: With no items the function would divide by zero.
  - ask: Users of a feature stay longer. What best shows whether the feature causes that?
    right: Giving it to a random half and comparing
    wrong:
      - Surveying the users who like it most
      - Comparing again with far more users
      - Plotting both over time
    why: Random assignment rules out the chance that keener users simply choose the feature.
