# Beer, wine, spirits and mixed drinks. Weights allow for each drink's density.

beer:
  ja: ビール
  en: Beer
  also: [缶ビール, かんびーる, lager, クラフトビール, アルコール, alcohol, 麦酒]
  keywords: [IPA, lager, ale, pilsner]
  products:
    [
      スーパードライ,
      一番搾り,
      いちばんしぼり,
      プレミアムモルツ,
      プレモル,
      黒ラベル,
      エビス,
      ヱビス,
      マルエフ,
      よなよなエール,
      ハイネケン,
      バドワイザー,
      asahi super dry,
      budweiser,
      heineken,
      corona,
      modelo,
      stella artois,
    ]
  mext: '16006'
  per100g: { kcal: 39, proteinG: 0.3, fatG: 0, carbG: 3.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 3.1, alcoholG: 3.7, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 353, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 504 }
    - { ja: 中ジョッキ（400ml）, en: 1 medium mug (400 ml), grams: 400 }
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 202 }
    - { ja: 大ジョッキ（600ml）, en: 1 large mug (600 ml), grams: 605 }
    - { ja: 中瓶（500ml）, en: 1 medium bottle (500 ml), grams: 504 }
    - { ja: 大瓶（633ml）, en: 1 large bottle (633 ml), grams: 638 }
    - { ja: 小瓶（334ml）, en: 1 bottle (334 ml), grams: 337 }

dark-beer:
  ja: 黒ビール
  reading: くろびーる
  en: Dark beer
  mext: '16007'
  per100g: { kcal: 45, proteinG: 0.4, fatG: 0, carbG: 3.6, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 3.4, alcoholG: 4.2, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 354, usual: true }

happoshu:
  ja: 発泡酒
  reading: はっぽうしゅ
  en: Low-malt beer
  also: [happoshu, 第三のビール]
  products: [金麦, きんむぎ, 本麒麟, のどごし生, 淡麗, クリアアサヒ, 麦とホップ]
  mext: '16009'
  per100g: { kcal: 44, proteinG: 0.1, fatG: 0, carbG: 3.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 3.6, alcoholG: 4.2, vegetablesG: 0, calciumMg: 4, ironMg: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 353, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 505 }

alcohol-free-beer:
  ja: ノンアルコールビール
  en: Alcohol-free beer
  also: [ノンアル, ノンアルビール, non-alcoholic beer]
  products: [オールフリー, ドライゼロ, グリーンズフリー]
  mext: '16058'
  per100g: { kcal: 5, proteinG: 0.1, fatG: 0, carbG: 1.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 1.2, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 352, usual: true }

chuhai:
  ja: レモンサワー
  en: Lemon sour
  also: [サワー, レモンチューハイ, レモンハイ]
  products: [檸檬堂, こだわり酒場]
  mext: '16059'
  per100g: { kcal: 51, proteinG: 0, fatG: 0, carbG: 2.9, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 2.8, alcoholG: 5.6, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 350ml缶, en: 350 ml can, grams: 350, usual: true }
    - { ja: 500ml缶, en: 500 ml can, grams: 500 }
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 300 }

sake:
  ja: 日本酒
  reading: にほんしゅ
  en: Sake
  also: [酒, お酒, おさけ, 清酒, 熱燗, あつかん, 冷酒, れいしゅ, nihonshu, 地酒]
  products: [獺祭, 八海山, 久保田 千寿, 久保田 萬寿, 越乃寒梅, ワンカップ]
  mext: '16001'
  per100g: { kcal: 107, proteinG: 0.4, fatG: 0, carbG: 4.9, saltG: 0 }
  more: { fibreG: 0, netCarbG: 4.9, alcoholG: 12.3, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: 1合（180ml）, en: 1 go (180 ml), grams: 180, usual: true }
    - { ja: おちょこ1杯, en: 1 small cup, grams: 36 }
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120 }
    - { ja: 徳利1本（180ml）, en: 1 flask (180 ml), grams: 180 }

red-wine:
  ja: 赤ワイン
  reading: あかわいん
  en: Red wine
  also: [ワイン, wine]
  keywords: [merlot, cabernet, malbec, shiraz, pinot noir, ボジョレー]
  mext: '16011'
  per100g: { kcal: 68, proteinG: 0.2, fatG: 0, carbG: 1.5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 1.5, alcoholG: 9.3, vegetablesG: 0, calciumMg: 7, ironMg: 0.4 }
  portions:
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120, usual: true }
    - { ja: ボトル1本（750ml）, en: 1 bottle (750 ml), grams: 747 }

