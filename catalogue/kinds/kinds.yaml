# Kinds of food, told by the words of a name. Model-written. `kinds.ts` describes the fields.
# Of the kinds that share a word, the first is the likeliest.

riceBall:
  category: riceBalls
  leadsName: true
  counter: 個
  maxSitting: 400
  isSoldSingly: true
  kcalLimits: [90, 400]
  kcalPer100g: [120, 270]
  isSalted: true
  words: おにぎり おむすび むすび 握り飯 onigiri

sushi:
  category: sushi
  counter: パック
  maxSitting: 600
  kcalLimits: [70, 500]
  kcalPer100g: [100, 270]
  isSalted: true
  words:
    寿司 すし ずし 鮨 にぎり 握り 軍艦 ぐんかん 手巻 細巻 中巻 太巻 恵方巻 鉄火巻 かっぱ巻 納豆巻 サラダ巻
    いなり キンパ 一貫 sushi

boxedMeal:
  category: setMeals
  counter: 食
  maxSitting: 900
  kcalPer100g: [60, 290]
  isSalted: true
  words: 弁当 定食 御膳 膳 ランチ プレート 朝食 モーニング 幕の内 のり弁 bento combo platter
    breakfast

riceDish:
  category: riceDishes
  counter: 食
  maxSitting: 420
  helping: &plate { ja: 1皿, en: 1 plate, size: 200, unit: g }
  kcalPer100g: [60, 400]
  words: 丼 重 ごはん ご飯 御飯 飯 めし ライス ドリア リゾット ビビンバ パエリア おこわ
    rice risotto bowl

# A frozen bag for two is hardly larger than a shop's bowl for one.
friedRice:
  category: riceDishes
  counter: 食
  maxSitting: 360
  kcalLimits: [70, 500]
  helping: *plate
  kcalPer100g: [100, 300]
  isSalted: true
  words: チャーハン 炒飯 焼飯 焼き飯 焼めし 焼きめし そばめし ピラフ チキンライス ガーリックライス

porridge:
  category: riceDishes
  counter: 食
  maxSitting: 400
  words: がゆ かゆ 粥 おかゆ 雑炊 ぞうすい クッパ

curry:
  category: riceDishes
  counter: 食
  maxSitting: 500
  isSalted: true
  onlyWith: { kcal: [0, 400] }
  words: カレー カリー ハヤシ curry

roux:
  category: seasonings
  maxSitting: 40
  helping: { ja: 1皿分（ルウのみ）, en: 1 serving (roux only), size: 20, unit: g }
  isMeasuredOut: true
  isSalted: true
  onlyWith: { kcal: [380, 620], minSaltG: 6 }
  words: ルウ ルー カレー ハヤシ roux curry

noodles:
  category: noodles
  counter: 食
  maxSitting: 700
  words: ラーメン 冷し中華 冷やし中華
    らーめん らぁ麺 拉麺 麺 めん メン うどん そば ソバ 蕎麦 ヌードル パスタ スパゲッティ
    スパゲティ ナポリタン カルボナーラ ペペロンチーノ ボロネーゼ ジェノベーゼ フェットチーネ ペンネ ちゃんぽん ビーフン フォー ぶっかけ
    ほうとう ramen noodle udon soba yakisoba pasta spaghetti

sandwich:
  category: sandwiches
  leadsName: true
  counter: 個
  maxSitting: 400
  isSoldSingly: true
  isSalted: true
  words: サンド サンドイッチ バーガー ワッパー ドッグ ドック ブリトー トルティーヤ マフィン ラップ
    sandwich burger cheeseburger hamburger whopper sub wrap
    burrito taco quesadilla dog melt

bread:
  category: bread
  maxSitting: 200
  isSoldSingly: true
  kcalLimits: [105, 700]
  kcalPer100g: [150, 520]
  isSalted: true
  words:
    パン ぱん 食パン 菓子パン ブレッド ロール トースト クロワッサン デニッシュ ベーグル バゲット フランス コッペ ブール
    フォカッチャ ピザ ピッツァ マルゲリータ 肉まん 豚まん あんまん ピザまん bread toast
    bagel croissant bun roll pizza

cereal:
  category: bread
  leadsName: true
  packCounter: 袋
  maxSitting: 80
  helping: { ja: 1杯, en: 1 bowl, size: 40, unit: g }
  isMeasuredOut: true
  kcalPer100g: [320, 520]
  words: グラノーラ シリアル コーンフレーク オートミール ミューズリー granola cereal oatmeal
    oat muesli

