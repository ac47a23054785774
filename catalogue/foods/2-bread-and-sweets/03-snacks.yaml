# Chocolate, biscuits, crisps, rice crackers and sweets.

chocolate:
  ja: ミルクチョコレート
  en: Milk chocolate
  also: [チョコレート, チョコ, 板チョコ, いたちょこ, chocolate, chocolate bar]
  products:
    [
      ガーナ,
      ダース,
      DARS,
      チロルチョコ,
      メルティーキッス,
      リンドール,
      ゴディバ,
      アポロ,
      紗々,
      hershey bar,
      hershey kisses,
      dairy milk,
      Hershey's,
      cadbury,
      lindor,
      ミルカ,
      アルファベットチョコ,
      ルック,
      ラミー,
      バッカス,
      ギャバ,
      霧の浮舟,
    ]
  mext: '15116'
  per100g: { kcal: 550, proteinG: 6.9, fatG: 34.1, carbG: 55.8, saltG: 0.2 }
  more: { fibreG: 3.9, netCarbG: 51.9, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 2.4 }
  portions:
    - { ja: 3かけ, en: 3 squares, grams: 12, usual: true }
    - { ja: 板チョコ1枚, en: 1 bar, grams: 50 }
    - { ja: 1列, en: 1 row, grams: 12 }

dark-chocolate:
  ja: 高カカオチョコレート
  reading: こうかかおちょこれーと
  en: Dark chocolate
  also: [ハイカカオチョコレート, ダークチョコレート, ビターチョコレート]
  products: [チョコレート効果, チョコ効果, カレドショコラ, カカオの恵み]
  mext: '15187'
  per100g: { kcal: 539, proteinG: 8.9, fatG: 41.3, carbG: 43.3, saltG: 0 }
  more: { fibreG: 13.1, netCarbG: 30.2, alcoholG: 0, vegetablesG: 0, calciumMg: 71, ironMg: 9.3 }
  portions:
    - { ja: 3枚, en: 3 squares, grams: 15, usual: true }
    - { ja: 1枚, en: 1 square, grams: 5 }
    - { ja: 板チョコ1枚, en: 1 bar, grams: 50 }

white-chocolate:
  ja: ホワイトチョコレート
  en: White chocolate
  mext: '15115'
  per100g: { kcal: 588, proteinG: 7.2, fatG: 39.5, carbG: 50.9, saltG: 0.2 }
  more: { fibreG: 0.6, netCarbG: 50.3, alcoholG: 0, vegetablesG: 0, calciumMg: 250, ironMg: 0.1 }
  portions:
    - { ja: 3かけ, en: 3 squares, grams: 12, usual: true }
    - { ja: 板チョコ1枚, en: 1 bar, grams: 40 }
    - { ja: 1列, en: 1 row, grams: 10 }

almond-chocolate:
  ja: アーモンドチョコレート
  en: Chocolate almonds
  products: [フェレロロシェ, ferrero rocher]
  mext: '15137'
  per100g: { kcal: 562, proteinG: 11.4, fatG: 40.4, carbG: 43.3, saltG: 0.1 }
  more: { fibreG: 6.1, netCarbG: 37.2, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 2.8 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 20, usual: true }
    - { ja: 1箱, en: 1 box, grams: 80 }

cookie:
  ja: クッキー
  en: Cookies
  also: [ソフトビスケット, お菓子, おかし, おやつ]
  products:
    [
      ムーンライト,
      ルマンド,
      チョイス,
      ホワイトロリータ,
      バームロール,
      ロータス,
      ブルボンプチ,
      ステラおばさん,
      チョコ&コーヒー,
    ]
  mext: '15098'
  per100g: { kcal: 512, proteinG: 5.7, fatG: 27.6, carbG: 62.6, saltG: 0.6 }
  more: { fibreG: 1.4, netCarbG: 61.2, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 0.5 }
  portions:
    - { ja: 3枚, en: 3 cookies, grams: 27, usual: true }
    - { ja: 1枚, en: 1 cookie, grams: 9 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }

biscuit:
  ja: ビスケット
  en: Biscuits
  products: [ビスコ, マリー, たべっ子どうぶつ, ミレービスケット, ハーベスト]
  mext: '15097'
  per100g: { kcal: 422, proteinG: 7.6, fatG: 10, carbG: 77.8, saltG: 0.8 }
  more: { fibreG: 2.3, netCarbG: 75.5, alcoholG: 0, vegetablesG: 0, calciumMg: 330, ironMg: 0.9 }
  portions:
    - { ja: 3枚, en: 3 biscuits, grams: 18, usual: true }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }

sable:
  ja: サブレ
  en: Sablé biscuit
  keywords: [フロランタン]
  products: [鳩サブレー, ココナッツサブレ]
  mext: '15095'
  per100g: { kcal: 459, proteinG: 6.1, fatG: 16.6, carbG: 73.5, saltG: 0.2 }
  more: { fibreG: 1.3, netCarbG: 72.2, alcoholG: 0, vegetablesG: 0, calciumMg: 36, ironMg: 0.5 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 25, usual: true }

cracker:
  ja: クラッカー
  en: Crackers
  products: [リッツ, ルヴァン, チーザ, プレミアムクラッカー, クラッツ]
  mext: '15093'
  per100g: { kcal: 481, proteinG: 8.5, fatG: 22.5, carbG: 63.9, saltG: 1.5 }
  more: { fibreG: 2.1, netCarbG: 61.8, alcoholG: 0, vegetablesG: 0, calciumMg: 180, ironMg: 0.8 }
  portions:
    - { ja: 5枚, en: 5 crackers, grams: 17, usual: true }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }

wafer:
  ja: ウエハース
  en: Cream wafers
  mext: '15141'
  per100g: { kcal: 492, proteinG: 7.5, fatG: 21.8, carbG: 65.5, saltG: 0.9 }
  more: { fibreG: 2.1, netCarbG: 63.4, alcoholG: 0, vegetablesG: 0, calciumMg: 16, ironMg: 0.5 }
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 14, usual: true }

pretzel:
  ja: プレッツェル
  en: Pretzel sticks
  products: [プリッツ, pretz]
  mext: '15099'
  per100g: { kcal: 465, proteinG: 9.9, fatG: 18.6, carbG: 68.2, saltG: 1.9 }
  more: { fibreG: 2.6, netCarbG: 65.6, alcoholG: 0, vegetablesG: 0, calciumMg: 36, ironMg: 0.9 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 30, usual: true }
    - { ja: 5本, en: 5 sticks, grams: 10 }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }

potato-chips:
  ja: ポテトチップス
  en: Potato chips
  also: [ポテチ, chips, crisps]
  products:
    [
      堅あげポテト,
      かたあげぽてと,
      ピザポテト,
      カラムーチョ,
      すっぱムーチョ,
      わさビーフ,
      プライドポテト,
      コンソメパンチ,
      Lay's,
      ruffles,
      オーザック,
      ポテトデラックス,
      ギザギザ,
    ]
  mext: '15103'
  per100g: { kcal: 541, proteinG: 4.7, fatG: 35.2, carbG: 54.7, saltG: 1 }
  more: { fibreG: 4.2, netCarbG: 50.5, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 1.7 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 60, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 15 }
    - { ja: 10枚, en: 10 chips, grams: 15 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 28 }

corn-snack:
  ja: コーンスナック
  en: Corn puffs
  also: [スナック菓子, すなっくがし, snack, スナック]
  products:
    [
      うまい棒,
      うまいぼう,
      とんがりコーン,
      カール,
      キャラメルコーン,
      キャベツ太郎,
      チートス,
      ポリンキー,
      エアリアル,
      チョコビ,
      もろこし輪太郎,
    ]
  mext: '15102'
  per100g: { kcal: 516, proteinG: 5.2, fatG: 27.1, carbG: 65.3, saltG: 1.2 }
  more: { fibreG: 1, netCarbG: 64.3, alcoholG: 0, vegetablesG: 0, calciumMg: 50, ironMg: 0.4 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 70, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 12 }

popcorn:
  ja: ポップコーン
  en: Popcorn
  products: [マイクポップコーン]
  mext: '01136'
  per100g: { kcal: 472, proteinG: 10.2, fatG: 22.8, carbG: 59.6, saltG: 1.4 }
  more: { fibreG: 9.3, netCarbG: 50.3, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 4.3 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 50, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 9 }
    - { ja: ひとつかみ, en: 1 handful, grams: 6 }

rice-cracker:
  ja: せんべい
  en: Rice cracker
  also: [煎餅, おせんべい, しょうゆせんべい, senbei, 米菓, べいか]
  products:
    [
      ハッピーターン,
      ばかうけ,
      ソフトサラダ,
      瀬戸しお,
      まがりせんべい,
      味しらべ,
      おにぎりせんべい,
      チーズおかき,
      チーズアーモンド,
      ぱりんこ,
    ]
  mext: '15060'
  per100g: { kcal: 368, proteinG: 7.3, fatG: 1, carbG: 83.9, saltG: 1.3 }
  more: { fibreG: 0.6, netCarbG: 83.3, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 1 }
  portions:
    - { ja: 1枚, en: 1 cracker, grams: 20, usual: true }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }

fried-rice-cracker:
  ja: 揚げせんべい
  reading: あげせんべい
  en: Deep-fried senbei
  products: [歌舞伎揚, 歌舞伎揚げ, かぶきあげ, ぼんち揚, 揚一番]
  mext: '15057'
  per100g: { kcal: 458, proteinG: 5.6, fatG: 17.4, carbG: 71.3, saltG: 1.2 }
  more: { fibreG: 0.5, netCarbG: 70.8, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.7 }
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 24, usual: true }

arare:
  ja: あられ（おかき）
  en: Arare rice crackers
  also: [おかき, あられ]
  mext: '15059'
  per100g: { kcal: 378, proteinG: 7.5, fatG: 1, carbG: 84.9, saltG: 1.7 }
  more: { fibreG: 0.8, netCarbG: 84.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.3 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 25, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }
    - { ja: 10粒, en: 10 pieces, grams: 15 }

kaki-no-tane:
  ja: 柿の種（ピーナッツ入り）
  reading: かきのたね ぴーなっついり
  en: Kaki-no-tane (with peanuts)
  also: [柿の種, かきのたね, 柿ピー, かきぴー]
  keywords: [おつまみ]
  recipe:
    ingredientsG: { arare: 21, peanuts: 9 }
    cookedG: 30
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 30, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 20 }
    - { ja: 10粒, en: 10 pieces, grams: 5 }

karinto:
  ja: かりんとう
  en: Karinto
  mext: '15045'
  per100g: { kcal: 420, proteinG: 7.5, fatG: 11.6, carbG: 76.3, saltG: 0 }
  more: { fibreG: 1.2, netCarbG: 75.1, alcoholG: 0, vegetablesG: 0, calciumMg: 66, ironMg: 1.6 }
  portions:
    - { ja: 5本, en: 5 pieces, grams: 35, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }

imo-kenpi:
  ja: 芋けんぴ
  reading: いもけんぴ
  en: Candied sweet potato sticks
  mext: '15042'
  per100g: { kcal: 465, proteinG: 1.4, fatG: 20.6, carbG: 71.3, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 68.7, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 0.7 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 30, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }
    - { ja: 10本, en: 10 sticks, grams: 25 }

candy:
  ja: あめ
  en: Hard candy
  also: [飴, キャンディ, のど飴, candy]
  products: [ミルキー, チュッパチャプス, 龍角散, パインアメ, サクマドロップス, 男梅, ヴェルタース]
  mext: '15041'
  per100g: { kcal: 385, proteinG: 0, fatG: 0, carbG: 97.5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 97.5, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 4, usual: true }

caramel:
  ja: キャラメル
  en: Caramel
  mext: '15105'
  per100g: { kcal: 426, proteinG: 4, fatG: 11.7, carbG: 77.9, saltG: 0.3 }
  more: { fibreG: 0, netCarbG: 77.9, alcoholG: 0, vegetablesG: 0, calciumMg: 190, ironMg: 0.3 }
  portions:
    - { ja: 1粒, en: 1 piece, grams: 5, usual: true }

marshmallow:
  ja: マシュマロ
  en: Marshmallows
  mext: '15113'
  per100g: { kcal: 324, proteinG: 2.1, fatG: 0, carbG: 79.3, saltG: 0 }
  more: { fibreG: 0, netCarbG: 79.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 5個, en: 5 pieces, grams: 18, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }

ramune:
  ja: ラムネ菓子
  reading: らむねがし
  en: Ramune candy
  also: [ラムネ]
  keywords: [塩分タブレット]
  products: [ヨーグレット, ハイレモン]
  mext: '15106'
  per100g: { kcal: 373, proteinG: 0, fatG: 0.5, carbG: 92.2, saltG: 0.2 }
  more: { fibreG: 0, netCarbG: 92.2, alcoholG: 0, vegetablesG: 0, calciumMg: 110, ironMg: 0.1 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 10, usual: true }

gum:
  ja: ガム
  en: Chewing gum
  products: [キシリトール, クロレッツ]
  mext: '15119'
  per100g: { kcal: 390, proteinG: 0, fatG: 0, carbG: 97.6, saltG: 0 }
  more: { fibreG: 0, netCarbG: 97.6, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.1 }
  portions:
    - { ja: 2粒, en: 2 pieces, grams: 3, usual: true }

