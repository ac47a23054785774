# Pizza, okonomiyaki, tacos and other dishes of dough or batter.

pizza:
  ja: ピザ（マルゲリータ）
  en: Margherita pizza
  also: [ピザ, ピッツァ, マルゲリータ, pizza]
  keywords: [ピザハット, ドミノピザ, ピザーラ]
  recipe:
    ingredientsG: { pizza-crust: 150, tomato-sauce: 70, mozzarella: 80, olive-oil: 8 }
    cookedG: 280
  portions:
    - { ja: 1枚（25cm）, en: 1 pizza (25 cm), grams: 280, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 56 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 450 }
    - { ja: Lサイズ1枚, en: 1 large pizza, grams: 670 }

okonomiyaki:
  ja: お好み焼き
  reading: おこのみやき
  en: Okonomiyaki
  also: [豚玉, ぶたたま, お好み焼, cabbage pancake]
  recipe:
    ingredientsG:
      flour: 50
      cabbage: 130
      egg: 50
      pork-belly: 45
      dashi: 60
      yam: 15
      vegetable-oil: 5
      okonomi-sauce: 30
      mayonnaise: 12
      bonito-flakes: 1
    cookedG: 340
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 340, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 85 }

takoyaki:
  ja: たこ焼き
  reading: たこやき
  en: Takoyaki
  also: [octopus balls, たこ焼, 蛸焼き]
  keywords: [銀だこ]
  recipe:
    ingredientsG:
      flour: 40
      egg: 25
      dashi: 130
      octopus: 40
      scallion: 6
      red-ginger: 4
      vegetable-oil: 9
      okonomi-sauce: 22
      mayonnaise: 10
    cookedG: 220
  portions:
    - { ja: 8個, en: 8 pieces, grams: 220, usual: true }
    - { ja: 6個, en: 6 pieces, grams: 165 }
    - { ja: 1パック（8個）, en: 1 tray (8 pieces), grams: 220 }

chijimi:
  ja: チヂミ
  en: Korean pancake
  also: [jeon]
  recipe:
    ingredientsG:
      flour: 45
      potato-starch: 15
      egg: 25
      garlic-chives: 35
      onion: 25
      squid: 25
      sesame-oil: 11
      ponzu: 15
    waterG: 60
    cookedG: 205
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 205, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 26 }

mixed-pizza:
  ja: ミックスピザ
  en: Mixed pizza
  also: [宅配ピザ]
  keywords: [ピザハット, ドミノピザ, ピザーラ, マヨコーンピザ]
  recipe:
    ingredientsG:
      pizza-crust: 190
      tomato-sauce: 70
      gouda: 100
      salami: 30
      sausage: 30
      onion: 30
      green-pepper: 20
      mushroom: 20
    cookedG: 440
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 130, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 65 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 520 }

pepperoni-pizza:
  ja: ペパロニピザ
  en: Pepperoni pizza
  also: [サラミピザ]
  keywords: [ピザハット, ドミノピザ, ピザーラ]
  recipe:
    ingredientsG: { pizza-crust: 190, tomato-sauce: 70, gouda: 100, salami: 55 }
    cookedG: 384
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 120, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 60 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 480 }

seafood-pizza:
  ja: シーフードピザ
  en: Seafood pizza
  keywords: [ピザハット, ドミノピザ, ピザーラ]
  recipe:
    ingredientsG:
      pizza-crust: 190
      tomato-sauce: 70
      gouda: 90
      shrimp: 55
      squid: 45
      onion: 25
    cookedG: 424
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 128, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 64 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 512 }

teriyaki-pizza:
  ja: 照り焼きチキンピザ
  reading: てりやきちきんぴざ
  en: Teriyaki chicken pizza
  also: [てりやきピザ]
  keywords: [ピザハット, ドミノピザ, ピザーラ]
  recipe:
    ingredientsG:
      pizza-crust: 190
      teriyaki-chicken: 95
      gouda: 85
      canned-corn: 35
      mayonnaise: 28
      nori: 1
    cookedG: 408
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 124, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 62 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 496 }

four-cheese-pizza:
  ja: クアトロフォルマッジ
  en: Four-cheese pizza
  also: [チーズピザ, cheese pizza]
  recipe:
    ingredientsG:
      pizza-crust: 190
      mozzarella: 55
      gouda: 40
      blue-cheese: 30
      parmesan: 12
      honey: 18
    cookedG: 320
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 55 }
    - { ja: Mサイズ1枚, en: 1 medium pizza, grams: 440 }

hiroshima-okonomiyaki:
  ja: 広島風お好み焼き
  reading: ひろしまふうおこのみやき
  en: Hiroshima okonomiyaki
  also: [広島焼き, ひろしまやき]
  recipe:
    ingredientsG:
      flour: 28
      steamed-noodles: 140
      cabbage: 140
      bean-sprouts: 30
      pork-belly: 40
      egg: 50
      tenkasu: 6
      vegetable-oil: 6
      okonomi-sauce: 45
    waterG: 40
    cookedG: 420
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 420, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 105 }

