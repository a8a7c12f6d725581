import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookHeadphones from 'lucide-react-native/icons/book-headphones';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Caravan from 'lucide-react-native/icons/caravan';
import Cctv from 'lucide-react-native/icons/cctv';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListMusic from 'lucide-react-native/icons/list-music';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Music from 'lucide-react-native/icons/music';
import Navigation from 'lucide-react-native/icons/navigation';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Play from 'lucide-react-native/icons/play';
import Podcast from 'lucide-react-native/icons/podcast';
import Power from 'lucide-react-native/icons/power';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import School from 'lucide-react-native/icons/school';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';
import Voicemail from 'lucide-react-native/icons/voicemail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconName } from '../../features/buttons/IconName';

/** `title` is the icon's accessibility name. */
export const BUILT_IN_ICONS: Record<IconName, { Icon: LucideIcon; title: MessageDescriptor }> = {
  navigation: { Icon: Navigation, title: msg`Navigation` },
  map: { Icon: MapIcon, title: msg`Map` },
  'map-pin': { Icon: MapPin, title: msg`Map pin` },
  route: { Icon: Route, title: msg`Route` },
  compass: { Icon: Compass, title: msg`Compass` },
  signpost: { Icon: Signpost, title: msg`Signpost` },
  'traffic-cone': { Icon: TrafficCone, title: msg`Roadworks` },
  'triangle-alert': { Icon: TriangleAlert, title: msg`Warning` },
  cctv: { Icon: Cctv, title: msg`Traffic camera` },
  flag: { Icon: Flag, title: msg`Flag` },
  car: { Icon: Car, title: msg`Car` },
  'car-taxi-front': { Icon: CarTaxiFront, title: msg`Taxi` },
  truck: { Icon: Truck, title: msg`Lorry` },
  bus: { Icon: Bus, title: msg`Bus` },
  caravan: { Icon: Caravan, title: msg`Caravan` },
  motorbike: { Icon: Motorbike, title: msg`Motorbike` },
  fuel: { Icon: Fuel, title: msg`Fuel` },
  'ev-charger': { Icon: EvCharger, title: msg`Charging station` },
  'square-parking': { Icon: SquareParking, title: msg`Parking` },
  wrench: { Icon: Wrench, title: msg`Workshop` },
  droplets: { Icon: Droplets, title: msg`Car wash` },
  gauge: { Icon: Gauge, title: msg`Speedometer` },
  'key-round': { Icon: KeyRound, title: msg`Key` },
  warehouse: { Icon: Warehouse, title: msg`Garage` },
  house: { Icon: House, title: msg`House` },
  briefcase: { Icon: Briefcase, title: msg`Work` },
  school: { Icon: School, title: msg`School` },
  hospital: { Icon: Hospital, title: msg`Hospital` },
  'shopping-cart': { Icon: ShoppingCart, title: msg`Shopping` },
  utensils: { Icon: Utensils, title: msg`Restaurant` },
  coffee: { Icon: Coffee, title: msg`Coffee` },
  bed: { Icon: Bed, title: msg`Hotel` },
  toilet: { Icon: Toilet, title: msg`Toilet` },
  dumbbell: { Icon: Dumbbell, title: msg`Gym` },
  plane: { Icon: Plane, title: msg`Airport` },
  'train-front': { Icon: TrainFront, title: msg`Railway station` },
  ship: { Icon: Ship, title: msg`Ferry` },
  tent: { Icon: Tent, title: msg`Campsite` },
  music: { Icon: Music, title: msg`Music` },
  'list-music': { Icon: ListMusic, title: msg`Playlist` },
  radio: { Icon: Radio, title: msg`Radio` },
  podcast: { Icon: Podcast, title: msg`Podcast` },
  'book-headphones': { Icon: BookHeadphones, title: msg`Audiobook` },
  newspaper: { Icon: Newspaper, title: msg`News` },
  play: { Icon: Play, title: msg`Play` },
  pause: { Icon: Pause, title: msg`Pause` },
  'skip-back': { Icon: SkipBack, title: msg`Skip back` },
  'skip-forward': { Icon: SkipForward, title: msg`Skip forward` },
  'volume-2': { Icon: Volume2, title: msg`Sound on` },
  'volume-x': { Icon: VolumeX, title: msg`Sound off` },
  phone: { Icon: Phone, title: msg`Phone` },
  voicemail: { Icon: Voicemail, title: msg`Voicemail` },
  'message-circle': { Icon: MessageCircle, title: msg`Message` },
  mail: { Icon: Mail, title: msg`Email` },
  mic: { Icon: Mic, title: msg`Microphone` },
  user: { Icon: User, title: msg`Person` },
  users: { Icon: Users, title: msg`Family` },
  heart: { Icon: Heart, title: msg`Heart` },
  star: { Icon: Star, title: msg`Star` },
  siren: { Icon: Siren, title: msg`Emergency` },
  'cloud-sun': { Icon: CloudSun, title: msg`Weather` },
  snowflake: { Icon: Snowflake, title: msg`Snow` },
  sun: { Icon: Sun, title: msg`Sun` },
  moon: { Icon: Moon, title: msg`Moon` },
  video: { Icon: Video, title: msg`Dashcam` },
  calendar: { Icon: Calendar, title: msg`Calendar` },
  clock: { Icon: Clock, title: msg`Clock` },
  'credit-card': { Icon: CreditCard, title: msg`Payment` },
  bluetooth: { Icon: Bluetooth, title: msg`Bluetooth` },
  wifi: { Icon: Wifi, title: msg`Wi-Fi` },
  settings: { Icon: Settings, title: msg`Gear` },
  power: { Icon: Power, title: msg`Power switch` },
};
