# Ramen and fried and Asian noodles. All of the soup is counted.

shoyu-ramen:
  ja: 醤油ラーメン
  reading: しょうゆらーめん
  en: Shoyu ramen
  also: [ラーメン, 拉麺, 中華そば, ちゅうかそば, ramen, soy sauce ramen, noodles]
  keywords: [日高屋, 幸楽苑]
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
  also: [豚骨ラーメン, 博多ラーメン, はかたらーめん, pork bone ramen]
  keywords: [一蘭, ichiran]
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
    - { ja: 大盛り, en: Large serving, grams: 885 }

tsukemen:
  ja: つけ麺
  reading: つけめん
  en: Tsukemen
  also: [dipping ramen]
  keywords: [ラーメン, 魚介豚骨]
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
    - { ja: 大盛り, en: Large serving, grams: 870 }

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
    - { ja: 大盛り, en: Large serving, grams: 990 }

hiyashi-chuka:
  ja: 冷やし中華
  reading: ひやしちゅうか
  en: Chilled Chinese noodles
  also: [hiyashi chuka, cold ramen]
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
    - { ja: 大盛り, en: Large serving, grams: 580 }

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
    - { ja: 1パック, en: 1 pack, grams: 315 }
    - { ja: 1玉分, en: 1 portion of noodles, grams: 315 }

char-siu-men:
  ja: チャーシューメン
  en: Chashu ramen
  also: [チャーシュー麺, 叉焼麺]
  recipe:
    ingredientsG: { shoyu-ramen: 640, char-siu: 70 }
    cookedG: 710
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 710, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 925 }

wonton-men:
  ja: ワンタンメン
  en: Wonton noodles
  also: [ワンタン麺]
  recipe:
    ingredientsG: { shoyu-ramen: 620, wonton: 80 }
    cookedG: 700
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 700, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 910 }

tanmen:
  ja: タンメン
  en: Tanmen
  also: [湯麺, 野菜ラーメン, やさいらーめん]
  recipe:
    ingredientsG:
      chinese-noodles: 220
      chicken-stock: 350
      cabbage: 70
      bean-sprouts: 70
      carrot: 15
      pork-belly: 30
      lard: 8
      salt: 5
    cookedG: 725
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 725, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 945 }

gomoku-ramen:
  ja: 五目ラーメン
  reading: ごもくらーめん
  en: Ramen with mixed stir-fry
  also: [五目そば, 広東麺, かんとんめん, あんかけラーメン, サンマーメン]
  recipe:
    ingredientsG:
      chinese-noodles: 220
      chicken-stock: 270
      soy-ramen-base: 22
      happosai: 230
      lard: 6
    cookedG: 745
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 745, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 971 }

tenshin-men:
  ja: 天津麺
  reading: てんしんめん
  en: Crab omelette ramen
  recipe:
    ingredientsG:
      chinese-noodles: 220
      chicken-stock: 290
      soy-ramen-base: 23
      crab-omelette: 200
      lard: 3
    cookedG: 735
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 735, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 956 }

mapo-men:
  ja: 麻婆麺
  reading: まーぼーめん
  en: Mapo tofu ramen
  also: [マーボーラーメン, 麻婆ラーメン]
  recipe:
    ingredientsG:
      chinese-noodles: 220
      chicken-stock: 260
      soy-ramen-base: 22
      mapo-tofu: 200
      lard: 7
    cookedG: 705
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 705, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 918 }

iekei-ramen:
  ja: 家系ラーメン
  reading: いえけいらーめん
  en: Iekei ramen
  also: [豚骨醤油ラーメン, とんこつしょうゆらーめん, 横浜家系ラーメン]
  keywords: [山岡家, 町田商店]
  recipe:
    ingredientsG:
      chinese-noodles: 260
      chicken-stock: 330
      soy-ramen-base: 32
      lard: 30
      char-siu: 35
      spinach: 25
      nori: 2
    cookedG: 710
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 710, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 925 }

jiro-ramen:
  ja: 二郎系ラーメン
  reading: じろうけいらーめん
  en: Jiro-style ramen
  also: [二郎, ラーメン二郎]
  recipe:
    ingredientsG:
      chinese-noodles: 380
      chicken-stock: 270
      soy-ramen-base: 42
      lard: 25
      kakuni: 80
      bean-sprouts: 120
      cabbage: 30
      garlic: 8
    cookedG: 885
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 885, usual: true }

paitan-ramen:
  ja: 鶏白湯ラーメン
  reading: とりぱいたんらーめん
  en: Creamy chicken ramen
  also: [鶏白湯, tori paitan]
  keywords: [天下一品]
  recipe:
    ingredientsG:
      chinese-noodles: 220
      chicken-stock: 340
      chicken-skin: 30
      salad-chicken: 40
      seasoned-egg: 25
      leek: 10
      salt: 4.5
    cookedG: 665
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 665, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 865 }

