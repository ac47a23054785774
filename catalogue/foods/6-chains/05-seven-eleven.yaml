# Seven-Eleven. Its table seldom says whether a figure is for the pack or a piece.

seven-salad-chicken-plain:
  brand: セブン-イレブン
  ja: サラダチキン（プレーン）
  en: Salad chicken (plain)
  also: [サラダチキン, salad chicken]
  menuName: 7プレミアム サラダチキン プレーン
  source: https://www.sej.co.jp/products/a/item/250701/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 114, proteinG: 24.1, fatG: null, carbG: 0, saltG: 1.1 }

seven-salad-chicken-herb:
  brand: セブン-イレブン
  ja: サラダチキン（ハーブ）
  en: Salad chicken (herb)
  menuName: 7プレミアム サラダチキン ハーブ
  source: https://www.sej.co.jp/products/a/item/250595/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 109, proteinG: 24, fatG: 1.4, carbG: 0, saltG: 1.3 }

seven-salad-chicken-smoked:
  brand: セブン-イレブン
  ja: サラダチキン（スモーク）
  en: Salad chicken (smoked)
  menuName: 7プレミアム サラダチキン スモーク
  source: https://www.sej.co.jp/products/a/item/250593/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 117, proteinG: 26, fatG: 1.3, carbG: 0, saltG: 1.9 }

seven-salad-chicken-bar:
  brand: セブン-イレブン
  ja: サラダチキンバー
  en: Salad chicken bar
  menuName: 7プレミアム サラダチキンバー
  source: https://www.sej.co.jp/products/a/item/251065/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 60, proteinG: 12.2, fatG: 1.2, carbG: 0, saltG: 0.8 }

seven-tuna-mayo-rice-ball:
  brand: セブン-イレブン
  ja: 手巻おにぎり ツナマヨネーズ
  reading: てまきおにぎりつなまよねーず
  en: Tuna mayo rice ball
  also: [ツナマヨ, ツナマヨおにぎり, おにぎり]
  keywords: [onigiri]
  source: https://www.sej.co.jp/products/a/item/041909/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 258, proteinG: 5.2, fatG: 10.6, carbG: 36.5, saltG: 1.2 }

seven-grilled-salmon-rice-ball:
  brand: セブン-イレブン
  ja: 直巻おむすび焼しゃけ
  reading: じかまきおむすびやきしゃけ
  en: Grilled salmon rice ball
  also: [鮭おにぎり, さけおにぎり, しゃけおにぎり]
  keywords: [onigiri]
  source: https://www.sej.co.jp/products/a/item/047626/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 179, proteinG: 4.7, fatG: 1.4, carbG: 37.9, saltG: 1 }

seven-mentaiko-rice-ball:
  brand: セブン-イレブン
  ja: 手巻おにぎり 具たっぷり辛子明太子
  reading: てまきおにぎりぐたっぷりからしめんたいこ
  en: Mentaiko rice ball
  also: [明太子おにぎり]
  keywords: [onigiri]
  source: https://www.sej.co.jp/products/a/item/041910/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 173, proteinG: 5.1, fatG: 0.8, carbG: 37.2, saltG: 1.5 }

seven-kelp-rice-ball:
  brand: セブン-イレブン
  ja: 手巻おにぎり 北海道産昆布
  reading: てまきおにぎりほっかいどうさんこんぶ
  en: Kelp rice ball
  also: [昆布おにぎり]
  keywords: [onigiri]
  source: https://www.sej.co.jp/products/a/item/041956/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 176, proteinG: 3.3, fatG: 1.4, carbG: 38.7, saltG: 1 }

seven-pickled-plum-rice-ball:
  brand: セブン-イレブン
  ja: 手巻おにぎり 熟成仕立て紀州南高梅
  reading: てまきおにぎりじゅくせいじたてきしゅうなんこううめ
  en: Pickled plum rice ball
  also: [梅おにぎり]
  keywords: [onigiri]
  source: https://www.sej.co.jp/products/a/item/041917/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 166, proteinG: 2.9, fatG: 0.8, carbG: 37.8, saltG: 1.6 }

seven-egg-sandwich:
  brand: セブン-イレブン
  ja: たまごサンド
  en: Egg sandwich
  also: [卵サンド, たまごサンドイッチ]
  source: https://www.sej.co.jp/products/a/item/052879/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 397, proteinG: 11.3, fatG: 28.6, carbG: 24, saltG: 1.2 }

seven-mixed-sandwich:
  brand: セブン-イレブン
  ja: ミックスサンド
  en: Mixed sandwich
  also: [サンドイッチ]
  source: https://www.sej.co.jp/products/a/item/052890/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 287, proteinG: 10.9, fatG: 14.1, carbG: 29.9, saltG: 1.3 }

seven-crisp-lettuce-sandwich:
  brand: セブン-イレブン
  ja: シャキシャキレタスサンド
  en: Crisp lettuce sandwich
  also: [レタスサンド]
  source: https://www.sej.co.jp/products/a/item/053098/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 269, proteinG: 10.3, fatG: 14.1, carbG: 26.2, saltG: 1.5 }

seven-ham-sandwich:
  brand: セブン-イレブン
  ja: ジューシーハムサンド
  en: Ham sandwich
  also: [ハムサンド]
  source: https://www.sej.co.jp/products/a/item/053583/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 355, proteinG: 12.2, fatG: 20.5, carbG: 31.2, saltG: 1.8 }

