# Udon, soba and somen. All of the soup is counted.

kake-udon:
  ja: かけうどん
  en: Udon (in broth)
  also: [うどん, 饂飩, 素うどん, udon, kake udon, udon noodles]
  keywords: [カルグクス]
  recipe:
    ingredientsG: { udon-noodles: 250, noodle-broth: 300, kamaboko: 10, scallion: 5 }
    cookedG: 565
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 565, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 790 }

kitsune-udon:
  ja: きつねうどん
  en: Kitsune udon
  recipe:
    ingredientsG: { kake-udon: 565, sweet-aburaage: 40 }
    cookedG: 605
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 605, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 785 }

tempura-udon:
  ja: 天ぷらうどん
  reading: てんぷらうどん
  en: Tempura udon
  also: [えび天うどん, 海老天うどん]
  recipe:
    ingredientsG: { kake-udon: 565, shrimp-tempura: 60 }
    cookedG: 625
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 625, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 815 }

beef-udon:
  ja: 肉うどん
  reading: にくうどん
  en: Beef udon
  also: [niku udon]
  recipe:
    ingredientsG: { kake-udon: 565, beef-belly: 55, onion: 25, soy-sauce: 6, sugar: 4 }
    cookedG: 635
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 635, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 825 }

curry-udon:
  ja: カレーうどん
  en: Curry udon
  recipe:
    ingredientsG:
      udon-noodles: 250
      noodle-broth: 260
      curry-roux: 20
      pork-shoulder: 40
      onion: 40
      leek: 10
    cookedG: 590
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 590, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 765 }

zaru-udon:
  ja: ざるうどん
  en: Chilled udon
  also: [冷やしうどん, zaru udon]
  recipe:
    ingredientsG: { udon-noodles: 270, mentsuyu: 80, scallion: 5 }
    cookedG: 355
  portions:
    - { ja: 1人前, en: 1 serving, grams: 355, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 460 }

yaki-udon:
  ja: 焼きうどん
  reading: やきうどん
  en: Fried udon
  also: [yaki udon]
  recipe:
    ingredientsG:
      udon-noodles: 230
      pork-belly: 40
      cabbage: 60
      onion: 25
      carrot: 15
      soy-sauce: 16
      vegetable-oil: 8
      bonito-flakes: 1
    cookedG: 360
  portions:
    - { ja: 1皿, en: 1 plate, grams: 360, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 470 }
    - { ja: 1玉分, en: 1 portion of noodles, grams: 360 }

zaru-soba:
  ja: ざるそば
  en: Chilled soba
  also: [そば, 蕎麦, ざる蕎麦, もりそば, soba, zaru soba, 盛りそば, せいろそば, 年越しそば]
  recipe:
    ingredientsG: { soba-noodles: 220, mentsuyu: 80, leek: 8, nori: 0.5, wasabi: 2 }
    cookedG: 310
  portions:
    - { ja: 1人前, en: 1 serving, grams: 310, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 435 }

kake-soba:
  ja: かけそば
  en: Soba (in broth)
  also: [かけ蕎麦, kake soba]
  recipe:
    ingredientsG: { soba-noodles: 200, noodle-broth: 300, leek: 10 }
    cookedG: 510
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 510, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 665 }

tempura-soba:
  ja: 天ぷらそば
  reading: てんぷらそば
  en: Tempura soba
  also: [天そば]
  recipe:
    ingredientsG: { kake-soba: 510, shrimp-tempura: 60 }
    cookedG: 570
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 570, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 740 }

kakiage-soba:
  ja: かき揚げそば
  reading: かきあげそば
  en: Kakiage soba
  recipe:
    ingredientsG: { kake-soba: 510, kakiage: 70 }
    cookedG: 580
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 580, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 755 }

tororo-soba:
  ja: とろろそば
  en: Soba with grated yam
  also: [山かけそば]
  recipe:
    ingredientsG: { zaru-soba: 310, yam: 70 }
    cookedG: 380
  portions:
    - { ja: 1人前, en: 1 serving, grams: 380, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 495 }

