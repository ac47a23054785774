/**
 * Codes and MET values are taken unchanged from Herrmann et al. 2024, the 2024 Adult Compendium of
 * Physical Activities (pacompendium.com). The names and keywords are model-written.
 *
 * A name describes the row that it cites, with speeds rounded to km/h. Something that has no row of
 * its own, such as ラジオ体操, is only a keyword of the nearest activity.
 */

/** The keywords are kana readings and other words that find it, separated by spaces. */
type Row = readonly [code: string, met: number, ja: string, en: string, keywords: string];

const walking: readonly Row[] = [
  ['17190', 3.8, 'ウォーキング', 'Walking', '歩く あるく 徒歩 とほ 歩行 ほこう'],
  ['17160', 3.5, '散歩', 'Leisurely walk', 'さんぽ 散策 さんさく 歩く あるく stroll walking'],
  ['17270', 4.0, '徒歩通勤・通学', 'Walking to work or school', 'とほ つうきん つうがく commute'],
  ['17200', 4.8, '早歩き（6km/h）', 'Brisk walking (6 km/h)', 'はやあるき 速歩 ウォーキング fast'],
  ['17165', 3.0, '犬の散歩', 'Walking the dog', 'いぬ さんぽ ペット pet'],
  ['17152', 2.8, 'ゆっくり歩く（3.5km/h）', 'Slow walking (3.5 km/h)', 'あるく ウォーキング'],
  ['17131', 6.8, '階段を上る', 'Climbing stairs', 'かいだん のぼる あがる 登る upstairs'],
  ['17070', 3.5, '階段を下りる', 'Going down stairs', 'かいだん おりる 降りる downstairs'],
  ['17355', 3.8, 'ウォーキングマシン（5km/h）', 'Treadmill walking (5 km/h)', 'トレッドミル gym'],
  ['17034', 5.3, 'ゆるい坂を上る', 'Walking up a gentle hill', 'さか のぼる 坂道 uphill incline'],
  ['17100', 3.8, 'ベビーカーで散歩', 'Walking with a stroller', 'さんぽ 赤ちゃん baby pram buggy'],
  ['17302', 4.3, 'ノルディックウォーキング', 'Nordic walking', 'ポール ストック poles'],
];

const running: readonly Row[] = [
  ['12020', 7.5, 'ジョギング', 'Jogging', '走る はしる ジョグ ランニング running'],
  [
    '12150',
    8.0,
    'ランニング',
    'Running',
    '走る はしる ラン ランニングマシン run トレッドミル treadmill',
  ],
  ['12030', 8.5, 'ランニング（8km/h）', 'Running (8 km/h)', '走る はしる ジョギング jogging'],
  ['12050', 9.3, 'ランニング（10km/h）', 'Running (10 km/h)', '走る はしる キロ6分'],
  ['12080', 11.8, 'ランニング（12km/h）', 'Running (12 km/h)', '走る はしる キロ5分'],
  ['12115', 14.8, 'ランニング（15km/h）', 'Running (15 km/h)', '走る はしる キロ4分 fast'],
  ['12026', 3.3, 'スロージョギング（4〜6km/h）', 'Slow jogging (4–6 km/h)', '走る はしる ジョグ'],
  ['12010', 6.0, 'ウォーキングと短いジョギング', 'Walking with short jogs', 'みじかい jogging'],
  ['12200', 13.3, 'マラソン', 'Marathon', '走る はしる 大会 たいかい レース running race'],
  ['12025', 4.8, 'その場ジョギング', 'Jogging in place', 'そのば 駆け足 かけあし spot'],
  ['12140', 9.3, 'クロスカントリー走', 'Cross-country running', 'そう トレラン トレイル trail'],
  ['12170', 15.0, '階段ダッシュ', 'Running up stairs', 'かいだん 走る はしる sprint'],
];

