# Cakes, puddings, jellies and ices.

shortcake:
  ja: ショートケーキ
  en: Strawberry shortcake
  also:
    [
      ケーキ,
      いちごのショートケーキ,
      cake,
      苺のショートケーキ,
      いちごショート,
      バースデーケーキ,
      クリスマスケーキ,
      デコレーションケーキ,
    ]
  keywords: [洋菓子, ホールケーキ, スイーツ, デザート]
  mext: '15170'
  per100g: { kcal: 314, proteinG: 6.9, fatG: 14.7, carbG: 42.7, saltG: 0.2 }
  more: { fibreG: 0.9, netCarbG: 41.8, alcoholG: 0, vegetablesG: 0, calciumMg: 34, ironMg: 0.7 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 110, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 660 }

cheesecake:
  ja: ベイクドチーズケーキ
  en: Baked cheesecake
  also: [チーズケーキ, cheesecake]
  mext: '15134'
  per100g: { kcal: 299, proteinG: 8.5, fatG: 21.2, carbG: 23.3, saltG: 0.5 }
  more: { fibreG: 0.2, netCarbG: 23.1, alcoholG: 0, vegetablesG: 0, calciumMg: 53, ironMg: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 100, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 600 }

no-bake-cheesecake:
  ja: レアチーズケーキ
  en: No-bake cheesecake
  mext: '15135'
  per100g: { kcal: 349, proteinG: 5.8, fatG: 27.5, carbG: 22.5, saltG: 0.5 }
  more: { fibreG: 0.3, netCarbG: 22.2, alcoholG: 0, vegetablesG: 0, calciumMg: 98, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 95, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 570 }

pound-cake:
  ja: パウンドケーキ
  en: Pound cake
  also: [バターケーキ]
  keywords: [フルーツケーキ, レモンケーキ, シュトーレン]
  mext: '15082'
  per100g: { kcal: 422, proteinG: 5.8, fatG: 25.3, carbG: 48, saltG: 0.6 }
  more: { fibreG: 0.7, netCarbG: 47.3, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.6 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 40, usual: true }
    - { ja: 1本, en: 1 loaf, grams: 280 }
    - { ja: 1個, en: 1 piece, grams: 40 }

sponge-cake:
  ja: スポンジケーキ
  en: Sponge cake
  mext: '15074'
  per100g: { kcal: 283, proteinG: 7.9, fatG: 7.5, carbG: 52.1, saltG: 0.2 }
  more: { fibreG: 0.7, netCarbG: 51.4, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.8 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 50, usual: true }

fruit-tart:
  ja: フルーツタルト
  en: Fruit tart
  also: [タルト, いちごタルト]
  mext: '15133'
  per100g: { kcal: 247, proteinG: 4.7, fatG: 13.5, carbG: 30.5, saltG: 0.2 }
  more: { fibreG: 1.4, netCarbG: 29.1, alcoholG: 0, vegetablesG: 0, calciumMg: 82, ironMg: 0.6 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 110, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 660 }

apple-pie:
  ja: アップルパイ
  en: Apple pie
  also: [パイ, pie]
  mext: '15080'
  per100g: { kcal: 294, proteinG: 4, fatG: 17.5, carbG: 32.8, saltG: 0.4 }
  more: { fibreG: 1.2, netCarbG: 31.6, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 100, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 600 }

cream-puff:
  ja: シュークリーム
  en: Cream puff
  also: [プチシュー, シュー]
  keywords: [ビアードパパ]
  mext: '15073'
  per100g: { kcal: 211, proteinG: 6, fatG: 11.4, carbG: 25.5, saltG: 0.2 }
  more: { fibreG: 0.3, netCarbG: 25.2, alcoholG: 0, vegetablesG: 0, calciumMg: 91, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }
    - { ja: プチシュー1個, en: 1 mini puff, grams: 12 }

pancake:
  ja: ホットケーキ
  en: Pancakes
  also: [hotcake]
  mext: '15083'
  per100g: { kcal: 253, proteinG: 7.7, fatG: 5.4, carbG: 45.3, saltG: 0.7 }
  more: { fibreG: 1.1, netCarbG: 44.2, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0.5 }
  portions:
    - { ja: 2枚, en: 2 pancakes, grams: 140, usual: true }
    - { ja: 1枚, en: 1 pancake, grams: 70 }

