# Pasta dishes.

bolognese:
  ja: ミートソーススパゲッティ
  en: Spaghetti bolognese
  also: [ミートソース, ボロネーゼ, ミートソースパスタ, ミートスパゲッティ, スパゲッティミートソース]
  keywords: [pasta, meat sauce]
  recipe:
    ingredientsG:
      pasta: 230
      canned-tomato: 110
      mixed-mince: 70
      onion: 35
      carrot: 10
      ketchup: 10
      olive-oil: 5
      parmesan: 5
      salt: 0.4
    cookedG: 405
  portions:
    - { ja: 1皿, en: 1 plate, grams: 405, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 565 }

spaghetti-and-meatballs:
  ja: ミートボールスパゲッティ
  en: Spaghetti and meatballs
  also: [ミートボールパスタ, spaghetti with meatballs]
  recipe:
    ingredientsG: { pasta: 230, meatballs: 90, tomato-sauce: 120, olive-oil: 4 }
    cookedG: 435
  portions:
    - { ja: 1皿, en: 1 plate, grams: 435, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 565 }

napolitan:
  ja: ナポリタン
  en: Spaghetti Napolitan
  keywords: [スパゲッティ, パスタ, pasta]
  recipe:
    ingredientsG:
      pasta: 230
      sausage: 30
      onion: 45
      green-pepper: 20
      ketchup: 36
      vegetable-oil: 12
      parmesan: 3
    cookedG: 360
  portions:
    - { ja: 1皿, en: 1 plate, grams: 360, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 503 }

carbonara:
  ja: カルボナーラ
  en: Spaghetti carbonara
  also: [carbonara]
  keywords: [スパゲッティ, パスタ, pasta]
  recipe:
    ingredientsG: { pasta: 230, bacon: 35, egg-yolk: 32, cream: 40, parmesan: 14, olive-oil: 5 }
    cookedG: 345
  portions:
    - { ja: 1皿, en: 1 plate, grams: 345, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 485 }

peperoncino:
  ja: ペペロンチーノ
  en: Spaghetti aglio e olio
  also: [peperoncino]
  keywords: [スパゲッティ, パスタ, pasta]
  recipe:
    ingredientsG: { pasta: 230, olive-oil: 20, garlic: 8, salt: 0.4 }
    cookedG: 255
  portions:
    - { ja: 1皿, en: 1 plate, grams: 255, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 355 }

tarako-pasta:
  ja: たらこスパゲッティ
  en: Cod roe spaghetti
  also: [たらこパスタ]
  keywords: [pasta]
  recipe:
    ingredientsG: { pasta: 230, cod-roe: 30, butter: 15, nori: 0.5 }
    cookedG: 275
  portions:
    - { ja: 1皿, en: 1 plate, grams: 275, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 360 }

tomato-pasta:
  ja: トマトソースパスタ
  en: Pasta with tomato sauce
  also: [トマトパスタ, ポモドーロ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, tomato-sauce: 150, olive-oil: 12, garlic: 4, parmesan: 4 }
    cookedG: 380
  portions:
    - { ja: 1皿, en: 1 plate, grams: 380, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 495 }

mushroom-pasta:
  ja: きのこの和風パスタ
  reading: きのこのわふうぱすた
  en: Japanese mushroom pasta
  also: [和風パスタ, きのこパスタ]
  keywords: [スパゲッティ, spaghetti, バター醤油]
  recipe:
    ingredientsG: { pasta: 230, shimeji: 50, shiitake: 25, bacon: 20, butter: 10, soy-sauce: 6 }
    cookedG: 325
  portions:
    - { ja: 1皿, en: 1 plate, grams: 325, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 425 }

mentaiko-pasta:
  ja: 明太子パスタ
  reading: めんたいこぱすた
  en: Mentaiko pasta
  also: [明太子スパゲッティ, 明太パスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, mentaiko: 30, butter: 12, shiso: 1, nori: 0.5 }
    cookedG: 270
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 350 }

mentaiko-cream-pasta:
  ja: 明太子クリームパスタ
  reading: めんたいこくりーむぱすた
  en: Creamy mentaiko pasta
  also: [明太クリームパスタ, たらこクリームパスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, mentaiko: 28, cream: 45, milk: 40, butter: 6 }
    cookedG: 335
  portions:
    - { ja: 1皿, en: 1 plate, grams: 335, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 435 }

cream-pasta:
  ja: きのこのクリームパスタ
  en: Creamy mushroom pasta
  also: [クリームパスタ, cream pasta, alfredo]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      shimeji: 45
      bacon: 18
      onion: 20
      cream: 45
      milk: 55
      butter: 5
      salt: 0.4
    cookedG: 380
  portions:
    - { ja: 1皿, en: 1 plate, grams: 380, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 495 }

