# Noodle and sushi chains, family restaurants and izakaya.

saizeriya-milano-doria:
  brand: サイゼリヤ
  ja: ミラノ風ドリア
  reading: みらのふうどりあ
  en: Milano doria
  also: [ドリア, ミラノドリア, doria]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 521, proteinG: null, fatG: null, carbG: null, saltG: 2.5 }

saizeriya-spicy-chicken-wings:
  brand: サイゼリヤ
  ja: 辛味チキン
  reading: からみちきん
  en: Spicy chicken wings
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 295, proteinG: null, fatG: null, carbG: null, saltG: 1.8 }

saizeriya-shrimp-salad:
  brand: サイゼリヤ
  ja: 小エビのサラダ
  reading: こえびのさらだ
  en: Shrimp salad
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 192, proteinG: null, fatG: null, carbG: null, saltG: 1.5 }

saizeriya-baked-escargots:
  brand: サイゼリヤ
  ja: エスカルゴのオーブン焼き
  reading: えすかるごのおーぶんやき
  en: Baked escargots
  also: [エスカルゴ, escargots]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 220, proteinG: null, fatG: null, carbG: null, saltG: 1.3 }

saizeriya-spaghetti-bolognese:
  brand: サイゼリヤ
  ja: ミートソースボロニア風
  reading: みーとそーすぼろにあふう
  en: Spaghetti Bolognese
  also: [ミートソース]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 604, proteinG: null, fatG: null, carbG: null, saltG: 3.6 }

saizeriya-carbonara:
  brand: サイゼリヤ
  ja: カルボナーラ
  en: Carbonara
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 799, proteinG: null, fatG: null, carbG: null, saltG: 3.1 }

saizeriya-peperoncino:
  brand: サイゼリヤ
  ja: ペペロンチーノ
  en: Peperoncino
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 582, proteinG: null, fatG: null, carbG: null, saltG: 1.9 }

saizeriya-chicken-diavola:
  brand: サイゼリヤ
  ja: 若鶏のディアボラ風
  reading: わかどりのでぃあぼらふう
  en: Chicken diavola
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 673, proteinG: null, fatG: null, carbG: null, saltG: 2.8 }

saizeriya-hamburg-steak:
  brand: サイゼリヤ
  ja: ハンバーグステーキ
  en: Hamburg steak
  also: [ハンバーグ]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 571, proteinG: null, fatG: null, carbG: null, saltG: 2.5 }

saizeriya-warm-green-pea-salad:
  brand: サイゼリヤ
  ja: 柔らか青豆の温サラダ
  reading: やわらかあおまめのおんさらだ
  en: Warm green pea salad
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 216, proteinG: null, fatG: null, carbG: null, saltG: 1.4 }

saizeriya-petit-focaccia:
  brand: サイゼリヤ
  ja: プチフォッカ
  en: Petit focaccia
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 214, proteinG: null, fatG: null, carbG: null, saltG: 0.8 }

saizeriya-italian-pudding:
  brand: サイゼリヤ
  ja: イタリアンプリン
  en: Italian pudding
  also: [プリン]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 216, proteinG: null, fatG: null, carbG: null, saltG: 0.1 }

saizeriya-tiramisu-classico:
  brand: サイゼリヤ
  ja: ティラミス クラシコ
  en: Tiramisu classico
  also: [ティラミス]
  source: https://github.com/ryohidaka/saizeriya-menus
  asOf: 2026-03
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 229, proteinG: null, fatG: null, carbG: null, saltG: 0.1 }

marugame-kamaage-udon:
  brand: 丸亀製麺
  ja: 釜揚げうどん
  reading: かまあげうどん
  en: Kamaage udon
  source: https://jp.marugame.com/menu/udon/kamaage/
  asOf: 2026-07
  portions:
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 338, proteinG: 10.4, fatG: 1.5, carbG: 70.7, saltG: 5 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 501, proteinG: 15.3, fatG: 2.3, carbG: 104.8, saltG: 7 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 663, proteinG: 20.2, fatG: 3, carbG: 138.8, saltG: 8.9 }

marugame-kake-udon:
  brand: 丸亀製麺
  ja: かけうどん
  en: Kake udon
  also: [うどん, udon]
  source: https://jp.marugame.com/menu/udon/kake/
  asOf: 2026-07
  portions:
    - ja: 温 小
      en: Small (hot)
      figures: { kcal: 214, proteinG: 6.8, fatG: 0.9, carbG: 44.6, saltG: 3.9 }
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 299, proteinG: 9.5, fatG: 1.3, carbG: 62.3, saltG: 5.7 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 445, proteinG: 14, fatG: 1.9, carbG: 92.6, saltG: 7.9 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 586, proteinG: 18.3, fatG: 2.5, carbG: 122.3, saltG: 9.3 }

