import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import Delete from 'lucide-react-native/icons/delete';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Table2 from 'lucide-react-native/icons/table-2';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Triangle from 'lucide-react-native/icons/triangle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { BathroomScale } from './bathroom-scale';
import { useTheme } from './theme/theme-context';
import type { ColorRole } from './theme/themes';

// Imported one by one, because Metro would bundle every icon of the package's index.
const ICONS = {
  add: Plus,
  alert: Bell,
  alertOff: BellOff,
  back: ArrowLeft,
  backspace: Delete,
  backup: Archive,
  barChart: ChartColumn,
  barcode: ScanBarcode,
  calendar: CalendarDays,
  camera: Camera,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  delete: Trash2,
  dish: CookingPot,
  down: ChevronDown,
  edit: Pencil,
  exercise: Footprints,
  export: Share,
  face: ScanFace,
  favourite: Star,
  fingerprint: FingerprintPattern,
  food: Utensils,
  goal: Target,
  graphs: ChartNoAxesCombined,
  groups: Tags,
  import: FileInput,
  incomplete: CircleDashed,
  lineChart: ChartLine,
  lock: Lock,
  meal: Bookmark,
  memo: NotebookPen,
  more: Ellipsis,
  move: CalendarArrowUp,
  next: ChevronRight,
  online: Globe,
  over: Triangle,
  photo: Image,
  pieChart: ChartPie,
  premium: Sparkles,
  previous: ChevronLeft,
  quickAdd: Zap,
  repeat: Repeat,
  restore: ArchiveRestore,
  search: Search,
  settings: Settings,
  sources: BookOpen,
  store: Store,
  subtract: Minus,
  table: Table2,
  theme: Palette,
  torch: Flashlight,
  trend: TrendingDown,
  undo: Undo2,
  warning: CircleAlert,
  weight: BathroomScale,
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
