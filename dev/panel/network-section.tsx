import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function NetworkSection(_props: Props): ReactElement {
  return (
    <fieldset>
      <legend>Network</legend>
    </fieldset>
  );
}
