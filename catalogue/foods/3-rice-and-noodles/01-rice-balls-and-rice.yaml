# Rice balls, mixed rice and porridges.

onigiri:
  ja: おにぎり
  en: Rice ball
  also: [おむすび, お握り, 塩むすび, しおむすび, 塩おにぎり, onigiri]
  staple: true
  recipe:
    ingredientsG: { rice: 105, salt: 0.7, nori: 1 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }
    - { ja: 大1個, en: 1 large, grams: 150 }

salmon-onigiri:
  ja: 鮭おにぎり
  reading: さけおにぎり
  en: Salmon rice ball
  also: [しゃけおにぎり, salmon onigiri]
  keywords: [鮭フレーク]
  recipe:
    ingredientsG: { onigiri: 100, salted-salmon: 12 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

plum-onigiri:
  ja: 梅おにぎり
  reading: うめおにぎり
  en: Pickled plum rice ball
  also: [梅干しおにぎり]
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, umeboshi: 5 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

kelp-onigiri:
  ja: 昆布おにぎり
  reading: こんぶおにぎり
  en: Kelp rice ball
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, kelp-tsukudani: 10 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

tuna-onigiri:
  ja: ツナマヨおにぎり
  en: Tuna mayo rice ball
  also: [ツナマヨ]
  keywords: [onigiri]
  recipe:
    ingredientsG: { onigiri: 100, canned-tuna: 10, mayonnaise: 6 }
    cookedG: 115
  portions:
    - { ja: 1個, en: 1 piece, grams: 115, usual: true }

egg-on-rice:
  ja: 卵かけごはん
  reading: たまごかけごはん
  en: Raw egg on rice
  also: [卵かけご飯, TKG, tamago kake gohan]
  recipe:
    ingredientsG: { rice: 150, egg: 50, soy-sauce: 6 }
    cookedG: 205
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 205, usual: true }

natto-on-rice:
  ja: 納豆ごはん
  reading: なっとうごはん
  en: Natto on rice
  also: [納豆ご飯]
  recipe:
    ingredientsG: { rice: 150, natto: 45, soy-sauce: 4, scallion: 2 }
    cookedG: 200
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 200, usual: true }

ochazuke:
  ja: お茶漬け
  reading: おちゃづけ
  en: Ochazuke
  also: [茶漬け]
  recipe:
    ingredientsG: { rice: 150, ochazuke-mix: 6, green-tea: 150 }
    cookedG: 305
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 305, usual: true }

takikomi-rice:
  ja: 炊き込みごはん
  reading: たきこみごはん
  en: Seasoned mixed rice
  also:
    [
      炊き込みご飯,
      五目ごはん,
      ごもくごはん,
      かやくごはん,
      takikomi gohan,
      混ぜご飯,
      まぜごはん,
      五目ご飯,
      かやくご飯,
      炊込みご飯,
    ]
  keywords: [たこ飯]
  recipe:
    ingredientsG:
      rice: 135
      chicken-thigh: 15
      carrot: 7
      burdock: 7
      aburaage: 3
      soy-sauce: 6
      mirin: 3
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }
    - { ja: 1合分, en: '1 go, cooked', grams: 340 }
    - { ja: 1カップ, en: 1 cup, grams: 135 }

zosui:
  ja: 雑炊
  reading: ぞうすい
  en: Rice soup with egg
  also: [卵雑炊, おじや, zosui]
  recipe:
    ingredientsG: { rice: 120, egg: 50, dashi: 250, soy-sauce: 6, salt: 1, scallion: 3 }
    cookedG: 390
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 390, usual: true }

