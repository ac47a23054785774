# Coffee, doughnut and ice cream chains. Drinks are with the standard milk.

starbucks-latte-hot:
  brand: スターバックス
  ja: スターバックス ラテ（ホット）
  en: Starbucks Latte (hot)
  also: [スターバックスラテ, ラテ, カフェラテ, latte]
  menuName: スターバックス ラテ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785000223/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 155.5, proteinG: 8.9, fatG: 7.8, carbG: 12.9, saltG: 0.3 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 233.9, proteinG: 13.3, fatG: 11.9, carbG: 19, saltG: 0.4 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 297.4, proteinG: 17, fatG: 15, carbG: 24.7, saltG: 0.5 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 374.6, proteinG: 21.4, fatG: 18.7, carbG: 31.4, saltG: 0.6 }

starbucks-latte-iced:
  brand: スターバックス
  ja: スターバックス ラテ（アイス）
  en: Starbucks Latte (iced)
  also: [アイスラテ, アイスカフェラテ, iced latte]
  menuName: スターバックス ラテ(アイス) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785000407/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 107.9, proteinG: 6.2, fatG: 5.4, carbG: 9.2, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 130.8, proteinG: 7.5, fatG: 6.5, carbG: 10.9, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 168.7, proteinG: 9.7, fatG: 8.2, carbG: 14.6, saltG: 0.3 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 174.3, proteinG: 10.1, fatG: 8.3, carbG: 15.8, saltG: 0.3 }

starbucks-brewed-coffee-hot:
  brand: スターバックス
  ja: ブリュード コーヒー（ホット）
  en: Brewed Coffee (hot)
  also: [ドリップコーヒー, コーヒー, coffee, drip coffee]
  source: https://product.starbucks.co.jp/item/beverage/4524785000018/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 12.6, proteinG: 0.8, fatG: 0, carbG: 2.3, saltG: 0 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 18.4, proteinG: 1.1, fatG: 0, carbG: 3.3, saltG: 0 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 24.1, proteinG: 1.4, fatG: 0, carbG: 4.3, saltG: 0 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 30.9, proteinG: 1.9, fatG: 0, carbG: 5.6, saltG: 0 }

starbucks-brewed-coffee-iced:
  brand: スターバックス
  ja: ブリュード コーヒー（アイス）
  en: Brewed Coffee (iced)
  also: [アイスコーヒー, iced coffee]
  source: https://product.starbucks.co.jp/item/beverage/4524785000070/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 8.6, proteinG: 0.5, fatG: 0, carbG: 1.7, saltG: 0 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 10.3, proteinG: 0.6, fatG: 0, carbG: 2.1, saltG: 0 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 14, proteinG: 0.8, fatG: 0, carbG: 2.8, saltG: 0 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 15.5, proteinG: 0.9, fatG: 0, carbG: 3.1, saltG: 0 }

starbucks-soy-latte-hot:
  brand: スターバックス
  ja: ソイ ラテ（ホット）
  en: Soy Latte (hot)
  also: [ソイラテ, soy latte]
  source: https://product.starbucks.co.jp/item/beverage/4524785047396/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 138.7, proteinG: 7.9, fatG: 9, carbG: 6.9, saltG: 0.4 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 208.3, proteinG: 11.8, fatG: 13.8, carbG: 10, saltG: 0.7 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 265.4, proteinG: 15.1, fatG: 17.3, carbG: 13.3, saltG: 0.8 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 334.5, proteinG: 19.1, fatG: 21.6, carbG: 17.2, saltG: 1 }

starbucks-caramel-macchiato-hot:
  brand: スターバックス
  ja: キャラメル マキアート（ホット）
  en: Caramel Macchiato (hot)
  also: [キャラメルマキアート, Caramel Macchiato]
  menuName: キャラメル マキアート(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785019232/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 151.5, proteinG: 6.4, fatG: 6.3, carbG: 17.8, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 222.8, proteinG: 9, fatG: 8.8, carbG: 27.4, saltG: 0.3 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 297.4, proteinG: 12, fatG: 11.3, carbG: 37.9, saltG: 0.4 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 379, proteinG: 15.5, fatG: 14.1, carbG: 48.7, saltG: 0.5 }

