id: buttermilk-pancakes
week_date: 2026-11-28
title: Buttermilk pancakes
summary: Learn to fold a batter lightly for tall, tender pancakes.
hero_image: buttermilk-pancakes.jpg
difficulty: easy
active_minutes: 35
total_minutes: 45
servings: 4
tags: [brunch, vegetarian]
allergens: [egg, milk, wheat]
technique:
    name: Folding a batter
    explanation: Stirring builds gluten and knocks out gas. A few light folds leave the batter lumpy and the pancakes tall.
    reflection_question: How lumpy did you dare leave the batter, and how tall did they rise?
ingredients:
    - {id: butter, name: unsalted butter, quantity: 60, unit: g, volume: {quantity: 4, unit: tbsp}}
    - id: flour
      name: plain flour
      american_name: all-purpose flour
      quantity: 250
      unit: g
      volume: {quantity: 2, unit: cup}
    - {id: sugar, name: caster sugar, american_name: superfine sugar, quantity: 2, unit: tbsp}
    - {id: baking-powder, name: baking powder, quantity: 2, unit: tsp}
    - {id: bicarbonate-of-soda, name: bicarbonate of soda, american_name: baking soda, quantity: 0.5, unit: tsp}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - {id: buttermilk, name: buttermilk, quantity: 400, unit: ml, volume: {quantity: 1.67, unit: cup}}
    - {id: eggs, name: large eggs, singular_name: large egg, quantity: 2, unit: piece, is_indivisible: true}
    - {id: oil, name: vegetable oil, quantity: 2, unit: tsp}
    - id: blueberries
      name: blueberries
      quantity: 150
      unit: g
      volume: {quantity: 1, unit: cup}
      preparation: rinsed
    - {id: maple-syrup, name: maple syrup, note: to serve}
swaps:
    - ingredient_id: buttermilk
      text: Make up the same amount from two parts plain yoghurt and one part milk.
    - ingredient_id: blueberries
      text: Use sliced banana or any soft berry.
equipment:
    - {id: frying-pan, name: Large non-stick frying pan}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: jug, name: Large jug}
    - {id: whisk, name: Whisk}
    - {id: large-spoon, name: Large spoon}
    - {id: spatula, name: Spatula}
    - {id: baking-tray, name: Baking tray}
    - {id: kitchen-paper, name: Kitchen paper}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: melt-butter
      text: Put the tray in the oven at 100 °C / 200 °F (fan 80 °C / 175 °F). Melt this share of the butter in the frying pan over low heat, then take it off the heat. The rest is for serving.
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
      text: 'Empty the jug into the bowl. Fold with the large spoon: cut down the middle, lift and turn over. Stop as soon as the dry flour is gone. Leave the lumps.'
      image: buttermilk-pancakes-folding.jpg
      image_description: A bowl of thick, lumpy batter with no dry flour. An arrow shows the spoon cutting through the middle and sweeping back round the side.
    - id: rest-batter
      text: Do not stir the batter again, or you will knock out the air. Rest it until it is thick and dotted with bubbles.
      timer_seconds: 600
      timer_label: Rest the batter
    - id: heat-pan
      text: Wipe this share of the oil over the cool pan with kitchen paper. Set it over medium heat until a drop of batter sizzles gently.
      timer_seconds: 120
      timer_label: Heat the pan
      step_ingredients:
          - {ingredient_id: oil, quantity: 1}
    - id: cook-first-side
      text: Spoon in a few rounds about 10 cm / 4 in wide, well apart. Cook until the edges look dry and the bubbles on top start to burst. Lower the heat if they darken before that.
      timer_seconds: 150
      timer_label: Cook the first side
    - id: cook-second-side
      text: Flip once with the spatula, without pressing. Cook until golden underneath and springy in the middle, with no wet batter inside.
      timer_seconds: 90
      timer_label: Cook the second side
    - id: cook-remaining-batter
      text: The tray is hot, so use oven gloves as you move the pancakes onto it to keep warm. Repeat steps 7 and 8 until the batter is gone, with a few drops of the remaining oil for each batch.
      step_ingredients:
          - {ingredient_id: oil, quantity: 1}
    - id: serve
      text: Turn off the hob and oven. Stack the pancakes and top with the rest of the butter, the blueberries and maple syrup.
      step_ingredients:
          - {ingredient_id: butter, quantity: 15}
          - {ingredient_id: blueberries}
          - {ingredient_id: maple-syrup}