waffle:
  ja: ワッフル（カスタード入り）
  reading: わっふる かすたーどいり
  en: Custard waffle
  mext: '15084'
  per100g: { kcal: 241, proteinG: 7.3, fatG: 7.9, carbG: 38.1, saltG: 0.2 }
  more: { fibreG: 0.8, netCarbG: 37.3, alcoholG: 0, vegetablesG: 0, calciumMg: 99, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

castella:
  ja: カステラ
  en: Castella cake
  also: [castella, kasutera]
  mext: '15009'
  per100g: { kcal: 313, proteinG: 7.1, fatG: 5, carbG: 61.8, saltG: 0.2 }
  more: { fibreG: 0.5, netCarbG: 61.3, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.7 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 45, usual: true }
    - { ja: 1本, en: 1 loaf, grams: 315 }
    - { ja: 1個, en: 1 piece, grams: 45 }

pudding:
  ja: プリン
  en: Custard pudding
  also: [カスタードプリン, pudding, flan, 焼きプリン]
  mext: '15086'
  per100g: { kcal: 116, proteinG: 5.7, fatG: 5.5, carbG: 14, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 14, alcoholG: 0, vegetablesG: 0, calciumMg: 81, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 110, usual: true }

jelly:
  ja: オレンジゼリー
  en: Orange jelly
  also: [ゼリー, フルーツゼリー, jelly, みかんゼリー]
  keywords: [ぶどうゼリー, 桃ゼリー]
  products: [たらみ]
  mext: '15087'
  per100g: { kcal: 80, proteinG: 2.1, fatG: 0.1, carbG: 19.8, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 19.6, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 130, usual: true }

coffee-jelly:
  ja: コーヒーゼリー
  en: Coffee jelly
  mext: '15088'
  per100g: { kcal: 43, proteinG: 1.6, fatG: 0, carbG: 10.3, saltG: 0 }
  more: { fibreG: 0, netCarbG: 10.3, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 110, usual: true }

konjac-jelly:
  ja: こんにゃくゼリー
  en: Konjac jelly
  also: [蒟蒻ゼリー]
  products: [蒟蒻畑, こんにゃく畑]
  mext: '15142'
  per100g: { kcal: 65, proteinG: 0, fatG: 0.1, carbG: 16.4, saltG: 0.1 }
  more: { fibreG: 0.8, netCarbG: 15.6, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 25, usual: true }

milk-agar:
  ja: 牛乳寒天
  reading: ぎゅうにゅうかんてん
  en: Milk agar jelly
  also: [ミルク寒天]
  mext: '15136'
  per100g: { kcal: 61, proteinG: 1.1, fatG: 1.3, carbG: 12.2, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 11.7, alcoholG: 0, vegetablesG: 0, calciumMg: 38, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 130, usual: true }

ice-cream:
  ja: アイスクリーム
  en: Ice cream
  also: [アイス, バニラアイス, vanilla ice cream]
  products: [MOW, 牧場しぼり]
  mext: '13043'
  per100g: { kcal: 178, proteinG: 3.9, fatG: 8, carbG: 23.2, saltG: 0.3 }
  more: { fibreG: 0.1, netCarbG: 23.1, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 110, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

premium-ice-cream:
  ja: アイスクリーム（高脂肪）
  reading: あいすくりーむ こうしぼう
  en: Premium ice cream
  products: [ハーゲンダッツ, ダッツ, レディーボーデン]
  mext: '13042'
  per100g: { kcal: 205, proteinG: 3.5, fatG: 12, carbG: 22.4, saltG: 0.2 }
  more: { fibreG: 0.1, netCarbG: 22.3, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 0.1 }
  portions:
    - { ja: ミニカップ1個, en: 1 mini cup, grams: 100, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }

lacto-ice:
  ja: ラクトアイス
  en: Lacto ice
  also: [カップアイス]
  products: [スーパーカップ, 爽, クーリッシュ, エッセル]
  mext: '13045'
  per100g: { kcal: 217, proteinG: 3.1, fatG: 13.6, carbG: 22.2, saltG: 0.2 }
  more: { fibreG: 0.1, netCarbG: 22.1, alcoholG: 0, vegetablesG: 0, calciumMg: 95, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 150, usual: true }

soft-serve:
  ja: ソフトクリーム
  en: Soft serve
  keywords: [ice cream]
  mext: '13047'
  per100g: { kcal: 146, proteinG: 3.8, fatG: 5.6, carbG: 20.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 20.1, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 0.1 }
  portions:
    - { ja: 1個（コーンを除く）, en: '1 serving, without cone', grams: 110, usual: true }

sherbet:
  ja: シャーベット
  en: Sherbet
  also: [sorbet]
  keywords: [アイス]
  products: [パピコ, アイスの実, サクレ]
  mext: '13049'
  per100g: { kcal: 128, proteinG: 0.9, fatG: 1, carbG: 28.7, saltG: 0 }
  more: { fibreG: 0, netCarbG: 28.7, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 100, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }

swiss-roll:
  ja: ロールケーキ
  en: Swiss roll
  also: [roll cake]
  products: [堂島ロール]
  recipe:
    ingredientsG: { sponge-cake: 40, whipped-cream: 35 }
    cookedG: 75
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 75, usual: true }
    - { ja: 1本, en: 1 loaf, grams: 525 }
    - { ja: 1個, en: 1 piece, grams: 75 }

chocolate-cake:
  ja: チョコレートケーキ
  en: Chocolate cake
  also: [チョコケーキ, ザッハトルテ]
  recipe:
    ingredientsG: { sponge-cake: 40, whipped-cream: 35, chocolate: 20, cocoa-powder: 2 }
    cookedG: 97
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 97, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 582 }