white-wine:
  ja: 白ワイン
  reading: しろわいん
  en: White wine
  keywords: [chardonnay, sauvignon blanc, riesling, pinot grigio, シャルドネ]
  mext: '16010'
  per100g: { kcal: 75, proteinG: 0.1, fatG: 0, carbG: 2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 2, alcoholG: 9.1, vegetablesG: 0, calciumMg: 8, ironMg: 0.3 }
  portions:
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120, usual: true }
    - { ja: ボトル1本（750ml）, en: 1 bottle (750 ml), grams: 748 }

shochu:
  ja: 焼酎
  reading: しょうちゅう
  en: Shochu
  also: [芋焼酎, いもじょうちゅう, 麦焼酎, むぎじょうちゅう, soju]
  keywords: [ロック, ホワイトリカー]
  products: [黒霧島, いいちこ, 鏡月, チャミスル]
  mext: '16015'
  per100g: { kcal: 144, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 20.5, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 1杯分（90ml）, en: 1 drink (90 ml), grams: 87, usual: true }
    - { ja: 1合（180ml）, en: 1 go (180 ml), grams: 175 }

awamori:
  ja: 泡盛
  reading: あわもり
  en: Awamori
  mext: '16060'
  per100g: { kcal: 206, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 29.3, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 1杯分（60ml）, en: 1 drink (60 ml), grams: 58, usual: true }

whisky:
  ja: ウイスキー
  en: Whisky
  also: [whiskey, バーボン, スコッチ, bourbon, scotch]
  products:
    [
      ブラックニッカ,
      ジムビーム,
      ジャックダニエル,
      jack daniels,
      jameson,
      山崎12年,
      山崎18年,
      白州12年,
      白州,
      竹鶴,
      角瓶,
      マッカラン,
      シーバスリーガル,
      メーカーズマーク,
    ]
  mext: '16016'
  per100g: { kcal: 234, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 33.4, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル, en: Single, grams: 29, usual: true }
    - { ja: ダブル, en: Double, grams: 57 }
    - { ja: ショット1杯（30ml）, en: 1 shot (30 ml), grams: 29 }

umeshu:
  ja: 梅酒
  reading: うめしゅ
  en: Plum wine
  also: [umeshu]
  keywords: [ロック, ソーダ割り, 杏露酒, ゆず酒, 果実酒]
  mext: '16022'
  per100g: { kcal: 155, proteinG: 0.1, fatG: 0, carbG: 20.7, saltG: 0 }
  more: { fibreG: 0, netCarbG: 20.7, alcoholG: 10.2, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 1杯分（60ml）, en: 1 drink (60 ml), grams: 62, usual: true }

highball:
  ja: ハイボール
  en: Highball
  also: [whisky soda]
  products: [角ハイ, 角ハイボール, トリスハイボール]
  recipe:
    ingredientsG: { whisky: 38 }
    waterG: 262
    cookedG: 300
    mixedDrink: true
  portions:
    - { ja: 1杯（300ml）, en: 1 glass (300 ml), grams: 300, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 347 }
    - { ja: 500ml缶, en: 500 ml can, grams: 496 }

junmai:
  ja: 純米酒
  reading: じゅんまいしゅ
  en: Junmai sake
  keywords: [日本酒]
  mext: '16002'
  per100g: { kcal: 102, proteinG: 0.4, fatG: 0, carbG: 3.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 3.6, alcoholG: 12.3, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: 1合（180ml）, en: 1 go (180 ml), grams: 180, usual: true }
    - { ja: おちょこ1杯（30ml）, en: 1 small cup (30 ml), grams: 30 }
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120 }

ginjo:
  ja: 吟醸酒
  reading: ぎんじょうしゅ
  en: Ginjo sake
  also: [大吟醸, だいぎんじょう]
  keywords: [日本酒]
  mext: '16004'
  per100g: { kcal: 103, proteinG: 0.3, fatG: 0, carbG: 3.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 3.6, alcoholG: 12.5, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 1合（180ml）, en: 1 go (180 ml), grams: 180, usual: true }
    - { ja: おちょこ1杯（30ml）, en: 1 small cup (30 ml), grams: 30 }
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120 }

