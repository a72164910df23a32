id: shakshuka-with-feta
week_date: 2027-01-02
title: Shakshuka with feta
summary: Learn to poach eggs right in the sauce.
hero_image: shakshuka-with-feta.jpg
difficulty: easy
active_minutes: 25
total_minutes: 40
servings: 4
tags: [eggs, vegetarian, one-pan, brunch]
allergens: [egg, milk, wheat]
technique:
    name: Poaching in a sauce
    explanation: Hollows in a thick sauce stop the eggs spreading, and steam under the lid sets the whites before the yolks.
    reflection_question: Were the whites set while the yolks still ran, and how long did it take?
ingredients:
    - {id: olive-oil, name: olive oil, quantity: 2, unit: tbsp}
    - {id: onion, name: onions, singular_name: onion, quantity: 1, unit: piece, preparation: thinly sliced}
    - id: red-pepper
      name: red peppers
      singular_name: red pepper
      american_name: red bell peppers
      american_singular_name: red bell pepper
      quantity: 1
      unit: piece
      preparation: deseeded and thinly sliced
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - id: garlic
      name: garlic cloves
      singular_name: garlic clove
      quantity: 3
      unit: piece
      is_indivisible: true
      preparation: finely chopped
    - {id: cumin, name: ground cumin, quantity: 1.5, unit: tsp}
    - {id: paprika, name: smoked paprika, quantity: 2, unit: tsp}
    - {id: chilli-flakes, name: chilli flakes, american_name: red chili flakes, quantity: 0.25, unit: tsp}
    - {id: tomatoes, name: canned chopped tomatoes, american_name: canned diced tomatoes, quantity: 800, unit: g}
    - {id: eggs, name: eggs, singular_name: egg, quantity: 8, unit: piece, is_indivisible: true}
    - {id: feta, name: feta, quantity: 100, unit: g, volume: {quantity: 0.67, unit: cup}, note: labelled vegetarian}
    - id: parsley
      name: flat-leaf parsley
      american_name: Italian parsley
      quantity: 2
      unit: tbsp
      preparation: roughly chopped
    - {id: black-pepper, name: black pepper, note: to taste}
    - {id: bread, name: crusty bread, note: to serve}
swaps:
    - ingredient_id: feta
      text: For a dish without milk, scatter on pitted olives instead.
    - ingredient_id: bread
      text: For a dish without wheat, serve with corn tortillas.
equipment:
    - {id: skillet, name: 30 cm (12 in) skillet with lid}
    - {id: knife, name: Knife and board}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: cup, name: Small cup}
steps:
    - id: soften-onion
      text: Warm the oil in the skillet over medium heat. Cook the onion until it is soft and its edges turn gold.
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
      text: Spices burn fast, so have the tomatoes open. Stir in the garlic, cumin, paprika and chilli. Keep them moving until they smell sweet and smoky.
      timer_seconds: 60
      timer_label: Fry the spices
      step_ingredients:
          - {ingredient_id: garlic}
          - {ingredient_id: cumin}
          - {ingredient_id: paprika}
          - {ingredient_id: chilli-flakes}
    - id: simmer-sauce
      text: The sauce may spit, so add the tomatoes gently. Simmer, stirring now and then, until the spoon leaves a trail.
      timer_seconds: 600
      timer_label: Simmer the sauce
      step_ingredients:
          - {ingredient_id: tomatoes}
    - id: add-eggs
      text: Turn the heat to low and press a hollow in the sauce for each egg. Crack each into the cup, then slide it in. For anyone pregnant, very young or frail, plan to cook the yolks until firm.
      step_ingredients:
          - {ingredient_id: eggs}
    - id: poach-eggs
      text: Cover and poach until the whites are set and the yolks still wobble, or longer for firm yolks. Take it off the heat.
      image: shakshuka-with-feta-poaching.jpg
      image_description: Three eggs in tomato sauce. The first has a clear, raw white. The middle one is ready, with an opaque white and a glossy yolk. The last has a pale, firm yolk.
      timer_seconds: 360
      timer_label: Poach the eggs
    - id: garnish-and-serve
      text: Crumble on the feta. Scatter with parsley and black pepper, and serve at once with the bread.
      step_ingredients:
          - {ingredient_id: feta}
          - {ingredient_id: parsley}
          - {ingredient_id: black-pepper}
          - {ingredient_id: bread}
