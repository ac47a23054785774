# Karaage, cutlets, croquettes and tempura, without rice.

karaage:
  ja: 鶏の唐揚げ
  reading: とりのからあげ
  en: Karaage (fried chicken)
  also:
    [
      唐揚げ,
      から揚げ,
      からあげ,
      鶏のから揚げ,
      とりから,
      karaage,
      唐揚,
      空揚げ,
      鶏唐揚げ,
      鶏から,
      ザンギ,
      Japanese fried chicken,
    ]
  keywords: [山賊焼き, からあげ棒]
  staple: true
  recipe:
    ingredientsG: { chicken-thigh: 140, soy-sauce: 10, sake: 5, ginger: 3, potato-starch: 12 }
    absorbedOilG: 5
    cookedG: 120
  portions:
    - { ja: 4個, en: 4 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }
    - { ja: 1パック, en: 1 pack, grams: 180 }

fried-chicken:
  ja: フライドチキン
  en: Fried chicken
  also: [骨なしチキン, ホットスナック]
  products: [ななチキ, 揚げ鶏]
  recipe:
    ingredientsG: { chicken-thigh: 95, flour: 12, egg: 5, salt: 1.3 }
    absorbedOilG: 6
    cookedG: 95
  portions:
    - { ja: 1ピース, en: 1 piece, grams: 95, usual: true }

tonkatsu:
  ja: とんかつ
  en: Tonkatsu (pork cutlet)
  also: [豚カツ, ロースカツ, カツ, tonkatsu, カツレツ, ポークカツレツ, pork cutlet, katsu]
  keywords: [schnitzel, ミルフィーユカツ]
  recipe:
    ingredientsG: { pork-loin: 100, flour: 6, egg: 10, panko: 12, salt: 0.7 }
    absorbedOilG: 14
    cookedG: 125
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 125, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 21 }

fillet-katsu:
  ja: ヒレカツ
  en: Pork fillet cutlet
  mext: '11279'
  per100g: { kcal: 379, proteinG: 25.1, fatG: 25.3, carbG: 14.9, saltG: 0.4 }
  more: { fibreG: 0.9, netCarbG: 14, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 1.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 90, usual: true }

chicken-katsu:
  ja: チキンカツ
  en: Chicken cutlet
  also: [chicken katsu]
  recipe:
    ingredientsG: { chicken-breast-skin-on: 110, flour: 6, egg: 10, panko: 12, salt: 0.8 }
    absorbedOilG: 14
    cookedG: 135
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 135, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 22 }

chicken-nanban:
  ja: チキン南蛮
  reading: ちきんなんばん
  en: Chicken nanban
  recipe:
    ingredientsG:
      chicken-thigh: 130
      flour: 8
      egg: 15
      soy-sauce: 12
      vinegar: 12
      sugar: 8
      mayonnaise: 20
      boiled-egg: 15
      onion: 8
    absorbedOilG: 10
    cookedG: 200
  portions:
    - { ja: 1皿, en: 1 plate, grams: 200, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 33 }
    - { ja: 1枚, en: 1 cutlet, grams: 200 }

