# Simmered, dressed and vinegared small dishes.

ohitashi:
  ja: ほうれん草のおひたし
  reading: ほうれんそうのおひたし
  en: Spinach ohitashi
  also: [おひたし, お浸し]
  keywords: [小鉢, 副菜]
  recipe:
    ingredientsG: { spinach: 70, soy-sauce: 4, dashi: 10, bonito-flakes: 1 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 85, usual: true }

goma-ae:
  ja: ほうれん草のごま和え
  reading: ほうれんそうのごまあえ
  en: Spinach with sesame
  also: [ごま和え, ごまあえ, 和え物]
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
  more: { fibreG: 2.4, netCarbG: 8.1, alcoholG: 0, vegetablesG: null, calciumMg: 95, ironMg: 1.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

sunomono:
  ja: きゅうりとわかめの酢の物
  reading: きゅうりとわかめのすのもの
  en: Vinegared cucumber and wakame
  also: [酢の物, すのもの, sunomono, きゅうりの酢の物, わかめの酢の物]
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
  keywords: [甘辛炒め, 小鉢, 副菜]
  mext: '18033'
  per100g: { kcal: 84, proteinG: 1.4, fatG: 4.5, carbG: 11.3, saltG: 0.9 }
  more: { fibreG: 3.2, netCarbG: 8.1, alcoholG: 0, vegetablesG: null, calciumMg: 36, ironMg: 0.5 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

simmered-hijiki:
  ja: ひじきの煮物
  reading: ひじきのにもの
  en: Simmered hijiki
  also: [ひじき, ひじき煮]
  keywords: [小鉢, 副菜]
  mext: '18037'
  per100g: { kcal: 75, proteinG: 3.1, fatG: 4, carbG: 9.9, saltG: 1.4 }
  more: { fibreG: 3.4, netCarbG: 6.5, alcoholG: 0, vegetablesG: null, calciumMg: 100, ironMg: 0.6 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

kiriboshi:
  ja: 切り干し大根の煮物
  reading: きりぼしだいこんのにもの
  en: Simmered dried daikon
  also: [切り干し大根, きりぼしだいこん]
  mext: '18032'
  per100g: { kcal: 48, proteinG: 2.3, fatG: 2.5, carbG: 5.7, saltG: 0.9 }
  more: { fibreG: 2, netCarbG: 3.7, alcoholG: 0, vegetablesG: null, calciumMg: 46, ironMg: 0.5 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

chikuzenni:
  ja: 筑前煮
  reading: ちくぜんに
  en: Simmered chicken and root vegetables
  also: [がめ煮, chikuzenni]
  mext: '18035'
  per100g: { kcal: 85, proteinG: 4.4, fatG: 3.5, carbG: 10.2, saltG: 1.1 }
  more: { fibreG: 1.8, netCarbG: 8.4, alcoholG: 0, vegetablesG: null, calciumMg: 22, ironMg: 0.5 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 130, usual: true }

unohana:
  ja: 卯の花
  reading: うのはな
  en: Simmered okara
  also: [おからの煮物]
  mext: '18029'
  per100g: { kcal: 84, proteinG: 4.4, fatG: 4.1, carbG: 10.7, saltG: 1.1 }
  more: { fibreG: 5.1, netCarbG: 5.6, alcoholG: 0, vegetablesG: null, calciumMg: 47, ironMg: 0.8 }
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
    - { ja: 1切れ, en: 1 piece, grams: 35 }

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
    - { ja: 1個, en: 1 piece, grams: 35 }

komatsuna-ohitashi:
  ja: 小松菜のおひたし
  reading: こまつなのおひたし
  en: Komatsuna ohitashi
  also: [小松菜のお浸し]
  recipe:
    ingredientsG: { komatsuna: 80, dashi: 10, soy-sauce: 4, bonito-flakes: 1 }
    cookedG: 83
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 83, usual: true }

komatsuna-nibitashi:
  ja: 小松菜の煮浸し
  reading: こまつなのにびたし
  en: Komatsuna simmered with fried tofu
  also: [煮浸し, 煮びたし, 小松菜と油揚げの煮浸し]
  recipe:
    ingredientsG: { komatsuna: 75, aburaage: 8, dashi: 35, soy-sauce: 5, mirin: 4 }
    cookedG: 105
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 105, usual: true }

okra-ohitashi:
  ja: オクラのおかか和え
  reading: おくらのおかかあえ
  en: Okra with bonito flakes
  also: [オクラのおひたし, おかか和え]
  recipe:
    ingredientsG: { okra: 50, soy-sauce: 4, bonito-flakes: 1 }
    cookedG: 55
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 55, usual: true }

nanohana-karashi:
  ja: 菜の花のからし和え
  reading: なのはなのからしあえ
  en: Rapeseed blossoms with mustard
  also: [からし和え, 菜の花のおひたし]
  recipe:
    ingredientsG: { nanohana: 60, soy-sauce: 4, dashi: 5, karashi: 1 }
    cookedG: 70
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }

green-bean-goma-ae:
  ja: いんげんのごま和え
  reading: いんげんのごまあえ
  en: Green beans with sesame
  also: [いんげんの胡麻和え]
  mext: '18025'
  per100g: { kcal: 77, proteinG: 3.7, fatG: 3.4, carbG: 9.1, saltG: 1.2 }
  more: { fibreG: 2.8, netCarbG: 6.3, alcoholG: 0, vegetablesG: null, calciumMg: 120, ironMg: 1.3 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 60, usual: true }

nuta:
  ja: わかめとねぎのぬた
  en: Wakame and leek in vinegared miso
  also: [ぬた, 酢味噌和え, すみそあえ]
  mext: '18026'
  per100g: { kcal: 85, proteinG: 3.8, fatG: 0.9, carbG: 16.3, saltG: 1.8 }
  more: { fibreG: 2.5, netCarbG: 13.8, alcoholG: 0, vegetablesG: null, calciumMg: 40, ironMg: 0.9 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 65, usual: true }

namasu:
  ja: 紅白なます
  reading: こうはくなます
  en: Vinegared daikon and carrot
  also: [なます]
  mext: '18027'
  per100g: { kcal: 34, proteinG: 0.6, fatG: 0.6, carbG: 7.2, saltG: 0.6 }
  more: { fibreG: 0.9, netCarbG: 6.3, alcoholG: 0, vegetablesG: null, calciumMg: 22, ironMg: 0.2 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 60, usual: true }

octopus-sunomono:
  ja: たこときゅうりの酢の物
  reading: たこときゅうりのすのもの
  en: Vinegared octopus and cucumber
  also: [たこ酢, たこの酢の物]
  recipe:
    ingredientsG: { octopus: 30, cucumber: 45, vinegar: 10, sugar: 3, soy-sauce: 2, salt: 0.3 }
    cookedG: 83
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 83, usual: true }

matsumaezuke:
  ja: 松前漬け
  reading: まつまえづけ
  en: Matsumae pickles
  mext: '18023'
  per100g: { kcal: 166, proteinG: 17, fatG: 1.4, carbG: 24.7, saltG: 5.2 }
  more: { fibreG: 1.6, netCarbG: 23.1, alcoholG: 0, vegetablesG: null, calciumMg: 41, ironMg: 0.6 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 30, usual: true }

simmered-zenmai:
  ja: ぜんまいの煮物
  reading: ぜんまいのにもの
  en: Simmered royal fern
  also: [ぜんまい]
  mext: '18034'
  per100g: { kcal: 80, proteinG: 3.4, fatG: 4.2, carbG: 8.7, saltG: 1.1 }
  more: { fibreG: 2.2, netCarbG: 6.5, alcoholG: 0, vegetablesG: null, calciumMg: 47, ironMg: 0.7 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 65, usual: true }

furofuki-daikon:
  ja: ふろふき大根
  reading: ふろふきだいこん
  en: Simmered daikon with miso
  also: [風呂吹き大根]
  recipe:
    ingredientsG: { daikon: 140, dashi: 20, miso: 12, sugar: 5, mirin: 5 }
    cookedG: 160
  portions:
    - { ja: 1個, en: 1 piece, grams: 160, usual: true }

simmered-daikon:
  ja: 大根の煮物
  reading: だいこんのにもの
  en: Simmered daikon
  also: [大根煮]
  recipe:
    ingredientsG: { daikon: 130, dashi: 45, soy-sauce: 8, mirin: 7, sugar: 2 }
    cookedG: 145
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 145, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 70 }

