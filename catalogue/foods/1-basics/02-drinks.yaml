# Water, tea, coffee and soft drinks. Weights allow for each drink's density.

water:
  ja: 水
  reading: みず
  en: Water
  also:
    [お水, おみず, ミネラルウォーター, 天然水, てんねんすい, お冷, mineral water, 冷水, tap water]
  keywords: [レモン水]
  products: [いろはす, エビアン, ボルヴィック, クリスタルガイザー]
  fndds: '94000010'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }
    - { ja: 1カップ, en: 1 cup, grams: 200 }
    - { ja: ペットボトル1本（2L）, en: 1 bottle (2 L), grams: 2000 }

coffee:
  ja: コーヒー
  en: Black coffee
  also:
    [
      珈琲,
      ブラックコーヒー,
      ホットコーヒー,
      ブレンドコーヒー,
      coffee,
      ドリップコーヒー,
      アメリカンコーヒー,
      アメリカーノ,
      americano,
    ]
  staple: true
  mext: '16045'
  per100g: { kcal: 4, proteinG: 0.2, fatG: 0, carbG: 0.7, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.7, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 150, usual: true }
    - { ja: マグカップ1杯（240ml）, en: 1 mug (240 ml), grams: 250 }
    - { ja: 1缶（185ml）, en: 1 can (185 ml), grams: 185 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

green-tea:
  ja: 緑茶
  reading: りょくちゃ
  en: Green tea
  also: [お茶, おちゃ, 茶, 煎茶, せんちゃ, 日本茶, sencha, 冷茶, ryokucha, 茶飲料, hot green tea]
  products: [綾鷹, あやたか, 伊右衛門, いえもん, 生茶, 特茶, ヘルシア, 濃い茶]
  staple: true
  mext: '16037'
  per100g: { kcal: 2, proteinG: 0.2, fatG: 0, carbG: 0.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.2 }
  portions:
    - { ja: 湯のみ1杯（150ml）, en: 1 teacup (150 ml), grams: 150, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

barley-tea:
  ja: 麦茶
  reading: むぎちゃ
  en: Barley tea
  also: [mugicha]
  keywords: [そば茶, 黒豆茶, コーン茶, どくだみ茶, ごぼう茶, 杜仲茶, はと麦茶]
  products: [十六茶, 爽健美茶, そうけんびちゃ, 胡麻麦茶, からだすこやか茶]
  mext: '16055'
  per100g: { kcal: 1, proteinG: 0, fatG: 0, carbG: 0.3, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（600ml）, en: 1 bottle (600 ml), grams: 600 }

hojicha:
  ja: ほうじ茶
  reading: ほうじちゃ
  en: Roasted green tea
  also: [hojicha]
  mext: '16040'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 湯のみ1杯（150ml）, en: 1 teacup (150 ml), grams: 150, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

genmaicha:
  ja: 玄米茶
  reading: げんまいちゃ
  en: Genmaicha tea
  mext: '16041'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 湯のみ1杯（150ml）, en: 1 teacup (150 ml), grams: 150, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

oolong-tea:
  ja: ウーロン茶
  reading: うーろんちゃ
  en: Oolong tea
  also: [烏龍茶]
  keywords: [プーアル茶, 黒烏龍茶]
  mext: '16042'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

black-tea:
  ja: 紅茶
  reading: こうちゃ
  en: Black tea
  also: [ストレートティー, tea, ホットティー, 無糖紅茶, アールグレイ, ダージリン, earl grey]
  mext: '16044'
  per100g: { kcal: 1, proteinG: 0.1, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 150, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

matcha:
  ja: 抹茶（粉）
  reading: まっちゃ こな
  en: Matcha (powder)
  also: [抹茶, まっちゃ, matcha]
  mext: '16035'
  per100g: { kcal: 237, proteinG: 29.6, fatG: 5.3, carbG: 39.5, saltG: 0 }
  more: { fibreG: 38.5, netCarbG: 1, alcoholG: 0, vegetablesG: 0, calciumMg: 420, ironMg: 17 }
  portions:
    - { ja: 1杯分, en: For 1 bowl, grams: 2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }

canned-coffee:
  ja: 缶コーヒー（ミルク・砂糖入り）
  reading: かんこーひー みるく さとういり
  en: Canned coffee (with milk and sugar)
  also: [缶コーヒー, かんこーひー, canned coffee]
  products: [ジョージア, ボス, BOSS, ワンダ, マックスコーヒー, エメマン, モーニングショット]
  mext: '16047'
  per100g: { kcal: 38, proteinG: 0.7, fatG: 0.3, carbG: 8.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 8.2, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.1 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 185, usual: true }

instant-coffee:
  ja: インスタントコーヒー
  en: Instant coffee
  products: [ネスカフェ, ゴールドブレンド, nescafe]
  mext: '16046'
  per100g: { kcal: 287, proteinG: 14.7, fatG: 0.3, carbG: 56.5, saltG: 0.1 }
  more: { fibreG: null, netCarbG: 56.5, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 3 }
  portions:
    - { ja: 1杯分の粉, en: Powder for 1 cup, grams: 2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }
    - { ja: スプーン1杯, en: 1 coffeespoon, grams: 2 }

cocoa-mix:
  ja: ミルクココア（粉）
  reading: みるくここあ こな
  en: Cocoa mix
  products: [ミロ, milo]
  mext: '16049'
  per100g: { kcal: 400, proteinG: 7.4, fatG: 6.8, carbG: 80.4, saltG: 0.7 }
  more: { fibreG: 5.5, netCarbG: 74.9, alcoholG: 0, vegetablesG: 0, calciumMg: 180, ironMg: 2.9 }
  portions:
    - { ja: 1杯分, en: For 1 cup, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }

coffee-milk:
  ja: コーヒー牛乳
  reading: こーひーぎゅうにゅう
  en: Coffee milk
  products: [雪印コーヒー]
  mext: '13007'
  per100g: { kcal: 56, proteinG: 2.2, fatG: 2, carbG: 7.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 7.2, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 210 }

probiotic-drink:
  ja: 乳酸菌飲料
  reading: にゅうさんきんいんりょう
  en: Probiotic drink
  products: [ヤクルト, ヤクルト1000, Y1000, ピルクル, ラブレ, マミー, yakult, ヤクルト400]
  mext: '13028'
  per100g: { kcal: 64, proteinG: 1.1, fatG: 0.1, carbG: 16.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 16.4, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 0 }
  portions:
    - { ja: 1本, en: 1 bottle, grams: 70, usual: true }

orange-juice:
  ja: オレンジジュース
  en: Orange juice
  also: [ジュース, juice, 果実ジュース, 果汁ジュース]
  products: [なっちゃん, バヤリース, トロピカーナ, Qoo, ミニッツメイド]
  mext: '07043'
  per100g: { kcal: 46, proteinG: 0.7, fatG: 0.1, carbG: 10.7, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 10.5, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 208 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 520 }

apple-juice:
  ja: りんごジュース
  en: Apple juice
  also: [アップルジュース]
  mext: '07150'
  per100g: { kcal: 47, proteinG: 0.1, fatG: 0.2, carbG: 11.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 11.4, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 208 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 520 }

grape-juice:
  ja: ぶどうジュース
  en: Grape juice
  also: [グレープジュース]
  products: [ウェルチ]
  mext: '07119'
  per100g: { kcal: 46, proteinG: 0.3, fatG: 0.3, carbG: 12, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 11.9, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.3 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 208 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 520 }

grapefruit-juice:
  ja: グレープフルーツジュース
  en: Grapefruit juice
  mext: '07064'
  per100g: { kcal: 38, proteinG: 0.7, fatG: 0.1, carbG: 8.8, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 8.6, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 208 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 520 }

vegetable-juice:
  ja: 野菜ジュース
  reading: やさいじゅーす
  en: Vegetable juice
  products: [野菜生活, やさいせいかつ, 野菜一日これ一本, 1日分の野菜, 一日分の野菜, 充実野菜]
  mext: '06399'
  per100g: { kcal: 21, proteinG: 0.8, fatG: 0.1, carbG: 4.7, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 3.8, alcoholG: 0, vegetablesG: 100, calciumMg: 10, ironMg: 0.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 206 }
    - { ja: 1缶（190ml）, en: 1 can (190 ml), grams: 196 }

tomato-juice:
  ja: トマトジュース（食塩無添加）
  reading: とまとじゅーす しょくえんむてんか
  en: Tomato juice (no salt)
  also: [トマトジュース, tomato juice]
  mext: '06340'
  per100g: { kcal: 18, proteinG: 0.7, fatG: 0.1, carbG: 4, saltG: 0 }
  more: { fibreG: 0.7, netCarbG: 3.3, alcoholG: 0, vegetablesG: 100, calciumMg: 6, ironMg: 0.3 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 206 }
    - { ja: 1缶（190ml）, en: 1 can (190 ml), grams: 196 }

aojiru:
  ja: 青汁
  reading: あおじる
  en: Kale green juice
  also: [aojiru]
  mext: '16056'
  per100g: { kcal: 312, proteinG: 13.8, fatG: 4.4, carbG: 70.2, saltG: 0.6 }
  more: { fibreG: 28, netCarbG: 42.2, alcoholG: 0, vegetablesG: 0, calciumMg: 1200, ironMg: 2.9 }
  portions:
    - { ja: 粉末1包, en: 1 sachet of powder, grams: 3, usual: true }
    - { ja: 1杯分, en: For 1 glass, grams: 3 }

amazake:
  ja: 甘酒
  reading: あまざけ
  en: Amazake
  mext: '16050'
  per100g: { kcal: 76, proteinG: 1.7, fatG: 0.1, carbG: 18.3, saltG: 0.2 }
  more: { fibreG: 0.4, netCarbG: 17.9, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 190, usual: true }
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 150 }

cola:
  ja: コーラ
  en: Cola
  also: [コカコーラ, coke]
  keywords: [soda]
  products: [ペプシ, ドクターペッパー, ドクペ]
  mext: '16053'
  per100g: { kcal: 46, proteinG: 0.1, fatG: 0, carbG: 11.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 11.4, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 364 }
    - { ja: 500mlボトル, en: 500 ml bottle, grams: 520 }
    - { ja: Sサイズ（250ml）, en: Small (250 ml), grams: 260 }
    - { ja: Mサイズ（325ml）, en: Medium (325 ml), grams: 338 }
    - { ja: Lサイズ（420ml）, en: Large (420 ml), grams: 437 }

cider:
  ja: サイダー
  en: Lemon-lime soda
  also: [ソーダ, 炭酸飲料, たんさんいんりょう, soda]
  products: [スプライト, キリンレモン, マッチ, デカビタ, ドデカミン, ライフガード, 7up]
  mext: '16054'
  per100g: { kcal: 41, proteinG: 0, fatG: 0, carbG: 10.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 10.2, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 500mlボトル, en: 500 ml bottle, grams: 520 }
    - { ja: 350ml缶, en: 350 ml can, grams: 362 }

sports-drink:
  ja: スポーツドリンク
  en: Sports drink
  also: [スポドリ]
  keywords: [経口補水液]
  products:
    [
      ポカリスエット,
      ポカリ,
      アクエリアス,
      アクエリ,
      ダカラ,
      グリーンダカラ,
      ソルティライチ,
      pocari sweat,
      aquarius,
      ビタミンウォーター,
      ヨーグリーナ,
    ]
  mext: '16057'
  per100g: { kcal: 21, proteinG: 0, fatG: 0, carbG: 5.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 5.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0 }
  portions:
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 510, usual: true }
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 204 }

