# Miso soups and other soups.

miso-soup:
  ja: みそ汁
  reading: みそしる
  en: Miso soup
  also: [味噌汁, お味噌汁, おみそしる, 豆腐とわかめの味噌汁, miso shiru, おみおつけ]
  staple: true
  recipe:
    ingredientsG: { dashi: 150, miso: 11, silken-tofu: 25, wakame: 8, leek: 4 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

clam-miso-soup:
  ja: あさりのみそ汁
  reading: あさりのみそしる
  en: Clam miso soup
  also: [あさりの味噌汁]
  recipe:
    ingredientsG: { clams: 25, miso: 10, scallion: 2 }
    waterG: 150
    cookedG: 180
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 180, usual: true }

instant-miso-soup:
  ja: インスタントみそ汁
  reading: いんすたんとみそしる
  en: Instant miso soup
  also: [即席みそ汁]
  products: [あさげ, ゆうげ]
  mext: '17050'
  per100g: { kcal: 122, proteinG: 8.9, fatG: 3.7, carbG: 15.4, saltG: 9.6 }
  more: { fibreG: 2.8, netCarbG: 12.6, alcoholG: 0, vegetablesG: 0, calciumMg: 47, ironMg: 1.2 }
  portions:
    - { ja: 1袋（お湯を除く）, en: '1 sachet, before water', grams: 18, usual: true }

tonjiru:
  ja: 豚汁
  reading: とんじる
  en: Pork and vegetable miso soup
  also: [ぶたじる, とん汁, tonjiru]
  recipe:
    ingredientsG:
      pork-belly: 25
      daikon: 30
      carrot: 15
      burdock: 10
      taro: 25
      konjac: 15
      leek: 8
      miso: 13
      dashi: 150
    cookedG: 260
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 260, usual: true }
    - { ja: 丼1杯, en: 1 large bowl, grams: 450 }

clear-soup:
  ja: お吸い物
  reading: おすいもの
  en: Clear soup
  also: [すまし汁, すましじる, 吸い物, すいもの, 清汁]
  recipe:
    ingredientsG: { dashi: 150, kamaboko: 10, shiitake: 6, soy-sauce: 2, salt: 0.7 }
    cookedG: 165
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 165, usual: true }

egg-soup:
  ja: 卵スープ
  reading: たまごすーぷ
  en: Egg drop soup
  also: [玉子スープ, かき玉スープ]
  recipe:
    ingredientsG:
      chicken-stock: 160
      egg: 25
      leek: 5
      potato-starch: 1.5
      sesame-oil: 1
      salt: 1
    cookedG: 185
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 185, usual: true }

wakame-soup:
  ja: わかめスープ
  en: Wakame soup
  recipe:
    ingredientsG: { chicken-stock: 160, wakame: 15, leek: 5, sesame: 1, sesame-oil: 1, salt: 1 }
    cookedG: 180
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }

vegetable-soup:
  ja: 野菜スープ
  reading: やさいすーぷ
  en: Vegetable soup
  also: [スープ, soup, 具だくさんスープ]
  recipe:
    ingredientsG: { cabbage: 35, onion: 25, carrot: 15, bacon: 6, bouillon: 2.5 }
    waterG: 160
    cookedG: 210
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 210, usual: true }

minestrone:
  ja: ミネストローネ
  en: Minestrone
  recipe:
    ingredientsG:
      tomato: 70
      onion: 25
      cabbage: 25
      boiled-potato: 25
      carrot: 15
      bacon: 10
      olive-oil: 3
      bouillon: 2.5
    waterG: 110
    cookedG: 230
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 230, usual: true }

corn-soup:
  ja: コーンスープ
  en: Corn soup
  also: [コーンポタージュ, コーンクリームスープ]
  products: [クノール, じっくりコトコト]
  mext: '18005'
  per100g: { kcal: 62, proteinG: 1.7, fatG: 2.6, carbG: 8.5, saltG: 0.9 }
  more: { fibreG: 0.6, netCarbG: 7.9, alcoholG: 0, vegetablesG: null, calciumMg: 36, ironMg: 0.2 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }
    - { ja: 1袋分, en: '1 packet, prepared', grams: 150 }
    - { ja: 1缶, en: 1 can, grams: 185 }

