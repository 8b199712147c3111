import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import QrCode from 'lucide-react-native/icons/qr-code';
import Shapes from 'lucide-react-native/icons/shapes';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';
import type { IconType } from '../../../../common/ui';
import type { ElementKind } from '../../services/elementWords';

export const ELEMENT_ICONS: Record<ElementKind, IconType> = {
  text: Type,
  image: Image,
  photo: Camera,
  logo: Stamp,
  shape: Shapes,
  qr: QrCode,
};
