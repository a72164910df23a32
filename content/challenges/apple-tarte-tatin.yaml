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
allergens: [milk, wheat]
technique:
    name: Making a caramel
    explanation: Sugar grows richer as it darkens, then bitter. Colour and smell tell you when to stop better than a clock.
    reflection_question: What colour was your caramel when you stopped it, and would you go darker?
ingredients:
    - {id: pastry, name: all-butter puff pastry, quantity: 320, unit: g, preparation: 'thawed if frozen, and kept cold'}
    - {id: flour, name: plain flour, american_name: all-purpose flour, note: for dusting}
    - id: apples
      name: firm eating apples
      american_name: firm apples
      quantity: 1.1
      unit: kg
      note: such as Braeburn
    - id: sugar
      name: white caster sugar
      american_name: superfine sugar
      quantity: 140
      unit: g
      volume: {quantity: 0.67, unit: cup}
    - {id: water, name: water, quantity: 3, unit: tbsp}
    - id: butter
      name: unsalted butter
      quantity: 60
      unit: g
      volume: {quantity: 4, unit: tbsp}
      preparation: cubed and left to soften
    - {id: salt, name: fine salt, quantity: 0.25, unit: tsp}
    - {id: creme-fraiche, name: crème fraîche, note: to serve}
swaps:
    - ingredient_id: apples
      text: Firm pears work too. They soften sooner, so check them halfway through the simmer.
    - ingredient_id: creme-fraiche
      text: Serve with soured cream or thick plain yoghurt.
equipment:
    - {id: skillet, name: 25 cm (10 in) ovenproof skillet}
    - {id: rolling-pin, name: Rolling pin}
    - {id: peeler, name: Peeler}
    - {id: knife, name: Knife and board}
    - {id: wooden-spoon, name: Long wooden spoon}
    - {id: saucer, name: White saucer}
    - {id: forks, name: Two forks}
    - {id: plate, name: Rimmed plate wider than the skillet}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: cut-pastry
      text: Roll the pastry 3 mm / ⅛ in thick on a floured surface. Cut a round a little wider than the skillet. Prick it all over with a fork and keep it in the fridge.
      step_ingredients:
          - {ingredient_id: pastry}
          - {ingredient_id: flour}
    - id: prepare-apples
      text: Peel, quarter and core the apples. Set the butter, salt and saucer by the hob now, as caramel goes from ready to burnt in seconds.
      step_ingredients:
          - {ingredient_id: apples}
          - {ingredient_id: butter}
          - {ingredient_id: salt}
    - id: dissolve-sugar
      text: Hot sugar burns badly, so from here on never touch or taste it. Stir the sugar and water in the skillet over low heat until clear. The next two steps come fast, so read ahead now.
      timer_seconds: 180
      timer_label: Dissolve the sugar
      step_ingredients:
          - {ingredient_id: sugar}
          - {ingredient_id: water}
    - id: cook-caramel
      text: Boil over medium heat, swirling, not stirring. Take it off the heat the moment it smells of toffee and a drop spooned onto the saucer is amber, whatever the timer says.
      image: apple-tarte-tatin-caramel.jpg
      image_description: Three pans of caramel. Pale straw is too early. Clear amber, like the drop on the saucer, is ready. Near black and smoking is burnt.
      timer_seconds: 360
      timer_label: Watch the caramel
    - id: add-butter
      text: Stand back, as it will foam and spit. Still off the heat, stir in the butter and salt straight away, until glossy.
      step_ingredients:
          - {ingredient_id: butter}
          - {ingredient_id: salt}
    - id: simmer-apples
      text: It may spit again, so ease the apples in with the spoon. Simmer over medium heat, turning them, until they bend slightly and the juices are syrupy. Any hard caramel will melt. Turn off the heat.
      timer_seconds: 900
      timer_label: Simmer the apples
      step_ingredients:
          - {ingredient_id: apples}
    - id: arrange-apples
      text: Heat the oven to 200 °C / 400 °F (fan 180 °C / 350 °F). While it heats, use forks to pack the hot apples in tight rings, rounded side down, and let the steam die away.
      timer_seconds: 1200
      timer_label: Cool the apples
    - id: bake-tart
      text: Lay the pastry on top, tuck in its edge with the spoon and cut a few slits. The handle will get hot enough to burn, so use oven gloves from now on. Bake until puffed, crisp and deep golden brown.
      timer_seconds: 2100
      timer_label: Bake the tart
    - id: rest-tart
      text: Turn off the oven and lift the skillet out with oven gloves. Rest it while the caramel thickens, but no longer or it will stick. Then run a knife round the edge.
      timer_seconds: 600
      timer_label: Rest the tart
    - id: invert-tart
      text: Hot caramel can run out, so keep the gloves on and cover your arms. Clamp the plate over the skillet and flip both away from you. Lift off the skillet and serve warm with crème fraîche.
      step_ingredients:
          - {ingredient_id: creme-fraiche}
