name: Aoba Bay University
type: university
city: Sendai
country: JP
timeZone: Asia/Tokyo
currency: JPY
ranking: 129
tuitionPerYear: 535800
livingCostPerYear: 1250000
about: Aoba Bay is a research university of 12,000 students on a wooded hill above the Pacific. It leads in robotics and disaster science, and charges the same fees to students from every country.
requirements: Twelve years of schooling, or a bachelor's degree and a supervisor's agreement for graduate study. TOEFL 80 for courses in English, or JLPT N1 for courses in Japanese.
listings:
  - title: MEng Robotics
    kind: program
    degreeLevel: postgrad
    durationMonths: 24
    tuition: { amount: 535800, period: year }
    moneyNote: There is also an admission fee of ¥282,000, paid once.
    intakes: [4, 10]
    studyModes: [fulltime, campus]
    modules:
      [
        Dynamics and Control,
        Robot Perception,
        Mechanism Design,
        Field Robotics,
        Japanese for the Laboratory,
        Thesis,
      ]
    days: { posted: -24, deadline: 120 }
    description: |
      You belong to a laboratory from your first day, with a desk, a senior student to guide you and a machine to look after. Courses take about a third of your time.

      ## Laboratories taking students
      - Snake-like robots that search collapsed buildings
      - Soft grippers for harvesting strawberries and oysters
      - Walking aids, tested with residents of a nearby care home

      ## Language and living
      Lectures and the thesis are in English. Daily life is easier with Japanese, so beginners have a class each morning of the first term. A place in the international house is guaranteed for one year, at ¥28,000 a month.
    requirements: |
      - A bachelor's degree in engineering or computer science
      - A two-page research plan and an online oral exam
  - title: BA Japanese Studies
    kind: program
    degreeLevel: undergrad
    subject: arts
    durationMonths: 48
    tuition: { amount: 535800, period: year }
    languages: [English, Japanese]
    intakes: [10]
    studyModes: [fulltime, campus]
    modules:
      [
        Intensive Japanese,
        Modern History,
        Literature in Translation,
        Religion and Festivals,
        Oral History Fieldwork,
        Graduation Essay,
      ]
    days: { posted: -11, deadline: 45 }
    description: |
      Begin in English with no Japanese at all, and finish by writing your graduation essay in it. Twenty-five students are admitted each autumn.

      ## How the language shifts
      1. First year: fifteen hours of Japanese a week, with history taught in English
      2. Second year: readings in both languages
      3. Third and fourth years: ordinary seminars beside Japanese classmates

      ## A view from the north
      We study the country from its rural north-east as much as from Tokyo. In the third summer you live for six weeks in a fishing or farming town, help with its festival and record an elder's life story for our archive.
    requirements: |
      - Twelve years of schooling and TOEFL 80
      - An essay and an online interview
  - title: 防災科学専攻 修士課程
    kind: program
    degreeLevel: postgrad
    subject: environment
    durationMonths: 24
    tuition: { amount: 535800, period: year }
    languages: [Japanese]
    intakes: [4]
    studyModes: [fulltime, parttime, campus]
    modules: [地震と津波の科学, 避難行動論, 復興まちづくり, 災害情報学, 自治体実習, 修士論文]
    days: { posted: -5, deadline: 200 }
    description: |
      警報が届いても、人はすぐには逃げません。本専攻では、地震や津波の仕組みと人間の行動の両方を学び、被害を減らす方法を研究します。理系、文系を問わず出願できます。

      ## 二年間の流れ
      - 一年前期：地球科学、心理学、行政の基礎を学ぶ
      - 一年後期：沿岸の自治体で四週間の実習を行い、避難訓練を企画する
      - 二年次：大型水槽での実験や住民への聞き取りをもとに修士論文を書く

      ## 働きながら学ぶ方へ
      必修科目は金曜日と土曜日に開講します。長期履修制度を使えば、二年分の授業料で最長四年まで在学できます。修了生は自治体、建設会社、報道機関などで働いています。
    requirements: |
      - 学士の学位を持つ方、または取得見込みの方
      - 研究計画書と面接（留学生は日本語能力試験 N1）
  - title: Aoba Bay Asia-Pacific Fellowship
    kind: scholarship
    degreeLevel: postgrad
    basis: merit
    minGpa: 3.2
    countries: [ID, PH, VN, TH, NP, BD, IN, KR, FJ, CL]
    award: { amount: 148000, period: month }
    moneyNote: Tuition and the admission fee are waived as well.
    days: { posted: -24, deadline: 101 }
    description: |
      After the great tsunami, help came to our city from countries that know such disasters well. This fellowship is our thanks. It brings ten graduate students a year from those countries, in any field.

      ## Fellows receive
      - A monthly stipend for the normal length of the degree
      - Flights at the beginning and the end
      - Funds for one research trip home

      ## In return
      Once a term you visit a local school to talk about where you come from. We favour research plans that involve a university or agency in your own country, and a letter from one strengthens your case. There is no age limit.
    requirements: |
      - An application to a graduate degree at Aoba Bay
      - A GPA of at least 3.2
