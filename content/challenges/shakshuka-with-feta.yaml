id: shakshuka-with-feta
week_date: 2027-01-02
title: Shakshuka with feta
summary: Learn to poach eggs right in the sauce.
hero_image: shakshuka-with-feta.jpg
difficulty: easy
active_minutes: 20
total_minutes: 35
servings: 4
tags: [eggs, vegetarian, one-pan, brunch]
ingredients:
    - {id: olive-oil, name: olive oil, quantity: 2, unit: tbsp}
    - {id: onion, name: onions, singular_name: onion, quantity: 1, unit: piece, note: thinly sliced}
    - {id: red-pepper, name: red peppers, singular_name: red pepper, quantity: 1, unit: piece, note: thinly sliced}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - {id: garlic, name: garlic cloves, singular_name: garlic clove, quantity: 3, unit: piece, note: finely chopped}
    - {id: paprika, name: smoked paprika, quantity: 2, unit: tsp}
    - {id: chilli-flakes, name: chilli flakes, quantity: 0.25, unit: tsp}
    - {id: tomatoes, name: canned tomatoes, quantity: 800, unit: g, note: chopped}
    - {id: cumin, name: ground cumin, quantity: 1.5, unit: tsp}
    - {id: eggs, name: eggs, singular_name: egg, quantity: 4, unit: piece}
    - {id: feta, name: feta, quantity: 100, unit: g}
    - {id: parsley, name: flat-leaf parsley, quantity: 10, unit: g, note: roughly chopped}
    - {id: black-pepper, name: black pepper, note: to taste}
    - {id: bread, name: crusty bread, note: to serve}
equipment:
    - {id: skillet, name: Skillet with lid}
    - {id: knife, name: Knife}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: cup, name: Small cup}
steps:
    - id: soften-onion
      text: Warm the oil over medium heat. Cook the onion until it is soft and its edges turn gold.
      timer_seconds: 300
      timer_label: Soften the onion
      step_ingredients:
          - {ingredient_id: olive-oil}
          - {ingredient_id: onion}
    - id: soften-pepper
      text: Add the red pepper and salt. Stir now and then, until the strips bend easily.
      timer_seconds: 240
      timer_label: Soften the pepper
      step_ingredients:
          - {ingredient_id: red-pepper}
          - {ingredient_id: salt}
    - id: fry-garlic
      text: Stir in the garlic, paprika and chilli. Keep them moving until they smell sweet and smoky.
      timer_seconds: 60
      timer_label: Fry the garlic
      step_ingredients:
          - {ingredient_id: garlic}
          - {ingredient_id: paprika}
          - {ingredient_id: chilli-flakes}
    - id: simmer-sauce
      text: Add the tomatoes and cumin. Simmer until a spoon leaves a trail in the sauce.
      timer_seconds: 600
      timer_label: Simmer the sauce
      step_ingredients:
          - {ingredient_id: tomatoes}
          - {ingredient_id: cumin}
    - id: add-eggs
      text: Turn the heat to low and press a hollow in the sauce for each egg. Crack each into a cup, then slide it in.
      step_ingredients:
          - {ingredient_id: eggs}
    - id: poach-eggs
      text: Cover and poach until the whites are set and the yolks still wobble. Cook the yolks firm for anyone pregnant, very young or frail.
      timer_seconds: 360
      timer_label: Poach the eggs
    - id: garnish-and-serve
      text: Off the heat, crumble on the feta. Scatter with parsley and black pepper, and serve at once with the bread.
      step_ingredients:
          - {ingredient_id: feta}
          - {ingredient_id: parsley}
          - {ingredient_id: black-pepper}
          - {ingredient_id: bread}
