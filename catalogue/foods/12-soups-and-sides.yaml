# Soups, salads and side dishes. The recipes are model-written.

miso-soup:
  ja: みそ汁
  reading: みそしる
  en: Miso soup
  also: [味噌汁, お味噌汁, おみそしる, 豆腐とわかめの味噌汁, 豆腐の味噌汁, わかめの味噌汁]
  staple: true
  recipe:
    ingredientsG: { dashi: 150, miso: 11, silken-tofu: 25, wakame: 8, leek: 4 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

clam-miso-soup:
  ja: あさりのみそ汁
  reading: あさりのみそしる
  en: Clam miso soup
  also: [あさりの味噌汁]
  recipe:
    ingredientsG: { clams: 25, miso: 10, scallion: 2 }
    waterG: 150
    cookedG: 180
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 180, usual: true }

instant-miso-soup:
  ja: インスタントみそ汁
  reading: いんすたんとみそしる
  en: Instant miso soup
  also: [即席みそ汁]
  mext: '17050'
  per100g: { kcal: 122, proteinG: 8.9, fatG: 3.7, carbG: 15.4, saltG: 9.6 }
  portions:
    - { ja: 1袋（お湯を除く）, en: '1 sachet, before water', grams: 18, usual: true }

tonjiru:
  ja: 豚汁
  reading: とんじる
  en: Pork and vegetable miso soup
  also: [ぶたじる, とん汁, tonjiru]
  recipe:
    ingredientsG:
      pork-belly: 25
      daikon: 30
      carrot: 15
      burdock: 10
      taro: 25
      konjac: 15
      leek: 8
      miso: 13
      dashi: 150
    cookedG: 260
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 260, usual: true }

clear-soup:
  ja: お吸い物
  reading: おすいもの
  en: Clear soup
  also: [すまし汁, すましじる]
  recipe:
    ingredientsG: { dashi: 150, kamaboko: 10, shiitake: 6, soy-sauce: 2, salt: 0.7 }
    cookedG: 165
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 165, usual: true }

egg-soup:
  ja: 卵スープ
  reading: たまごすーぷ
  en: Egg drop soup
  also: [かきたま汁, かきたまじる]
  keywords: [中華スープ]
  recipe:
    ingredientsG:
      chicken-stock: 160
      egg: 25
      leek: 5
      potato-starch: 1.5
      sesame-oil: 1
      salt: 1
    cookedG: 185
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 185, usual: true }

wakame-soup:
  ja: わかめスープ
  en: Wakame soup
  recipe:
    ingredientsG: { chicken-stock: 160, wakame: 15, leek: 5, sesame: 1, sesame-oil: 1, salt: 1 }
    cookedG: 180
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }

vegetable-soup:
  ja: 野菜スープ
  reading: やさいすーぷ
  en: Vegetable soup
  also: [スープ, コンソメスープ, soup]
  recipe:
    ingredientsG: { cabbage: 35, onion: 25, carrot: 15, bacon: 6, bouillon: 2.5 }
    waterG: 160
    cookedG: 210
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 210, usual: true }

minestrone:
  ja: ミネストローネ
  en: Minestrone
  also: [トマトスープ, tomato soup]
  recipe:
    ingredientsG:
      tomato: 70
      onion: 25
      cabbage: 25
      potato: 25
      carrot: 15
      bacon: 10
      olive-oil: 3
      bouillon: 2.5
    waterG: 110
    cookedG: 230
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 230, usual: true }

corn-soup:
  ja: コーンスープ
  en: Corn soup
  also: [コーンポタージュ, ポタージュ]
  mext: '18005'
  per100g: { kcal: 62, proteinG: 1.7, fatG: 2.6, carbG: 8.5, saltG: 0.9 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }

pumpkin-soup:
  ja: かぼちゃのスープ
  en: Pumpkin soup
  also: [かぼちゃスープ, パンプキンスープ]
  mext: '18042'
  per100g: { kcal: 73, proteinG: 1.5, fatG: 3.9, carbG: 10.1, saltG: 0.8 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }

pot-au-feu:
  ja: ポトフ
  en: Pot-au-feu
  recipe:
    ingredientsG: { sausage: 40, potato: 70, cabbage: 70, carrot: 40, onion: 50, bouillon: 3 }
    waterG: 180
    cookedG: 390
  portions:
    - { ja: 1皿, en: 1 plate, grams: 390, usual: true }

salad:
  ja: 野菜サラダ（ドレッシングつき）
  reading: やさいさらだ どれっしんぐつき
  en: Green salad with dressing
  also: [サラダ, 野菜サラダ, やさいさらだ, グリーンサラダ, salad, green salad]
  staple: true
  recipe:
    ingredientsG: { lettuce: 40, cabbage: 25, cucumber: 20, tomato: 30, japanese-dressing: 15 }
    cookedG: 130
  portions:
    - { ja: 1皿, en: 1 plate, grams: 130, usual: true }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70 }

