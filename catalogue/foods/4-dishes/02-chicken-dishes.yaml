# Grilled, simmered and stir-fried chicken, without rice.

teriyaki-chicken:
  ja: 鶏の照り焼き
  reading: とりのてりやき
  en: Teriyaki chicken
  also:
    [
      照り焼きチキン,
      てりやきちきん,
      鶏肉の照り焼き,
      チキンの照り焼き,
      照り焼き,
      てりやき,
      teriyaki,
      chicken teriyaki,
    ]
  recipe:
    ingredientsG: { chicken-thigh: 130, soy-sauce: 12, mirin: 12, sugar: 3, vegetable-oil: 2 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 19 }
    - { ja: 1枚, en: 1 whole piece, grams: 180 }

chicken-saute:
  ja: チキンソテー
  en: Sautéed chicken
  also: [チキンステーキ]
  recipe:
    ingredientsG: { chicken-thigh: 150, salt: 1.2, vegetable-oil: 3 }
    cookedG: 110
  portions:
    - { ja: 1枚, en: 1 piece, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 18 }

salad-chicken:
  ja: サラダチキン
  en: Salad chicken
  also: [steamed chicken breast]
  recipe:
    ingredientsG: { chicken-breast: 115, salt: 1.3, sugar: 1 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }
    - { ja: 1枚, en: 1 breast, grams: 105 }
    - { ja: 1パック, en: 1 pack, grams: 105 }

yakitori:
  ja: 焼き鳥
  reading: やきとり
  en: Yakitori
  also: [焼鳥, chicken skewers]
  keywords: [もも, たれ]
  recipe:
    ingredientsG: { chicken-thigh: 80, leek: 15, soy-sauce: 7, mirin: 6, sugar: 2 }
    cookedG: 80
  portions:
    - { ja: 2本, en: 2 skewers, grams: 80, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 40 }

salt-yakitori:
  ja: 焼き鳥（もも・塩）
  reading: やきとりももしお
  en: Yakitori (thigh, salt)
  also: [もも串, 焼き鳥塩]
  recipe:
    ingredientsG: { chicken-thigh: 90, salt: 0.8 }
    cookedG: 66
  portions:
    - { ja: 2本, en: 2 skewers, grams: 66, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 33 }

negima:
  ja: ねぎま
  en: Chicken and leek skewer
  also: [negima]
  keywords: [焼き鳥, やきとり]
  recipe:
    ingredientsG: { chicken-thigh: 66, leek: 24, soy-sauce: 6, mirin: 5, sugar: 1.5 }
    cookedG: 80
  portions:
    - { ja: 2本, en: 2 skewers, grams: 80, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 40 }

skin-yakitori:
  ja: 焼き鳥（皮）
  reading: やきとりかわ
  en: Yakitori (skin)
  also: [皮串, とり皮串]
  recipe:
    ingredientsG: { grilled-chicken-skin: 36, soy-sauce: 5, mirin: 4, sugar: 1 }
    cookedG: 44
  portions:
    - { ja: 2本, en: 2 skewers, grams: 44, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 22 }

liver-yakitori:
  ja: 焼き鳥（レバー）
  reading: やきとりればー
  en: Yakitori (liver)
  also: [レバー串]
  recipe:
    ingredientsG: { chicken-liver: 70, soy-sauce: 6, mirin: 5, sugar: 1.5 }
    cookedG: 64
  portions:
    - { ja: 2本, en: 2 skewers, grams: 64, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 32 }

gizzard-yakitori:
  ja: 焼き鳥（砂肝）
  reading: やきとりすなぎも
  en: Yakitori (gizzard)
  also: [砂肝串]
  recipe:
    ingredientsG: { gizzard: 70, salt: 0.7 }
    cookedG: 52
  portions:
    - { ja: 2本, en: 2 skewers, grams: 52, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 26 }

tender-yakitori:
  ja: 焼き鳥（ささみ）
  reading: やきとりささみ
  en: Yakitori (tender)
  also: [ささみ串]
  recipe:
    ingredientsG: { chicken-tender: 76, salt: 0.6, wasabi: 1 }
    cookedG: 60
  portions:
    - { ja: 2本, en: 2 skewers, grams: 60, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 30 }

assorted-yakitori:
  ja: 焼き鳥の盛り合わせ
  reading: やきとりのもりあわせ
  en: Assorted yakitori
  also: [串焼き, くしやき, 串盛り]
  recipe:
    ingredientsG:
      negima: 40
      salt-yakitori: 33
      skin-yakitori: 22
      liver-yakitori: 32
      tsukune: 40
    cookedG: 165
  portions:
    - { ja: 5本, en: 5 skewers, grams: 165, usual: true }

