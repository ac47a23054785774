# Beef bowl, curry, set meal and bento chains.

yoshinoya-beef-bowl:
  brand: 吉野家
  ja: 牛丼
  reading: ぎゅうどん
  en: Beef bowl
  also: [gyudon]
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 474, proteinG: 15.4, fatG: 19.6, carbG: 60.9, saltG: 1.9 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 633, proteinG: 19.6, fatG: 23.6, carbG: 88.2, saltG: 2.5 }
    - ja: アタマの大盛
      en: Extra topping
      figures: { kcal: 725, proteinG: 23, fatG: 28.8, carbG: 96.6, saltG: 2.8 }
    - ja: 大盛
      en: Large
      figures: { kcal: 823, proteinG: 24.8, fatG: 29, carbG: 119.5, saltG: 3.1 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1006, proteinG: 33.5, fatG: 44.2, carbG: 122.3, saltG: 4 }
    - ja: 超特盛
      en: Super large
      figures: { kcal: 1159, proteinG: 40.8, fatG: 56.9, carbG: 124.6, saltG: 4.7 }

yoshinoya-pork-bowl:
  brand: 吉野家
  ja: 豚丼
  reading: ぶたどん
  en: Pork bowl
  also: [butadon]
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 426, proteinG: 11, fatG: 15.7, carbG: 60, saltG: 1.5 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 576, proteinG: 14.4, fatG: 18.6, carbG: 88.1, saltG: 2.3 }
    - ja: アタマの大盛
      en: Extra topping
      figures: { kcal: 654, proteinG: 16.6, fatG: 22.7, carbG: 96.1, saltG: 2.4 }
    - ja: 大盛
      en: Large
      figures: { kcal: 756, proteinG: 18.6, fatG: 22.8, carbG: 120, saltG: 3.1 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 933, proteinG: 25.4, fatG: 36.8, carbG: 124.3, saltG: 4.5 }
    - ja: 超特盛
      en: Super large
      figures: { kcal: 1044, proteinG: 29.8, fatG: 44.8, carbG: 128.7, saltG: 6.2 }

yoshinoya-kalbi-bowl:
  brand: 吉野家
  ja: 牛カルビ丼
  reading: ぎゅうかるびどん
  en: Kalbi bowl
  also: [カルビ丼]
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 530, proteinG: 17, fatG: 21.6, carbG: 68.4, saltG: 2.4 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 696, proteinG: 21.3, fatG: 26.2, carbG: 96.4, saltG: 2.9 }
    - ja: アタマの大盛
      en: Extra topping
      figures: { kcal: 831, proteinG: 26.5, fatG: 34.5, carbG: 106.1, saltG: 3.5 }
    - ja: 大盛
      en: Large
      figures: { kcal: 924, proteinG: 28, fatG: 34.7, carbG: 128.4, saltG: 3.5 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1133, proteinG: 37.6, fatG: 51.3, carbG: 133, saltG: 4.6 }
    - ja: 超特盛
      en: Super large
      figures: { kcal: 1275, proteinG: 44.2, fatG: 63.7, carbG: 133.9, saltG: 5.1 }

yoshinoya-karaage-bowl:
  brand: 吉野家
  ja: から揚げ丼
  reading: からあげどん
  en: Karaage bowl
  also: [唐揚げ丼]
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 922, proteinG: 32.4, fatG: 43.1, carbG: 104, saltG: 2.3 }
    - ja: アタマの大盛
      en: Extra topping
      figures: { kcal: 1144, proteinG: 41.7, fatG: 57.3, carbG: 118.3, saltG: 3.1 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1237, proteinG: 43.2, fatG: 57.5, carbG: 140.6, saltG: 3.1 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1428, proteinG: 52, fatG: 71.6, carbG: 147.5, saltG: 3.9 }

yoshinoya-beef-plate:
  brand: 吉野家
  ja: 牛皿
  reading: ぎゅうさら
  en: Beef plate
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 281, proteinG: 13.5, fatG: 22.9, carbG: 5.2, saltG: 1.8 }
    - ja: 大盛
      en: Large
      figures: { kcal: 344, proteinG: 16.6, fatG: 28, carbG: 6.5, saltG: 2.3 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 532, proteinG: 25.6, fatG: 43.3, carbG: 9.9, saltG: 3.5 }

