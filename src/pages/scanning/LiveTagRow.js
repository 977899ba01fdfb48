import { joinParts } from '../../domain/text';
import { FindItemButton, ItemActionRow } from '../../widgets';
import { ShortfallHint, UserMarks } from '../../widgets/results';

export const LiveTagRow = ({ item, amountUnits, onFind }) => (
  <ItemActionRow
    item={item}
    detail={joinParts([item.group, item.location])}
    amountUnits={amountUnits}
    actions={onFind ? <FindItemButton onPress={onFind} /> : null}
  >
    <ShortfallHint row={item} />
    <UserMarks row={item} />
  </ItemActionRow>
);