gummy:
  ja: グミ
  en: Gummy candy
  also: [グミキャンディ, gummies, gummy bears]
  products:
    [
      果汁グミ,
      ハリボー,
      ピュレグミ,
      コロロ,
      フェットチーネグミ,
      タフグミ,
      忍者めし,
      ポイフル,
      sour patch kids,
      シゲキックス,
      つぶグミ,
      カンデミーナ,
      コーラアップ,
    ]
  fndds: '91745010'
  per100g: { kcal: 396, proteinG: 0, fatG: 0, carbG: 98.9, saltG: 0.11 }
  more: { fibreG: 0.1, netCarbG: 98.8, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.4 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 18, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 50 }
    - { ja: ひとつかみ, en: 1 handful, grams: 25 }

sweet-chocolate:
  ja: スイートチョコレート
  en: Semisweet chocolate
  also: [ブラックチョコレート]
  mext: '15186'
  per100g: { kcal: 530, proteinG: 5.8, fatG: 37.7, carbG: 52.6, saltG: 0 }
  more: { fibreG: 7.7, netCarbG: 44.9, alcoholG: 0, vegetablesG: 0, calciumMg: 60, ironMg: 4 }
  portions:
    - { ja: 3かけ, en: 3 squares, grams: 12, usual: true }
    - { ja: 1枚, en: 1 bar, grams: 50 }
    - { ja: 1列, en: 1 row, grams: 12 }

nama-chocolate:
  ja: 生チョコレート
  reading: なまちょこれーと
  en: Chocolate ganache
  also: [生チョコ, なまちょこ, トリュフチョコ]
  products: [ロイズ]
  recipe:
    ingredientsG: { chocolate: 16, cream: 7, cocoa-powder: 1 }
    cookedG: 24
  portions:
    - { ja: 3粒, en: 3 pieces, grams: 24, usual: true }
    - { ja: 1粒, en: 1 piece, grams: 8 }

chocolate-biscuit:
  ja: チョコがけビスケット
  en: Chocolate-coated biscuits
  also: [チョコ菓子, チョコビスケット]
  products:
    [
      アルフォート,
      たけのこの里,
      たけのこのさと,
      きのこの山,
      きのこのやま,
      コアラのマーチ,
      パイの実,
      ぱいのみ,
      チョコあーんぱん,
      tim tam,
      エブリバーガー,
      チョコリエール,
      プッカ,
      ブランチュール,
      パックンチョ,
      さくさくぱんだ,
      ラングリー,
    ]
  mext: '15114'
  per100g: { kcal: 488, proteinG: 7.1, fatG: 24.3, carbG: 64.2, saltG: 0.3 }
  more: { fibreG: 3.2, netCarbG: 61, alcoholG: 0, vegetablesG: 0, calciumMg: 160, ironMg: 1.6 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 35, usual: true }
    - { ja: 1個, en: 1 piece, grams: 11 }

chocolate-chip-cookie:
  ja: チョコチップクッキー
  en: Chocolate chip cookie
  also: [チョコクッキー]
  products: [カントリーマアム, チョコまみれ, chips ahoy]
  recipe:
    ingredientsG: { cookie: 16, sweet-chocolate: 4 }
    cookedG: 20
  portions:
    - { ja: 2枚, en: 2 cookies, grams: 20, usual: true }
    - { ja: 1枚, en: 1 cookie, grams: 10 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 25 }

chocolate-pie:
  ja: チョコパイ
  en: Chocolate-coated cream cake
  also: [choco pie]
  products: [エンゼルパイ]
  recipe:
    ingredientsG: { sponge-cake: 12, chocolate: 12, whipped-cream: 9 }
    cookedG: 33
  portions:
    - { ja: 1個, en: 1 piece, grams: 33, usual: true }

protein-bar:
  ja: プロテインバー
  en: Protein bar
  products: [inバー, インバー]
  fndds: '53720610'
  per100g: { kcal: 412, proteinG: 30.34, fatG: 15.17, carbG: 38.4, saltG: 1.11 }
  more: { fibreG: 7.3, netCarbG: 31.1, alcoholG: 0, vegetablesG: 0, calciumMg: 322, ironMg: 5.4 }
  portions:
    - { ja: 1本, en: 1 bar, grams: 45, usual: true }

cereal-bar:
  ja: シリアルバー
  en: Cereal bar
  also: [グラノーラバー, granola bar]
  keywords: [大豆バー]
  products: [ソイジョイ, 一本満足, 1本満足, クリーム玄米ブラン, soyjoy]
  fndds: '53712100'
  per100g: { kcal: 471, proteinG: 10.1, fatG: 19.8, carbG: 64.4, saltG: 0.75 }
  more: { fibreG: 5.3, netCarbG: 59.1, alcoholG: 0, vegetablesG: 0, calciumMg: 61, ironMg: 2.95 }
  portions:
    - { ja: 1本, en: 1 bar, grams: 35, usual: true }

