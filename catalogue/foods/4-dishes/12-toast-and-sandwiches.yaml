# Toast, sandwiches and burgers.

buttered-toast:
  ja: バタートースト
  en: Buttered toast
  also: [toast with butter]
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
    - { ja: 1切れ, en: 1 half slice, grams: 75 }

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
    - { ja: 1切れ, en: 1 piece, grams: 72 }

egg-sandwich:
  ja: たまごサンド
  en: Egg sandwich
  also: [卵サンド, 玉子サンド, たまごサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, boiled-egg: 55, mayonnaise: 17, margarine: 3, salt: 0.3 }
    cookedG: 125
  portions:
    - { ja: 1パック, en: 1 pack, grams: 125, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 62 }

ham-sandwich:
  ja: ハムサンド
  en: Ham sandwich
  also: [ハムレタスサンド, ハムサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, ham: 30, lettuce: 25, mayonnaise: 10, margarine: 3 }
    cookedG: 115
  portions:
    - { ja: 1パック, en: 1 pack, grams: 115, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 58 }

tuna-sandwich:
  ja: ツナサンド
  en: Tuna sandwich
  also: [ツナサンドイッチ]
  recipe:
    ingredientsG: { bread: 50, canned-tuna: 35, onion: 8, cucumber: 12, mayonnaise: 14 }
    cookedG: 115
  portions:
    - { ja: 1パック, en: 1 pack, grams: 115, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 58 }

katsu-sandwich:
  ja: カツサンド
  en: Pork cutlet sandwich
  also: [katsu sando, カツパン]
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { bread: 60, tonkatsu: 80, brown-sauce: 15, margarine: 4 }
    cookedG: 155
  portions:
    - { ja: 1パック, en: 1 pack, grams: 155, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 52 }

hamburger:
  ja: ハンバーガー
  en: Hamburger
  also: [バーガー, burger]
  keywords: [ドムドム, ロッテリア]
  recipe:
    ingredientsG: { burger-bun: 55, ground-beef: 55, onion: 8, ketchup: 12, mustard: 3, salt: 0.6 }
    cookedG: 118
  portions:
    - { ja: 1個, en: 1 burger, grams: 118, usual: true }

cheeseburger:
  ja: チーズバーガー
  en: Cheeseburger
  keywords: [burger, ロッテリア, 絶品チーズ]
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

jam-toast:
  ja: ジャムトースト
  en: Toast with jam
  recipe:
    ingredientsG: { toast: 55, jam: 18 }
    cookedG: 73
  portions:
    - { ja: 1枚, en: 1 slice, grams: 73, usual: true }

honey-toast:
  ja: はちみつトースト
  en: Toast with honey
  also: [ハニートースト]
  recipe:
    ingredientsG: { buttered-toast: 63, honey: 14 }
    cookedG: 77
  portions:
    - { ja: 1枚, en: 1 slice, grams: 77, usual: true }

sugar-toast:
  ja: シュガートースト
  en: Sugar toast
  also: [シナモントースト]
  recipe:
    ingredientsG: { buttered-toast: 63, sugar: 7 }
    cookedG: 70
  portions:
    - { ja: 1枚, en: 1 slice, grams: 70, usual: true }

ogura-toast:
  ja: 小倉トースト
  reading: おぐらとーすと
  en: Toast with red bean paste
  also: [あんトースト, あんバタートースト]
  recipe:
    ingredientsG: { buttered-toast: 63, red-bean-paste: 45 }
    cookedG: 105
  portions:
    - { ja: 1枚, en: 1 slice, grams: 105, usual: true }

egg-toast:
  ja: 目玉焼きトースト
  reading: めだまやきとーすと
  en: Toast with a fried egg
  also: [エッグトースト, たまごトースト, 卵トースト]
  recipe:
    ingredientsG: { toast: 55, fried-egg: 45, mayonnaise: 5 }
    cookedG: 105
  portions:
    - { ja: 1枚, en: 1 slice, grams: 105, usual: true }

ham-cheese-toast:
  ja: ハムチーズトースト
  en: Ham and cheese toast
  recipe:
    ingredientsG: { cheese-toast: 72, ham: 18 }
    cookedG: 90
  portions:
    - { ja: 1枚, en: 1 slice, grams: 90, usual: true }

avocado-toast:
  ja: アボカドトースト
  en: Avocado toast
  recipe:
    ingredientsG: { toast: 55, avocado: 60, olive-oil: 2, salt: 0.4 }
    cookedG: 115
  portions:
    - { ja: 1枚, en: 1 slice, grams: 115, usual: true }

