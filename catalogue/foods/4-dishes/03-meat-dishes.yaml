# Beef, pork and minced meat dishes, without rice.

hamburg-steak:
  ja: ハンバーグ
  en: Hamburg steak
  also: [ハンバーグステーキ, hambagu, Salisbury steak, hamburger steak]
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
  more: { fibreG: 1.3, netCarbG: 7.1, alcoholG: 0, vegetablesG: null, calciumMg: 68, ironMg: 1.3 }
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
    - { ja: 1切れ, en: 1 slice, grams: 24 }

yakiniku:
  ja: 焼肉
  reading: やきにく
  en: Yakiniku (grilled beef)
  also: [焼き肉, yakiniku, Korean barbecue]
  keywords: [ロース]
  recipe:
    ingredientsG: { beef-kalbi: 80, beef-chuck: 70, yakiniku-sauce: 25 }
    cookedG: 140
  portions:
    - { ja: 1人前, en: 1 serving, grams: 140, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }

ginger-pork:
  ja: 豚の生姜焼き
  reading: ぶたのしょうがやき
  en: Ginger pork
  also:
    [
      生姜焼き,
      しょうが焼き,
      しょうがやき,
      豚肉の生姜焼き,
      shogayaki,
      豚のしょうが焼き,
      豚肉のしょうが焼き,
      ぶたにくのしょうがやき,
      豚生姜焼き,
      ポークジンジャー,
    ]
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
    - { ja: 1枚, en: 1 slice, grams: 45 }

kakuni:
  ja: 豚の角煮
  reading: ぶたのかくに
  en: Braised pork belly
  also: [角煮, かくに, kakuni, ラフテー, 豚角煮]
  recipe:
    ingredientsG: { pork-belly: 120, soy-sauce: 14, sugar: 8, sake: 15, ginger: 3 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }
    - { ja: 1個, en: 1 piece, grams: 40 }
    - { ja: 1切れ, en: 1 slice, grams: 40 }

cold-shabu:
  ja: 冷しゃぶ
  reading: れいしゃぶ
  en: Chilled pork shabu-shabu
  also: [冷しゃぶサラダ]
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
  keywords: [牛肉とじゃがいもの煮物, 豚肉とじゃがいもの煮物]
  mext: '18036'
  per100g: { kcal: 78, proteinG: 4.3, fatG: 1.3, carbG: 13, saltG: 1.2 }
  more: { fibreG: 1.3, netCarbG: 11.7, alcoholG: 0, vegetablesG: null, calciumMg: 13, ironMg: 0.8 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 300, usual: true }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 130 }

stir-fried-vegetables:
  ja: 野菜炒め
  reading: やさいいため
  en: Stir-fried vegetables (with pork)
  also: [肉野菜炒め, にくやさいいため, vegetable stir-fry, 野菜いため, stir-fry, 炒め物, 炒め]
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
  more: { fibreG: 1.3, netCarbG: 12.1, alcoholG: 0, vegetablesG: null, calciumMg: 22, ironMg: 0.8 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 75, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 110 }

cheese-hamburg:
  ja: チーズハンバーグ
  en: Hamburg steak with cheese
  also: [チーズインハンバーグ]
  recipe:
    ingredientsG: { hamburg-steak: 165, gouda: 22 }
    cookedG: 185
  portions:
    - { ja: 1個, en: 1 piece, grams: 185, usual: true }

stewed-hamburg:
  ja: 煮込みハンバーグ
  reading: にこみはんばーぐ
  en: Stewed hamburg steak
  keywords: [デミグラスハンバーグ, デミハンバーグ]
  recipe:
    ingredientsG: { hamburg-steak: 150, demi-glace: 60, onion: 25, shimeji: 20 }
    cookedG: 235
  portions:
    - { ja: 1個, en: 1 piece, grams: 235, usual: true }

