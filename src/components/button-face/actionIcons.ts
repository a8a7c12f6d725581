import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Speaker from 'lucide-react-native/icons/speaker';
import Square from 'lucide-react-native/icons/square';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { ActionType } from '../../features/buttons/ButtonAction';

/** Each action type's icon in the Assign sheet, which is also a button's default image. */
export const ACTION_ICONS: Record<ActionType, LucideIcon> = {
  app: LayoutGrid,
  appShortcut: ExternalLink,
  intentShortcut: ExternalLink,
  dial: Phone,
  destination: Navigation,
  widget: LayoutDashboard,
  speed: Gauge,
  direction: Compass,
  altitude: Mountain,
  time: Clock,
  date: Calendar,
  trip: Route,
  playPause: Play,
  stopPlayback: Square,
  nextTrack: SkipForward,
  previousTrack: SkipBack,
  nowPlaying: Music,
  volumeUp: Volume2,
  volumeDown: Volume1,
  mute: VolumeX,
  speaker: Speaker,
  voiceCommand: Mic,
  themeToggle: SunMoon,
  exit: LogOut,
};