mentaiko-onigiri:
  ja: 明太子おにぎり
  reading: めんたいこおにぎり
  en: Mentaiko rice ball
  also: [明太おにぎり, 辛子明太子おにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 100, mentaiko: 10 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

tarako-onigiri:
  ja: たらこおにぎり
  en: Cod roe rice ball
  also: [焼きたらこおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 100, cod-roe: 10 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

okaka-onigiri:
  ja: おかかおにぎり
  en: Bonito flake rice ball
  also: [かつおおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 100, bonito-flakes: 2, soy-sauce: 3 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

takana-onigiri:
  ja: 高菜おにぎり
  reading: たかなおにぎり
  en: Mustard green rice ball
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 98, takana: 12, sesame-oil: 1 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

wakame-onigiri:
  ja: わかめおにぎり
  en: Wakame rice ball
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { rice: 102, wakame: 7, sesame: 1, salt: 0.9 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

ikura-onigiri:
  ja: いくらおにぎり
  en: Salmon roe rice ball
  also: [すじこおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 100, salmon-roe: 12 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

shrimp-mayo-onigiri:
  ja: えびマヨおにぎり
  en: Shrimp mayonnaise rice ball
  also: [海老マヨおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 100, shrimp: 10, mayonnaise: 6 }
    cookedG: 115
  portions:
    - { ja: 1個, en: 1 piece, grams: 115, usual: true }

karaage-onigiri:
  ja: 唐揚げおにぎり
  reading: からあげおにぎり
  en: Karaage rice ball
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 105, karaage: 25, mayonnaise: 3 }
    cookedG: 130
  portions:
    - { ja: 1個, en: 1 piece, grams: 130, usual: true }

gomoku-onigiri:
  ja: 鶏五目おにぎり
  reading: とりごもくおにぎり
  en: Chicken and vegetable rice ball
  also: [五目おにぎり, 炊き込みおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { takikomi-rice: 115, salt: 0.5 }
    cookedG: 115
  portions:
    - { ja: 1個, en: 1 piece, grams: 115, usual: true }

sekihan-onigiri:
  ja: 赤飯おにぎり
  reading: せきはんおにぎり
  en: Red bean rice ball
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { sekihan: 105, sesame: 0.5, salt: 0.7 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

tenmusu:
  ja: 天むす
  reading: てんむす
  en: Shrimp tempura rice ball
  also: [tenmusu]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { onigiri: 110, shrimp-tempura: 26, mentsuyu: 6 }
    cookedG: 140
  portions:
    - { ja: 2個, en: 2 pieces, grams: 140, usual: true }
    - { ja: 1個, en: 1 piece, grams: 70 }

spam-musubi:
  ja: スパムおにぎり
  en: Spam musubi
  also: [スパムむすび, ポーク玉子おにぎり, ポークたまごおにぎり]
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { rice: 110, luncheon-meat: 35, rolled-omelette: 25, nori: 1 }
    cookedG: 170
  portions:
    - { ja: 1個, en: 1 piece, grams: 170, usual: true }

furikake-rice:
  ja: ふりかけごはん
  en: Rice with furikake
  also: [ふりかけご飯, ゆかりごはん]
  recipe:
    ingredientsG: { rice: 150, furikake: 2.5 }
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }

tororo-rice:
  ja: とろろごはん
  en: Rice with grated yam
  also: [とろろご飯, 麦とろ, むぎとろ, 麦とろごはん]
  recipe:
    ingredientsG: { barley-rice: 160, yam: 70, dashi: 15, soy-sauce: 6 }
    cookedG: 250
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 250, usual: true }

wakame-rice:
  ja: わかめごはん
  en: Wakame rice
  also: [わかめご飯]
  keywords: [菜飯]
  recipe:
    ingredientsG: { rice: 150, wakame: 10, sesame: 1, salt: 1 }
    cookedG: 160
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 160, usual: true }

chestnut-rice:
  ja: 栗ごはん
  reading: くりごはん
  en: Chestnut rice
  also: [栗ご飯, 栗おこわ]
  recipe:
    ingredientsG: { rice: 135, chestnut: 30, salt: 0.8 }
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

bamboo-rice:
  ja: たけのこごはん
  en: Bamboo shoot rice
  also: [たけのこご飯, 筍ご飯]
  recipe:
    ingredientsG: { rice: 135, bamboo-shoot: 25, aburaage: 4, soy-sauce: 6, mirin: 3 }
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

pea-rice:
  ja: 豆ごはん
  reading: まめごはん
  en: Green pea rice
  also: [豆ご飯, グリーンピースごはん]
  keywords: [枝豆ごはん]
  recipe:
    ingredientsG: { rice: 140, green-peas: 20, salt: 0.9 }
    cookedG: 160
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 160, usual: true }

mushroom-rice:
  ja: きのこごはん
  en: Mushroom rice
  also: [きのこご飯, きのこの炊き込みご飯, 松茸ごはん, 松茸ご飯]
  keywords: [まいたけ, 舞茸, しめじ, しいたけ]
  recipe:
    ingredientsG: { rice: 135, shimeji: 18, maitake: 14, aburaage: 3, soy-sauce: 6, mirin: 3 }
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

sweet-potato-rice:
  ja: さつまいもごはん
  en: Sweet potato rice
  also: [さつまいもご飯, 芋ごはん]
  recipe:
    ingredientsG: { rice: 130, sweet-potato: 35, sesame: 0.5, salt: 0.7 }
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

sea-bream-rice:
  ja: 鯛めし
  reading: たいめし
  en: Sea bream rice
  also: [鯛飯]
  recipe:
    ingredientsG: { rice: 140, sea-bream: 35, light-soy-sauce: 6, sake: 4 }
    cookedG: 175
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 175, usual: true }

kamameshi:
  ja: 釜飯
  reading: かまめし
  en: Kamameshi
  also: [釜めし, 五目釜飯, 鶏釜飯, 鶏めし, とりめし]
  recipe:
    ingredientsG:
      rice: 250
      chicken-thigh: 45
      shiitake: 15
      bamboo-shoot: 15
      carrot: 12
      soy-sauce: 14
      mirin: 8
    cookedG: 340
  portions:
    - { ja: 1人前, en: 1 serving, grams: 340, usual: true }

sansai-okowa:
  ja: 山菜おこわ
  reading: さんさいおこわ
  en: Sticky rice with wild greens
  also: [五目おこわ]
  recipe:
    ingredientsG: { sticky-rice: 135, bracken: 18, bamboo-shoot: 8, aburaage: 3, soy-sauce: 6 }
    cookedG: 165
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 165, usual: true }

