# Fruit, nuts and seeds. Weights are of the part that is eaten.

banana:
  ja: バナナ
  en: Banana
  staple: true
  mext: '07107'
  per100g: { kcal: 93, proteinG: 1.1, fatG: 0.2, carbG: 22.5, saltG: 0 }
  more: { fibreG: 1.1, netCarbG: 21.4, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 banana, grams: 100, usual: true }
    - { ja: 1/2本, en: Half, grams: 50 }
    - { ja: 小1本, en: 1 small, grams: 70 }
    - { ja: 大1本, en: 1 large, grams: 130 }
    - { ja: 1房（4本）, en: 1 bunch (4 bananas), grams: 400 }
    - { ja: 1切れ, en: 1 slice, grams: 10 }

apple:
  ja: りんご
  en: Apple
  also: [林檎, アップル]
  keywords: [ふじ, 王林, granny smith, honeycrisp, gala]
  mext: '07148'
  per100g: { kcal: 53, proteinG: 0.1, fatG: 0.2, carbG: 15.5, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 14.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 1/2個, en: Half, grams: 120 }
    - { ja: 1個, en: 1 apple, grams: 240, usual: true }
    - { ja: 1切れ, en: 1 wedge, grams: 30 }
    - { ja: 小1個, en: 1 small, grams: 170 }
    - { ja: 大1個, en: 1 large, grams: 300 }

mandarin:
  ja: みかん
  en: Mandarin orange
  also: [蜜柑, 温州みかん, mikan, tangerine, 柑橘, clementine, satsuma, mandarin]
  mext: '07027'
  per100g: { kcal: 49, proteinG: 0.7, fatG: 0.1, carbG: 12, saltG: 0 }
  more: { fibreG: 1, netCarbG: 11, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 80, usual: true }
    - { ja: 1房, en: 1 segment, grams: 8 }
    - { ja: 1袋, en: 1 bag, grams: 640 }