starbucks-caffe-mocha-hot:
  brand: スターバックス
  ja: カフェ モカ（ホット）
  en: Caffè Mocha (hot)
  also: [カフェモカ]
  menuName: カフェ モカ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785000254/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 280.9, proteinG: 8.6, fatG: 13.3, carbG: 33.1, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 415.3, proteinG: 13.1, fatG: 19.1, carbG: 49.6, saltG: 0.3 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 534.9, proteinG: 16.8, fatG: 23.9, carbG: 65.6, saltG: 0.4 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 642.7, proteinG: 20.6, fatG: 27.5, carbG: 81.5, saltG: 0.5 }

starbucks-white-mocha-hot:
  brand: スターバックス
  ja: ホワイト モカ（ホット）
  en: White Mocha (hot)
  also: [ホワイトモカ]
  menuName: ホワイト モカ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785034532/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 279.1, proteinG: 8.8, fatG: 12.8, carbG: 32.7, saltG: 0.4 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 412.6, proteinG: 13.4, fatG: 18.4, carbG: 49, saltG: 0.6 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 531.3, proteinG: 17.3, fatG: 22.9, carbG: 64.8, saltG: 0.8 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 638.3, proteinG: 21.1, fatG: 26.3, carbG: 80.5, saltG: 0.9 }

starbucks-cappuccino-hot:
  brand: スターバックス
  ja: カプチーノ（ホット）
  en: Cappuccino (hot)
  also: [カプチーノ]
  menuName: カプチーノ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785000285/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 80.3, proteinG: 4.6, fatG: 3.9, carbG: 7, saltG: 0.1 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 119.8, proteinG: 6.9, fatG: 6, carbG: 10.1, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 153.8, proteinG: 8.9, fatG: 7.5, carbG: 13.4, saltG: 0.2 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 195.2, proteinG: 11.3, fatG: 9.4, carbG: 17.4, saltG: 0.3 }

starbucks-caffe-americano-hot:
  brand: スターバックス
  ja: カフェ アメリカーノ（ホット）
  en: Caffè Americano (hot)
  also: [アメリカーノ, Americano]
  source: https://product.starbucks.co.jp/item/beverage/4524785000315/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 5.3, proteinG: 0.4, fatG: 0, carbG: 1.1, saltG: 0 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 10.6, proteinG: 0.8, fatG: 0, carbG: 2.2, saltG: 0 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 16, proteinG: 1.2, fatG: 0, carbG: 3.4, saltG: 0 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 21.3, proteinG: 1.5, fatG: 0, carbG: 4.5, saltG: 0 }

starbucks-chai-tea-latte-hot:
  brand: スターバックス
  ja: チャイ ティー ラテ（ホット）
  en: Chai Tea Latte (hot)
  also: [チャイティーラテ, チャイ]
  menuName: チャイ ティー ラテ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785034204/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 153.2, proteinG: 4.9, fatG: 4.4, carbG: 23.6, saltG: 0.1 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 226.4, proteinG: 7.1, fatG: 6.5, carbG: 35.1, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 299.5, proteinG: 9.4, fatG: 8.5, carbG: 46.6, saltG: 0.3 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 379.5, proteinG: 12, fatG: 10.9, carbG: 58.7, saltG: 0.4 }

starbucks-matcha-tea-latte-hot:
  brand: スターバックス
  ja: 抹茶 ティー ラテ（ホット）
  reading: まっちゃてぃーらて
  en: Matcha Tea Latte (hot)
  also: [抹茶ラテ, 抹茶ティーラテ, matcha latte]
  menuName: 抹茶 ティー ラテ(ホット) ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785106499/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 172.1, proteinG: 5.7, fatG: 4.8, carbG: 27.3, saltG: 0.1 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 231.5, proteinG: 7.9, fatG: 6.8, carbG: 35.4, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 324.2, proteinG: 10.5, fatG: 9, carbG: 51.3, saltG: 0.3 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 423.8, proteinG: 13.5, fatG: 11.5, carbG: 67.7, saltG: 0.4 }

