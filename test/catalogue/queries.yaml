# Model-labelled queries that the own list alone can answer. Each has a pattern for how the first
# result's name ends, brackets aside. Without one, the name ends with the query itself.

Everyday words:
  カレー: カレー(ライス)?
  うどん:
  そば: '[^き]?そば'
  パスタ: パスタ|スパゲ.*
  サラダ:
  パン: 食パン|^パン
  サンドイッチ: サンド(イッチ)?
  ヨーグルト:
  チーズ:
  牛肉: 牛.*肉|牛.*
  豚肉: 豚.*
  鶏肉: 鶏.*肉
  鮭: 鮭|鮭の塩焼き
  さんま: さんま(の塩焼き)?
  まぐろ: まぐろ.*
  いか: ^いか(の刺身)?
  えび:
  ねぎ:
  なす:
  キャベツ:
  豆腐:
  納豆:
  餅: 餅|もち
  ビール:
  ワイン:
  お茶: 茶
  ジュース:
  ケーキ:
  クッキー:
  せんべい:
  ドーナツ:
  ゼリー:
  天ぷら: 天ぷら.*
  焼き鳥: 焼き鳥.*
  焼肉: 焼き?肉.*
  鍋:
  すき焼き:
  しゃぶしゃぶ:
  ステーキ:
  弁当:
  餃子:
  漬物: 漬.*
  スープ:
  味噌汁: (みそ|味噌)汁
  唐揚げ:
  煮物:
  炒め物: 炒め物?
  フライ:
  ドリア:
  リゾット:
  パエリア:
  タコス:
  冷やし中華:
  つけ麺:
  天丼:
  うな重:
  雑炊:
  お粥: 粥|[かが]ゆ
  酢の物:
  おひたし: おひたし|お浸し
  きんぴら: きんぴら.*
  大福:
  団子: 団子|だんご
  パフェ:
  クレープ:
  ナッツ:
  ソーセージ: ソーセージ|ウインナー
  ささみ:
  レバー:
  ひき肉:
  オムライス:
  ハヤシライス:
  中華丼:
  ロコモコ: ロコモコ丼?
  タコライス:
  いなり寿司:
  巻き寿司: 巻き?(寿司)?
  焼きおにぎり:
  卵かけご飯: 卵かけご.*
  きつねうどん:
  焼きうどん:
  皿うどん:
  油そば:
  ビーフン:
  冷麺:
  明太子パスタ: 明太.*
  もんじゃ: もんじゃ.*
  肉まん:
  カレーパン:
  ベーグル:
  フランスパン:
  ナン:
  豚キムチ: 豚キムチ.*
  レバニラ: レバニラ.*
  麻婆茄子: 麻婆(茄子|なす)
  かに玉:
  ミートボール: ミートボール|肉団子
  ローストビーフ:
  ポトフ:
  もつ煮: もつ煮.*
  キムチ鍋:
  湯豆腐:
  かき揚げ:
  カキフライ:
  ししゃも:
  ほっけ: ほっけ.*
  うなぎ: うなぎ.*
  たこ: ^たこ(の刺身)?
  いくら:
  あさり:
  ひじき: ひじきの煮物
  春雨サラダ:
  コールスロー: コールスロー.*
  浅漬け:
  豚汁:
  お吸い物: 吸い?物|すまし汁
  コーンスープ:
  だし巻き卵:
  温泉卵:
  レタス:
  ピーマン:
  かぼちゃ:
  さつまいも:
  とうもろこし:
  オクラ:
  えのき: えのき.*
  いちご:
  キウイ: キウイ.*
  メロン:
  アーモンド:
  豆乳:
  紅茶:
  ほうじ茶:
  サイダー:
  レモンサワー:
  おはぎ:
  わらび餅:
  ワッフル:
  グミ:
  ガム:
  ポップコーン:
  柿の種:
  ソフトクリーム:
  はちみつ:
  マーガリン:
  果物: .*フルーツ.*|りんご|バナナ|みかん
  野菜: .*野菜.*
  定食: 定食
  丼: 丼

