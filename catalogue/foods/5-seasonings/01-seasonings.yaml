# Seasonings, stocks, oils and spreads.

soy-sauce:
  ja: しょうゆ
  en: Soy sauce
  also: [醤油, 濃口醤油, しょう油, 濃口しょうゆ, 濃い口醤油, 正油]
  mext: '17007'
  per100g: { kcal: 76, proteinG: 7.7, fatG: 0, carbG: 7.9, saltG: 14.5 }
  more: { fibreG: 0, netCarbG: 7.9, alcoholG: 0, vegetablesG: 0, calciumMg: 29, ironMg: 1.7 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }
    - { ja: 1カップ, en: 1 cup, grams: 230 }
    - { ja: 小袋1袋, en: 1 packet, grams: 4 }

miso:
  ja: みそ
  en: Miso
  also: [味噌]
  mext: '17045'
  per100g: { kcal: 182, proteinG: 12.5, fatG: 6, carbG: 21.9, saltG: 12.4 }
  more: { fibreG: 4.9, netCarbG: 17, alcoholG: 0, vegetablesG: 0, calciumMg: 100, ironMg: 4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 6 }
    - { ja: 1カップ, en: 1 cup, grams: 230 }

salt:
  ja: 塩
  reading: しお
  en: Salt
  also: [食塩, 粗塩, あら塩]
  mext: '17012'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 99.5 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0 }
  portions:
    - { ja: ひとつまみ, en: 1 pinch, grams: 1, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 6 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }

sugar:
  ja: 砂糖
  reading: さとう
  en: Sugar
  also: [上白糖, シュガー, 白砂糖]
  mext: '03003'
  per100g: { kcal: 391, proteinG: 0, fatG: 0, carbG: 99.3, saltG: 0 }
  more: { fibreG: 0, netCarbG: 99.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 3, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }
    - { ja: スティック1本, en: 1 packet, grams: 3 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 角砂糖1個, en: 1 cube, grams: 4 }
    - { ja: スプーン1杯, en: 1 coffeespoon, grams: 3 }

vinegar:
  ja: 酢
  reading: す
  en: Vinegar
  also: [お酢, 穀物酢]
  mext: '17015'
  per100g: { kcal: 25, proteinG: 0.1, fatG: 0, carbG: 2.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 2.4, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }
    - { ja: 1カップ, en: 1 cup, grams: 200 }

mirin:
  ja: みりん
  en: Mirin
  also: [味醂, 本みりん]
  mext: '16025'
  per100g: { kcal: 241, proteinG: 0.3, fatG: 0, carbG: 43.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 43.2, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 230 }
    - { ja: 小さじ1, en: 1 tsp, grams: 6 }

mentsuyu:
  ja: めんつゆ（ストレート）
  en: Noodle dipping sauce
  also: [めんつゆ, mentsuyu, つゆ, 麺つゆ]
  mext: '17029'
  per100g: { kcal: 44, proteinG: 2.2, fatG: 0, carbG: 8.7, saltG: 3.3 }
  more: { fibreG: null, netCarbG: 8.7, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.4 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 80, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 16 }

ponzu:
  ja: ポン酢
  reading: ぽんず
  en: Ponzu sauce
  products: [味ぽん]
  mext: '17137'
  per100g: { kcal: 59, proteinG: 3.7, fatG: 0, carbG: 10.8, saltG: 7.8 }
  more: { fibreG: 0.3, netCarbG: 10.5, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 6 }

mayonnaise:
  ja: マヨネーズ
  en: Mayonnaise
  also: [マヨ, mayo]
  mext: '17043'
  per100g: { kcal: 668, proteinG: 2.5, fatG: 74.7, carbG: 0.6, saltG: 2 }
  more: { fibreG: 0, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 4 }
    - { ja: 小袋1袋, en: 1 packet, grams: 10 }

light-mayonnaise:
  ja: マヨネーズ（低カロリー）
  reading: まよねーず ていかろりー
  en: Light mayonnaise
  also: [カロリーオフマヨネーズ]
  keywords: [カロリーハーフ]
  mext: '17118'
  per100g: { kcal: 262, proteinG: 2.9, fatG: 28.3, carbG: 3.3, saltG: 3.9 }
  more: { fibreG: 0.8, netCarbG: 2.5, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }

ketchup:
  ja: ケチャップ
  en: Ketchup
  also: [トマトケチャップ]
  mext: '17036'
  per100g: { kcal: 116, proteinG: 1.6, fatG: 0.2, carbG: 27.6, saltG: 3.1 }
  more: { fibreG: 1.7, netCarbG: 25.9, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 10 }
    - { ja: 小さじ1, en: 1 tsp, grams: 6 }

brown-sauce:
  ja: 中濃ソース
  reading: ちゅうのうそーす
  en: Japanese brown sauce
  also: [ソース]
  mext: '17002'
  per100g: { kcal: 129, proteinG: 0.8, fatG: 0.1, carbG: 30.9, saltG: 5.8 }
  more: { fibreG: 1, netCarbG: 29.9, alcoholG: 0, vegetablesG: 0, calciumMg: 61, ironMg: 1.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

worcester-sauce:
  ja: ウスターソース
  en: Worcester sauce
  mext: '17001'
  per100g: { kcal: 117, proteinG: 1, fatG: 0.1, carbG: 27.1, saltG: 8.5 }
  more: { fibreG: 0.5, netCarbG: 26.6, alcoholG: 0, vegetablesG: 0, calciumMg: 59, ironMg: 1.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

okonomi-sauce:
  ja: お好み焼きソース
  reading: おこのみやきそーす
  en: Okonomiyaki sauce
  mext: '17085'
  per100g: { kcal: 144, proteinG: 1.6, fatG: 0.1, carbG: 33.7, saltG: 4.9 }
  more: { fibreG: 0.9, netCarbG: 32.8, alcoholG: 0, vegetablesG: 0, calciumMg: 31, ironMg: 0.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 20, usual: true }

oyster-sauce:
  ja: オイスターソース
  en: Oyster sauce
  mext: '17031'
  per100g: { kcal: 105, proteinG: 7.7, fatG: 0.3, carbG: 18.3, saltG: 11.4 }
  more: { fibreG: 0.2, netCarbG: 18.1, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 1.2 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }

yakiniku-sauce:
  ja: 焼肉のたれ
  reading: やきにくのたれ
  en: Yakiniku sauce
  mext: '17113'
  per100g: { kcal: 164, proteinG: 4.3, fatG: 2.2, carbG: 32.3, saltG: 8.3 }
  more: { fibreG: 0.4, netCarbG: 31.9, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

sesame-sauce:
  ja: ごまだれ
  en: Sesame sauce
  mext: '17098'
  per100g: { kcal: 282, proteinG: 7.2, fatG: 15.1, carbG: 29.2, saltG: 4.3 }
  more: { fibreG: 3, netCarbG: 26.2, alcoholG: 0, vegetablesG: 0, calciumMg: 220, ironMg: 2.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

chili-bean-paste:
  ja: 豆板醤
  reading: とうばんじゃん
  en: Chili bean paste
  mext: '17004'
  per100g: { kcal: 49, proteinG: 2, fatG: 2.3, carbG: 7.9, saltG: 17.8 }
  more: { fibreG: 4.3, netCarbG: 3.6, alcoholG: 0, vegetablesG: 0, calciumMg: 32, ironMg: 2.3 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }

fish-sauce:
  ja: ナンプラー
  en: Fish sauce
  mext: '17107'
  per100g: { kcal: 47, proteinG: 9.1, fatG: 0.1, carbG: 2.7, saltG: 22.9 }
  more: { fibreG: 0, netCarbG: 2.7, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 1.2 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }

sesame-dressing:
  ja: ごまドレッシング
  en: Sesame dressing
  also: [ごまドレ]
  mext: '17117'
  per100g: { kcal: 399, proteinG: 2.7, fatG: 38.3, carbG: 15, saltG: 4.4 }
  more: { fibreG: 0.8, netCarbG: 14.2, alcoholG: 0, vegetablesG: 0, calciumMg: 86, ironMg: 1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 25 }

japanese-dressing:
  ja: 和風ドレッシング
  reading: わふうどれっしんぐ
  en: Japanese dressing
  also: [ドレッシング, dressing]
  mext: '17116'
  per100g: { kcal: 179, proteinG: 1.9, fatG: 14.5, carbG: 9.3, saltG: 3.5 }
  more: { fibreG: 0.2, netCarbG: 9.1, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 25 }

oil-free-dressing:
  ja: ノンオイルドレッシング
  en: Oil-free dressing
  also: [青じそドレッシング]
  mext: '17039'
  per100g: { kcal: 83, proteinG: 3.1, fatG: 0.1, carbG: 16.1, saltG: 7.4 }
  more: { fibreG: 0.2, netCarbG: 15.9, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 25 }

french-dressing:
  ja: フレンチドレッシング
  en: French dressing
  mext: '17149'
  per100g: { kcal: 376, proteinG: 0.1, fatG: 38.8, carbG: 9.3, saltG: 6.4 }
  more: { fibreG: 0, netCarbG: 9.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 25 }

meat-sauce:
  ja: ミートソース（ソースのみ）
  en: Meat sauce
  mext: '17033'
  per100g: { kcal: 96, proteinG: 3.8, fatG: 5, carbG: 10.1, saltG: 1.5 }
  more: { fibreG: null, netCarbG: 10.1, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.8 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 140, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 16 }

tomato-sauce:
  ja: トマトソース
  en: Tomato sauce
  mext: '17037'
  per100g: { kcal: 41, proteinG: 2, fatG: 0.2, carbG: 8.5, saltG: 0.6 }
  more: { fibreG: 1.1, netCarbG: 7.4, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 0.9 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 140, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 16 }

white-sauce:
  ja: ホワイトソース
  en: White sauce
  mext: '17109'
  per100g: { kcal: 99, proteinG: 1.8, fatG: 6.2, carbG: 9.2, saltG: 1 }
  more: { fibreG: 0.4, netCarbG: 8.8, alcoholG: 0, vegetablesG: 0, calciumMg: 34, ironMg: 0.1 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 100, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 16 }

demi-glace:
  ja: デミグラスソース
  en: Demi-glace sauce
  mext: '17105'
  per100g: { kcal: 82, proteinG: 2.9, fatG: 3, carbG: 11, saltG: 1.3 }
  more: { fibreG: null, netCarbG: 11, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.3 }
  portions:
    - { ja: 1人前, en: 1 serving, grams: 50, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 16 }

curry-roux:
  ja: カレールウ
  en: Curry roux
  products: [バーモントカレー, ジャワカレー, こくまろ, ゴールデンカレー]
  mext: '17051'
  per100g: { kcal: 474, proteinG: 6.5, fatG: 34.1, carbG: 44.7, saltG: 10.6 }
  more: { fibreG: 6.4, netCarbG: 38.3, alcoholG: 0, vegetablesG: 0, calciumMg: 90, ironMg: 3.5 }
  portions:
    - { ja: 1皿分, en: For 1 plate, grams: 20, usual: true }
    - { ja: 1かけ, en: 1 cube, grams: 20 }
    - { ja: 1箱, en: 1 box, grams: 200 }

hayashi-roux:
  ja: ハヤシルウ
  en: Hayashi roux
  mext: '17052'
  per100g: { kcal: 501, proteinG: 5.8, fatG: 33.2, carbG: 47.5, saltG: 10.7 }
  more: { fibreG: 2.5, netCarbG: 45, alcoholG: 0, vegetablesG: 0, calciumMg: 30, ironMg: 1 }
  portions:
    - { ja: 1皿分, en: For 1 plate, grams: 20, usual: true }
    - { ja: 1かけ, en: 1 cube, grams: 20 }
    - { ja: 1箱, en: 1 box, grams: 200 }

dashi:
  ja: だし汁
  reading: だしじる
  en: Dashi stock
  also: [だし, 出汁, 合わせだし, 混合だし, 一番だし, 二番だし]
  mext: '17021'
  per100g: { kcal: 2, proteinG: 0.3, fatG: 0, carbG: 0.3, saltG: 0.1 }
  more: { fibreG: null, netCarbG: 0.3, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

chicken-stock:
  ja: 鶏がらスープ
  reading: とりがらすーぷ
  en: Chicken stock
  mext: '17024'
  per100g: { kcal: 7, proteinG: 0.9, fatG: 0.4, carbG: 0, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 200, usual: true }

bouillon:
  ja: コンソメ（固形）
  reading: こんそめ こけい
  en: Bouillon cube
  mext: '17027'
  per100g: { kcal: 233, proteinG: 7, fatG: 4.3, carbG: 42.1, saltG: 43.2 }
  more: { fibreG: 0.3, netCarbG: 41.8, alcoholG: 0, vegetablesG: 0, calciumMg: 26, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 cube, grams: 5, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 3 }

soy-ramen-base:
  ja: ラーメンスープの素（しょうゆ）
  reading: らーめんすーぷのもと しょうゆ
  en: Ramen soup base (soy sauce)
  mext: '17142'
  per100g: { kcal: 157, proteinG: 3.3, fatG: 11.7, carbG: 9.9, saltG: 17.1 }
  more: { fibreG: 0, netCarbG: 9.9, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.6 }
  portions:
    - { ja: 1袋, en: 1 sachet, grams: 40, usual: true }

miso-ramen-base:
  ja: ラーメンスープの素（みそ）
  reading: らーめんすーぷのもと みそ
  en: Ramen soup base (miso)
  mext: '17143'
  per100g: { kcal: 187, proteinG: 6.4, fatG: 11, carbG: 16.8, saltG: 16.5 }
  more: { fibreG: 1.6, netCarbG: 15.2, alcoholG: 0, vegetablesG: 0, calciumMg: 61, ironMg: 1.8 }
  portions:
    - { ja: 1袋, en: 1 sachet, grams: 50, usual: true }

furikake:
  ja: ふりかけ
  en: Furikake
  products: [のりたま, ゆかり]
  mext: '17127'
  per100g: { kcal: 428, proteinG: 23.4, fatG: 21.9, carbG: 39.7, saltG: 9.2 }
  more: { fibreG: 5.1, netCarbG: 34.6, alcoholG: 0, vegetablesG: 0, calciumMg: 390, ironMg: 4.5 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 2.5, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }

ochazuke-mix:
  ja: お茶漬けの素
  reading: おちゃづけのもと
  en: Ochazuke seasoning
  mext: '17125'
  per100g: { kcal: 251, proteinG: 20.2, fatG: 3.7, carbG: 37.1, saltG: 33.8 }
  more: { fibreG: 3.5, netCarbG: 33.6, alcoholG: 0, vegetablesG: 0, calciumMg: 72, ironMg: 2.1 }
  portions:
    - { ja: 1袋, en: 1 sachet, grams: 6, usual: true }

wasabi:
  ja: わさび
  en: Wasabi
  also: [山葵]
  mext: '17081'
  per100g: { kcal: 265, proteinG: 3.3, fatG: 10.3, carbG: 39.8, saltG: 6.1 }
  more: { fibreG: null, netCarbG: 39.8, alcoholG: 0, vegetablesG: 0, calciumMg: 62, ironMg: 2 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 4 }

mustard:
  ja: マスタード
  en: Mustard
  mext: '17059'
  per100g: { kcal: 175, proteinG: 4.8, fatG: 10.6, carbG: 13.1, saltG: 3 }
  more: { fibreG: null, netCarbG: 13.1, alcoholG: 0, vegetablesG: 0, calciumMg: 71, ironMg: 1.8 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 4 }

vegetable-oil:
  ja: サラダ油
  reading: さらだあぶら
  en: Vegetable oil
  also: [油, あぶら, さらだゆ, oil, 食用油, しょくようゆ, 植物油]
  mext: '14006'
  per100g: { kcal: 886, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

olive-oil:
  ja: オリーブオイル
  en: Olive oil
  also: [オリーブ油]
  mext: '14001'
  per100g: { kcal: 894, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

sesame-oil:
  ja: ごま油
  reading: ごまあぶら
  en: Sesame oil
  mext: '14002'
  per100g: { kcal: 890, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

chili-oil:
  ja: ラー油
  reading: らーゆ
  en: Chili oil
  mext: '17006'
  per100g: { kcal: 887, proteinG: 0.1, fatG: 99.8, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }

lard:
  ja: ラード
  en: Lard
  mext: '14016'
  per100g: { kcal: 885, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 12, usual: true }

butter:
  ja: バター
  en: Butter
  mext: '14017'
  per100g: { kcal: 700, proteinG: 0.6, fatG: 81, carbG: 0.2, saltG: 1.9 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.1 }
  portions:
    - { ja: 1かけ, en: 1 pat, grams: 10, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 4 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

margarine:
  ja: マーガリン
  en: Margarine
  products: [ネオソフト]
  mext: '14020'
  per100g: { kcal: 715, proteinG: 0.4, fatG: 83.1, carbG: 0.5, saltG: 1.3 }
  more: { fibreG: 0, netCarbG: 0.5, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0 }
  portions:
    - { ja: パン1枚分, en: For 1 slice, grams: 8, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

jam:
  ja: いちごジャム
  en: Strawberry jam
  also: [ジャム, jam]
  mext: '07013'
  per100g: { kcal: 250, proteinG: 0.4, fatG: 0.1, carbG: 63.3, saltG: 0 }
  more: { fibreG: 1.3, netCarbG: 62, alcoholG: 0, vegetablesG: 0, calciumMg: 9, ironMg: 0.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }
    - { ja: 小袋1個, en: 1 packet, grams: 14 }

blueberry-jam:
  ja: ブルーベリージャム
  en: Blueberry jam
  mext: '07125'
  per100g: { kcal: 174, proteinG: 0.7, fatG: 0.3, carbG: 43.8, saltG: 0 }
  more: { fibreG: 4.3, netCarbG: 39.5, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }

marmalade:
  ja: マーマレード
  en: Marmalade
  also: [ママレード]
  mext: '07046'
  per100g: { kcal: 233, proteinG: 0.2, fatG: 0.1, carbG: 63.2, saltG: 0 }
  more: { fibreG: 0.7, netCarbG: 62.5, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }

honey:
  ja: はちみつ
  en: Honey
  also: [蜂蜜]
  mext: '03022'
  per100g: { kcal: 329, proteinG: 0.3, fatG: 0, carbG: 81.9, saltG: 0 }
  more: { fibreG: 0, netCarbG: 81.9, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.2 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 7, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 21 }
    - { ja: スプーン1杯, en: 1 coffeespoon, grams: 7 }

maple-syrup:
  ja: メープルシロップ
  en: Maple syrup
  mext: '03023'
  per100g: { kcal: 266, proteinG: 0.1, fatG: 0, carbG: 66.3, saltG: 0 }
  more: { fibreG: 0, netCarbG: 66.3, alcoholG: 0, vegetablesG: 0, calciumMg: 75, ironMg: 0.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }

peanut-butter:
  ja: ピーナッツバター
  en: Peanut butter
  products: [jif]
  mext: '05037'
  per100g: { kcal: 599, proteinG: 20.6, fatG: 50.4, carbG: 24.9, saltG: 0.9 }
  more: { fibreG: 7.6, netCarbG: 17.3, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 1.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 17, usual: true }

sesame-paste:
  ja: 練りごま
  reading: ねりごま
  en: Sesame paste
  also: [tahini, ごまペースト, 当たりごま]
  mext: '05042'
  per100g: { kcal: 646, proteinG: 19, fatG: 61, carbG: 15.6, saltG: 0 }
  more: { fibreG: 11.2, netCarbG: 4.4, alcoholG: 0, vegetablesG: 0, calciumMg: 590, ironMg: 5.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

light-soy-sauce:
  ja: 薄口しょうゆ
  reading: うすくちしょうゆ
  en: Light soy sauce
  also: [薄口醤油, 淡口醤油, 淡口しょうゆ, うす口醤油, うす口しょうゆ, 薄口しょう油]
  mext: '17008'
  per100g: { kcal: 60, proteinG: 5.7, fatG: 0, carbG: 5.8, saltG: 16 }
  more: { fibreG: 0, netCarbG: 5.8, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 1.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }
    - { ja: 1カップ, en: 1 cup, grams: 230 }

low-salt-soy-sauce:
  ja: 減塩しょうゆ
  reading: げんえんしょうゆ
  en: Reduced-salt soy sauce
  also: [減塩醤油]
  mext: '17086'
  per100g: { kcal: 68, proteinG: 8.1, fatG: 0, carbG: 9, saltG: 8.3 }
  more: { fibreG: 0, netCarbG: 9, alcoholG: 0, vegetablesG: 0, calciumMg: 31, ironMg: 2.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 6, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }

white-miso:
  ja: 白みそ
  reading: しろみそ
  en: Sweet white miso
  also: [白味噌, 西京みそ]
  mext: '17044'
  per100g: { kcal: 206, proteinG: 9.7, fatG: 3, carbG: 37.9, saltG: 6.1 }
  more: { fibreG: 5.6, netCarbG: 32.3, alcoholG: 0, vegetablesG: 0, calciumMg: 80, ironMg: 3.4 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 230 }

red-miso:
  ja: 豆みそ
  reading: まめみそ
  en: Soybean miso
  also: [八丁味噌, はっちょうみそ, 赤味噌, あかみそ]
  mext: '17048'
  per100g: { kcal: 207, proteinG: 17.2, fatG: 10.5, carbG: 14.5, saltG: 10.9 }
  more: { fibreG: 6.5, netCarbG: 8, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 6.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 230 }

vinegared-miso:
  ja: 酢みそ
  reading: すみそ
  en: Vinegared miso
  also: [酢味噌]
  mext: '17123'
  per100g: { kcal: 211, proteinG: 4.9, fatG: 1.5, carbG: 44.8, saltG: 3.1 }
  more: { fibreG: 2.8, netCarbG: 42, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 1.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

sweet-bean-sauce:
  ja: 甜麺醤
  reading: てんめんじゃん
  en: Sweet bean sauce
  mext: '17106'
  per100g: { kcal: 249, proteinG: 8.5, fatG: 7.7, carbG: 38.1, saltG: 7.3 }
  more: { fibreG: 3.1, netCarbG: 35, alcoholG: 0, vegetablesG: 0, calciumMg: 45, ironMg: 1.6 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 7, usual: true }

tonkatsu-sauce:
  ja: とんかつソース
  en: Tonkatsu sauce
  also: [濃厚ソース]
  mext: '17003'
  per100g: { kcal: 130, proteinG: 0.9, fatG: 0.1, carbG: 30.9, saltG: 5.6 }
  more: { fibreG: 1, netCarbG: 29.9, alcoholG: 0, vegetablesG: 0, calciumMg: 61, ironMg: 1.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

hot-sauce:
  ja: チリペッパーソース
  en: Hot pepper sauce
  also: [タバスコ, hot sauce]
  mext: '17005'
  per100g: { kcal: 58, proteinG: 0.7, fatG: 0.5, carbG: 12.8, saltG: 1.6 }
  more: { fibreG: null, netCarbG: 12.8, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 1.5 }
  portions:
    - { ja: 少々, en: A dash, grams: 1, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }

tartar-sauce:
  ja: タルタルソース
  en: Tartar sauce
  also: [タルタル]
  recipe:
    ingredientsG: { mayonnaise: 9, boiled-egg: 3, onion: 2, gherkins: 1 }
    cookedG: 15
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

caesar-dressing:
  ja: シーザードレッシング
  en: Caesar dressing
  fndds: '83102000'
  per100g: { kcal: 542, proteinG: 2.17, fatG: 57.85, carbG: 3.3, saltG: 3.07 }
  more: { fibreG: 0.5, netCarbG: 2.8, alcoholG: 0, vegetablesG: 0, calciumMg: 48, ironMg: 1.08 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 25 }

thousand-island:
  ja: サウザンアイランドドレッシング
  en: Thousand Island dressing
  also: [サウザンドレッシング, 1000 island dressing]
  mext: '17041'
  per100g: { kcal: 392, proteinG: 0.3, fatG: 39.2, carbG: 12.8, saltG: 3 }
  more: { fibreG: 0.4, netCarbG: 12.4, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.1 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

black-vinegar:
  ja: 黒酢
  reading: くろず
  en: Black vinegar
  mext: '17090'
  per100g: { kcal: 54, proteinG: 1, fatG: 0, carbG: 9, saltG: 0 }
  more: { fibreG: 0, netCarbG: 9, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

apple-vinegar:
  ja: りんご酢
  reading: りんごす
  en: Apple cider vinegar
  mext: '17018'
  per100g: { kcal: 26, proteinG: 0.1, fatG: 0, carbG: 2.4, saltG: 0 }
  more: { fibreG: 0, netCarbG: 2.4, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.2 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

balsamic:
  ja: バルサミコ酢
  reading: ばるさみこす
  en: Balsamic vinegar
  mext: '17091'
  per100g: { kcal: 99, proteinG: 0.5, fatG: 0, carbG: 19.4, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 19.4, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 16, usual: true }

cooking-sake:
  ja: 料理酒
  reading: りょうりしゅ
  en: Cooking sake
  mext: '17138'
  per100g: { kcal: 88, proteinG: 0.2, fatG: 0, carbG: 4.7, saltG: 2.2 }
  more: { fibreG: 0, netCarbG: 4.7, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }
    - { ja: 1カップ, en: 1 cup, grams: 200 }

sake-lees:
  ja: 酒粕
  reading: さけかす
  en: Sake lees
  also: [酒かす]
  mext: '17053'
  per100g: { kcal: 215, proteinG: 14.9, fatG: 1.5, carbG: 23.8, saltG: 0 }
  more: { fibreG: 5.2, netCarbG: 18.6, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.8 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 25, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }
    - { ja: 1枚, en: 1 sheet, grams: 100 }

dashi-granules:
  ja: 顆粒だし
  reading: かりゅうだし
  en: Dashi granules
  also: [和風だし, だしの素]
  products: [ほんだし]
  mext: '17028'
  per100g: { kcal: 223, proteinG: 24.2, fatG: 0.3, carbG: 31.1, saltG: 40.6 }
  more: { fibreG: 0, netCarbG: 31.1, alcoholG: 0, vegetablesG: 0, calciumMg: 42, ironMg: 1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 3, usual: true }

chinese-stock-granules:
  ja: 鶏がらスープの素
  reading: とりがらすーぷのもと
  en: Chinese stock granules
  also: [中華だし]
  products: [ウェイパー, 創味シャンタン]
  mext: '17093'
  per100g: { kcal: 210, proteinG: 12.6, fatG: 1.6, carbG: 36.6, saltG: 47.5 }
  more: { fibreG: 0, netCarbG: 36.6, alcoholG: 0, vegetablesG: 0, calciumMg: 84, ironMg: 0.6 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 3, usual: true }

curry-powder:
  ja: カレー粉
  reading: かれーこ
  en: Curry powder
  mext: '17061'
  per100g: { kcal: 338, proteinG: 13, fatG: 12.2, carbG: 63.3, saltG: 0.1 }
  more: { fibreG: 36.9, netCarbG: 26.4, alcoholG: 0, vegetablesG: 0, calciumMg: 540, ironMg: 29 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 2, usual: true }

pepper:
  ja: こしょう
  en: Black pepper
  also: [胡椒, ブラックペッパー]
  mext: '17063'
  per100g: { kcal: 362, proteinG: 11, fatG: 6, carbG: 66.6, saltG: 0.2 }
  more: { fibreG: null, netCarbG: 66.6, alcoholG: 0, vegetablesG: 0, calciumMg: 410, ironMg: 20 }
  portions:
    - { ja: 少々, en: A dash, grams: 0.1, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }

chili-powder:
  ja: 一味唐辛子
  reading: いちみとうがらし
  en: Ground chili
  also: [唐辛子, とうがらし, 一味, 鷹の爪, 赤唐辛子]
  keywords: [七味, しちみ, 七味唐辛子]
  mext: '17073'
  per100g: { kcal: 412, proteinG: 16.2, fatG: 9.7, carbG: 66.8, saltG: 0 }
  more: { fibreG: null, netCarbG: 66.8, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 12 }
  portions:
    - { ja: 少々, en: A dash, grams: 0.2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }
    - { ja: 1本分, en: 1 pod, grams: 0.5 }

cinnamon:
  ja: シナモン
  en: Cinnamon
  mext: '17067'
  per100g: { kcal: 356, proteinG: 3.6, fatG: 3.5, carbG: 79.6, saltG: 0.1 }
  more: { fibreG: null, netCarbG: 79.6, alcoholG: 0, vegetablesG: 0, calciumMg: 1200, ironMg: 7.1 }
  portions:
    - { ja: 少々, en: A dash, grams: 0.2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 2 }

karashi:
  ja: からし
  en: Japanese mustard
  also: [辛子, 練りからし, 和からし, 洋からし, 和辛子, 洋辛子]
  mext: '17058'
  per100g: { kcal: 314, proteinG: 5.9, fatG: 14.5, carbG: 40.1, saltG: 7.4 }
  more: { fibreG: null, netCarbG: 40.1, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 2.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }
    - { ja: 小袋1袋, en: 1 packet, grams: 4 }

grain-mustard:
  ja: 粒マスタード
  reading: つぶますたーど
  en: Wholegrain mustard
  mext: '17060'
  per100g: { kcal: 229, proteinG: 7.6, fatG: 16, carbG: 12.7, saltG: 4.1 }
  more: { fibreG: null, netCarbG: 12.7, alcoholG: 0, vegetablesG: 0, calciumMg: 130, ironMg: 2.4 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 5, usual: true }

yuzu-kosho:
  ja: ゆずこしょう
  en: Yuzu kosho
  also: [柚子胡椒]
  mext: '17115'
  per100g: { kcal: 37, proteinG: 1.3, fatG: 0.8, carbG: 9.3, saltG: 25.2 }
  more: { fibreG: 6.2, netCarbG: 3.1, alcoholG: 0, vegetablesG: 0, calciumMg: 61, ironMg: 0.6 }
  portions:
    - { ja: 少々, en: A dash, grams: 2, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 5 }

brown-sugar:
  ja: 黒砂糖
  reading: くろざとう
  en: Brown sugar lump
  also: [黒糖, こくとう]
  mext: '03001'
  per100g: { kcal: 352, proteinG: 1.7, fatG: 0, carbG: 90.3, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 90.3, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 4.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 5, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 9 }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

granulated-sugar:
  ja: グラニュー糖
  reading: ぐらにゅーとう
  en: Granulated sugar
  also: [スティックシュガー]
  mext: '03005'
  per100g: { kcal: 394, proteinG: 0, fatG: 0, carbG: 100, saltG: 0 }
  more: { fibreG: 0, netCarbG: 100, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 1本, en: 1 stick, grams: 3, usual: true }
    - { ja: 小さじ1, en: 1 tsp, grams: 4 }

gum-syrup:
  ja: ガムシロップ
  en: Sugar syrup
  also: [ガムシロ, シロップ]
  mext: '03027'
  per100g: { kcal: 283, proteinG: 0, fatG: 0, carbG: 75, saltG: 0 }
  more: { fibreG: 0, netCarbG: 75, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 11, usual: true }

brown-syrup:
  ja: 黒蜜
  reading: くろみつ
  en: Brown sugar syrup
  also: [黒みつ]
  mext: '03029'
  per100g: { kcal: 199, proteinG: 1, fatG: 0, carbG: 50.5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 50.5, alcoholG: 0, vegetablesG: 0, calciumMg: 140, ironMg: 2.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

apple-jam:
  ja: りんごジャム
  en: Apple jam
  mext: '07154'
  per100g: { kcal: 203, proteinG: 0.2, fatG: 0.1, carbG: 52.7, saltG: 0 }
  more: { fibreG: 0.8, netCarbG: 51.9, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 21, usual: true }

chocolate-spread:
  ja: チョコレートクリーム
  en: Chocolate spread
  also: [チョコクリーム, チョコスプレッド]
  products: [ヌテラ, nutella]
  mext: '15180'
  per100g: { kcal: 481, proteinG: 4.6, fatG: 32, carbG: 47.3, saltG: 0.5 }
  more: { fibreG: 0.6, netCarbG: 46.7, alcoholG: 0, vegetablesG: 0, calciumMg: 160, ironMg: 0.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

custard:
  ja: カスタードクリーム
  en: Custard cream
  also: [カスタード]
  mext: '15138'
  per100g: { kcal: 174, proteinG: 5.1, fatG: 7.6, carbG: 24.8, saltG: 0.1 }
  more: { fibreG: 0.2, netCarbG: 24.6, alcoholG: 0, vegetablesG: 0, calciumMg: 93, ironMg: 0.7 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

unsalted-butter:
  ja: 無塩バター
  reading: むえんばたー
  en: Unsalted butter
  also: [食塩不使用バター]
  mext: '14018'
  per100g: { kcal: 720, proteinG: 0.5, fatG: 83, carbG: 0.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.4 }
  portions:
    - { ja: 1切れ, en: 1 pat, grams: 10, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

coconut-oil:
  ja: ココナッツオイル
  en: Coconut oil
  also: [やし油]
  keywords: [MCTオイル]
  mext: '14013'
  per100g: { kcal: 889, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

flaxseed-oil:
  ja: アマニ油
  reading: あまにゆ
  en: Flaxseed oil
  also: [亜麻仁油, アマニオイル]
  mext: '14023'
  per100g: { kcal: 897, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }

perilla-oil:
  ja: えごま油
  reading: えごまあぶら
  en: Perilla oil
  also: [えごまオイル]
  mext: '14024'
  per100g: { kcal: 897, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }

rice-bran-oil:
  ja: 米油
  reading: こめあぶら
  en: Rice bran oil
  also: [こめ油]
  mext: '14003'
  per100g: { kcal: 880, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

canola-oil:
  ja: なたね油
  reading: なたねあぶら
  en: Canola oil
  also: [キャノーラ油]
  mext: '14008'
  per100g: { kcal: 887, proteinG: 0, fatG: 100, carbG: 0, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 4, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 12 }

chili-sauce:
  ja: チリソース
  en: Chili sauce
  mext: '17038'
  per100g: { kcal: 112, proteinG: 1.8, fatG: 0.1, carbG: 26.3, saltG: 3 }
  more: { fibreG: 1.9, netCarbG: 24.4, alcoholG: 0, vegetablesG: 0, calciumMg: 27, ironMg: 0.9 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

sweetener:
  ja: ゼロカロリー甘味料
  reading: ぜろかろりーかんみりょう
  en: Zero-calorie sweetener
  also: [甘味料, ステビア, sweetener, stevia]
  products: [ラカント, パルスイート, splenda, truvia]
  fndds: '91108000'
  per100g: { kcal: 0, proteinG: 0, fatG: 0, carbG: 100, saltG: 0 }
  more: { fibreG: 0, netCarbG: 100, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0 }
  portions:
    - { ja: 小さじ1, en: 1 teaspoon, grams: 3, usual: true }
    - { ja: 1袋, en: 1 packet, grams: 1 }