stout:
  ja: スタウト
  en: Stout
  keywords: [ビール]
  products: [ギネス, guinness]
  mext: '16008'
  per100g: { kcal: 62, proteinG: 0.5, fatG: 0, carbG: 4.9, saltG: 0 }
  more: { fibreG: 0.3, netCarbG: 4.6, alcoholG: 5.9, vegetablesG: 0, calciumMg: 3, ironMg: 0.1 }
  portions:
    - { ja: グラス1杯（330ml）, en: 1 glass (330 ml), grams: 336, usual: true }

rose-wine:
  ja: ロゼワイン
  en: Rosé wine
  also: [ロゼ]
  mext: '16012'
  per100g: { kcal: 71, proteinG: 0.1, fatG: 0, carbG: 4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 4, alcoholG: 8.5, vegetablesG: 0, calciumMg: 10, ironMg: 0.4 }
  portions:
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120, usual: true }
    - { ja: ボトル1本（750ml）, en: 1 bottle (750 ml), grams: 750 }

shaoxing:
  ja: 紹興酒
  reading: しょうこうしゅ
  en: Shaoxing wine
  mext: '16013'
  per100g: { kcal: 126, proteinG: 1.7, fatG: 0, carbG: 5.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 5.1, alcoholG: 14.1, vegetablesG: 0, calciumMg: 25, ironMg: 0.3 }
  portions:
    - { ja: グラス1杯（90ml）, en: 1 glass (90 ml), grams: 91, usual: true }

brandy:
  ja: ブランデー
  en: Brandy
  also: [コニャック]
  mext: '16017'
  per100g: { kcal: 234, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 33.4, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 29, usual: true }

vodka:
  ja: ウォッカ
  en: Vodka
  also: [ウオツカ]
  mext: '16018'
  per100g: { kcal: 237, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 33.8, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 29, usual: true }

gin:
  ja: ジン
  en: Gin
  mext: '16019'
  per100g: { kcal: 280, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 40, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 28, usual: true }

rum:
  ja: ラム酒
  reading: らむしゅ
  en: Rum
  mext: '16020'
  per100g: { kcal: 237, proteinG: 0, fatG: 0, carbG: 0.1, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 33.8, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 29, usual: true }

curacao:
  ja: キュラソー
  en: Orange liqueur
  also: [リキュール]
  mext: '16028'
  per100g: { kcal: 319, proteinG: 0, fatG: 0, carbG: 26.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 26.4, alcoholG: 30.5, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 32, usual: true }

sparkling-wine:
  ja: スパークリングワイン
  en: Sparkling wine
  also: [シャンパン, シャンパーニュ, champagne, prosecco]
  fndds: '93401005'
  per100g: { kcal: 75, proteinG: 0.07, fatG: 0, carbG: 2.31, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 2.31, alcoholG: 9.5, vegetablesG: 0, calciumMg: 9, ironMg: 0.3 }
  portions:
    - { ja: グラス1杯（120ml）, en: 1 glass (120 ml), grams: 120, usual: true }
    - { ja: ボトル1本（750ml）, en: 1 bottle (750 ml), grams: 750 }

tequila:
  ja: テキーラ
  en: Tequila
  fndds: '93505100'
  per100g: { kcal: 231, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 33.4, vegetablesG: 0, calciumMg: 0, ironMg: 0.04 }
  portions:
    - { ja: ショット1杯（30ml）, en: 1 shot (30 ml), grams: 28, usual: true }

fruit-liqueur:
  ja: 果実のリキュール
  reading: かじつのりきゅーる
  en: Sweet liqueur
  also: [カシスリキュール]
  fndds: '93201000'
  per100g: { kcal: 279, proteinG: 0, fatG: 0.11, carbG: 33.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 33.2, alcoholG: 21, vegetablesG: 0, calciumMg: 0, ironMg: 0.04 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 34, usual: true }

coffee-liqueur:
  ja: コーヒーリキュール
  en: Coffee liqueur
  fndds: '93202000'
  per100g: { kcal: 336, proteinG: 0.1, fatG: 0.3, carbG: 46.8, saltG: 0.02 }
  more: { fibreG: 0, netCarbG: 46.8, alcoholG: 21.7, vegetablesG: 0, calciumMg: 1, ironMg: 0.06 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 34, usual: true }