bakedDish:
  category: dishes
  counter: 食
  maxSitting: 450
  kcalPer100g: [60, 230]
  isSalted: true
  words: グラタン ラザニア gratin lasagna

dish:
  category: dishes
  maxSitting: 260
  isSalted: true
  words:
    ハンバーグ ロールキャベツ 油淋鶏 牛皿 豚皿 ハッシュブラウン 茶碗蒸し チキ レバニラ もつ 砂肝 じゃがバター 丼の具
    バーグ 豆腐バーグ ステーキ チキン から揚げ からあげ 唐揚 竜田 揚げ フライ カツ かつ コロッケ メンチ
    天ぷら 天 餃子 ギョーザ ぎょうざ 焼売 シュウマイ シューマイ しゅうまい 春巻 小籠包 焼き 焼 炒め 煮
    煮物 煮込み グリル ソテー ナゲット ポテト 串 焼鳥 やきとり 焼肉 カルビ ホルモン 南蛮 おでん 鍋
    麻婆豆腐 酢豚 ミートボール 肉団子 つくね オムレツ ローストビーフ チャーシュー 焼豚 肉 刺身 さば
    いわし さんま 鮭 サーモン まぐろ ツナ 明太子 たらこ たまご 玉子 卵 chicken beef pork
    steak nugget wing fries fish salmon tuna shrimp egg
    gyoza tender

curedMeat:
  category: dishes
  maxSitting: 80
  kcalLimits: [60, 700]
  helping: &smallPlate { ja: 小皿1皿, en: 1 small plate, size: 40, unit: g }
  isEatenByPiece: true
  isSalted: true
  words: ハム ベーコン ランチョンミート ham bacon

wieners:
  category: dishes
  maxSitting: 100
  helping: *smallPlate
  isEatenByPiece: true
  isSalted: true
  words: ウインナー ウィンナー

preparedFood:
  category: dishes
  maxSitting: 130
  kcalLimits: [45, 700]
  isSalted: true
  words: ソーセージ フランク ちくわ 竹輪 かまぼこ 蒲鉾 カニカマ はんぺん
    さつま揚 しらす sausage

konjacOrFriedTofu:
  category: dishes
  maxSitting: 130
  words: こんにゃく しらたき 油揚げ 油あげ 厚揚げ 厚あげ 生揚げ

saladChicken:
  category: dishes
  leadsName: true
  counter: 個
  maxSitting: 150
  isSoldSingly: true
  kcalLimits: [50, 300]
  kcalPer100g: [75, 200]
  isSalted: true
  words: サラダチキン

tofu:
  category: dishes
  maxSitting: 200
  kcalLimits: [25, 600]
  words: 豆腐 とうふ 豆富 どうふ 木綿 もめん 絹 冷奴 やっこ tofu

tofuBar:
  category: dishes
  leadsName: true
  counter: 本
  maxSitting: 100
  words: 豆腐バー

natto:
  category: dishes
  leadsName: true
  counter: パック
  maxSitting: 100
  kcalLimits: [50, 600]
  kcalPer100g: [130, 480]
  words: 納豆 なっとう natto

salad:
  category: salads
  maxSitting: 300
  words: サラダ コールスロー 和え おひたし ナムル マリネ きんぴら 枝豆 salad coleslaw

seaweedInVinegar:
  category: salads
  leadsName: true
  maxSitting: 300
  words: もずく もずく酢 もずく三杯酢 もずく黒酢 めかぶ

pickle:
  category: salads
  maxSitting: 60
  isSalted: true
  helping: &smallDish { ja: 小皿1杯, en: 1 small bowl, size: 30, unit: g }
  onlyWith: { maxProteinG: 7, maxProteinPerSalt: 4 }
  words: キムチ カクテキ 漬 漬け 漬物 たくあん 沢庵 梅干 らっきょう 新香 新生姜 メンマ ザーサイ ざあさい 搾菜 kimchi pickle

riceTopping:
  category: salads
  maxSitting: 40
  helping: &spoonful { ja: 大さじ1, en: 1 tbsp, size: 15 }
  isMeasuredOut: true
  isSalted: true
  onlyWith: { minSaltG: 2 }
  words: 佃煮 つくだ煮 ごま昆布 しそ昆布 なめたけ なめ茸 塩辛 たこわさび 鮭フレーク さけフレーク 鮭ほぐし