pumpkin-soup:
  ja: かぼちゃのスープ
  en: Pumpkin soup
  also: [かぼちゃスープ, パンプキンスープ]
  mext: '18042'
  per100g: { kcal: 73, proteinG: 1.5, fatG: 3.9, carbG: 10.1, saltG: 0.8 }
  more: { fibreG: 1.3, netCarbG: 8.8, alcoholG: 0, vegetablesG: null, calciumMg: 32, ironMg: 0.2 }
  portions:
    - { ja: カップ1杯, en: 1 cup, grams: 180, usual: true }

pot-au-feu:
  ja: ポトフ
  en: Pot-au-feu
  recipe:
    ingredientsG:
      { sausage: 40, boiled-potato: 70, cabbage: 70, carrot: 40, onion: 50, bouillon: 3 }
    waterG: 180
    cookedG: 390
  portions:
    - { ja: 1皿, en: 1 plate, grams: 390, usual: true }

tofu-miso-soup:
  ja: 豆腐の味噌汁
  reading: とうふのみそしる
  en: Miso soup with tofu
  also: [豆腐のみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, silken-tofu: 45, leek: 5 }
    cookedG: 210
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 210, usual: true }

wakame-miso-soup:
  ja: わかめの味噌汁
  reading: わかめのみそしる
  en: Miso soup with wakame
  also: [わかめのみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, wakame: 14, leek: 5 }
    cookedG: 180
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 180, usual: true }

daikon-miso-soup:
  ja: 大根の味噌汁
  reading: だいこんのみそしる
  en: Miso soup with daikon
  also: [大根のみそ汁, 大根と油揚げの味噌汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, daikon: 40, aburaage: 4 }
    cookedG: 195
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 195, usual: true }

nameko-miso-soup:
  ja: なめこの味噌汁
  reading: なめこのみそしる
  en: Miso soup with nameko
  also: [なめこのみそ汁, なめこ汁, なめこじる]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, nameko: 25, silken-tofu: 15 }
    cookedG: 200
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 200, usual: true }

shijimi-miso-soup:
  ja: しじみの味噌汁
  reading: しじみのみそしる
  en: Miso soup with freshwater clams
  also: [しじみのみそ汁, しじみ汁, しじみじる]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, freshwater-clams: 14 }
    cookedG: 175
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 175, usual: true }

aburaage-miso-soup:
  ja: 油揚げの味噌汁
  reading: あぶらあげのみそしる
  en: Miso soup with fried tofu
  also: [油揚げのみそ汁, ねぎの味噌汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, aburaage: 8, leek: 12 }
    cookedG: 180
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 180, usual: true }

onion-miso-soup:
  ja: 玉ねぎの味噌汁
  reading: たまねぎのみそしる
  en: Miso soup with onion
  also: [玉ねぎのみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, onion: 40, wakame: 4 }
    cookedG: 195
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 195, usual: true }

potato-miso-soup:
  ja: じゃがいもの味噌汁
  reading: じゃがいものみそしる
  en: Miso soup with potato
  also: [じゃがいものみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, boiled-potato: 40, onion: 15 }
    cookedG: 205
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 205, usual: true }

cabbage-miso-soup:
  ja: キャベツの味噌汁
  reading: きゃべつのみそしる
  en: Miso soup with cabbage
  also: [キャベツのみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, cabbage: 38, aburaage: 3 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

napa-miso-soup:
  ja: 白菜の味噌汁
  reading: はくさいのみそしる
  en: Miso soup with napa cabbage
  also: [白菜のみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, napa-cabbage: 45, aburaage: 3 }
    cookedG: 195
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 195, usual: true }