simmered-potato:
  ja: じゃがいもの煮物
  reading: じゃがいものにもの
  en: Simmered potatoes
  also: [じゃがいもの煮っころがし]
  recipe:
    ingredientsG: { boiled-potato: 115, dashi: 35, soy-sauce: 8, sugar: 5, vegetable-oil: 2 }
    cookedG: 130
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 130, usual: true }

simmered-bamboo:
  ja: たけのこの土佐煮
  reading: たけのこのとさに
  en: Simmered bamboo shoots
  also: [たけのこの煮物, 若竹煮, わかたけに, 土佐煮]
  recipe:
    ingredientsG: { bamboo-shoot: 80, dashi: 35, soy-sauce: 6, mirin: 6, bonito-flakes: 1.5 }
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

simmered-sweet-potato:
  ja: さつまいもの甘煮
  reading: さつまいものあまに
  en: Sweet simmered sweet potato
  also: [さつまいものレモン煮, さつまいもの煮物]
  recipe:
    ingredientsG: { sweet-potato: 80, sugar: 7, lemon: 4 }
    waterG: 10
    cookedG: 95
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 95, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 25 }

simmered-turnip:
  ja: かぶのそぼろ煮
  reading: かぶのそぼろに
  en: Turnip with minced chicken
  also: [かぶの煮物, そぼろ煮, そぼろあんかけ]
  recipe:
    ingredientsG:
      turnip: 100
      ground-chicken: 25
      dashi: 50
      soy-sauce: 7
      mirin: 6
      potato-starch: 2
    cookedG: 155
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 155, usual: true }

simmered-winter-melon:
  ja: 冬瓜の煮物
  reading: とうがんのにもの
  en: Simmered winter melon
  recipe:
    ingredientsG:
      winter-melon: 120
      ground-chicken: 18
      dashi: 50
      light-soy-sauce: 6
      mirin: 5
      potato-starch: 2
    cookedG: 165
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 165, usual: true }

simmered-butterbur:
  ja: ふきの煮物
  reading: ふきのにもの
  en: Simmered butterbur
  recipe:
    ingredientsG: { butterbur: 60, aburaage: 4, dashi: 25, soy-sauce: 5, mirin: 5 }
    cookedG: 81
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 81, usual: true }

nishime:
  ja: 野菜の煮物（煮しめ）
  reading: やさいのにもの
  en: Simmered root vegetables
  also: [お煮しめ, 野菜の煮物, 根菜の煮物, 炊き合わせ, 煮しめ, にしめ, 煮物, にもの, nimono]
  recipe:
    ingredientsG:
      taro: 40
      carrot: 25
      lotus-root: 25
      burdock: 20
      konjac: 25
      shiitake: 12
      dashi: 45
      soy-sauce: 10
      mirin: 7
      sugar: 3
    cookedG: 165
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 165, usual: true }

gomoku-beans:
  ja: 五目豆
  reading: ごもくまめ
  en: Soybeans simmered with vegetables
  also: [大豆の煮物, 五目煮豆]
  recipe:
    ingredientsG:
      soybeans: 35
      carrot: 12
      konjac: 12
      kelp: 6
      dashi: 20
      soy-sauce: 5
      sugar: 4
    cookedG: 77
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 77, usual: true }

kuromame:
  ja: 黒豆
  reading: くろまめ
  en: Sweet black soybeans
  also: [黒豆煮, 黒豆の甘煮, kuromame]
  recipe:
    ingredientsG: { black-soybeans: 26, sugar: 9, soy-sauce: 1 }
    cookedG: 36
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 36, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 25 }

kelp-roll:
  ja: 昆布巻き
  reading: こぶまき
  en: Kelp roll
  also: [こんぶまき, 昆布巻]
  recipe:
    ingredientsG: { kelp: 32, dried-herring: 10, soy-sauce: 5, sugar: 5, mirin: 3 }
    cookedG: 50
  portions:
    - { ja: 2個, en: 2 pieces, grams: 50, usual: true }
    - { ja: 1個, en: 1 piece, grams: 25 }