marugame-bukkake-udon:
  brand: 丸亀製麺
  ja: ぶっかけうどん
  en: Bukkake udon
  source: https://jp.marugame.com/menu/udon/bukkake/
  asOf: 2026-07
  portions:
    - ja: 温 小
      en: Small (hot)
      figures: { kcal: 217, proteinG: 6.6, fatG: 0.9, carbG: 45.5, saltG: 2.9 }
    - ja: 冷 小
      en: Small (cold)
      figures: { kcal: 220, proteinG: 6.7, fatG: 0.9, carbG: 46.1, saltG: 3.2 }
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 301, proteinG: 9.1, fatG: 1.3, carbG: 63, saltG: 4 }
    - ja: 冷 並
      en: Regular (cold)
      figures: { kcal: 305, proteinG: 9.3, fatG: 1.3, carbG: 63.8, saltG: 4.4 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 445, proteinG: 13.4, fatG: 1.9, carbG: 93.1, saltG: 5.3 }
    - ja: 冷 大
      en: Large (cold)
      figures: { kcal: 450, proteinG: 13.6, fatG: 1.9, carbG: 94.2, saltG: 5.8 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 588, proteinG: 17.7, fatG: 2.5, carbG: 123.3, saltG: 6.7 }
    - ja: 冷 得
      en: Extra large (cold)
      figures: { kcal: 594, proteinG: 17.9, fatG: 2.5, carbG: 124.6, saltG: 7.3 }

marugame-kamatama-udon:
  brand: 丸亀製麺
  ja: 釜玉うどん
  reading: かまたまうどん
  en: Kamatama udon
  source: https://jp.marugame.com/menu/udon/kamatama/
  asOf: 2026-07
  portions:
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 367, proteinG: 15.3, fatG: 7, carbG: 60.7, saltG: 1.9 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 511, proteinG: 19.6, fatG: 7.6, carbG: 91, saltG: 2.8 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 734, proteinG: 30.7, fatG: 13.9, carbG: 121.4, saltG: 3.8 }

marugame-mentaiko-kamatama-udon:
  brand: 丸亀製麺
  ja: 明太釜玉うどん
  reading: めんたいかまたまうどん
  en: Mentaiko kamatama udon
  source: https://jp.marugame.com/menu/udon/mentaikamatama/
  asOf: 2026-07
  portions:
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 391, proteinG: 17.4, fatG: 7.4, carbG: 62.8, saltG: 3.1 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 535, proteinG: 21.7, fatG: 8, carbG: 93.1, saltG: 4 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 783, proteinG: 34.8, fatG: 14.8, carbG: 125.6, saltG: 6.3 }

marugame-zaru-udon:
  brand: 丸亀製麺
  ja: ざるうどん
  en: Zaru udon
  source: https://jp.marugame.com/menu/udon/zaru/
  asOf: 2026-07
  portions:
    - ja: 冷 並
      en: Regular (cold)
      usual: true
      figures: { kcal: 305, proteinG: 9.3, fatG: 1.3, carbG: 63.8, saltG: 4.4 }
    - ja: 冷 大
      en: Large (cold)
      figures: { kcal: 450, proteinG: 13.6, fatG: 1.9, carbG: 94.2, saltG: 5.8 }
    - ja: 冷 得
      en: Extra large (cold)
      figures: { kcal: 594, proteinG: 17.9, fatG: 2.5, carbG: 124.6, saltG: 7.3 }

marugame-kitsune-udon:
  brand: 丸亀製麺
  ja: きつねうどん
  en: Kitsune udon
  source: https://jp.marugame.com/menu/udon/kitune/
  asOf: 2026-07
  portions:
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 434, proteinG: 15.4, fatG: 9.6, carbG: 71.2, saltG: 6.2 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 579, proteinG: 19.9, fatG: 10.2, carbG: 101.5, saltG: 8.3 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 855, proteinG: 30, fatG: 19.2, carbG: 140.1, saltG: 10.3 }