shochu-and-water:
  ja: 焼酎の水割り
  reading: しょうちゅうのみずわり
  en: Shochu with water
  also:
    [焼酎水割り, 水割り, みずわり, お湯割り, おゆわり, 焼酎お湯割り, 焼酎のお湯割り, 焼酎ソーダ割り]
  keywords: [焼酎ソーダ割り, 麦ソーダ, 芋ソーダ]
  recipe:
    ingredientsG: { shochu: 87 }
    waterG: 90
    cookedG: 175
    mixedDrink: true
  portions:
    - { ja: グラス1杯（180ml）, en: 1 glass (180 ml), grams: 175, usual: true }

oolong-hai:
  ja: ウーロンハイ
  en: Oolong highball
  also: [烏龍ハイ, ウーロン割り, oolong hai]
  keywords: [ジャスミンハイ, 紅茶ハイ]
  recipe:
    ingredientsG: { shochu: 68, oolong-tea: 230 }
    cookedG: 295
    mixedDrink: true
  portions:
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 295, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 347 }
    - { ja: 500ml缶, en: 500 ml can, grams: 496 }

green-tea-hai:
  ja: 緑茶ハイ
  reading: りょくちゃはい
  en: Green tea highball
  also: [お茶割り, おちゃわり, 緑茶割り]
  recipe:
    ingredientsG: { shochu: 68, green-tea: 230 }
    cookedG: 295
    mixedDrink: true
  portions:
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 295, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 347 }
    - { ja: 500ml缶, en: 500 ml can, grams: 496 }

plain-chuhai:
  ja: チューハイ
  en: Chuhai
  also: [酎ハイ, 缶チューハイ, 焼酎ハイボール]
  keywords: [ホッピー, トマトハイ]
  products: [氷結, ひょうけつ, ほろよい, ほろ酔い, 本搾り, 贅沢搾り, タコハイ]
  recipe:
    ingredientsG: { shochu: 80, sparkling-water: 258, lemon-juice: 5, sugar: 9 }
    cookedG: 350
    mixedDrink: true
  portions:
    - { ja: 1缶（350ml）, en: 1 can (350 ml), grams: 350, usual: true }
    - { ja: 1缶（500ml）, en: 1 can (500 ml), grams: 500 }
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 300 }

strong-chuhai:
  ja: ストロング系チューハイ（9%・無糖）
  reading: すとろんぐけいちゅーはい
  en: Strong chuhai (9%, no sugar)
  also: [ストロングチューハイ, ストゼロ]
  products: [ストロングゼロ, 氷結ストロング, strong zero]
  recipe:
    ingredientsG: { vodka: 75, sparkling-water: 262, lemon-juice: 10 }
    cookedG: 345
    mixedDrink: true
  portions:
    - { ja: 1缶（350ml）, en: 1 can (350 ml), grams: 345, usual: true }
    - { ja: 1缶（500ml）, en: 1 can (500 ml), grams: 495 }

grapefruit-sour:
  ja: グレープフルーツサワー
  en: Grapefruit sour
  also: [グレフルサワー]
  recipe:
    ingredientsG: { shochu: 68, grapefruit-juice: 90, sparkling-water: 145 }
    cookedG: 300
    mixedDrink: true
  portions:
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 300, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 347 }
    - { ja: 500ml缶, en: 500 ml can, grams: 496 }

umeshu-soda:
  ja: 梅酒ソーダ
  reading: うめしゅそーだ
  en: Umeshu and soda
  also: [梅酒サワー, 梅サワー, 梅酒のソーダ割り]
  recipe:
    ingredientsG: { umeshu: 73, sparkling-water: 130 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }

gin-and-tonic:
  ja: ジントニック
  en: Gin and tonic
  also: [カクテル, cocktail]
  recipe:
    ingredientsG: { gin: 38, tonic-water: 160, lemon-juice: 4 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }

cassis-orange:
  ja: カシスオレンジ
  en: Cassis and orange
  also: [カシオレ]
  keywords: [カクテル, cocktail]
  recipe:
    ingredientsG: { fruit-liqueur: 34, orange-juice: 155 }
    cookedG: 185
    mixedDrink: true
  portions:
    - { ja: グラス1杯（180ml）, en: 1 glass (180 ml), grams: 185, usual: true }