nutrition-bar:
  ja: 栄養調整バー
  reading: えいようちょうせいばー
  en: Meal replacement bar
  also: [栄養補助食品, バランス栄養食, energy bar]
  products: [カロリーメイト, バランスパワー, スローバー, calorie mate]
  fndds: '53729000'
  per100g: { kcal: 386, proteinG: 22.36, fatG: 9.94, carbG: 55.22, saltG: 0.81 }
  more: { fibreG: 4.7, netCarbG: 50.52, alcoholG: 0, vegetablesG: 0, calciumMg: 284, ironMg: 5.11 }
  portions:
    - { ja: 1本, en: 1 bar, grams: 40, usual: true }

jelly-drink:
  ja: ゼリー飲料
  reading: ぜりーいんりょう
  en: Energy jelly drink
  also: [エネルギーゼリー, 飲むゼリー]
  products: [inゼリー, インゼリー, ウイダー]
  recipe:
    ingredientsG: { gum-syrup: 62, agar: 118 }
    cookedG: 180
  portions:
    - { ja: 1個, en: 1 pouch, grams: 180, usual: true }
    - { ja: 1袋, en: 1 packet, grams: 180 }

stacked-chips:
  ja: 成形ポテトチップス
  reading: せいけいぽてとちっぷす
  en: Stackable potato chips
  products: [プリングルズ, プリングルス, チップスター, pringles, ポテコ, なげわ, ポテロング]
  mext: '15104'
  per100g: { kcal: 515, proteinG: 5.8, fatG: 32, carbG: 57.3, saltG: 0.9 }
  more: { fibreG: 4.8, netCarbG: 52.5, alcoholG: 0, vegetablesG: 0, calciumMg: 49, ironMg: 1.2 }
  portions:
    - { ja: 10枚, en: 10 chips, grams: 17, usual: true }
    - { ja: 1箱, en: 1 box, grams: 50 }

tortilla-chips:
  ja: トルティーヤチップス
  en: Tortilla chips
  products: [ドリトス, ドンタコス, doritos, tostitos, takis]
  fndds: '54401075'
  per100g: { kcal: 472, proteinG: 7.1, fatG: 20.68, carbG: 67.78, saltG: 0.83 }
  more: { fibreG: 5.4, netCarbG: 62.38, alcoholG: 0, vegetablesG: 0, calciumMg: 106, ironMg: 1.52 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 25, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 60 }
    - { ja: 10枚, en: 10 chips, grams: 22 }
    - { ja: 小袋1袋, en: 1 small bag, grams: 28 }

soda-cracker:
  ja: ソーダクラッカー
  en: Soda crackers
  mext: '15094'
  per100g: { kcal: 421, proteinG: 10.4, fatG: 9.8, carbG: 74.4, saltG: 1.9 }
  more: { fibreG: 2.1, netCarbG: 72.3, alcoholG: 0, vegetablesG: 0, calciumMg: 55, ironMg: 0.7 }
  portions:
    - { ja: 5枚, en: 5 crackers, grams: 16, usual: true }

leaf-pie:
  ja: リーフパイ
  en: Leaf pie
  also: [パイ菓子]
  products: [源氏パイ, ホームパイ, うなぎパイ]
  mext: '15096'
  per100g: { kcal: 558, proteinG: 5.8, fatG: 35.5, carbG: 55.8, saltG: 0.1 }
  more: { fibreG: 1.7, netCarbG: 54.1, alcoholG: 0, vegetablesG: 0, calciumMg: 14, ironMg: 0.4 }
  portions:
    - { ja: 1枚, en: 1 piece, grams: 12, usual: true }

boro:
  ja: たまごボーロ
  en: Egg bolo
  also: [ボーロ, 卵ボーロ]
  mext: '15061'
  per100g: { kcal: 391, proteinG: 2.5, fatG: 2.1, carbG: 90.6, saltG: 0.1 }
  more: { fibreG: 0, netCarbG: 90.6, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.6 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 15, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 5 }

wheat-snack:
  ja: 小麦粉あられ
  reading: こむぎこあられ
  en: Puffed wheat snack
  keywords: [えびせん]
  products: [かっぱえびせん, サッポロポテト, おっとっと, おさつスナック, ベジたべる]
  mext: '15101'
  per100g: { kcal: 472, proteinG: 7.6, fatG: 19.5, carbG: 68.8, saltG: 1.8 }
  more: { fibreG: 2.3, netCarbG: 66.5, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 0.5 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 26, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 12 }
    - { ja: 10本, en: 10 sticks, grams: 7 }

