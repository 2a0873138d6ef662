name: Juniper Ridge Robotics
type: company
city: Pittsburgh
region: PA
country: US
timeZone: America/New_York
currency: USD
about: Juniper Ridge builds crawling robots that inspect bridges, dams and water mains, so that people do not have to hang from ropes. It designs and assembles them in one Pittsburgh workshop.
listings:
  - title: Software Engineering Intern
    kind: internship
    workMode: onsite
    pay: { amount: 42, period: hour }
    durationMonths: 3
    days: { posted: -1, deadline: 55, start: 140 }
    description: |
      One bridge inspection produces 80,000 photos. Engineers review them in our web app, and they would like to jump from a crack to the same crack two years ago.

      ## Your twelve weeks
      - Build that comparison view, from the database query to the keyboard shortcuts
      - Get every change reviewed, and review your mentor's in return
      - Demo it to a county bridge engineer and fix what she dislikes

      ## Housing and visas
      We provide a furnished room ten minutes from the shop and pay for your trip here. International students are welcome, and we sponsor visas for interns who return full time.
    requirements: |
      - Pursuing a bachelor's degree, graduating between December {year} and June {year+1}
      - Python or TypeScript; React helps
  - title: C++ Developer, Motion Control
    kind: job
    workMode: onsite
    pay: { min: 105000, max: 122000, period: year }
    days: { posted: -13, deadline: 85 }
    description: |
      Our crawler holds on to steel with magnetic wheels, 150 feet above a river. Your code decides what it does when one wheel meets a rivet.

      ## What you will own
      - The traction controller, which runs a thousand times a second
      - A simulator that replays every slip recorded in the field
      - The checklist that a release must pass on our indoor test girder

      ## The team
      You join five engineers and spend about one week a quarter on site, watching operators use what you wrote. Health coverage starts on your first day. We will sponsor H-1B visas for this position.
    requirements: |
      - A bachelor's degree and 2 years of experience, or a master's degree and 1 year of experience
      - Modern C++ on Linux; ROS is useful
  - title: Mechanical Engineering Co-op
    kind: internship
    workMode: onsite
    pay: { amount: 25.5, period: hour }
    durationMonths: 6
    days: { posted: -21, deadline: 33, start: 110 }
    description: |
      Our pipe robot leaks. It takes on only a teaspoon after eight hours under pressure, but that is enough to fog the camera. We would like a co-op student to fix it for good.

      ## What you will do
      - Take apart returned units and record where the water got in
      - Design three new seals and machine the prototypes yourself
      - Build a rig that tests them overnight
      - Release drawings to our supplier

      ## The shop
      You will be trained on the mill, the lathe and the pressure tank, and can use them for your own projects on Fridays. We are not able to sponsor visas for co-op positions.
    requirements: |
      - Two completed years of a mechanical engineering program
      - SolidWorks or similar CAD
  - title: Field Robotics Technician, Federal Dams
    kind: job
    workMode: onsite
    locations: [{ city: Denver, region: CO, country: US }]
    pay: { min: 29, max: 34, period: hour }
    days: { posted: -6, deadline: 47 }
    description: |
      Drive a truck and two robots to some of the most remote concrete in the West. Crews of three inspect spillways and intake tunnels from April to October, and rebuild equipment in winter.

      ## On a job
      - Rig the tether, pilot the robot and log what it sees
      - Replace a motor or a connector on the tailgate
      - Check the day's data before leaving the site

      ## Travel
      Expect ten days out and four days home, with overtime, your own motel room and a daily meal allowance. Because the sites are federal facilities, applicants must be U.S. citizens. We pay for confined-space certification.
    requirements: |
      - A technical diploma or military training in electronics
      - A clean driving record
  - title: Computer Vision Research Intern
    kind: internship
    workMode: hybrid
    pay: { amount: 9200, period: month }
    durationMonths: 4
    days: { posted: -15, deadline: 72, start: 140 }
    description: |
      A hairline crack and a cobweb look alike from one angle. We have six million labeled images, many of the same spot under different lighting, and nobody has yet used that.

      ## Possible directions
      - Recover surface depth from the robot's four switchable lamps
      - Measure crack growth between visits to a tenth of a millimeter
      - Teach the detector to say when it does not know

      ## Publishing
      You choose the direction with our two research scientists and have eight GPUs to yourself. We expect a paper, and will release the data that it needs. Visa sponsorship is available for this internship.
    requirements: |
      - Enrolled in a PhD program in computer vision or a related field
      - PyTorch and OpenCV
  - title: Embedded C Engineer, New Grad
    kind: job
    workMode: onsite
    pay: { min: 92000, max: 101000, period: year }
    days: { posted: -4, deadline: 100, start: 170 }
    description: |
      Each robot has seven microcontrollers and no reset button within reach. You will write the firmware that keeps them talking through 1,000 feet of wet cable.

      ## First projects
      - Bring up the new battery board, with the engineer who drew it at the next bench
      - Make updates safe to interrupt at any byte
      - Track down a bus error that appears only below freezing

      ## How we interview
      Bring something that you built, working or not, and we will spend an hour on it with an oscilloscope. There are no whiteboard puzzles. Candidates must be authorized to work in the United States.
    requirements: |
      - A bachelor's degree in electrical or computer engineering, class of {year}
      - 0–1 years of experience with C on microcontrollers