somen:
  ja: そうめん
  en: Chilled somen
  also: [素麺, somen]
  recipe:
    ingredientsG: { somen-noodles: 270, mentsuyu: 80, scallion: 5, ginger: 3 }
    cookedG: 355
  portions:
    - { ja: 1人前, en: 1 serving, grams: 355, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 460 }

noodle-broth:
  ja: かけつゆ
  en: Noodle broth
  recipe:
    ingredientsG: { dashi: 270, soy-sauce: 20, mirin: 12, salt: 0.5 }
    cookedG: 300
  portions:
    - { ja: 1杯分, en: For 1 bowl, grams: 300, usual: true }

tanuki-udon:
  ja: たぬきうどん
  en: Tanuki udon
  also: [ハイカラうどん]
  recipe:
    ingredientsG: { kake-udon: 560, tenkasu: 15 }
    cookedG: 575
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 575, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 750 }

tsukimi-udon:
  ja: 月見うどん
  reading: つきみうどん
  en: Udon with raw egg
  also: [卵うどん, たまごうどん, tsukimi udon]
  recipe:
    ingredientsG: { kake-udon: 560, egg: 50 }
    cookedG: 610
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 610, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 795 }

wakame-udon:
  ja: わかめうどん
  en: Wakame udon
  recipe:
    ingredientsG: { kake-udon: 560, wakame: 30 }
    cookedG: 590
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 590, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 765 }

chikara-udon:
  ja: 力うどん
  reading: ちからうどん
  en: Udon with mochi
  recipe:
    ingredientsG: { kake-udon: 560, mochi: 50, spinach: 15 }
    cookedG: 625
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 625, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 815 }

kakiage-udon:
  ja: かき揚げうどん
  reading: かきあげうどん
  en: Kakiage udon
  recipe:
    ingredientsG: { kake-udon: 555, kakiage: 70 }
    cookedG: 625
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 625, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 815 }

egg-drop-udon:
  ja: 卵とじうどん
  reading: たまごとじうどん
  en: Egg drop udon
  also: [かき玉うどん, あんかけうどん]
  recipe:
    ingredientsG: { kake-udon: 550, egg: 50, potato-starch: 5 }
    cookedG: 605
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 605, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 785 }

nabeyaki-udon:
  ja: 鍋焼きうどん
  reading: なべやきうどん
  en: Nabeyaki udon
  recipe:
    ingredientsG:
      kake-udon: 550
      shrimp-tempura: 30
      egg: 50
      chicken-thigh: 25
      shiitake: 12
      leek: 15
      spinach: 15
    cookedG: 660
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 660, usual: true }

nikomi-udon:
  ja: 煮込みうどん
  reading: にこみうどん
  en: Stewed udon
  also: [けんちんうどん, 野菜うどん]
  recipe:
    ingredientsG:
      udon-noodles: 230
      noodle-broth: 280
      chicken-thigh: 40
      napa-cabbage: 50
      carrot: 15
      leek: 15
      aburaage: 6
    cookedG: 590
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 590, usual: true }

miso-nikomi-udon:
  ja: 味噌煮込みうどん
  reading: みそにこみうどん
  en: Miso nikomi udon
  also: [みそ煮込みうどん]
  recipe:
    ingredientsG:
      udon-noodles: 250
      dashi: 300
      red-miso: 36
      mirin: 12
      chicken-thigh: 40
      egg: 50
      aburaage: 8
      leek: 20
    cookedG: 655
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 655, usual: true }

bukkake-udon:
  ja: ぶっかけうどん
  en: Bukkake udon
  also: [おろしうどん]
  recipe:
    ingredientsG: { udon-noodles: 250, mentsuyu: 75, grated-daikon: 30, tenkasu: 6, scallion: 5 }
    cookedG: 365
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 365, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 475 }

