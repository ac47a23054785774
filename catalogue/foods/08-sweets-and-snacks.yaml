# Sweet breads, cakes, Japanese sweets, ices and snacks.

anpan:
  ja: あんパン
  en: Red bean bun
  also: [anpan]
  keywords: [菓子パン, かしぱん]
  mext: '15168'
  per100g: { kcal: 266, proteinG: 7, fatG: 3.8, carbG: 53, saltG: 0.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

melon-pan:
  ja: メロンパン
  en: Melon pan
  also: [melon bread]
  keywords: [菓子パン, かしぱん]
  mext: '15132'
  per100g: { kcal: 349, proteinG: 8, fatG: 10.5, carbG: 59.9, saltG: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

cream-bun:
  ja: クリームパン
  en: Custard bun
  keywords: [菓子パン, かしぱん]
  mext: '15070'
  per100g: { kcal: 286, proteinG: 7.9, fatG: 7.4, carbG: 48.3, saltG: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

jam-bun:
  ja: ジャムパン
  en: Jam bun
  keywords: [菓子パン, かしぱん]
  mext: '15071'
  per100g: { kcal: 285, proteinG: 5.3, fatG: 3.9, carbG: 58.1, saltG: 0.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

curry-bun:
  ja: カレーパン
  en: Curry bun
  also: [curry bread]
  mext: '15127'
  per100g: { kcal: 302, proteinG: 6.6, fatG: 18.3, carbG: 32.3, saltG: 1.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

chocolate-cornet:
  ja: チョココロネ
  en: Chocolate cornet
  also: [チョコパン]
  keywords: [菓子パン, かしぱん]
  mext: '15072'
  per100g: { kcal: 320, proteinG: 5.8, fatG: 15.3, carbG: 44.4, saltG: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

fried-bread:
  ja: 揚げパン
  reading: あげぱん
  en: Sugared fried bread
  mext: '15125'
  per100g: { kcal: 369, proteinG: 8.7, fatG: 18.7, carbG: 43.5, saltG: 1.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

danish:
  ja: デニッシュ
  en: Danish pastry
  keywords: [菓子パン, かしぱん]
  mext: '15182'
  per100g: { kcal: 382, proteinG: 6.2, fatG: 26.3, carbG: 35.1, saltG: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

pork-bun:
  ja: 肉まん
  reading: にくまん
  en: Steamed pork bun
  also: [豚まん, ぶたまん, 中華まん, nikuman]
  mext: '15035'
  per100g: { kcal: 242, proteinG: 10, fatG: 5.1, carbG: 43.4, saltG: 1.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

anman:
  ja: あんまん
  en: Steamed red bean bun
  mext: '15034'
  per100g: { kcal: 273, proteinG: 6.1, fatG: 5.6, carbG: 51.3, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

doughnut:
  ja: ドーナツ
  en: Doughnut
  also: [ドーナッツ, donut]
  mext: '15077'
  per100g: { kcal: 379, proteinG: 7.2, fatG: 20.2, carbG: 43.9, saltG: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

cake-doughnut:
  ja: ケーキドーナツ
  en: Cake doughnut
  also: [オールドファッション]
  keywords: [donut]
  mext: '15078'
  per100g: { kcal: 367, proteinG: 7.2, fatG: 11.7, carbG: 60.2, saltG: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 65, usual: true }

shortcake:
  ja: ショートケーキ
  en: Strawberry shortcake
  also: [ケーキ, いちごのショートケーキ, cake]
  mext: '15170'
  per100g: { kcal: 314, proteinG: 6.9, fatG: 14.7, carbG: 42.7, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 110, usual: true }

cheesecake:
  ja: ベイクドチーズケーキ
  en: Baked cheesecake
  also: [チーズケーキ, cheesecake]
  mext: '15134'
  per100g: { kcal: 299, proteinG: 8.5, fatG: 21.2, carbG: 23.3, saltG: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 100, usual: true }

no-bake-cheesecake:
  ja: レアチーズケーキ
  en: No-bake cheesecake
  mext: '15135'
  per100g: { kcal: 349, proteinG: 5.8, fatG: 27.5, carbG: 22.5, saltG: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 95, usual: true }

pound-cake:
  ja: パウンドケーキ
  en: Pound cake
  also: [バターケーキ]
  keywords: [マドレーヌ]
  mext: '15082'
  per100g: { kcal: 422, proteinG: 5.8, fatG: 25.3, carbG: 48, saltG: 0.6 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 40, usual: true }

sponge-cake:
  ja: スポンジケーキ
  en: Sponge cake
  mext: '15074'
  per100g: { kcal: 283, proteinG: 7.9, fatG: 7.5, carbG: 52.1, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 50, usual: true }

fruit-tart:
  ja: フルーツタルト
  en: Fruit tart
  also: [タルト, いちごタルト]
  mext: '15133'
  per100g: { kcal: 247, proteinG: 4.7, fatG: 13.5, carbG: 30.5, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 110, usual: true }

apple-pie:
  ja: アップルパイ
  en: Apple pie
  mext: '15080'
  per100g: { kcal: 294, proteinG: 4, fatG: 17.5, carbG: 32.8, saltG: 0.4 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 100, usual: true }

cream-puff:
  ja: シュークリーム
  en: Cream puff
  mext: '15073'
  per100g: { kcal: 211, proteinG: 6, fatG: 11.4, carbG: 25.5, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

pancake:
  ja: ホットケーキ
  en: Pancakes
  also: [パンケーキ, hotcake]
  mext: '15083'
  per100g: { kcal: 253, proteinG: 7.7, fatG: 5.4, carbG: 45.3, saltG: 0.7 }
  portions:
    - { ja: 2枚, en: 2 pancakes, grams: 140, usual: true }
    - { ja: 1枚, en: 1 pancake, grams: 70 }

waffle:
  ja: ワッフル（カスタード入り）
  reading: わっふる かすたーどいり
  en: Custard waffle
  also: [ワッフル]
  mext: '15084'
  per100g: { kcal: 241, proteinG: 7.3, fatG: 7.9, carbG: 38.1, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

castella:
  ja: カステラ
  en: Castella cake
  mext: '15009'
  per100g: { kcal: 313, proteinG: 7.1, fatG: 5, carbG: 61.8, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 45, usual: true }

pudding:
  ja: プリン
  en: Custard pudding
  also: [カスタードプリン, pudding, flan]
  mext: '15086'
  per100g: { kcal: 116, proteinG: 5.7, fatG: 5.5, carbG: 14, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 110, usual: true }

jelly:
  ja: オレンジゼリー
  en: Orange jelly
  also: [ゼリー, フルーツゼリー, jelly]
  mext: '15087'
  per100g: { kcal: 80, proteinG: 2.1, fatG: 0.1, carbG: 19.8, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 130, usual: true }

coffee-jelly:
  ja: コーヒーゼリー
  en: Coffee jelly
  mext: '15088'
  per100g: { kcal: 43, proteinG: 1.6, fatG: 0, carbG: 10.3, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 110, usual: true }

konjac-jelly:
  ja: こんにゃくゼリー
  en: Konjac jelly
  also: [蒟蒻ゼリー]
  mext: '15142'
  per100g: { kcal: 65, proteinG: 0, fatG: 0.1, carbG: 16.4, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 25, usual: true }

milk-agar:
  ja: 牛乳寒天
  reading: ぎゅうにゅうかんてん
  en: Milk agar jelly
  keywords: [杏仁豆腐, あんにんどうふ]
  mext: '15136'
  per100g: { kcal: 61, proteinG: 1.1, fatG: 1.3, carbG: 12.2, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 130, usual: true }

ice-cream:
  ja: アイスクリーム
  en: Ice cream
  also: [アイス, バニラアイス, vanilla ice cream]
  mext: '13043'
  per100g: { kcal: 178, proteinG: 3.9, fatG: 8, carbG: 23.2, saltG: 0.3 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 110, usual: true }

premium-ice-cream:
  ja: アイスクリーム（高脂肪）
  reading: あいすくりーむ こうしぼう
  en: Premium ice cream
  mext: '13042'
  per100g: { kcal: 205, proteinG: 3.5, fatG: 12, carbG: 22.4, saltG: 0.2 }
  portions:
    - { ja: ミニカップ1個, en: 1 mini cup, grams: 100, usual: true }

lacto-ice:
  ja: ラクトアイス
  en: Lacto ice
  also: [カップアイス]
  mext: '13045'
  per100g: { kcal: 217, proteinG: 3.1, fatG: 13.6, carbG: 22.2, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 150, usual: true }

soft-serve:
  ja: ソフトクリーム
  en: Soft serve
  keywords: [ice cream]
  mext: '13047'
  per100g: { kcal: 146, proteinG: 3.8, fatG: 5.6, carbG: 20.1, saltG: 0.2 }
  portions:
    - { ja: 1個（コーンを除く）, en: '1 serving, without cone', grams: 110, usual: true }

sherbet:
  ja: シャーベット
  en: Sherbet
  also: [sorbet]
  keywords: [アイス]
  mext: '13049'
  per100g: { kcal: 128, proteinG: 0.9, fatG: 1, carbG: 28.7, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 100, usual: true }

chocolate:
  ja: ミルクチョコレート
  en: Milk chocolate
  also: [チョコレート, チョコ, 板チョコ, いたちょこ, chocolate]
  mext: '15116'
  per100g: { kcal: 550, proteinG: 6.9, fatG: 34.1, carbG: 55.8, saltG: 0.2 }
  portions:
    - { ja: 3かけ, en: 3 squares, grams: 12, usual: true }
    - { ja: 板チョコ1枚, en: 1 bar, grams: 50 }

dark-chocolate:
  ja: 高カカオチョコレート
  reading: こうかかおちょこれーと
  en: Dark chocolate
  also: [ハイカカオチョコレート, ダークチョコレート, ビターチョコレート]
  mext: '15187'
  per100g: { kcal: 539, proteinG: 8.9, fatG: 41.3, carbG: 43.3, saltG: 0 }
  portions:
    - { ja: 3枚, en: 3 squares, grams: 15, usual: true }
    - { ja: 1枚, en: 1 square, grams: 5 }

white-chocolate:
  ja: ホワイトチョコレート
  en: White chocolate
  mext: '15115'
  per100g: { kcal: 588, proteinG: 7.2, fatG: 39.5, carbG: 50.9, saltG: 0.2 }
  portions:
    - { ja: 3かけ, en: 3 squares, grams: 12, usual: true }
    - { ja: 板チョコ1枚, en: 1 bar, grams: 40 }

almond-chocolate:
  ja: アーモンドチョコレート
  en: Chocolate almonds
  mext: '15137'
  per100g: { kcal: 562, proteinG: 11.4, fatG: 40.4, carbG: 43.3, saltG: 0.1 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 20, usual: true }

cookie:
  ja: クッキー
  en: Cookies
  also: [ソフトビスケット]
  mext: '15098'
  per100g: { kcal: 512, proteinG: 5.7, fatG: 27.6, carbG: 62.6, saltG: 0.6 }
  portions:
    - { ja: 3枚, en: 3 cookies, grams: 27, usual: true }
    - { ja: 1枚, en: 1 cookie, grams: 9 }

biscuit:
  ja: ビスケット
  en: Biscuits
  mext: '15097'
  per100g: { kcal: 422, proteinG: 7.6, fatG: 10, carbG: 77.8, saltG: 0.8 }
  portions:
    - { ja: 3枚, en: 3 biscuits, grams: 18, usual: true }

sable:
  ja: サブレ
  en: Sablé biscuit
  mext: '15095'
  per100g: { kcal: 459, proteinG: 6.1, fatG: 16.6, carbG: 73.5, saltG: 0.2 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 25, usual: true }

cracker:
  ja: クラッカー
  en: Crackers
  mext: '15093'
  per100g: { kcal: 481, proteinG: 8.5, fatG: 22.5, carbG: 63.9, saltG: 1.5 }
  portions:
    - { ja: 5枚, en: 5 crackers, grams: 17, usual: true }

wafer:
  ja: ウエハース
  en: Cream wafers
  mext: '15141'
  per100g: { kcal: 492, proteinG: 7.5, fatG: 21.8, carbG: 65.5, saltG: 0.9 }
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 14, usual: true }

pretzel:
  ja: プレッツェル
  en: Pretzel sticks
  mext: '15099'
  per100g: { kcal: 465, proteinG: 9.9, fatG: 18.6, carbG: 68.2, saltG: 1.9 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 30, usual: true }

potato-chips:
  ja: ポテトチップス
  en: Potato chips
  also: [ポテチ, chips, crisps]
  mext: '15103'
  per100g: { kcal: 541, proteinG: 4.7, fatG: 35.2, carbG: 54.7, saltG: 1 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 60, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 15 }

corn-snack:
  ja: コーンスナック
  en: Corn puffs
  also: [スナック菓子, すなっくがし]
  mext: '15102'
  per100g: { kcal: 516, proteinG: 5.2, fatG: 27.1, carbG: 65.3, saltG: 1.2 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 70, usual: true }

popcorn:
  ja: ポップコーン
  en: Popcorn
  mext: '01136'
  per100g: { kcal: 472, proteinG: 10.2, fatG: 22.8, carbG: 59.6, saltG: 1.4 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 50, usual: true }

rice-cracker:
  ja: せんべい
  en: Rice cracker
  also: [煎餅, おせんべい, しょうゆせんべい, senbei]
  mext: '15060'
  per100g: { kcal: 368, proteinG: 7.3, fatG: 1, carbG: 83.9, saltG: 1.3 }
  portions:
    - { ja: 1枚, en: 1 cracker, grams: 20, usual: true }

fried-rice-cracker:
  ja: 揚げせんべい
  reading: あげせんべい
  en: Deep-fried senbei
  mext: '15057'
  per100g: { kcal: 458, proteinG: 5.6, fatG: 17.4, carbG: 71.3, saltG: 1.2 }
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 24, usual: true }

arare:
  ja: あられ
  en: Arare rice crackers
  also: [おかき]
  mext: '15059'
  per100g: { kcal: 378, proteinG: 7.5, fatG: 1, carbG: 84.9, saltG: 1.7 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 25, usual: true }

kaki-no-tane:
  ja: 柿の種（ピーナッツ入り）
  reading: かきのたね ぴーなっついり
  en: Kaki-no-tane with peanuts
  also: [柿の種, かきのたね, 柿ピー, かきぴー]
  recipe:
    ingredientsG: { arare: 21, peanuts: 9 }
    cookedG: 30
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 30, usual: true }

karinto:
  ja: かりんとう
  en: Karinto
  mext: '15045'
  per100g: { kcal: 420, proteinG: 7.5, fatG: 11.6, carbG: 76.3, saltG: 0 }
  portions:
    - { ja: 5本, en: 5 pieces, grams: 35, usual: true }

imo-kenpi:
  ja: 芋けんぴ
  reading: いもけんぴ
  en: Candied sweet potato sticks
  mext: '15042'
  per100g: { kcal: 465, proteinG: 1.4, fatG: 20.6, carbG: 71.3, saltG: 0 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 30, usual: true }

candy:
  ja: あめ
  en: Hard candy
  also: [飴, キャンディ, のど飴, candy]
  mext: '15041'
  per100g: { kcal: 385, proteinG: 0, fatG: 0, carbG: 97.5, saltG: 0 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 4, usual: true }

caramel:
  ja: キャラメル
  en: Caramel
  mext: '15105'
  per100g: { kcal: 426, proteinG: 4, fatG: 11.7, carbG: 77.9, saltG: 0.3 }
  portions:
    - { ja: 1粒, en: 1 piece, grams: 5, usual: true }

marshmallow:
  ja: マシュマロ
  en: Marshmallows
  mext: '15113'
  per100g: { kcal: 324, proteinG: 2.1, fatG: 0, carbG: 79.3, saltG: 0 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 18, usual: true }

ramune:
  ja: ラムネ菓子
  reading: らむねがし
  en: Ramune candy
  also: [ラムネ]
  mext: '15106'
  per100g: { kcal: 373, proteinG: 0, fatG: 0.5, carbG: 92.2, saltG: 0.2 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 10, usual: true }

gum:
  ja: ガム
  en: Chewing gum
  mext: '15119'
  per100g: { kcal: 390, proteinG: 0, fatG: 0, carbG: 97.6, saltG: 0 }
  portions:
    - { ja: 2粒, en: 2 pieces, grams: 3, usual: true }

daifuku:
  ja: 大福
  reading: だいふく
  en: Daifuku
  also: [大福もち, 豆大福]
  mext: '15155'
  per100g: { kcal: 223, proteinG: 4.7, fatG: 0.6, carbG: 52.8, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

dorayaki:
  ja: どら焼き
  reading: どらやき
  en: Dorayaki
  mext: '15027'
  per100g: { kcal: 292, proteinG: 6.6, fatG: 3.2, carbG: 57.9, saltG: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

imagawayaki:
  ja: 今川焼き
  reading: いまがわやき
  en: Imagawayaki
  also: [大判焼き, おおばんやき, 回転焼き]
  keywords: [たい焼き, たいやき, taiyaki]
  mext: '15145'
  per100g: { kcal: 220, proteinG: 4.5, fatG: 1.4, carbG: 48.2, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

mitarashi-dango:
  ja: みたらし団子
  reading: みたらしだんご
  en: Mitarashi dango
  also: [団子, だんご, お団子, dango]
  mext: '15019'
  per100g: { kcal: 194, proteinG: 3.2, fatG: 0.4, carbG: 44.9, saltG: 0.6 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 60, usual: true }

an-dango:
  ja: あん団子
  reading: あんだんご
  en: Red bean dango
  mext: '15018'
  per100g: { kcal: 198, proteinG: 3.8, fatG: 0.4, carbG: 45.4, saltG: 0.1 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 65, usual: true }

manju:
  ja: まんじゅう
  en: Manju
  also: [饅頭, おまんじゅう, 温泉まんじゅう]
  mext: '15033'
  per100g: { kcal: 254, proteinG: 4.6, fatG: 0.5, carbG: 59.5, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }

monaka:
  ja: もなか
  en: Monaka
  also: [最中]
  mext: '15167'
  per100g: { kcal: 278, proteinG: 6.4, fatG: 0.7, carbG: 63.3, saltG: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

yokan:
  ja: ようかん
  en: Yokan
  also: [羊羹]
  mext: '15038'
  per100g: { kcal: 289, proteinG: 3.6, fatG: 0.2, carbG: 69.9, saltG: 0 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 50, usual: true }

mizu-yokan:
  ja: 水ようかん
  reading: みずようかん
  en: Soft yokan
  also: [水羊羹]
  mext: '15039'
  per100g: { kcal: 168, proteinG: 2.6, fatG: 0.2, carbG: 39.9, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

sakura-mochi:
  ja: 桜餅
  reading: さくらもち
  en: Sakura mochi
  also: [道明寺]
  mext: '15022'
  per100g: { kcal: 196, proteinG: 3.5, fatG: 0.3, carbG: 46, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

kashiwa-mochi:
  ja: 柏餅
  reading: かしわもち
  en: Kashiwa mochi
  mext: '15008'
  per100g: { kcal: 203, proteinG: 4, fatG: 0.4, carbG: 46.7, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

kusa-mochi:
  ja: 草餅
  reading: くさもち
  en: Mugwort mochi
  also: [よもぎ餅]
  mext: '15150'
  per100g: { kcal: 227, proteinG: 4.8, fatG: 0.7, carbG: 51.1, saltG: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

red-bean-paste:
  ja: あんこ（つぶあん）
  en: Sweet red bean paste
  also: [あんこ, つぶあん, 粒あん, anko]
  mext: '04006'
  per100g: { kcal: 239, proteinG: 5.6, fatG: 0.6, carbG: 54, saltG: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 20, usual: true }

ohagi:
  ja: おはぎ
  en: Ohagi
  also: [ぼたもち, ぼた餅]
  recipe:
    ingredientsG: { sticky-rice: 45, red-bean-paste: 50 }
    cookedG: 95
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

zenzai:
  ja: ぜんざい
  en: Sweet red bean soup with mochi
  also: [おしるこ, お汁粉, zenzai]
  recipe:
    ingredientsG: { red-bean-paste: 90, mochi: 50 }
    waterG: 60
    cookedG: 200
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 200, usual: true }

swiss-roll:
  ja: ロールケーキ
  en: Swiss roll
  also: [roll cake]
  recipe:
    ingredientsG: { sponge-cake: 40, whipped-cream: 35 }
    cookedG: 75
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 75, usual: true }
