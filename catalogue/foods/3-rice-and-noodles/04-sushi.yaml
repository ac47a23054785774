# Sushi by the plate, the roll and the set. Soy sauce for dipping is not counted.

sushi:
  ja: にぎり寿司
  reading: にぎりずし
  en: Nigiri sushi
  also: [寿司, すし, お寿司, おすし, 鮨, 握り寿司, 回転寿司, sushi, nigiri]
  keywords: [銀のさら, 魚べい]
  recipe:
    ingredientsG:
      sushi-rice: 200
      tuna-sashimi: 26
      salmon-sashimi: 26
      yellowtail-sashimi: 13
      sea-bream: 12
      squid: 10
      sweet-shrimp: 12
      salmon-roe: 10
      rolled-omelette: 25
      nori: 1
    cookedG: 335
  portions:
    - { ja: 1人前（10貫）, en: 10 pieces, grams: 335, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }
    - { ja: 1皿（2貫）, en: 1 plate (2 pieces), grams: 66 }
    - { ja: 1パック（8貫）, en: 1 pack (8 pieces), grams: 268 }

tuna-nigiri:
  ja: まぐろの握り
  reading: まぐろのにぎり
  en: Tuna nigiri
  also: [まぐろ寿司]
  keywords: [すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, tuna-sashimi: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }

salmon-nigiri:
  ja: サーモンの握り
  reading: さーもんのにぎり
  en: Salmon nigiri
  also: [サーモン寿司]
  keywords: [すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, salmon-sashimi: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }

inari:
  ja: いなり寿司
  reading: いなりずし
  en: Inari sushi
  also: [稲荷寿司, いなり, おいなりさん, お稲荷さん, inarizushi]
  recipe:
    ingredientsG: { sushi-rice: 70, sweet-aburaage: 30, sesame: 1 }
    cookedG: 100
  portions:
    - { ja: 2個, en: 2 pieces, grams: 100, usual: true }
    - { ja: 1個, en: 1 piece, grams: 50 }
    - { ja: 1皿（2個）, en: 1 plate (2 pieces), grams: 100 }
    - { ja: 1パック, en: 1 pack, grams: 200 }

futomaki:
  ja: 太巻き
  reading: ふとまき
  en: Thick sushi roll
  also:
    [
      巻き寿司,
      まきずし,
      のり巻き,
      のりまき,
      futomaki,
      sushi roll,
      海苔巻き,
      巻寿司,
      maki,
      makizushi,
    ]
  recipe:
    ingredientsG:
      sushi-rice: 130
      rolled-omelette: 25
      cucumber: 15
      shiitake: 10
      crab-stick: 10
      nori: 2
      soy-sauce: 3
      sugar: 2
    cookedG: 195
  portions:
    - { ja: 4切れ, en: 4 slices, grams: 195, usual: true }
    - { ja: 1本, en: 1 roll, grams: 390 }

tekkamaki:
  ja: 鉄火巻き
  reading: てっかまき
  en: Tuna roll
  also: [tekkamaki]
  keywords: [寿司, sushi]
  recipe:
    ingredientsG: { sushi-rice: 80, tuna-sashimi: 30, nori: 1.5 }
    cookedG: 110
  portions:
    - { ja: 1本, en: 1 roll, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 18 }

natto-roll:
  ja: 納豆巻き
  reading: なっとうまき
  en: Natto roll
  keywords: [寿司, sushi]
  recipe:
    ingredientsG: { sushi-rice: 85, chopped-natto: 25, soy-sauce: 2, nori: 1.5 }
    cookedG: 110
  portions:
    - { ja: 1本, en: 1 roll, grams: 110, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 18 }

chirashi:
  ja: ちらし寿司
  reading: ちらしずし
  en: Chirashi sushi
  also: [五目寿司, 散らし寿司, chirashi, chirashizushi]
  recipe:
    ingredientsG:
      sushi-rice: 230
      rolled-omelette: 35
      shrimp: 25
      lotus-root: 15
      shiitake: 12
      carrot: 10
      soy-sauce: 4
      sugar: 3
      nori: 1
    cookedG: 335
  portions:
    - { ja: 1人前, en: 1 serving, grams: 335, usual: true }