spicy-konjac:
  ja: こんにゃくのピリ辛炒め
  reading: こんにゃくのぴりからいため
  en: Spicy braised konjac
  also: [ピリ辛こんにゃく, こんにゃくの煮物, 雷こんにゃく]
  recipe:
    ingredientsG: { konjac: 85, sesame-oil: 2, soy-sauce: 6, mirin: 5 }
    cookedG: 78
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 78, usual: true }

konjac-dengaku:
  ja: 味噌田楽
  reading: みそでんがく
  en: Konjac with sweet miso
  also: [田楽, こんにゃく田楽, みそおでん]
  recipe:
    ingredientsG: { konjac: 90, red-miso: 10, sugar: 6, mirin: 4 }
    cookedG: 110
  portions:
    - { ja: 2本, en: 2 skewers, grams: 110, usual: true }
    - { ja: 1本, en: 1 skewer, grams: 55 }

lotus-kinpira:
  ja: れんこんのきんぴら
  en: Lotus root kinpira
  also: [きんぴられんこん, 蓮根のきんぴら]
  keywords: [甘辛炒め]
  recipe:
    ingredientsG: { lotus-root: 60, sesame-oil: 3, soy-sauce: 5, mirin: 4, sugar: 2, sesame: 1 }
    cookedG: 63
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 63, usual: true }

pepper-kinpira:
  ja: ピーマンのきんぴら
  en: Green pepper kinpira
  also: [ピーマン炒め, ピーマンのじゃこ炒め]
  recipe:
    ingredientsG: { green-pepper: 60, dried-whitebait: 3, sesame-oil: 3, soy-sauce: 4, mirin: 4 }
    cookedG: 60
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 60, usual: true }

grilled-eggplant:
  ja: 焼きなす
  reading: やきなす
  en: Grilled eggplant
  also: [焼き茄子]
  recipe:
    ingredientsG: { eggplant: 130, soy-sauce: 5, ginger: 2, bonito-flakes: 1 }
    cookedG: 99
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 99, usual: true }
    - { ja: 1本, en: 1 eggplant, grams: 70 }

eggplant-agebitashi:
  ja: なすの揚げ浸し
  reading: なすのあげびたし
  en: Fried eggplant in broth
  also: [揚げなす, 揚げ浸し, なすの揚げびたし, 揚げ出しなす, あげだしなす]
  keywords: [南蛮漬け]
  recipe:
    ingredientsG: { eggplant: 95, mentsuyu: 30, ginger: 2 }
    absorbedOilG: 11
    cookedG: 115
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 115, usual: true }

eggplant-nibitashi:
  ja: なすの煮浸し
  reading: なすのにびたし
  en: Simmered eggplant
  also: [なすの煮物, なすの煮びたし]
  recipe:
    ingredientsG: { eggplant: 95, sesame-oil: 4, dashi: 35, soy-sauce: 7, mirin: 6 }
    cookedG: 120
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 120, usual: true }

miso-eggplant:
  ja: なすの味噌炒め
  reading: なすのみそいため
  en: Eggplant stir-fried with miso
  also: [なす味噌, なすの油味噌, なす炒め, 鍋しぎ]
  recipe:
    ingredientsG:
      eggplant: 100
      green-pepper: 20
      vegetable-oil: 9
      miso: 11
      sugar: 4
      mirin: 5
    cookedG: 120
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 120, usual: true }

eggplant-dengaku:
  ja: なす田楽
  reading: なすでんがく
  en: Miso-glazed eggplant
  also: [なすの田楽, nasu dengaku]
  recipe:
    ingredientsG: { eggplant: 110, vegetable-oil: 8, miso: 11, sugar: 5, mirin: 4 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }

carrot-shirishiri:
  ja: にんじんしりしり
  en: Carrot and egg stir-fry
  also: [人参しりしり, しりしり]
  recipe:
    ingredientsG: { carrot: 60, egg: 22, canned-tuna: 14, sesame-oil: 2, soy-sauce: 3 }
    cookedG: 86
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 86, usual: true }

smashed-cucumber:
  ja: たたききゅうり
  en: Smashed cucumber
  also: [きゅうりのたたき, やみつききゅうり, きゅうりの和え物]
  recipe:
    ingredientsG: { cucumber: 85, sesame-oil: 3, soy-sauce: 4, sesame: 1, salt: 0.3 }
    cookedG: 93
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 93, usual: true }

