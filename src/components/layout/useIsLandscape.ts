import { useSafeAreaSize } from './useSafeAreaSize';

export function useIsLandscape(): boolean {
  const { width, height } = useSafeAreaSize();
  return width > height;
}