eggplant-miso-soup:
  ja: なすの味噌汁
  reading: なすのみそしる
  en: Miso soup with eggplant
  also: [なすのみそ汁, 茄子の味噌汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, eggplant: 40, myoga: 3 }
    cookedG: 195
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 195, usual: true }

spinach-miso-soup:
  ja: ほうれん草の味噌汁
  reading: ほうれんそうのみそしる
  en: Miso soup with spinach
  also: [ほうれん草のみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, spinach: 28, aburaage: 3 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

mushroom-miso-soup:
  ja: きのこの味噌汁
  reading: きのこのみそしる
  en: Miso soup with mushrooms
  also: [きのこのみそ汁, きのこ汁, えのきの味噌汁, しめじの味噌汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, shimeji: 20, enoki: 20 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

egg-miso-soup:
  ja: 卵の味噌汁
  reading: たまごのみそしる
  en: Miso soup with egg
  also: [卵のみそ汁, 落とし卵の味噌汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, egg: 50, scallion: 3 }
    cookedG: 210
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 210, usual: true }

aosa-miso-soup:
  ja: あおさの味噌汁
  reading: あおさのみそしる
  en: Miso soup with sea lettuce
  also: [あおさのみそ汁, あおさ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, aosa: 1.5, silken-tofu: 12 }
    cookedG: 170
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 170, usual: true }

vegetable-miso-soup:
  ja: 具だくさん味噌汁
  reading: ぐだくさんみそしる
  en: Hearty vegetable miso soup
  also: [具沢山味噌汁, 野菜の味噌汁, やさいのみそしる, 野菜のみそ汁]
  recipe:
    ingredientsG:
      dashi: 150
      miso: 11
      daikon: 28
      carrot: 15
      cabbage: 22
      pumpkin: 20
      shimeji: 12
      aburaage: 4
    cookedG: 245
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 245, usual: true }

akadashi:
  ja: 赤だし
  reading: あかだし
  en: Red miso soup
  also: [赤出汁]
  recipe:
    ingredientsG: { dashi: 150, red-miso: 13, silken-tofu: 18, mitsuba: 2 }
    cookedG: 180
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 180, usual: true }

ara-jiru:
  ja: あら汁
  reading: あらじる
  en: Fish miso soup
  also: [魚の味噌汁]
  recipe:
    ingredientsG: { dashi: 170, miso: 13, yellowtail: 30, daikon: 25, leek: 8 }
    cookedG: 230
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 230, usual: true }

kenchin:
  ja: けんちん汁
  reading: けんちんじる
  en: Kenchin vegetable soup
  also: [のっぺい汁, kenchinjiru]
  recipe:
    ingredientsG:
      dashi: 160
      firm-tofu: 35
      daikon: 28
      taro: 22
      carrot: 12
      burdock: 12
      konjac: 12
      sesame-oil: 3
      soy-sauce: 8
      salt: 0.4
    cookedG: 260
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 260, usual: true }

kasu-jiru:
  ja: 粕汁
  reading: かすじる
  en: Sake lees soup
  also: [かす汁]
  recipe:
    ingredientsG:
      dashi: 165
      sake-lees: 22
      salted-salmon: 28
      daikon: 28
      carrot: 12
      aburaage: 4
      miso: 7
    cookedG: 245
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 245, usual: true }

tsumire-soup:
  ja: つみれ汁
  reading: つみれじる
  en: Fish ball soup
  recipe:
    ingredientsG: { dashi: 160, tsumire: 45, daikon: 20, leek: 8, light-soy-sauce: 5 }
    cookedG: 225
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 225, usual: true }

imoni:
  ja: 芋煮
  reading: いもに
  en: Taro and beef soup
  also: [いも煮]
  recipe:
    ingredientsG:
      taro: 90
      beef-shoulder: 45
      konjac: 30
      leek: 22
      dashi: 170
      soy-sauce: 15
      sugar: 5
    cookedG: 335
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 335, usual: true }

