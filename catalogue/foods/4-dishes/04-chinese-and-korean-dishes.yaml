# Chinese, Korean and other Asian dishes, without rice.

gyoza:
  ja: 餃子
  reading: ぎょうざ
  en: Gyoza (pan-fried dumplings)
  also: [焼き餃子, やきぎょうざ, gyoza, potstickers, 焼餃子, pork dumplings]
  keywords: [王将]
  recipe:
    ingredientsG:
      gyoza-wrapper: 36
      ground-pork: 50
      cabbage: 55
      garlic-chives: 10
      garlic: 2
      soy-sauce: 5
      sesame-oil: 3
      vegetable-oil: 5
      salt: 0.5
    cookedG: 150
  portions:
    - { ja: 6個, en: 6 pieces, grams: 150, usual: true }
    - { ja: 1個, en: 1 piece, grams: 25 }
    - { ja: 1パック（12個）, en: 1 pack (12 pieces), grams: 300 }

shumai:
  ja: シュウマイ
  en: Shumai (steamed dumplings)
  also: [焼売, シウマイ, shumai, siu mai]
  mext: '18012'
  per100g: { kcal: 191, proteinG: 9.1, fatG: 9.2, carbG: 19.5, saltG: 1.3 }
  more: { fibreG: 1.7, netCarbG: 17.8, alcoholG: 0, vegetablesG: null, calciumMg: 26, ironMg: 0.9 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 20 }
    - { ja: 1袋, en: 1 bag, grams: 240 }

spring-roll:
  ja: 春巻き
  reading: はるまき
  en: Spring roll
  also: [春巻, harumaki, egg roll]
  mext: '18056'
  per100g: { kcal: 221, proteinG: 6, fatG: 19.3, carbG: 30.2, saltG: 1.1 }
  more: { fibreG: 3.5, netCarbG: 26.7, alcoholG: 0, vegetablesG: null, calciumMg: 57, ironMg: 0.7 }
  portions:
    - { ja: 2本, en: 2 rolls, grams: 100, usual: true }
    - { ja: 1本, en: 1 roll, grams: 50 }

mapo-tofu:
  ja: 麻婆豆腐
  reading: まーぼーどうふ
  en: Mapo tofu
  also: [マーボー豆腐, 麻婆, まーぼー]
  mext: '18049'
  per100g: { kcal: 104, proteinG: 7.8, fatG: 6.8, carbG: 3.8, saltG: 1 }
  more: { fibreG: 0.7, netCarbG: 3.1, alcoholG: 0, vegetablesG: null, calciumMg: 64, ironMg: 1.3 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 250, usual: true }

mapo-eggplant:
  ja: 麻婆茄子
  reading: まーぼーなす
  en: Mapo eggplant
  also: [麻婆なす]
  recipe:
    ingredientsG:
      eggplant: 140
      ground-pork: 50
      leek: 15
      miso: 8
      soy-sauce: 7
      chili-bean-paste: 3
      sugar: 3
      potato-starch: 3
      chicken-stock: 60
    absorbedOilG: 16
    cookedG: 240
  portions:
    - { ja: 1皿, en: 1 plate, grams: 240, usual: true }

sweet-and-sour-pork:
  ja: 酢豚
  reading: すぶた
  en: Sweet and sour pork
  recipe:
    ingredientsG:
      pork-collar: 90
      onion: 50
      green-pepper: 25
      carrot: 25
      bamboo-shoot: 20
      potato-starch: 12
      ketchup: 15
      vinegar: 15
      sugar: 12
      soy-sauce: 14
    waterG: 40
    absorbedOilG: 12
    cookedG: 270
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }

happosai:
  ja: 八宝菜
  reading: はっぽうさい
  en: Chop suey
  also: [中華炒め]
  recipe:
    ingredientsG:
      napa-cabbage: 100
      pork-belly: 35
      shrimp: 25
      squid: 20
      carrot: 15
      bamboo-shoot: 20
      quail-egg: 20
      chicken-stock: 70
      potato-starch: 5
      vegetable-oil: 8
      soy-sauce: 6
      salt: 1.3
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