sushi-rice:
  ja: 酢飯
  reading: すめし
  en: Sushi rice
  also: [シャリ, すし飯]
  recipe:
    ingredientsG: { rice: 140, vinegar: 11, sugar: 4, salt: 1.3 }
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }
    - { ja: 1合分, en: '1 go, cooked', grams: 340 }
    - { ja: 1カップ, en: 1 cup, grams: 135 }

toro-nigiri:
  ja: 中トロの握り
  reading: ちゅうとろのにぎり
  en: Fatty tuna nigiri
  also: [トロの握り, 大トロの握り]
  keywords: [寿司, すし, sushi, 大トロ]
  recipe:
    ingredientsG: { sushi-rice: 40, fatty-tuna: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

yellowtail-nigiri:
  ja: はまちの握り
  reading: はまちのにぎり
  en: Yellowtail nigiri
  also: [ぶりの握り]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, yellowtail-sashimi: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

sea-bream-nigiri:
  ja: 鯛の握り
  reading: たいのにぎり
  en: Sea bream nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, sea-bream: 22 }
    cookedG: 62
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 62, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 31 }

flounder-nigiri:
  ja: ひらめの握り
  reading: ひらめのにぎり
  en: Flounder nigiri
  also: [えんがわ寿司]
  keywords: [寿司, すし, sushi, えんがわ]
  recipe:
    ingredientsG: { sushi-rice: 40, hirame: 20 }
    cookedG: 60
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 60, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 30 }

shrimp-nigiri:
  ja: えびの握り
  reading: えびのにぎり
  en: Shrimp nigiri
  also: [海老の握り]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, shrimp: 20 }
    cookedG: 60
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 60, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 30 }

sweet-shrimp-nigiri:
  ja: 甘えびの握り
  reading: あまえびのにぎり
  en: Sweet shrimp nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, sweet-shrimp: 18 }
    cookedG: 58
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 58, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 29 }

squid-nigiri:
  ja: いかの握り
  reading: いかのにぎり
  en: Squid nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, squid: 20 }
    cookedG: 60
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 60, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 30 }

octopus-nigiri:
  ja: たこの握り
  reading: たこのにぎり
  en: Octopus nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, octopus: 18 }
    cookedG: 58
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 58, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 29 }

scallop-nigiri:
  ja: ほたての握り
  reading: ほたてのにぎり
  en: Scallop nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, scallop: 26 }
    cookedG: 66
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 66, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

horse-mackerel-nigiri:
  ja: あじの握り
  reading: あじのにぎり
  en: Horse mackerel nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, horse-mackerel: 22, ginger: 1 }
    cookedG: 63
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 63, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 32 }

mackerel-nigiri:
  ja: しめさばの握り
  reading: しめさばのにぎり
  en: Cured mackerel nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, vinegared-mackerel: 24 }
    cookedG: 64
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 64, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 32 }

conger-nigiri:
  ja: 穴子の握り
  reading: あなごのにぎり
  en: Conger eel nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, conger: 24, soy-sauce: 2, sugar: 2 }
    cookedG: 68
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 68, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 34 }

eel-nigiri:
  ja: うなぎの握り
  reading: うなぎのにぎり
  en: Eel nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, eel: 24 }
    cookedG: 64
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 64, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 32 }

egg-nigiri:
  ja: 玉子の握り
  reading: たまごのにぎり
  en: Omelette nigiri
  also: [たまご寿司]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, rolled-omelette: 40, nori: 0.3 }
    cookedG: 80
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 80, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 40 }

seared-salmon-nigiri:
  ja: 炙りサーモンの握り
  reading: あぶりさーもんのにぎり
  en: Seared salmon nigiri
  also: [炙りサーモン]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, salmon-sashimi: 25, mayonnaise: 4 }
    cookedG: 69
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 69, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 35 }

ikura-gunkan:
  ja: いくらの軍艦
  reading: いくらのぐんかん
  en: Salmon roe gunkan
  also: [いくら軍艦, 軍艦巻き, ぐんかんまき, いくら寿司]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, salmon-roe: 18, nori: 1 }
    cookedG: 59
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 59, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 30 }

uni-gunkan:
  ja: うにの軍艦
  reading: うにのぐんかん
  en: Sea urchin gunkan
  also: [うに軍艦]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, sea-urchin: 16, nori: 1 }
    cookedG: 57
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 57, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 29 }

negitoro:
  ja: ねぎとろ
  en: Minced tuna with scallion
  also: [まぐろのたたき, negitoro]
  recipe:
    ingredientsG: { tuna-sashimi: 52, vegetable-oil: 6, scallion: 2 }
    cookedG: 60
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }

negitoro-gunkan:
  ja: ねぎとろの軍艦
  reading: ねぎとろのぐんかん
  en: Minced tuna gunkan
  also: [ねぎとろ軍艦]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, negitoro: 24, nori: 1 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

corn-gunkan:
  ja: コーンの軍艦
  reading: こーんのぐんかん
  en: Corn gunkan
  also: [コーン軍艦]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, canned-corn: 18, mayonnaise: 6, nori: 1 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 33 }

tuna-salad-gunkan:
  ja: ツナサラダの軍艦
  reading: つなさらだのぐんかん
  en: Tuna salad gunkan
  also: [ツナ軍艦, ツナ寿司]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, canned-tuna: 15, mayonnaise: 6, nori: 1 }
    cookedG: 62
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 62, usual: true }
    - { ja: 1貫, en: 1 piece, grams: 31 }

kappamaki:
  ja: かっぱ巻き
  reading: かっぱまき
  en: Cucumber roll
  also: [きゅうり巻き, 細巻き, ほそまき, kappamaki, きゅうり巻]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 80, cucumber: 22, nori: 1.5 }
    cookedG: 100
  portions:
    - { ja: 1本, en: 1 roll, grams: 100, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 17 }

kanpyo-roll:
  ja: かんぴょう巻き
  reading: かんぴょうまき
  en: Gourd roll
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 80, kanpyo: 18, nori: 1.5 }
    cookedG: 99
  portions:
    - { ja: 1本, en: 1 roll, grams: 99, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 16 }

oshinko-roll:
  ja: お新香巻き
  reading: おしんこまき
  en: Pickled radish roll
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 80, takuan: 18, nori: 1.5 }
    cookedG: 99
  portions:
    - { ja: 1本, en: 1 roll, grams: 99, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 16 }

negitoro-roll:
  ja: ねぎとろ巻き
  reading: ねぎとろまき
  en: Minced tuna roll
  keywords: [寿司, すし, sushi, トロたく]
  recipe:
    ingredientsG: { sushi-rice: 80, negitoro: 28, nori: 1.5 }
    cookedG: 105
  portions:
    - { ja: 1本, en: 1 roll, grams: 105, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 18 }

salad-roll:
  ja: サラダ巻き
  reading: さらだまき
  en: Salad roll
  also: [ツナ巻き]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG:
      sushi-rice: 125
      crab-stick: 18
      canned-tuna: 12
      lettuce: 10
      cucumber: 12
      mayonnaise: 9
      nori: 2
    cookedG: 185
  portions:
    - { ja: 4切れ, en: 4 pieces, grams: 185, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 46 }
    - { ja: 1本, en: 1 roll, grams: 370 }

california-roll:
  ja: カリフォルニアロール
  en: California roll
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG:
      sushi-rice: 130
      crab-stick: 28
      avocado: 30
      cucumber: 14
      mayonnaise: 7
      sesame: 2
      nori: 2
    cookedG: 210
  portions:
    - { ja: 6切れ, en: 6 pieces, grams: 210, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 35 }
    - { ja: 1本, en: 1 roll, grams: 210 }

ehomaki:
  ja: 恵方巻き
  reading: えほうまき
  en: Ehomaki
  also: [恵方巻, 海鮮巻き, 海鮮太巻き]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG:
      sushi-rice: 190
      rolled-omelette: 25
      tuna-sashimi: 20
      salmon-sashimi: 20
      conger: 12
      cucumber: 15
      kanpyo: 10
      nori: 3
    cookedG: 295
  portions:
    - { ja: 1本, en: 1 roll, grams: 295, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 37 }

temaki:
  ja: 手巻き寿司
  reading: てまきずし
  en: Hand roll
  also: [手巻き, 手巻寿司, temaki]
  recipe:
    ingredientsG:
      sushi-rice: 160
      tuna-sashimi: 25
      salmon-sashimi: 25
      rolled-omelette: 20
      cucumber: 20
      shiso: 2
      nori: 6
    cookedG: 255
  portions:
    - { ja: 4本, en: 4 rolls, grams: 255, usual: true }
    - { ja: 1本, en: 1 roll, grams: 64 }

sukeroku:
  ja: 助六寿司
  reading: すけろくずし
  en: Inari and roll set
  also: [助六]
  recipe:
    ingredientsG: { inari: 150, futomaki: 140 }
    cookedG: 290
  portions:
    - { ja: 1パック, en: 1 pack, grams: 290, usual: true }

mackerel-sushi:
  ja: さば寿司
  reading: さばずし
  en: Pressed mackerel sushi
  also: [鯖寿司, バッテラ, 押し寿司, おしずし, 棒寿司]
  recipe:
    ingredientsG: { sushi-rice: 150, vinegared-mackerel: 60, kelp: 4 }
    cookedG: 210
  portions:
    - { ja: 6切れ, en: 6 pieces, grams: 210, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 35 }
    - { ja: 1本, en: 1 roll, grams: 280 }

persimmon-leaf-sushi:
  ja: 柿の葉寿司
  reading: かきのはずし
  en: Persimmon leaf sushi
  recipe:
    ingredientsG: { sushi-rice: 140, vinegared-mackerel: 22, smoked-salmon: 15 }
    cookedG: 175
  portions:
    - { ja: 5個, en: 5 pieces, grams: 175, usual: true }
    - { ja: 1個, en: 1 piece, grams: 35 }

trout-sushi:
  ja: ます寿司
  reading: ますずし
  en: Pressed trout sushi
  also: [鱒寿司, ますのすし]
  recipe:
    ingredientsG: { sushi-rice: 85, smoked-salmon: 18 }
    cookedG: 100
  portions:
    - { ja: 2切れ, en: 2 pieces, grams: 100, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 50 }

seafood-chirashi:
  ja: 海鮮ちらし
  reading: かいせんちらし
  en: Seafood chirashi
  also: [ばらちらし, 生ちらし]
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 240, sashimi: 80, rolled-omelette: 25, salmon-roe: 8, cucumber: 15 }
    cookedG: 365
  portions:
    - { ja: 1人前, en: 1 serving, grams: 365, usual: true }

gimbap:
  ja: キンパ
  en: Gimbap
  also: [キンパプ, 韓国のり巻き, kimbap]
  recipe:
    ingredientsG:
      rice: 160
      beef-shoulder: 25
      rolled-omelette: 22
      spinach: 18
      carrot: 15
      takuan: 15
      sesame-oil: 5
      soy-sauce: 4
      salt: 0.6
      nori: 3
    cookedG: 265
  portions:
    - { ja: 8切れ, en: 8 pieces, grams: 265, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 33 }
    - { ja: 1本, en: 1 roll, grams: 265 }

natto-gunkan:
  ja: 納豆の軍艦
  reading: なっとうのぐんかん
  en: Natto gunkan
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, chopped-natto: 20, nori: 1, scallion: 1 }
    cookedG: 62
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 62, usual: true }

amberjack-nigiri:
  ja: かんぱちの握り
  reading: かんぱちのにぎり
  en: Amberjack nigiri
  keywords: [寿司, すし, sushi]
  recipe:
    ingredientsG: { sushi-rice: 40, amberjack: 25 }
    cookedG: 65
  portions:
    - { ja: 2貫, en: 2 pieces, grams: 65, usual: true }
