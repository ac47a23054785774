# What recipes call for, and everyday foods in their other state: dry, raw or cooked.

raw-rice:
  ja: 米（炊く前）
  reading: こめ たくまえ
  en: Rice (uncooked)
  also: [生米, 精白米, うるち米, 無洗米, uncooked rice, raw rice, dry rice]
  keywords: [白米, お米]
  mext: '01083'
  per100g: { kcal: 342, proteinG: 6.1, fatG: 0.9, carbG: 77.6, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 77.1, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.8 }
  portions:
    - { ja: 1合, en: 1 go, grams: 150, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 170 }
    - { ja: 5合, en: 5 go, grams: 750 }

raw-brown-rice:
  ja: 玄米（炊く前）
  reading: げんまい たくまえ
  en: Brown rice (uncooked)
  mext: '01080'
  per100g: { kcal: 346, proteinG: 6.8, fatG: 2.7, carbG: 74.3, saltG: 0 }
  more: { fibreG: 3, netCarbG: 71.3, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 2.1 }
  portions:
    - { ja: 1合, en: 1 go, grams: 150, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 170 }
    - { ja: 5合, en: 5 go, grams: 750 }

raw-sticky-rice:
  ja: もち米（炊く前）
  reading: もちごめ たくまえ
  en: Sticky rice (uncooked)
  also: [餅米]
  mext: '01151'
  per100g: { kcal: 343, proteinG: 6.4, fatG: 1.2, carbG: 77.2, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 76.7, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 1合, en: 1 go, grams: 155, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 175 }
    - { ja: 5合, en: 5 go, grams: 775 }

medium-flour:
  ja: 中力粉
  reading: ちゅうりきこ
  en: Udon flour
  also: [うどん粉, 地粉]
  mext: '01018'
  per100g: { kcal: 337, proteinG: 9, fatG: 1.6, carbG: 75.1, saltG: 0 }
  more: { fibreG: 2.8, netCarbG: 72.3, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 110 }
    - { ja: 1袋, en: 1 bag, grams: 1000 }

joshinko:
  ja: 上新粉
  reading: じょうしんこ
  en: Fine rice flour
  also: [だんご粉, もち粉, もち米粉]
  mext: '01114'
  per100g: { kcal: 343, proteinG: 6.2, fatG: 0.9, carbG: 78.5, saltG: 0 }
  more: { fibreG: 0.6, netCarbG: 77.9, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1袋, en: 1 bag, grams: 300 }

kudzu-starch:
  ja: くず粉
  reading: くずこ
  en: Kudzu starch
  also: [葛粉, 本葛, 吉野くず]
  mext: '02029'
  per100g: { kcal: 356, proteinG: 0.2, fatG: 0.2, carbG: 85.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 85.6, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 120 }

rice-koji:
  ja: 米こうじ
  reading: こめこうじ
  en: Rice koji
  also: [米麹, 麹]
  mext: '01116'
  per100g: { kcal: 260, proteinG: 5.8, fatG: 1.7, carbG: 59.2, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 57.8, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }

baking-powder:
  ja: ベーキングパウダー
  en: Baking powder
  also: [ふくらし粉]
  mext: '17084'
  per100g: { kcal: 150, proteinG: 0, fatG: 1.2, carbG: 29, saltG: 17.3 }
  more: { netCarbG: 29, alcoholG: 0, vegetablesG: 0, calciumMg: 2400, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }

dry-yeast:
  ja: ドライイースト
  en: Dry yeast
  also: [イースト]
  mext: '17083'
  per100g: { kcal: 307, proteinG: 37.1, fatG: 6.8, carbG: 43.1, saltG: 0.3 }
  more: { fibreG: 32.6, netCarbG: 10.5, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 13 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 3, usual: true }

dry-somen:
  ja: そうめん（乾麺）
  reading: そうめん かんめん
  en: Somen (dry)
  keywords: [素麺]
  mext: '01043'
  per100g: { kcal: 333, proteinG: 9.5, fatG: 1.1, carbG: 72.7, saltG: 3.8 }
  more: { fibreG: 2.5, netCarbG: 70.2, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.6 }
  portions:
    - { ja: 1束, en: 1 bundle, grams: 50, usual: true }
    - { ja: 1人前, en: 1 serving, grams: 100 }
    - { ja: 1袋, en: 1 bag, grams: 300 }

