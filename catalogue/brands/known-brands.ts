import type { CatalogueBrand } from '../catalogue-food';

/** Other spellings are readings, nicknames and formal names. No two brands may share one. */
type Row = readonly [ja: string, en: string, ...spellings: string[]];

export const KNOWN_BRANDS: Record<CatalogueBrand['kind'], readonly Row[]> = {
  store: [
    [
      'セブン-イレブン',
      '7-Eleven',
      'セブン',
      'セブイレ',
      'セブンプレミアム',
      'Seven Eleven',
      '7-11',
      '711',
    ],
    ['ファミリーマート', 'FamilyMart', 'ファミマ', 'ファミマル', 'Family Mart', 'Famima'],
    ['ローソン', 'Lawson', 'ナチュラルローソン'],
    ['ミニストップ', 'Ministop', 'ミニスト', 'Mini Stop'],
    ['デイリーヤマザキ', 'Daily Yamazaki'],
    ['セイコーマート', 'Seicomart', 'セコマ'],
    ['業務スーパー', 'Gyomu Super', 'ぎょうむすーぱー', '業スー', 'ぎょうすー'],
    ['トップバリュ', 'Topvalu', 'イオン', 'Aeon'],
    ['無印良品', 'Muji', 'むじるしりょうひん', '無印', 'むじるし'],
    ['成城石井', 'Seijo Ishii', 'せいじょういしい'],
  ],

  chain: [
    // Burgers, chicken and sandwiches
    ['マクドナルド', "McDonald's", 'マック', 'マクド', 'McD', 'Maccas', "Mickey D's"],
    ['モスバーガー', 'MOS Burger', 'モス', 'MOS'],
    ['バーガーキング', 'Burger King', 'バーキン', 'BK'],
    ['フレッシュネスバーガー', 'Freshness Burger', 'フレッシュネス'],
    ['ロッテリア', 'Lotteria'],
    ['ケンタッキー', 'KFC', 'ケンタ', 'ケンチキ', 'ケンタッキーフライドチキン', 'Kentucky'],
    ['サブウェイ', 'Subway'],
    ['ウェンディーズ', "Wendy's"],
    ['シェイクシャック', 'Shake Shack'],
    ['チックフィレイ', 'Chick-fil-A', 'CFA'],
    ['タコベル', 'Taco Bell'],
    ['パンダエクスプレス', 'Panda Express'],

    // Rice bowls, set meals and bento
    ['吉野家', 'Yoshinoya', 'よしのや', '吉野屋', '吉牛', 'よしぎゅう'],
    ['すき家', 'Sukiya', 'すきや', 'すき屋'],
    ['松屋', 'Matsuya', 'まつや'],
    ['松のや', 'Matsunoya', 'まつのや', '松乃家'],
    ['なか卯', 'Nakau', 'なかう'],
    ['天丼てんや', 'Tenya', 'てんや', 'てんどんてんや'],
    [
      'CoCo壱番屋',
      'CoCo Ichibanya',
      'ココイチ',
      'ここいちばんや',
      'ココ壱番屋',
      'ココ壱',
      'CoCo壱',
      'CoCoichi',
    ],
    ['大戸屋', 'Ootoya', 'おおとや', 'Otoya'],
    ['やよい軒', 'Yayoiken', 'やよいけん', 'Yayoi'],
    ['ほっともっと', 'Hotto Motto', 'ほもべん'],
    ['オリジン弁当', 'Origin Bento', 'おりじんべんとう', 'オリジン', 'キッチンオリジン'],
    ['大阪大学生協', 'Osaka University Co-op', 'おおさかだいがくせいきょう', '阪大生協', '学食'],

    // Noodles
    ['丸亀製麺', 'Marugame Seimen', 'まるがめせいめん', '丸亀', 'まるがめ', 'Marugame'],
    ['はなまるうどん', 'Hanamaru Udon', 'はなまる', 'Hanamaru'],
    ['一風堂', 'Ippudo', 'いっぷうどう'],
    ['リンガーハット', 'Ringer Hut', 'リンガー'],

    // Sushi
    ['スシロー', 'Sushiro'],
    ['くら寿司', 'Kura Sushi', 'くらずし', 'くらすし', 'Kura'],
    ['はま寿司', 'Hama Sushi', 'はまずし', 'はますし', 'Hamazushi'],
    ['かっぱ寿司', 'Kappa Sushi', 'かっぱずし', 'かっぱすし'],

    // Family restaurants and izakaya
    ['サイゼリヤ', 'Saizeriya', 'サイゼ', 'サイゼリア'],
    ['ガスト', 'Gusto'],
    ['デニーズ', "Denny's"],
    ['ココス', "Coco's"],
    ['ジョイフル', 'Joyfull'],
    ['ロイヤルホスト', 'Royal Host', 'ロイホ'],
    ['びっくりドンキー', 'Bikkuri Donkey', 'びくドン'],
    ['ジョリーパスタ', 'Jolly Pasta', 'ジョリパ'],
    ['オリーブの丘', 'Olive no Oka', 'おりーぶのおか'],
    ['とんでん', 'Tonden'],
    ['いきなりステーキ', 'Ikinari Steak', 'いきステ'],
    ['鳥貴族', 'Torikizoku', 'とりきぞく', 'トリキ'],

    // Cafés and sweets
    ['スターバックス', 'Starbucks', 'スタバ', 'スターバックスコーヒー', 'Sbux'],
    ['ドトール', 'Doutor', 'ドトールコーヒー'],
    ['タリーズコーヒー', "Tully's Coffee", 'タリーズ', "Tully's"],
    ['コメダ珈琲店', "Komeda's Coffee", 'コメダ', 'コメダ珈琲', 'こめだこーひーてん', 'Komeda'],
    ['デイリークイーン', 'Dairy Queen', 'DQ'],
    ['ミスタードーナツ', 'Mister Donut', 'ミスド', 'Misdo'],
    [
      'サーティワン',
      'Baskin-Robbins',
      'サーティワンアイスクリーム',
      'バスキンロビンス',
      '31アイス',
    ],
  ],

  maker: [
    // Dairy and sweets
    ['明治', 'Meiji', 'めいじ'],
    ['森永', 'Morinaga', 'もりなが', '森永製菓', '森永乳業'],
    ['雪印メグミルク', 'Megmilk Snow Brand', 'ゆきじるしめぐみるく', '雪印', 'ゆきじるし'],
    ['ヤクルト', 'Yakult'],
    ['グリコ', 'Glico', '江崎グリコ', 'Ezaki Glico'],
    ['ロッテ', 'Lotte'],
    ['ブルボン', 'Bourbon'],
    ['不二家', 'Fujiya', 'ふじや'],
    ['カルビー', 'Calbee'],
    ['湖池屋', 'Koikeya', 'こいけや'],
    ['亀田製菓', 'Kameda Seika', 'かめだせいか', 'Kameda'],
    ['ハーゲンダッツ', 'Häagen-Dazs'],
    ['ネスレ', 'Nestlé', 'ネスレ日本'],

    // Bread, noodles and groceries
    ['ヤマザキ', 'Yamazaki', '山崎製パン', 'ヤマザキパン'],
    ['パスコ', 'Pasco', '敷島製パン'],
    ['フジパン', 'Fujipan'],
    ['日清食品', 'Nissin', 'にっしんしょくひん', '日清', 'にっしん'],
    ['マルちゃん', 'Maruchan', '東洋水産'],
    ['味の素', 'Ajinomoto', 'あじのもと'],
    ['キユーピー', 'Kewpie', 'キューピー'],
    ['キッコーマン', 'Kikkoman'],
    ['カゴメ', 'Kagome'],
    ['ミツカン', 'Mizkan'],
    ['ハウス食品', 'House Foods', 'はうすしょくひん'],
    ['エスビー食品', 'S&B', 'エスビー'],
    ['永谷園', 'Nagatanien', 'ながたにえん'],
    ['ニチレイ', 'Nichirei'],
    ['ニッスイ', 'Nissui'],
    ['日本ハム', 'Nipponham', 'ニッポンハム', 'にほんはむ'],
    ['伊藤ハム', 'Itoham', 'いとうはむ'],

    // Drinks
    ['サントリー', 'Suntory'],
    ['キリン', 'Kirin'],
    ['アサヒ', 'Asahi', 'アサヒ飲料'],
    ['伊藤園', 'Ito En', 'いとうえん'],
    ['コカ・コーラ', 'Coca-Cola'],
    ['大塚製薬', 'Otsuka', 'おおつかせいやく'],
  ],
};
