id: mushroom-potstickers
week_date: 2026-11-14
title: Mushroom potstickers
summary: Learn to steam-fry dumplings for crisp bases and tender tops.
hero_image: mushroom-potstickers.jpg
difficulty: hard
active_minutes: 95
total_minutes: 120
servings: 4
tags: [vegan, vegetarian, dumplings]
allergens: [peanut, sesame, soy, wheat]
technique:
    name: Pleating and steam-frying
    explanation: Pleats curve a dumpling so it stands flat. Steam cooks the top, then oil crisps the base as the pan dries.
    reflection_question: How did your last pleats compare with your first, and did the bases crisp?
ingredients:
    - id: flour
      name: plain flour
      american_name: all-purpose flour
      quantity: 200
      unit: g
      volume: {quantity: 1.67, unit: cup}
    - {id: hot-water, name: just-boiled water, quantity: 120, unit: ml, volume: {quantity: 0.5, unit: cup}}
    - {id: oil, name: vegetable oil, quantity: 3, unit: tbsp}
    - id: mushrooms
      name: chestnut mushrooms
      american_name: cremini mushrooms
      quantity: 350
      unit: g
      preparation: finely chopped
    - id: cabbage
      name: Chinese leaf cabbage
      american_name: napa cabbage
      quantity: 150
      unit: g
      volume: {quantity: 2, unit: cup}
      preparation: finely chopped
    - id: garlic
      name: garlic cloves
      singular_name: garlic clove
      quantity: 2
      unit: piece
      is_indivisible: true
      preparation: grated
    - {id: ginger, name: fresh ginger, quantity: 1, unit: tbsp, preparation: peeled and grated}
    - id: spring-onions
      name: spring onions
      singular_name: spring onion
      american_name: scallions
      american_singular_name: scallion
      quantity: 4
      unit: piece
      preparation: thinly sliced
    - {id: soy-sauce, name: light soy sauce, american_name: regular soy sauce, quantity: 4, unit: tbsp}
    - {id: sesame-oil, name: toasted sesame oil, quantity: 2, unit: tsp}
    - {id: cornflour, name: cornflour, american_name: cornstarch, quantity: 2, unit: tsp}
    - {id: dusting-flour, name: extra flour, note: for dusting}
    - {id: cold-water, name: cold water, note: for sealing and steaming}
    - {id: vinegar, name: rice vinegar, quantity: 2, unit: tbsp}
    - {id: chilli-oil, name: chilli oil, american_name: chili oil, note: 'to taste, can hold peanuts'}
    - {id: sesame-seeds, name: sesame seeds, quantity: 1, unit: tsp}
swaps:
    - ingredient_id: chilli-oil
      text: Chilli oil can hold peanuts. To avoid them, use plain chilli flakes.
    - ingredient_id: flour
      text: Buy round dumpling wrappers, 6 for each person, and skip the dough. Some contain egg.
equipment:
    - {id: frying-pan, name: 28 cm (11 in) non-stick pan with lid}
    - {id: mixing-bowl, name: Mixing bowl and fork}
    - {id: small-bowl, name: Small bowl}
    - {id: rolling-pin, name: Rolling pin}
    - {id: knife, name: Knife and board}
    - {id: grater, name: Fine grater}
    - {id: spatula, name: Spatula}
    - {id: plate, name: Large plate}
    - {id: kettle, name: Kettle}
    - {id: jug, name: Jug}
    - {id: tea-towel, name: Tea towel}
steps:
    - id: knead-dough
      text: The water scalds, so stir it into the flour with the fork. Once cool enough to touch, knead for about 6 minutes, until smooth and supple. Cover with a damp towel, start the timer and make the filling while it rests.
      timer_seconds: 1800
      timer_label: Rest the dough
      step_ingredients:
          - {ingredient_id: flour}
          - {ingredient_id: hot-water}
    - id: fry-filling
      text: Fry the mushrooms, cabbage and ginger in this share of the oil over medium-high heat, stirring, until dry and browning. Turn off the heat.
      timer_seconds: 720
      timer_label: Fry the filling
      step_ingredients:
          - {ingredient_id: oil, quantity: 1}
          - {ingredient_id: mushrooms}
          - {ingredient_id: cabbage}
          - {ingredient_id: ginger}
    - id: cool-filling
      text: Stir in the garlic, then the sesame oil, cornflour and this share of the spring onions and soy sauce. Spread on the plate. While it cools, wash the pan.
      timer_seconds: 1200
      timer_label: Cool the filling
      step_ingredients:
          - {ingredient_id: garlic}
          - {ingredient_id: sesame-oil}
          - {ingredient_id: cornflour}
          - {ingredient_id: spring-onions, quantity: 3}
          - {ingredient_id: soy-sauce, quantity: 1.5}
    - id: roll-wrappers
      text: Cut the rested dough into 6 pieces for each person, about the size of a cherry tomato. Dust with flour and roll into thin 9 cm / 3½ in rounds. Keep them under the damp towel.
      step_ingredients:
          - {ingredient_id: dusting-flour}
    - id: fill-wrappers
      text: Put a heaped teaspoon of filling in the centre of a wrapper, leaving a finger-wide border. Dampen the rim with water, fold it in half and pinch only at the top.
      step_ingredients:
          - {ingredient_id: cold-water}
    - id: pleat-dumplings
      text: Pleat the front edge towards the middle from each side, pressing it onto the back to seal. Stand it on a floured board, then fill and pleat the rest.
      image: mushroom-potstickers-pleating.jpg
      image_description: 'Three stages: filling on a round wrapper, the wrapper pinched at the top with one side pleated towards the middle, and the sealed dumpling.'
    - id: fry-bases
      text: If the dumplings will not fit with gaps, cook them in batches and divide the rest of the oil between those. Warm the oil in the dry pan over medium heat. Stand the dumplings in it and fry until the bases are pale gold.
      timer_seconds: 180
      timer_label: Fry the bases
      step_ingredients:
          - {ingredient_id: oil, quantity: 2}
    - id: steam-dumplings
      text: The oil will spit, so hold the lid as a shield. Pour in water 5 mm / ¼ in deep. Cover and steam until the wrappers look translucent.
      timer_seconds: 360
      timer_label: Steam the dumplings
      step_ingredients:
          - {ingredient_id: cold-water}
    - id: crisp-bases
      text: Mind the steam as you uncover, and let the water boil away. When bubbling turns to crackling, fry until the bases are deep gold, then lift them out. Repeat steps 7 to 9 for each batch.
      timer_seconds: 240
      timer_label: Crisp the bases
    - id: serve
      text: Check the chilli oil for peanuts. Mix it with the vinegar and the rest of the soy sauce as a dip. Top the dumplings with the seeds and the rest of the spring onions.
      step_ingredients:
          - {ingredient_id: chilli-oil}
          - {ingredient_id: vinegar}
          - {ingredient_id: soy-sauce, quantity: 2.5}
          - {ingredient_id: spring-onions, quantity: 1}
          - {ingredient_id: sesame-seeds}