seafood-okonomiyaki:
  ja: 海鮮お好み焼き
  reading: かいせんおこのみやき
  en: Seafood okonomiyaki
  also: [いか玉, えび玉, ミックス玉]
  recipe:
    ingredientsG:
      flour: 50
      cabbage: 120
      egg: 50
      squid: 35
      shrimp: 30
      tenkasu: 8
      vegetable-oil: 6
      okonomi-sauce: 32
      mayonnaise: 12
      dashi: 55
    cookedG: 340
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 340, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 85 }

modanyaki:
  ja: モダン焼き
  reading: もだんやき
  en: Okonomiyaki with noodles
  also: [modanyaki]
  recipe:
    ingredientsG: { okonomiyaki: 320, steamed-noodles: 110, okonomi-sauce: 14 }
    cookedG: 440
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 440, usual: true }

negiyaki:
  ja: ねぎ焼き
  reading: ねぎやき
  en: Scallion okonomiyaki
  also: [negiyaki]
  recipe:
    ingredientsG:
      flour: 48
      scallion: 70
      egg: 50
      beef-tendon: 30
      konjac: 18
      dashi: 60
      vegetable-oil: 7
      soy-sauce: 12
    cookedG: 250
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 250, usual: true }

monjayaki:
  ja: もんじゃ焼き
  reading: もんじゃやき
  en: Monjayaki
  also: [もんじゃ]
  recipe:
    ingredientsG:
      flour: 28
      cabbage: 140
      pork-belly: 30
      tenkasu: 14
      sakura-shrimp: 3
      worcester-sauce: 24
      vegetable-oil: 5
    waterG: 200
    cookedG: 315
  portions:
    - { ja: 1人前, en: 1 serving, grams: 315, usual: true }

akashiyaki:
  ja: 明石焼き
  reading: あかしやき
  en: Akashiyaki
  recipe:
    ingredientsG:
      egg: 80
      flour: 24
      octopus: 35
      dashi: 170
      vegetable-oil: 4
      light-soy-sauce: 5
    cookedG: 280
  portions:
    - { ja: 8個, en: 8 pieces, grams: 280, usual: true }
    - { ja: 1個, en: 1 piece, grams: 35 }

seafood-chijimi:
  ja: 海鮮チヂミ
  reading: かいせんちぢみ
  en: Seafood pajeon
  also: [パジョン]
  recipe:
    ingredientsG:
      flour: 45
      potato-starch: 10
      egg: 28
      squid: 32
      shrimp: 28
      scallion: 35
      sesame-oil: 12
      soy-sauce: 9
      vinegar: 5
    waterG: 55
    cookedG: 220
  portions:
    - { ja: 1枚, en: 1 pancake, grams: 220, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 28 }

galette:
  ja: ガレット
  en: Buckwheat galette
  also: [そば粉のガレット]
  recipe:
    ingredientsG: { buckwheat-flour: 32, egg: 55, ham: 20, gouda: 24, butter: 5, salt: 0.3 }
    waterG: 65
    cookedG: 155
  portions:
    - { ja: 1枚, en: 1 galette, grams: 155, usual: true }

tacos:
  ja: タコス
  en: Tacos
  recipe:
    ingredientsG:
      tortilla: 56
      mixed-mince: 60
      lettuce: 20
      tomato: 35
      onion: 12
      cheddar: 14
      ketchup: 8
      salt: 0.5
    cookedG: 190
  portions:
    - { ja: 2個, en: 2 tacos, grams: 190, usual: true }
    - { ja: 1個, en: 1 taco, grams: 95 }

burrito:
  ja: ブリトー
  en: Burrito
  also: [ブリート]
  recipe:
    ingredientsG:
      tortilla: 70
      rice: 60
      ground-beef: 55
      kidney-beans: 40
      cheddar: 20
      tomato: 30
      salt: 1
    cookedG: 255
  portions:
    - { ja: 1本, en: 1 burrito, grams: 255, usual: true }

quesadilla:
  ja: ケサディーヤ
  en: Quesadilla
  recipe:
    ingredientsG: { tortilla: 80, salad-chicken: 45, cheddar: 42, onion: 14, vegetable-oil: 3 }
    cookedG: 170
  portions:
    - { ja: 1皿, en: 1 plate, grams: 170, usual: true }

nachos:
  ja: ナチョス
  en: Nachos
  recipe:
    ingredientsG: { tortilla-chips: 55, cheddar: 28, chili-con-carne: 55, guacamole: 28 }
    cookedG: 165
  portions:
    - { ja: 1皿, en: 1 plate, grams: 165, usual: true }