gateau-chocolat:
  ja: ガトーショコラ
  en: Gâteau au chocolat
  also: [フォンダンショコラ]
  recipe:
    ingredientsG:
      sweet-chocolate: 24
      unsalted-butter: 13
      egg: 24
      sugar: 14
      flour: 6
      cream: 8
    cookedG: 78
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 78, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 468 }

mont-blanc:
  ja: モンブラン
  en: Mont Blanc cake
  also: [Mont Blanc, モンブランケーキ]
  recipe:
    ingredientsG: { sponge-cake: 22, candied-chestnut: 42, whipped-cream: 32, unsalted-butter: 4 }
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

tiramisu:
  ja: ティラミス
  en: Tiramisu
  recipe:
    ingredientsG:
      mascarpone: 35
      cream: 18
      egg: 14
      sugar: 11
      sponge-cake: 15
      coffee: 12
      cocoa-powder: 1
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

mille-crepe:
  ja: ミルクレープ
  en: Mille crêpes
  recipe:
    ingredientsG: { flour: 13, egg: 16, milk: 38, sugar: 6, butter: 3, whipped-cream: 45 }
    cookedG: 105
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 105, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 630 }

mille-feuille:
  ja: ミルフィーユ
  en: Mille-feuille
  recipe:
    ingredientsG: { pie-crust: 45, custard: 45, whipped-cream: 15, strawberry: 15, sugar: 4 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

chiffon-cake:
  ja: シフォンケーキ
  en: Chiffon cake
  recipe:
    ingredientsG: { egg: 32, flour: 15, sugar: 14, vegetable-oil: 7, milk: 10 }
    cookedG: 66
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 66, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 396 }

basque-cheesecake:
  ja: バスクチーズケーキ
  en: Basque cheesecake
  also: [バスク風チーズケーキ]
  recipe:
    ingredientsG: { cream-cheese: 50, cream: 25, egg: 20, sugar: 15, flour: 2 }
    cookedG: 100
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 100, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 600 }

souffle-cheesecake:
  ja: スフレチーズケーキ
  en: Soufflé cheesecake
  also: [チーズスフレ]
  recipe:
    ingredientsG: { cream-cheese: 30, egg: 28, milk: 18, sugar: 13, flour: 7, butter: 4 }
    cookedG: 90
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 90, usual: true }
    - { ja: 1ホール, en: 1 whole, grams: 540 }

baumkuchen:
  ja: バウムクーヘン
  en: Baumkuchen
  also: [バームクーヘン]
  recipe:
    ingredientsG: { egg: 20, sugar: 13, flour: 11, unsalted-butter: 11 }
    cookedG: 50
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 50, usual: true }

madeleine:
  ja: マドレーヌ
  en: Madeleine
  keywords: [焼き菓子, やきがし]
  recipe:
    ingredientsG: { egg: 9, sugar: 8, flour: 8, butter: 8 }
    cookedG: 30
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