starbucks-matcha-cream-frappuccino:
  brand: スターバックス
  ja: 抹茶 クリーム フラペチーノ
  reading: まっちゃくりーむふらぺちーの
  en: Matcha Cream Frappuccino
  also: [抹茶フラペチーノ, まっちゃふらぺちーの, 抹茶フラペ, matcha frappuccino]
  menuName: 抹茶 クリーム フラペチーノ ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785165892/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 297.2, proteinG: 4.8, fatG: 10.6, carbG: 46.4, saltG: 0.5 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 326.4, proteinG: 5.6, fatG: 12.9, carbG: 47.6, saltG: 0.5 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 463.4, proteinG: 7.7, fatG: 17.2, carbG: 70.3, saltG: 0.7 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 568.1, proteinG: 9.3, fatG: 18.5, carbG: 92.2, saltG: 0.9 }

starbucks-dark-mocha-chip-frappuccino:
  brand: スターバックス
  ja: ダーク モカ チップ フラペチーノ
  en: Dark Mocha Chip Frappuccino
  menuName: ダーク モカ チップ フラペチーノ ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785166059/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 314.6, proteinG: 4.7, fatG: 12.9, carbG: 45, saltG: 0.5 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 343.9, proteinG: 5.5, fatG: 15.2, carbG: 46.3, saltG: 0.5 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 489.6, proteinG: 7.5, fatG: 20.8, carbG: 68.3, saltG: 0.8 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 602.9, proteinG: 9.1, fatG: 23.2, carbG: 89.5, saltG: 1 }

starbucks-caramel-frappuccino:
  brand: スターバックス
  ja: キャラメル フラペチーノ
  en: Caramel Frappuccino
  also: [フラペチーノ, Frappuccino]
  menuName: キャラメル フラペチーノ ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785165816/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 275.1, proteinG: 3, fatG: 9.8, carbG: 43.9, saltG: 0.5 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 306.2, proteinG: 3.9, fatG: 12.2, carbG: 45.5, saltG: 0.5 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 426.5, proteinG: 5, fatG: 15.9, carbG: 66, saltG: 0.7 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 512.5, proteinG: 5.8, fatG: 16.5, carbG: 85.5, saltG: 0.9 }

starbucks-vanilla-cream-frappuccino:
  brand: スターバックス
  ja: バニラ クリーム フラペチーノ
  en: Vanilla Cream Frappuccino
  also: [バニラフラペチーノ]
  menuName: バニラ クリーム フラペチーノ ミルク
  source: https://product.starbucks.co.jp/item/beverage/4524785165939/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 231.9, proteinG: 3.9, fatG: 10.2, carbG: 31.2, saltG: 0.5 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 261.1, proteinG: 4.8, fatG: 12.6, carbG: 32.4, saltG: 0.5 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 365.5, proteinG: 6.4, fatG: 16.8, carbG: 47.5, saltG: 0.7 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 437.5, proteinG: 7.6, fatG: 17.9, carbG: 61.8, saltG: 0.9 }

starbucks-mango-passion-tea-frappuccino:
  brand: スターバックス
  ja: マンゴーパッション ティー フラペチーノ
  en: Mango Passion Tea Frappuccino
  also: [マンゴーフラペチーノ]
  source: https://product.starbucks.co.jp/item/beverage/4524785118751/
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 112.3, proteinG: 0.5, fatG: 0, carbG: 27.6, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 140.1, proteinG: 0.7, fatG: 0, carbG: 34.4, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 191.5, proteinG: 0.9, fatG: 0, carbG: 46.9, saltG: 0.3 }
    - ja: ベンティ
      en: Venti
      figures: { kcal: 233.2, proteinG: 1.1, fatG: 0, carbG: 57.1, saltG: 0.4 }

starbucks-chocolate-chunk-scone:
  brand: スターバックス
  ja: チョコレートチャンクスコーン
  en: Chocolate Chunk Scone
  also: [スコーン, scone]
  source: https://product.starbucks.co.jp/item/food/4524785614512/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 332, proteinG: 4.4, fatG: 20.9, carbG: 32.4, saltG: 0.8 }

