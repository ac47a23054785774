# Burger, chicken and sandwich chains.

mcdonalds-big-mac:
  brand: マクドナルド
  ja: ビッグマック
  en: Big Mac
  also: [ビックマック]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 525, proteinG: 26.1, fatG: 28, carbG: 42.1, saltG: 2.7 }

mcdonalds-french-fries:
  brand: マクドナルド
  ja: マックフライポテト
  en: French fries
  also: [マックポテト, ポテト, フライドポテト, fries]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: S
      en: S
      figures: { kcal: 224, proteinG: 3, fatG: 10.9, carbG: 28.7, saltG: 0.4 }
    - ja: M
      en: M
      usual: true
      figures: { kcal: 409, proteinG: 5.5, fatG: 19.8, carbG: 52.4, saltG: 0.7 }
    - ja: L
      en: L
      figures: { kcal: 515, proteinG: 7, fatG: 25, carbG: 66, saltG: 0.9 }

mcdonalds-chicken-mcnuggets:
  brand: マクドナルド
  ja: チキンマックナゲット
  en: Chicken McNuggets
  also: [マックナゲット, ナゲット, チキンナゲット, McNuggets, nuggets]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 5ピース
      en: 5 pieces
      usual: true
      figures: { kcal: 262, proteinG: 15.3, fatG: 15.9, carbG: 14.4, saltG: 1.2 }
    - ja: 15ピース
      en: 15 pieces
      figures: { kcal: 786, proteinG: 46, fatG: 47.8, carbG: 43.2, saltG: 3.5 }

mcdonalds-double-cheeseburger:
  brand: マクドナルド
  ja: ダブルチーズバーガー
  en: Double Cheeseburger
  also: [ダブチ]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 459, proteinG: 26.4, fatG: 25.1, carbG: 31.8, saltG: 2.9 }

mcdonalds-teriyaki-mcburger:
  brand: マクドナルド
  ja: てりやきマックバーガー
  en: Teriyaki McBurger
  also: [てりやき, てりやきバーガー, 照り焼きバーガー, teriyaki burger]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 477, proteinG: 14.5, fatG: 30.2, carbG: 37.5, saltG: 2.1 }

mcdonalds-hamburger:
  brand: マクドナルド
  ja: ハンバーガー
  en: Hamburger
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 259, proteinG: 13, fatG: 9.5, carbG: 30.3, saltG: 1.4 }

mcdonalds-cheeseburger:
  brand: マクドナルド
  ja: チーズバーガー
  en: Cheeseburger
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 310, proteinG: 15.9, fatG: 13.5, carbG: 31, saltG: 1.9 }

mcdonalds-filet-o-fish:
  brand: マクドナルド
  ja: フィレオフィッシュ
  en: Filet-O-Fish
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 338, proteinG: 15, fatG: 14.2, carbG: 37.4, saltG: 1.6 }

mcdonalds-ebi-filet-o:
  brand: マクドナルド
  ja: えびフィレオ
  en: Ebi Filet-O
  also: [海老フィレオ, shrimp burger]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 408, proteinG: 11.4, fatG: 18.6, carbG: 49.5, saltG: 2.2 }

mcdonalds-chicken-filet-o:
  brand: マクドナルド
  ja: チキンフィレオ
  en: Chicken Filet-O
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 479, proteinG: 19.9, fatG: 23.8, carbG: 47, saltG: 3 }

mcdonalds-teriyaki-chicken-filet-o:
  brand: マクドナルド
  ja: てりやきチキンフィレオ
  en: Teriyaki Chicken Filet-O
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 496, proteinG: 20.1, fatG: 23, carbG: 52.8, saltG: 3.2 }

mcdonalds-bacon-lettuce-burger:
  brand: マクドナルド
  ja: ベーコンレタスバーガー
  en: Bacon Lettuce Burger
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 362, proteinG: 17.4, fatG: 19.4, carbG: 30.1, saltG: 2.2 }

mcdonalds-egg-cheeseburger:
  brand: マクドナルド
  ja: エグチ（エッグチーズバーガー）
  en: Egg Cheeseburger
  also: [エグチ, エッグチーズバーガー]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 390, proteinG: 22.4, fatG: 19, carbG: 31.2, saltG: 2.1 }

mcdonalds-mcchicken:
  brand: マクドナルド
  ja: マックチキン
  en: McChicken
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 383, proteinG: 13.5, fatG: 19.2, carbG: 39.5, saltG: 2.2 }

mcdonalds-samurai-mac-double-thick-beef:
  brand: マクドナルド
  ja: 炙り醤油風ダブル肉厚ビーフ
  reading: あぶりしょうゆふうだぶるにくあつびーふ
  en: Samurai Mac Double Thick Beef
  also: [サムライマック, Samurai Mac]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/nutrient/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 633, proteinG: 34.4, fatG: 38.7, carbG: 37.2, saltG: 3.1 }

