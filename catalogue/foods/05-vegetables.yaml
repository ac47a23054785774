# Vegetables, potatoes, mushrooms, seaweed and pickles. Raw unless the name says otherwise.

cabbage:
  ja: キャベツ
  en: Cabbage
  also: [千切りキャベツ, せんぎりきゃべつ, キャベツの千切り]
  mext: '06061'
  per100g: { kcal: 23, proteinG: 1.2, fatG: 0.1, carbG: 5.2, saltG: 0 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 50, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 250 }

lettuce:
  ja: レタス
  en: Lettuce
  mext: '06312'
  per100g: { kcal: 11, proteinG: 0.6, fatG: 0.1, carbG: 2.8, saltG: 0 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 30, usual: true }
    - { ja: 1/4個, en: Quarter, grams: 80 }

leaf-lettuce:
  ja: サニーレタス
  en: Red leaf lettuce
  mext: '06315'
  per100g: { kcal: 15, proteinG: 1.2, fatG: 0.2, carbG: 3.2, saltG: 0 }
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 20, usual: true }

tomato:
  ja: トマト
  en: Tomato
  also: [冷やしトマト]
  mext: '06182'
  per100g: { kcal: 20, proteinG: 0.7, fatG: 0.1, carbG: 4.7, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 tomato, grams: 150, usual: true }
    - { ja: 1切れ, en: 1 wedge, grams: 20 }

cherry-tomato:
  ja: ミニトマト
  en: Cherry tomatoes
  also: [プチトマト]
  mext: '06183'
  per100g: { kcal: 30, proteinG: 1.1, fatG: 0.1, carbG: 7.2, saltG: 0 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1個, en: 1 piece, grams: 12 }

cucumber:
  ja: きゅうり
  en: Cucumber
  also: [胡瓜]
  mext: '06065'
  per100g: { kcal: 13, proteinG: 1, fatG: 0.1, carbG: 3, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 cucumber, grams: 100, usual: true }
    - { ja: 1/2本, en: Half, grams: 50 }

onion:
  ja: 玉ねぎ
  reading: たまねぎ
  en: Onion
  also: [玉葱, オニオン]
  mext: '06153'
  per100g: { kcal: 33, proteinG: 1, fatG: 0.1, carbG: 8.4, saltG: 0 }
  portions:
    - { ja: 1/2個, en: Half, grams: 95, usual: true }
    - { ja: 1個, en: 1 onion, grams: 190 }

carrot:
  ja: にんじん
  en: Carrot
  also: [人参]
  mext: '06214'
  per100g: { kcal: 32, proteinG: 0.7, fatG: 0.2, carbG: 8.8, saltG: 0.1 }
  portions:
    - { ja: 1/2本, en: Half, grams: 70, usual: true }
    - { ja: 1本, en: 1 carrot, grams: 140 }

daikon:
  ja: 大根
  reading: だいこん
  en: Daikon radish
  also: [daikon]
  mext: '06134'
  per100g: { kcal: 15, proteinG: 0.4, fatG: 0.1, carbG: 4.1, saltG: 0 }
  portions:
    - { ja: 輪切り1切れ, en: 1 round, grams: 100, usual: true }

grated-daikon:
  ja: 大根おろし
  reading: だいこんおろし
  en: Grated daikon
  mext: '06367'
  per100g: { kcal: 25, proteinG: 0.6, fatG: 0.2, carbG: 8, saltG: 0.1 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }

broccoli:
  ja: ブロッコリー（ゆで）
  en: Broccoli (boiled)
  also: [ブロッコリー, broccoli]
  mext: '06264'
  per100g: { kcal: 30, proteinG: 3.9, fatG: 0.4, carbG: 5.2, saltG: 0 }
  portions:
    - { ja: 小房4個, en: 4 florets, grams: 60, usual: true }
    - { ja: 1株, en: 1 head, grams: 200 }

cauliflower:
  ja: カリフラワー（ゆで）
  en: Cauliflower (boiled)
  also: [カリフラワー]
  mext: '06055'
  per100g: { kcal: 26, proteinG: 2.7, fatG: 0.1, carbG: 5.1, saltG: 0 }
  portions:
    - { ja: 小房4個, en: 4 florets, grams: 70, usual: true }