kamaage-udon:
  ja: 釜揚げうどん
  reading: かまあげうどん
  en: Kamaage udon
  recipe:
    ingredientsG: { udon-noodles: 270, mentsuyu: 80, scallion: 5, ginger: 3 }
    cookedG: 355
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 355, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 460 }

kamatama-udon:
  ja: 釜玉うどん
  reading: かまたまうどん
  en: Kamatama udon
  also: [釜玉]
  recipe:
    ingredientsG: { udon-noodles: 260, egg: 50, soy-sauce: 14, scallion: 5 }
    cookedG: 325
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 325, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 425 }

salad-udon:
  ja: サラダうどん
  en: Salad udon
  recipe:
    ingredientsG:
      udon-noodles: 220
      lettuce: 30
      tomato: 40
      cucumber: 25
      canned-tuna: 30
      mentsuyu: 65
      mayonnaise: 10
    cookedG: 420
  portions:
    - { ja: 1皿, en: 1 plate, grams: 420, usual: true }

kishimen:
  ja: きしめん
  en: Kishimen
  recipe:
    ingredientsG:
      udon-noodles: 240
      noodle-broth: 300
      aburaage: 10
      spinach: 15
      kamaboko: 10
      bonito-flakes: 2
    cookedG: 575
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 575, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 750 }

hoto:
  ja: ほうとう
  en: Hoto noodles
  recipe:
    ingredientsG:
      udon-noodles: 240
      dashi: 320
      miso: 32
      pumpkin: 70
      napa-cabbage: 45
      carrot: 20
      shimeji: 20
      pork-shoulder: 30
      aburaage: 6
    cookedG: 720
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 720, usual: true }

suiton:
  ja: すいとん
  en: Dumpling soup (suiton)
  also: [だご汁, だんご汁, ひっつみ]
  recipe:
    ingredientsG:
      flour: 45
      dashi: 220
      chicken-thigh: 25
      daikon: 30
      carrot: 15
      leek: 10
      soy-sauce: 13
    waterG: 30
    cookedG: 360
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 360, usual: true }

kitsune-soba:
  ja: きつねそば
  en: Kitsune soba
  recipe:
    ingredientsG: { kake-soba: 505, sweet-aburaage: 40 }
    cookedG: 545
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 545, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 710 }

tanuki-soba:
  ja: たぬきそば
  en: Tanuki soba
  recipe:
    ingredientsG: { kake-soba: 505, tenkasu: 15 }
    cookedG: 520
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 520, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 675 }

tsukimi-soba:
  ja: 月見そば
  reading: つきみそば
  en: Soba with raw egg
  also: [tsukimi soba]
  recipe:
    ingredientsG: { kake-soba: 505, egg: 50 }
    cookedG: 555
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 555, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 720 }

sansai-soba:
  ja: 山菜そば
  reading: さんさいそば
  en: Soba with wild greens
  recipe:
    ingredientsG: { kake-soba: 505, bracken: 35, nameko: 15, bamboo-shoot: 15 }
    cookedG: 570
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 570, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 740 }

kamo-nanban:
  ja: 鴨南蛮そば
  reading: かもなんばんそば
  en: Duck and leek soba
  also: [鴨南蛮, 鴨そば, 鴨せいろ, かもせいろ]
  recipe:
    ingredientsG: { kake-soba: 500, duck: 50, leek: 35 }
    cookedG: 570
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 570, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 740 }

niku-soba:
  ja: 肉そば
  reading: にくそば
  en: Pork soba
  recipe:
    ingredientsG: { kake-soba: 500, pork-belly: 50, leek: 20, soy-sauce: 4, sugar: 2 }
    cookedG: 560
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 560, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 730 }

curry-soba:
  ja: カレー南蛮そば
  reading: かれーなんばんそば
  en: Curry soba
  also: [カレー南蛮, カレーそば]
  recipe:
    ingredientsG:
      soba-noodles: 210
      noodle-broth: 220
      dashi: 70
      curry-roux: 18
      pork-shoulder: 35
      leek: 30
      potato-starch: 4
    cookedG: 560
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 560, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 730 }