shavings:
  category: seasonings
  packCounter: 袋
  maxSitting: 10
  helping: { ja: ひとつまみ, en: 1 pinch, size: 3, unit: g }
  isMeasuredOut: true
  isSalted: true
  onlyWith: { kcal: [120, 400] }
  words: 塩昆布 塩こんぶ とろろ昆布 かつお節 鰹節 かつおぶし 花かつお 削り節 削りぶし

soup:
  category: soups
  counter: 食
  maxSitting: 450
  isSalted: true
  words:
    スープ 汁 ポタージュ チャウダー ミネストローネ シチュー ポトフ チゲ スンドゥブ 吸い物 吸物 ワンタン
    はるさめ soup chowder stew chili

milk:
  category: dairy
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: &glass { ja: コップ1杯, en: 1 glass, size: 200, unit: ml }
  kcalPer100g: [25, 130]
  onlyWith: &readyToDrink { kcal: [0, 130] }
  words:
    牛乳 低脂肪乳 ミルク 豆乳 乳飲料 のむヨーグルト 飲むヨーグルト ヨーグルトドリンク ドリンクヨーグルト
    ドリンクタイプ 乳酸菌飲料 ラッシー milk soymilk

yogurt:
  category: dairy
  leadsName: true
  counter: 個
  maxSitting: 250
  helping: { ja: 小鉢1杯, en: 1 small bowl, size: 100, unit: g }
  kcalPer100g: [30, 170]
  words: ヨーグルト yogurt yoghurt

cheese:
  category: dairy
  maxSitting: 60
  kcalPer100g: [90, 600]
  isSalted: true
  helping: { ja: 1かけ, en: 1 chunk, size: 20, unit: g }
  isEatenByPiece: true
  onlyWith: { kcal: [200, 650], maxCarbG: 20 }
  words: チーズ モッツァレラ カマンベール シュレッド マスカルポーネ cheese

iceCream:
  category: sweets
  leadsName: true
  counter: 個
  maxSitting: 260
  isSoldSingly: true
  words:
    アイス アイスクリーム アイスバー アイスキャンディー ソフトクリーム ジェラート シャーベット かき氷
    サンデー ソルベ アフォガート キッズソフト ミルクソフト sundae gelato blizzard cone

dessert:
  category: sweets
  leadsName: true
  counter: 個
  maxSitting: 320
  isSoldSingly: true
  words:
    プリン ぷりん ゼリー ムース パフェ 杏仁豆腐 ティラミス あんみつ ぜんざい しるこ シュークリーム シュー
    エクレア クレープ パルフェ グラニータ ブリュレ パンナコッタ 白玉 pudding jelly parfait

cake:
  category: sweets
  maxSitting: 160
  isSoldSingly: true
  kcalLimits: [58, 700]
  kcalPer100g: [130, 620]
  words:
    ケーキ バウム バームクーヘン クーヘン タルト パイ モンブラン ドーナツ ドーナッツ ワッフル カステラ
    フィナンシェ マドレーヌ ブラウニー スコーン スフレ どら焼 どら焼き どらやき たい焼 たい焼き 今川焼
    ガトーショコラ シフォン マカロン シュトーレン チュロス チュロ 甘納豆
    大福 まんじゅう 饅頭 団子 だんご 羊羹 ようかん 最中 もなか おはぎ 餅 もち スイートポテト cake
    cheesecake pie donut doughnut muffin waffle pancake
    brownie scone mochi

chocolate:
  category: snacks
  leadsName: true
  maxSitting: 100
  kcalPer100g: [330, 680]
  helping: *smallDish
  isEatenByPiece: true
  words: チョコレート チョコ ショコラ クランチ chocolate choco

biscuit:
  category: snacks
  leadsName: true
  maxSitting: 100
  kcalPer100g: [330, 620]
  helping: *smallDish
  isEatenByPiece: true
  words: クッキー ビスケット サブレ クラッカー ウエハース ラスク プレッツェル cookie biscuit
    cracker wafer

bar:
  category: snacks
  leadsName: true
  counter: 本
  maxSitting: 70
  words: プロテインバー シリアルバー チョコバー bar

crisps:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 90
  kcalLimits: [150, 800]
  helping: *smallDish
  kcalPer100g: [320, 640]
  words: ポテトチップス ポテトチップ チップス スナック ポップコーン かりんとう けんぴ chip crisp snack popcorn

