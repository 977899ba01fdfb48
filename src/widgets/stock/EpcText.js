import { FONT } from '../../theme';
import { Span } from '../display/Span';
import { Typography } from '../display/Typography';

/** An EPC in groups of four. The last group, which tells neighbouring tags apart, is bold. */
export const EpcText = ({ epc }) => {
  const groups = epc.match(/.{1,4}/g);
  const lastGroup = groups.pop();

  return (
    <Typography variant="mono" color="textMuted">
      {groups.join(' ')} <Span fontFamily={FONT.MONO_BOLD}>{lastGroup}</Span>
    </Typography>
  );
};
