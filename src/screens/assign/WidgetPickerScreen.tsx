import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { AppIcon } from '../../components/button-face/AppIcon';
import { SearchScreen } from '../../components/search/SearchScreen';
import type { WidgetProvider } from '../../platform/WidgetHost';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

export function WidgetPickerScreen({ navigation, route }: ScreenProps<'WidgetPicker'>): ReactNode {
  const { t } = useLingui();
  const { widgets } = useServices();
  const [items, setItems] = useState<(WidgetProvider & { description: string })[] | null>(null);
  // A second tap would start a second configuration.
  const isAssigning = useRef(false);

  useEffect(() => {
    void widgets
      .listProviders()
      .then((providers) => setItems(providers.map((provider) => ({ ...provider, description: provider.appName }))));
  }, [widgets]);

  async function selectProvider(provider: WidgetProvider): Promise<void> {
    if (isAssigning.current) {
      return;
    }
    isAssigning.current = true;
    const isAssigned = await widgets.assignWidget(route.params, provider);
    isAssigning.current = false;
    if (isAssigned) {
      navigation.popTo('Dock');
    }
  }

  return (
    <SearchScreen
      searchLabel={t`Search widgets`}
      items={items}
      emptyMessage={t`None of your apps offers a widget.`}
      getKey={(provider) => provider.componentName}
      renderIcon={(provider, size) => <AppIcon packageName={provider.packageName} size={size} />}
      onSelect={(provider) => void selectProvider(provider)}
    />
  );
}
