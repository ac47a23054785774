# Hotpots, stews and oden, for one and without rice.

cream-stew:
  ja: クリームシチュー
  en: Cream stew
  also: [シチュー, ホワイトシチュー, stew, white stew]
  mext: '18045'
  per100g: { kcal: 124, proteinG: 6.2, fatG: 8, carbG: 7.8, saltG: 0.7 }
  more: { fibreG: 1.2, netCarbG: 6.6, alcoholG: 0, vegetablesG: null, calciumMg: 38, ironMg: 0.4 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 280, usual: true }

beef-stew:
  ja: ビーフシチュー
  en: Beef stew
  keywords: [タンシチュー]
  mext: '18011'
  per100g: { kcal: 153, proteinG: 4.1, fatG: 12.6, carbG: 7.1, saltG: 1 }
  more: { fibreG: 0.7, netCarbG: 6.4, alcoholG: 0, vegetablesG: null, calciumMg: 11, ironMg: 0.5 }
  portions:
    - { ja: 1皿, en: 1 plate, grams: 270, usual: true }

oden:
  ja: おでん
  en: Oden
  recipe:
    ingredientsG:
      daikon: 90
      boiled-egg: 50
      ganmodoki: 45
      chikuwa: 35
      satsuma-age: 50
      dashi: 120
      soy-sauce: 7
      mirin: 5
    cookedG: 380
  portions:
    - { ja: 5種盛り, en: 5 pieces, grams: 380, usual: true }
    - { ja: 1個, en: 1 piece, grams: 76 }

sukiyaki:
  ja: すき焼き
  reading: すきやき
  en: Sukiyaki
  also: [牛すき鍋, すき焼, すきやき鍋]
  recipe:
    ingredientsG:
      beef-chuck: 110
      grilled-tofu: 70
      napa-cabbage: 70
      leek: 40
      shungiku: 30
      shirataki: 50
      egg: 50
      soy-sauce: 25
      mirin: 18
      sugar: 12
    cookedG: 420
  portions:
    - { ja: 1人前, en: 1 serving, grams: 420, usual: true }

shabu-shabu:
  ja: しゃぶしゃぶ
  en: Shabu-shabu
  keywords: [しゃぶ葉]
  recipe:
    ingredientsG:
      beef-chuck: 120
      napa-cabbage: 100
      silken-tofu: 70
      enoki: 35
      mizuna: 30
      ponzu: 35
    cookedG: 345
  portions:
    - { ja: 1人前, en: 1 serving, grams: 345, usual: true }

