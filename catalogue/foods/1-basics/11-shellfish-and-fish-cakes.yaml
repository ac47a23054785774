# Shellfish, squid, roe and fish cakes. Weights are without shells.

shrimp:
  ja: えび
  en: Shrimp (raw)
  also: [海老, むきえび, shrimp, prawn, 小えび]
  mext: '10415'
  per100g: { kcal: 82, proteinG: 19.6, fatG: 0.6, carbG: 0.7, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.7, alcoholG: 0, vegetablesG: 0, calciumMg: 68, ironMg: 1.4 }
  raw: true
  portions:
    - { ja: 5尾, en: 5 shrimp, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 180 }
    - { ja: 1カップ, en: 1 cup, grams: 120 }

sweet-shrimp:
  ja: 甘えび
  reading: あまえび
  en: Sweet shrimp
  also: [甘海老]
  mext: '10319'
  per100g: { kcal: 85, proteinG: 19.8, fatG: 1.5, carbG: 0.1, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 50, ironMg: 0.1 }
  portions:
    - { ja: 5尾, en: 5 shrimp, grams: 30, usual: true }

squid:
  ja: いか
  en: Squid (raw)
  also: [烏賊, squid]
  mext: '10418'
  per100g: { kcal: 80, proteinG: 18.6, fatG: 0.6, carbG: 0.1, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.1 }
  raw: true
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 1杯, en: 1 squid, grams: 200 }
    - { ja: 1切れ, en: 1 slice, grams: 8 }

octopus:
  ja: たこ（ゆで）
  en: Octopus (boiled)
  also: [たこ, 蛸, ゆでだこ, octopus, たこぶつ, たこの刺身]
  mext: '10362'
  per100g: { kcal: 91, proteinG: 21.7, fatG: 0.7, carbG: 0.1, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 0.2 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }
    - { ja: 足1本, en: 1 leg, grams: 120 }
    - { ja: 1切れ, en: 1 slice, grams: 8 }

crab:
  ja: かに（ゆで）
  en: Crab (boiled)
  also: [かに, 蟹, ずわいがに, crab]
  mext: '10336'
  per100g: { kcal: 65, proteinG: 15, fatG: 0.6, carbG: 0.1, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 0.7 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }

scallop:
  ja: ほたて
  en: Scallops (raw)
  also: [帆立, ほたて貝柱, ほたての刺身]
  mext: '10313'
  per100g: { kcal: 82, proteinG: 16.9, fatG: 0.3, carbG: 3.5, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 3.5, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.2 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 75, usual: true }

clams:
  ja: あさり
  en: Clams (raw)
  also: [浅蜊]
  mext: '10281'
  per100g: { kcal: 29, proteinG: 5.7, fatG: 0.7, carbG: 0.4, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 66, ironMg: 2.2 }
  portions:
    - { ja: 10個, en: 10 clams, grams: 35, usual: true }
    - { ja: 1パック（殻なしの重さ）, en: '1 pack, shelled', grams: 90 }

freshwater-clams:
  ja: しじみ
  en: Freshwater clams (raw)
  also: [蜆]
  mext: '10297'
  per100g: { kcal: 54, proteinG: 7.5, fatG: 1.4, carbG: 4.5, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 4.5, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 8.3 }
  portions:
    - { ja: お椀1杯分, en: For 1 bowl, grams: 12, usual: true }
    - { ja: 1パック（殻なしの重さ）, en: '1 pack, shelled', grams: 45 }

oyster:
  ja: 牡蠣
  reading: かき
  en: Oysters (raw)
  also: [生牡蠣, なまがき, oysters]
  mext: '10292'
  per100g: { kcal: 58, proteinG: 6.9, fatG: 2.2, carbG: 4.9, saltG: 1.2 }
  more: { fibreG: 0, netCarbG: 4.9, alcoholG: 0, vegetablesG: 0, calciumMg: 84, ironMg: 2.1 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 50, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

salmon-roe:
  ja: いくら
  en: Salmon roe
  also: [ikura]
  mext: '10140'
  per100g: { kcal: 252, proteinG: 32.6, fatG: 15.6, carbG: 0.2, saltG: 2.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 94, ironMg: 2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

sea-urchin:
  ja: うに
  en: Sea urchin
  also: [雲丹, uni]
  mext: '10365'
  per100g: { kcal: 109, proteinG: 16, fatG: 4.8, carbG: 3.3, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 3.3, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.9 }
  portions:
    - { ja: 3切れ, en: 3 lobes, grams: 20, usual: true }

cod-roe:
  ja: たらこ
  en: Cod roe
  also: [tarako]
  mext: '10202'
  per100g: { kcal: 131, proteinG: 24, fatG: 4.7, carbG: 0.4, saltG: 4.6 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 0.6 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 10 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1腹, en: 1 pair of sacs, grams: 60 }

mentaiko:
  ja: 明太子
  reading: めんたいこ
  en: Spicy cod roe
  also: [辛子明太子, mentaiko]
  mext: '10204'
  per100g: { kcal: 121, proteinG: 21, fatG: 3.3, carbG: 3, saltG: 5.6 }
  more: { fibreG: 0, netCarbG: 3, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.7 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 10 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1腹, en: 1 pair of sacs, grams: 60 }

shiokara:
  ja: いかの塩辛
  reading: いかのしおから
  en: Salted fermented squid
  also: [塩辛, しおから]
  mext: '10358'
  per100g: { kcal: 114, proteinG: 15.2, fatG: 3.4, carbG: 6.5, saltG: 6.9 }
  more: { fibreG: 0, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 1.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

dried-squid:
  ja: するめ
  en: Dried squid
  also: [あたりめ]
  mext: '10353'
  per100g: { kcal: 304, proteinG: 69.2, fatG: 4.3, carbG: 0.4, saltG: 2.3 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 0.8 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 20, usual: true }
    - { ja: 1枚, en: 1 whole, grams: 70 }

shredded-squid:
  ja: さきいか
  en: Shredded dried squid
  keywords: [いかくん, エイヒレ, おつまみ]
  mext: '10354'
  per100g: { kcal: 268, proteinG: 45.5, fatG: 3.1, carbG: 17.3, saltG: 6.9 }
  more: { fibreG: 0, netCarbG: 17.3, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 1.6 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 25, usual: true }

chikuwa:
  ja: ちくわ
  en: Chikuwa fish cake
  also: [竹輪, 焼きちくわ, 焼ちくわ]
  mext: '10381'
  per100g: { kcal: 107, proteinG: 13.2, fatG: 0.4, carbG: 13.3, saltG: 2.5 }
  more: { fibreG: 0, netCarbG: 13.3, alcoholG: 0, vegetablesG: 0, calciumMg: 48, ironMg: 0.2 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 120 }

kamaboko:
  ja: かまぼこ
  en: Kamaboko fish cake
  also: [蒲鉾]
  mext: '10379'
  per100g: { kcal: 93, proteinG: 12, fatG: 0.9, carbG: 9.7, saltG: 2.5 }
  more: { fibreG: 0, netCarbG: 9.7, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 0.3 }
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 25, usual: true }
    - { ja: 1本, en: 1 block, grams: 140 }

crab-stick:
  ja: カニカマ
  en: Crab sticks
  also: [かにかまぼこ, imitation crab]
  mext: '10376'
  per100g: { kcal: 89, proteinG: 12.1, fatG: 0.5, carbG: 9.2, saltG: 2.2 }
  more: { fibreG: 0, netCarbG: 9.2, alcoholG: 0, vegetablesG: 0, calciumMg: 120, ironMg: 0.2 }
  portions:
    - { ja: 3本, en: 3 sticks, grams: 30, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 80 }

hanpen:
  ja: はんぺん
  en: Hanpen fish cake
  keywords: [おでん]
  mext: '10385'
  per100g: { kcal: 93, proteinG: 9.9, fatG: 1, carbG: 11.4, saltG: 1.5 }
  more: { fibreG: 0, netCarbG: 11.4, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.5 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 100, usual: true }

satsuma-age:
  ja: さつま揚げ
  reading: さつまあげ
  en: Fried fish cake
  also: [揚げかまぼこ, 薩摩揚げ, 練り物, ねりもの, fish cake, じゃこ天, 平天]
  keywords: [おでん]
  mext: '10386'
  per100g: { kcal: 116, proteinG: 11.3, fatG: 2.4, carbG: 12.6, saltG: 2 }
  more: { fibreG: 0, netCarbG: 12.6, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.1 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 50, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 150 }

fish-sausage:
  ja: 魚肉ソーセージ
  reading: ぎょにくそーせーじ
  en: Fish sausage
  also: [ギョニソ]
  mext: '10388'
  per100g: { kcal: 158, proteinG: 11.5, fatG: 7.2, carbG: 12.6, saltG: 2.1 }
  more: { fibreG: 0, netCarbG: 12.6, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 1 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 70, usual: true }
    - { ja: 1切れ, en: 1 slice, grams: 10 }
    - { ja: 1束（4本）, en: 1 bundle (4 sausages), grams: 280 }

hard-clam:
  ja: はまぐり
  en: Hard clams
  also: [蛤]
  mext: '10306'
  per100g: { kcal: 35, proteinG: 6.1, fatG: 0.6, carbG: 1.8, saltG: 2 }
  more: { fibreG: 0, netCarbG: 1.8, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 2.1 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 36, usual: true }

mussels:
  ja: ムール貝
  reading: むーるがい
  en: Mussels
  mext: '10289'
  per100g: { kcal: 63, proteinG: 10.3, fatG: 1.6, carbG: 3.2, saltG: 1.4 }
  more: { fibreG: 0, netCarbG: 3.2, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 3.5 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 50, usual: true }

turban-shell:
  ja: さざえ（焼き）
  reading: さざえ
  en: Turban shell (grilled)
  also: [さざえのつぼ焼き, 栄螺]
  mext: '10296'
  per100g: { kcal: 91, proteinG: 21.3, fatG: 0.4, carbG: 0.9, saltG: 0.7 }
  more: { fibreG: 0, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 29, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 20, usual: true }

abalone:
  ja: あわび
  en: Abalone
  also: [鮑]
  mext: '10427'
  per100g: { kcal: 76, proteinG: 14.3, fatG: 0.8, carbG: 3.6, saltG: 1.1 }
  more: { fibreG: 0, netCarbG: 3.6, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 2.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

ark-shell:
  ja: 赤貝
  reading: あかがい
  en: Ark shell
  mext: '10279'
  per100g: { kcal: 70, proteinG: 13.5, fatG: 0.3, carbG: 3.5, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 3.5, alcoholG: 0, vegetablesG: 0, calciumMg: 40, ironMg: 5 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 30, usual: true }

whelk:
  ja: つぶ貝
  reading: つぶがい
  en: Whelk
  mext: '10300'
  per100g: { kcal: 82, proteinG: 17.8, fatG: 0.2, carbG: 2.3, saltG: 1 }
  more: { fibreG: 0, netCarbG: 2.3, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 1.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 40, usual: true }

surf-clam:
  ja: ほっき貝
  reading: ほっきがい
  en: Surf clam
  mext: '10316'
  per100g: { kcal: 66, proteinG: 11.1, fatG: 1.1, carbG: 3.8, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 3.8, alcoholG: 0, vegetablesG: 0, calciumMg: 62, ironMg: 4.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

king-crab:
  ja: たらばがに（ゆで）
  en: King crab (boiled)
  also: [たらばがに, タラバ蟹]
  mext: '10339'
  per100g: { kcal: 77, proteinG: 17.5, fatG: 1.5, carbG: 0.3, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 48, ironMg: 0.2 }
  portions:
    - { ja: 脚1本, en: 1 leg, grams: 80, usual: true }

sakura-shrimp:
  ja: 桜えび（素干し）
  reading: さくらえび
  en: Dried sakura shrimp
  also: [桜えび, 桜海老]
  mext: '10325'
  per100g: { kcal: 286, proteinG: 64.9, fatG: 4, carbG: 0.1, saltG: 3 }
  more: { fibreG: null, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 2000, ironMg: 3.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 3, usual: true }

firefly-squid:
  ja: ほたるいか（ゆで）
  en: Firefly squid (boiled)
  also: [ほたるいか]
  mext: '10349'
  per100g: { kcal: 91, proteinG: 17.7, fatG: 2.9, carbG: 0.4, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 1.1 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 40, usual: true }

grilled-squid:
  ja: いか焼き
  reading: いかやき
  en: Grilled squid
  also: [焼きいか, いかの姿焼き, ikayaki]
  mext: '10347'
  per100g: { kcal: 108, proteinG: 23.6, fatG: 1, carbG: 0.1, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.2 }
  portions:
    - { ja: 1杯, en: 1 squid, grams: 140, usual: true }

jellyfish:
  ja: くらげ
  en: Jellyfish
  mext: '10370'
  per100g: { kcal: 21, proteinG: 5.2, fatG: 0.1, carbG: 0, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }

herring-roe:
  ja: 数の子
  reading: かずのこ
  en: Herring roe
  also: [kazunoko]
  mext: '10224'
  per100g: { kcal: 80, proteinG: 15, fatG: 3, carbG: 0.6, saltG: 1.2 }
  more: { fibreG: 0, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.4 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 20, usual: true }

sujiko:
  ja: すじこ
  en: Salted salmon roe
  also: [筋子]
  mext: '10141'
  per100g: { kcal: 263, proteinG: 30.5, fatG: 17.4, carbG: 0.9, saltG: 4.8 }
  more: { fibreG: 0, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 62, ironMg: 2.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 20, usual: true }

milt:
  ja: 白子
  reading: しらこ
  en: Cod milt
  also: [白子ポン酢, shirako]
  mext: '10207'
  per100g: { kcal: 60, proteinG: 13.4, fatG: 0.8, carbG: 0.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.2 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 60, usual: true }

monkfish-liver:
  ja: あん肝
  reading: あんきも
  en: Monkfish liver
  also: [ankimo]
  mext: '10032'
  per100g: { kcal: 401, proteinG: 10, fatG: 41.9, carbG: 2.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 2.2, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 1.2 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }

clam-tsukudani:
  ja: あさりの佃煮
  reading: あさりのつくだに
  en: Clam tsukudani
  also: [魚介の佃煮]
  mext: '10282'
  per100g: { kcal: 218, proteinG: 20.8, fatG: 2.4, carbG: 30.1, saltG: 7.4 }
  more: { fibreG: 0, netCarbG: 30.1, alcoholG: 0, vegetablesG: 0, calciumMg: 260, ironMg: 19 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

tsumire:
  ja: つみれ
  en: Fish balls
  also: [いわしのつみれ]
  keywords: [おでん]
  mext: '10383'
  per100g: { kcal: 104, proteinG: 12, fatG: 4.3, carbG: 6.5, saltG: 1.4 }
  more: { fibreG: 0, netCarbG: 6.5, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 1 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 40, usual: true }

naruto:
  ja: なると
  en: Narutomaki
  also: [なると巻き]
  mext: '10384'
  per100g: { kcal: 80, proteinG: 7.6, fatG: 0.4, carbG: 11.6, saltG: 2 }
  more: { fibreG: 0, netCarbG: 11.6, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.5 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 12, usual: true }
    - { ja: 1本, en: 1 roll, grams: 130 }

datemaki:
  ja: 伊達巻
  reading: だてまき
  en: Datemaki
  also: [伊達巻き]
  mext: '10382'
  per100g: { kcal: 190, proteinG: 14.6, fatG: 7.5, carbG: 17.6, saltG: 0.9 }
  more: { fibreG: 0, netCarbG: 17.6, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 30, usual: true }

tazukuri:
  ja: 田作り
  reading: たづくり
  en: Candied sardines
  also: [ごまめ]
  mext: '10046'
  per100g: { kcal: 304, proteinG: 66.6, fatG: 5.7, carbG: 0.3, saltG: 1.8 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 2500, ironMg: 3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 10, usual: true }

cheese-kamaboko:
  ja: チーズかまぼこ
  en: Fish cake with cheese
  also: [チーかま]
  recipe:
    ingredientsG: { kamaboko: 26, processed-cheese: 5 }
    cookedG: 31
  portions:
    - { ja: 1本, en: 1 stick, grams: 31, usual: true }

burdock-roll:
  ja: ごぼう巻き
  reading: ごぼうまき
  en: Fish cake with burdock
  also: [ごぼう巻]
  keywords: [おでん]
  recipe:
    ingredientsG: { satsuma-age: 30, burdock: 10 }
    cookedG: 40
  portions:
    - { ja: 1本, en: 1 piece, grams: 40, usual: true }

sasa-kamaboko:
  ja: 笹かまぼこ
  reading: ささかまぼこ
  en: Grilled kamaboko
  also: [笹かま]
  mext: '10380'
  per100g: { kcal: 102, proteinG: 16.2, fatG: 1, carbG: 7.4, saltG: 2.4 }
  more: { fibreG: 0, netCarbG: 7.4, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 0.2 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 30, usual: true }

seafood-mix:
  ja: シーフードミックス
  en: Mixed seafood
  recipe:
    ingredientsG: { shrimp: 35, squid: 45, clams: 20 }
    cookedG: 100
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 200 }
