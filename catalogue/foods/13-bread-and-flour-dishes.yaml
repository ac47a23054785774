# Sandwiches, burgers, pizza and griddle dishes. The recipes are model-written.

buttered-toast:
  ja: バタートースト
  en: Buttered toast
  recipe:
    ingredientsG: { toast: 55, butter: 8 }
    cookedG: 63
  portions:
    - { ja: 1枚, en: 1 slice, grams: 63, usual: true }

cheese-toast:
  ja: チーズトースト
  en: Cheese toast
  recipe:
    ingredientsG: { toast: 55, processed-cheese: 18 }
    cookedG: 72
  portions:
    - { ja: 1枚, en: 1 slice, grams: 72, usual: true }

pizza-toast:
  ja: ピザトースト
  en: Pizza toast
  recipe:
    ingredientsG: { bread: 60, gouda: 25, ketchup: 15, sausage: 15, green-pepper: 8, onion: 10 }
    cookedG: 120
  portions:
    - { ja: 1枚, en: 1 slice, grams: 120, usual: true }

french-toast:
  ja: フレンチトースト
  en: French toast
  recipe:
    ingredientsG: { bread: 60, egg: 35, milk: 60, sugar: 9, butter: 7 }
    cookedG: 150
  portions:
    - { ja: 1枚, en: 1 slice, grams: 150, usual: true }

sandwich:
  ja: ミックスサンドイッチ
  en: Mixed sandwich
  also: [サンドイッチ, サンドウィッチ, サンド, ミックスサンド, sandwich]
  recipe:
    ingredientsG:
      bread: 60
      boiled-egg: 22
      ham: 12
      canned-tuna: 14
      lettuce: 10
      cucumber: 10
      mayonnaise: 14
      margarine: 3
    cookedG: 145
  portions:
    - { ja: 1パック, en: 1 pack, grams: 145, usual: true }

egg-sandwich:
  ja: たまごサンド
  en: Egg sandwich
  also: [卵サンド, 玉子サンド, たまごサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, boiled-egg: 55, mayonnaise: 17, margarine: 3, salt: 0.3 }
    cookedG: 125
  portions:
    - { ja: 1パック, en: 1 pack, grams: 125, usual: true }

ham-sandwich:
  ja: ハムサンド
  en: Ham sandwich
  also: [ハムレタスサンド, ハムサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, ham: 30, lettuce: 25, mayonnaise: 10, margarine: 3 }
    cookedG: 115
  portions:
    - { ja: 1パック, en: 1 pack, grams: 115, usual: true }

tuna-sandwich:
  ja: ツナサンド
  en: Tuna sandwich
  also: [ツナサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, canned-tuna: 35, onion: 8, cucumber: 12, mayonnaise: 14 }
    cookedG: 115
  portions:
    - { ja: 1パック, en: 1 pack, grams: 115, usual: true }

katsu-sandwich:
  ja: カツサンド
  en: Pork cutlet sandwich
  also: [katsu sando]
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { bread: 60, tonkatsu: 80, brown-sauce: 15, margarine: 4 }
    cookedG: 155
  portions:
    - { ja: 1パック, en: 1 pack, grams: 155, usual: true }

hamburger:
  ja: ハンバーガー
  en: Hamburger
  also: [バーガー, burger]
  recipe:
    ingredientsG: { burger-bun: 55, ground-beef: 55, onion: 8, ketchup: 12, mustard: 3, salt: 0.6 }
    cookedG: 118
  portions:
    - { ja: 1個, en: 1 burger, grams: 118, usual: true }

cheeseburger:
  ja: チーズバーガー
  en: Cheeseburger
  keywords: [burger]
  recipe:
    ingredientsG: { hamburger: 118, processed-cheese: 17 }
    cookedG: 135
  portions:
    - { ja: 1個, en: 1 burger, grams: 135, usual: true }

hot-dog:
  ja: ホットドッグ
  en: Hot dog
  also: [ホットドック]
  recipe:
    ingredientsG: { koppepan: 55, frankfurter: 50, ketchup: 12, mustard: 4 }
    cookedG: 120
  portions:
    - { ja: 1個, en: 1 piece, grams: 120, usual: true }

pizza:
  ja: ピザ（マルゲリータ）
  en: Pizza Margherita
  also: [ピザ, ピッツァ, マルゲリータ, pizza]
  recipe:
    ingredientsG: { pizza-crust: 150, tomato-sauce: 70, mozzarella: 80, olive-oil: 8 }
    cookedG: 280
  portions:
    - { ja: 1枚（25cm）, en: 1 pizza (25 cm), grams: 280, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 47 }

okonomiyaki:
  ja: お好み焼き
  reading: おこのみやき
  en: Okonomiyaki
  also: [豚玉, ぶたたま]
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

takoyaki:
  ja: たこ焼き
  reading: たこやき
  en: Takoyaki
  also: [octopus balls]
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
