# Curries, fried rice and other plates of rice.

curry-rice:
  ja: カレーライス
  en: Curry rice
  also: [カレー, curry, Japanese curry, curry and rice, ライスカレー, kare raisu]
  products: [カレーメシ]
  recipe:
    ingredientsG: { rice: 230, curry-sauce: 260 }
    cookedG: 490
  portions:
    - { ja: 1皿, en: 1 plate, grams: 490, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 660 }
    - { ja: 小盛り, en: Small serving, grams: 345 }

chicken-curry:
  ja: チキンカレー
  en: Chicken curry (with rice)
  also: [chicken curry]
  recipe:
    ingredientsG:
      rice: 230
      chicken-thigh: 80
      onion: 70
      tomato: 30
      curry-roux: 22
      vegetable-oil: 4
    waterG: 130
    cookedG: 480
  portions:
    - { ja: 1皿, en: 1 plate, grams: 480, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 650 }

beef-curry:
  ja: ビーフカレー
  en: Beef curry (with rice)
  also: [beef curry]
  recipe:
    ingredientsG: { rice: 230, beef-shoulder: 65, onion: 70, carrot: 20, curry-roux: 22, butter: 5 }
    waterG: 140
    cookedG: 470
  portions:
    - { ja: 1皿, en: 1 plate, grams: 470, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 635 }

katsu-curry:
  ja: カツカレー
  en: Katsu curry
  recipe:
    ingredientsG: { rice: 230, curry-sauce: 190, tonkatsu: 110 }
    cookedG: 530
  portions:
    - { ja: 1皿, en: 1 plate, grams: 530, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 690 }

keema-curry:
  ja: キーマカレー
  en: Keema curry (with rice)
  also: [keema curry]
  recipe:
    ingredientsG:
      rice: 220
      ground-pork: 50
      ground-beef: 35
      onion: 60
      carrot: 20
      tomato: 50
      curry-roux: 18
      vegetable-oil: 4
    cookedG: 400
  portions:
    - { ja: 1皿, en: 1 plate, grams: 400, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 520 }

hayashi-rice:
  ja: ハヤシライス
  en: Hayashi rice
  also: [hashed beef rice, ハヤシ, ハッシュドビーフ]
  recipe:
    ingredientsG:
      rice: 230
      beef-shoulder: 65
      onion: 80
      mushroom: 20
      hayashi-roux: 22
      butter: 5
    waterG: 130
    cookedG: 470
  portions:
    - { ja: 1皿, en: 1 plate, grams: 470, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 610 }

fried-rice:
  ja: チャーハン
  en: Fried rice
  also: [炒飯, 焼き飯, やきめし, chahan, 卵チャーハン]
  recipe:
    ingredientsG:
      rice: 250
      egg: 50
      char-siu: 30
      leek: 20
      vegetable-oil: 16
      soy-sauce: 6
      salt: 1.5
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }
    - { ja: 半チャーハン, en: Half serving, grams: 175 }
    - { ja: 大盛り, en: Large serving, grams: 455 }
    - { ja: 1袋（冷凍）, en: 1 bag (frozen), grams: 450 }

chicken-rice:
  ja: チキンライス
  en: Ketchup chicken rice
  also: [ケチャップライス]
  recipe:
    ingredientsG:
      rice: 200
      chicken-thigh: 45
      onion: 35
      green-peas: 5
      ketchup: 30
      vegetable-oil: 7
      salt: 0.8
    cookedG: 295
  portions:
    - { ja: 1皿, en: 1 plate, grams: 295, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 385 }

omurice:
  ja: オムライス
  en: Omelette rice
  also: [omurice]
  recipe:
    ingredientsG: { chicken-rice: 280, egg: 100, butter: 8, ketchup: 18 }
    cookedG: 395
  portions:
    - { ja: 1皿, en: 1 plate, grams: 395, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 515 }

pilaf:
  ja: えびピラフ
  en: Shrimp pilaf
  also: [ピラフ, pilaf]
  recipe:
    ingredientsG:
      rice: 230
      shrimp: 45
      onion: 30
      carrot: 12
      canned-corn: 12
      butter: 12
      bouillon: 3
      salt: 0.7
    cookedG: 320
  portions:
    - { ja: 1皿, en: 1 plate, grams: 320, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 415 }

doria:
  ja: ドリア
  en: Rice gratin
  also: [ミートドリア, doria]
  recipe:
    ingredientsG: { rice: 170, white-sauce: 120, meat-sauce: 50, gouda: 25, butter: 6 }
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }

risotto:
  ja: リゾット
  en: Risotto
  also: [チーズリゾット]
  recipe:
    ingredientsG:
      rice: 170
      shimeji: 40
      onion: 25
      milk: 60
      parmesan: 14
      butter: 10
      bouillon: 3
    waterG: 100
    cookedG: 340
  portions:
    - { ja: 1皿, en: 1 plate, grams: 340, usual: true }

bibimbap:
  ja: ビビンバ
  en: Bibimbap
  also: [ビビンパ, ピビンパ]
  recipe:
    ingredientsG:
      rice: 230
      namul: 70
      spinach: 35
      carrot: 20
      beef-shoulder: 45
      kimchi: 30
      egg: 50
      yakiniku-sauce: 15
      sesame-oil: 5
    cookedG: 480
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 480, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 625 }

taco-rice:
  ja: タコライス
  en: Taco rice
  also: [タコス丼]
  recipe:
    ingredientsG:
      rice: 220
      ground-beef: 70
      onion: 30
      lettuce: 35
      tomato: 45
      cheddar: 20
      ketchup: 18
      worcester-sauce: 8
      vegetable-oil: 3
    cookedG: 420
  portions:
    - { ja: 1皿, en: 1 plate, grams: 420, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 545 }

gapao:
  ja: ガパオライス
  en: Thai basil chicken rice
  also: [gapao rice]
  recipe:
    ingredientsG:
      rice: 220
      ground-chicken: 100
      red-pepper: 35
      onion: 35
      fried-egg: 45
      fish-sauce: 8
      oyster-sauce: 8
      sugar: 3
      vegetable-oil: 7
    cookedG: 420
  portions:
    - { ja: 1皿, en: 1 plate, grams: 420, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 545 }

curry-sauce:
  ja: カレーソース（ごはんなし）
  en: Curry sauce (no rice)
  also: [レトルトカレー, カレーのルーのみ, カレー ルーだけ]
  products: [ボンカレー, カレーマルシェ, 銀座カリー, 咖喱屋カレー]
  recipe:
    ingredientsG:
      pork-shoulder: 50
      onion: 60
      boiled-potato: 50
      carrot: 25
      curry-roux: 22
      vegetable-oil: 4
    waterG: 140
    cookedG: 260
  portions:
    - { ja: 1皿分, en: 1 serving, grams: 260, usual: true }
    - { ja: 1袋（レトルト）, en: 1 pouch, grams: 190 }

vegetable-curry:
  ja: 野菜カレー
  reading: やさいかれー
  en: Vegetable curry (with rice)
  also: [夏野菜カレー, なすカレー, vegetable curry]
  recipe:
    ingredientsG:
      rice: 230
      onion: 50
      eggplant: 40
      pumpkin: 35
      red-pepper: 20
      curry-roux: 22
      vegetable-oil: 9
    waterG: 130
    cookedG: 480
  portions:
    - { ja: 1皿, en: 1 plate, grams: 480, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 625 }

seafood-curry:
  ja: シーフードカレー
  en: Seafood curry (with rice)
  also: [えびカレー, 海老カレー, seafood curry]
  recipe:
    ingredientsG:
      rice: 230
      shrimp: 35
      squid: 30
      clams: 15
      onion: 55
      curry-roux: 22
      vegetable-oil: 6
    waterG: 130
    cookedG: 470
  portions:
    - { ja: 1皿, en: 1 plate, grams: 470, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 610 }

cheese-curry:
  ja: チーズカレー
  en: Cheese curry (with rice)
  recipe:
    ingredientsG: { curry-rice: 480, gouda: 35 }
    cookedG: 515
  portions:
    - { ja: 1皿, en: 1 plate, grams: 515, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 670 }

hamburg-curry:
  ja: ハンバーグカレー
  en: Hamburg steak curry (with rice)
  recipe:
    ingredientsG: { rice: 230, curry-sauce: 190, hamburg-steak: 110 }
    cookedG: 530
  portions:
    - { ja: 1皿, en: 1 plate, grams: 530, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 690 }

baked-curry:
  ja: 焼きカレー
  reading: やきかれー
  en: Baked curry
  also: [カレードリア]
  recipe:
    ingredientsG: { rice: 200, curry-sauce: 180, egg: 50, gouda: 30 }
    cookedG: 435
  portions:
    - { ja: 1皿, en: 1 plate, grams: 435, usual: true }

