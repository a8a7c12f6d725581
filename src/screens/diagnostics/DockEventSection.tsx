import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTimestampText } from '../../components/displays/useTimestampText';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { DockLogEntry } from '../../features/dock-mode/createDockEventLog';
import { useServices } from '../../services/ServicesContext';

const CAUSE_TEXTS: Record<DockLogEntry['cause'], MessageDescriptor> = {
  power: msg`Power connected`,
  powerLoss: msg`Power disconnected`,
  bluetooth: msg`Bluetooth device connected`,
  bluetoothLoss: msg`Bluetooth device disconnected`,
  magnet: msg`Magnet detected`,
  magnetLoss: msg`Magnet removed`,
  appStart: msg`App opened`,
  manualStart: msg`Started manually`,
  manualStop: msg`Stopped manually`,
  exit: msg`Exit pressed`,
  triggerTimeout: msg`No trigger for 15 seconds`,
  powerTimeout: msg`No power for 15 seconds`,
  screenTimeout: msg`Screen off for 10 minutes`,
  restartTimeout: msg`No trigger after an app restart`,
  openFailure: msg`Car Dock could not open by itself`,
};

const OUTCOME_TEXTS: Record<DockLogEntry['outcome'], MessageDescriptor> = {
  started: msg`Dock mode started`,
  continued: msg`Dock mode stayed on`,
  ignored: msg`Ignored, because you had stopped dock mode`,
  ending: msg`15 seconds until dock mode ends`,
  ended: msg`Dock mode ended`,
  notified: msg`A notification was shown instead`,
  notNotified: msg`Notifications are not allowed either`,
};

function DockEventRow({ cause, outcome, timestampMs }: DockLogEntry): ReactNode {
  const { t } = useLingui();
  const timestampText = useTimestampText(timestampMs);

  return (
    <View accessible role="listitem">
      <RowContent title={t(CAUSE_TEXTS[cause])} description={`${t(OUTCOME_TEXTS[outcome])}\n${timestampText}`} />
    </View>
  );
}

export function DockEventSection(): ReactNode {
  const { t } = useLingui();
  const entries = useStore(useServices().dockEvents.store);

  return (
    <Section title={t`Recent events`}>
      {entries.length === 0 && (
        <RowContent
          title={t`No events yet`}
          description={t`Switch on a trigger under “Start with”, then dock the phone.`}
        />
      )}
      <View role="list">
        {entries.map((entry) => (
          <DockEventRow key={entry.id} {...entry} />
        ))}
      </View>
    </Section>
  );
}
