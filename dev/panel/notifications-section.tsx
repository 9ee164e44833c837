import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function NotificationsSection(_props: Props): ReactElement {
  return (
    <fieldset>
      <legend>Notifications</legend>
    </fieldset>
  );
}
