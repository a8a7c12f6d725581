import { createAdService, type AdService } from '../../features/ads/createAdService';
import { createProService, type ProService } from '../../features/billing/createProService';
import { createWidgetService, type WidgetService } from '../../features/widgets/createWidgetService';

import type { CoreDependencies } from './createCoreServices';
import type { DockModeServices } from './createDockModeServices';
import type { DrivingServices } from './createDrivingServices';

export interface ProServices {
  pro: ProService;
  ads: AdService;
  widgets: WidgetService;
}

export function createProServices(dependencies: CoreDependencies & DockModeServices & DrivingServices): ProServices {
  const pro = createProService(dependencies);
  const ads = createAdService({ ...dependencies, pro });
  const widgets = createWidgetService({ ...dependencies, pro });

  return { pro, ads, widgets };
}