Kana:
  とりのからあげ: 鶏の唐揚げ
  にくじゃが: 肉じゃが
  まーぼーどうふ: 麻婆豆腐
  ちゃわんむし: 茶碗蒸し
  さばのみそに: さばの(味噌|みそ)煮
  ひややっこ: 冷奴
  おこのみやき: お好み焼き
  ぶたじる: 豚汁
  たきこみごはん: 炊き込みご(飯|はん)
  なまはるまき: 生春巻き
  あげだしどうふ: 揚げ(出|だ)し豆腐
  ぶりだいこん: ぶり大根
  かくに: 角煮
  てんしんはん: 天津飯
  むぎちゃ: 麦茶
  にほんしゅ: 日本酒
  とうにゅう: 豆乳
  えだまめ: 枝豆
  めんたいこ: 明太子
  かいせんどん: 海鮮丼
  やきざかな: 焼き魚|塩焼き|焼き鮭
  だいがくいも: 大学(芋|いも)
  すいぎょうざ: 水餃子
  おんやさい: 温野菜.*
  ぎゅうたん: 牛タン.*
  なまびーる: ビール
  かきごおり: かき氷
  てっかまき: 鉄火巻き?
  ぎゅうどん: ^牛丼
  ちゅうかどん: 中華丼
  みそらーめん: ^味噌ラーメン
  たんたんめん: 担々麺
  にくうどん: 肉うどん
  てんぷらそば: 天ぷらそば
  やきとり: 焼き鳥.*
  てばさき: 手羽先.*
  ちきんなんばん: チキン南蛮
  ぶりのてりやき: ぶりの照り焼き
  やきざけ: 焼き鮭
  にざかな: 煮魚|煮付け
  よせなべ: 寄せ鍋
  きりぼしだいこん: 切り?干し?大根.*
  しらあえ: 白和え
  うめぼし: 梅干し
  にくだんご: 肉団子|ミートボール
  はんじゅくたまご: 半熟卵|ゆで卵
  もめんどうふ: 木綿豆腐
  きぬどうふ: 絹ごし豆腐
  げんまい: 玄米.*
  だいふく: 大福
  みずようかん: 水ようかん
  まっちゃらて: 抹茶ラテ
  あかわいん: 赤ワイン
  あまざけ: 甘酒
  やきいも: 焼き(芋|いも)
  なまはむ: 生ハム
  ながねぎ: 長ねぎ
  みずな: 水菜
  くろまめ: 黒豆.*
  ぎゅうすじ: 牛すじ.*

Other spellings:
  竹の子ご飯: たけのこごはん
  から揚げ: 唐揚げ
  鳥の唐揚: 鶏の唐揚げ
  サンドウィッチ: サンド(イッチ)?
  カフェオーレ: カフェオレ
  シューマイ: シュ[ウー]マイ|焼売|しゅうまい
  ギョーザ: 餃子
  炒飯: チャーハン
  鯖の味噌煮: さばの(味噌|みそ)煮
  鯵フライ: (あじ|アジ)フライ
  茄子: ^なす
  胡瓜: ^きゅうり
  南瓜: ^かぼちゃ
  林檎: ^りんご
  苺: ^いちご
  饂飩: うどん
  御握り: おにぎり
  豚カツ: とんかつ
  ヴァニラアイス: アイス.*
  キーウィ: キウイ.*
  ブロッコリ: ブロッコリー
  マーボー豆腐: 麻婆豆腐
  烏龍茶: (ウーロン|烏龍)茶
  バームクーヘン: バウムクーヘン
  ドーナッツ: ドーナツ
  ピッツァ: ピザ
  カルボナラ: カルボナーラ
  稲荷寿司: いなり.*
  牡蠣フライ: (カキ|かき)フライ
  焼ソバ: 焼きそば
  ティラミスー: ティラミス
  鰤の照焼: ぶりの照り焼き
  蛸焼き: たこ焼き
  スムージ: スムージー
  ミネストロネ: ミネストローネ
  カフェラッテ: カフェラテ
  鮪: まぐろ.*
  鯖: さば.*
  蟹: '[かが]に'
  玉葱: 玉ねぎ|たまねぎ
  ｵﾑﾗｲｽ: オムライス
  ﾖｰｸﾞﾙﾄ: ヨーグルト
  ＢＬＴサンド: BLTサンド.*
  ｳｨﾝﾅｰ: ウインナー.*
  とんカツ: とんかつ
  ヘレカツ: ヒレ(カツ|かつ)
  海老チリ: エビチリ
  海老天: えびの天ぷら
  蟹クリームコロッケ: (カニ|かに)クリームコロッケ
  鰻丼: うな丼
  鰺の開き: あじの開き
  柳葉魚: ししゃも
  鱈子: たらこ
  薩摩芋: さつまいも
  馬鈴薯: じゃがいも
  筍: たけのこ
  韮: にら|ニラ
  葡萄: ^ぶどう
  檸檬: レモン
  蕎麦: そば
  笊蕎麦: ざるそば
  拉麺: ラーメン
  焼き餃子: 餃子
  焼売: シュウマイ|焼売
  回鍋肉: 回鍋肉|ホイコーロー
  ユーリンチー: 油淋鶏|ユーリンチー
  バンバンジ: 棒棒鶏|バンバンジー
  蒲鉾: かまぼこ
  竹輪: ちくわ
  沢庵: たくあん
  金平牛蒡: きんぴらごぼう
  饅頭: まんじゅう
  御萩: おはぎ
  餡蜜: あんみつ
  シュウクリーム: シュークリーム
  パンケーキ: (パン|ホット)ケーキ
  フレンチフライ: フライドポテト
  プチトマト: ミニトマト
  ベイコン: ベーコン
  マヨネイズ: マヨネーズ
  カマンベール: カマンベール.*
  モツァレラ: モッツァレラ.*
  クロアッサン: クロワッサン
  バケット: フランスパン|バゲット
  ジンジャエール: ジンジャーエール
  ナシゴーレン: ナシゴレン
  サムゲタン: サムゲタン|参鶏湯
  ペペロンチーニ: ペペロンチーノ
  ボロネーズ: ボロネーゼ|ミートソース.*

