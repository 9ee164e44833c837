import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function HealthSection(_props: Props): ReactElement {
  return (
    <fieldset>
      <legend>Health</legend>
    </fieldset>
  );
}
