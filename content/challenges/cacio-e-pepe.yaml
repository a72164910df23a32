id: cacio-e-pepe
week_date: 2026-10-31
title: Cacio e pepe
summary: Learn to emulsify cheese and pasta water into a silky sauce.
hero_image: cacio-e-pepe.jpg
difficulty: medium
active_minutes: 20
total_minutes: 25
servings: 2
tags: [pasta, weeknight]
allergens: [milk, wheat]
technique:
    name: Emulsifying a sauce
    explanation: Starch in the pasta water keeps melting cheese smooth, as long as the pan is warm and not hot.
    reflection_question: Did your sauce turn creamy or clump, and how hot was the pan?
ingredients:
    - {id: spaghetti, name: spaghetti, quantity: 200, unit: g, note: ideally bronze-cut}
    - id: pecorino
      name: Pecorino Romano
      quantity: 100
      unit: g
      preparation: brought to room temperature
      note: in one piece
    - {id: peppercorns, name: black peppercorns, quantity: 1.5, unit: tsp}
    - {id: water, name: water, quantity: 1.5, unit: l}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
swaps:
    - ingredient_id: pecorino
      text: Pecorino Romano and Parmesan are made with animal rennet. Use an Italian-style hard cheese labelled vegetarian.
      is_vegetarian: true
    - ingredient_id: spaghetti
      text: Bucatini or linguine work as well. Go by the time on their packet.
equipment:
    - {id: saucepan, name: Wide saucepan}
    - {id: frying-pan, name: Large frying pan}
    - {id: knife, name: Knife and board}
    - {id: grater, name: Fine grater}
    - {id: pestle-and-mortar, name: Pestle and mortar}
    - {id: mixing-bowl, name: Mixing bowl and fork}
    - {id: tongs, name: Tongs}
    - {id: ladle, name: Ladle}
    - {id: mug, name: Mug}
steps:
    - id: boil-water
      text: Put the water and salt on to boil in the saucepan, and carry on while it heats. It is shallow on purpose, as starchier water makes a smoother sauce.
      step_ingredients:
          - {ingredient_id: water}
          - {ingredient_id: salt}
    - id: grate-cheese
      text: Cut off this share of the pecorino and set the rest aside for serving. Grate the share into the bowl as finely as you can, as coarse shreds clump before they melt.
      step_ingredients:
          - {ingredient_id: pecorino, quantity: 90}
    - id: toast-pepper
      text: Crush the peppercorns coarsely. Toast them in the dry frying pan over medium heat until fragrant, then turn off the heat.
      timer_seconds: 60
      timer_label: Toast the pepper
      step_ingredients:
          - {ingredient_id: peppercorns}
    - id: boil-spaghetti
      text: You will need the pasta water, so do not drain it. Once it boils, stir in the spaghetti. Cook until bendy but still chalky inside, about 3 minutes short of the packet time.
      timer_seconds: 420
      timer_label: Boil the spaghetti
      step_ingredients:
          - {ingredient_id: spaghetti}
    - id: transfer-spaghetti
      text: Turn off the heat. Ladle pasta water into the mug until half full, and set it aside. Lift the spaghetti into the frying pan with the tongs. Ladle in enough water from the saucepan to cover the base.
    - id: finish-spaghetti
      text: Toss over medium heat until the pasta is just tender and sits in a little silky liquid, adding pasta water if it dries. Take the pan off the heat.
      timer_seconds: 180
      timer_label: Finish the spaghetti
    - id: make-cheese-paste
      text: A hot pan makes cheese clump. While it cools, mash the grated pecorino to a thick paste with the fork and small splashes from the mug.
      timer_seconds: 90
      timer_label: Let the pan cool
    - id: emulsify-sauce
      text: Still off the heat, add the paste and toss briskly. Loosen with splashes from the mug until a glossy cream coats every strand.
      image: cacio-e-pepe-sauce.jpg
      image_description: Tongs swirl spaghetti in a frying pan. A smooth, pale cream flecked with pepper coats the strands and pools round them, with no lumps.
      timer_seconds: 60
      timer_label: Toss until creamy
    - id: serve
      text: Twirl onto plates and grate the pecorino that you set aside on top. Eat at once, as the sauce thickens quickly.
      step_ingredients:
          - {ingredient_id: pecorino, quantity: 10}
