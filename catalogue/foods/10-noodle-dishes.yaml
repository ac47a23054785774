# Ramen, udon, soba and pasta. The recipes are model-written and count all of the soup.

shoyu-ramen:
  ja: 醤油ラーメン
  reading: しょうゆらーめん
  en: Shoyu ramen
  also: [ラーメン, 拉麺, 中華そば, ちゅうかそば, ramen, soy sauce ramen]
  recipe:
    ingredientsG:
      chinese-noodles: 230
      soy-ramen-base: 30
      chicken-stock: 330
      char-siu: 30
      menma: 15
      leek: 10
      lard: 4
      nori: 0.5
    cookedG: 645
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 645, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 870 }

miso-ramen:
  ja: 味噌ラーメン
  reading: みそらーめん
  en: Miso ramen
  recipe:
    ingredientsG:
      chinese-noodles: 230
      miso-ramen-base: 38
      chicken-stock: 330
      ground-pork: 35
      bean-sprouts: 60
      canned-corn: 15
      leek: 10
      lard: 7
    cookedG: 715
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 715, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 965 }

shio-ramen:
  ja: 塩ラーメン
  reading: しおらーめん
  en: Shio ramen
  also: [salt ramen]
  recipe:
    ingredientsG:
      chinese-noodles: 230
      chicken-stock: 360
      salt: 5
      char-siu: 30
      menma: 15
      leek: 10
      lard: 7
    cookedG: 655
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 655, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 885 }

tonkotsu-ramen:
  ja: とんこつラーメン
  en: Tonkotsu ramen
  also: [豚骨ラーメン, 博多ラーメン, はかたらーめん]
  recipe:
    ingredientsG:
      chinese-noodles: 210
      chicken-stock: 330
      lard: 20
      soy-sauce: 12
      salt: 3.5
      pork-belly: 35
      scallion: 8
      red-ginger: 5
      sesame: 2
    cookedG: 625
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 625, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 845 }

tantanmen:
  ja: 担々麺
  reading: たんたんめん
  en: Tantanmen
  also: [担担麺, 坦々麺, dandan noodles]
  keywords: [ラーメン, ramen]
  recipe:
    ingredientsG:
      chinese-noodles: 230
      chicken-stock: 300
      ground-pork: 55
      sesame-paste: 25
      soy-sauce: 24
      miso: 8
      chili-bean-paste: 4
      chili-oil: 6
      bok-choy: 35
      leek: 10
    cookedG: 680
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 680, usual: true }

tsukemen:
  ja: つけ麺
  reading: つけめん
  en: Tsukemen
  also: [dipping ramen]
  keywords: [ラーメン]
  recipe:
    ingredientsG:
      chinese-noodles: 380
      soy-ramen-base: 32
      chicken-stock: 180
      char-siu: 40
      menma: 20
      leek: 10
      lard: 10
      bonito-flakes: 2
    cookedG: 670
  portions:
    - { ja: 1人前, en: 1 serving, grams: 670, usual: true }

champon:
  ja: ちゃんぽん
  en: Champon noodles
  also: [長崎ちゃんぽん]
  recipe:
    ingredientsG:
      chinese-noodles: 230
      chicken-stock: 300
      milk: 40
      pork-belly: 35
      shrimp: 20
      squid: 20
      kamaboko: 15
      cabbage: 70
      bean-sprouts: 50
      lard: 10
      soy-sauce: 8
      salt: 3.5
    cookedG: 760
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 760, usual: true }

hiyashi-chuka:
  ja: 冷やし中華
  reading: ひやしちゅうか
  en: Chilled Chinese noodles
  also: [hiyashi chuka]
  recipe:
    ingredientsG:
      chinese-noodles: 230
      ham: 25
      egg: 40
      cucumber: 40
      tomato: 30
      soy-sauce: 22
      vinegar: 20
      sugar: 9
      sesame-oil: 5
    waterG: 25
    cookedG: 445
  portions:
    - { ja: 1皿, en: 1 plate, grams: 445, usual: true }

yakisoba:
  ja: 焼きそば
  reading: やきそば
  en: Yakisoba
  also: [ソース焼きそば, fried noodles]
  recipe:
    ingredientsG:
      steamed-noodles: 160
      pork-belly: 40
      cabbage: 70
      carrot: 15
      bean-sprouts: 30
      worcester-sauce: 30
      vegetable-oil: 9
    cookedG: 315
  portions:
    - { ja: 1皿, en: 1 plate, grams: 315, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 475 }

