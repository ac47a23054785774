# Fish, shellfish and fish cakes. Weights are without bones and shells.

grilled-salmon:
  ja: 焼き鮭
  reading: やきざけ
  en: Grilled salmon
  also:
    [
      鮭,
      さけ,
      しゃけ,
      やきさけ,
      やきじゃけ,
      鮭の塩焼き,
      さけのしおやき,
      焼き魚,
      やきざかな,
      salmon,
      grilled fish,
    ]
  staple: true
  recipe:
    ingredientsG: { salmon-unsalted: 65, salt: 0.7 }
    cookedG: 65
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 65, usual: true }

salmon-unsalted:
  ja: 鮭（素焼き）
  reading: さけ すやき
  en: Salmon (grilled, unsalted)
  mext: '10136'
  per100g: { kcal: 160, proteinG: 29.1, fatG: 5.1, carbG: 0.1, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 65, usual: true }

raw-salmon:
  ja: 生鮭
  reading: なまざけ
  en: Salmon fillet (raw)
  also: [秋鮭, あきざけ]
  mext: '10134'
  per100g: { kcal: 124, proteinG: 22.3, fatG: 4.1, carbG: 0.1, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

salted-salmon:
  ja: 塩鮭
  reading: しおざけ
  en: Salted salmon
  also: [しおじゃけ]
  mext: '10139'
  per100g: { kcal: 183, proteinG: 22.4, fatG: 11.1, carbG: 0.1, saltG: 1.8 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 80, usual: true }

salmon-sashimi:
  ja: サーモンの刺身
  reading: さーもんのさしみ
  en: Salmon sashimi
  also: [サーモン, サーモン刺身]
  mext: '10438'
  per100g: { kcal: 223, proteinG: 19.6, fatG: 17, carbG: 0.1, saltG: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }

smoked-salmon:
  ja: スモークサーモン
  en: Smoked salmon
  mext: '10151'
  per100g: { kcal: 143, proteinG: 25.7, fatG: 5.5, carbG: 0.1, saltG: 3.8 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 30, usual: true }

tuna-sashimi:
  ja: まぐろの刺身（赤身）
  reading: まぐろのさしみ あかみ
  en: Tuna sashimi
  also: [まぐろ, 鮪, まぐろの刺身, まぐろ刺身, tuna]
  mext: '10425'
  per100g: { kcal: 115, proteinG: 25.4, fatG: 2.3, carbG: 0.3, saltG: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }

fatty-tuna:
  ja: まぐろの刺身（トロ）
  reading: まぐろのさしみ とろ
  en: Fatty tuna sashimi
  also: [トロ, 中トロ, 大トロ, toro]
  mext: '10254'
  per100g: { kcal: 308, proteinG: 20.1, fatG: 27.5, carbG: 0.1, saltG: 0.2 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }

yellowtail-sashimi:
  ja: はまちの刺身
  reading: はまちのさしみ
  en: Yellowtail sashimi
  also: [はまち, ぶりの刺身, hamachi]
  mext: '10411'
  per100g: { kcal: 180, proteinG: 21, fatG: 12, carbG: 0.3, saltG: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }

sea-bream:
  ja: 鯛の刺身
  reading: たいのさしみ
  en: Sea bream sashimi
  also: [鯛, たい, 真鯛]
  mext: '10408'
  per100g: { kcal: 131, proteinG: 21.2, fatG: 5.9, carbG: 0.2, saltG: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 50, usual: true }

bonito:
  ja: かつおのたたき
  en: Seared bonito
  also: [かつお, 鰹, かつおの刺身, katsuo tataki]
  mext: '10086'
  per100g: { kcal: 108, proteinG: 25.8, fatG: 0.5, carbG: 0.1, saltG: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 80, usual: true }

yellowtail:
  ja: ぶり
  en: Yellowtail (raw)
  also: [鰤]
  mext: '10241'
  per100g: { kcal: 222, proteinG: 21.4, fatG: 17.6, carbG: 0.3, saltG: 0.1 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

mackerel:
  ja: さば
  en: Mackerel (raw)
  also: [鯖, mackerel]
  mext: '10154'
  per100g: { kcal: 211, proteinG: 20.6, fatG: 16.8, carbG: 0.3, saltG: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

vinegared-mackerel:
  ja: しめさば
  en: Vinegared mackerel
  also: [しめ鯖]
  mext: '10163'
  per100g: { kcal: 292, proteinG: 18.6, fatG: 26.9, carbG: 1.7, saltG: 1.6 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 50, usual: true }

canned-mackerel:
  ja: さば缶（水煮）
  reading: さばかん みずに
  en: Canned mackerel
  also: [さば缶, 鯖缶, さばかん, さばの水煮]
  mext: '10164'
  per100g: { kcal: 174, proteinG: 20.9, fatG: 10.7, carbG: 0.2, saltG: 0.9 }
  portions:
    - { ja: 1缶（汁を除く）, en: '1 can, drained', grams: 140, usual: true }

canned-miso-mackerel:
  ja: さば缶（みそ煮）
  reading: さばかん みそに
  en: Canned mackerel in miso
  mext: '10165'
  per100g: { kcal: 210, proteinG: 16.3, fatG: 13.9, carbG: 6.6, saltG: 1.1 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 190, usual: true }

saury:
  ja: さんま（焼き）
  reading: さんま やき
  en: Grilled saury
  also: [さんま, 秋刀魚, sanma]
  keywords: [塩焼き, しおやき, 焼き魚]
  mext: '10174'
  per100g: { kcal: 281, proteinG: 23.3, fatG: 22.8, carbG: 0.2, saltG: 0.3 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 80, usual: true }

horse-mackerel:
  ja: あじ
  en: Horse mackerel (raw)
  also: [鯵, あじの刺身, あじのたたき]
  mext: '10003'
  per100g: { kcal: 112, proteinG: 19.7, fatG: 4.5, carbG: 0.1, saltG: 0.3 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 70, usual: true }

dried-horse-mackerel:
  ja: あじの開き
  reading: あじのひらき
  en: Grilled dried horse mackerel
  also: [鯵の開き, あじの干物, 干物, ひもの]
  keywords: [焼き魚]
  mext: '10007'
  per100g: { kcal: 194, proteinG: 24.6, fatG: 12.3, carbG: 0.1, saltG: 2 }
  portions:
    - { ja: 1枚, en: 1 fish, grams: 60, usual: true }

hokke:
  ja: ほっけの開き
  reading: ほっけのひらき
  en: Grilled Atka mackerel
  also: [ほっけ, 焼きほっけ, hokke]
  keywords: [焼き魚, 干物]
  mext: '10412'
  per100g: { kcal: 179, proteinG: 23.1, fatG: 10.9, carbG: 0.2, saltG: 2 }
  portions:
    - { ja: 半身, en: Half a fish, grams: 100, usual: true }

sardine:
  ja: いわし（焼き）
  reading: いわし やき
  en: Grilled sardine
  also: [いわし, 鰯]
  keywords: [焼き魚]
  mext: '10049'
  per100g: { kcal: 199, proteinG: 25.3, fatG: 9.4, carbG: 0.2, saltG: 0.3 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 45, usual: true }

shishamo:
  ja: ししゃも
  en: Grilled capelin
  also: [shishamo, smelt]
  keywords: [焼き魚]
  mext: '10183'
  per100g: { kcal: 170, proteinG: 18.2, fatG: 11.3, carbG: 0.6, saltG: 2 }
  portions:
    - { ja: 3尾, en: 3 fish, grams: 45, usual: true }

spanish-mackerel:
  ja: さわら（焼き）
  reading: さわら やき
  en: Grilled Spanish mackerel
  also: [さわら, 鰆]
  keywords: [焼き魚]
  mext: '10172'
  per100g: { kcal: 184, proteinG: 23.6, fatG: 10.8, carbG: 0.1, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 70, usual: true }

cod:
  ja: たら
  en: Cod (raw)
  also: [鱈, 白身魚, しろみざかな, cod, white fish]
  mext: '10205'
  per100g: { kcal: 72, proteinG: 17.6, fatG: 0.2, carbG: 0.1, saltG: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

flounder:
  ja: かれい
  en: Flounder (raw)
  also: [鰈]
  mext: '10100'
  per100g: { kcal: 89, proteinG: 19.6, fatG: 1.3, carbG: 0.1, saltG: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 100, usual: true }

swordfish:
  ja: めかじき
  en: Swordfish (raw)
  also: [かじき]
  mext: '10085'
  per100g: { kcal: 139, proteinG: 19.2, fatG: 7.6, carbG: 0.1, saltG: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

eel:
  ja: うなぎの蒲焼き
  reading: うなぎのかばやき
  en: Grilled eel
  also: [うなぎ, 鰻, eel, unagi]
  mext: '10070'
  per100g: { kcal: 285, proteinG: 23, fatG: 21, carbG: 3.1, saltG: 1.3 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 100, usual: true }
    - { ja: 1尾, en: 1 whole eel, grams: 160 }

whitebait:
  ja: しらす
  en: Whitebait
  also: [しらす干し, shirasu]
  mext: '10055'
  per100g: { kcal: 113, proteinG: 24.5, fatG: 2.1, carbG: 0.1, saltG: 4.2 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 12, usual: true }

dried-whitebait:
  ja: ちりめんじゃこ
  en: Dried whitebait
  also: [じゃこ]
  mext: '10056'
  per100g: { kcal: 187, proteinG: 40.5, fatG: 3.5, carbG: 0.5, saltG: 6.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }

canned-tuna:
  ja: ツナ缶（油漬け）
  reading: つなかん あぶらづけ
  en: Canned tuna in oil
  also: [ツナ, ツナ缶, つなかん, シーチキン, canned tuna]
  mext: '10263'
  per100g: { kcal: 265, proteinG: 17.7, fatG: 21.7, carbG: 0.1, saltG: 0.9 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 70, usual: true }

canned-tuna-in-water:
  ja: ツナ缶（水煮）
  reading: つなかん みずに
  en: Canned tuna in water
  also: [ノンオイルツナ]
  mext: '10260'
  per100g: { kcal: 70, proteinG: 16, fatG: 0.7, carbG: 0.2, saltG: 0.5 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 70, usual: true }

bonito-flakes:
  ja: かつお節
  reading: かつおぶし
  en: Bonito flakes
  also: [鰹節, 削り節, おかか]
  mext: '10092'
  per100g: { kcal: 327, proteinG: 75.7, fatG: 3.2, carbG: 0.4, saltG: 1.2 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 2.5, usual: true }

shrimp:
  ja: えび
  en: Shrimp (raw)
  also: [海老, むきえび, shrimp, prawn]
  mext: '10415'
  per100g: { kcal: 82, proteinG: 19.6, fatG: 0.6, carbG: 0.7, saltG: 0.3 }
  portions:
    - { ja: 5尾, en: 5 shrimp, grams: 60, usual: true }

sweet-shrimp:
  ja: 甘えび
  reading: あまえび
  en: Sweet shrimp
  also: [甘海老]
  mext: '10319'
  per100g: { kcal: 85, proteinG: 19.8, fatG: 1.5, carbG: 0.1, saltG: 0.8 }
  portions:
    - { ja: 5尾, en: 5 shrimp, grams: 30, usual: true }

squid:
  ja: いか
  en: Squid (raw)
  also: [烏賊, いかの刺身, いか刺し, squid]
  mext: '10418'
  per100g: { kcal: 80, proteinG: 18.6, fatG: 0.6, carbG: 0.1, saltG: 0.5 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }

octopus:
  ja: たこ（ゆで）
  en: Octopus (boiled)
  also: [たこ, 蛸, ゆでだこ, octopus]
  mext: '10362'
  per100g: { kcal: 91, proteinG: 21.7, fatG: 0.7, carbG: 0.1, saltG: 0.6 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 60, usual: true }

crab:
  ja: かに（ゆで）
  en: Crab (boiled)
  also: [かに, 蟹, ずわいがに, crab]
  mext: '10336'
  per100g: { kcal: 65, proteinG: 15, fatG: 0.6, carbG: 0.1, saltG: 0.6 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }

scallop:
  ja: ほたて
  en: Scallops (raw)
  also: [帆立, ほたて貝柱]
  mext: '10313'
  per100g: { kcal: 82, proteinG: 16.9, fatG: 0.3, carbG: 3.5, saltG: 0.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 75, usual: true }

clams:
  ja: あさり
  en: Clams (raw)
  also: [浅蜊]
  mext: '10281'
  per100g: { kcal: 29, proteinG: 5.7, fatG: 0.7, carbG: 0.4, saltG: 2 }
  portions:
    - { ja: 10個, en: 10 clams, grams: 35, usual: true }

freshwater-clams:
  ja: しじみ
  en: Freshwater clams (raw)
  also: [蜆]
  mext: '10297'
  per100g: { kcal: 54, proteinG: 7.5, fatG: 1.4, carbG: 4.5, saltG: 0.4 }
  portions:
    - { ja: お椀1杯分, en: For 1 bowl, grams: 12, usual: true }

oyster:
  ja: 牡蠣
  reading: かき
  en: Oysters (raw)
  also: [生牡蠣, なまがき, oysters]
  mext: '10292'
  per100g: { kcal: 58, proteinG: 6.9, fatG: 2.2, carbG: 4.9, saltG: 1.2 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 50, usual: true }

salmon-roe:
  ja: いくら
  en: Salmon roe
  also: [ikura]
  mext: '10140'
  per100g: { kcal: 252, proteinG: 32.6, fatG: 15.6, carbG: 0.2, saltG: 2.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

sea-urchin:
  ja: うに
  en: Sea urchin
  also: [雲丹, uni]
  mext: '10365'
  per100g: { kcal: 109, proteinG: 16, fatG: 4.8, carbG: 3.3, saltG: 0.6 }
  portions:
    - { ja: 3切れ, en: 3 lobes, grams: 20, usual: true }

cod-roe:
  ja: たらこ
  en: Cod roe
  also: [tarako]
  mext: '10202'
  per100g: { kcal: 131, proteinG: 24, fatG: 4.7, carbG: 0.4, saltG: 4.6 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }

mentaiko:
  ja: 明太子
  reading: めんたいこ
  en: Spicy cod roe
  also: [辛子明太子, mentaiko]
  mext: '10204'
  per100g: { kcal: 121, proteinG: 21, fatG: 3.3, carbG: 3, saltG: 5.6 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }

shiokara:
  ja: いかの塩辛
  reading: いかのしおから
  en: Salted fermented squid
  also: [塩辛, しおから]
  mext: '10358'
  per100g: { kcal: 114, proteinG: 15.2, fatG: 3.4, carbG: 6.5, saltG: 6.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

dried-squid:
  ja: するめ
  en: Dried squid
  also: [あたりめ]
  mext: '10353'
  per100g: { kcal: 304, proteinG: 69.2, fatG: 4.3, carbG: 0.4, saltG: 2.3 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 20, usual: true }

shredded-squid:
  ja: さきいか
  en: Shredded dried squid
  mext: '10354'
  per100g: { kcal: 268, proteinG: 45.5, fatG: 3.1, carbG: 17.3, saltG: 6.9 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 25, usual: true }

chikuwa:
  ja: ちくわ
  en: Chikuwa fish cake
  also: [竹輪]
  mext: '10381'
  per100g: { kcal: 107, proteinG: 13.2, fatG: 0.4, carbG: 13.3, saltG: 2.5 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 30, usual: true }

kamaboko:
  ja: かまぼこ
  en: Kamaboko fish cake
  also: [蒲鉾]
  mext: '10379'
  per100g: { kcal: 93, proteinG: 12, fatG: 0.9, carbG: 9.7, saltG: 2.5 }
  portions:
    - { ja: 2切れ, en: 2 slices, grams: 25, usual: true }

crab-stick:
  ja: カニカマ
  en: Crab sticks
  also: [かにかまぼこ, imitation crab]
  mext: '10376'
  per100g: { kcal: 89, proteinG: 12.1, fatG: 0.5, carbG: 9.2, saltG: 2.2 }
  portions:
    - { ja: 3本, en: 3 sticks, grams: 30, usual: true }

hanpen:
  ja: はんぺん
  en: Hanpen fish cake
  mext: '10385'
  per100g: { kcal: 93, proteinG: 9.9, fatG: 1, carbG: 11.4, saltG: 1.5 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 100, usual: true }

satsuma-age:
  ja: さつま揚げ
  reading: さつまあげ
  en: Fried fish cake
  mext: '10386'
  per100g: { kcal: 116, proteinG: 11.3, fatG: 2.4, carbG: 12.6, saltG: 2 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 50, usual: true }

fish-sausage:
  ja: 魚肉ソーセージ
  reading: ぎょにくそーせーじ
  en: Fish sausage
  also: [ギョニソ]
  mext: '10388'
  per100g: { kcal: 158, proteinG: 11.5, fatG: 7.2, carbG: 12.6, saltG: 2.1 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 70, usual: true }
