import { FindItemButton, ItemActionRow } from '../../widgets';
import { ShortfallHint, UserMarks } from '../../widgets/results';

export const LiveTagRow = ({ item, amountUnits, onFind }) => (
  <ItemActionRow
    item={item}
    detail={[item.group, item.location].filter(Boolean).join(' · ')}
    amountUnits={amountUnits}
    actions={onFind ? <FindItemButton onPress={onFind} /> : null}
  >
    <ShortfallHint row={item} />
    <UserMarks row={item} />
  </ItemActionRow>
);
