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
ingredients:
    - {id: squash, name: butternut squash, quantity: 1.2, unit: kg}
    - {id: onion, name: onions, singular_name: onion, quantity: 1, unit: piece}
    - {id: olive-oil, name: olive oil, quantity: 3, unit: tbsp}
    - {id: salt, name: fine salt, quantity: 0.5, unit: tsp}
    - {id: garlic, name: garlic cloves, singular_name: garlic clove, quantity: 4, unit: piece, note: unpeeled}
    - {id: pumpkin-seeds, name: pumpkin seeds, quantity: 3, unit: tbsp}
    - {id: sage, name: sage leaves, singular_name: sage leaf, quantity: 12, unit: piece, note: patted dry}
    - {id: stock, name: vegetable stock, quantity: 900, unit: ml}
    - {id: paprika, name: smoked paprika, quantity: 0.5, unit: tsp}
    - {id: vinegar, name: cider vinegar, quantity: 2, unit: tsp}
    - {id: black-pepper, name: black pepper, note: to taste}
    - {id: cream, name: double cream, quantity: 4, unit: tbsp}
equipment:
    - {id: roasting-tray, name: Large roasting tray}
    - {id: saucepan, name: Large saucepan}
    - {id: blender, name: Stick blender}
    - {id: knife, name: Knife}
    - {id: peeler, name: Peeler}
    - {id: spatula, name: Spatula}
steps:
    - id: cut-vegetables
      text: Heat the oven to 220 °C / 425 °F. Peel and deseed the squash and cut it into 3 cm / 1¼ in chunks. Cut the onion into thick wedges.
      step_ingredients:
          - {ingredient_id: squash}
          - {ingredient_id: onion}
    - id: season-vegetables
      text: Toss them on the tray with the oil and salt. Leave gaps, using another tray if needed, as crowded vegetables steam instead of browning.
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 2}
          - {ingredient_id: salt}
    - id: roast-first-side
      text: Roast without stirring until the squash is golden brown underneath.
      timer_seconds: 1500
      timer_label: Roast the squash
    - id: roast-second-side
      text: Turn the pieces and add the garlic in its skin. Roast until the edges are deep brown and a knife slides through with no effort.
      timer_seconds: 900
      timer_label: Brown the other side
      step_ingredients:
          - {ingredient_id: garlic}
    - id: fry-topping
      text: Meanwhile, warm the oil in the saucepan over medium heat. Fry the seeds and sage until the seeds pop and the leaves crisp. Tip onto a plate.
      timer_seconds: 120
      timer_label: Fry the seeds and sage
      step_ingredients:
          - {ingredient_id: olive-oil, quantity: 1}
          - {ingredient_id: pumpkin-seeds}
          - {ingredient_id: sage}
    - id: deglaze-tray
      text: Move the vegetables to the saucepan, slipping the garlic from its skin. Scrape the tray clean with a splash of stock, then add that and the rest.
      step_ingredients:
          - {ingredient_id: stock}
    - id: simmer-soup
      text: Add the paprika and bring to the boil. Simmer gently until the squash collapses under a spoon.
      timer_seconds: 480
      timer_label: Simmer the soup
      step_ingredients:
          - {ingredient_id: paprika}
    - id: blend-soup
      text: Off the heat, blend until silky, keeping the blade under the surface so it cannot splash. Thin with hot water if it is too thick to pour.
      timer_seconds: 60
      timer_label: Blend the soup
    - id: serve
      text: Stir in the vinegar and season with pepper. Ladle into bowls, swirl in the cream and top with the seeds and sage.
      step_ingredients:
          - {ingredient_id: vinegar}
          - {ingredient_id: black-pepper}
          - {ingredient_id: cream}
