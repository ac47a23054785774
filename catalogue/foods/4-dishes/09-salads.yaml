# Salads, with their dressing unless the name says otherwise.

salad:
  ja: 野菜サラダ（ドレッシングつき）
  reading: やさいさらだ どれっしんぐつき
  en: Green salad (with dressing)
  also: [サラダ, 野菜サラダ, やさいさらだ, salad, green salad]
  staple: true
  recipe:
    ingredientsG: { lettuce: 40, cabbage: 25, cucumber: 20, tomato: 30, japanese-dressing: 15 }
    cookedG: 130
  portions:
    - { ja: 1皿, en: 1 plate, grams: 130, usual: true }
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 70 }
    - { ja: ボウル1杯, en: 1 salad bowl, grams: 200 }

plain-salad:
  ja: 生野菜サラダ（ドレッシングなし）
  reading: なまやさいさらだ どれっしんぐなし
  en: Green salad (no dressing)
  also: [生野菜, なまやさい, 野菜, やさい, カット野菜, vegetables, raw vegetables]
  recipe:
    ingredientsG: { lettuce: 40, cabbage: 25, cucumber: 20, tomato: 30 }
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }
    - { ja: ボウル1杯, en: 1 salad bowl, grams: 180 }
    - { ja: 1袋, en: 1 bag, grams: 120 }

potato-salad:
  ja: ポテトサラダ
  en: Potato salad
  also: [ポテサラ]
  recipe:
    ingredientsG:
      boiled-potato: 70
      cucumber: 10
      carrot: 7
      onion: 6
      ham: 7
      mayonnaise: 14
      salt: 0.4
    cookedG: 110
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 110, usual: true }
    - { ja: 付け合わせ, en: Side portion, grams: 50 }
    - { ja: 1パック, en: 1 pack, grams: 120 }
    - { ja: 大さじ1, en: 1 tbsp, grams: 15 }

macaroni-salad:
  ja: マカロニサラダ
  en: Macaroni salad
  recipe:
    ingredientsG: { pasta: 55, cucumber: 12, carrot: 7, ham: 9, mayonnaise: 15, salt: 0.2 }
    cookedG: 95
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 95, usual: true }

caesar-salad:
  ja: シーザーサラダ
  en: Caesar salad
  recipe:
    ingredientsG:
      lettuce: 90
      bacon: 12
      baguette: 8
      parmesan: 7
      mayonnaise: 12
      milk: 8
      olive-oil: 3
    cookedG: 140
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

tuna-salad:
  ja: ツナサラダ
  en: Tuna salad
  recipe:
    ingredientsG:
      lettuce: 50
      cucumber: 25
      canned-tuna: 35
      canned-corn: 15
      french-dressing: 12
    cookedG: 135
  portions:
    - { ja: 1皿, en: 1 plate, grams: 135, usual: true }

coleslaw:
  ja: コールスロー
  en: Coleslaw
  also: [コールスローサラダ]
  keywords: [サラダ]
  recipe:
    ingredientsG:
      cabbage: 65
      carrot: 8
      canned-corn: 10
      mayonnaise: 12
      vinegar: 4
      sugar: 1.5
      salt: 0.4
    cookedG: 95
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 95, usual: true }

burdock-salad:
  ja: ごぼうサラダ
  en: Burdock salad
  recipe:
    ingredientsG: { burdock: 50, carrot: 12, mayonnaise: 13, sesame: 2, soy-sauce: 3 }
    cookedG: 80
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 80, usual: true }

seaweed-salad:
  ja: 海藻サラダ
  reading: かいそうさらだ
  en: Seaweed salad
  also: [わかめサラダ]
  recipe:
    ingredientsG: { wakame: 45, lettuce: 30, cucumber: 20, oil-free-dressing: 15 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }

daikon-salad:
  ja: 大根サラダ
  reading: だいこんさらだ
  en: Daikon salad
  recipe:
    ingredientsG: { daikon: 90, mizuna: 15, bonito-flakes: 1, japanese-dressing: 15 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

harusame-salad:
  ja: 春雨サラダ
  reading: はるさめさらだ
  en: Glass noodle salad
  also: [中華サラダ]
  recipe:
    ingredientsG:
      harusame: 55
      cucumber: 18
      ham: 10
      soy-sauce: 6
      vinegar: 7
      sugar: 3
      sesame-oil: 2
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

summer-roll:
  ja: 生春巻き
  reading: なまはるまき
  en: Fresh spring rolls
  also: [summer rolls]
  recipe:
    ingredientsG:
      rice-paper: 20
      shrimp: 35
      lettuce: 25
      harusame: 30
      cucumber: 20
      fish-sauce: 3
      sugar: 5
      vinegar: 4
    waterG: 15
    cookedG: 156
  portions:
    - { ja: 2本, en: 2 rolls, grams: 156, usual: true }

tomato-salad:
  ja: トマトサラダ
  en: Tomato salad
  recipe:
    ingredientsG: { tomato: 120, onion: 15, french-dressing: 12 }
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }

cabbage-salad:
  ja: キャベツサラダ
  en: Cabbage salad
  recipe:
    ingredientsG: { cabbage: 80, carrot: 8, canned-corn: 10, japanese-dressing: 14 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }

corn-salad:
  ja: コーンサラダ
  en: Corn salad
  recipe:
    ingredientsG: { plain-salad: 75, canned-corn: 35, japanese-dressing: 13 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

tofu-salad:
  ja: 豆腐サラダ
  reading: とうふさらだ
  en: Tofu salad
  recipe:
    ingredientsG: { silken-tofu: 120, plain-salad: 75, wakame: 10, sesame-dressing: 18 }
    cookedG: 220
  portions:
    - { ja: 1皿, en: 1 plate, grams: 220, usual: true }

chicken-salad:
  ja: チキンサラダ
  en: Green salad with chicken
  also: [蒸し鶏のサラダ, 蒸し鶏サラダ, ささみサラダ, chicken salad]
  recipe:
    ingredientsG: { salad-chicken: 60, plain-salad: 105, sesame-dressing: 16 }
    cookedG: 180
  portions:
    - { ja: 1皿, en: 1 plate, grams: 180, usual: true }

egg-salad:
  ja: たまごサラダ
  en: Egg salad
  also: [卵サラダ, 玉子サラダ]
  recipe:
    ingredientsG: { boiled-egg: 60, mayonnaise: 14, salt: 0.2 }
    cookedG: 74
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 74, usual: true }

ham-salad:
  ja: ハムサラダ
  en: Green salad with ham
  recipe:
    ingredientsG: { ham: 25, plain-salad: 100, french-dressing: 13 }
    cookedG: 135
  portions:
    - { ja: 1皿, en: 1 plate, grams: 135, usual: true }

prosciutto-salad:
  ja: 生ハムサラダ
  reading: なまはむさらだ
  en: Prosciutto salad
  recipe:
    ingredientsG: { raw-ham: 22, plain-salad: 95, olive-oil: 6, parmesan: 3, lemon-juice: 3 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

pumpkin-salad:
  ja: かぼちゃサラダ
  en: Pumpkin salad
  also: [かぼちゃのサラダ, パンプキンサラダ]
  recipe:
    ingredientsG: { pumpkin: 75, mayonnaise: 12, raisins: 4, salt: 0.3 }
    cookedG: 91
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 91, usual: true }

sweet-potato-salad:
  ja: さつまいもサラダ
  en: Sweet potato salad
  recipe:
    ingredientsG: { sweet-potato: 70, mayonnaise: 10, yogurt: 8, salt: 0.3 }
    cookedG: 88
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 88, usual: true }

broccoli-salad:
  ja: ブロッコリーサラダ
  en: Broccoli and egg salad
  also: [ブロッコリーと卵のサラダ, broccoli salad]
  recipe:
    ingredientsG: { broccoli: 65, boiled-egg: 28, mayonnaise: 11, salt: 0.2 }
    cookedG: 100
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 100, usual: true }

avocado-salad:
  ja: アボカドサラダ
  en: Avocado salad
  also: [アボカドとトマトのサラダ]
  recipe:
    ingredientsG: { avocado: 60, tomato: 55, lettuce: 22, japanese-dressing: 13 }
    cookedG: 150
  portions:
    - { ja: 1皿, en: 1 plate, grams: 150, usual: true }

shrimp-avocado-salad:
  ja: えびとアボカドのサラダ
  en: Shrimp and avocado salad
  also: [えびアボカドサラダ]
  recipe:
    ingredientsG: { shrimp: 45, avocado: 55, mayonnaise: 11, lemon-juice: 3, salt: 0.3 }
    cookedG: 110
  portions:
    - { ja: 1皿, en: 1 plate, grams: 110, usual: true }