spinach:
  ja: ほうれん草（ゆで）
  reading: ほうれんそう ゆで
  en: Spinach (boiled)
  also: [ほうれん草, ほうれんそう, spinach]
  mext: '06268'
  per100g: { kcal: 23, proteinG: 2.6, fatG: 0.5, carbG: 4, saltG: 0 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }
    - { ja: 1束, en: 1 bunch, grams: 130 }

komatsuna:
  ja: 小松菜
  reading: こまつな
  en: Komatsuna greens
  mext: '06086'
  per100g: { kcal: 13, proteinG: 1.5, fatG: 0.2, carbG: 2.4, saltG: 0 }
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
  portions:
    - { ja: 葉1枚, en: 1 leaf, grams: 90, usual: true }

bok-choy:
  ja: チンゲン菜
  reading: ちんげんさい
  en: Bok choy
  also: [青梗菜]
  mext: '06160'
  per100g: { kcal: 9, proteinG: 0.6, fatG: 0.1, carbG: 2, saltG: 0.1 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 85, usual: true }

mizuna:
  ja: 水菜
  reading: みずな
  en: Mizuna greens
  mext: '06072'
  per100g: { kcal: 23, proteinG: 2.2, fatG: 0.1, carbG: 4.8, saltG: 0.1 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 40, usual: true }

shungiku:
  ja: 春菊
  reading: しゅんぎく
  en: Chrysanthemum greens
  mext: '06099'
  per100g: { kcal: 20, proteinG: 2.3, fatG: 0.3, carbG: 3.9, saltG: 0.2 }
  portions:
    - { ja: 1株, en: 1 plant, grams: 25, usual: true }

leek:
  ja: 長ねぎ
  reading: ながねぎ
  en: Japanese leek
  also: [ねぎ, 葱, 白ねぎ, しろねぎ, negi]
  mext: '06226'
  per100g: { kcal: 35, proteinG: 1.4, fatG: 0.1, carbG: 8.3, saltG: 0 }
  portions:
    - { ja: 1/2本, en: Half, grams: 40, usual: true }
    - { ja: 1本, en: 1 stalk, grams: 80 }

scallion:
  ja: 小ねぎ
  reading: こねぎ
  en: Spring onion
  also: [万能ねぎ, 青ねぎ, あおねぎ, scallion, green onion]
  mext: '06228'
  per100g: { kcal: 26, proteinG: 2, fatG: 0.3, carbG: 5.4, saltG: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }

garlic-chives:
  ja: にら
  en: Garlic chives
  also: [韮]
  mext: '06207'
  per100g: { kcal: 18, proteinG: 1.7, fatG: 0.3, carbG: 4, saltG: 0 }
  portions:
    - { ja: 1/2束, en: Half a bunch, grams: 50, usual: true }

bean-sprouts:
  ja: もやし
  en: Bean sprouts
  mext: '06291'
  per100g: { kcal: 15, proteinG: 1.8, fatG: 0.1, carbG: 2.4, saltG: 0 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }

pea-shoots:
  ja: 豆苗
  reading: とうみょう
  en: Pea shoots
  mext: '06329'
  per100g: { kcal: 27, proteinG: 3.8, fatG: 0.4, carbG: 3.2, saltG: 0 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 50, usual: true }

green-pepper:
  ja: ピーマン
  en: Green pepper
  mext: '06245'
  per100g: { kcal: 20, proteinG: 0.9, fatG: 0.2, carbG: 5.1, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 pepper, grams: 30, usual: true }

red-pepper:
  ja: パプリカ
  en: Red bell pepper
  also: [赤ピーマン, bell pepper]
  mext: '06247'
  per100g: { kcal: 28, proteinG: 1, fatG: 0.2, carbG: 7.2, saltG: 0 }
  portions:
    - { ja: 1/2個, en: Half, grams: 65, usual: true }