roast-chicken:
  ja: ローストチキン
  en: Roast chicken
  also: [ローストレッグ, チキンレッグ]
  recipe:
    ingredientsG: { chicken-thigh: 180, soy-sauce: 10, honey: 7, garlic: 2, salt: 0.5 }
    cookedG: 145
  portions:
    - { ja: 1本, en: 1 leg, grams: 145, usual: true }

tandoori-chicken:
  ja: タンドリーチキン
  en: Tandoori chicken
  also: [チキンティッカ]
  recipe:
    ingredientsG:
      chicken-thigh: 130
      yogurt: 22
      ketchup: 7
      curry-powder: 2
      garlic: 2
      salt: 1.1
    cookedG: 120
  portions:
    - { ja: 2切れ, en: 2 pieces, grams: 120, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 60 }

herb-chicken:
  ja: 鶏肉の香草焼き
  reading: とりにくのこうそうやき
  en: Herb-roasted chicken
  also: [ハーブチキン, 香草焼き]
  keywords: [ガーリックチキン, ジャークチキン, jerk chicken]
  recipe:
    ingredientsG: { chicken-thigh: 130, panko: 5, olive-oil: 4, parsley: 1, garlic: 2, salt: 1.1 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

salt-grilled-chicken:
  ja: グリルチキン（鶏の塩焼き）
  reading: ぐりるちきん
  en: Salt-grilled chicken
  also: [鶏もも肉の塩焼き, 鶏の炭火焼き, 鶏の塩麹焼き, 鶏の塩焼き, とりのしおやき]
  recipe:
    ingredientsG: { chicken-thigh: 140, salt: 1.3 }
    cookedG: 100
  portions:
    - { ja: 1皿, en: 1 plate, grams: 100, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 17 }
    - { ja: 1枚, en: 1 whole piece, grams: 180 }

grilled-wings:
  ja: 手羽先の塩焼き
  reading: てばさきのしおやき
  en: Grilled chicken wings
  also: [手羽焼き]
  recipe:
    ingredientsG: { chicken-wing: 105, salt: 0.9 }
    cookedG: 78
  portions:
    - { ja: 3本, en: 3 wings, grams: 78, usual: true }
    - { ja: 1本, en: 1 wing, grams: 26 }

chicken-tomato-stew:
  ja: 鶏肉のトマト煮
  reading: とりにくのとまとに
  en: Chicken stewed in tomato
  also: [チキンのトマト煮, 鶏のトマト煮込み, トマト煮, トマト煮込み, カチャトーラ]
  recipe:
    ingredientsG:
      chicken-thigh: 115
      canned-tomato: 120
      onion: 50
      shimeji: 20
      olive-oil: 5
      bouillon: 2
      salt: 0.8
    cookedG: 250
  portions:
    - { ja: 1皿, en: 1 plate, grams: 250, usual: true }

chicken-cream-stew:
  ja: 鶏肉のクリーム煮
  reading: とりにくのくりーむに
  en: Chicken in cream sauce
  also: [クリーム煮, チキンのクリーム煮, フリカッセ]
  recipe:
    ingredientsG:
      chicken-thigh: 105
      milk: 100
      onion: 40
      shimeji: 25
      flour: 7
      butter: 7
      salt: 1.5
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }

simmered-drumettes:
  ja: 手羽元のさっぱり煮
  reading: てばもとのさっぱりに
  en: Drumettes simmered in vinegar
  also: [鶏のさっぱり煮, 手羽元の煮物]
  recipe:
    ingredientsG: { chicken-drumette: 115, boiled-egg: 25, vinegar: 18, soy-sauce: 14, sugar: 7 }
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }
    - { ja: 1本, en: 1 piece, grams: 35 }

chicken-daikon:
  ja: 鶏肉と大根の煮物
  reading: とりにくとだいこんのにもの
  en: Simmered chicken and daikon
  also: [鶏大根, 鶏肉の煮物]
  recipe:
    ingredientsG: { chicken-thigh: 75, daikon: 130, dashi: 60, soy-sauce: 13, mirin: 10, sugar: 3 }
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }

chicken-black-vinegar:
  ja: 鶏と野菜の黒酢あん
  reading: とりとやさいのくろずあん
  en: Chicken in black vinegar sauce
  also: [鶏肉の甘酢あん, 鶏肉の甘酢炒め, 酢鶏]
  recipe:
    ingredientsG:
      chicken-thigh: 100
      lotus-root: 30
      eggplant: 30
      onion: 30
      carrot: 20
      potato-starch: 11
      black-vinegar: 18
      soy-sauce: 14
      sugar: 11
    absorbedOilG: 12
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }

cashew-chicken:
  ja: 鶏肉のカシューナッツ炒め
  reading: とりにくのかしゅーなっついため
  en: Cashew chicken
  recipe:
    ingredientsG:
      chicken-thigh: 90
      cashews: 18
      green-pepper: 30
      red-pepper: 20
      leek: 15
      vegetable-oil: 7
      oyster-sauce: 7
      soy-sauce: 6
      potato-starch: 4
      sugar: 2
    cookedG: 165
  portions:
    - { ja: 1皿, en: 1 plate, grams: 165, usual: true }

chicken-broccoli:
  ja: 鶏むね肉とブロッコリーの炒め物
  reading: とりむねにくとぶろっこりーのいためもの
  en: Chicken and broccoli stir-fry
  also: [鶏肉の炒め物, chicken stir-fry]
  recipe:
    ingredientsG:
      chicken-breast: 110
      broccoli: 75
      vegetable-oil: 6
      oyster-sauce: 8
      soy-sauce: 4
      potato-starch: 3
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

breast-saute:
  ja: 鶏むね肉のソテー
  reading: とりむねにくのそてー
  en: Sautéed chicken breast
  also: [鶏むねステーキ]
  recipe:
    ingredientsG: { chicken-breast: 140, flour: 4, olive-oil: 5, salt: 1.1 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }

piccata:
  ja: チキンピカタ
  en: Chicken piccata
  also: [ピカタ]
  recipe:
    ingredientsG:
      chicken-breast: 100
      egg: 30
      flour: 6
      parmesan: 3
      vegetable-oil: 6
      salt: 0.8
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

bang-bang-chicken:
  ja: 棒棒鶏
  reading: ばんばんじー
  en: Bang bang chicken
  also: [棒々鶏, バンバンジーサラダ]
  recipe:
    ingredientsG: { salad-chicken: 80, cucumber: 50, tomato: 45, sesame-sauce: 25, chili-oil: 1 }
    cookedG: 200
  portions:
    - { ja: 1皿, en: 1 plate, grams: 200, usual: true }

drool-chicken:
  ja: よだれ鶏
  reading: よだれどり
  en: Sichuan cold chicken
  recipe:
    ingredientsG:
      chicken-breast-skin-on: 115
      leek: 12
      soy-sauce: 13
      black-vinegar: 8
      sugar: 4
      chili-oil: 7
      peanuts: 4
    cookedG: 140
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

dakgalbi:
  ja: チーズタッカルビ
  en: Cheese dakgalbi
  also: [タッカルビ, チーズダッカルビ]
  recipe:
    ingredientsG:
      chicken-thigh: 120
      cabbage: 75
      onion: 40
      sweet-potato: 35
      gouda: 50
      miso: 10
      chili-bean-paste: 4
      soy-sauce: 7
      sugar: 7
      sesame-oil: 5
    cookedG: 300
  portions:
    - { ja: 1人前, en: 1 serving, grams: 300, usual: true }

chicken-soboro:
  ja: 鶏そぼろ
  reading: とりそぼろ
  en: Seasoned ground chicken
  also: [そぼろ, 肉そぼろ]
  recipe:
    ingredientsG: { ground-chicken: 40, soy-sauce: 5, sugar: 3, mirin: 3, ginger: 1 }
    cookedG: 36
  portions:
    - { ja: 大さじ3, en: 3 tbsp, grams: 36, usual: true }

chicken-hamburg:
  ja: チキンハンバーグ
  en: Chicken hamburg steak
  also: [鶏ハンバーグ]
  mext: '18051'
  per100g: { kcal: 171, proteinG: 12.6, fatG: 10.2, carbG: 8.5, saltG: 1.2 }
  more: { fibreG: 1, netCarbG: 7.5, alcoholG: 0, vegetablesG: null, calciumMg: 22, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 130, usual: true }

simmered-liver:
  ja: 鶏レバーの甘辛煮
  reading: とりればーのあまからに
  en: Simmered chicken liver
  also: [レバー煮, レバーの生姜煮]
  recipe:
    ingredientsG: { chicken-liver: 70, soy-sauce: 8, mirin: 6, sugar: 3, ginger: 3 }
    cookedG: 67
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 67, usual: true }