mcdonalds-egg-mcmuffin:
  brand: マクドナルド
  ja: エッグマックマフィン
  en: Egg McMuffin
  also: [エッグマフィン]
  keywords: [朝マック, あさまっく]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 310, proteinG: 18.6, fatG: 13.6, carbG: 27.2, saltG: 1.5 }

mcdonalds-sausage-egg-mcmuffin:
  brand: マクドナルド
  ja: ソーセージエッグマフィン
  en: Sausage Egg McMuffin
  keywords: [朝マック, あさまっく]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 477, proteinG: 21.9, fatG: 30.6, carbG: 27.3, saltG: 1.8 }

mcdonalds-sausage-mcmuffin:
  brand: マクドナルド
  ja: ソーセージマフィン
  en: Sausage McMuffin
  keywords: [朝マック, あさまっく]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 397, proteinG: 15.5, fatG: 25.1, carbG: 27.1, saltG: 1.7 }

mcdonalds-sausage-mcgriddles:
  brand: マクドナルド
  ja: マックグリドル ソーセージ
  en: Sausage McGriddles
  also: [マックグリドル]
  keywords: [朝マック, あさまっく]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 414, proteinG: 10.5, fatG: 23.4, carbG: 40.4, saltG: 2.4 }

mcdonalds-hash-brown:
  brand: マクドナルド
  ja: ハッシュポテト
  en: Hash brown
  also: [ハッシュドポテト]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 157, proteinG: 1.4, fatG: 10.2, carbG: 14.8, saltG: 0.8 }

mcdonalds-shaka-chicki:
  brand: マクドナルド
  ja: シャカチキ
  en: Shaka-Chicki
  also: [シャカシャカチキン]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 246, proteinG: 14.7, fatG: 13.3, carbG: 16.9, saltG: 1.7 }

mcdonalds-hot-apple-pie:
  brand: マクドナルド
  ja: ホットアップルパイ
  en: Hot Apple Pie
  also: [アップルパイ, apple pie]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 211, proteinG: 2.1, fatG: 10.9, carbG: 26.2, saltG: 0.6 }

mcdonalds-vanilla-mcshake:
  brand: マクドナルド
  ja: マックシェイク バニラ
  en: Vanilla McShake
  also: [マックシェイク, シェイク, McShake]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: M
      en: M
      usual: true
      figures: { kcal: 367, proteinG: 6.8, fatG: 5.7, carbG: 72.2, saltG: 0.4 }

mcdonalds-oreo-mcflurry:
  brand: マクドナルド
  ja: マックフルーリー オレオ クッキー
  en: Oreo McFlurry
  also: [マックフルーリー, McFlurry]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 233, proteinG: 5.9, fatG: 6.7, carbG: 37.4, saltG: 0.4 }

mcdonalds-soft-twist:
  brand: マクドナルド
  ja: ソフトツイスト
  en: Soft Twist
  also: [ソフトクリーム]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 146, proteinG: 4, fatG: 3.7, carbG: 24.2, saltG: 0.2 }

mcdonalds-premium-roast-coffee:
  brand: マクドナルド
  ja: プレミアムローストコーヒー
  en: Premium Roast Coffee
  also: [コーヒー, ホットコーヒー, coffee]
  source: https://www.mcdonalds.co.jp/quality/allergy_Nutrition/
  asOf: 2026-05
  portions:
    - ja: M
      en: M
      usual: true
      figures: { kcal: 12, proteinG: 0.6, fatG: 0, carbG: 2.1, saltG: 0 }

mos-burger:
  brand: モスバーガー
  ja: モスバーガー
  en: MOS Burger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 211.2
      usual: true
      figures: { kcal: 372, proteinG: 15.2, fatG: 17, carbG: 40, saltG: 2.3 }

mos-cheeseburger:
  brand: モスバーガー
  ja: モスチーズバーガー
  en: MOS Cheeseburger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 226.2
      usual: true
      figures: { kcal: 425, proteinG: 18.2, fatG: 21.4, carbG: 40.4, saltG: 2.8 }

mos-teriyaki-burger:
  brand: モスバーガー
  ja: テリヤキバーガー
  en: Teriyaki Burger
  also: [照り焼きバーガー, テリヤキ]
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 170.2
      usual: true
      figures: { kcal: 385, proteinG: 14.3, fatG: 18.2, carbG: 41.2, saltG: 2.6 }

mos-teriyaki-chicken-burger:
  brand: モスバーガー
  ja: テリヤキチキンバーガー
  en: Teriyaki Chicken Burger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 148.9
      usual: true
      figures: { kcal: 303, proteinG: 20.1, fatG: 10.3, carbG: 32.4, saltG: 2.2 }

