import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gauge from 'lucide-react-native/icons/gauge';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';

import { useServices } from '../../../services/ServicesContext';
import { useStackNavigation } from '../../useStackNavigation';

interface MenuItem {
  icon: LucideIcon;
  label: string;
  onSelect: () => void;
}

export function useMenuItems(): MenuItem[] {
  const { t } = useLingui();
  const { buttonActions, voice } = useServices();
  const navigation = useStackNavigation();

  return [
    { icon: Gauge, label: t`Cockpit`, onSelect: () => navigation.navigate('Cockpit', { displayType: 'speed' }) },
    { icon: Mic, label: t`Voice control`, onSelect: () => void voice.startListening() },
    { icon: CircleQuestionMark, label: t`Voice help`, onSelect: () => navigation.navigate('VoiceHelp') },
    { icon: Settings, label: t`Settings`, onSelect: () => navigation.navigate('Settings') },
    { icon: LogOut, label: t`Exit`, onSelect: () => void buttonActions.exitApp() },
  ];
}
