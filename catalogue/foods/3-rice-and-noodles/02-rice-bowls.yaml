# Donburi. Each includes its rice.

gyudon:
  ja: 牛丼
  reading: ぎゅうどん
  en: Beef bowl
  also: [牛めし, ぎゅうめし, gyudon, 牛肉丼]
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
  en: Oyakodon (chicken and egg bowl)
  also: [oyakodon, chicken and egg bowl]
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
  en: Katsudon (pork cutlet bowl)
  also: [katsudon, pork cutlet bowl]
  keywords: [かつや]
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
    - { ja: 大盛, en: Large, grams: 560 }

unadon:
  ja: うな丼
  reading: うなどん
  en: Eel bowl
  also: [鰻丼, unadon, eel on rice]
  recipe:
    ingredientsG: { rice: 250, eel: 100, soy-sauce: 9, mirin: 9, sugar: 3 }
    cookedG: 370
  portions:
    - { ja: 並盛, en: Regular bowl, grams: 370, usual: true }
    - { ja: 大盛, en: Large, grams: 480 }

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
    - { ja: 大盛, en: Large, grams: 490 }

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
    - { ja: 大盛, en: Large, grams: 455 }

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
    - { ja: 大盛, en: Large, grams: 450 }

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
    - { ja: 大盛, en: Large, grams: 665 }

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
    - { ja: 大盛, en: Large, grams: 470 }

tanindon:
  ja: 他人丼
  reading: たにんどん
  en: Beef and egg bowl
  also: [牛とじ丼, 開化丼]
  recipe:
    ingredientsG:
      rice: 250
      beef-shoulder: 60
      egg: 55
      onion: 45
      dashi: 55
      soy-sauce: 17
      mirin: 15
      sugar: 3
    cookedG: 475
  portions:
    - { ja: 並盛, en: Regular, grams: 475, usual: true }
    - { ja: 小盛, en: Small, grams: 355 }
    - { ja: 大盛, en: Large, grams: 620 }

tamagodon:
  ja: 玉子丼
  reading: たまごどん
  en: Egg bowl
  also: [卵丼, 卵とじ丼, 木の葉丼]
  recipe:
    ingredientsG: { rice: 250, egg: 100, onion: 45, dashi: 55, soy-sauce: 16, mirin: 14, sugar: 3 }
    cookedG: 455
  portions:
    - { ja: 並盛, en: Regular, grams: 455, usual: true }
    - { ja: 小盛, en: Small, grams: 340 }
    - { ja: 大盛, en: Large, grams: 590 }

sauce-katsudon:
  ja: ソースカツ丼
  reading: そーすかつどん
  en: Sauce katsudon
  also: [タレカツ丼]
  recipe:
    ingredientsG: { rice: 250, tonkatsu: 120, cabbage: 35, worcester-sauce: 25, sugar: 5 }
    cookedG: 435
  portions:
    - { ja: 並盛, en: Regular, grams: 435, usual: true }
    - { ja: 小盛, en: Small, grams: 325 }
    - { ja: 大盛, en: Large, grams: 565 }

yakiniku-don:
  ja: 焼肉丼
  reading: やきにくどん
  en: Grilled beef bowl
  also: [焼き肉丼]
  recipe:
    ingredientsG: { rice: 250, beef-chuck: 95, onion: 35, yakiniku-sauce: 30, vegetable-oil: 3 }
    cookedG: 375
  portions:
    - { ja: 並盛, en: Regular, grams: 375, usual: true }
    - { ja: 小盛, en: Small, grams: 280 }
    - { ja: 大盛, en: Large, grams: 490 }

kalbi-don:
  ja: カルビ丼
  reading: かるびどん
  en: Kalbi bowl
  also: [牛カルビ丼]
  recipe:
    ingredientsG: { rice: 250, beef-kalbi: 95, leek: 15, yakiniku-sauce: 32, sesame: 1 }
    cookedG: 365
  portions:
    - { ja: 並盛, en: Regular, grams: 365, usual: true }
    - { ja: 小盛, en: Small, grams: 275 }
    - { ja: 大盛, en: Large, grams: 475 }

steak-don:
  ja: ステーキ丼
  reading: すてーきどん
  en: Steak bowl
  also: [ステーキ重]
  recipe:
    ingredientsG: { rice: 250, beef-sirloin: 110, onion: 25, soy-sauce: 14, mirin: 10, butter: 4 }
    cookedG: 375
  portions:
    - { ja: 並盛, en: Regular, grams: 375, usual: true }
    - { ja: 小盛, en: Small, grams: 280 }
    - { ja: 大盛, en: Large, grams: 490 }