seafood-salad:
  ja: 海鮮サラダ
  reading: かいせんさらだ
  en: Seafood salad
  also: [シーフードサラダ, サーモンサラダ]
  recipe:
    ingredientsG: { sashimi: 60, plain-salad: 105, japanese-dressing: 18 }
    cookedG: 180
  portions:
    - { ja: 1皿, en: 1 plate, grams: 180, usual: true }

choregi-salad:
  ja: チョレギサラダ
  en: Korean green salad
  recipe:
    ingredientsG:
      leaf-lettuce: 60
      cucumber: 28
      leek: 8
      nori: 1
      sesame-oil: 8
      soy-sauce: 6
      vinegar: 4
      sesame: 1
    cookedG: 115
  portions:
    - { ja: 1皿, en: 1 plate, grams: 115, usual: true }

cobb-salad:
  ja: コブサラダ
  en: Cobb salad
  recipe:
    ingredientsG:
      romaine: 55
      salad-chicken: 40
      avocado: 35
      boiled-egg: 28
      tomato: 40
      kidney-beans: 15
      thousand-island: 22
    cookedG: 235
  portions:
    - { ja: 1皿, en: 1 plate, grams: 235, usual: true }

greek-salad:
  ja: ギリシャ風サラダ
  reading: ぎりしゃふうさらだ
  en: Greek salad
  also: [グリークサラダ]
  recipe:
    ingredientsG:
      tomato: 75
      cucumber: 55
      red-onion: 15
      feta: 28
      olives: 12
      olive-oil: 9
      vinegar: 5
    cookedG: 195
  portions:
    - { ja: 1皿, en: 1 plate, grams: 195, usual: true }

caprese:
  ja: カプレーゼ
  en: Caprese salad
  also: [caprese]
  recipe:
    ingredientsG: { tomato: 85, mozzarella: 50, olive-oil: 6, basil: 2, salt: 0.4 }
    cookedG: 140
  portions:
    - { ja: 1皿, en: 1 plate, grams: 140, usual: true }

bean-salad:
  ja: 豆サラダ
  reading: まめさらだ
  en: Bean salad
  also: [ビーンズサラダ, ミックスビーンズ]
  recipe:
    ingredientsG: { chickpeas: 25, kidney-beans: 25, edamame: 15, onion: 10, french-dressing: 10 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 85, usual: true }

hijiki-salad:
  ja: ひじきサラダ
  en: Hijiki salad
  recipe:
    ingredientsG: { hijiki: 40, edamame: 15, carrot: 12, canned-tuna: 10, japanese-dressing: 10 }
    cookedG: 87
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 87, usual: true }

spinach-salad:
  ja: ほうれん草とベーコンのサラダ
  reading: ほうれんそうとべーこんのさらだ
  en: Spinach salad (with bacon)
  also: [ほうれん草サラダ, spinach salad]
  recipe:
    ingredientsG: { spinach: 55, bacon: 16, mushroom: 12, french-dressing: 12 }
    cookedG: 95
  portions:
    - { ja: 1皿, en: 1 plate, grams: 95, usual: true }

mizuna-salad:
  ja: 水菜サラダ
  reading: みずなさらだ
  en: Mizuna salad
  also: [水菜のサラダ, じゃこサラダ]
  recipe:
    ingredientsG: { mizuna: 50, daikon: 35, dried-whitebait: 5, japanese-dressing: 14 }
    cookedG: 100
  portions:
    - { ja: 1皿, en: 1 plate, grams: 100, usual: true }

spaghetti-salad:
  ja: スパゲッティサラダ
  en: Spaghetti salad
  also: [スパサラ]
  recipe:
    ingredientsG: { pasta: 55, cucumber: 14, ham: 9, carrot: 6, mayonnaise: 14 }
    cookedG: 98
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 98, usual: true }

pasta-salad:
  ja: パスタサラダ
  en: Pasta salad
  also: [サラダパスタ]
  recipe:
    ingredientsG: { pasta: 115, plain-salad: 75, salad-chicken: 30, sesame-dressing: 26 }
    cookedG: 245
  portions:
    - { ja: 1パック, en: 1 pack, grams: 245, usual: true }

carrot-rapee:
  ja: キャロットラペ
  en: Carrot salad
  also: [にんじんサラダ, ラペ]
  recipe:
    ingredientsG: { carrot: 60, olive-oil: 4, vinegar: 5, raisins: 4, salt: 0.4 }
    cookedG: 73
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 73, usual: true }