yoshinoya-beef-and-salmon-set-meal:
  brand: 吉野家
  ja: 牛鮭定食
  reading: ぎゅうさけていしょく
  en: Beef and salmon set meal
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 662, proteinG: 26.4, fatG: 23.4, carbG: 88, saltG: 4 }

yoshinoya-black-curry:
  brand: 吉野家
  ja: 黒カレー
  reading: くろかれー
  en: Black curry
  also: [カレー]
  source: https://www.yoshinoya.com/pdf/allergy/
  asOf: 2026-10
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 480, proteinG: 8.2, fatG: 6.4, carbG: 100.5, saltG: 3.1 }
    - ja: ご飯増量
      en: Extra rice
      figures: { kcal: 605, proteinG: 10.2, fatG: 6.7, carbG: 130.2, saltG: 3.1 }

sukiya-beef-bowl:
  brand: すき家
  ja: 牛丼
  reading: ぎゅうどん
  en: Beef bowl
  also: [gyudon]
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 464, proteinG: 14.8, fatG: 16, carbG: 65.7, saltG: 1.7 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 695, proteinG: 21.7, fatG: 23.4, carbG: 99.8, saltG: 2.4 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 752, proteinG: 26.6, fatG: 33.4, carbG: 86.5, saltG: 2.8 }
    - ja: 大盛
      en: Large
      figures: { kcal: 908, proteinG: 28.4, fatG: 30.7, carbG: 130.1, saltG: 3.1 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1100, proteinG: 37.8, fatG: 45.6, carbG: 134.9, saltG: 4.2 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1365, proteinG: 50.8, fatG: 66.3, carbG: 141.6, saltG: 5.6 }

sukiya-three-cheese-beef-bowl:
  brand: すき家
  ja: とろ〜り3種のチーズ牛丼
  reading: とろーりさんしゅのちーずぎゅうどん
  en: Three-cheese beef bowl
  also: [チーズ牛丼, ちーずぎゅうどん, cheese gyudon]
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 640, proteinG: 26, fatG: 29.3, carbG: 68.7, saltG: 2.7 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 871, proteinG: 32.9, fatG: 36.7, carbG: 102.8, saltG: 3.5 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 928, proteinG: 37.8, fatG: 46.7, carbG: 89.5, saltG: 3.8 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1084, proteinG: 39.6, fatG: 44, carbG: 133.1, saltG: 4.2 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1276, proteinG: 49, fatG: 58.9, carbG: 137.9, saltG: 5.3 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1541, proteinG: 62, fatG: 79.6, carbG: 144.6, saltG: 6.7 }

sukiya-beef-bowl-with-scallion-and-egg:
  brand: すき家
  ja: ねぎ玉牛丼
  reading: ねぎたまぎゅうどん
  en: Beef bowl with scallion and egg
  source: https://github.com/nolanogata/fitnesstracker
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 562, proteinG: 22, fatG: 22.4, carbG: 68.6, saltG: 2.5 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 793, proteinG: 28.9, fatG: 29.8, carbG: 102.7, saltG: 3.2 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 855, proteinG: 33.8, fatG: 39.8, carbG: 89.4, saltG: 3.6 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1006, proteinG: 35.6, fatG: 37.1, carbG: 133, saltG: 3.9 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1198, proteinG: 45, fatG: 52, carbG: 137.8, saltG: 5 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1463, proteinG: 58, fatG: 72.7, carbG: 144.5, saltG: 6.5 }

sukiya-kimchi-beef-bowl:
  brand: すき家
  ja: キムチ牛丼
  reading: きむちぎゅうどん
  en: Kimchi beef bowl
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 494, proteinG: 16.4, fatG: 16.4, carbG: 70.7, saltG: 3.4 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 725, proteinG: 23.3, fatG: 23.8, carbG: 104.8, saltG: 4.2 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 782, proteinG: 28.2, fatG: 33.8, carbG: 91.5, saltG: 4.5 }
    - ja: 大盛
      en: Large
      figures: { kcal: 938, proteinG: 30, fatG: 31.1, carbG: 135.1, saltG: 4.8 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1130, proteinG: 39.4, fatG: 46, carbG: 139.9, saltG: 6 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1395, proteinG: 52.4, fatG: 66.7, carbG: 146.6, saltG: 7.4 }