croquette:
  ja: コロッケ
  en: Potato croquette
  also: [ポテトコロッケ, croquette, korokke]
  mext: '18018'
  per100g: { kcal: 226, proteinG: 5.3, fatG: 12.6, carbG: 25.2, saltG: 0.7 }
  more: { fibreG: 2, netCarbG: 23.2, alcoholG: 0, vegetablesG: null, calciumMg: 15, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

cream-croquette:
  ja: カニクリームコロッケ
  en: Crab cream croquette
  also: [クリームコロッケ]
  mext: '18043'
  per100g: { kcal: 255, proteinG: 5.1, fatG: 17.1, carbG: 22, saltG: 0.8 }
  more: { fibreG: 1, netCarbG: 21, alcoholG: 0, vegetablesG: null, calciumMg: 30, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

menchi-katsu:
  ja: メンチカツ
  en: Minced meat cutlet
  also: [ミンチカツ, menchi katsu, メンチ]
  mext: '18022'
  per100g: { kcal: 273, proteinG: 10.7, fatG: 18.7, carbG: 18.7, saltG: 0.9 }
  more: { fibreG: 1.7, netCarbG: 17, alcoholG: 0, vegetablesG: null, calciumMg: 24, ironMg: 1.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

fried-shrimp:
  ja: エビフライ
  en: Breaded fried shrimp
  also: [海老フライ, ebi fry]
  mext: '18020'
  per100g: { kcal: 236, proteinG: 15.9, fatG: 11.6, carbG: 20.5, saltG: 0.9 }
  more: { fibreG: 1, netCarbG: 19.5, alcoholG: 0, vegetablesG: 0, calciumMg: 69, ironMg: 0.6 }
  portions:
    - { ja: 2本, en: 2 pieces, grams: 70, usual: true }
    - { ja: 1本, en: 1 piece, grams: 35 }

fried-oysters:
  ja: カキフライ
  en: Breaded fried oysters
  also: [牡蠣フライ]
  mext: '18055'
  per100g: { kcal: 289, proteinG: 8.9, fatG: 18, carbG: 25.5, saltG: 0.9 }
  more: { fibreG: 2.3, netCarbG: 23.2, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 1.6 }
  portions:
    - { ja: 4個, en: 4 pieces, grams: 100, usual: true }

fried-horse-mackerel:
  ja: アジフライ
  en: Breaded fried horse mackerel
  also: [鯵フライ, aji fry]
  mext: '10390'
  per100g: { kcal: 270, proteinG: 20.1, fatG: 18.2, carbG: 7.9, saltG: 0.4 }
  more: { fibreG: null, netCarbG: 7.9, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 80, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 80 }

fried-white-fish:
  ja: 白身魚のフライ
  reading: しろみざかなのふらい
  en: Breaded fried white fish
  also: [白身フライ, 白身魚フライ, 魚のフライ, 魚フライ, fried fish, たらのフライ]
  mext: '18021'
  per100g: { kcal: 299, proteinG: 9.7, fatG: 21.8, carbG: 16.2, saltG: 0.9 }
  more: { fibreG: null, netCarbG: 16.2, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

tempura:
  ja: 天ぷら盛り合わせ
  reading: てんぷらもりあわせ
  en: Assorted tempura
  also: [天ぷら, てんぷら, 天麩羅, tempura]
  recipe:
    ingredientsG:
      shrimp: 40
      cod: 25
      pumpkin: 25
      eggplant: 25
      shiitake: 15
      tempura-batter: 60
    absorbedOilG: 22
    cookedG: 165
  portions:
    - { ja: 1人前, en: 1 serving, grams: 165, usual: true }
    - { ja: 1個, en: 1 piece, grams: 33 }

shrimp-tempura:
  ja: えびの天ぷら
  reading: えびのてんぷら
  en: Shrimp tempura
  also: [海老天, えび天, えびてん]
  mext: '10416'
  per100g: { kcal: 194, proteinG: 20, fatG: 10.3, carbG: 6.5, saltG: 0.3 }
  more: { fibreG: 0.9, netCarbG: 5.6, alcoholG: 0, vegetablesG: 0, calciumMg: 96, ironMg: 0.5 }
  portions:
    - { ja: 2本, en: 2 pieces, grams: 60, usual: true }
    - { ja: 1本, en: 1 piece, grams: 30 }

kakiage:
  ja: かき揚げ
  reading: かきあげ
  en: Vegetable tempura fritter
  also: [kakiage]
  keywords: [天ぷら]
  recipe:
    ingredientsG: { onion: 35, carrot: 12, tempura-batter: 35 }
    absorbedOilG: 17
    cookedG: 70
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

tempura-batter:
  ja: 天ぷらの衣
  reading: てんぷらのころも
  en: Tempura batter
  recipe:
    ingredientsG: { flour: 10, egg: 4 }
    waterG: 14
    cookedG: 28
  portions:
    - { ja: 2個分, en: For 2 pieces, grams: 28, usual: true }

tatsuta-age:
  ja: 鶏の竜田揚げ
  reading: とりのたつたあげ
  en: Chicken tatsuta-age
  also: [竜田揚げ, たつたあげ, チキン竜田]
  recipe:
    ingredientsG: { chicken-thigh: 130, soy-sauce: 11, mirin: 6, ginger: 3, potato-starch: 15 }
    absorbedOilG: 7
    cookedG: 120
  portions:
    - { ja: 4個, en: 4 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }

breast-karaage:
  ja: 鶏むね肉の唐揚げ
  reading: とりむねにくのからあげ
  en: Chicken breast karaage
  also: [むね唐揚げ]
  recipe:
    ingredientsG: { chicken-breast: 135, soy-sauce: 10, sake: 5, ginger: 3, potato-starch: 12 }
    absorbedOilG: 8
    cookedG: 120
  portions:
    - { ja: 4個, en: 4 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }

fried-wings:
  ja: 手羽先の唐揚げ
  reading: てばさきのからあげ
  en: Fried chicken wings
  also: [手羽先唐揚げ, 手羽先揚げ, tebasaki, buffalo wings]
  keywords: [手羽中]
  recipe:
    ingredientsG:
      chicken-wing: 105
      potato-starch: 6
      soy-sauce: 8
      mirin: 7
      sugar: 2
      sesame: 1
    absorbedOilG: 4
    cookedG: 99
  portions:
    - { ja: 3本, en: 3 wings, grams: 99, usual: true }
    - { ja: 1本, en: 1 wing, grams: 33 }

fried-cartilage:
  ja: なんこつの唐揚げ
  reading: なんこつのからあげ
  en: Fried chicken cartilage
  also: [軟骨の唐揚げ, 軟骨唐揚げ]
  recipe:
    ingredientsG: { chicken-cartilage: 90, soy-sauce: 5, potato-starch: 12 }
    absorbedOilG: 11
    cookedG: 85
  portions:
    - { ja: 1皿, en: 1 plate, grams: 85, usual: true }

youlinji:
  ja: 油淋鶏
  reading: ゆーりんちー
  en: Fried chicken with leek sauce
  also: [yurinchi]
  recipe:
    ingredientsG:
      chicken-thigh: 140
      potato-starch: 12
      leek: 20
      soy-sauce: 14
      vinegar: 12
      sugar: 7
      sesame-oil: 2
    absorbedOilG: 8
    cookedG: 170
  portions:
    - { ja: 1皿, en: 1 plate, grams: 170, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 28 }
    - { ja: 1枚, en: 1 cutlet, grams: 170 }

yangnyeom-chicken:
  ja: ヤンニョムチキン
  en: Korean fried chicken
  also: [韓国チキン, yangnyeom chicken]
  recipe:
    ingredientsG: { karaage: 140, ketchup: 14, honey: 12, chili-bean-paste: 3, sesame: 1 }
    cookedG: 170
  portions:
    - { ja: 5個, en: 5 pieces, grams: 170, usual: true }
    - { ja: 1個, en: 1 piece, grams: 34 }

toriten:
  ja: とり天
  reading: とりてん
  en: Chicken tempura
  also: [鶏天, 鶏の天ぷら, かしわ天, かしわてん]
  recipe:
    ingredientsG: { chicken-breast-skin-on: 105, soy-sauce: 6, tempura-batter: 38 }
    absorbedOilG: 11
    cookedG: 128
  portions:
    - { ja: 4個, en: 4 pieces, grams: 128, usual: true }
    - { ja: 1個, en: 1 piece, grams: 32 }

tender-katsu:
  ja: ささみフライ
  en: Breaded chicken tender
  also: [ささみカツ, chicken tenders]
  mext: '11300'
  per100g: { kcal: 246, proteinG: 26.8, fatG: 12.8, carbG: 6.7, saltG: 0.2 }
  more: { fibreG: null, netCarbG: 6.7, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.4 }
  portions:
    - { ja: 2本, en: 2 pieces, grams: 100, usual: true }
    - { ja: 1本, en: 1 piece, grams: 50 }

cheese-tender-katsu:
  ja: ささみチーズカツ
  en: Chicken tender and cheese cutlet
  also: [チーズカツ, ささみチーズフライ]
  recipe:
    ingredientsG:
      chicken-tender: 90
      processed-cheese: 18
      flour: 6
      egg: 10
      panko: 12
      salt: 0.4
    absorbedOilG: 13
    cookedG: 130
  portions:
    - { ja: 2本, en: 2 pieces, grams: 130, usual: true }
    - { ja: 1本, en: 1 piece, grams: 65 }

miso-katsu:
  ja: 味噌カツ
  reading: みそかつ
  en: Miso katsu
  recipe:
    ingredientsG: { tonkatsu: 125, red-miso: 14, sugar: 9, mirin: 6, dashi: 12 }
    cookedG: 165
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 165, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 28 }

katsu-ni:
  ja: カツ煮
  reading: かつに
  en: Cutlet simmered with egg
  also: [カツとじ]
  recipe:
    ingredientsG: { tonkatsu: 120, egg: 50, onion: 40, dashi: 55, soy-sauce: 14, mirin: 13 }
    cookedG: 265
  portions:
    - { ja: 1皿, en: 1 plate, grams: 265, usual: true }

beef-katsu:
  ja: 牛カツ
  reading: ぎゅうかつ
  en: Beef cutlet
  also: [ビーフカツ, ビフカツ, gyukatsu]
  recipe:
    ingredientsG: { beef-round: 120, flour: 6, egg: 10, panko: 12, salt: 0.8 }
    absorbedOilG: 13
    cookedG: 140
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 140, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 23 }

ham-katsu:
  ja: ハムカツ
  en: Ham cutlet
  mext: '11305'
  per100g: { kcal: 432, proteinG: 17.3, fatG: 32.3, carbG: 20, saltG: 2.1 }
  more: { fibreG: 0, netCarbG: 20, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 0.6 }
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 55, usual: true }

kushikatsu:
  ja: 串カツ
  reading: くしかつ
  en: Kushikatsu
  also: [串揚げ, くしあげ, kushiage]
  recipe:
    ingredientsG: { pork-loin: 54, onion: 36, flour: 7, egg: 10, panko: 12, brown-sauce: 12 }
    absorbedOilG: 13
    cookedG: 126
  portions:
    - { ja: 3本, en: 3 skewers, grams: 126, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 42 }

pumpkin-croquette:
  ja: かぼちゃコロッケ
  en: Pumpkin croquette
  recipe:
    ingredientsG: { pumpkin: 52, onion: 8, flour: 3, egg: 4, panko: 6, salt: 0.4 }
    absorbedOilG: 7
    cookedG: 70
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

corn-croquette:
  ja: コーンクリームコロッケ
  en: Corn cream croquette
  also: [コーンコロッケ]
  mext: '18044'
  per100g: { kcal: 245, proteinG: 5.1, fatG: 16, carbG: 23.4, saltG: 0.8 }
  more: { fibreG: 1.4, netCarbG: 22, alcoholG: 0, vegetablesG: null, calciumMg: 47, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

fried-squid:
  ja: イカフライ
  en: Fried squid
  also: [イカリング, fried calamari, calamari]
  mext: '18019'
  per100g: { kcal: 227, proteinG: 13.3, fatG: 11.3, carbG: 19.7, saltG: 0.5 }
  more: { fibreG: 0.9, netCarbG: 18.8, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.4 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 1個, en: 1 piece, grams: 33 }

fried-salmon:
  ja: 鮭フライ
  reading: さけふらい
  en: Breaded salmon
  also: [サーモンフライ]
  recipe:
    ingredientsG: { raw-salmon: 80, flour: 5, egg: 8, panko: 9, salt: 0.6 }
    absorbedOilG: 10
    cookedG: 96
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 96, usual: true }

fried-scallops:
  ja: ホタテフライ
  en: Breaded scallops
  also: [帆立フライ]
  recipe:
    ingredientsG: { scallop: 60, flour: 5, egg: 7, panko: 9, salt: 0.3 }
    absorbedOilG: 10
    cookedG: 80
  portions:
    - { ja: 2個, en: 2 pieces, grams: 80, usual: true }
    - { ja: 1個, en: 1 piece, grams: 40 }

mixed-fry:
  ja: ミックスフライ
  en: Mixed fry
  also: [フライ, 揚げ物, あげもの]
  recipe:
    ingredientsG:
      fried-shrimp: 30
      croquette: 60
      fried-white-fish: 55
      cabbage: 35
      tartar-sauce: 15
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }

octopus-karaage:
  ja: たこの唐揚げ
  reading: たこのからあげ
  en: Fried octopus
  also: [たこ唐揚げ, たこから]
  recipe:
    ingredientsG: { octopus: 85, soy-sauce: 5, potato-starch: 10 }
    absorbedOilG: 7
    cookedG: 85
  portions:
    - { ja: 1皿, en: 1 plate, grams: 85, usual: true }

squid-leg-karaage:
  ja: げその唐揚げ
  reading: げそのからあげ
  en: Fried squid legs
  also: [げそ揚げ, いかの唐揚げ, げそ]
  recipe:
    ingredientsG: { squid: 100, soy-sauce: 6, potato-starch: 11 }
    absorbedOilG: 8
    cookedG: 95
  portions:
    - { ja: 1皿, en: 1 plate, grams: 95, usual: true }

mackerel-tatsuta:
  ja: さばの竜田揚げ
  reading: さばのたつたあげ
  en: Mackerel tatsuta-age
  also: [鯖の竜田揚げ]
  recipe:
    ingredientsG: { mackerel: 85, soy-sauce: 7, mirin: 4, ginger: 2, potato-starch: 8 }
    absorbedOilG: 5
    cookedG: 90
  portions:
    - { ja: 3切れ, en: 3 pieces, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 30 }