hot-water:
  ja: 白湯
  reading: さゆ
  en: Hot water
  also: [お湯, おゆ, 湯, 熱湯, ぬるま湯]
  fndds: '94000100'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }

sparkling-water:
  ja: 炭酸水
  reading: たんさんすい
  en: Sparkling water
  also: [炭酸, ソーダ水, スパークリングウォーター, soda water, carbonated water, seltzer]
  products: [ウィルキンソン, ペリエ, perrier, topo chico]
  fndds: '92410210'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0.05 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.01 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

diet-cola:
  ja: ゼロカロリーコーラ
  en: Diet cola
  also: [コーラゼロ, ゼロコーラ, ダイエットコーラ, diet coke, coke zero]
  products: [ペプシゼロ, メッツコーラ, pepsi max]
  fndds: '92410320'
  per100g: { kcal: 2, proteinG: 0.11, fatG: 0.03, carbG: 0.29, saltG: 0.02 }
  more: { fibreG: 0, netCarbG: 0.29, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.11 }
  portions:
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500, usual: true }
    - { ja: 1缶（350ml）, en: 1 can (350 ml), grams: 350 }

ginger-ale:
  ja: ジンジャーエール
  en: Ginger ale
  also: [ジンジャエール]
  fndds: '92410610'
  per100g: { kcal: 34, proteinG: 0, fatG: 0, carbG: 8.76, saltG: 0.02 }
  more: { fibreG: 0, netCarbG: 8.76, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.18 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 515 }
    - { ja: 350ml缶, en: 350 ml can, grams: 362 }

