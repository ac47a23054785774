# Eggs, milk and its products, tofu and beans.

egg:
  ja: 卵
  reading: たまご
  en: Egg
  also: [玉子, 生卵, なまたまご, raw egg, 鶏卵, けいらん, tamago]
  staple: true
  mext: '12004'
  per100g: { kcal: 142, proteinG: 12.2, fatG: 10.2, carbG: 0.4, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 46, ironMg: 1.5 }
  portions:
    - { ja: M1個, en: 1 medium, grams: 50, usual: true }
    - { ja: L1個, en: 1 large, grams: 60 }
    - { ja: S1個, en: 1 small, grams: 42 }
    - { ja: 1パック（10個）, en: 1 carton (10 eggs), grams: 500 }

boiled-egg:
  ja: ゆで卵
  reading: ゆでたまご
  en: Boiled egg
  also: [ゆで玉子, 茹で卵, hard-boiled egg, 茹で玉子, ボイルドエッグ]
  staple: true
  mext: '12005'
  per100g: { kcal: 134, proteinG: 12.5, fatG: 10.4, carbG: 0.3, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 1.5 }
  portions:
    - { ja: 1個, en: 1 egg, grams: 50, usual: true }

fried-egg:
  ja: 目玉焼き
  reading: めだまやき
  en: Fried egg
  also: [sunny side up]
  keywords: [卵, たまご]
  mext: '12021'
  per100g: { kcal: 205, proteinG: 14.8, fatG: 17.6, carbG: 0.3, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 2.1 }
  portions:
    - { ja: 卵1個分, en: 1 egg, grams: 45, usual: true }

rolled-omelette:
  ja: 卵焼き
  reading: たまごやき
  en: Tamagoyaki (rolled omelette)
  also:
    [
      玉子焼き,
      厚焼き卵,
      あつやきたまご,
      tamagoyaki,
      厚焼き玉子,
      玉子焼,
      卵焼,
      Japanese omelette,
      rolled omelette,
    ]
  mext: '12018'
  per100g: { kcal: 146, proteinG: 10.5, fatG: 9.2, carbG: 6.5, saltG: 1.2 }
  more: { fibreG: 0, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 1.3 }
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 60, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 30 }
    - { ja: 卵1個分, en: 1 egg, grams: 60 }
    - { ja: 1本, en: 1 roll, grams: 180 }

dashimaki:
  ja: だし巻き卵
  reading: だしまきたまご
  en: Dashi rolled omelette
  also: [だし巻き玉子, だし巻き, dashimaki]
  mext: '12019'
  per100g: { kcal: 123, proteinG: 11, fatG: 9.2, carbG: 0.5, saltG: 1.2 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 42, ironMg: 1.3 }
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 70, usual: true }
    - { ja: 1皿, en: 1 plate, grams: 150 }
    - { ja: 1本, en: 1 roll, grams: 210 }

poached-egg:
  ja: ポーチドエッグ
  en: Poached egg
  also: [落とし卵, おとしたまご]
  mext: '12006'
  per100g: { kcal: 145, proteinG: 12.3, fatG: 11.7, carbG: 0.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 55, ironMg: 2.2 }
  portions:
    - { ja: 1個, en: 1 egg, grams: 48, usual: true }

egg-yolk:
  ja: 卵黄
  reading: らんおう
  en: Egg yolk
  also: [黄身, きみ]
  mext: '12010'
  per100g: { kcal: 336, proteinG: 16.5, fatG: 34.3, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 4.8 }
  portions:
    - { ja: 1個分, en: 1 yolk, grams: 16, usual: true }

egg-white:
  ja: 卵白
  reading: らんぱく
  en: Egg white
  also: [卵の白身]
  mext: '12014'
  per100g: { kcal: 44, proteinG: 10.1, fatG: 0, carbG: 0.5, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0 }
  portions:
    - { ja: 1個分, en: 1 white, grams: 34, usual: true }

quail-egg:
  ja: うずらの卵
  reading: うずらのたまご
  en: Quail egg
  also: [うずら卵, うずら]
  mext: '12003'
  per100g: { kcal: 162, proteinG: 11, fatG: 14.1, carbG: 0.6, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 2.8 }
  portions:
    - { ja: 3個, en: 3 eggs, grams: 30, usual: true }
    - { ja: 1個, en: 1 egg, grams: 10 }
    - { ja: 1パック, en: 1 pack, grams: 100 }

egg-tofu:
  ja: 卵豆腐
  reading: たまごどうふ
  en: Egg tofu
  also: [玉子豆腐]
  mext: '12017'
  per100g: { kcal: 76, proteinG: 6.5, fatG: 5.3, carbG: 0.9, saltG: 1 }
  more: { fibreG: 0, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.8 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 80, usual: true }

natto:
  ja: 納豆
  reading: なっとう
  en: Natto
  also: [fermented soybeans]
  staple: true
  mext: '04046'
  per100g: { kcal: 184, proteinG: 16.5, fatG: 10, carbG: 12.1, saltG: 0 }
  more: { fibreG: 9.5, netCarbG: 2.6, alcoholG: 0, vegetablesG: 0, calciumMg: 90, ironMg: 3.3 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 45, usual: true }
    - { ja: 小1カップ, en: 1 small cup, grams: 30 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

chopped-natto:
  ja: ひきわり納豆
  reading: ひきわりなっとう
  en: Chopped natto
  mext: '04047'
  per100g: { kcal: 185, proteinG: 16.6, fatG: 10, carbG: 10.5, saltG: 0 }
  more: { fibreG: 5.9, netCarbG: 4.6, alcoholG: 0, vegetablesG: 0, calciumMg: 59, ironMg: 2.6 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 45, usual: true }

silken-tofu:
  ja: 絹ごし豆腐
  reading: きぬごしどうふ
  en: Silken tofu
  also: [豆腐, とうふ, 絹豆腐, きぬどうふ, tofu]
  mext: '04033'
  per100g: { kcal: 56, proteinG: 5.3, fatG: 3.5, carbG: 2, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 1.1, alcoholG: 0, vegetablesG: 0, calciumMg: 75, ironMg: 1.2 }
  portions:
    - { ja: 1/2丁, en: Half a block, grams: 150, usual: true }
    - { ja: 1丁, en: 1 block, grams: 300 }
    - { ja: 小1パック, en: 1 small pack, grams: 150 }
    - { ja: 1切れ, en: 1 piece, grams: 40 }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100 }

firm-tofu:
  ja: 木綿豆腐
  reading: もめんどうふ
  en: Firm tofu
  also: [もめんとうふ]
  mext: '04032'
  per100g: { kcal: 73, proteinG: 7, fatG: 4.9, carbG: 1.5, saltG: 0 }
  more: { fibreG: 1.1, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 93, ironMg: 1.5 }
  portions:
    - { ja: 1/2丁, en: Half a block, grams: 150, usual: true }
    - { ja: 1丁, en: 1 block, grams: 300 }
    - { ja: 小1パック, en: 1 small pack, grams: 150 }
    - { ja: 1切れ, en: 1 piece, grams: 40 }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100 }

grilled-tofu:
  ja: 焼き豆腐
  reading: やきどうふ
  en: Grilled tofu
  keywords: [とうふ]
  mext: '04038'
  per100g: { kcal: 82, proteinG: 7.8, fatG: 5.7, carbG: 1, saltG: 0 }
  more: { fibreG: 0.5, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 1.6 }
  portions:
    - { ja: 1/2丁, en: Half a block, grams: 150, usual: true }
    - { ja: 1丁, en: 1 block, grams: 300 }

atsuage:
  ja: 厚揚げ
  reading: あつあげ
  en: Thick fried tofu
  also: [生揚げ, なまあげ, atsuage]
  mext: '04039'
  per100g: { kcal: 143, proteinG: 10.7, fatG: 11.3, carbG: 0.9, saltG: 0 }
  more: { fibreG: 0.8, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 2.6 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 150, usual: true }
    - { ja: 1/2枚, en: Half, grams: 75 }
    - { ja: 1切れ, en: 1 slice, grams: 25 }

aburaage:
  ja: 油揚げ
  reading: あぶらあげ
  en: Thin fried tofu
  also: [薄揚げ, うすあげ, お揚げ, aburaage, 油あげ]
  mext: '04040'
  per100g: { kcal: 377, proteinG: 23.4, fatG: 34.4, carbG: 0.4, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 310, ironMg: 3.2 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 30, usual: true }

