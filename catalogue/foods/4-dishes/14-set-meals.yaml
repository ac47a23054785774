# Set meals, with their rice, soup and sides.

karaage-set:
  ja: 唐揚げ定食
  reading: からあげていしょく
  en: Karaage set meal
  also: [から揚げ定食]
  recipe:
    ingredientsG: { rice: 200, karaage: 150, cabbage: 40, miso-soup: 190, pickled-cabbage: 20 }
    cookedG: 600
  portions:
    - { ja: 1食, en: 1 meal, grams: 600, usual: true }

ginger-pork-set:
  ja: 生姜焼き定食
  reading: しょうがやきていしょく
  en: Ginger pork set meal
  recipe:
    ingredientsG: { rice: 200, ginger-pork: 145, cabbage: 40, miso-soup: 190, pickled-cabbage: 20 }
    cookedG: 595
  portions:
    - { ja: 1食, en: 1 meal, grams: 595, usual: true }

tonkatsu-set:
  ja: とんかつ定食
  reading: とんかつていしょく
  en: Tonkatsu set meal
  also: [ロースカツ定食]
  recipe:
    ingredientsG:
      rice: 200
      tonkatsu: 140
      brown-sauce: 18
      cabbage: 60
      miso-soup: 190
      pickled-cabbage: 20
    cookedG: 625
  portions:
    - { ja: 1食, en: 1 meal, grams: 625, usual: true }

grilled-fish-set:
  ja: 焼き魚定食（さば）
  reading: やきざかなていしょく さば
  en: Grilled mackerel set meal
  also:
    [
      焼き魚定食,
      さばの塩焼き定食,
      定食,
      ていしょく,
      さば定食,
      teishoku,
      set meal,
      grilled fish set meal,
    ]
  recipe:
    ingredientsG:
      rice: 200
      grilled-mackerel: 85
      grated-daikon: 30
      simmered-hijiki: 40
      miso-soup: 190
    cookedG: 545
  portions:
    - { ja: 1食, en: 1 meal, grams: 545, usual: true }

sashimi-set:
  ja: 刺身定食
  reading: さしみていしょく
  en: Sashimi set meal
  recipe:
    ingredientsG: { rice: 200, sashimi: 130, soy-sauce: 8, kinpira: 40, miso-soup: 190 }
    cookedG: 565
  portions:
    - { ja: 1食, en: 1 meal, grams: 565, usual: true }

hamburg-set:
  ja: ハンバーグ定食
  reading: はんばーぐていしょく
  en: Hamburg steak set meal
  recipe:
    ingredientsG: { rice: 200, hamburg-steak: 165, salad: 70, miso-soup: 190 }
    cookedG: 625
  portions:
    - { ja: 1食, en: 1 meal, grams: 625, usual: true }