mos-yasai-burger:
  brand: モスバーガー
  ja: モス野菜バーガー
  reading: もすやさいばーがー
  en: MOS Yasai Burger
  also: [野菜バーガー]
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 192.2
      usual: true
      figures: { kcal: 363, proteinG: 14.1, fatG: 18.6, carbG: 35.4, saltG: 1.8 }

mos-fish-burger:
  brand: モスバーガー
  ja: フィッシュバーガー
  en: Fish Burger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 143.9
      usual: true
      figures: { kcal: 381, proteinG: 16.2, fatG: 18.8, carbG: 37, saltG: 1.9 }

mos-shrimp-cutlet-burger:
  brand: モスバーガー
  ja: 海老カツバーガー
  reading: えびかつばーがー
  en: Shrimp Cutlet Burger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 160.8
      usual: true
      figures: { kcal: 397, proteinG: 14.5, fatG: 19.3, carbG: 42.1, saltG: 2.1 }

mos-pork-cutlet-burger:
  brand: モスバーガー
  ja: ロースカツバーガー
  en: Pork Cutlet Burger
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 174.4
      usual: true
      figures: { kcal: 410, proteinG: 16.6, fatG: 16.3, carbG: 49.7, saltG: 2.3 }

mos-yakiniku-rice-burger:
  brand: モスバーガー
  ja: モスライスバーガー焼肉
  reading: もすらいすばーがーやきにく
  en: Yakiniku Rice Burger
  also: [ライスバーガー, 焼肉ライスバーガー, rice burger]
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 170
      usual: true
      figures: { kcal: 353, proteinG: 9.5, fatG: 11.6, carbG: 52.8, saltG: 1.1 }

mos-french-fries:
  brand: モスバーガー
  ja: フレンチフライポテト
  en: French fries
  also: [ポテト, フライドポテト]
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: S
      en: S
      figures: { kcal: 170, proteinG: 2.2, fatG: 7, carbG: 24.8, saltG: 0.5 }
    - ja: M
      en: M
      usual: true
      figures: { kcal: 238, proteinG: 3, fatG: 9.8, carbG: 34.7, saltG: 0.7 }
    - ja: L
      en: L
      figures: { kcal: 409, proteinG: 5.2, fatG: 16.7, carbG: 59.4, saltG: 1.3 }

mos-onion-rings-and-fries:
  brand: モスバーガー
  ja: オニポテ
  en: Onion rings and fries
  source: https://www.mos.jp/menu/pdf/nutrition.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 77.4
      usual: true
      figures: { kcal: 189, proteinG: 2.6, fatG: 8.7, carbG: 25.3, saltG: 0.7 }

kfc-original-recipe-chicken:
  brand: ケンタッキー
  ja: オリジナルチキン
  en: Original Recipe Chicken
  also: [チキン, フライドチキン, chicken, fried chicken, original chicken]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 87
      usual: true
      figures: { kcal: 218, proteinG: 16.5, fatG: 12.8, carbG: 9.1, saltG: 1.5 }

kfc-colonels-crispy:
  brand: ケンタッキー
  ja: カーネルクリスピー
  en: Colonel's Crispy
  also: [クリスピー]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 42
      usual: true
      figures: { kcal: 119, proteinG: 6.8, fatG: 6.6, carbG: 8.2, saltG: 0.6 }

kfc-boneless-chicken:
  brand: ケンタッキー
  ja: 骨なしケンタッキー
  reading: ほねなしけんたっきー
  en: Boneless Chicken
  also: [骨なしチキン]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 83
      usual: true
      figures: { kcal: 191, proteinG: 20.3, fatG: 8.5, carbG: 8.3, saltG: 1.7 }

kfc-red-hot-chicken:
  brand: ケンタッキー
  ja: レッドホットチキン
  en: Red Hot Chicken
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 90
      usual: true
      figures: { kcal: 247, proteinG: 17.5, fatG: 15.2, carbG: 10.1, saltG: 1.2 }

kfc-chicken-fillet-burger:
  brand: ケンタッキー
  ja: チキンフィレバーガー
  en: Chicken Fillet Burger
  also: [チキンフィレサンド]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 161
      usual: true
      figures: { kcal: 398, proteinG: 24.3, fatG: 19.7, carbG: 31.1, saltG: 2.4 }

kfc-japanese-style-chicken-katsu-burger:
  brand: ケンタッキー
  ja: 和風チキンカツバーガー
  reading: わふうちきんかつばーがー
  en: Japanese-style Chicken Katsu Burger
  also: [和風チキンカツサンド]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 165
      usual: true
      figures: { kcal: 426, proteinG: 16, fatG: 22.3, carbG: 40.5, saltG: 2 }

