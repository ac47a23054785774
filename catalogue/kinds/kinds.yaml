# Kinds of food, told by the words of a name. Model-written. `kinds.ts` describes the fields.

riceBall:
  category: riceBalls
  leadsName: true
  counter: 個
  maxSitting: 400
  kcalPer100g: [120, 270]
  words: おにぎり おむすび むすび 握り飯 onigiri

sushi:
  category: sushi
  counter: パック
  maxSitting: 600
  kcalPer100g: [100, 270]
  words:
    寿司 すし ずし 鮨 にぎり 握り 軍艦 ぐんかん 手巻 細巻 中巻 太巻 恵方巻 鉄火巻 かっぱ巻 納豆巻 サラダ巻
    いなり キンパ 一貫 sushi

boxedMeal:
  category: setMeals
  counter: 食
  maxSitting: 900
  kcalPer100g: [60, 290]
  words: 弁当 定食 御膳 膳 ランチ プレート 朝食 モーニング 幕の内 のり弁 bento combo platter
    breakfast

riceDish:
  category: riceDishes
  counter: 食
  maxSitting: 420
  helping: plate
  kcalPer100g: [60, 400]
  words:
    丼 重 ごはん ご飯 御飯 飯 めし ライス チャーハン ピラフ ドリア リゾット ビビンバ パエリア おこわ
    rice risotto bowl

porridge:
  category: riceDishes
  counter: 食
  maxSitting: 400
  words: がゆ かゆ 粥 おかゆ 雑炊 ぞうすい クッパ

curry:
  category: riceDishes
  counter: 食
  maxSitting: 500
  words: カレー カリー ハヤシ curry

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
  words: サンド サンドイッチ バーガー ワッパー ドッグ ドック ブリトー トルティーヤ マフィン ラップ
    sandwich burger cheeseburger hamburger whopper sub wrap
    burrito taco quesadilla dog melt

bread:
  category: bread
  maxSitting: 200
  kcalPer100g: [150, 520]
  words:
    パン ぱん 食パン 菓子パン ブレッド ロール トースト クロワッサン デニッシュ ベーグル バゲット フランス コッペ ブール
    フォカッチャ ピザ ピッツァ マルゲリータ 肉まん 豚まん あんまん ピザまん bread toast
    bagel croissant bun roll pizza

cereal:
  category: bread
  leadsName: true
  packCounter: 袋
  maxSitting: 80
  helping: cerealBowl
  isMeasuredOut: true
  kcalPer100g: [320, 520]
  words: グラノーラ シリアル コーンフレーク オートミール ミューズリー granola cereal oatmeal
    oat muesli

bakedDish:
  category: dishes
  counter: 食
  maxSitting: 450
  kcalPer100g: [60, 230]
  words: グラタン ラザニア gratin lasagna

dish:
  category: dishes
  maxSitting: 260
  words:
    ハンバーグ ロールキャベツ 油淋鶏 牛皿 豚皿 ハッシュブラウン 茶碗蒸し チキ レバニラ もつ 砂肝 じゃがバター
    バーグ ステーキ チキン から揚げ からあげ 唐揚 竜田 揚げ フライ カツ かつ コロッケ メンチ
    天ぷら 天 餃子 ギョーザ ぎょうざ 焼売 シュウマイ シューマイ しゅうまい 春巻 小籠包 焼き 焼 炒め 煮
    煮物 煮込み グリル ソテー ナゲット ポテト 串 焼鳥 やきとり 焼肉 カルビ ホルモン 南蛮 おでん 鍋
    麻婆豆腐 酢豚 ミートボール 肉団子 つくね オムレツ ローストビーフ チャーシュー 焼豚 肉 刺身 さば
    いわし さんま 鮭 サーモン まぐろ ツナ 明太子 たらこ たまご 玉子 卵 chicken beef pork
    steak nugget wing fries fish salmon tuna shrimp egg
    gyoza tender

curedMeat:
  category: dishes
  maxSitting: 80
  isUsedInParts: true
  words: ハム ベーコン ランチョンミート ham bacon

