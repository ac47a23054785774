# Meat and its products. Cuts are weighed raw unless the name says otherwise.

chicken-breast:
  ja: 鶏むね肉（皮なし）
  reading: とりむねにく かわなし
  en: Chicken breast (skinless, raw)
  also: [鶏むね肉, 鶏むね, 鶏胸肉, とりむね, とりむねにく, むね肉, chicken breast]
  keywords: [鶏肉]
  mext: '11220'
  per100g: { kcal: 105, proteinG: 23.3, fatG: 1.9, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 breast, grams: 230 }
    - { ja: 1切れ, en: 1 slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 500 }

chicken-breast-skin-on:
  ja: 鶏むね肉（皮つき）
  reading: とりむねにく かわつき
  en: Chicken breast (with skin, raw)
  keywords: [鶏肉, 鶏胸肉]
  mext: '11219'
  per100g: { kcal: 133, proteinG: 21.3, fatG: 5.9, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 breast, grams: 270 }
    - { ja: 1切れ, en: 1 slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 500 }

grilled-chicken-breast:
  ja: 鶏むね肉（皮なし・焼き）
  reading: とりむねにく かわなし やき
  en: Grilled chicken breast
  also: [grilled chicken, 鶏むね（焼き）]
  mext: '11288'
  per100g: { kcal: 177, proteinG: 38.8, fatG: 3.3, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.5 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 breast, grams: 145 }
    - { ja: 1切れ, en: 1 slice, grams: 18 }
    - { ja: 1カップ, en: 1 cup, grams: 115 }

chicken-thigh:
  ja: 鶏もも肉（皮つき）
  reading: とりももにく かわつき
  en: Chicken thigh (with skin, raw)
  also:
    [
      鶏もも肉,
      鶏もも,
      とりもも,
      鶏肉,
      鳥肉,
      とりにく,
      チキン,
      chicken,
      chicken thigh,
      もも肉,
      地鶏,
      若鶏,
    ]
  mext: '11221'
  per100g: { kcal: 190, proteinG: 16.6, fatG: 14.2, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 thigh, grams: 250 }
    - { ja: 1切れ, en: 1 slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 500 }

chicken-thigh-skinless:
  ja: 鶏もも肉（皮なし）
  reading: とりももにく かわなし
  en: Chicken thigh (skinless, raw)
  keywords: [鶏肉]
  mext: '11224'
  per100g: { kcal: 113, proteinG: 19, fatG: 5, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 thigh, grams: 200 }
    - { ja: 1切れ, en: 1 slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 500 }

chicken-tender:
  ja: ささみ
  en: Chicken tender (raw)
  also: [鶏ささみ, とりささみ, ささ身]
  keywords: [鶏肉]
  mext: '11227'
  per100g: { kcal: 98, proteinG: 23.9, fatG: 0.8, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 2本, en: 2 pieces, grams: 90, usual: true }
    - { ja: 1本, en: 1 piece, grams: 45 }
    - { ja: 1パック, en: 1 pack, grams: 230 }

chicken-wing:
  ja: 手羽先
  reading: てばさき
  en: Chicken wings (raw)
  also: [chicken wings, 手羽, てば, 手羽中]
  keywords: [鶏肉]
  mext: '11285'
  per100g: { kcal: 207, proteinG: 17.4, fatG: 16.2, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 3本（骨なしの重さ）, en: '3 wings, less bone', grams: 105, usual: true }

chicken-drumette:
  ja: 手羽元
  reading: てばもと
  en: Chicken drumettes (raw)
  keywords: [鶏肉]
  mext: '11286'
  per100g: { kcal: 175, proteinG: 18.2, fatG: 12.8, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.5 }
  raw: true
  portions:
    - { ja: 3本（骨なしの重さ）, en: '3 drumettes, less bone', grams: 120, usual: true }

