# Lawson, FamilyMart and Ministop. A figure may be for the pack or for a piece.

familymart-famichiki:
  brand: ファミリーマート
  ja: ファミチキ
  en: Famichiki
  also: [チキン, フライドチキン, fried chicken]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 251.7, proteinG: 12.7, fatG: 15.7, carbG: 14.8, saltG: 1.3 }

familymart-spicy-chicken:
  brand: ファミリーマート
  ja: スパイシーチキン
  en: Spicy chicken
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 207, proteinG: 9.5, fatG: 12.2, carbG: 14.7, saltG: 1.2 }

familymart-crispy-chicken-plain:
  brand: ファミリーマート
  ja: クリスピーチキン（プレーン）
  en: Crispy chicken (plain)
  also: [クリスピーチキン]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 183.1, proteinG: 12.2, fatG: 9.6, carbG: 11.9, saltG: 1.4 }

familymart-corn-dog:
  brand: ファミリーマート
  ja: アメリカンドッグ
  en: Corn dog
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 335, proteinG: 7, fatG: 18.1, carbG: 35.8, saltG: 1.8 }

familymart-jumbo-frankfurter:
  brand: ファミリーマート
  ja: ジャンボフランク
  en: Jumbo frankfurter
  also: [フランクフルト]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 256, proteinG: 11.5, fatG: 20.5, carbG: 6.4, saltG: 1.9 }

familymart-steamed-pork-bun:
  brand: ファミリーマート
  ja: じゅわっとジューシー本格肉まん
  reading: じゅわっとじゅーしーほんかくにくまん
  en: Steamed pork bun
  also: [肉まん, にくまん, nikuman]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 221, proteinG: 6.4, fatG: 8.2, carbG: 30.3, saltG: 0.9 }

familymart-steamed-pizza-bun:
  brand: ファミリーマート
  ja: のびーるチーズのコク旨ピザまん
  reading: のびーるちーずのこくうまぴざまん
  en: Steamed pizza bun
  also: [ピザまん]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 202, proteinG: 5.8, fatG: 6.7, carbG: 29.6, saltG: 0.9 }

familymart-tuna-mayo-rice-ball:
  brand: ファミリーマート
  ja: 手巻おにぎり シーチキンマヨネーズ
  reading: てまきおにぎりしーちきんまよねーず
  en: Tuna mayo rice ball
  also: [ツナマヨ, ツナマヨおにぎり, おにぎり]
  keywords: [onigiri]
  menuName: 手巻 シーチキンマヨネーズ
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 219, proteinG: 3.8, fatG: 6, carbG: 38, saltG: 0.9 }

familymart-salmon-rice-ball:
  brand: ファミリーマート
  ja: 手巻おにぎり 紅しゃけ
  reading: てまきおにぎりべにしゃけ
  en: Salmon rice ball
  also: [鮭おにぎり, さけおにぎり]
  keywords: [onigiri]
  menuName: 手巻 紅しゃけ
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 170, proteinG: 4.1, fatG: 1.6, carbG: 35.1, saltG: 1.2 }

familymart-mentaiko-rice-ball:
  brand: ファミリーマート
  ja: 手巻おにぎり 辛子明太子
  reading: てまきおにぎりからしめんたいこ
  en: Mentaiko rice ball
  also: [明太子おにぎり]
  keywords: [onigiri]
  menuName: 手巻 辛子明太子
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 174, proteinG: 4, fatG: 1.3, carbG: 37, saltG: 1.1 }

familymart-spam-musubi-with-tuna-mayo:
  brand: ファミリーマート
  ja: SPAMむすび ツナマヨネーズ
  en: SPAM musubi with tuna mayo
  also: [スパムむすび, スパムおにぎり]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 266, proteinG: 7.3, fatG: 10.4, carbG: 36, saltG: 1.2 }

familymart-salted-rice-ball:
  brand: ファミリーマート
  ja: 塩おむすび
  reading: しおおむすび
  en: Salted rice ball
  also: [塩むすび, 塩おにぎり]
  keywords: [onigiri]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 186, proteinG: 2.6, fatG: 1.1, carbG: 41.7, saltG: 1 }