kakitama:
  ja: かきたま汁
  reading: かきたまじる
  en: Japanese egg drop soup
  also: [かき玉汁]
  recipe:
    ingredientsG:
      dashi: 155
      egg: 25
      light-soy-sauce: 4
      potato-starch: 1.5
      salt: 0.4
      mitsuba: 2
    cookedG: 185
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 185, usual: true }

clam-clear-soup:
  ja: はまぐりのお吸い物
  reading: はまぐりのおすいもの
  en: Clear clam soup
  also: [潮汁, うしおじる]
  recipe:
    ingredientsG: { dashi: 150, hard-clam: 24, sake: 3, salt: 0.6, mitsuba: 2 }
    cookedG: 175
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 175, usual: true }

hiyajiru:
  ja: 冷や汁
  reading: ひやじる
  en: Chilled miso soup
  also: [冷汁]
  recipe:
    ingredientsG:
      dashi: 150
      miso: 15
      dried-horse-mackerel: 20
      firm-tofu: 40
      cucumber: 30
      sesame: 6
    cookedG: 260
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 260, usual: true }

chinese-soup:
  ja: 中華スープ
  reading: ちゅうかすーぷ
  en: Chinese soup
  also: [中華風スープ]
  recipe:
    ingredientsG: { chicken-stock: 170, leek: 10, soy-sauce: 5, sesame-oil: 1.5, salt: 0.5 }
    cookedG: 185
  portions:
    - { ja: 1杯, en: 1 cup, grams: 185, usual: true }

harusame-soup:
  ja: 春雨スープ
  reading: はるさめすーぷ
  en: Glass noodle soup
  also: [スープ春雨]
  products: [スープはるさめ]
  recipe:
    ingredientsG:
      chicken-stock: 180
      harusame: 55
      wakame: 5
      leek: 6
      soy-sauce: 5
      sesame-oil: 1
      salt: 0.8
    cookedG: 250
  portions:
    - { ja: 1杯, en: 1 cup, grams: 250, usual: true }

wonton-soup:
  ja: ワンタンスープ
  en: Wonton soup
  recipe:
    ingredientsG: { chinese-soup: 185, wonton: 50 }
    cookedG: 235
  portions:
    - { ja: 1杯, en: 1 cup, grams: 235, usual: true }

chinese-corn-soup:
  ja: 中華風コーンスープ
  reading: ちゅうかふうこーんすーぷ
  en: Chinese corn soup
  recipe:
    ingredientsG:
      chicken-stock: 130
      canned-corn: 45
      egg: 18
      potato-starch: 3
      sesame-oil: 1
      salt: 0.9
    cookedG: 195
  portions:
    - { ja: 1杯, en: 1 cup, grams: 195, usual: true }

hot-sour-soup:
  ja: 酸辣湯
  reading: さんらーたん
  en: Hot and sour soup
  also: [スーラータン]
  recipe:
    ingredientsG:
      chicken-stock: 165
      egg: 18
      silken-tofu: 22
      pork-shoulder: 12
      shiitake: 8
      bamboo-shoot: 10
      vinegar: 8
      soy-sauce: 9
      potato-starch: 3
      chili-oil: 2
    cookedG: 240
  portions:
    - { ja: 1杯, en: 1 cup, grams: 240, usual: true }

tom-yum:
  ja: トムヤムクン
  en: Tom yum goong
  also: [トムヤンクン, tom yum]
  recipe:
    ingredientsG:
      chicken-stock: 210
      shrimp: 45
      mushroom: 25
      tomato: 20
      coconut-milk: 20
      fish-sauce: 10
      lemon-juice: 8
      chili-oil: 3
      sugar: 2
    cookedG: 315
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 315, usual: true }