roast-beef-don:
  ja: ローストビーフ丼
  reading: ろーすとびーふどん
  en: Roast beef bowl
  recipe:
    ingredientsG: { rice: 240, roast-beef: 100, egg-yolk: 17, onion: 15, yakiniku-sauce: 20 }
    cookedG: 390
  portions:
    - { ja: 並盛, en: Regular, grams: 390, usual: true }
    - { ja: 小盛, en: Small, grams: 295 }
    - { ja: 大盛, en: Large, grams: 505 }

stamina-don:
  ja: スタミナ丼
  reading: すたみなどん
  en: Garlic pork bowl
  also: [すた丼]
  recipe:
    ingredientsG:
      rice: 270
      pork-belly: 100
      leek: 30
      garlic: 6
      egg: 50
      soy-sauce: 18
      mirin: 8
      vegetable-oil: 4
    cookedG: 450
  portions:
    - { ja: 並盛, en: Regular, grams: 450, usual: true }
    - { ja: 小盛, en: Small, grams: 340 }
    - { ja: 大盛, en: Large, grams: 585 }

salt-pork-don:
  ja: ねぎ塩豚丼
  reading: ねぎしおぶたどん
  en: Salt and leek pork bowl
  also: [ねぎ塩豚カルビ丼]
  recipe:
    ingredientsG: { rice: 250, pork-belly: 85, leek: 35, sesame-oil: 4, lemon-juice: 4, salt: 2.4 }
    cookedG: 350
  portions:
    - { ja: 並盛, en: Regular, grams: 350, usual: true }
    - { ja: 小盛, en: Small, grams: 265 }
    - { ja: 大盛, en: Large, grams: 455 }

char-siu-don:
  ja: チャーシュー丼
  reading: ちゃーしゅーどん
  en: Char siu bowl
  also: [焼豚丼]
  recipe:
    ingredientsG: { rice: 220, char-siu: 70, leek: 15, soy-sauce: 6, mirin: 8, lard: 4 }
    cookedG: 320
  portions:
    - { ja: 並盛, en: Regular, grams: 320, usual: true }
    - { ja: 小盛, en: Small, grams: 240 }
    - { ja: 大盛, en: Large, grams: 415 }

yakitori-don:
  ja: 焼き鳥丼
  reading: やきとりどん
  en: Yakitori bowl
  also: [焼鳥丼, 鶏丼, 照り焼き丼, 照り焼きチキン丼]
  recipe:
    ingredientsG:
      rice: 250
      chicken-thigh: 110
      leek: 35
      soy-sauce: 16
      mirin: 14
      sugar: 4
      nori: 0.5
    cookedG: 385
  portions:
    - { ja: 並盛, en: Regular, grams: 385, usual: true }
    - { ja: 小盛, en: Small, grams: 290 }
    - { ja: 大盛, en: Large, grams: 500 }

karaage-don:
  ja: 唐揚げ丼
  reading: からあげどん
  en: Karaage bowl
  also: [から揚げ丼]
  recipe:
    ingredientsG: { rice: 250, karaage: 120, cabbage: 30, mayonnaise: 10, mentsuyu: 12 }
    cookedG: 420
  portions:
    - { ja: 並盛, en: Regular, grams: 420, usual: true }
    - { ja: 小盛, en: Small, grams: 315 }
    - { ja: 大盛, en: Large, grams: 545 }

mapo-don:
  ja: 麻婆丼
  reading: まーぼーどん
  en: Mapo tofu bowl
  also: [マーボー丼, 麻婆豆腐丼, 麻婆飯]
  recipe:
    ingredientsG: { rice: 250, mapo-tofu: 230 }
    cookedG: 480
  portions:
    - { ja: 並盛, en: Regular, grams: 480, usual: true }
    - { ja: 小盛, en: Small, grams: 360 }
    - { ja: 大盛, en: Large, grams: 625 }

tenshinhan:
  ja: 天津飯
  reading: てんしんはん
  en: Crab omelette on rice
  also: [天津丼, てんしんどん, tenshinhan, かに玉丼]
  recipe:
    ingredientsG:
      rice: 240
      crab-omelette: 240
      chicken-stock: 40
      soy-sauce: 7
      potato-starch: 2
    cookedG: 525
  portions:
    - { ja: 並盛, en: Regular, grams: 525, usual: true }
    - { ja: 小盛, en: Small, grams: 394 }
    - { ja: 大盛, en: Large, grams: 684 }

