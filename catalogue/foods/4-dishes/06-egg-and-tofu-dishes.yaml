# Egg and tofu dishes, and gratins.

omelette:
  ja: オムレツ
  en: Omelette
  also: [プレーンオムレツ, omelet]
  recipe:
    ingredientsG: { egg: 100, milk: 15, butter: 8, salt: 0.6 }
    cookedG: 115
  portions:
    - { ja: 卵2個分, en: 2 eggs, grams: 115, usual: true }
    - { ja: 1皿, en: 1 omelette, grams: 115 }

scrambled-eggs:
  ja: スクランブルエッグ
  en: Scrambled eggs
  also: [炒り卵, いりたまご]
  mext: '12022'
  per100g: { kcal: 190, proteinG: 13.3, fatG: 16.7, carbG: 0.3, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 58, ironMg: 1.8 }
  portions:
    - { ja: 卵2個分, en: 2 eggs, grams: 95, usual: true }
    - { ja: 卵1個分, en: 1 egg, grams: 48 }

ham-and-eggs:
  ja: ハムエッグ
  en: Ham and eggs
  recipe:
    ingredientsG: { fried-egg: 45, ham: 20 }
    cookedG: 65
  portions:
    - { ja: 1皿, en: 1 plate, grams: 65, usual: true }

chawanmushi:
  ja: 茶碗蒸し
  reading: ちゃわんむし
  en: Savoury egg custard
  also: [chawanmushi, 茶わん蒸し]
  recipe:
    ingredientsG:
      egg: 30
      dashi: 90
      chicken-thigh: 12
      shrimp: 8
      shiitake: 6
      soy-sauce: 2
      salt: 0.5
    cookedG: 140
  portions:
    - { ja: 1個, en: 1 cup, grams: 140, usual: true }

gratin:
  ja: グラタン
  en: Macaroni gratin
  also: [マカロニグラタン, gratin]
  recipe:
    ingredientsG:
      pasta: 80
      chicken-thigh: 45
      onion: 35
      milk: 160
      flour: 13
      butter: 14
      gouda: 22
      salt: 1
    cookedG: 310
  portions:
    - { ja: 1皿, en: 1 plate, grams: 310, usual: true }

hiyayakko:
  ja: 冷奴
  reading: ひややっこ
  en: Chilled tofu
  also: [冷ややっこ, 冷や奴, hiyayakko, 冷やっこ, cold tofu]
  recipe:
    ingredientsG: { silken-tofu: 150, soy-sauce: 6, scallion: 3, ginger: 2, bonito-flakes: 0.5 }
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }
    - { ja: 1/2丁, en: Half a block, grams: 160 }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 105 }

yudofu:
  ja: 湯豆腐
  reading: ゆどうふ
  en: Simmered tofu
  also: [yudofu, 温奴, 温やっこ]
  recipe:
    ingredientsG: { silken-tofu: 200, leek: 15, ponzu: 18 }
    cookedG: 225
  portions:
    - { ja: 1人前, en: 1 serving, grams: 225, usual: true }
    - { ja: 1/2丁, en: Half a block, grams: 170 }

agedashi-tofu:
  ja: 揚げ出し豆腐
  reading: あげだしどうふ
  en: Agedashi tofu
  recipe:
    ingredientsG: { firm-tofu: 130, potato-starch: 10, mentsuyu: 40, grated-daikon: 20 }
    absorbedOilG: 9
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }
    - { ja: 1個, en: 1 piece, grams: 65 }

onsen-egg:
  ja: 温泉卵
  reading: おんせんたまご
  en: Onsen egg
  also: [温泉たまご, 温泉玉子, 温玉, おんたま, onsen tamago]
  recipe:
    ingredientsG: { egg: 50, mentsuyu: 5 }
    cookedG: 55
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

seasoned-egg:
  ja: 味付け卵
  reading: あじつけたまご
  en: Marinated egg
  also: [味玉, あじたま, 煮卵, にたまご, 煮玉子, 味付け玉子, ramen egg, ajitama]
  keywords: [燻製卵, くんたま]
  recipe:
    ingredientsG: { boiled-egg: 50, soy-sauce: 3, mirin: 2 }
    cookedG: 52
  portions:
    - { ja: 1個, en: 1 piece, grams: 52, usual: true }

cheese-omelette:
  ja: チーズオムレツ
  en: Cheese omelette
  recipe:
    ingredientsG: { omelette: 115, gouda: 20 }
    cookedG: 135
  portions:
    - { ja: 1個, en: 1 piece, grams: 135, usual: true }

meat-omelette:
  ja: ひき肉のオムレツ
  reading: ひきにくのおむれつ
  en: Minced meat omelette
  also: [ミートオムレツ]
  recipe:
    ingredientsG: { egg: 100, mixed-mince: 40, onion: 30, butter: 7, ketchup: 12, salt: 0.7 }
    cookedG: 165
  portions:
    - { ja: 1個, en: 1 piece, grams: 165, usual: true }