wieners:
  category: dishes
  maxSitting: 130
  isUsedInParts: true
  words: ウインナー ウィンナー

preparedFood:
  category: dishes
  maxSitting: 130
  words: ソーセージ フランク ちくわ 竹輪 かまぼこ 蒲鉾 カニカマ はんぺん
    さつま揚 こんにゃく しらたき 油揚げ 厚揚げ しらす sausage

saladChicken:
  category: dishes
  leadsName: true
  counter: 個
  maxSitting: 150
  kcalPer100g: [75, 200]
  words: サラダチキン

tofu:
  category: dishes
  maxSitting: 200
  words: 豆腐 とうふ 豆富 どうふ 木綿 もめん 絹 冷奴 やっこ tofu

natto:
  category: dishes
  leadsName: true
  counter: パック
  maxSitting: 100
  kcalPer100g: [130, 480]
  words: 納豆 なっとう natto

salad:
  category: salads
  maxSitting: 300
  words: サラダ コールスロー 和え おひたし ナムル マリネ きんぴら 枝豆 もずく めかぶ salad
    coleslaw

pickle:
  category: salads
  maxSitting: 60
  words: キムチ 漬 漬け 漬物 たくあん 梅干 らっきょう 新香 メンマ 佃煮 kimchi pickle

soup:
  category: soups
  counter: 食
  maxSitting: 450
  words:
    スープ 汁 ポタージュ チャウダー ミネストローネ シチュー ポトフ チゲ スンドゥブ 吸い物 吸物 ワンタン
    はるさめ soup chowder stew chili

milk:
  category: dairy
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: glass
  kcalPer100g: [25, 130]
  words:
    牛乳 低脂肪乳 ミルク 豆乳 乳飲料 のむヨーグルト 飲むヨーグルト ヨーグルトドリンク ドリンクヨーグルト
    ドリンクタイプ 乳酸菌飲料 ラッシー milk soymilk

yogurt:
  category: dairy
  leadsName: true
  counter: 個
  maxSitting: 250
  helping: smallBowl
  kcalPer100g: [30, 170]
  words: ヨーグルト yogurt yoghurt

cheese:
  category: dairy
  maxSitting: 60
  kcalPer100g: [90, 600]
  words: チーズ モッツァレラ カマンベール cheese

iceCream:
  category: sweets
  leadsName: true
  counter: 個
  maxSitting: 260
  words:
    アイス アイスクリーム アイスバー アイスキャンディー ソフトクリーム ジェラート シャーベット かき氷
    サンデー ソルベ アフォガート キッズソフト ミルクソフト sundae gelato blizzard cone

dessert:
  category: sweets
  leadsName: true
  counter: 個
  maxSitting: 320
  words:
    プリン ぷりん ゼリー ムース パフェ 杏仁豆腐 ティラミス あんみつ ぜんざい しるこ シュークリーム シュー
    エクレア クレープ パルフェ グラニータ ブリュレ パンナコッタ 白玉 pudding jelly parfait

cake:
  category: sweets
  maxSitting: 160
  kcalPer100g: [130, 620]
  words:
    ケーキ バウム バームクーヘン クーヘン タルト パイ モンブラン ドーナツ ドーナッツ ワッフル カステラ
    フィナンシェ マドレーヌ ブラウニー スコーン スフレ どら焼 どら焼き どらやき たい焼 たい焼き 今川焼
    ガトーショコラ シフォン マカロン シュトーレン チュロス チュロ
    大福 まんじゅう 饅頭 団子 だんご 羊羹 ようかん 最中 もなか おはぎ 餅 もち スイートポテト cake
    cheesecake pie donut doughnut muffin waffle pancake
    brownie scone mochi

chocolate:
  category: snacks
  leadsName: true
  maxSitting: 90
  kcalPer100g: [330, 680]
  words: チョコレート チョコ ショコラ クランチ chocolate choco

