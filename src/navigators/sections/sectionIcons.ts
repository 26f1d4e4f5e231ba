import Activity from 'lucide-react-native/icons/activity';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Terminal from 'lucide-react-native/icons/terminal';
import type { IconComponent } from '../../components/ui';
import type { SectionName } from '../../routes';

export const SECTION_ICONS: Record<SectionName, IconComponent> = {
  Connections: Database,
  Keys: KeyRound,
  Cli: Terminal,
  PubSub: Radio,
  Queues: ListTodo,
  Bulk: Layers,
  Transfer: ArrowRightLeft,
  Analysis: ChartPie,
  Server: Activity,
  Settings,
};
