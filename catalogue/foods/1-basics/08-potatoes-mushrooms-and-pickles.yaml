# Potatoes, mushrooms, seaweed and pickles.

potato:
  ja: じゃがいも
  en: Potato
  also: [じゃが芋, 馬鈴薯]
  keywords: [新じゃが, 男爵, メークイン]
  mext: '02017'
  per100g: { kcal: 59, proteinG: 1.8, fatG: 0.1, carbG: 17.3, saltG: 0 }
  more: { fibreG: 8.9, netCarbG: 8.4, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.4 }
  raw: true
  portions:
    - { ja: 1個, en: 1 potato, grams: 135, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }
    - { ja: 1切れ, en: 1 chunk, grams: 25 }

sweet-potato:
  ja: さつまいも（蒸し）
  reading: さつまいも むし
  en: Sweet potato (steamed)
  also: [さつまいも, さつま芋, ふかし芋, ふかしいも, sweet potato, 甘藷, かんしょ, 薩摩芋]
  keywords: [紅はるか, 安納芋, シルクスイート]
  mext: '02046'
  per100g: { kcal: 129, proteinG: 0.9, fatG: 0.2, carbG: 33.7, saltG: 0.1 }
  more: { fibreG: 3.8, netCarbG: 29.9, alcoholG: 0, vegetablesG: 0, calciumMg: 40, ironMg: 0.5 }
  portions:
    - { ja: 1/2本, en: Half, grams: 100, usual: true }
    - { ja: 1本, en: 1 potato, grams: 200 }
    - { ja: 1切れ, en: 1 piece, grams: 30 }

baked-sweet-potato:
  ja: 焼き芋
  reading: やきいも
  en: Baked sweet potato
  also: [石焼き芋, yakiimo]
  mext: '02008'
  per100g: { kcal: 151, proteinG: 1.4, fatG: 0.2, carbG: 39, saltG: 0 }
  more: { fibreG: 4.5, netCarbG: 34.5, alcoholG: 0, vegetablesG: 0, calciumMg: 23, ironMg: 0.9 }
  portions:
    - { ja: 1本, en: 1 potato, grams: 180, usual: true }
    - { ja: 1/2本, en: Half, grams: 90 }

dried-sweet-potato:
  ja: 干し芋
  reading: ほしいも
  en: Dried sweet potato
  mext: '02009'
  per100g: { kcal: 277, proteinG: 3.1, fatG: 0.6, carbG: 71.9, saltG: 0 }
  more: { fibreG: 8.2, netCarbG: 63.7, alcoholG: 0, vegetablesG: 0, calciumMg: 53, ironMg: 2.1 }
  portions:
    - { ja: 1枚, en: 1 slice, grams: 25, usual: true }
    - { ja: 1袋, en: 1 bag, grams: 100 }
    - { ja: 1本, en: 1 stick, grams: 15 }

taro:
  ja: 里芋
  reading: さといも
  en: Taro
  also: [里いも, さと芋, 小芋, 子芋]
  mext: '02010'
  per100g: { kcal: 53, proteinG: 1.5, fatG: 0.1, carbG: 13.1, saltG: 0 }
  more: { fibreG: 2.3, netCarbG: 10.8, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.5 }
  raw: true
  portions:
    - { ja: 2個, en: 2 pieces, grams: 80, usual: true }