seven-high-protein-chicken-and-chili:
  brand: セブン-イレブン
  ja: たんぱく質が摂れるチキン&チリ
  reading: たんぱくしつがとれるちきんあんどちり
  en: High-protein chicken and chili
  source: https://www.sej.co.jp/products/a/item/053133/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 284, proteinG: 26.9, fatG: 9.2, carbG: 25.3, saltG: 2.7 }

seven-ham-and-cheese-burrito:
  brand: セブン-イレブン
  ja: ブリトーハム&チーズ
  en: Ham and cheese burrito
  also: [ブリトー]
  source: https://www.sej.co.jp/products/a/item/053053/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 271, proteinG: 15.7, fatG: 11.2, carbG: 27.3, saltG: 1.3 }

seven-steamed-pork-bun:
  brand: セブン-イレブン
  ja: ふんわり×ごろっと 肉まん
  reading: ふんわりごろっとにくまん
  en: Steamed pork bun
  also: [肉まん, にくまん, nikuman]
  source: https://www.sej.co.jp/products/a/item/150092/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 212, proteinG: 6.6, fatG: 6.4, carbG: 32.6, saltG: 0.7 }

seven-steamed-pizza-bun:
  brand: セブン-イレブン
  ja: もちふわ×とろ〜り ピザまん
  en: Steamed pizza bun
  also: [ピザまん]
  source: https://www.sej.co.jp/products/a/item/150129/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 194, proteinG: 6.8, fatG: 5.7, carbG: 29.6, saltG: 0.8 }

seven-steamed-red-bean-bun:
  brand: セブン-イレブン
  ja: もちふわ×つぶつぶ つぶあんまん
  en: Steamed red bean bun
  also: [あんまん]
  source: https://www.sej.co.jp/products/a/item/150582/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 210, proteinG: 5.7, fatG: 2, carbG: 43.4, saltG: 0.2 }

seven-spice-chicken:
  brand: セブン-イレブン
  ja: スパイスチキン
  en: Spice chicken
  source: https://www.sej.co.jp/products/a/item/150071/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 200, proteinG: 14.2, fatG: 11, carbG: 11.2, saltG: 1.3 }

seven-big-pork-frankfurter:
  brand: セブン-イレブン
  ja: BIGポークフランク
  en: Big pork frankfurter
  also: [フランクフルト]
  source: https://www.sej.co.jp/products/a/item/150471/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 288, proteinG: 10.5, fatG: 23.7, carbG: 8, saltG: 1.9 }

seven-beef-croquette:
  brand: セブン-イレブン
  ja: 北海道産じゃがいもの牛肉コロッケ
  reading: ほっかいどうさんじゃがいものぎゅうにくころっけ
  en: Beef croquette
  also: [コロッケ]
  source: https://www.sej.co.jp/products/a/item/150587/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 224, proteinG: 3.1, fatG: 15.5, carbG: 18.6, saltG: 0.6 }

seven-gold-hamburg-steak:
  brand: セブン-イレブン
  ja: 金のハンバーグ
  reading: きんのはんばーぐ
  en: Gold hamburg steak
  menuName: 7プレミアムゴールド金のハンバーグ
  source: https://www.sej.co.jp/products/a/item/101463/
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 388, proteinG: 18.1, fatG: 27, carbG: 19.4, saltG: 2.9 }

seven-oden-daikon:
  brand: セブン-イレブン
  ja: おでん 味しみ大根
  reading: おでんあじしみだいこん
  en: Oden daikon
  source: https://www.sej.co.jp/products/a/item/120037/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 8, proteinG: 0.3, fatG: 0.1, carbG: 2, saltG: 0.2 }

seven-oden-egg:
  brand: セブン-イレブン
  ja: おでん 味しみたまご
  reading: おでんあじしみたまご
  en: Oden egg
  source: https://www.sej.co.jp/products/a/item/120069/
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 77, proteinG: 6.7, fatG: 4.9, carbG: 1.4, saltG: 0.6 }

seven-cafe-latte-hot:
  brand: セブン-イレブン
  ja: セブンカフェ ホットカフェラテ
  en: Seven Café latte (hot)
  also: [カフェラテ, latte]
  menuName: 7カフェ ホットカフェラテ
  source: https://www.sej.co.jp/products/a/item/140481/
  asOf: 2026-05
  portions:
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 81, proteinG: 4.3, fatG: 4, carbG: 7, saltG: 0.13 }
    - ja: L
      en: L
      figures: { kcal: 122, proteinG: 6.3, fatG: 6.2, carbG: 10.3, saltG: 0.19 }

seven-cafe-latte-iced:
  brand: セブン-イレブン
  ja: セブンカフェ アイスカフェラテ
  en: Seven Café latte (iced)
  also: [アイスカフェラテ]
  menuName: 7カフェアイスカフェラテ
  source: https://www.sej.co.jp/products/a/item/140483/
  asOf: 2025-09
  portions:
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 71, proteinG: 3.6, fatG: 3.5, carbG: 6.2, saltG: 0.11 }
    - ja: L
      en: L
      figures: { kcal: 107, proteinG: 5.6, fatG: 5.4, carbG: 9.1, saltG: 0.17 }
