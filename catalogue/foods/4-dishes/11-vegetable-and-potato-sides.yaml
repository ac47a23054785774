# Sautéed, grilled and fried vegetables and potatoes.

namul:
  ja: もやしのナムル
  en: Bean sprout namul
  also: [ナムル, namul]
  mext: '18039'
  per100g: { kcal: 70, proteinG: 3.1, fatG: 4.5, carbG: 5.7, saltG: 1.3 }
  more: { fibreG: 2.7, netCarbG: 3, alcoholG: 0, vegetablesG: null, calciumMg: 91, ironMg: 1.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

french-fries:
  ja: フライドポテト
  en: French fries
  also: [ポテト, ポテトフライ, fries]
  recipe:
    ingredientsG: { unsalted-fries: 124, salt: 1 }
    cookedG: 125
  portions:
    - { ja: Mサイズ, en: Medium, grams: 125, usual: true }
    - { ja: Sサイズ, en: Small, grams: 75 }
    - { ja: Lサイズ, en: Large, grams: 170 }
    - { ja: 10本, en: 10 fries, grams: 35 }

daigaku-imo:
  ja: 大学芋
  reading: だいがくいも
  en: Candied sweet potato
  recipe:
    ingredientsG: { sweet-potato: 100, sugar: 12, soy-sauce: 2, sesame: 1 }
    absorbedOilG: 5
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 150 }
    - { ja: 1個, en: 1 piece, grams: 25 }

spinach-namul:
  ja: ほうれん草のナムル
  reading: ほうれんそうのなむる
  en: Spinach namul
  also: [小松菜のナムル]
  recipe:
    ingredientsG: { spinach: 60, sesame-oil: 3, soy-sauce: 3, sesame: 1, salt: 0.2 }
    cookedG: 67
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 67, usual: true }

sauteed-spinach:
  ja: ほうれん草のソテー
  reading: ほうれんそうのそてー
  en: Sautéed spinach
  also: [ほうれん草のバター炒め, ほうれん草炒め, ほうれん草とベーコンのソテー]
  recipe:
    ingredientsG: { spinach: 75, bacon: 10, butter: 4, salt: 0.3 }
    cookedG: 83
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 83, usual: true }

sauteed-mushrooms:
  ja: きのこのソテー
  en: Sautéed mushrooms
  also: [きのこ炒め, きのこのバター炒め, エリンギのバター炒め]
  keywords: [えのきバター, バター焼き]
  recipe:
    ingredientsG: { shimeji: 45, eringi: 45, butter: 6, soy-sauce: 4 }
    cookedG: 80
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

sauteed-sprouts:
  ja: もやし炒め
  reading: もやしいため
  en: Stir-fried bean sprouts
  recipe:
    ingredientsG:
      bean-sprouts: 130
      garlic-chives: 10
      vegetable-oil: 5
      soy-sauce: 4
      salt: 0.5
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

sauteed-cabbage:
  ja: キャベツ炒め
  reading: きゃべついため
  en: Stir-fried cabbage
  also: [キャベツのソテー]
  recipe:
    ingredientsG: { cabbage: 120, vegetable-oil: 5, salt: 0.8 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

butter-corn:
  ja: コーンバター
  en: Buttered corn
  also: [バターコーン, コーンソテー]
  recipe:
    ingredientsG: { canned-corn: 80, butter: 6, soy-sauce: 1 }
    cookedG: 81
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 81, usual: true }

grilled-corn:
  ja: 焼きとうもろこし
  reading: やきとうもろこし
  en: Grilled corn
  also: [焼きもろこし]
  recipe:
    ingredientsG: { corn: 150, soy-sauce: 6, mirin: 3 }
    cookedG: 145
  portions:
    - { ja: 1本, en: 1 ear, grams: 145, usual: true }

buttered-potato:
  ja: じゃがバター
  en: Baked potato (with butter)
  also: [じゃがバタ, ベイクドポテト, baked potato]
  recipe:
    ingredientsG: { steamed-potato: 140, butter: 10, salt: 0.4 }
    cookedG: 150
  portions:
    - { ja: 1個, en: 1 piece, grams: 150, usual: true }

german-potato:
  ja: ジャーマンポテト
  en: Potatoes fried with bacon
  also: [ベーコンポテト]
  recipe:
    ingredientsG: { boiled-potato: 115, bacon: 22, onion: 32, olive-oil: 5, salt: 0.6 }
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }

mashed-potato:
  ja: マッシュポテト
  en: Mashed potatoes
  recipe:
    ingredientsG: { steamed-potato: 90, milk: 24, butter: 7, salt: 0.6 }
    cookedG: 120
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 120, usual: true }

potato-mochi:
  ja: いももち
  en: Potato mochi
  also: [芋餅, じゃがいも餅]
  recipe:
    ingredientsG: { steamed-potato: 90, potato-starch: 15, butter: 5, soy-sauce: 5, sugar: 4 }
    cookedG: 110
  portions:
    - { ja: 2個, en: 2 pieces, grams: 110, usual: true }
    - { ja: 1個, en: 1 piece, grams: 55 }

yam-teppan:
  ja: 山芋の鉄板焼き
  reading: やまいものてっぱんやき
  en: Griddled grated yam
  also: [とろろ焼き, 山芋焼き, 山芋ステーキ, 長芋ステーキ]
  keywords: [長芋のソテー]
  recipe:
    ingredientsG: { yam: 130, egg: 45, vegetable-oil: 4, mentsuyu: 16, mayonnaise: 8 }
    cookedG: 175
  portions:
    - { ja: 1皿, en: 1 plate, grams: 175, usual: true }

grilled-vegetables:
  ja: 焼き野菜
  reading: やきやさい
  en: Grilled vegetables
  also: [グリル野菜, 野菜のグリル, roasted vegetables]
  recipe:
    ingredientsG:
      pumpkin: 35
      zucchini: 40
      red-pepper: 30
      onion: 35
      eringi: 25
      olive-oil: 5
      salt: 0.7
    cookedG: 135
  portions:
    - { ja: 1皿, en: 1 plate, grams: 135, usual: true }

ratatouille:
  ja: ラタトゥイユ
  en: Ratatouille
  also: [カポナータ]
  keywords: [なすのトマト煮, 野菜のトマト煮]
  recipe:
    ingredientsG:
      eggplant: 45
      zucchini: 38
      red-pepper: 25
      onion: 28
      canned-tomato: 65
      olive-oil: 7
      salt: 0.9
    cookedG: 155
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 155, usual: true }

glazed-carrots:
  ja: にんじんのグラッセ
  en: Glazed carrots
  mext: '06348'
  per100g: { kcal: 53, proteinG: 0.7, fatG: 1.4, carbG: 12.7, saltG: 1 }
  more: { fibreG: 2.6, netCarbG: 10.1, alcoholG: 0, vegetablesG: 100, calciumMg: 26, ironMg: 0.2 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 36, usual: true }

guacamole:
  ja: ワカモレ
  en: Guacamole
  also: [アボカドディップ]
  recipe:
    ingredientsG: { avocado: 45, tomato: 10, onion: 6, lemon-juice: 3, salt: 0.4 }
    cookedG: 64
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 64, usual: true }

grilled-shiitake:
  ja: 焼きしいたけ
  reading: やきしいたけ
  en: Grilled shiitake
  also: [焼き椎茸]
  recipe:
    ingredientsG: { shiitake: 54, soy-sauce: 3 }
    cookedG: 45
  portions:
    - { ja: 3個, en: 3 pieces, grams: 45, usual: true }
    - { ja: 1個, en: 1 piece, grams: 15 }

kofuki-imo:
  ja: 粉ふきいも
  reading: こふきいも
  en: Floury boiled potatoes
  also: [こなふきいも]
  recipe:
    ingredientsG: { boiled-potato: 110, salt: 0.5, parsley: 0.5 }
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

marinated-tomato:
  ja: トマトのマリネ
  en: Marinated tomatoes
  recipe:
    ingredientsG: { tomato: 80, onion: 10, olive-oil: 4, vinegar: 5, sugar: 1.5, salt: 0.4 }
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 100, usual: true }

marinated-mushrooms:
  ja: きのこのマリネ
  en: Marinated mushrooms
  recipe:
    ingredientsG: { shimeji: 45, eringi: 35, olive-oil: 5, vinegar: 6, salt: 0.6 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 75, usual: true }

sauteed-pea-shoots:
  ja: 豆苗炒め
  reading: とうみょういため
  en: Stir-fried pea shoots
  recipe:
    ingredientsG: { pea-shoots: 70, garlic: 2, sesame-oil: 4, salt: 0.6 }
    cookedG: 65
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 65, usual: true }

sauteed-asparagus:
  ja: アスパラのソテー
  en: Sautéed asparagus
  also: [アスパラ炒め, アスパラバター]
  recipe:
    ingredientsG: { asparagus: 70, butter: 4, salt: 0.4 }
    cookedG: 68
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 68, usual: true }

sauteed-zucchini:
  ja: ズッキーニのソテー
  en: Sautéed zucchini
  recipe:
    ingredientsG: { zucchini: 90, olive-oil: 5, salt: 0.5 }
    cookedG: 80
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 80, usual: true }

daikon-steak:
  ja: 大根ステーキ
  reading: だいこんすてーき
  en: Daikon steak
  recipe:
    ingredientsG: { daikon: 140, butter: 6, soy-sauce: 7, mirin: 5 }
    cookedG: 130
  portions:
    - { ja: 1皿, en: 1 plate, grams: 130, usual: true }

potato-stir-fry:
  ja: じゃがいもの炒め物
  reading: じゃがいものいためもの
  en: Stir-fried shredded potato
  also: [じゃがいも炒め, じゃがいものきんぴら]
  recipe:
    ingredientsG: { boiled-potato: 90, vegetable-oil: 4, soy-sauce: 4, mirin: 3 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 85, usual: true }

steamed-eggplant:
  ja: 蒸しなす
  reading: むしなす
  en: Steamed eggplant with ponzu
  recipe:
    ingredientsG: { eggplant: 90, ponzu: 8, sesame-oil: 1 }
    cookedG: 90
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 90, usual: true }