financier:
  ja: フィナンシェ
  en: Financier
  keywords: [焼き菓子, やきがし]
  recipe:
    ingredientsG: { egg-white: 9, sugar: 8, almonds: 4, flour: 4, butter: 8 }
    cookedG: 30
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

canele:
  ja: カヌレ
  en: Canelé
  recipe:
    ingredientsG: { milk: 40, sugar: 17, flour: 9, egg: 8, butter: 4, rum: 1 }
    cookedG: 55
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

macaron:
  ja: マカロン
  en: Macaron
  recipe:
    ingredientsG: { almonds: 4, sugar: 7, egg-white: 3, white-chocolate: 3, cream: 1.5 }
    cookedG: 16
  portions:
    - { ja: 1個, en: 1 piece, grams: 16, usual: true }

brownie:
  ja: ブラウニー
  en: Brownie
  fndds: '53204000'
  per100g: { kcal: 405, proteinG: 4.8, fatG: 16.3, carbG: 63.9, saltG: 0.73 }
  more: { fibreG: 2.1, netCarbG: 61.8, alcoholG: 0, vegetablesG: 0, calciumMg: 29, ironMg: 2.25 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

cupcake:
  ja: カップケーキ
  en: Cupcake
  recipe:
    ingredientsG: { pound-cake: 45, whipped-cream: 15 }
    cookedG: 60
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

carrot-cake:
  ja: キャロットケーキ
  en: Carrot cake
  recipe:
    ingredientsG:
      carrot: 25
      flour: 20
      egg: 15
      sugar: 17
      vegetable-oil: 12
      walnuts: 5
      cream-cheese: 12
    cookedG: 97
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 97, usual: true }

banana-cake:
  ja: バナナケーキ
  en: Banana bread
  also: [バナナブレッド]
  recipe:
    ingredientsG: { banana: 22, flour: 16, egg: 12, sugar: 10, butter: 9 }
    cookedG: 60
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 60, usual: true }

eclair:
  ja: エクレア
  en: Éclair
  also: [エクレール]
  recipe:
    ingredientsG: { cream-puff: 70, chocolate: 10 }
    cookedG: 80
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

egg-tart:
  ja: エッグタルト
  en: Egg tart
  recipe:
    ingredientsG: { pie-crust: 25, egg-yolk: 8, milk: 15, cream: 8, sugar: 7 }
    cookedG: 55
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

cheese-tart:
  ja: チーズタルト
  en: Cheese tart
  recipe:
    ingredientsG: { sable: 25, cheesecake: 45 }
    cookedG: 70
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

sweet-potato-cake:
  ja: スイートポテト
  en: Sweet potato cake
  recipe:
    ingredientsG: { sweet-potato: 48, sugar: 6, butter: 4, cream: 4, egg-yolk: 2 }
    cookedG: 60
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

crepe:
  ja: クレープ（チョコバナナ）
  en: Crêpe (chocolate and banana)
  also: [クレープ, チョコバナナクレープ, crepe]
  recipe:
    ingredientsG:
      flour: 20
      egg: 18
      milk: 45
      sugar: 5
      butter: 3
      whipped-cream: 45
      banana: 50
      chocolate: 10
    cookedG: 175
  portions:
    - { ja: 1個, en: 1 piece, grams: 175, usual: true }

belgian-waffle:
  ja: ベルギーワッフル
  en: Belgian waffle
  recipe:
    ingredientsG: { flour: 23, butter: 10, sugar: 11, egg: 8, milk: 6 }
    cookedG: 50
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

fluffy-pancakes:
  ja: パンケーキ（クリームつき）
  en: Pancakes (with cream and fruit)
  also: [パンケーキ, スフレパンケーキ]
  recipe:
    ingredientsG: { pancake: 130, whipped-cream: 30, strawberry: 30, banana: 25, maple-syrup: 15 }
    cookedG: 230
  portions:
    - { ja: 1皿, en: 1 plate, grams: 230, usual: true }
    - { ja: 1枚, en: 1 pancake, grams: 115 }

chocolate-parfait:
  ja: チョコレートパフェ
  en: Chocolate parfait
  also: [パフェ, チョコパフェ, サンデー, parfait, sundae]
  recipe:
    ingredientsG: { ice-cream: 110, whipped-cream: 30, banana: 40, cornflakes: 15, chocolate: 15 }
    cookedG: 210
  portions:
    - { ja: 1個, en: 1 glass, grams: 210, usual: true }

