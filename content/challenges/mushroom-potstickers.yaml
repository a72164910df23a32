id: mushroom-potstickers
week_date: 2026-11-14
title: Mushroom potstickers
summary: Learn to steam-fry dumplings for crisp bases and tender tops.
hero_image: mushroom-potstickers.jpg
difficulty: hard
active_minutes: 80
total_minutes: 105
servings: 4
tags: [vegan, vegetarian, dumplings]
ingredients:
    - {id: flour, name: plain flour, quantity: 200, unit: g, note: plus extra for dusting}
    - {id: hot-water, name: just-boiled water, quantity: 120, unit: ml}
    - {id: oil, name: vegetable oil, quantity: 3, unit: tbsp}
    - {id: mushrooms, name: chestnut mushrooms, quantity: 350, unit: g, note: finely chopped}
    - {id: cabbage, name: Chinese leaf cabbage, quantity: 150, unit: g, note: finely chopped}
    - {id: garlic, name: garlic cloves, singular_name: garlic clove, quantity: 2, unit: piece, note: grated}
    - {id: ginger, name: grated ginger, quantity: 1, unit: tbsp}
    - id: spring-onions
      name: spring onions
      singular_name: spring onion
      quantity: 4
      unit: piece
      note: thinly sliced
    - {id: soy-sauce, name: light soy sauce, quantity: 4, unit: tbsp}
    - {id: sesame-oil, name: toasted sesame oil, quantity: 2, unit: tsp}
    - {id: cornflour, name: cornflour, quantity: 2, unit: tsp}
    - {id: cold-water, name: cold water, note: for steaming}
    - {id: vinegar, name: rice vinegar, quantity: 2, unit: tbsp}
    - {id: chilli-oil, name: chilli oil, note: to taste}
    - {id: sesame-seeds, name: sesame seeds, quantity: 1, unit: tsp}
equipment:
    - {id: frying-pan, name: Large non-stick pan with lid}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: rolling-pin, name: Rolling pin}
    - {id: knife, name: Knife}
    - {id: spatula, name: Spatula}
    - {id: tea-towel, name: Tea towel}
steps:
    - id: knead-dough
      text: Stir the hot water into the flour. Once it is cool enough to touch, knead until smooth and supple. Cover and leave it to rest.
      timer_seconds: 360
      timer_label: Knead the dough
      step_ingredients:
          - {ingredient_id: flour}
          - {ingredient_id: hot-water}
    - id: fry-filling
      text: Fry the mushrooms and cabbage in the oil over medium-high heat until dry and browning. Add the garlic and ginger for the last minute.
      timer_seconds: 720
      timer_label: Fry the filling
      step_ingredients:
          - {ingredient_id: oil, quantity: 1}
          - {ingredient_id: mushrooms}
          - {ingredient_id: cabbage}
          - {ingredient_id: garlic}
          - {ingredient_id: ginger}
    - id: cool-filling
      text: Off the heat, stir in the spring onions, soy sauce, sesame oil and cornflour. Spread on a plate to cool fully. Wash and dry the pan.
      timer_seconds: 1200
      timer_label: Cool the filling
      step_ingredients:
          - {ingredient_id: spring-onions, quantity: 3}
          - {ingredient_id: soy-sauce, quantity: 1.5}
          - {ingredient_id: sesame-oil}
          - {ingredient_id: cornflour}
    - id: roll-wrappers
      text: Cut the dough into pieces the size of a cherry tomato. Dust with flour and roll into thin 9 cm / 3½ in rounds. Cover with a damp towel.
    - id: fill-wrappers
      text: Spoon filling into the centre of a wrapper, leaving a finger-wide border. Dampen the rim, fold it over and pinch only at the top.
    - id: pleat-dumplings
      text: Pleat the front edge towards the middle from each side, pressing it onto the back to seal. Stand it on a floured board and shape the rest.
    - id: fry-bases
      text: Warm the oil over medium heat. Stand the dumplings in it, in batches if crowded, and fry until the bases are pale gold.
      timer_seconds: 180
      timer_label: Fry the bases
      step_ingredients:
          - {ingredient_id: oil, quantity: 2}
    - id: steam-dumplings
      text: Using the lid as a shield against spitting oil, pour in water 5 mm / ¼ in deep. Cover and steam until the wrappers look translucent.
      timer_seconds: 360
      timer_label: Steam the dumplings
      step_ingredients:
          - {ingredient_id: cold-water}
    - id: crisp-bases
      text: Uncover and let the water boil away. When bubbling turns to crackling, fry until the bases are deep gold and lift cleanly.
      timer_seconds: 240
      timer_label: Crisp the bases
    - id: serve
      text: Mix the soy sauce, vinegar and chilli oil for dipping. Scatter the dumplings with spring onion and sesame seeds, and serve hot.
      step_ingredients:
          - {ingredient_id: soy-sauce, quantity: 2.5}
          - {ingredient_id: vinegar}
          - {ingredient_id: chilli-oil}
          - {ingredient_id: spring-onions, quantity: 1}
          - {ingredient_id: sesame-seeds}