riceCrackers:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 55
  kcalLimits: [150, 700]
  helping: *smallDish
  isEatenByPiece: true
  kcalPer100g: [320, 640]
  isSalted: true
  words: せんべい 煎餅 せん あられ おかき 米菓 柿の種 柿ピー senbei

nuts:
  category: snacks
  packCounter: 袋
  maxSitting: 60
  helping: *smallDish
  words:
    ナッツ アーモンド ピーナッツ くるみ 落花生 レーズン プルーン ドライフルーツ さきいか するめ ジャーキー
    カルパス サラミ nut almond peanut jerky

gummy:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 110
  kcalLimits: [100, 600]
  kcalPer100g: [200, 450]
  helping: *smallDish
  isEatenByPiece: true
  words: グミ グミキャンディ gummy gummi gummies

candy:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 36
  helping: { ja: 数粒, en: A few pieces, size: 10, unit: g }
  isEatenByPiece: true
  kcalPer100g: [150, 520]
  words: キャンディ キャンディー キャンデー 飴 あめ ガム タブレット ラムネ キャラメル マシュマロ candy gum

drink:
  category: drinks
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: *glass
  onlyWith: *readyToDrink
  words:
    茶 ティー コーヒー 珈琲 ラテ ラッテ オレ オーレ モカ カプチーノ エスプレッソ アメリカーノ マキアート
    フラペチーノ フラッペ ココア ジュース 果汁 スムージー シェイク シェーク シェーキ ミルクティ ソーダ サイダー コーラ スカッシュ
    レモネード ジンジャーエール ウォーター 炭酸 スパークリング ドリンク 飲料 フロート 甘酒 あま酒
    清涼飲料水 微糖 ネクター tea coffee latte mocha cappuccino espresso
    americano macchiato frappuccino brew juice smoothie
    shake soda cider cola coke lemonade water drink slush

water:
  category: drinks
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: *glass
  maxPlainKcal: 5
  onlyWith: *readyToDrink
  words: 天然水 炭酸水 ミネラルウォーター

beer:
  category: alcohol
  isDrunk: true
  counter: 缶
  maxSitting: 680
  helping: *glass
  onlyWith: *readyToDrink
  words: ビール 発泡酒 ラガー エール サワー チューハイ 酎ハイ ハイボール カクテル beer highball

sake:
  category: alcohol
  isDrunk: true
  counter: 本
  maxSitting: 300
  helping: { ja: 1合, en: 1 flask, size: 180, unit: ml }
  isMeasuredOut: true
  onlyWith: { kcal: [55, 130] }
  words: 酒 吟醸 純米 sake

wine:
  category: alcohol
  isDrunk: true
  counter: 本
  maxSitting: 300
  helping: { ja: グラス1杯, en: 1 glass, size: 120, unit: ml }
  onlyWith: { kcal: [0, 300] }
  words: ワイン wine

liquor:
  category: alcohol
  isDrunk: true
  counter: 本
  maxSitting: 300
  helping: { ja: 1杯分, en: 1 measure, size: 60, unit: ml }
  onlyWith: { kcal: [70, 300] }
  words: 焼酎 ウイスキー 梅酒 whisky

powder:
  category: other
  leadsName: true
  maxSitting: 60
  kcalPer100g: [320, 560]
  words: プロテイン ホエイ パウダー 粉末 青汁 whey powder

sprinkles:
  category: other
  packCounter: 袋
  maxSitting: 30
  helping: { ja: 大さじ1, en: 1 tbsp, size: 6, unit: g }
  isMeasuredOut: true
  onlyWith: { kcal: [280, 680], maxCarbG: 60 }
  words: きな粉 スキムミルク 脱脂粉乳 おからパウダー すりごま いりごま

ingredient:
  category: other
  maxSitting: 20
  words: 粉 米 ミックス粉 ケーキミックス パン粉 マカロニ 乾麺 春雨 flour

grainForRice:
  category: other
  packCounter: 袋
  maxSitting: 60
  helping: { ja: 大さじ1, en: 1 tbsp, size: 12, unit: g }
  isMeasuredOut: true
  onlyWith: { kcal: [300, 400] }
  words: もち麦 押し麦 押麦 雑穀 雑穀米

sauce:
  category: seasonings
  maxSitting: 30
  helping: *spoonful
  isMeasuredOut: true
  onlyWith: { minSaltG: 1.3, maxProteinG: 3, maxProteinPerSalt: 2.5 }
  words: ドレッシング マヨネーズ ケチャップ しょうゆ 醤油 ぽん酢 ポン酢 たれ タレ だれ
    お好みソース 中濃ソース ウスターソース とんかつソース 焼そばソース 焼きそばソース オイスターソース
    たこ焼ソース ピザソース ステーキソース バーベキューソース タルタルソース 中濃 ウスター ナンプラー
    めんつゆ つゆの素 だしつゆ 白だし 割下 割り下 わりした dressing mayonnaise ketchup