miso-butter-ramen:
  ja: 味噌バターコーンラーメン
  reading: みそばたーこーんらーめん
  en: Miso ramen with butter and corn
  also: [札幌ラーメン]
  recipe:
    ingredientsG: { miso-ramen: 700, butter: 10, canned-corn: 25 }
    cookedG: 735
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 735, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 955 }

spicy-ramen:
  ja: 台湾ラーメン
  reading: たいわんらーめん
  en: Spicy minced pork ramen
  also: [辛いラーメン, 激辛ラーメン, 辛麺, spicy ramen]
  recipe:
    ingredientsG:
      chinese-noodles: 210
      chicken-stock: 320
      soy-ramen-base: 26
      ground-pork: 55
      bean-sprouts: 40
      garlic-chives: 15
      chili-bean-paste: 5
      chili-oil: 6
    cookedG: 655
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 655, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 850 }

hot-sour-noodles:
  ja: 酸辣湯麺
  reading: さんらーたんめん
  en: Hot and sour noodles
  also: [スーラータンメン]
  recipe:
    ingredientsG: { chinese-noodles: 220, hot-sour-soup: 420, soy-sauce: 12, chili-oil: 4 }
    cookedG: 655
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 655, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 850 }

abura-soba:
  ja: 油そば
  reading: あぶらそば
  en: Abura soba
  recipe:
    ingredientsG:
      chinese-noodles: 300
      char-siu: 30
      menma: 20
      leek: 15
      soy-sauce: 20
      lard: 12
      sesame-oil: 8
      vinegar: 6
    cookedG: 410
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 410, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 535 }

mazesoba:
  ja: 台湾まぜそば
  reading: たいわんまぜそば
  en: Mazesoba
  also: [まぜそば, 混ぜそば]
  recipe:
    ingredientsG:
      chinese-noodles: 300
      ground-pork: 70
      egg-yolk: 17
      garlic-chives: 15
      scallion: 15
      soy-sauce: 18
      oyster-sauce: 7
      chili-bean-paste: 4
      lard: 12
      nori: 1
    cookedG: 440
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 440, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 570 }

dry-tantanmen:
  ja: 汁なし担々麺
  reading: しるなしたんたんめん
  en: Soupless tantanmen
  also: [汁なし担担麺]
  recipe:
    ingredientsG:
      chinese-noodles: 250
      ground-pork: 55
      sesame-paste: 18
      soy-sauce: 15
      sweet-bean-sauce: 8
      chili-oil: 9
      bok-choy: 25
      leek: 10
    cookedG: 370
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 370, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 480 }

reimen:
  ja: 冷麺
  reading: れいめん
  en: Naengmyeon
  also: [韓国冷麺, 盛岡冷麺, cold noodles]
  recipe:
    ingredientsG:
      reimen-noodles: 140
      chicken-stock: 260
      kimchi: 30
      boiled-egg: 25
      char-siu: 20
      cucumber: 20
      soy-sauce: 8
      vinegar: 8
      sugar: 4
    waterG: 70
    cookedG: 585
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 585, usual: true }

salt-yakisoba:
  ja: 塩焼きそば
  reading: しおやきそば
  en: Salt yakisoba
  also: [海鮮焼きそば]
  recipe:
    ingredientsG:
      steamed-noodles: 170
      shrimp: 30
      squid: 30
      cabbage: 60
      bean-sprouts: 30
      vegetable-oil: 9
      sesame-oil: 4
      salt: 2.2
    cookedG: 305
  portions:
    - { ja: 1皿, en: 1 plate, grams: 305, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 395 }
    - { ja: 1玉分, en: 1 portion of noodles, grams: 305 }

ankake-yakisoba:
  ja: あんかけ焼きそば
  reading: あんかけやきそば
  en: Yakisoba with thick sauce
  also: [五目焼きそば, 五目あんかけ焼きそば, chow mein]
  recipe:
    ingredientsG: { steamed-noodles: 170, vegetable-oil: 10, happosai: 260, soy-sauce: 7 }
    cookedG: 445
  portions:
    - { ja: 1皿, en: 1 plate, grams: 445, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 576 }

sara-udon:
  ja: 皿うどん
  reading: さらうどん
  en: Crispy noodles with stir-fry
  also: [かた焼きそば, かたやきそば, 長崎皿うどん, sara udon]
  recipe:
    ingredientsG: { steamed-noodles: 110, happosai: 290, salt: 1.3 }
    absorbedOilG: 20
    cookedG: 370
  portions:
    - { ja: 1皿, en: 1 plate, grams: 370, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 482 }