sukiya-beef-bowl-with-daikon-and-ponzu:
  brand: すき家
  ja: おろしポン酢牛丼
  reading: おろしぽんずぎゅうどん
  en: Beef bowl with daikon and ponzu
  source: https://github.com/nolanogata/fitnesstracker
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 487, proteinG: 15.8, fatG: 16.1, carbG: 69.6, saltG: 2.8 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 718, proteinG: 22.6, fatG: 23.5, carbG: 103.7, saltG: 3.5 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 775, proteinG: 27.5, fatG: 33.5, carbG: 90.4, saltG: 3.9 }
    - ja: 大盛
      en: Large
      figures: { kcal: 931, proteinG: 29.3, fatG: 30.8, carbG: 134, saltG: 4.2 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1123, proteinG: 38.7, fatG: 45.7, carbG: 138.8, saltG: 5.3 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1388, proteinG: 51.7, fatG: 66.4, carbG: 145.5, saltG: 6.8 }

sukiya-beef-bowl-with-takana-and-mentaiko-mayo:
  brand: すき家
  ja: 高菜明太マヨ牛丼
  reading: たかなめんたいまよぎゅうどん
  en: Beef bowl with takana and mentaiko mayo
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 564, proteinG: 16.4, fatG: 24.1, carbG: 70, saltG: 4.1 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 795, proteinG: 23.3, fatG: 31.5, carbG: 104.1, saltG: 4.9 }
    - ja: 中盛
      en: Medium
      figures: { kcal: 852, proteinG: 28.2, fatG: 41.5, carbG: 90.8, saltG: 5.3 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1008, proteinG: 30, fatG: 38.8, carbG: 134.4, saltG: 5.6 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1200, proteinG: 39.4, fatG: 53.7, carbG: 139.2, saltG: 6.7 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1465, proteinG: 52.4, fatG: 74.4, carbG: 145.9, saltG: 8.1 }

sukiya-gyudon-light:
  brand: すき家
  ja: 牛丼ライト
  reading: ぎゅうどんらいと
  en: Gyudon Light
  source: https://github.com/nolanogata/fitnesstracker
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 311, proteinG: 18.5, fatG: 19.9, carbG: 14.7, saltG: 1.8 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 399, proteinG: 22.8, fatG: 26.8, carbG: 16.7, saltG: 2.2 }
    - ja: 大盛
      en: Large
      figures: { kcal: 487, proteinG: 27.1, fatG: 33.6, carbG: 18.8, saltG: 2.7 }

sukiya-minced-tuna-bowl:
  brand: すき家
  ja: まぐろたたき丼
  reading: まぐろたたきどん
  en: Minced tuna bowl
  source: https://github.com/nolanogata/fitnesstracker
  asOf: 2026-07
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 580, proteinG: 27.6, fatG: 9.6, carbG: 95, saltG: 1.4 }
    - ja: 大盛
      en: Large
      figures: { kcal: 705, proteinG: 29.7, fatG: 10, carbG: 123.3, saltG: 1.6 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 864, proteinG: 49.5, fatG: 18, carbG: 124, saltG: 2.2 }

sukiya-eel-bowl:
  brand: すき家
  ja: うな丼
  reading: うなどん
  en: Eel bowl
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 662, proteinG: 22.8, fatG: 18.7, carbG: 100.2, saltG: 2.2 }
    - ja: 大盛
      en: Large
      figures: { kcal: 791, proteinG: 24.9, fatG: 19.1, carbG: 129.4, saltG: 2.5 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1028, proteinG: 40.6, fatG: 36.4, carbG: 134.1, saltG: 3.7 }

sukiya-curry:
  brand: すき家
  ja: カレー
  en: Curry
  source: https://images.zensho.co.jp/materials/sukiya/allergen/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: ミニ
      en: Mini
      figures: { kcal: 390, proteinG: 7.5, fatG: 8.1, carbG: 72, saltG: 2 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 653, proteinG: 12.8, fatG: 15.7, carbG: 115.2, saltG: 3.6 }
    - ja: 大盛
      en: Large
      figures: { kcal: 967, proteinG: 19, fatG: 23.5, carbG: 170.3, saltG: 5.2 }
    - ja: メガ
      en: Mega
      figures: { kcal: 1311, proteinG: 25.6, fatG: 31.4, carbG: 231.8, saltG: 7.7 }