kakiage-don:
  ja: かき揚げ丼
  reading: かきあげどん
  en: Kakiage bowl
  recipe:
    ingredientsG: { rice: 250, kakiage: 110, soy-sauce: 15, mirin: 15, sugar: 4, dashi: 25 }
    cookedG: 415
  portions:
    - { ja: 並盛, en: Regular, grams: 415, usual: true }
    - { ja: 小盛, en: Small, grams: 310 }
    - { ja: 大盛, en: Large, grams: 540 }

salmon-don:
  ja: サーモン丼
  reading: さーもんどん
  en: Salmon sashimi bowl
  also: [salmon don, salmon bowl]
  recipe:
    ingredientsG: { sushi-rice: 250, salmon-sashimi: 90, shiso: 1, soy-sauce: 8 }
    cookedG: 345
  portions:
    - { ja: 並盛, en: Regular, grams: 345, usual: true }
    - { ja: 小盛, en: Small, grams: 260 }
    - { ja: 大盛, en: Large, grams: 450 }

ikura-don:
  ja: いくら丼
  reading: いくらどん
  en: Salmon roe bowl
  also: [ikura don]
  recipe:
    ingredientsG: { rice: 240, salmon-roe: 70, nori: 1, soy-sauce: 5 }
    cookedG: 315
  portions:
    - { ja: 並盛, en: Regular, grams: 315, usual: true }
    - { ja: 小盛, en: Small, grams: 235 }
    - { ja: 大盛, en: Large, grams: 410 }

salmon-ikura-don:
  ja: 鮭いくら丼
  reading: さけいくらどん
  en: Salmon and roe bowl
  also: [サーモンいくら丼, はらこ飯]
  recipe:
    ingredientsG: { sushi-rice: 240, salmon-sashimi: 60, salmon-roe: 30, soy-sauce: 5 }
    cookedG: 335
  portions:
    - { ja: 並盛, en: Regular, grams: 335, usual: true }
    - { ja: 小盛, en: Small, grams: 250 }
    - { ja: 大盛, en: Large, grams: 435 }

uni-don:
  ja: うに丼
  reading: うにどん
  en: Sea urchin bowl
  also: [uni don]
  recipe:
    ingredientsG: { sushi-rice: 240, sea-urchin: 70, nori: 1, soy-sauce: 6 }
    cookedG: 315
  portions:
    - { ja: 並盛, en: Regular, grams: 315, usual: true }
    - { ja: 小盛, en: Small, grams: 235 }
    - { ja: 大盛, en: Large, grams: 410 }

shirasu-don:
  ja: しらす丼
  reading: しらすどん
  en: Whitebait bowl
  also: [釜揚げしらす丼, しらすごはん]
  recipe:
    ingredientsG: { rice: 240, boiled-whitebait: 60, egg-yolk: 17, shiso: 1, soy-sauce: 5 }
    cookedG: 320
  portions:
    - { ja: 並盛, en: Regular, grams: 320, usual: true }
    - { ja: 小盛, en: Small, grams: 240 }
    - { ja: 大盛, en: Large, grams: 415 }

zuke-don:
  ja: 漬け丼
  reading: づけどん
  en: Marinated tuna bowl
  also: [まぐろの漬け丼, 漬けまぐろ丼]
  recipe:
    ingredientsG: { rice: 250, tuna-sashimi: 90, soy-sauce: 15, mirin: 8, sesame: 1 }
    cookedG: 360
  portions:
    - { ja: 並盛, en: Regular, grams: 360, usual: true }
    - { ja: 小盛, en: Small, grams: 270 }
    - { ja: 大盛, en: Large, grams: 470 }

poke-bowl:
  ja: ポキ丼
  reading: ぽきどん
  en: Poke bowl
  also: [ポケ丼, ポキボウル, まぐろアボカド丼, poke]
  keywords: [サーモンアボカド丼]
  recipe:
    ingredientsG:
      rice: 220
      tuna-sashimi: 80
      avocado: 50
      onion: 15
      soy-sauce: 14
      sesame-oil: 5
    cookedG: 380
  portions:
    - { ja: 並盛, en: Regular, grams: 380, usual: true }
    - { ja: 小盛, en: Small, grams: 285 }
    - { ja: 大盛, en: Large, grams: 495 }

