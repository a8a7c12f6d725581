import { useLingui } from '@lingui/react/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Files from 'lucide-react-native/icons/files';
import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { OfflinePackSection } from './OfflinePackSection';

export function VoiceHelpScreen({ navigation }: ScreenProps<'VoiceHelp'>): ReactNode {
  const { t } = useLingui();
  const { voice } = useServices();

  function startListening(): void {
    navigation.popTo('Dock');
    void voice.startListening();
  }

  return (
    <SetupScreen title={t`Voice help`}>
      <Section
        title={t`Swipe down on the Dock, then say`}
        footnote={t`Say one command at a time, in English or German. In another app, only “home”, “finished” and the labels of media and volume buttons work.`}
      >
        <RowContent
          icon={Hash}
          title={t`“three”, “button three”`}
          description={t`Presses the button with that number`}
        />
        <RowContent icon={Tag} title={t`“Maps”, “open Maps”`} description={t`Presses the button with that label`} />
        <RowContent icon={ArrowLeftRight} title={t`“right”, “left”`} description={t`Shows the next or previous page`} />
        <RowContent icon={Files} title={t`“page two”`} description={t`Shows that page`} />
        <RowContent icon={House} title={t`“home”`} description={t`Returns from another app or the Cockpit`} />
        <RowContent icon={PhoneOff} title={t`“cancel”`} description={t`Stops a call before it is dialled`} />
        <RowContent icon={MicOff} title={t`“finished”`} description={t`Stops listening, as does a swipe up`} />
      </Section>
      <TextButton label={t`Start listening`} onPress={startListening} />
      <OfflinePackSection />
    </SetupScreen>
  );
}