eggplant:
  ja: なす
  en: Eggplant
  also: [茄子, なすび, aubergine]
  mext: '06191'
  per100g: { kcal: 18, proteinG: 1.1, fatG: 0.1, carbG: 5.1, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 eggplant, grams: 75, usual: true }

pumpkin:
  ja: かぼちゃ
  en: Kabocha squash
  also: [南瓜, pumpkin]
  mext: '06048'
  per100g: { kcal: 78, proteinG: 1.9, fatG: 0.3, carbG: 20.6, saltG: 0 }
  portions:
    - { ja: 3切れ, en: 3 chunks, grams: 90, usual: true }

zucchini:
  ja: ズッキーニ
  en: Zucchini
  also: [courgette]
  mext: '06116'
  per100g: { kcal: 16, proteinG: 1.3, fatG: 0.1, carbG: 2.8, saltG: 0 }
  portions:
    - { ja: 1/2本, en: Half, grams: 90, usual: true }

bitter-melon:
  ja: ゴーヤ
  en: Bitter melon
  also: [ゴーヤー, にがうり]
  mext: '06205'
  per100g: { kcal: 15, proteinG: 1, fatG: 0.1, carbG: 3.9, saltG: 0 }
  portions:
    - { ja: 1/2本, en: Half, grams: 100, usual: true }

okra:
  ja: オクラ（ゆで）
  en: Okra (boiled)
  also: [オクラ]
  mext: '06033'
  per100g: { kcal: 25, proteinG: 2.1, fatG: 0.1, carbG: 7.6, saltG: 0 }
  portions:
    - { ja: 3本, en: 3 pods, grams: 25, usual: true }

asparagus:
  ja: アスパラガス（ゆで）
  en: Asparagus (boiled)
  also: [アスパラガス, アスパラ]
  mext: '06008'
  per100g: { kcal: 25, proteinG: 2.6, fatG: 0.1, carbG: 4.6, saltG: 0 }
  portions:
    - { ja: 3本, en: 3 spears, grams: 50, usual: true }

green-beans:
  ja: いんげん（ゆで）
  en: Green beans (boiled)
  also: [いんげん, さやいんげん]
  mext: '06011'
  per100g: { kcal: 24, proteinG: 1.8, fatG: 0.2, carbG: 5.5, saltG: 0 }
  portions:
    - { ja: 5本, en: 5 pods, grams: 35, usual: true }

snap-peas:
  ja: スナップえんどう
  en: Snap peas
  mext: '06022'
  per100g: { kcal: 47, proteinG: 2.9, fatG: 0.1, carbG: 9.9, saltG: 0 }
  portions:
    - { ja: 5本, en: 5 pods, grams: 40, usual: true }

green-peas:
  ja: グリーンピース
  en: Green peas
  also: [グリンピース]
  mext: '06025'
  per100g: { kcal: 80, proteinG: 5.8, fatG: 0.7, carbG: 17.1, saltG: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }

edamame:
  ja: 枝豆
  reading: えだまめ
  en: Edamame
  mext: '06016'
  per100g: { kcal: 118, proteinG: 11.5, fatG: 6.1, carbG: 8.9, saltG: 0 }
  portions:
    - { ja: 小鉢1杯（さやなし）, en: '1 small bowl, shelled', grams: 50, usual: true }

corn:
  ja: とうもろこし（ゆで）
  en: Corn on the cob
  also: [とうもろこし, corn]
  mext: '06176'
  per100g: { kcal: 95, proteinG: 3.5, fatG: 1.7, carbG: 18.6, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 ear, grams: 150, usual: true }

canned-corn:
  ja: コーン（缶詰）
  reading: こーん かんづめ
  en: Canned corn
  also: [コーン, コーン缶, sweet corn]
  mext: '06180'
  per100g: { kcal: 78, proteinG: 2.3, fatG: 0.5, carbG: 17.8, saltG: 0.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }
    - { ja: 1缶, en: 1 can, grams: 120 }

celery:
  ja: セロリ
  en: Celery
  mext: '06119'
  per100g: { kcal: 12, proteinG: 0.4, fatG: 0.1, carbG: 3.6, saltG: 0.1 }
  portions:
    - { ja: 1本, en: 1 stalk, grams: 65, usual: true }

