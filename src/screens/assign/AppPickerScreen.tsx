import type { ReactNode } from 'react';

import { AppSearchScreen } from '../../components/search/AppSearchScreen';
import type { ScreenProps } from '../routes';

import { useAssignAction } from './useAssignAction';

export function AppPickerScreen({ route }: ScreenProps<'AppPicker'>): ReactNode {
  const assignAction = useAssignAction(route.params);
  return (
    <AppSearchScreen onSelect={({ name, packageName }) => void assignAction({ type: 'app', name, packageName })} />
  );
}