yukgaejang:
  ja: ユッケジャンスープ
  en: Spicy Korean beef soup
  also: [ユッケジャン, カルビスープ]
  recipe:
    ingredientsG:
      chicken-stock: 250
      beef-kalbi: 35
      egg: 25
      soybean-sprouts: 35
      bracken: 15
      chili-bean-paste: 6
      soy-sauce: 8
      sesame-oil: 4
    cookedG: 345
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 345, usual: true }

consomme:
  ja: コンソメスープ
  en: Consommé
  recipe:
    ingredientsG: { bouillon: 3, onion: 15, carrot: 8 }
    waterG: 165
    cookedG: 180
  portions:
    - { ja: 1杯, en: 1 cup, grams: 180, usual: true }

onion-soup:
  ja: オニオンスープ
  en: Onion soup
  also: [玉ねぎスープ, たまねぎスープ]
  recipe:
    ingredientsG: { onion: 60, butter: 4, bouillon: 3 }
    waterG: 160
    cookedG: 185
  portions:
    - { ja: 1杯, en: 1 cup, grams: 185, usual: true }

onion-gratin-soup:
  ja: オニオングラタンスープ
  en: French onion soup
  recipe:
    ingredientsG: { onion-soup: 190, baguette: 12, gouda: 16 }
    cookedG: 215
  portions:
    - { ja: 1杯, en: 1 cup, grams: 215, usual: true }

clam-chowder:
  ja: クラムチャウダー
  en: Clam chowder
  also: [チャウダー]
  recipe:
    ingredientsG:
      milk: 120
      clams: 22
      boiled-potato: 30
      onion: 22
      bacon: 8
      flour: 6
      butter: 5
      bouillon: 1.2
    waterG: 35
    cookedG: 220
  portions:
    - { ja: 1杯, en: 1 cup, grams: 220, usual: true }

potato-soup:
  ja: じゃがいものポタージュ
  en: Potato soup
  also: [ポタージュ, ポタージュスープ, ビシソワーズ, potage]
  recipe:
    ingredientsG: { boiled-potato: 55, onion: 22, milk: 100, butter: 4, bouillon: 2.2 }
    waterG: 40
    cookedG: 195
  portions:
    - { ja: 1杯, en: 1 cup, grams: 195, usual: true }

mushroom-soup:
  ja: きのこのポタージュ
  en: Cream of mushroom soup
  also: [マッシュルームスープ, mushroom soup]
  recipe:
    ingredientsG: { mushroom: 45, onion: 22, milk: 110, butter: 5, flour: 4, bouillon: 2.2 }
    waterG: 30
    cookedG: 190
  portions:
    - { ja: 1杯, en: 1 cup, grams: 190, usual: true }

chicken-soup:
  ja: 鶏肉と野菜のスープ
  reading: とりにくとやさいのすーぷ
  en: Chicken soup
  also: [チキンスープ, 鶏スープ]
  recipe:
    ingredientsG: { chicken-thigh: 40, cabbage: 35, onion: 22, carrot: 15, bouillon: 3 }
    waterG: 170
    cookedG: 250
  portions:
    - { ja: 1杯, en: 1 cup, grams: 250, usual: true }

cabbage-soup:
  ja: キャベツとベーコンのスープ
  en: Cabbage and bacon soup
  also: [キャベツスープ]
  recipe:
    ingredientsG: { cabbage: 55, bacon: 10, onion: 15, bouillon: 2.6 }
    waterG: 160
    cookedG: 215
  portions:
    - { ja: 1杯, en: 1 cup, grams: 215, usual: true }

gazpacho:
  ja: ガスパチョ
  en: Gazpacho
  recipe:
    ingredientsG:
      tomato: 125
      cucumber: 22
      red-pepper: 15
      onion: 8
      bread: 6
      olive-oil: 6
      vinegar: 4
      salt: 0.9
    cookedG: 185
  portions:
    - { ja: 1杯, en: 1 cup, grams: 185, usual: true }

sprout-miso-soup:
  ja: もやしの味噌汁
  reading: もやしのみそしる
  en: Miso soup with bean sprouts
  also: [もやしのみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, bean-sprouts: 35, garlic-chives: 5 }
    cookedG: 190
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 190, usual: true }

