id: creme-brulee
week_date: 2026-12-12
title: Crème brûlée
summary: Learn to bake a silky custard in a water bath.
hero_image: creme-brulee.jpg
difficulty: hard
active_minutes: 30
total_minutes: 370
servings: 4
tags: [dessert, eggs, baking, vegetarian]
allergens: [egg, milk]
technique:
    name: Baking in a water bath
    explanation: Water never passes boiling point, so it shields the edges while the centre of the custard slowly sets.
    reflection_question: How much did the custards wobble when they came out, and how did they set?
ingredients:
    - id: vanilla
      name: vanilla pods
      singular_name: vanilla pod
      american_name: vanilla beans
      american_singular_name: vanilla bean
      quantity: 1
      unit: piece
      preparation: split lengthways
    - id: cream
      name: double cream
      american_name: heavy cream
      quantity: 400
      unit: ml
      volume: {quantity: 1.67, unit: cup}
    - {id: milk, name: whole milk, quantity: 100, unit: ml, volume: {quantity: 7, unit: tbsp}}
    - id: egg-yolks
      name: large egg yolks
      singular_name: large egg yolk
      quantity: 5
      unit: piece
      is_indivisible: true
      preparation: separated from the whites
    - id: sugar
      name: caster sugar
      american_name: superfine sugar
      quantity: 90
      unit: g
      volume: {quantity: 7, unit: tbsp}
    - {id: hot-water, name: hot water, note: for the water bath}
    - {id: raspberries, name: raspberries, note: to serve}
swaps:
    - ingredient_id: vanilla
      text: Stir in a teaspoon of vanilla paste or extract for each pod.
equipment:
    - {id: ramekins, name: 175 ml (6 fl oz) ceramic ramekins}
    - {id: roasting-tin, name: Deep metal roasting tin}
    - {id: saucepan, name: Saucepan}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: whisk, name: Whisk}
    - {id: sieve, name: Fine sieve}
    - {id: jug, name: Jug}
    - {id: kettle, name: Kettle}
    - {id: knife, name: Knife and board}
    - {id: spatula, name: Spatula}
    - {id: kitchen-paper, name: Kitchen paper}
    - {id: oven-gloves, name: Oven gloves}
    - {id: blowtorch, name: Kitchen blowtorch or a grill (broiler)}
    - {id: thermometer, name: Thermometer (optional)}
steps:
    - id: heat-oven
      text: Heat the oven to 150 °C / 300 °F (fan 130 °C / 265 °F). Stand a ramekin for each person in the roasting tin. Boil a full kettle now, so it has cooled a little by the time you need it.
    - id: infuse-cream
      text: Put the cream and milk in the saucepan. Scrape in the vanilla seeds and add the pod. Warm over medium heat until steaming, not boiling. Take it off the heat and start the timer.
      timer_seconds: 600
      timer_label: Infuse the cream
      step_ingredients:
          - {ingredient_id: vanilla}
          - {ingredient_id: cream}
          - {ingredient_id: milk}
    - id: temper-yolks
      text: Whisk the yolks in the bowl with this share of the sugar until smooth, not frothy. The rest is for the tops. So that the yolks do not scramble, keep stirring as you trickle in the warm cream.
      step_ingredients:
          - {ingredient_id: egg-yolks}
          - {ingredient_id: sugar, quantity: 50}
    - id: strain-custard
      text: Sieve the custard into the jug and spoon off any foam. Divide it between the ramekins.
    - id: fill-water-bath
      text: Wearing oven gloves, set the tin on the oven shelf. Pour in hot water to halfway up the ramekins, keeping it out of the custard.
      image: creme-brulee-water-bath.jpg
      image_description: A roasting tin cut away from the side. Water pours in beside the ramekins of custard and reaches halfway up them.
      step_ingredients:
          - {ingredient_id: hot-water}
    - id: bake-custard
      text: Close the oven and bake. When the timer ends, nudge the tin with a gloved hand. The edges should be set and the centres wobble like jelly, at about 77 °C / 170 °F. If they ripple, give them 5 more minutes.
      timer_seconds: 2100
      timer_label: Bake the custard
    - id: cool-custard
      text: Turn off the oven. The water can scald, so wear oven gloves, keep them dry and hold the tin level as you take it out. Lift the ramekins out on the spatula and cool them until barely warm.
      timer_seconds: 3000
      timer_label: Cool the custard
    - id: chill-custard
      text: Cover and chill until firm, or for up to 2 days. Then blot the tops with kitchen paper and stand them in the dried tin. If you have no blowtorch, heat the grill (broiler) to its highest.
      timer_seconds: 14400
      timer_label: Chill the custard
    - id: caramelise-sugar
      text: Clear away anything that can catch fire, and never touch melted sugar. Coat the tops with the rest of the sugar. Torch them in circles until deep amber, or set them close under the hot grill (broiler) and keep watch.
      timer_seconds: 120
      timer_label: Check the sugar
      step_ingredients:
          - {ingredient_id: sugar, quantity: 40}
    - id: set-caramel
      text: Turn off the torch or grill. The tin and ramekins are hot, so move them only with oven gloves. Leave them while the caramel hardens. When it clicks under a spoon, serve with the raspberries.
      timer_seconds: 300
      timer_label: Let the caramel set
      step_ingredients:
          - {ingredient_id: raspberries}
