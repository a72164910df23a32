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
allergens: [celery, milk, sulphites]
technique:
    name: Stirring a risotto
    explanation: With only a little stock in the pan, the grains rub together and shed the starch that makes it creamy.
    reflection_question: Did your risotto ripple on the plate, and how much bite did the rice keep?
ingredients:
    - id: stock
      name: vegetable stock
      american_name: vegetable broth
      quantity: 1.25
      unit: l
      note: check the label for allergens
    - {id: peas, name: frozen peas, quantity: 300, unit: g, volume: {quantity: 2.25, unit: cup}, preparation: thawed}
    - id: butter
      name: unsalted butter
      quantity: 60
      unit: g
      volume: {quantity: 4, unit: tbsp}
      preparation: cubed and kept cold
    - {id: onion, name: onions, singular_name: onion, quantity: 1, unit: piece, preparation: finely chopped}
    - id: rice
      name: risotto rice
      american_name: Arborio rice
      quantity: 320
      unit: g
      volume: {quantity: 1.67, unit: cup}
    - id: wine
      name: dry white wine
      quantity: 120
      unit: ml
      volume: {quantity: 0.5, unit: cup}
      note: labelled vegetarian
    - id: cheese
      name: vegetarian hard cheese
      quantity: 60
      unit: g
      volume: {quantity: 0.67, unit: cup}
      preparation: finely grated
    - {id: mint, name: fresh mint leaves, quantity: 4, unit: tbsp, preparation: roughly torn}
    - id: lemon
      name: unwaxed lemons
      singular_name: unwaxed lemon
      quantity: 0.5
      unit: piece
      preparation: zested and juiced
    - {id: seasoning, name: salt and black pepper, note: to taste}
    - {id: hot-water, name: hot water, note: if the stock runs out}
swaps:
    - ingredient_id: wine
      text: Use the same amount of extra stock, and a little more lemon at the end.
    - ingredient_id: cheese
      text: Parmesan works too, but it is made with animal rennet, so it is not vegetarian.
equipment:
    - {id: wide-pan, name: Wide pan with lid}
    - {id: saucepan, name: Saucepan}
    - {id: ladle, name: Ladle}
    - {id: wooden-spoon, name: Wooden spoon}
    - {id: masher, name: Bowl and masher}
    - {id: kettle, name: Kettle}
    - {id: grater, name: Fine grater}
    - {id: knife, name: Knife and board}
steps:
    - id: heat-stock
      text: Set the stock over medium heat in the saucepan. While it warms, mash this share of the peas to a rough paste and leave the rest whole. Keep the stock at a bare simmer.
      step_ingredients:
          - {ingredient_id: stock}
          - {ingredient_id: peas, quantity: 100}
    - id: soften-onion
      text: Melt this share of the butter in the wide pan over medium-low heat, and keep the rest cold. Cook the onion until soft and clear, without browning.
      timer_seconds: 420
      timer_label: Soften the onion
      step_ingredients:
          - {ingredient_id: butter, quantity: 30}
          - {ingredient_id: onion}
    - id: toast-rice
      text: Do not rinse the rice, as you need its starch. Add it, turn the heat to medium and stir until the grains look glassy at the edges.
      timer_seconds: 120
      timer_label: Toast the rice
      step_ingredients:
          - {ingredient_id: rice}
    - id: reduce-wine
      text: Stand back from the steam and pour in the wine. Stir until the pan is almost dry and the sharp smell has gone.
      timer_seconds: 120
      timer_label: Reduce the wine
      step_ingredients:
          - {ingredient_id: wine}
    - id: add-stock
      text: Stir in hot stock a ladle at a time, adding more when the spoon leaves a clear trail. Stop when the rice is almost tender.
      image: pea-and-mint-risotto-trail.jpg
      image_description: A wooden spoon drawn through creamy rice leaves a clear trail on the base of the pan. The next ladle of stock waits beside it.
      timer_seconds: 900
      timer_label: Ladle in the stock
    - id: add-peas
      text: Add the mashed peas, the rest of the peas and a little more stock. Simmer until the rice has a slight bite but no chalky centre. Take it off the heat.
      timer_seconds: 240
      timer_label: Cook the peas
      step_ingredients:
          - {ingredient_id: peas, quantity: 200}
    - id: beat-in-butter
      text: Beat in the cheese and the rest of the butter until glossy. Cover and let it rest.
      timer_seconds: 120
      timer_label: Rest the risotto
      step_ingredients:
          - {ingredient_id: cheese}
          - {ingredient_id: butter, quantity: 30}
    - id: season-and-serve
      text: Stir in the mint, lemon zest and juice, and season. Loosen with stock or hot water until it ripples when you shake the pan. Serve at once.
      step_ingredients:
          - {ingredient_id: mint}
          - {ingredient_id: lemon}
          - {ingredient_id: seasoning}
          - {ingredient_id: hot-water}