dry-curry:
  ja: ドライカレー
  en: Curry pilaf
  also: [カレーピラフ, カレーチャーハン, dry curry]
  recipe:
    ingredientsG:
      rice: 240
      mixed-mince: 45
      onion: 40
      carrot: 15
      green-pepper: 12
      curry-powder: 4
      butter: 10
      worcester-sauce: 6
      salt: 1.8
    cookedG: 340
  portions:
    - { ja: 1皿, en: 1 plate, grams: 340, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 440 }

soup-curry:
  ja: スープカレー（ライスつき）
  en: Soup curry (with rice)
  also: [スープカレー, soup curry]
  recipe:
    ingredientsG:
      rice: 200
      chicken-thigh: 100
      boiled-potato: 45
      carrot: 35
      eggplant: 30
      green-pepper: 15
      onion: 40
      canned-tomato: 40
      chicken-stock: 230
      curry-powder: 7
      vegetable-oil: 12
      salt: 3
    cookedG: 665
  portions:
    - { ja: 1人前, en: 1 serving, grams: 665, usual: true }

butter-chicken:
  ja: バターチキンカレー（ルーのみ）
  en: Butter chicken (curry only)
  recipe:
    ingredientsG:
      chicken-thigh: 80
      canned-tomato: 90
      onion: 35
      yogurt: 20
      cream: 22
      butter: 10
      curry-powder: 4
      sugar: 4
      salt: 1.7
    cookedG: 210
  portions:
    - { ja: 1皿分, en: 1 serving, grams: 210, usual: true }

butter-chicken-rice:
  ja: バターチキンカレー
  en: Butter chicken (with rice)
  also: [バターチキン, butter chicken]
  recipe:
    ingredientsG: { rice: 200, butter-chicken: 210 }
    cookedG: 410
  portions:
    - { ja: 1皿, en: 1 plate, grams: 410, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 535 }

curry-and-naan:
  ja: インドカレー（ナンつき）
  en: Indian curry (with naan)
  also: [インドカレー, ナンカレー, カレーとナン, Indian curry]
  recipe:
    ingredientsG: { naan: 160, butter-chicken: 190 }
    cookedG: 350
  portions:
    - { ja: 1人前, en: 1 serving, grams: 350, usual: true }

saag-curry:
  ja: ほうれん草カレー
  reading: ほうれんそうかれー
  en: Spinach curry (with rice)
  also: [サグカレー, サグチキン, saag]
  recipe:
    ingredientsG:
      rice: 200
      spinach: 80
      chicken-thigh: 60
      onion: 45
      canned-tomato: 30
      cream: 10
      vegetable-oil: 9
      curry-powder: 4
      salt: 2.2
    cookedG: 405
  portions:
    - { ja: 1皿, en: 1 plate, grams: 405, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 525 }

dal-curry:
  ja: 豆カレー
  reading: まめかれー
  en: Dal (with rice)
  also: [ダルカレー, ひよこ豆のカレー, dal]
  recipe:
    ingredientsG:
      rice: 200
      lentils: 100
      onion: 40
      canned-tomato: 40
      vegetable-oil: 9
      curry-powder: 4
      salt: 2.2
    waterG: 50
    cookedG: 410
  portions:
    - { ja: 1皿, en: 1 plate, grams: 410, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 535 }

green-curry:
  ja: グリーンカレー
  en: Green curry (with rice)
  also: [タイカレー, green curry, Thai curry]
  recipe:
    ingredientsG:
      rice: 200
      chicken-thigh: 65
      coconut-milk: 110
      eggplant: 35
      bamboo-shoot: 20
      red-pepper: 15
      fish-sauce: 12
      sugar: 4
      vegetable-oil: 5
    waterG: 40
    cookedG: 470
  portions:
    - { ja: 1皿, en: 1 plate, grams: 470, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 610 }

omu-hayashi:
  ja: オムハヤシ
  en: Omurice with hashed beef
  also: [デミグラスオムライス]
  recipe:
    ingredientsG: { hayashi-rice: 400, omelette: 110 }
    cookedG: 510
  portions:
    - { ja: 1皿, en: 1 plate, grams: 510, usual: true }

shrimp-fried-rice:
  ja: えびチャーハン
  en: Shrimp fried rice
  also: [海老チャーハン, 海老炒飯, 海鮮チャーハン]
  recipe:
    ingredientsG:
      rice: 250
      egg: 50
      shrimp: 50
      leek: 20
      vegetable-oil: 16
      soy-sauce: 4
      salt: 2
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 455 }