oroshi-hamburg:
  ja: 和風おろしハンバーグ
  reading: わふうおろしはんばーぐ
  en: Hamburg steak with grated daikon
  also: [和風ハンバーグ, わふうはんばーぐ, おろしハンバーグ]
  recipe:
    ingredientsG:
      mixed-mince: 110
      onion: 40
      egg: 12
      panko: 8
      vegetable-oil: 4
      salt: 0.9
      grated-daikon: 45
      ponzu: 15
    cookedG: 195
  portions:
    - { ja: 1個, en: 1 piece, grams: 195, usual: true }

meatloaf:
  ja: ミートローフ
  en: Meatloaf
  recipe:
    ingredientsG:
      mixed-mince: 100
      onion: 30
      carrot: 12
      egg: 12
      panko: 8
      ketchup: 12
      salt: 0.9
    cookedG: 140
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 140, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 70 }

fillet-steak:
  ja: ヒレステーキ
  en: Filet mignon
  also: [フィレステーキ]
  recipe:
    ingredientsG: { beef-fillet: 150, butter: 6, salt: 1.3 }
    cookedG: 120
  portions:
    - { ja: 1枚, en: 1 steak, grams: 120, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 20 }

diced-steak:
  ja: サイコロステーキ
  en: Diced steak
  also: [カットステーキ]
  recipe:
    ingredientsG: { beef-rib: 150, vegetable-oil: 4, garlic: 3, soy-sauce: 8, salt: 0.5 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }
    - { ja: 1個, en: 1 piece, grams: 15 }

beef-tataki:
  ja: 牛たたき
  reading: ぎゅうたたき
  en: Seared beef
  also: [牛肉のたたき, beef tataki, beef carpaccio]
  recipe:
    ingredientsG: { beef-round: 80, onion: 25, ponzu: 14 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }

yukhoe:
  ja: ユッケ
  en: Yukhoe
  also: [beef tartare]
  recipe:
    ingredientsG:
      beef-round: 55
      egg-yolk: 17
      cucumber: 12
      soy-sauce: 6
      sesame-oil: 3
      sugar: 2
    cookedG: 95
  portions:
    - { ja: 1皿, en: 1 plate, grams: 95, usual: true }

grilled-kalbi:
  ja: カルビ焼き
  reading: かるびやき
  en: Grilled kalbi
  also: [カルビ焼肉, 焼肉カルビ]
  recipe:
    ingredientsG: { beef-kalbi: 100, yakiniku-sauce: 18 }
    cookedG: 90
  portions:
    - { ja: 1皿, en: 1 plate, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }

grilled-offal:
  ja: ホルモン焼き
  reading: ほるもんやき
  en: Grilled offal
  also: [もつ焼き, ホルモン炒め, horumon]
  keywords: [焼肉]
  recipe:
    ingredientsG: { beef-intestine: 50, beef-large-intestine: 55, yakiniku-sauce: 20 }
    cookedG: 90
  portions:
    - { ja: 1皿, en: 1 plate, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 10 }

bulgogi:
  ja: プルコギ
  en: Bulgogi
  recipe:
    ingredientsG:
      beef-shoulder: 100
      onion: 50
      carrot: 18
      garlic-chives: 15
      soy-sauce: 15
      sugar: 8
      sesame-oil: 6
      garlic: 3
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

beef-shigure:
  ja: 牛肉のしぐれ煮
  reading: ぎゅうにくのしぐれに
  en: Beef simmered with ginger
  also: [しぐれ煮, 牛肉とごぼうの煮物, 牛肉の甘辛煮]
  recipe:
    ingredientsG: { beef-shoulder: 60, burdock: 20, ginger: 4, soy-sauce: 10, mirin: 8, sugar: 4 }
    cookedG: 79
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 79, usual: true }

beef-oyster-stir-fry:
  ja: 牛肉のオイスターソース炒め
  reading: ぎゅうにくのおいすたーそーすいため
  en: Beef in oyster sauce
  also: [牛肉炒め, オイスター炒め, beef stir-fry]
  recipe:
    ingredientsG:
      beef-shoulder: 90
      broccoli: 50
      onion: 35
      vegetable-oil: 6
      oyster-sauce: 11
      soy-sauce: 4
      potato-starch: 3
    cookedG: 165
  portions:
    - { ja: 1皿, en: 1 plate, grams: 165, usual: true }

