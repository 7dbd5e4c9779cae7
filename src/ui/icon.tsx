import { createElement, type ReactElement } from 'react';
import { View } from 'react-native';
// One import an icon: the package's index would put the whole set into the app.
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { AirplaneIcon } from 'phosphor-react-native/src/icons/Airplane';
import { ArrowFatLeftIcon } from 'phosphor-react-native/src/icons/ArrowFatLeft';
import { ArrowFatRightIcon } from 'phosphor-react-native/src/icons/ArrowFatRight';
import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { BatteryChargingIcon } from 'phosphor-react-native/src/icons/BatteryCharging';
import { BatteryLowIcon } from 'phosphor-react-native/src/icons/BatteryLow';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckFatIcon } from 'phosphor-react-native/src/icons/CheckFat';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { LockOpenIcon } from 'phosphor-react-native/src/icons/LockOpen';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SirenIcon } from 'phosphor-react-native/src/icons/Siren';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useDirection } from './direction';

// Behind a function, an icon's drawing is loaded only when it is first shown.
const icons = {
  addressBook: () => AddressBookIcon,
  airplane: () => AirplaneIcon,
  arrowFatLeft: () => ArrowFatLeftIcon,
  arrowFatRight: () => ArrowFatRightIcon,
  arrowsOutCardinal: () => ArrowsOutCardinalIcon,
  backspace: () => BackspaceIcon,
  batteryCharging: () => BatteryChargingIcon,
  batteryLow: () => BatteryLowIcon,
  camera: () => CameraIcon,
  caretLeft: () => CaretLeftIcon,
  caretRight: () => CaretRightIcon,
  checkCircle: () => CheckCircleIcon,
  checkFat: () => CheckFatIcon,
  clock: () => ClockIcon,
  deviceMobile: () => DeviceMobileIcon,
  fileArrowDown: () => FileArrowDownIcon,
  folderOpen: () => FolderOpenIcon,
  gear: () => GearIcon,
  globe: () => GlobeIcon,
  house: () => HouseIcon,
  image: () => ImageIcon,
  info: () => InfoIcon,
  key: () => KeyIcon,
  lock: () => LockIcon,
  lockOpen: () => LockOpenIcon,
  microphone: () => MicrophoneIcon,
  minusCircle: () => MinusCircleIcon,
  pencilSimple: () => PencilSimpleIcon,
  phone: () => PhoneIcon,
  plusCircle: () => PlusCircleIcon,
  qrCode: () => QrCodeIcon,
  scan: () => ScanIcon,
  shareNetwork: () => ShareNetworkIcon,
  shieldCheck: () => ShieldCheckIcon,
  siren: () => SirenIcon,
  speakerHigh: () => SpeakerHighIcon,
  speakerSlash: () => SpeakerSlashIcon,
  stopCircle: () => StopCircleIcon,
  translate: () => TranslateIcon,
  trash: () => TrashIcon,
  user: () => UserIcon,
  users: () => UsersIcon,
  warning: () => WarningIcon,
  wifiSlash: () => WifiSlashIcon,
  xCircle: () => XCircleIcon,
} satisfies Record<string, () => unknown>;

export type IconName = keyof typeof icons;

const POINTING_ICONS: IconName[] = [
  'arrowFatLeft',
  'arrowFatRight',
  'caretLeft',
  'caretRight',
  'speakerHigh',
];

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Always stands beside a word, so screen readers skip it. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  const mirrored = useDirection() === 'rtl' && POINTING_ICONS.includes(name);
  return (
    <View aria-hidden>
      {createElement(icons[name](), { weight: 'fill', color, size, mirrored })}
    </View>
  );
}
