id: rosemary-focaccia
week_date: 2026-12-26
title: Rosemary focaccia
summary: Learn to let a cold overnight rise do the kneading.
hero_image: rosemary-focaccia.jpg
difficulty: medium
active_minutes: 25
total_minutes: 965
servings: 8
tags: [bread, baking, vegan, vegetarian]
allergens: [wheat]
technique:
    name: A slow, cold rise
    explanation: Given a night in the fridge, wet dough builds its own gluten while the yeast slowly adds flavour.
    reflection_question: How bubbly was the dough by morning, and how open was the crumb?
ingredients:
    - id: flour
      name: strong white bread flour
      american_name: bread flour
      quantity: 500
      unit: g
      volume: {quantity: 4, unit: cup}
    - {id: yeast, name: fast-action dried yeast, american_name: instant yeast, quantity: 1.5, unit: tsp}
    - {id: salt, name: fine salt, quantity: 1.5, unit: tsp}
    - {id: water, name: lukewarm water, quantity: 400, unit: ml, volume: {quantity: 1.67, unit: cup}}
    - {id: olive-oil, name: olive oil, quantity: 5, unit: tbsp, note: extra virgin}
    - {id: rosemary, name: fresh rosemary leaves, quantity: 2, unit: tbsp}
    - {id: flaky-salt, name: flaky sea salt, quantity: 1, unit: tsp}
swaps:
    - ingredient_id: flour
      text: Plain (all-purpose) flour gives a softer crumb. Hold back a tenth of the water.
    - ingredient_id: rosemary
      text: Use thyme, or press in pitted olives.
equipment:
    - {id: mixing-bowl, name: Large bowl with cover}
    - {id: scales, name: Kitchen scales or measuring cups}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: baking-tin, name: 23 × 33 cm (9 × 13 in) metal tin}
    - {id: baking-paper, name: Baking paper}
    - {id: tea-towel, name: Tea towel}
    - {id: cup, name: Small cup}
    - {id: spatula, name: Spatula}
    - {id: wire-rack, name: Wire rack}
    - {id: knife, name: Bread knife}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: mix-dough
      text: Stir the flour, yeast and fine salt together in the bowl. Mix in the water until no dry flour is left. Cover the sticky dough and let it rest.
      timer_seconds: 1800
      timer_label: Rest the dough
      step_ingredients:
          - {ingredient_id: flour}
          - {ingredient_id: yeast}
          - {ingredient_id: salt}
          - {ingredient_id: water}
    - id: fold-dough
      text: With a wet hand, stretch an edge of the dough up and fold it over. Work round the bowl until it feels smooth and pulls back.
    - id: rise-overnight
      text: Turn the dough in this share of the oil and cover tightly. Leave it in the fridge overnight, until bubbly and nearly doubled. Up to a day longer is fine.
      image: rosemary-focaccia-rise.jpg
      image_description: A glass bowl from the side. At night the dough is low and smooth. By morning it has nearly doubled and is full of bubbles.
      timer_seconds: 43200
      timer_label: Overnight rise
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 1}
    - id: fill-tin
      text: Line the tin with baking paper and spread this share of the oil over it. Tip in the dough, turn it to coat and ease it towards the corners.
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 2}
    - id: prove-dough
      text: Stretch a damp towel over the tin, clear of the dough. Leave it somewhere warm until it is puffy and nearly fills the tin. A cold kitchen can add an hour. It finishes rising in the next step, while the oven heats.
      timer_seconds: 7800
      timer_label: Prove in the tin
    - id: heat-oven
      text: While the dough finishes rising, set a shelf low in the oven and heat it to 220 °C / 425 °F (fan 200 °C / 400 °F). The dough is ready when it fills the tin and wobbles when shaken.
      timer_seconds: 1200
      timer_label: Heat the oven
    - id: dimple-dough
      text: Toss the rosemary with the rest of the oil in the cup, and tip both over the dough. Press your fingertips right down to the tin, all over. Sprinkle with the flaky salt.
      step_ingredients:
          - {ingredient_id: rosemary}
          - {ingredient_id: olive-oil, quantity: 2}
          - {ingredient_id: flaky-salt}
    - id: bake-focaccia
      text: Bake uncovered until the top is deep gold. Wearing oven gloves, lift a corner with the spatula to check that the base is crisp and browned.
      timer_seconds: 1500
      timer_label: Bake the focaccia
    - id: cool-focaccia
      text: The tin and its oil are hot, so keep the gloves on. Turn off the oven. Lift the bread onto the rack and slide the paper away, so the base stays crisp. Cut it while just warm.
      timer_seconds: 900
      timer_label: Cool on the rack