garlic-toast:
  ja: ガーリックトースト
  en: Garlic bread
  also: [ガーリックフランス]
  recipe:
    ingredientsG: { baguette: 42, butter: 9, garlic: 2 }
    cookedG: 50
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 50, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 25 }

bruschetta:
  ja: ブルスケッタ
  en: Bruschetta
  recipe:
    ingredientsG: { baguette: 30, tomato: 45, olive-oil: 5, basil: 1, salt: 0.3 }
    cookedG: 80
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 40 }

hot-sandwich:
  ja: ホットサンド（ハム・チーズ）
  en: Grilled ham and cheese sandwich
  also: [ホットサンド]
  recipe:
    ingredientsG: { bread: 90, ham: 20, processed-cheese: 20, butter: 5 }
    cookedG: 125
  portions:
    - { ja: 1組, en: 1 sandwich, grams: 125, usual: true }

croque-monsieur:
  ja: クロックムッシュ
  en: Croque monsieur
  keywords: [クロックマダム, croque madame]
  recipe:
    ingredientsG: { bread: 85, ham: 20, gouda: 25, white-sauce: 35, butter: 4 }
    cookedG: 155
  portions:
    - { ja: 1個, en: 1 piece, grams: 155, usual: true }

eggs-benedict:
  ja: エッグベネディクト
  en: Eggs Benedict
  recipe:
    ingredientsG:
      english-muffin: 62
      poached-egg: 95
      bacon: 28
      butter: 18
      egg-yolk: 10
      lemon-juice: 3
    cookedG: 215
  portions:
    - { ja: 1皿, en: 1 plate, grams: 215, usual: true }

blt:
  ja: BLTサンド
  en: BLT sandwich
  also: [BLT, ベーコンレタスサンド]
  recipe:
    ingredientsG: { toast: 80, bacon: 28, lettuce: 18, tomato: 40, mayonnaise: 10 }
    cookedG: 175
  portions:
    - { ja: 1組, en: 1 sandwich, grams: 175, usual: true }

club-sandwich:
  ja: クラブハウスサンド
  en: Club sandwich
  also: [クラブサンド]
  recipe:
    ingredientsG:
      toast: 105
      salad-chicken: 45
      bacon: 20
      fried-egg: 40
      lettuce: 15
      tomato: 35
      mayonnaise: 14
    cookedG: 270
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }

vegetable-sandwich:
  ja: 野菜サンド
  reading: やさいさんど
  en: Vegetable sandwich
  also: [レタスサンド, 野菜サンドイッチ]
  recipe:
    ingredientsG: { crustless-bread: 54, lettuce: 20, tomato: 30, cucumber: 20, mayonnaise: 11 }
    cookedG: 135
  portions:
    - { ja: 1パック, en: 1 pack, grams: 135, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 68 }

ham-cheese-sandwich:
  ja: ハムチーズサンド
  en: Ham and cheese sandwich
  recipe:
    ingredientsG: { crustless-bread: 54, ham: 25, processed-cheese: 18, lettuce: 8, mayonnaise: 8 }
    cookedG: 110
  portions:
    - { ja: 1パック, en: 1 pack, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 55 }

teriyaki-sandwich:
  ja: 照り焼きチキンサンド
  reading: てりやきちきんさんど
  en: Teriyaki chicken sandwich
  also: [チキンサンド, chicken sandwich]
  recipe:
    ingredientsG:
      crustless-bread: 54
      teriyaki-chicken: 45
      boiled-egg: 20
      lettuce: 8
      mayonnaise: 10
    cookedG: 135
  portions:
    - { ja: 1パック, en: 1 pack, grams: 135, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 68 }

fruit-sandwich:
  ja: フルーツサンド
  en: Fruit sandwich
  also: [いちごサンド, fruit sando]
  recipe:
    ingredientsG: { crustless-bread: 42, whipped-cream: 42, strawberry: 30, kiwi: 20 }
    cookedG: 130
  portions:
    - { ja: 1パック, en: 1 pack, grams: 130, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 65 }

peanut-butter-sandwich:
  ja: ピーナッツバターサンド
  en: Peanut butter sandwich
  also: [ピーナッツサンド]
  products: [ランチパック]
  recipe:
    ingredientsG: { crustless-bread: 54, peanut-butter: 24, sugar: 5 }
    cookedG: 83
  portions:
    - { ja: 1組, en: 1 sandwich, grams: 83, usual: true }