dry-soba:
  ja: そば（乾麺）
  reading: そば かんめん
  en: Soba (dry)
  also: [干しそば]
  mext: '01129'
  per100g: { kcal: 344, proteinG: 14, fatG: 2.3, carbG: 66.7, saltG: 2.2 }
  more: { fibreG: 3.7, netCarbG: 63, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 2.6 }
  portions:
    - { ja: 1束, en: 1 bundle, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 300 }

dry-udon:
  ja: うどん（乾麺）
  reading: うどん かんめん
  en: Udon (dry)
  also: [干しうどん]
  mext: '01041'
  per100g: { kcal: 333, proteinG: 8.5, fatG: 1.1, carbG: 71.9, saltG: 4.3 }
  more: { fibreG: 2.4, netCarbG: 69.5, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.6 }
  portions:
    - { ja: 1束, en: 1 bundle, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 300 }

dry-harusame:
  ja: 春雨（乾燥）
  reading: はるさめ かんそう
  en: Glass noodles (dry)
  mext: '02040'
  per100g: { kcal: 346, proteinG: 0, fatG: 0.2, carbG: 86.6, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 85.4, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 0.4 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 20, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }

dry-azuki:
  ja: 小豆（乾燥）
  reading: あずき かんそう
  en: Azuki beans (dry)
  mext: '04001'
  per100g: { kcal: 304, proteinG: 20.8, fatG: 2, carbG: 59.6, saltG: 0 }
  more: { fibreG: 24.8, netCarbG: 34.8, alcoholG: 0, vegetablesG: 0, calciumMg: 70, ironMg: 5.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 170 }
    - { ja: 1袋, en: 1 bag, grams: 250 }

dry-soybeans:
  ja: 大豆（乾燥）
  reading: だいず かんそう
  en: Soybeans (dry)
  mext: '04023'
  per100g: { kcal: 372, proteinG: 33.8, fatG: 19.7, carbG: 29.5, saltG: 0 }
  more: { fibreG: 21.5, netCarbG: 8, alcoholG: 0, vegetablesG: 0, calciumMg: 180, ironMg: 6.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 11, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 150 }
    - { ja: 1袋, en: 1 bag, grams: 250 }

dry-kelp:
  ja: 昆布（乾燥）
  reading: こんぶ かんそう
  en: Kombu (dry)
  also: [だし昆布, 出汁昆布, 乾燥昆布, 真昆布]
  mext: '09017'
  per100g: { kcal: 170, proteinG: 5.8, fatG: 1.3, carbG: 64.3, saltG: 6.6 }
  more: { fibreG: 32.1, netCarbG: 32.2, alcoholG: 0, vegetablesG: 0, calciumMg: 780, ironMg: 3.2 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 5, usual: true }
    - { ja: 10cm, en: 10 cm, grams: 5 }
    - { ja: 1本, en: 1 strip, grams: 15 }

dry-wakame:
  ja: カットわかめ（乾燥）
  reading: かっとわかめ かんそう
  en: Wakame (dry)
  also: [乾燥わかめ]
  mext: '09044'
  per100g: { kcal: 186, proteinG: 17.9, fatG: 4, carbG: 42.1, saltG: 23.5 }
  more: { fibreG: 39.2, netCarbG: 2.9, alcoholG: 0, vegetablesG: 0, calciumMg: 870, ironMg: 6.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 2, usual: true }

dry-hijiki:
  ja: ひじき（乾燥）
  reading: ひじき かんそう
  en: Hijiki (dry)
  also: [乾燥ひじき, 芽ひじき]
  mext: '09050'
  per100g: { kcal: 180, proteinG: 9.2, fatG: 3.2, carbG: 58.4, saltG: 4.7 }
  more: { fibreG: 51.8, netCarbG: 6.6, alcoholG: 0, vegetablesG: 0, calciumMg: 1000, ironMg: 6.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 3, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 20 }