chicken-tataki:
  ja: 鶏のたたき
  reading: とりのたたき
  en: Seared chicken
  also: [鶏刺し, とりわさ]
  recipe:
    ingredientsG: { chicken-breast-skin-on: 75, onion: 20, ponzu: 12 }
    cookedG: 100
  portions:
    - { ja: 1皿, en: 1 plate, grams: 100, usual: true }

peking-duck:
  ja: 北京ダック
  reading: ぺきんだっく
  en: Peking duck
  recipe:
    ingredientsG: { duck: 40, tortilla: 30, cucumber: 14, leek: 8, sweet-bean-sauce: 10 }
    cookedG: 94
  portions:
    - { ja: 2個, en: 2 wraps, grams: 94, usual: true }
    - { ja: 1個, en: 1 wrap, grams: 47 }

steamed-chicken:
  ja: 蒸し鶏
  reading: むしどり
  en: Steamed chicken
  also: [ゆで鶏, ゆでどり, 茹で鶏]
  recipe:
    ingredientsG: { chicken-breast-skin-on: 110, sake: 5, salt: 0.8 }
    cookedG: 90
  portions:
    - { ja: 1皿, en: 1 plate, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }
    - { ja: 1枚, en: 1 whole piece, grams: 180 }

chicken-ham:
  ja: 鶏ハム
  reading: とりはむ
  en: Chicken breast ham
  also: [鶏むねハム, 鶏チャーシュー]
  recipe:
    ingredientsG: { chicken-breast: 90, sugar: 2, salt: 1.4 }
    cookedG: 80
  portions:
    - { ja: 4枚, en: 4 slices, grams: 80, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 20 }

stuffed-shiitake:
  ja: しいたけの肉詰め
  reading: しいたけのにくづめ
  en: Stuffed shiitake
  also: [椎茸の肉詰め]
  recipe:
    ingredientsG:
      shiitake: 48
      ground-chicken: 60
      leek: 8
      potato-starch: 3
      vegetable-oil: 3
      soy-sauce: 7
      mirin: 6
    cookedG: 114
  portions:
    - { ja: 3個, en: 3 pieces, grams: 114, usual: true }
    - { ja: 1個, en: 1 piece, grams: 38 }

chicken-dumplings:
  ja: 鶏団子
  reading: とりだんご
  en: Poached chicken meatballs
  recipe:
    ingredientsG: { ground-chicken: 80, leek: 10, egg: 8, potato-starch: 4, ginger: 2, salt: 0.7 }
    cookedG: 96
  portions:
    - { ja: 4個, en: 4 pieces, grams: 96, usual: true }
    - { ja: 1個, en: 1 piece, grams: 24 }

sauteed-gizzard:
  ja: 砂肝炒め
  reading: すなぎもいため
  en: Stir-fried gizzards
  recipe:
    ingredientsG: { gizzard: 100, leek: 20, garlic: 3, sesame-oil: 5, salt: 1 }
    cookedG: 100
  portions:
    - { ja: 1皿, en: 1 plate, grams: 100, usual: true }

chicken-mizore:
  ja: 鶏のみぞれ煮
  reading: とりのみぞれに
  en: Chicken simmered with grated daikon
  also: [鶏のおろし煮]
  recipe:
    ingredientsG:
      { chicken-thigh: 100, grated-daikon: 80, potato-starch: 6, mentsuyu: 50, vegetable-oil: 4 }
    cookedG: 200
  portions:
    - { ja: 1皿, en: 1 plate, grams: 200, usual: true }

chicken-mayo:
  ja: 鶏マヨ
  reading: とりまよ
  en: Chicken in mayonnaise sauce
  recipe:
    ingredientsG:
      {
        chicken-breast: 110,
        potato-starch: 7,
        mayonnaise: 18,
        ketchup: 6,
        sugar: 2,
        vegetable-oil: 6,
      }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

chicken-chili:
  ja: 鶏チリ
  reading: とりちり
  en: Chicken in chili sauce
  recipe:
    ingredientsG:
      {
        chicken-breast: 110,
        potato-starch: 7,
        leek: 15,
        ketchup: 20,
        chili-bean-paste: 3,
        sugar: 3,
        vegetable-oil: 7,
      }
    waterG: 25
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

oyako-ni:
  ja: 親子煮
  reading: おやこに
  en: Simmered chicken and egg
  also: [鶏肉の卵とじ]
  recipe:
    ingredientsG: { chicken-thigh: 70, egg: 75, onion: 50, mentsuyu: 60 }
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