plum-cucumber:
  ja: 梅きゅうり
  reading: うめきゅうり
  en: Cucumber with pickled plum
  also: [梅きゅう, きゅうりの梅和え]
  recipe:
    ingredientsG: { cucumber: 85, umeboshi: 6, bonito-flakes: 0.5 }
    cookedG: 91
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 91, usual: true }

morokyu:
  ja: もろきゅう
  en: Cucumber with miso
  also: [味噌きゅうり]
  recipe:
    ingredientsG: { cucumber: 95, miso: 9, mirin: 3 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

salted-cabbage:
  ja: 塩キャベツ
  reading: しおきゃべつ
  en: Cabbage with salt and sesame oil
  also: [やみつきキャベツ, 塩だれキャベツ, 無限キャベツ]
  recipe:
    ingredientsG: { cabbage: 85, sesame-oil: 5, salted-kelp: 3, salt: 0.4 }
    cookedG: 93
  portions:
    - { ja: 1皿, en: 1 plate, grams: 93, usual: true }

sliced-yam:
  ja: 長芋の短冊
  reading: ながいものたんざく
  en: Sliced raw yam
  also: [山芋の短冊, 長芋サラダ]
  recipe:
    ingredientsG: { yam: 75, ponzu: 8, nori: 0.3 }
    cookedG: 83
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 83, usual: true }

chikuwa-cucumber:
  ja: ちくわきゅうり
  en: Chikuwa stuffed with cucumber
  also: [ちくきゅう]
  recipe:
    ingredientsG: { chikuwa: 30, cucumber: 15 }
    cookedG: 45
  portions:
    - { ja: 1本, en: 1 piece, grams: 45, usual: true }

tororo:
  ja: とろろ
  en: Grated yam
  also: [とろろ芋, 山芋とろろ, とろろ汁, tororo]
  recipe:
    ingredientsG: { yam: 70, dashi: 12, soy-sauce: 4 }
    cookedG: 86
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 86, usual: true }

chilled-tomato:
  ja: 冷やしトマト
  reading: ひやしとまと
  en: Sliced tomato (with salt)
  also: [トマトスライス]
  recipe:
    ingredientsG: { tomato: 150, salt: 0.4 }
    cookedG: 150
  portions:
    - { ja: 1皿, en: 1 plate, grams: 150, usual: true }
    - { ja: 1個, en: 1 piece, grams: 150 }

chikuwa-cheese:
  ja: ちくわチーズ
  en: Chikuwa stuffed with cheese
  also: [チーズちくわ, チーちく]
  recipe:
    ingredientsG: { chikuwa: 30, processed-cheese: 12 }
    cookedG: 42
  portions:
    - { ja: 1本, en: 1 piece, grams: 42, usual: true }

tuna-peppers:
  ja: 無限ピーマン
  reading: むげんぴーまん
  en: Green peppers with tuna
  also: [ピーマンとツナの和え物]
  recipe:
    ingredientsG: { green-pepper: 65, canned-tuna: 22, sesame-oil: 2, chinese-stock-granules: 1 }
    cookedG: 81
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 81, usual: true }

shungiku-ohitashi:
  ja: 春菊のおひたし
  reading: しゅんぎくのおひたし
  en: Chrysanthemum greens ohitashi
  recipe:
    ingredientsG: { shungiku: 75, dashi: 10, soy-sauce: 4, bonito-flakes: 0.5 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 75, usual: true }

pickled-green-cabbage:
  ja: キャベツの浅漬け
  reading: きゃべつのあさづけ
  en: Lightly pickled cabbage
  also: [キャベツの塩もみ]
  recipe:
    ingredientsG: { cabbage: 55, carrot: 5, salt: 0.8 }
    cookedG: 50
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 50, usual: true }

tataki-gobo:
  ja: たたきごぼう
  en: Pounded burdock with sesame
  recipe:
    ingredientsG: { burdock: 50, sesame: 5, vinegar: 5, sugar: 3, soy-sauce: 4 }
    cookedG: 62
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 62, usual: true }