dry-daikon:
  ja: 切り干し大根（乾燥）
  reading: きりぼしだいこん かんそう
  en: Dried daikon strips (dry)
  also: [干し大根]
  mext: '06136'
  per100g: { kcal: 280, proteinG: 9.7, fatG: 0.8, carbG: 69.7, saltG: 0.5 }
  more: { fibreG: 21.3, netCarbG: 48.4, alcoholG: 0, vegetablesG: 100, calciumMg: 500, ironMg: 3.1 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 10, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 40 }

dry-kanpyo:
  ja: かんぴょう（乾燥）
  reading: かんぴょう かんそう
  en: Gourd strips (dry)
  mext: '06056'
  per100g: { kcal: 239, proteinG: 6.3, fatG: 0.2, carbG: 68.1, saltG: 0 }
  more: { fibreG: 30.1, netCarbG: 38, alcoholG: 0, vegetablesG: 100, calciumMg: 250, ironMg: 2.9 }
  portions:
    - { ja: 1本, en: 1 strip, grams: 3, usual: true }
    - { ja: 10cm, en: 10 cm, grams: 0.6 }
    - { ja: 1袋, en: 1 bag, grams: 30 }

agar-powder:
  ja: 粉寒天
  reading: こなかんてん
  en: Agar powder
  mext: '09049'
  per100g: { kcal: 160, proteinG: 0.2, fatG: 0.3, carbG: 81.7, saltG: 0.4 }
  more: { fibreG: 79, netCarbG: 2.7, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 7.3 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 2, usual: true }
    - { ja: 1袋, en: 1 sachet, grams: 4 }

agar-stick:
  ja: 寒天（棒・乾燥）
  reading: かんてん ぼう かんそう
  en: Agar stick
  also: [棒寒天, 角寒天]
  mext: '09027'
  per100g: { kcal: 159, proteinG: 2.4, fatG: 0.2, carbG: 74.1, saltG: 0.3 }
  more: { fibreG: 74.1, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 660, ironMg: 4.5 }
  portions:
    - { ja: 1本, en: 1 stick, grams: 8, usual: true }

raw-spinach:
  ja: ほうれん草（生）
  reading: ほうれんそう なま
  en: Spinach (raw)
  mext: '06267'
  per100g: { kcal: 18, proteinG: 2.2, fatG: 0.4, carbG: 3.1, saltG: 0 }
  more: { fibreG: 2.8, netCarbG: 0.3, alcoholG: 0, vegetablesG: 100, calciumMg: 49, ironMg: 2 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 25, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 180 }
    - { ja: 1カップ, en: 1 cup, grams: 25 }
    - { ja: ひとつかみ, en: 1 handful, grams: 30 }

raw-broccoli:
  ja: ブロッコリー（生）
  reading: ぶろっこりー なま
  en: Broccoli (raw)
  mext: '06263'
  per100g: { kcal: 37, proteinG: 5.4, fatG: 0.6, carbG: 6.6, saltG: 0 }
  more: { fibreG: 5.1, netCarbG: 1.5, alcoholG: 0, vegetablesG: 100, calciumMg: 50, ironMg: 1.3 }
  portions:
    - { ja: 1房, en: 1 floret, grams: 15, usual: true }
    - { ja: 1株, en: 1 head, grams: 190 }
    - { ja: 1カップ, en: 1 cup, grams: 75 }

raw-sweet-potato:
  ja: さつまいも（生）
  reading: さつまいも なま
  en: Sweet potato (raw)
  mext: '02045'
  per100g: { kcal: 127, proteinG: 0.9, fatG: 0.5, carbG: 33.1, saltG: 0.1 }
  more: { fibreG: 2.8, netCarbG: 30.3, alcoholG: 0, vegetablesG: 0, calciumMg: 40, ironMg: 0.5 }
  portions:
    - { ja: 1本, en: 1 potato, grams: 220, usual: true }
    - { ja: 5cm, en: 5 cm, grams: 70 }

yuzu-peel:
  ja: ゆずの皮
  reading: ゆずのかわ
  en: Yuzu peel
  also: [柚子の皮, ゆず皮]
  mext: '07142'
  per100g: { kcal: 50, proteinG: 1.2, fatG: 0.5, carbG: 14.2, saltG: 0 }
  more: { fibreG: 6.9, netCarbG: 7.3, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 0.3 }
  portions:
    - { ja: 1かけ, en: 1 sliver, grams: 1, usual: true }
    - { ja: 1個分, en: Peel of 1, grams: 15 }

mugwort:
  ja: よもぎ
  en: Mugwort
  also: [フーチバー]
  mext: '06301'
  per100g: { kcal: 43, proteinG: 5.2, fatG: 0.3, carbG: 8.7, saltG: 0 }
  more: { fibreG: 7.8, netCarbG: 0.9, alcoholG: 0, vegetablesG: 100, calciumMg: 180, ironMg: 4.3 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 10, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 80 }

ginger-juice:
  ja: しょうが汁
  reading: しょうがじる
  en: Ginger juice
  also: [しょうがの絞り汁, しょうがのしぼり汁, 生姜汁]
  mext: '06366'
  per100g: { kcal: 17, proteinG: 0.4, fatG: 0.3, carbG: 3.5, saltG: 0 }
  more: { fibreG: 0.3, netCarbG: 3.2, alcoholG: 0, vegetablesG: 100, calciumMg: 2, ironMg: 0.2 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }

perilla-seeds:
  ja: えごまの実
  reading: えごまのみ
  en: Perilla seeds
  also: [じゅうねん, えごま]
  mext: '05004'
  per100g: { kcal: 523, proteinG: 17.7, fatG: 43.4, carbG: 29.4, saltG: 0 }
  more: { fibreG: 20.8, netCarbG: 8.6, alcoholG: 0, vegetablesG: 0, calciumMg: 390, ironMg: 16 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 8, usual: true }

raw-sea-bream:
  ja: 鯛（切り身・生）
  reading: たい きりみ なま
  en: Sea bream (raw)
  mext: '10192'
  per100g: { kcal: 129, proteinG: 20.6, fatG: 5.8, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 400 }

rice-vinegar:
  ja: 米酢
  reading: こめず
  en: Rice vinegar
  mext: '17016'
  per100g: { kcal: 46, proteinG: 0.2, fatG: 0, carbG: 7.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 7.4, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 200 }

