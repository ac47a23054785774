# Set meals and boxed lunches, with their rice, soup and sides. The recipes are model-written.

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
  also: [焼き魚定食, さばの塩焼き定食]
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

makunouchi:
  ja: 幕の内弁当
  reading: まくのうちべんとう
  en: Makunouchi bento
  also: [弁当, べんとう, お弁当, おべんとう, bento]
  recipe:
    ingredientsG:
      rice: 210
      grilled-salmon: 35
      karaage: 30
      rolled-omelette: 25
      croquette: 35
      chikuzenni: 50
      kamaboko: 12
      takuan: 10
    cookedG: 405
  portions:
    - { ja: 1個, en: 1 box, grams: 405, usual: true }

nori-bento:
  ja: のり弁当
  reading: のりべんとう
  en: Nori bento
  also: [のり弁, 海苔弁当]
  recipe:
    ingredientsG:
      rice: 240
      nori: 2
      bonito-flakes: 2
      soy-sauce: 5
      fried-white-fish: 65
      chikuwa: 20
      tempura-batter: 12
      kinpira: 20
      takuan: 10
    absorbedOilG: 4
    cookedG: 370
  portions:
    - { ja: 1個, en: 1 box, grams: 370, usual: true }

karaage-bento:
  ja: 唐揚げ弁当
  reading: からあげべんとう
  en: Karaage bento
  also: [から揚げ弁当]
  recipe:
    ingredientsG: { rice: 240, karaage: 130, potato-salad: 30, pasta: 20, takuan: 10 }
    cookedG: 430
  portions:
    - { ja: 1個, en: 1 box, grams: 430, usual: true }
