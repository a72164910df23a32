id: tarka-dal
week_date: 2026-12-05
title: Tarka dal
summary: Learn to temper whole spices in hot ghee.
hero_image: tarka-dal.jpg
difficulty: easy
active_minutes: 25
total_minutes: 50
servings: 4
tags: [vegetarian, weeknight, soup]
allergens: [milk, mustard]
technique:
    name: Tempering spices
    explanation: Much of a spice's flavour dissolves in fat, not water. Seconds in hot ghee draw it out for the whole pot.
    reflection_question: What did you hear and smell when the spices were ready?
ingredients:
    - id: lentils
      name: split red lentils
      quantity: 250
      unit: g
      volume: {quantity: 1.33, unit: cup}
      preparation: rinsed well
    - {id: water, name: water for the lentils, quantity: 1, unit: l}
    - {id: turmeric, name: ground turmeric, quantity: 0.75, unit: tsp}
    - {id: ginger, name: fresh ginger, quantity: 1, unit: tbsp, preparation: peeled and grated}
    - {id: tomatoes, name: tomatoes, singular_name: tomato, quantity: 2, unit: piece, preparation: chopped}
    - id: rice
      name: basmati rice
      quantity: 280
      unit: g
      volume: {quantity: 1.5, unit: cup}
      preparation: rinsed well
    - {id: rice-water, name: water for the rice, quantity: 480, unit: ml, volume: {quantity: 2, unit: cup}}
    - {id: salt, name: fine salt, quantity: 1, unit: tsp}
    - {id: lemon-juice, name: lemon juice, quantity: 1, unit: tbsp}
    - {id: hot-water, name: hot water, note: for thinning}
    - {id: ghee, name: ghee, quantity: 3, unit: tbsp}
    - {id: mustard-seeds, name: black mustard seeds, quantity: 1, unit: tsp}
    - {id: cumin-seeds, name: cumin seeds, quantity: 1.5, unit: tsp}
    - id: garlic
      name: garlic cloves
      singular_name: garlic clove
      quantity: 4
      unit: piece
      is_indivisible: true
      preparation: thinly sliced
    - id: dried-chillies
      name: dried red chillies
      singular_name: dried red chilli
      american_name: dried red chiles
      american_singular_name: dried red chile
      quantity: 3
      unit: piece
      is_indivisible: true
      preparation: slit open
    - {id: chilli-powder, name: Kashmiri chilli powder, american_name: Kashmiri chile powder, quantity: 0.5, unit: tsp}
    - id: coriander
      name: fresh coriander
      american_name: cilantro
      quantity: 3
      unit: tbsp
      preparation: roughly chopped
swaps:
    - ingredient_id: ghee
      text: Use sunflower oil to make the dal vegan.
    - ingredient_id: chilli-powder
      text: Use sweet paprika.
    - ingredient_id: rice
      text: Serve with flatbreads (wheat) and skip the rice in step 2.
equipment:
    - {id: saucepan, name: Large saucepan with lid}
    - {id: rice-pan, name: Medium saucepan with tight lid}
    - {id: small-skillet, name: Small skillet}
    - {id: sieve, name: Sieve}
    - {id: kettle, name: Kettle}
    - {id: whisk, name: Whisk}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: grater, name: Fine grater}
    - {id: knife, name: Knife and board}
steps:
    - id: boil-lentils
      text: Boil the lentils in their water in the large pan. Skim the foam. Add the turmeric, ginger and tomatoes. Simmer on low, lid ajar. Start the timer and go on to the rice.
      timer_seconds: 1500
      timer_label: Simmer the lentils
      step_ingredients:
          - {ingredient_id: lentils}
          - {ingredient_id: water}
          - {ingredient_id: turmeric}
          - {ingredient_id: ginger}
          - {ingredient_id: tomatoes}
    - id: simmer-lentils
      text: Stir the lentils now and then. Bring the rice and its water to the boil in the other pan. Cover, turn to the lowest heat and start the timer. Once the water is gone, leave it covered, off the heat.
      timer_seconds: 720
      timer_label: Cook the rice
      step_ingredients:
          - {ingredient_id: rice}
          - {ingredient_id: rice-water}
    - id: whisk-dal
      text: When the lentils have fallen apart, whisk in the salt and lemon juice. The dal should pour like loose porridge, so add hot water from the kettle if it is stiff. Cover it, off the heat.
      step_ingredients:
          - {ingredient_id: salt}
          - {ingredient_id: lemon-juice}
          - {ingredient_id: hot-water}
    - id: measure-spices
      text: The tarka, spices fried in ghee, takes seconds once it starts. Measure these now and set them by the hob in separate piles.
      step_ingredients:
          - {ingredient_id: mustard-seeds}
          - {ingredient_id: cumin-seeds}
          - {ingredient_id: garlic}
          - {ingredient_id: dried-chillies}
          - {ingredient_id: chilli-powder}
    - id: heat-ghee
      text: Water makes hot ghee spit, so check that the skillet is dry. Warm the ghee in it over medium heat until a single seed sizzles.
      timer_seconds: 90
      timer_label: Heat the ghee
      step_ingredients:
          - {ingredient_id: ghee}
    - id: temper-seeds
      text: The seeds spit and jump, so stand back. Add the mustard seeds. When they pop, add the cumin and let it sizzle until it smells nutty.
      image: tarka-dal-tempering.jpg
      image_description: Mustard and cumin seeds in a small skillet of golden ghee. Fine bubbles ring the seeds, the cumin is nut brown, and a few mustard seeds jump.
      timer_seconds: 30
      timer_label: Temper the seeds
      step_ingredients:
          - {ingredient_id: mustard-seeds}
          - {ingredient_id: cumin-seeds}
    - id: fry-garlic
      text: Lower the heat and add the garlic and dried chillies. Stir until the garlic is pale gold, then take it straight off the heat. If it blackens, start the tarka again.
      timer_seconds: 60
      timer_label: Fry the garlic
      step_ingredients:
          - {ingredient_id: garlic}
          - {ingredient_id: dried-chillies}
    - id: pour-tarka
      text: The tarka will spit when it meets the dal, so work at arm's length. Swirl in the chilli powder, then pour it all over the dal at once.
      step_ingredients:
          - {ingredient_id: chilli-powder}
    - id: rest-and-serve
      text: Cover the dal, and fluff the rice while the spices infuse. Stir the dal just once, scatter with the coriander and serve with the rice.
      timer_seconds: 120
      timer_label: Rest the dal
      step_ingredients:
          - {ingredient_id: coriander}