yosenabe:
  ja: 寄せ鍋
  reading: よせなべ
  en: Mixed hotpot
  also: [鍋, なべ, 鍋料理, hot pot, nabe]
  recipe:
    ingredientsG:
      chicken-thigh: 70
      cod: 60
      shrimp: 30
      firm-tofu: 75
      napa-cabbage: 120
      leek: 35
      shiitake: 25
      dashi: 200
      soy-sauce: 16
      mirin: 12
    cookedG: 560
  portions:
    - { ja: 1人前, en: 1 serving, grams: 560, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

kimchi-nabe:
  ja: キムチ鍋
  reading: きむちなべ
  en: Kimchi hotpot
  recipe:
    ingredientsG:
      pork-belly: 75
      kimchi: 80
      firm-tofu: 100
      napa-cabbage: 80
      garlic-chives: 25
      enoki: 30
      chicken-stock: 220
      miso: 12
      sesame-oil: 3
    cookedG: 550
  portions:
    - { ja: 1人前, en: 1 serving, grams: 550, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

mizutaki:
  ja: 水炊き
  reading: みずたき
  en: Chicken hotpot (mizutaki)
  also: [鶏鍋, とりなべ, mizutaki]
  recipe:
    ingredientsG:
      chicken-thigh: 130
      napa-cabbage: 120
      silken-tofu: 75
      leek: 35
      shiitake: 20
      shungiku: 20
      ponzu: 30
    waterG: 130
    cookedG: 485
  portions:
    - { ja: 1人前, en: 1 serving, grams: 485, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

chanko:
  ja: ちゃんこ鍋
  reading: ちゃんこなべ
  en: Chanko hotpot
  also: [ちゃんこ, 鶏団子鍋, 塩ちゃんこ, chanko nabe]
  recipe:
    ingredientsG:
      tsukune: 65
      chicken-thigh: 60
      napa-cabbage: 110
      firm-tofu: 65
      leek: 30
      enoki: 25
      aburaage: 10
      chicken-stock: 220
      soy-sauce: 9
      salt: 1
    cookedG: 520
  portions:
    - { ja: 1人前, en: 1 serving, grams: 520, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

motsu-nabe:
  ja: もつ鍋
  reading: もつなべ
  en: Offal hotpot
  also: [motsunabe]
  recipe:
    ingredientsG:
      beef-intestine: 120
      cabbage: 160
      garlic-chives: 35
      firm-tofu: 50
      garlic: 6
      chicken-stock: 220
      soy-sauce: 22
      mirin: 12
    cookedG: 530
  portions:
    - { ja: 1人前, en: 1 serving, grams: 530, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

soy-milk-nabe:
  ja: 豆乳鍋
  reading: とうにゅうなべ
  en: Soy milk hotpot
  also: [ごま豆乳鍋]
  recipe:
    ingredientsG:
      pork-loin: 85
      napa-cabbage: 115
      silken-tofu: 75
      mizuna: 30
      shimeji: 30
      plain-soy-milk: 130
      dashi: 90
      miso: 18
      sesame-paste: 6
    cookedG: 505
  portions:
    - { ja: 1人前, en: 1 serving, grams: 505, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

mille-feuille-nabe:
  ja: 白菜と豚バラのミルフィーユ鍋
  reading: はくさいとぶたばらのみるふぃーゆなべ
  en: Pork and napa cabbage hotpot
  also: [ミルフィーユ鍋, 豚バラ白菜, 白菜鍋, 豚鍋]
  recipe:
    ingredientsG: { pork-belly: 100, napa-cabbage: 230, dashi: 140, ponzu: 28 }
    cookedG: 420
  portions:
    - { ja: 1人前, en: 1 serving, grams: 420, usual: true }

ishikari-nabe:
  ja: 石狩鍋
  reading: いしかりなべ
  en: Salmon and miso hotpot
  also: [鮭鍋, 味噌鍋]
  recipe:
    ingredientsG:
      raw-salmon: 100
      cabbage: 85
      boiled-potato: 55
      firm-tofu: 60
      leek: 30
      dashi: 220
      miso: 27
      butter: 5
    cookedG: 510
  portions:
    - { ja: 1人前, en: 1 serving, grams: 510, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

cod-nabe:
  ja: たらちり鍋
  reading: たらちりなべ
  en: Cod hotpot
  also: [たら鍋, たらちり, 海鮮鍋, かいせんなべ]
  recipe:
    ingredientsG:
      cod: 120
      napa-cabbage: 110
      silken-tofu: 90
      leek: 30
      shungiku: 25
      ponzu: 30
    waterG: 120
    cookedG: 455
  portions:
    - { ja: 1人前, en: 1 serving, grams: 455, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

oyster-nabe:
  ja: 牡蠣の土手鍋
  reading: かきのどてなべ
  en: Oyster and miso hotpot
  also: [牡蠣鍋, かき鍋, かきなべ]
  recipe:
    ingredientsG:
      oyster: 100
      napa-cabbage: 100
      grilled-tofu: 75
      leek: 35
      dashi: 170
      miso: 24
      mirin: 10
    cookedG: 445
  portions:
    - { ja: 1人前, en: 1 serving, grams: 445, usual: true }

kiritanpo-nabe:
  ja: きりたんぽ鍋
  reading: きりたんぽなべ
  en: Kiritanpo hotpot
  recipe:
    ingredientsG:
      kiritanpo: 120
      chicken-thigh: 80
      burdock: 25
      maitake: 35
      leek: 35
      seri: 20
      chicken-stock: 230
      soy-sauce: 20
      mirin: 10
    cookedG: 515
  portions:
    - { ja: 1人前, en: 1 serving, grams: 515, usual: true }

tomato-nabe:
  ja: トマト鍋
  reading: とまとなべ
  en: Tomato hotpot
  recipe:
    ingredientsG:
      chicken-thigh: 90
      sausage: 30
      cabbage: 100
      onion: 45
      broccoli: 35
      canned-tomato: 130
      bouillon: 5
      gouda: 15
    waterG: 130
    cookedG: 500
  portions:
    - { ja: 1人前, en: 1 serving, grams: 500, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

huoguo:
  ja: 火鍋
  reading: ひなべ
  en: Sichuan hotpot
  also: [麻辣鍋]
  recipe:
    ingredientsG:
      lamb: 110
      napa-cabbage: 100
      firm-tofu: 60
      harusame: 50
      enoki: 30
      chicken-stock: 200
      chili-bean-paste: 13
      soy-sauce: 9
      chili-oil: 14
    cookedG: 515
  portions:
    - { ja: 1人前, en: 1 serving, grams: 515, usual: true }

borscht:
  ja: ボルシチ
  en: Borscht
  recipe:
    ingredientsG:
      beef-shoulder: 55
      beet: 50
      cabbage: 45
      boiled-potato: 40
      onion: 30
      canned-tomato: 35
      cream: 8
      bouillon: 4
    waterG: 160
    cookedG: 340
  portions:
    - { ja: 1皿, en: 1 plate, grams: 340, usual: true }

oden-daikon:
  ja: おでんの大根
  reading: おでんのだいこん
  en: Oden daikon
  recipe:
    ingredientsG: { daikon: 85, dashi: 20, light-soy-sauce: 4, mirin: 2 }
    cookedG: 90
  portions:
    - { ja: 1個, en: 1 piece, grams: 90, usual: true }

oden-egg:
  ja: おでんの卵
  reading: おでんのたまご
  en: Oden egg
  also: [おでんの玉子]
  recipe:
    ingredientsG: { boiled-egg: 50, light-soy-sauce: 2 }
    cookedG: 52
  portions:
    - { ja: 1個, en: 1 piece, grams: 52, usual: true }

oden-konjac:
  ja: おでんのこんにゃく
  en: Oden konjac
  recipe:
    ingredientsG: { konjac: 55, light-soy-sauce: 3 }
    cookedG: 58
  portions:
    - { ja: 1個, en: 1 piece, grams: 58, usual: true }

mochi-pouch:
  ja: 餅巾着
  reading: もちきんちゃく
  en: Mochi in a tofu pouch
  also: [もち巾着]
  keywords: [おでん]
  recipe:
    ingredientsG: { mochi: 25, aburaage: 12, dashi: 15, light-soy-sauce: 3 }
    cookedG: 55
  portions:
    - { ja: 1個, en: 1 piece, grams: 55, usual: true }

pork-shabu:
  ja: 豚しゃぶ
  reading: ぶたしゃぶ
  en: Pork shabu-shabu
  also: [豚しゃぶしゃぶ]
  recipe:
    ingredientsG: { pork-loin: 120, napa-cabbage: 100, mizuna: 40, enoki: 30, ponzu: 28 }
    cookedG: 275
  portions:
    - { ja: 1人前, en: 1 serving, grams: 275, usual: true }

curry-nabe:
  ja: カレー鍋
  reading: かれーなべ
  en: Curry hotpot
  recipe:
    ingredientsG:
      chicken-thigh: 90
      sausage: 30
      cabbage: 100
      onion: 45
      carrot: 25
      curry-roux: 18
      dashi: 220
      soy-sauce: 6
    cookedG: 465
  portions:
    - { ja: 1人前, en: 1 serving, grams: 465, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

kimchi-jjigae:
  ja: キムチチゲ
  en: Kimchi jjigae
  also: [チゲ, kimchi stew]
  recipe:
    ingredientsG:
      kimchi: 80
      pork-belly: 50
      firm-tofu: 90
      leek: 20
      chicken-stock: 180
      sesame-oil: 4
      miso: 6
    cookedG: 385
  portions:
    - { ja: 1人前, en: 1 serving, grams: 385, usual: true }

yellowtail-shabu:
  ja: ぶりしゃぶ
  en: Yellowtail shabu-shabu
  recipe:
    ingredientsG: { yellowtail: 120, mizuna: 50, leek: 40, enoki: 40, silken-tofu: 75, ponzu: 30 }
    cookedG: 330
  portions:
    - { ja: 1人前, en: 1 serving, grams: 330, usual: true }

duck-hotpot:
  ja: 鴨鍋
  reading: かもなべ
  en: Duck hotpot
  recipe:
    ingredientsG:
      {
        duck: 90,
        leek: 60,
        napa-cabbage: 100,
        grilled-tofu: 75,
        shiitake: 25,
        dashi: 200,
        soy-sauce: 18,
        mirin: 15,
      }
    cookedG: 520
  portions:
    - { ja: 1人前, en: 1 serving, grams: 520, usual: true }

crab-hotpot:
  ja: かに鍋
  reading: かになべ
  en: Crab hotpot
  also: [かにすき]
  recipe:
    ingredientsG:
      {
        crab: 120,
        napa-cabbage: 120,
        leek: 40,
        silken-tofu: 75,
        shiitake: 25,
        dashi: 200,
        light-soy-sauce: 12,
        mirin: 10,
      }
    cookedG: 540
  portions:
    - { ja: 1人前, en: 1 serving, grams: 540, usual: true }

bouillabaisse:
  ja: ブイヤベース
  en: Bouillabaisse
  recipe:
    ingredientsG:
      {
        cod: 70,
        shrimp: 40,
        mussels: 25,
        squid: 30,
        onion: 40,
        canned-tomato: 70,
        white-wine: 20,
        olive-oil: 8,
        garlic: 3,
        salt: 1.2,
      }
    waterG: 150
    cookedG: 390
  portions:
    - { ja: 1皿, en: 1 plate, grams: 390, usual: true }

mushroom-nabe:
  ja: きのこ鍋
  reading: きのこなべ
  en: Mushroom hotpot
  recipe:
    ingredientsG:
      {
        shimeji: 50,
        enoki: 50,
        maitake: 40,
        napa-cabbage: 100,
        chicken-thigh: 60,
        silken-tofu: 75,
        mentsuyu: 70,
      }
    waterG: 180
    cookedG: 560
  portions:
    - { ja: 1人前, en: 1 serving, grams: 560, usual: true }
    - { ja: お椀1杯, en: 1 bowl, grams: 200 }

oden-chikuwa:
  ja: おでんのちくわ
  en: Oden chikuwa
  recipe:
    ingredientsG: { chikuwa: 40, dashi: 10, light-soy-sauce: 1 }
    cookedG: 51
  portions:
    - { ja: 1個, en: 1 piece, grams: 51, usual: true }

oden-atsuage:
  ja: おでんの厚揚げ
  reading: おでんのあつあげ
  en: Oden atsuage
  recipe:
    ingredientsG: { atsuage: 55, dashi: 10, light-soy-sauce: 2 }
    cookedG: 67
  portions:
    - { ja: 1個, en: 1 piece, grams: 67, usual: true }