marugame-curry-udon:
  brand: 丸亀製麺
  ja: カレーうどん
  en: Curry udon
  source: https://jp.marugame.com/menu/udon/curry/
  asOf: 2026-07
  portions:
    - ja: 温 並
      en: Regular (hot)
      usual: true
      figures: { kcal: 620, proteinG: 17.9, fatG: 23.2, carbG: 84.8, saltG: 5.9 }
    - ja: 温 大
      en: Large (hot)
      figures: { kcal: 873, proteinG: 25.2, fatG: 31.1, carbG: 122.6, saltG: 8.1 }
    - ja: 温 得
      en: Extra large (hot)
      figures: { kcal: 1068, proteinG: 30.9, fatG: 35.4, carbG: 156, saltG: 9.6 }

marugame-chicken-tempura:
  brand: 丸亀製麺
  ja: かしわ天
  reading: かしわてん
  en: Chicken tempura
  also: [とり天]
  source: https://jp.marugame.com/menu/tempura/kashiwa/
  asOf: 2026-07
  portions:
    - ja: 1個
      en: 1 piece
      usual: true
      figures: { kcal: 143, proteinG: 12.4, fatG: 7.6, carbG: 6.2, saltG: 0.4 }

marugame-vegetable-kakiage:
  brand: 丸亀製麺
  ja: 野菜のかき揚げ
  reading: やさいのかきあげ
  en: Vegetable kakiage
  also: [かき揚げ, 野菜かき揚げ]
  source: https://jp.marugame.com/menu/tempura/yasaikakiage/
  asOf: 2026-07
  portions:
    - ja: 1個
      en: 1 piece
      usual: true
      figures: { kcal: 490, proteinG: 4.7, fatG: 36.3, carbG: 36.2, saltG: 0 }

marugame-shrimp-tempura:
  brand: 丸亀製麺
  ja: えび天
  reading: えびてん
  en: Shrimp tempura
  source: https://jp.marugame.com/menu/tempura/ebi/
  asOf: 2026-07
  portions:
    - ja: 1個
      en: 1 piece
      usual: true
      figures: { kcal: 110, proteinG: 2.8, fatG: 7.5, carbG: 8, saltG: 0.4 }

hanamaru-kake-udon:
  brand: はなまるうどん
  ja: かけうどん
  en: Kake udon
  menuName: かけ
  source: https://www.hanamaruudon.com/assets/pdf/allergy.pdf
  asOf: 2026-06
  portions:
    - ja: 小
      en: Small
      usual: true
      figures: { kcal: 292, proteinG: 6.1, fatG: 0.9, carbG: 65.4, saltG: 5.2 }
    - ja: 中
      en: Medium
      figures: { kcal: 573, proteinG: 10.9, fatG: 1.7, carbG: 129.2, saltG: 6.8 }
    - ja: 大
      en: Large
      figures: { kcal: 856, proteinG: 16, fatG: 2.5, carbG: 193.3, saltG: 9 }

hanamaru-bukkake-udon-with-onsen-egg:
  brand: はなまるうどん
  ja: 温玉ぶっかけ
  reading: おんたまぶっかけ
  en: Bukkake udon with onsen egg
  also: [温玉ぶっかけうどん]
  source: https://www.hanamaruudon.com/assets/pdf/allergy.pdf
  asOf: 2026-06
  portions:
    - ja: 小
      en: Small
      usual: true
      figures: { kcal: 380, proteinG: 11.7, fatG: 6, carbG: 69.1, saltG: 3.8 }
    - ja: 中
      en: Medium
      figures: { kcal: 669, proteinG: 16.8, fatG: 6.8, carbG: 134.5, saltG: 6 }
    - ja: 大
      en: Large
      figures: { kcal: 1033, proteinG: 28, fatG: 12.8, carbG: 200.1, saltG: 8.5 }

ringer-hut-nagasaki-champon:
  brand: リンガーハット
  ja: 長崎ちゃんぽん
  reading: ながさきちゃんぽん
  en: Nagasaki champon
  also: [ちゃんぽん, champon]
  source: https://www.ringerhut.jp/quality/allergy-nutrition_value/
  asOf: 2026-07
  portions:
    - ja: 麺少なめ
      en: Fewer noodles
      figures: { kcal: 465, proteinG: 18.9, fatG: 24, carbG: 49.7, saltG: 7.2 }
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 611, proteinG: 24.3, fatG: 24.7, carbG: 81.8, saltG: 7.4 }
    - ja: 麺増量1.5倍
      en: 1.5 × noodles
      figures: { kcal: 797, proteinG: 31.8, fatG: 28.3, carbG: 115.1, saltG: 11.8 }
    - ja: 麺増量2倍
      en: Double noodles
      figures: { kcal: 943, proteinG: 37.2, fatG: 28.9, carbG: 147.2, saltG: 12 }

