# Drinks that are made by the cup.

cafe-latte:
  ja: カフェラテ
  en: Caffè latte
  also: [ラテ, カフェラッテ, latte, cafe latte]
  keywords: [コーヒー, coffee]
  products: [マウントレーニア, クラフトボス]
  recipe:
    ingredientsG: { milk: 190, coffee: 50 }
    cookedG: 240
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 240, usual: true }
    - { ja: Lサイズ（360ml）, en: Large (360 ml), grams: 360 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

cafe-au-lait:
  ja: カフェオレ
  en: Café au lait
  also: [ミルクコーヒー, アイスカフェオレ, coffee with milk]
  keywords: [coffee]
  products: [ブレンディ]
  recipe:
    ingredientsG: { milk: 100, coffee: 100 }
    cookedG: 200
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }
    - { ja: マグカップ1杯（240ml）, en: 1 mug (240 ml), grams: 250 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

soy-latte:
  ja: ソイラテ
  en: Soy latte
  also: [豆乳ラテ, とうにゅうらて]
  recipe:
    ingredientsG: { soy-milk: 190, coffee: 50 }
    cookedG: 240
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 240, usual: true }

matcha-latte:
  ja: 抹茶ラテ
  reading: まっちゃらて
  en: Matcha latte
  also: [抹茶オレ, iced matcha]
  recipe:
    ingredientsG: { milk: 200, matcha: 3, sugar: 12 }
    waterG: 25
    cookedG: 240
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 240, usual: true }

milk-tea:
  ja: ミルクティー
  en: Milk tea
  keywords: [紅茶]
  products: [紅茶花伝]
  recipe:
    ingredientsG: { black-tea: 140, milk: 54, sugar: 6 }
    cookedG: 200
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

hot-cocoa:
  ja: ココア
  en: Hot cocoa
  also: [ホットココア, cocoa, hot chocolate]
  recipe:
    ingredientsG: { milk: 160, cocoa-mix: 20 }
    cookedG: 180
  portions:
    - { ja: カップ1杯（180ml）, en: 1 cup (180 ml), grams: 180, usual: true }
    - { ja: 1缶（190ml）, en: 1 can (190 ml), grams: 190 }

iced-coffee:
  ja: アイスコーヒー
  en: Iced coffee
  also: [コールドブリュー, 水出しコーヒー, cold brew, ice coffee]
  recipe:
    ingredientsG: { coffee: 200 }
    cookedG: 200
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: 1缶（185ml）, en: 1 can (185 ml), grams: 185 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

sweet-coffee:
  ja: コーヒー（砂糖・ミルク入り）
  reading: こーひーさとうみるくいり
  en: Coffee with sugar and creamer
  also: [微糖コーヒー, びとうこーひー, 加糖コーヒー]
  recipe:
    ingredientsG: { coffee: 150, sugar: 3, coffee-creamer: 5 }
    cookedG: 155
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 155, usual: true }

cappuccino:
  ja: カプチーノ
  en: Cappuccino
  keywords: [cortado, flat white]
  recipe:
    ingredientsG: { coffee: 40, milk: 130 }
    cookedG: 170
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 170, usual: true }

iced-latte:
  ja: アイスカフェラテ
  en: Iced latte
  also: [アイスラテ]
  recipe:
    ingredientsG: { coffee: 50, milk: 155 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

cafe-mocha:
  ja: カフェモカ
  en: Caffè mocha
  also: [モカ, mocha]
  recipe:
    ingredientsG: { coffee: 40, milk: 175, cocoa-powder: 4, sugar: 12, whipped-cream: 12 }
    cookedG: 240
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 240, usual: true }

caramel-latte:
  ja: キャラメルラテ
  en: Caramel latte
  recipe:
    ingredientsG: { coffee: 40, milk: 185, sugar: 12, caramel: 8 }
    cookedG: 245
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 245, usual: true }

vienna-coffee:
  ja: ウインナーコーヒー
  en: Vienna coffee
  recipe:
    ingredientsG: { coffee: 130, whipped-cream: 22 }
    cookedG: 150
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 150, usual: true }

hojicha-latte:
  ja: ほうじ茶ラテ
  reading: ほうじちゃらて
  en: Hojicha latte
  recipe:
    ingredientsG: { hojicha: 60, milk: 170, sugar: 10 }
    cookedG: 240
  portions:
    - { ja: カップ1杯（240ml）, en: 1 cup (240 ml), grams: 240, usual: true }

iced-tea:
  ja: アイスティー
  en: Iced tea
  recipe:
    ingredientsG: { black-tea: 200 }
    cookedG: 200
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

