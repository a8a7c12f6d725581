import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { PressableArea } from '../../components/controls/PressableArea';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { MAX_CONTENT_WIDTH } from '../../components/theme/tokens';
import { ACTION_TITLES } from '../../i18n/actionTitles';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { ASSIGN_GROUPS, type AssignOption } from './assignGroups';
import { useAssignAction } from './useAssignAction';
import { useWidgetOption } from './useWidgetOption';

/** In dp at a font scale of 1: the screen width that a column needs for the longest word of any title. */
const MIN_COLUMN_WIDTH = 180;

function useColumnCount(): number {
  const { width } = useSafeAreaSize();
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)));
}

export function AssignScreen({ navigation, route }: ScreenProps<'Assign'>): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const assignAction = useAssignAction(route.params);
  const widgetOption = useWidgetOption(route.params);
  const columnCount = useColumnCount();

  function selectOption(option: AssignOption): void {
    if (option.type === 'widget') {
      widgetOption.selectOption();
    } else if ('pickerRoute' in option) {
      navigation.navigate(option.pickerRoute, route.params);
    } else if (option.type === 'nowPlaying' && !permissions.isGranted('notificationAccess')) {
      navigation.navigate('MediaAccess', route.params);
    } else {
      void assignAction({ type: option.type });
    }
  }

  return (
    <SetupScreen title={t`Assign button`}>
      {ASSIGN_GROUPS.map(({ title, options }) => (
        <Section key={title.id} title={t(title)}>
          <View style={styles.options}>
            {options.map((option) => (
              <PressableArea
                key={option.type}
                onPress={() => selectOption(option)}
                style={[styles.option, { width: `${Math.floor(100 / columnCount)}%` }]}
              >
                {option.type === 'widget' && widgetOption.isLocked ? (
                  <RowContent icon={Lock} title={t(ACTION_TITLES.widget)} description={t`Needs Pro`} />
                ) : (
                  <RowContent icon={ACTION_ICONS[option.type]} title={t(ACTION_TITLES[option.type])} />
                )}
              </PressableArea>
            ))}
          </View>
        </Section>
      ))}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { justifyContent: 'center' },
});
