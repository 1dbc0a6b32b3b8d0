import { use, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { App } from '@/App';

import { ControlPanel } from './ControlPanel';
import { PhoneScreen } from './PhoneScreen';
import { createSimulator, type Simulator } from './simulator';
import { fetchStandInJson } from './standInApi';
import type { LaunchOptions, PreviewConfig } from './simulatorTypes';

const simulatorPromise = loadSimulator();

export function Preview(): ReactNode {
  const simulator = use(simulatorPromise);
  const platformStyle = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.getState().platformStyle,
  );
  const services = useMemo(
    () => ({ ...simulator.services, platformStyle }),
    [simulator, platformStyle],
  );
  const controlsElement = window.parent.document.getElementById('controls');

  return (
    <>
      <PhoneScreen platformStyle={platformStyle}>
        <App services={services} />
      </PhoneScreen>
      {controlsElement && createPortal(<ControlPanel simulator={simulator} />, controlsElement)}
    </>
  );
}

async function loadSimulator(): Promise<Simulator> {
  const config = await fetchStandInJson<PreviewConfig>('/preview-config');
  const launchJson = new URLSearchParams(window.location.search).get('launch') ?? '{}';
  window.simulator = createSimulator(config, JSON.parse(launchJson) as LaunchOptions);
  return window.simulator;
}