burdock:
  ja: ごぼう
  en: Burdock root
  also: [牛蒡]
  mext: '06084'
  per100g: { kcal: 58, proteinG: 1.8, fatG: 0.1, carbG: 15.4, saltG: 0 }
  portions:
    - { ja: 1/2本, en: Half, grams: 80, usual: true }

lotus-root:
  ja: れんこん
  en: Lotus root
  also: [蓮根]
  mext: '06317'
  per100g: { kcal: 66, proteinG: 1.9, fatG: 0.1, carbG: 15.5, saltG: 0.1 }
  portions:
    - { ja: 1/2節, en: Half a section, grams: 80, usual: true }

bamboo-shoot:
  ja: たけのこ（水煮）
  reading: たけのこ みずに
  en: Bamboo shoot
  also: [たけのこ, 筍, 竹の子]
  mext: '06151'
  per100g: { kcal: 22, proteinG: 2.7, fatG: 0.2, carbG: 4, saltG: 0 }
  portions:
    - { ja: 1/2本, en: Half, grams: 60, usual: true }

turnip:
  ja: かぶ
  en: Turnip
  also: [蕪]
  mext: '06036'
  per100g: { kcal: 18, proteinG: 0.7, fatG: 0.1, carbG: 4.6, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 turnip, grams: 75, usual: true }

garlic:
  ja: にんにく
  en: Garlic
  also: [ガーリック]
  mext: '06223'
  per100g: { kcal: 129, proteinG: 6.4, fatG: 0.9, carbG: 27.5, saltG: 0 }
  portions:
    - { ja: 1かけ, en: 1 clove, grams: 5, usual: true }

ginger:
  ja: しょうが
  en: Ginger
  also: [生姜]
  mext: '06103'
  per100g: { kcal: 28, proteinG: 0.9, fatG: 0.3, carbG: 6.6, saltG: 0 }
  portions:
    - { ja: 1かけ, en: 1 knob, grams: 12, usual: true }

shiso:
  ja: 大葉
  reading: おおば
  en: Shiso leaf
  also: [しそ, 紫蘇, 青じそ]
  mext: '06095'
  per100g: { kcal: 32, proteinG: 3.9, fatG: 0.1, carbG: 7.5, saltG: 0 }
  portions:
    - { ja: 5枚, en: 5 leaves, grams: 4, usual: true }

potato:
  ja: じゃがいも
  en: Potato
  also: [じゃが芋, 馬鈴薯]
  mext: '02017'
  per100g: { kcal: 59, proteinG: 1.8, fatG: 0.1, carbG: 17.3, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 potato, grams: 135, usual: true }

sweet-potato:
  ja: さつまいも（蒸し）
  reading: さつまいも むし
  en: Sweet potato (steamed)
  also: [さつまいも, さつま芋, ふかし芋, ふかしいも, sweet potato]
  mext: '02046'
  per100g: { kcal: 129, proteinG: 0.9, fatG: 0.2, carbG: 33.7, saltG: 0.1 }
  portions:
    - { ja: 1/2本, en: Half, grams: 100, usual: true }
    - { ja: 1本, en: 1 potato, grams: 200 }

baked-sweet-potato:
  ja: 焼き芋
  reading: やきいも
  en: Baked sweet potato
  also: [石焼き芋, yakiimo]
  mext: '02008'
  per100g: { kcal: 151, proteinG: 1.4, fatG: 0.2, carbG: 39, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 potato, grams: 180, usual: true }
    - { ja: 1/2本, en: Half, grams: 90 }

dried-sweet-potato:
  ja: 干し芋
  reading: ほしいも
  en: Dried sweet potato
  mext: '02009'
  per100g: { kcal: 277, proteinG: 3.1, fatG: 0.6, carbG: 71.9, saltG: 0 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 25, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }

taro:
  ja: 里芋
  reading: さといも
  en: Taro
  mext: '02010'
  per100g: { kcal: 53, proteinG: 1.5, fatG: 0.1, carbG: 13.1, saltG: 0 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 80, usual: true }

