import Candy from 'lucide-react-native/icons/candy';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Dessert from 'lucide-react-native/icons/dessert';
import Flower from 'lucide-react-native/icons/flower';
import Grape from 'lucide-react-native/icons/grape';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Waves from 'lucide-react-native/icons/waves-horizontal';

export const EMBLEMS = {
  sakura: Flower,
  ramune: CupSoda,
  fuji: Grape,
  ichigo: Candy,
  ajisai: Umbrella,
  ujikintoki: IceCreamBowl,
  aizome: Waves,
  yuki: Snowflake,
  yozakura: MoonStar,
  tsukimi: Rabbit,
  hanabi: Sparkles,
  kurogoma: Dessert,
};