matsuya-gyumeshi-beef-bowl:
  brand: 松屋
  ja: 牛めし
  reading: ぎゅうめし
  en: Gyumeshi beef bowl
  also: [牛丼, ぎゅうどん, 牛飯, gyudon, gyumeshi, beef bowl]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 507, proteinG: 13.1, fatG: 22.8, carbG: 59.6, saltG: 2.6 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 687, proteinG: 17.1, fatG: 28.9, carbG: 85.5, saltG: 3 }
    - ja: あたま大盛
      en: Extra topping
      figures: { kcal: 765, proteinG: 19.8, fatG: 35.6, carbG: 87.2, saltG: 3.5 }
    - ja: 大盛
      en: Large
      figures: { kcal: 933, proteinG: 22.3, fatG: 35.9, carbG: 124.3, saltG: 3.5 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1237, proteinG: 31, fatG: 56.3, carbG: 145.1, saltG: 4.5 }

matsuya-cheese-gyumeshi:
  brand: 松屋
  ja: チーズ牛めし
  reading: ちーずぎゅうめし
  en: Cheese gyumeshi
  also: [チーズ牛丼]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 667, proteinG: 21.3, fatG: 36.1, carbG: 61.2, saltG: 3.5 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 846, proteinG: 25.3, fatG: 42.3, carbG: 87.1, saltG: 3.9 }
    - ja: あたま大盛
      en: Extra topping
      figures: { kcal: 924, proteinG: 28, fatG: 49, carbG: 88.8, saltG: 4.4 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1092, proteinG: 30.5, fatG: 49.3, carbG: 125.9, saltG: 4.4 }
    - ja: 特盛
      en: Extra large
      figures: { kcal: 1397, proteinG: 39.2, fatG: 69.7, carbG: 146.7, saltG: 5.4 }

matsuya-beef-bibim-bowl:
  brand: 松屋
  ja: 牛ビビン丼
  reading: ぎゅうびびんどん
  en: Beef bibim bowl
  also: [ビビン丼, びびんどん]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 677, proteinG: 21.4, fatG: 31.5, carbG: 73.4, saltG: 6 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 851, proteinG: 25.1, fatG: 37.6, carbG: 98.3, saltG: 6.2 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1092, proteinG: 29.9, fatG: 44.6, carbG: 136.1, saltG: 6.4 }

matsuya-grilled-beef-set-meal:
  brand: 松屋
  ja: 牛焼肉定食
  reading: ぎゅうやきにくていしょく
  en: Grilled beef set meal
  also: [焼肉定食]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 806, proteinG: 23.3, fatG: 41.3, carbG: 86.5, saltG: 2.3 }

matsuya-kalbi-set-meal:
  brand: 松屋
  ja: カルビ焼肉定食
  reading: かるびやきにくていしょく
  en: Kalbi set meal
  also: [カルビ定食]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260324_nutritional_matsuya.pdf
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 918, proteinG: 25, fatG: 46, carbG: 92.2, saltG: 3.2 }

matsuya-original-beef-curry:
  brand: 松屋
  ja: 創業ビーフカレー
  reading: そうぎょうびーふかれー
  en: Original beef curry
  also: [カレー, ビーフカレー]
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 769, proteinG: 17.9, fatG: 28.8, carbG: 102.8, saltG: 4.8 }

matsuya-sausage-and-egg-set-meal:
  brand: 松屋
  ja: ソーセージエッグ定食
  reading: そーせーじえっぐていしょく
  en: Sausage and egg set meal
  source: https://www.matsuyafoods.co.jp/matsuya/pdf/260519_nutritional_matsuya.pdf
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 564, proteinG: 17.5, fatG: 14.1, carbG: 86.6, saltG: 3.1 }

nakau-chicken-and-egg-bowl:
  brand: なか卯
  ja: 親子丼
  reading: おやこどん
  en: Chicken and egg bowl
  also: [oyakodon]
  source: https://images.zensho.co.jp/materials/nakau/allergen/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 535, proteinG: 28.6, fatG: 17.3, carbG: 64.8, saltG: 2.2 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 673, proteinG: 31.5, fatG: 17.8, carbG: 99.7, saltG: 3.1 }
    - ja: 大盛
      en: Large
      figures: { kcal: 812, proteinG: 33.5, fatG: 18.2, carbG: 127.1, saltG: 3.1 }

nakau-pork-cutlet-bowl:
  brand: なか卯
  ja: カツ丼
  reading: かつどん
  en: Pork cutlet bowl
  also: [katsudon]
  source: https://images.zensho.co.jp/materials/nakau/allergen/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: 小盛
      en: Small
      figures: { kcal: 850, proteinG: 29.8, fatG: 40.4, carbG: 87.9, saltG: 2.5 }
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 991, proteinG: 32.8, fatG: 40.9, carbG: 123.8, saltG: 3.7 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1130, proteinG: 34.9, fatG: 41.3, carbG: 151.2, saltG: 3.7 }

