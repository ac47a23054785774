# Fish, fresh, dried and canned. Weights are without bones.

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
      魚,
      さかな,
      fish,
      焼鮭,
      焼きしゃけ,
      焼魚,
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
  keywords: [鮭ハラス, ハラス]
  mext: '10136'
  per100g: { kcal: 160, proteinG: 29.1, fatG: 5.1, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 0.6 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 65, usual: true }

raw-salmon:
  ja: 生鮭
  reading: なまざけ
  en: Salmon fillet (raw)
  also: [秋鮭, あきざけ, 鮭の切り身]
  mext: '10134'
  per100g: { kcal: 124, proteinG: 22.3, fatG: 4.1, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.5 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

salted-salmon:
  ja: 塩鮭
  reading: しおざけ
  en: Salted salmon
  also: [しおじゃけ, 塩さけ, 甘塩鮭]
  mext: '10139'
  per100g: { kcal: 183, proteinG: 22.4, fatG: 11.1, carbG: 0.1, saltG: 1.8 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.3 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 80, usual: true }

salmon-sashimi:
  ja: サーモンの刺身
  reading: さーもんのさしみ
  en: Salmon sashimi
  also: [サーモン, サーモン刺身, 生サーモン]
  mext: '10438'
  per100g: { kcal: 223, proteinG: 19.6, fatG: 17, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.3 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

smoked-salmon:
  ja: スモークサーモン
  en: Smoked salmon
  mext: '10151'
  per100g: { kcal: 143, proteinG: 25.7, fatG: 5.5, carbG: 0.1, saltG: 3.8 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 0.8 }
  portions:
    - { ja: 3枚, en: 3 slices, grams: 30, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 60 }

tuna-sashimi:
  ja: まぐろの刺身（赤身）
  reading: まぐろのさしみ あかみ
  en: Tuna (sashimi)
  also: [まぐろ, 鮪, まぐろの刺身, まぐろ刺身, tuna]
  mext: '10425'
  per100g: { kcal: 115, proteinG: 25.4, fatG: 2.3, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.9 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

fatty-tuna:
  ja: まぐろの刺身（トロ）
  reading: まぐろのさしみ とろ
  en: Fatty tuna sashimi
  also: [トロ, 中トロ, 大トロ, toro]
  mext: '10254'
  per100g: { kcal: 308, proteinG: 20.1, fatG: 27.5, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 1.6 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

yellowtail-sashimi:
  ja: はまちの刺身
  reading: はまちのさしみ
  en: Yellowtail sashimi
  also: [はまち, ぶりの刺身, hamachi]
  mext: '10411'
  per100g: { kcal: 180, proteinG: 21, fatG: 12, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 1.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

sea-bream:
  ja: 鯛の刺身
  reading: たいのさしみ
  en: Sea bream (sashimi)
  also: [鯛, たい, 真鯛]
  mext: '10408'
  per100g: { kcal: 131, proteinG: 21.2, fatG: 5.9, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.2 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 50, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }
    - { ja: 1尾分, en: From 1 fish, grams: 350 }

bonito:
  ja: かつおのたたき
  en: Seared bonito
  also: [かつお, 鰹, かつおの刺身, katsuo tataki, bonito, たたき, 鰹のたたき]
  mext: '10086'
  per100g: { kcal: 108, proteinG: 25.8, fatG: 0.5, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 1.9 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 80, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }
    - { ja: 1節, en: 1 loin, grams: 300 }

yellowtail:
  ja: ぶり
  en: Yellowtail (raw)
  also: [鰤, yellowtail, buri]
  mext: '10241'
  per100g: { kcal: 222, proteinG: 21.4, fatG: 17.6, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 1.3 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

mackerel:
  ja: さば
  en: Mackerel (raw)
  also: [鯖, mackerel, saba]
  keywords: [青魚]
  mext: '10154'
  per100g: { kcal: 211, proteinG: 20.6, fatG: 16.8, carbG: 0.3, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 1.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }
    - { ja: 半身1枚, en: 1 side, grams: 160 }
    - { ja: 1尾, en: 1 fish, grams: 320 }

vinegared-mackerel:
  ja: しめさば
  en: Vinegared mackerel
  also: [しめ鯖]
  mext: '10163'
  per100g: { kcal: 292, proteinG: 18.6, fatG: 26.9, carbG: 1.7, saltG: 1.6 }
  more: { fibreG: 0, netCarbG: 1.7, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 1.1 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 50, usual: true }
    - { ja: 半身1枚, en: 1 side, grams: 130 }
    - { ja: 1尾, en: 1 fish, grams: 260 }

canned-mackerel:
  ja: さば缶（水煮）
  reading: さばかん みずに
  en: Canned mackerel
  also: [さば缶, 鯖缶, さばかん, さばの水煮]
  mext: '10164'
  per100g: { kcal: 174, proteinG: 20.9, fatG: 10.7, carbG: 0.2, saltG: 0.9 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 260, ironMg: 1.6 }
  portions:
    - { ja: 1缶（汁を除く）, en: '1 can, drained', grams: 140 }
    - { ja: 1缶, en: 1 can, grams: 190, usual: true }

canned-miso-mackerel:
  ja: さば缶（みそ煮）
  reading: さばかん みそに
  en: Canned mackerel (in miso)
  mext: '10165'
  per100g: { kcal: 210, proteinG: 16.3, fatG: 13.9, carbG: 6.6, saltG: 1.1 }
  more: { fibreG: 0, netCarbG: 6.6, alcoholG: 0, vegetablesG: 0, calciumMg: 210, ironMg: 2 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 190, usual: true }

saury:
  ja: さんま（焼き）
  reading: さんま やき
  en: Grilled saury
  also: [さんま, 秋刀魚, sanma]
  keywords: [焼き魚]
  mext: '10174'
  per100g: { kcal: 281, proteinG: 23.3, fatG: 22.8, carbG: 0.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 37, ironMg: 1.7 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 80, usual: true }

horse-mackerel:
  ja: あじ
  en: Horse mackerel (raw)
  also: [鯵]
  mext: '10003'
  per100g: { kcal: 112, proteinG: 19.7, fatG: 4.5, carbG: 0.1, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 66, ironMg: 0.6 }
  raw: true
  portions:
    - { ja: 1尾, en: 1 fish, grams: 70, usual: true }

dried-horse-mackerel:
  ja: あじの開き
  reading: あじのひらき
  en: Grilled dried horse mackerel
  also: [鯵の開き, あじの干物, 干物, ひもの, 干しあじ]
  keywords: [焼き魚]
  mext: '10007'
  per100g: { kcal: 194, proteinG: 24.6, fatG: 12.3, carbG: 0.1, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 57, ironMg: 0.9 }
  portions:
    - { ja: 1枚, en: 1 fish, grams: 60, usual: true }
    - { ja: 1尾, en: 1 whole fish, grams: 60 }

hokke:
  ja: ほっけの開き
  reading: ほっけのひらき
  en: Grilled Atka mackerel
  also: [ほっけ, 焼きほっけ, hokke]
  keywords: [焼き魚, 干物]
  mext: '10412'
  per100g: { kcal: 179, proteinG: 23.1, fatG: 10.9, carbG: 0.2, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 180, ironMg: 0.6 }
  portions:
    - { ja: 半身, en: Half a fish, grams: 100, usual: true }
    - { ja: 1枚, en: 1 whole, grams: 200 }
    - { ja: 1尾, en: 1 fish, grams: 200 }

sardine:
  ja: いわし（焼き）
  reading: いわし やき
  en: Grilled sardine
  also: [いわし, 鰯, sardines, いわしの塩焼き]
  keywords: [焼き魚]
  mext: '10049'
  per100g: { kcal: 199, proteinG: 25.3, fatG: 9.4, carbG: 0.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 98, ironMg: 2.5 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 45, usual: true }

shishamo:
  ja: ししゃも
  en: Grilled capelin
  also: [shishamo, smelt]
  keywords: [焼き魚]
  mext: '10183'
  per100g: { kcal: 170, proteinG: 18.2, fatG: 11.3, carbG: 0.6, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 380, ironMg: 1.6 }
  portions:
    - { ja: 3尾, en: 3 fish, grams: 45, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 120 }

spanish-mackerel:
  ja: さわら（焼き）
  reading: さわら やき
  en: Grilled Spanish mackerel
  also: [さわら, 鰆]
  keywords: [焼き魚]
  mext: '10172'
  per100g: { kcal: 184, proteinG: 23.6, fatG: 10.8, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.9 }
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 70, usual: true }

cod:
  ja: たら
  en: Cod (raw)
  also: [鱈, 白身魚, しろみざかな, cod, white fish]
  mext: '10205'
  per100g: { kcal: 72, proteinG: 17.6, fatG: 0.2, carbG: 0.1, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 32, ironMg: 0.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

flounder:
  ja: かれい
  en: Flounder (raw)
  also: [鰈]
  mext: '10100'
  per100g: { kcal: 89, proteinG: 19.6, fatG: 1.3, carbG: 0.1, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 0.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 100, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 150 }

swordfish:
  ja: めかじき
  en: Swordfish (raw)
  also: [かじき]
  mext: '10085'
  per100g: { kcal: 139, proteinG: 19.2, fatG: 7.6, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.5 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 fillet, grams: 90, usual: true }

eel:
  ja: うなぎの蒲焼き
  reading: うなぎのかばやき
  en: Grilled eel
  also: [うなぎ, 鰻, eel, unagi]
  mext: '10070'
  per100g: { kcal: 285, proteinG: 23, fatG: 21, carbG: 3.1, saltG: 1.3 }
  more: { fibreG: 0, netCarbG: 3.1, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 0.8 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 100, usual: true }
    - { ja: 1尾, en: 1 whole eel, grams: 160 }
    - { ja: 1切れ, en: 1 slice, grams: 50 }
    - { ja: 1枚, en: 1 whole, grams: 160 }

whitebait:
  ja: しらす
  en: Whitebait
  also: [しらす干し, shirasu]
  mext: '10055'
  per100g: { kcal: 113, proteinG: 24.5, fatG: 2.1, carbG: 0.1, saltG: 4.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 280, ironMg: 0.6 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 12, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 60 }
    - { ja: 1カップ, en: 1 cup, grams: 80 }
    - { ja: ひとつかみ, en: 1 handful, grams: 10 }

dried-whitebait:
  ja: ちりめんじゃこ
  en: Dried whitebait
  also: [じゃこ]
  keywords: [ちりめん山椒]
  mext: '10056'
  per100g: { kcal: 187, proteinG: 40.5, fatG: 3.5, carbG: 0.5, saltG: 6.6 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 520, ironMg: 0.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 5, usual: true }

canned-tuna:
  ja: ツナ缶（油漬け）
  reading: つなかん あぶらづけ
  en: Canned tuna (in oil)
  also: [ツナ, ツナ缶, つなかん, シーチキン, canned tuna]
  mext: '10263'
  per100g: { kcal: 265, proteinG: 17.7, fatG: 21.7, carbG: 0.1, saltG: 0.9 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.5 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 70, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

canned-tuna-in-water:
  ja: ツナ缶（水煮）
  reading: つなかん みずに
  en: Canned tuna (in water)
  also: [ノンオイルツナ]
  mext: '10260'
  per100g: { kcal: 70, proteinG: 16, fatG: 0.7, carbG: 0.2, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.6 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 70, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

bonito-flakes:
  ja: かつお節
  reading: かつおぶし
  en: Bonito flakes
  also: [鰹節, 削り節, おかか, 花かつお]
  mext: '10092'
  per100g: { kcal: 327, proteinG: 75.7, fatG: 3.2, carbG: 0.4, saltG: 1.2 }
  more: { fibreG: 0, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 46, ironMg: 9 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 2.5, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 1 }
    - { ja: ひとつかみ, en: 1 handful, grams: 10 }

amberjack:
  ja: かんぱちの刺身
  reading: かんぱちのさしみ
  en: Amberjack (sashimi)
  also: [かんぱち, kanpachi]
  mext: '10424'
  per100g: { kcal: 95, proteinG: 22.2, fatG: 1.2, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.4 }
  portions:
    - { ja: 5切れ, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

hirame:
  ja: ひらめの刺身
  reading: ひらめのさしみ
  en: Olive flounder sashimi
  also: [ひらめ, 平目, 鮃]
  mext: '10410'
  per100g: { kcal: 100, proteinG: 21.2, fatG: 2.5, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.1 }
  portions:
    - { ja: 5切れ, en: 5 pieces, grams: 40, usual: true }

albacore:
  ja: びんちょうまぐろ
  en: Albacore
  also: [びんちょう, びんとろ]
  mext: '10255'
  per100g: { kcal: 111, proteinG: 26, fatG: 0.7, carbG: 0.2, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.9 }
  portions:
    - { ja: 5切れ, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 130 }

fugu:
  ja: ふぐ
  en: Pufferfish
  also: [河豚, ふぐ刺し, てっさ, fugu]
  mext: '10236'
  per100g: { kcal: 80, proteinG: 19.3, fatG: 0.3, carbG: 0.2, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.2 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 50, usual: true }

conger:
  ja: あなご（蒸し）
  reading: あなご
  en: Conger eel (steamed)
  also: [穴子, anago, 煮あなご, 煮穴子]
  mext: '10016'
  per100g: { kcal: 173, proteinG: 17.6, fatG: 12.7, carbG: 0, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 64, ironMg: 0.9 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 50, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 25 }

sablefish:
  ja: 銀だら
  reading: ぎんだら
  en: Sablefish
  also: [銀鱈, black cod]
  mext: '10115'
  per100g: { kcal: 210, proteinG: 13.6, fatG: 18.6, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 90, usual: true }

alfonsino:
  ja: 金目鯛
  reading: きんめだい
  en: Splendid alfonsino
  also: [きんめ]
  mext: '10116'
  per100g: { kcal: 147, proteinG: 17.8, fatG: 9, carbG: 0.1, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 31, ironMg: 0.3 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 90, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 400 }

red-rockfish:
  ja: 赤魚
  reading: あかうお
  en: Pacific ocean perch
  mext: '10030'
  per100g: { kcal: 96, proteinG: 17.2, fatG: 3.4, carbG: 0.1, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 90, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 250 }

sea-bass:
  ja: すずき
  en: Sea bass
  also: [鱸]
  mext: '10188'
  per100g: { kcal: 113, proteinG: 19.8, fatG: 4.2, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 90, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 600 }

mebaru:
  ja: めばる
  en: Rockfish
  mext: '10271'
  per100g: { kcal: 100, proteinG: 18.1, fatG: 3.5, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 0.4 }
  raw: true
  portions:
    - { ja: 1尾, en: 1 fish, grams: 90, usual: true }

cutlassfish:
  ja: 太刀魚
  reading: たちうお
  en: Cutlassfish
  mext: '10198'
  per100g: { kcal: 238, proteinG: 16.5, fatG: 20.9, carbG: 0, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 0.2 }
  raw: true
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 80, usual: true }
    - { ja: 1尾, en: 1 fish, grams: 300 }

ayu:
  ja: あゆ（焼き）
  reading: あゆ
  en: Sweetfish (grilled)
  also: [鮎, 鮎の塩焼き, あゆのしおやき, ayu]
  mext: '10026'
  per100g: { kcal: 202, proteinG: 22.6, fatG: 15.1, carbG: 0.8, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.8, alcoholG: 0, vegetablesG: 0, calciumMg: 450, ironMg: 2 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 35, usual: true }

kamasu:
  ja: かます（焼き）
  reading: かます
  en: Barracuda (grilled)
  keywords: [焼き魚]
  mext: '10099'
  per100g: { kcal: 134, proteinG: 23.3, fatG: 4.9, carbG: 0.1, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 59, ironMg: 0.5 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 70, usual: true }

wakasagi:
  ja: わかさぎ
  en: Pond smelt
  mext: '10276'
  per100g: { kcal: 71, proteinG: 14.4, fatG: 1.7, carbG: 0.1, saltG: 0.5 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 450, ironMg: 0.9 }
  raw: true
  portions:
    - { ja: 5尾, en: 5 fish, grams: 40, usual: true }

raw-sardine:
  ja: いわし（生）
  reading: いわしなま
  en: Sardine (raw)
  also: [いわしの刺身]
  mext: '10047'
  per100g: { kcal: 156, proteinG: 19.2, fatG: 9.2, carbG: 0.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 74, ironMg: 2.1 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 50, usual: true }

raw-saury:
  ja: さんま（生）
  reading: さんまなま
  en: Pacific saury (raw)
  also: [さんまの刺身]
  mext: '10173'
  per100g: { kcal: 287, proteinG: 18.1, fatG: 25.6, carbG: 0.1, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 28, ironMg: 1.4 }
  portions:
    - { ja: 1尾, en: 1 fish, grams: 100, usual: true }

salted-mackerel:
  ja: 塩さば（焼く前）
  reading: しおさばやくまえ
  en: Salted mackerel (raw)
  also: [塩鯖, 塩さば, しおさば, さばの文化干し]
  mext: '10161'
  per100g: { kcal: 263, proteinG: 26.2, fatG: 19.1, carbG: 0.1, saltG: 1.8 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 2 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 100, usual: true }
    - { ja: 半身1枚, en: 1 side, grams: 130 }
    - { ja: 1尾, en: 1 fish, grams: 260 }

mezashi:
  ja: めざし（焼き）
  reading: めざし
  en: Dried sardines (grilled)
  also: [目刺し]
  mext: '10054'
  per100g: { kcal: 200, proteinG: 23.7, fatG: 15, carbG: 0.7, saltG: 3.6 }
  more: { fibreG: 0, netCarbG: 0.7, alcoholG: 0, vegetablesG: 0, calciumMg: 320, ironMg: 4.2 }
  portions:
    - { ja: 3尾, en: 3 fish, grams: 33, usual: true }

niboshi:
  ja: 煮干し
  reading: にぼし
  en: Dried baby sardines
  also: [いりこ, 小魚, こざかな, 食べる煮干し, niboshi]
  mext: '10045'
  per100g: { kcal: 298, proteinG: 64.5, fatG: 6.2, carbG: 0.3, saltG: 4.3 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 2200, ironMg: 18 }
  portions:
    - { ja: 10尾, en: 10 fish, grams: 10, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 15 }

boiled-whitebait:
  ja: 釜揚げしらす
  reading: かまあげしらす
  en: Boiled whitebait
  mext: '10445'
  per100g: { kcal: 84, proteinG: 17.6, fatG: 1.7, carbG: 0, saltG: 2.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 190, ironMg: 0.3 }
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 15, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 60 }

anchovy:
  ja: アンチョビ
  en: Anchovies
  mext: '10397'
  per100g: { kcal: 157, proteinG: 24.2, fatG: 6.8, carbG: 0.1, saltG: 13.1 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 2.6 }
  portions:
    - { ja: 2枚, en: 2 fillets, grams: 8, usual: true }

oil-sardines:
  ja: オイルサーディン
  en: Sardines (in oil)
  also: [canned sardines]
  mext: '10063'
  per100g: { kcal: 351, proteinG: 20.3, fatG: 30.7, carbG: 0.3, saltG: 0.8 }
  more: { fibreG: 0, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 350, ironMg: 1.4 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 75, usual: true }

canned-sardines:
  ja: いわし缶（味付け）
  reading: いわしかん
  en: Canned sardines (in soy sauce)
  also: [いわし缶]
  mext: '10061'
  per100g: { kcal: 203, proteinG: 20.4, fatG: 11.9, carbG: 5.7, saltG: 1.4 }
  more: { fibreG: 0, netCarbG: 5.7, alcoholG: 0, vegetablesG: 0, calciumMg: 370, ironMg: 2.3 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 100, usual: true }

canned-saury:
  ja: さんまの蒲焼き（缶詰）
  reading: さんまのかばやき
  en: Canned saury kabayaki
  also: [さんまの蒲焼き, さんま缶]
  mext: '10178'
  per100g: { kcal: 219, proteinG: 17.4, fatG: 13, carbG: 9.7, saltG: 1.5 }
  more: { fibreG: 0, netCarbG: 9.7, alcoholG: 0, vegetablesG: 0, calciumMg: 250, ironMg: 2.9 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 100, usual: true }

canned-salmon:
  ja: 鮭缶（水煮）
  reading: さけかん
  en: Canned salmon
  also: [鮭缶]
  mext: '10143'
  per100g: { kcal: 156, proteinG: 21.2, fatG: 8.5, carbG: 0.1, saltG: 0.6 }
  more: { fibreG: 0, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 190, ironMg: 0.4 }
  portions:
    - { ja: 1缶, en: 1 can, grams: 90, usual: true }

salmon-flakes:
  ja: 鮭フレーク
  reading: さけふれーく
  en: Salmon flakes
  also: [しゃけフレーク, 鮭そぼろ]
  recipe:
    ingredientsG: { salmon-unsalted: 14, vegetable-oil: 0.6, salt: 0.5 }
    cookedG: 15
  portions:
    - { ja: 大さじ2, en: 2 tbsp, grams: 15, usual: true }

dried-herring:
  ja: 身欠きにしん
  reading: みがきにしん
  en: Dried herring
  also: [にしん, 鰊]
  mext: '10219'
  per100g: { kcal: 224, proteinG: 20.9, fatG: 16.7, carbG: 0.2, saltG: 0.4 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 66, ironMg: 1.5 }
  portions:
    - { ja: 1本, en: 1 fillet, grams: 40, usual: true }
    - { ja: 1枚, en: 1 side, grams: 40 }