const cycling: readonly Row[] = [
  ['01010', 4.0, '自転車（ゆっくり）', 'Easy cycling', 'じてんしゃ チャリ ママチャリ bike bicycle'],
  ['01011', 6.8, '自転車通勤', 'Cycling to work', 'じてんしゃ つうきん 通学 チャリ bike commute'],
  ['01088', 4.0, '電動自転車（アシスト強）', 'E-bike (high assist)', 'でんどう じてんしゃ きょう'],
  ['01014', 7.0, 'サイクリング', 'Cycling', '自転車 じてんしゃ チャリ クロスバイク bike bicycle'],
  ['01030', 8.0, '自転車（19〜22km/h）', 'Cycling (19–22 km/h)', 'じてんしゃ ロードバイク bike'],
  ['01040', 10.0, '自転車（23〜25km/h）', 'Cycling (23–25 km/h)', 'じてんしゃ ロードバイク bike'],
  ['01050', 12.0, '自転車（26〜30km/h）', 'Cycling (26–30 km/h)', 'じてんしゃ ロードバイク bike'],
  ['01200', 6.8, 'フィットネスバイク', 'Exercise bike', 'エアロバイク ジム stationary cycling gym'],
  ['01270', 9.0, 'スピンバイクのレッスン', 'Indoor cycling class', 'バイクエクササイズ spin bike'],
  ['01009', 8.5, 'マウンテンバイク', 'Mountain biking', '自転車 じてんしゃ mtb bike cycling'],
];

const training: readonly Row[] = [
  [
    '02054',
    3.5,
    '筋トレ（ウエイト）',
    'Weight training',
    '筋トレ きんとれ ダンベル マシン ウエイトトレーニング ベンチプレス レッグプレス チェストプレス ショルダープレス ラットプルダウン アームカール dumbbell gym weights lifting strength bench press curl',
  ],
  [
    '02056',
    3.0,
    '筋トレ（自重）',
    'Bodyweight training',
    '筋トレ きんとれ じじゅう スクワット ランジ 背筋 squats lunges',
  ],
  ['02101', 2.3, 'ストレッチ', 'Stretching', '柔軟 じゅうなん flexibility mobility'],
  ['02175', 2.3, 'ヨガ', 'Yoga', 'ヨーガ ハタヨガ hatha'],
  ['02030', 3.5, '体操', 'Calisthenics', 'たいそう ラジオ体操 らじおたいそう radio taiso exercise'],
  ['02060', 5.5, 'ジムで運動', 'Gym workout', 'うんどう フィットネス トレーニング fitness'],
  ['02064', 3.8, '自宅で運動', 'Home workout', 'じたく うんどう 宅トレ たくとれ エクササイズ'],
  ['02024', 2.8, '軽い腹筋・プランク', 'Light crunches or plank', 'かるい ふっきん 体幹 abs core'],
  [
    '02022',
    3.8,
    '腕立て伏せ・懸垂',
    'Push-ups or pull-ups',
    'うでたてふせ けんすい プッシュアップ チンニング 腹筋 sit-ups',
  ],
  ['02052', 5.0, 'バーベルスクワット', 'Barbell squats', '筋トレ きんとれ デッドリフト deadlift'],
  [
    '02050',
    6.0,
    '筋トレ（高重量）',
    'Heavy weightlifting',
    'きんとれ こうじゅうりょう ベンチプレス パワーリフティング bench powerlifting',
  ],
  ['02057', 6.5, 'きつい自重筋トレ', 'Intense bodyweight training', 'じじゅう きんとれ workout'],
  ['02105', 2.8, 'ピラティス', 'Pilates', '体幹 たいかん core'],
  ['02155', 3.0, 'ホットヨガ', 'Hot yoga', '溶岩ヨガ ようがんよが bikram'],
  ['02160', 4.0, 'パワーヨガ', 'Power yoga', 'アシュタンガ ashtanga'],
  ['02001', 5.5, 'ステップ運動（10cm）', 'Step aerobics (10 cm)', 'うんどう 踏み台昇降 ふみだい'],
  ['02068', 11.0, '縄跳び', 'Jump rope', 'なわとび skipping jumping'],
  ['02214', 11.0, 'HIIT（きつめ）', 'HIIT (vigorous)', 'ヒット タバタ バーピー tabata burpees'],
  ['02035', 5.0, 'サーキットトレーニング', 'Circuit training', '筋トレ きんとれ ジム gym'],
  ['02048', 5.0, 'クロストレーナー', 'Elliptical trainer', 'エリプティカル ジム cross gym'],
  ['02071', 5.0, 'ローイングマシン', 'Rowing machine', 'ボート エルゴ ジム rower erg gym'],
  ['22240', 4.0, 'フィットネスゲーム', 'Fitness video game', 'リングフィット ring fit exergame'],
  ['15700', 6.3, 'トランポリン', 'Trampoline', 'ジャンプ jumping bouncing'],
];