kfc-pepper-mayo-twister:
  brand: ケンタッキー
  ja: ペッパーマヨツイスター
  en: Pepper Mayo Twister
  also: [ツイスター, Twister]
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 143
      usual: true
      figures: { kcal: 302, proteinG: 10.8, fatG: 14.8, carbG: 32, saltG: 1.9 }

kfc-teriyaki-twister:
  brand: ケンタッキー
  ja: てりやきツイスター
  en: Teriyaki Twister
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 143
      usual: true
      figures: { kcal: 360, proteinG: 11.2, fatG: 19.1, carbG: 35.8, saltG: 2.1 }

kfc-biscuit:
  brand: ケンタッキー
  ja: ビスケット
  en: Biscuit
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 1品
      en: 1 serving
      grams: 51
      usual: true
      figures: { kcal: 200, proteinG: 3.2, fatG: 11.1, carbG: 21.7, saltG: 0.9 }

kfc-coleslaw:
  brand: ケンタッキー
  ja: コールスロー
  en: Coleslaw
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: S
      en: S
      usual: true
      figures: { kcal: 79, proteinG: 0.9, fatG: 5.9, carbG: 5.9, saltG: 0.5 }
    - ja: M
      en: M
      figures: { kcal: 127, proteinG: 1.5, fatG: 9.5, carbG: 9.5, saltG: 0.9 }

kfc-nuggets:
  brand: ケンタッキー
  ja: ナゲット
  en: Nuggets
  source: https://assets.ctfassets.net/jax7ylg56usf/3xrOrhWkprGIAcDoalSrz3/80d29bedc34d33787b58be9536dfdb13/a93f8e8a-bfdd-4a72-a5d7-dd67244d26c4.pdf
  asOf: 2026-07
  portions:
    - ja: 5ピース
      en: 5 pieces
      usual: true
      figures: { kcal: 222, proteinG: 13.3, fatG: 13.4, carbG: 11.8, saltG: 1.5 }

burger-king-whopper:
  brand: バーガーキング
  ja: ワッパー
  en: Whopper
  source: https://www.burgerking.co.jp/images/org/pdf/2026/01/08/af889feb-3500-412c-abee-a7ce17e65986.pdf
  asOf: 2026-01
  portions:
    - ja: 1品
      en: 1 serving
      grams: 283
      usual: true
      figures: { kcal: 672, proteinG: 28.2, fatG: 39.9, carbG: 50.8, saltG: 3 }

burger-king-whopper-with-cheese:
  brand: バーガーキング
  ja: ワッパーチーズ
  en: Whopper with Cheese
  source: https://www.burgerking.co.jp/images/org/pdf/2026/01/08/af889feb-3500-412c-abee-a7ce17e65986.pdf
  asOf: 2026-01
  portions:
    - ja: 1品
      en: 1 serving
      grams: 305
      usual: true
      figures: { kcal: 750, proteinG: 32.7, fatG: 46.3, carbG: 51.4, saltG: 3.7 }

burger-king-whopper-jr:
  brand: バーガーキング
  ja: ワッパージュニア
  en: Whopper Jr.
  source: https://www.burgerking.co.jp/images/org/pdf/2026/01/08/af889feb-3500-412c-abee-a7ce17e65986.pdf
  asOf: 2026-01
  portions:
    - ja: 1品
      en: 1 serving
      grams: 139
      usual: true
      figures: { kcal: 333, proteinG: 13.8, fatG: 18.6, carbG: 27.9, saltG: 1.3 }

subway-shrimp-and-avocado-sub:
  brand: サブウェイ
  ja: えびアボカド
  en: Shrimp and Avocado Sub
  source: https://www.subway.co.jp/menu/pdf/eiyo.pdf
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 319, proteinG: 11.9, fatG: 12.2, carbG: 41.1, saltG: 1.7 }

subway-blt-sub:
  brand: サブウェイ
  ja: BLT
  en: BLT Sub
  source: https://www.subway.co.jp/menu/pdf/eiyo.pdf
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 335, proteinG: 11.3, fatG: 14.2, carbG: 41.9, saltG: 1.9 }

subway-roast-beef-sub:
  brand: サブウェイ
  ja: ローストビーフ
  en: Roast Beef Sub
  source: https://www.subway.co.jp/menu/pdf/eiyo.pdf
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 263, proteinG: 15.4, fatG: 5, carbG: 40.9, saltG: 1.9 }

subway-teriyaki-chicken-sub:
  brand: サブウェイ
  ja: てり焼きチキン
  reading: てりやきちきん
  en: Teriyaki Chicken Sub
  source: https://www.subway.co.jp/menu/pdf/eiyo.pdf
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 346, proteinG: 19.7, fatG: 9.9, carbG: 45.5, saltG: 2.7 }
