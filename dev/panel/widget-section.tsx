import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

export function WidgetSection(_props: Props): ReactElement {
  return (
    <fieldset>
      <legend>Widget</legend>
    </fieldset>
  );
}
