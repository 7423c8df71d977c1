import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Cable from 'lucide-react-native/icons/cable';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Table2 from 'lucide-react-native/icons/table-2';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  home: House,
  practice: BookOpen,
  calculators: Calculator,
  progress: TrendingUp,
  references: LibraryBig,
  checklists: ClipboardCheck,
  settings: Settings,
  chart: Table2,
  plan: FileText,
  wind: Wind,
  pad: Layers,
  rope: Cable,
  signals: Hand,
  rigging: Link,
  mock: Timer,
  drill: Repeat,
  missed: RotateCcw,
  weakest: Target,
  bookmark: Bookmark,
  flag: Flag,
  overview: LayoutGrid,
  history: Clock,
  resume: Play,
  date: Calendar,
  share: Share2,
  remove: Trash2,
  add: Plus,
  less: Minus,
  lock: Lock,
  pro: BadgeCheck,
  back: ChevronLeft,
  forward: ChevronRight,
  expand: ChevronDown,
  close: X,
  tick: Check,
  info: Info,
  green: CircleCheck,
  yellow: TriangleAlert,
  red: OctagonX,
};

export type IconName = keyof typeof ICONS;
