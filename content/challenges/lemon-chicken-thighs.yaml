id: lemon-chicken-thighs
week_date: 2026-11-21
title: Lemon chicken thighs
summary: Learn to turn the browned bits into a glossy pan sauce.
hero_image: lemon-chicken-thighs.jpg
difficulty: medium
active_minutes: 35
total_minutes: 50
servings: 4
tags: [chicken, one-pan, weeknight]
ingredients:
    - {id: chicken, name: chicken thighs, quantity: 1, unit: kg, note: 'bone in, skin on'}
    - {id: lemons, name: unwaxed lemons, singular_name: unwaxed lemon, quantity: 2, unit: piece}
    - {id: salt, name: fine salt, quantity: 1, unit: tsp}
    - {id: olive-oil, name: olive oil, quantity: 1, unit: tbsp}
    - {id: shallots, name: shallots, singular_name: shallot, quantity: 2, unit: piece, note: finely chopped}
    - {id: garlic, name: garlic cloves, singular_name: garlic clove, quantity: 3, unit: piece, note: thinly sliced}
    - {id: thyme, name: thyme sprigs, singular_name: thyme sprig, quantity: 4, unit: piece}
    - {id: stock, name: low-salt chicken stock, quantity: 300, unit: ml}
    - {id: butter, name: unsalted butter, quantity: 40, unit: g, note: 'cold, cubed'}
    - {id: parsley, name: chopped parsley, quantity: 2, unit: tbsp}
    - {id: black-pepper, name: black pepper, note: to taste}
equipment:
    - {id: skillet, name: Large ovenproof skillet}
    - {id: knife, name: Knife}
    - {id: tongs, name: Tongs}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: thermometer, name: Meat thermometer}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: prepare-lemons
      text: Heat the oven to 200 °C / 400 °F. Cut thin slices from the middle of each lemon, then squeeze the ends and keep the juice.
      step_ingredients:
          - {ingredient_id: lemons}
    - id: season-chicken
      text: Pat the chicken very dry with kitchen paper and salt it all over. Wash your hands and anything the raw meat touched.
      step_ingredients:
          - {ingredient_id: chicken}
          - {ingredient_id: salt}
    - id: brown-skin
      text: Warm the oil over medium heat and lay the thighs in, skin down. Leave them until the skin is deep gold and lifts without sticking.
      timer_seconds: 720
      timer_label: Brown the skin
      step_ingredients:
          - {ingredient_id: olive-oil}
    - id: roast-chicken
      text: Turn skin up and move the pan to the oven. Roast until the thickest part, clear of the bone, reads at least 74 °C / 165 °F.
      timer_seconds: 900
      timer_label: Roast the chicken
    - id: rest-chicken
      text: The handle is hot, so wear an oven glove from now on. Rest the chicken on a clean plate. Spoon off most of the fat, keeping the browned bits.
    - id: soften-shallots
      text: Over medium heat, stir the shallots, garlic and thyme in the pan until soft and fragrant.
      timer_seconds: 180
      timer_label: Soften the shallots
      step_ingredients:
          - {ingredient_id: shallots}
          - {ingredient_id: garlic}
          - {ingredient_id: thyme}
    - id: deglaze-pan
      text: Pour in the stock and scrape up every browned bit. Boil until it has reduced by half and the spoon leaves a brief trail.
      timer_seconds: 300
      timer_label: Reduce the sauce
      step_ingredients:
          - {ingredient_id: stock}
    - id: add-lemon
      text: Add the lemon slices and the juices from the plate. Simmer until the slices just soften.
      timer_seconds: 60
      timer_label: Simmer the lemon
    - id: finish-sauce
      text: Off the heat, swirl in the cold butter bit by bit until the sauce is glossy and coats a spoon. Add lemon juice and pepper to taste.
      step_ingredients:
          - {ingredient_id: butter}
          - {ingredient_id: black-pepper}
    - id: serve
      text: Return the chicken skin up, so it stays crisp. Scatter with parsley and serve. Do not boil the sauce again, or it will split.
      step_ingredients:
          - {ingredient_id: parsley}