fried-flounder:
  ja: かれいの唐揚げ
  reading: かれいのからあげ
  en: Deep-fried flounder
  also: [魚の唐揚げ]
  recipe:
    ingredientsG: { flounder: 100, potato-starch: 9, salt: 0.9 }
    absorbedOilG: 8
    cookedG: 94
  portions:
    - { ja: 1尾, en: 1 fish, grams: 94, usual: true }

fish-and-chips:
  ja: フィッシュアンドチップス
  en: Fish and chips
  also: ['フィッシュ&チップス']
  recipe:
    ingredientsG: { cod: 130, tempura-batter: 50, french-fries: 130, tartar-sauce: 20, salt: 0.8 }
    absorbedOilG: 16
    cookedG: 305
  portions:
    - { ja: 1皿, en: 1 plate, grams: 305, usual: true }

onion-rings:
  ja: オニオンリング
  en: Onion rings
  also: [オニオンフライ]
  recipe:
    ingredientsG: { onion: 65, tempura-batter: 28, panko: 8, salt: 0.6 }
    absorbedOilG: 13
    cookedG: 90
  portions:
    - { ja: 1皿, en: 1 plate, grams: 90, usual: true }
    - { ja: 1個, en: 1 ring, grams: 15 }

hash-browns:
  ja: ハッシュドポテト
  en: Hash browns
  also: [ハッシュブラウン, ハッシュポテト]
  keywords: [じゃがいものガレット]
  recipe:
    ingredientsG: { boiled-potato: 70, potato-starch: 3, salt: 0.6 }
    absorbedOilG: 9
    cookedG: 58
  portions:
    - { ja: 1枚, en: 1 piece, grams: 58, usual: true }

