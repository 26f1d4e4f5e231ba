import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Severity } from '../lib/findings/Finding';
import type { ColorName } from '../theme';
import type { IconComponent } from './ui';

export interface StatusStyle {
  icon: IconComponent;
  color: ColorName;
}

export const SEVERITY_STYLES: Record<Severity, StatusStyle> = {
  critical: { icon: OctagonAlert, color: 'dangerText' },
  warning: { icon: TriangleAlert, color: 'accentText' },
  notice: { icon: Info, color: 'secondaryText' },
};
