import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { PreviewServices } from '../preview';
import { DateSection } from './date-section';
import { HealthSection } from './health-section';
import { LockSection } from './lock-section';
import { NetworkSection } from './network-section';
import { NotificationsSection } from './notifications-section';
import { WidgetSection } from './widget-section';

type Props = { services: PreviewServices };

const REFRESH_INTERVAL_MS = 250;

/** Sections read the stand-ins' state while rendering, so the open panel renders on an interval. */
function Sections({ services }: Props): ReactElement {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return (
    <div onClick={refresh} onChange={refresh}>
      <DateSection services={services} />
      <LockSection services={services} />
      <NetworkSection services={services} />
      <NotificationsSection services={services} />
      <HealthSection services={services} />
      <WidgetSection services={services} />
    </div>
  );
}

function DevicePanel({ services }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>Device panel</summary>
      {isOpen && <Sections services={services} />}
    </details>
  );
}

export function mountDevicePanel(services: PreviewServices): void {
  const container = document.createElement('aside');
  container.id = 'device-panel';
  document.documentElement.append(container);
  createRoot(container).render(<DevicePanel services={services} />);
}