bagel-sandwich:
  ja: ベーグルサンド（サーモン・クリームチーズ）
  en: Bagel sandwich (salmon and cream cheese)
  also: [ベーグルサンド, bagel sandwich]
  recipe:
    ingredientsG: { bagel: 90, cream-cheese: 28, smoked-salmon: 28, onion: 8 }
    cookedG: 150
  portions:
    - { ja: 1個, en: 1 piece, grams: 150, usual: true }

baguette-sandwich:
  ja: バゲットサンド
  en: Baguette sandwich
  also: [カスクート]
  recipe:
    ingredientsG: { baguette: 85, ham: 28, camembert: 22, butter: 6, lettuce: 8 }
    cookedG: 145
  portions:
    - { ja: 1個, en: 1 piece, grams: 145, usual: true }

panini:
  ja: パニーニ
  en: Panini
  also: [パニーノ]
  recipe:
    ingredientsG: { focaccia: 80, raw-ham: 18, mozzarella: 30, tomato: 28 }
    cookedG: 145
  portions:
    - { ja: 1個, en: 1 piece, grams: 145, usual: true }

banh-mi:
  ja: バインミー
  en: Banh mi
  recipe:
    ingredientsG:
      baguette: 85
      char-siu: 42
      liver-paste: 12
      namasu: 38
      coriander: 3
      mayonnaise: 8
    cookedG: 185
  portions:
    - { ja: 1個, en: 1 piece, grams: 185, usual: true }

chicken-wrap:
  ja: ラップサンド
  en: Chicken wrap
  also: [サラダラップ, トルティーヤロール, wrap]
  recipe:
    ingredientsG: { tortilla: 50, salad-chicken: 45, plain-salad: 50, caesar-dressing: 14 }
    cookedG: 155
  portions:
    - { ja: 1本, en: 1 wrap, grams: 155, usual: true }

kebab:
  ja: ケバブサンド
  en: Doner kebab
  also: [ケバブ, ドネルケバブ, kebab]
  keywords: [シシカバブ, shawarma, souvlaki]
  recipe:
    ingredientsG:
      pita: 55
      grilled-chicken-thigh: 80
      cabbage: 40
      tomato: 22
      mayonnaise: 14
      ketchup: 8
      salt: 0.7
    cookedG: 215
  portions:
    - { ja: 1個, en: 1 piece, grams: 215, usual: true }

teriyaki-burger:
  ja: てりやきバーガー
  en: Teriyaki burger
  also: [照り焼きバーガー]
  recipe:
    ingredientsG:
      burger-bun: 55
      mixed-mince: 70
      lettuce: 14
      mayonnaise: 14
      soy-sauce: 8
      mirin: 6
      sugar: 5
    cookedG: 150
  portions:
    - { ja: 1個, en: 1 piece, grams: 150, usual: true }

fish-burger:
  ja: フィッシュバーガー
  en: Fish burger
  recipe:
    ingredientsG: { burger-bun: 55, fried-white-fish: 55, tartar-sauce: 16, processed-cheese: 9 }
    cookedG: 135
  portions:
    - { ja: 1個, en: 1 piece, grams: 135, usual: true }

chicken-burger:
  ja: チキンバーガー
  en: Chicken burger
  also: [チキンカツバーガー]
  recipe:
    ingredientsG: { burger-bun: 55, chicken-katsu: 75, lettuce: 14, mayonnaise: 12 }
    cookedG: 155
  portions:
    - { ja: 1個, en: 1 piece, grams: 155, usual: true }

gourmet-burger:
  ja: グルメバーガー（ベーコン・チーズ）
  en: Bacon cheeseburger
  also: [グルメバーガー, ベーコンチーズバーガー]
  recipe:
    ingredientsG:
      burger-bun: 80
      ground-beef: 130
      bacon: 18
      cheddar: 20
      tomato: 28
      lettuce: 14
      mayonnaise: 10
      ketchup: 10
      salt: 1
    cookedG: 270
  portions:
    - { ja: 1個, en: 1 piece, grams: 270, usual: true }

grilled-cheese:
  ja: グリルドチーズサンド
  en: Grilled cheese sandwich
  also: [チーズサンド, cheese sandwich, grilled cheese]
  recipe:
    ingredientsG: { bread: 90, cheddar: 38, butter: 8 }
    cookedG: 125
  portions:
    - { ja: 1組, en: 1 sandwich, grams: 125, usual: true }