ringer-hut-champon-with-extra-vegetables:
  brand: リンガーハット
  ja: 野菜たっぷりちゃんぽん
  reading: やさいたっぷりちゃんぽん
  en: Champon with extra vegetables
  source: https://www.ringerhut.jp/quality/allergy-nutrition_value/
  asOf: 2026-07
  portions:
    - ja: 麺少なめ
      en: Fewer noodles
      figures: { kcal: 613, proteinG: 23.1, fatG: 35, carbG: 59.9, saltG: 9.1 }
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 759, proteinG: 28.4, fatG: 35.7, carbG: 92, saltG: 9.3 }
    - ja: 麺増量1.5倍
      en: 1.5 × noodles
      figures: { kcal: 946, proteinG: 36, fatG: 39.4, carbG: 125.3, saltG: 13.8 }
    - ja: 麺増量2倍
      en: Double noodles
      figures: { kcal: 1093, proteinG: 41.4, fatG: 40.1, carbG: 157.4, saltG: 14 }

ringer-hut-nagasaki-sara-udon:
  brand: リンガーハット
  ja: 長崎皿うどん
  reading: ながさきさらうどん
  en: Nagasaki sara udon
  also: [皿うどん]
  source: https://www.ringerhut.jp/quality/allergy-nutrition_value/
  asOf: 2026-07
  portions:
    - ja: 麺少なめ
      en: Fewer noodles
      figures: { kcal: 549, proteinG: 15.4, fatG: 27.9, carbG: 62.7, saltG: 7.5 }
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 728, proteinG: 18.2, fatG: 37.3, carbG: 83.6, saltG: 7.5 }
    - ja: 麺増量2倍
      en: Double noodles
      figures: { kcal: 1146, proteinG: 24.8, fatG: 56.7, carbG: 137.6, saltG: 10.2 }

ippudo-shiromaru-classic:
  brand: 一風堂
  ja: 白丸元味
  reading: しろまるもとあじ
  en: Shiromaru Classic
  also: [白丸]
  keywords: [ラーメン, ramen]
  source: https://storage.googleapis.com/studio-design-asset-files/projects/JpOL0L4xOQ/s-1x1_da3e772d-ae83-43cb-84d8-c867ddfe2fc7.pdf
  asOf: 2025-10
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 659, proteinG: null, fatG: null, carbG: null, saltG: null }

ippudo-akamaru-modern:
  brand: 一風堂
  ja: 赤丸新味
  reading: あかまるしんあじ
  en: Akamaru Modern
  also: [赤丸]
  keywords: [ラーメン, ramen]
  source: https://storage.googleapis.com/studio-design-asset-files/projects/JpOL0L4xOQ/s-1x1_da3e772d-ae83-43cb-84d8-c867ddfe2fc7.pdf
  asOf: 2025-10
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 914, proteinG: null, fatG: null, carbG: null, saltG: null }

sushiro-salmon-nigiri:
  brand: スシロー
  ja: サーモン
  en: Salmon nigiri
  keywords: [寿司, sushi]
  source: https://www.akindo-sushiro.co.jp/menu/menu_detail/?s_id=1
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 91, proteinG: null, fatG: null, carbG: null, saltG: null }

sushiro-yellowtail-nigiri:
  brand: スシロー
  ja: 活〆はまち
  reading: かつじめはまち
  en: Yellowtail nigiri
  also: [はまち]
  keywords: [寿司, sushi]
  source: https://www.akindo-sushiro.co.jp/menu/menu_detail/?s_id=1
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 99, proteinG: null, fatG: null, carbG: null, saltG: null }

sushiro-shrimp-nigiri:
  brand: スシロー
  ja: えび
  en: Shrimp nigiri
  keywords: [寿司, sushi]
  source: https://www.akindo-sushiro.co.jp/menu/menu_detail/?s_id=1
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 72, proteinG: null, fatG: null, carbG: null, saltG: null }

kura-aged-tuna-nigiri:
  brand: くら寿司
  ja: 熟成まぐろ
  reading: じゅくせいまぐろ
  en: Aged tuna nigiri
  also: [まぐろ]
  source: https://www.kurasushi.co.jp/menu/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 82, proteinG: null, fatG: null, carbG: null, saltG: null }