sweet-rice-cracker:
  ja: ざらめせんべい
  en: Sugared rice cracker
  also: [甘辛せんべい]
  products: [雪の宿, ぽたぽた焼]
  mext: '15058'
  per100g: { kcal: 374, proteinG: 6.7, fatG: 0.9, carbG: 86.2, saltG: 1.2 }
  more: { fibreG: 0.6, netCarbG: 85.6, alcoholG: 0, vegetablesG: 0, calciumMg: 7, ironMg: 0.9 }
  portions:
    - { ja: 1枚, en: 1 cracker, grams: 15, usual: true }

nanbu-senbei:
  ja: 南部せんべい
  reading: なんぶせんべい
  en: Nanbu wheat cracker
  mext: '15051'
  per100g: { kcal: 423, proteinG: 11.2, fatG: 11.1, carbG: 72, saltG: 1.1 }
  more: { fibreG: 4.2, netCarbG: 67.8, alcoholG: 0, vegetablesG: 0, calciumMg: 240, ironMg: 2.2 }
  portions:
    - { ja: 1枚, en: 1 cracker, grams: 12, usual: true }

bean-snack:
  ja: 豆菓子
  reading: まめがし
  en: Coated peanuts
  mext: '15044'
  per100g: { kcal: 438, proteinG: 11.3, fatG: 13.6, carbG: 70.2, saltG: 1 }
  more: { fibreG: 2.3, netCarbG: 67.9, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 1.1 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 15 }

okoshi:
  ja: おこし
  en: Puffed rice candy
  also: [雷おこし]
  mext: '15043'
  per100g: { kcal: 376, proteinG: 3.8, fatG: 0.7, carbG: 90.2, saltG: 0.2 }
  more: { fibreG: 0.4, netCarbG: 89.8, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.2 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 15, usual: true }

giant-corn:
  ja: ジャイアントコーン
  en: Fried giant corn
  mext: '01135'
  per100g: { kcal: 409, proteinG: 5.7, fatG: 11.8, carbG: 76.6, saltG: 1.1 }
  more: { fibreG: 10.5, netCarbG: 66.1, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 1.3 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }

almond-fish:
  ja: アーモンドフィッシュ
  en: Almonds and dried fish
  also: [小魚アーモンド, アーモンド小魚]
  recipe:
    ingredientsG: { almonds: 5, tazukuri: 4, sugar: 1 }
    cookedG: 10
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 10, usual: true }

cheese-cod:
  ja: チーズたら
  en: Cheese and cod strips
  also: [チータラ, チーズ鱈]
  keywords: [おつまみ]
  products: [チータラ]
  recipe:
    ingredientsG: { processed-cheese: 22, kamaboko: 4 }
    cookedG: 24
  portions:
    - { ja: 8本, en: 8 strips, grams: 24, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 50 }

marron-glace:
  ja: マロングラッセ
  en: Marron glacé
  mext: '15117'
  per100g: { kcal: 303, proteinG: 1.1, fatG: 0.3, carbG: 77.4, saltG: 0.1 }
  more: { fibreG: null, netCarbG: 77.4, alcoholG: 0, vegetablesG: 0, calciumMg: 8, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 20, usual: true }

jelly-beans:
  ja: ゼリービーンズ
  en: Jelly beans
  mext: '15108'
  per100g: { kcal: 358, proteinG: 0, fatG: 0, carbG: 90.4, saltG: 0 }
  more: { fibreG: 0.9, netCarbG: 89.5, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.2 }
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 25, usual: true }

hardtack:
  ja: 乾パン
  reading: かんぱん
  en: Hardtack
  mext: '01030'
  per100g: { kcal: 386, proteinG: 9.5, fatG: 4.4, carbG: 78.8, saltG: 1.2 }
  more: { fibreG: 3.1, netCarbG: 75.7, alcoholG: 0, vegetablesG: 0, calciumMg: 30, ironMg: 1.2 }
  portions:
    - { ja: 10個, en: 10 pieces, grams: 28, usual: true }

cotton-candy:
  ja: わたあめ
  en: Cotton candy
  also: [綿あめ, 綿菓子, わたがし]
  recipe:
    ingredientsG: { granulated-sugar: 20 }
    cookedG: 20
  portions:
    - { ja: 1本, en: 1 stick, grams: 20, usual: true }

candy-apple:
  ja: りんご飴
  reading: りんごあめ
  en: Candy apple
  recipe:
    ingredientsG: { apple: 190, granulated-sugar: 35 }
    cookedG: 225
  portions:
    - { ja: 1個, en: 1 piece, grams: 225, usual: true }

konpeito:
  ja: 金平糖
  reading: こんぺいとう
  en: Konpeito
  recipe:
    ingredientsG: { granulated-sugar: 10 }
    cookedG: 10
  portions:
    - { ja: 10粒, en: 10 pieces, grams: 10, usual: true }