croque-madame:
  ja: クロックマダム
  en: Croque madame
  recipe:
    ingredientsG: { croque-monsieur: 160, fried-egg: 45 }
    cookedG: 205
  portions:
    - { ja: 1個, en: 1 piece, grams: 205, usual: true }

tuna-toast:
  ja: ツナトースト
  en: Tuna toast
  also: [ツナマヨトースト]
  recipe:
    ingredientsG: { bread: 60, canned-tuna: 30, mayonnaise: 10, onion: 10 }
    cookedG: 102
  portions:
    - { ja: 1枚, en: 1 slice, grams: 102, usual: true }

natto-toast:
  ja: 納豆トースト
  reading: なっとうとーすと
  en: Natto toast
  recipe:
    ingredientsG: { bread: 60, natto: 45, shredded-cheese: 12, soy-sauce: 3 }
    cookedG: 112
  portions:
    - { ja: 1枚, en: 1 slice, grams: 112, usual: true }

peanut-butter-toast:
  ja: ピーナッツバタートースト
  en: Peanut butter toast
  recipe:
    ingredientsG: { bread: 60, peanut-butter: 16 }
    cookedG: 71
  portions:
    - { ja: 1枚, en: 1 slice, grams: 71, usual: true }

croquette-burger:
  ja: コロッケバーガー
  en: Croquette burger
  products: [グラコロ]
  recipe:
    ingredientsG:
      { burger-bun: 55, cream-croquette: 80, cabbage: 15, brown-sauce: 8, mayonnaise: 7 }
    cookedG: 165
  portions:
    - { ja: 1個, en: 1 piece, grams: 165, usual: true }

egg-burger:
  ja: エッグバーガー
  en: Egg burger
  products: [月見バーガー, つきみばーがー]
  recipe:
    ingredientsG: { hamburger: 110, fried-egg: 45, bacon: 8, mayonnaise: 7 }
    cookedG: 170
  portions:
    - { ja: 1個, en: 1 piece, grams: 170, usual: true }

shrimp-burger:
  ja: えびバーガー
  en: Shrimp burger
  also: [えびカツバーガー]
  recipe:
    ingredientsG: { burger-bun: 55, shrimp-cutlet: 80, cabbage: 15, tartar-sauce: 18 }
    cookedG: 168
  portions:
    - { ja: 1個, en: 1 piece, grams: 168, usual: true }

jam-sandwich:
  ja: ジャムサンド
  en: Jam sandwich
  recipe:
    ingredientsG: { crustless-bread: 50, jam: 20, margarine: 5 }
    cookedG: 75
  portions:
    - { ja: 1組, en: 1 sandwich, grams: 75, usual: true }

chocolate-toast:
  ja: チョコトースト
  en: Toast with chocolate spread
  recipe:
    ingredientsG: { toast: 55, chocolate-spread: 15 }
    cookedG: 70
  portions:
    - { ja: 1枚, en: 1 slice, grams: 70, usual: true }

kinako-toast:
  ja: きなこトースト
  en: Kinako toast
  recipe:
    ingredientsG: { buttered-toast: 63, kinako: 5, sugar: 5 }
    cookedG: 73
  portions:
    - { ja: 1枚, en: 1 slice, grams: 73, usual: true }

shrimp-katsu-sandwich:
  ja: えびカツサンド
  en: Shrimp cutlet sandwich
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { bread: 60, shrimp-cutlet: 70, cabbage: 10, tartar-sauce: 12 }
    cookedG: 152
  portions:
    - { ja: 1パック, en: 1 pack, grams: 152, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 51 }

croissant-sandwich:
  ja: クロワッサンサンド
  en: Ham and cheese croissant
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { croissant: 45, ham: 20, processed-cheese: 18, lettuce: 10, mayonnaise: 5 }
    cookedG: 98
  portions:
    - { ja: 1個, en: 1 piece, grams: 98, usual: true }

roast-beef-sandwich:
  ja: ローストビーフサンド
  en: Roast beef and lettuce sandwich
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { bread: 60, roast-beef: 40, lettuce: 15, onion: 8, mayonnaise: 8 }
    cookedG: 131
  portions:
    - { ja: 1パック, en: 1 pack, grams: 131, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 66 }

potato-sandwich:
  ja: ポテトサラダサンド
  en: Potato salad sandwich
  also: [ポテサラサンド, ポテトサンド]
  keywords: [サンドイッチ]
  recipe:
    ingredientsG: { crustless-bread: 45, potato-salad: 70, margarine: 4 }
    cookedG: 119
  portions:
    - { ja: 1パック, en: 1 pack, grams: 119, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 60 }
