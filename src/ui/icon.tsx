import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Triangle from 'lucide-react-native/icons/triangle';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import { useTheme } from './theme/theme-context';
import type { ColorRole } from './theme/themes';

// Imported one by one, because Metro would bundle every icon of the package's index.
const ICONS = {
  add: Plus,
  back: ArrowLeft,
  calendar: CalendarDays,
  check: Check,
  clock: Clock,
  close: X,
  delete: Trash2,
  down: ChevronDown,
  edit: Pencil,
  exercise: Footprints,
  food: Utensils,
  goal: Target,
  groups: Tags,
  incomplete: CircleDashed,
  next: ChevronRight,
  over: Triangle,
  previous: ChevronLeft,
  search: Search,
  settings: Settings,
  sources: BookOpen,
  subtract: Minus,
  weight: Weight,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', filled }: IconProps) {
  const Glyph = ICONS[name];
  const ink = useTheme().colors[color];

  return (
    <Glyph aria-hidden size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={2.2} />
  );
}