starbucks-sugar-doughnut:
  brand: スターバックス
  ja: シュガードーナツ
  en: Sugar Doughnut
  also: [ドーナツ]
  source: https://product.starbucks.co.jp/item/food/4524785508385/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 360, proteinG: 4.5, fatG: 21.4, carbG: 38, saltG: 0.5 }

starbucks-new-york-cheesecake:
  brand: スターバックス
  ja: ニューヨークチーズケーキ
  en: New York Cheesecake
  also: [チーズケーキ]
  source: https://product.starbucks.co.jp/item/food/4524785308985/
  asOf: 2026-05
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 414, proteinG: 6.6, fatG: 29.9, carbG: 30.1, saltG: 0.7 }

doutor-milano-sandwich-a:
  brand: ドトール
  ja: ミラノサンドA
  en: Milano Sandwich A
  also: [ミラノサンド]
  menuName: ミラノサンドA 生ハム・ボンレスハム・ボローニャソーセージ
  source: https://allergy.doutor.co.jp/allergy_check/doutor_coffee_shop/item/detail/6470/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 372, proteinG: 15.1, fatG: 16.6, carbG: 40.7, saltG: 2.56 }

doutor-lettuce-hot-dog:
  brand: ドトール
  ja: レタスドック
  en: Lettuce hot dog
  also: [レタスドッグ]
  source: https://allergy.doutor.co.jp/allergy_check/doutor_coffee_shop/item/detail/6487/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 313, proteinG: 10.7, fatG: 17.9, carbG: 30, saltG: 2.33 }

doutor-mille-crepes:
  brand: ドトール
  ja: ミルクレープ
  en: Mille crêpes
  source: https://allergy.doutor.co.jp/allergy_check/doutor_coffee_shop/item/detail/6543/
  asOf: 2026-06
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 328, proteinG: 3.2, fatG: 23.4, carbG: 25.9, saltG: 0.18 }

tullys-caffe-latte-hot:
  brand: タリーズコーヒー
  ja: カフェラテ（ホット）
  en: Caffè Latte (hot)
  also: [カフェラテ, ラテ, latte]
  source: https://www.tullys.co.jp/menu/pdf/drink.pdf
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 102, proteinG: 5, fatG: 5.4, carbG: 8.1, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 134, proteinG: 6.6, fatG: 7.2, carbG: 10.5, saltG: 0.2 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 172, proteinG: 8.5, fatG: 9.1, carbG: 13.9, saltG: 0.3 }

tullys-honey-milk-latte-hot:
  brand: タリーズコーヒー
  ja: ハニーミルクラテ（ホット）
  en: Honey Milk Latte (hot)
  also: [ハニーミルクラテ]
  source: https://www.tullys.co.jp/menu/pdf/drink.pdf
  asOf: 2026-05
  portions:
    - ja: ショート
      en: Short
      figures: { kcal: 193, proteinG: 6.7, fatG: 7.2, carbG: 25.4, saltG: 0.2 }
    - ja: トール
      en: Tall
      usual: true
      figures: { kcal: 259, proteinG: 9, fatG: 9.8, carbG: 33.5, saltG: 0.3 }
    - ja: グランデ
      en: Grande
      figures: { kcal: 331, proteinG: 11.8, fatG: 12.5, carbG: 42.7, saltG: 0.4 }

mister-donut-pon-de-ring:
  brand: ミスタードーナツ
  ja: ポン・デ・リング
  en: Pon de Ring
  also: [ポンデ]
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 218, proteinG: 1.2, fatG: 12, carbG: 26.5, saltG: 0.6 }

mister-donut-old-fashion:
  brand: ミスタードーナツ
  ja: オールドファッション
  en: Old Fashion
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 294, proteinG: 3, fatG: 18.8, carbG: 28.2, saltG: 0.8 }

mister-donut-french-cruller:
  brand: ミスタードーナツ
  ja: フレンチクルーラー
  en: French Cruller
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 147, proteinG: 1.5, fatG: 9.5, carbG: 13.9, saltG: 0.3 }

mister-donut-angel-cream:
  brand: ミスタードーナツ
  ja: エンゼルクリーム
  en: Angel Cream
  also: [エンジェルクリーム]
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 192, proteinG: 3.3, fatG: 10.9, carbG: 20, saltG: 0.5 }