corn-dog:
  ja: アメリカンドッグ
  en: Corn dog
  also: [アメリカンドック]
  recipe:
    ingredientsG: { fish-sausage: 35, pancake-mix: 38, milk: 20, egg: 8 }
    absorbedOilG: 11
    cookedG: 100
  portions:
    - { ja: 1本, en: 1 piece, grams: 100, usual: true }

cheese-dog:
  ja: チーズハットグ
  en: Korean cheese corn dog
  also: [ハットグ, チーズドッグ]
  recipe:
    ingredientsG: { mozzarella: 45, pancake-mix: 42, milk: 25, panko: 8, ketchup: 8 }
    absorbedOilG: 14
    cookedG: 130
  portions:
    - { ja: 1本, en: 1 piece, grams: 130, usual: true }

vegetable-tempura:
  ja: 野菜の天ぷら
  reading: やさいのてんぷら
  en: Vegetable tempura
  also: [野菜天ぷら, 野菜天, 精進揚げ]
  keywords: [にんじん, ごぼう, ピーマン, ししとう, 大葉, 山菜, たけのこ, アスパラ]
  recipe:
    ingredientsG:
      pumpkin: 25
      eggplant: 25
      sweet-potato: 25
      lotus-root: 20
      green-pepper: 10
      tempura-batter: 45
    absorbedOilG: 18
    cookedG: 130
  portions:
    - { ja: 1皿, en: 1 plate, grams: 130, usual: true }
    - { ja: 1個, en: 1 piece, grams: 33 }

