# Sweet and savoury breads, steamed buns and doughnuts.

anpan:
  ja: あんパン
  en: Red bean bun
  also: [anpan]
  keywords: [菓子パン, かしぱん, うぐいすパン]
  mext: '15168'
  per100g: { kcal: 266, proteinG: 7, fatG: 3.8, carbG: 53, saltG: 0.3 }
  more: { fibreG: 3.3, netCarbG: 49.7, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

melon-pan:
  ja: メロンパン
  en: Melon pan
  also: [melon bread]
  keywords: [菓子パン, かしぱん]
  mext: '15132'
  per100g: { kcal: 349, proteinG: 8, fatG: 10.5, carbG: 59.9, saltG: 0.5 }
  more: { fibreG: 1.7, netCarbG: 58.2, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

cream-bun:
  ja: クリームパン
  en: Custard bun
  keywords: [菓子パン, かしぱん]
  mext: '15070'
  per100g: { kcal: 286, proteinG: 7.9, fatG: 7.4, carbG: 48.3, saltG: 0.4 }
  more: { fibreG: 1.3, netCarbG: 47, alcoholG: 0, vegetablesG: 0, calciumMg: 57, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

jam-bun:
  ja: ジャムパン
  en: Jam bun
  keywords: [菓子パン, かしぱん]
  mext: '15071'
  per100g: { kcal: 285, proteinG: 5.3, fatG: 3.9, carbG: 58.1, saltG: 0.3 }
  more: { fibreG: 1.6, netCarbG: 56.5, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

curry-bun:
  ja: カレーパン
  en: Curry bun
  also: [curry bread]
  mext: '15127'
  per100g: { kcal: 302, proteinG: 6.6, fatG: 18.3, carbG: 32.3, saltG: 1.2 }
  more: { fibreG: 1.6, netCarbG: 30.7, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

chocolate-cornet:
  ja: チョココロネ
  en: Chocolate cornet
  keywords: [菓子パン, かしぱん]
  mext: '15072'
  per100g: { kcal: 320, proteinG: 5.8, fatG: 15.3, carbG: 44.4, saltG: 0.4 }
  more: { fibreG: 1.1, netCarbG: 43.3, alcoholG: 0, vegetablesG: 0, calciumMg: 78, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

fried-bread:
  ja: 揚げパン
  reading: あげぱん
  en: Sugared fried bread
  mext: '15125'
  per100g: { kcal: 369, proteinG: 8.7, fatG: 18.7, carbG: 43.5, saltG: 1.1 }
  more: { fibreG: 1.8, netCarbG: 41.7, alcoholG: 0, vegetablesG: 0, calciumMg: 42, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

danish:
  ja: デニッシュ
  en: Danish pastry
  keywords: [菓子パン, かしぱん, クイニーアマン, アップルデニッシュ]
  products: [ミニスナックゴールド]
  mext: '15182'
  per100g: { kcal: 382, proteinG: 6.2, fatG: 26.3, carbG: 35.1, saltG: 0.8 }
  more: { fibreG: 2.1, netCarbG: 33, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

pork-bun:
  ja: 肉まん
  reading: にくまん
  en: Steamed pork bun
  also: [豚まん, ぶたまん, 中華まん, nikuman]
  keywords: [角煮まん]
  mext: '15035'
  per100g: { kcal: 242, proteinG: 10, fatG: 5.1, carbG: 43.4, saltG: 1.2 }
  more: { fibreG: 3.2, netCarbG: 40.2, alcoholG: 0, vegetablesG: 0, calciumMg: 28, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

anman:
  ja: あんまん
  en: Steamed red bean bun
  mext: '15034'
  per100g: { kcal: 273, proteinG: 6.1, fatG: 5.6, carbG: 51.3, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 48.7, alcoholG: 0, vegetablesG: 0, calciumMg: 58, ironMg: 1.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

doughnut:
  ja: ドーナツ
  en: Doughnut
  also: [ドーナッツ, donut]
  keywords: [クリスピークリーム]
  mext: '15077'
  per100g: { kcal: 379, proteinG: 7.2, fatG: 20.2, carbG: 43.9, saltG: 0.8 }
  more: { fibreG: 1.5, netCarbG: 42.4, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

cake-doughnut:
  ja: ケーキドーナツ
  en: Cake doughnut
  also: [オールドファッション]
  keywords: [donut]
  mext: '15078'
  per100g: { kcal: 367, proteinG: 7.2, fatG: 11.7, carbG: 60.2, saltG: 0.4 }
  more: { fibreG: 1.2, netCarbG: 59, alcoholG: 0, vegetablesG: 0, calciumMg: 42, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 65, usual: true }

sweet-dough:
  ja: 菓子パン（具なし）
  reading: かしぱんぐなし
  en: Plain sweet bun
  also: [菓子パン, かしぱん]
  mext: '15181'
  per100g: { kcal: 294, proteinG: 8.2, fatG: 6.1, carbG: 54.1, saltG: 0.5 }
  more: { fibreG: 1.7, netCarbG: 52.4, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

scone:
  ja: スコーン
  en: Scone
  fndds: '52105100'
  per100g: { kcal: 382, proteinG: 6.67, fatG: 18.35, carbG: 48.07, saltG: 1.13 }
  more: { fibreG: 1.2, netCarbG: 46.87, alcoholG: 0, vegetablesG: 0, calciumMg: 211, ironMg: 2.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

muffin:
  ja: マフィン
  en: Muffin
  fndds: '52301000'
  per100g: { kcal: 375, proteinG: 4.49, fatG: 16.07, carbG: 53, saltG: 0.85 }
  more: { fibreG: 1.1, netCarbG: 51.9, alcoholG: 0, vegetablesG: 0, calciumMg: 44, ironMg: 1.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

churros:
  ja: チュロス
  en: Churros
  also: [チュリトス]
  fndds: '53520200'
  per100g: { kcal: 419, proteinG: 6.05, fatG: 22.21, carbG: 48.87, saltG: 0.78 }
  more: { fibreG: 2.6, netCarbG: 46.27, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 2.42 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 50, usual: true }

an-doughnut:
  ja: あんドーナツ
  en: Red bean doughnut
  mext: '15174'
  per100g: { kcal: 341, proteinG: 6.8, fatG: 12.6, carbG: 52.2, saltG: 0.5 }
  more: { fibreG: 2.6, netCarbG: 49.6, alcoholG: 0, vegetablesG: 0, calciumMg: 45, ironMg: 1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

cream-doughnut:
  ja: クリームドーナツ
  en: Custard doughnut
  also: [生ドーナツ]
  mext: '15176'
  per100g: { kcal: 371, proteinG: 7.7, fatG: 18.9, carbG: 44.6, saltG: 0.6 }
  more: { fibreG: 1.2, netCarbG: 43.4, alcoholG: 0, vegetablesG: 0, calciumMg: 75, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 75, usual: true }

meat-pie:
  ja: ミートパイ
  en: Meat pie
  mext: '15081'
  per100g: { kcal: 381, proteinG: 9.7, fatG: 29.9, carbG: 22.2, saltG: 1.1 }
  more: { fibreG: 1.8, netCarbG: 20.4, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 85, usual: true }

mini-anpan:
  ja: 薄皮あんパン
  reading: うすかわあんぱん
  en: Mini anpan
  also: [ミニあんパン]
  mext: '15169'
  per100g: { kcal: 258, proteinG: 6.8, fatG: 3.7, carbG: 51.4, saltG: 0.2 }
  more: { fibreG: 3.2, netCarbG: 48.2, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 1.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }
    - { ja: 1袋（4個）, en: 1 bag (4 pieces), grams: 160 }

yakisoba-bread:
  ja: 焼きそばパン
  reading: やきそばぱん
  en: Yakisoba bun
  also: [yakisoba pan]
  recipe:
    ingredientsG: { koppepan: 60, yakisoba: 70, brown-sauce: 5, red-ginger: 3 }
    cookedG: 135
  portions:
    - { ja: 1個, en: 1 piece, grams: 135, usual: true }

croquette-bread:
  ja: コロッケパン
  en: Croquette bun
  also: [コロッケサンド]
  recipe:
    ingredientsG: { koppepan: 60, croquette: 60, cabbage: 10, brown-sauce: 8 }
    cookedG: 135
  portions:
    - { ja: 1個, en: 1 piece, grams: 135, usual: true }

sausage-bread:
  ja: ウインナーパン
  en: Sausage roll
  also: [ソーセージパン, ウインナーロール]
  recipe:
    ingredientsG: { bread-roll: 55, sausage: 35, ketchup: 6, mayonnaise: 5 }
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

savoury-bread:
  ja: 惣菜パン（ハム・マヨネーズ）
  reading: そうざいぱん
  en: Savory bun (ham and mayonnaise)
  also: [惣菜パン, 総菜パン, 調理パン, ちょうりぱん, ハムロール, ハムマヨパン]
  recipe:
    ingredientsG: { bread-roll: 60, ham: 15, mayonnaise: 10, onion: 8 }
    cookedG: 88
  portions:
    - { ja: 1個, en: 1 piece, grams: 88, usual: true }

corn-bread:
  ja: コーンマヨパン
  en: Corn and mayonnaise bun
  also: [コーンパン]
  recipe:
    ingredientsG: { bread-roll: 60, canned-corn: 25, mayonnaise: 12 }
    cookedG: 92
  portions:
    - { ja: 1個, en: 1 piece, grams: 92, usual: true }

cheese-bread:
  ja: チーズパン
  en: Cheese bread
  also: [チーズフランス]
  recipe:
    ingredientsG: { baguette: 65, processed-cheese: 25 }
    cookedG: 90
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

salt-bread:
  ja: 塩パン
  reading: しおぱん
  en: Salt butter roll
  also: [塩バターロール, shio pan]
  recipe:
    ingredientsG: { bread-roll: 48, butter: 8, salt: 0.2 }
    cookedG: 56
  portions:
    - { ja: 1個, en: 1 piece, grams: 56, usual: true }

mentaiko-baguette:
  ja: 明太フランス
  reading: めんたいふらんす
  en: Mentaiko baguette
  also: [明太子フランス]
  recipe:
    ingredientsG: { baguette: 80, mentaiko: 14, butter: 8, mayonnaise: 8 }
    cookedG: 110
  portions:
    - { ja: 1本, en: 1 piece, grams: 110, usual: true }

bacon-epi:
  ja: ベーコンエピ
  en: Bacon épi
  recipe:
    ingredientsG: { baguette: 80, bacon: 18 }
    cookedG: 98
  portions:
    - { ja: 1本, en: 1 piece, grams: 98, usual: true }

pain-au-chocolat:
  ja: チョコクロワッサン
  en: Pain au chocolat
  also: [パンオショコラ, chocolate croissant]
  recipe:
    ingredientsG: { croissant: 50, chocolate: 12 }
    cookedG: 62
  portions:
    - { ja: 1個, en: 1 piece, grams: 62, usual: true }

cinnamon-roll:
  ja: シナモンロール
  en: Cinnamon roll
  recipe:
    ingredientsG: { sweet-dough: 70, butter: 9, sugar: 16, cinnamon: 1 }
    cookedG: 96
  portions:
    - { ja: 1個, en: 1 piece, grams: 96, usual: true }

steamed-bread:
  ja: 蒸しパン
  reading: むしぱん
  en: Steamed cake
  also: [蒸しケーキ, むしけーき]
  recipe:
    ingredientsG: { pancake-mix: 42, egg: 14, milk: 22, sugar: 7, vegetable-oil: 4 }
    cookedG: 89
  portions:
    - { ja: 1個, en: 1 piece, grams: 89, usual: true }

milk-baguette:
  ja: ミルクフランス
  en: Milk cream baguette
  products: [ナイススティック]
  recipe:
    ingredientsG: { baguette: 60, unsalted-butter: 14, condensed-milk: 14 }
    cookedG: 88
  portions:
    - { ja: 1本, en: 1 piece, grams: 88, usual: true }

an-butter:
  ja: あんバターサンド
  en: Red bean and butter sandwich
  also: [あんバター]
  recipe:
    ingredientsG: { koppepan: 55, red-bean-paste: 45, butter: 12 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

focaccia:
  ja: フォカッチャ
  en: Focaccia
  recipe:
    ingredientsG: { bread-flour: 42, olive-oil: 5, sugar: 1, salt: 0.8 }
    waterG: 27
    cookedG: 65
  portions:
    - { ja: 1個, en: 1 piece, grams: 65, usual: true }

pizza-bread:
  ja: ピザパン
  en: Pizza bun
  recipe:
    ingredientsG: { bread-roll: 60, tomato-sauce: 15, gouda: 18, sausage: 10, onion: 8 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

pizza-man:
  ja: ピザまん
  en: Steamed pizza bun
  also: [pizza man]
  recipe:
    ingredientsG:
      flour: 36
      sugar: 3
      lard: 2
      tomato-sauce: 15
      ketchup: 5
      gouda: 9
      ground-pork: 6
      salt: 0.4
    waterG: 18
    cookedG: 94
  portions:
    - { ja: 1個, en: 1 piece, grams: 94, usual: true }

curry-man:
  ja: カレーまん
  en: Steamed curry bun
  recipe:
    ingredientsG:
      flour: 36
      sugar: 3
      lard: 2
      ground-pork: 12
      onion: 15
      curry-roux: 5
      salt: 0.3
    waterG: 22
    cookedG: 95
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

piroshki:
  ja: ピロシキ
  en: Piroshki
  recipe:
    ingredientsG: { bread-roll: 45, mixed-mince: 22, onion: 15, harusame: 8, salt: 0.3 }
    absorbedOilG: 7
    cookedG: 89
  portions:
    - { ja: 1個, en: 1 piece, grams: 89, usual: true }

rusk:
  ja: ラスク
  en: Rusk
  products: [ガトーフェスタハラダ, シュガーバターの木]
  recipe:
    ingredientsG: { baguette: 16, butter: 4, sugar: 4 }
    cookedG: 20
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 20, usual: true }
    - { ja: 1枚, en: 1 piece, grams: 10 }

sata-andagi:
  ja: サーターアンダギー
  en: Sata andagi
  recipe:
    ingredientsG: { flour: 24, sugar: 12, egg: 12 }
    absorbedOilG: 7
    cookedG: 48
  portions:
    - { ja: 1個, en: 1 piece, grams: 48, usual: true }

brioche:
  ja: ブリオッシュ
  en: Brioche
  fndds: '51167000'
  per100g: { kcal: 427, proteinG: 8.96, fatG: 27.46, carbG: 36.31, saltG: 1.11 }
  more: { fibreG: 1.5, netCarbG: 34.81, alcoholG: 0, vegetablesG: 0, calciumMg: 44, ironMg: 2.86 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

amashoku:
  ja: 甘食
  reading: あましょく
  en: Amashoku
  recipe:
    ingredientsG: { flour: 24, sugar: 11, egg: 8, butter: 4, milk: 7 }
    cookedG: 46
  portions:
    - { ja: 1個, en: 1 piece, grams: 46, usual: true }

maritozzo:
  ja: マリトッツォ
  en: Maritozzo
  recipe:
    ingredientsG: { brioche: 40, whipped-cream: 45 }
    cookedG: 85
  portions:
    - { ja: 1個, en: 1 piece, grams: 85, usual: true }

stick-bread:
  ja: チョコチップスティックパン
  en: Chocolate chip bread stick
  also: [スティックパン, チョコチップパン]
  products: [スナックパン, チョコチップスナック]
  recipe:
    ingredientsG: { sweet-dough: 27, chocolate: 3 }
    cookedG: 30
  portions:
    - { ja: 1本, en: 1 stick, grams: 30, usual: true }

chocolate-bun:
  ja: チョコパン
  en: Chocolate cream bun
  mext: '15131'
  per100g: { kcal: 340, proteinG: 4.7, fatG: 19.4, carbG: 40, saltG: 0.4 }
  more: { fibreG: 0.8, netCarbG: 39.2, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 bun, grams: 80, usual: true }
    - { ja: ミニ1個, en: 1 mini bun, grams: 40 }

soft-serve-danish:
  ja: デニッシュのソフトクリームのせ
  en: Danish with soft serve
  products: [シロノワール]
  recipe:
    ingredientsG: { danish: 130, soft-serve: 110, maple-syrup: 25 }
    cookedG: 265
  portions:
    - { ja: 1皿, en: 1 plate, grams: 265, usual: true }

tuna-bread:
  ja: ツナマヨパン
  en: Tuna mayo bun
  also: [ツナパン]
  recipe:
    ingredientsG: { bread-roll: 55, canned-tuna: 20, mayonnaise: 10, onion: 5 }
    cookedG: 88
  portions:
    - { ja: 1個, en: 1 piece, grams: 88, usual: true }

cheese-naan:
  ja: チーズナン
  en: Cheese naan
  recipe:
    ingredientsG: { naan: 150, shredded-cheese: 60, butter: 5 }
    cookedG: 210
  portions:
    - { ja: 1枚, en: 1 naan, grams: 210, usual: true }

bean-bread:
  ja: 豆パン
  reading: まめぱん
  en: Bun with candied beans
  recipe:
    ingredientsG: { sweet-dough: 65, amanatto: 25 }
    cookedG: 90
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

chikuwa-bread:
  ja: ちくわパン
  en: Chikuwa bun
  recipe:
    ingredientsG: { bread-roll: 55, chikuwa: 28, canned-tuna: 8, mayonnaise: 8 }
    cookedG: 99
  portions:
    - { ja: 1個, en: 1 piece, grams: 99, usual: true }