familymart-mixed-sandwich:
  brand: ファミリーマート
  ja: 3種のミックスサンド
  reading: さんしゅのみっくすさんど
  en: Mixed sandwich
  also: [ミックスサンド, サンドイッチ]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 299, proteinG: 10.3, fatG: 13.8, carbG: 34.3, saltG: 1.5 }

familymart-high-protein-salad-chicken-roll:
  brand: ファミリーマート
  ja: たんぱく質が摂れる!サラダチキンロール
  reading: たんぱくしつがとれるさらだちきんろーる
  en: High-protein salad chicken roll
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 310, proteinG: 23, fatG: 12.4, carbG: 28.8, saltG: 2.3 }

familymart-cafe-frappe:
  brand: ファミリーマート
  ja: カフェフラッペ
  en: Café frappé
  also: [フラッペ]
  source: https://www.family.co.jp/goods/safety.html
  asOf: 2026-10
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 172, proteinG: 2.4, fatG: 7.8, carbG: 23.3, saltG: 0.1 }

lawson-karaage-kun:
  brand: ローソン
  ja: からあげクン
  en: Karaage-kun
  also: [唐揚げくん, からあげ君, からあげクンレギュラー]
  source: https://www.lawson.co.jp/recommend/original/detail/1390563_1996.html
  asOf: 2025-09
  portions:
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 226, proteinG: 14.4, fatG: 15.4, carbG: 7.8, saltG: 1.5 }

lawson-karaage-kun-red:
  brand: ローソン
  ja: からあげクン レッド
  en: Karaage-kun Red
  source: https://www.lawson.co.jp/recommend/original/detail/1390564_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 225, proteinG: 14.3, fatG: 15.1, carbG: 8.1, saltG: 1.7 }

lawson-karaage-kun-cheese:
  brand: ローソン
  ja: からあげクン 北海道チーズ
  reading: からあげくんほっかいどうちーず
  en: Karaage-kun Cheese
  also: [からあげクンチーズ]
  source: https://www.lawson.co.jp/recommend/original/detail/1390565_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 249, proteinG: 14.6, fatG: 17.5, carbG: 8.4, saltG: 1.7 }

lawson-l-chiki:
  brand: ローソン
  ja: Lチキ
  en: L-Chiki
  also: [エルチキ]
  source: https://www.lawson.co.jp/recommend/original/detail/1390578_1996.html
  asOf: 2025-09
  portions:
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 255, proteinG: 13.7, fatG: 16.6, carbG: 12.8, saltG: 1.6 }

lawson-premium-roll-cake:
  brand: ローソン
  ja: プレミアムロールケーキ
  en: Premium Roll Cake
  also: [ロールケーキ]
  source: https://www.lawson.co.jp/recommend/allergy/detail/index.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 205, proteinG: 2.6, fatG: 15.2, carbG: 14.5, saltG: 0.09 }

lawson-baschee-basque-style-cheesecake:
  brand: ローソン
  ja: バスチー（バスク風チーズケーキ）
  reading: ばすちー
  en: Baschee (Basque-style cheesecake)
  menuName: バスチー −バスク風チーズケーキ−
  source: https://www.lawson.co.jp/recommend/allergy/detail/index.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 235, proteinG: 4.5, fatG: 15.4, carbG: 19.6, saltG: 0.33 }

lawson-doramocchi-red-bean-and-cream:
  brand: ローソン
  ja: どらもっち（あんこ&ホイップ）
  en: Doramocchi (red bean and cream)
  also: [どらもっち]
  source: https://www.lawson.co.jp/recommend/original/detail/1491618_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 252, proteinG: 4.5, fatG: 8.1, carbG: 41.4, saltG: 0.3 }

