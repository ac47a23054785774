# Raw, grilled and simmered seafood, without rice.

sashimi:
  ja: 刺身の盛り合わせ
  reading: さしみのもりあわせ
  en: Assorted sashimi
  also: [刺身, さしみ, お刺身, おさしみ, 刺し身, お造り, sashimi]
  recipe:
    ingredientsG:
      tuna-sashimi: 36
      salmon-sashimi: 36
      yellowtail-sashimi: 24
      squid: 20
      sweet-shrimp: 14
    cookedG: 130
  portions:
    - { ja: 1人前（10切れ）, en: 1 serving (10 slices), grams: 130, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 13 }
    - { ja: 1パック, en: 1 pack, grams: 130 }

grilled-mackerel:
  ja: さばの塩焼き
  reading: さばのしおやき
  en: Salt-grilled mackerel
  also: [鯖の塩焼き, 焼きさば, やきさば, grilled mackerel, 焼き塩さば]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { mackerel: 110, salt: 1.2 }
    cookedG: 85
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 85, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 250 }

miso-mackerel:
  ja: さばの味噌煮
  reading: さばのみそに
  en: Mackerel simmered in miso
  also: [鯖の味噌煮, さばみそ]
  recipe:
    ingredientsG: { mackerel: 90, miso: 13, sugar: 6, mirin: 8, ginger: 3 }
    waterG: 30
    cookedG: 115
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 115, usual: true }

teriyaki-yellowtail:
  ja: ぶりの照り焼き
  reading: ぶりのてりやき
  en: Teriyaki yellowtail
  also: [ぶり照り, 魚の照り焼き, さかなのてりやき]
  recipe:
    ingredientsG: { yellowtail: 90, soy-sauce: 9, mirin: 9, sugar: 2, vegetable-oil: 2 }
    cookedG: 88
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 88, usual: true }

yellowtail-daikon:
  ja: ぶり大根
  reading: ぶりだいこん
  en: Simmered yellowtail and daikon
  recipe:
    ingredientsG: { yellowtail: 80, daikon: 130, soy-sauce: 15, mirin: 12, sugar: 5 }
    waterG: 50
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

simmered-flounder:
  ja: かれいの煮付け
  reading: かれいのにつけ
  en: Simmered flounder
  also: [煮魚, にざかな]
  recipe:
    ingredientsG: { flounder: 110, soy-sauce: 12, mirin: 10, sugar: 4 }
    waterG: 30
    cookedG: 125
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 125, usual: true }

salmon-meuniere:
  ja: 鮭のムニエル
  reading: さけのむにえる
  en: Salmon meunière
  also: [ムニエル]
  recipe:
    ingredientsG: { raw-salmon: 100, flour: 5, butter: 9, salt: 0.8 }
    cookedG: 95
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 95, usual: true }

nanbanzuke:
  ja: あじの南蛮漬け
  reading: あじのなんばんづけ
  en: Marinated fried horse mackerel
  also: [南蛮漬け]
  mext: '18038'
  per100g: { kcal: 109, proteinG: 8.1, fatG: 6.1, carbG: 6.2, saltG: 0.7 }
  more: { fibreG: 0.9, netCarbG: 5.3, alcoholG: 0, vegetablesG: null, calciumMg: 37, ironMg: 0.4 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

salt-grilled-saury:
  ja: さんまの塩焼き
  reading: さんまのしおやき
  en: Salt-grilled saury
  also: [秋刀魚の塩焼き, 焼きさんま]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { saury: 80, salt: 1, grated-daikon: 25 }
    cookedG: 105
  portions:
    - { ja: 1尾, en: 1 fish, grams: 105, usual: true }

salt-grilled-horse-mackerel:
  ja: あじの塩焼き
  reading: あじのしおやき
  en: Salt-grilled horse mackerel
  also: [鯵の塩焼き]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { horse-mackerel: 85, salt: 1 }
    cookedG: 64
  portions:
    - { ja: 1尾, en: 1 fish, grams: 64, usual: true }

salt-grilled-yellowtail:
  ja: ぶりの塩焼き
  reading: ぶりのしおやき
  en: Salt-grilled yellowtail
  also: [ぶりかま]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { yellowtail: 95, salt: 1 }
    cookedG: 78
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 78, usual: true }

salt-grilled-sea-bream:
  ja: 鯛の塩焼き
  reading: たいのしおやき
  en: Salt-grilled sea bream
  keywords: [焼き魚]
  recipe:
    ingredientsG: { sea-bream: 90, salt: 1 }
    cookedG: 74
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 74, usual: true }

