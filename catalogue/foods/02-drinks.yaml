# Soft drinks, tea, coffee and alcohol. Weights allow for each drink's density.

coffee:
  ja: コーヒー
  en: Black coffee
  also:
    [珈琲, ブラックコーヒー, ホットコーヒー, アイスコーヒー, ブレンドコーヒー, coffee, iced coffee]
  staple: true
  mext: '16045'
  per100g: { kcal: 4, proteinG: 0.2, fatG: 0, carbG: 0.7, saltG: 0 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 150, usual: true }
    - { ja: マグカップ1杯, en: 1 mug, grams: 250 }

green-tea:
  ja: 緑茶
  reading: りょくちゃ
  en: Green tea
  also: [お茶, おちゃ, 茶, 煎茶, せんちゃ, 日本茶, sencha]
  staple: true
  mext: '16037'
  per100g: { kcal: 2, proteinG: 0.2, fatG: 0, carbG: 0.2, saltG: 0 }
  portions:
    - { ja: 湯のみ1杯, en: 1 teacup, grams: 150, usual: true }
    - { ja: ペットボトル1本, en: 1 bottle, grams: 500 }

barley-tea:
  ja: 麦茶
  reading: むぎちゃ
  en: Barley tea
  also: [mugicha]
  mext: '16055'
  per100g: { kcal: 1, proteinG: 0, fatG: 0, carbG: 0.3, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 200, usual: true }
    - { ja: ペットボトル1本, en: 1 bottle, grams: 600 }

hojicha:
  ja: ほうじ茶
  reading: ほうじちゃ
  en: Roasted green tea
  also: [hojicha]
  mext: '16040'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  portions:
    - { ja: 湯のみ1杯, en: 1 teacup, grams: 150, usual: true }
    - { ja: ペットボトル1本, en: 1 bottle, grams: 500 }

genmaicha:
  ja: 玄米茶
  reading: げんまいちゃ
  en: Genmaicha tea
  mext: '16041'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  portions:
    - { ja: 湯のみ1杯, en: 1 teacup, grams: 150, usual: true }

oolong-tea:
  ja: ウーロン茶
  reading: うーろんちゃ
  en: Oolong tea
  also: [烏龍茶]
  mext: '16042'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 200, usual: true }
    - { ja: ペットボトル1本, en: 1 bottle, grams: 500 }

black-tea:
  ja: 紅茶
  reading: こうちゃ
  en: Black tea
  also: [ストレートティー, アイスティー, tea, iced tea]
  mext: '16044'
  per100g: { kcal: 1, proteinG: 0.1, fatG: 0, carbG: 0.1, saltG: 0 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 150, usual: true }
    - { ja: ペットボトル1本, en: 1 bottle, grams: 500 }

matcha:
  ja: 抹茶（粉）
  reading: まっちゃ こな
  en: Matcha powder
  also: [抹茶, まっちゃ, matcha]
  mext: '16035'
  per100g: { kcal: 237, proteinG: 29.6, fatG: 5.3, carbG: 39.5, saltG: 0 }
  portions:
    - { ja: 1杯分, en: For 1 bowl, grams: 2, usual: true }

canned-coffee:
  ja: 缶コーヒー（ミルク・砂糖入り）
  reading: かんこーひー みるく さとういり
  en: Canned coffee with milk and sugar
  also: [缶コーヒー, かんこーひー, canned coffee]
  mext: '16047'
  per100g: { kcal: 38, proteinG: 0.7, fatG: 0.3, carbG: 8.2, saltG: 0.1 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 185, usual: true }

instant-coffee:
  ja: インスタントコーヒー
  en: Instant coffee
  mext: '16046'
  per100g: { kcal: 287, proteinG: 14.7, fatG: 0.3, carbG: 56.5, saltG: 0.1 }
  portions:
    - { ja: 1杯分の粉, en: Powder for 1 cup, grams: 2, usual: true }

cocoa-mix:
  ja: ミルクココア（粉）
  reading: みるくここあ こな
  en: Cocoa mix
  mext: '16049'
  per100g: { kcal: 400, proteinG: 7.4, fatG: 6.8, carbG: 80.4, saltG: 0.7 }
  portions:
    - { ja: 1杯分, en: For 1 cup, grams: 20, usual: true }

coffee-milk:
  ja: コーヒー牛乳
  reading: こーひーぎゅうにゅう
  en: Coffee milk
  mext: '13007'
  per100g: { kcal: 56, proteinG: 2.2, fatG: 2, carbG: 7.2, saltG: 0.1 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 210, usual: true }

probiotic-drink:
  ja: 乳酸菌飲料
  reading: にゅうさんきんいんりょう
  en: Probiotic drink
  keywords: [ヤクルト]
  mext: '13028'
  per100g: { kcal: 64, proteinG: 1.1, fatG: 0.1, carbG: 16.4, saltG: 0 }
  portions:
    - { ja: 1本, en: 1 bottle, grams: 70, usual: true }

