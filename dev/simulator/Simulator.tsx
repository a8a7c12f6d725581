import './simulator.css';

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { CallControls } from './CallControls';
import { DeviceControls } from './DeviceControls';
import { DockControls } from './DockControls';
import { DriveControls } from './DriveControls';
import { FileControls } from './FileControls';
import { GalleryControls } from './GalleryControls';
import { LightControls } from './LightControls';
import { LocationControls } from './LocationControls';
import { MediaControls } from './MediaControls';
import { OtherApp } from './OtherApp';
import { PermissionControls } from './PermissionControls';
import { PlaceControls } from './PlaceControls';
import { StoreControls } from './StoreControls';
import { VoiceControls } from './VoiceControls';
import { WidgetControls } from './WidgetControls';

/** With `?panel=off` the app fills the window, for browser tests and screenshots. */
const IS_PANEL_HIDDEN = new URLSearchParams(location.search).get('panel') === 'off';

export function Simulator({ platform, children }: PropsWithChildren<{ platform: FakePlatform }>): ReactNode {
  const [isRotated, setIsRotated] = useState(false);
  const orientation = useStore(platform.appWindow.store, (state) => state.orientation);
  const isLandscape = orientation === 'auto' ? isRotated : ['landscape', 'reverseLandscape'].includes(orientation);
  const screenContent = (
    <>
      {children}
      <OtherApp platform={platform} />
    </>
  );

  if (IS_PANEL_HIDDEN) {
    return <div className="phone full-window">{screenContent}</div>;
  }

  return (
    <div className="simulator">
      <div className={isLandscape ? 'phone landscape' : 'phone'}>{screenContent}</div>
      <aside className="panel" aria-label="Simulator">
        <DeviceControls platform={platform} onRotate={() => setIsRotated(!isRotated)} />
        <LocationControls platform={platform} />
        <DriveControls platform={platform} />
        <PlaceControls platform={platform} />
        <DockControls platform={platform} />
        <CallControls platform={platform} />
        <GalleryControls platform={platform} />
        <FileControls platform={platform} />
        <MediaControls platform={platform} />
        <VoiceControls platform={platform} />
        <LightControls platform={platform} />
        <StoreControls platform={platform} />
        <WidgetControls platform={platform} />
        <PermissionControls platform={platform} />
      </aside>
    </div>
  );
}