saikyo-yaki:
  ja: さわらの西京焼き
  reading: さわらのさいきょうやき
  en: Miso-grilled Spanish mackerel
  also: [西京焼き, さいきょうやき, 西京漬け]
  keywords: [焼き魚]
  recipe:
    ingredientsG: { spanish-mackerel: 72, white-miso: 12, mirin: 4 }
    cookedG: 88
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 88, usual: true }

miso-sablefish:
  ja: 銀だらの西京焼き
  reading: ぎんだらのさいきょうやき
  en: Miso black cod
  keywords: [焼き魚]
  recipe:
    ingredientsG: { sablefish: 90, white-miso: 12, mirin: 4 }
    cookedG: 84
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 84, usual: true }

mirin-mackerel:
  ja: さばのみりん干し
  reading: さばのみりんぼし
  en: Mirin-dried mackerel
  also: [みりん干し, さばみりん]
  recipe:
    ingredientsG: { mackerel: 95, mirin: 9, soy-sauce: 8, sugar: 3, sesame: 1 }
    cookedG: 83
  portions:
    - { ja: 1枚, en: 1 fillet, grams: 83, usual: true }

teriyaki-swordfish:
  ja: めかじきの照り焼き
  reading: めかじきのてりやき
  en: Teriyaki swordfish
  also: [かじきの照り焼き, かじきのソテー]
  recipe:
    ingredientsG: { swordfish: 95, flour: 3, vegetable-oil: 3, soy-sauce: 8, mirin: 8 }
    cookedG: 93
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 93, usual: true }

teriyaki-salmon:
  ja: 鮭の照り焼き
  reading: さけのてりやき
  en: Teriyaki salmon
  also: [salmon teriyaki]
  recipe:
    ingredientsG: { raw-salmon: 90, flour: 3, vegetable-oil: 3, soy-sauce: 8, mirin: 8, sugar: 2 }
    cookedG: 91
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 91, usual: true }

foil-salmon:
  ja: 鮭のホイル焼き
  reading: さけのほいるやき
  en: Salmon baked in foil
  also: [ホイル焼き, ほいるやき]
  recipe:
    ingredientsG: { raw-salmon: 90, onion: 35, shimeji: 30, butter: 6, ponzu: 10, salt: 0.4 }
    cookedG: 145
  portions:
    - { ja: 1個, en: 1 parcel, grams: 145, usual: true }

chanchan-yaki:
  ja: 鮭のちゃんちゃん焼き
  reading: さけのちゃんちゃんやき
  en: Salmon and vegetables with miso
  also: [ちゃんちゃん焼き]
  recipe:
    ingredientsG:
      raw-salmon: 90
      cabbage: 80
      onion: 35
      carrot: 12
      miso: 15
      mirin: 9
      sugar: 3
      butter: 8
    cookedG: 210
  portions:
    - { ja: 1皿, en: 1 plate, grams: 210, usual: true }

salmon-steak:
  ja: サーモンのソテー
  en: Pan-fried salmon
  also: [サーモンステーキ]
  recipe:
    ingredientsG: { salmon-sashimi: 110, butter: 5, salt: 0.9 }
    cookedG: 96
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 96, usual: true }

cod-meuniere:
  ja: たらのムニエル
  en: Cod meunière
  also: [白身魚のムニエル, 白身魚のソテー, ポワレ]
  recipe:
    ingredientsG: { cod: 100, flour: 5, butter: 8, salt: 0.6 }
    cookedG: 93
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 93, usual: true }

cod-ankake:
  ja: 白身魚の野菜あんかけ
  reading: しろみざかなのやさいあんかけ
  en: White fish with vegetable sauce
  also: [たらの甘酢あんかけ, 魚のあんかけ]
  recipe:
    ingredientsG:
      cod: 90
      potato-starch: 9
      onion: 25
      carrot: 12
      green-pepper: 12
      dashi: 55
      soy-sauce: 9
      vinegar: 6
      sugar: 5
    absorbedOilG: 6
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }

sardine-kabayaki:
  ja: いわしの蒲焼き
  reading: いわしのかばやき
  en: Sardine kabayaki
  recipe:
    ingredientsG: { raw-sardine: 90, flour: 5, vegetable-oil: 4, soy-sauce: 9, mirin: 9, sugar: 3 }
    cookedG: 96
  portions:
    - { ja: 2尾, en: 2 fish, grams: 96, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 48 }