crab-fried-rice:
  ja: かにチャーハン
  en: Crab fried rice
  also: [蟹チャーハン]
  recipe:
    ingredientsG:
      rice: 250
      egg: 50
      crab: 35
      lettuce: 30
      leek: 12
      vegetable-oil: 16
      salt: 2.3
    cookedG: 355
  portions:
    - { ja: 1皿, en: 1 plate, grams: 355, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 460 }

gomoku-fried-rice:
  ja: 五目チャーハン
  reading: ごもくちゃーはん
  en: Combination fried rice
  also: [五目炒飯]
  recipe:
    ingredientsG: { fried-rice: 345, shrimp: 20, shiitake: 10, carrot: 10, green-peas: 6 }
    cookedG: 390
  portions:
    - { ja: 1皿, en: 1 plate, grams: 390, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 505 }

kimchi-fried-rice:
  ja: キムチチャーハン
  en: Kimchi fried rice
  also: [キムチ炒飯]
  recipe:
    ingredientsG: { rice: 250, egg: 50, kimchi: 55, pork-belly: 30, sesame-oil: 11, soy-sauce: 7 }
    cookedG: 360
  portions:
    - { ja: 1皿, en: 1 plate, grams: 360, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 470 }

takana-fried-rice:
  ja: 高菜チャーハン
  reading: たかなちゃーはん
  en: Mustard green fried rice
  also: [高菜炒飯, 高菜ピラフ]
  recipe:
    ingredientsG: { rice: 250, egg: 50, takana: 35, ground-pork: 20, sesame-oil: 14, soy-sauce: 6 }
    cookedG: 345
  portions:
    - { ja: 1皿, en: 1 plate, grams: 345, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 450 }

ankake-fried-rice:
  ja: あんかけチャーハン
  en: Fried rice with thick sauce
  also: [あんかけ炒飯]
  recipe:
    ingredientsG:
      fried-rice: 330
      chicken-stock: 110
      crab-stick: 20
      potato-starch: 5
      salt: 0.7
    cookedG: 465
  portions:
    - { ja: 1皿, en: 1 plate, grams: 465, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 605 }

garlic-rice:
  ja: ガーリックライス
  en: Garlic rice
  keywords: [ペッパーランチ, ペッパーライス]
  recipe:
    ingredientsG: { rice: 220, garlic: 8, butter: 10, vegetable-oil: 4, soy-sauce: 7, salt: 0.7 }
    cookedG: 235
  portions:
    - { ja: 1皿, en: 1 plate, grams: 235, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 305 }

sobameshi:
  ja: そばめし
  en: Sobameshi
  also: [そば飯]
  recipe:
    ingredientsG:
      rice: 150
      steamed-noodles: 100
      pork-belly: 35
      cabbage: 45
      worcester-sauce: 20
      okonomi-sauce: 20
      vegetable-oil: 9
    cookedG: 345
  portions:
    - { ja: 1皿, en: 1 plate, grams: 345, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 450 }

shrimp-doria:
  ja: えびドリア
  en: Shrimp doria
  also: [海老ドリア, シーフードドリア]
  recipe:
    ingredientsG:
      rice: 170
      white-sauce: 130
      shrimp: 45
      onion: 25
      gouda: 25
      butter: 8
      salt: 0.5
    cookedG: 370
  portions:
    - { ja: 1皿, en: 1 plate, grams: 370, usual: true }

tomato-risotto:
  ja: トマトリゾット
  en: Tomato risotto
  recipe:
    ingredientsG:
      rice: 170
      canned-tomato: 100
      onion: 25
      bacon: 15
      olive-oil: 7
      parmesan: 8
      bouillon: 3
    waterG: 60
    cookedG: 340
  portions:
    - { ja: 1皿, en: 1 plate, grams: 340, usual: true }

paella:
  ja: パエリア
  en: Paella
  also: [パエリヤ, パエージャ]
  recipe:
    ingredientsG:
      rice: 220
      shrimp: 35
      squid: 30
      mussels: 20
      chicken-thigh: 35
      red-pepper: 20
      onion: 20
      olive-oil: 11
      salt: 1.9
    cookedG: 360
  portions:
    - { ja: 1皿, en: 1 plate, grams: 360, usual: true }