lawson-big-twin-cream-puff:
  brand: ローソン
  ja: 大きなツインシュー
  reading: おおきなついんしゅー
  en: Big twin cream puff
  also: [ツインシュー, シュークリーム]
  source: https://www.lawson.co.jp/recommend/original/detail/1509525_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 334, proteinG: 4.3, fatG: 22.8, carbG: 27.9, saltG: 0.3 }

lawson-bran-bread:
  brand: ローソン
  ja: ブランパン
  en: Bran bread
  keywords: [低糖質パン, ロカボパン]
  menuName: NL ブランパン 〜乳酸菌入〜
  source: https://www.lawson.co.jp/recommend/original/detail/1494935_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 66, proteinG: 6.1, fatG: 2.6, carbG: 7.1, saltG: 0.3 }

lawson-tuna-mayo-rice-ball:
  brand: ローソン
  ja: 手巻おにぎり シーチキンマヨネーズ
  reading: てまきおにぎりしーちきんまよねーず
  en: Tuna mayo rice ball
  also: [ツナマヨ, ツナマヨおにぎり, おにぎり]
  keywords: [onigiri]
  source: https://www.lawson.co.jp/recommend/original/detail/1507601_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 226, proteinG: 4.2, fatG: 7.7, carbG: 35.7, saltG: 1.18 }

lawson-salmon-rice-ball:
  brand: ローソン
  ja: 手巻おにぎり 炙り熟成紅鮭
  reading: てまきおにぎりあぶりじゅくせいべにざけ
  en: Salmon rice ball
  also: [鮭おにぎり, さけおにぎり]
  keywords: [onigiri]
  source: https://www.lawson.co.jp/recommend/original/detail/1507600_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 174, proteinG: 4.8, fatG: 1.9, carbG: 35.1, saltG: 1.19 }

lawson-egg-sandwich:
  brand: ローソン
  ja: たまごサンド
  en: Egg sandwich
  also: [卵サンド]
  source: https://www.lawson.co.jp/recommend/allergy/detail/index.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 302, proteinG: 9.3, fatG: 19, carbG: 24.1, saltG: 1.67 }

lawson-mixed-sandwich:
  brand: ローソン
  ja: ミックスサンド
  en: Mixed sandwich
  also: [サンドイッチ]
  source: https://www.lawson.co.jp/recommend/allergy/detail/index.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 310, proteinG: 10.9, fatG: 16.8, carbG: 29.5, saltG: 1.95 }

lawson-steamed-pork-bun:
  brand: ローソン
  ja: 肉まん
  reading: にくまん
  en: Steamed pork bun
  also: [nikuman]
  source: https://www.lawson.co.jp/recommend/original/detail/1508860_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 237, proteinG: 9.3, fatG: 6.9, carbG: 35.2, saltG: 1 }

lawson-green-smoothie:
  brand: ローソン
  ja: グリーンスムージー
  en: Green smoothie
  source: https://www.lawson.co.jp/recommend/original/detail/1453015_1996.html
  asOf: 2025-09
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 79, proteinG: 0.8, fatG: 0, carbG: 19.6, saltG: 0.09 }

ministop-hokkaido-milk-soft-serve:
  brand: ミニストップ
  ja: 北海道ミルクソフト
  reading: ほっかいどうみるくそふと
  en: Hokkaido milk soft serve
  also: [ソフトクリーム]
  menuName: 北海道ミルクソフト(食べるスプーン付)
  source: https://www.ministop.co.jp/syohin/products/detail046290.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 200, proteinG: 5.2, fatG: 7.4, carbG: 28.2, saltG: 0.3 }

ministop-halo-halo-strawberry-and-condensed-milk:
  brand: ミニストップ
  ja: ハロハロ 果実氷練乳いちご
  reading: はろはろかじつごおりれんにゅういちご
  en: Halo-halo (strawberry and condensed milk)
  also: [ハロハロ]
  source: https://www.ministop.co.jp/syohin/products/detail029476.html
  asOf: 2026-05
  portions:
    - ja: 1食分
      en: 1 serving
      usual: true
      figures: { kcal: 174, proteinG: 3, fatG: 4.5, carbG: 30.4, saltG: 0.1 }