noodle-broth:
  ja: かけつゆ
  en: Noodle broth
  recipe:
    ingredientsG: { dashi: 270, soy-sauce: 20, mirin: 12, salt: 0.5 }
    cookedG: 300
  portions:
    - { ja: 1杯分, en: For 1 bowl, grams: 300, usual: true }

kake-udon:
  ja: かけうどん
  en: Udon in broth
  also: [うどん, 饂飩, 素うどん, udon, kake udon]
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

tempura-udon:
  ja: 天ぷらうどん
  reading: てんぷらうどん
  en: Tempura udon
  recipe:
    ingredientsG: { kake-udon: 565, shrimp-tempura: 60 }
    cookedG: 625
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 625, usual: true }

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

zaru-udon:
  ja: ざるうどん
  en: Chilled udon
  also: [冷やしうどん, ぶっかけうどん, zaru udon]
  recipe:
    ingredientsG: { udon-noodles: 270, mentsuyu: 80, scallion: 5 }
    cookedG: 355
  portions:
    - { ja: 1人前, en: 1 serving, grams: 355, usual: true }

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

zaru-soba:
  ja: ざるそば
  en: Chilled soba
  also: [そば, 蕎麦, ざる蕎麦, もりそば, soba, zaru soba]
  recipe:
    ingredientsG: { soba-noodles: 220, mentsuyu: 80, leek: 8, nori: 0.5, wasabi: 2 }
    cookedG: 310
  portions:
    - { ja: 1人前, en: 1 serving, grams: 310, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 435 }

kake-soba:
  ja: かけそば
  en: Soba in broth
  also: [かけ蕎麦, kake soba]
  recipe:
    ingredientsG: { soba-noodles: 200, noodle-broth: 300, leek: 10 }
    cookedG: 510
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 510, usual: true }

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

kakiage-soba:
  ja: かき揚げそば
  reading: かきあげそば
  en: Kakiage soba
  recipe:
    ingredientsG: { kake-soba: 510, kakiage: 70 }
    cookedG: 580
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 580, usual: true }

tororo-soba:
  ja: とろろそば
  en: Soba with grated yam
  also: [山かけそば]
  recipe:
    ingredientsG: { zaru-soba: 310, yam: 70 }
    cookedG: 380
  portions:
    - { ja: 1人前, en: 1 serving, grams: 380, usual: true }

somen:
  ja: そうめん
  en: Chilled somen
  also: [素麺, somen]
  recipe:
    ingredientsG: { somen-noodles: 270, mentsuyu: 80, scallion: 5, ginger: 3 }
    cookedG: 355
  portions:
    - { ja: 1人前, en: 1 serving, grams: 355, usual: true }

bolognese:
  ja: ミートソーススパゲッティ
  en: Spaghetti bolognese
  also: [ミートソース, ボロネーゼ, ミートソースパスタ, ミートスパゲッティ]
  keywords: [pasta, meat sauce]
  recipe:
    ingredientsG: { pasta: 230, meat-sauce: 150, ground-beef: 25, parmesan: 5, olive-oil: 5 }
    cookedG: 405
  portions:
    - { ja: 1皿, en: 1 plate, grams: 405, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 565 }

napolitan:
  ja: ナポリタン
  en: Spaghetti Napolitan
  keywords: [スパゲッティ, パスタ, pasta]
  recipe:
    ingredientsG:
      pasta: 230
      sausage: 35
      onion: 40
      green-pepper: 18
      ketchup: 50
      vegetable-oil: 10
      parmesan: 4
    cookedG: 365
  portions:
    - { ja: 1皿, en: 1 plate, grams: 365, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 510 }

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
  also: [たらこパスタ, 明太子パスタ, めんたいこぱすた, 明太子スパゲッティ]
  keywords: [pasta]
  recipe:
    ingredientsG: { pasta: 230, cod-roe: 35, butter: 14, nori: 0.5, soy-sauce: 2 }
    cookedG: 280
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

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

mushroom-pasta:
  ja: きのこの和風パスタ
  reading: きのこのわふうぱすた
  en: Japanese mushroom pasta
  also: [和風パスタ, きのこパスタ]
  keywords: [スパゲッティ, spaghetti]
  recipe:
    ingredientsG: { pasta: 230, shimeji: 50, shiitake: 25, bacon: 20, butter: 10, soy-sauce: 10 }
    cookedG: 325
  portions:
    - { ja: 1皿, en: 1 plate, grams: 325, usual: true }