mister-donut-angel-french:
  brand: ミスタードーナツ
  ja: エンゼルフレンチ
  en: Angel French
  also: [エンジェルフレンチ]
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 185, proteinG: 2.1, fatG: 13.9, carbG: 12.7, saltG: 0.3 }

mister-donut-choco-fashion:
  brand: ミスタードーナツ
  ja: チョコファッション
  en: Choco Fashion
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 331, proteinG: 3.4, fatG: 21.6, carbG: 31, saltG: 0.8 }

mister-donut-golden-chocolate:
  brand: ミスタードーナツ
  ja: ゴールデンチョコレート
  en: Golden Chocolate
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 281, proteinG: 3, fatG: 15.1, carbG: 33.2, saltG: 0.5 }

mister-donut-honey-dip:
  brand: ミスタードーナツ
  ja: ハニーディップ
  en: Honey Dip
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 217, proteinG: 3.9, fatG: 11.8, carbG: 24, saltG: 0.6 }

mister-donut-honey-churro:
  brand: ミスタードーナツ
  ja: ハニーチュロ
  en: Honey Churro
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 201, proteinG: 3.2, fatG: 10.2, carbG: 24.4, saltG: 0.6 }

mister-donut-pon-de-kokuto:
  brand: ミスタードーナツ
  ja: ポン・デ・黒糖
  reading: ぽんでこくとう
  en: Pon de Kokuto
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 202, proteinG: 1.2, fatG: 12.1, carbG: 22, saltG: 0.6 }

mister-donut-pon-de-strawberry:
  brand: ミスタードーナツ
  ja: ポン・デ・ストロベリー
  en: Pon de Strawberry
  keywords: [ドーナツ, donut]
  source: https://www.misterdonut.jp/m_menu/eiyou/eiyou.pdf
  asOf: 2026-09
  portions:
    - ja: 1品
      en: 1 serving
      usual: true
      figures: { kcal: 244, proteinG: 1.4, fatG: 15.8, carbG: 24.1, saltG: 0.6 }

baskin-robbins-popping-shower:
  brand: サーティワン
  ja: ポッピングシャワー
  en: Popping Shower
  keywords: [アイスクリーム, ice cream]
  source: https://www.br31.jp/contents/calorieallergy/energy/
  asOf: 2026-07
  portions:
    - ja: ポップ
      en: Pop
      figures: { kcal: 118, proteinG: 1, fatG: 5, carbG: 14, saltG: null }
    - ja: キッズ/スモール
      en: Kids or small
      figures: { kcal: 165, proteinG: 2, fatG: 7, carbG: 20, saltG: null }
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 259, proteinG: 3, fatG: 12, carbG: 31, saltG: null }

baskin-robbins-very-berry-strawberry:
  brand: サーティワン
  ja: ベリーベリーストロベリー
  en: Very Berry Strawberry
  keywords: [アイスクリーム, ice cream]
  source: https://www.br31.jp/contents/calorieallergy/energy/
  asOf: 2026-07
  portions:
    - ja: ポップ
      en: Pop
      figures: { kcal: 90, proteinG: 1, fatG: 3, carbG: 12, saltG: null }
    - ja: キッズ/スモール
      en: Kids or small
      figures: { kcal: 126, proteinG: 1, fatG: 4, carbG: 17, saltG: null }
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 199, proteinG: 2, fatG: 7, carbG: 27, saltG: null }

baskin-robbins-chocolate-mint:
  brand: サーティワン
  ja: チョコレートミント
  en: Chocolate Mint
  also: [チョコミント]
  keywords: [アイスクリーム, ice cream]
  source: https://www.br31.jp/contents/calorieallergy/energy/
  asOf: 2026-07
  portions:
    - ja: ポップ
      en: Pop
      figures: { kcal: 110, proteinG: 1, fatG: 5, carbG: 12, saltG: null }
    - ja: キッズ/スモール
      en: Kids or small
      figures: { kcal: 154, proteinG: 2, fatG: 7, carbG: 17, saltG: null }
    - ja: レギュラー
      en: Regular
      usual: true
      figures: { kcal: 242, proteinG: 3, fatG: 12, carbG: 27, saltG: null }