const sports: readonly Row[] = [
  ['15255', 4.5, 'ゴルフ', 'Golf', 'ラウンド コース round course'],
  ['15270', 3.5, 'ゴルフの打ちっぱなし', 'Golf driving range', 'うちっぱなし 練習 practice'],
  ['15675', 6.8, 'テニス', 'Tennis', 'ソフトテニス 硬式 こうしき 軟式 なんしき racket'],
  ['15660', 4.0, '卓球', 'Table tennis', 'たっきゅう ピンポン ping pong'],
  ['15030', 5.5, 'バドミントン', 'Badminton', 'バトミントン シャトル shuttle racket'],
  ['15620', 5.0, '野球・ソフトボール', 'Baseball or softball', 'やきゅう 草野球 くさやきゅう'],
  ['15235', 2.5, 'キャッチボール', 'Playing catch', '野球 やきゅう baseball'],
  ['15610', 7.0, 'サッカー', 'Soccer', 'フットボール football'],
  ['15605', 9.5, 'サッカー（試合）', 'Soccer (match)', 'しあい football game competitive'],
  ['15195', 7.8, 'フットサル', 'Futsal', 'サッカー soccer football five-a-side'],
  ['15055', 7.5, 'バスケットボール', 'Basketball', 'ミニバス hoops'],
  ['15710', 4.0, 'バレーボール', 'Volleyball', 'ママさんバレー ソフトバレー'],
  ['15711', 6.0, 'バレーボール（試合）', 'Volleyball (match)', 'しあい game competitive'],
  ['15092', 3.8, 'ボウリング', 'Bowling', 'ボーリング tenpin'],
  ['15534', 8.8, 'ボルダリング', 'Bouldering', 'クライミング rock climbing'],
  ['15110', 5.8, 'ボクシング（サンドバッグ）', 'Boxing (punching bag)', 'ボクササイズ boxercise'],
  ['15457', 7.3, 'キックボクシング', 'Kickboxing', '格闘技 かくとうぎ ムエタイ muay thai'],
  ['15670', 3.3, '太極拳・気功', 'Tai chi or qigong', 'たいきょくけん きこう taichi'],
  ['15444', 6.5, '剣道（基本稽古）', 'Kendo (basic practice)', 'けんどう きほん けいこ 武道'],
  ['15433', 11.3, '柔道', 'Judo', 'じゅうどう 武道 ぶどう 格闘技 かくとうぎ martial arts'],
  ['15430', 10.3, '空手・柔術', 'Karate or jujitsu', 'からて じゅうじゅつ テコンドー taekwondo'],
  ['15425', 5.3, '武道（ゆっくり稽古）', 'Martial arts (slow)', 'ぶどう けいこ 合気道 aikido'],
  ['15010', 4.3, 'アーチェリー', 'Archery', '弓道 きゅうどう ゆみ kyudo bow'],
  ['15160', 3.3, 'クロッケー', 'Croquet', 'ゲートボール グラウンドゴルフ gateball'],
  ['15560', 8.3, 'ラグビー（試合）', 'Rugby (match)', 'しあい game competitive'],
  ['15330', 8.0, 'ハンドボール', 'Handball', '送球 そうきゅう team'],
  ['15652', 7.3, 'スカッシュ', 'Squash', 'ラケット racket'],
  ['15300', 3.8, '器械体操', 'Gymnastics', 'きかいたいそう 鉄棒 てつぼう マット運動'],
  ['15180', 2.5, 'ダーツ', 'Darts', 'ソフトダーツ dartboard'],
  ['15080', 2.5, 'ビリヤード', 'Billiards', '玉突き たまつき pool snooker'],
];

