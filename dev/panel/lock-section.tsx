import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function LockSection(_props: Props): ReactElement {
  return (
    <fieldset>
      <legend>Lock</legend>
    </fieldset>
  );
}
