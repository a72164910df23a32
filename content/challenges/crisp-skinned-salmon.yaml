id: crisp-skinned-salmon
week_date: 2027-01-09
title: Crisp-skinned salmon
summary: Learn to pan-sear fish until the skin crackles.
hero_image: crisp-skinned-salmon.jpg
difficulty: medium
active_minutes: 25
total_minutes: 50
servings: 2
tags: [fish, weeknight]
ingredients:
    - id: salmon
      name: skin-on salmon fillets
      singular_name: skin-on salmon fillet
      quantity: 2
      unit: piece
      note: scales removed
    - {id: potatoes, name: new potatoes, quantity: 350, unit: g, note: halved}
    - {id: salt, name: fine salt, quantity: 1.5, unit: tsp}
    - {id: green-beans, name: green beans, quantity: 160, unit: g, note: trimmed}
    - {id: butter, name: unsalted butter, quantity: 30, unit: g}
    - {id: dill, name: dill, quantity: 5, unit: g, note: roughly chopped}
    - {id: sunflower-oil, name: sunflower oil, quantity: 1, unit: tbsp}
    - {id: lemon, name: lemons, singular_name: lemon, quantity: 0.5, unit: piece, note: cut into wedges}
    - {id: black-pepper, name: black pepper, note: to taste}
equipment:
    - {id: skillet, name: Heavy skillet}
    - {id: fish-slice, name: Fish slice}
    - {id: saucepan, name: Saucepan with lid}
    - {id: colander, name: Colander}
    - {id: kitchen-paper, name: Kitchen paper}
    - {id: knife, name: Knife}
    - {id: thermometer, name: Thermometer (optional)}
steps:
    - id: dry-skin
      text: Pat the salmon very dry. Chill it uncovered on a plate, skin up, low in the fridge. Wash your hands and carry on while it dries.
      timer_seconds: 1200
      timer_label: Dry the skin
      step_ingredients:
          - {ingredient_id: salmon}
    - id: simmer-potatoes
      text: Cover the potatoes with cold salted water and bring to the boil. Start the timer and simmer until almost tender.
      timer_seconds: 600
      timer_label: Simmer the potatoes
      step_ingredients:
          - {ingredient_id: potatoes}
          - {ingredient_id: salt, quantity: 1}
    - id: cook-beans
      text: Add the beans and cook until a knife slips into the potatoes. Drain, toss with butter and dill, and cover to keep warm.
      timer_seconds: 240
      timer_label: Cook the beans
      step_ingredients:
          - {ingredient_id: green-beans}
          - {ingredient_id: butter, quantity: 15}
          - {ingredient_id: dill}
    - id: heat-skillet
      text: Once the skin is dry, heat the oil over medium-high heat until it shimmers. Blot the salmon again and salt it all over.
      timer_seconds: 120
      timer_label: Heat the skillet
      step_ingredients:
          - {ingredient_id: sunflower-oil}
          - {ingredient_id: salt, quantity: 0.5}
    - id: press-fillets
      text: Lay the salmon in skin down, away from you, as the oil may spit. Press it with the fish slice until it stops curling.
      timer_seconds: 30
      timer_label: Press the salmon flat
    - id: crisp-skin
      text: Turn the heat to medium-low and leave it alone. It is ready when the skin lifts freely and the sides are opaque almost to the top.
      timer_seconds: 420
      timer_label: Crisp the skin
    - id: finish-salmon
      text: Turn the salmon and add the butter, keeping it off the skin. Cook until the thickest part flakes and is opaque, or reads 63 °C / 145 °F.
      timer_seconds: 120
      timer_label: Finish the salmon
      step_ingredients:
          - {ingredient_id: butter, quantity: 15}
    - id: rest-and-serve
      text: Rest the salmon on plates, skin up and uncovered. Add the vegetables, lemon and pepper, and spoon the pan butter around it.
      timer_seconds: 120
      timer_label: Rest the salmon
      step_ingredients:
          - {ingredient_id: lemon}
          - {ingredient_id: black-pepper}
