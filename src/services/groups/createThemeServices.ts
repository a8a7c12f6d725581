import {
  createAutomaticThemeService,
  type AutomaticThemeService,
} from '../../features/theme/createAutomaticThemeService';
import {
  createCoarsePositionService,
  type CoarsePositionService,
} from '../../features/theme/createCoarsePositionService';
import { createColorService, type ColorService } from '../../features/theme/createColorService';
import { createThemeService, type ThemeService } from '../../features/theme/createThemeService';

import type { CoreDependencies } from './createCoreServices';
import type { DrivingServices } from './createDrivingServices';

export interface ThemeServices {
  colors: ColorService;
  coarsePosition: CoarsePositionService;
  automaticTheme: AutomaticThemeService;
  theme: ThemeService;
}

export function createThemeServices(dependencies: CoreDependencies & DrivingServices): ThemeServices {
  const colors = createColorService(dependencies);
  const coarsePosition = createCoarsePositionService(dependencies);
  const automaticTheme = createAutomaticThemeService({ ...dependencies, coarsePosition });
  const theme = createThemeService({ ...dependencies, automaticTheme });

  return { colors, coarsePosition, automaticTheme, theme };
}
