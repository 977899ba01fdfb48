import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { getOutlineProps, ReaderShape, StatusShape, TagShape, WavesShape } from './shapes';
import { LocationsScene, UnknownTagsScene } from './checkScenes';

/* Each scene is drawn on a 320 by 180 grid. */

const SHELF_ROW_HEIGHT = 40;
const SHELF_TAG_SPACING = 26;

/** A shelving unit whose first `readCount` tags are shown as read. */
const ShelfShape = ({ x, y, columnCount, rowCount, readCount = Infinity }) => {
  const { colors } = useTheme();
  const width = columnCount * SHELF_TAG_SPACING + 14;
  const boardPath = Array.from(
    { length: rowCount - 1 },
    (_, index) => `M${x} ${y + (index + 1) * SHELF_ROW_HEIGHT}h${width}`
  ).join('');
  return (
    <G>
      <Rect
        x={x}
        y={y}
        width={width}
        height={rowCount * SHELF_ROW_HEIGHT}
        rx={8}
        {...getOutlineProps(colors)}
      />
      <Path d={boardPath} stroke={colors.text} strokeWidth={2.5} />
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <TagShape
          key={index}
          x={x + 20 + (index % columnCount) * SHELF_TAG_SPACING}
          y={y + 21 + Math.floor(index / columnCount) * SHELF_ROW_HEIGHT}
          color={index < readCount ? 'matched' : 'border'}
        />
      ))}
    </G>
  );
};

const ConnectScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <ReaderShape x={26} y={42} />
      <Path
        d="M142 90h14M205 90h14"
        stroke={colors.extra}
        strokeWidth={3.5}
        strokeDasharray="0.1 7"
      />
      <Circle cx={180} cy={90} r={18} fill={colors.extra} />
      <Path d="M174 85l11.5 10-5.5 5v-20l5.5 5-11.5 10" stroke={colors.surface} strokeWidth={2.2} />
      <Rect x={228} y={28} width={66} height={124} rx={13} {...getOutlineProps(colors)} />
      <Path d="M253 38h16" stroke={colors.text} strokeWidth={3} />
      <StatusShape isSuccess x={261} y={80} scale={1.6} />
      <Path d="M244 113h34M251 126h20" stroke={colors.border} strokeWidth={6} />
    </G>
  );
};

const PowerScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <Path d="M16 122h48l-6 12h-36z" {...getOutlineProps(colors)} />
      <TagShape x={30} y={107} />
      <TagShape x={50} y={107} />
      <ShelfShape x={84} y={54} columnCount={2} rowCount={2} />
      <ShelfShape x={170} y={14} columnCount={2} rowCount={3} />
      <ShelfShape x={240} y={14} columnCount={2} rowCount={3} />
      <Path d="M18 157h286" stroke={colors.surface} strokeWidth={7} />
      <Path d="M18 157h99" stroke={colors.accent} strokeWidth={7} />
      <Circle
        cx={117}
        cy={157}
        r={11}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </G>
  );
};

const SweepScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <ReaderShape x={12} y={70} scale={0.75} />
      <WavesShape x={100} y={90} scale={0.7} />
      <ShelfShape x={154} y={30} columnCount={4} rowCount={3} readCount={8} />
      <G stroke={colors.accent} strokeWidth={3.5}>
        <Path d="M164 17h96m-7-6l7 6-7 6" />
        <Path d="M282 50c24 0 24 40 0 40m8-8l-8 8 10 5" />
        <Path d="M145 92c-20 0-20 38 0 38m-7-8l7 8-10 4" />
        <Path d="M164 163h96m-7-6l7 6-7 6" opacity={0.4} />
      </G>
    </G>
  );
};

const MaterialsScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <G stroke={colors.text} strokeWidth={2.5}>
        <Rect x={20} y={44} width={88} height={84} rx={9} fill={colors.textMuted} />
        <Rect x={31} y={55} width={66} height={62} rx={5} fill={colors.surfaceAlt} />
        <Circle cx={79} cy={86} r={9} fill={colors.surface} />
        <Path d="M79 86l4-4" />
        <Path
          d="M156 34v10q-14 8-14 22v54q0 8 8 8h30q8 0 8-8v-54q0-14-14-22v-10z"
          fill={colors.surface}
        />
        <Rect x={153} y={24} width={24} height={10} rx={3} fill={colors.extra} />
        <Path d="M232 128v-92q0-8 8-8h36v28M216 128h32" />
      </G>
      <TagShape x={51} y={86} color="missing" scale={1.1} />
      <Path d="M147 76q9-7 18 0t18 0v42q0 5-5 5h-26q-5 0-5-5z" fill={colors.extra} opacity={0.35} />
      <TagShape x={165} y={101} color="missing" scale={1.1} />
      <Circle cx={276} cy={69} r={12} stroke={colors.accent} strokeWidth={5} />
      <Path d="M276 84v14" stroke={colors.text} strokeWidth={2} />
      <TagShape x={276} y={108} scale={1.3} />
      <StatusShape x={64} y={153} scale={1.2} />
      <StatusShape x={165} y={153} scale={1.2} />
      <StatusShape isSuccess x={258} y={153} scale={1.2} />
    </G>
  );
};

const FindScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <ReaderShape x={20} y={56} scale={0.95} />
      <WavesShape x={132} y={81} />
      <Circle cx={240} cy={86} r={62} fill={colors.matched} opacity={0.12} />
      <Circle cx={240} cy={86} r={45} fill={colors.matched} opacity={0.2} />
      <Circle
        cx={240}
        cy={86}
        r={28}
        fill={colors.surface}
        stroke={colors.matched}
        strokeWidth={3}
      />
      <TagShape x={240} y={86} scale={1.5} angle={30} />
    </G>
  );
};

const TroubleshootingScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <ReaderShape isOn={false} x={56} y={52} scale={1.05} />
      <Path
        d="M208 26h48q14 0 14 14v38q0 14-14 14h-44l-24 14 6-22v-44q0-14 14-14z"
        {...getOutlineProps(colors)}
      />
      <Path
        d="M222 51c0-14 21-14 21-1 0 9-11 8-11 17M232 78v0.1"
        stroke={colors.accent}
        strokeWidth={5.5}
      />
      <Rect x={206} y={124} width={52} height={28} rx={6} {...getOutlineProps(colors)} />
      <Path d="M263 133v10" stroke={colors.text} strokeWidth={3.5} />
      <Rect x={212} y={130} width={12} height={16} rx={2} fill={colors.missing} />
    </G>
  );
};

export const GUIDE_SCENES = {
  connect: { Scene: ConnectScene, background: 'extraTint' },
  power: { Scene: PowerScene, background: 'accentTint' },
  sweep: { Scene: SweepScene, background: 'accentTint' },
  locations: { Scene: LocationsScene, background: 'matchedTint' },
  materials: { Scene: MaterialsScene, background: 'unknownTint' },
  find: { Scene: FindScene, background: 'matchedTint' },
  unknownTags: { Scene: UnknownTagsScene, background: 'extraTint' },
  troubleshooting: { Scene: TroubleshootingScene, background: 'warningTint' },
};