chicken-potato:
  ja: 鶏じゃが
  reading: とりじゃが
  en: Simmered chicken and potatoes
  also: [鶏肉じゃが]
  recipe:
    ingredientsG:
      {
        chicken-thigh: 60,
        boiled-potato: 110,
        onion: 45,
        carrot: 25,
        soy-sauce: 13,
        mirin: 9,
        sugar: 4,
        vegetable-oil: 3,
      }
    waterG: 50
    cookedG: 260
  portions:
    - { ja: 1皿, en: 1 plate, grams: 260, usual: true }

chicken-cabbage:
  ja: 鶏肉とキャベツの炒め物
  reading: とりにくときゃべつのいためもの
  en: Chicken and cabbage stir-fry
  recipe:
    ingredientsG: { chicken-thigh: 90, cabbage: 100, soy-sauce: 8, vegetable-oil: 5 }
    cookedG: 170
  portions:
    - { ja: 1皿, en: 1 plate, grams: 170, usual: true }

plum-tenders:
  ja: ささみの梅しそ巻き
  reading: ささみのうめしそまき
  en: Chicken tenders with plum and shiso
  recipe:
    ingredientsG: { chicken-tender: 100, umeboshi: 8, shiso: 2, vegetable-oil: 3 }
    cookedG: 90
  portions:
    - { ja: 1人前, en: 1 serving, grams: 90, usual: true }

chicken-leek-stir-fry:
  ja: 鶏肉のねぎ塩炒め
  reading: とりにくのねぎしおいため
  en: Stir-fried chicken and leek
  keywords: [鶏ちゃん]
  recipe:
    ingredientsG:
      { chicken-thigh: 120, leek: 40, sesame-oil: 4, sake: 5, lemon-juice: 3, salt: 1.2 }
    cookedG: 135
  portions:
    - { ja: 1人前, en: 1 serving, grams: 135, usual: true }

chicken-burdock:
  ja: 鶏ごぼう
  reading: とりごぼう
  en: Chicken simmered with burdock
  also: [鶏肉とごぼうの煮物]
  recipe:
    ingredientsG:
      { chicken-thigh: 80, burdock: 50, soy-sauce: 10, mirin: 8, sugar: 3, vegetable-oil: 2 }
    waterG: 20
    cookedG: 135
  portions:
    - { ja: 1人前, en: 1 serving, grams: 135, usual: true }

simmered-wings:
  ja: 手羽先の甘辛煮
  reading: てばさきのあまからに
  en: Chicken wings simmered in sweet soy
  also: [手羽先の煮物]
  recipe:
    ingredientsG: { chicken-wing: 105, soy-sauce: 10, mirin: 8, sugar: 4, sake: 8 }
    cookedG: 105
  portions:
    - { ja: 1人前, en: 1 serving, grams: 105, usual: true }
    - { ja: 1本, en: 1 piece, grams: 35 }

honey-mustard-chicken:
  ja: ハニーマスタードチキン
  en: Honey mustard chicken
  also: [マスタードチキン]
  recipe:
    ingredientsG:
      { chicken-thigh: 130, honey: 10, grain-mustard: 10, soy-sauce: 6, vegetable-oil: 2 }
    cookedG: 125
  portions:
    - { ja: 1人前, en: 1 serving, grams: 125, usual: true }

chicken-chap:
  ja: チキンチャップ
  en: Chicken in ketchup sauce
  also: [鶏肉のケチャップ炒め]
  recipe:
    ingredientsG:
      { chicken-thigh: 110, onion: 40, ketchup: 22, worcester-sauce: 5, flour: 3, vegetable-oil: 3 }
    cookedG: 145
  portions:
    - { ja: 1人前, en: 1 serving, grams: 145, usual: true }

yakitori-heart:
  ja: 焼き鳥（ハツ）
  reading: やきとり（はつ）
  en: Yakitori (heart)
  also: [ハツ串]
  recipe:
    ingredientsG: { chicken-heart: 35, salt: 0.3 }
    cookedG: 27
  portions:
    - { ja: 1本, en: 1 skewer, grams: 27, usual: true }

yakitori-cartilage:
  ja: 焼き鳥（なんこつ）
  reading: やきとり（なんこつ）
  en: Yakitori (cartilage)
  also: [なんこつ串, 軟骨串]
  recipe:
    ingredientsG: { chicken-cartilage: 32, salt: 0.3 }
    cookedG: 26
  portions:
    - { ja: 1本, en: 1 skewer, grams: 26, usual: true }