anago-don:
  ja: 穴子丼
  reading: あなごどん
  en: Conger eel bowl
  also: [あなご飯, あなごめし]
  recipe:
    ingredientsG: { rice: 250, conger: 80, soy-sauce: 14, mirin: 14, sugar: 5 }
    cookedG: 350
  portions:
    - { ja: 並盛, en: Regular, grams: 350, usual: true }
    - { ja: 小盛, en: Small, grams: 265 }
    - { ja: 大盛, en: Large, grams: 455 }

unaju:
  ja: うな重
  reading: うなじゅう
  en: Unaju
  also: [鰻重]
  recipe:
    ingredientsG: { rice: 250, eel: 150, soy-sauce: 9, mirin: 9, sugar: 2 }
    cookedG: 420
  portions:
    - { ja: 1人前, en: 1 serving, grams: 420, usual: true }

hitsumabushi:
  ja: ひつまぶし
  en: Hitsumabushi
  recipe:
    ingredientsG:
      rice: 280
      eel: 130
      soy-sauce: 10
      mirin: 10
      dashi: 100
      scallion: 5
      nori: 1
    cookedG: 535
  portions:
    - { ja: 1人前, en: 1 serving, grams: 535, usual: true }

loco-moco:
  ja: ロコモコ
  en: Loco moco
  also: [ロコモコ丼, ハンバーグ丼]
  recipe:
    ingredientsG:
      rice: 220
      hamburg-steak: 140
      fried-egg: 45
      demi-glace: 25
      lettuce: 20
      tomato: 30
    cookedG: 480
  portions:
    - { ja: 1皿, en: 1 plate, grams: 480, usual: true }

lu-rou-fan:
  ja: ルーローハン
  en: Lu rou fan
  also: [魯肉飯, ルーロー飯]
  recipe:
    ingredientsG:
      rice: 230
      pork-belly: 80
      boiled-egg: 25
      onion: 20
      bok-choy: 25
      soy-sauce: 16
      sugar: 7
      sake: 10
    cookedG: 385
  portions:
    - { ja: 並盛, en: Regular, grams: 385, usual: true }
    - { ja: 小盛, en: Small, grams: 290 }
    - { ja: 大盛, en: Large, grams: 500 }

fukagawa-meshi:
  ja: 深川めし
  reading: ふかがわめし
  en: Clam rice bowl
  also: [深川飯, 深川丼, あさりごはん]
  recipe:
    ingredientsG: { rice: 250, clams: 60, leek: 25, aburaage: 8, miso: 12, mirin: 6, dashi: 60 }
    cookedG: 400
  portions:
    - { ja: 並盛, en: Regular, grams: 400, usual: true }

sticky-bowl:
  ja: ネバネバ丼
  reading: ねばねばどん
  en: Natto, okra and yam bowl
  also: [ばくだん丼]
  recipe:
    ingredientsG: { rice: 220, natto: 45, okra: 25, yam: 40, mekabu: 25, soy-sauce: 9 }
    cookedG: 364
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 364, usual: true }

ginger-pork-bowl:
  ja: 生姜焼き丼
  reading: しょうがやきどん
  en: Ginger pork bowl
  recipe:
    ingredientsG: { rice: 250, ginger-pork: 130, cabbage: 25 }
    cookedG: 405
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 405, usual: true }

pork-kimchi-bowl:
  ja: 豚キムチ丼
  reading: ぶたきむちどん
  en: Pork and kimchi bowl
  recipe:
    ingredientsG: { rice: 250, pork-kimchi: 150 }
    cookedG: 400
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 400, usual: true }

chicken-tendon:
  ja: とり天丼
  reading: とりてんどん
  en: Chicken tempura bowl
  also: [鶏天丼]
  recipe:
    ingredientsG: { rice: 250, toriten: 110, soy-sauce: 12, mirin: 12, sugar: 3 }
    cookedG: 380
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 380, usual: true }

tuna-mayo-bowl:
  ja: ツナマヨ丼
  reading: つなまよどん
  en: Tuna mayo bowl
  also: [ツナ丼]
  recipe:
    ingredientsG: { rice: 220, canned-tuna: 50, mayonnaise: 12, soy-sauce: 4, nori: 0.5 }
    cookedG: 286
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 286, usual: true }

fried-egg-bowl:
  ja: 目玉焼き丼
  reading: めだまやきどん
  en: Fried egg on rice
  also: [目玉焼きごはん]
  recipe:
    ingredientsG: { rice: 200, fried-egg: 50, soy-sauce: 5 }
    cookedG: 255
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 255, usual: true }