tonic-water:
  ja: トニックウォーター
  en: Tonic water
  fndds: '92410110'
  per100g: { kcal: 34, proteinG: 0, fatG: 0, carbG: 8.8, saltG: 0.03 }
  more: { fibreG: 0, netCarbG: 8.8, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.01 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }

melon-soda:
  ja: メロンソーダ
  en: Melon soda
  keywords: [グレープソーダ, オレンジソーダ]
  products: [ファンタ, CCレモン, キレートレモン, オランジーナ]
  mext: '16052'
  per100g: { kcal: 51, proteinG: 0, fatG: 0, carbG: 12.8, saltG: 0 }
  more: { fibreG: 0, netCarbG: 12.8, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 520 }
    - { ja: 350ml缶, en: 350 ml can, grams: 362 }

energy-drink:
  ja: エナジードリンク
  en: Energy drink
  also: [エナドリ]
  products: [レッドブル, モンスター, モンエナ, リアルゴールド, ZONe]
  fndds: '95311000'
  per100g: { kcal: 43, proteinG: 0.46, fatG: 0, carbG: 10.23, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 10.23, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.06 }
  portions:
    - { ja: 1缶（250ml）, en: 1 can (250 ml), grams: 260, usual: true }
    - { ja: 1缶（355ml）, en: 1 can (355 ml), grams: 370 }

