name: Dalbit Cells
type: company
city: Seoul
country: KR
timeZone: Asia/Seoul
currency: KRW
about: Dalbit Cells tests used electric-car batteries, gives the healthy ones a second life and recovers the metals from the rest. Its office is in Seoul and its laboratory in Daejeon.
listings:
  - title: 데이터 분석 인턴
    kind: internship
    subject: data
    workMode: hybrid
    pay: { amount: 2600000, period: month }
    durationMonths: 6
    days: { posted: -2, deadline: 43, start: 50 }
    description: |
      폐배터리 한 개의 수명을 정확히 재려면 여덟 시간이 걸립니다. 저희는 이 시간을 십오 분으로 줄이려고 합니다. 배터리 삼만 개의 측정 기록에서 그 단서를 함께 찾을 인턴을 모집합니다.

      ## 담당 업무
      - 충전과 방전 기록을 정리하고 잘못 측정된 값을 찾아냅니다
      - 차종과 주행 거리에 따라 성능이 어떻게 떨어지는지 분석합니다
      - 검사 현장에서 매일 보는 대시보드를 만듭니다

      ## 근무 조건
      성수동 사무실에 주 삼 일 출근하며 점심 식사를 제공합니다. 선배 분석가가 매주 코드를 함께 검토합니다. 한 달에 한 번 대전 연구소를 방문해 데이터가 만들어지는 과정을 직접 봅니다. 인턴 기간이 끝나면 정규직 전환 심사를 받을 수 있습니다.
    requirements: |
      - 대학교 재학생 또는 졸업 예정자
      - Python 및 SQL 기초
  - title: Materials Scientist, Recycling
    kind: job
    workMode: onsite
    locations: [{ city: Daejeon, country: KR }]
    pay: { min: 52000000, max: 60000000, period: year }
    days: { posted: -18, deadline: 92 }
    description: |
      Most recyclers dissolve a cathode and start again. We are trying to repair its crystals instead, which takes a third of the energy. It works on ten grams, and we need it to work on ten kilograms.

      ## Your research
      - Plan experiments on temperature, time and lithium dose
      - Examine the powder by diffraction and electron microscopy
      - Build coin cells and cycle them against new material

      ## The laboratory
      Nine scientists from four countries share it, and meetings are in English. Inventors are named on patents and share in the licence income. We sponsor the E-7 visa and provide a studio flat for the first year.
    requirements: |
      - A master's degree or PhD in materials science or chemistry
      - Laboratory work on batteries, in a thesis or a job
  - title: 해외 영업 신입 사원
    kind: job
    subject: sales
    workMode: onsite
    pay: { min: 40000000, max: 44000000, period: year }
    days: { posted: -9, deadline: 57 }
    description: |
      재사용 배터리로 만든 저장 장치를 동남아시아의 섬 지역과 공장에 공급합니다. 디젤 발전기를 쓰는 고객에게 더 조용하고 저렴한 방법을 설명하는 일입니다.

      ## 담당 업무
      - 해외 문의에 답하고 고객의 전기 사용량을 확인합니다
      - 엔지니어와 함께 견적서와 비용 절감 계산서를 작성합니다
      - 운송 서류를 준비하고 설치가 끝날 때까지 일정을 관리합니다

      ## 교육과 출장
      입사 후 두 달 동안 대전 공장에서 제품을 직접 조립하며 배웁니다. 출장은 분기마다 한 번이며 첫해에는 항상 선배와 함께 갑니다. 전공과 경력은 보지 않습니다. 야근 수당은 연봉과 별도로 지급하고 외국어 수업 비용도 지원합니다.
    requirements: |
      - 영어로 업무 대화가 가능한 분
      - Excel 사용이 가능한 분
  - title: Sustainability Reporting Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 2400000, period: month }
    durationMonths: 4
    days: { posted: -25, deadline: 26, start: 50 }
    description: |
      European buyers now ask for the carbon footprint of every kilogram of nickel that we sell. Our present figure rests on industry averages, and we want one that rests on our own meters.

      ## What you will do
      - Trace one batch from the scrapyard to the shipping drum
      - Collect electricity, water and transport figures for each step
      - Build the calculation so that an auditor can follow every cell
      - Point out the two changes that would cut the most

      ## Language
      You report in English to our head of compliance. Korean helps on the factory floor, and a colleague will interpret if you have none.
    requirements: |
      - Studying environmental science or chemical engineering
      - Excel, and a course in life-cycle assessment