strawberry:
  ja: いちご
  en: Strawberries
  also: [苺, ストロベリー]
  keywords: [あまおう, とちおとめ]
  mext: '07012'
  per100g: { kcal: 31, proteinG: 0.9, fatG: 0.1, carbG: 8.5, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 7.1, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.3 }
  portions:
    - { ja: 5粒, en: 5 berries, grams: 75, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 250 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

kiwi:
  ja: キウイ
  en: Kiwifruit
  also: [キウイフルーツ, キュウイ, kiwi]
  mext: '07054'
  per100g: { kcal: 51, proteinG: 1, fatG: 0.2, carbG: 13.4, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 10.8, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.3 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 85, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 20 }

gold-kiwi:
  ja: ゴールドキウイ
  en: Gold kiwifruit
  mext: '07168'
  per100g: { kcal: 63, proteinG: 1.1, fatG: 0.2, carbG: 14.9, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 13.5, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 20 }

grapes:
  ja: ぶどう
  en: Grapes
  also: [葡萄, 巨峰, きょほう, デラウェア]
  mext: '07116'
  per100g: { kcal: 58, proteinG: 0.4, fatG: 0.1, carbG: 15.7, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 15.2, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.1 }
  portions:
    - { ja: 10粒, en: 10 grapes, grams: 100, usual: true }
    - { ja: 1房, en: 1 bunch, grams: 300 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1パック, en: 1 pack, grams: 300 }
    - { ja: ひとつかみ, en: 1 handful, grams: 70 }

shine-muscat:
  ja: シャインマスカット
  en: Shine Muscat grapes
  also: [マスカット]
  mext: '07187'
  per100g: { kcal: 61, proteinG: 0.7, fatG: 0.2, carbG: 16.1, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 15.2, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.2 }
  portions:
    - { ja: 10粒, en: 10 grapes, grams: 120, usual: true }
    - { ja: 1房, en: 1 bunch, grams: 500 }
    - { ja: 1パック, en: 1 pack, grams: 350 }

peach:
  ja: 桃
  reading: もも
  en: Peach
  also: [白桃, ピーチ]
  mext: '07136'
  per100g: { kcal: 38, proteinG: 0.6, fatG: 0.1, carbG: 10.2, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 8.9, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 210, usual: true }
    - { ja: 1/2個, en: Half, grams: 105 }
    - { ja: 1切れ, en: 1 slice, grams: 30 }

nashi:
  ja: 梨
  reading: なし
  en: Japanese pear
  also: [和梨, nashi, Asian pear]
  mext: '07088'
  per100g: { kcal: 38, proteinG: 0.3, fatG: 0.1, carbG: 11.3, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 10.4, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 1/2個, en: Half, grams: 130 }
    - { ja: 1個, en: 1 fruit, grams: 260, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 30 }

pear:
  ja: 洋梨
  reading: ようなし
  en: Pear
  also: [ラフランス]
  mext: '07091'
  per100g: { kcal: 48, proteinG: 0.3, fatG: 0.1, carbG: 14.4, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 12.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 200, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 30 }

persimmon:
  ja: 柿
  reading: かき
  en: Persimmon
  also: [kaki]
  mext: '07049'
  per100g: { kcal: 63, proteinG: 0.4, fatG: 0.2, carbG: 15.9, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 14.3, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 180, usual: true }
    - { ja: 1/2個, en: Half, grams: 90 }
    - { ja: 1切れ, en: 1 slice, grams: 30 }

dried-persimmon:
  ja: 干し柿
  reading: ほしがき
  en: Dried persimmon
  mext: '07051'
  per100g: { kcal: 274, proteinG: 1.5, fatG: 1.7, carbG: 71.3, saltG: 0 }
  more: { fibreG: 14, netCarbG: 57.3, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 35, usual: true }

watermelon:
  ja: すいか
  en: Watermelon
  also: [西瓜]
  mext: '07077'
  per100g: { kcal: 41, proteinG: 0.6, fatG: 0.1, carbG: 9.5, saltG: 0 }
  more: { fibreG: 0.3, netCarbG: 9.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 200, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1玉, en: 1 whole, grams: 3000 }

melon:
  ja: メロン
  en: Melon
  mext: '07135'
  per100g: { kcal: 45, proteinG: 1, fatG: 0.1, carbG: 10.4, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 9.9, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.2 }
  portions:
    - { ja: 1/8個, en: 1 wedge, grams: 90, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 90 }
    - { ja: 1カップ, en: 1 cup, grams: 135 }
    - { ja: 1玉, en: 1 whole, grams: 720 }

pineapple:
  ja: パイナップル
  en: Pineapple
  also: [パイン, パインアップル]
  mext: '07097'
  per100g: { kcal: 54, proteinG: 0.6, fatG: 0.1, carbG: 13.7, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 12.5, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.2 }
  portions:
    - { ja: 5切れ, en: 5 chunks, grams: 100, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1個, en: 1 whole, grams: 800 }
    - { ja: 輪切り1枚, en: 1 slice, grams: 80 }
    - { ja: 1パック, en: 1 pack, grams: 180 }

orange:
  ja: オレンジ
  en: Orange
  also: [ネーブル]
  mext: '07040'
  per100g: { kcal: 48, proteinG: 0.9, fatG: 0.1, carbG: 11.8, saltG: 0 }
  more: { fibreG: 1, netCarbG: 10.8, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 130, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 20 }
    - { ja: 1房, en: 1 segment, grams: 13 }

grapefruit:
  ja: グレープフルーツ
  en: Grapefruit
  mext: '07062'
  per100g: { kcal: 40, proteinG: 0.9, fatG: 0.1, carbG: 9.6, saltG: 0 }
  more: { fibreG: 0.6, netCarbG: 9, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0 }
  portions:
    - { ja: 1/2個, en: Half, grams: 105, usual: true }
    - { ja: 1個, en: 1 fruit, grams: 210 }
    - { ja: 1切れ, en: 1 slice, grams: 20 }

dekopon:
  ja: デコポン
  en: Dekopon orange
  also: [不知火, しらぬい]
  mext: '07165'
  per100g: { kcal: 56, proteinG: 0.8, fatG: 0.2, carbG: 12.9, saltG: 0 }
  more: { fibreG: 0.6, netCarbG: 12.3, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 160, usual: true }

lemon:
  ja: レモン
  en: Lemon
  also: [檸檬]
  mext: '07155'
  per100g: { kcal: 43, proteinG: 0.9, fatG: 0.7, carbG: 12.5, saltG: 0 }
  more: { fibreG: 4.9, netCarbG: 7.6, alcoholG: 0, vegetablesG: 0, calciumMg: 67, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 wedge, grams: 15, usual: true }
    - { ja: 1個, en: 1 fruit, grams: 100 }

cherry:
  ja: さくらんぼ
  en: Cherries
  also: [チェリー]
  mext: '07070'
  per100g: { kcal: 64, proteinG: 1, fatG: 0.2, carbG: 15.2, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 14, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.3 }
  portions:
    - { ja: 10粒, en: 10 cherries, grams: 60, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 125 }
    - { ja: 1パック, en: 1 pack, grams: 200 }

blueberry:
  ja: ブルーベリー
  en: Blueberries
  mext: '07124'
  per100g: { kcal: 48, proteinG: 0.5, fatG: 0.1, carbG: 12.9, saltG: 0 }
  more: { fibreG: 3.3, netCarbG: 9.6, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.2 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 30, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 100 }
    - { ja: 10粒, en: 10 pieces, grams: 15 }
    - { ja: 1カップ, en: 1 cup, grams: 125 }

mango:
  ja: マンゴー
  en: Mango
  mext: '07132'
  per100g: { kcal: 68, proteinG: 0.6, fatG: 0.1, carbG: 16.9, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 15.6, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.2 }
  portions:
    - { ja: 1/2個, en: Half, grams: 100, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1切れ, en: 1 piece, grams: 20 }

fig:
  ja: いちじく
  en: Fig
  also: [無花果]
  mext: '07015'
  per100g: { kcal: 57, proteinG: 0.6, fatG: 0.1, carbG: 14.3, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 12.4, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.3 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 70, usual: true }

plum:
  ja: すもも
  en: Plum
  also: [プラム]
  mext: '07080'
  per100g: { kcal: 46, proteinG: 0.6, fatG: 1, carbG: 9.4, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 7.8, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 60, usual: true }

loquat:
  ja: びわ
  en: Loquat
  also: [枇杷]
  mext: '07114'
  per100g: { kcal: 41, proteinG: 0.3, fatG: 0.1, carbG: 10.6, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 9, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 fruit, grams: 35, usual: true }

avocado:
  ja: アボカド
  en: Avocado
  also: [アボガド]
  mext: '07006'
  per100g: { kcal: 176, proteinG: 2.1, fatG: 17.5, carbG: 7.9, saltG: 0 }
  more: { fibreG: 5.6, netCarbG: 2.3, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.6 }
  portions:
    - { ja: 1/2個, en: Half, grams: 70, usual: true }
    - { ja: 1個, en: 1 fruit, grams: 140 }
    - { ja: 1切れ, en: 1 slice, grams: 20 }

canned-peach:
  ja: 桃の缶詰
  reading: もものかんづめ
  en: Canned peaches
  also: [桃缶, ももかん]
  mext: '07138'
  per100g: { kcal: 82, proteinG: 0.5, fatG: 0.1, carbG: 20.6, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 19.2, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 half, grams: 50, usual: true }
    - { ja: 1缶（汁を除く）, en: '1 can, drained', grams: 240 }
    - { ja: 1カップ, en: 1 cup, grams: 190 }

canned-mandarin:
  ja: みかんの缶詰
  reading: みかんのかんづめ
  en: Canned mandarins
  also: [みかん缶]
  mext: '07035'
  per100g: { kcal: 63, proteinG: 0.5, fatG: 0.1, carbG: 15.3, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 14.8, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.4 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 60, usual: true }
    - { ja: 1缶（汁を除く）, en: '1 can, drained', grams: 240 }
    - { ja: 1カップ, en: 1 cup, grams: 190 }

raisins:
  ja: レーズン
  en: Raisins
  also: [干しぶどう]
  keywords: [ドライフルーツ]
  mext: '07117'
  per100g: { kcal: 324, proteinG: 2.7, fatG: 0.2, carbG: 80.3, saltG: 0 }
  more: { fibreG: 4.1, netCarbG: 76.2, alcoholG: 0, vegetablesG: 0, calciumMg: 65, ironMg: 2.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 5 }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }

prunes:
  ja: プルーン（ドライ）
  en: Prunes
  also: [プルーン]
  keywords: [ドライフルーツ]
  mext: '07082'
  per100g: { kcal: 211, proteinG: 2.4, fatG: 0.2, carbG: 62.3, saltG: 0 }
  more: { fibreG: 7.1, netCarbG: 55.2, alcoholG: 0, vegetablesG: 0, calciumMg: 57, ironMg: 1.1 }
  portions:
    - { ja: 3粒, en: 3 pieces, grams: 25, usual: true }

dates:
  ja: デーツ
  en: Dates
  also: [なつめやし]
  keywords: [ドライフルーツ]
  mext: '07096'
  per100g: { kcal: 281, proteinG: 2.2, fatG: 0.2, carbG: 71.3, saltG: 0 }
  more: { fibreG: 7, netCarbG: 64.3, alcoholG: 0, vegetablesG: 0, calciumMg: 71, ironMg: 0.8 }
  portions:
    - { ja: 2粒, en: 2 pieces, grams: 16, usual: true }

umeboshi:
  ja: 梅干し
  reading: うめぼし
  en: Pickled plum
  also: [梅, うめ, umeboshi]
  keywords: [カリカリ梅]
  mext: '07022'
  per100g: { kcal: 29, proteinG: 0.9, fatG: 0.7, carbG: 8.6, saltG: 18.2 }
  more: { fibreG: 3.3, netCarbG: 5.3, alcoholG: 0, vegetablesG: 0, calciumMg: 33, ironMg: 1.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 10, usual: true }