tonic-drink:
  ja: 栄養ドリンク
  reading: えいようどりんく
  en: Nutrient tonic
  products: [リポビタン, リポビタンD, リポD, チオビタ, アリナミン, オロナミンC, lipovitan]
  recipe:
    ingredientsG: { sugar: 18 }
    waterG: 89
    cookedG: 107
  portions:
    - { ja: 1本（100ml）, en: 1 bottle (100 ml), grams: 107, usual: true }

black-canned-coffee:
  ja: 缶コーヒー（無糖）
  reading: かんこーひーむとう
  en: Canned coffee (black)
  also: [ブラック缶コーヒー, 無糖コーヒー]
  mext: '16064'
  per100g: { kcal: 3, proteinG: 0.1, fatG: 0, carbG: 0.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 185, usual: true }

lightly-sweet-canned-coffee:
  ja: 缶コーヒー（微糖）
  reading: かんこーひーびとう
  en: Canned coffee (lightly sweetened)
  products: [金の微糖]
  recipe:
    ingredientsG: { coffee: 163, milk: 18, sugar: 4 }
    cookedG: 185
  portions:
    - { ja: 1缶, en: 1 can, grams: 185, usual: true }

bancha:
  ja: 番茶
  reading: ばんちゃ
  en: Bancha tea
  also: [bancha]
  mext: '16039'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 湯のみ1杯（150ml）, en: 1 teacup (150 ml), grams: 150, usual: true }

