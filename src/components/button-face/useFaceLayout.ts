import { useWindowDimensions } from 'react-native';

import { calculateSlotFrames, type Size } from '../../features/buttons/gridLayout';
import { useSetting } from '../../services/useSetting';
import { useGridSize } from '../layout/useGridSize';

import { calculateFaceLayout, type FaceLayout } from './faceLayout';

export function useFaceLayout(label: string, tileSize: Size, isStacked = false): FaceLayout {
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const [imageScale] = useSetting('imageScale');
  const { fontScale } = useWindowDimensions();
  const [smallestTileSize = tileSize] = calculateSlotFrames(buttonsPerPage, useGridSize());
  return calculateFaceLayout({ tileSize, smallestTileSize, label, buttonsPerPage, imageScale, fontScale, isStacked });
}
