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
allergens: [fish, milk]
technique:
    name: Searing fish skin
    explanation: Skin only crisps once it is dry. Pressed flat on hot metal, it browns while it shields the flesh.
    reflection_question: Did the skin lift freely and crackle, and what would you change?
ingredients:
    - id: salmon
      name: skin-on salmon fillets
      singular_name: skin-on salmon fillet
      quantity: 2
      unit: piece
      is_indivisible: true
      note: scaled, each about 150 g / 5 oz and 3 cm / 1¼ in thick
    - {id: potatoes, name: new potatoes, american_name: baby potatoes, quantity: 350, unit: g, preparation: halved}
    - {id: salt, name: fine salt, quantity: 1.5, unit: tsp}
    - id: green-beans
      name: green beans
      quantity: 160
      unit: g
      volume: {quantity: 1.5, unit: cup}
      preparation: trimmed
    - {id: butter, name: unsalted butter, quantity: 30, unit: g, volume: {quantity: 2, unit: tbsp}}
    - {id: dill, name: fresh dill, quantity: 2, unit: tbsp, preparation: roughly chopped}
    - {id: sunflower-oil, name: sunflower oil, quantity: 1, unit: tbsp}
    - {id: lemon, name: lemons, singular_name: lemon, quantity: 0.5, unit: piece, preparation: cut into wedges}
    - {id: black-pepper, name: black pepper, note: to taste}
    - {id: water, name: cold water, note: for the potatoes}
swaps:
    - ingredient_id: salmon
      text: Use slabs of extra-firm tofu (soy) of the same size. Dry and sear them the same way, until crisp on both sides.
      is_vegetarian: true
    - ingredient_id: dill
      text: Use parsley or chives.
equipment:
    - {id: skillet, name: 25 cm (10 in) heavy skillet}
    - {id: fish-slice, name: Fish slice or thin spatula}
    - {id: saucepan, name: Saucepan with lid}
    - {id: colander, name: Colander}
    - {id: plate, name: Plate}
    - {id: kitchen-paper, name: Kitchen paper}
    - {id: knife, name: Knife and board}
    - {id: thermometer, name: Thermometer (optional)}
steps:
    - id: dry-skin
      text: Pat the salmon very dry with kitchen paper. Chill it uncovered on the plate, skin up, low in the fridge. Wash your hands, start the timer and carry on while it dries.
      timer_seconds: 1200
      timer_label: Dry the skin
      step_ingredients:
          - {ingredient_id: salmon}
    - id: simmer-potatoes
      text: Cover the potatoes well with cold water in the saucepan. Add this share of the salt and bring to the boil. Start the timer and simmer until almost tender.
      timer_seconds: 600
      timer_label: Simmer the potatoes
      step_ingredients:
          - {ingredient_id: potatoes}
          - {ingredient_id: water}
          - {ingredient_id: salt, quantity: 1}
    - id: cook-beans
      text: Add the beans and cook until a knife slips into the potatoes. Drain, toss in the saucepan with the dill and this share of the butter, and cover to keep warm.
      timer_seconds: 240
      timer_label: Cook the beans
      step_ingredients:
          - {ingredient_id: green-beans}
          - {ingredient_id: dill}
          - {ingredient_id: butter, quantity: 15}
    - id: heat-skillet
      text: Wet fish makes oil spit, so first blot the salmon again until the skin feels dry. Season it with the rest of the salt. Only then heat the oil in the skillet over medium-high heat, until it shimmers.
      timer_seconds: 120
      timer_label: Heat the skillet
      step_ingredients:
          - {ingredient_id: salt, quantity: 0.5}
          - {ingredient_id: sunflower-oil}
    - id: press-fillets
      text: The oil may spit, so lay the salmon in away from you, skin down. Press it with the fish slice until it stops curling.
      timer_seconds: 30
      timer_label: Press the salmon flat
    - id: crisp-skin
      text: Turn the heat to medium-low and leave it alone. It is ready when the skin lifts freely and the sides are opaque almost to the top.
      image: crisp-skinned-salmon-searing.jpg
      image_description: A salmon fillet in a skillet, seen from the side. The skin beneath is golden, the flesh is pale and opaque, and only the top is still deep orange.
      timer_seconds: 420
      timer_label: Crisp the skin
    - id: finish-salmon
      text: Turn the salmon and add the rest of the butter, keeping it off the skin. Cook until the thickest part flakes and is opaque, or reads 63 °C / 145 °F.
      timer_seconds: 120
      timer_label: Finish the salmon
      step_ingredients:
          - {ingredient_id: butter, quantity: 15}
    - id: rest-and-serve
      text: Turn off the heat. Rest the salmon on clean plates, skin up and uncovered. Add the vegetables, lemon and pepper, and spoon the pan butter around it.
      timer_seconds: 120
      timer_label: Rest the salmon
      step_ingredients:
          - {ingredient_id: lemon}
          - {ingredient_id: black-pepper}