salmon-set:
  ja: 焼き鮭定食
  reading: やきざけていしょく
  en: Grilled salmon set meal
  also: [鮭定食, さけていしょく, しゃけ定食, 鮭の塩焼き定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      grilled-salmon: 75
      ohitashi: 60
    cookedG: 545
  portions:
    - { ja: 1食, en: 1 meal, grams: 545, usual: true }

japanese-breakfast:
  ja: 和朝食（鮭・納豆・卵）
  reading: わちょうしょく
  en: Japanese breakfast
  also: [和朝食, 朝定食, あさていしょく, 和定食, 朝ごはん, 朝食]
  recipe:
    ingredientsG:
      rice: 160
      miso-soup: 190
      grilled-salmon: 50
      natto: 45
      rolled-omelette: 35
      seasoned-nori: 2
    cookedG: 480
  portions:
    - { ja: 1食, en: 1 meal, grams: 480, usual: true }

natto-set:
  ja: 納豆定食
  reading: なっとうていしょく
  en: Natto set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      natto: 45
      egg: 50
      seasoned-nori: 2
      soy-sauce: 5
    cookedG: 510
  portions:
    - { ja: 1食, en: 1 meal, grams: 510, usual: true }

ham-egg-set:
  ja: ハムエッグ定食
  reading: はむえっぐていしょく
  en: Ham and eggs set meal
  also: [目玉焼き定食]
  recipe:
    ingredientsG: { rice: 200, miso-soup: 190, pickled-cabbage: 20, ham-and-eggs: 120, cabbage: 35 }
    cookedG: 565
  portions:
    - { ja: 1食, en: 1 meal, grams: 565, usual: true }

miso-mackerel-set:
  ja: さばの味噌煮定食
  reading: さばのみそにていしょく
  en: Miso mackerel set meal
  also: [さば味噌定食, 鯖の味噌煮定食, 煮魚定食, にざかなていしょく]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      miso-mackerel: 130
      ohitashi: 60
    cookedG: 600
  portions:
    - { ja: 1食, en: 1 meal, grams: 600, usual: true }

hokke-set:
  ja: ほっけ定食
  reading: ほっけていしょく
  en: Atka mackerel set meal
  also: [しまほっけ定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      hokke: 130
      grated-daikon: 30
      simmered-hijiki: 40
    cookedG: 610
  portions:
    - { ja: 1食, en: 1 meal, grams: 610, usual: true }

saury-set:
  ja: さんま定食
  reading: さんまていしょく
  en: Grilled saury set meal
  also: [さんまの塩焼き定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      salt-grilled-saury: 105
      simmered-hijiki: 40
    cookedG: 555
  portions:
    - { ja: 1食, en: 1 meal, grams: 555, usual: true }

aji-fry-set:
  ja: アジフライ定食
  reading: あじふらいていしょく
  en: Fried horse mackerel set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      fried-horse-mackerel: 130
      cabbage: 40
      brown-sauce: 14
    cookedG: 590
  portions:
    - { ja: 1食, en: 1 meal, grams: 590, usual: true }

oyster-fry-set:
  ja: カキフライ定食
  reading: かきふらいていしょく
  en: Fried oyster set meal
  also: [牡蠣フライ定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      fried-oysters: 120
      cabbage: 40
      tartar-sauce: 20
    cookedG: 590
  portions:
    - { ja: 1食, en: 1 meal, grams: 590, usual: true }

shrimp-fry-set:
  ja: エビフライ定食
  reading: えびふらいていしょく
  en: Fried shrimp set meal
  also: [海老フライ定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      fried-shrimp: 105
      cabbage: 40
      tartar-sauce: 22
    cookedG: 575
  portions:
    - { ja: 1食, en: 1 meal, grams: 575, usual: true }

mixed-fry-set:
  ja: ミックスフライ定食
  reading: みっくすふらいていしょく
  en: Mixed fry set meal
  also: [フライ定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      mixed-fry: 195
      brown-sauce: 10
    cookedG: 615
  portions:
    - { ja: 1食, en: 1 meal, grams: 615, usual: true }

croquette-set:
  ja: コロッケ定食
  reading: ころっけていしょく
  en: Croquette set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      croquette: 140
      cabbage: 40
      brown-sauce: 14
    cookedG: 600
  portions:
    - { ja: 1食, en: 1 meal, grams: 600, usual: true }

fillet-katsu-set:
  ja: ヒレカツ定食
  reading: ひれかつていしょく
  en: Pork fillet cutlet set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      fillet-katsu: 105
      cabbage: 50
      tonkatsu-sauce: 18
    cookedG: 580
  portions:
    - { ja: 1食, en: 1 meal, grams: 580, usual: true }

chicken-katsu-set:
  ja: チキンカツ定食
  reading: ちきんかつていしょく
  en: Chicken cutlet set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      chicken-katsu: 150
      cabbage: 50
      tonkatsu-sauce: 18
    cookedG: 625
  portions:
    - { ja: 1食, en: 1 meal, grams: 625, usual: true }

chicken-nanban-set:
  ja: チキン南蛮定食
  reading: ちきんなんばんていしょく
  en: Chicken nanban set meal
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      chicken-nanban: 200
      cabbage: 40
    cookedG: 650
  portions:
    - { ja: 1食, en: 1 meal, grams: 650, usual: true }

teriyaki-chicken-set:
  ja: 照り焼きチキン定食
  reading: てりやきちきんていしょく
  en: Teriyaki chicken set meal
  also: [鶏の照り焼き定食]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      teriyaki-chicken: 135
      cabbage: 40
      potato-salad: 35
    cookedG: 620
  portions:
    - { ja: 1食, en: 1 meal, grams: 620, usual: true }

tempura-set:
  ja: 天ぷら定食
  reading: てんぷらていしょく
  en: Tempura set meal
  also: [天ぷら御膳]
  recipe:
    ingredientsG:
      rice: 200
      miso-soup: 190
      pickled-cabbage: 20
      tempura: 165
      mentsuyu: 40
      grated-daikon: 20
    cookedG: 635
  portions:
    - { ja: 1食, en: 1 meal, grams: 635, usual: true }

yakiniku-set:
  ja: 焼肉定食
  reading: やきにくていしょく
  en: Yakiniku set meal
  also: [焼き肉定食, カルビ定食, 焼肉ランチ]
  recipe:
    ingredientsG: { rice: 200, miso-soup: 190, pickled-cabbage: 20, yakiniku: 130, plain-salad: 60 }
    cookedG: 600
  portions:
    - { ja: 1食, en: 1 meal, grams: 600, usual: true }

beef-tongue-set:
  ja: 牛タン定食
  reading: ぎゅうたんていしょく
  en: Beef tongue set meal
  keywords: [ねぎし]
  recipe:
    ingredientsG:
      barley-rice: 210
      beef-tongue: 90
      yam: 50
      chinese-soup: 180
      pickled-cabbage: 35
      salt: 0.8
    cookedG: 565
  portions:
    - { ja: 1食, en: 1 meal, grams: 565, usual: true }

steak-set:
  ja: ステーキ定食
  reading: すてーきていしょく
  en: Steak set meal
  also: [ステーキセット, ステーキランチ]
  recipe:
    ingredientsG: { rice: 200, steak: 145, butter-corn: 30, salad: 80, consomme: 160 }
    cookedG: 615
  portions:
    - { ja: 1食, en: 1 meal, grams: 615, usual: true }

stir-fry-set:
  ja: 野菜炒め定食
  reading: やさいいためていしょく
  en: Vegetable stir-fry set meal
  also: [肉野菜炒め定食]
  recipe:
    ingredientsG: { rice: 200, miso-soup: 190, pickled-cabbage: 20, stir-fried-vegetables: 270 }
    cookedG: 680
  portions:
    - { ja: 1食, en: 1 meal, grams: 680, usual: true }

liver-set:
  ja: レバニラ定食
  reading: ればにらていしょく
  en: Liver and chives set meal
  also: [ニラレバ定食, レバニラ炒め定食]
  recipe:
    ingredientsG: { rice: 200, chinese-soup: 170, zha-cai: 6, liver-and-chives: 250 }
    cookedG: 625
  portions:
    - { ja: 1食, en: 1 meal, grams: 625, usual: true }

gyoza-set:
  ja: 餃子定食
  reading: ぎょうざていしょく
  en: Gyoza set meal
  recipe:
    ingredientsG: { rice: 200, chinese-soup: 170, zha-cai: 6, gyoza: 220 }
    cookedG: 595
  portions:
    - { ja: 1食, en: 1 meal, grams: 595, usual: true }

mapo-set:
  ja: 麻婆豆腐定食
  reading: まーぼーどうふていしょく
  en: Mapo tofu set meal
  also: [麻婆定食]
  recipe:
    ingredientsG: { rice: 200, chinese-soup: 170, zha-cai: 6, mapo-tofu: 280 }
    cookedG: 655
  portions:
    - { ja: 1食, en: 1 meal, grams: 655, usual: true }

twice-cooked-pork-set:
  ja: 回鍋肉定食
  reading: ほいこーろーていしょく
  en: Twice-cooked pork set meal
  also: [ホイコーロー定食]
  recipe:
    ingredientsG: { rice: 200, chinese-soup: 170, zha-cai: 6, twice-cooked-pork: 225 }
    cookedG: 600
  portions:
    - { ja: 1食, en: 1 meal, grams: 600, usual: true }

sweet-sour-pork-set:
  ja: 酢豚定食
  reading: すぶたていしょく
  en: Sweet and sour pork set meal
  recipe:
    ingredientsG: { rice: 200, chinese-soup: 170, zha-cai: 6, sweet-and-sour-pork: 260 }
    cookedG: 635
  portions:
    - { ja: 1食, en: 1 meal, grams: 635, usual: true }

ramen-fried-rice-set:
  ja: ラーメンと半チャーハンのセット
  reading: らーめんとはんちゃーはんのせっと
  en: Ramen and half fried rice
  also: [ラーメンセット, 半チャンラーメン, ラーメンチャーハンセット]
  recipe:
    ingredientsG: { shoyu-ramen: 645, fried-rice: 175 }
    cookedG: 820
  portions:
    - { ja: 1食, en: 1 meal, grams: 820, usual: true }

tonjiru-set:
  ja: 豚汁定食
  reading: とんじるていしょく
  en: Pork miso soup set meal
  recipe:
    ingredientsG: { rice: 200, tonjiru: 340, hiyayakko: 90, pickled-cabbage: 20 }
    cookedG: 650
  portions:
    - { ja: 1食, en: 1 meal, grams: 650, usual: true }

morning-set:
  ja: モーニングセット（トースト・卵・サラダ）
  reading: もーにんぐせっと
  en: Café breakfast set
  also: [モーニング, 洋朝食, トーストセット, breakfast]
  recipe:
    ingredientsG: { buttered-toast: 85, boiled-egg: 50, salad: 65, coffee: 150 }
    cookedG: 350
  portions:
    - { ja: 1食, en: 1 meal, grams: 350, usual: true }

kids-plate:
  ja: お子様ランチ
  reading: おこさまらんち
  en: Kids' plate
  also: [お子さまランチ, キッズプレート]
  recipe:
    ingredientsG:
      chicken-rice: 110
      hamburg-steak: 60
      fried-shrimp: 25
      french-fries: 35
      pudding: 45
    cookedG: 275
  portions:
    - { ja: 1食, en: 1 meal, grams: 275, usual: true }

osechi:
  ja: おせち料理
  reading: おせちりょうり
  en: Osechi (New Year assortment)
  also: [おせち, お節, osechi]
  recipe:
    ingredientsG:
      datemaki: 30
      kamaboko: 24
      kuromame: 20
      kuri-kinton: 35
      herring-roe: 15
      tazukuri: 5
      kelp-roll: 22
      namasu: 28
      nishime: 80
      shrimp: 18
    cookedG: 275
  portions:
    - { ja: 1人前, en: 1 serving, grams: 275, usual: true }

pork-kimchi-set:
  ja: 豚キムチ定食
  reading: ぶたきむちていしょく
  en: Pork and kimchi set meal
  recipe:
    ingredientsG: { rice: 200, pork-kimchi: 180, miso-soup: 190, pickled-cabbage: 20 }
    cookedG: 590
  portions:
    - { ja: 1食, en: 1 meal, grams: 590, usual: true }
