import './simulator.css';

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { CallControls } from './CallControls';
import { DeviceControls } from './DeviceControls';
import { DockControls } from './DockControls';
import { DriveControls } from './DriveControls';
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

/** In a smaller window the app takes the window's size and orientation, and the panel starts collapsed. */
const MIN_DESKTOP_SIZE = { width: 736, height: 480 };

export function Simulator({ platform, children }: PropsWithChildren<{ platform: FakePlatform }>): ReactNode {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_DESKTOP_SIZE.width || height < MIN_DESKTOP_SIZE.height;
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
    <div className={isCompact ? 'simulator compact' : 'simulator'}>
      <div className={isLandscape ? 'phone landscape' : 'phone'}>{screenContent}</div>
      <details className="panel" open={!isCompact}>
        <summary>Simulator</summary>
        <DeviceControls platform={platform} onRotate={isCompact ? undefined : () => setIsRotated(!isRotated)} />
        <LocationControls platform={platform} />
        <DriveControls platform={platform} />
        <PlaceControls platform={platform} />
        <DockControls platform={platform} />
        <CallControls platform={platform} />
        <GalleryControls platform={platform} />
        <MediaControls platform={platform} />
        <VoiceControls platform={platform} />
        <LightControls platform={platform} />
        <StoreControls platform={platform} />
        <WidgetControls platform={platform} />
        <PermissionControls platform={platform} />
      </details>
    </div>
  );
}