strawberry-parfait:
  ja: いちごパフェ
  en: Strawberry parfait
  also: [苺パフェ, フルーツパフェ]
  recipe:
    ingredientsG: { ice-cream: 90, whipped-cream: 30, strawberry: 70, sponge-cake: 15, jam: 15 }
    cookedG: 220
  portions:
    - { ja: 1個, en: 1 glass, grams: 220, usual: true }

pudding-a-la-mode:
  ja: プリンアラモード
  en: Pudding à la mode
  recipe:
    ingredientsG: { pudding: 90, whipped-cream: 25, cut-fruit: 60, sponge-cake: 10 }
    cookedG: 185
  portions:
    - { ja: 1個, en: 1 piece, grams: 185, usual: true }

creme-brulee:
  ja: クレームブリュレ
  en: Crème brûlée
  also: [ブリュレ, カタラーナ]
  recipe:
    ingredientsG: { cream: 45, milk: 25, egg-yolk: 16, sugar: 13 }
    cookedG: 92
  portions:
    - { ja: 1個, en: 1 piece, grams: 92, usual: true }

panna-cotta:
  ja: パンナコッタ
  en: Panna cotta
  recipe:
    ingredientsG: { cream: 40, milk: 48, sugar: 10, gelatin: 1.5 }
    cookedG: 99
  portions:
    - { ja: 1個, en: 1 piece, grams: 99, usual: true }

almond-jelly:
  ja: 杏仁豆腐
  reading: あんにんどうふ
  en: Almond jelly
  also: [annin tofu]
  keywords: [豆花, トウファ]
  recipe:
    ingredientsG: { milk: 70, cream: 8, sugar: 14, gelatin: 1.5 }
    waterG: 36
    cookedG: 125
  portions:
    - { ja: 1個, en: 1 cup, grams: 125, usual: true }

mango-pudding:
  ja: マンゴープリン
  en: Mango pudding
  recipe:
    ingredientsG: { mango: 50, milk: 30, cream: 8, sugar: 11, gelatin: 1.5 }
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 cup, grams: 100, usual: true }

chocolate-mousse:
  ja: チョコレートムース
  en: Chocolate mousse
  also: [ムース, チョコムース]
  recipe:
    ingredientsG: { sweet-chocolate: 18, cream: 25, milk: 22, egg: 10, sugar: 4 }
    cookedG: 79
  portions:
    - { ja: 1個, en: 1 cup, grams: 79, usual: true }

bavarois:
  ja: ババロア
  en: Bavarian cream
  mext: '15091'
  per100g: { kcal: 204, proteinG: 5.6, fatG: 12.9, carbG: 19.9, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 19.9, alcoholG: 0, vegetablesG: 0, calciumMg: 72, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 85, usual: true }

bread-pudding:
  ja: パンプディング
  en: Bread pudding
  recipe:
    ingredientsG: { bread: 35, egg: 35, milk: 90, sugar: 14, butter: 3 }
    cookedG: 155
  portions:
    - { ja: 1皿, en: 1 plate, grams: 155, usual: true }

fruit-punch:
  ja: フルーツポンチ
  en: Fruit in syrup
  also: [フルーツ缶]
  recipe:
    ingredientsG:
      canned-mandarin: 35
      canned-pineapple: 25
      canned-peach: 25
      kiwi: 20
      cider: 50
    cookedG: 155
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 155, usual: true }

fruit-yogurt:
  ja: フルーツヨーグルト
  en: Yogurt with fruit
  also: [いちごヨーグルト, ブルーベリーヨーグルト, アロエヨーグルト, strawberry yogurt]
  keywords: [アロエヨーグルト, いちごヨーグルト, ブルーベリーヨーグルト]
  products: [activia, yoplait]
  recipe:
    ingredientsG: { sweet-yogurt: 100, canned-peach: 15, canned-mandarin: 15 }
    cookedG: 130
  portions:
    - { ja: 1個, en: 1 cup, grams: 130, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

banana-yogurt:
  ja: バナナヨーグルト
  en: Yogurt with banana
  recipe:
    ingredientsG: { yogurt: 100, banana: 60, honey: 5 }
    cookedG: 165
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 165, usual: true }