omusoba:
  ja: オムそば
  en: Omusoba
  also: [オム焼きそば]
  recipe:
    ingredientsG: { yakisoba: 290, egg: 75, vegetable-oil: 4, okonomi-sauce: 12, mayonnaise: 8 }
    cookedG: 375
  portions:
    - { ja: 1皿, en: 1 plate, grams: 375, usual: true }

fried-vermicelli:
  ja: 焼きビーフン
  reading: やきびーふん
  en: Fried rice vermicelli
  also: [ビーフン]
  recipe:
    ingredientsG:
      rice-vermicelli: 60
      pork-shoulder: 35
      cabbage: 45
      carrot: 15
      green-pepper: 15
      vegetable-oil: 9
      soy-sauce: 8
      salt: 1
    waterG: 80
    cookedG: 245
  portions:
    - { ja: 1皿, en: 1 plate, grams: 245, usual: true }

pho:
  ja: フォー
  en: Pho
  also: [鶏肉のフォー, フォーガー]
  recipe:
    ingredientsG:
      rice-noodles: 115
      chicken-stock: 350
      chicken-breast: 55
      bean-sprouts: 40
      onion: 15
      coriander: 4
      fish-sauce: 16
    waterG: 70
    cookedG: 665
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 665, usual: true }

pad-thai:
  ja: パッタイ
  en: Pad thai
  also: [タイ風焼きそば]
  recipe:
    ingredientsG:
      rice-noodles: 120
      shrimp: 40
      egg: 45
      atsuage: 20
      bean-sprouts: 50
      peanuts: 8
      vegetable-oil: 13
      fish-sauce: 13
      sugar: 10
    waterG: 50
    cookedG: 335
  portions:
    - { ja: 1皿, en: 1 plate, grams: 335, usual: true }

mie-goreng:
  ja: ミーゴレン
  en: Mie goreng
  recipe:
    ingredientsG:
      steamed-noodles: 170
      chicken-thigh: 35
      shrimp: 25
      egg: 45
      cabbage: 40
      vegetable-oil: 12
      soy-sauce: 10
      fish-sauce: 5
      sugar: 6
    cookedG: 320
  portions:
    - { ja: 1皿, en: 1 plate, grams: 320, usual: true }

laksa:
  ja: ラクサ
  en: Laksa
  recipe:
    ingredientsG:
      rice-noodles: 110
      coconut-milk: 110
      chicken-stock: 220
      shrimp: 40
      atsuage: 25
      bean-sprouts: 30
      fish-sauce: 16
      curry-powder: 3
      vegetable-oil: 6
    waterG: 60
    cookedG: 620
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 620, usual: true }

zhajiangmian:
  ja: ジャージャー麺
  reading: じゃーじゃーめん
  en: Zhajiangmian
  also: [じゃじゃ麺, 炸醤麺, チャジャンミョン]
  recipe:
    ingredientsG:
      chinese-noodles: 240
      ground-pork: 70
      bamboo-shoot: 20
      leek: 15
      cucumber: 35
      sweet-bean-sauce: 22
      soy-sauce: 9
      vegetable-oil: 8
      potato-starch: 3
      chicken-stock: 50
    cookedG: 440
  portions:
    - { ja: 1皿, en: 1 plate, grams: 440, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 570 }

malatang:
  ja: 麻辣湯
  reading: まーらーたん
  en: Malatang
  recipe:
    ingredientsG:
      harusame: 160
      chicken-stock: 350
      pork-shoulder: 40
      bok-choy: 50
      wood-ear: 20
      quail-egg: 20
      tsumire: 25
      chili-oil: 12
      chili-bean-paste: 10
      soy-sauce: 12
      sesame-paste: 6
    cookedG: 665
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 665, usual: true }

okinawa-soba:
  ja: 沖縄そば
  reading: おきなわそば
  en: Okinawa soba
  also: [ソーキそば]
  recipe:
    ingredientsG:
      okinawa-noodles: 230
      dashi: 200
      chicken-stock: 130
      kakuni: 55
      kamaboko: 15
      red-ginger: 4
      salt: 2.2
    cookedG: 635
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 635, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 825 }

bibim-noodles:
  ja: ビビン麺
  reading: びびんめん
  en: Bibim noodles
  also: [ビビン冷麺]
  recipe:
    ingredientsG:
      {
        reimen-noodles: 150,
        cucumber: 25,
        kimchi: 30,
        boiled-egg: 25,
        miso: 10,
        chili-powder: 1,
        sugar: 8,
        vinegar: 10,
        sesame-oil: 5,
      }
    waterG: 90
    cookedG: 354
  portions:
    - { ja: 1人前, en: 1 serving, grams: 354, usual: true }
