id: lemon-chicken-thighs
week_date: 2026-11-21
title: Lemon chicken thighs
summary: Learn to turn the browned bits into a glossy pan sauce.
hero_image: lemon-chicken-thighs.jpg
difficulty: medium
active_minutes: 35
total_minutes: 55
servings: 4
tags: [chicken, one-pan, weeknight]
allergens: [celery, milk]
technique:
    name: Making a pan sauce
    explanation: Stock lifts the savoury browned bits off the pan, boiling thickens it, and cold butter makes it glossy.
    reflection_question: Did your sauce coat the spoon, and how far did you reduce it?
ingredients:
    - {id: chicken, name: chicken thighs, quantity: 1, unit: kg, note: 'bone in, skin on'}
    - {id: lemons, name: unwaxed lemons, singular_name: unwaxed lemon, quantity: 2, unit: piece}
    - {id: salt, name: fine salt, quantity: 1, unit: tsp}
    - {id: olive-oil, name: olive oil, quantity: 1, unit: tbsp}
    - {id: shallots, name: shallots, singular_name: shallot, quantity: 2, unit: piece, preparation: finely chopped}
    - id: garlic
      name: garlic cloves
      singular_name: garlic clove
      quantity: 3
      unit: piece
      is_indivisible: true
      preparation: thinly sliced
    - {id: thyme, name: fresh thyme leaves, quantity: 2, unit: tsp, preparation: picked from the stems}
    - id: stock
      name: low-salt chicken stock
      american_name: low-sodium chicken broth
      quantity: 300
      unit: ml
      volume: {quantity: 1.25, unit: cup}
      note: check the label for allergens
    - id: butter
      name: unsalted butter
      quantity: 40
      unit: g
      volume: {quantity: 3, unit: tbsp}
      preparation: cubed and kept cold
    - {id: parsley, name: fresh parsley, quantity: 2, unit: tbsp, preparation: chopped}
    - {id: black-pepper, name: black pepper, note: to taste}
swaps:
    - ingredient_id: chicken
      text: Use thick cauliflower steaks and twice the oil. Brown one side, turn, and roast until tender. Swap the stock too.
      is_vegetarian: true
    - ingredient_id: stock
      text: Use low-salt vegetable stock.
      is_vegetarian: true
equipment:
    - {id: skillet, name: 30 cm (12 in) ovenproof skillet}
    - {id: knife, name: Knife and board}
    - {id: tongs, name: Tongs}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: cup, name: Small cup}
    - {id: bowl, name: Small heatproof bowl}
    - {id: plate, name: Large plate}
    - {id: kitchen-paper, name: Kitchen paper}
    - {id: thermometer, name: Meat thermometer}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: prepare-lemons
      text: Heat the oven to 200 °C / 400 °F (fan 180 °C / 350 °F). Cut a few thin slices from the middle of each lemon and set them aside. Squeeze the ends into the cup.
      step_ingredients:
          - {ingredient_id: lemons}
    - id: season-chicken
      text: Do not rinse the chicken, as that spreads germs. Pat it very dry with kitchen paper and salt it all over. Wash your hands and anything the raw meat touched.
      step_ingredients:
          - {ingredient_id: chicken}
          - {ingredient_id: salt}
    - id: brown-skin
      text: Warm the oil in the skillet over medium heat. The fat will spit, so lay the thighs in away from you, skin down. Leave them until the skin is deep gold and lifts without sticking.
      timer_seconds: 720
      timer_label: Brown the skin
      step_ingredients:
          - {ingredient_id: olive-oil}
    - id: roast-chicken
      text: The handle will get hot enough to burn, so hold it only with oven gloves from now on. Turn the thighs skin up and wash the tongs. Roast in the oven until the thickest part, clear of the bone, reads at least 74 °C / 165 °F.
      timer_seconds: 900
      timer_label: Roast the chicken
    - id: rest-chicken
      text: Wearing oven gloves, move the skillet to the hob and turn off the oven. The handle stays hot to the end. Lift the chicken onto the clean plate. Spoon most of the fat into the bowl, keeping the browned bits.
    - id: soften-shallots
      text: Keep a glove on the hand that holds the hot handle. Over medium heat, stir the shallots, garlic and thyme in the skillet until soft and fragrant.
      timer_seconds: 180
      timer_label: Soften the shallots
      step_ingredients:
          - {ingredient_id: shallots}
          - {ingredient_id: garlic}
          - {ingredient_id: thyme}
    - id: deglaze-pan
      text: Stand back from the steam and pour in the stock. Scrape up every browned bit. Boil until it has reduced by half and the spoon leaves a brief trail.
      image: lemon-chicken-thighs-sauce.jpg
      image_description: A wooden spoon drawn through bubbling, golden-brown sauce leaves a trail of bare skillet behind it.
      timer_seconds: 300
      timer_label: Reduce the sauce
      step_ingredients:
          - {ingredient_id: stock}
    - id: add-lemon
      text: Add the lemon slices and the juices from the plate. Simmer until the slices just soften, then turn off the heat.
      timer_seconds: 60
      timer_label: Simmer the lemon
    - id: finish-sauce
      text: Keep the heat off, or the sauce will turn greasy. Stir in the cold butter bit by bit until the sauce is glossy and coats the spoon. Add pepper and juice from the cup to taste.
      step_ingredients:
          - {ingredient_id: butter}
          - {ingredient_id: black-pepper}
    - id: serve
      text: Return the chicken skin up, so it stays crisp, and scatter with parsley. The handle is still hot, so wear oven gloves to carry it to the table.
      step_ingredients:
          - {ingredient_id: parsley}
