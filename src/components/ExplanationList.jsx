import { useTranslation } from 'react-i18next';

import IconTile from './IconTile';
import Row from './Row';
import RowGroup from './RowGroup';

/**
 * A card of read-only rows, followed by the rows in `children`. Each of `items` is
 * `{ name, icon, tone }`, and its `title` and `subtitle` are under the key `<keyPrefix>.<name>`.
 */
export default function ExplanationList({ keyPrefix, items, children }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {items.map(({ name, icon, tone }) => (
        <Row
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`${keyPrefix}.${name}.title`)}
          subtitle={t(`${keyPrefix}.${name}.subtitle`)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
