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
ingredients:
    - {id: spaghetti, name: spaghetti, quantity: 200, unit: g, note: ideally bronze-cut}
    - {id: pecorino, name: Pecorino Romano, quantity: 100, unit: g, note: at room temperature}
    - {id: peppercorns, name: black peppercorns, quantity: 1.5, unit: tsp}
    - {id: water, name: water, quantity: 1.5, unit: l}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
equipment:
    - {id: saucepan, name: Wide saucepan}
    - {id: frying-pan, name: Large frying pan}
    - {id: grater, name: Fine grater}
    - {id: pestle-and-mortar, name: Pestle and mortar}
    - {id: mixing-bowl, name: Mixing bowl}
    - {id: tongs, name: Tongs}
    - {id: ladle, name: Ladle}
steps:
    - id: boil-water
      text: Bring the water and salt to the boil. It is shallow on purpose, as starchier water makes a smoother sauce.
      step_ingredients:
          - {ingredient_id: water}
          - {ingredient_id: salt}
    - id: grate-cheese
      text: Grate the pecorino into the bowl as finely as you can. Coarse shreds clump before they melt.
      step_ingredients:
          - {ingredient_id: pecorino, quantity: 90}
    - id: toast-pepper
      text: Crush the peppercorns coarsely. Toast them in the dry frying pan over medium heat until fragrant, then turn off the heat.
      timer_seconds: 60
      timer_label: Toast the pepper
      step_ingredients:
          - {ingredient_id: peppercorns}
    - id: boil-spaghetti
      text: Boil the spaghetti until bendy but still chalky inside, about 3 minutes short of the packet time. Do not drain it.
      timer_seconds: 420
      timer_label: Boil the spaghetti
      step_ingredients:
          - {ingredient_id: spaghetti}
    - id: transfer-spaghetti
      text: Ladle some pasta water into a mug to cool. Lift the spaghetti into the frying pan and add enough hot pasta water to cover the base.
    - id: finish-spaghetti
      text: Toss over medium heat until the pasta is just tender and sits in a little silky liquid. Add more pasta water if the pan dries.
      timer_seconds: 180
      timer_label: Finish the spaghetti
    - id: make-cheese-paste
      text: Take the pan off the heat to cool, or the cheese will clump. Meanwhile, mash the pecorino to a thick paste with splashes from the mug.
      timer_seconds: 90
      timer_label: Let the pan cool
    - id: emulsify-sauce
      text: Still off the heat, add the paste and toss briskly. Loosen with splashes from the mug until a glossy cream coats every strand.
      timer_seconds: 60
      timer_label: Toss until creamy
    - id: serve
      text: Twirl onto warm plates and grate the remaining pecorino on top. Eat at once, as the sauce thickens quickly.
      step_ingredients:
          - {ingredient_id: pecorino, quantity: 10}
