import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconGlyph } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

type Props = {
  icon: IconGlyph;
  title: string;
  value?: string;
  message?: string;
  /** The sheet's controls, which apply their changes at once. */
  children: ReactNode;
};

/** A settings row that opens its controls in a sheet. */
export function SheetRow({ icon, title, value, message, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={value}
        accessibilityLabel={value ? `${title}, ${value}` : title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          message={message}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('done')} onPress={() => setIsOpen(false)} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
