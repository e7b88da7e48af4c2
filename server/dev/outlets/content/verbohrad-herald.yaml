name: Verbohrad Herald
language: en
logo: star
feedFormat: atom
fullTextInFeed: true
articles:
  - slug: evening-clinics
    age: -1h30m
    rubric: health
    illustration: heart-dawn
    tags: [Healthcare]
    title: Four clinics will stay open until 10 p.m.
    summary: A trial cut unnecessary ambulance calls by 11 per cent.
    body: |
      Family doctors and paediatricians will work an evening shift from Monday, aimed at people who put off appointments because they cannot leave work.

      Vaccinations and blood tests will be available too. Patients can book online or at reception, and two of the clinics have English-speaking staff.

      The city will pay doctors a supplement and plans to extend the hours to every district if demand holds through spring.

  - slug: substation-completed
    age: 18m
    rubric: economy
    illustration: pylon-dawn
    tags: [Energy, Infrastructure]
    title: New substation to power 40,000 more homes on Verbohrad’s left bank
    summary: Engineers finished the sheltered facility in five months, half the time planned.
    body: |
      Three housing estates, a hospital and a pumping station will be connected to the new substation over the coming weeks, the regional grid operator said.

      Until now the whole left bank relied on a single line built fifty years ago. On cold evenings it ran so close to its limit that dispatchers had to switch off neighbourhoods in turn.

      Residents will get three days’ notice of the changeover, which should interrupt supply for no more than twenty minutes. The old facility will be kept as a reserve.

  - slug: letters-play
    age: 5h52m
    rubric: culture
    illustration: theatre-dawn
    tags: [Theatre]
    title: A play made of strangers’ letters is the season’s hardest ticket
    summary: Actors draw envelopes at random, so no two performances match.
    body: |
      The city’s drama theatre asked residents for old correspondence and received 900 items, from a century-old marriage proposal to a shopping list with an apology on the back.

      Forty made it into the production. The only scenery is a wall of mailboxes rescued from a house on River Street, and the only music is hummed by the cast.

      Friday shows have English surtitles. A tour of the region begins in spring, adding one local letter at every stop.

  - slug: column-rebuilding
    age: 8h7m
    rubric: opinion
    illustration: bridge-mint
    tags: [Reconstruction, Column]
    title: What a railing taught me about rebuilding
    summary: People do not want their city improved beyond recognition.
    body: |
      I came to Verbohrad as an engineer, and I was one of those who proposed glass panels for the Old Bridge. They were lighter, cheaper and easier to clean. Nine thousand people signed a petition against them.

      At the hearing a woman showed me three wedding photographs: her grandmother’s, her mother’s and her own. The same cast-iron leaves ran behind all three couples.

      We recast the railing. It added one per cent to the cost, and it is the only part of the bridge anyone has ever thanked me for.

  - slug: council-budget
    age: 8h41m
    rubric: politics
    tags: [Budget, City council]
    title: Council passes budget after nine-hour debate over reserve fund
    summary: Schools and public transport receive more than half of the money.
    body: |
      Thirty-eight of 54 councillors backed the 9.4 billion hryvnia plan late in the evening, after the mayor’s group accepted an opposition amendment.

      Under the compromise, whatever remains in the emergency reserve by September will go to hospitals automatically. A proposed fountain was dropped without discussion.

      For the first time the budget will also be published as open data, so that residents can follow spending street by street.

  - slug: night-train
    age: 10h1m
    rubric: lifestyle
    illustration: tram-sunset
    tags: [Travel, Transport]
    title: A first-timer’s weekend in Verbohrad, by tram
    summary: One day ticket, two river banks and rather a lot of poppy-seed cake.
    body: |
      Start at the station and take the number seven, which passes almost everything worth seeing. Get off at Town Hall Square before ten, while the bakers at the market still have something to sell.

      Spend the afternoon on Castle Hill, where potters’ workshops open their yards to visitors. The local history museum is small, free on Sundays and unexpectedly funny.

      Cross the river at sunset for the best view of the old town. Install the city app before you go: it shows the nearest shelter and works offline.

  - slug: cup-semifinal
    age: 12h19m
    rubric: sport
    illustration: football-dawn
    tags: [Football]
    title: Teenage defender heads Verba into the cup semi-final
    summary: The debutant scored in the fourth minute of added time.
    body: |
      Verba came from behind to beat Hirnyk 2–1 and reach the last four for the first time in eleven years. The visitors had led since the first half and rarely looked troubled.

      Danylo Kruk levelled with a free kick before Tymko Ozernyi, 19, ignored instructions to stay back and met the final corner of the match.

      His coach said afterwards that the player would be fined one box of pastries for indiscipline and would start again on Sunday.

  - slug: student-satellite
    age: 13h2m
    rubric: technology
    illustration: rocket-dusk
    tags: [Space, Science]
    title: Loaf-sized student satellite sends home its first pictures
    summary: Verba-1 is designed to spot drought two weeks before farmers can.
    body: |
      The spacecraft made contact on its first pass over the city, through an antenna on the roof of a student dormitory. Its batteries and camera are working as expected.

      Near-infrared images reveal crops that are short of water before they turn yellow. The polytechnic will publish the maps every week, free of charge.

      The mission should last two years. Sixty students worked on it, and several postponed graduation to see the launch.

  - slug: tool-library
    age: 15h34m
    rubric: society
    illustration: books-day
    tags: [Community, Libraries]
    title: The library that lends drills, tents and a telescope
    summary: Membership in Yasnohir has doubled in three months.
    body: |
      Residents donated most of the 150 objects on the new shelves, which anyone with a library card can borrow for a week. The fruit dryer has the longest waiting list.

      Nothing has gone missing so far, and a stepladder came back freshly painted. Librarians slip a book on a related subject into every bag.

      Five other towns have asked for a copy of the rules, which fit on a single page.

  - slug: demining-fields
    age: 20h32m
    rubric: war
    illustration: drone-day
    tags: [Demining, Drones]
    title: Drone surveys help sappers clear 2,000 hectares of farmland
    summary: Fields that lay idle for three seasons will be sown this spring.
    body: |
      Clearance teams in Sribnopil have cut the time needed to check a field from a month to a week by mapping it from the air first. Every signal is still verified by hand.

      More than 400 explosive items were removed. Farmers who had been paying rent on land they could not enter say they will start with barley, which tolerates neglected soil.

      Tree lines remain dangerous, and rescuers urge people to stay behind the red signs and report anything suspicious.

  - slug: beaver-dam
    age: 52h43m
    rubric: regions
    illustration: mountains-dawn
    tags: [Wildlife, Environment]
    title: Beavers finish a dam that officials spent five years planning
    summary: Inspectors have examined the structure and found no faults.
    body: |
      The project was meant to bring water back to dried-out meadows near Solovyine. While the permits were pending, a family of beavers blocked the stream thirty metres from the approved site.

      Water in nearby wells has risen by almost a metre, herons have returned, and the peat bog did not catch fire for the first time in years.

      The council will spend the money it saved on a boardwalk for visitors.

  - slug: river-treaty
    age: 63h4m
    rubric: world
    illustration: globe-day
    tags: [Diplomacy, Climate]
    title: Five nations sign Aurela water treaty after nine years of talks
    summary: The pact sets drought quotas and opens river data to the public.
    body: |
      The agreement, signed in Velland, obliges each country to warn its neighbours before releasing water from reservoirs and limits withdrawals in dry years.

      Disputes will go to a panel of hydrologists rather than to diplomats. Negotiators said the breakthrough came when delegations spent a week travelling down the river on the same boat.

      All five parliaments must ratify the text. The closest vote is expected in Castelia, where half the harvest depends on irrigation.