nakau-haikara-udon:
  brand: なか卯
  ja: はいからうどん
  en: Haikara udon
  also: [うどん]
  source: https://images.zensho.co.jp/materials/nakau/allergen/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: 小
      en: Small
      figures: { kcal: 179, proteinG: 4.4, fatG: 3.2, carbG: 32.9, saltG: 4.5 }
    - ja: 並
      en: Regular
      usual: true
      figures: { kcal: 321, proteinG: 7.1, fatG: 6.4, carbG: 58.6, saltG: 4.6 }
    - ja: 大
      en: Large
      figures: { kcal: 429, proteinG: 9.5, fatG: 6.8, carbG: 82.4, saltG: 4.7 }

matsunoya-pork-loin-cutlet-set-meal:
  brand: 松のや
  ja: ロースかつ定食
  reading: ろーすかつていしょく
  en: Pork loin cutlet set meal
  also: [とんかつ定食]
  source: https://www.matsuyafoods.co.jp/matsunoya/menu/teishoku/tei_rosu_hp_260506.html
  asOf: 2026-08
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 830, proteinG: 26.8, fatG: 31.8, carbG: 113.4, saltG: 2.5 }

matsunoya-pork-loin-cutlet-bowl:
  brand: 松のや
  ja: ロースかつ丼
  reading: ろーすかつどん
  en: Pork loin cutlet bowl
  also: [かつ丼, katsudon]
  source: https://www.matsuyafoods.co.jp/matsunoya/menu/donburi/don_rosu_hp_260506.html
  asOf: 2026-08
  portions:
    - ja: 並盛
      en: Regular
      usual: true
      figures: { kcal: 1011, proteinG: 39.8, fatG: 41.4, carbG: 120.2, saltG: 5.5 }
    - ja: 大盛
      en: Large
      figures: { kcal: 1190, proteinG: 43.3, fatG: 41.7, carbG: 161.3, saltG: 6.9 }

tenya-tendon-takeaway:
  brand: 天丼てんや
  ja: 天丼弁当
  reading: てんどんべんとう
  en: Tendon (takeaway)
  also: [天丼, てんどん, tendon]
  menuName: てんやの天丼弁当
  source: https://www.tenya.co.jp/pdf/allergen.pdf
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 698, proteinG: 18.7, fatG: 20.9, carbG: 112.1, saltG: 3.3 }

coco-pork-curry:
  brand: CoCo壱番屋
  ja: ポークカレー
  en: Pork curry
  also: [カレー, curry]
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 701, proteinG: 11, fatG: 18.3, carbG: 126.9, saltG: 3.4 }

coco-beef-curry:
  brand: CoCo壱番屋
  ja: ビーフカレー
  en: Beef curry
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 823, proteinG: 17.3, fatG: 29.6, carbG: 125.8, saltG: 3.1 }

coco-pork-cutlet-curry:
  brand: CoCo壱番屋
  ja: ロースカツカレー
  en: Pork cutlet curry
  also: [カツカレー, katsu curry]
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 1116, proteinG: 27.1, fatG: 48.7, carbG: 149.3, saltG: 4.3 }

coco-chicken-cutlet-curry:
  brand: CoCo壱番屋
  ja: チキンカツカレー
  en: Chicken cutlet curry
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 1115, proteinG: 32.3, fatG: 43.7, carbG: 151.6, saltG: 4.8 }

coco-crispy-chicken-curry:
  brand: CoCo壱番屋
  ja: パリパリチキンカレー
  en: Crispy chicken curry
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 995, proteinG: 29.2, fatG: 36.4, carbG: 139.1, saltG: 4.8 }

coco-cheese-curry:
  brand: CoCo壱番屋
  ja: チーズカレー
  en: Cheese curry
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 896, proteinG: 23.9, fatG: 34.1, carbG: 128.3, saltG: 4.4 }

coco-vegetable-curry:
  brand: CoCo壱番屋
  ja: やさいカレー
  en: Vegetable curry
  also: [野菜カレー]
  source: https://www.ichibanya.co.jp/menu/pdf/nutrition.pdf
  asOf: 2026-06
  portions:
    - ja: ライス普通
      en: Regular rice
      usual: true
      figures: { kcal: 783, proteinG: 12.8, fatG: 20.1, carbG: 142.4, saltG: 3.5 }

