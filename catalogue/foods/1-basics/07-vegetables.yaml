# Vegetables and herbs. Raw unless the name says otherwise.

cabbage:
  ja: キャベツ
  en: Cabbage
  mext: '06061'
  per100g: { kcal: 23, proteinG: 1.2, fatG: 0.1, carbG: 5.2, saltG: 0 }
  more: { fibreG: 1.8, netCarbG: 3.4, alcoholG: 0, vegetablesG: 100, calciumMg: 42, ironMg: 0.3 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 50, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 250 }
    - { ja: 1玉, en: 1 head, grams: 1000 }
    - { ja: 1カップ, en: 1 cup, grams: 70 }
    - { ja: ひとつかみ, en: 1 handful, grams: 40 }

lettuce:
  ja: レタス
  en: Lettuce
  mext: '06312'
  per100g: { kcal: 11, proteinG: 0.6, fatG: 0.1, carbG: 2.8, saltG: 0 }
  more: { fibreG: 1.1, netCarbG: 1.7, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.3 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 30, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 80 }
    - { ja: 1玉, en: 1 head, grams: 320 }
    - { ja: 1カップ, en: 1 cup, grams: 35 }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

leaf-lettuce:
  ja: サニーレタス
  en: Red leaf lettuce
  keywords: [グリーンリーフ]
  mext: '06315'
  per100g: { kcal: 15, proteinG: 1.2, fatG: 0.2, carbG: 3.2, saltG: 0 }
  more: { fibreG: 2, netCarbG: 1.2, alcoholG: 0, vegetablesG: 100, calciumMg: 66, ironMg: 1.8 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 20, usual: true }
    - { ja: 1株, en: 1 head, grams: 280 }
    - { ja: 1カップ, en: 1 cup, grams: 30 }

tomato:
  ja: トマト
  en: Tomato
  mext: '06182'
  per100g: { kcal: 20, proteinG: 0.7, fatG: 0.1, carbG: 4.7, saltG: 0 }
  more: { fibreG: 1, netCarbG: 3.7, alcoholG: 0, vegetablesG: 100, calciumMg: 7, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 tomato, grams: 150, usual: true }
    - { ja: 1切れ, en: 1 wedge, grams: 20 }
    - { ja: 1カップ, en: 1 cup, grams: 150 }

cherry-tomato:
  ja: ミニトマト
  en: Cherry tomatoes
  also: [プチトマト]
  mext: '06183'
  per100g: { kcal: 30, proteinG: 1.1, fatG: 0.1, carbG: 7.2, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 5.8, alcoholG: 0, vegetablesG: 100, calciumMg: 12, ironMg: 0.4 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1個, en: 1 piece, grams: 12 }
    - { ja: 1パック, en: 1 pack, grams: 180 }
    - { ja: 1カップ, en: 1 cup, grams: 125 }

cucumber:
  ja: きゅうり
  en: Cucumber
  also: [胡瓜]
  mext: '06065'
  per100g: { kcal: 13, proteinG: 1, fatG: 0.1, carbG: 3, saltG: 0 }
  more: { fibreG: 1.1, netCarbG: 1.9, alcoholG: 0, vegetablesG: 100, calciumMg: 26, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 cucumber, grams: 100, usual: true }
    - { ja: 1/2本, en: Half, grams: 50 }
    - { ja: 1切れ, en: 1 slice, grams: 5 }
    - { ja: 1カップ, en: 1 cup, grams: 100 }
    - { ja: 10cm, en: 10 cm, grams: 50 }