twice-cooked-pork:
  ja: 回鍋肉
  reading: ほいこーろー
  en: Twice-cooked pork
  recipe:
    ingredientsG:
      pork-belly: 75
      cabbage: 110
      green-pepper: 25
      leek: 15
      miso: 12
      sugar: 5
      soy-sauce: 5
      chili-bean-paste: 2
      vegetable-oil: 7
    cookedG: 215
  portions:
    - { ja: 1皿, en: 1 plate, grams: 215, usual: true }

pepper-steak:
  ja: 青椒肉絲
  reading: ちんじゃおろーす
  en: Pork and green pepper stir-fry
  also: [チンジャオロースー]
  recipe:
    ingredientsG:
      pork-leg: 75
      green-pepper: 65
      bamboo-shoot: 40
      oyster-sauce: 9
      soy-sauce: 7
      potato-starch: 4
      vegetable-oil: 11
    cookedG: 180
  portions:
    - { ja: 1皿, en: 1 plate, grams: 180, usual: true }

chili-shrimp:
  ja: エビチリ
  en: Chili shrimp
  also: [海老のチリソース, えびのチリソース, 海老チリ, ebi chili]
  recipe:
    ingredientsG:
      shrimp: 120
      leek: 20
      ketchup: 25
      chili-bean-paste: 4
      sugar: 4
      potato-starch: 7
      chicken-stock: 50
      vegetable-oil: 11
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }
    - { ja: 1尾, en: 1 shrimp, grams: 24 }

liver-and-chives:
  ja: レバニラ炒め
  reading: ればにらいため
  en: Liver and garlic chive stir-fry
  also: [レバニラ, ニラレバ]
  recipe:
    ingredientsG:
      pork-liver: 90
      garlic-chives: 40
      bean-sprouts: 90
      soy-sauce: 10
      oyster-sauce: 7
      potato-starch: 6
      vegetable-oil: 12
    cookedG: 215
  portions:
    - { ja: 1皿, en: 1 plate, grams: 215, usual: true }

pork-kimchi:
  ja: 豚キムチ
  reading: ぶたきむち
  en: Pork and kimchi stir-fry
  recipe:
    ingredientsG:
      pork-belly: 80
      kimchi: 70
      onion: 35
      garlic-chives: 15
      sesame-oil: 4
      soy-sauce: 4
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

boiled-gyoza:
  ja: 水餃子
  reading: すいぎょうざ
  en: Boiled dumplings
  also: [ゆで餃子, スープ餃子, dumplings]
  recipe:
    ingredientsG:
      gyoza-wrapper: 42
      ground-pork: 52
      napa-cabbage: 45
      garlic-chives: 8
      sesame-oil: 2
      soy-sauce: 5
      salt: 0.4
    waterG: 14
    cookedG: 165
  portions:
    - { ja: 6個, en: 6 pieces, grams: 165, usual: true }
    - { ja: 1個, en: 1 piece, grams: 28 }

xiaolongbao:
  ja: 小籠包
  reading: しょうろんぽう
  en: Xiaolongbao
  also: [小龍包, soup dumplings]
  keywords: [点心, てんしん, 飲茶, dim sum]
  recipe:
    ingredientsG:
      gyoza-wrapper: 32
      ground-pork: 50
      chicken-stock: 28
      leek: 6
      lard: 3
      soy-sauce: 5
    cookedG: 120
  portions:
    - { ja: 4個, en: 4 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }

shrimp-shumai:
  ja: えびシュウマイ
  en: Shrimp shumai
  also: [海老焼売, 海老シュウマイ]
  recipe:
    ingredientsG:
      gyoza-wrapper: 16
      shrimp: 45
      cod: 12
      onion: 18
      lard: 5
      potato-starch: 5
      salt: 0.8
    cookedG: 100
  portions:
    - { ja: 5個, en: 5 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 20 }

har-gow:
  ja: えび蒸し餃子
  reading: えびむしぎょうざ
  en: Steamed shrimp dumplings
  also: [えび餃子, 海老餃子, 蒸し餃子, har gow]
  recipe:
    ingredientsG: { gyoza-wrapper: 24, shrimp: 45, bamboo-shoot: 10, lard: 4, salt: 0.5 }
    waterG: 7
    cookedG: 90
  portions:
    - { ja: 3個, en: 3 pieces, grams: 90, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }

wonton:
  ja: ワンタン
  en: Wontons
  also: [雲呑]
  recipe:
    ingredientsG: { gyoza-wrapper: 25, ground-pork: 25, leek: 5, soy-sauce: 2 }
    waterG: 23
    cookedG: 80
  portions:
    - { ja: 5個, en: 5 pieces, grams: 80, usual: true }
    - { ja: 1個, en: 1 piece, grams: 16 }

crab-omelette:
  ja: かに玉
  reading: かにたま
  en: Crab omelette
  also: [蟹玉, 芙蓉蟹, egg foo young]
  recipe:
    ingredientsG:
      egg: 100
      crab: 25
      leek: 12
      bamboo-shoot: 12
      vegetable-oil: 12
      chicken-stock: 65
      soy-sauce: 10
      vinegar: 6
      sugar: 5
      potato-starch: 4
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }

shrimp-mayo:
  ja: エビマヨ
  en: Shrimp in mayonnaise
  also: [海老マヨ, えびのマヨネーズ和え]
  recipe:
    ingredientsG:
      shrimp: 100
      potato-starch: 9
      mayonnaise: 22
      ketchup: 5
      condensed-milk: 5
      salt: 0.3
    absorbedOilG: 7
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

tomato-egg:
  ja: トマトと卵の炒め物
  reading: とまととたまごのいためもの
  en: Tomato and egg stir-fry
  also: [トマト卵炒め, トマたま]
  recipe:
    ingredientsG: { egg: 80, tomato: 110, vegetable-oil: 9, sugar: 2, salt: 1 }
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

moo-shu-pork:
  ja: 豚肉ときくらげの卵炒め
  reading: ぶたにくときくらげのたまごいため
  en: Moo shu pork
  also: [ムースーロー, 木須肉, きくらげと卵の炒め物]
  recipe:
    ingredientsG:
      pork-shoulder: 55
      egg: 70
      wood-ear: 30
      komatsuna: 30
      vegetable-oil: 11
      oyster-sauce: 7
      soy-sauce: 6
    cookedG: 180
  portions:
    - { ja: 1皿, en: 1 plate, grams: 180, usual: true }

mapo-harusame:
  ja: 麻婆春雨
  reading: まーぼーはるさめ
  en: Mapo glass noodles
  also: [マーボー春雨]
  recipe:
    ingredientsG:
      harusame: 115
      ground-pork: 40
      carrot: 12
      green-pepper: 12
      chicken-stock: 45
      soy-sauce: 9
      chili-bean-paste: 3
      sesame-oil: 5
      sugar: 2
    cookedG: 215
  portions:
    - { ja: 1皿, en: 1 plate, grams: 215, usual: true }

stir-fried-greens:
  ja: 青菜炒め
  reading: あおないため
  en: Stir-fried greens
  also: [チンゲン菜炒め, 空心菜炒め, 小松菜炒め, 小松菜の炒め物]
  recipe:
    ingredientsG: { bok-choy: 140, garlic: 4, vegetable-oil: 7, salt: 1.1 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

shrimp-broccoli:
  ja: えびとブロッコリーの塩炒め
  reading: えびとぶろっこりーのしおいため
  en: Shrimp and broccoli stir-fry
  also: [海鮮炒め, えびの塩炒め]
  recipe:
    ingredientsG:
      shrimp: 85
      broccoli: 75
      vegetable-oil: 7
      potato-starch: 3
      garlic: 2
      salt: 1
    cookedG: 150
  portions:
    - { ja: 1皿, en: 1 plate, grams: 150, usual: true }

creamed-napa:
  ja: 白菜のクリーム煮
  reading: はくさいのくりーむに
  en: Napa cabbage in cream sauce
  recipe:
    ingredientsG:
      napa-cabbage: 140
      ham: 18
      milk: 80
      chicken-stock: 40
      potato-starch: 5
      vegetable-oil: 4
      salt: 0.9
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }

japchae:
  ja: チャプチェ
  en: Japchae
  keywords: [春雨炒め, 春雨の炒め物]
  recipe:
    ingredientsG:
      harusame: 105
      beef-shoulder: 35
      onion: 25
      carrot: 15
      green-pepper: 15
      soy-sauce: 12
      sugar: 6
      sesame-oil: 7
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }

tteokbokki:
  ja: トッポギ
  en: Tteokbokki
  also: [トッポッキ, トッポキ]
  recipe:
    ingredientsG:
      mochi: 120
      satsuma-age: 25
      leek: 15
      miso: 12
      chili-powder: 2
      soy-sauce: 6
      sugar: 11
    waterG: 60
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

sundubu:
  ja: スンドゥブチゲ
  en: Sundubu jjigae
  also: [スンドゥブ, 純豆腐, 豆腐チゲ, sundubu, スンズブ, スンドゥブ鍋]
  recipe:
    ingredientsG:
      silken-tofu: 150
      clams: 25
      pork-belly: 25
      egg: 50
      kimchi: 35
      leek: 15
      chicken-stock: 180
      chili-bean-paste: 5
      soy-sauce: 6
      sesame-oil: 5
    cookedG: 455
  portions:
    - { ja: 1人前, en: 1 serving, grams: 455, usual: true }

samgyetang:
  ja: サムゲタン
  en: Samgyetang
  also: [参鶏湯]
  recipe:
    ingredientsG:
      chicken-drumette: 170
      sticky-rice: 75
      leek: 18
      garlic: 7
      chestnut: 10
      salt: 2.5
    waterG: 300
    cookedG: 495
  portions:
    - { ja: 1人前, en: 1 serving, grams: 495, usual: true }

yam-woon-sen:
  ja: ヤムウンセン
  en: Thai glass noodle salad
  also: [タイ風春雨サラダ]
  recipe:
    ingredientsG:
      harusame: 80
      shrimp: 30
      ground-pork: 22
      red-onion: 20
      coriander: 4
      fish-sauce: 9
      lemon-juice: 10
      sugar: 4
    cookedG: 170
  portions:
    - { ja: 1皿, en: 1 plate, grams: 170, usual: true }

samosa:
  ja: サモサ
  en: Samosa
  recipe:
    ingredientsG:
      { flour: 28, boiled-potato: 65, green-peas: 10, onion: 12, curry-powder: 1, salt: 0.9 }
    waterG: 12
    absorbedOilG: 14
    cookedG: 120
  portions:
    - { ja: 2個, en: 2 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 60 }

satay:
  ja: サテ
  en: Chicken satay
  also: [サテー, satay]
  recipe:
    ingredientsG:
      chicken-thigh-skinless: 95
      peanut-butter: 12
      coconut-milk: 10
      soy-sauce: 7
      sugar: 4
    cookedG: 99
  portions:
    - { ja: 3本, en: 3 skewers, grams: 99, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 33 }

daikon-mochi:
  ja: 大根餅
  reading: だいこんもち
  en: Daikon cake
  recipe:
    ingredientsG:
      {
        daikon: 90,
        rice-flour: 22,
        potato-starch: 8,
        sakura-shrimp: 2,
        sesame-oil: 5,
        soy-sauce: 5,
      }
    cookedG: 110
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 110, usual: true }

chive-dumplings:
  ja: ニラまんじゅう
  en: Garlic chive dumplings
  also: [ニラ饅頭]
  recipe:
    ingredientsG:
      {
        gyoza-wrapper: 27,
        ground-pork: 35,
        shrimp: 15,
        garlic-chives: 25,
        sesame-oil: 5,
        soy-sauce: 4,
      }
    cookedG: 105
  portions:
    - { ja: 3個, en: 3 pieces, grams: 105, usual: true }

budae-jjigae:
  ja: プデチゲ
  en: Budae jjigae
  recipe:
    ingredientsG:
      { instant-ramen: 45, luncheon-meat: 40, sausage: 40, kimchi: 60, silken-tofu: 60, leek: 20 }
    waterG: 300
    cookedG: 500
  portions:
    - { ja: 1人前, en: 1 serving, grams: 500, usual: true }