simmered-sardines:
  ja: いわしの生姜煮
  reading: いわしのしょうがに
  en: Sardines simmered with ginger
  also: [いわしの梅煮, いわしの煮付け]
  recipe:
    ingredientsG: { raw-sardine: 95, ginger: 5, soy-sauce: 10, mirin: 8, sugar: 4 }
    cookedG: 100
  portions:
    - { ja: 2尾, en: 2 fish, grams: 100, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 50 }

simmered-alfonsino:
  ja: 金目鯛の煮付け
  reading: きんめだいのにつけ
  en: Simmered alfonsino
  also: [きんめの煮付け]
  recipe:
    ingredientsG: { alfonsino: 100, soy-sauce: 12, mirin: 11, sugar: 4, sake: 8 }
    cookedG: 110
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 110, usual: true }

simmered-rockfish:
  ja: 赤魚の煮付け
  reading: あかうおのにつけ
  en: Simmered ocean perch
  recipe:
    ingredientsG: { red-rockfish: 100, soy-sauce: 11, mirin: 10, sugar: 4, ginger: 3 }
    cookedG: 105
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 105, usual: true }

simmered-mackerel:
  ja: さばの煮付け
  reading: さばのにつけ
  en: Mackerel simmered in soy sauce
  also: [鯖の煮付け, さばの生姜煮]
  recipe:
    ingredientsG: { mackerel: 90, soy-sauce: 11, mirin: 9, sugar: 4, ginger: 3 }
    cookedG: 100
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 100, usual: true }

simmered-bream-head:
  ja: 鯛のあら煮
  reading: たいのあらに
  en: Simmered sea bream head
  also: [あら煮, かぶと煮, 鯛の煮付け, あら炊き]
  recipe:
    ingredientsG: { sea-bream: 90, burdock: 25, soy-sauce: 14, mirin: 12, sugar: 6 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

squid-and-taro:
  ja: いかと里芋の煮物
  reading: いかとさといものにもの
  en: Simmered squid and taro
  also: [いかの煮物]
  recipe:
    ingredientsG: { squid: 55, taro: 100, dashi: 50, soy-sauce: 11, mirin: 8, sugar: 4 }
    cookedG: 180
  portions:
    - { ja: 1皿, en: 1 plate, grams: 180, usual: true }

squid-daikon:
  ja: いか大根
  reading: いかだいこん
  en: Simmered squid and daikon
  also: [いかと大根の煮物]
  recipe:
    ingredientsG: { squid: 60, daikon: 130, dashi: 50, soy-sauce: 11, mirin: 8, sugar: 4 }
    cookedG: 205
  portions:
    - { ja: 1皿, en: 1 plate, grams: 205, usual: true }

steamed-clams:
  ja: あさりの酒蒸し
  reading: あさりのさかむし
  en: Sake-steamed clams
  also: [酒蒸し, あさりバター]
  recipe:
    ingredientsG: { clams: 70, sake: 18, butter: 3, scallion: 3 }
    cookedG: 82
  portions:
    - { ja: 1皿, en: 1 plate, grams: 82, usual: true }

butter-scallops:
  ja: ほたてのバター焼き
  reading: ほたてのばたーやき
  en: Scallops in butter
  also: [ほたてバター, 帆立のバター焼き]
  recipe:
    ingredientsG: { scallop: 85, butter: 6, soy-sauce: 4 }
    cookedG: 76
  portions:
    - { ja: 1皿, en: 1 plate, grams: 76, usual: true }

garlic-shrimp:
  ja: ガーリックシュリンプ
  en: Garlic shrimp
  also: [えびのガーリック炒め]
  recipe:
    ingredientsG: { shrimp: 110, garlic: 7, olive-oil: 8, butter: 6, salt: 0.7 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

ajillo:
  ja: えびのアヒージョ
  en: Shrimp ajillo
  also: [アヒージョ, ajillo]
  recipe:
    ingredientsG: { shrimp: 70, mushroom: 40, garlic: 6, olive-oil: 28, salt: 0.9 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

acqua-pazza:
  ja: アクアパッツァ
  en: Acqua pazza
  recipe:
    ingredientsG:
      sea-bream: 100
      clams: 30
      cherry-tomato: 45
      white-wine: 20
      olive-oil: 11
      garlic: 3
      salt: 0.7
    waterG: 30
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }

carpaccio:
  ja: 鯛のカルパッチョ
  reading: たいのかるぱっちょ
  en: Sea bream carpaccio
  also: [カルパッチョ, carpaccio]
  recipe:
    ingredientsG: { sea-bream: 60, onion: 15, rocket: 8, olive-oil: 8, lemon-juice: 4, salt: 0.7 }
    cookedG: 95
  portions:
    - { ja: 1皿, en: 1 plate, grams: 95, usual: true }

salmon-marinade:
  ja: サーモンのマリネ
  en: Marinated salmon
  also: [マリネ]
  recipe:
    ingredientsG: { salmon-sashimi: 55, onion: 35, olive-oil: 6, vinegar: 8, sugar: 2, salt: 0.7 }
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

namero:
  ja: なめろう
  en: Namero
  also: [あじのなめろう]
  recipe:
    ingredientsG: { horse-mackerel: 65, miso: 8, leek: 8, ginger: 3 }
    cookedG: 84
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 84, usual: true }

tuna-yamakake:
  ja: まぐろの山かけ
  reading: まぐろのやまかけ
  en: Tuna with grated yam
  also: [山かけ]
  recipe:
    ingredientsG: { tuna-sashimi: 50, yam: 60, soy-sauce: 6 }
    cookedG: 115
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 115, usual: true }