pumpkin-miso-soup:
  ja: かぼちゃの味噌汁
  reading: かぼちゃのみそしる
  en: Miso soup with kabocha
  also: [かぼちゃのみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, pumpkin: 42, onion: 12 }
    cookedG: 205
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 205, usual: true }

sweet-potato-miso-soup:
  ja: さつまいもの味噌汁
  reading: さつまいものみそしる
  en: Miso soup with sweet potato
  also: [さつまいものみそ汁, さつま汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, sweet-potato: 40, leek: 6 }
    cookedG: 200
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 200, usual: true }

komatsuna-miso-soup:
  ja: 小松菜の味噌汁
  reading: こまつなのみそしる
  en: Miso soup with komatsuna
  also: [小松菜のみそ汁]
  recipe:
    ingredientsG: { dashi: 150, miso: 11, komatsuna: 32, aburaage: 4 }
    cookedG: 185
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 185, usual: true }

soy-milk-soup:
  ja: 豆乳スープ
  reading: とうにゅうすーぷ
  en: Soy milk soup
  recipe:
    ingredientsG: { plain-soy-milk: 110, napa-cabbage: 40, shimeji: 18, bacon: 8, bouillon: 2.4 }
    waterG: 50
    cookedG: 210
  portions:
    - { ja: 1杯, en: 1 cup, grams: 210, usual: true }

kimchi-soup:
  ja: キムチスープ
  en: Kimchi soup
  recipe:
    ingredientsG:
      chicken-stock: 160
      kimchi: 30
      silken-tofu: 35
      garlic-chives: 6
      sesame-oil: 2
      soy-sauce: 3
    cookedG: 220
  portions:
    - { ja: 1杯, en: 1 cup, grams: 220, usual: true }

mozuku-soup:
  ja: もずくスープ
  en: Mozuku soup
  recipe:
    ingredientsG:
      chicken-stock: 150
      mozuku: 35
      egg: 12
      soy-sauce: 6
      vinegar: 3
      sesame-oil: 1
    cookedG: 205
  portions:
    - { ja: 1杯, en: 1 cup, grams: 205, usual: true }

tomato-soup:
  ja: トマトスープ
  en: Tomato soup
  recipe:
    ingredientsG: { canned-tomato: 90, onion: 30, olive-oil: 3, bouillon: 2.6 }
    waterG: 90
    cookedG: 185
  portions:
    - { ja: 1杯, en: 1 cup, grams: 185, usual: true }

clear-mushroom-soup:
  ja: きのこスープ
  en: Clear mushroom soup
  recipe:
    ingredientsG: { shimeji: 25, enoki: 20, onion: 15, bouillon: 2.5, butter: 2 }
    waterG: 150
    cookedG: 200
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 200, usual: true }

curry-soup:
  ja: カレースープ
  en: Curry-flavored soup
  recipe:
    ingredientsG:
      { onion: 30, carrot: 15, boiled-potato: 25, bacon: 8, bouillon: 2.5, curry-powder: 1 }
    waterG: 150
    cookedG: 210
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 210, usual: true }

milk-soup:
  ja: ミルクスープ
  en: Milk soup with vegetables
  also: [牛乳スープ, クリームスープ]
  recipe:
    ingredientsG: { milk: 100, napa-cabbage: 35, onion: 20, bacon: 8, bouillon: 2 }
    waterG: 60
    cookedG: 200
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 200, usual: true }

meatball-soup:
  ja: 肉団子スープ
  reading: にくだんごすーぷ
  en: Chicken meatball soup
  also: [鶏団子スープ]
  recipe:
    ingredientsG:
      {
        ground-chicken: 50,
        napa-cabbage: 40,
        leek: 10,
        potato-starch: 3,
        chicken-stock: 160,
        salt: 1,
      }
    cookedG: 240
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 240, usual: true }