acai-bowl:
  ja: アサイーボウル
  en: Açaí bowl
  recipe:
    ingredientsG:
      acai: 100
      banana: 90
      granola: 35
      strawberry: 30
      blueberry: 20
      soy-milk: 40
      honey: 10
    cookedG: 325
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 325, usual: true }

baked-apple:
  ja: 焼きりんご
  reading: やきりんご
  en: Baked apple
  also: [りんごのコンポート]
  recipe:
    ingredientsG: { apple: 120, butter: 5, sugar: 8 }
    cookedG: 110
  portions:
    - { ja: 1/2個, en: Half, grams: 110, usual: true }

chocolate-banana:
  ja: チョコバナナ
  en: Chocolate-dipped banana
  recipe:
    ingredientsG: { banana: 90, chocolate: 18 }
    cookedG: 105
  portions:
    - { ja: 1本, en: 1 piece, grams: 105, usual: true }

shaved-ice:
  ja: かき氷
  reading: かきごおり
  en: Shaved ice
  also: [kakigori]
  recipe:
    ingredientsG: { gum-syrup: 40 }
    waterG: 180
    cookedG: 220
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 220, usual: true }

ice-pop:
  ja: アイスキャンディー
  en: Ice pop
  also: [アイスバー, 氷菓, popsicle]
  products:
    [ガリガリ君, ガリガリくん, スイカバー, ガツンとみかん, アイスボックス, 白くま, チューペット]
  fndds: '91611000'
  per100g: { kcal: 79, proteinG: 0, fatG: 0.24, carbG: 19.23, saltG: 0.02 }
  more: { fibreG: 0, netCarbG: 19.23, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.54 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 80, usual: true }

ice-milk:
  ja: ジェラート（アイスミルク）
  en: Gelato (ice milk)
  also: [ジェラート, gelato]
  mext: '13044'
  per100g: { kcal: 167, proteinG: 3.4, fatG: 6.4, carbG: 23.9, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 23.9, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 100, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }

chocolate-ice-cream:
  ja: チョコレートアイス
  en: Chocolate ice cream
  also: [チョコアイス]
  recipe:
    ingredientsG: { ice-cream: 85, chocolate: 12, cocoa-powder: 2 }
    cookedG: 99
  portions:
    - { ja: 1個, en: 1 cup, grams: 99, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }

matcha-ice-cream:
  ja: 抹茶アイス
  reading: まっちゃあいす
  en: Matcha ice cream
  also: [抹茶アイスクリーム, green tea ice cream]
  recipe:
    ingredientsG: { ice-cream: 95, matcha: 2, sugar: 3 }
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 cup, grams: 100, usual: true }
    - { ja: 1スクープ, en: 1 scoop, grams: 65 }

monaka-ice:
  ja: アイスモナカ
  en: Ice cream wafer sandwich
  also: [モナカアイス, チョコモナカ]
  products: [モナ王, ジャンボモナカ]
  recipe:
    ingredientsG: { ice-milk: 95, chocolate: 14, wafer: 10 }
    cookedG: 115
  portions:
    - { ja: 1個, en: 1 piece, grams: 115, usual: true }

azuki-bar:
  ja: あずきアイスバー
  en: Red bean ice bar
  also: [あずきバー, あずきアイス]
  recipe:
    ingredientsG: { sweet-azuki: 50, sugar: 3 }
    waterG: 22
    cookedG: 75
  portions:
    - { ja: 1本, en: 1 piece, grams: 75, usual: true }

gelatin:
  ja: ゼラチン
  en: Gelatin
  mext: '11198'
  per100g: { kcal: 347, proteinG: 87.6, fatG: 0.3, carbG: 0, saltG: 0.7 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.7 }
  portions:
    - { ja: 1袋, en: 1 sachet, grams: 5, usual: true }

agar-jelly:
  ja: 寒天ゼリー
  reading: かんてんぜりー
  en: Fruit agar jelly
  also: [フルーツ寒天]
  recipe:
    ingredientsG: { agar: 70, mandarin-juice: 45, sugar: 8 }
    cookedG: 120
  portions:
    - { ja: 1個, en: 1 cup, grams: 120, usual: true }

mochi-ice:
  ja: アイス大福
  reading: あいすだいふく
  en: Mochi ice cream
  also: [もちアイス]
  products: [雪見だいふく, 雪見大福, ゆきみだいふく]
  recipe:
    ingredientsG: { ice-milk: 28, gyuhi: 15 }
    cookedG: 43
  portions:
    - { ja: 1個, en: 1 piece, grams: 43, usual: true }
    - { ja: 2個, en: 2 pieces, grams: 86 }