onion:
  ja: 玉ねぎ
  reading: たまねぎ
  en: Onion
  also: [玉葱, オニオン]
  keywords: [新玉ねぎ]
  mext: '06153'
  per100g: { kcal: 33, proteinG: 1, fatG: 0.1, carbG: 8.4, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 6.9, alcoholG: 0, vegetablesG: 100, calciumMg: 17, ironMg: 0.3 }
  portions:
    - { ja: 1/2個, en: Half, grams: 95, usual: true }
    - { ja: 1個, en: 1 onion, grams: 190 }
    - { ja: 1切れ, en: 1 slice, grams: 15 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

carrot:
  ja: にんじん
  en: Carrot
  also: [人参]
  mext: '06214'
  per100g: { kcal: 32, proteinG: 0.7, fatG: 0.2, carbG: 8.8, saltG: 0.1 }
  more: { fibreG: 2.8, netCarbG: 6, alcoholG: 0, vegetablesG: 100, calciumMg: 24, ironMg: 0.2 }
  portions:
    - { ja: 1/2本, en: Half, grams: 70, usual: true }
    - { ja: 1本, en: 1 carrot, grams: 140 }
    - { ja: 5cm, en: 5 cm, grams: 45 }
    - { ja: 1切れ, en: 1 slice, grams: 10 }
    - { ja: 1カップ, en: 1 cup, grams: 105 }

daikon:
  ja: 大根
  reading: だいこん
  en: Daikon radish
  also: [daikon]
  mext: '06134'
  per100g: { kcal: 15, proteinG: 0.4, fatG: 0.1, carbG: 4.1, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 2.8, alcoholG: 0, vegetablesG: 100, calciumMg: 23, ironMg: 0.2 }
  portions:
    - { ja: 輪切り1切れ, en: 1 round, grams: 100, usual: true }
    - { ja: 5cm, en: 5 cm, grams: 180 }
    - { ja: 1本, en: 1 whole, grams: 900 }

grated-daikon:
  ja: 大根おろし
  reading: だいこんおろし
  en: Grated daikon
  also: [もみじおろし]
  mext: '06367'
  per100g: { kcal: 25, proteinG: 0.6, fatG: 0.2, carbG: 8, saltG: 0.1 }
  more: { fibreG: 5.1, netCarbG: 2.9, alcoholG: 0, vegetablesG: 100, calciumMg: 63, ironMg: 0.3 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

broccoli:
  ja: ブロッコリー（ゆで）
  en: Broccoli (boiled)
  also: [ブロッコリー, broccoli]
  mext: '06264'
  per100g: { kcal: 30, proteinG: 3.9, fatG: 0.4, carbG: 5.2, saltG: 0 }
  more: { fibreG: 4.3, netCarbG: 0.9, alcoholG: 0, vegetablesG: 100, calciumMg: 41, ironMg: 0.9 }
  portions:
    - { ja: 小房4個, en: 4 florets, grams: 60, usual: true }
    - { ja: 1株, en: 1 head, grams: 200 }
    - { ja: 1房, en: 1 floret, grams: 15 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

cauliflower:
  ja: カリフラワー（ゆで）
  en: Cauliflower (boiled)
  also: [カリフラワー]
  mext: '06055'
  per100g: { kcal: 26, proteinG: 2.7, fatG: 0.1, carbG: 5.1, saltG: 0 }
  more: { fibreG: 3.2, netCarbG: 1.9, alcoholG: 0, vegetablesG: 100, calciumMg: 23, ironMg: 0.7 }
  portions:
    - { ja: 小房4個, en: 4 florets, grams: 70, usual: true }
    - { ja: 1株, en: 1 head, grams: 350 }
    - { ja: 1房, en: 1 floret, grams: 18 }
    - { ja: 1カップ, en: 1 cup, grams: 110 }

spinach:
  ja: ほうれん草（ゆで）
  reading: ほうれんそう ゆで
  en: Spinach (boiled)
  also: [ほうれん草, ほうれんそう, spinach]
  mext: '06268'
  per100g: { kcal: 23, proteinG: 2.6, fatG: 0.5, carbG: 4, saltG: 0 }
  more: { fibreG: 3.6, netCarbG: 0.4, alcoholG: 0, vegetablesG: 100, calciumMg: 69, ironMg: 0.9 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 130 }
    - { ja: 1株, en: 1 plant, grams: 20 }
    - { ja: 1カップ, en: 1 cup, grams: 150 }

komatsuna:
  ja: 小松菜
  reading: こまつな
  en: Komatsuna greens
  also: [青菜]
  mext: '06086'
  per100g: { kcal: 13, proteinG: 1.5, fatG: 0.2, carbG: 2.4, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 0.5, alcoholG: 0, vegetablesG: 100, calciumMg: 170, ironMg: 2.8 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 40, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 200 }

napa-cabbage:
  ja: 白菜
  reading: はくさい
  en: Napa cabbage
  also: [Chinese cabbage]
  mext: '06233'
  per100g: { kcal: 13, proteinG: 0.8, fatG: 0.1, carbG: 3.2, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 1.9, alcoholG: 0, vegetablesG: 100, calciumMg: 43, ironMg: 0.3 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 90, usual: true }
    - { ja: 1/4株, en: Quarter, grams: 450 }
    - { ja: 1玉, en: 1 head, grams: 1800 }

bok-choy:
  ja: チンゲン菜
  reading: ちんげんさい
  en: Bok choy
  also: [青梗菜]
  mext: '06160'
  per100g: { kcal: 9, proteinG: 0.6, fatG: 0.1, carbG: 2, saltG: 0.1 }
  more: { fibreG: 1.2, netCarbG: 0.8, alcoholG: 0, vegetablesG: 100, calciumMg: 100, ironMg: 1.1 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 85, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 250 }

mizuna:
  ja: 水菜
  reading: みずな
  en: Mizuna greens
  mext: '06072'
  per100g: { kcal: 23, proteinG: 2.2, fatG: 0.1, carbG: 4.8, saltG: 0.1 }
  more: { fibreG: 3, netCarbG: 1.8, alcoholG: 0, vegetablesG: 100, calciumMg: 210, ironMg: 2.1 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 40, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 180 }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

shungiku:
  ja: 春菊
  reading: しゅんぎく
  en: Chrysanthemum greens
  mext: '06099'
  per100g: { kcal: 20, proteinG: 2.3, fatG: 0.3, carbG: 3.9, saltG: 0.2 }
  more: { fibreG: 3.2, netCarbG: 0.7, alcoholG: 0, vegetablesG: 100, calciumMg: 120, ironMg: 1.7 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 25, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 180 }

leek:
  ja: 長ねぎ
  reading: ながねぎ
  en: Japanese leek
  also: [ねぎ, 葱, 白ねぎ, しろねぎ, negi]
  mext: '06226'
  per100g: { kcal: 35, proteinG: 1.4, fatG: 0.1, carbG: 8.3, saltG: 0 }
  more: { fibreG: 2.5, netCarbG: 5.8, alcoholG: 0, vegetablesG: 100, calciumMg: 36, ironMg: 0.3 }
  portions:
    - { ja: 1/2本, en: Half, grams: 40, usual: true }
    - { ja: 1本, en: 1 stalk, grams: 80 }
    - { ja: 10cm, en: 10 cm, grams: 20 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 6 }

scallion:
  ja: 小ねぎ
  reading: こねぎ
  en: Spring onion
  also: [万能ねぎ, 青ねぎ, あおねぎ, scallion, green onion, 葉ねぎ, 細ねぎ]
  mext: '06228'
  per100g: { kcal: 26, proteinG: 2, fatG: 0.3, carbG: 5.4, saltG: 0 }
  more: { fibreG: 2.5, netCarbG: 2.9, alcoholG: 0, vegetablesG: 100, calciumMg: 100, ironMg: 1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }
    - { ja: 1本, en: 1 stalk, grams: 8 }
    - { ja: 1束, en: 1 bunch, grams: 100 }

garlic-chives:
  ja: にら
  en: Garlic chives
  also: [韮]
  mext: '06207'
  per100g: { kcal: 18, proteinG: 1.7, fatG: 0.3, carbG: 4, saltG: 0 }
  more: { fibreG: 2.7, netCarbG: 1.3, alcoholG: 0, vegetablesG: 100, calciumMg: 48, ironMg: 0.7 }
  portions:
    - { ja: 1/2束, en: Half a bunch, grams: 50, usual: true }
    - { ja: 1本, en: 1 stalk, grams: 5 }

bean-sprouts:
  ja: もやし
  en: Bean sprouts
  also: [moyashi]
  mext: '06291'
  per100g: { kcal: 15, proteinG: 1.8, fatG: 0.1, carbG: 2.4, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 1.1, alcoholG: 0, vegetablesG: 100, calciumMg: 9, ironMg: 0.2 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }
    - { ja: ひとつかみ, en: 1 handful, grams: 50 }

pea-shoots:
  ja: 豆苗
  reading: とうみょう
  en: Pea shoots
  mext: '06329'
  per100g: { kcal: 27, proteinG: 3.8, fatG: 0.4, carbG: 3.2, saltG: 0 }
  more: { fibreG: 2.2, netCarbG: 1, alcoholG: 0, vegetablesG: 100, calciumMg: 7, ironMg: 0.8 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 50, usual: true }

green-pepper:
  ja: ピーマン
  en: Green pepper
  mext: '06245'
  per100g: { kcal: 20, proteinG: 0.9, fatG: 0.2, carbG: 5.1, saltG: 0 }
  more: { fibreG: 2.3, netCarbG: 2.8, alcoholG: 0, vegetablesG: 100, calciumMg: 11, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 pepper, grams: 30, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 130 }

red-pepper:
  ja: パプリカ
  en: Red bell pepper
  also: [赤ピーマン, bell pepper]
  mext: '06247'
  per100g: { kcal: 28, proteinG: 1, fatG: 0.2, carbG: 7.2, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 5.6, alcoholG: 0, vegetablesG: 100, calciumMg: 7, ironMg: 0.4 }
  portions:
    - { ja: 1/2個, en: Half, grams: 65, usual: true }

eggplant:
  ja: なす
  en: Eggplant
  also: [茄子, なすび, aubergine]
  mext: '06191'
  per100g: { kcal: 18, proteinG: 1.1, fatG: 0.1, carbG: 5.1, saltG: 0 }
  more: { fibreG: 2.2, netCarbG: 2.9, alcoholG: 0, vegetablesG: 100, calciumMg: 18, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 eggplant, grams: 75, usual: true }

pumpkin:
  ja: かぼちゃ
  en: Kabocha squash
  also: [南瓜, pumpkin, kabocha]
  mext: '06048'
  per100g: { kcal: 78, proteinG: 1.9, fatG: 0.3, carbG: 20.6, saltG: 0 }
  more: { fibreG: 3.5, netCarbG: 17.1, alcoholG: 0, vegetablesG: 100, calciumMg: 22, ironMg: 0.4 }
  portions:
    - { ja: 3切れ, en: 3 chunks, grams: 90, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 300 }

zucchini:
  ja: ズッキーニ
  en: Zucchini
  also: [courgette]
  mext: '06116'
  per100g: { kcal: 16, proteinG: 1.3, fatG: 0.1, carbG: 2.8, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 1.5, alcoholG: 0, vegetablesG: 100, calciumMg: 24, ironMg: 0.5 }
  portions:
    - { ja: 1/2本, en: Half, grams: 90, usual: true }

bitter-melon:
  ja: ゴーヤ
  en: Bitter melon
  also: [ゴーヤー, にがうり, goya]
  mext: '06205'
  per100g: { kcal: 15, proteinG: 1, fatG: 0.1, carbG: 3.9, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 1.3, alcoholG: 0, vegetablesG: 100, calciumMg: 14, ironMg: 0.4 }
  portions:
    - { ja: 1/2本, en: Half, grams: 100, usual: true }

okra:
  ja: オクラ（ゆで）
  en: Okra (boiled)
  also: [オクラ]
  mext: '06033'
  per100g: { kcal: 25, proteinG: 2.1, fatG: 0.1, carbG: 7.6, saltG: 0 }
  more: { fibreG: 5.4, netCarbG: 2.2, alcoholG: 0, vegetablesG: 100, calciumMg: 90, ironMg: 0.5 }
  portions:
    - { ja: 3本, en: 3 pods, grams: 25, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 85 }

asparagus:
  ja: アスパラガス（ゆで）
  en: Asparagus (boiled)
  also: [アスパラガス, アスパラ]
  mext: '06008'
  per100g: { kcal: 25, proteinG: 2.6, fatG: 0.1, carbG: 4.6, saltG: 0 }
  more: { fibreG: 2.1, netCarbG: 2.5, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.6 }
  portions:
    - { ja: 3本, en: 3 spears, grams: 50, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 100 }
    - { ja: 1カップ, en: 1 cup, grams: 150 }

green-beans:
  ja: いんげん（ゆで）
  en: Green beans (boiled)
  also: [いんげん, さやいんげん, さやまめ]
  mext: '06011'
  per100g: { kcal: 24, proteinG: 1.8, fatG: 0.2, carbG: 5.5, saltG: 0 }
  more: { fibreG: 3.9, netCarbG: 1.6, alcoholG: 0, vegetablesG: 100, calciumMg: 53, ironMg: 0.7 }
  portions:
    - { ja: 5本, en: 5 pods, grams: 35, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 120 }
    - { ja: 1カップ, en: 1 cup, grams: 110 }

snap-peas:
  ja: スナップえんどう
  en: Snap peas
  mext: '06022'
  per100g: { kcal: 47, proteinG: 2.9, fatG: 0.1, carbG: 9.9, saltG: 0 }
  more: { fibreG: 2.5, netCarbG: 7.4, alcoholG: 0, vegetablesG: 100, calciumMg: 32, ironMg: 0.6 }
  portions:
    - { ja: 5本, en: 5 pods, grams: 40, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 120 }
    - { ja: 1カップ, en: 1 cup, grams: 110 }

green-peas:
  ja: グリーンピース
  en: Green peas
  also: [グリンピース, peas]
  mext: '06025'
  per100g: { kcal: 80, proteinG: 5.8, fatG: 0.7, carbG: 17.1, saltG: 0 }
  more: { fibreG: 9.3, netCarbG: 7.8, alcoholG: 0, vegetablesG: 100, calciumMg: 27, ironMg: 1.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }
    - { ja: 10粒, en: 10 peas, grams: 5 }

edamame:
  ja: 枝豆
  reading: えだまめ
  en: Edamame
  keywords: [おつまみ, お通し]
  mext: '06016'
  per100g: { kcal: 118, proteinG: 11.5, fatG: 6.1, carbG: 8.9, saltG: 0 }
  more: { fibreG: 4.6, netCarbG: 4.3, alcoholG: 0, vegetablesG: 100, calciumMg: 76, ironMg: 2.5 }
  portions:
    - { ja: 小鉢1杯（さやなし）, en: '1 small bowl, shelled', grams: 50, usual: true }
    - { ja: 10粒, en: 10 beans, grams: 7 }
    - { ja: 1袋（さやなし）, en: '1 bag, shelled', grams: 130 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }
    - { ja: 10さや, en: 10 pods, grams: 15 }

corn:
  ja: とうもろこし（ゆで）
  en: Corn (on the cob)
  also: [とうもろこし, corn]
  mext: '06176'
  per100g: { kcal: 95, proteinG: 3.5, fatG: 1.7, carbG: 18.6, saltG: 0 }
  more: { fibreG: 3.1, netCarbG: 15.5, alcoholG: 0, vegetablesG: 100, calciumMg: 5, ironMg: 0.8 }
  portions:
    - { ja: 1本, en: 1 ear, grams: 150, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 135 }

canned-corn:
  ja: コーン（缶詰）
  reading: こーん かんづめ
  en: Canned corn
  also: [コーン, コーン缶, sweet corn]
  mext: '06180'
  per100g: { kcal: 78, proteinG: 2.3, fatG: 0.5, carbG: 17.8, saltG: 0.5 }
  more: { fibreG: 3.3, netCarbG: 14.5, alcoholG: 0, vegetablesG: 100, calciumMg: 2, ironMg: 0.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }
    - { ja: 1缶, en: 1 can, grams: 120 }

celery:
  ja: セロリ
  en: Celery
  mext: '06119'
  per100g: { kcal: 12, proteinG: 0.4, fatG: 0.1, carbG: 3.6, saltG: 0.1 }
  more: { fibreG: 1.5, netCarbG: 2.1, alcoholG: 0, vegetablesG: 100, calciumMg: 39, ironMg: 0.2 }
  portions:
    - { ja: 1本, en: 1 stalk, grams: 65, usual: true }
    - { ja: 1切れ, en: 1 strip, grams: 10 }

burdock:
  ja: ごぼう
  en: Burdock root
  also: [牛蒡, gobo]
  mext: '06084'
  per100g: { kcal: 58, proteinG: 1.8, fatG: 0.1, carbG: 15.4, saltG: 0 }
  more: { fibreG: 5.7, netCarbG: 9.7, alcoholG: 0, vegetablesG: 100, calciumMg: 46, ironMg: 0.7 }
  portions:
    - { ja: 1/2本, en: Half, grams: 80, usual: true }
    - { ja: 10cm, en: 10 cm, grams: 30 }

lotus-root:
  ja: れんこん
  en: Lotus root
  also: [蓮根, renkon]
  mext: '06317'
  per100g: { kcal: 66, proteinG: 1.9, fatG: 0.1, carbG: 15.5, saltG: 0.1 }
  more: { fibreG: 2, netCarbG: 13.5, alcoholG: 0, vegetablesG: 100, calciumMg: 20, ironMg: 0.5 }
  portions:
    - { ja: 1/2節, en: Half a section, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 15 }
    - { ja: 5cm, en: 5 cm, grams: 90 }

bamboo-shoot:
  ja: たけのこ（水煮）
  reading: たけのこ みずに
  en: Bamboo shoot
  also: [たけのこ, 筍, 竹の子]
  mext: '06151'
  per100g: { kcal: 22, proteinG: 2.7, fatG: 0.2, carbG: 4, saltG: 0 }
  more: { fibreG: 2.3, netCarbG: 1.7, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.3 }
  portions:
    - { ja: 1/2本, en: Half, grams: 60, usual: true }
    - { ja: 小1本, en: 1 small, grams: 150 }
    - { ja: 1袋, en: 1 bag, grams: 200 }
    - { ja: 1本, en: 1 whole shoot, grams: 250 }

turnip:
  ja: かぶ
  en: Turnip
  also: [蕪]
  mext: '06036'
  per100g: { kcal: 18, proteinG: 0.7, fatG: 0.1, carbG: 4.6, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 3.1, alcoholG: 0, vegetablesG: 100, calciumMg: 24, ironMg: 0.3 }
  portions:
    - { ja: 1個, en: 1 turnip, grams: 75, usual: true }

garlic:
  ja: にんにく
  en: Garlic
  also: [ガーリック]
  mext: '06223'
  per100g: { kcal: 129, proteinG: 6.4, fatG: 0.9, carbG: 27.5, saltG: 0 }
  more: { fibreG: 6.2, netCarbG: 21.3, alcoholG: 0, vegetablesG: 100, calciumMg: 14, ironMg: 0.8 }
  portions:
    - { ja: 1かけ, en: 1 clove, grams: 5, usual: true }
    - { ja: 1玉, en: 1 bulb, grams: 50 }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }

ginger:
  ja: しょうが
  en: Ginger
  also: [生姜, 根しょうが, 土しょうが]
  mext: '06103'
  per100g: { kcal: 28, proteinG: 0.9, fatG: 0.3, carbG: 6.6, saltG: 0 }
  more: { fibreG: 2.1, netCarbG: 4.5, alcoholG: 0, vegetablesG: 100, calciumMg: 12, ironMg: 0.5 }
  portions:
    - { ja: 1かけ, en: 1 knob, grams: 12, usual: true }
    - { ja: 1個, en: 1 root, grams: 50 }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 2 }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }

shiso:
  ja: 大葉
  reading: おおば
  en: Shiso leaf
  also: [しそ, 紫蘇, 青じそ, しその葉, 赤じそ]
  mext: '06095'
  per100g: { kcal: 32, proteinG: 3.9, fatG: 0.1, carbG: 7.5, saltG: 0 }
  more: { fibreG: 7.3, netCarbG: 0.2, alcoholG: 0, vegetablesG: 100, calciumMg: 230, ironMg: 1.7 }
  portions:
    - { ja: 5枚, en: 5 leaves, grams: 4, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 8 }

canned-tomato:
  ja: トマト缶（ホール）
  reading: とまとかん
  en: Canned tomatoes
  also: [トマト缶, ホールトマト, カットトマト]
  mext: '06184'
  per100g: { kcal: 21, proteinG: 0.9, fatG: 0.2, carbG: 4.4, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 3.1, alcoholG: 0, vegetablesG: 100, calciumMg: 9, ironMg: 0.4 }
  portions:
    - { ja: 1/2缶, en: 1/2 can, grams: 200, usual: true }
    - { ja: 1缶, en: 1 can, grams: 400 }

snow-peas:
  ja: さやえんどう
  en: Snow peas
  also: [絹さや, きぬさや]
  mext: '06020'
  per100g: { kcal: 38, proteinG: 3.1, fatG: 0.2, carbG: 7.5, saltG: 0 }
  more: { fibreG: 3, netCarbG: 4.5, alcoholG: 0, vegetablesG: 100, calciumMg: 35, ironMg: 0.9 }
  portions:
    - { ja: 10枚, en: 10 pods, grams: 20, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 50 }