Half-typed:
  オムラ: オムライス
  カルボ: カルボナーラ
  ブロッコ: ブロッコリー
  ヨーグ: ヨーグルト
  みそし: (みそ|味噌)汁
  クロワ: クロワッサン
  ぎゅうに: 牛乳|牛.*
  ペペロン: ペペロンチーノ
  サンドイ: サンド(イッチ)?
  ハンバー: ハンバー(グ|ガー)
  麻婆: 麻婆豆腐
  たこや: たこ焼き
  グレープフ: グレープフルーツ
  ミネスト: ミネストローネ
  メロンパ: メロンパン
  フレンチト: フレンチトースト
  おこの: お好み焼き
  なっと: 納豆
  ローストビ: ローストビーフ
  アスパ: アスパラ.*
  親子: 親子丼
  からあ: 唐揚げ
  ハンバーグカ: ハンバーグカレー
  ビーフシ: ビーフシチュー
  チキンナ: チキン(ナゲット|南蛮)
  エビフ: エビフライ
  クリームコ: クリームコロッケ
  オートミ: オートミール
  グラノ: グラノーラ
  プロテ: プロテイン
  ミルクテ: ミルクティー
  カプチ: カプチーノ
  ティラ: ティラミス
  カステ: カステラ
  パイナ: パイナップル
  ブルーベ: ブルーベリー
  とうもろ: とうもろこし
  きんぴ: きんぴら.*
  ちゃんぽ: ちゃんぽん
  茶碗む: 茶碗蒸し
  肉じゃ: 肉じゃが
  サラダチ: サラダチキン
  ゴーヤチ: ゴーヤチャンプルー
  スポーツド: スポーツドリンク

Several words:
  カレー チキン: チキンカレー.*
  うどん きつね: きつねうどん
  おにぎり 梅: 梅.*おにぎり
  おにぎりツナマヨ: ツナマヨ.*
  ラーメン 豚骨: (豚骨|とんこつ)ラーメン
  パスタ たらこ: たらこ.*
  味噌汁 あさり: あさりの.*汁
  塩焼き さば: さばの塩焼き
  ヨーグルト 無糖: ヨーグルト
  鶏むね 皮なし: 鶏むね肉
  天ぷら えび: えび.*|海老天.*
  コーヒー ブラック: コーヒー
  手作りハンバーグ: ハンバーグ
  コンビニ おにぎり: おにぎり
  バナナ1本: ^バナナ
  ご飯 大盛り: ^ごはん

English:
  rice:
  egg:
  eggs: egg
  milk:
  coffee:
  chicken: chicken.*
  chicken breast: chicken breast.*
  salmon:
  bread:
  cheese:
  yogurt:
  orange:
  strawberries: strawberr(y|ies)
  pizza:
  salad:
  french fries:
  fried rice:
  fried chicken:
  ramen:
  sushi: sushi.*
  miso soup:
  curry: curry.*
  dumplings: dumplings?|gyoza
  oatmeal:
  peanut butter:
  potato chips:
  orange juice:
  green tea:
  beer:
  red wine:
  donut: do(ugh)?nut
  cookies: cookies?
  cheesecake:
  lasagna:
  tacos: tacos?
  burrito:
  caesar salad:
  scrambled eggs: scrambled eggs?
  omelette: omelet(te)?
  spaghetti: spaghetti.*
  mac and cheese: mac(aroni)? (and|&) cheese
  almonds: almonds?
  sweet potato:
  shrimp:
  tuna: tuna.*
  bagel:
  apple pie:
  chicken wings: chicken wings?
  pork chop:
  hummus:
  brocoli: ^broccoli
  chiken breast: chicken breast.*
  avacado: ^avocado
  karaage: fried chicken.*|karaage
  onigiri: rice ball|onigiri
  gyudon: beef bowl
  nikujaga: nikujaga|.*potato.*
  blueb: blueberr(y|ies)
  coke: cola|coke
  water:
  apples: apple
  pear:
  kiwi: kiwi.*
  grapefruit:
  raisins:
  lettuce:
  cabbage:
  onion:
  eggplant:
  pumpkin: pumpkin|kabocha.*
  asparagus:
  seaweed: seaweed|nori
  kimchi:
  mackerel:
  eel:
  squid:
  crab:
  clams: clams?
  meatballs: meatballs?
  roast beef:
  chicken nuggets:
  teriyaki chicken: teriyaki chicken|chicken teriyaki
  cheeseburger:
  beef stew:
  rice ball:
  instant noodles: instant.*|cup.*
  yakisoba: yakisoba|fried noodles
  okonomiyaki: okonomiyaki.*
  croissant:
  white bread:
  tuna sandwich:
  potato salad:
  coleslaw:
  cream cheese:
  greek yogurt:
  mayonnaise:
  olive oil:
  soy sauce:
  pudding:
  brownie:
  cake:
  peanuts:
  black coffee:
  espresso:
  hot chocolate: hot chocolate|cocoa
  lemonade:
  apple juice:
  oolong tea:
  wine:
  whiskey: whiske?y
  sake:
  sandwhich: sandwich
  spagetti: spaghetti.*|pasta
  tomatoe: ^tomato
  tonkatsu: pork cutlet|tonkatsu
  oyakodon: chicken and egg.*|oyakodon

