# Bento, with their rice and sides.

makunouchi:
  ja: 幕の内弁当
  reading: まくのうちべんとう
  en: Makunouchi bento
  also: [弁当, べんとう, お弁当, おべんとう, bento, コンビニ弁当, bento box, lunch box]
  recipe:
    ingredientsG:
      rice: 210
      grilled-salmon: 35
      karaage: 30
      rolled-omelette: 25
      croquette: 35
      chikuzenni: 50
      kamaboko: 12
      takuan: 10
    cookedG: 405
  portions:
    - { ja: 1個, en: 1 box, grams: 405, usual: true }

nori-bento:
  ja: のり弁当
  reading: のりべんとう
  en: Nori bento
  also: [のり弁, 海苔弁当]
  recipe:
    ingredientsG:
      rice: 240
      nori: 2
      bonito-flakes: 2
      soy-sauce: 5
      fried-white-fish: 65
      chikuwa: 20
      tempura-batter: 12
      kinpira: 20
      takuan: 10
    absorbedOilG: 4
    cookedG: 370
  portions:
    - { ja: 1個, en: 1 box, grams: 370, usual: true }

karaage-bento:
  ja: 唐揚げ弁当
  reading: からあげべんとう
  en: Karaage bento
  also: [から揚げ弁当]
  recipe:
    ingredientsG: { rice: 240, karaage: 130, potato-salad: 30, pasta: 20, takuan: 10 }
    cookedG: 430
  portions:
    - { ja: 1個, en: 1 box, grams: 430, usual: true }

salmon-bento:
  ja: 鮭弁当
  reading: さけべんとう
  en: Salmon bento
  also: [しゃけ弁当, しゃけべんとう, 鮭弁, 焼き鮭弁当]
  recipe:
    ingredientsG:
      rice: 220
      grilled-salmon: 65
      rolled-omelette: 28
      kinpira: 25
      isobe-age: 22
      shibazuke: 8
    cookedG: 365
  portions:
    - { ja: 1食, en: 1 meal, grams: 365, usual: true }

mackerel-bento:
  ja: さば弁当
  reading: さばべんとう
  en: Grilled mackerel bento
  also: [鯖弁当, 焼き魚弁当, さばの塩焼き弁当]
  recipe:
    ingredientsG:
      rice: 220
      grilled-mackerel: 80
      rolled-omelette: 25
      simmered-hijiki: 25
      shibazuke: 8
    cookedG: 355
  portions:
    - { ja: 1食, en: 1 meal, grams: 355, usual: true }

hamburg-bento:
  ja: ハンバーグ弁当
  reading: はんばーぐべんとう
  en: Hamburg steak bento
  recipe:
    ingredientsG: { rice: 220, hamburg-steak: 135, napolitan: 35, potato-salad: 30, broccoli: 15 }
    cookedG: 435
  portions:
    - { ja: 1食, en: 1 meal, grams: 435, usual: true }

tonkatsu-bento:
  ja: とんかつ弁当
  reading: とんかつべんとう
  en: Tonkatsu bento
  also: [ロースカツ弁当, カツ弁当]
  recipe:
    ingredientsG:
      rice: 220
      tonkatsu: 115
      cabbage: 25
      tonkatsu-sauce: 15
      potato-salad: 25
      shibazuke: 8
    cookedG: 405
  portions:
    - { ja: 1食, en: 1 meal, grams: 405, usual: true }

ginger-pork-bento:
  ja: 生姜焼き弁当
  reading: しょうがやきべんとう
  en: Ginger pork bento
  also: [しょうが焼き弁当]
  recipe:
    ingredientsG: { rice: 220, ginger-pork: 135, cabbage: 20, macaroni-salad: 28, shibazuke: 8 }
    cookedG: 410
  portions:
    - { ja: 1食, en: 1 meal, grams: 410, usual: true }

yakiniku-bento:
  ja: 焼肉弁当
  reading: やきにくべんとう
  en: Yakiniku bento
  also: [焼き肉弁当, カルビ弁当, 牛カルビ弁当]
  recipe:
    ingredientsG: { rice: 230, yakiniku: 105, namul: 28, kimchi: 15 }
    cookedG: 375
  portions:
    - { ja: 1食, en: 1 meal, grams: 375, usual: true }

chicken-nanban-bento:
  ja: チキン南蛮弁当
  reading: ちきんなんばんべんとう
  en: Chicken nanban bento
  recipe:
    ingredientsG: { rice: 220, chicken-nanban: 170, cabbage: 20, spaghetti-salad: 22 }
    cookedG: 430
  portions:
    - { ja: 1食, en: 1 meal, grams: 430, usual: true }

soboro-bento:
  ja: そぼろ弁当
  reading: そぼろべんとう
  en: Minced chicken bento
  also: [三色弁当, 鶏そぼろ弁当]
  recipe:
    ingredientsG:
      rice: 200
      chicken-soboro: 55
      scrambled-eggs: 42
      green-beans: 15
      red-ginger: 5
    cookedG: 315
  portions:
    - { ja: 1食, en: 1 meal, grams: 315, usual: true }

shumai-bento:
  ja: シュウマイ弁当
  reading: しゅうまいべんとう
  en: Shumai bento
  also: [シウマイ弁当, 焼売弁当, 中華弁当]
  keywords: [駅弁, えきべん]
  recipe:
    ingredientsG:
      rice: 220
      shumai: 85
      karaage: 28
      rolled-omelette: 18
      simmered-bamboo: 32
      kamaboko: 10
      teriyaki-swordfish: 20
    cookedG: 410
  portions:
    - { ja: 1食, en: 1 meal, grams: 410, usual: true }

homemade-bento:
  ja: 手作り弁当
  reading: てづくりべんとう
  en: Homemade bento
  also: [手作りのお弁当]
  recipe:
    ingredientsG:
      rice: 170
      karaage: 50
      rolled-omelette: 38
      sauteed-sausage: 18
      broccoli: 22
      cherry-tomato: 20
      furikake: 2
    cookedG: 320
  portions:
    - { ja: 1食, en: 1 meal, grams: 320, usual: true }

sweet-sour-pork-bento:
  ja: 酢豚弁当
  reading: すぶたべんとう
  en: Sweet and sour pork bento
  recipe:
    ingredientsG: { rice: 220, sweet-and-sour-pork: 170, zha-cai: 8 }
    cookedG: 398
  portions:
    - { ja: 1食, en: 1 meal, grams: 398, usual: true }