sweet-potato-tempura:
  ja: さつまいもの天ぷら
  reading: さつまいものてんぷら
  en: Sweet potato tempura
  also: [いも天, さつまいも天]
  mext: '02047'
  per100g: { kcal: 205, proteinG: 1.4, fatG: 6.8, carbG: 38.4, saltG: 0.1 }
  more: { fibreG: 3.1, netCarbG: 35.3, alcoholG: 0, vegetablesG: 0, calciumMg: 51, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

eggplant-tempura:
  ja: なすの天ぷら
  reading: なすのてんぷら
  en: Eggplant tempura
  also: [なす天]
  mext: '06343'
  per100g: { kcal: 165, proteinG: 1.6, fatG: 14, carbG: 12, saltG: 0.1 }
  more: { fibreG: 1.9, netCarbG: 10.1, alcoholG: 0, vegetablesG: null, calciumMg: 31, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

squid-tempura:
  ja: いかの天ぷら
  reading: いかのてんぷら
  en: Squid tempura
  also: [いか天, いかてん]
  mext: '10419'
  per100g: { kcal: 175, proteinG: 16.7, fatG: 10.8, carbG: 6.3, saltG: 0.4 }
  more: { fibreG: 0.8, netCarbG: 5.5, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

whiting-tempura:
  ja: きすの天ぷら
  reading: きすのてんぷら
  en: Whiting tempura
  also: [きす天]
  mext: '10400'
  per100g: { kcal: 234, proteinG: 18.4, fatG: 15.2, carbG: 7.8, saltG: 0.3 }
  more: { fibreG: 0.7, netCarbG: 7.1, alcoholG: 0, vegetablesG: 0, calciumMg: 90, ironMg: 0.2 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 30, usual: true }

pumpkin-tempura:
  ja: かぼちゃの天ぷら
  reading: かぼちゃのてんぷら
  en: Pumpkin tempura
  also: [かぼちゃ天]
  recipe:
    ingredientsG: { pumpkin: 24, tempura-batter: 10 }
    absorbedOilG: 4
    cookedG: 30
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

maitake-tempura:
  ja: まいたけの天ぷら
  reading: まいたけのてんぷら
  en: Maitake tempura
  also: [舞茸の天ぷら, 舞茸天]
  recipe:
    ingredientsG: { maitake: 25, tempura-batter: 15 }
    absorbedOilG: 7
    cookedG: 35
  portions:
    - { ja: 1個, en: 1 piece, grams: 35, usual: true }

lotus-tempura:
  ja: れんこんの天ぷら
  reading: れんこんのてんぷら
  en: Lotus root tempura
  also: [れんこん天]
  recipe:
    ingredientsG: { lotus-root: 24, tempura-batter: 10 }
    absorbedOilG: 4
    cookedG: 30
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

conger-tempura:
  ja: 穴子の天ぷら
  reading: あなごのてんぷら
  en: Conger eel tempura
  also: [穴子天]
  recipe:
    ingredientsG: { conger: 45, tempura-batter: 25 }
    absorbedOilG: 11
    cookedG: 66
  portions:
    - { ja: 1本, en: 1 piece, grams: 66, usual: true }

isobe-age:
  ja: ちくわの磯辺揚げ
  reading: ちくわのいそべあげ
  en: Chikuwa tempura
  also: [磯辺揚げ, いそべあげ, ちくわ天, ちくわの天ぷら]
  recipe:
    ingredientsG: { chikuwa: 30, tempura-batter: 14, aonori: 0.3 }
    absorbedOilG: 5
    cookedG: 42
  portions:
    - { ja: 1本, en: 1 piece, grams: 42, usual: true }

stuffed-lotus:
  ja: れんこんのはさみ揚げ
  reading: れんこんのはさみあげ
  en: Fried stuffed lotus root
  also: [はさみ揚げ, れんこんのはさみ焼き]
  recipe:
    ingredientsG: { lotus-root: 65, ground-chicken: 50, leek: 8, potato-starch: 8, soy-sauce: 6 }
    absorbedOilG: 8
    cookedG: 120
  portions:
    - { ja: 3個, en: 3 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 40 }

fried-gyoza:
  ja: 揚げ餃子
  reading: あげぎょうざ
  en: Deep-fried gyoza
  recipe:
    ingredientsG: { gyoza: 120 }
    absorbedOilG: 9
    cookedG: 110
  portions:
    - { ja: 5個, en: 5 pieces, grams: 110, usual: true }
    - { ja: 1個, en: 1 piece, grams: 22 }

fried-burdock:
  ja: ごぼうの唐揚げ
  reading: ごぼうのからあげ
  en: Fried burdock
  also: [ごぼうチップス, ごぼう天]
  recipe:
    ingredientsG: { burdock: 65, soy-sauce: 6, potato-starch: 9 }
    absorbedOilG: 8
    cookedG: 62
  portions:
    - { ja: 1皿, en: 1 plate, grams: 62, usual: true }

fried-cheese:
  ja: カマンベールフライ
  en: Fried cheese
  also: [チーズフライ]
  recipe:
    ingredientsG: { camembert: 48, flour: 4, egg: 6, panko: 7 }
    absorbedOilG: 8
    cookedG: 68
  portions:
    - { ja: 4個, en: 4 pieces, grams: 68, usual: true }
    - { ja: 1個, en: 1 piece, grams: 17 }

shrimp-cutlet:
  ja: えびカツ
  en: Shrimp cutlet
  also: [海老カツ]
  recipe:
    ingredientsG: { shrimp: 50, hanpen: 15, flour: 4, egg: 6, panko: 8 }
    absorbedOilG: 10
    cookedG: 82
  portions:
    - { ja: 1枚, en: 1 piece, grams: 82, usual: true }

fried-sardine:
  ja: いわしフライ
  en: Breaded fried sardine
  mext: '10395'
  per100g: { kcal: 384, proteinG: 20, fatG: 30.3, carbG: 10.7, saltG: 0.4 }
  more: { fibreG: null, netCarbG: 10.7, alcoholG: 0, vegetablesG: 0, calciumMg: 78, ironMg: 2.2 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 55, usual: true }

shrimp-fritter:
  ja: えびのフリッター
  en: Shrimp fritters
  also: [フリッター]
  recipe:
    ingredientsG: { shrimp: 70, flour: 14, egg: 14, milk: 10, salt: 0.5 }
    absorbedOilG: 11
    cookedG: 100
  portions:
    - { ja: 5個, en: 5 pieces, grams: 100, usual: true }

scotch-egg:
  ja: スコッチエッグ
  en: Scotch egg
  recipe:
    ingredientsG:
      { boiled-egg: 50, mixed-mince: 60, onion: 15, panko: 10, flour: 4, egg: 6, salt: 0.7 }
    absorbedOilG: 10
    cookedG: 145
  portions:
    - { ja: 1個, en: 1 piece, grams: 145, usual: true }

tuna-katsu:
  ja: まぐろカツ
  en: Tuna cutlet
  also: [まぐろフライ]
  recipe:
    ingredientsG: { tuna-sashimi: 80, flour: 5, egg: 8, panko: 10, salt: 0.5 }
    absorbedOilG: 11
    cookedG: 100
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }

eggplant-hasami-age:
  ja: なすのはさみ揚げ
  reading: なすのはさみあげ
  en: Fried eggplant stuffed with pork
  also: [なすの肉詰め]
  recipe:
    ingredientsG: { eggplant: 80, ground-pork: 45, onion: 10, potato-starch: 6, salt: 0.5 }
    absorbedOilG: 13
    cookedG: 125
  portions:
    - { ja: 1人前, en: 1 serving, grams: 125, usual: true }

onion-tempura:
  ja: 玉ねぎの天ぷら
  reading: たまねぎのてんぷら
  en: Onion tempura
  recipe:
    ingredientsG: { onion: 30, tempura-batter: 12 }
    absorbedOilG: 5
    cookedG: 36
  portions:
    - { ja: 1個, en: 1 piece, grams: 36, usual: true }

wakasagi-tempura:
  ja: わかさぎの天ぷら
  reading: わかさぎのてんぷら
  en: Smelt tempura
  keywords: [わかさぎの唐揚げ]
  recipe:
    ingredientsG: { wakasagi: 50, tempura-batter: 22 }
    absorbedOilG: 10
    cookedG: 62
  portions:
    - { ja: 1人前, en: 1 serving, grams: 62, usual: true }