nishin-soba:
  ja: にしんそば
  en: Herring soba
  recipe:
    ingredientsG: { kake-soba: 500, dried-herring: 40, soy-sauce: 5, sugar: 6 }
    cookedG: 550
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 550, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 715 }

croquette-soba:
  ja: コロッケそば
  en: Croquette soba
  recipe:
    ingredientsG: { kake-soba: 505, croquette: 65 }
    cookedG: 570
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 570, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 740 }

oroshi-soba:
  ja: おろしそば
  en: Cold soba with grated daikon
  also: [冷やしそば, ぶっかけそば, 越前そば]
  recipe:
    ingredientsG:
      soba-noodles: 220
      mentsuyu: 80
      grated-daikon: 60
      bonito-flakes: 1
      scallion: 5
    cookedG: 365
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 365, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 475 }

tenzaru:
  ja: 天ざるそば
  reading: てんざるそば
  en: Cold soba with tempura
  also: [天ざる, 天せいろ, tenzaru]
  recipe:
    ingredientsG: { zaru-soba: 310, tempura: 120 }
    cookedG: 430
  portions:
    - { ja: 1人前, en: 1 serving, grams: 430, usual: true }

nyumen:
  ja: にゅうめん
  en: Somen in hot broth
  also: [煮麺, 温そうめん]
  recipe:
    ingredientsG: { somen-noodles: 190, noodle-broth: 270, shiitake: 10, kamaboko: 10, scallion: 4 }
    cookedG: 480
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 480, usual: true }

somen-champuru:
  ja: そうめんチャンプルー
  en: Stir-fried somen
  also: [ソーミンチャンプルー]
  recipe:
    ingredientsG:
      somen-noodles: 220
      canned-tuna: 35
      garlic-chives: 15
      carrot: 15
      sesame-oil: 9
      salt: 1.3
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

hiyamugi:
  ja: ひやむぎ
  en: Chilled hiyamugi noodles
  also: [冷麦, 冷や麦, hiyamugi]
  recipe:
    ingredientsG: { somen-noodles: 240, mentsuyu: 80, cucumber: 20, scallion: 4 }
    cookedG: 340
  portions:
    - { ja: 1人前, en: 1 serving, grams: 340, usual: true }

nameko-soba:
  ja: なめこそば
  en: Nameko soba
  recipe:
    ingredientsG: { soba-noodles: 200, noodle-broth: 300, nameko: 45, leek: 8 }
    cookedG: 553
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 553, usual: true }

wakame-soba:
  ja: わかめそば
  en: Wakame soba
  recipe:
    ingredientsG: { kake-soba: 470, wakame: 30 }
    cookedG: 500
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 500, usual: true }

burdock-udon:
  ja: ごぼう天うどん
  reading: ごぼうてんうどん
  en: Udon with burdock tempura
  recipe:
    ingredientsG: { kake-udon: 500, fried-burdock: 50 }
    cookedG: 550
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 550, usual: true }

mentaiko-udon:
  ja: 明太うどん
  reading: めんたいうどん
  en: Udon with spicy cod roe
  also: [明太子うどん, たらこうどん, 明太バターうどん]
  recipe:
    ingredientsG: { udon-noodles: 250, mentaiko: 25, butter: 8, mentsuyu: 5, nori: 0.5 }
    cookedG: 288
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 288, usual: true }

natto-soba:
  ja: 納豆そば
  reading: なっとうそば
  en: Soba with natto
  recipe:
    ingredientsG: { zaru-soba: 310, natto: 45 }
    cookedG: 355
  portions:
    - { ja: 1人前, en: 1 serving, grams: 355, usual: true }

oyako-udon:
  ja: 親子うどん
  reading: おやこうどん
  en: Udon with chicken and egg
  recipe:
    ingredientsG: { udon-noodles: 250, noodle-broth: 300, chicken-thigh: 50, egg: 50, leek: 15 }
    cookedG: 640
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 640, usual: true }