gyokuro:
  ja: 玉露
  reading: ぎょくろ
  en: Gyokuro tea
  also: [gyokuro]
  mext: '16034'
  per100g: { kcal: 5, proteinG: 1.3, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.2 }
  portions:
    - { ja: 湯のみ1杯（60ml）, en: 1 teacup (60 ml), grams: 60, usual: true }

kelp-tea:
  ja: 昆布茶
  reading: こんぶちゃ
  en: Kelp tea
  also: [こぶ茶, こぶちゃ, 梅昆布茶]
  mext: '16051'
  per100g: { kcal: 173, proteinG: 5.2, fatG: 0.2, carbG: 42, saltG: 51.3 }
  more: { fibreG: 2.8, netCarbG: 39.2, alcoholG: 0, vegetablesG: 0, calciumMg: 88, ironMg: 0.5 }
  portions:
    - { ja: 1杯分, en: For 1 cup, grams: 2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 4 }

cocoa-powder:
  ja: ピュアココア（粉）
  reading: ぴゅあここあ
  en: Cocoa powder
  also: [純ココア, ココアパウダー]
  mext: '16048'
  per100g: { kcal: 386, proteinG: 18.5, fatG: 21.6, carbG: 42.4, saltG: 0 }
  more: { fibreG: 23.9, netCarbG: 18.5, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 14 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 2, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 6 }

mandarin-juice:
  ja: みかんジュース
  en: Mandarin juice
  products: [ポンジュース]
  mext: '07030'
  per100g: { kcal: 45, proteinG: 0.5, fatG: 0.1, carbG: 10.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 10.6, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 210 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 525 }

pineapple-juice:
  ja: パイナップルジュース
  en: Pineapple juice
  also: [パインジュース]
  mext: '07099'
  per100g: { kcal: 45, proteinG: 0.1, fatG: 0.1, carbG: 11.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 11.1, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.3 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 210 }

peach-nectar:
  ja: 桃ジュース
  reading: ももじゅーす
  en: Peach nectar
  also: [ピーチジュース, ネクター]
  mext: '07137'
  per100g: { kcal: 46, proteinG: 0.2, fatG: 0.1, carbG: 11.6, saltG: 0 }
  more: { fibreG: 0.4, netCarbG: 11.2, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }

carrot-juice:
  ja: にんじんジュース
  en: Carrot juice
  also: [人参ジュース, キャロットジュース]
  mext: '06217'
  per100g: { kcal: 29, proteinG: 0.6, fatG: 0.1, carbG: 6.7, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 6.5, alcoholG: 0, vegetablesG: 100, calciumMg: 10, ironMg: 0.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 210 }

acerola-drink:
  ja: アセロラドリンク
  en: Acerola drink
  also: [アセロラジュース]
  mext: '07004'
  per100g: { kcal: 42, proteinG: 0.1, fatG: 0, carbG: 10.5, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 10.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }

coconut-water:
  ja: ココナッツウォーター
  en: Coconut water
  mext: '07157'
  per100g: { kcal: 22, proteinG: 0.2, fatG: 0.1, carbG: 5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 5, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 204, usual: true }

fruit-milk:
  ja: フルーツ牛乳
  reading: ふるーつぎゅうにゅう
  en: Fruit milk
  also: [フルーツオレ]
  mext: '13008'
  per100g: { kcal: 46, proteinG: 1.2, fatG: 0.2, carbG: 9.9, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 9.9, alcoholG: 0, vegetablesG: 0, calciumMg: 40, ironMg: 0 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 210 }

cultured-syrup:
  ja: 乳酸菌飲料（希釈用の原液）
  reading: にゅうさんきんいんりょうげんえき
  en: Cultured milk drink concentrate
  mext: '13029'
  per100g: { kcal: 217, proteinG: 1.5, fatG: 0.1, carbG: 52.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 52.6, alcoholG: 0, vegetablesG: 0, calciumMg: 55, ironMg: 0.1 }
  portions:
    - { ja: 1杯分（30ml）, en: For 1 glass (30 ml), grams: 37, usual: true }