hotto-motto-nori-bento:
  brand: ほっともっと
  ja: のり弁当
  reading: のりべんとう
  en: Nori bento
  also: [のり弁, のりべん]
  source: https://www.hottomotto.com/menu_list/view/13/971
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 774, proteinG: 22.8, fatG: 23.6, carbG: 117.6, saltG: 4.3 }

hotto-motto-karaage-bento-4-pieces:
  brand: ほっともっと
  ja: から揚弁当（4コ入り）
  reading: からあげべんとう
  en: Karaage bento (4 pieces)
  also: [唐揚げ弁当, から揚げ弁当]
  menuName: 4コ入り から揚弁当
  source: https://www.hottomotto.com/menu_list/view/13/1255
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 702, proteinG: 30.2, fatG: 19.5, carbG: 101.5, saltG: 3 }

hotto-motto-chicken-nanban-bento:
  brand: ほっともっと
  ja: チキン南蛮弁当
  reading: ちきんなんばんべんとう
  en: Chicken nanban bento
  source: https://www.hottomotto.com/menu_list/view/13/1259
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 885, proteinG: 26.9, fatG: 34.4, carbG: 118.7, saltG: 3.4 }

hotto-motto-ginger-pork-bento:
  brand: ほっともっと
  ja: しょうが焼き弁当
  reading: しょうがやきべんとう
  en: Ginger pork bento
  also: [生姜焼き弁当]
  source: https://www.hottomotto.com/menu_list/view/13/1264
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 701, proteinG: 23.7, fatG: 23.9, carbG: 101.9, saltG: 3.2 }

hotto-motto-pork-and-vegetable-stir-fry-bento:
  brand: ほっともっと
  ja: 肉野菜炒め弁当
  reading: にくやさいいためべんとう
  en: Pork and vegetable stir-fry bento
  source: https://www.hottomotto.com/menu_list/view/13/1278
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 617, proteinG: 22.2, fatG: 16.9, carbG: 99.3, saltG: 4.3 }

yayoiken-chicken-nanban-set-meal:
  brand: やよい軒
  ja: チキン南蛮定食
  reading: ちきんなんばんていしょく
  en: Chicken nanban set meal
  source: https://www.yayoiken.com/menu_list/view/13/421
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 1038, proteinG: 29.5, fatG: 57, carbG: 104.5, saltG: 5.9 }

yayoiken-ginger-pork-set-meal:
  brand: やよい軒
  ja: しょうが焼定食
  reading: しょうがやきていしょく
  en: Ginger pork set meal
  also: [生姜焼き定食]
  source: https://www.yayoiken.com/menu_list/view/13/379
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 717, proteinG: 26.2, fatG: 37.1, carbG: 72.9, saltG: 5 }

yayoiken-grilled-mackerel-set-meal:
  brand: やよい軒
  ja: サバの塩焼定食
  reading: さばのしおやきていしょく
  en: Grilled mackerel set meal
  also: [さばの塩焼き定食]
  source: https://www.yayoiken.com/menu_list/view/13/384
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 686, proteinG: 32.9, fatG: 35.1, carbG: 61.9, saltG: 3.8 }

yayoiken-karaage-set-meal:
  brand: やよい軒
  ja: から揚げ定食
  reading: からあげていしょく
  en: Karaage set meal
  also: [唐揚げ定食]
  source: https://www.yayoiken.com/menu_list/view/13/422
  asOf: 2025-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 844, proteinG: 39.7, fatG: 43.4, carbG: 78.6, saltG: 6.1 }

ootoya-chicken-and-vegetables-in-black-vinegar-sauce:
  brand: 大戸屋
  ja: 鶏と野菜の黒酢あん
  reading: とりとやさいのくろずあん
  en: Chicken and vegetables in black vinegar sauce
  source: https://www.ootoya.com/menu_list/info/nutrition/27378
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 952, proteinG: 27.5, fatG: 33.5, carbG: 135.3, saltG: 4.8 }

ootoya-lunch:
  brand: 大戸屋
  ja: 大戸屋ランチ
  reading: おおとやらんち
  en: Ootoya Lunch
  source: https://www.ootoya.com/menu_list/info/nutrition/27378
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 908, proteinG: 26.4, fatG: 35.2, carbG: 117.7, saltG: 4.2 }
