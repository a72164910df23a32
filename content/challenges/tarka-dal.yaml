id: tarka-dal
week_date: 2026-12-05
title: Tarka dal
summary: Learn to temper whole spices in hot ghee.
hero_image: tarka-dal.jpg
difficulty: easy
active_minutes: 20
total_minutes: 45
servings: 4
tags: [vegetarian, weeknight, soup]
ingredients:
    - {id: lentils, name: split red lentils, quantity: 250, unit: g}
    - {id: water, name: water, quantity: 1, unit: l}
    - {id: turmeric, name: ground turmeric, quantity: 0.75, unit: tsp}
    - {id: ginger, name: fresh ginger, quantity: 15, unit: g, note: grated}
    - {id: tomatoes, name: tomatoes, singular_name: tomato, quantity: 2, unit: piece, note: chopped}
    - {id: salt, name: fine salt, quantity: 1, unit: tsp}
    - {id: lemon-juice, name: lemon juice, quantity: 1, unit: tbsp}
    - {id: ghee, name: ghee, quantity: 3, unit: tbsp, note: or sunflower oil}
    - {id: mustard-seeds, name: black mustard seeds, quantity: 1, unit: tsp}
    - {id: cumin-seeds, name: cumin seeds, quantity: 1.5, unit: tsp}
    - {id: garlic, name: garlic cloves, singular_name: garlic clove, quantity: 4, unit: piece, note: thinly sliced}
    - id: dried-chillies
      name: dried red chillies
      singular_name: dried red chilli
      quantity: 3
      unit: piece
      note: slit open
    - {id: chilli-powder, name: Kashmiri chilli powder, quantity: 0.5, unit: tsp, note: or paprika}
    - {id: coriander, name: fresh coriander, quantity: 10, unit: g, note: roughly chopped}
    - {id: rice, name: cooked rice or flatbreads, note: to serve}
equipment:
    - {id: saucepan, name: Large saucepan with lid}
    - {id: small-skillet, name: Small skillet}
    - {id: sieve, name: Sieve}
    - {id: whisk, name: Whisk}
    - {id: grater, name: Fine grater}
    - {id: knife, name: Knife}
steps:
    - id: boil-lentils
      text: Rinse the lentils well. Bring them to the boil in the measured water and skim off the foam.
      step_ingredients:
          - {ingredient_id: lentils}
          - {ingredient_id: water}
    - id: simmer-lentils
      text: Add the turmeric, ginger and tomatoes. Simmer gently with the lid ajar, stirring now and then, until the lentils fall apart.
      timer_seconds: 1500
      timer_label: Simmer the lentils
      step_ingredients:
          - {ingredient_id: turmeric}
          - {ingredient_id: ginger}
          - {ingredient_id: tomatoes}
    - id: whisk-dal
      text: Whisk in the salt and lemon juice. The dal should pour like loose porridge, so add hot water if it is stiff. Cover it, off the heat.
      step_ingredients:
          - {ingredient_id: salt}
          - {ingredient_id: lemon-juice}
    - id: measure-spices
      text: The tarka takes seconds once it starts, so measure the spices and garlic now and set them by the hob.
      step_ingredients:
          - {ingredient_id: mustard-seeds}
          - {ingredient_id: cumin-seeds}
          - {ingredient_id: garlic}
          - {ingredient_id: dried-chillies}
          - {ingredient_id: chilli-powder}
    - id: heat-ghee
      text: Warm the ghee in the skillet over medium heat until a seed sizzles in it.
      timer_seconds: 90
      timer_label: Heat the ghee
      step_ingredients:
          - {ingredient_id: ghee}
    - id: temper-seeds
      text: Add the mustard seeds. When they pop, add the cumin and let it sizzle for a few seconds, until it smells nutty.
      step_ingredients:
          - {ingredient_id: mustard-seeds}
          - {ingredient_id: cumin-seeds}
    - id: fry-garlic
      text: Lower the heat and add the garlic and dried chillies. Stir until the garlic is pale gold. If it blackens, start the tarka again.
      timer_seconds: 60
      timer_label: Fry the garlic
      step_ingredients:
          - {ingredient_id: garlic}
          - {ingredient_id: dried-chillies}
    - id: pour-tarka
      text: Off the heat, swirl in the chilli powder. Pour it all over the dal at once, at arm's length, as it will spit.
      step_ingredients:
          - {ingredient_id: chilli-powder}
    - id: rest-and-serve
      text: Cover and let the spices infuse. Stir just once, scatter with coriander and serve with rice or flatbreads.
      timer_seconds: 120
      timer_label: Rest the dal
      step_ingredients:
          - {ingredient_id: coriander}
          - {ingredient_id: rice}