sweet-aburaage:
  ja: 味付け油揚げ
  reading: あじつけあぶらあげ
  en: Sweet simmered fried tofu
  also: [きつね揚げ, いなり揚げ]
  mext: '04095'
  per100g: { kcal: 231, proteinG: 11.2, fatG: 13, carbG: 19.1, saltG: 1.2 }
  more: { fibreG: 0.5, netCarbG: 18.6, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 1.5 }
  portions:
    - { ja: 1枚, en: 1 sheet, grams: 30, usual: true }

ganmodoki:
  ja: がんもどき
  en: Tofu fritter
  also: [がんも, ganmodoki]
  keywords: [おでん]
  mext: '04041'
  per100g: { kcal: 223, proteinG: 15.3, fatG: 17.8, carbG: 1.6, saltG: 0.5 }
  more: { fibreG: 1.4, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 270, ironMg: 3.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

koya-tofu:
  ja: 高野豆腐（乾）
  reading: こうやどうふ かん
  en: Freeze-dried tofu
  also: [高野豆腐, こうやどうふ, 凍り豆腐]
  mext: '04042'
  per100g: { kcal: 496, proteinG: 50.5, fatG: 34.1, carbG: 4.2, saltG: 1.1 }
  more: { fibreG: 2.5, netCarbG: 1.7, alcoholG: 0, vegetablesG: 0, calciumMg: 630, ironMg: 7.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 17, usual: true }
    - { ja: 1箱, en: 1 box, grams: 85 }

okara:
  ja: おから
  en: Okara
  also: [soy pulp]
  mext: '04051'
  per100g: { kcal: 88, proteinG: 6.1, fatG: 3.6, carbG: 13.8, saltG: 0 }
  more: { fibreG: 11.5, netCarbG: 2.3, alcoholG: 0, vegetablesG: 0, calciumMg: 81, ironMg: 1.3 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 70, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 250 }

yuba:
  ja: 湯葉
  reading: ゆば
  en: Yuba
  also: [生湯葉, tofu skin]
  mext: '04059'
  per100g: { kcal: 218, proteinG: 21.8, fatG: 13.7, carbG: 4.1, saltG: 0 }
  more: { fibreG: 0.8, netCarbG: 3.3, alcoholG: 0, vegetablesG: 0, calciumMg: 90, ironMg: 3.6 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 30, usual: true }
    - { ja: 1枚, en: 1 sheet, grams: 30 }

soy-milk:
  ja: 調製豆乳
  reading: ちょうせいとうにゅう
  en: Soy milk
  also: [豆乳, とうにゅう, 調整豆乳, ソイミルク]
  mext: '04053'
  per100g: { kcal: 61, proteinG: 3.2, fatG: 3.6, carbG: 4.8, saltG: 0.1 }
  more: { fibreG: 1.1, netCarbG: 3.7, alcoholG: 0, vegetablesG: 0, calciumMg: 31, ironMg: 1.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 206 }

plain-soy-milk:
  ja: 無調整豆乳
  reading: むちょうせいとうにゅう
  en: Unsweetened soy milk
  mext: '04052'
  per100g: { kcal: 43, proteinG: 3.6, fatG: 2.8, carbG: 2.3, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 1.4, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 1.2 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 206 }

soybeans:
  ja: 蒸し大豆
  reading: むしだいず
  en: Steamed soybeans
  also: [大豆, だいず, soybeans]
  mext: '04081'
  per100g: { kcal: 186, proteinG: 16.6, fatG: 9.8, carbG: 13.8, saltG: 0.6 }
  more: { fibreG: 10.6, netCarbG: 3.2, alcoholG: 0, vegetablesG: 0, calciumMg: 75, ironMg: 2.8 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 50, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }
    - { ja: 10粒, en: 10 beans, grams: 8 }

chickpeas:
  ja: ひよこ豆
  reading: ひよこまめ
  en: Chickpeas
  also: [ガルバンゾ]
  mext: '04066'
  per100g: { kcal: 149, proteinG: 9.5, fatG: 2.5, carbG: 27.4, saltG: 0 }
  more: { fibreG: 11.6, netCarbG: 15.8, alcoholG: 0, vegetablesG: 0, calciumMg: 45, ironMg: 1.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 140 }
    - { ja: 1缶（汁を除く）, en: 1 can (drained), grams: 240 }

kinako:
  ja: きな粉
  reading: きなこ
  en: Roasted soybean flour
  also: [kinako]
  mext: '04029'
  per100g: { kcal: 451, proteinG: 36.7, fatG: 25.7, carbG: 28.5, saltG: 0 }
  more: { fibreG: 18.1, netCarbG: 10.4, alcoholG: 0, vegetablesG: 0, calciumMg: 190, ironMg: 8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 6, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }

milk:
  ja: 牛乳
  reading: ぎゅうにゅう
  en: Milk
  also: [ミルク, whole milk]
  products: [おいしい牛乳]
  staple: true
  mext: '13003'
  per100g: { kcal: 61, proteinG: 3.3, fatG: 3.8, carbG: 4.8, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 4.8, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0.02 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 206, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 206 }

low-fat-milk:
  ja: 低脂肪乳
  reading: ていしぼうにゅう
  en: Low-fat milk
  also: [低脂肪牛乳, ていしぼうぎゅうにゅう]
  products: [fairlife]
  mext: '13005'
  per100g: { kcal: 42, proteinG: 3.8, fatG: 1, carbG: 5.5, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 5.5, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 208, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 208 }

skim-milk-powder:
  ja: スキムミルク
  en: Skim milk powder
  also: [脱脂粉乳]
  mext: '13010'
  per100g: { kcal: 354, proteinG: 34, fatG: 1, carbG: 53.3, saltG: 1.4 }
  more: { fibreG: 0, netCarbG: 53.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1100, ironMg: 0.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 6, usual: true }

yogurt:
  ja: ヨーグルト（無糖）
  reading: よーぐると むとう
  en: Plain yogurt
  also: [ヨーグルト, プレーンヨーグルト, 無糖ヨーグルト, yogurt, yoghurt]
  keywords: [カスピ海ヨーグルト]
  products: [ナチュレ恵, ビヒダス]
  staple: true
  mext: '13025'
  per100g: { kcal: 56, proteinG: 3.6, fatG: 3, carbG: 4.9, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 4.9, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 0 }
  portions:
    - { ja: 1食, en: 1 serving, grams: 100, usual: true }
    - { ja: 1パック, en: 1 tub, grams: 400 }
    - { ja: 1個, en: 1 pot, grams: 100 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

sweet-yogurt:
  ja: ヨーグルト（加糖）
  reading: よーぐると かとう
  en: Sweetened yogurt
  also: [加糖ヨーグルト]
  products: [ダノンビオ, ソフール, 牧場の朝, ガセリ菌, ビオ, BifiX]
  mext: '13026'
  per100g: { kcal: 65, proteinG: 4.3, fatG: 0.2, carbG: 11.9, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 11.9, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 75, usual: true }
    - { ja: 大1個, en: 1 large pot, grams: 180 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

fat-free-yogurt:
  ja: 無脂肪ヨーグルト
  reading: むしぼうよーぐると
  en: Fat-free yogurt
  also: [脂肪ゼロヨーグルト]
  mext: '13054'
  per100g: { kcal: 37, proteinG: 4, fatG: 0.3, carbG: 5.7, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 5.7, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 0 }
  portions:
    - { ja: 1食, en: 1 serving, grams: 100, usual: true }
    - { ja: 1個, en: 1 pot, grams: 100 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1パック, en: 1 tub, grams: 400 }

drinking-yogurt:
  ja: 飲むヨーグルト
  reading: のむよーぐると
  en: Drinking yogurt
  also: [ヨーグルトドリンク]
  products: [R-1, LG21, ジョア, ミルミル]
  mext: '13027'
  per100g: { kcal: 64, proteinG: 2.9, fatG: 0.5, carbG: 12.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 12.2, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 216, usual: true }
    - { ja: 小1本, en: 1 small bottle, grams: 120 }

processed-cheese:
  ja: プロセスチーズ
  en: Processed cheese
  also: [チーズ, ベビーチーズ, 6Pチーズ, cheese]
  keywords: [スモークチーズ, キャンディチーズ]
  products: [ベビーベル, babybel, laughing cow]
  mext: '13040'
  per100g: { kcal: 313, proteinG: 22.7, fatG: 26, carbG: 1.3, saltG: 2.8 }
  more: { fibreG: 0, netCarbG: 1.3, alcoholG: 0, vegetablesG: 0, calciumMg: 630, ironMg: 0.3 }
  portions:
    - { ja: スライス1枚, en: 1 slice, grams: 18, usual: true }
    - { ja: ベビーチーズ1個, en: 1 mini block, grams: 14 }

camembert:
  ja: カマンベールチーズ
  en: Camembert cheese
  also: [カマンベール, camembert]
  mext: '13034'
  per100g: { kcal: 291, proteinG: 19.1, fatG: 24.7, carbG: 0.9, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 460, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 wedge, grams: 17, usual: true }
    - { ja: 1個, en: 1 wheel, grams: 100 }

cream-cheese:
  ja: クリームチーズ
  en: Cream cheese
  also: [クリチ]
  products: [キリ, kiri, フィラデルフィア]
  mext: '13035'
  per100g: { kcal: 313, proteinG: 8.2, fatG: 33, carbG: 2.3, saltG: 0.7 }
  more: { fibreG: 0, netCarbG: 2.3, alcoholG: 0, vegetablesG: 0, calciumMg: 70, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 portion, grams: 18, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1箱, en: 1 box, grams: 200 }

mozzarella:
  ja: モッツァレラチーズ
  en: Mozzarella cheese
  also: [モッツァレラ, mozzarella]
  mext: '13056'
  per100g: { kcal: 269, proteinG: 18.4, fatG: 19.9, carbG: 4.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 4.2, alcoholG: 0, vegetablesG: 0, calciumMg: 330, ironMg: 0.1 }
  portions:
    - { ja: 1/2個, en: Half, grams: 50, usual: true }
    - { ja: 1個, en: 1 ball, grams: 100 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }
    - { ja: 1切れ, en: 1 slice, grams: 17 }
    - { ja: 1袋, en: 1 bag, grams: 100 }

cheddar:
  ja: チェダーチーズ
  en: Cheddar cheese
  also: [チェダー, cheddar]
  mext: '13037'
  per100g: { kcal: 390, proteinG: 25.7, fatG: 33.8, carbG: 1.4, saltG: 2 }
  more: { fibreG: 0, netCarbG: 1.4, alcoholG: 0, vegetablesG: 0, calciumMg: 740, ironMg: 0.3 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 18, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }

gouda:
  ja: ゴーダチーズ
  en: Gouda cheese
  also: [gouda]
  mext: '13036'
  per100g: { kcal: 356, proteinG: 25.8, fatG: 29, carbG: 1.4, saltG: 2 }
  more: { fibreG: 0, netCarbG: 1.4, alcoholG: 0, vegetablesG: 0, calciumMg: 680, ironMg: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }

parmesan:
  ja: 粉チーズ
  reading: こなちーず
  en: Parmesan cheese
  also: [パルメザンチーズ, parmesan]
  mext: '13038'
  per100g: { kcal: 445, proteinG: 44, fatG: 30.8, carbG: 1.9, saltG: 3.8 }
  more: { fibreG: 0, netCarbG: 1.9, alcoholG: 0, vegetablesG: 0, calciumMg: 1300, ironMg: 0.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 6, usual: true }

cottage-cheese:
  ja: カッテージチーズ
  en: Cottage cheese
  mext: '13033'
  per100g: { kcal: 99, proteinG: 13.3, fatG: 4.5, carbG: 1.9, saltG: 1 }
  more: { fibreG: 0, netCarbG: 1.9, alcoholG: 0, vegetablesG: 0, calciumMg: 55, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 100 }

cream:
  ja: 生クリーム
  reading: なまくりーむ
  en: Heavy cream
  also: [cream]
  mext: '13014'
  per100g: { kcal: 404, proteinG: 1.9, fatG: 43, carbG: 6.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 49, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 1パック（200ml）, en: 1 carton (200 ml), grams: 200 }

whipped-cream:
  ja: ホイップクリーム
  en: Whipped cream
  mext: '13017'
  per100g: { kcal: 409, proteinG: 1.8, fatG: 40.7, carbG: 12.9, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 12.9, alcoholG: 0, vegetablesG: 0, calciumMg: 54, ironMg: 0.1 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 6 }

coffee-creamer:
  ja: コーヒーフレッシュ
  en: Coffee creamer
  mext: '13022'
  per100g: { kcal: 244, proteinG: 4.3, fatG: 24.8, carbG: 1.8, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 1.8, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 pot, grams: 5, usual: true }

condensed-milk:
  ja: 練乳
  reading: れんにゅう
  en: Condensed milk
  also: [コンデンスミルク]
  mext: '13013'
  per100g: { kcal: 314, proteinG: 7.7, fatG: 8.5, carbG: 56, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 56, alcoholG: 0, vegetablesG: 0, calciumMg: 260, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 20, usual: true }

greek-yogurt:
  ja: ギリシャヨーグルト（無脂肪・無糖）
  reading: ぎりしゃよーぐると
  en: Greek yogurt (nonfat, plain)
  also: [水切りヨーグルト, 高たんぱくヨーグルト, Greek yogurt, グリークヨーグルト]
  products: [オイコス, パルテノ, oikos, fage]
  fndds: '11411420'
  per100g: { kcal: 59, proteinG: 10.3, fatG: 0.37, carbG: 3.64, saltG: 0.09 }
  more: { fibreG: 0, netCarbG: 3.64, alcoholG: 0, vegetablesG: 0, calciumMg: 111, ironMg: 0.07 }
  portions:
    - { ja: 1個, en: 1 cup, grams: 110, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 小1パック, en: 1 small pack, grams: 110 }

low-fat-yogurt:
  ja: 低脂肪ヨーグルト
  reading: ていしぼうよーぐると
  en: Low-fat yogurt
  mext: '13053'
  per100g: { kcal: 40, proteinG: 3.7, fatG: 1, carbG: 5.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 5.2, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 0 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1個, en: 1 pot, grams: 100 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1パック, en: 1 tub, grams: 400 }

blue-cheese:
  ja: ブルーチーズ
  en: Blue cheese
  also: [ゴルゴンゾーラ, gorgonzola]
  mext: '13039'
  per100g: { kcal: 326, proteinG: 18.8, fatG: 29, carbG: 1, saltG: 3.8 }
  more: { fibreG: 0, netCarbG: 1, alcoholG: 0, vegetablesG: 0, calciumMg: 590, ironMg: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }

mascarpone:
  ja: マスカルポーネ
  en: Mascarpone
  mext: '13055'
  per100g: { kcal: 273, proteinG: 4.4, fatG: 28.2, carbG: 4.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 4.3, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

ricotta:
  ja: リコッタチーズ
  en: Ricotta
  also: [リコッタ]
  mext: '13058'
  per100g: { kcal: 159, proteinG: 7.1, fatG: 11.5, carbG: 6.7, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 6.7, alcoholG: 0, vegetablesG: 0, calciumMg: 340, ironMg: 0.1 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 30, usual: true }

century-egg:
  ja: ピータン
  en: Century egg
  also: [皮蛋]
  mext: '12020'
  per100g: { kcal: 188, proteinG: 13.7, fatG: 16.5, carbG: 0, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 90, ironMg: 3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

okinawa-tofu:
  ja: 島豆腐
  reading: しまどうふ
  en: Okinawan tofu
  also: [沖縄豆腐]
  mext: '04036'
  per100g: { kcal: 99, proteinG: 9.1, fatG: 7.2, carbG: 0.7, saltG: 0.4 }
  more: { fibreG: 0.5, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 1.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1丁, en: 1 block, grams: 500 }

sesame-tofu:
  ja: ごま豆腐
  reading: ごまどうふ
  en: Sesame tofu
  also: [胡麻豆腐]
  mext: '02056'
  per100g: { kcal: 75, proteinG: 1.5, fatG: 4.3, carbG: 9.1, saltG: 0 }
  more: { fibreG: 1, netCarbG: 8.1, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

okara-powder:
  ja: おからパウダー
  en: Okara powder
  also: [乾燥おから]
  mext: '04089'
  per100g: { kcal: 333, proteinG: 23.1, fatG: 13.6, carbG: 52.3, saltG: 0 }
  more: { fibreG: 43.6, netCarbG: 8.7, alcoholG: 0, vegetablesG: 0, calciumMg: 310, ironMg: 4.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }

soy-meat:
  ja: 大豆ミート（乾）
  reading: だいずみーと
  en: Soy meat (dry)
  also: [大豆ミート, ソイミート]
  mext: '04055'
  per100g: { kcal: 318, proteinG: 46.3, fatG: 3, carbG: 36.7, saltG: 0 }
  more: { fibreG: 17.8, netCarbG: 18.9, alcoholG: 0, vegetablesG: 0, calciumMg: 270, ironMg: 7.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 25, usual: true }

tempeh:
  ja: テンペ
  en: Tempeh
  mext: '04063'
  per100g: { kcal: 180, proteinG: 15.8, fatG: 9, carbG: 15.4, saltG: 0 }
  more: { fibreG: 10.2, netCarbG: 5.2, alcoholG: 0, vegetablesG: 0, calciumMg: 70, ironMg: 2.4 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 50, usual: true }

roasted-soybeans:
  ja: 炒り大豆
  reading: いりだいず
  en: Roasted soybeans
  also: [煎り大豆, 福豆, ふくまめ, 節分豆]
  mext: '04078'
  per100g: { kcal: 429, proteinG: 37.5, fatG: 21.6, carbG: 33.3, saltG: 0 }
  more: { fibreG: 19.4, netCarbG: 13.9, alcoholG: 0, vegetablesG: 0, calciumMg: 160, ironMg: 7.6 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 3 }
    - { ja: 1カップ, en: 1 cup, grams: 100 }

simmered-soybeans:
  ja: 煮豆
  reading: にまめ
  en: Sweet simmered soybeans
  also: [ぶどう豆]
  mext: '04031'
  per100g: { kcal: 265, proteinG: 14.1, fatG: 9.4, carbG: 37, saltG: 1.6 }
  more: { fibreG: 6.3, netCarbG: 30.7, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 4.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 40, usual: true }

sweet-kidney-beans:
  ja: 金時豆の甘煮
  reading: きんときまめのあまに
  en: Sweet simmered kidney beans
  also: [金時豆, うずら豆]
  mext: '04009'
  per100g: { kcal: 214, proteinG: 6.7, fatG: 1.3, carbG: 49.6, saltG: 0.3 }
  more: { fibreG: 5.9, netCarbG: 43.7, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 2.3 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 40, usual: true }

black-soybeans:
  ja: 黒大豆（ゆで）
  reading: くろだいず
  en: Black soybeans (boiled)
  mext: '04106'
  per100g: { kcal: 155, proteinG: 14.7, fatG: 8.6, carbG: 9.8, saltG: 0 }
  more: { fibreG: 7.9, netCarbG: 1.9, alcoholG: 0, vegetablesG: 0, calciumMg: 55, ironMg: 2.6 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 40, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 140 }

kidney-beans:
  ja: いんげん豆（ゆで）
  reading: いんげんまめ
  en: Kidney beans (boiled)
  also: [キドニービーンズ, kidney beans, beans]
  mext: '04008'
  per100g: { kcal: 127, proteinG: 9.3, fatG: 1.2, carbG: 24.5, saltG: 0 }
  more: { fibreG: 13.6, netCarbG: 10.9, alcoholG: 0, vegetablesG: 0, calciumMg: 62, ironMg: 2 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 140 }
    - { ja: 1缶（汁を除く）, en: 1 can (drained), grams: 240 }

lentils:
  ja: レンズ豆（ゆで）
  reading: れんずまめ
  en: Lentils (boiled)
  also: [レンズ豆, lentils]
  mext: '04094'
  per100g: { kcal: 149, proteinG: 11.2, fatG: 0.8, carbG: 29.1, saltG: 0 }
  more: { fibreG: 9.4, netCarbG: 19.7, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 4.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 140 }
    - { ja: 1缶（汁を除く）, en: 1 can (drained), grams: 240 }

sweet-azuki:
  ja: ゆであずき（缶詰）
  reading: ゆであずき
  en: Sweet azuki beans (canned)
  also: [あずき, 小豆, ゆで小豆]
  mext: '04003'
  per100g: { kcal: 202, proteinG: 4.4, fatG: 0.4, carbG: 49.2, saltG: 0.2 }
  more: { fibreG: 3.4, netCarbG: 45.8, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 1.3 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 40, usual: true }
    - { ja: 1缶, en: 1 can, grams: 200 }

hummus:
  ja: フムス
  en: Hummus
  fndds: '41205070'
  per100g: { kcal: 243, proteinG: 7.35, fatG: 17.1, carbG: 14.9, saltG: 1.11 }
  more: { fibreG: 5.4, netCarbG: 9.5, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 2.41 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 30, usual: true }

feta:
  ja: フェタチーズ
  en: Feta cheese
  also: [feta]
  fndds: '14104400'
  per100g: { kcal: 273, proteinG: 19.71, fatG: 19.08, carbG: 5.58, saltG: 2.63 }
  more: { fibreG: 0, netCarbG: 5.58, alcoholG: 0, vegetablesG: 0, calciumMg: 371, ironMg: 0.07 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 25, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 7 }

sliced-cheese:
  ja: スライスチーズ
  en: Sliced cheese
  also: [とろけるスライスチーズ]
  recipe:
    ingredientsG: { processed-cheese: 18 }
    cookedG: 18
  portions:
    - { ja: 1枚, en: 1 slice, grams: 18, usual: true }

shredded-cheese:
  ja: ピザ用チーズ
  reading: ぴざようちーず
  en: Shredded cheese
  also: [とろけるチーズ, シュレッドチーズ, ミックスチーズ, ナチュラルチーズ]
  recipe:
    ingredientsG: { gouda: 12, mozzarella: 8 }
    cookedG: 20
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }
    - { ja: 1袋, en: 1 bag, grams: 200 }

string-cheese:
  ja: ストリングチーズ
  en: String cheese
  also: [さけるチーズ]
  fndds: '14107030'
  per100g: { kcal: 296, proteinG: 23.7, fatG: 20.4, carbG: 4.44, saltG: 1.78 }
  more: { fibreG: 0, netCarbG: 4.44, alcoholG: 0, vegetablesG: 0, calciumMg: 693, ironMg: 0.2 }
  portions:
    - { ja: 1本, en: 1 stick, grams: 25, usual: true }

infant-formula:
  ja: 粉ミルク
  reading: こなみるく
  en: Infant formula
  mext: '13011'
  per100g: { kcal: 510, proteinG: 12.4, fatG: 26.8, carbG: 55.9, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 55.9, alcoholG: 0, vegetablesG: 0, calciumMg: 370, ironMg: 6.5 }
  portions:
    - { ja: 100ml分, en: For 100 ml, grams: 13, usual: true }

fat-free-milk:
  ja: 無脂肪乳
  reading: むしぼうにゅう
  en: Fat-free milk
  also: [無脂肪牛乳]
  mext: '13006'
  per100g: { kcal: 31, proteinG: 3.4, fatG: 0.1, carbG: 4.8, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 4.8, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 0.1 }
  portions:
    - { ja: コップ1杯, en: 1 glass, grams: 206, usual: true }

soy-yogurt:
  ja: 豆乳ヨーグルト
  reading: とうにゅうよーぐると
  en: Soy yogurt
  also: [豆乳グルト]
  fndds: '41420380'
  per100g: { kcal: 90, proteinG: 4.83, fatG: 2.63, carbG: 12.27, saltG: 0.08 }
  more: { fibreG: 0.9, netCarbG: 11.37, alcoholG: 0, vegetablesG: 0, calciumMg: 89, ironMg: 1.08 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1個, en: 1 pot, grams: 100 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1パック, en: 1 tub, grams: 400 }

tofu-bar:
  ja: 豆腐バー
  reading: とうふばー
  en: Tofu bar
  recipe:
    ingredientsG: { firm-tofu: 130, soy-sauce: 5 }
    cookedG: 70
  portions:
    - { ja: 1本, en: 1 bar, grams: 70, usual: true }
