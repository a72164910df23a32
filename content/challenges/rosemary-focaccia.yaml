id: rosemary-focaccia
week_date: 2026-12-26
title: Rosemary focaccia
summary: Learn to let a cold overnight rise do the kneading.
hero_image: rosemary-focaccia.jpg
difficulty: medium
active_minutes: 25
total_minutes: 990
servings: 8
tags: [bread, baking, vegan]
ingredients:
    - {id: flour, name: strong white bread flour, quantity: 500, unit: g}
    - {id: yeast, name: fast-action dried yeast, quantity: 1.5, unit: tsp}
    - {id: salt, name: fine salt, quantity: 1.5, unit: tsp}
    - {id: water, name: water, quantity: 400, unit: ml, note: lukewarm}
    - {id: olive-oil, name: olive oil, quantity: 5, unit: tbsp, note: extra virgin}
    - id: rosemary
      name: rosemary sprigs
      singular_name: rosemary sprig
      quantity: 3
      unit: piece
      note: picked into tufts
    - {id: flaky-salt, name: flaky sea salt, quantity: 1, unit: tsp}
equipment:
    - {id: mixing-bowl, name: Large bowl with cover}
    - {id: scales, name: Kitchen scales}
    - {id: baking-tin, name: 23 × 33 cm (9 × 13 in) tin}
    - {id: baking-paper, name: Baking paper}
    - {id: wire-rack, name: Wire rack}
steps:
    - id: mix-dough
      text: Stir the flour, yeast and fine salt together. Mix in the water until no dry flour is left. Cover the sticky dough and let it rest.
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
      text: Turn the dough in oil and cover tightly. Leave it in the fridge overnight, until bubbly and nearly doubled. Up to a day longer is fine.
      timer_seconds: 43200
      timer_label: Overnight rise
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 1}
    - id: fill-tin
      text: Line the tin with baking paper and oil it well. Tip in the dough, turn it to coat and ease it towards the corners.
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 2}
    - id: prove-dough
      text: Cover and leave somewhere warm until the dough fills the tin and wobbles when shaken. A cold kitchen can add an hour.
      timer_seconds: 9000
      timer_label: Prove in the tin
    - id: heat-oven
      text: Set a shelf low in the oven. Heat it to 220 °C / 425 °F, or 200 °C / 400 °F with a fan.
      timer_seconds: 1200
      timer_label: Heat the oven
    - id: dimple-dough
      text: Toss the rosemary in oil and tip both over the dough. Press your fingertips right down to the tin, all over. Sprinkle with flaky salt.
      step_ingredients:
          - {ingredient_id: rosemary}
          - {ingredient_id: olive-oil, quantity: 2}
          - {ingredient_id: flaky-salt}
    - id: bake-focaccia
      text: Bake until the top is deep gold. Lift a corner to check that the base is crisp and browned.
      timer_seconds: 1500
      timer_label: Bake the focaccia
    - id: cool-focaccia
      text: Lift it onto a rack and slide the paper away, so the base stays crisp. Cut it while just warm.
      timer_seconds: 900
      timer_label: Cool on the rack