yam:
  ja: 長芋
  reading: ながいも
  en: Japanese yam
  also: [山芋, やまいも, nagaimo, 大和芋, やまといも]
  mext: '02023'
  per100g: { kcal: 64, proteinG: 2.2, fatG: 0.3, carbG: 13.9, saltG: 0 }
  more: { fibreG: 1, netCarbG: 12.9, alcoholG: 0, vegetablesG: 0, calciumMg: 17, ironMg: 0.4 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70, usual: true }
    - { ja: 5cm, en: 5 cm, grams: 100 }
    - { ja: 1本, en: 1 whole, grams: 600 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

konjac:
  ja: こんにゃく
  en: Konjac
  also: [蒟蒻, konnyaku, 板こんにゃく]
  mext: '02003'
  per100g: { kcal: 5, proteinG: 0.1, fatG: 0, carbG: 2.3, saltG: 0 }
  more: { fibreG: 2.2, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 43, ironMg: 0.4 }
  portions:
    - { ja: 1/2枚, en: Half a block, grams: 125, usual: true }
    - { ja: 玉こんにゃく1個, en: 1 ball, grams: 20 }
    - { ja: 1切れ, en: 1 piece, grams: 20 }

shirataki:
  ja: しらたき
  en: Shirataki noodles
  also: [糸こんにゃく, 白滝, 糸こん]
  keywords: [おでん]
  mext: '02005'
  per100g: { kcal: 7, proteinG: 0.2, fatG: 0, carbG: 3, saltG: 0 }
  more: { fibreG: 2.9, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 75, ironMg: 0.5 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 100, usual: true }
    - { ja: 1玉, en: 1 ball, grams: 200 }
    - { ja: 結び1個, en: 1 knot, grams: 20 }

shiitake:
  ja: しいたけ
  en: Shiitake mushrooms
  also: [椎茸, 生しいたけ]
  keywords: [きのこ]
  mext: '08039'
  per100g: { kcal: 25, proteinG: 3.1, fatG: 0.3, carbG: 6.4, saltG: 0 }
  more: { fibreG: 4.9, netCarbG: 1.5, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.4 }
  portions:
    - { ja: 2個, en: 2 pieces, grams: 30, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 100 }

shimeji:
  ja: しめじ
  en: Shimeji mushrooms
  also: [ぶなしめじ, きのこ]
  mext: '08016'
  per100g: { kcal: 26, proteinG: 2.7, fatG: 0.5, carbG: 4.8, saltG: 0 }
  more: { fibreG: 3, netCarbG: 1.8, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.5 }
  portions:
    - { ja: 1/2パック, en: Half a pack, grams: 45, usual: true }
    - { ja: ひとつかみ, en: 1 handful, grams: 30 }

enoki:
  ja: えのき
  en: Enoki mushrooms
  also: [えのきたけ, えのき茸]
  keywords: [きのこ]
  mext: '08001'
  per100g: { kcal: 34, proteinG: 2.7, fatG: 0.2, carbG: 7.6, saltG: 0 }
  more: { fibreG: 3.9, netCarbG: 3.7, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 1.1 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 45, usual: true }
    - { ja: 1株, en: 1 head, grams: 90 }

maitake:
  ja: まいたけ
  en: Maitake mushrooms
  also: [舞茸]
  keywords: [きのこ]
  mext: '08028'
  per100g: { kcal: 22, proteinG: 2, fatG: 0.5, carbG: 4.4, saltG: 0 }
  more: { fibreG: 3.5, netCarbG: 0.9, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.2 }
  portions:
    - { ja: 1/2パック, en: Half a pack, grams: 45, usual: true }

eringi:
  ja: エリンギ
  en: King oyster mushroom
  keywords: [きのこ]
  mext: '08025'
  per100g: { kcal: 31, proteinG: 2.8, fatG: 0.4, carbG: 6, saltG: 0 }
  more: { fibreG: 3.4, netCarbG: 2.6, alcoholG: 0, vegetablesG: 0, calciumMg: 0, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 40, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 100 }

mushroom:
  ja: マッシュルーム
  en: Button mushrooms
  also: [mushrooms]
  keywords: [きのこ]
  mext: '08031'
  per100g: { kcal: 15, proteinG: 2.9, fatG: 0.3, carbG: 2.1, saltG: 0 }
  more: { fibreG: 2, netCarbG: 0.1, alcoholG: 0, vegetablesG: 0, calciumMg: 3, ironMg: 0.3 }
  portions:
    - { ja: 3個, en: 3 pieces, grams: 30, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 100 }
    - { ja: 1カップ, en: 1 cup, grams: 60 }

nameko:
  ja: なめこ
  en: Nameko mushrooms
  keywords: [きのこ]
  mext: '08020'
  per100g: { kcal: 21, proteinG: 1.8, fatG: 0.2, carbG: 5.4, saltG: 0 }
  more: { fibreG: 3.4, netCarbG: 2, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.7 }
  portions:
    - { ja: 1/2袋, en: Half a bag, grams: 50, usual: true }

nori:
  ja: 焼きのり
  reading: やきのり
  en: Nori seaweed
  also: [のり, 海苔, 焼き海苔, nori, seaweed, 干しのり, 刻みのり, もみのり]
  mext: '09004'
  per100g: { kcal: 297, proteinG: 41.4, fatG: 3.7, carbG: 44.3, saltG: 1.3 }
  more: { fibreG: 36, netCarbG: 8.3, alcoholG: 0, vegetablesG: 0, calciumMg: 280, ironMg: 11 }
  portions:
    - { ja: 全形1枚, en: 1 sheet, grams: 3, usual: true }

seasoned-nori:
  ja: 味付けのり
  reading: あじつけのり
  en: Seasoned nori
  also: [味のり, 味付け海苔, seaweed snack]
  mext: '09005'
  per100g: { kcal: 303, proteinG: 40, fatG: 3.5, carbG: 41.8, saltG: 4.3 }
  more: { fibreG: 25.2, netCarbG: 16.6, alcoholG: 0, vegetablesG: 0, calciumMg: 170, ironMg: 8.2 }
  portions:
    - { ja: 小袋1袋, en: 1 small bag, grams: 2, usual: true }
    - { ja: 1枚, en: 1 sheet, grams: 0.4 }

wakame:
  ja: わかめ（もどし）
  en: Wakame seaweed
  also: [わかめ, 若布, wakame]
  mext: '09058'
  per100g: { kcal: 17, proteinG: 1.3, fatG: 0.8, carbG: 3.8, saltG: 0.8 }
  more: { fibreG: 3.2, netCarbG: 0.6, alcoholG: 0, vegetablesG: 0, calciumMg: 76, ironMg: 0.6 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 30, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

mekabu:
  ja: めかぶ
  en: Mekabu seaweed
  mext: '09047'
  per100g: { kcal: 14, proteinG: 0.9, fatG: 0.6, carbG: 3.4, saltG: 0.4 }
  more: { fibreG: 3.4, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 77, ironMg: 0.3 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 40, usual: true }

mozuku:
  ja: もずく
  en: Mozuku seaweed
  mext: '09038'
  per100g: { kcal: 4, proteinG: 0.2, fatG: 0.1, carbG: 1.4, saltG: 0.2 }
  more: { fibreG: 1.4, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 22, ironMg: 0.7 }
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 50, usual: true }
    - { ja: 1パック, en: 1 pack, grams: 70 }
    - { ja: 1カップ, en: 1 cup, grams: 180 }

salted-kelp:
  ja: 塩昆布
  reading: しおこんぶ
  en: Salted kelp
  mext: '09022'
  per100g: { kcal: 193, proteinG: 16.9, fatG: 0.4, carbG: 37, saltG: 18 }
  more: { fibreG: 13.1, netCarbG: 23.9, alcoholG: 0, vegetablesG: 0, calciumMg: 280, ironMg: 4.2 }
  portions:
    - { ja: ひとつまみ, en: 1 pinch, grams: 3, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 4 }

kelp-tsukudani:
  ja: 昆布の佃煮
  reading: こんぶのつくだに
  en: Kelp simmered in soy sauce
  also: [kombu tsukudani, 佃煮, つくだに, つくだ煮]
  mext: '09023'
  per100g: { kcal: 150, proteinG: 6, fatG: 1, carbG: 33.3, saltG: 7.4 }
  more: { fibreG: 6.8, netCarbG: 26.5, alcoholG: 0, vegetablesG: 0, calciumMg: 150, ironMg: 1.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

tokoroten:
  ja: ところてん
  en: Tokoroten jelly noodles
  mext: '09026'
  per100g: { kcal: 2, proteinG: 0.2, fatG: 0, carbG: 0.6, saltG: 0 }
  more: { fibreG: 0.6, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.1 }
  portions:
    - { ja: 1パック, en: 1 pack, grams: 130, usual: true }
    - { ja: 1本, en: 1 stick, grams: 100 }

kimchi:
  ja: キムチ
  en: Kimchi
  also: [白菜キムチ]
  mext: '06236'
  per100g: { kcal: 27, proteinG: 2.3, fatG: 0.1, carbG: 5.4, saltG: 2.9 }
  more: { fibreG: 2.2, netCarbG: 3.2, alcoholG: 0, vegetablesG: 100, calciumMg: 50, ironMg: 0.5 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 18 }
    - { ja: 1パック, en: 1 pack, grams: 300 }
    - { ja: 1切れ, en: 1 piece, grams: 8 }

takuan:
  ja: たくあん
  en: Pickled daikon
  also: [沢庵, たくわん, takuan, 大根の漬物, 大根漬け, だいこん漬]
  keywords: [漬物, つけもの]
  mext: '06138'
  per100g: { kcal: 43, proteinG: 0.6, fatG: 0.3, carbG: 10.8, saltG: 3.3 }
  more: { fibreG: 2.3, netCarbG: 8.5, alcoholG: 0, vegetablesG: 100, calciumMg: 16, ironMg: 0.2 }
  portions:
    - { ja: 3切れ, en: 3 slices, grams: 20, usual: true }
    - { ja: 1本, en: 1 whole, grams: 250 }

pickled-cabbage:
  ja: 白菜の漬物
  reading: はくさいのつけもの
  en: Pickled napa cabbage
  also:
    [
      漬物,
      漬け物,
      つけもの,
      お新香,
      おしんこ,
      pickles,
      tsukemono,
      白菜の浅漬け,
      白菜漬け,
      はくさい漬,
    ]
  mext: '06235'
  per100g: { kcal: 17, proteinG: 1.5, fatG: 0.1, carbG: 3.3, saltG: 2.1 }
  more: { fibreG: 1.8, netCarbG: 1.5, alcoholG: 0, vegetablesG: 100, calciumMg: 39, ironMg: 0.4 }
  portions:
    - { ja: 小皿1杯, en: 1 small dish, grams: 40, usual: true }

pickled-cucumber:
  ja: きゅうりのぬか漬け
  reading: きゅうりのぬかづけ
  en: Bran-pickled cucumber
  also: [ぬか漬け, ぬかづけ]
  keywords: [漬物, つけもの]
  mext: '06068'
  per100g: { kcal: 28, proteinG: 1.5, fatG: 0.1, carbG: 6.2, saltG: 5.3 }
  more: { fibreG: 1.5, netCarbG: 4.7, alcoholG: 0, vegetablesG: 100, calciumMg: 22, ironMg: 0.3 }
  portions:
    - { ja: 5切れ, en: 5 slices, grams: 30, usual: true }
    - { ja: 1本, en: 1 whole, grams: 85 }

fukujinzuke:
  ja: 福神漬け
  reading: ふくじんづけ
  en: Fukujinzuke relish
  mext: '06143'
  per100g: { kcal: 137, proteinG: 2.7, fatG: 0.1, carbG: 33.3, saltG: 5.1 }
  more: { fibreG: 3.9, netCarbG: 29.4, alcoholG: 0, vegetablesG: 100, calciumMg: 36, ironMg: 1.3 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 15, usual: true }

rakkyo:
  ja: らっきょう漬け
  reading: らっきょうづけ
  en: Pickled rakkyo
  also: [らっきょう]
  mext: '06306'
  per100g: { kcal: 117, proteinG: 0.4, fatG: 0.3, carbG: 29.4, saltG: 1.9 }
  more: { fibreG: 2.9, netCarbG: 26.5, alcoholG: 0, vegetablesG: 100, calciumMg: 11, ironMg: 1.8 }
  portions:
    - { ja: 5粒, en: 5 pieces, grams: 25, usual: true }

red-ginger:
  ja: 紅しょうが
  reading: べにしょうが
  en: Red pickled ginger
  also: [紅生姜]
  mext: '06104'
  per100g: { kcal: 15, proteinG: 0.3, fatG: 0.2, carbG: 3.9, saltG: 5.6 }
  more: { fibreG: 2.2, netCarbG: 1.7, alcoholG: 0, vegetablesG: 100, calciumMg: 22, ironMg: 0.2 }
  portions:
    - { ja: 付け合わせ, en: Side portion, grams: 10, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

menma:
  ja: メンマ
  en: Menma bamboo shoots
  also: [しなちく]
  mext: '06152'
  per100g: { kcal: 15, proteinG: 1, fatG: 0.5, carbG: 3.6, saltG: 0.9 }
  more: { fibreG: 3.5, netCarbG: 0.1, alcoholG: 0, vegetablesG: 100, calciumMg: 18, ironMg: 0.2 }
  portions:
    - { ja: 付け合わせ, en: Side portion, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

steamed-potato:
  ja: じゃがいも（蒸し）
  reading: じゃがいもむし
  en: Potato (steamed)
  also: [蒸しじゃがいも]
  mext: '02018'
  per100g: { kcal: 76, proteinG: 1.9, fatG: 0.3, carbG: 18.1, saltG: 0 }
  more: { fibreG: 3.5, netCarbG: 14.6, alcoholG: 0, vegetablesG: 0, calciumMg: 5, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 130, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

# Dishes take this one: MEXT's fibre for raw potato is nearly three times that of any cooked one.
boiled-potato:
  ja: じゃがいも（ゆで）
  en: Potato (boiled)
  also: [ゆでじゃがいも, boiled potato]
  mext: '02019'
  per100g: { kcal: 71, proteinG: 1.7, fatG: 0.1, carbG: 16.9, saltG: 0 }
  more: { fibreG: 3.1, netCarbG: 13.8, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.6 }
  portions:
    - { ja: 1個, en: 1 potato, grams: 130, usual: true }
    - { ja: 1カップ, en: 1 cup, grams: 130 }

unsalted-fries:
  ja: 塩なしフライドポテト
  reading: しおなしふらいどぽてと
  en: Unsalted French fries
  mext: '02020'
  per100g: { kcal: 229, proteinG: 2.9, fatG: 10.6, carbG: 32.4, saltG: 0 }
  more: { fibreG: 3.1, netCarbG: 29.3, alcoholG: 0, vegetablesG: 0, calciumMg: 4, ironMg: 0.8 }
  portions:
    - { ja: Mサイズ, en: Medium, grams: 125, usual: true }
    - { ja: Sサイズ, en: Small, grams: 75 }
    - { ja: Lサイズ, en: Large, grams: 170 }

purple-sweet-potato:
  ja: 紫いも（蒸し）
  reading: むらさきいも
  en: Purple sweet potato (steamed)
  also: [紫芋]
  mext: '02049'
  per100g: { kcal: 122, proteinG: 1.2, fatG: 0.3, carbG: 31.4, saltG: 0.1 }
  more: { fibreG: 3, netCarbG: 28.4, alcoholG: 0, vegetablesG: 0, calciumMg: 34, ironMg: 0.6 }
  portions:
    - { ja: 1/2本, en: Half, grams: 100, usual: true }

dried-shiitake:
  ja: 干ししいたけ
  reading: ほししいたけ
  en: Dried shiitake
  also: [干し椎茸, 乾しいたけ, 乾燥しいたけ]
  mext: '08013'
  per100g: { kcal: 258, proteinG: 21.2, fatG: 2.8, carbG: 62.5, saltG: 0 }
  more: { fibreG: 46.7, netCarbG: 15.8, alcoholG: 0, vegetablesG: 0, calciumMg: 12, ironMg: 3.2 }
  portions:
    - { ja: 2枚, en: 2 pieces, grams: 6, usual: true }

wood-ear:
  ja: きくらげ（もどし）
  en: Wood ear mushrooms
  also: [きくらげ, 木耳]
  mext: '08007'
  per100g: { kcal: 14, proteinG: 0.6, fatG: 0.2, carbG: 5.2, saltG: 0 }
  more: { fibreG: 5.2, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 25, ironMg: 0.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 20, usual: true }
    - { ja: 1枚, en: 1 piece, grams: 5 }

matsutake:
  ja: まつたけ
  en: Matsutake
  also: [松茸]
  keywords: [きのこ]
  mext: '08034'
  per100g: { kcal: 32, proteinG: 2, fatG: 0.6, carbG: 8.2, saltG: 0 }
  more: { fibreG: 4.7, netCarbG: 3.5, alcoholG: 0, vegetablesG: 0, calciumMg: 6, ironMg: 1.3 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 40, usual: true }

oyster-mushroom:
  ja: ひらたけ
  en: Oyster mushrooms
  also: [平茸]
  keywords: [きのこ]
  mext: '08026'
  per100g: { kcal: 34, proteinG: 3.3, fatG: 0.3, carbG: 6.2, saltG: 0 }
  more: { fibreG: 2.6, netCarbG: 3.6, alcoholG: 0, vegetablesG: 0, calciumMg: 1, ironMg: 0.7 }
  portions:
    - { ja: 1/2パック, en: 1/2 pack, grams: 45, usual: true }

nametake:
  ja: なめたけ
  en: Seasoned enoki (nametake)
  also: [なめ茸]
  mext: '08003'
  per100g: { kcal: 76, proteinG: 3.6, fatG: 0.3, carbG: 16.9, saltG: 4.3 }
  more: { fibreG: 4.1, netCarbG: 12.8, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.8 }
  portions:
    - { ja: 大さじ1, en: 1 tbsp, grams: 18, usual: true }

aosa:
  ja: あおさ
  en: Sea lettuce (dried)
  also: [あおさのり]
  mext: '09001'
  per100g: { kcal: 201, proteinG: 22.1, fatG: 0.6, carbG: 41.7, saltG: 9.9 }
  more: { fibreG: 29.1, netCarbG: 12.6, alcoholG: 0, vegetablesG: 0, calciumMg: 490, ironMg: 5.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 2, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 1 }

aonori:
  ja: 青のり
  reading: あおのり
  en: Aonori flakes
  also: [青海苔]
  mext: '09002'
  per100g: { kcal: 249, proteinG: 29.4, fatG: 5.2, carbG: 41, saltG: 8.1 }
  more: { fibreG: 35.2, netCarbG: 5.8, alcoholG: 0, vegetablesG: 0, calciumMg: 750, ironMg: 77 }
  portions:
    - { ja: 小さじ1, en: 1 tsp, grams: 0.5, usual: true }

shaved-kelp:
  ja: とろろ昆布
  reading: とろろこんぶ
  en: Shaved kelp
  also: [おぼろ昆布]
  mext: '09021'
  per100g: { kcal: 177, proteinG: 6.5, fatG: 0.9, carbG: 50.2, saltG: 5.3 }
  more: { fibreG: 28.2, netCarbG: 22, alcoholG: 0, vegetablesG: 0, calciumMg: 650, ironMg: 3.6 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 3, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 4 }

kelp:
  ja: 昆布（水煮）
  reading: こんぶ
  en: Kelp (simmered)
  also: [昆布, kombu, kelp]
  mext: '09056'
  per100g: { kcal: 28, proteinG: 1.1, fatG: 0.3, carbG: 11.6, saltG: 0.9 }
  more: { fibreG: 8.7, netCarbG: 2.9, alcoholG: 0, vegetablesG: 0, calciumMg: 200, ironMg: 0.7 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 20, usual: true }

hijiki:
  ja: ひじき（もどし）
  en: Hijiki (rehydrated)
  mext: '09051'
  per100g: { kcal: 11, proteinG: 0.7, fatG: 0.3, carbG: 3.4, saltG: 0.1 }
  more: { fibreG: 3.7, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 96, ironMg: 0.3 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 40, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 8 }

nori-tsukudani:
  ja: のりの佃煮
  reading: のりのつくだに
  en: Nori paste
  also: [海苔の佃煮]
  products: [ごはんですよ]
  mext: '09033'
  per100g: { kcal: 148, proteinG: 14.4, fatG: 1.3, carbG: 21.1, saltG: 5.8 }
  more: { fibreG: 4.1, netCarbG: 17, alcoholG: 0, vegetablesG: 0, calciumMg: 28, ironMg: 3.6 }
  portions:
    - { ja: 小さじ2, en: 2 tsp, grams: 14, usual: true }

sea-grapes:
  ja: 海ぶどう
  reading: うみぶどう
  en: Sea grapes
  also: [umibudo]
  mext: '09012'
  per100g: { kcal: 6, proteinG: 0.5, fatG: 0.1, carbG: 1.2, saltG: 0.8 }
  more: { fibreG: 0.8, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 34, ironMg: 0.8 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 30, usual: true }

wakame-stems:
  ja: 茎わかめ
  reading: くきわかめ
  en: Wakame stems
  mext: '09046'
  per100g: { kcal: 18, proteinG: 1.1, fatG: 0.3, carbG: 5.5, saltG: 7.9 }
  more: { fibreG: 5.1, netCarbG: 0.4, alcoholG: 0, vegetablesG: 0, calciumMg: 86, ironMg: 0.4 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 30, usual: true }

agar:
  ja: 寒天
  reading: かんてん
  en: Agar jelly (plain)
  also: [kanten]
  mext: '09028'
  per100g: { kcal: 3, proteinG: 0, fatG: 0, carbG: 1.5, saltG: 0 }
  more: { fibreG: 1.5, netCarbG: 0, alcoholG: 0, vegetablesG: 0, calciumMg: 10, ironMg: 0.2 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 100, usual: true }

salted-cucumber:
  ja: きゅうりの浅漬け
  reading: きゅうりのあさづけ
  en: Lightly pickled cucumber
  also: [きゅうりの漬物, きゅうりの一本漬け, 浅漬け, あさづけ]
  keywords: [塩もみ]
  mext: '06066'
  per100g: { kcal: 17, proteinG: 1, fatG: 0.1, carbG: 3.7, saltG: 2.5 }
  more: { fibreG: 1.3, netCarbG: 2.4, alcoholG: 0, vegetablesG: 100, calciumMg: 26, ironMg: 0.2 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 30, usual: true }
    - { ja: 1本, en: 1 piece, grams: 85 }
    - { ja: 1切れ, en: 1 slice, grams: 6 }

pickled-eggplant:
  ja: なすの漬物
  reading: なすのつけもの
  en: Pickled eggplant
  also: [なすの浅漬け, なす漬け]
  mext: '06195'
  per100g: { kcal: 22, proteinG: 1.4, fatG: 0.1, carbG: 5.2, saltG: 2.2 }
  more: { fibreG: 2.7, netCarbG: 2.5, alcoholG: 0, vegetablesG: 100, calciumMg: 18, ironMg: 0.6 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 30, usual: true }
    - { ja: 1切れ, en: 1 piece, grams: 8 }

shibazuke:
  ja: しば漬け
  reading: しばづけ
  en: Shibazuke pickles
  also: [柴漬け]
  mext: '06199'
  per100g: { kcal: 27, proteinG: 1.4, fatG: 0.2, carbG: 7, saltG: 4.1 }
  more: { fibreG: 4.4, netCarbG: 2.6, alcoholG: 0, vegetablesG: 100, calciumMg: 30, ironMg: 1.7 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 15, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

takana:
  ja: 高菜漬け
  reading: たかなづけ
  en: Pickled mustard greens
  also: [高菜, たかな]
  mext: '06148'
  per100g: { kcal: 30, proteinG: 1.9, fatG: 0.6, carbG: 6.2, saltG: 4 }
  more: { fibreG: 4, netCarbG: 2.2, alcoholG: 0, vegetablesG: 100, calciumMg: 51, ironMg: 1.5 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 20, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

nozawana:
  ja: 野沢菜漬け
  reading: のざわなづけ
  en: Pickled nozawana
  also: [野沢菜, のざわな]
  mext: '06231'
  per100g: { kcal: 22, proteinG: 1.7, fatG: 0, carbG: 5.4, saltG: 2.4 }
  more: { fibreG: 3.1, netCarbG: 2.3, alcoholG: 0, vegetablesG: 100, calciumMg: 94, ironMg: 0.7 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 30, usual: true }

bettarazuke:
  ja: べったら漬け
  reading: べったらづけ
  en: Bettarazuke pickles
  mext: '06141'
  per100g: { kcal: 53, proteinG: 0.4, fatG: 0.2, carbG: 13.1, saltG: 2.8 }
  more: { fibreG: 1.6, netCarbG: 11.5, alcoholG: 0, vegetablesG: 100, calciumMg: 15, ironMg: 0.2 }
  portions:
    - { ja: 3切れ, en: 3 pieces, grams: 30, usual: true }

narazuke:
  ja: 奈良漬け
  reading: ならづけ
  en: Narazuke pickles
  mext: '06108'
  per100g: { kcal: 216, proteinG: 4.6, fatG: 0.2, carbG: 40, saltG: 4.8 }
  more: { fibreG: 2.6, netCarbG: 37.4, alcoholG: 0, vegetablesG: 100, calciumMg: 25, ironMg: 0.4 }
  portions:
    - { ja: 3切れ, en: 3 pieces, grams: 20, usual: true }

iburigakko:
  ja: いぶりがっこ
  en: Smoked pickled daikon
  mext: '06388'
  per100g: { kcal: 76, proteinG: 1.1, fatG: 0.3, carbG: 21, saltG: 3.5 }
  more: { fibreG: 7.1, netCarbG: 13.9, alcoholG: 0, vegetablesG: 100, calciumMg: 42, ironMg: 0.4 }
  portions:
    - { ja: 3切れ, en: 3 pieces, grams: 20, usual: true }

zha-cai:
  ja: ザーサイ
  en: Zha cai pickles
  also: [搾菜]
  mext: '06088'
  per100g: { kcal: 20, proteinG: 2.5, fatG: 0.1, carbG: 4.6, saltG: 13.7 }
  more: { fibreG: 4.6, netCarbG: 0, alcoholG: 0, vegetablesG: 100, calciumMg: 140, ironMg: 2.9 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 15, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

gherkins:
  ja: ピクルス
  en: Gherkins
  mext: '06069'
  per100g: { kcal: 70, proteinG: 0.3, fatG: 0.1, carbG: 18.3, saltG: 1.1 }
  more: { fibreG: 1.7, netCarbG: 16.6, alcoholG: 0, vegetablesG: 100, calciumMg: 25, ironMg: 0.3 }
  portions:
    - { ja: 1本, en: 1 piece, grams: 20, usual: true }

gari:
  ja: ガリ
  en: Sushi ginger
  also: [しょうがの甘酢漬け, 甘酢しょうが, gari]
  mext: '06105'
  per100g: { kcal: 44, proteinG: 0.2, fatG: 0.4, carbG: 10.7, saltG: 2 }
  more: { fibreG: 1.8, netCarbG: 8.9, alcoholG: 0, vegetablesG: 100, calciumMg: 39, ironMg: 0.3 }
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 15, usual: true }

kanpyo:
  ja: かんぴょうの甘煮
  reading: かんぴょうのあまに
  en: Simmered gourd strips
  also: [かんぴょう, 干瓢]
  mext: '06364'
  per100g: { kcal: 146, proteinG: 2.3, fatG: 0.2, carbG: 36.5, saltG: 3.1 }
  more: { fibreG: 5.5, netCarbG: 31, alcoholG: 0, vegetablesG: 100, calciumMg: 44, ironMg: 0.5 }
  portions:
    - { ja: 1食分, en: 1 serving, grams: 20, usual: true }

korean-nori:
  ja: 韓国のり
  reading: かんこくのり
  en: Korean seasoned seaweed
  also: [韓国海苔]
  recipe:
    ingredientsG: { nori: 2.5, sesame-oil: 1.4, salt: 0.1 }
    cookedG: 4
  portions:
    - { ja: 1パック, en: 1 pack, grams: 4, usual: true }
    - { ja: 1枚, en: 1 sheet, grams: 0.5 }

kkakdugi:
  ja: カクテキ
  en: Radish kimchi
  also: [大根キムチ, kkakdugi]
  recipe:
    ingredientsG: { daikon: 48, chili-powder: 1, sugar: 1.5, fish-sauce: 1.5, salt: 0.8 }
    cookedG: 45
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 45, usual: true }

cucumber-kimchi:
  ja: オイキムチ
  en: Cucumber kimchi
  also: [きゅうりのキムチ]
  recipe:
    ingredientsG:
      cucumber: 50
      carrot: 4
      chili-powder: 1
      sugar: 1.5
      fish-sauce: 1.5
      salt: 0.8
    cookedG: 50
  portions:
    - { ja: 小皿1皿, en: 1 small dish, grams: 50, usual: true }

sauerkraut:
  ja: ザワークラウト
  en: Sauerkraut
  keywords: [酢キャベツ, キャベツの酢漬け]
  fndds: '75230000'
  per100g: { kcal: 40, proteinG: 0.9, fatG: 2.53, carbG: 4.16, saltG: 1.67 }
  more: { fibreG: 2.8, netCarbG: 1.36, alcoholG: 0, vegetablesG: 100, calciumMg: 30, ironMg: 1.42 }
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 50, usual: true }
    - { ja: 大さじ1, en: 1 tbsp, grams: 10 }

pickled-turnip:
  ja: かぶの甘酢漬け
  reading: かぶのあまずづけ
  en: Sweet pickled turnip
  also: [千枚漬け, かぶの漬物]
  recipe:
    ingredientsG: { turnip: 35, vinegar: 3, sugar: 2, salt: 0.6 }
    cookedG: 30
  portions:
    - { ja: 小皿1枚, en: 1 small plate, grams: 30, usual: true }
    - { ja: 1枚, en: 1 slice, grams: 12 }