takowasa:
  ja: たこわさ
  en: Octopus with wasabi
  also: [たこわさび]
  recipe:
    ingredientsG: { octopus: 42, wasabi: 3, mirin: 3, salt: 0.8 }
    cookedG: 48
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 48, usual: true }

aji-tataki:
  ja: あじのたたき
  en: Chopped raw horse mackerel
  also: [鯵のたたき, あじの刺身, あじのさしみ]
  recipe:
    ingredientsG: { horse-mackerel: 70, scallion: 5, ginger: 3 }
    cookedG: 78
  portions:
    - { ja: 1皿, en: 1 plate, grams: 78, usual: true }

squid-sashimi:
  ja: いかの刺身
  reading: いかのさしみ
  en: Squid sashimi
  also: [いか刺し, いかさし, いかそうめん]
  recipe:
    ingredientsG: { squid: 60, shiso: 1 }
    cookedG: 61
  portions:
    - { ja: 1皿, en: 1 plate, grams: 61, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 8 }

hanpen-cheese:
  ja: はんぺんのチーズ焼き
  reading: はんぺんのちーずやき
  en: Hanpen grilled with cheese
  also: [はんぺんチーズ]
  recipe:
    ingredientsG: { hanpen: 55, processed-cheese: 18, butter: 3 }
    cookedG: 72
  portions:
    - { ja: 1皿, en: 1 plate, grams: 72, usual: true }

salmon-nanban:
  ja: 鮭の南蛮漬け
  reading: さけのなんばんづけ
  en: Marinated fried salmon
  recipe:
    ingredientsG:
      raw-salmon: 80
      potato-starch: 6
      onion: 30
      carrot: 10
      vinegar: 16
      soy-sauce: 9
      sugar: 5
    absorbedOilG: 6
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }

grilled-oysters:
  ja: 焼き牡蠣
  reading: やきがき
  en: Grilled oysters
  also: [蒸し牡蠣, 焼きがき]
  recipe:
    ingredientsG: { oyster: 66, lemon-juice: 3 }
    cookedG: 54
  portions:
    - { ja: 3個, en: 3 pieces, grams: 54, usual: true }
    - { ja: 1個, en: 1 piece, grams: 18 }

tuna-tartare:
  ja: まぐろとアボカドのタルタル
  en: Tuna tartare
  also: [まぐろアボカド]
  recipe:
    ingredientsG: { tuna-sashimi: 60, avocado: 40, onion: 8, soy-sauce: 6, sesame-oil: 3 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }

tuna-yukhoe:
  ja: まぐろユッケ
  en: Tuna yukhoe
  also: [まぐろのユッケ]
  recipe:
    ingredientsG:
      tuna-sashimi: 65
      egg-yolk: 17
      cucumber: 15
      soy-sauce: 7
      sesame-oil: 3
      sugar: 2
    cookedG: 105
  portions:
    - { ja: 1皿, en: 1 plate, grams: 105, usual: true }

salmon-carpaccio:
  ja: サーモンのカルパッチョ
  en: Salmon carpaccio
  recipe:
    ingredientsG:
      salmon-sashimi: 60
      onion: 15
      rocket: 8
      olive-oil: 7
      lemon-juice: 4
      salt: 0.7
    cookedG: 94
  portions:
    - { ja: 1皿, en: 1 plate, grams: 94, usual: true }