plain-salad:
  ja: 生野菜サラダ（ドレッシングなし）
  reading: なまやさいさらだ どれっしんぐなし
  en: Green salad without dressing
  also: [生野菜, なまやさい, 野菜, やさい, カット野菜, vegetables]
  recipe:
    ingredientsG: { lettuce: 40, cabbage: 25, cucumber: 20, tomato: 30 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }

potato-salad:
  ja: ポテトサラダ
  en: Potato salad
  also: [ポテサラ]
  recipe:
    ingredientsG:
      potato: 70
      cucumber: 10
      carrot: 7
      onion: 6
      ham: 7
      mayonnaise: 14
      salt: 0.4
    cookedG: 110
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 110, usual: true }
    - { ja: 付け合わせ, en: Side portion, grams: 50 }

macaroni-salad:
  ja: マカロニサラダ
  en: Macaroni salad
  recipe:
    ingredientsG: { pasta: 55, cucumber: 12, carrot: 7, ham: 9, mayonnaise: 15, salt: 0.2 }
    cookedG: 95
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 95, usual: true }

caesar-salad:
  ja: シーザーサラダ
  en: Caesar salad
  recipe:
    ingredientsG:
      lettuce: 90
      bacon: 12
      baguette: 8
      parmesan: 7
      mayonnaise: 12
      milk: 8
      olive-oil: 3
    cookedG: 140
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

tuna-salad:
  ja: ツナサラダ
  en: Tuna salad
  recipe:
    ingredientsG:
      lettuce: 50
      cucumber: 25
      canned-tuna: 35
      canned-corn: 15
      french-dressing: 12
    cookedG: 135
  portions:
    - { ja: 1皿, en: 1 plate, grams: 135, usual: true }

coleslaw:
  ja: コールスロー
  en: Coleslaw
  keywords: [サラダ]
  recipe:
    ingredientsG:
      cabbage: 65
      carrot: 8
      canned-corn: 10
      mayonnaise: 12
      vinegar: 4
      sugar: 1.5
      salt: 0.4
    cookedG: 95
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 95, usual: true }

burdock-salad:
  ja: ごぼうサラダ
  en: Burdock salad
  recipe:
    ingredientsG: { burdock: 50, carrot: 12, mayonnaise: 13, sesame: 2, soy-sauce: 3 }
    cookedG: 80
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

seaweed-salad:
  ja: 海藻サラダ
  reading: かいそうさらだ
  en: Seaweed salad
  also: [わかめサラダ]
  recipe:
    ingredientsG: { wakame: 45, lettuce: 30, cucumber: 20, oil-free-dressing: 15 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }

daikon-salad:
  ja: 大根サラダ
  reading: だいこんさらだ
  en: Daikon salad
  recipe:
    ingredientsG: { daikon: 90, mizuna: 15, bonito-flakes: 1, japanese-dressing: 15 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

harusame-salad:
  ja: 春雨サラダ
  reading: はるさめさらだ
  en: Glass noodle salad
  recipe:
    ingredientsG:
      harusame: 55
      cucumber: 18
      ham: 10
      soy-sauce: 6
      vinegar: 7
      sugar: 3
      sesame-oil: 2
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

hiyayakko:
  ja: 冷奴
  reading: ひややっこ
  en: Chilled tofu
  also: [冷ややっこ, 冷や奴, hiyayakko]
  recipe:
    ingredientsG: { silken-tofu: 150, soy-sauce: 6, scallion: 3, ginger: 2, bonito-flakes: 0.5 }
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

yudofu:
  ja: 湯豆腐
  reading: ゆどうふ
  en: Simmered tofu
  also: [yudofu]
  recipe:
    ingredientsG: { silken-tofu: 200, leek: 15, ponzu: 18 }
    cookedG: 225
  portions:
    - { ja: 1人前, en: 1 serving, grams: 225, usual: true }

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

ohitashi:
  ja: ほうれん草のおひたし
  reading: ほうれんそうのおひたし
  en: Spinach ohitashi
  also: [おひたし, お浸し]
  recipe:
    ingredientsG: { spinach: 70, soy-sauce: 4, dashi: 10, bonito-flakes: 1 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 85, usual: true }

goma-ae:
  ja: ほうれん草のごま和え
  reading: ほうれんそうのごまあえ
  en: Spinach with sesame
  also: [ごま和え, ごまあえ]
  recipe:
    ingredientsG: { spinach: 65, sesame: 6, soy-sauce: 5, sugar: 3 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 75, usual: true }

shira-ae:
  ja: 白和え
  reading: しらあえ
  en: Greens with mashed tofu
  also: [shiraae]
  mext: '18024'
  per100g: { kcal: 81, proteinG: 4.2, fatG: 3.4, carbG: 10.5, saltG: 1.3 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

sunomono:
  ja: きゅうりとわかめの酢の物
  reading: きゅうりとわかめのすのもの
  en: Vinegared cucumber and wakame
  also: [酢の物, すのもの, sunomono]
  recipe:
    ingredientsG: { cucumber: 50, wakame: 15, vinegar: 10, sugar: 3, salt: 0.6 }
    cookedG: 70
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

vinegared-mozuku:
  ja: もずく酢
  reading: もずくす
  en: Vinegared mozuku
  recipe:
    ingredientsG: { mozuku: 45, vinegar: 10, dashi: 10, sugar: 3, soy-sauce: 3 }
    cookedG: 70
  portions:
    - { ja: 1パック, en: 1 pack, grams: 70, usual: true }

kinpira:
  ja: きんぴらごぼう
  en: Kinpira burdock
  also: [きんぴら, 金平]
  mext: '18033'
  per100g: { kcal: 84, proteinG: 1.4, fatG: 4.5, carbG: 11.3, saltG: 0.9 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

simmered-hijiki:
  ja: ひじきの煮物
  reading: ひじきのにもの
  en: Simmered hijiki
  also: [ひじき, ひじき煮]
  mext: '18037'
  per100g: { kcal: 75, proteinG: 3.1, fatG: 4, carbG: 9.9, saltG: 1.4 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

kiriboshi:
  ja: 切り干し大根の煮物
  reading: きりぼしだいこんのにもの
  en: Simmered dried daikon
  also: [切り干し大根, きりぼしだいこん]
  mext: '18032'
  per100g: { kcal: 48, proteinG: 2.3, fatG: 2.5, carbG: 5.7, saltG: 0.9 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

chikuzenni:
  ja: 筑前煮
  reading: ちくぜんに
  en: Simmered chicken and root vegetables
  also: [煮物, にもの, がめ煮, chikuzenni]
  mext: '18035'
  per100g: { kcal: 85, proteinG: 4.4, fatG: 3.5, carbG: 10.2, saltG: 1.1 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 130, usual: true }

unohana:
  ja: 卯の花
  reading: うのはな
  en: Simmered okara
  also: [おからの煮物]
  mext: '18029'
  per100g: { kcal: 84, proteinG: 4.4, fatG: 4.1, carbG: 10.7, saltG: 1.1 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

simmered-pumpkin:
  ja: かぼちゃの煮物
  reading: かぼちゃのにもの
  en: Simmered kabocha
  also: [かぼちゃの煮付け]
  recipe:
    ingredientsG: { pumpkin: 100, soy-sauce: 6, sugar: 4, mirin: 5, dashi: 40 }
    cookedG: 120
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 120, usual: true }

simmered-taro:
  ja: 里芋の煮物
  reading: さといものにもの
  en: Simmered taro
  also: [里芋の煮っころがし]
  recipe:
    ingredientsG: { taro: 100, soy-sauce: 7, sugar: 4, mirin: 5, dashi: 40 }
    cookedG: 120
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 120, usual: true }

namul:
  ja: もやしのナムル
  en: Bean sprout namul
  also: [ナムル]
  mext: '18039'
  per100g: { kcal: 70, proteinG: 3.1, fatG: 4.5, carbG: 5.7, saltG: 1.3 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

french-fries:
  ja: フライドポテト
  en: French fries
  also: [ポテト, ポテトフライ, fries]
  recipe:
    ingredientsG: { potato: 220, salt: 1 }
    absorbedOilG: 17
    cookedG: 125
  portions:
    - { ja: Mサイズ, en: Medium, grams: 125, usual: true }
    - { ja: Sサイズ, en: Small, grams: 75 }
    - { ja: Lサイズ, en: Large, grams: 170 }

daigaku-imo:
  ja: 大学芋
  reading: だいがくいも
  en: Candied sweet potato
  recipe:
    ingredientsG: { sweet-potato: 100, sugar: 12, soy-sauce: 2, sesame: 1 }
    absorbedOilG: 5
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

summer-roll:
  ja: 生春巻き
  reading: なまはるまき
  en: Fresh spring rolls
  also: [summer rolls]
  recipe:
    ingredientsG: { rice-paper: 18, shrimp: 30, lettuce: 25, harusame: 25, cucumber: 20 }
    waterG: 15
    cookedG: 130
  portions:
    - { ja: 2本, en: 2 rolls, grams: 130, usual: true }
