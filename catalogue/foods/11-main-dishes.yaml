# Meat, fish, egg and hotpot dishes, without rice. The recipes are model-written.

karaage:
  ja: 鶏の唐揚げ
  reading: とりのからあげ
  en: Karaage fried chicken
  also: [唐揚げ, から揚げ, からあげ, 鶏のから揚げ, とりから, 竜田揚げ, たつたあげ, karaage]
  staple: true
  recipe:
    ingredientsG: { chicken-thigh: 140, soy-sauce: 10, sake: 5, ginger: 3, potato-starch: 12 }
    absorbedOilG: 5
    cookedG: 120
  portions:
    - { ja: 4個, en: 4 pieces, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 30 }

fried-chicken:
  ja: フライドチキン
  en: Fried chicken
  recipe:
    ingredientsG: { chicken-thigh: 95, flour: 12, egg: 5, salt: 1.3 }
    absorbedOilG: 6
    cookedG: 95
  portions:
    - { ja: 1ピース, en: 1 piece, grams: 95, usual: true }

tonkatsu:
  ja: とんかつ
  en: Pork cutlet
  also: [豚カツ, ロースカツ, カツ, tonkatsu]
  recipe:
    ingredientsG: { pork-loin: 100, flour: 6, egg: 10, panko: 12, salt: 0.7 }
    absorbedOilG: 14
    cookedG: 125
  portions:
    - { ja: 1枚, en: 1 cutlet, grams: 125, usual: true }

fillet-katsu:
  ja: ヒレカツ
  en: Pork fillet cutlet
  mext: '11279'
  per100g: { kcal: 379, proteinG: 25.1, fatG: 25.3, carbG: 14.9, saltG: 0.4 }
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

teriyaki-chicken:
  ja: 鶏の照り焼き
  reading: とりのてりやき
  en: Teriyaki chicken
  also: [照り焼きチキン, てりやきちきん]
  recipe:
    ingredientsG: { chicken-thigh: 130, soy-sauce: 12, mirin: 12, sugar: 3, vegetable-oil: 2 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }

chicken-saute:
  ja: チキンソテー
  en: Sautéed chicken
  also: [チキンステーキ]
  recipe:
    ingredientsG: { chicken-thigh: 150, salt: 1.2, vegetable-oil: 3 }
    cookedG: 110
  portions:
    - { ja: 1枚, en: 1 piece, grams: 110, usual: true }

salad-chicken:
  ja: サラダチキン
  en: Salad chicken
  also: [蒸し鶏, むしどり, 鶏ハム, とりはむ, steamed chicken breast]
  recipe:
    ingredientsG: { chicken-breast: 115, salt: 1.3, sugar: 1 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

yakitori:
  ja: 焼き鳥
  reading: やきとり
  en: Yakitori
  also: [焼鳥, ねぎま, chicken skewers]
  keywords: [もも, たれ]
  recipe:
    ingredientsG: { chicken-thigh: 80, leek: 15, soy-sauce: 7, mirin: 6, sugar: 2 }
    cookedG: 80
  portions:
    - { ja: 2本, en: 2 skewers, grams: 80, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 40 }

hamburg-steak:
  ja: ハンバーグ
  en: Hamburg steak
  also: [ハンバーグステーキ, hambagu, Salisbury steak]
  recipe:
    ingredientsG:
      ground-beef: 65
      ground-pork: 45
      onion: 40
      panko: 8
      egg: 12
      milk: 10
      salt: 1
      vegetable-oil: 4
      ketchup: 12
      brown-sauce: 8
    cookedG: 165
  portions:
    - { ja: 1個, en: 1 patty, grams: 165, usual: true }
    - { ja: 小1個, en: 1 small patty, grams: 80 }

tofu-hamburg:
  ja: 豆腐ハンバーグ
  reading: とうふはんばーぐ
  en: Tofu hamburg steak
  mext: '18052'
  per100g: { kcal: 142, proteinG: 9.9, fatG: 9.2, carbG: 8.4, saltG: 0.6 }
  portions:
    - { ja: 1個, en: 1 patty, grams: 130, usual: true }

steak:
  ja: ステーキ
  en: Beef steak
  also: [ビーフステーキ, サーロインステーキ, steak]
  recipe:
    ingredientsG: { beef-sirloin: 180, salt: 1.5, vegetable-oil: 4 }
    cookedG: 145
  portions:
    - { ja: 1枚, en: 1 steak, grams: 145, usual: true }

yakiniku:
  ja: 焼肉
  reading: やきにく
  en: Yakiniku grilled beef
  also: [焼き肉, yakiniku, Korean barbecue]
  recipe:
    ingredientsG: { beef-kalbi: 80, beef-chuck: 70, yakiniku-sauce: 25 }
    cookedG: 140
  portions:
    - { ja: 1人前, en: 1 serving, grams: 140, usual: true }

ginger-pork:
  ja: 豚の生姜焼き
  reading: ぶたのしょうがやき
  en: Ginger pork
  also: [生姜焼き, しょうが焼き, しょうがやき, 豚肉の生姜焼き, shogayaki]
  recipe:
    ingredientsG:
      pork-loin: 110
      onion: 40
      ginger: 6
      soy-sauce: 14
      mirin: 12
      vegetable-oil: 5
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }

kakuni:
  ja: 豚の角煮
  reading: ぶたのかくに
  en: Braised pork belly
  also: [角煮, かくに, kakuni]
  recipe:
    ingredientsG: { pork-belly: 120, soy-sauce: 14, sugar: 8, sake: 15, ginger: 3 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

cold-shabu:
  ja: 冷しゃぶ
  reading: れいしゃぶ
  en: Chilled pork shabu-shabu
  also: [豚しゃぶ, ぶたしゃぶ, 冷しゃぶサラダ]
  recipe:
    ingredientsG: { pork-loin: 90, lettuce: 40, tomato: 30, ponzu: 20 }
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

nikujaga:
  ja: 肉じゃが
  reading: にくじゃが
  en: Meat and potato stew
  also: [nikujaga]
  mext: '18036'
  per100g: { kcal: 78, proteinG: 4.3, fatG: 1.3, carbG: 13, saltG: 1.2 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 250, usual: true }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 130 }

stir-fried-vegetables:
  ja: 野菜炒め
  reading: やさいいため
  en: Stir-fried vegetables with pork
  also: [肉野菜炒め, にくやさいいため, vegetable stir-fry]
  recipe:
    ingredientsG:
      cabbage: 90
      bean-sprouts: 60
      carrot: 20
      green-pepper: 15
      pork-shoulder: 40
      vegetable-oil: 9
      soy-sauce: 6
      salt: 1
    cookedG: 205
  portions:
    - { ja: 1皿, en: 1 plate, grams: 205, usual: true }

goya-champuru:
  ja: ゴーヤチャンプルー
  en: Bitter melon stir-fry
  also: [ゴーヤーチャンプルー, goya champuru]
  recipe:
    ingredientsG:
      bitter-melon: 80
      firm-tofu: 90
      pork-belly: 35
      egg: 40
      vegetable-oil: 6
      soy-sauce: 6
      salt: 0.8
      bonito-flakes: 1
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

cabbage-rolls:
  ja: ロールキャベツ
  en: Cabbage rolls
  recipe:
    ingredientsG:
      cabbage: 130
      ground-pork: 45
      ground-beef: 30
      onion: 25
      panko: 5
      egg: 8
      bouillon: 3
      salt: 0.5
    waterG: 80
    cookedG: 260
  portions:
    - { ja: 2個, en: 2 pieces, grams: 260, usual: true }

stuffed-peppers:
  ja: ピーマンの肉詰め
  reading: ぴーまんのにくづめ
  en: Stuffed green peppers
  recipe:
    ingredientsG:
      green-pepper: 60
      ground-pork: 45
      ground-beef: 35
      onion: 25
      panko: 5
      egg: 10
      vegetable-oil: 4
      ketchup: 15
      salt: 0.6
    cookedG: 165
  portions:
    - { ja: 4個, en: 4 pieces, grams: 165, usual: true }

meatballs:
  ja: ミートボール
  en: Meatballs
  also: [肉団子, にくだんご]
  mext: '18015'
  per100g: { kcal: 199, proteinG: 10.2, fatG: 12.5, carbG: 13.4, saltG: 1.2 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 75, usual: true }

croquette:
  ja: コロッケ
  en: Potato croquette
  also: [ポテトコロッケ, croquette, korokke]
  mext: '18018'
  per100g: { kcal: 226, proteinG: 5.3, fatG: 12.6, carbG: 25.2, saltG: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

cream-croquette:
  ja: カニクリームコロッケ
  en: Crab cream croquette
  also: [クリームコロッケ]
  mext: '18043'
  per100g: { kcal: 255, proteinG: 5.1, fatG: 17.1, carbG: 22, saltG: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

menchi-katsu:
  ja: メンチカツ
  en: Minced meat cutlet
  also: [ミンチカツ, menchi katsu]
  mext: '18022'
  per100g: { kcal: 273, proteinG: 10.7, fatG: 18.7, carbG: 18.7, saltG: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

fried-shrimp:
  ja: エビフライ
  en: Breaded fried shrimp
  also: [海老フライ, ebi fry]
  mext: '18020'
  per100g: { kcal: 236, proteinG: 15.9, fatG: 11.6, carbG: 20.5, saltG: 0.9 }
  portions:
    - { ja: 2本, en: 2 pieces, grams: 70, usual: true }
    - { ja: 1本, en: 1 piece, grams: 35 }

fried-oysters:
  ja: カキフライ
  en: Breaded fried oysters
  also: [牡蠣フライ]
  mext: '18055'
  per100g: { kcal: 289, proteinG: 8.9, fatG: 18, carbG: 25.5, saltG: 0.9 }
  portions:
    - { ja: 4個, en: 4 pieces, grams: 100, usual: true }

fried-horse-mackerel:
  ja: アジフライ
  en: Breaded fried horse mackerel
  also: [鯵フライ, aji fry]
  mext: '10390'
  per100g: { kcal: 270, proteinG: 20.1, fatG: 18.2, carbG: 7.9, saltG: 0.4 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 80, usual: true }

fried-white-fish:
  ja: 白身魚のフライ
  reading: しろみざかなのふらい
  en: Breaded fried white fish
  also: [白身フライ, 白身魚フライ]
  mext: '18021'
  per100g: { kcal: 299, proteinG: 9.7, fatG: 21.8, carbG: 16.2, saltG: 0.9 }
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

shrimp-tempura:
  ja: えびの天ぷら
  reading: えびのてんぷら
  en: Shrimp tempura
  also: [海老天, えび天, えびてん]
  mext: '10416'
  per100g: { kcal: 194, proteinG: 20, fatG: 10.3, carbG: 6.5, saltG: 0.3 }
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

gyoza:
  ja: 餃子
  reading: ぎょうざ
  en: Gyoza dumplings
  also: [焼き餃子, やきぎょうざ, gyoza, dumplings, potstickers]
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

shumai:
  ja: シュウマイ
  en: Shumai dumplings
  also: [焼売]
  mext: '18012'
  per100g: { kcal: 191, proteinG: 9.1, fatG: 9.2, carbG: 19.5, saltG: 1.3 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 20 }

spring-roll:
  ja: 春巻き
  reading: はるまき
  en: Spring roll
  mext: '18056'
  per100g: { kcal: 221, proteinG: 6, fatG: 19.3, carbG: 30.2, saltG: 1.1 }
  portions:
    - { ja: 2本, en: 2 rolls, grams: 100, usual: true }
    - { ja: 1本, en: 1 roll, grams: 50 }

mapo-tofu:
  ja: 麻婆豆腐
  reading: まーぼーどうふ
  en: Mapo tofu
  also: [マーボー豆腐]
  mext: '18049'
  per100g: { kcal: 104, proteinG: 7.8, fatG: 6.8, carbG: 3.8, saltG: 1 }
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
  also: [海老のチリソース]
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

sashimi:
  ja: 刺身の盛り合わせ
  reading: さしみのもりあわせ
  en: Assorted sashimi
  also: [刺身, さしみ, お刺身, おさしみ, 刺し身, お造り, sashimi]
  recipe:
    ingredientsG:
      tuna-sashimi: 36
      salmon-sashimi: 36
      yellowtail-sashimi: 24
      squid: 20
      sweet-shrimp: 14
    cookedG: 130
  portions:
    - { ja: 1人前, en: 1 serving, grams: 130, usual: true }

grilled-mackerel:
  ja: さばの塩焼き
  reading: さばのしおやき
  en: Salt-grilled mackerel
  also: [鯖の塩焼き, 焼きさば, やきさば, 塩さば, grilled mackerel]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { mackerel: 110, salt: 1.2 }
    cookedG: 85
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 85, usual: true }

miso-mackerel:
  ja: さばの味噌煮
  reading: さばのみそに
  en: Mackerel simmered in miso
  also: [鯖の味噌煮, さばみそ]
  recipe:
    ingredientsG: { mackerel: 90, miso: 13, sugar: 6, mirin: 8, ginger: 3 }
    waterG: 30
    cookedG: 115
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 115, usual: true }

teriyaki-yellowtail:
  ja: ぶりの照り焼き
  reading: ぶりのてりやき
  en: Teriyaki yellowtail
  also: [ぶり照り]
  recipe:
    ingredientsG: { yellowtail: 90, soy-sauce: 9, mirin: 9, sugar: 2, vegetable-oil: 2 }
    cookedG: 88
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 88, usual: true }

yellowtail-daikon:
  ja: ぶり大根
  reading: ぶりだいこん
  en: Simmered yellowtail and daikon
  recipe:
    ingredientsG: { yellowtail: 80, daikon: 130, soy-sauce: 15, mirin: 12, sugar: 5 }
    waterG: 50
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

simmered-flounder:
  ja: かれいの煮付け
  reading: かれいのにつけ
  en: Simmered flounder
  also: [煮魚, にざかな]
  recipe:
    ingredientsG: { flounder: 110, soy-sauce: 12, mirin: 10, sugar: 4 }
    waterG: 30
    cookedG: 125
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 125, usual: true }

salmon-meuniere:
  ja: 鮭のムニエル
  reading: さけのむにえる
  en: Salmon meunière
  also: [ムニエル]
  recipe:
    ingredientsG: { raw-salmon: 100, flour: 5, butter: 9, salt: 0.8 }
    cookedG: 95
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 95, usual: true }

nanbanzuke:
  ja: あじの南蛮漬け
  reading: あじのなんばんづけ
  en: Marinated fried horse mackerel
  also: [南蛮漬け]
  mext: '18038'
  per100g: { kcal: 109, proteinG: 8.1, fatG: 6.1, carbG: 6.2, saltG: 0.7 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

omelette:
  ja: オムレツ
  en: Omelette
  also: [プレーンオムレツ, omelet]
  recipe:
    ingredientsG: { egg: 100, milk: 15, butter: 8, salt: 0.6 }
    cookedG: 115
  portions:
    - { ja: 卵2個分, en: 2 eggs, grams: 115, usual: true }

scrambled-eggs:
  ja: スクランブルエッグ
  en: Scrambled eggs
  also: [炒り卵, いりたまご]
  mext: '12022'
  per100g: { kcal: 190, proteinG: 13.3, fatG: 16.7, carbG: 0.3, saltG: 0.4 }
  portions:
    - { ja: 卵2個分, en: 2 eggs, grams: 95, usual: true }
    - { ja: 卵1個分, en: 1 egg, grams: 48 }

ham-and-eggs:
  ja: ハムエッグ
  en: Ham and eggs
  recipe:
    ingredientsG: { fried-egg: 45, ham: 20 }
    cookedG: 65
  portions:
    - { ja: 1皿, en: 1 plate, grams: 65, usual: true }

chawanmushi:
  ja: 茶碗蒸し
  reading: ちゃわんむし
  en: Savoury egg custard
  also: [chawanmushi]
  recipe:
    ingredientsG:
      egg: 30
      dashi: 90
      chicken-thigh: 12
      shrimp: 8
      shiitake: 6
      soy-sauce: 2
      salt: 0.5
    cookedG: 140
  portions:
    - { ja: 1個, en: 1 cup, grams: 140, usual: true }

gratin:
  ja: グラタン
  en: Macaroni gratin
  also: [マカロニグラタン, gratin]
  recipe:
    ingredientsG:
      pasta: 80
      chicken-thigh: 45
      onion: 35
      milk: 160
      flour: 13
      butter: 14
      gouda: 22
      salt: 1
    cookedG: 310
  portions:
    - { ja: 1皿, en: 1 plate, grams: 310, usual: true }

cream-stew:
  ja: クリームシチュー
  en: Cream stew
  also: [シチュー, ホワイトシチュー, stew]
  mext: '18045'
  per100g: { kcal: 124, proteinG: 6.2, fatG: 8, carbG: 7.8, saltG: 0.7 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

beef-stew:
  ja: ビーフシチュー
  en: Beef stew
  mext: '18011'
  per100g: { kcal: 153, proteinG: 4.1, fatG: 12.6, carbG: 7.1, saltG: 1 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }

oden:
  ja: おでん
  en: Oden
  recipe:
    ingredientsG:
      daikon: 100
      boiled-egg: 50
      konjac: 50
      chikuwa: 30
      satsuma-age: 40
      dashi: 120
      soy-sauce: 7
      mirin: 5
    cookedG: 380
  portions:
    - { ja: 5種盛り, en: 5 pieces, grams: 380, usual: true }

sukiyaki:
  ja: すき焼き
  reading: すきやき
  en: Sukiyaki
  recipe:
    ingredientsG:
      beef-chuck: 110
      grilled-tofu: 70
      napa-cabbage: 70
      leek: 40
      shungiku: 30
      shirataki: 50
      egg: 50
      soy-sauce: 25
      mirin: 18
      sugar: 12
    cookedG: 420
  portions:
    - { ja: 1人前, en: 1 serving, grams: 420, usual: true }

shabu-shabu:
  ja: しゃぶしゃぶ
  en: Shabu-shabu
  recipe:
    ingredientsG:
      beef-chuck: 120
      napa-cabbage: 100
      silken-tofu: 70
      enoki: 35
      mizuna: 30
      ponzu: 35
    cookedG: 345
  portions:
    - { ja: 1人前, en: 1 serving, grams: 345, usual: true }

yosenabe:
  ja: 寄せ鍋
  reading: よせなべ
  en: Mixed hotpot
  also: [鍋, なべ, 鍋料理, ちゃんこ鍋, hot pot, nabe]
  recipe:
    ingredientsG:
      chicken-thigh: 70
      cod: 60
      shrimp: 30
      firm-tofu: 75
      napa-cabbage: 120
      leek: 35
      shiitake: 25
      dashi: 200
      soy-sauce: 16
      mirin: 12
    cookedG: 560
  portions:
    - { ja: 1人前, en: 1 serving, grams: 560, usual: true }

kimchi-nabe:
  ja: キムチ鍋
  reading: きむちなべ
  en: Kimchi hotpot
  also: [キムチチゲ, チゲ]
  recipe:
    ingredientsG:
      pork-belly: 75
      kimchi: 80
      firm-tofu: 100
      napa-cabbage: 80
      garlic-chives: 25
      enoki: 30
      chicken-stock: 220
      miso: 12
      sesame-oil: 3
    cookedG: 550
  portions:
    - { ja: 1人前, en: 1 serving, grams: 550, usual: true }