chinese-chimaki:
  ja: 中華ちまき
  reading: ちゅうかちまき
  en: Zongzi
  also: [ちまき, 中華おこわ]
  mext: '18046'
  per100g: { kcal: 174, proteinG: 5.9, fatG: 5.5, carbG: 27.7, saltG: 1.1 }
  more: { fibreG: 0.5, netCarbG: 27.2, alcoholG: 0, vegetablesG: null, calciumMg: 6, ironMg: 0.3 }
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

salmon-chazuke:
  ja: 鮭茶漬け
  reading: さけちゃづけ
  en: Salmon ochazuke
  also: [しゃけ茶漬け]
  recipe:
    ingredientsG: { ochazuke: 300, salted-salmon: 20 }
    cookedG: 320
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 320, usual: true }

sea-bream-chazuke:
  ja: 鯛茶漬け
  reading: たいちゃづけ
  en: Sea bream ochazuke
  also: [だし茶漬け]
  recipe:
    ingredientsG: { rice: 150, sea-bream: 50, sesame-paste: 6, soy-sauce: 10, dashi: 150 }
    cookedG: 365
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 365, usual: true }

egg-porridge:
  ja: 卵がゆ
  reading: たまごがゆ
  en: Rice porridge with egg
  also: [卵粥, 玉子がゆ]
  recipe:
    ingredientsG: { rice-porridge: 250, egg: 50, salt: 1 }
    cookedG: 300
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 300, usual: true }

seven-herb-porridge:
  ja: 七草がゆ
  reading: ななくさがゆ
  en: Seven-herb porridge
  also: [七草粥]
  recipe:
    ingredientsG: { rice-porridge: 250, turnip: 15, daikon: 10, seri: 10, salt: 1 }
    cookedG: 285
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 285, usual: true }

chinese-porridge:
  ja: 中華がゆ
  reading: ちゅうかがゆ
  en: Chicken congee
  also: [中華粥, 鶏がゆ]
  recipe:
    ingredientsG:
      rice-porridge: 260
      chicken-stock: 80
      chicken-breast: 35
      leek: 5
      sesame-oil: 3
      salt: 1.6
    cookedG: 380
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 380, usual: true }

oat-porridge:
  ja: オートミールがゆ
  en: Oat porridge (with milk)
  also: [オートミール粥, ポリッジ, porridge, overnight oats, オーバーナイトオーツ]
  recipe:
    ingredientsG: { oatmeal: 30, milk: 150, honey: 5 }
    cookedG: 170
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 170, usual: true }

cereal-with-milk:
  ja: コーンフレーク（牛乳かけ）
  reading: こーんふれーくぎゅうにゅうかけ
  en: Cereal with milk
  recipe:
    ingredientsG: { cornflakes: 40, milk: 200 }
    cookedG: 240
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 240, usual: true }

zoni:
  ja: お雑煮
  reading: おぞうに
  en: Ozoni
  also: [雑煮, ぞうに, zoni]
  recipe:
    ingredientsG:
      mochi: 75
      chicken-thigh: 25
      komatsuna: 20
      carrot: 10
      kamaboko: 10
      dashi: 170
      soy-sauce: 7
      salt: 0.4
    cookedG: 315
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 315, usual: true }

meat-wrapped-onigiri:
  ja: 肉巻きおにぎり
  reading: にくまきおにぎり
  en: Pork-wrapped rice ball
  keywords: [おむすび, onigiri]
  recipe:
    ingredientsG: { rice: 85, pork-belly: 35, soy-sauce: 6, mirin: 5, sugar: 2 }
    cookedG: 120
  portions:
    - { ja: 1個, en: 1 piece, grams: 120, usual: true }

hijiki-rice:
  ja: ひじきごはん
  en: Hijiki rice
  also: [ひじきご飯]
  recipe:
    ingredientsG: { rice: 140, hijiki: 15, carrot: 8, aburaage: 4, soy-sauce: 5, mirin: 3 }
    cookedG: 170
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 170, usual: true }

corn-rice:
  ja: とうもろこしごはん
  en: Rice with corn
  also: [コーンごはん]
  recipe:
    ingredientsG: { rice: 130, corn: 25, salt: 0.7 }
    cookedG: 155
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 155, usual: true }

brown-rice-onigiri:
  ja: 玄米おにぎり
  reading: げんまいおにぎり
  en: Brown rice ball
  recipe:
    ingredientsG: { brown-rice: 100, salt: 0.5 }
    cookedG: 100
  portions:
    - { ja: 1個, en: 1 piece, grams: 100, usual: true }

konjac-rice:
  ja: こんにゃく米ごはん
  reading: こんにゃくまいごはん
  en: Rice with konjac
  also: [しらたきごはん]
  products: [マンナンごはん, マンナンヒカリ]
  recipe:
    ingredientsG: { rice: 105, shirataki: 45 }
    cookedG: 150
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 150, usual: true }

onigirazu:
  ja: おにぎらず
  en: Onigirazu (rice sandwich)
  recipe:
    ingredientsG: { rice: 120, nori: 3, ham: 20, fried-egg: 40, lettuce: 10, mayonnaise: 5 }
    cookedG: 198
  portions:
    - { ja: 1個, en: 1 piece, grams: 198, usual: true }

oyster-rice:
  ja: 牡蠣ごはん
  reading: かきごはん
  en: Oyster rice
  also: [かきめし]
  recipe:
    ingredientsG: { rice: 140, oyster: 40, soy-sauce: 5, mirin: 3, ginger: 2 }
    cookedG: 175
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 175, usual: true }

salmon-rice:
  ja: 鮭ごはん
  reading: さけごはん
  en: Rice with salmon flakes
  also: [鮭の混ぜごはん]
  recipe:
    ingredientsG: { rice: 150, salted-salmon: 25, sesame: 1 }
    cookedG: 170
  portions:
    - { ja: 茶碗1杯, en: 1 bowl, grams: 170, usual: true }

barley-onigiri:
  ja: もち麦おにぎり
  reading: もちむぎおにぎり
  en: Barley rice ball
  keywords: [おむすび, 雑穀おにぎり]
  recipe:
    ingredientsG: { barley-rice: 105, salt: 0.6 }
    cookedG: 105
  portions:
    - { ja: 1個, en: 1 piece, grams: 105, usual: true }

fried-rice-onigiri:
  ja: チャーハンおにぎり
  en: Fried rice ball
  keywords: [おむすび]
  recipe:
    ingredientsG: { fried-rice: 110 }
    cookedG: 110
  portions:
    - { ja: 1個, en: 1 piece, grams: 110, usual: true }

granola-yogurt:
  ja: グラノーラヨーグルト
  en: Yogurt with granola
  also: [ヨーグルトグラノーラ]
  recipe:
    ingredientsG: { yogurt: 100, granola: 40 }
    cookedG: 140
  portions:
    - { ja: 1杯, en: 1 bowl, grams: 140, usual: true }