broad-beans:
  ja: そら豆（ゆで）
  reading: そらまめ
  en: Broad beans (boiled)
  also: [そら豆, 空豆, fava beans]
  mext: '06125'
  per100g: { kcal: 103, proteinG: 10.5, fatG: 0.2, carbG: 16.9, saltG: 0 }
  more: { fibreG: 4, netCarbG: 12.9, alcoholG: 0, vegetablesG: 100, calciumMg: 22, ironMg: 2.1 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 40, usual: true }

radish-sprouts:
  ja: かいわれ大根
  reading: かいわれだいこん
  en: Radish sprouts
  also: [かいわれ, 貝割れ]
  mext: '06128'
  per100g: { kcal: 21, proteinG: 2.1, fatG: 0.5, carbG: 3.3, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 1.4, alcoholG: 0, vegetablesG: 100, calciumMg: 54, ironMg: 0.5 }
  portions:
    - { ja: 1/2パック, en: 1/2 pack, grams: 20, usual: true }

broccoli-sprouts:
  ja: ブロッコリースプラウト
  en: Broccoli sprouts
  also: [スプラウト]
  mext: '06354'
  per100g: { kcal: 18, proteinG: 1.9, fatG: 0.6, carbG: 2.6, saltG: 0 }
  more: { fibreG: 1.8, netCarbG: 0.8, alcoholG: 0, vegetablesG: 100, calciumMg: 57, ironMg: 0.7 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 20, usual: true }

