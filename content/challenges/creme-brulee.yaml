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
ingredients:
    - {id: vanilla, name: vanilla pods, singular_name: vanilla pod, quantity: 1, unit: piece, note: split lengthways}
    - {id: cream, name: double cream, quantity: 400, unit: ml}
    - {id: milk, name: whole milk, quantity: 100, unit: ml}
    - {id: egg-yolks, name: large egg yolks, singular_name: large egg yolk, quantity: 5, unit: piece}
    - {id: sugar, name: caster sugar, quantity: 90, unit: g}
    - {id: hot-water, name: hot water, note: for the water bath}
    - {id: raspberries, name: raspberries, note: to serve}
equipment:
    - {id: ramekins, name: 175 ml (6 fl oz) ramekins}
    - {id: roasting-tin, name: Deep roasting tin}
    - {id: saucepan, name: Saucepan}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: whisk, name: Whisk}
    - {id: sieve, name: Fine sieve}
    - {id: jug, name: Jug}
    - {id: blowtorch, name: Kitchen blowtorch}
    - {id: thermometer, name: Thermometer (optional)}
steps:
    - id: heat-oven
      text: Heat the oven to 150 °C / 300 °F, or 130 °C / 265 °F with a fan. Stand a ramekin for each person in the roasting tin.
    - id: infuse-cream
      text: Scrape the vanilla seeds into the cream and milk, and add the pod. Heat until steaming, not boiling. Leave off the heat to infuse.
      timer_seconds: 600
      timer_label: Infuse the cream
      step_ingredients:
          - {ingredient_id: vanilla}
          - {ingredient_id: cream}
          - {ingredient_id: milk}
    - id: temper-yolks
      text: Whisk the yolks and sugar until smooth, not frothy. Trickle in the warm cream, stirring all the time so the yolks do not scramble.
      step_ingredients:
          - {ingredient_id: egg-yolks}
          - {ingredient_id: sugar, quantity: 50}
    - id: strain-custard
      text: Sieve the custard into the jug and skim off any foam. Share it between the ramekins.
    - id: fill-water-bath
      text: Set the tin on the oven shelf. Pour in hot, not boiling, water to halfway up the ramekins, keeping it out of the custard.
      step_ingredients:
          - {ingredient_id: hot-water}
    - id: bake-custard
      text: Bake until the edges are set and the centres wobble like jelly, at about 77 °C / 170 °F. If they ripple, check again in 5 minutes.
      timer_seconds: 2100
      timer_label: Bake the custard
    - id: cool-custard
      text: Wearing oven gloves, take out the tin and keep it level. Lift the ramekins from the hot water and cool them until barely warm.
      timer_seconds: 3000
      timer_label: Cool the custard
    - id: chill-custard
      text: Cover and chill until cold and firm right through. They keep in the fridge for up to 2 days.
      timer_seconds: 14400
      timer_label: Chill the custard
    - id: caramelise-sugar
      text: Blot the tops dry and coat evenly with sugar. On a heatproof surface, circle the blowtorch over them until bubbling and deep amber.
      step_ingredients:
          - {ingredient_id: sugar, quantity: 40}
    - id: set-caramel
      text: Hot caramel burns, so leave it to harden. When it clicks under a spoon, serve with the raspberries.
      timer_seconds: 300
      timer_label: Let the caramel set
      step_ingredients:
          - {ingredient_id: raspberries}