kura-salmon-nigiri:
  brand: くら寿司
  ja: サーモン
  en: Salmon nigiri
  source: https://www.kurasushi.co.jp/menu/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 93, proteinG: null, fatG: null, carbG: null, saltG: null }

kura-shrimp-and-avocado-nigiri:
  brand: くら寿司
  ja: えびアボカド
  en: Shrimp and avocado nigiri
  source: https://www.kurasushi.co.jp/menu/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 118, proteinG: null, fatG: null, carbG: null, saltG: null }

gusto-cheese-in-hamburg-steak:
  brand: ガスト
  ja: チーズINハンバーグ
  en: Cheese-in hamburg steak
  also: [チーズインハンバーグ, チーズハンバーグ]
  source: https://www.skylark.co.jp/gusto/menu/menu_detail.html?mid=160_29613
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 604, proteinG: null, fatG: null, carbG: null, saltG: null }

bikkuri-donkey-regular-burg-dish:
  brand: びっくりドンキー
  ja: レギュラーハンバーグディッシュ
  en: Regular Burg Dish
  also: [レギュラーバーグディッシュ, ハンバーグ]
  source: https://www.bikkuri-donkey.com/control-panel/uploads/2026/06/2026_0610_nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: S
      en: S
      usual: true
      figures: { kcal: 723, proteinG: 26.1, fatG: 26.9, carbG: 91.1, saltG: 2.3 }
    - ja: M
      en: M
      figures: { kcal: 814, proteinG: 33.3, fatG: 32.1, carbG: 94.9, saltG: 2.9 }
    - ja: L
      en: L
      figures: { kcal: 996, proteinG: 47.3, fatG: 42.3, carbG: 103.6, saltG: 4.3 }

bikkuri-donkey-cheese-burg-dish:
  brand: びっくりドンキー
  ja: チーズバーグディッシュ
  en: Cheese Burg Dish
  also: [チーズハンバーグ]
  source: https://www.bikkuri-donkey.com/control-panel/uploads/2026/06/2026_0610_nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: S
      en: S
      usual: true
      figures: { kcal: 863, proteinG: 34.5, fatG: 38.4, carbG: 91.8, saltG: 3.4 }
    - ja: M
      en: M
      figures: { kcal: 955, proteinG: 41.6, fatG: 43.7, carbG: 95.7, saltG: 3.9 }
    - ja: L
      en: L
      figures: { kcal: 1137, proteinG: 55.6, fatG: 53.8, carbG: 104.3, saltG: 5.3 }

torikizoku-kizoku-yaki-thigh-tare:
  brand: 鳥貴族
  ja: もも貴族焼（たれ）
  reading: ももきぞくやきたれ
  en: Kizoku-yaki thigh (tare)
  also: [もも貴族焼, 貴族焼, 貴族焼き]
  keywords: [焼き鳥]
  source: https://github.com/ryohidaka/torikizoku-menus
  asOf: 2024-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 231, proteinG: null, fatG: null, carbG: null, saltG: 1.9 }

torikizoku-kizoku-yaki-thigh-salt:
  brand: 鳥貴族
  ja: もも貴族焼（塩）
  reading: ももきぞくやきしお
  en: Kizoku-yaki thigh (salt)
  keywords: [焼き鳥]
  source: https://github.com/ryohidaka/torikizoku-menus
  asOf: 2024-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 208, proteinG: null, fatG: null, carbG: null, saltG: 1.8 }

torikizoku-kizoku-yaki-breast-salt:
  brand: 鳥貴族
  ja: むね貴族焼（塩）
  reading: むねきぞくやきしお
  en: Kizoku-yaki breast (salt)
  also: [むね貴族焼]
  keywords: [焼き鳥]
  source: https://github.com/ryohidaka/torikizoku-menus
  asOf: 2024-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 146, proteinG: null, fatG: null, carbG: null, saltG: 1.7 }

torikizoku-tsukune-with-cheese:
  brand: 鳥貴族
  ja: つくねチーズ焼
  reading: つくねちーずやき
  en: Tsukune with cheese
  source: https://github.com/ryohidaka/torikizoku-menus
  asOf: 2024-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 212, proteinG: null, fatG: null, carbG: null, saltG: 1.8 }

torikizoku-chicken-kamameshi:
  brand: 鳥貴族
  ja: とり釜飯
  reading: とりかまめし
  en: Chicken kamameshi
  also: [釜飯]
  source: https://github.com/ryohidaka/torikizoku-menus
  asOf: 2024-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 416, proteinG: null, fatG: null, carbG: null, saltG: 3.6 }