soybean-sprouts:
  ja: 豆もやし
  reading: まめもやし
  en: Soybean sprouts
  also: [大豆もやし]
  mext: '06287'
  per100g: { kcal: 29, proteinG: 3.6, fatG: 1.4, carbG: 2.5, saltG: 0 }
  more: { fibreG: 2.3, netCarbG: 0.2, alcoholG: 0, vegetablesG: 100, calciumMg: 25, ironMg: 0.5 }
  portions:
    - { ja: 1/2袋, en: 1/2 bag, grams: 100, usual: true }

red-onion:
  ja: 紫玉ねぎ
  reading: むらさきたまねぎ
  en: Red onion
  also: [赤玉ねぎ, レッドオニオン]
  mext: '06156'
  per100g: { kcal: 34, proteinG: 0.9, fatG: 0.1, carbG: 9, saltG: 0 }
  more: { fibreG: 1.7, netCarbG: 7.3, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.3 }
  portions:
    - { ja: 1/4個, en: A quarter, grams: 45, usual: true }

red-cabbage:
  ja: 紫キャベツ
  reading: むらさききゃべつ
  en: Red cabbage
  mext: '06064'
  per100g: { kcal: 30, proteinG: 2, fatG: 0.1, carbG: 6.7, saltG: 0 }
  more: { fibreG: 2.8, netCarbG: 3.9, alcoholG: 0, vegetablesG: 100, calciumMg: 40, ironMg: 0.5 }
  portions:
    - { ja: 1枚, en: 1 leaf, grams: 40, usual: true }
    - { ja: 1玉, en: 1 head, grams: 800 }

romaine:
  ja: ロメインレタス
  en: Romaine lettuce
  mext: '06316'
  per100g: { kcal: 16, proteinG: 1.2, fatG: 0.2, carbG: 3.4, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 1.5, alcoholG: 0, vegetablesG: 100, calciumMg: 29, ironMg: 0.5 }
  portions:
    - { ja: 2枚, en: 2 leaves, grams: 50, usual: true }
    - { ja: 1株, en: 1 head, grams: 280 }
    - { ja: 1カップ, en: 1 cup, grams: 30 }

butter-lettuce:
  ja: サラダ菜
  reading: さらだな
  en: Butter lettuce
  mext: '06313'
  per100g: { kcal: 10, proteinG: 1, fatG: 0.2, carbG: 2.7, saltG: 0 }
  more: { fibreG: 1.8, netCarbG: 0.9, alcoholG: 0, vegetablesG: 100, calciumMg: 56, ironMg: 2.4 }
  portions:
    - { ja: 3枚, en: 3 leaves, grams: 20, usual: true }
    - { ja: 1株, en: 1 head, grams: 90 }

sanchu:
  ja: サンチュ
  en: Korean lettuce
  mext: '06362'
  per100g: { kcal: 14, proteinG: 1.2, fatG: 0.4, carbG: 2.5, saltG: 0 }
  more: { fibreG: 2, netCarbG: 0.5, alcoholG: 0, vegetablesG: 100, calciumMg: 62, ironMg: 0.5 }
  portions:
    - { ja: 5枚, en: 5 leaves, grams: 30, usual: true }

baby-corn:
  ja: ヤングコーン
  en: Baby corn
  also: [ベビーコーン]
  mext: '06181'
  per100g: { kcal: 29, proteinG: 2.3, fatG: 0.2, carbG: 6, saltG: 0 }
  more: { fibreG: 2.7, netCarbG: 3.3, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.4 }
  portions:
    - { ja: 3本, en: 3 pieces, grams: 30, usual: true }