bite-ice:
  ja: ひとくちチョコアイス
  en: Chocolate-coated ice cream bites
  products: [ピノ, pino]
  recipe:
    ingredientsG: { ice-cream: 46, chocolate: 16 }
    cookedG: 60
  portions:
    - { ja: 6粒, en: 6 pieces, grams: 60, usual: true }
    - { ja: 1粒, en: 1 piece, grams: 10 }
    - { ja: 1箱, en: 1 box, grams: 60 }

chocolate-ice-bar:
  ja: チョコアイスバー
  en: Chocolate-coated ice cream bar
  products:
    [
      パルム,
      ジャイアントコーンアイス,
      板チョコアイス,
      ブラックモンブラン,
      magnum,
      チョコバッキー,
      ホームランバー,
      ザクリッチ,
    ]
  recipe:
    ingredientsG: { ice-cream: 62, chocolate: 19 }
    cookedG: 81
  portions:
    - { ja: 1本, en: 1 bar, grams: 81, usual: true }

omelette-cake:
  ja: オムレット
  en: Folded sponge with cream and banana
  also: [バナナオムレット]
  products: [まるごとバナナ]
  recipe:
    ingredientsG: { sponge-cake: 35, whipped-cream: 28, banana: 45 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

custard-sponge:
  ja: カスタードケーキ
  en: Custard-filled sponge cake
  keywords: [ブッセ]
  products: [東京ばな奈, 東京バナナ, 萩の月]
  recipe:
    ingredientsG: { sponge-cake: 18, custard: 17 }
    cookedG: 35
  portions:
    - { ja: 1個, en: 1 piece, grams: 35, usual: true }

plain-waffle:
  ja: ワッフル
  en: Waffle
  products: [eggo]
  fndds: '55200010'
  per100g: { kcal: 309, proteinG: 7.42, fatG: 9.49, carbG: 48.39, saltG: 1.17 }
  more: { fibreG: 2.6, netCarbG: 45.79, alcoholG: 0, vegetablesG: 0, calciumMg: 299, ironMg: 6.59 }
  portions:
    - { ja: 1枚, en: 1 waffle, grams: 75, usual: true }
    - { ja: 小1枚, en: 1 small waffle, grams: 40 }

frozen-yogurt:
  ja: フローズンヨーグルト
  en: Frozen yogurt
  fndds: '11459990'
  per100g: { kcal: 127, proteinG: 3, fatG: 3.6, carbG: 21.6, saltG: 0.16 }
  more: { fibreG: 0, netCarbG: 21.6, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.46 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 100, usual: true }

honey-yogurt:
  ja: はちみつヨーグルト
  en: Yogurt with honey
  recipe:
    ingredientsG: { yogurt: 100, honey: 10 }
    cookedG: 110
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 110, usual: true }

milk-pudding:
  ja: ミルクプリン
  en: Milk pudding
  also: [牛乳プリン]
  products: [フルーチェ]
  mext: '15089'
  per100g: { kcal: 103, proteinG: 4.3, fatG: 3.7, carbG: 14.4, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 14.4, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 90, usual: true }

pumpkin-pudding:
  ja: かぼちゃプリン
  en: Pumpkin pudding
  recipe:
    ingredientsG: { pumpkin: 40, milk: 45, egg: 20, sugar: 13 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

zero-jelly:
  ja: ゼロカロリーゼリー
  en: Zero-calorie jelly
  also: [0kcalゼリー]
  recipe:
    ingredientsG: { agar: 198, sweetener: 2 }
    cookedG: 200
  portions:
    - { ja: 1個, en: 1 piece, grams: 200, usual: true }

matcha-cake:
  ja: 抹茶ケーキ
  reading: まっちゃけーき
  en: Matcha cake
  recipe:
    ingredientsG: { sponge-cake: 45, whipped-cream: 40, matcha: 2 }
    cookedG: 87
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 87, usual: true }

pumpkin-pie:
  ja: かぼちゃパイ
  en: Kabocha pie
  also: [パンプキンパイ]
  recipe:
    ingredientsG: { pie-crust: 40, pumpkin: 50, sugar: 8, cream: 8, egg: 4 }
    cookedG: 92
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 92, usual: true }