almond-milk:
  ja: アーモンドミルク（砂糖不使用）
  reading: あーもんどみるく
  en: Almond milk (unsweetened)
  also: [almond milk]
  products: [アーモンド効果, アーモンドブリーズ]
  fndds: '11350020'
  per100g: { kcal: 15, proteinG: 0.55, fatG: 1.22, carbG: 0.34, saltG: 0.15 }
  more: { fibreG: 0, netCarbG: 0.34, alcoholG: 0, vegetablesG: 0, calciumMg: 173, ironMg: 0.29 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 204, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 204 }

oat-milk:
  ja: オーツミルク
  en: Oat milk
  also: [オートミルク]
  fndds: '11360200'
  per100g: { kcal: 45, proteinG: 0.66, fatG: 2.33, carbG: 5.37, saltG: 0.11 }
  more: { fibreG: 0.5, netCarbG: 4.87, alcoholG: 0, vegetablesG: 0, calciumMg: 155, ironMg: 0.21 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 204, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 204 }

protein-powder:
  ja: プロテイン
  en: Protein powder
  also: [ホエイプロテイン, プロテインパウダー, protein, whey, whey protein]
  products: [ザバス, マイプロテイン, マイプロ, ビーレジェンド, savas, myprotein]
  fndds: '95230030'
  per100g: { kcal: 352, proteinG: 78.13, fatG: 1.56, carbG: 6.25, saltG: 0.4 }
  more: { fibreG: 3.1, netCarbG: 3.15, alcoholG: 0, vegetablesG: 0, calciumMg: 469, ironMg: 1.13 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }
    - { ja: スプーン1杯, en: 1 small scoop, grams: 7 }
    - { ja: 1杯分, en: 1 scoop, grams: 30 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }
    - { ja: 1スクープ, en: 1 level scoop, grams: 30 }

soy-protein:
  ja: ソイプロテイン
  en: Soy protein powder
  also: [大豆プロテイン, soy protein]
  fndds: '95230010'
  per100g: { kcal: 388, proteinG: 55.56, fatG: 5.56, carbG: 28.89, saltG: 1.86 }
  more: { fibreG: 6.7, netCarbG: 22.19, alcoholG: 0, vegetablesG: 0, calciumMg: 178, ironMg: 12 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }
    - { ja: 1杯分, en: 1 scoop, grams: 30 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }
    - { ja: 1スクープ, en: 1 level scoop, grams: 30 }

protein-drink:
  ja: プロテインドリンク
  en: Protein shake
  also: [プロテイン飲料, プロテインシェイク, ミルクプロテイン, protein drink]
  products: [ザバスミルク, ミルクプロテイン, premier protein, core power]
  fndds: '95120010'
  per100g: { kcal: 61, proteinG: 6.59, fatG: 3.38, carbG: 0.85, saltG: 0.18 }
  more: { fibreG: 0.4, netCarbG: 0.45, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 0.96 }
  portions:
    - { ja: 1本（200ml）, en: 1 carton (200 ml), grams: 208, usual: true }
    - { ja: 1本（430ml）, en: 1 bottle (430 ml), grams: 447 }

sugar-free-energy-drink:
  ja: エナジードリンク（ゼロカロリー）
  en: Energy drink (sugar free)
  products: [celsius, monster zero, monster ultra]
  fndds: '95313200'
  per100g: { kcal: 4, proteinG: 0.25, fatG: 0.08, carbG: 0.7, saltG: 0.17 }
  more: { fibreG: 0, netCarbG: 0.7, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.02 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 360, usual: true }

mango-juice:
  ja: マンゴージュース
  en: Mango nectar
  also: [mango juice]
  fndds: '64204010'
  per100g: { kcal: 51, proteinG: 0.11, fatG: 0.06, carbG: 13.12, saltG: 0.01 }
  more: { fibreG: 0.3, netCarbG: 12.82, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.36 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 200, usual: true }