sushi-vinegar:
  ja: すし酢
  reading: すしず
  en: Sushi vinegar
  also: [寿司酢, 合わせ酢]
  mext: '17101'
  per100g: { kcal: 150, proteinG: 0.1, fatG: 0, carbG: 34.9, saltG: 6.5 }
  more: { fibreG: 0, netCarbG: 34.9, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

tamari:
  ja: たまりしょうゆ
  en: Tamari
  also: [たまり醤油]
  mext: '17009'
  per100g: { kcal: 111, proteinG: 11.8, fatG: 0, carbG: 15.9, saltG: 13 }
  more: { fibreG: 0, netCarbG: 15.9, alcoholG: 0, vegetablesG: 0, calciumMg: 40, ironMg: 2.7 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }

strong-mentsuyu:
  ja: めんつゆ（3倍濃縮）
  reading: めんつゆ さんばいのうしゅく
  en: Noodle soup base (triple strength)
  mext: '17030'
  per100g: { kcal: 98, proteinG: 4.5, fatG: 0, carbG: 20, saltG: 9.9 }
  more: { netCarbG: 20, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

double-mentsuyu:
  ja: めんつゆ（2倍濃縮）
  reading: めんつゆ にばいのうしゅく
  en: Noodle soup base (double strength)
  mext: '17141'
  per100g: { kcal: 71, proteinG: 3.4, fatG: 0, carbG: 14.4, saltG: 6.6 }
  more: { netCarbG: 14.4, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 17, usual: true }

barley-miso:
  ja: 麦みそ
  reading: むぎみそ
  en: Barley miso
  also: [麦味噌]
  mext: '17047'
  per100g: { kcal: 184, proteinG: 9.7, fatG: 4.3, carbG: 30, saltG: 10.7 }
  more: { fibreG: 6.3, netCarbG: 23.7, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 230 }

soft-brown-sugar:
  ja: 三温糖
  reading: さんおんとう
  en: Soft brown sugar
  also: [きび砂糖]
  mext: '03004'
  per100g: { kcal: 390, proteinG: 0, fatG: 0, carbG: 99, saltG: 0 }
  more: { fibreG: 0, netCarbG: 99, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 3, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

coarse-sugar:
  ja: ざらめ
  en: Coarse sugar
  also: [ざらめ糖, 中ざら糖, 中双糖]
  mext: '03007'
  per100g: { kcal: 393, proteinG: 0, fatG: 0, carbG: 100, saltG: 0 }
  more: { fibreG: 0, netCarbG: 100, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 200 }

starch-syrup:
  ja: 水あめ
  reading: みずあめ
  en: Starch syrup
  also: [水飴]
  mext: '03024'
  per100g: { kcal: 342, proteinG: 0, fatG: 0, carbG: 85, saltG: 0 }
  more: { fibreG: 0, netCarbG: 85, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }

bonito-dashi:
  ja: かつおだし
  en: Bonito stock
  also: [かつおだし汁]
  mext: '17019'
  per100g: { kcal: 2, proteinG: 0.4, fatG: 0, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

kelp-dashi:
  ja: 昆布だし
  reading: こんぶだし
  en: Kombu stock
  also: [昆布だし汁]
  mext: '17020'
  per100g: { kcal: 4, proteinG: 0.1, fatG: 0, carbG: 0.9, saltG: 0.2 }
  more: { netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

niboshi-dashi:
  ja: 煮干しだし
  reading: にぼしだし
  en: Niboshi stock
  also: [いりこだし, 煮干しのだし汁]
  mext: '17023'
  per100g: { kcal: 1, proteinG: 0.1, fatG: 0.1, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

shiitake-dashi:
  ja: しいたけの戻し汁
  reading: しいたけのもどしじる
  en: Shiitake stock
  also: [しいたけだし, 椎茸の戻し汁, 干ししいたけの戻し汁, しいたけもどし汁]
  mext: '17022'
  per100g: { kcal: 4, proteinG: 0.1, fatG: 0, carbG: 0.9, saltG: 0 }
  more: { netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

boiled-chicken-thigh:
  ja: 鶏もも肉（皮つき・ゆで）
  reading: とりももにく かわつき ゆで
  en: Chicken thigh (with skin, boiled)
  also: [鶏もも（ゆで）]
  mext: '11223'
  per100g: { kcal: 216, proteinG: 22, fatG: 15.2, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 1 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 70, usual: true }
    - { ja: 1枚, en: 1 thigh, grams: 175 }

boiled-pork-loin:
  ja: 豚ロース肉（ゆで）
  reading: ぶたろーすにく ゆで
  en: Pork loin (boiled)
  mext: '11125'
  per100g: { kcal: 299, proteinG: 23.9, fatG: 24.1, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.4 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 77, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 19 }

grilled-pork-belly:
  ja: 豚バラ肉（焼き）
  reading: ぶたばらにく やき
  en: Pork belly (grilled)
  also: [豚バラ（焼いたもの）]
  mext: '11277'
  per100g: { kcal: 444, proteinG: 19.6, fatG: 43.9, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.7 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 74, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 15 }

boiled-chicken-breast:
  ja: 鶏むね肉（皮なし・ゆで）
  reading: とりむねにく かわなし ゆで
  en: Chicken breast (skinless, boiled)
  also: [鶏むね（ゆで）]
  recipe:
    ingredientsG: { chicken-breast: 230 }
    cookedG: 170
  portions:
    - { ja: 1人前, en: 1 serving, grams: 75, usual: true }
    - { ja: 1枚, en: 1 breast, grams: 170 }
    - { ja: 1切れ, en: 1 slice, grams: 18 }