spanish-omelette:
  ja: スパニッシュオムレツ
  en: Spanish omelette
  also: [スペイン風オムレツ, frittata, フリッタータ]
  recipe:
    ingredientsG: { egg: 60, boiled-potato: 50, onion: 20, olive-oil: 7, salt: 0.7 }
    cookedG: 115
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 115, usual: true }

quiche:
  ja: キッシュ
  en: Quiche
  recipe:
    ingredientsG: { pie-crust: 32, egg: 28, cream: 24, spinach: 18, bacon: 12, gouda: 12 }
    cookedG: 110
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 110, usual: true }

nira-tama:
  ja: ニラ玉
  reading: にらたま
  en: Egg with garlic chives
  also: [ニラ玉炒め, ニラの卵とじ]
  recipe:
    ingredientsG: { egg: 80, garlic-chives: 45, sesame-oil: 6, soy-sauce: 6 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

egg-simmer:
  ja: 玉ねぎの卵とじ
  reading: たまねぎのたまごとじ
  en: Onion simmered with egg
  also: [卵とじ, たまごとじ]
  recipe:
    ingredientsG: { egg: 55, onion: 60, dashi: 50, soy-sauce: 7, mirin: 6 }
    cookedG: 150
  portions:
    - { ja: 1皿, en: 1 plate, grams: 150, usual: true }

tonpeiyaki:
  ja: とん平焼き
  reading: とんぺいやき
  en: Pork and cabbage omelette
  also: [豚平焼き]
  recipe:
    ingredientsG:
      egg: 90
      pork-belly: 45
      cabbage: 55
      vegetable-oil: 4
      okonomi-sauce: 16
      mayonnaise: 9
    cookedG: 190
  portions:
    - { ja: 1皿, en: 1 plate, grams: 190, usual: true }

shrimp-gratin:
  ja: えびグラタン
  en: Shrimp gratin
  also: [海老グラタン, シーフードグラタン]
  mext: '18003'
  per100g: { kcal: 128, proteinG: 5.5, fatG: 6.9, carbG: 12.1, saltG: 1 }
  more: { fibreG: 0.9, netCarbG: 11.2, alcoholG: 0, vegetablesG: null, calciumMg: 97, ironMg: 0.3 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 250, usual: true }

potato-gratin:
  ja: ポテトグラタン
  en: Potato gratin
  also: [じゃがいものグラタン]
  keywords: [ポテトチーズ焼き, じゃがいものチーズ焼き]
  recipe:
    ingredientsG: { boiled-potato: 120, white-sauce: 110, bacon: 15, onion: 25, gouda: 25 }
    cookedG: 255
  portions:
    - { ja: 1皿, en: 1 plate, grams: 255, usual: true }

cheese-fondue:
  ja: チーズフォンデュ
  en: Cheese fondue
  recipe:
    ingredientsG:
      gouda: 90
      white-wine: 25
      potato-starch: 3
      baguette: 55
      broccoli: 40
      steamed-potato: 45
      sausage: 20
    cookedG: 260
  portions:
    - { ja: 1人前, en: 1 serving, grams: 260, usual: true }

cheese-plate:
  ja: チーズの盛り合わせ
  reading: ちーずのもりあわせ
  en: Cheese plate
  recipe:
    ingredientsG: { camembert: 22, cheddar: 20, blue-cheese: 13, cracker: 10 }
    cookedG: 65
  portions:
    - { ja: 1皿, en: 1 plate, grams: 65, usual: true }

tofu-steak:
  ja: 豆腐ステーキ
  reading: とうふすてーき
  en: Tofu steak
  keywords: [照り焼き]
  recipe:
    ingredientsG:
      firm-tofu: 160
      flour: 6
      vegetable-oil: 7
      soy-sauce: 9
      mirin: 7
      scallion: 3
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

iri-dofu:
  ja: 炒り豆腐
  reading: いりどうふ
  en: Scrambled tofu
  recipe:
    ingredientsG:
      firm-tofu: 85
      egg: 18
      carrot: 12
      shiitake: 8
      sesame-oil: 3
      soy-sauce: 6
      sugar: 3
    cookedG: 110
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 110, usual: true }

tofu-champuru:
  ja: 豆腐チャンプルー
  reading: とうふちゃんぷるー
  en: Tofu champuru
  also: [チャンプルー, tofu stir-fry]
  recipe:
    ingredientsG:
      okinawa-tofu: 120
      bean-sprouts: 65
      luncheon-meat: 28
      garlic-chives: 12
      egg: 25
      vegetable-oil: 7
      soy-sauce: 5
    cookedG: 225
  portions:
    - { ja: 1皿, en: 1 plate, grams: 225, usual: true }

simmered-atsuage:
  ja: 厚揚げの煮物
  reading: あつあげのにもの
  en: Simmered fried tofu
  also: [厚揚げと小松菜の煮物]
  recipe:
    ingredientsG: { atsuage: 85, komatsuna: 30, dashi: 45, soy-sauce: 8, mirin: 7, sugar: 2 }
    cookedG: 150
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 150, usual: true }

