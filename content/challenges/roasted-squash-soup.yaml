id: roasted-squash-soup
week_date: 2026-11-07
title: Roasted squash soup
summary: Learn to caramelise vegetables in the oven for a richer soup.
hero_image: roasted-squash-soup.jpg
difficulty: easy
active_minutes: 25
total_minutes: 75
servings: 4
tags: [soup, vegetarian]
allergens: [celery, milk, sulphites]
technique:
    name: Browning in the oven
    explanation: With space around them, vegetables lose their steam and their sugars brown, which boiling can never do.
    reflection_question: How dark did you let the squash get, and could you taste it in the soup?
ingredients:
    - {id: squash, name: butternut squash, quantity: 1.2, unit: kg}
    - id: onion
      name: onions
      singular_name: onion
      quantity: 1
      unit: piece
      preparation: peeled and cut into thick wedges
    - {id: olive-oil, name: olive oil, quantity: 3, unit: tbsp}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - id: garlic
      name: garlic cloves
      singular_name: garlic clove
      quantity: 4
      unit: piece
      is_indivisible: true
      note: unpeeled
    - {id: pumpkin-seeds, name: pumpkin seeds, american_name: pepitas, quantity: 3, unit: tbsp}
    - {id: sage, name: fresh sage leaves, quantity: 2, unit: tbsp, preparation: 'patted dry, large ones torn'}
    - id: stock
      name: vegetable stock
      american_name: vegetable broth
      quantity: 900
      unit: ml
      volume: {quantity: 3.75, unit: cup}
      note: check the label for allergens
    - {id: paprika, name: smoked paprika, quantity: 0.5, unit: tsp}
    - {id: vinegar, name: cider vinegar, american_name: apple cider vinegar, quantity: 2, unit: tsp}
    - {id: black-pepper, name: black pepper, note: to taste}
    - {id: cream, name: double cream, american_name: heavy cream, quantity: 4, unit: tbsp}
    - {id: hot-water, name: hot water, note: for thinning}
swaps:
    - ingredient_id: cream
      text: Use coconut cream and a vegan stock to make the soup vegan.
    - ingredient_id: squash
      text: Use the same weight of sweet potatoes or carrots.
equipment:
    - {id: roasting-tray, name: Large metal roasting tray}
    - {id: saucepan, name: Large saucepan}
    - {id: blender, name: Stick blender}
    - {id: knife, name: Large knife and board}
    - {id: peeler, name: Peeler}
    - {id: spatula, name: Spatula}
    - {id: plate, name: Small plate}
    - {id: ladle, name: Ladle}
    - {id: kettle, name: Kettle}
    - {id: oven-gloves, name: Oven gloves}
steps:
    - id: cut-vegetables
      text: Heat the oven to 220 °C / 425 °F (fan 200 °C / 400 °F). Squash can roll under the knife, so trim its ends and keep a flat side down. Peel, halve and deseed it, then cut it into 3 cm / 1¼ in chunks.
      step_ingredients:
          - {ingredient_id: squash}
    - id: season-vegetables
      text: Toss the squash and onion on the tray with the salt and this share of the oil. Crowded vegetables steam instead of browning, so leave gaps, using another tray if needed.
      step_ingredients:
          - {ingredient_id: onion}
          - {ingredient_id: salt}
          - {ingredient_id: olive-oil, quantity: 2}
    - id: roast-first-side
      text: Once the oven is hot, roast without stirring. When the timer ends, put on oven gloves and turn a piece. It should be golden brown underneath.
      image: roasted-squash-soup-browning.jpg
      image_description: Chunks of squash and onion wedges on a tray, with a gap around each. The turned pieces are golden brown with darker edges.
      timer_seconds: 1500
      timer_label: Roast the squash
    - id: roast-second-side
      text: With the gloves on, turn all the pieces and add the garlic in its skin. Put the tray back, start the timer and go on to the topping while they roast.
      timer_seconds: 900
      timer_label: Brown the other side
      step_ingredients:
          - {ingredient_id: garlic}
    - id: fry-topping
      text: The seeds jump and the sage spits, so stand back. Warm the rest of the oil in the saucepan over medium heat. Fry both until the seeds pop and the leaves crisp, then tip them onto the plate and turn off the hob.
      timer_seconds: 120
      timer_label: Fry the seeds and sage
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 1}
          - {ingredient_id: pumpkin-seeds}
          - {ingredient_id: sage}
    - id: deglaze-tray
      text: When the squash is soft with deep brown edges, take the tray out with oven gloves. Press the hot garlic from its skin with the spatula. Move the vegetables to the saucepan. Scrape the tray with this share of the stock.
      step_ingredients:
          - {ingredient_id: stock, quantity: 120}
    - id: simmer-soup
      text: Turn off the oven. Add the juices from the tray, the paprika and the rest of the stock to the saucepan. Once it boils, start the timer and simmer until the squash collapses. Take it off the heat.
      timer_seconds: 480
      timer_label: Simmer the soup
      step_ingredients:
          - {ingredient_id: paprika}
          - {ingredient_id: stock, quantity: 780}
    - id: blend-soup
      text: Hot soup can splash, so keep the blade under the surface. Blend until silky. Thin with hot water if it is too thick to pour.
      timer_seconds: 60
      timer_label: Blend the soup
      step_ingredients:
          - {ingredient_id: hot-water}
    - id: serve
      text: Stir in the vinegar and season with pepper. Ladle into bowls, swirl in the cream and top with the seeds and sage.
      step_ingredients:
          - {ingredient_id: vinegar}
          - {ingredient_id: black-pepper}
          - {ingredient_id: cream}