shishito:
  ja: ししとう
  en: Shishito peppers
  also: [獅子唐]
  mext: '06093'
  per100g: { kcal: 24, proteinG: 1.9, fatG: 0.3, carbG: 5.7, saltG: 0 }
  more: { fibreG: 3.6, netCarbG: 2.1, alcoholG: 0, vegetablesG: 100, calciumMg: 11, ironMg: 0.5 }
  portions:
    - { ja: 5本, en: 5 pieces, grams: 20, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 90 }

myoga:
  ja: みょうが
  en: Myoga ginger
  also: [茗荷]
  mext: '06280'
  per100g: { kcal: 11, proteinG: 0.9, fatG: 0.1, carbG: 2.6, saltG: 0 }
  more: { fibreG: 2.1, netCarbG: 0.5, alcoholG: 0, vegetablesG: 100, calciumMg: 25, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 15, usual: true }

mitsuba:
  ja: 三つ葉
  reading: みつば
  en: Mitsuba
  mext: '06278'
  per100g: { kcal: 12, proteinG: 0.9, fatG: 0.1, carbG: 2.9, saltG: 0 }
  more: { fibreG: 2.3, netCarbG: 0.6, alcoholG: 0, vegetablesG: 100, calciumMg: 47, ironMg: 0.9 }
  portions:
    - { ja: 5本, en: 5 sprigs, grams: 5, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 40 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 2 }

seri:
  ja: せり
  en: Japanese parsley (seri)
  also: [芹]
  mext: '06117'
  per100g: { kcal: 17, proteinG: 2, fatG: 0.1, carbG: 3.3, saltG: 0 }
  more: { fibreG: 2.5, netCarbG: 0.8, alcoholG: 0, vegetablesG: 100, calciumMg: 34, ironMg: 1.6 }
  portions:
    - { ja: 1/2束, en: 1/2 bunch, grams: 35, usual: true }
    - { ja: 1本, en: 1 stalk, grams: 8 }

parsley:
  ja: パセリ
  en: Parsley
  mext: '06239'
  per100g: { kcal: 34, proteinG: 4, fatG: 0.7, carbG: 7.8, saltG: 0 }
  more: { fibreG: 6.8, netCarbG: 1, alcoholG: 0, vegetablesG: 100, calciumMg: 290, ironMg: 7.5 }
  portions:
    - { ja: 1本, en: 1 sprig, grams: 5, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 3 }

basil:
  ja: バジル
  en: Basil
  mext: '06238'
  per100g: { kcal: 21, proteinG: 2, fatG: 0.6, carbG: 4, saltG: 0 }
  more: { fibreG: 4, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 240, ironMg: 1.5 }
  portions:
    - { ja: 5枚, en: 5 leaves, grams: 3, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 3 }

coriander:
  ja: パクチー
  en: Cilantro
  also: [香菜, コリアンダー, coriander]
  mext: '06385'
  per100g: { kcal: 18, proteinG: 1.4, fatG: 0.4, carbG: 4.6, saltG: 0 }
  more: { fibreG: 4.2, netCarbG: 0.4, alcoholG: 0, vegetablesG: 100, calciumMg: 84, ironMg: 1.4 }
  portions:
    - { ja: 1株, en: 1 bunch, grams: 10, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 3 }

rocket:
  ja: ルッコラ
  en: Arugula
  also: [rocket]
  mext: '06319'
  per100g: { kcal: 17, proteinG: 1.9, fatG: 0.4, carbG: 3.1, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 0.5, alcoholG: 0, vegetablesG: 100, calciumMg: 170, ironMg: 1.6 }
  portions:
    - { ja: 1株, en: 1 bunch, grams: 15, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 50 }

watercress:
  ja: クレソン
  en: Watercress
  mext: '06077'
  per100g: { kcal: 13, proteinG: 2.1, fatG: 0.1, carbG: 2.5, saltG: 0.1 }
  more: { fibreG: 2.5, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 110, ironMg: 1.1 }
  portions:
    - { ja: 3本, en: 3 sprigs, grams: 15, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 50 }

kale:
  ja: ケール
  en: Kale
  mext: '06080'
  per100g: { kcal: 26, proteinG: 2.1, fatG: 0.4, carbG: 5.6, saltG: 0 }
  more: { fibreG: 3.7, netCarbG: 1.9, alcoholG: 0, vegetablesG: 100, calciumMg: 220, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 leaf, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 50 }

mulukhiyah:
  ja: モロヘイヤ
  en: Mulukhiyah
  mext: '06293'
  per100g: { kcal: 36, proteinG: 4.8, fatG: 0.5, carbG: 6.3, saltG: 0 }
  more: { fibreG: 5.9, netCarbG: 0.4, alcoholG: 0, vegetablesG: 100, calciumMg: 260, ironMg: 1 }
  portions:
    - { ja: 1/2袋, en: 1/2 bag, grams: 50, usual: true }

water-spinach:
  ja: 空心菜
  reading: くうしんさい
  en: Water spinach
  also: [空芯菜]
  mext: '06298'
  per100g: { kcal: 17, proteinG: 2.2, fatG: 0.1, carbG: 3.1, saltG: 0.1 }
  more: { fibreG: 3.1, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 74, ironMg: 1.5 }
  portions:
    - { ja: 1/2束, en: 1/2 bunch, grams: 75, usual: true }