niku-dofu:
  ja: 肉豆腐
  reading: にくどうふ
  en: Simmered beef and tofu
  keywords: [豆腐の煮物]
  recipe:
    ingredientsG:
      beef-shoulder: 60
      firm-tofu: 140
      onion: 40
      dashi: 50
      soy-sauce: 17
      mirin: 11
      sugar: 6
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

tendon-stew:
  ja: 牛すじ煮込み
  reading: ぎゅうすじにこみ
  en: Beef tendon stew
  also: [どて焼き, どて煮, すじ煮込み]
  recipe:
    ingredientsG:
      beef-tendon: 80
      daikon: 55
      konjac: 40
      dashi: 70
      soy-sauce: 9
      miso: 8
      mirin: 10
      sugar: 5
    cookedG: 225
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 225, usual: true }

offal-stew:
  ja: もつ煮込み
  reading: もつにこみ
  en: Offal stew
  also: [もつ煮, もつに, 煮込み, motsuni]
  recipe:
    ingredientsG:
      pork-intestine: 85
      daikon: 45
      carrot: 18
      konjac: 30
      leek: 8
      dashi: 90
      miso: 16
      mirin: 7
      soy-sauce: 3
    cookedG: 255
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 255, usual: true }

jingisukan:
  ja: ジンギスカン
  en: Jingisukan (grilled lamb)
  recipe:
    ingredientsG: { lamb: 140, bean-sprouts: 90, onion: 45, pumpkin: 25, yakiniku-sauce: 32 }
    cookedG: 255
  portions:
    - { ja: 1人前, en: 1 serving, grams: 255, usual: true }

beef-stroganoff:
  ja: ビーフストロガノフ
  en: Beef stroganoff
  recipe:
    ingredientsG:
      beef-round: 90
      onion: 55
      mushroom: 25
      demi-glace: 65
      cream: 25
      butter: 7
      salt: 0.9
    cookedG: 225
  portions:
    - { ja: 1皿, en: 1 plate, grams: 225, usual: true }

beef-in-wine:
  ja: 牛肉の赤ワイン煮
  reading: ぎゅうにくのあかわいんに
  en: Beef braised in red wine
  also: [赤ワイン煮込み]
  recipe:
    ingredientsG:
      beef-chuck: 125
      onion: 45
      carrot: 25
      red-wine: 35
      demi-glace: 45
      butter: 4
      salt: 1
    cookedG: 200
  portions:
    - { ja: 1皿, en: 1 plate, grams: 200, usual: true }

pork-saute:
  ja: ポークソテー
  en: Pork chop
  also: [ポークステーキ, 豚肉のソテー]
  recipe:
    ingredientsG: { pork-loin: 120, flour: 4, vegetable-oil: 4, salt: 1.1 }
    cookedG: 100
  portions:
    - { ja: 1枚, en: 1 chop, grams: 100, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 17 }

tonteki:
  ja: トンテキ
  en: Tonteki pork steak
  also: [豚テキ]
  recipe:
    ingredientsG:
      pork-collar: 170
      flour: 5
      vegetable-oil: 5
      garlic: 5
      worcester-sauce: 13
      soy-sauce: 7
      mirin: 9
    cookedG: 165
  portions:
    - { ja: 1枚, en: 1 steak, grams: 165, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 28 }

miso-pork:
  ja: 豚肉の味噌漬け焼き
  reading: ぶたにくのみそづけやき
  en: Miso-marinated pork
  also: [豚の味噌漬け, 豚肉の味噌焼き]
  recipe:
    ingredientsG: { pork-loin: 105, miso: 13, mirin: 8, vegetable-oil: 2 }
    cookedG: 99
  portions:
    - { ja: 1枚, en: 1 chop, grams: 99, usual: true }

spare-ribs:
  ja: スペアリブ
  en: Spare ribs
  also: [ribs, baby back ribs, bbq ribs]
  recipe:
    ingredientsG: { pork-belly: 120, soy-sauce: 12, marmalade: 12, garlic: 2 }
    cookedG: 110
  portions:
    - { ja: 2本, en: 2 ribs, grams: 110, usual: true }
    - { ja: 1本, en: 1 rib, grams: 55 }

simmered-pork:
  ja: 煮豚
  reading: にぶた
  en: Simmered pork
  also: [ゆで豚, ゆでぶた]
  keywords: [ポッサム, ゆで豚]
  recipe:
    ingredientsG: { pork-collar: 100, soy-sauce: 9, sugar: 4, sake: 5 }
    cookedG: 80
  portions:
    - { ja: 4枚, en: 4 slices, grams: 80, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 20 }

pork-cabbage:
  ja: 豚肉とキャベツの炒め物
  reading: ぶたにくときゃべつのいためもの
  en: Pork and cabbage stir-fry
  also: [豚キャベツ炒め, 豚肉炒め, 豚こま炒め, pork stir-fry]
  recipe:
    ingredientsG: { pork-shoulder: 85, cabbage: 110, vegetable-oil: 6, soy-sauce: 7, salt: 0.6 }
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

pork-sprouts:
  ja: 豚肉ともやしの炒め物
  reading: ぶたにくともやしのいためもの
  en: Pork and bean sprout stir-fry
  also: [豚もやし炒め, 豚バラもやし]
  recipe:
    ingredientsG:
      pork-belly: 70
      bean-sprouts: 120
      garlic-chives: 12
      sesame-oil: 3
      soy-sauce: 7
      salt: 0.6
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

pork-eggplant:
  ja: 豚肉となすの味噌炒め
  reading: ぶたにくとなすのみそいため
  en: Pork and eggplant miso stir-fry
  also: [豚なす炒め]
  recipe:
    ingredientsG:
      pork-shoulder: 70
      eggplant: 95
      green-pepper: 22
      vegetable-oil: 10
      miso: 14
      mirin: 8
      sugar: 3
    cookedG: 185
  portions:
    - { ja: 1皿, en: 1 plate, grams: 185, usual: true }

pork-daikon:
  ja: 豚バラ大根
  reading: ぶたばらだいこん
  en: Simmered pork belly and daikon
  recipe:
    ingredientsG: { pork-belly: 70, daikon: 150, dashi: 55, soy-sauce: 14, mirin: 10, sugar: 4 }
    cookedG: 235
  portions:
    - { ja: 1皿, en: 1 plate, grams: 235, usual: true }