ground-chicken:
  ja: 鶏ひき肉
  reading: とりひきにく
  en: Ground chicken (raw)
  also: [鶏ミンチ]
  mext: '11230'
  per100g: { kcal: 171, proteinG: 17.5, fatG: 12, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.8 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 280 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

chicken-liver:
  ja: 鶏レバー
  reading: とりればー
  en: Chicken liver (raw)
  also: [レバー, liver]
  mext: '11232'
  per100g: { kcal: 100, proteinG: 18.9, fatG: 3.1, carbG: 0.6, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 9 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 260 }
    - { ja: 1個, en: 1 piece, grams: 30 }

gizzard:
  ja: 砂肝
  reading: すなぎも
  en: Chicken gizzard (raw)
  also: [砂ずり]
  mext: '11233'
  per100g: { kcal: 86, proteinG: 18.3, fatG: 1.8, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 2.5 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 260 }
    - { ja: 1個, en: 1 piece, grams: 30 }

tsukune:
  ja: つくね
  en: Chicken meatball skewer
  also: [鶏つくね, tsukune]
  keywords: [焼き鳥]
  mext: '11293'
  per100g: { kcal: 235, proteinG: 15.2, fatG: 15.2, carbG: 9.3, saltG: 1.8 }
  more: { fibreG: 1.9, netCarbG: 7.4, alcoholG: 0, vegetablesG: 0, calciumMg: 33, ironMg: 1.1 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 45, usual: true }
    - { ja: 1個, en: 1 piece, grams: 15 }

nuggets:
  ja: チキンナゲット
  en: Chicken nuggets
  also: [ナゲット]
  mext: '11292'
  per100g: { kcal: 235, proteinG: 15.5, fatG: 13.7, carbG: 14.9, saltG: 1.6 }
  more: { fibreG: 1.2, netCarbG: 13.7, alcoholG: 0, vegetablesG: 0, calciumMg: 48, ironMg: 0.6 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 20 }

pork-belly:
  ja: 豚バラ肉
  reading: ぶたばらにく
  en: Pork belly (raw)
  also: [豚バラ, ぶたばら, 豚三枚肉, 三枚肉]
  keywords: [豚肉]
  mext: '11129'
  per100g: { kcal: 366, proteinG: 14.4, fatG: 35.4, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 20 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

pork-loin:
  ja: 豚ロース肉
  reading: ぶたろーすにく
  en: Pork loin (raw)
  also: [豚ロース]
  keywords: [豚肉]
  mext: '11123'
  per100g: { kcal: 248, proteinG: 19.3, fatG: 19.2, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 厚切り1枚, en: 1 chop, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

pork-shoulder:
  ja: 豚こま切れ肉（かた）
  reading: ぶたこまぎれにく かた
  en: Pork shoulder (raw)
  also:
    [
      豚肉,
      ぶたにく,
      豚こま,
      ぶたこま,
      豚小間,
      pork,
      肉,
      にく,
      お肉,
      meat,
      豚こま肉,
      豚小間切れ肉,
      豚切り落とし,
    ]
  mext: '11115'
  per100g: { kcal: 201, proteinG: 18.5, fatG: 14.6, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.5 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 260 }
    - { ja: 1枚, en: 1 slice, grams: 15 }

pork-collar:
  ja: 豚肩ロース肉
  reading: ぶたかたろーすにく
  en: Pork collar (raw)
  keywords: [豚肉]
  mext: '11119'
  per100g: { kcal: 237, proteinG: 17.1, fatG: 19.2, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

pork-leg:
  ja: 豚もも肉
  reading: ぶたももにく
  en: Pork leg (raw)
  keywords: [豚肉]
  mext: '11130'
  per100g: { kcal: 171, proteinG: 20.5, fatG: 10.2, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.7 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

pork-fillet:
  ja: 豚ヒレ肉
  reading: ぶたひれにく
  en: Pork tenderloin (raw)
  keywords: [豚肉]
  mext: '11140'
  per100g: { kcal: 118, proteinG: 22.2, fatG: 3.7, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.9 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 30 }
    - { ja: 1本, en: 1 whole, grams: 400 }

ground-pork:
  ja: 豚ひき肉
  reading: ぶたひきにく
  en: Ground pork (raw)
  also: [ひき肉, ひきにく, 豚ミンチ, 挽肉, 挽き肉, ミンチ, minced meat]
  mext: '11163'
  per100g: { kcal: 209, proteinG: 17.7, fatG: 17.2, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 1 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 280 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

pork-liver:
  ja: 豚レバー
  reading: ぶたればー
  en: Pork liver (raw)
  mext: '11166'
  per100g: { kcal: 114, proteinG: 20.4, fatG: 3.4, carbG: 2.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 2.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 13 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

beef-belly:
  ja: 牛バラ肉（輸入）
  reading: ぎゅうばらにく ゆにゅう
  en: Beef short plate (imported, raw)
  also: [牛バラ肉, 牛バラ]
  keywords: [牛肉]
  mext: '11074'
  per100g: { kcal: 338, proteinG: 14.4, fatG: 32.9, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 1.5 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

beef-kalbi:
  ja: 牛カルビ
  reading: ぎゅうかるび
  en: Beef short rib (raw)
  also: [カルビ, kalbi]
  keywords: [牛肉]
  mext: '11046'
  per100g: { kcal: 381, proteinG: 12.8, fatG: 39.4, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 1.4 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 17 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

beef-shoulder:
  ja: 牛こま切れ肉（かた）
  reading: ぎゅうこまぎれにく かた
  en: Beef shoulder (raw)
  also: [牛肉, ぎゅうにく, 牛こま, 牛切り落とし, beef, 牛薄切り肉]
  mext: '11030'
  per100g: { kcal: 231, proteinG: 17.1, fatG: 19.8, carbG: 0.3, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 2.1 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 260 }
    - { ja: 1枚, en: 1 slice, grams: 15 }

beef-chuck:
  ja: 牛肩ロース肉
  reading: ぎゅうかたろーすにく
  en: Beef chuck (raw)
  also: [牛ロース]
  keywords: [牛肉]
  mext: '11034'
  per100g: { kcal: 295, proteinG: 16.2, fatG: 26.4, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.9 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

beef-round:
  ja: 牛もも肉
  reading: ぎゅうももにく
  en: Beef round (raw)
  keywords: [牛肉, 牛すね]
  mext: '11047'
  per100g: { kcal: 196, proteinG: 19.5, fatG: 13.3, carbG: 0.4, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 1.4 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 thin slice, grams: 25 }
    - { ja: 1パック, en: 1 pack, grams: 260 }

beef-sirloin:
  ja: 牛サーロイン（輸入）
  reading: ぎゅうさーろいん ゆにゅう
  en: Beef sirloin (imported, raw)
  also: [ステーキ肉]
  keywords: [牛肉]
  mext: '11071'
  per100g: { kcal: 273, proteinG: 17.4, fatG: 23.7, carbG: 0.4, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 1.4 }
  raw: true
  portions:
    - { ja: 1枚, en: 1 piece, grams: 180, usual: true }

beef-fillet:
  ja: 牛ヒレ肉
  reading: ぎゅうひれにく
  en: Beef tenderloin (raw)
  also: [牛フィレ]
  keywords: [牛肉]
  mext: '11059'
  per100g: { kcal: 177, proteinG: 20.8, fatG: 11.2, carbG: 0.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 2.4 }
  raw: true
  portions:
    - { ja: 1枚, en: 1 piece, grams: 130, usual: true }

ground-beef:
  ja: 牛ひき肉
  reading: ぎゅうひきにく
  en: Ground beef (raw)
  also: [牛ミンチ]
  mext: '11089'
  per100g: { kcal: 251, proteinG: 17.1, fatG: 21.1, carbG: 0.3, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 2.4 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 280 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

beef-tongue:
  ja: 牛タン（焼き）
  reading: ぎゅうたん やき
  en: Grilled beef tongue
  also: [牛タン, ぎゅうたん, タン塩, タン]
  keywords: [焼肉, ねぎ塩タン]
  mext: '11273'
  per100g: { kcal: 401, proteinG: 20.2, fatG: 37.1, carbG: 0.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 2.9 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 70, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 12 }

beef-skirt:
  ja: 牛ハラミ（焼き）
  reading: ぎゅうはらみ やき
  en: Grilled beef skirt
  also: [ハラミ]
  keywords: [焼肉]
  mext: '11297'
  per100g: { kcal: 401, proteinG: 21.1, fatG: 37.2, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 4.1 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 70, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

lamb:
  ja: ラム肉
  reading: らむにく
  en: Lamb (raw)
  also: [ラム, 羊肉, ラムチョップ, lamb]
  mext: '11202'
  per100g: { kcal: 287, proteinG: 15.6, fatG: 25.9, carbG: 0.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 1.2 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 260 }
    - { ja: ラムチョップ1本, en: 1 chop, grams: 50 }

horse-sashimi:
  ja: 馬刺し
  reading: ばさし
  en: Horse sashimi
  also: [馬肉]
  mext: '11109'
  per100g: { kcal: 102, proteinG: 20.1, fatG: 2.5, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 4.3 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

roast-beef:
  ja: ローストビーフ
  en: Roast beef
  mext: '11104'
  per100g: { kcal: 190, proteinG: 21.7, fatG: 11.7, carbG: 0.9, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 2.3 }
  portions:
    - { ja: 5枚, en: 5 slices, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 80 }

corned-beef:
  ja: コンビーフ
  en: Corned beef
  mext: '11105'
  per100g: { kcal: 191, proteinG: 19.8, fatG: 13, carbG: 1.7, saltG: 1.8 }
  more: { fibreG: 0, netCarbG: 1.7, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 3.5 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 80, usual: true }

beef-jerky:
  ja: ビーフジャーキー
  en: Beef jerky
  mext: '11107'
  per100g: { kcal: 304, proteinG: 54.8, fatG: 7.8, carbG: 6.4, saltG: 4.8 }
  more: { fibreG: 0, netCarbG: 6.4, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 6.4 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 20, usual: true }

ham:
  ja: ロースハム
  en: Ham
  also: [ハム]
  keywords: [パストラミ]
  mext: '11176'
  per100g: { kcal: 211, proteinG: 18.6, fatG: 14.5, carbG: 2, saltG: 2.3 }
  more: { fibreG: 0, netCarbG: 2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.5 }
  portions:
    - { ja: 2枚, en: 2 slices, grams: 20, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 10 }
    - { ja: 1パック, en: 1 pack, grams: 40 }

raw-ham:
  ja: 生ハム
  reading: なまはむ
  en: Cured ham
  also: [prosciutto]
  mext: '11181'
  per100g: { kcal: 243, proteinG: 24, fatG: 16.6, carbG: 0.5, saltG: 5.8 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.7 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 21, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 50 }

bacon:
  ja: ベーコン
  en: Bacon
  also: [厚切りベーコン]
  mext: '11183'
  per100g: { kcal: 241, proteinG: 15.4, fatG: 19.4, carbG: 3.2, saltG: 2.6 }
  more: { fibreG: 0, netCarbG: 3.2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.4 }
  portions:
    - { ja: 1枚, en: 1 rasher, grams: 17, usual: true }
    - { ja: ハーフ1枚, en: 1 half rasher, grams: 9 }
    - { ja: 厚切り1枚, en: 1 thick slab, grams: 40 }
    - { ja: 1パック, en: 1 pack, grams: 70 }

sausage:
  ja: ウインナー（ソーセージ）
  en: Sausage
  also: [ソーセージ, wiener, あらびきウインナー, ウインナー]
  keywords: [チョリソー]
  products: [シャウエッセン, アルトバイエルン, 香薫, ポークビッツ]
  mext: '11186'
  per100g: { kcal: 319, proteinG: 11.5, fatG: 30.6, carbG: 3.3, saltG: 1.9 }
  more: { fibreG: 0, netCarbG: 3.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.5 }
  portions:
    - { ja: 2本, en: 2 sausages, grams: 40, usual: true }
    - { ja: 1本, en: 1 sausage, grams: 20 }
    - { ja: 1袋, en: 1 bag, grams: 120 }

frankfurter:
  ja: フランクフルト
  en: Frankfurter
  also: [フランク]
  mext: '11189'
  per100g: { kcal: 295, proteinG: 12.7, fatG: 24.7, carbG: 6.2, saltG: 1.9 }
  more: { fibreG: 0, netCarbG: 6.2, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.9 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 70, usual: true }

salami:
  ja: サラミ
  en: Salami
  also: [カルパス]
  mext: '11188'
  per100g: { kcal: 467, proteinG: 26.7, fatG: 42, carbG: 2.6, saltG: 4.4 }
  more: { fibreG: 0, netCarbG: 2.6, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 2.6 }
  portions:
    - { ja: 5枚, en: 5 slices, grams: 20, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 50 }

luncheon-meat:
  ja: ランチョンミート
  en: Luncheon meat
  products: [スパム, spam]
  mext: '11317'
  per100g: { kcal: 279, proteinG: 14, fatG: 23.8, carbG: 0.7, saltG: 2.3 }
  more: { fibreG: null, netCarbG: 0.7, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.7 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 40, usual: true }
    - { ja: 1缶, en: 1 can, grams: 340 }

char-siu:
  ja: チャーシュー
  en: Char siu pork
  also: [焼き豚, 焼豚, やきぶた, 叉焼, chashu]
  mext: '11195'
  per100g: { kcal: 166, proteinG: 19.4, fatG: 8.2, carbG: 5.1, saltG: 2.4 }
  more: { fibreG: 0, netCarbG: 5.1, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.7 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 45, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 15 }

boiled-chicken-tender:
  ja: ささみ（ゆで）
  en: Chicken tender (boiled)
  also: [ゆでささみ, 茹でささみ]
  mext: '11229'
  per100g: { kcal: 121, proteinG: 29.6, fatG: 1, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 40, usual: true }

grilled-chicken-thigh:
  ja: 鶏もも肉（皮つき・焼き）
  reading: とりももにくかわつきやき
  en: Chicken thigh (with skin, grilled)
  also: [鶏もも（焼き）]
  mext: '11222'
  per100g: { kcal: 220, proteinG: 26.3, fatG: 13.9, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.9 }
  portions:
    - { ja: 1/2枚, en: 1/2 thigh, grams: 80, usual: true }
    - { ja: 1枚, en: 1 thigh, grams: 160 }
    - { ja: 1切れ, en: 1 slice, grams: 18 }

chicken-skin:
  ja: 鶏皮
  reading: とりかわ
  en: Chicken skin
  also: [とり皮, 鳥皮]
  mext: '11235'
  per100g: { kcal: 474, proteinG: 6.6, fatG: 51.6, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }

chicken-heart:
  ja: 鶏ハツ
  reading: とりはつ
  en: Chicken hearts
  also: [ハツ]
  mext: '11231'
  per100g: { kcal: 186, proteinG: 14.5, fatG: 15.5, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 5.1 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

chicken-cartilage:
  ja: 鶏なんこつ
  reading: とりなんこつ
  en: Chicken cartilage
  also: [なんこつ, 軟骨, やげん軟骨]
  mext: '11236'
  per100g: { kcal: 54, proteinG: 12.5, fatG: 0.4, carbG: 0.4, saltG: 1 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 0.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

mixed-mince:
  ja: 合いびき肉
  reading: あいびきにく
  en: Ground beef and pork
  also: [合挽き肉, 合い挽き肉, 合挽肉]
  recipe:
    ingredientsG: { ground-beef: 60, ground-pork: 40 }
    cookedG: 100
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 280 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

duck:
  ja: 合鴨肉
  reading: あいがもにく
  en: Duck
  also: [鴨肉, かもにく, 鴨, 鴨ロース, 合鴨]
  mext: '11205'
  per100g: { kcal: 304, proteinG: 14.2, fatG: 29, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 1.9 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

wagyu-sirloin:
  ja: 和牛サーロイン
  reading: わぎゅうさーろいん
  en: Wagyu sirloin
  also: [和牛, わぎゅう, 霜降り肉, wagyu]
  keywords: [牛肉]
  mext: '11015'
  per100g: { kcal: 460, proteinG: 11.7, fatG: 47.5, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.9 }
  raw: true
  portions:
    - { ja: 1枚, en: 1 steak, grams: 150, usual: true }

beef-rib:
  ja: 牛リブロース（輸入）
  reading: ぎゅうりぶろーす
  en: Rib eye (imported)
  also: [リブロース, ribeye]
  keywords: [牛肉]
  mext: '11067'
  per100g: { kcal: 212, proteinG: 20.1, fatG: 15.4, carbG: 0.4, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 2.2 }
  raw: true
  portions:
    - { ja: 1枚, en: 1 steak, grams: 200, usual: true }

beef-rump:
  ja: 牛ランプ（赤身）
  reading: ぎゅうらんぷ
  en: Beef rump (lean)
  also: [ランプ肉, 赤身肉, あかみにく, 牛赤身肉, 牛肉赤身, 牛赤身]
  keywords: [牛肉]
  mext: '11084'
  per100g: { kcal: 112, proteinG: 21.6, fatG: 3, carbG: 0.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 2.6 }
  raw: true
  portions:
    - { ja: 1枚, en: 1 steak, grams: 150, usual: true }

beef-liver:
  ja: 牛レバー
  reading: ぎゅうればー
  en: Beef liver
  mext: '11092'
  per100g: { kcal: 119, proteinG: 19.6, fatG: 3.7, carbG: 3.7, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 3.7, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 4 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

beef-tendon:
  ja: 牛すじ（ゆで）
  reading: ぎゅうすじ
  en: Beef tendon (boiled)
  also: [牛すじ, 牛すじ肉]
  keywords: [おでん]
  mext: '11101'
  per100g: { kcal: 157, proteinG: 31, fatG: 5.1, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.4 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }
    - { ja: 1串, en: 1 skewer, grams: 25 }

beef-intestine:
  ja: 牛ホルモン（小腸）
  reading: ぎゅうほるもん
  en: Beef small intestine
  also: [ホルモン, マルチョウ, もつ, 牛もつ]
  mext: '11098'
  per100g: { kcal: 268, proteinG: 9.9, fatG: 26.1, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 1.2 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }

beef-large-intestine:
  ja: シマチョウ
  en: Beef large intestine
  also: [テッチャン]
  mext: '11099'
  per100g: { kcal: 150, proteinG: 9.3, fatG: 13, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.8 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }

tripe:
  ja: ミノ（ゆで）
  en: Beef tripe (boiled)
  also: [ミノ, tripe]
  keywords: [焼肉]
  mext: '11094'
  per100g: { kcal: 166, proteinG: 24.5, fatG: 8.4, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

pork-intestine:
  ja: 豚もつ（ゆで）
  reading: ぶたもつ
  en: Pork intestine (boiled)
  also: [白もつ, 豚ホルモン]
  mext: '11170'
  per100g: { kcal: 166, proteinG: 11.7, fatG: 13.8, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 1.6 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }

pork-jowl:
  ja: 豚トロ
  reading: とんとろ
  en: Pork jowl
  also: [ピートロ]
  keywords: [焼肉]
  mext: '11312'
  per100g: { kcal: 256, proteinG: 17.4, fatG: 22.3, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: null, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.5 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

pork-tongue:
  ja: 豚タン
  reading: ぶたたん
  en: Pork tongue
  mext: '11164'
  per100g: { kcal: 205, proteinG: 15.9, fatG: 16.3, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 2.3 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 80, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 14 }

pig-trotter:
  ja: 豚足
  reading: とんそく
  en: Pig's trotter
  also: [てびち]
  mext: '11172'
  per100g: { kcal: 227, proteinG: 20.1, fatG: 16.8, carbG: 0, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 1.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

venison:
  ja: 鹿肉
  reading: しかにく
  en: Venison
  also: [ジビエ]
  mext: '11275'
  per100g: { kcal: 119, proteinG: 23.9, fatG: 4, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 3.9 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }

whale:
  ja: くじら肉
  reading: くじらにく
  en: Whale meat
  also: [くじら, 鯨]
  mext: '11110'
  per100g: { kcal: 100, proteinG: 24.1, fatG: 0.4, carbG: 0.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 2.5 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

turkey:
  ja: 七面鳥
  reading: しちめんちょう
  en: Turkey
  also: [ターキー]
  mext: '11210'
  per100g: { kcal: 99, proteinG: 23.5, fatG: 0.7, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 1.1 }
  raw: true
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 薄切り1枚, en: 1 slice, grams: 25 }

foie-gras:
  ja: フォアグラ
  en: Foie gras
  mext: '11239'
  per100g: { kcal: 470, proteinG: 8.3, fatG: 49.9, carbG: 1.5, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 1.5, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 2.7 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 45, usual: true }

liver-paste:
  ja: レバーペースト
  en: Liver pâté
  also: [パテ]
  mext: '11196'
  per100g: { kcal: 370, proteinG: 12.9, fatG: 34.7, carbG: 3.6, saltG: 2.2 }
  more: { fibreG: 0, netCarbG: 3.6, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 7.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

boneless-ham:
  ja: ボンレスハム
  en: Lean ham
  mext: '11175'
  per100g: { kcal: 115, proteinG: 18.7, fatG: 4, carbG: 1.8, saltG: 2.8 }
  more: { fibreG: 0, netCarbG: 1.8, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.7 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 20, usual: true }

shoulder-bacon:
  ja: ショルダーベーコン
  en: Shoulder bacon
  mext: '11185'
  per100g: { kcal: 178, proteinG: 17.2, fatG: 11.9, carbG: 2.5, saltG: 2.4 }
  more: { fibreG: 0, netCarbG: 2.5, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.8 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 12, usual: true }

canned-yakitori:
  ja: 焼き鳥の缶詰
  reading: やきとりのかんづめ
  en: Canned yakitori
  also: [焼き鳥缶]
  mext: '11237'
  per100g: { kcal: 173, proteinG: 18.4, fatG: 7.8, carbG: 8.2, saltG: 2.2 }
  more: { fibreG: 0, netCarbG: 8.2, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 2.9 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 75, usual: true }

grilled-chicken-skin:
  ja: 鶏皮（焼き）
  reading: とりかわやき
  en: Chicken skin (grilled)
  fndds: '24198440'
  per100g: { kcal: 450, proteinG: 20.19, fatG: 40.34, carbG: 0, saltG: 0.98 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 1.5 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }
