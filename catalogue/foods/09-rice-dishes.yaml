# Rice bowls, curries, rice balls and sushi. The recipes are model-written and include the rice.

onigiri:
  ja: おにぎり
  en: Rice ball
  also: [おむすび, お握り, 塩むすび, しおむすび, 塩おにぎり, onigiri]
  staple: true
  recipe:
    ingredientsG: { rice: 105, salt: 0.7, nori: 1 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }
    - { ja: 大1個, en: 1 large, grams: 150 }

salmon-onigiri:
  ja: 鮭おにぎり
  reading: さけおにぎり
  en: Salmon rice ball
  also: [しゃけおにぎり, salmon onigiri]
  recipe:
    ingredientsG: { onigiri: 100, salted-salmon: 12 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

plum-onigiri:
  ja: 梅おにぎり
  reading: うめおにぎり
  en: Pickled plum rice ball
  also: [梅干しおにぎり]
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, umeboshi: 5 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

kelp-onigiri:
  ja: 昆布おにぎり
  reading: こんぶおにぎり
  en: Kelp rice ball
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, kelp-tsukudani: 10 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

tuna-onigiri:
  ja: ツナマヨおにぎり
  en: Tuna mayo rice ball
  also: [ツナマヨ]
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, canned-tuna: 10, mayonnaise: 6 }
    cookedG: 115
  portions:
    - { ja: 1個, en: 1 piece, grams: 115, usual: true }

egg-on-rice:
  ja: 卵かけごはん
  reading: たまごかけごはん
  en: Raw egg on rice
  also: [卵かけご飯, TKG, tamago kake gohan]
  recipe:
    ingredientsG: { rice: 150, egg: 50, soy-sauce: 6 }
    cookedG: 205
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 205, usual: true }

natto-on-rice:
  ja: 納豆ごはん
  reading: なっとうごはん
  en: Natto on rice
  also: [納豆ご飯]
  recipe:
    ingredientsG: { rice: 150, natto: 45, soy-sauce: 4, scallion: 2 }
    cookedG: 200
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 200, usual: true }

ochazuke:
  ja: お茶漬け
  reading: おちゃづけ
  en: Ochazuke
  also: [茶漬け]
  recipe:
    ingredientsG: { rice: 150, ochazuke-mix: 6, green-tea: 150 }
    cookedG: 305
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 305, usual: true }

takikomi-rice:
  ja: 炊き込みごはん
  reading: たきこみごはん
  en: Seasoned mixed rice
  also: [炊き込みご飯, 五目ごはん, ごもくごはん, かやくごはん, takikomi gohan]
  recipe:
    ingredientsG:
      rice: 135
      chicken-thigh: 15
      carrot: 7
      burdock: 7
      aburaage: 3
      soy-sauce: 6
      mirin: 3
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

zosui:
  ja: 雑炊
  reading: ぞうすい
  en: Rice soup with egg
  also: [卵雑炊, おじや, zosui]
  recipe:
    ingredientsG: { rice: 120, egg: 50, dashi: 250, soy-sauce: 6, salt: 1, scallion: 3 }
    cookedG: 390
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 390, usual: true }

curry-sauce:
  ja: カレー（ごはんなし）
  en: Curry without rice
  recipe:
    ingredientsG:
      pork-shoulder: 50
      onion: 60
      potato: 50
      carrot: 25
      curry-roux: 22
      vegetable-oil: 4
    waterG: 140
    cookedG: 260
  portions:
    - { ja: 1皿分, en: 1 serving, grams: 260, usual: true }

curry-rice:
  ja: カレーライス
  en: Curry rice
  also: [カレー, ポークカレー, curry, Japanese curry, curry and rice]
  recipe:
    ingredientsG: { rice: 230, curry-sauce: 260 }
    cookedG: 490
  portions:
    - { ja: 1皿, en: 1 plate, grams: 490, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 660 }
    - { ja: 小盛り, en: Small serving, grams: 345 }

chicken-curry:
  ja: チキンカレー
  en: Chicken curry with rice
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
  en: Beef curry with rice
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
  en: Keema curry with rice
  also: [ドライカレー]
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

hayashi-rice:
  ja: ハヤシライス
  en: Hayashi rice
  also: [hashed beef rice]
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

gyudon:
  ja: 牛丼
  reading: ぎゅうどん
  en: Beef bowl
  also: [牛めし, ぎゅうめし, gyudon]
  recipe:
    ingredientsG:
      rice: 250
      beef-belly: 70
      onion: 45
      soy-sauce: 16
      mirin: 10
      sugar: 5
      dashi: 50
    cookedG: 390
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 390, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 505 }
    - { ja: 小盛り, en: Small serving, grams: 275 }

oyakodon:
  ja: 親子丼
  reading: おやこどん
  en: Chicken and egg bowl
  also: [oyakodon]
  recipe:
    ingredientsG:
      rice: 250
      chicken-thigh: 70
      egg: 75
      onion: 40
      soy-sauce: 16
      mirin: 14
      sugar: 3
      dashi: 60
    cookedG: 480
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 480, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 625 }

katsudon:
  ja: カツ丼
  reading: かつどん
  en: Pork cutlet bowl
  also: [katsudon]
  recipe:
    ingredientsG:
      rice: 250
      tonkatsu: 110
      egg: 50
      onion: 40
      soy-sauce: 16
      mirin: 14
      sugar: 3
      dashi: 60
    cookedG: 510
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 510, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 665 }

butadon:
  ja: 豚丼
  reading: ぶたどん
  en: Pork bowl
  also: [butadon]
  recipe:
    ingredientsG:
      rice: 250
      pork-collar: 100
      leek: 15
      soy-sauce: 16
      mirin: 14
      sugar: 5
      vegetable-oil: 3
    cookedG: 370
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 370, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 480 }

tendon:
  ja: 天丼
  reading: てんどん
  en: Tempura bowl
  also: [tendon]
  recipe:
    ingredientsG: { rice: 250, tempura: 140, soy-sauce: 15, mirin: 15, sugar: 4, dashi: 20 }
    cookedG: 430
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 430, usual: true }

unadon:
  ja: うな丼
  reading: うなどん
  en: Eel bowl
  also: [鰻丼, うな重, うなじゅう, unadon]
  recipe:
    ingredientsG: { rice: 250, eel: 100, soy-sauce: 9, mirin: 9, sugar: 3 }
    cookedG: 370
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 370, usual: true }

kaisendon:
  ja: 海鮮丼
  reading: かいせんどん
  en: Seafood bowl
  also: [kaisendon]
  recipe:
    ingredientsG:
      sushi-rice: 250
      tuna-sashimi: 30
      salmon-sashimi: 30
      yellowtail-sashimi: 20
      squid: 15
      sweet-shrimp: 12
      salmon-roe: 10
      soy-sauce: 8
    cookedG: 375
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 375, usual: true }

tekkadon:
  ja: まぐろ丼
  reading: まぐろどん
  en: Tuna bowl
  also: [鉄火丼, てっかどん, tekkadon]
  recipe:
    ingredientsG: { sushi-rice: 250, tuna-sashimi: 90, nori: 1, soy-sauce: 10 }
    cookedG: 350
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 350, usual: true }

negitoro-don:
  ja: ネギトロ丼
  reading: ねぎとろどん
  en: Minced tuna bowl
  also: [negitoro don]
  recipe:
    ingredientsG:
      sushi-rice: 250
      tuna-sashimi: 75
      vegetable-oil: 8
      scallion: 5
      nori: 1
      soy-sauce: 8
    cookedG: 345
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 345, usual: true }

chukadon:
  ja: 中華丼
  reading: ちゅうかどん
  en: Chop suey bowl
  also: [中華飯, chukadon]
  recipe:
    ingredientsG: { rice: 250, happosai: 260 }
    cookedG: 510
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 510, usual: true }

soboro-don:
  ja: そぼろ丼
  reading: そぼろどん
  en: Ground chicken and egg bowl
  also: [三色丼, さんしょくどん, 鶏そぼろ丼]
  recipe:
    ingredientsG:
      rice: 230
      ground-chicken: 70
      egg: 50
      green-beans: 15
      soy-sauce: 12
      sugar: 8
      mirin: 6
    cookedG: 360
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 360, usual: true }

fried-rice:
  ja: チャーハン
  en: Fried rice
  also: [炒飯, 焼き飯, やきめし, chahan]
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
    - { ja: 半チャーハン, en: Half plate, grams: 175 }
    - { ja: 大盛り, en: Large serving, grams: 490 }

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

