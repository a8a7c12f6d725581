import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gauge from 'lucide-react-native/icons/gauge';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';

import { useIsDockModeActive } from '../../../components/state/useIsDockModeActive';
import { useServices } from '../../../services/ServicesContext';
import { useStackNavigation } from '../../useStackNavigation';

interface MenuItem {
  icon: LucideIcon;
  label: string;
  onSelect: () => void;
}

export function useMenuItems(): MenuItem[] {
  const { t } = useLingui();
  const { buttonActions, dockMode, voice } = useServices();
  const navigation = useStackNavigation();
  const isDockModeActive = useIsDockModeActive();

  return [
    isDockModeActive
      ? { icon: CarFront, label: t`Stop dock mode`, onSelect: () => dockMode.endDockMode('manualStop') }
      : { icon: CarFront, label: t`Start dock mode`, onSelect: dockMode.startDockMode },
    { icon: Gauge, label: t`Cockpit`, onSelect: () => navigation.navigate('Cockpit', { displayType: 'speed' }) },
    { icon: Mic, label: t`Voice control`, onSelect: () => void voice.startListening() },
    { icon: CircleQuestionMark, label: t`Voice help`, onSelect: () => navigation.navigate('VoiceHelp') },
    { icon: Settings, label: t`Settings`, onSelect: () => navigation.navigate('Settings') },
    { icon: LogOut, label: t`Exit`, onSelect: () => void buttonActions.exitApp() },
  ];
}