sake-lees-fish:
  ja: 鮭の粕漬け
  reading: さけのかすづけ
  en: Salmon marinated in sake lees
  also: [粕漬け]
  recipe:
    ingredientsG: { raw-salmon: 90, sake-lees: 8, mirin: 4, miso: 3, salt: 0.8 }
    cookedG: 82
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 82, usual: true }

vinegared-octopus:
  ja: 酢だこ
  reading: すだこ
  en: Vinegared octopus
  recipe:
    ingredientsG: { octopus: 55, vinegar: 8, sugar: 3, salt: 0.5 }
    cookedG: 65
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 65, usual: true }

salmon-in-butter:
  ja: 鮭のバター焼き
  reading: さけのばたーやき
  en: Salmon fried in butter
  also: [鮭のバターソテー]
  recipe:
    ingredientsG: { raw-salmon: 90, butter: 7, soy-sauce: 4, salt: 0.4 }
    cookedG: 82
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 82, usual: true }

ikameshi:
  ja: いかめし
  en: Squid stuffed with rice
  also: [いか飯]
  recipe:
    ingredientsG: { squid: 80, sticky-rice: 60, soy-sauce: 8, sugar: 5, mirin: 5 }
    cookedG: 135
  portions:
    - { ja: 1杯, en: 1 squid, grams: 135, usual: true }

mayo-salmon:
  ja: 鮭のマヨネーズ焼き
  reading: さけのまよねーずやき
  en: Salmon baked with mayonnaise
  also: [鮭のマヨ焼き]
  recipe:
    ingredientsG: { raw-salmon: 80, mayonnaise: 12, onion: 20, salt: 0.5 }
    cookedG: 95
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 95, usual: true }

simmered-saury:
  ja: さんまの煮付け
  reading: さんまのにつけ
  en: Simmered saury
  also: [さんまの生姜煮, さんまの甘露煮]
  recipe:
    ingredientsG: { raw-saury: 90, soy-sauce: 10, mirin: 8, sugar: 4, sake: 10, ginger: 4 }
    cookedG: 100
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }

tuna-kakuni:
  ja: まぐろの角煮
  reading: まぐろのかくに
  en: Tuna cubes simmered in soy
  recipe:
    ingredientsG: { tuna-sashimi: 70, soy-sauce: 9, mirin: 7, sugar: 4, ginger: 3 }
    cookedG: 70
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 70, usual: true }

tuna-steak:
  ja: まぐろステーキ
  en: Tuna steak with garlic soy
  also: [tuna steak]
  recipe:
    ingredientsG: { tuna-sashimi: 110, olive-oil: 4, garlic: 2, soy-sauce: 7, mirin: 4 }
    cookedG: 105
  portions:
    - { ja: 1人前, en: 1 serving, grams: 105, usual: true }

squid-stir-fry:
  ja: いかと野菜の炒め物
  reading: いかとやさいのいためもの
  en: Stir-fried squid and vegetables
  also: [いかの炒め物, いか炒め]
  keywords: [海鮮炒め]
  recipe:
    ingredientsG: { squid: 80, celery: 30, onion: 30, vegetable-oil: 5, sake: 5, salt: 0.8 }
    cookedG: 120
  portions:
    - { ja: 1人前, en: 1 serving, grams: 120, usual: true }

grilled-shrimp:
  ja: えびの塩焼き
  reading: えびのしおやき
  en: Salt-grilled shrimp
  also: [焼きえび]
  recipe:
    ingredientsG: { shrimp: 60, salt: 0.5 }
    cookedG: 48
  portions:
    - { ja: 1人前, en: 1 serving, grams: 48, usual: true }
    - { ja: 1尾, en: 1 shrimp, grams: 16 }

octopus-marinade:
  ja: たこのマリネ
  en: Marinated octopus
  also: [たこのカルパッチョ]
  recipe:
    ingredientsG: { octopus: 55, onion: 20, tomato: 20, olive-oil: 6, vinegar: 6, salt: 0.4 }
    cookedG: 107
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 107, usual: true }

firefly-squid-sumiso:
  ja: ほたるいかの酢味噌和え
  reading: ほたるいかのすみそあえ
  en: Firefly squid with vinegared miso
  recipe:
    ingredientsG: { firefly-squid: 40, wakame: 15, vinegared-miso: 12 }
    cookedG: 67
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 67, usual: true }