orange-juice:
  ja: オレンジジュース
  en: Orange juice
  also: [ジュース, juice]
  mext: '07043'
  per100g: { kcal: 46, proteinG: 0.7, fatG: 0.1, carbG: 10.7, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }

apple-juice:
  ja: りんごジュース
  en: Apple juice
  also: [アップルジュース]
  mext: '07150'
  per100g: { kcal: 47, proteinG: 0.1, fatG: 0.2, carbG: 11.4, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }

grape-juice:
  ja: ぶどうジュース
  en: Grape juice
  also: [グレープジュース]
  mext: '07119'
  per100g: { kcal: 46, proteinG: 0.3, fatG: 0.3, carbG: 12, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }

grapefruit-juice:
  ja: グレープフルーツジュース
  en: Grapefruit juice
  mext: '07064'
  per100g: { kcal: 38, proteinG: 0.7, fatG: 0.1, carbG: 8.8, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }

vegetable-juice:
  ja: 野菜ジュース
  reading: やさいじゅーす
  en: Vegetable juice
  mext: '06399'
  per100g: { kcal: 21, proteinG: 0.8, fatG: 0.1, carbG: 4.7, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 206, usual: true }

tomato-juice:
  ja: トマトジュース（食塩無添加）
  reading: とまとじゅーす しょくえんむてんか
  en: Tomato juice (no salt)
  also: [トマトジュース, tomato juice]
  mext: '06340'
  per100g: { kcal: 18, proteinG: 0.7, fatG: 0.1, carbG: 4, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 206, usual: true }

aojiru:
  ja: 青汁
  reading: あおじる
  en: Kale green juice
  also: [aojiru]
  mext: '16056'
  per100g: { kcal: 312, proteinG: 13.8, fatG: 4.4, carbG: 70.2, saltG: 0.6 }
  portions:
    - { ja: 粉末1包, en: 1 sachet of powder, grams: 3, usual: true }

amazake:
  ja: 甘酒
  reading: あまざけ
  en: Amazake
  mext: '16050'
  per100g: { kcal: 76, proteinG: 1.7, fatG: 0.1, carbG: 18.3, saltG: 0.2 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 190, usual: true }
    - { ja: カップ1杯, en: 1 cup, grams: 150 }

cola:
  ja: コーラ
  en: Cola
  keywords: [コカコーラ, coke, soda]
  mext: '16053'
  per100g: { kcal: 46, proteinG: 0.1, fatG: 0, carbG: 11.4, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 364 }
    - { ja: 500mlボトル, en: 500 ml bottle, grams: 520 }

cider:
  ja: サイダー
  en: Lemon-lime soda
  also: [ソーダ, 炭酸飲料, たんさんいんりょう, soda]
  mext: '16054'
  per100g: { kcal: 41, proteinG: 0, fatG: 0, carbG: 10.2, saltG: 0 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 208, usual: true }
    - { ja: 500mlボトル, en: 500 ml bottle, grams: 520 }

sports-drink:
  ja: スポーツドリンク
  en: Sports drink
  also: [スポドリ]
  keywords: [ポカリスエット, アクエリアス]
  mext: '16057'
  per100g: { kcal: 21, proteinG: 0, fatG: 0, carbG: 5.1, saltG: 0.1 }
  portions:
    - { ja: ペットボトル1本, en: 1 bottle, grams: 510, usual: true }
    - { ja: コップ1杯, en: 1 glass, grams: 204 }

beer:
  ja: ビール
  en: Beer
  also: [生ビール, なまびーる, 缶ビール, かんびーる, 瓶ビール, 生中, draft beer, lager]
  mext: '16006'
  per100g: { kcal: 39, proteinG: 0.3, fatG: 0, carbG: 3.1, saltG: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 353, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 504 }
    - { ja: 中ジョッキ, en: 1 medium mug, grams: 400 }
    - { ja: グラス1杯, en: 1 glass, grams: 202 }

dark-beer:
  ja: 黒ビール
  reading: くろびーる
  en: Dark beer
  mext: '16007'
  per100g: { kcal: 45, proteinG: 0.4, fatG: 0, carbG: 3.6, saltG: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 354, usual: true }

happoshu:
  ja: 発泡酒
  reading: はっぽうしゅ
  en: Low-malt beer
  also: [happoshu]
  mext: '16009'
  per100g: { kcal: 44, proteinG: 0.1, fatG: 0, carbG: 3.6, saltG: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 353, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 505 }

alcohol-free-beer:
  ja: ノンアルコールビール
  en: Alcohol-free beer
  also: [ノンアル, ノンアルビール, non-alcoholic beer]
  mext: '16058'
  per100g: { kcal: 5, proteinG: 0.1, fatG: 0, carbG: 1.2, saltG: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 352, usual: true }

chuhai:
  ja: レモンサワー
  en: Lemon sour
  also: [チューハイ, 酎ハイ, 缶チューハイ, サワー, chuhai]
  mext: '16059'
  per100g: { kcal: 51, proteinG: 0, fatG: 0, carbG: 2.9, saltG: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 350, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 500 }

