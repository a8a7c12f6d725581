import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkRow } from '../../components/rows/LinkRow';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { LANGUAGES, type Language } from '../../features/settings/Settings';
import { chooseLocaleOptions } from '../../features/voice/recognition/speechLocales';
import { useServices } from '../../services/ServicesContext';
import { LANGUAGE_NAMES } from '../languageNames';

function OfflinePackRow({ language }: { language: Language }): ReactNode {
  const { t } = useLingui();
  const { speechSupport } = useServices();
  const isInstalled = useStore(speechSupport.store, (state) => chooseLocaleOptions(language, state).isOnDevice);
  const title = LANGUAGE_NAMES[language];

  if (isInstalled) {
    return <RowContent icon={Check} title={title} valueText={t`Installed`} />;
  }
  return (
    <LinkRow
      icon={Download}
      title={title}
      valueText={t`Get pack`}
      onPress={() => void speechSupport.downloadPack(language)}
    />
  );
}

export function OfflinePackSection(): ReactNode {
  const { t } = useLingui();
  const { speechSupport } = useServices();

  useEffect(() => {
    void speechSupport.refreshSupport();
  }, [speechSupport]);

  return (
    <Section
      title={t`Offline speech packs`}
      footnote={t`Without a pack, voice control needs the internet, and your phone’s speech service may upload what it hears.`}
    >
      {LANGUAGES.map((language) => (
        <OfflinePackRow key={language} language={language} />
      ))}
    </Section>
  );
}
