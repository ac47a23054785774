# Rice, bread, noodles, cereals and flours.

rice:
  ja: ごはん
  en: Rice
  also:
    [
      ご飯,
      御飯,
      白ごはん,
      白ご飯,
      しろごはん,
      白米,
      はくまい,
      白飯,
      ライス,
      めし,
      米,
      こめ,
      お米,
      white rice,
      steamed rice,
      cooked rice,
      gohan,
      白いごはん,
      銀シャリ,
    ]
  keywords: [半ライス, コシヒカリ]
  products: [サトウのごはん]
  staple: true
  mext: '01088'
  per100g: { kcal: 156, proteinG: 2.5, fatG: 0.3, carbG: 37.1, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 35.6, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 小盛り, en: Small serving, grams: 100 }
    - { ja: 大盛り, en: Large serving, grams: 200 }
    - { ja: 丼1杯, en: 1 donburi bowl, grams: 250 }
    - { ja: 1パック, en: 1 pack, grams: 200 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

brown-rice:
  ja: 玄米ごはん
  reading: げんまいごはん
  en: Brown rice
  also: [玄米, げんまい, 玄米ご飯]
  mext: '01085'
  per100g: { kcal: 152, proteinG: 2.8, fatG: 1, carbG: 35.6, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 34.2, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.6 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 小盛り, en: Small serving, grams: 100 }
    - { ja: 大盛り, en: Large serving, grams: 200 }
    - { ja: 1パック, en: 1 pack, grams: 160 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

sprouted-brown-rice:
  ja: 発芽玄米ごはん
  reading: はつがげんまいごはん
  en: Sprouted brown rice
  also: [発芽玄米]
  mext: '01155'
  per100g: { kcal: 161, proteinG: 3, fatG: 1.4, carbG: 35, saltG: 0 }
  more: { fibreG: 1.8, netCarbG: 33.2, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.4 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 小盛り, en: Small serving, grams: 100 }
    - { ja: 1パック, en: 1 pack, grams: 160 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

rice-porridge:
  ja: おかゆ
  en: Rice porridge
  also: [お粥, 粥, かゆ, 白がゆ, 全がゆ, okayu, congee]
  keywords: [梅粥]
  mext: '01093'
  per100g: { kcal: 65, proteinG: 1.1, fatG: 0.1, carbG: 15.7, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 15.6, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 200, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 250 }
    - { ja: 1カップ, en: 1 cup, grams: 210 }

sticky-rice:
  ja: もち米ごはん
  reading: もちごめごはん
  en: Sticky rice
  also: [白おこわ, おこわ]
  mext: '01154'
  per100g: { kcal: 188, proteinG: 3.5, fatG: 0.5, carbG: 43.9, saltG: 0 }
  more: { fibreG: 0.4, netCarbG: 43.5, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.1 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 1合分, en: '1 go, cooked', grams: 290 }
    - { ja: 1カップ, en: 1 cup, grams: 150 }

sekihan:
  ja: 赤飯
  reading: せきはん
  en: Red bean rice
  also: [お赤飯, おせきはん, sekihan]
  mext: '01118'
  per100g: { kcal: 186, proteinG: 4.3, fatG: 0.6, carbG: 41.9, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 40.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.4 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: おにぎり1個, en: 1 rice ball, grams: 110 }
    - { ja: 1合分, en: '1 go, cooked', grams: 290 }
    - { ja: 1カップ, en: 1 cup, grams: 150 }
    - { ja: 1パック, en: 1 pack, grams: 160 }

grilled-onigiri:
  ja: 焼きおにぎり
  reading: やきおにぎり
  en: Grilled rice ball
  also: [yaki onigiri]
  mext: '01112'
  per100g: { kcal: 166, proteinG: 3.1, fatG: 0.3, carbG: 39.5, saltG: 1 }
  more: { fibreG: 0.4, netCarbG: 39.1, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }
    - { ja: 小1個, en: 1 small, grams: 50 }

mochi:
  ja: もち
  en: Mochi
  also: [餅, お餅, おもち, 切り餅, きりもち, rice cake, 角餅]
  mext: '01117'
  per100g: { kcal: 223, proteinG: 4, fatG: 0.6, carbG: 50.8, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 50.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 切り餅1個, en: 1 block, grams: 50, usual: true }
    - { ja: 丸餅1個, en: 1 round cake, grams: 35 }

bread:
  ja: 食パン
  reading: しょくぱん
  en: White bread
  also: [パン, bread, sliced bread, 山型パン, shokupan]
  keywords: [4枚切り, 5枚切り, 6枚切り, 8枚切り]
  products: [超熟, ちょうじゅく, 本仕込, ダブルソフト, ロイヤルブレッド, 超芳醇, 金の食パン]
  staple: true
  mext: '01026'
  per100g: { kcal: 248, proteinG: 8.9, fatG: 4.1, carbG: 46.4, saltG: 1.2 }
  more: { fibreG: 4.2, netCarbG: 42.2, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.5 }
  portions:
    - { ja: 6枚切り1枚, en: 1 slice (6 per loaf), grams: 60, usual: true }
    - { ja: 8枚切り1枚, en: 1 slice (8 per loaf), grams: 45 }
    - { ja: 5枚切り1枚, en: 1 slice (5 per loaf), grams: 72 }
    - { ja: 4枚切り1枚, en: 1 slice (4 per loaf), grams: 90 }
    - { ja: 1斤, en: 1 loaf, grams: 360 }
    - { ja: 10枚切り1枚, en: 1 slice (10 per loaf), grams: 36 }
    - { ja: 1袋（6枚）, en: 1 bag (6 slices), grams: 360 }

toast:
  ja: トースト
  en: Toast
  keywords: [食パン, しょくぱん, bread]
  mext: '01174'
  per100g: { kcal: 269, proteinG: 9.7, fatG: 4.5, carbG: 50.6, saltG: 1.3 }
  more: { fibreG: 4.6, netCarbG: 46, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.5 }
  portions:
    - { ja: 6枚切り1枚, en: 1 slice (6 per loaf), grams: 55, usual: true }
    - { ja: 8枚切り1枚, en: 1 slice (8 per loaf), grams: 41 }
    - { ja: 5枚切り1枚, en: 1 slice (5 per loaf), grams: 66 }
    - { ja: 4枚切り1枚, en: 1 slice (4 per loaf), grams: 83 }

bread-roll:
  ja: ロールパン
  en: Bread roll
  also: [バターロール, butter roll]
  keywords: [白パン, ちぎりパン, 黒糖パン, dinner roll, 丸パン, テーブルロール]
  products: [ネオバターロール]
  mext: '01034'
  per100g: { kcal: 309, proteinG: 10.1, fatG: 9, carbG: 48.6, saltG: 1.2 }
  more: { fibreG: 2, netCarbG: 46.6, alcoholG: 0, vegetablesG: 0, calciumMg: 44, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 roll, grams: 30, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 180 }

baguette:
  ja: フランスパン
  en: Baguette
  also: [バゲット, バケット, French bread, カンパーニュ]
  mext: '01031'
  per100g: { kcal: 289, proteinG: 9.4, fatG: 1.3, carbG: 57.5, saltG: 1.6 }
  more: { fibreG: 2.7, netCarbG: 54.8, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.9 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 30, usual: true }
    - { ja: 1本, en: 1 loaf, grams: 250 }
    - { ja: 10cm, en: 10 cm, grams: 50 }

croissant:
  ja: クロワッサン
  en: Croissant
  keywords: [パン]
  mext: '01209'
  per100g: { kcal: 406, proteinG: 6.5, fatG: 20.4, carbG: 51.5, saltG: 1.4 }
  more: { fibreG: 1.9, netCarbG: 49.6, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }
    - { ja: ミニ1個, en: 1 mini, grams: 20 }

bagel:
  ja: ベーグル
  en: Bagel
  keywords: [パン]
  mext: '01148'
  per100g: { kcal: 270, proteinG: 9.6, fatG: 2, carbG: 54.6, saltG: 1.2 }
  more: { fibreG: 2.5, netCarbG: 52.1, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 1.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

rye-bread:
  ja: ライ麦パン
  reading: らいむぎぱん
  en: Rye bread
  mext: '01032'
  per100g: { kcal: 252, proteinG: 8.4, fatG: 2.2, carbG: 52.7, saltG: 1.2 }
  more: { fibreG: 5.6, netCarbG: 47.1, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 1.4 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 60, usual: true }
    - { ja: 1斤, en: 1 loaf, grams: 360 }

wholemeal-bread:
  ja: 全粒粉パン
  reading: ぜんりゅうふんぱん
  en: Whole wheat bread
  also: [wholemeal bread]
  products: [ベースブレッド, base bread]
  mext: '01208'
  per100g: { kcal: 251, proteinG: 7.9, fatG: 5.7, carbG: 45.5, saltG: 1 }
  more: { fibreG: 4.5, netCarbG: 41, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 1.3 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 60, usual: true }
    - { ja: 1斤, en: 1 loaf, grams: 360 }

raisin-bread:
  ja: レーズンパン
  en: Raisin bread
  also: [ぶどうパン, レーズンロール]
  mext: '01033'
  per100g: { kcal: 263, proteinG: 8.2, fatG: 3.5, carbG: 51.1, saltG: 1 }
  more: { fibreG: 2.2, netCarbG: 48.9, alcoholG: 0, vegetablesG: 0, calciumMg: 32, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 roll, grams: 35, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 60 }

walnut-bread:
  ja: くるみパン
  en: Walnut bread
  mext: '01210'
  per100g: { kcal: 292, proteinG: 8.2, fatG: 12.6, carbG: 38.7, saltG: 0.8 }
  more: { fibreG: 2.4, netCarbG: 36.3, alcoholG: 0, vegetablesG: 0, calciumMg: 35, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 roll, grams: 70, usual: true }

koppepan:
  ja: コッペパン
  en: Hot dog bun
  also: [koppepan, コッペ]
  mext: '01028'
  per100g: { kcal: 273, proteinG: 9.2, fatG: 3.8, carbG: 54.7, saltG: 1 }
  more: { fibreG: 3.9, netCarbG: 50.8, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

burger-bun:
  ja: バンズ
  en: Burger bun
  mext: '01213'
  per100g: { kcal: 274, proteinG: 10.4, fatG: 4.8, carbG: 50.6, saltG: 1.2 }
  more: { fibreG: 4.2, netCarbG: 46.4, alcoholG: 0, vegetablesG: 0, calciumMg: 29, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

english-muffin:
  ja: イングリッシュマフィン
  en: English muffin
  keywords: [パン, crumpet]
  mext: '01036'
  per100g: { kcal: 224, proteinG: 8.1, fatG: 3.6, carbG: 40.8, saltG: 1.2 }
  more: { fibreG: 1.2, netCarbG: 39.6, alcoholG: 0, vegetablesG: 0, calciumMg: 53, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 65, usual: true }

naan:
  ja: ナン
  en: Naan
  mext: '01037'
  per100g: { kcal: 257, proteinG: 10.3, fatG: 3.4, carbG: 47.6, saltG: 1.3 }
  more: { fibreG: 2, netCarbG: 45.6, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 100, usual: true }
    - { ja: 大1枚, en: 1 large, grams: 160 }

oatmeal:
  ja: オートミール
  en: Oatmeal (dry)
  also: [オーツ麦, oatmeal, oats, rolled oats]
  products: [クエーカー, quaker oats]
  mext: '01004'
  per100g: { kcal: 350, proteinG: 13.7, fatG: 5.7, carbG: 69.1, saltG: 0 }
  more: { fibreG: 9.4, netCarbG: 59.7, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 3.9 }
  raw: true
  portions:
    - { ja: 1食, en: 1 serving, grams: 30, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 6 }
    - { ja: 1カップ, en: 1 cup, grams: 80 }
    - { ja: 1杯分, en: Enough for 1 bowl, grams: 40 }

cornflakes:
  ja: コーンフレーク
  en: Cornflakes
  also: [シリアル, cereal]
  products: [コーンフロスティ, シスコーン, チョコワ, ココくん]
  mext: '01137'
  per100g: { kcal: 380, proteinG: 7.8, fatG: 1.7, carbG: 83.6, saltG: 2.1 }
  more: { fibreG: 2.4, netCarbG: 81.2, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.9 }
  portions:
    - { ja: 1食, en: 1 serving, grams: 40, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 25 }

udon-noodles:
  ja: うどん（ゆで麺）
  reading: うどん ゆでめん
  en: Udon noodles (boiled)
  also: [ゆでうどん, 冷凍うどん, うどん玉, plain udon]
  mext: '01039'
  per100g: { kcal: 95, proteinG: 2.6, fatG: 0.4, carbG: 21.6, saltG: 0.3 }
  more: { fibreG: 1.3, netCarbG: 20.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.2 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 200, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }

soba-noodles:
  ja: そば（ゆで麺）
  reading: そば ゆでめん
  en: Soba noodles (boiled)
  also: [ゆでそば, buckwheat noodles]
  keywords: [蕎麦]
  mext: '01128'
  per100g: { kcal: 130, proteinG: 4.8, fatG: 1, carbG: 26, saltG: 0 }
  more: { fibreG: 2.9, netCarbG: 23.1, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.8 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 170, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 170 }

somen-noodles:
  ja: そうめん（ゆで麺）
  reading: そうめん ゆでめん
  en: Somen noodles (boiled)
  keywords: [素麺]
  mext: '01044'
  per100g: { kcal: 114, proteinG: 3.5, fatG: 0.4, carbG: 25.8, saltG: 0.2 }
  more: { fibreG: 0.9, netCarbG: 24.9, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.2 }
  portions:
    - { ja: 2束分, en: 2 bundles, grams: 270, usual: true }
    - { ja: 1束分, en: 1 bundle, grams: 135 }

chinese-noodles:
  ja: 中華麺（ゆで）
  reading: ちゅうかめん ゆで
  en: Chinese noodles (boiled)
  also: [中華麺, ちゅうかめん, 替え玉, かえだま]
  mext: '01048'
  per100g: { kcal: 133, proteinG: 4.9, fatG: 0.6, carbG: 29.2, saltG: 0.2 }
  more: { fibreG: 2.8, netCarbG: 26.4, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.3 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 220, usual: true }

steamed-noodles:
  ja: 蒸し中華麺
  reading: むしちゅうかめん
  en: Chinese noodles (steamed)
  also: [焼きそば麺, やきそばめん]
  mext: '01049'
  per100g: { kcal: 162, proteinG: 4.9, fatG: 1.7, carbG: 35.6, saltG: 0.3 }
  more: { fibreG: 3.1, netCarbG: 32.5, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.4 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 150, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 150 }

pasta:
  ja: スパゲッティ（ゆで）
  en: Spaghetti (boiled)
  also: [スパゲッティ, パスタ, spaghetti, pasta]
  keywords: [penne, rigatoni, fettuccine, linguine, fusilli]
  mext: '01064'
  per100g: { kcal: 150, proteinG: 5.8, fatG: 0.9, carbG: 32.2, saltG: 1.2 }
  more: { fibreG: 3, netCarbG: 29.2, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.7 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 220, usual: true }
    - { ja: 大盛り, en: Large serving, grams: 330 }
    - { ja: 1束分, en: '1 bundle, boiled', grams: 220 }
    - { ja: 1カップ, en: 1 cup, grams: 120 }

dry-pasta:
  ja: スパゲッティ（乾麺）
  reading: すぱげってぃ かんめん
  en: Spaghetti (dry)
  also: [dry pasta, 乾燥パスタ, uncooked pasta, uncooked spaghetti]
  keywords: [パスタ, pasta]
  mext: '01063'
  per100g: { kcal: 347, proteinG: 12.9, fatG: 1.8, carbG: 73.1, saltG: 0 }
  more: { fibreG: 5.4, netCarbG: 67.7, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 1.4 }
  portions:
    - { ja: 1束, en: 1 bundle, grams: 100, usual: true }
    - { ja: 1人前, en: 1 serving, grams: 100 }
    - { ja: 1袋, en: 1 bag, grams: 500 }

rice-vermicelli:
  ja: ビーフン（乾）
  reading: びーふん かん
  en: Rice vermicelli (dry)
  mext: '01115'
  per100g: { kcal: 360, proteinG: 7, fatG: 1.6, carbG: 79.9, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 79, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.7 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 150 }

harusame:
  ja: 春雨（ゆで）
  reading: はるさめ ゆで
  en: Glass noodles (boiled)
  also: [春雨, はるさめ, harusame]
  mext: '02062'
  per100g: { kcal: 76, proteinG: 0, fatG: 0, carbG: 19.9, saltG: 0 }
  more: { fibreG: 0.8, netCarbG: 19.1, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.1 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }

cup-ramen:
  ja: カップラーメン
  en: Cup noodles
  also: [カップ麺, かっぷめん, カップヌードル, cup ramen]
  products:
    [
      シーフードヌードル,
      カレーヌードル,
      カップスター,
      ブタメン,
      ホームラン軒,
      cup o noodles,
      蒙古タンメン中本,
    ]
  mext: '01191'
  per100g: { kcal: 417, proteinG: 10, fatG: 19.1, carbG: 54.6, saltG: 6.3 }
  more: { fibreG: 6.1, netCarbG: 48.5, alcoholG: 0, vegetablesG: 0, calciumMg: 200, ironMg: 0.8 }
  portions:
    - { ja: 1個（調理前）, en: '1 cup, before water', grams: 78, usual: true }
    - { ja: 大1個（調理前）, en: '1 large cup, before water', grams: 100 }

cup-yakisoba:
  ja: カップ焼きそば
  reading: かっぷやきそば
  en: Instant yakisoba
  also: [インスタント焼きそば]
  products: [ペヤング, UFO, ユーフォー, 一平ちゃん, ごつ盛り, 焼きそば弁当, バゴーン, peyoung]
  mext: '01060'
  per100g: { kcal: 418, proteinG: 8.2, fatG: 18.6, carbG: 57.5, saltG: 3.8 }
  more: { fibreG: 5.7, netCarbG: 51.8, alcoholG: 0, vegetablesG: 0, calciumMg: 180, ironMg: 1 }
  portions:
    - { ja: 1個（調理前）, en: '1 pack, before water', grams: 120, usual: true }

cup-udon:
  ja: カップうどん
  en: Instant udon
  also: [カップそば]
  products: [どん兵衛, どんべえ, 赤いきつね, 緑のたぬき, みどりのたぬき, ごんぶと]
  mext: '01062'
  per100g: { kcal: 437, proteinG: 10.9, fatG: 19.8, carbG: 56.1, saltG: 6.7 }
  more: { fibreG: 6, netCarbG: 50.1, alcoholG: 0, vegetablesG: 0, calciumMg: 170, ironMg: 1.3 }
  portions:
    - { ja: 1個（調理前）, en: '1 cup, before water', grams: 95, usual: true }

instant-ramen:
  ja: インスタントラーメン
  en: Instant ramen
  also: [袋麺, ふくろめん, 袋ラーメン, 即席ラーメン, 即席麺, そくせきめん, instant noodles]
  products:
    [
      サッポロ一番,
      さっぽろいちばん,
      チキンラーメン,
      辛ラーメン,
      しんらーめん,
      マルちゃん正麺,
      ラ王,
      チャルメラ,
      出前一丁,
      うまかっちゃん,
      中華三昧,
      ブルダック,
      ノグリ,
      shin ramyun,
      buldak,
      top ramen,
      indomie,
    ]
  mext: '01057'
  per100g: { kcal: 439, proteinG: 10.1, fatG: 19.1, carbG: 61.4, saltG: 5.6 }
  more: { fibreG: 2.4, netCarbG: 59, alcoholG: 0, vegetablesG: 0, calciumMg: 230, ironMg: 0.9 }
  portions:
    - { ja: 1袋（調理前）, en: '1 packet, dry', grams: 100, usual: true }

flour:
  ja: 小麦粉
  reading: こむぎこ
  en: Wheat flour
  also: [薄力粉, はくりきこ, flour]
  mext: '01015'
  per100g: { kcal: 349, proteinG: 8.3, fatG: 1.5, carbG: 75.8, saltG: 0 }
  more: { fibreG: 2.5, netCarbG: 73.3, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 110 }
    - { ja: 1袋, en: 1 bag, grams: 1000 }

potato-starch:
  ja: 片栗粉
  reading: かたくりこ
  en: Potato starch
  mext: '02034'
  per100g: { kcal: 338, proteinG: 0.1, fatG: 0.1, carbG: 81.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 81.6, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 3 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

panko:
  ja: パン粉
  reading: ぱんこ
  en: Panko breadcrumbs
  mext: '01079'
  per100g: { kcal: 349, proteinG: 14.9, fatG: 4.1, carbG: 67.4, saltG: 1.4 }
  more: { fibreG: 6.5, netCarbG: 60.9, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 1.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 3, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 40 }

gyoza-wrapper:
  ja: 餃子の皮
  reading: ぎょうざのかわ
  en: Gyoza wrapper
  mext: '01074'
  per100g: { kcal: 275, proteinG: 9.3, fatG: 1.4, carbG: 57, saltG: 0 }
  more: { fibreG: 2.2, netCarbG: 54.8, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 wrapper, grams: 6, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 150 }

pizza-crust:
  ja: ピザ生地
  reading: ぴざきじ
  en: Pizza crust
  also: [ピザクラスト]
  mext: '01076'
  per100g: { kcal: 265, proteinG: 9.1, fatG: 3, carbG: 51.1, saltG: 1.3 }
  more: { fibreG: 2.3, netCarbG: 48.8, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 crust, grams: 100, usual: true }

rice-paper:
  ja: ライスペーパー
  en: Rice paper
  mext: '01169'
  per100g: { kcal: 339, proteinG: 0.5, fatG: 0.3, carbG: 84.3, saltG: 1.7 }
  more: { fibreG: 0.8, netCarbG: 83.5, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 1.2 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 9, usual: true }

multigrain-rice:
  ja: 雑穀米
  reading: ざっこくまい
  en: Multigrain rice
  also:
    [
      雑穀ごはん,
      雑穀ご飯,
      ざっこくごはん,
      五穀米,
      ごこくまい,
      十六穀米,
      じゅうろっこくまい,
      zakkokumai,
      五穀ごはん,
      十六穀ごはん,
    ]
  recipe:
    ingredientsG: { rice: 125, cooked-barley: 10, black-rice: 8, millet: 3 }
    waterG: 4
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 小盛り, en: Small serving, grams: 100 }
    - { ja: 大盛り, en: Large serving, grams: 200 }
    - { ja: 1パック, en: 1 pack, grams: 160 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

barley-rice:
  ja: 麦ごはん（押し麦・もち麦）
  reading: むぎごはん
  en: Rice with barley
  also:
    [
      麦ご飯,
      麦飯,
      むぎめし,
      麦ごはん,
      もち麦ごはん,
      もち麦ご飯,
      もちむぎごはん,
      もち麦,
      もちむぎ,
      mugi gohan,
    ]
  recipe:
    ingredientsG: { rice: 105, cooked-barley: 45 }
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 小盛り, en: Small serving, grams: 100 }
    - { ja: 大盛り, en: Large serving, grams: 200 }
    - { ja: 1パック, en: 1 pack, grams: 160 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

cooked-barley:
  ja: 押し麦（炊いたもの）
  reading: おしむぎ
  en: Barley (cooked)
  also: [押し麦, 押麦, 大麦, おおむぎ, barley]
  mext: '01170'
  per100g: { kcal: 118, proteinG: 2.2, fatG: 0.5, carbG: 28.5, saltG: 0 }
  more: { fibreG: 4.2, netCarbG: 24.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.4 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 30, usual: true }

black-rice:
  ja: 黒米ごはん
  reading: くろまいごはん
  en: Black rice
  also: [黒米, 古代米, こだいまい]
  mext: '01184'
  per100g: { kcal: 150, proteinG: 3.6, fatG: 1.4, carbG: 32.2, saltG: 0 }
  more: { fibreG: 3.3, netCarbG: 28.9, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.4 }
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 160 }
    - { ja: 1合分, en: '1 go, cooked', grams: 330 }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

millet:
  ja: きび（乾）
  reading: きび
  en: Millet (dry)
  also: [もちきび, millet]
  mext: '01011'
  per100g: { kcal: 353, proteinG: 11.3, fatG: 3.3, carbG: 70.9, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 69.3, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 2.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }

long-grain-rice:
  ja: タイ米ごはん
  reading: たいまいごはん
  en: Long-grain rice
  also: [タイ米, ジャスミンライス, インディカ米, バスマティライス, jasmine rice, basmati rice]
  mext: '01168'
  per100g: { kcal: 184, proteinG: 3.8, fatG: 0.4, carbG: 41.5, saltG: 0 }
  more: { fibreG: 0.4, netCarbG: 41.1, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.2 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 200, usual: true }
    - { ja: 1合分, en: '1 go, cooked', grams: 340 }
    - { ja: 1カップ, en: 1 cup, grams: 135 }

kiritanpo:
  ja: きりたんぽ
  en: Kiritanpo
  mext: '01113'
  per100g: { kcal: 200, proteinG: 3.2, fatG: 0.4, carbG: 46.2, saltG: 0 }
  more: { fibreG: 0.4, netCarbG: 45.8, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.1 }
  portions:
    - { ja: 1本, en: 1 stick, grams: 80, usual: true }

granola:
  ja: グラノーラ
  en: Granola
  also: [グラノラ]
  keywords: [フルーツグラノーラ, シリアル, ミューズリー]
  products: [フルグラ, ごろグラ, frugra]
  fndds: '57227000'
  per100g: { kcal: 420, proteinG: 9.82, fatG: 13.01, carbG: 67.35, saltG: 0.41 }
  more: { fibreG: 7.4, netCarbG: 59.95, alcoholG: 0, vegetablesG: 0, calciumMg: 51, ironMg: 3.07 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 50, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }
    - { ja: 1カップ, en: 1 cup, grams: 90 }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

bran-flakes:
  ja: ブランフレーク
  en: Bran flakes
  also: [ブランシリアル]
  products: [オールブラン, 玄米フレーク]
  fndds: '57207000'
  per100g: { kcal: 361, proteinG: 9.65, fatG: 2.42, carbG: 75.03, saltG: 1.49 }
  more: { fibreG: 20.5, netCarbG: 54.53, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 28.1 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 40, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 35 }

rich-bread:
  ja: 生食パン
  reading: なましょくぱん
  en: Rich milk bread
  also: [高級食パン, こうきゅうしょくぱん, ミルクパン]
  mext: '01207'
  per100g: { kcal: 256, proteinG: 7.8, fatG: 6, carbG: 45.6, saltG: 1 }
  more: { fibreG: 1.7, netCarbG: 43.9, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 0.6 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 70, usual: true }
    - { ja: 1斤, en: 1 loaf, grams: 420 }

rice-flour-bread:
  ja: 米粉パン
  reading: こめこぱん
  en: Rice flour bread
  mext: '01211'
  per100g: { kcal: 247, proteinG: 10.7, fatG: 5.1, carbG: 41.6, saltG: 1.1 }
  more: { fibreG: 0.7, netCarbG: 40.9, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 60, usual: true }
    - { ja: 1斤, en: 1 loaf, grams: 360 }

crustless-bread:
  ja: サンドイッチ用食パン
  reading: さんどいっちようしょくぱん
  en: Crustless bread
  also: [耳なし食パン]
  mext: '01175'
  per100g: { kcal: 226, proteinG: 8.2, fatG: 3.7, carbG: 42.6, saltG: 1.1 }
  more: { fibreG: 3.8, netCarbG: 38.8, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.4 }
  portions:
    - { ja: 2枚, en: 2 slices, grams: 36, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 18 }

tortilla:
  ja: トルティーヤ
  en: Flour tortilla
  also: [tortilla]
  fndds: '52215200'
  per100g: { kcal: 306, proteinG: 8.2, fatG: 7.99, carbG: 49.38, saltG: 1.78 }
  more: { fibreG: 3.5, netCarbG: 45.88, alcoholG: 0, vegetablesG: 0, calciumMg: 146, ironMg: 3.63 }
  portions:
    - { ja: 1枚, en: 1 tortilla, grams: 40, usual: true }

pita:
  ja: ピタパン
  en: Pita bread
  also: [ピタ, pita]
  fndds: '51109100'
  per100g: { kcal: 275, proteinG: 9.1, fatG: 1.2, carbG: 55.7, saltG: 1.36 }
  more: { fibreG: 2.2, netCarbG: 53.5, alcoholG: 0, vegetablesG: 0, calciumMg: 86, ironMg: 2.62 }
  portions:
    - { ja: 1枚, en: 1 pita, grams: 60, usual: true }

okinawa-noodles:
  ja: 沖縄そば（ゆで麺）
  reading: おきなわそばゆでめん
  en: Okinawa noodles (boiled)
  mext: '01053'
  per100g: { kcal: 132, proteinG: 5.2, fatG: 0.8, carbG: 28, saltG: 0.4 }
  more: { fibreG: 1.5, netCarbG: 26.5, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.4 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 200, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }

reimen-noodles:
  ja: 冷麺（生麺）
  reading: れいめんなまめん
  en: Naengmyeon noodles (uncooked)
  mext: '01150'
  per100g: { kcal: 249, proteinG: 3.9, fatG: 0.7, carbG: 57.6, saltG: 1.3 }
  more: { fibreG: 1.1, netCarbG: 56.5, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.3 }
  portions:
    - { ja: 1玉, en: 1 portion, grams: 150, usual: true }

rice-noodles:
  ja: 米粉麺
  reading: こめこめん
  en: Rice noodles
  also: [ライスヌードル]
  mext: '01160'
  per100g: { kcal: 252, proteinG: 3.6, fatG: 0.7, carbG: 58.4, saltG: 0.1 }
  more: { fibreG: 0.9, netCarbG: 57.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.1 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 120, usual: true }

fresh-pasta:
  ja: 生パスタ（ゆでる前）
  reading: なまぱすた
  en: Fresh pasta (uncooked)
  also: [生パスタ, フェットチーネ, fettuccine]
  mext: '01149'
  per100g: { kcal: 232, proteinG: 7.8, fatG: 1.9, carbG: 46.9, saltG: 1.2 }
  more: { fibreG: 1.5, netCarbG: 45.4, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.5 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 120, usual: true }

non-fried-cup-ramen:
  ja: カップラーメン（ノンフライ）
  en: Cup noodles (non-fried)
  also: [ノンフライ麺]
  products: [麺づくり, 麺職人, 凄麺]
  mext: '01061'
  per100g: { kcal: 314, proteinG: 9.2, fatG: 5.8, carbG: 62.6, saltG: 7.1 }
  more: { fibreG: 6.4, netCarbG: 56.2, alcoholG: 0, vegetablesG: 0, calciumMg: 48, ironMg: 1.2 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 85, usual: true }

fu:
  ja: 焼き麩
  reading: やきふ
  en: Dried wheat gluten (fu)
  also: [麩, お麩, おふ]
  mext: '01066'
  per100g: { kcal: 357, proteinG: 28.5, fatG: 2.7, carbG: 56.9, saltG: 0 }
  more: { fibreG: 3.7, netCarbG: 53.2, alcoholG: 0, vegetablesG: 0, calciumMg: 33, ironMg: 3.3 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 3, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 12 }

chikuwabu:
  ja: ちくわぶ
  en: Chikuwabu
  keywords: [おでん]
  mext: '01069'
  per100g: { kcal: 160, proteinG: 7.1, fatG: 1.2, carbG: 31.1, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 29.6, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 40, usual: true }
    - { ja: 1本, en: 1 whole, grams: 160 }

bread-flour:
  ja: 強力粉
  reading: きょうりきこ
  en: Bread flour
  mext: '01020'
  per100g: { kcal: 337, proteinG: 11.8, fatG: 1.5, carbG: 71.7, saltG: 0 }
  more: { fibreG: 2.7, netCarbG: 69, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 110 }
    - { ja: 1袋, en: 1 bag, grams: 1000 }

pancake-mix:
  ja: ホットケーキミックス
  en: Pancake mix
  mext: '01024'
  per100g: { kcal: 360, proteinG: 7.8, fatG: 4, carbG: 74.4, saltG: 1 }
  more: { fibreG: 1.8, netCarbG: 72.6, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.5 }
  portions:
    - { ja: 1枚分, en: For 1 pancake, grams: 50, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 150 }
    - { ja: 1カップ, en: 1 cup, grams: 110 }

rice-flour:
  ja: 米粉
  reading: こめこ
  en: Rice flour
  mext: '01158'
  per100g: { kcal: 356, proteinG: 6, fatG: 0.7, carbG: 81.9, saltG: 0 }
  more: { fibreG: 0.6, netCarbG: 81.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 120 }
    - { ja: 1袋, en: 1 bag, grams: 300 }

shiratama-flour:
  ja: 白玉粉
  reading: しらたまこ
  en: Glutinous rice flour
  mext: '01120'
  per100g: { kcal: 347, proteinG: 6.3, fatG: 1, carbG: 80, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 79.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 1.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 120 }
    - { ja: 1袋, en: 1 bag, grams: 300 }

tenkasu:
  ja: 天かす
  reading: てんかす
  en: Tempura crumbs
  also: [揚げ玉, あげだま, tenkasu]
  mext: '01172'
  per100g: { kcal: 588, proteinG: 4.3, fatG: 47.7, carbG: 37, saltG: 0.2 }
  more: { fibreG: 3.3, netCarbG: 33.7, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }

pie-crust:
  ja: パイ生地
  reading: ぱいきじ
  en: Puff pastry
  also: [パイシート]
  mext: '15079'
  per100g: { kcal: 373, proteinG: 5, fatG: 25.4, carbG: 36.4, saltG: 1 }
  more: { fibreG: 1.3, netCarbG: 35.1, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.3 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 75, usual: true }

spring-roll-wrapper:
  ja: 春巻きの皮
  reading: はるまきのかわ
  en: Spring roll wrapper
  mext: '01179'
  per100g: { kcal: 288, proteinG: 8.3, fatG: 1.6, carbG: 62.2, saltG: 1.1 }
  more: { fibreG: 4.5, netCarbG: 57.7, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.3 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 13, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 130 }

tapioca:
  ja: タピオカパール（ゆで）
  en: Tapioca pearls (boiled)
  mext: '02057'
  per100g: { kcal: 61, proteinG: 0, fatG: 0, carbG: 15.4, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 15.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.1 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 30, usual: true }

kuzukiri:
  ja: くずきり（ゆで）
  en: Kudzu noodles (boiled)
  also: [くずきり, 葛切り]
  mext: '02037'
  per100g: { kcal: 133, proteinG: 0.1, fatG: 0.1, carbG: 33.3, saltG: 0 }
  more: { fibreG: 0.8, netCarbG: 32.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.4 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 180 }

buckwheat-flour:
  ja: そば粉
  reading: そばこ
  en: Buckwheat flour
  also: [蕎麦粉]
  mext: '01122'
  per100g: { kcal: 339, proteinG: 12, fatG: 3.1, carbG: 69.6, saltG: 0 }
  more: { fibreG: 4.3, netCarbG: 65.3, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 2.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 120 }
    - { ja: 1袋, en: 1 bag, grams: 300 }

macaroni:
  ja: マカロニ（ゆで）
  en: Macaroni (boiled)
  also: [マカロニ, macaroni]
  recipe:
    ingredientsG: { pasta: 70 }
    cookedG: 70
  portions:
    - { ja: 1食分, en: 1 serving, grams: 70, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 120 }

oat-rings:
  ja: オーツ麦のリングシリアル
  reading: おーつむぎのりんぐしりある
  en: Oat ring cereal
  products: [cheerios]
  fndds: '57123000'
  per100g: { kcal: 374, proteinG: 12.42, fatG: 6.17, carbG: 67.92, saltG: 1.29 }
  more:
    { fibreG: 10.5, netCarbG: 57.42, alcoholG: 0, vegetablesG: 0, calciumMg: 368, ironMg: 30.87 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 25 }