sake:
  ja: 日本酒
  reading: にほんしゅ
  en: Sake
  also: [酒, お酒, おさけ, 清酒, 熱燗, あつかん, 冷酒, れいしゅ]
  mext: '16001'
  per100g: { kcal: 107, proteinG: 0.4, fatG: 0, carbG: 4.9, saltG: 0 }
  portions:
    - { ja: 1合, en: 1 go (180 ml), grams: 180, usual: true }
    - { ja: おちょこ1杯, en: 1 small cup, grams: 36 }

red-wine:
  ja: 赤ワイン
  reading: あかわいん
  en: Red wine
  also: [ワイン, wine]
  mext: '16011'
  per100g: { kcal: 68, proteinG: 0.2, fatG: 0, carbG: 1.5, saltG: 0 }
  portions:
    - { ja: グラス1杯, en: 1 glass, grams: 120, usual: true }
    - { ja: ボトル1本, en: 1 bottle, grams: 747 }

white-wine:
  ja: 白ワイン
  reading: しろわいん
  en: White wine
  mext: '16010'
  per100g: { kcal: 75, proteinG: 0.1, fatG: 0, carbG: 2, saltG: 0 }
  portions:
    - { ja: グラス1杯, en: 1 glass, grams: 120, usual: true }
    - { ja: ボトル1本, en: 1 bottle, grams: 748 }

shochu:
  ja: 焼酎
  reading: しょうちゅう
  en: Shochu
  also: [芋焼酎, いもじょうちゅう, 麦焼酎, むぎじょうちゅう]
  keywords: [水割り, お湯割り, ロック]
  mext: '16015'
  per100g: { kcal: 144, proteinG: 0, fatG: 0, carbG: 0, saltG: null }
  portions:
    - { ja: 1杯分（90ml）, en: 1 drink (90 ml), grams: 87, usual: true }
    - { ja: 1合, en: 1 go (180 ml), grams: 175 }

awamori:
  ja: 泡盛
  reading: あわもり
  en: Awamori
  mext: '16060'
  per100g: { kcal: 206, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  portions:
    - { ja: 1杯分（60ml）, en: 1 drink (60 ml), grams: 58, usual: true }

whisky:
  ja: ウイスキー
  en: Whisky
  also: [whiskey]
  mext: '16016'
  per100g: { kcal: 234, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  portions:
    - { ja: シングル, en: Single, grams: 29, usual: true }
    - { ja: ダブル, en: Double, grams: 57 }

umeshu:
  ja: 梅酒
  reading: うめしゅ
  en: Plum wine
  also: [umeshu]
  keywords: [ロック, ソーダ割り]
  mext: '16022'
  per100g: { kcal: 155, proteinG: 0.1, fatG: 0, carbG: 20.7, saltG: 0 }
  portions:
    - { ja: 1杯分（60ml）, en: 1 drink (60 ml), grams: 62, usual: true }

highball:
  ja: ハイボール
  en: Highball
  also: [whisky soda]
  recipe:
    ingredientsG: { whisky: 38 }
    waterG: 262
    cookedG: 300
  portions:
    - { ja: 1杯, en: 1 glass, grams: 300, usual: true }

cafe-latte:
  ja: カフェラテ
  en: Caffè latte
  also: [ラテ, カフェラッテ, アイスラテ, latte, cafe latte]
  keywords: [コーヒー, coffee]
  recipe:
    ingredientsG: { milk: 190, coffee: 50 }
    cookedG: 240
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 240, usual: true }
    - { ja: Lサイズ, en: Large, grams: 360 }

cafe-au-lait:
  ja: カフェオレ
  en: Café au lait
  also: [ミルクコーヒー]
  keywords: [coffee]
  recipe:
    ingredientsG: { milk: 100, coffee: 100 }
    cookedG: 200
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 200, usual: true }
    - { ja: マグカップ1杯, en: 1 mug, grams: 250 }

soy-latte:
  ja: ソイラテ
  en: Soy latte
  also: [豆乳ラテ, とうにゅうらて]
  recipe:
    ingredientsG: { soy-milk: 190, coffee: 50 }
    cookedG: 240
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 240, usual: true }

matcha-latte:
  ja: 抹茶ラテ
  reading: まっちゃらて
  en: Matcha latte
  also: [抹茶オレ]
  recipe:
    ingredientsG: { milk: 200, matcha: 3, sugar: 12 }
    waterG: 25
    cookedG: 240
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 240, usual: true }

milk-tea:
  ja: ミルクティー
  en: Milk tea
  keywords: [紅茶]
  recipe:
    ingredientsG: { black-tea: 140, milk: 54, sugar: 6 }
    cookedG: 200
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 200, usual: true }

hot-cocoa:
  ja: ココア
  en: Hot cocoa
  also: [ホットココア, cocoa, hot chocolate]
  recipe:
    ingredientsG: { milk: 160, cocoa-mix: 20 }
    cookedG: 180
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }
