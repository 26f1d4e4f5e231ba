import Activity from 'lucide-react-native/icons/activity';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Terminal from 'lucide-react-native/icons/terminal';

export const SECTION_ICONS = {
  Keys: KeyRound,
  Cli: Terminal,
  PubSub: Radio,
  Queues: ListTodo,
  Bulk: Layers,
  Transfer: ArrowRightLeft,
  Analysis: ChartPie,
  Server: Activity,
  Changes: History,
  Settings,
};