grilled-atsuage:
  ja: 焼き厚揚げ
  reading: やきあつあげ
  en: Grilled fried tofu
  also: [厚揚げ焼き, 厚揚げステーキ]
  recipe:
    ingredientsG: { atsuage: 120, soy-sauce: 6, ginger: 3, scallion: 3 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

simmered-ganmo:
  ja: がんもどきの煮物
  reading: がんもどきのにもの
  en: Simmered tofu fritters
  also: [がんもの煮物, がんもの含め煮]
  recipe:
    ingredientsG: { ganmodoki: 60, dashi: 40, soy-sauce: 6, mirin: 5, sugar: 2 }
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 50 }

simmered-koya-tofu:
  ja: 高野豆腐の煮物
  reading: こうやどうふのにもの
  en: Simmered freeze-dried tofu
  also: [高野豆腐の含め煮]
  recipe:
    ingredientsG: { koya-tofu: 16, carrot: 12, dashi: 85, light-soy-sauce: 5, mirin: 5, sugar: 4 }
    cookedG: 110
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 35 }

kimchi-natto:
  ja: キムチ納豆
  reading: きむちなっとう
  en: Natto with kimchi
  also: [納豆キムチ]
  recipe:
    ingredientsG: { natto: 45, kimchi: 30 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 75, usual: true }

bacon-and-eggs:
  ja: ベーコンエッグ
  en: Bacon and eggs
  recipe:
    ingredientsG: { egg: 50, bacon: 18, vegetable-oil: 2, salt: 0.2 }
    cookedG: 61
  portions:
    - { ja: 1皿, en: 1 plate, grams: 61, usual: true }

soft-boiled-egg:
  ja: 半熟卵
  reading: はんじゅくたまご
  en: Soft-boiled egg
  also: [半熟玉子, 半熟ゆで卵]
  recipe:
    ingredientsG: { boiled-egg: 50 }
    cookedG: 50
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

umaki:
  ja: う巻き
  reading: うまき
  en: Eel omelette roll
  recipe:
    ingredientsG: { egg: 60, eel: 25, dashi: 18, mirin: 3, light-soy-sauce: 2, vegetable-oil: 2 }
    cookedG: 100
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 100, usual: true }

okra-natto:
  ja: オクラ納豆
  reading: おくらなっとう
  en: Natto with okra
  recipe:
    ingredientsG: { natto: 45, okra: 25, soy-sauce: 4 }
    cookedG: 74
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 74, usual: true }

mekabu-natto:
  ja: めかぶ納豆
  reading: めかぶなっとう
  en: Natto with mekabu seaweed
  recipe:
    ingredientsG: { natto: 45, mekabu: 40, soy-sauce: 4 }
    cookedG: 89
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 89, usual: true }

tuna-natto:
  ja: まぐろ納豆
  reading: まぐろなっとう
  en: Natto with raw tuna
  keywords: [いか納豆]
  recipe:
    ingredientsG: { natto: 45, tuna-sashimi: 50, scallion: 3, soy-sauce: 6 }
    cookedG: 104
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 104, usual: true }

kimchi-tofu:
  ja: キムチ奴
  reading: きむちやっこ
  en: Chilled tofu with kimchi
  also: [キムチ冷奴, キムチ豆腐]
  recipe:
    ingredientsG: { silken-tofu: 150, kimchi: 30, sesame-oil: 2 }
    cookedG: 182
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 182, usual: true }

egg-pouch:
  ja: 卵の巾着煮
  reading: たまごのきんちゃくに
  en: Egg simmered in a tofu pouch
  also: [卵巾着, 袋煮, 宝煮]
  recipe:
    ingredientsG: { egg: 50, aburaage: 15, soy-sauce: 5, mirin: 5, sugar: 1, dashi: 25 }
    cookedG: 85
  portions:
    - { ja: 1個, en: 1 piece, grams: 85, usual: true }

atsuage-stir-fry:
  ja: 厚揚げと野菜の炒め物
  reading: あつあげとやさいのいためもの
  en: Stir-fried atsuage and vegetables
  also: [厚揚げ炒め]
  recipe:
    ingredientsG:
      { atsuage: 100, komatsuna: 50, carrot: 15, vegetable-oil: 4, soy-sauce: 8, mirin: 6 }
    cookedG: 160
  portions:
    - { ja: 1人前, en: 1 serving, grams: 160, usual: true }

grilled-aburaage:
  ja: 焼き油揚げ
  reading: やきあぶらあげ
  en: Grilled aburaage
  also: [きつね焼き]
  recipe:
    ingredientsG: { aburaage: 30, scallion: 3, soy-sauce: 4 }
    cookedG: 34
  portions:
    - { ja: 1枚, en: 1 slice, grams: 34, usual: true }