salt-leek-pork:
  ja: 豚バラのねぎ塩焼き
  reading: ぶたばらのねぎしおやき
  en: Pork belly with leek and salt
  also: [ねぎ塩豚, ねぎ塩豚カルビ]
  recipe:
    ingredientsG: { pork-belly: 95, leek: 30, sesame-oil: 3, lemon-juice: 4, salt: 1.3 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

pork-skewer:
  ja: 豚バラ串
  reading: ぶたばらくし
  en: Pork belly skewer
  also: [やきとん, 豚串]
  recipe:
    ingredientsG: { pork-belly: 66, salt: 0.7 }
    cookedG: 50
  portions:
    - { ja: 2本, en: 2 skewers, grams: 50, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 25 }

asparagus-rolls:
  ja: アスパラの肉巻き
  reading: あすぱらのにくまき
  en: Pork-wrapped asparagus
  also: [肉巻き, にくまき, 野菜の肉巻き, 豚肉巻き]
  recipe:
    ingredientsG:
      pork-loin: 72
      asparagus: 54
      flour: 3
      vegetable-oil: 3
      soy-sauce: 8
      mirin: 8
    cookedG: 120
  portions:
    - { ja: 3本, en: 3 rolls, grams: 120, usual: true }
    - { ja: 1本, en: 1 roll, grams: 40 }

bacon-asparagus:
  ja: アスパラベーコン
  en: Bacon-wrapped asparagus
  also: [アスパラのベーコン巻き, ベーコン巻き]
  recipe:
    ingredientsG: { bacon: 34, asparagus: 45, vegetable-oil: 1 }
    cookedG: 68
  portions:
    - { ja: 4個, en: 4 pieces, grams: 68, usual: true }
    - { ja: 1個, en: 1 piece, grams: 17 }

steamed-pork:
  ja: 豚肉と野菜の蒸し物
  reading: ぶたにくとやさいのむしもの
  en: Steamed pork and vegetables
  also: [せいろ蒸し, せいろむし, 蒸し豚]
  recipe:
    ingredientsG: { pork-loin: 80, cabbage: 80, bean-sprouts: 55, pumpkin: 30, ponzu: 20 }
    cookedG: 230
  portions:
    - { ja: 1人前, en: 1 serving, grams: 230, usual: true }

samgyeopsal:
  ja: サムギョプサル
  en: Samgyeopsal
  recipe:
    ingredientsG: { pork-belly: 140, sanchu: 35, kimchi: 40, miso: 9, sesame-oil: 4, garlic: 5 }
    cookedG: 185
  portions:
    - { ja: 1人前, en: 1 serving, grams: 185, usual: true }

sauteed-sausage:
  ja: ウインナー炒め
  reading: ういんなーいため
  en: Sautéed sausages
  also: [ウインナーソテー, 焼きウインナー, ソーセージ炒め]
  mext: '11307'
  per100g: { kcal: 345, proteinG: 13, fatG: 31.8, carbG: 2.4, saltG: 2 }
  more: { fibreG: 0, netCarbG: 2.4, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.6 }
  portions:
    - { ja: 3本, en: 3 pieces, grams: 54, usual: true }
    - { ja: 1本, en: 1 piece, grams: 18 }

niku-miso:
  ja: 肉味噌
  reading: にくみそ
  en: Miso minced pork
  also: [肉みそ]
  recipe:
    ingredientsG: { ground-pork: 35, miso: 7, sugar: 3, mirin: 3, leek: 5 }
    cookedG: 40
  portions:
    - { ja: 大さじ3, en: 3 tbsp, grams: 40, usual: true }

chili-con-carne:
  ja: チリコンカン
  en: Chili con carne
  also: [チリビーンズ, チリコンカルネ]
  recipe:
    ingredientsG:
      mixed-mince: 55
      kidney-beans: 65
      canned-tomato: 95
      onion: 40
      olive-oil: 4
      chili-powder: 1
      salt: 1.5
    cookedG: 210
  portions:
    - { ja: 1皿, en: 1 plate, grams: 210, usual: true }

pork-and-beans:
  ja: ポークビーンズ
  en: Pork and beans
  keywords: [大豆のトマト煮]
  recipe:
    ingredientsG:
      soybeans: 45
      pork-shoulder: 35
      boiled-potato: 35
      onion: 35
      canned-tomato: 55
      ketchup: 12
      vegetable-oil: 2
      salt: 0.8
    waterG: 30
    cookedG: 210
  portions:
    - { ja: 1皿, en: 1 plate, grams: 210, usual: true }

roast-pork:
  ja: ローストポーク
  en: Roast pork
  recipe:
    ingredientsG: { pork-collar: 125, olive-oil: 2, garlic: 2, salt: 1.2 }
    cookedG: 100
  portions:
    - { ja: 4枚, en: 4 slices, grams: 100, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 25 }

prime-rib:
  ja: リブロースステーキ
  en: Rib eye steak
  also: [リブステーキ, prime rib]
  recipe:
    ingredientsG: { beef-rib: 200, vegetable-oil: 4, salt: 1.6 }
    cookedG: 155
  portions:
    - { ja: 1枚, en: 1 steak, grams: 155, usual: true }

mixed-grill:
  ja: ミックスグリル
  en: Mixed grill
  recipe:
    ingredientsG: { hamburg-steak: 140, chicken-saute: 80, sauteed-sausage: 36, butter-corn: 25 }
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

pork-chap:
  ja: ポークチャップ
  en: Pork in ketchup sauce
  also: [ポークケチャップ, 豚肉のケチャップ炒め]
  recipe:
    ingredientsG:
      { pork-loin: 100, onion: 50, flour: 4, vegetable-oil: 4, ketchup: 25, worcester-sauce: 6 }
    cookedG: 155
  portions:
    - { ja: 1皿, en: 1 plate, grams: 155, usual: true }

salt-grilled-pork:
  ja: 豚肉の塩焼き
  reading: ぶたにくのしおやき
  en: Salt-grilled pork
  also: [豚の塩焼き, 焼き豚肉]
  recipe:
    ingredientsG: { pork-collar: 120, vegetable-oil: 2, salt: 1.2 }
    cookedG: 92
  portions:
    - { ja: 1皿, en: 1 plate, grams: 92, usual: true }

sauteed-liver:
  ja: レバー炒め
  reading: ればーいため
  en: Stir-fried liver
  recipe:
    ingredientsG:
      { pork-liver: 90, onion: 40, potato-starch: 4, vegetable-oil: 7, soy-sauce: 9, mirin: 6 }
    cookedG: 130
  portions:
    - { ja: 1皿, en: 1 plate, grams: 130, usual: true }

pork-onion:
  ja: 豚肉と玉ねぎの炒め物
  reading: ぶたにくとたまねぎのいためもの
  en: Pork and onion stir-fry
  also: [スタミナ炒め]
  recipe:
    ingredientsG: { pork-shoulder: 90, onion: 70, garlic: 3, yakiniku-sauce: 18, vegetable-oil: 5 }
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

enoki-rolls:
  ja: えのきの肉巻き
  reading: えのきのにくまき
  en: Pork-wrapped enoki
  recipe:
    ingredientsG: { pork-belly: 60, enoki: 60, soy-sauce: 7, mirin: 7 }
    cookedG: 110
  portions:
    - { ja: 1人前, en: 1 serving, grams: 110, usual: true }
    - { ja: 1個, en: 1 piece, grams: 37 }

pork-balls:
  ja: 豚こま団子
  reading: ぶたこまだんご
  en: Sliced pork balls
  also: [豚こまボール]
  recipe:
    ingredientsG:
      { pork-shoulder: 100, potato-starch: 8, soy-sauce: 9, mirin: 9, sugar: 3, vegetable-oil: 5 }
    cookedG: 110
  portions:
    - { ja: 1人前, en: 1 serving, grams: 110, usual: true }
    - { ja: 1個, en: 1 piece, grams: 22 }

ham-steak:
  ja: ハムステーキ
  en: Ham steak
  recipe:
    ingredientsG: { ham: 80, vegetable-oil: 2 }
    cookedG: 78
  portions:
    - { ja: 1枚, en: 1 slice, grams: 78, usual: true }

pork-napa:
  ja: 豚肉と白菜のうま煮
  reading: ぶたにくとはくさいのうまに
  en: Pork simmered with napa cabbage
  recipe:
    ingredientsG:
      {
        pork-shoulder: 70,
        napa-cabbage: 150,
        soy-sauce: 10,
        mirin: 8,
        potato-starch: 4,
        sesame-oil: 3,
      }
    waterG: 50
    cookedG: 240
  portions:
    - { ja: 1皿, en: 1 plate, grams: 240, usual: true }

okara-hamburg:
  ja: おからハンバーグ
  en: Okara hamburg steak
  recipe:
    ingredientsG:
      {
        mixed-mince: 70,
        okara: 35,
        onion: 30,
        egg: 12,
        milk: 15,
        salt: 0.8,
        vegetable-oil: 3,
        ketchup: 12,
      }
    cookedG: 150
  portions:
    - { ja: 1個, en: 1 piece, grams: 150, usual: true }

tuna-jaga:
  ja: ツナじゃが
  en: Potatoes simmered with tuna
  recipe:
    ingredientsG:
      {
        boiled-potato: 110,
        onion: 40,
        carrot: 20,
        canned-tuna: 30,
        soy-sauce: 10,
        mirin: 8,
        sugar: 3,
      }
    waterG: 20
    cookedG: 215
  portions:
    - { ja: 1人前, en: 1 serving, grams: 215, usual: true }