sliced-onion:
  ja: オニオンスライス
  en: Sliced onion salad
  also: [玉ねぎサラダ, オニオンサラダ]
  recipe:
    ingredientsG: { onion: 70, bonito-flakes: 1.5, ponzu: 11 }
    cookedG: 82
  portions:
    - { ja: 小鉢1杯, en: 1 small bowl, grams: 82, usual: true }

steamed-vegetables:
  ja: 温野菜
  reading: おんやさい
  en: Steamed vegetables
  also: [温野菜サラダ, 蒸し野菜, むしやさい, ゆで野菜, ホットサラダ]
  recipe:
    ingredientsG: { broccoli: 45, carrot: 28, pumpkin: 38, cabbage: 45 }
    cookedG: 145
  portions:
    - { ja: 1皿, en: 1 plate, grams: 145, usual: true }

vegetable-sticks:
  ja: 野菜スティック
  reading: やさいすてぃっく
  en: Vegetable sticks (with dip)
  also: [スティックサラダ]
  recipe:
    ingredientsG: { cucumber: 40, daikon: 40, carrot: 30, mayonnaise: 11, miso: 4 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

bagna-cauda:
  ja: バーニャカウダ
  en: Bagna cauda
  recipe:
    ingredientsG:
      red-pepper: 30
      carrot: 30
      turnip: 35
      broccoli: 30
      olive-oil: 12
      cream: 12
      anchovy: 6
      garlic: 6
    cookedG: 160
  portions:
    - { ja: 1皿, en: 1 plate, grams: 160, usual: true }

beet-salad:
  ja: ビーツのサラダ
  en: Beet salad
  recipe:
    ingredientsG: { beet: 75, rocket: 15, feta: 15, walnuts: 6, french-dressing: 10 }
    cookedG: 120
  portions:
    - { ja: 1皿, en: 1 plate, grams: 120, usual: true }

green-salad:
  ja: グリーンサラダ
  en: Leaf salad
  also: [レタスサラダ, lettuce salad]
  recipe:
    ingredientsG: { lettuce: 40, leaf-lettuce: 25, cucumber: 25, french-dressing: 10 }
    cookedG: 100
  portions:
    - { ja: 1皿, en: 1 plate, grams: 100, usual: true }

mini-salad:
  ja: ミニサラダ
  en: Side salad
  also: [サイドサラダ]
  recipe:
    ingredientsG: { plain-salad: 55, japanese-dressing: 8 }
    cookedG: 63
  portions:
    - { ja: 1皿, en: 1 plate, grams: 63, usual: true }

lotus-root-salad:
  ja: れんこんサラダ
  en: Lotus root salad
  recipe:
    ingredientsG: { lotus-root: 55, carrot: 10, mayonnaise: 10, sesame: 2, soy-sauce: 2 }
    cookedG: 75
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 75, usual: true }

crab-stick-salad:
  ja: カニカマサラダ
  en: Crab stick salad
  also: [かにサラダ]
  recipe:
    ingredientsG: { crab-stick: 25, cucumber: 35, lettuce: 15, mayonnaise: 10 }
    cookedG: 85
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 85, usual: true }

sticky-salad:
  ja: ネバネバサラダ
  en: Okra, yam and seaweed salad
  also: [オクラサラダ]
  recipe:
    ingredientsG: { okra: 30, yam: 30, mekabu: 25, lettuce: 25, oil-free-dressing: 15 }
    cookedG: 125
  portions:
    - { ja: 1皿, en: 1 plate, grams: 125, usual: true }

cucumber-salad:
  ja: きゅうりの中華和え
  reading: きゅうりのちゅうかあえ
  en: Cucumber in sesame vinegar
  also: [きゅうりサラダ]
  recipe:
    ingredientsG: { cucumber: 70, vinegar: 5, soy-sauce: 4, sesame-oil: 2, sugar: 1, sesame: 1 }
    cookedG: 78
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 78, usual: true }

taramo-salad:
  ja: タラモサラダ
  en: Potato salad with cod roe
  also: [明太ポテトサラダ]
  recipe:
    ingredientsG: { steamed-potato: 70, cod-roe: 10, mayonnaise: 10 }
    cookedG: 90
  portions:
    - { ja: 小鉢1杯, en: 1 small dish, grams: 90, usual: true }

roast-beef-salad:
  ja: ローストビーフサラダ
  en: Roast beef salad
  recipe:
    ingredientsG: { roast-beef: 50, lettuce: 50, onion: 15, tomato: 25, japanese-dressing: 15 }
    cookedG: 155
  portions:
    - { ja: 1皿, en: 1 plate, grams: 155, usual: true }