yam:
  ja: 長芋
  reading: ながいも
  en: Japanese yam
  also: [山芋, やまいも, とろろ]
  mext: '02023'
  per100g: { kcal: 64, proteinG: 2.2, fatG: 0.3, carbG: 13.9, saltG: 0 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

konjac:
  ja: こんにゃく
  en: Konjac
  also: [蒟蒻]
  mext: '02003'
  per100g: { kcal: 5, proteinG: 0.1, fatG: 0, carbG: 2.3, saltG: 0 }
  portions:
    - { ja: 1/2枚, en: Half a block, grams: 125, usual: true }

shirataki:
  ja: しらたき
  en: Shirataki noodles
  also: [糸こんにゃく, 白滝]
  mext: '02005'
  per100g: { kcal: 7, proteinG: 0.2, fatG: 0, carbG: 3, saltG: 0 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 100, usual: true }

shiitake:
  ja: しいたけ
  en: Shiitake mushrooms
  also: [椎茸]
  keywords: [きのこ]
  mext: '08039'
  per100g: { kcal: 25, proteinG: 3.1, fatG: 0.3, carbG: 6.4, saltG: 0 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 30, usual: true }

shimeji:
  ja: しめじ
  en: Shimeji mushrooms
  also: [ぶなしめじ, きのこ]
  mext: '08016'
  per100g: { kcal: 26, proteinG: 2.7, fatG: 0.5, carbG: 4.8, saltG: 0 }
  portions:
    - { ja: 1/2パック, en: Half a pack, grams: 45, usual: true }

enoki:
  ja: えのき
  en: Enoki mushrooms
  also: [えのきたけ, えのき茸]
  keywords: [きのこ]
  mext: '08001'
  per100g: { kcal: 34, proteinG: 2.7, fatG: 0.2, carbG: 7.6, saltG: 0 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 45, usual: true }

maitake:
  ja: まいたけ
  en: Maitake mushrooms
  also: [舞茸]
  keywords: [きのこ]
  mext: '08028'
  per100g: { kcal: 22, proteinG: 2, fatG: 0.5, carbG: 4.4, saltG: 0 }
  portions:
    - { ja: 1/2パック, en: Half a pack, grams: 45, usual: true }

eringi:
  ja: エリンギ
  en: King oyster mushroom
  keywords: [きのこ]
  mext: '08025'
  per100g: { kcal: 31, proteinG: 2.8, fatG: 0.4, carbG: 6, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 40, usual: true }

mushroom:
  ja: マッシュルーム
  en: Button mushrooms
  also: [mushrooms]
  keywords: [きのこ]
  mext: '08031'
  per100g: { kcal: 15, proteinG: 2.9, fatG: 0.3, carbG: 2.1, saltG: 0 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 30, usual: true }

nameko:
  ja: なめこ
  en: Nameko mushrooms
  keywords: [きのこ]
  mext: '08020'
  per100g: { kcal: 21, proteinG: 1.8, fatG: 0.2, carbG: 5.4, saltG: 0 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 50, usual: true }

nori:
  ja: 焼きのり
  reading: やきのり
  en: Nori seaweed
  also: [のり, 海苔, 焼き海苔, nori, seaweed]
  mext: '09004'
  per100g: { kcal: 297, proteinG: 41.4, fatG: 3.7, carbG: 44.3, saltG: 1.3 }
  portions:
    - { ja: 全形1枚, en: 1 sheet, grams: 3, usual: true }

seasoned-nori:
  ja: 味付けのり
  reading: あじつけのり
  en: Seasoned nori
  also: [味のり, 味付け海苔]
  mext: '09005'
  per100g: { kcal: 303, proteinG: 40, fatG: 3.5, carbG: 41.8, saltG: 4.3 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 2, usual: true }

wakame:
  ja: わかめ（もどし）
  en: Wakame seaweed
  also: [わかめ, 若布, wakame]
  mext: '09058'
  per100g: { kcal: 17, proteinG: 1.3, fatG: 0.8, carbG: 3.8, saltG: 0.8 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 30, usual: true }

mekabu:
  ja: めかぶ
  en: Mekabu seaweed
  mext: '09047'
  per100g: { kcal: 14, proteinG: 0.9, fatG: 0.6, carbG: 3.4, saltG: 0.4 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 40, usual: true }

mozuku:
  ja: もずく
  en: Mozuku seaweed
  mext: '09038'
  per100g: { kcal: 4, proteinG: 0.2, fatG: 0.1, carbG: 1.4, saltG: 0.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 50, usual: true }

salted-kelp:
  ja: 塩昆布
  reading: しおこんぶ
  en: Salted kelp
  mext: '09022'
  per100g: { kcal: 193, proteinG: 16.9, fatG: 0.4, carbG: 37, saltG: 18 }
  portions:
    - { ja: ひとつまみ, en: 1 pinch, grams: 3, usual: true }

kelp-tsukudani:
  ja: 昆布の佃煮
  reading: こんぶのつくだに
  en: Kelp simmered in soy sauce
  also: [kombu tsukudani]
  mext: '09023'
  per100g: { kcal: 150, proteinG: 6, fatG: 1, carbG: 33.3, saltG: 7.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

tokoroten:
  ja: ところてん
  en: Tokoroten jelly noodles
  mext: '09026'
  per100g: { kcal: 2, proteinG: 0.2, fatG: 0, carbG: 0.6, saltG: 0 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 130, usual: true }

kimchi:
  ja: キムチ
  en: Kimchi
  also: [白菜キムチ]
  mext: '06236'
  per100g: { kcal: 27, proteinG: 2.3, fatG: 0.1, carbG: 5.4, saltG: 2.9 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }

takuan:
  ja: たくあん
  en: Pickled daikon
  also: [沢庵, たくわん, takuan]
  keywords: [漬物, つけもの]
  mext: '06138'
  per100g: { kcal: 43, proteinG: 0.6, fatG: 0.3, carbG: 10.8, saltG: 3.3 }
  portions:
    - { ja: 3切れ, en: 3 slices, grams: 20, usual: true }

pickled-cabbage:
  ja: 白菜の漬物
  reading: はくさいのつけもの
  en: Pickled napa cabbage
  also: [漬物, 漬け物, つけもの, 浅漬け, あさづけ, お新香, おしんこ, pickles]
  mext: '06235'
  per100g: { kcal: 17, proteinG: 1.5, fatG: 0.1, carbG: 3.3, saltG: 2.1 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }

pickled-cucumber:
  ja: きゅうりのぬか漬け
  reading: きゅうりのぬかづけ
  en: Bran-pickled cucumber
  also: [ぬか漬け, ぬかづけ]
  keywords: [漬物, つけもの]
  mext: '06068'
  per100g: { kcal: 28, proteinG: 1.5, fatG: 0.1, carbG: 6.2, saltG: 5.3 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 30, usual: true }

fukujinzuke:
  ja: 福神漬け
  reading: ふくじんづけ
  en: Fukujinzuke relish
  mext: '06143'
  per100g: { kcal: 137, proteinG: 2.7, fatG: 0.1, carbG: 33.3, saltG: 5.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

rakkyo:
  ja: らっきょう漬け
  reading: らっきょうづけ
  en: Pickled rakkyo
  also: [らっきょう]
  mext: '06306'
  per100g: { kcal: 117, proteinG: 0.4, fatG: 0.3, carbG: 29.4, saltG: 1.9 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 25, usual: true }

red-ginger:
  ja: 紅しょうが
  reading: べにしょうが
  en: Red pickled ginger
  also: [紅生姜]
  mext: '06104'
  per100g: { kcal: 15, proteinG: 0.3, fatG: 0.2, carbG: 3.9, saltG: 5.6 }
  portions:
    - { ja: 付け合わせ, en: Side portion, grams: 10, usual: true }

menma:
  ja: メンマ
  en: Menma bamboo shoots
  also: [しなちく]
  mext: '06152'
  per100g: { kcal: 15, proteinG: 1, fatG: 0.5, carbG: 3.6, saltG: 0.9 }
  portions:
    - { ja: 付け合わせ, en: Side portion, grams: 20, usual: true }