const water: readonly Row[] = [
  [
    '18310',
    6.0,
    '水泳（のんびり）',
    'Leisurely swimming',
    'すいえい 泳ぐ およぐ スイミング スイム プール pool swim',
  ],
  ['18368', 4.8, '水中ウォーキング', 'Water walking', 'すいちゅう 歩く あるく プール pool aqua'],
  [
    '18240',
    5.8,
    'クロール（ゆっくり）',
    'Slow freestyle swimming',
    '水泳 すいえい スイミング crawl laps',
  ],
  [
    '18230',
    9.8,
    'クロール（速め）',
    'Fast freestyle swimming',
    'はやめ 水泳 すいえい スイミング crawl laps',
  ],
  [
    '18265',
    5.3,
    '平泳ぎ（ゆっくり）',
    'Easy breaststroke',
    'ひらおよぎ 水泳 すいえい スイミング swimming',
  ],
  [
    '18255',
    4.8,
    '背泳ぎ（ゆっくり）',
    'Easy backstroke',
    'せおよぎ 水泳 すいえい スイミング swimming',
  ],
  ['18270', 13.8, 'バタフライ', 'Butterfly stroke', '水泳 すいえい スイミング swimming'],
  ['18355', 5.5, 'アクアビクス', 'Water aerobics', '水中運動 すいちゅううんどう プール pool aqua'],
  ['18300', 6.0, '海や川で泳ぐ', 'Sea or river swimming', 'うみ かわ およぐ 海水浴 ocean beach'],
  ['18220', 3.0, 'サーフィン', 'Surfing', '波乗り なみのり ボディボード bodyboard'],
  ['18210', 5.0, 'シュノーケリング', 'Snorkeling', 'スノーケリング シュノーケル snorkelling'],
  ['18200', 7.0, 'スキューバダイビング', 'Scuba diving', '潜水 せんすい 海 うみ dive'],
  ['18224', 6.5, 'SUP（サップ）', 'Stand-up paddleboarding', 'スタンドアップパドルボード'],
  ['18100', 5.0, 'カヤック', 'Kayaking', 'カヌー canoeing paddling'],
];

const outdoors: readonly Row[] = [
  ['17082', 5.3, 'ハイキング', 'Hiking', '山歩き やまあるき 里山 さとやま hike trail'],
  ['17012', 7.8, 'トレッキング（荷物あり）', 'Hiking with a pack', 'にもつ 登山 とざん 山登り'],
  ['04001', 3.5, '釣り', 'Fishing', 'つり 魚 さかな フィッシング angling'],
  ['04050', 6.0, '渓流釣り（川の中）', 'Stream fishing in waders', 'けいりゅうづり つり かわ なか'],
  ['19160', 6.3, 'スキー（滑走中）', 'Downhill skiing (active time)', 'かっそうちゅう ゲレンデ'],
  ['19201', 7.5, 'スノーボード', 'Snowboarding', 'スノボ ゲレンデ 雪 ゆき'],
  ['19030', 7.0, 'アイススケート', 'Ice skating', 'リンク skate rink'],
  ['15580', 5.0, 'スケートボード', 'Skateboarding', 'スケボー skating'],
  ['15370', 5.5, '乗馬', 'Horse riding', 'じょうば うま horseback equestrian'],
  ['17085', 2.5, 'バードウォッチング', 'Birdwatching', '野鳥観察 やちょうかんさつ とり birding'],
  ['19190', 5.3, 'スノーシュー', 'Snowshoeing', 'かんじき 雪 ゆき'],
  ['19090', 8.5, 'クロスカントリースキー', 'Cross-country skiing', 'クロカン 雪 ゆき nordic xc'],
];

const dance: readonly Row[] = [
  ['02000', 7.3, 'エアロビクス', 'Aerobics', 'エアロビック ダンス dance dancing'],
  ['02310', 6.5, 'ズンバのレッスン', 'Zumba class', 'ダンス フィットネス dance dancing fitness'],
  ['03078', 4.5, 'ジャズダンス', 'Jazz dance', 'ヒップホップ 踊る おどる hip hop k-pop dancing'],
  ['03025', 4.5, 'フラダンス・民族舞踊', 'Hula or cultural dance', 'みんぞくぶよう ベリー belly'],
  ['03042', 6.0, '社交ダンス', 'Ballroom dance', 'しゃこう ワルツ waltz social dancing'],
  ['03010', 5.0, 'バレエのレッスン', 'Ballet class', 'モダンダンス modern dance dancing'],
  ['03033', 5.0, 'フォークダンス', 'Folk dance', '盆踊り ぼんおどり よさこい bon odori dancing'],
  ['03090', 4.8, 'サルサ', 'Salsa', 'ラテン ペアダンス latin dance dancing'],
  ['03075', 8.5, 'フラメンコ', 'Flamenco', 'ダンス 踊る おどる dance dancing'],
];

