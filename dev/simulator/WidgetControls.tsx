import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';

export function WidgetControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { store } = platform.widgetHost;
  const { bindings, isAlwaysAllowed, acceptsBinding, completesConfiguration } = useStore(store);

  function invalidateWidgetIds(): void {
    store.setState({ bindings: {} });
    location.reload();
  }

  return (
    <details>
      <summary>Widgets</summary>
      <Checkbox
        label="Binding is always allowed"
        isChecked={isAlwaysAllowed}
        onChange={(isChecked) => store.setState({ isAlwaysAllowed: isChecked })}
      />
      <Checkbox
        label="User accepts the bind dialog"
        isChecked={acceptsBinding}
        onChange={(isChecked) => store.setState({ acceptsBinding: isChecked })}
      />
      <Checkbox
        label="User completes the configuration"
        isChecked={completesConfiguration}
        onChange={(isChecked) => store.setState({ completesConfiguration: isChecked })}
      />
      <p>Allocated ids: {Object.keys(bindings).join(', ') || 'none'}</p>
      <button onClick={invalidateWidgetIds}>Invalidate ids and restart</button>
    </details>
  );
}