lemon-tea:
  ja: レモンティー
  en: Lemon tea
  products: [リプトン]
  recipe:
    ingredientsG: { black-tea: 190, lemon-juice: 5, sugar: 6 }
    cookedG: 200
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

royal-milk-tea:
  ja: ロイヤルミルクティー
  en: Royal milk tea
  also: [ティーラテ, 紅茶ラテ]
  recipe:
    ingredientsG: { black-tea: 60, milk: 140, sugar: 7 }
    cookedG: 205
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 205, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

chai:
  ja: チャイ
  en: Chai
  also: [チャイラテ, マサラチャイ, chai latte]
  recipe:
    ingredientsG: { black-tea: 70, milk: 120, sugar: 10, ginger: 2 }
    cookedG: 200
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }

bubble-tea:
  ja: タピオカミルクティー
  en: Bubble tea
  also: [タピオカ, タピオカドリンク, boba, tapioca milk tea]
  keywords: [ゴンチャ]
  recipe:
    ingredientsG: { black-tea: 170, milk: 150, tapioca: 80, sugar: 18, brown-syrup: 20 }
    cookedG: 435
  portions:
    - { ja: 1杯（430ml）, en: 1 cup (430 ml), grams: 435, usual: true }

herbal-tea:
  ja: ハーブティー（ルイボスなど）
  en: Herbal tea
  also: [ハーブティー, ルイボスティー, ルイボス茶]
  keywords: [カモミールティー, rooibos, peppermint, chamomile, ミントティー]
  fndds: '92306000'
  per100g: { kcal: 1, proteinG: 0, fatG: 0, carbG: 0.2, saltG: 0 }
  more: { fibreG: 0, netCarbG: 0.2, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.08 }
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

cultured-drink:
  ja: 乳酸菌飲料（水割り）
  reading: にゅうさんきんいんりょうみずわり
  en: Cultured milk soft drink
  products:
    [
      カルピス,
      カルピスウォーター,
      カルピスソーダ,
      ぐんぐんグルト,
      ビックル,
      calpis,
      calpico,
      スコール,
      ヨーグルッペ,
    ]
  recipe:
    ingredientsG: { cultured-syrup: 45 }
    waterG: 165
    cookedG: 210
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

banana-juice:
  ja: バナナジュース
  en: Banana smoothie
  also: [バナナスムージー, バナナミルク, バナナオレ]
  recipe:
    ingredientsG: { banana: 90, milk: 160, honey: 5 }
    cookedG: 255
  portions:
    - { ja: グラス1杯（250ml）, en: 1 glass (250 ml), grams: 255, usual: true }

strawberry-milk:
  ja: いちごミルク
  en: Strawberry milk
  also: [いちごオレ, いちご牛乳]
  recipe:
    ingredientsG: { strawberry: 40, milk: 155, sugar: 12 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }
    - { ja: 紙パック1本（200ml）, en: 1 carton (200 ml), grams: 205 }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 513 }

green-smoothie:
  ja: グリーンスムージー
  en: Green smoothie
  also: [野菜スムージー]
  recipe:
    ingredientsG: { komatsuna: 40, banana: 50, apple: 60 }
    waterG: 55
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