Product names that divide into other words:
  じゃがりこ: ポテト.*
  ハイチュウ: ソフトキャンディ
  チキンラーメン: インスタントラーメン

Products that a plain food stands in for:
  プリッツ: ^プレッツェル
  ポッキー: チョコがけプレッツェル
  キットカット: ウエハースチョコ
  カントリーマ: チョコチップクッキー
  R-1: 飲むヨーグルト
  じゃがりこサラダ: ポテトスティック
  爽 バニラ: ラクトアイス
  明治 オレオ ミニ袋: ココアサンドクッキー
  カロリーメイド: 栄養調整バー

Home dishes that the list lacks:
  なすとピーマンの味噌炒め: なすの味噌炒め
  キャベツとツナのパスタ: ツナの和風パスタ
  きゅうりとトマトのサラダ: トマトサラダ
  じゃがいもとウインナーの炒め物: ウインナー炒め
  紫キャベツのマリネ: マリネ
  バター付きトースト: バタートースト
  納豆卵かけご飯: 卵かけごはん
  日清焼そば: 焼きそば
  柿の葉茶: 茶
  なすの甘辛炒め: なすの味噌炒め
  もやしとにらのいためもの: もやし炒め
  さばのカレー焼き: さばの塩焼き
  さわらの塩焼き: ^さわら
  鮭の唐揚げ: 鮭フライ
  豚ニラ炒め: 豚肉と.*炒め物?
  しらす入り卵焼き: 卵焼き
  なすひき肉炒め: なすの味噌炒め
  鶏ささみの梅しそ焼き: ささみ
  鶏むね肉の味噌焼き: 鶏むね肉.*
  牛すじと大根の煮込み: 牛すじ煮込み
  きのこベーコンソテー: きのこのソテー
  たらと春菊の鍋: たらちり鍋
  まいたけご飯: きのこごはん
  蒸しかぶ: ^かぶ
  チェリーパイ: パイ

Chains without a sheet:
  山岡家: 家系ラーメン
  ゴンチャ: タピオカミルクティー
  ピザーラ テリヤキ: 照り焼きチキンピザ

Asides:
  家のカレー: カレーライス
  カットパイン: パイナップル
  ボイルエビ: ^えび
  薄切りハム: ロースハム
  プレーンベーグル: ベーグル
  ハンバーグランチ: ハンバーグ定食
  コンビニのサンドイッチ: サンドイッチ
  唐揚げ定食 ご飯少なめ: 唐揚げ定食

Slips:
  おにぎろ: おにぎり
  みそしつ: みそ汁
  とおふ: 豆腐
  ミニッツ: オレンジジュース
  おのこみやき: お好み焼き
  ぶろっこるー: ブロッコリー
  tyahan: チャーハン
  mabodofu: 麻婆豆腐

English products and slang:
  oreo: Chocolate sandwich cookie
  kit kat: Chocolate wafer bar
  matcha kitkat: Chocolate wafer bar
  waffles: ^Waffle
  oj: Orange juice
  pb toast: Peanut butter toast
  evoo: Olive oil

English with words to spare:
  pepperoni pizza slice: Pepperoni pizza
  glass of red wine: Red wine
  oatmeal with banana: Oatmeal
  tuna and corn salad: (Tuna|Corn) salad.*
  pancakes and maple syrup: ^Pancakes?
  pizza and diet coke: pizza
  tofu and seaweed soup: soup.*
  big bowl of ramen: ramen
  iced hojicha latte: Hojicha latte
  roasted broccoli: ^Broccoli

English slips:
  vhicken breast: Chicken breast
  ceasar salad: Caesar salad
  brocolli: Broccoli
  macoroni: Macaroni
  peperoni piza: Pepperoni pizza