almonds:
  ja: アーモンド
  en: Almonds
  also: [素焼きアーモンド]
  keywords: [ナッツ, nuts]
  mext: '05040'
  per100g: { kcal: 608, proteinG: 20.3, fatG: 54.1, carbG: 20.7, saltG: 0 }
  more: { fibreG: 11, netCarbG: 9.7, alcoholG: 0, vegetablesG: 0, calciumMg: 260, ironMg: 3.7 }
  portions:
    - { ja: 10粒, en: 10 nuts, grams: 12, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }

walnuts:
  ja: くるみ
  en: Walnuts
  also: [胡桃, むきぐるみ]
  keywords: [ナッツ, nuts]
  mext: '05014'
  per100g: { kcal: 713, proteinG: 14.6, fatG: 68.8, carbG: 11.7, saltG: 0 }
  more: { fibreG: 7.5, netCarbG: 4.2, alcoholG: 0, vegetablesG: 0, calciumMg: 85, ironMg: 2.6 }
  portions:
    - { ja: 5粒, en: 5 halves, grams: 15, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

cashews:
  ja: カシューナッツ
  en: Cashew nuts
  also: [cashews]
  mext: '05005'
  per100g: { kcal: 591, proteinG: 19.8, fatG: 47.6, carbG: 26.7, saltG: 0.6 }
  more: { fibreG: 6.7, netCarbG: 20, alcoholG: 0, vegetablesG: 0, calciumMg: 38, ironMg: 4.8 }
  portions:
    - { ja: 10粒, en: 10 nuts, grams: 15, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

peanuts:
  ja: ピーナッツ
  en: Peanuts
  also: [ピーナツ, 落花生, らっかせい]
  mext: '05035'
  per100g: { kcal: 613, proteinG: 25, fatG: 49.6, carbG: 21.3, saltG: 0 }
  more: { fibreG: 11.4, netCarbG: 9.9, alcoholG: 0, vegetablesG: 0, calciumMg: 50, ironMg: 1.7 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 9 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }

pistachios:
  ja: ピスタチオ
  en: Pistachios
  keywords: [ナッツ, nuts]
  mext: '05026'
  per100g: { kcal: 617, proteinG: 17.4, fatG: 56.1, carbG: 20.9, saltG: 0.7 }
  more: { fibreG: 9.2, netCarbG: 11.7, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 3 }
  portions:
    - { ja: 10粒, en: 10 nuts, grams: 7, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

macadamias:
  ja: マカダミアナッツ
  en: Macadamia nuts
  also: [マカデミアナッツ]
  mext: '05031'
  per100g: { kcal: 751, proteinG: 8.3, fatG: 76.7, carbG: 12.2, saltG: 0.5 }
  more: { fibreG: 6.2, netCarbG: 6, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 1.3 }
  portions:
    - { ja: 5粒, en: 5 nuts, grams: 12, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

mixed-nuts:
  ja: ミックスナッツ
  en: Mixed nuts
  also: [ナッツ, nuts]
  recipe:
    ingredientsG: { almonds: 10, walnuts: 7, cashews: 8 }
    cookedG: 25
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 25, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 15 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }

chestnut:
  ja: 栗
  reading: くり
  en: Chestnuts
  also: [ゆで栗, むき栗]
  mext: '05011'
  per100g: { kcal: 152, proteinG: 3.5, fatG: 0.6, carbG: 36.7, saltG: 0 }
  more: { fibreG: 6.6, netCarbG: 30.1, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.7 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 45, usual: true }

roasted-chestnut:
  ja: 甘栗
  reading: あまぐり
  en: Sweet roasted chestnuts
  also: [天津甘栗]
  mext: '05013'
  per100g: { kcal: 207, proteinG: 4.9, fatG: 0.9, carbG: 48.5, saltG: 0 }
  more: { fibreG: 8.5, netCarbG: 40, alcoholG: 0, vegetablesG: 0, calciumMg: 30, ironMg: 2 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 25, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 70 }

sesame:
  ja: ごま
  en: Sesame seeds
  also: [胡麻, いりごま, すりごま, 白ごま, 黒ごま]
  mext: '05018'
  per100g: { kcal: 605, proteinG: 20.3, fatG: 54.2, carbG: 18.5, saltG: 0 }
  more: { fibreG: 12.6, netCarbG: 5.9, alcoholG: 0, vegetablesG: 0, calciumMg: 1200, ironMg: 9.9 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 2, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 6 }

chia:
  ja: チアシード
  en: Chia seeds
  mext: '05046'
  per100g: { kcal: 446, proteinG: 19.4, fatG: 33.9, carbG: 34.5, saltG: 0 }
  more: { fibreG: 36.9, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 570, ironMg: 7.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }

coconut-milk:
  ja: ココナッツミルク
  en: Coconut milk
  mext: '07158'
  per100g: { kcal: 157, proteinG: 1.9, fatG: 16, carbG: 2.8, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 2.6, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.8 }
  portions:
    - { ja: 1/2カップ, en: Half a cup, grams: 100, usual: true }
    - { ja: 1缶, en: 1 can, grams: 400 }

iyokan:
  ja: いよかん
  en: Iyokan citrus
  also: [伊予柑]
  mext: '07018'
  per100g: { kcal: 50, proteinG: 0.9, fatG: 0.1, carbG: 11.8, saltG: 0 }
  more: { fibreG: 1.1, netCarbG: 10.7, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 150, usual: true }

hassaku:
  ja: はっさく
  en: Hassaku citrus
  also: [八朔]
  mext: '07105'
  per100g: { kcal: 47, proteinG: 0.8, fatG: 0.1, carbG: 11.5, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 10, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 160, usual: true }

natsumikan:
  ja: 夏みかん
  reading: なつみかん
  en: Natsumikan citrus
  also: [甘夏, あまなつ]
  mext: '07093'
  per100g: { kcal: 42, proteinG: 0.9, fatG: 0.1, carbG: 10, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 8.8, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 180, usual: true }

ponkan:
  ja: ポンカン
  en: Ponkan citrus
  mext: '07129'
  per100g: { kcal: 42, proteinG: 0.9, fatG: 0.1, carbG: 9.9, saltG: 0 }
  more: { fibreG: 1, netCarbG: 8.9, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

pomelo:
  ja: 文旦
  reading: ぶんたん
  en: Pomelo
  also: [ザボン]
  mext: '07126'
  per100g: { kcal: 41, proteinG: 0.7, fatG: 0.1, carbG: 9.8, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 8.9, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.1 }
  portions:
    - { ja: 1/2個, en: Half, grams: 125, usual: true }

kumquat:
  ja: きんかん
  en: Kumquat
  also: [金柑]
  mext: '07056'
  per100g: { kcal: 67, proteinG: 0.5, fatG: 0.7, carbG: 17.5, saltG: 0 }
  more: { fibreG: 4.6, netCarbG: 12.9, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 0.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 45, usual: true }
    - { ja: 1個, en: 1 piece, grams: 15 }

lemon-juice:
  ja: レモン汁
  reading: れもんじる
  en: Lemon juice
  also: [レモン果汁]
  mext: '07156'
  per100g: { kcal: 24, proteinG: 0.4, fatG: 0.2, carbG: 8.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 8.6, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }
    - { ja: 1個分, en: Juice of 1, grams: 30 }

yuzu-juice:
  ja: ゆず（果汁）
  reading: ゆずかじゅう
  en: Yuzu juice
  also: [ゆず, 柚子, yuzu, 柚子酢, ゆず酢]
  mext: '07143'
  per100g: { kcal: 30, proteinG: 0.5, fatG: 0.1, carbG: 7, saltG: 0 }
  more: { fibreG: 0.4, netCarbG: 6.6, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }
    - { ja: 1個分, en: Juice of 1, grams: 20 }

american-cherry:
  ja: アメリカンチェリー
  en: Dark sweet cherries
  mext: '07071'
  per100g: { kcal: 64, proteinG: 1.2, fatG: 0.1, carbG: 17.1, saltG: 0 }
  more: { fibreG: 1.4, netCarbG: 15.7, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.3 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 80, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 125 }
    - { ja: 1パック, en: 1 pack, grams: 200 }

raspberry:
  ja: ラズベリー
  en: Raspberries
  also: [フランボワーズ]
  mext: '07146'
  per100g: { kcal: 36, proteinG: 1.1, fatG: 0.1, carbG: 10.2, saltG: 0 }
  more: { fibreG: 4.7, netCarbG: 5.5, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.7 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 30, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 110 }
    - { ja: 1パック, en: 1 pack, grams: 100 }

lychee:
  ja: ライチ
  en: Lychee
  mext: '07144'
  per100g: { kcal: 61, proteinG: 1, fatG: 0.1, carbG: 16.4, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 15.5, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.2 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 70, usual: true }

papaya:
  ja: パパイヤ
  en: Papaya
  also: [パパイア]
  mext: '07109'
  per100g: { kcal: 33, proteinG: 0.5, fatG: 0.2, carbG: 9.5, saltG: 0 }
  more: { fibreG: 2.2, netCarbG: 7.3, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.2 }
  portions:
    - { ja: 1/2個, en: Half, grams: 130, usual: true }

pomegranate:
  ja: ざくろ
  en: Pomegranate
  also: [柘榴]
  mext: '07073'
  per100g: { kcal: 63, proteinG: 0.2, fatG: 0, carbG: 15.5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 15.5, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.1 }
  portions:
    - { ja: 1/2個, en: Half, grams: 55, usual: true }

dragon-fruit:
  ja: ドラゴンフルーツ
  en: Dragon fruit
  mext: '07111'
  per100g: { kcal: 52, proteinG: 1.4, fatG: 0.3, carbG: 11.8, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 9.9, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.3 }
  portions:
    - { ja: 1/2個, en: Half, grams: 110, usual: true }

apricot:
  ja: あんず
  en: Apricot
  also: [杏, アプリコット]
  mext: '07007'
  per100g: { kcal: 37, proteinG: 1, fatG: 0.3, carbG: 8.5, saltG: 0 }
  more: { fibreG: 1.6, netCarbG: 6.9, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }

acai:
  ja: アサイー（冷凍・無糖）
  reading: あさいー
  en: Açaí (frozen, unsweetened)
  mext: '07181'
  per100g: { kcal: 62, proteinG: 0.9, fatG: 5.3, carbG: 5, saltG: 0 }
  more: { fibreG: 4.7, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 45, ironMg: 0.5 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 100, usual: true }

canned-pineapple:
  ja: パイナップルの缶詰
  reading: ぱいなっぷるのかんづめ
  en: Canned pineapple
  also: [パイン缶]
  mext: '07102'
  per100g: { kcal: 76, proteinG: 0.4, fatG: 0.1, carbG: 20.3, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 19.8, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.3 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 40, usual: true }
    - { ja: 1缶（汁を除く）, en: '1 can, drained', grams: 240 }
    - { ja: 1カップ, en: 1 cup, grams: 190 }

dried-mango:
  ja: ドライマンゴー
  en: Dried mango
  keywords: [ドライフルーツ]
  mext: '07179'
  per100g: { kcal: 339, proteinG: 3.1, fatG: 0.7, carbG: 84.9, saltG: 0 }
  more: { fibreG: 6.4, netCarbG: 78.5, alcoholG: 0, vegetablesG: 0, calciumMg: 37, ironMg: 0.5 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 24, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 80 }

dried-fig:
  ja: ドライいちじく
  en: Dried figs
  also: [干しいちじく]
  keywords: [ドライフルーツ]
  mext: '07016'
  per100g: { kcal: 272, proteinG: 3, fatG: 1.1, carbG: 75.3, saltG: 0.2 }
  more: { fibreG: 10.7, netCarbG: 64.6, alcoholG: 0, vegetablesG: 0, calciumMg: 190, ironMg: 1.7 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 30, usual: true }

dried-apricot:
  ja: 干しあんず
  reading: ほしあんず
  en: Dried apricots
  also: [ドライアプリコット]
  keywords: [ドライフルーツ]
  mext: '07008'
  per100g: { kcal: 296, proteinG: 9.2, fatG: 0.4, carbG: 70.4, saltG: 0 }
  more: { fibreG: 9.8, netCarbG: 60.6, alcoholG: 0, vegetablesG: 0, calciumMg: 70, ironMg: 2.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 24, usual: true }

dried-cranberries:
  ja: ドライクランベリー
  en: Dried cranberries
  also: [クランベリー]
  keywords: [ドライフルーツ]
  fndds: '62109100'
  per100g: { kcal: 308, proteinG: 0.17, fatG: 1.09, carbG: 82.8, saltG: 0.01 }
  more: { fibreG: 5.3, netCarbG: 77.5, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.39 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

nata-de-coco:
  ja: ナタデココ
  en: Nata de coco
  mext: '07170'
  per100g: { kcal: 80, proteinG: 0, fatG: 0, carbG: 20.2, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 19.7, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

olives:
  ja: オリーブ
  en: Olives
  also: [グリーンオリーブ]
  mext: '07037'
  per100g: { kcal: 148, proteinG: 1, fatG: 15, carbG: 4.5, saltG: 3.6 }
  more: { fibreG: 3.3, netCarbG: 1.2, alcoholG: 0, vegetablesG: 0, calciumMg: 79, ironMg: 0.3 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 15, usual: true }

honey-umeboshi:
  ja: はちみつ梅
  reading: はちみつうめ
  en: Seasoned umeboshi
  also: [はちみつ梅干し]
  mext: '07023'
  per100g: { kcal: 90, proteinG: 1.5, fatG: 0.6, carbG: 21.1, saltG: 7.6 }
  more: { fibreG: 2.5, netCarbG: 18.6, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 2.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 14, usual: true }

cut-fruit:
  ja: カットフルーツ
  en: Mixed fruit
  also: [フルーツ, 果物, くだもの, フルーツ盛り合わせ, fruit]
  recipe:
    ingredientsG: { pineapple: 50, melon: 30, kiwi: 25, orange: 25, grapes: 20 }
    cookedG: 150
  portions:
    - { ja: 1パック, en: 1 pack, grams: 150, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

ginkgo:
  ja: ぎんなん
  en: Ginkgo nuts
  also: [銀杏]
  mext: '05009'
  per100g: { kcal: 169, proteinG: 4.6, fatG: 1.5, carbG: 35.8, saltG: 0 }
  more: { fibreG: 2.4, netCarbG: 33.4, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 1.2 }
  portions:
    - { ja: 6粒, en: 6 pieces, grams: 12, usual: true }
    - { ja: 1缶, en: 1 can, grams: 55 }

hazelnuts:
  ja: ヘーゼルナッツ
  en: Hazelnuts
  mext: '05029'
  per100g: { kcal: 701, proteinG: 13.6, fatG: 69.3, carbG: 13.9, saltG: 0.1 }
  more: { fibreG: 7.4, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 3 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 15, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

pecans:
  ja: ピーカンナッツ
  en: Pecans
  also: [ペカン]
  mext: '05030'
  per100g: { kcal: 716, proteinG: 9.6, fatG: 73.4, carbG: 13.3, saltG: 0.4 }
  more: { fibreG: 7.1, netCarbG: 6.2, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 2.7 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 18, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

butter-peanuts:
  ja: バターピーナッツ
  en: Fried salted peanuts
  also: [バタピー]
  mext: '05036'
  per100g: { kcal: 609, proteinG: 23.3, fatG: 53.2, carbG: 18.3, saltG: 0.3 }
  more: { fibreG: 9.5, netCarbG: 8.8, alcoholG: 0, vegetablesG: 0, calciumMg: 50, ironMg: 2 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 9 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }

pine-nuts:
  ja: 松の実
  reading: まつのみ
  en: Pine nuts
  mext: '05033'
  per100g: { kcal: 724, proteinG: 14.6, fatG: 72.5, carbG: 8.1, saltG: 0 }
  more: { fibreG: 6.9, netCarbG: 1.2, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 6.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

pumpkin-seeds:
  ja: かぼちゃの種
  reading: かぼちゃのたね
  en: Pumpkin seeds
  also: [パンプキンシード]
  mext: '05006'
  per100g: { kcal: 590, proteinG: 26.5, fatG: 51.8, carbG: 12, saltG: 0.1 }
  more: { fibreG: 7.3, netCarbG: 4.7, alcoholG: 0, vegetablesG: 0, calciumMg: 44, ironMg: 6.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 10, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

sunflower-seeds:
  ja: ひまわりの種
  reading: ひまわりのたね
  en: Sunflower seeds
  mext: '05027'
  per100g: { kcal: 603, proteinG: 20.1, fatG: 56.3, carbG: 17.2, saltG: 0.6 }
  more: { fibreG: 7.9, netCarbG: 9.3, alcoholG: 0, vegetablesG: 0, calciumMg: 81, ironMg: 3.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 9, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

candied-chestnut:
  ja: 栗の甘露煮
  reading: くりのかんろに
  en: Chestnuts in syrup
  mext: '05012'
  per100g: { kcal: 232, proteinG: 1.8, fatG: 0.4, carbG: 56.8, saltG: 0 }
  more: { fibreG: 2.8, netCarbG: 54, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.6 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 30, usual: true }

sudachi:
  ja: すだち（果汁）
  reading: すだち
  en: Sudachi juice
  also: [sudachi]
  mext: '07079'
  per100g: { kcal: 29, proteinG: 0.5, fatG: 0.1, carbG: 6.6, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.2 }
  portions:
    - { ja: 1個分, en: Juice of 1, grams: 5, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }

dried-fruit:
  ja: ドライフルーツ
  en: Dried fruit
  fndds: '62101050'
  per100g: { kcal: 298, proteinG: 2.28, fatG: 0.62, carbG: 78.62, saltG: 0.08 }
  more: { fibreG: 4.8, netCarbG: 73.82, alcoholG: 0, vegetablesG: 0, calciumMg: 39, ironMg: 1.3 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 25, usual: true }

mixed-berries:
  ja: ミックスベリー
  en: Mixed berries
  also: [berries]
  recipe:
    ingredientsG: { strawberry: 20, blueberry: 20, raspberry: 10 }
    cookedG: 50
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