nanohana:
  ja: 菜の花（ゆで）
  reading: なのはな
  en: Rapeseed blossoms (boiled)
  also: [菜の花, なばな]
  mext: '06202'
  per100g: { kcal: 28, proteinG: 4.7, fatG: 0.1, carbG: 4.3, saltG: 0 }
  more: { fibreG: 4.3, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 140, ironMg: 1.7 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 60, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 180 }

garlic-shoots:
  ja: にんにくの芽
  reading: にんにくのめ
  en: Garlic shoots
  mext: '06224'
  per100g: { kcal: 44, proteinG: 1.9, fatG: 0.3, carbG: 10.6, saltG: 0 }
  more: { fibreG: 3.8, netCarbG: 6.8, alcoholG: 0, vegetablesG: 100, calciumMg: 45, ironMg: 0.5 }
  portions:
    - { ja: 1/2束, en: 1/2 bunch, grams: 50, usual: true }

brussels-sprouts:
  ja: 芽キャベツ（ゆで）
  reading: めきゃべつ
  en: Brussels sprouts (boiled)
  also: [芽キャベツ, Brussels sprouts]
  mext: '06284'
  per100g: { kcal: 51, proteinG: 5.3, fatG: 0.1, carbG: 9.8, saltG: 0 }
  more: { fibreG: 5.2, netCarbG: 4.6, alcoholG: 0, vegetablesG: 100, calciumMg: 36, ironMg: 1 }
  portions:
    - { ja: 4個, en: 4 pieces, grams: 50, usual: true }

winter-melon:
  ja: 冬瓜
  reading: とうがん
  en: Winter melon
  mext: '06173'
  per100g: { kcal: 15, proteinG: 0.5, fatG: 0.1, carbG: 3.8, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 2.5, alcoholG: 0, vegetablesG: 100, calciumMg: 19, ironMg: 0.2 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 600 }

radish:
  ja: ラディッシュ
  en: Radish
  also: [二十日大根]
  mext: '06240'
  per100g: { kcal: 13, proteinG: 0.8, fatG: 0.1, carbG: 3.1, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 1.9, alcoholG: 0, vegetablesG: 100, calciumMg: 21, ironMg: 0.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 30, usual: true }

beet:
  ja: ビーツ（ゆで）
  en: Beets (boiled)
  also: [ビーツ, beets, beetroot]
  mext: '06244'
  per100g: { kcal: 42, proteinG: 1.5, fatG: 0.1, carbG: 10.2, saltG: 0.1 }
  more: { fibreG: 2.9, netCarbG: 7.3, alcoholG: 0, vegetablesG: 100, calciumMg: 15, ironMg: 0.4 }
  portions:
    - { ja: 1/2個, en: Half, grams: 70, usual: true }

butterbur:
  ja: ふき（ゆで）
  en: Butterbur (boiled)
  also: [ふき, 蕗]
  mext: '06257'
  per100g: { kcal: 7, proteinG: 0.3, fatG: 0, carbG: 1.9, saltG: 0.1 }
  more: { fibreG: 1.1, netCarbG: 0.8, alcoholG: 0, vegetablesG: 100, calciumMg: 34, ironMg: 0.1 }
  portions:
    - { ja: 1本, en: 1 stalk, grams: 40, usual: true }

bracken:
  ja: わらび（ゆで）
  en: Bracken (boiled)
  also: [わらび, 蕨, 山菜, さんさい]
  mext: '06325'
  per100g: { kcal: 13, proteinG: 1.5, fatG: 0.1, carbG: 3, saltG: 0 }
  more: { fibreG: 3, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 11, ironMg: 0.6 }
  portions:
    - { ja: 5本, en: 5 stalks, grams: 50, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 150 }

shredded-cabbage:
  ja: 千切りキャベツ
  reading: せんぎりきゃべつ
  en: Shredded cabbage
  also: [キャベツの千切り, きゃべつのせんぎり]
  recipe:
    ingredientsG: { cabbage: 50 }
    cookedG: 50
  portions:
    - { ja: 付け合わせ, en: Side serving, grams: 50, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 130 }
    - { ja: 1カップ, en: 1 cup, grams: 50 }
    - { ja: ひとつかみ, en: 1 handful, grams: 30 }

baby-leaf:
  ja: ベビーリーフ
  en: Baby greens
  also: [サラダミックス, mixed greens]
  recipe:
    ingredientsG: { leaf-lettuce: 10, mizuna: 10, rocket: 10 }
    cookedG: 30
  portions:
    - { ja: 1袋, en: 1 bag, grams: 30, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 25 }
    - { ja: ひとつかみ, en: 1 handful, grams: 15 }

frozen-vegetables:
  ja: ミックスベジタブル
  en: Mixed vegetables (peas, corn and carrots)
  also: [mixed vegetables]
  recipe:
    ingredientsG: { canned-corn: 20, carrot: 18, green-peas: 12 }
    cookedG: 50
  portions:
    - { ja: 1食分, en: 1 serving, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1袋, en: 1 bag, grams: 250 }