jambalaya:
  ja: ジャンバラヤ
  en: Jambalaya
  recipe:
    ingredientsG:
      rice: 230
      chicken-thigh: 45
      sausage: 30
      onion: 30
      green-pepper: 20
      canned-tomato: 45
      vegetable-oil: 9
      salt: 2
    cookedG: 365
  portions:
    - { ja: 1皿, en: 1 plate, grams: 365, usual: true }

nasi-goreng:
  ja: ナシゴレン
  en: Nasi goreng
  recipe:
    ingredientsG:
      long-grain-rice: 210
      chicken-thigh: 35
      shrimp: 25
      fried-egg: 45
      onion: 25
      vegetable-oil: 11
      ketchup: 10
      fish-sauce: 7
      soy-sauce: 5
      sugar: 3
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }

khao-man-gai:
  ja: カオマンガイ
  en: Hainanese chicken rice
  also: [海南鶏飯, 海南チキンライス, シンガポールチキンライス, khao man gai]
  recipe:
    ingredientsG:
      long-grain-rice: 200
      chicken-thigh: 125
      cucumber: 25
      soy-sauce: 9
      fish-sauce: 6
      sugar: 4
      ginger: 4
      sesame-oil: 3
    cookedG: 345
  portions:
    - { ja: 1皿, en: 1 plate, grams: 345, usual: true }

biryani:
  ja: ビリヤニ
  en: Biryani
  also: [チキンビリヤニ]
  recipe:
    ingredientsG:
      long-grain-rice: 240
      chicken-thigh: 85
      onion: 45
      yogurt: 30
      vegetable-oil: 12
      curry-powder: 4
      salt: 2.7
    cookedG: 375
  portions:
    - { ja: 1皿, en: 1 plate, grams: 375, usual: true }

gukbap:
  ja: クッパ
  en: Gukbap
  also: [カルビクッパ, たまごクッパ]
  recipe:
    ingredientsG:
      rice: 170
      chicken-stock: 300
      beef-kalbi: 30
      egg: 40
      soybean-sprouts: 30
      carrot: 12
      garlic-chives: 8
      sesame-oil: 3
      soy-sauce: 8
      salt: 1.6
    cookedG: 570
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 570, usual: true }

stone-bibimbap:
  ja: 石焼ビビンバ
  reading: いしやきびびんば
  en: Stone-bowl bibimbap
  also: [石焼きビビンバ, 石焼ビビンパ]
  recipe:
    ingredientsG: { bibimbap: 480, sesame-oil: 8 }
    cookedG: 465
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 465, usual: true }

mushroom-risotto:
  ja: きのこリゾット
  en: Mushroom risotto
  also: [きのこのリゾット, クリームリゾット]
  recipe:
    ingredientsG:
      rice: 170
      shimeji: 40
      mushroom: 25
      onion: 25
      milk: 70
      butter: 9
      parmesan: 10
      bouillon: 3
    waterG: 50
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }

omu-curry:
  ja: オムカレー
  en: Omelette curry (with rice)
  recipe:
    ingredientsG: { curry-rice: 430, omelette: 105 }
    cookedG: 535
  portions:
    - { ja: 1皿, en: 1 plate, grams: 535, usual: true }

pork-curry:
  ja: ポークカレー
  en: Pork curry (with rice)
  also: [pork curry]
  recipe:
    ingredientsG:
      rice: 230
      pork-collar: 80
      onion: 70
      carrot: 15
      curry-roux: 22
      vegetable-oil: 4
    waterG: 120
    cookedG: 475
  portions:
    - { ja: 1皿, en: 1 plate, grams: 475, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 620 }

turkish-rice:
  ja: トルコライス
  en: Toruko rice
  recipe:
    ingredientsG: { pilaf: 200, napolitan: 130, tonkatsu: 90, demi-glace: 30, cabbage: 30 }
    cookedG: 480
  portions:
    - { ja: 1皿, en: 1 plate, grams: 480, usual: true }

lettuce-fried-rice:
  ja: レタスチャーハン
  en: Lettuce fried rice
  recipe:
    ingredientsG:
      {
        rice: 250,
        egg: 50,
        ham: 20,
        lettuce: 50,
        leek: 10,
        vegetable-oil: 14,
        soy-sauce: 5,
        salt: 1.5,
      }
    cookedG: 370
  portions:
    - { ja: 1皿, en: 1 plate, grams: 370, usual: true }

butter-rice:
  ja: バターライス
  en: Buttered rice
  keywords: [サフランライス, ターメリックライス]
  recipe:
    ingredientsG: { rice: 150, butter: 6, salt: 0.6 }
    cookedG: 155
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 155, usual: true }
