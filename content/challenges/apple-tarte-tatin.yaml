id: apple-tarte-tatin
week_date: 2026-10-24
title: Apple tarte Tatin
summary: Learn to judge a caramel by its colour and smell.
hero_image: apple-tarte-tatin.jpg
difficulty: hard
active_minutes: 50
total_minutes: 115
servings: 6
tags: [dessert, baking, vegetarian]
ingredients:
    - {id: pastry, name: all-butter puff pastry, quantity: 320, unit: g, note: cold}
    - {id: flour, name: plain flour, note: for dusting}
    - {id: apples, name: firm eating apples, quantity: 1.1, unit: kg, note: such as Braeburn}
    - {id: sugar, name: white caster sugar, quantity: 140, unit: g}
    - {id: water, name: water, quantity: 3, unit: tbsp}
    - {id: butter, name: unsalted butter, quantity: 60, unit: g, note: 'soft, cubed'}
    - {id: salt, name: fine salt, quantity: 0.25, unit: tsp}
    - {id: creme-fraiche, name: crème fraîche, note: to serve}
equipment:
    - {id: skillet, name: 25 cm / 10 in ovenproof skillet}
    - {id: rolling-pin, name: Rolling pin}
    - {id: peeler, name: Peeler}
    - {id: knife, name: Knife}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: plate, name: Large rimmed plate}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: cut-pastry
      text: Roll the pastry 3 mm / ⅛ in thick on a floured surface. Cut a round a little wider than the pan. Prick it all over and keep it in the fridge.
      step_ingredients:
          - {ingredient_id: pastry}
          - {ingredient_id: flour}
    - id: prepare-apples
      text: Peel, quarter and core the apples. Have the butter and salt ready by the hob, as caramel burns in seconds.
      step_ingredients:
          - {ingredient_id: apples}
          - {ingredient_id: butter}
          - {ingredient_id: salt}
    - id: dissolve-sugar
      text: Stir the sugar and water in the pan over low heat until clear. From here on, never touch or taste it, as hot sugar burns badly.
      timer_seconds: 180
      timer_label: Dissolve the sugar
      step_ingredients:
          - {ingredient_id: sugar}
          - {ingredient_id: water}
    - id: cook-caramel
      text: Boil over medium heat, swirling but never stirring. Stop once it smells of toffee and a drop on a white plate is amber, whatever the timer says.
      timer_seconds: 360
      timer_label: Watch the caramel
    - id: add-butter
      text: Take it straight off the heat and stir in the butter and salt until glossy. Stand back, as it will foam and spit.
      step_ingredients:
          - {ingredient_id: butter}
          - {ingredient_id: salt}
    - id: simmer-apples
      text: Ease in the apples and simmer over medium heat, turning, until they bend slightly and the juices are syrupy. Any hard caramel will melt.
      timer_seconds: 900
      timer_label: Simmer the apples
    - id: arrange-apples
      text: Off the heat, use forks to pack the apples in tight rings, rounded side down. Let the steam die away. Heat the oven to 200 °C / 400 °F.
      timer_seconds: 1200
      timer_label: Cool the apples
    - id: bake-tart
      text: Lay the pastry on top, tuck in its edge with a spoon and cut a few slits. Bake until puffed, crisp and deep golden brown.
      timer_seconds: 2100
      timer_label: Bake the tart
    - id: rest-tart
      text: Lift the pan out with oven gloves and rest it while the caramel settles and thickens. Run a knife round the edge.
      timer_seconds: 600
      timer_label: Rest the tart
    - id: invert-tart
      text: With gloves on and arms covered, clamp the plate over the pan and flip it away from you. Beware of hot caramel. Serve warm with crème fraîche.
      step_ingredients:
          - {ingredient_id: creme-fraiche}
