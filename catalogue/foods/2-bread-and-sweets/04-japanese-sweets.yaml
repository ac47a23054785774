# Wagashi and rice cakes.

daifuku:
  ja: 大福
  reading: だいふく
  en: Daifuku
  also: [大福もち]
  keywords: [和菓子]
  products: [赤福]
  mext: '15155'
  per100g: { kcal: 223, proteinG: 4.7, fatG: 0.6, carbG: 52.8, saltG: 0.1 }
  more: { fibreG: 2.7, netCarbG: 50.1, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

dorayaki:
  ja: どら焼き
  reading: どらやき
  en: Dorayaki
  keywords: [和菓子]
  mext: '15027'
  per100g: { kcal: 292, proteinG: 6.6, fatG: 3.2, carbG: 57.9, saltG: 0.4 }
  more: { fibreG: 1.9, netCarbG: 56, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 1.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

imagawayaki:
  ja: 今川焼き
  reading: いまがわやき
  en: Imagawayaki
  also: [大判焼き, おおばんやき, 回転焼き]
  mext: '15145'
  per100g: { kcal: 220, proteinG: 4.5, fatG: 1.4, carbG: 48.2, saltG: 0.2 }
  more: { fibreG: 1.7, netCarbG: 46.5, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

mitarashi-dango:
  ja: みたらし団子
  reading: みたらしだんご
  en: Mitarashi dango
  also: [団子, だんご, お団子, dango, rice dumpling]
  mext: '15019'
  per100g: { kcal: 194, proteinG: 3.2, fatG: 0.4, carbG: 44.9, saltG: 0.6 }
  more: { fibreG: 0.3, netCarbG: 44.6, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.4 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 60, usual: true }

an-dango:
  ja: あん団子
  reading: あんだんご
  en: Red bean dango
  mext: '15018'
  per100g: { kcal: 198, proteinG: 3.8, fatG: 0.4, carbG: 45.4, saltG: 0.1 }
  more: { fibreG: 1.2, netCarbG: 44.2, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.7 }
  portions:
    - { ja: 1串, en: 1 skewer, grams: 65, usual: true }

manju:
  ja: まんじゅう
  en: Manju
  also: [饅頭, おまんじゅう, 温泉まんじゅう]
  products: [もみじ饅頭, 博多通りもん, ひよ子]
  mext: '15033'
  per100g: { kcal: 254, proteinG: 4.6, fatG: 0.5, carbG: 59.5, saltG: 0.2 }
  more: { fibreG: 2.4, netCarbG: 57.1, alcoholG: 0, vegetablesG: 0, calciumMg: 33, ironMg: 1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }

monaka:
  ja: もなか
  en: Monaka
  also: [最中]
  mext: '15167'
  per100g: { kcal: 278, proteinG: 6.4, fatG: 0.7, carbG: 63.3, saltG: 0.2 }
  more: { fibreG: 6.1, netCarbG: 57.2, alcoholG: 0, vegetablesG: 0, calciumMg: 21, ironMg: 1.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

yokan:
  ja: ようかん
  en: Yokan
  also: [羊羹]
  mext: '15038'
  per100g: { kcal: 289, proteinG: 3.6, fatG: 0.2, carbG: 69.9, saltG: 0 }
  more: { fibreG: 3.1, netCarbG: 66.8, alcoholG: 0, vegetablesG: 0, calciumMg: 33, ironMg: 1.1 }
  portions:
    - { ja: 1切れ, en: 1 slice, grams: 50, usual: true }
    - { ja: 1本, en: 1 loaf, grams: 350 }
    - { ja: 小1個, en: 1 small, grams: 55 }

mizu-yokan:
  ja: 水ようかん
  reading: みずようかん
  en: Soft yokan
  also: [水羊羹]
  mext: '15039'
  per100g: { kcal: 168, proteinG: 2.6, fatG: 0.2, carbG: 39.9, saltG: 0.1 }
  more: { fibreG: 2.2, netCarbG: 37.7, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.8 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 70, usual: true }

sakura-mochi:
  ja: 桜餅
  reading: さくらもち
  en: Sakura mochi
  also: [道明寺]
  mext: '15022'
  per100g: { kcal: 196, proteinG: 3.5, fatG: 0.3, carbG: 46, saltG: 0.1 }
  more: { fibreG: 1.7, netCarbG: 44.3, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 0.7 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

kashiwa-mochi:
  ja: 柏餅
  reading: かしわもち
  en: Kashiwa mochi
  mext: '15008'
  per100g: { kcal: 203, proteinG: 4, fatG: 0.4, carbG: 46.7, saltG: 0.1 }
  more: { fibreG: 1.7, netCarbG: 45, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

kusa-mochi:
  ja: 草餅
  reading: くさもち
  en: Mugwort mochi
  also: [よもぎ餅]
  mext: '15150'
  per100g: { kcal: 227, proteinG: 4.8, fatG: 0.7, carbG: 51.1, saltG: 0.1 }
  more: { fibreG: 2.7, netCarbG: 48.4, alcoholG: 0, vegetablesG: 0, calciumMg: 13, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

red-bean-paste:
  ja: あんこ（つぶあん）
  en: Sweet red bean paste
  also: [あんこ, つぶあん, 粒あん, anko, あん]
  mext: '04006'
  per100g: { kcal: 239, proteinG: 5.6, fatG: 0.6, carbG: 54, saltG: 0.1 }
  more: { fibreG: 5.7, netCarbG: 48.3, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 1.5 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 20, usual: true }

ohagi:
  ja: おはぎ
  en: Ohagi
  also: [ぼたもち, ぼた餅]
  keywords: [あんころ餅]
  recipe:
    ingredientsG: { sticky-rice: 45, red-bean-paste: 50 }
    cookedG: 95
  portions:
    - { ja: 1個, en: 1 piece, grams: 95, usual: true }

zenzai:
  ja: ぜんざい
  en: Sweet red bean soup (with mochi)
  also: [zenzai]
  recipe:
    ingredientsG: { red-bean-paste: 90, mochi: 50 }
    waterG: 60
    cookedG: 200
  portions:
    - { ja: お椀1杯, en: 1 bowl, grams: 200, usual: true }

taiyaki:
  ja: たい焼き
  reading: たいやき
  en: Taiyaki
  also: [鯛焼き, たい焼, 鯛焼, fish-shaped cake]
  recipe:
    ingredientsG: { flour: 28, sugar: 5, egg: 6, red-bean-paste: 45 }
    waterG: 28
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

custard-imagawayaki:
  ja: 今川焼き（カスタード）
  reading: いまがわやきかすたーど
  en: Imagawayaki (custard)
  keywords: [たい焼き, クリーム]
  mext: '15146'
  per100g: { kcal: 224, proteinG: 4.7, fatG: 2.6, carbG: 46.7, saltG: 0.1 }
  more: { fibreG: 0.9, netCarbG: 45.8, alcoholG: 0, vegetablesG: 0, calciumMg: 46, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

strawberry-daifuku:
  ja: いちご大福
  reading: いちごだいふく
  en: Strawberry daifuku
  also: [苺大福, ichigo daifuku]
  keywords: [フルーツ大福]
  recipe:
    ingredientsG: { daifuku: 60, strawberry: 20 }
    cookedG: 80
  portions:
    - { ja: 1個, en: 1 piece, grams: 80, usual: true }

warabi-mochi:
  ja: わらび餅
  reading: わらびもち
  en: Warabi mochi
  also: [蕨餅]
  recipe:
    ingredientsG: { potato-starch: 18, sugar: 12, kinako: 7, brown-syrup: 12 }
    waterG: 75
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 170 }
    - { ja: 1個, en: 1 piece, grams: 15 }

kuzu-mochi:
  ja: くず餅
  reading: くずもち
  en: Kuzu mochi
  also: [葛餅]
  mext: '15121'
  per100g: { kcal: 93, proteinG: 0.1, fatG: 0.1, carbG: 22.5, saltG: 0 }
  more: { fibreG: 0, netCarbG: 22.5, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.5 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 20 }

kinako-mochi:
  ja: きな粉餅
  reading: きなこもち
  en: Mochi with kinako
  also: [きなこ餅, 安倍川餅, あべかわもち]
  products: [信玄餅]
  recipe:
    ingredientsG: { mochi: 50, kinako: 6, sugar: 5 }
    cookedG: 61
  portions:
    - { ja: 1個, en: 1 piece, grams: 61, usual: true }
    - { ja: 2個, en: 2 pieces, grams: 122 }

isobe-mochi:
  ja: 磯辺焼き
  reading: いそべやき
  en: Mochi with soy sauce and nori
  also: [磯辺餅, いそべもち, 焼き餅, やきもち]
  recipe:
    ingredientsG: { mochi: 50, soy-sauce: 4, nori: 0.5 }
    cookedG: 54
  portions:
    - { ja: 1個, en: 1 piece, grams: 54, usual: true }
    - { ja: 2個, en: 2 pieces, grams: 108 }

anmitsu:
  ja: あんみつ
  en: Anmitsu
  also: [餡蜜]
  recipe:
    ingredientsG:
      agar: 100
      red-bean-paste: 45
      canned-mandarin: 20
      canned-peach: 15
      gyuhi: 12
      brown-syrup: 25
    cookedG: 215
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 215, usual: true }

shiratama:
  ja: 白玉団子
  reading: しらたまだんご
  en: Shiratama dumplings
  also: [白玉, しらたま]
  recipe:
    ingredientsG: { shiratama-flour: 32 }
    waterG: 28
    cookedG: 60
  portions:
    - { ja: 5個, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1個, en: 1 piece, grams: 12 }

hanami-dango:
  ja: 三色団子
  reading: さんしょくだんご
  en: Three-color dango
  also: [花見団子, 月見団子]
  recipe:
    ingredientsG: { rice-flour: 22, sugar: 10 }
    waterG: 23
    cookedG: 55
  portions:
    - { ja: 1本, en: 1 skewer, grams: 55, usual: true }

sesame-ball:
  ja: ごま団子
  reading: ごまだんご
  en: Fried sesame ball
  also: [胡麻団子]
  recipe:
    ingredientsG: { shiratama-flour: 12, smooth-bean-paste: 13, sugar: 2, sesame: 3 }
    waterG: 10
    absorbedOilG: 3
    cookedG: 40
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }

smooth-bean-paste:
  ja: こしあん
  en: Smooth red bean paste
  also: [こし餡]
  keywords: [白あん, しろあん]
  mext: '04101'
  per100g: { kcal: 255, proteinG: 5.6, fatG: 0.3, carbG: 58.8, saltG: 0 }
  more: { fibreG: 3.9, netCarbG: 54.9, alcoholG: 0, vegetablesG: 0, calciumMg: 42, ironMg: 1.6 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 20, usual: true }

nama-yatsuhashi:
  ja: 生八つ橋
  reading: なまやつはし
  en: Nama yatsuhashi
  also: [八つ橋, やつはし]
  mext: '15004'
  per100g: { kcal: 274, proteinG: 3.5, fatG: 0.3, carbG: 65.5, saltG: 0 }
  more: { fibreG: 2.1, netCarbG: 63.4, alcoholG: 0, vegetablesG: 0, calciumMg: 18, ironMg: 1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 25, usual: true }

uiro:
  ja: ういろう
  en: Uiro
  also: [外郎]
  mext: '15006'
  per100g: { kcal: 181, proteinG: 1, fatG: 0.2, carbG: 44.2, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 44.1, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.2 }
  portions:
    - { ja: 1切れ, en: 1 piece, grams: 50, usual: true }

kintsuba:
  ja: きんつば
  en: Kintsuba
  mext: '15016'
  per100g: { kcal: 260, proteinG: 6, fatG: 0.7, carbG: 58.6, saltG: 0.3 }
  more: { fibreG: 5.5, netCarbG: 53.1, alcoholG: 0, vegetablesG: 0, calciumMg: 20, ironMg: 1.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

nerikiri:
  ja: 練り切り
  reading: ねりきり
  en: Nerikiri
  also: [上生菓子, 和菓子, わがし, wagashi]
  mext: '15028'
  per100g: { kcal: 259, proteinG: 5.3, fatG: 0.3, carbG: 60.1, saltG: 0 }
  more: { fibreG: 3.6, netCarbG: 56.5, alcoholG: 0, vegetablesG: 0, calciumMg: 39, ironMg: 1.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

amanatto:
  ja: 甘納豆
  reading: あまなっとう
  en: Candied beans
  mext: '15001'
  per100g: { kcal: 283, proteinG: 3.4, fatG: 0.3, carbG: 69.5, saltG: 0.1 }
  more: { fibreG: 4.8, netCarbG: 64.7, alcoholG: 0, vegetablesG: 0, calciumMg: 11, ironMg: 0.7 }
  portions:
    - { ja: ひとつかみ, en: 1 handful, grams: 20, usual: true }
    - { ja: 10粒, en: 10 pieces, grams: 15 }

chestnut-manju:
  ja: 栗まんじゅう
  reading: くりまんじゅう
  en: Chestnut manju
  also: [栗饅頭]
  mext: '15031'
  per100g: { kcal: 296, proteinG: 6.5, fatG: 1.4, carbG: 68.1, saltG: 0.1 }
  more: { fibreG: 3.3, netCarbG: 64.8, alcoholG: 0, vegetablesG: 0, calciumMg: 38, ironMg: 1.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

kuzu-manju:
  ja: 水まんじゅう
  reading: みずまんじゅう
  en: Kudzu manju
  also: [くずまんじゅう]
  mext: '15030'
  per100g: { kcal: 216, proteinG: 3.1, fatG: 0.2, carbG: 51.4, saltG: 0.1 }
  more: { fibreG: 2.2, netCarbG: 49.2, alcoholG: 0, vegetablesG: 0, calciumMg: 24, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 45, usual: true }

kibi-dango:
  ja: きび団子
  reading: きびだんご
  en: Kibi dango
  mext: '15012'
  per100g: { kcal: 298, proteinG: 1.6, fatG: 0.2, carbG: 73.7, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 73.6, alcoholG: 0, vegetablesG: 0, calciumMg: 2, ironMg: 0.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 36, usual: true }

gyuhi:
  ja: ぎゅうひ
  en: Gyuhi
  also: [求肥, 羽二重餅]
  mext: '15013'
  per100g: { kcal: 253, proteinG: 1.3, fatG: 0.2, carbG: 62.4, saltG: 0 }
  more: { fibreG: 0.1, netCarbG: 62.3, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 15, usual: true }

gohei-mochi:
  ja: 五平餅
  reading: ごへいもち
  en: Gohei mochi
  mext: '15123'
  per100g: { kcal: 178, proteinG: 3, fatG: 0.5, carbG: 40.9, saltG: 0.6 }
  more: { fibreG: 1.3, netCarbG: 39.6, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.4 }
  portions:
    - { ja: 1本, en: 1 skewer, grams: 100, usual: true }

zunda-mochi:
  ja: ずんだ餅
  reading: ずんだもち
  en: Zunda mochi
  mext: '15144'
  per100g: { kcal: 212, proteinG: 4.9, fatG: 1.7, carbG: 45.1, saltG: 0.1 }
  more: { fibreG: 1.3, netCarbG: 43.8, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

sasa-dango:
  ja: 笹団子
  reading: ささだんご
  en: Sasa dango
  mext: '15124'
  per100g: { kcal: 227, proteinG: 4, fatG: 0.5, carbG: 54.6, saltG: 0 }
  more: { fibreG: 1.9, netCarbG: 52.7, alcoholG: 0, vegetablesG: 0, calciumMg: 15, ironMg: 0.5 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 60, usual: true }

uguisu-mochi:
  ja: うぐいす餅
  reading: うぐいすもち
  en: Uguisu mochi
  mext: '15007'
  per100g: { kcal: 236, proteinG: 3.5, fatG: 0.4, carbG: 55.8, saltG: 0.1 }
  more: { fibreG: 1.8, netCarbG: 54, alcoholG: 0, vegetablesG: 0, calciumMg: 19, ironMg: 0.9 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

yubeshi:
  ja: ゆべし
  en: Yubeshi
  keywords: [くるみ餅]
  mext: '15037'
  per100g: { kcal: 321, proteinG: 2.4, fatG: 3.5, carbG: 71.2, saltG: 0.6 }
  more: { fibreG: 0.5, netCarbG: 70.7, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 0.4 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 40, usual: true }

mooncake:
  ja: 月餅
  reading: げっぺい
  en: Mooncake
  mext: '15020'
  per100g: { kcal: 348, proteinG: 4.7, fatG: 8.5, carbG: 65.5, saltG: 0 }
  more: { fibreG: 2.1, netCarbG: 63.4, alcoholG: 0, vegetablesG: 0, calciumMg: 41, ironMg: 1.1 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 65, usual: true }

kuri-kinton:
  ja: 栗きんとん
  reading: くりきんとん
  en: Sweet chestnut and potato mash
  recipe:
    ingredientsG: { sweet-potato: 35, candied-chestnut: 18, sugar: 10, mirin: 3 }
    cookedG: 62
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 62, usual: true }

oshiruko:
  ja: おしるこ
  en: Smooth red bean soup (with mochi)
  also: [お汁粉, 汁粉, しるこ, oshiruko]
  recipe:
    ingredientsG: { smooth-bean-paste: 75, mochi: 40 }
    waterG: 75
    cookedG: 190
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 190, usual: true }

mame-daifuku:
  ja: 豆大福
  reading: まめだいふく
  en: Daifuku with whole beans
  also: [塩大福, 塩豆大福]
  recipe:
    ingredientsG: { daifuku: 80, black-soybeans: 10, salt: 0.2 }
    cookedG: 90
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

imo-yokan:
  ja: 芋ようかん
  reading: いもようかん
  en: Sweet potato yokan
  also: [芋羊羹]
  recipe:
    ingredientsG: { sweet-potato: 52, sugar: 8 }
    cookedG: 60
  portions:
    - { ja: 1本, en: 1 piece, grams: 60, usual: true }

fried-mochi:
  ja: 揚げ餅
  reading: あげもち
  en: Fried mochi
  recipe:
    ingredientsG: { mochi: 50, soy-sauce: 4 }
    absorbedOilG: 5
    cookedG: 54
  portions:
    - { ja: 1個, en: 1 piece, grams: 54, usual: true }

chinsuko:
  ja: ちんすこう
  en: Chinsuko
  recipe:
    ingredientsG: { flour: 11, sugar: 5, lard: 5 }
    cookedG: 20
  portions:
    - { ja: 2個, en: 2 pieces, grams: 20, usual: true }
    - { ja: 1個, en: 1 piece, grams: 10 }

baby-castella:
  ja: ベビーカステラ
  en: Baby castella
  also: [鈴カステラ]
  recipe:
    ingredientsG: { flour: 22, egg: 18, sugar: 11, honey: 4, milk: 12, vegetable-oil: 2 }
    cookedG: 60
  portions:
    - { ja: 5個, en: 5 pieces, grams: 60, usual: true }
    - { ja: 1個, en: 1 piece, grams: 12 }

ningyoyaki:
  ja: 人形焼
  reading: にんぎょうやき
  en: Castella manju
  also: [人形焼き, カステラまんじゅう, もみじ饅頭, もみじまんじゅう]
  mext: '15029'
  per100g: { kcal: 292, proteinG: 6.7, fatG: 2.1, carbG: 62.6, saltG: 0.1 }
  more: { fibreG: 2.4, netCarbG: 60.2, alcoholG: 0, vegetablesG: 0, calciumMg: 45, ironMg: 1.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 30, usual: true }

rakugan:
  ja: 落雁
  reading: らくがん
  en: Rakugan
  mext: '15066'
  per100g: { kcal: 384, proteinG: 2.4, fatG: 0.2, carbG: 94.3, saltG: 0 }
  more: { fibreG: 0.2, netCarbG: 94.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.2 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 10, usual: true }

oyaki:
  ja: おやき
  en: Oyaki dumpling
  recipe:
    ingredientsG: { flour: 40, nozawana: 40, sesame-oil: 2, miso: 3, sugar: 2 }
    waterG: 24
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

suama:
  ja: すあま
  en: Suama
  recipe:
    ingredientsG: { rice-flour: 18, sugar: 14 }
    waterG: 20
    cookedG: 50
  portions:
    - { ja: 1個, en: 1 piece, grams: 50, usual: true }

mitsumame:
  ja: みつ豆
  reading: みつまめ
  en: Mitsumame
  recipe:
    ingredientsG:
      {
        agar: 110,
        canned-mandarin: 20,
        canned-peach: 20,
        kidney-beans: 10,
        gyuhi: 10,
        brown-syrup: 25,
      }
    cookedG: 195
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 195, usual: true }

fugashi:
  ja: 麩菓子
  reading: ふがし
  en: Sugar-coated wheat gluten
  also: [ふ菓子]
  recipe:
    ingredientsG: { fu: 3, brown-sugar: 9 }
    cookedG: 12
  portions:
    - { ja: 1本, en: 1 stick, grams: 12, usual: true }