const daily: readonly Row[] = [
  ['05026', 3.3, '家事全般', 'Housework', 'かじ ぜんぱん chores household'],
  ['05030', 3.3, '掃除', 'Cleaning the house', 'そうじ 清掃 せいそう 家事 かじ chores'],
  ['05050', 2.0, '料理', 'Cooking', 'りょうり 炊事 すいじ 自炊 じすい 家事 かじ kitchen chores'],
  ['05060', 3.3, '食料品の買い物', 'Grocery shopping', 'しょくりょうひん かいもの スーパー'],
  ['05090', 2.3, '洗濯物を干す・たたむ', 'Hanging or folding laundry', 'せんたくもの ほす washing'],
  ['05041', 2.0, '皿洗い', 'Washing dishes', 'さらあらい 食器 しょっき 洗い物 あらいもの chores'],
  ['05043', 3.0, '掃除機をかける', 'Vacuuming', 'そうじき 家事 かじ cleaning hoover chores'],
  ['05130', 3.5, '風呂掃除・床磨き', 'Scrubbing bath or floor', 'ふろそうじ ゆかみがき 雑巾がけ'],
  ['05040', 2.5, '片付け・ゴミ出し', 'Tidying up', 'かたづけ ごみだし 整理 せいり trash cleaning'],
  ['05175', 3.5, '子どもと動いて遊ぶ', 'Active play with children', 'こども うごいて あそぶ 子供'],
  ['05184', 2.5, '赤ちゃんの世話', 'Caring for a baby', 'あかちゃん せわ 育児 いくじ childcare'],
  ['05181', 3.0, '幼児を抱っこして歩く', 'Carrying a toddler', 'ようじ だっこ あるく 子供 child'],
  ['11600', 1.8, '軽い立ち仕事', 'Light standing work', 'かるい たちしごと 接客 レジ バイト job'],
  ['11476', 4.5, '力仕事', 'Manual labor', 'ちからしごと 肉体労働 にくたいろうどう work job'],
  ['05200', 3.0, '介護（入浴・着替え）', 'Hands-on elder care', 'かいご にゅうよく きがえ 介助'],
  ['08245', 3.8, '庭仕事', 'Gardening', 'にわしごと ガーデニング 園芸 えんげい 家庭菜園 yard'],
  ['08240', 4.5, '草むしり', 'Weeding', 'くさむしり 草取り くさとり 除草 じょそう gardening'],
  ['11146', 4.8, '農作業', 'Farm work', 'のうさぎょう 畑仕事 はたけしごと 収穫 farming harvest'],
  ['19252', 5.3, '雪かき', 'Shoveling snow', 'ゆきかき 除雪 じょせつ shovelling'],
  ['05020', 3.5, '洗車・大掃除', 'Car wash or deep cleaning', 'せんしゃ おおそうじ くるま washing'],
  ['05120', 5.8, '家具や荷物を運ぶ', 'Moving furniture or boxes', 'かぐ にもつ はこぶ 引っ越し'],
  ['06040', 3.0, '日曜大工', 'Woodworking', 'にちようだいく 木工 もっこう diy carpentry'],
];

const ROWS = {
  walking,
  running,
  cycling,
  training,
  sports,
  water,
  outdoors,
  dance,
  daily,
};

export type ActivityCategory = keyof typeof ROWS;
export const ACTIVITY_CATEGORIES = Object.keys(ROWS) as readonly ActivityCategory[];

/** In the order of the categories, and within each the most common first. */
export const BUILT_IN_ACTIVITIES = ACTIVITY_CATEGORIES.flatMap((category) =>
  ROWS[category].map(([code, met, ja, en, keywords]) => ({
    code,
    met,
    category,
    name: { ja, en },
    keywords: keywords.split(' '),
  })),
);
