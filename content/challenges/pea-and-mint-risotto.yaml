id: pea-and-mint-risotto
week_date: 2026-12-19
title: Pea and mint risotto
summary: Learn to stir rice until creamy, one ladle of stock at a time.
hero_image: pea-and-mint-risotto.jpg
difficulty: medium
active_minutes: 40
total_minutes: 45
servings: 4
tags: [rice, vegetarian, weeknight]
ingredients:
    - {id: stock, name: vegetable stock, quantity: 1.25, unit: l}
    - {id: peas, name: frozen peas, quantity: 300, unit: g, note: thawed}
    - {id: butter, name: unsalted butter, quantity: 60, unit: g, note: cold and cubed}
    - {id: onion, name: onions, singular_name: onion, quantity: 1, unit: piece, note: finely chopped}
    - {id: rice, name: risotto rice, quantity: 320, unit: g, note: unrinsed}
    - {id: wine, name: dry white wine, quantity: 120, unit: ml, note: or more stock}
    - {id: cheese, name: vegetarian hard cheese, quantity: 60, unit: g, note: finely grated}
    - {id: mint, name: mint leaves, quantity: 10, unit: g}
    - {id: lemon, name: lemons, singular_name: lemon, quantity: 0.5, unit: piece, note: zest and juice}
    - {id: seasoning, name: salt and black pepper, note: to taste}
equipment:
    - {id: wide-pan, name: Wide pan with lid}
    - {id: saucepan, name: Saucepan}
    - {id: ladle, name: Ladle}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: masher, name: Bowl and masher}
    - {id: grater, name: Fine grater}
    - {id: knife, name: Knife}
steps:
    - id: heat-stock
      text: Bring the stock to a bare simmer and keep it hot. Meanwhile, mash this share of the peas to a rough paste.
      step_ingredients:
          - {ingredient_id: stock}
          - {ingredient_id: peas, quantity: 100}
    - id: soften-onion
      text: Melt the butter in the wide pan over medium-low heat. Cook the onion until soft and clear, without browning.
      timer_seconds: 420
      timer_label: Soften the onion
      step_ingredients:
          - {ingredient_id: butter, quantity: 25}
          - {ingredient_id: onion}
    - id: toast-rice
      text: Turn the heat to medium and add the rice. Stir until the grains look glassy at the edges.
      timer_seconds: 120
      timer_label: Toast the rice
      step_ingredients:
          - {ingredient_id: rice}
    - id: reduce-wine
      text: Pour in the wine. Stir until the pan is almost dry and the sharp smell has gone.
      timer_seconds: 120
      timer_label: Reduce the wine
      step_ingredients:
          - {ingredient_id: wine}
    - id: add-stock
      text: Stir in hot stock a ladle at a time, adding more when the spoon leaves a clear trail. Stop when the rice is almost tender.
      timer_seconds: 900
      timer_label: Ladle in the stock
    - id: add-peas
      text: Add the whole and mashed peas with a little more stock. Simmer until the rice has a slight bite but no chalky centre.
      timer_seconds: 240
      timer_label: Cook the peas
      step_ingredients:
          - {ingredient_id: peas, quantity: 200}
    - id: beat-in-butter
      text: Off the heat, beat in the cold butter and the cheese until glossy. Cover and let it rest.
      timer_seconds: 120
      timer_label: Rest the risotto
      step_ingredients:
          - {ingredient_id: butter, quantity: 35}
          - {ingredient_id: cheese}
    - id: season-and-serve
      text: Tear in the mint, add the lemon and season. Loosen with stock or hot water until it ripples when you shake the pan. Serve at once.
      step_ingredients:
          - {ingredient_id: mint}
          - {ingredient_id: lemon}
          - {ingredient_id: seasoning}
