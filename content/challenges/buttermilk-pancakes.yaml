id: buttermilk-pancakes
week_date: 2026-11-28
title: Buttermilk pancakes
summary: Learn to fold a batter lightly for tall, tender pancakes.
hero_image: buttermilk-pancakes.jpg
difficulty: easy
active_minutes: 30
total_minutes: 40
servings: 4
tags: [brunch, vegetarian]
ingredients:
    - {id: butter, name: unsalted butter, quantity: 60, unit: g}
    - {id: flour, name: plain flour, quantity: 250, unit: g}
    - {id: sugar, name: caster sugar, quantity: 2, unit: tbsp}
    - {id: baking-powder, name: baking powder, quantity: 2, unit: tsp}
    - {id: bicarbonate-of-soda, name: bicarbonate of soda, quantity: 0.5, unit: tsp}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - {id: buttermilk, name: buttermilk, quantity: 400, unit: ml}
    - {id: eggs, name: large eggs, singular_name: large egg, quantity: 2, unit: piece}
    - {id: oil, name: vegetable oil, quantity: 2, unit: tsp}
    - {id: blueberries, name: blueberries, quantity: 150, unit: g}
    - {id: maple-syrup, name: maple syrup, note: to serve}
equipment:
    - {id: frying-pan, name: Large non-stick frying pan}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: jug, name: Jug}
    - {id: whisk, name: Whisk}
    - {id: spatula, name: Spatula}
    - {id: baking-tray, name: Baking tray}
steps:
    - id: melt-butter
      text: Put a tray in the oven at 100 °C / 200 °F. Melt the butter in the frying pan over low heat, then let it cool a little.
      step_ingredients:
          - {ingredient_id: butter, quantity: 45}
    - id: mix-dry-ingredients
      text: Whisk the flour, sugar, baking powder, bicarbonate of soda and salt thoroughly in the bowl.
      step_ingredients:
          - {ingredient_id: flour}
          - {ingredient_id: sugar}
          - {ingredient_id: baking-powder}
          - {ingredient_id: bicarbonate-of-soda}
          - {ingredient_id: salt}
    - id: mix-wet-ingredients
      text: Beat the buttermilk and eggs in the jug until no streaks of yolk remain. Whisk in the melted butter.
      step_ingredients:
          - {ingredient_id: buttermilk}
          - {ingredient_id: eggs}
    - id: fold-batter
      text: Pour this into the flour and fold, lifting from the bottom of the bowl. Stop as soon as the dry flour is gone. Leave the lumps.
    - id: rest-batter
      text: Rest the batter until it is thick and dotted with bubbles. Do not stir it again, or you will knock out the air.
      timer_seconds: 600
      timer_label: Rest the batter
    - id: heat-pan
      text: Wipe the pan with a thin film of oil and set it over medium heat. It is ready when a drop of water sizzles gently.
      timer_seconds: 120
      timer_label: Heat the pan
      step_ingredients:
          - {ingredient_id: oil}
    - id: cook-first-side
      text: Spoon in rounds about 10 cm / 4 in wide, well apart. Cook until the edges look dry and the bubbles on top start to burst.
      timer_seconds: 150
      timer_label: Cook the first side
    - id: cook-second-side
      text: Flip once, without pressing. Cook until golden underneath and springy in the middle, with no wet batter inside.
      timer_seconds: 90
      timer_label: Cook the second side
    - id: cook-remaining-batter
      text: Keep them warm in the oven while you cook the rest. Lower the heat if they darken before the bubbles burst.
    - id: serve
      text: Stack the pancakes and top with the remaining butter, the blueberries and maple syrup.
      step_ingredients:
          - {ingredient_id: butter, quantity: 15}
          - {ingredient_id: blueberries}
          - {ingredient_id: maple-syrup}