simmered-napa:
  ja: 白菜の煮物
  reading: はくさいのにもの
  en: Simmered napa cabbage
  also: [白菜の煮浸し]
  recipe:
    ingredientsG: { napa-cabbage: 110, aburaage: 8, dashi: 40, soy-sauce: 6, mirin: 5 }
    cookedG: 135
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 135, usual: true }

simmered-shiitake:
  ja: しいたけの煮物
  reading: しいたけのにもの
  en: Simmered shiitake
  also: [しいたけの含め煮]
  recipe:
    ingredientsG: { shiitake: 50, dashi: 15, soy-sauce: 6, mirin: 4, sugar: 3 }
    cookedG: 55
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 55, usual: true }
    - { ja: 1個, en: 1 piece, grams: 18 }

broccoli-goma-ae:
  ja: ブロッコリーのごま和え
  reading: ぶろっこりーのごまあえ
  en: Broccoli with sesame
  recipe:
    ingredientsG: { broccoli: 65, sesame: 5, soy-sauce: 4, sugar: 2 }
    cookedG: 76
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 76, usual: true }

kelp-cabbage:
  ja: キャベツの塩昆布和え
  reading: きゃべつのしおこんぶあえ
  en: Cabbage with salted kelp
  also: [塩昆布キャベツ]
  recipe:
    ingredientsG: { cabbage: 70, salted-kelp: 4, sesame-oil: 3 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 75, usual: true }

vinegared-onion:
  ja: 酢玉ねぎ
  reading: すたまねぎ
  en: Vinegared onion
  also: [pickled onion]
  recipe:
    ingredientsG: { onion: 50, vinegar: 10, honey: 3, salt: 0.3 }
    cookedG: 60
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 60, usual: true }

daikon-soboro:
  ja: 大根のそぼろ煮
  reading: だいこんのそぼろに
  en: Daikon simmered with ground chicken
  recipe:
    ingredientsG:
      { daikon: 120, ground-chicken: 30, soy-sauce: 8, mirin: 8, potato-starch: 2, dashi: 50 }
    cookedG: 170
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 170, usual: true }

whitebait-oroshi:
  ja: しらすおろし
  en: Whitebait with grated daikon
  also: [じゃこおろし]
  recipe:
    ingredientsG: { grated-daikon: 60, whitebait: 10, soy-sauce: 3 }
    cookedG: 73
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 73, usual: true }

itoko-ni:
  ja: かぼちゃのいとこ煮
  reading: かぼちゃのいとこに
  en: Pumpkin simmered with azuki
  also: [いとこ煮]
  recipe:
    ingredientsG: { pumpkin: 80, sweet-azuki: 30, soy-sauce: 2 }
    waterG: 20
    cookedG: 115
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 115, usual: true }

simmered-cut-kelp:
  ja: 切り昆布の煮物
  reading: きりこんぶのにもの
  en: Simmered shredded kelp
  also: [すき昆布の煮物, 昆布の煮物]
  recipe:
    ingredientsG:
      { kelp: 6, carrot: 10, satsuma-age: 12, soy-sauce: 4, mirin: 4, sugar: 1, vegetable-oil: 1 }
    waterG: 35
    cookedG: 65
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 65, usual: true }

simmered-burdock:
  ja: ごぼうの煮物
  reading: ごぼうのにもの
  en: Simmered burdock
  also: [ごぼうの甘辛煮]
  recipe:
    ingredientsG: { burdock: 60, soy-sauce: 6, mirin: 5, sugar: 2, dashi: 20 }
    cookedG: 70
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 70, usual: true }

vinegared-lotus-root:
  ja: 酢れんこん
  reading: すれんこん
  en: Vinegared lotus root
  also: [酢ばす, れんこんの甘酢漬け]
  recipe:
    ingredientsG: { lotus-root: 45, vinegar: 7, sugar: 3, salt: 0.3 }
    cookedG: 50
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 50, usual: true }

uzaku:
  ja: うざく
  en: Eel and cucumber in vinegar
  recipe:
    ingredientsG: { eel: 30, cucumber: 50, vinegar: 10, sugar: 3, light-soy-sauce: 3 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 85, usual: true }

nameko-oroshi:
  ja: なめこおろし
  en: Nameko with grated daikon
  recipe:
    ingredientsG: { grated-daikon: 60, nameko: 25, soy-sauce: 4 }
    cookedG: 89
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 89, usual: true }