crunch-chocolate:
  ja: クランチチョコ
  en: Chocolate crunch bar
  also: [チョコバー]
  products:
    [ブラックサンダー, クランキー, 小枝, ガルボ, maltesers, カプリコ, チョコフレーク, 麦チョコ]
  recipe:
    ingredientsG: { chocolate: 13, biscuit: 8 }
    cookedG: 21
  portions:
    - { ja: 1本, en: 1 bar, grams: 21, usual: true }

banana-chips:
  ja: バナナチップス
  en: Banana chips
  fndds: '62107200'
  per100g: { kcal: 519, proteinG: 2.3, fatG: 33.6, carbG: 58.4, saltG: 0.02 }
  more: { fibreG: 7.7, netCarbG: 50.7, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 1.25 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 80 }
    - { ja: 10枚, en: 10 chips, grams: 15 }

potato-sticks:
  ja: ポテトスティック（スナック）
  en: Potato sticks
  products: [じゃがりこ, じゃがビー, じゃがポックル, jagabee]
  fndds: '71205030'
  per100g: { kcal: 517, proteinG: 6.63, fatG: 34.06, carbG: 52.77, saltG: 2.57 }
  more: { fibreG: 3.4, netCarbG: 49.37, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 2.25 }
  portions:
    - { ja: 1カップ, en: 1 cup, grams: 57, usual: true }
    - { ja: 10本, en: 10 sticks, grams: 14 }

chocolate-sandwich-cookie:
  ja: ココアサンドクッキー
  en: Chocolate sandwich cookie
  also: [クリームサンドクッキー]
  products: [オレオ, ノアール, oreo]
  fndds: '53209015'
  per100g: { kcal: 464, proteinG: 5.21, fatG: 19.14, carbG: 71, saltG: 0.99 }
  more: { fibreG: 2.9, netCarbG: 68.1, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 12.14 }
  portions:
    - { ja: 3枚, en: 3 cookies, grams: 33, usual: true }
    - { ja: 1枚, en: 1 cookie, grams: 11 }

chocolate-wafer-bar:
  ja: ウエハースチョコ
  en: Chocolate wafer bar
  also: [チョコウエハース]
  products: [キットカット, ビックリマンチョコ, kit kat, ぷくぷくたい, エリーゼ, ロアカー]
  fndds: '91705080'
  per100g: { kcal: 510, proteinG: 5.71, fatG: 25.42, carbG: 64.69, saltG: 0.32 }
  more: { fibreG: 1, netCarbG: 63.69, alcoholG: 0, vegetablesG: 0, calciumMg: 116, ironMg: 0.9 }
  portions:
    - { ja: 小袋1個, en: 1 snack size, grams: 15, usual: true }
    - { ja: 1本, en: 1 regular bar, grams: 45 }

caramel-nut-bar:
  ja: キャラメルナッツチョコバー
  en: Caramel and nut chocolate bar
  also: [candy bar]
  products:
    [スニッカーズ, snickers, baby ruth, milky way, mars bar, butterfinger, twix, kinder bueno]
  fndds: '91705460'
  per100g: { kcal: 484, proteinG: 7.42, fatG: 23.11, carbG: 63.65, saltG: 0.34 }
  more: { fibreG: 2.5, netCarbG: 61.15, alcoholG: 0, vegetablesG: 0, calciumMg: 165, ironMg: 1.54 }
  portions:
    - { ja: 1本, en: 1 bar, grams: 45, usual: true }
    - { ja: ミニ1個, en: 1 fun size, grams: 15 }

candy-coated-chocolate:
  ja: 糖衣チョコ
  reading: とういちょこ
  en: Candy-coated chocolate
  products: [マーブルチョコ, M&M's, M&M, mnms]
  fndds: '91746100'
  per100g: { kcal: 492, proteinG: 4.33, fatG: 21.13, carbG: 71.19, saltG: 0.15 }
  more: { fibreG: 2.8, netCarbG: 68.39, alcoholG: 0, vegetablesG: 0, calciumMg: 105, ironMg: 1.11 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 45, usual: true }
    - { ja: 小袋1袋, en: 1 fun size, grams: 15 }
    - { ja: 10粒, en: 10 pieces, grams: 9 }

peanut-butter-cup:
  ja: ピーナッツバターチョコ
  en: Peanut butter cups
  products: [Reese's, Reese's cup]
  fndds: '91705530'
  per100g: { kcal: 487, proteinG: 7.82, fatG: 24.72, carbG: 64.13, saltG: 0.75 }
  more: { fibreG: 2.8, netCarbG: 61.33, alcoholG: 0, vegetablesG: 0, calciumMg: 57, ironMg: 1 }
  portions:
    - { ja: 1袋, en: 1 pack, grams: 45, usual: true }
    - { ja: ミニ1個, en: 1 miniature, grams: 10 }

chocolate-pretzel:
  ja: チョコがけプレッツェル
  en: Chocolate-coated pretzel sticks
  also: [チョコプレッツェル]
  products: [ポッキー, トッポ, フラン, pocky, pepero]
  recipe:
    ingredientsG: { pretzel: 17, chocolate: 17 }
    cookedG: 34
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 34, usual: true }
    - { ja: 5本, en: 5 sticks, grams: 10 }
    - { ja: 1箱, en: 1 box, grams: 68 }