salmon-cream-pasta:
  ja: 鮭とほうれん草のクリームパスタ
  reading: さけとほうれんそうのくりーむぱすた
  en: Creamy salmon pasta
  also: [サーモンクリームパスタ, 鮭のクリームパスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      raw-salmon: 50
      spinach: 35
      cream: 45
      milk: 50
      butter: 5
      salt: 0.7
    cookedG: 385
  portions:
    - { ja: 1皿, en: 1 plate, grams: 385, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 500 }

tomato-cream-pasta:
  ja: えびのトマトクリームパスタ
  en: Shrimp pasta in tomato cream
  also: [トマトクリームパスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      shrimp: 50
      canned-tomato: 90
      cream: 38
      onion: 25
      olive-oil: 7
      salt: 0.7
    cookedG: 395
  portions:
    - { ja: 1皿, en: 1 plate, grams: 395, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 515 }

arrabbiata:
  ja: アラビアータ
  en: Arrabbiata
  also: [ペンネアラビアータ, ペンネ, penne]
  keywords: [パスタ, スパゲッティ, pasta, spaghetti]
  recipe:
    ingredientsG:
      pasta: 220
      canned-tomato: 150
      garlic: 5
      olive-oil: 15
      chili-powder: 0.5
      salt: 0.8
    cookedG: 340
  portions:
    - { ja: 1皿, en: 1 plate, grams: 340, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 440 }

amatriciana:
  ja: なすとベーコンのトマトパスタ
  en: Tomato pasta with eggplant and bacon
  also: [なすのトマトパスタ, アマトリチャーナ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      canned-tomato: 120
      eggplant: 55
      bacon: 28
      olive-oil: 13
      salt: 0.4
    cookedG: 390
  portions:
    - { ja: 1皿, en: 1 plate, grams: 390, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 505 }

vongole:
  ja: ボンゴレビアンコ
  en: Spaghetti alle vongole
  also: [ボンゴレ, あさりのパスタ, vongole]
  keywords: [パスタ, スパゲッティ, pasta]
  recipe:
    ingredientsG: { pasta: 230, clams: 50, white-wine: 20, garlic: 5, olive-oil: 15 }
    cookedG: 300
  portions:
    - { ja: 1皿, en: 1 plate, grams: 300, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 390 }

pescatore:
  ja: ペスカトーレ
  en: Pescatore
  also: [シーフードパスタ, 魚介のパスタ, seafood pasta]
  keywords: [パスタ, スパゲッティ, pasta, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      shrimp: 35
      squid: 35
      clams: 25
      canned-tomato: 120
      garlic: 4
      olive-oil: 14
    cookedG: 415
  portions:
    - { ja: 1皿, en: 1 plate, grams: 415, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 540 }

genovese:
  ja: ジェノベーゼ
  en: Pesto pasta
  also: [バジルパスタ, ジェノベーゼパスタ]
  keywords: [パスタ, スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, basil: 12, olive-oil: 22, pine-nuts: 7, parmesan: 8, garlic: 2 }
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 365 }

squid-ink-pasta:
  ja: イカスミパスタ
  en: Squid ink pasta
  also: [いか墨パスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 230
      squid: 65
      canned-tomato: 55
      white-wine: 15
      olive-oil: 15
      garlic: 4
      salt: 0.5
    cookedG: 350
  portions:
    - { ja: 1皿, en: 1 plate, grams: 350, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 455 }

tuna-pasta:
  ja: ツナの和風パスタ
  reading: つなのわふうぱすた
  en: Tuna and soy sauce pasta
  also: [ツナパスタ, tuna pasta]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, canned-tuna: 50, onion: 30, olive-oil: 6, soy-sauce: 7 }
    cookedG: 310
  portions:
    - { ja: 1皿, en: 1 plate, grams: 310, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 405 }

natto-pasta:
  ja: 納豆パスタ
  reading: なっとうぱすた
  en: Natto pasta
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, natto: 45, butter: 8, soy-sauce: 7, scallion: 4, nori: 0.5 }
    cookedG: 290
  portions:
    - { ja: 1皿, en: 1 plate, grams: 290, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 375 }

whitebait-pasta:
  ja: しらすとキャベツのパスタ
  en: Whitebait and cabbage pasta
  also: [しらすパスタ, オイルパスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, whitebait: 20, cabbage: 65, garlic: 4, olive-oil: 15 }
    cookedG: 315
  portions:
    - { ja: 1皿, en: 1 plate, grams: 315, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 410 }

cold-pasta:
  ja: トマトの冷製パスタ
  reading: とまとのれいせいぱすた
  en: Chilled tomato pasta
  also: [冷製パスタ, カッペリーニ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 200, tomato: 130, mozzarella: 25, olive-oil: 14, basil: 2, salt: 0.6 }
    cookedG: 370
  portions:
    - { ja: 1皿, en: 1 plate, grams: 370, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 480 }

soup-pasta:
  ja: スープパスタ
  en: Pasta in soup
  also: [スープスパゲッティ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG:
      pasta: 200
      milk: 140
      bacon: 20
      cabbage: 35
      onion: 25
      butter: 5
      bouillon: 3
    waterG: 100
    cookedG: 495
  portions:
    - { ja: 1皿, en: 1 plate, grams: 495, usual: true }

lasagna:
  ja: ラザニア
  en: Lasagna
  also: [ラザニエ, lasagne]
  recipe:
    ingredientsG: { pasta: 90, meat-sauce: 110, white-sauce: 80, gouda: 35, ground-beef: 20 }
    cookedG: 300
  portions:
    - { ja: 1皿, en: 1 plate, grams: 300, usual: true }

gnocchi:
  ja: ニョッキ
  en: Gnocchi
  recipe:
    ingredientsG:
      steamed-potato: 130
      flour: 40
      egg: 10
      tomato-sauce: 80
      olive-oil: 7
      parmesan: 6
      salt: 1
    cookedG: 270
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }

ravioli:
  ja: ラビオリ
  en: Ravioli
  recipe:
    ingredientsG:
      fresh-pasta: 75
      mixed-mince: 35
      ricotta: 25
      tomato-sauce: 80
      olive-oil: 6
      parmesan: 5
    waterG: 40
    cookedG: 265
  portions:
    - { ja: 1皿, en: 1 plate, grams: 265, usual: true }

mac-and-cheese:
  ja: マカロニチーズ
  en: Macaroni and cheese
  also: [マッケンチーズ, mac and cheese]
  recipe:
    ingredientsG: { pasta: 150, cheddar: 40, milk: 70, butter: 8, flour: 5 }
    cookedG: 250
  portions:
    - { ja: 1皿, en: 1 plate, grams: 250, usual: true }