unsaltedSauce:
  category: seasonings
  maxSitting: 30
  helping: *spoonful
  isMeasuredOut: true
  onlyWith: { maxProteinG: 4 }
  words: 酢 みりん ラー油 シロップ 料理酒 料理清酒 料理の清酒 料理のための清酒 vinegar syrup

oil:
  category: seasonings
  maxSitting: 30
  helping: { ja: 大さじ1, en: 1 tbsp, size: 14 }
  isMeasuredOut: true
  onlyWith: { kcal: [500, 950] }
  words: オイル 油 oil

miso:
  category: seasonings
  maxSitting: 30
  helping: { ja: 大さじ1, en: 1 tbsp, size: 18, unit: g }
  isMeasuredOut: true
  isSalted: true
  onlyWith: { kcal: [100, 280], minSaltG: 4 }
  words: みそ 味噌 塩こうじ 塩糀 塩麹 miso

condiment:
  category: seasonings
  maxSitting: 20
  helping: { ja: 小さじ1, en: 1 tsp, size: 5, unit: g }
  isMeasuredOut: true
  onlyWith: { kcal: [20, 380], minSaltG: 2.5, maxProteinG: 12 }
  words:
    わさび からし マスタード 豆板醤 甜麺醤 コチュジャン 柚子こしょう 柚子胡椒 ゆずこしょう 梅肉 生にんにく
    おろしにんにく きざみにんにく 生しょうが おろししょうが おろし生姜 きざみしょうが wasabi mustard

stockPowder:
  category: seasonings
  maxSitting: 10
  helping: &driedTeaspoon { ja: 小さじ1, en: 1 tsp, size: 3, unit: g }
  isMeasuredOut: true
  isSalted: true
  onlyWith: { kcal: [100, 400], minSaltG: 20 }
  words: だしの素 コンソメ ブイヨン がらスープ ガラスープ がらスープの素 ガラスープの素

furikake:
  category: seasonings
  packCounter: 袋
  maxSitting: 12
  helping: *driedTeaspoon
  isMeasuredOut: true
  isSalted: true
  words: ふりかけ ごましお ごま塩 furikake

jam:
  category: seasonings
  maxSitting: 40
  helping: &sweetSpoonful { ja: 大さじ1, en: 1 tbsp, size: 20, unit: g }
  isMeasuredOut: true
  onlyWith: { kcal: [100, 350], maxProteinG: 2 }
  words: ジャム マーマレード ママレード はちみつ 蜂蜜 ハチミツ jam marmalade honey

condensedMilk:
  category: seasonings
  maxSitting: 40
  helping: *sweetSpoonful
  isMeasuredOut: true
  onlyWith: { kcal: [260, 350] }
  words: 練乳 れん乳 コンデンスミルク

butter:
  category: seasonings
  maxSitting: 20
  helping: { ja: 1かけ, en: 1 pat, size: 10, unit: g }
  isMeasuredOut: true
  onlyWith: { kcal: [300, 800], maxProteinG: 2.5 }
  words: バター マーガリン ファットスプレッド butter margarine

spread:
  category: seasonings
  maxSitting: 40
  helping: *spoonful
  isMeasuredOut: true
  words: スプレッド ピーナッツバター ピーナツバター ねりごま 練りごま spread

cream:
  category: seasonings
  maxSitting: 40
  helping: *spoonful
  isMeasuredOut: true
  onlyWith: { kcal: [200, 480], maxProteinG: 3 }
  words: 生クリーム ホイップ

cookingSauce:
  category: seasonings
  maxSitting: 50
  onlyWith: { maxProteinG: 7 }
  words: ソース sauce

seasoning:
  category: seasonings
  maxSitting: 30
  isSalted: true
  words: つゆ だし の素 茶漬け シーズニング 海苔 焼のり seasoning

spiceOrPaste:
  category: seasonings
  maxSitting: 30
  words: スパイス こしょう 砂糖 ペースト paste dip

sauceForNoodles:
  category: seasonings
  leadsName: true
  maxSitting: 160
  words: パスタソース スパゲッティソース ラーメンスープ つけだれ
