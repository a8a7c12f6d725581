import { widgetHostModule, type ProviderInfo } from '../../modules/car-dock/src/WidgetHostModule';
import type { WidgetHost, WidgetProvider } from '../platform/WidgetHost';

function convertProviderInfo(info: ProviderInfo): WidgetProvider {
  const { componentName, packageName, name, appName, minWidthDp, minHeightDp, hasConfiguration } = info;
  return {
    componentName,
    packageName,
    name: name.trim() || appName,
    appName,
    minSize: { width: minWidthDp, height: minHeightDp },
    hasConfiguration,
  };
}

export function createAndroidWidgetHost(): WidgetHost {
  return {
    async listProviders() {
      const infos = await widgetHostModule.listProviders();
      return infos.filter((info) => !info.isHiddenFromPicker).map(convertProviderInfo);
    },

    async findProvider(componentName) {
      const info = await widgetHostModule.findProvider(componentName);
      return info && convertProviderInfo(info);
    },

    listWidgetIds: () => widgetHostModule.listWidgetIds(),
    getBoundComponentName: (widgetId) => widgetHostModule.getBoundComponentName(widgetId),
    allocateWidgetId: () => widgetHostModule.allocateWidgetId(),
    deleteWidgetId: (widgetId) => widgetHostModule.deleteWidgetId(widgetId),
    bindIfAllowed: (widgetId, componentName) => widgetHostModule.bindIfAllowed(widgetId, componentName),
    requestBinding: (widgetId, componentName) => widgetHostModule.requestBinding(widgetId, componentName),
    configureWidget: (widgetId) => widgetHostModule.configureWidget(widgetId),
    setListening: (isListening) => widgetHostModule.setListening(isListening),
  };
}
