name: Kumoori Games
type: company
city: Tokyo
country: JP
timeZone: Asia/Tokyo
currency: JPY
about: Kumoori is a studio of 60 people in Tokyo and Kyoto that makes quiet games about weather, trains and small towns. It sells them once, with no adverts or loot boxes.
listings:
  - title: Gameplay Programmer, New Graduate
    kind: job
    workMode: hybrid
    pay: { min: 4600000, max: 5200000, period: year }
    days: { posted: -11, deadline: 88, start: 260 }
    description: |
      In our next game you deliver post on an island where the wind matters. Letters blow away, ferries are cancelled and the bicycle is slower uphill. You will make those things feel right.

      ## What you will do
      - Prototype a mechanic in a week, and drop it if nobody smiles
      - Build tools that let designers tune it without you
      - Keep the game at sixty frames a second on a handheld console

      ## Moving to Japan
      We sponsor your work visa, act as guarantor for a flat and pay for two Japanese lessons a week. Overtime averaged six hours a month last year, and all of it was paid.
    requirements: |
      - A bachelor's degree, graduating in {year} or {year+1}
      - A playable game made with Unity and C#
  - title: ゲームプランナー インターン
    kind: internship
    subject: design
    workMode: onsite
    locations: [{ city: Kyoto, country: JP }]
    pay: { amount: 1600, period: hour }
    durationMonths: 2
    days: { posted: -4, deadline: 49, start: 200 }
    description: |
      京都スタジオで、開発中の新作に登場する「商店街の一日」を企画していただきます。採用された案は実際のゲームに収録され、クレジットにお名前が載ります。

      ## 仕事内容
      - 実在の商店街を取材し、住民の行動を時間割にまとめる
      - 五分で遊べる小さなイベントを三つ考え、仕様書を書く
      - プログラマーと試作し、テストプレイの結果をもとに直す

      ## 働き方
      週四日、十時から十七時までの勤務です。先輩プランナーが毎日三十分、企画の相談に乗ります。交通費は全額支給し、遠方の方には宿舎を用意します。実務経験は問いません。ゲーム以外に夢中になっているものを、ぜひ応募書類で教えてください。
    requirements: |
      - 大学、大学院または専門学校に在学中の方
      - 日本語で企画書を書ける方（Unity の経験があれば歓迎）
  - title: 3D Environment Art Intern
    kind: internship
    subject: design
    workMode: onsite
    pay: { amount: 240000, period: month }
    durationMonths: 4
    days: { posted: -20, deadline: 34, start: 80 }
    description: |
      You will build one place, a fishing harbour's shuttered post office, from reference photographs to the finished scene. We care more for rust in the right spot than for polygon counts.

      ## The steps
      - Join the art team's two-day sketching trip to the Izu coast
      - Block out the building and test it with the game's camera
      - Model and paint forty props in our soft, flat style
      - Light it for morning, dusk and a typhoon

      ## Your portfolio
      Show us three pieces, including one drawn from life. You may publish your work here once the game is announced. Visa sponsorship is provided for overseas students.
    requirements: |
      - Blender, and Photoshop or a similar painting tool
      - English or Japanese
  - title: Localisation Editor, Japanese to English
    kind: job
    subject: arts
    employmentType: parttime
    workMode: remote
    locations: [{ city: null, country: JP }]
    pay: { amount: 2600, period: hour }
    days: { posted: -14, deadline: 3 }
    description: |
      Our islanders speak 180,000 characters of dialogue, much of it in dialect and some of it puns about fish. A translator has made it accurate. You will make it sound like people.

      ## The work
      - Give each of 34 characters a voice, and record it in a style guide
      - Play every scene, to check that lines fit their boxes and their moment
      - Ask the writer what a joke was for, then write a new one

      ## Terms
      The job is fifteen to twenty hours a week, at times that you choose. Shortlisted applicants edit one page, for which we pay. We cannot sponsor a visa for part-time work.
    requirements: |
      - An excellent ear for English dialogue
      - Able to read Japanese at about JLPT N2
  - title: コミュニティマネージャー（新卒・第二新卒）
    kind: job
    subject: marketing
    workMode: hybrid
    pay: { min: 280000, max: 320000, period: month }
    days: { posted: -6, deadline: 76 }
    description: |
      私たちのゲームは広告ではなく、遊んだ方の口コミで広まってきました。国内外のプレイヤー約二十万人と開発チームをつなぐ、初めての専任担当を募集します。

      ## 仕事内容
      - 開発者に取材し、月二回の開発日誌を書く
      - 寄せられた感想や不具合の報告を整理し、毎週チームに伝える
      - 東京と京都で開く小さな試遊会を企画、運営する

      ## 職場について
      出社は週二日で、夜間や休日の返信は求めません。イベントで休日に勤務した場合は、必ず代休を取っていただきます。入社後三か月は広報担当と一緒に仕事を進めます。フォロワー数の目標はありません。一人ひとりに丁寧に答えることを大切にしています。
    requirements: |
      - 読みやすい日本語の文章を書ける方
      - 英語の投稿を読んで理解できる方