moscow-mule:
  ja: モスコミュール
  en: Moscow mule
  keywords: [カクテル, cocktail, ジンバック, ジンジャーハイボール]
  recipe:
    ingredientsG: { vodka: 40, ginger-ale: 150, lemon-juice: 10 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }

mojito:
  ja: モヒート
  en: Mojito
  keywords: [カクテル, cocktail]
  recipe:
    ingredientsG: { rum: 43, sparkling-water: 135, lemon-juice: 15, sugar: 9 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }

kahlua-milk:
  ja: カルーアミルク
  en: Coffee liqueur and milk
  also: [カルアミルク]
  keywords: [カクテル, cocktail]
  recipe:
    ingredientsG: { coffee-liqueur: 34, milk: 124 }
    cookedG: 155
    mixedDrink: true
  portions:
    - { ja: グラス1杯（150ml）, en: 1 glass (150 ml), grams: 155, usual: true }

shandy:
  ja: シャンディガフ
  en: Shandy
  keywords: [カクテル, cocktail]
  recipe:
    ingredientsG: { beer: 151, ginger-ale: 154 }
    cookedG: 305
    mixedDrink: true
  portions:
    - { ja: グラス1杯（300ml）, en: 1 glass (300 ml), grams: 305, usual: true }

sangria:
  ja: サングリア
  en: Sangria
  recipe:
    ingredientsG: { red-wine: 100, orange-juice: 45, sugar: 6 }
    cookedG: 150
    mixedDrink: true
  portions:
    - { ja: グラス1杯（150ml）, en: 1 glass (150 ml), grams: 150, usual: true }

whisky-cola:
  ja: コークハイ
  en: Whisky and cola
  also: [コーラハイボール]
  recipe:
    ingredientsG: { whisky: 38, cola: 270 }
    cookedG: 305
    mixedDrink: true
  portions:
    - { ja: ジョッキ1杯（300ml）, en: 1 mug (300 ml), grams: 305, usual: true }

rum-and-cola:
  ja: ラムコーク
  en: Rum and cola
  also: [キューバリブレ, rum and coke]
  recipe:
    ingredientsG: { rum: 43, cola: 157 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }

draft-beer:
  ja: 生ビール
  reading: なまびーる
  en: Draft beer
  also: [生中, 中ジョッキ]
  recipe:
    ingredientsG: { beer: 400 }
    cookedG: 400
    mixedDrink: true
  portions:
    - { ja: 中ジョッキ（400ml）, en: 1 medium mug (400 ml), grams: 400, usual: true }
    - { ja: 大ジョッキ（600ml）, en: 1 large mug (600 ml), grams: 600 }
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200 }
    - { ja: 小ジョッキ（250ml）, en: 1 small mug (250 ml), grams: 250 }

bottled-beer:
  ja: 瓶ビール
  reading: びんびーる
  en: Bottled beer
  recipe:
    ingredientsG: { beer: 504 }
    cookedG: 504
    mixedDrink: true
  portions:
    - { ja: 中瓶1本（500ml）, en: 1 medium bottle (500 ml), grams: 504, usual: true }
    - { ja: 大瓶1本（633ml）, en: 1 large bottle (633 ml), grams: 638 }
    - { ja: 小瓶1本（334ml）, en: 1 small bottle (334 ml), grams: 337 }
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 202 }

light-beer:
  ja: ライトビール
  en: Light beer
  also: [糖質オフビール]
  keywords: [糖質ゼロビール]
  products:
    [
      パーフェクトサントリービール,
      スタイルフリー,
      淡麗グリーンラベル,
      bud light,
      coors light,
      miller lite,
      michelob ultra,
    ]
  fndds: '93102000'
  per100g: { kcal: 29, proteinG: 0.24, fatG: 0, carbG: 1.64, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 1.64, alcoholG: 3.1, vegetablesG: 0, calciumMg: 4, ironMg: 0.03 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 360, usual: true }

hard-seltzer:
  ja: ハードセルツァー
  en: Hard seltzer
  products: [white claw, truly]
  fndds: '93106600'
  per100g: { kcal: 24, proteinG: 0.07, fatG: 0, carbG: 0.55, saltG: 0.04 }
  more: { fibreG: 0, netCarbG: 0.55, alcoholG: 3.2, vegetablesG: 0, calciumMg: 4, ironMg: 0.01 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 360, usual: true }

