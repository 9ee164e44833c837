import { type ReactElement, useState, useSyncExternalStore } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function NetworkSection({ services: { linkSource, networkMonitor } }: Props): ReactElement {
  const isOnline = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  const [link, setLink] = useState('');

  // Accepts the mailed link too, which has the token in its fragment.
  const openLink = (): void => linkSource.openUrl(link.replace(/^.*#/, 'brando://sign-in?'));

  return (
    <fieldset>
      <legend>Network</legend>
      <label>
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={(event) => networkMonitor.setOnline(!event.target.checked)}
        />
        Offline
      </label>
      <input
        aria-label="Sign-in link"
        placeholder="Sign-in link from the e-mail"
        value={link}
        onChange={(event) => setLink(event.target.value)}
      />
      <button onClick={openLink}>Open link</button>
    </fieldset>
  );
}
