import { useWindowDimensions } from 'react-native';

import type { Size } from '../../features/buttons/gridLayout';
import { useSetting } from '../../services/useSetting';

import { calculateFaceLayout, type FaceLayout } from './faceLayout';

export function useFaceLayout(label: string, tileSize: Size, isStacked = false): FaceLayout {
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const [imageScale] = useSetting('imageScale');
  const { fontScale } = useWindowDimensions();
  return calculateFaceLayout({ tileSize, label, buttonsPerPage, imageScale, fontScale, isStacked });
}