makgeolli:
  ja: マッコリ
  en: Makgeolli
  recipe:
    ingredientsG: { sake: 60, amazake: 20 }
    waterG: 70
    cookedG: 150
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 cup, grams: 150, usual: true }

hard-cider:
  ja: シードル
  en: Hard cider
  fndds: '93106500'
  per100g: { kcal: 56, proteinG: 0, fatG: 0, carbG: 5.92, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 5.92, alcoholG: 4, vegetablesG: 0, calciumMg: 4, ironMg: 0.06 }
  portions:
    - { ja: 1杯, en: 1 glass, grams: 200, usual: true }
    - { ja: 1本, en: 1 bottle, grams: 360 }

margarita:
  ja: マルガリータ
  en: Margarita
  fndds: '93301100'
  per100g: { kcal: 122, proteinG: 0.08, fatG: 0.08, carbG: 16.06, saltG: 0.52 }
  more: { fibreG: 0, netCarbG: 16.06, alcoholG: 8.2, vegetablesG: 0, calciumMg: 2, ironMg: 0.09 }
  portions:
    - { ja: 1杯, en: 1 glass, grams: 120, usual: true }

martini:
  ja: マティーニ
  en: Martini
  fndds: '93301110'
  per100g: { kcal: 201, proteinG: 0.07, fatG: 0, carbG: 0.15, saltG: 0.01 }
  more: { fibreG: 0, netCarbG: 0.15, alcoholG: 29, vegetablesG: 0, calciumMg: 1, ironMg: 0.09 }
  portions:
    - { ja: 1杯, en: 1 glass, grams: 70, usual: true }

salty-dog:
  ja: ソルティドッグ
  en: Salty dog
  recipe:
    ingredientsG: { vodka: 40, grapefruit-juice: 140, salt: 0.5 }
    cookedG: 180
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 glass, grams: 180, usual: true }

cassis-soda:
  ja: カシスソーダ
  en: Cassis and soda
  keywords: [カシスウーロン, ピーチウーロン, カンパリソーダ]
  recipe:
    ingredientsG: { fruit-liqueur: 45, sparkling-water: 135 }
    cookedG: 180
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 glass, grams: 180, usual: true }

gin-soda:
  ja: ジンソーダ
  en: Gin and soda
  also: [ジンリッキー]
  recipe:
    ingredientsG: { gin: 40, sparkling-water: 160 }
    cookedG: 200
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 glass, grams: 200, usual: true }
    - { ja: 350ml缶, en: 350 ml can, grams: 347 }
    - { ja: 500ml缶, en: 500 ml can, grams: 496 }

cultured-sour:
  ja: 乳酸菌サワー
  reading: にゅうさんきんさわー
  en: Cultured milk sour
  also: [ヨーグルトサワー]
  products: [カルピスサワー, カルピスハイ]
  recipe:
    ingredientsG: { shochu: 70, cultured-syrup: 40, sparkling-water: 240 }
    cookedG: 350
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 glass, grams: 350, usual: true }

screwdriver:
  ja: スクリュードライバー
  en: Screwdriver
  fndds: '93301140'
  per100g: { kcal: 92, proteinG: 0.58, fatG: 0.26, carbG: 7.66, saltG: 0.01 }
  more: { fibreG: 0.2, netCarbG: 7.46, alcoholG: 8.3, vegetablesG: 0, calciumMg: 43, ironMg: 0.06 }
  portions:
    - { ja: 1杯, en: 1 glass, grams: 180, usual: true }

fuzzy-navel:
  ja: ファジーネーブル
  en: Fuzzy navel
  fndds: '93301370'
  per100g: { kcal: 107, proteinG: 0.57, fatG: 0.28, carbG: 16.17, saltG: 0.01 }
  more: { fibreG: 0.2, netCarbG: 15.97, alcoholG: 5.5, vegetablesG: 0, calciumMg: 42, ironMg: 0.06 }
  portions:
    - { ja: 1杯, en: 1 glass, grams: 180, usual: true }

red-eye:
  ja: レッドアイ
  en: Red eye (beer and tomato juice)
  recipe:
    ingredientsG: { beer: 150, tomato-juice: 150 }
    cookedG: 300
    mixedDrink: true
  portions:
    - { ja: 1杯, en: 1 glass, grams: 300, usual: true }