biscuit:
  category: snacks
  leadsName: true
  maxSitting: 100
  kcalPer100g: [330, 620]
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
  helping: snackBowl
  kcalPer100g: [320, 640]
  words: ポテトチップス ポテトチップ チップス スナック ポップコーン かりんとう けんぴ chip crisp snack popcorn

riceCrackers:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 55
  helping: snackBowl
  isEatenByPiece: true
  kcalPer100g: [320, 640]
  words: せんべい 煎餅 せん あられ おかき 柿の種 柿ピー senbei

nuts:
  category: snacks
  packCounter: 袋
  maxSitting: 60
  helping: snackBowl
  words:
    ナッツ アーモンド ピーナッツ くるみ 落花生 レーズン プルーン ドライフルーツ さきいか するめ ジャーキー
    カルパス サラミ nut almond peanut jerky

gummy:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 110
  kcalPer100g: [200, 450]
  words: グミ gummy gummi gummies

candy:
  category: snacks
  leadsName: true
  packCounter: 袋
  maxSitting: 12
  kcalPer100g: [150, 520]
  words: キャンディ キャンデー 飴 あめ ガム タブレット ラムネ キャラメル マシュマロ candy gum

drink:
  category: drinks
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: glass
  words:
    茶 ティー コーヒー 珈琲 ラテ ラッテ オレ オーレ モカ カプチーノ エスプレッソ アメリカーノ マキアート
    フラペチーノ フラッペ ココア ジュース スムージー シェイク シェーク シェーキ ミルクティ ソーダ サイダー コーラ スカッシュ
    レモネード ジンジャーエール ウォーター 炭酸 スパークリング ドリンク 飲料 フロート 甘酒
    清涼飲料水 微糖 ネクター tea coffee latte mocha cappuccino espresso
    americano macchiato frappuccino brew juice smoothie
    shake soda cider cola coke lemonade water drink slush

water:
  category: drinks
  isDrunk: true
  counter: 本
  maxSitting: 680
  helping: glass
  maxPlainKcal: 5
  words: 天然水 炭酸水 ミネラルウォーター

beer:
  category: alcohol
  isDrunk: true
  counter: 缶
  maxSitting: 680
  helping: glass
  words: ビール 発泡酒 ラガー エール サワー チューハイ 酎ハイ ハイボール カクテル beer highball

liquor:
  category: alcohol
  isDrunk: true
  counter: 本
  maxSitting: 300
  words: 酒 焼酎 ワイン ウイスキー 吟醸 純米 梅酒 wine sake whisky

powder:
  category: other
  leadsName: true
  maxSitting: 60
  kcalPer100g: [320, 560]
  words: プロテイン ホエイ パウダー 粉末 青汁 スキムミルク whey powder

ingredient:
  category: other
  maxSitting: 0
  words: 粉 米 ミックス粉 ケーキミックス パン粉 もち麦 雑穀 マカロニ 乾麺 春雨 flour

sauce:
  category: seasonings
  maxSitting: 30
  helping: spoon
  isMeasuredOut: true
  words:
    ドレッシング マヨネーズ ケチャップ しょうゆ 醤油 ぽん酢 ポン酢 たれ タレ だれ オイル 油 酢 みりん
    お好みソース 中濃ソース ウスターソース とんかつソース 焼そばソース 焼きそばソース オイスターソース
    タルタルソース めんつゆ 白だし シロップ 料理酒 料理の清酒 料理のための清酒 dressing mayonnaise ketchup oil vinegar syrup

seasoning:
  category: seasonings
  maxSitting: 30
  words:
    ソース つゆ だし の素 みそ 味噌 ルウ ルー ふりかけ 茶漬け ジャム はちみつ 蜂蜜 練乳 バター マーガリン
    スプレッド ペースト シーズニング スパイス こしょう 砂糖 わさび からし マスタード 海苔 焼のり sauce
    miso jam honey butter spread paste seasoning mustard dip

pastaSauce:
  category: seasonings
  leadsName: true
  maxSitting: 160
  words: パスタソース スパゲッティソース