chewy-candy:
  ja: ソフトキャンディ
  en: Chewy candy
  also: [taffy]
  products: [ハイチュウ, ぷっちょ, メントス, hi-chew, starburst, かむかむレモン, ボンタンアメ]
  fndds: '91750000'
  per100g: { kcal: 390, proteinG: 0.2, fatG: 4.12, carbG: 87.88, saltG: 0.02 }
  more: { fibreG: 0, netCarbG: 87.88, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.01 }
  portions:
    - { ja: 1粒, en: 1 piece, grams: 5, usual: true }
    - { ja: 1本, en: 1 pack, grams: 60 }

mints:
  ja: ミントタブレット
  en: Mints
  also: [タブレット菓子, breath mint]
  products: [ミンティア, フリスク, tic tac, altoids]
  fndds: '91745000'
  per100g: { kcal: 394, proteinG: 0, fatG: 0.1, carbG: 98.3, saltG: 0.05 }
  more: { fibreG: 0, netCarbG: 98.3, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.15 }
  portions:
    - { ja: 数粒, en: A few, grams: 2, usual: true }

langue-de-chat:
  ja: ラングドシャ
  en: Langue de chat cookie
  products: [白い恋人, シガール, ヨックモック]
  recipe:
    ingredientsG: { cookie: 7, white-chocolate: 4 }
    cookedG: 11
  portions:
    - { ja: 1枚, en: 1 cookie, grams: 11, usual: true }

ramen-snack:
  ja: ラーメンスナック
  en: Crispy noodle snack
  products: [ベビースター, ベビースターラーメン]
  mext: '01056'
  per100g: { kcal: 424, proteinG: 10.1, fatG: 16.7, carbG: 63.5, saltG: 6.4 }
  more: { fibreG: 2.5, netCarbG: 61, alcoholG: 0, vegetablesG: 0, calciumMg: 430, ironMg: 1 }
  portions:
    - { ja: 1袋, en: 1 bag, grams: 68, usual: true }
    - { ja: 小袋1袋, en: 1 small bag, grams: 21 }

butter-sandwich-cookie:
  ja: レーズンバターサンド
  en: Raisin butter sandwich cookie
  also: [バターサンド, レーズンサンド]
  products: [マルセイバターサンド]
  recipe:
    ingredientsG: { sable: 18, unsalted-butter: 6, white-chocolate: 4, raisins: 7 }
    cookedG: 35
  portions:
    - { ja: 1個, en: 1 piece, grams: 35, usual: true }

dacquoise:
  ja: ダックワーズ
  en: Dacquoise
  recipe:
    ingredientsG: { egg-white: 11, almonds: 7, sugar: 9, unsalted-butter: 3 }
    cookedG: 25
  portions:
    - { ja: 1個, en: 1 piece, grams: 25, usual: true }

vegetable-chips:
  ja: 野菜チップス
  reading: やさいちっぷす
  en: Vegetable chips
  keywords: [れんこんチップス, ごぼうチップス, さつまいもチップス]
  fndds: '71220000'
  per100g: { kcal: 495, proteinG: 4.72, fatG: 26.56, carbG: 59.2, saltG: 0.84 }
  more: { fibreG: 7.8, netCarbG: 51.4, alcoholG: 0, vegetablesG: 0, calciumMg: 66, ironMg: 1.6 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 30, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 15 }
    - { ja: 10枚, en: 10 chips, grams: 15 }

peanut-chocolate:
  ja: ピーナッツチョコ
  en: Chocolate-covered peanuts
  products: [チョコボール, peanut M&M's]
  fndds: '91731000'
  per100g: { kcal: 556, proteinG: 14.33, fatG: 37.66, carbG: 44.14, saltG: 0.13 }
  more: { fibreG: 5.4, netCarbG: 38.74, alcoholG: 0, vegetablesG: 0, calciumMg: 137, ironMg: 2.04 }
  portions:
    - { ja: 1箱, en: 1 box, grams: 28, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 16 }