fruit-smoothie:
  ja: フルーツスムージー
  en: Fruit smoothie
  also: [スムージー, smoothie]
  recipe:
    ingredientsG: { banana: 50, strawberry: 50, blueberry: 25, yogurt: 75, honey: 7 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

mixed-juice:
  ja: ミックスジュース
  en: Mixed fruit juice with milk
  also: [フルーツジュース]
  recipe:
    ingredientsG: { banana: 40, canned-mandarin: 40, canned-peach: 30, milk: 95, sugar: 3 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

lemonade:
  ja: レモネード
  en: Lemonade
  also: [はちみつレモン, レモンスカッシュ]
  keywords: [ホットレモン]
  recipe:
    ingredientsG: { lemon-juice: 25, honey: 25 }
    waterG: 160
    cookedG: 210
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 210, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 505 }

lassi:
  ja: ラッシー
  en: Lassi
  recipe:
    ingredientsG: { yogurt: 100, milk: 90, sugar: 15, lemon-juice: 3 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

milkshake:
  ja: バニラシェイク
  en: Milkshake
  also: [シェイク, シェーク, ミルクセーキ, shake]
  recipe:
    ingredientsG: { ice-cream: 100, milk: 110, sugar: 5 }
    cookedG: 215
  portions:
    - { ja: グラス1杯（250ml）, en: 1 glass (250 ml), grams: 215, usual: true }

cream-soda:
  ja: クリームソーダ
  en: Melon soda float
  also: [メロンフロート, cream soda]
  recipe:
    ingredientsG: { melon-soda: 210, ice-cream: 50 }
    cookedG: 260
  portions:
    - { ja: グラス1杯, en: 1 glass, grams: 260, usual: true }

coffee-float:
  ja: コーヒーフロート
  en: Coffee float
  recipe:
    ingredientsG: { coffee: 180, ice-cream: 50, sugar: 8 }
    cookedG: 235
  portions:
    - { ja: グラス1杯, en: 1 glass, grams: 235, usual: true }

ginger-tea:
  ja: しょうが湯
  reading: しょうがゆ
  en: Hot ginger drink
  also: [生姜湯, ginger tea]
  recipe:
    ingredientsG: { ginger: 6, sugar: 14, potato-starch: 2 }
    waterG: 135
    cookedG: 155
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 155, usual: true }

vinegar-drink:
  ja: 黒酢ドリンク
  reading: くろずどりんく
  en: Black vinegar drink
  also: [お酢ドリンク, 飲むお酢, りんご酢ドリンク]
  products: [美酢, ミチョ]
  recipe:
    ingredientsG: { black-vinegar: 15, honey: 10 }
    waterG: 180
    cookedG: 205
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

protein-with-milk:
  ja: プロテイン（牛乳割り）
  reading: ぷろていんぎゅうにゅうわり
  en: Protein powder (with milk)
  recipe:
    ingredientsG: { protein-powder: 30, milk: 206 }
    cookedG: 235
  portions:
    - { ja: 1杯（牛乳200ml）, en: 1 shaker (200 ml of milk), grams: 235, usual: true }

espresso:
  ja: エスプレッソ
  en: Espresso
  fndds: '92101610'
  per100g: { kcal: 9, proteinG: 0.12, fatG: 0.18, carbG: 1.67, saltG: 0.04 }
  more: { fibreG: 0, netCarbG: 1.67, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.13 }
  portions:
    - { ja: シングル（30ml）, en: Single (30 ml), grams: 30, usual: true }

jasmine-tea:
  ja: ジャスミン茶
  reading: じゃすみんちゃ
  en: Jasmine tea
  also: [ジャスミンティー, さんぴん茶]
  recipe:
    ingredientsG: { green-tea: 100 }
    waterG: 100
    cookedG: 200
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

sweet-tea:
  ja: 紅茶（加糖）
  reading: こうちゃかとう
  en: Sweetened black tea
  products: [午後の紅茶, ごごのこうちゃ, 午後ティー, ごごてぃー]
  recipe:
    ingredientsG: { black-tea: 195, sugar: 8 }
    cookedG: 200
  portions:
    - { ja: コップ1杯（200ml）, en: 1 glass (200 ml), grams: 200, usual: true }
    - { ja: ペットボトル1本（500ml）, en: 1 bottle (500 ml), grams: 500 }

yuzu-tea:
  ja: ゆず茶
  reading: ゆずちゃ
  en: Yuzu tea
  also: [柚子茶]
  recipe:
    ingredientsG: { marmalade: 22, yuzu-juice: 3 }
    waterG: 135
    cookedG: 160
  portions:
    - { ja: カップ1杯（150ml）, en: 1 cup (150 ml), grams: 160, usual: true }

hot-milk:
  ja: ホットミルク
  en: Hot milk
  recipe:
    ingredientsG: { milk: 206 }
    cookedG: 205
  portions:
    - { ja: カップ1杯（200ml）, en: 1 cup (200 ml), grams: 205, usual: true }

iced-cocoa:
  ja: アイスココア
  en: Iced cocoa
  recipe:
    ingredientsG: { cocoa-mix: 20, milk: 185 }
    cookedG: 205
  portions:
    - { ja: グラス1杯（200ml）, en: 1 glass (200 ml), grams: 205, usual: true }

oat-latte:
  ja: オーツミルクラテ
  en: Oat milk latte
  also: [オーツラテ, oat latte]
  recipe:
    ingredientsG: { espresso: 40, oat-milk: 200 }
    cookedG: 240
  portions:
    - { ja: 1杯, en: 1 cup, grams: 240, usual: true }

kinako-milk:
  ja: きなこ牛乳
  reading: きなこぎゅうにゅう
  en: Kinako milk
  also: [きな粉牛乳]
  recipe:
    ingredientsG: { milk: 200, kinako: 10 }
    cookedG: 210
  portions:
    - { ja: 1杯, en: 1 glass, grams: 210, usual: true }

almond-latte:
  ja: アーモンドミルクラテ
  en: Almond milk latte
  also: [アーモンドラテ, almond latte]
  recipe:
    ingredientsG: { espresso: 40, almond-milk: 200 }
    cookedG: 240
  portions:
    - { ja: 1杯, en: 1 cup, grams: 240, usual: true }