omurice:
  ja: オムライス
  en: Omelette rice
  also: [omurice]
  recipe:
    ingredientsG: { chicken-rice: 280, egg: 100, butter: 8, ketchup: 18 }
    cookedG: 395
  portions:
    - { ja: 1皿, en: 1 plate, grams: 395, usual: true }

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
  also: [チーズリゾット, きのこリゾット]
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
  also: [ビビンパ, ピビンパ, 石焼ビビンバ]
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

taco-rice:
  ja: タコライス
  en: Taco rice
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

sushi-rice:
  ja: 酢飯
  reading: すめし
  en: Sushi rice
  also: [シャリ]
  recipe:
    ingredientsG: { rice: 140, vinegar: 11, sugar: 4, salt: 1.3 }
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }

sushi:
  ja: にぎり寿司
  reading: にぎりずし
  en: Nigiri sushi
  also: [寿司, すし, お寿司, おすし, 鮨, 握り寿司, 回転寿司, sushi]
  recipe:
    ingredientsG:
      sushi-rice: 200
      tuna-sashimi: 26
      salmon-sashimi: 26
      yellowtail-sashimi: 13
      sea-bream: 12
      squid: 10
      sweet-shrimp: 12
      salmon-roe: 10
      rolled-omelette: 25
      nori: 1
    cookedG: 335
  portions:
    - { ja: 1人前（10貫）, en: 10 pieces, grams: 335, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

tuna-nigiri:
  ja: まぐろの握り
  reading: まぐろのにぎり
  en: Tuna nigiri
  also: [まぐろ寿司]
  keywords: [すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, tuna-sashimi: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }

salmon-nigiri:
  ja: サーモンの握り
  reading: さーもんのにぎり
  en: Salmon nigiri
  also: [サーモン寿司]
  keywords: [すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, salmon-sashimi: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }

inari:
  ja: いなり寿司
  reading: いなりずし
  en: Inari sushi
  also: [稲荷寿司, いなり, おいなりさん]
  recipe:
    ingredientsG: { sushi-rice: 70, sweet-aburaage: 30, sesame: 1 }
    cookedG: 100
  portions:
    - { ja: 2個, en: 2 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 50 }

futomaki:
  ja: 太巻き
  reading: ふとまき
  en: Thick sushi roll
  also: [巻き寿司, まきずし, のり巻き, のりまき, 恵方巻き, えほうまき, futomaki, sushi roll]
  recipe:
    ingredientsG:
      sushi-rice: 130
      rolled-omelette: 25
      cucumber: 15
      shiitake: 10
      crab-stick: 10
      nori: 2
      soy-sauce: 3
      sugar: 2
    cookedG: 195
  portions:
    - { ja: 4切れ, en: 4 slices, grams: 195, usual: true }
    - { ja: 1本, en: 1 roll, grams: 390 }

tekkamaki:
  ja: 鉄火巻き
  reading: てっかまき
  en: Tuna roll
  also: [tekkamaki]
  keywords: [寿司, sushi]
  recipe:
    ingredientsG: { sushi-rice: 80, tuna-sashimi: 30, nori: 1.5 }
    cookedG: 110
  portions:
    - { ja: 1本, en: 1 roll, grams: 110, usual: true }

natto-roll:
  ja: 納豆巻き
  reading: なっとうまき
  en: Natto roll
  keywords: [寿司, sushi]
  recipe:
    ingredientsG: { sushi-rice: 85, chopped-natto: 25, soy-sauce: 2, nori: 1.5 }
    cookedG: 110
  portions:
    - { ja: 1本, en: 1 roll, grams: 110, usual: true }

chirashi:
  ja: ちらし寿司
  reading: ちらしずし
  en: Chirashi sushi
  also: [五目寿司]
  recipe:
    ingredientsG:
      sushi-rice: 230
      rolled-omelette: 35
      shrimp: 25
      lotus-root: 15
      shiitake: 12
      carrot: 10
      soy-sauce: 4
      sugar: 3
      nori: 1
    cookedG: 335
  portions:
    - { ja: 1人前, en: 1 serving, grams: 335, usual: true }
